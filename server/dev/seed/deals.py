"""Brokers, and a year of deals with their status history."""

from datetime import datetime, timedelta
from decimal import Decimal
from itertools import product

from sqlalchemy import update

from dev.seed import names
from dev.seed.accounts import SeedWorkspace
from tranche.brokers.schemas import BrokerCreate
from tranche.brokers.service import create_broker
from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.permissions import Role
from tranche.deals.models import Deal, DealStatus, StatusChange
from tranche.deals.schemas import DealCreate, StatusChangeCreate
from tranche.deals.service import create_deal
from tranche.deals.status_changes import change_status

PIPELINE = (
    DealStatus.IN_REVIEW,
    DealStatus.APPROVED,
    DealStatus.OFFERED,
    DealStatus.CONTRACTS_OUT,
    DealStatus.FUNDED,
)
STATUS_HISTORIES: dict[DealStatus, tuple[DealStatus, ...]] = {
    DealStatus.NEW: (),
    **{status: PIPELINE[: index + 1] for index, status in enumerate(PIPELINE)},
    DealStatus.DECLINED: (DealStatus.IN_REVIEW, DealStatus.DECLINED),
    DealStatus.CLOSED: (*PIPELINE[:3], DealStatus.CLOSED),
}
OPEN_DEAL_AGE = timedelta(days=12)
OPEN_STATUSES = (
    DealStatus.IN_REVIEW,
    DealStatus.OFFERED,
    DealStatus.NEW,
    DealStatus.CONTRACTS_OUT,
    DealStatus.APPROVED,
    DealStatus.DECLINED,
    DealStatus.NEW,
    DealStatus.IN_REVIEW,
    DealStatus.OFFERED,
)
FINAL_STATUS_WEIGHTS = {DealStatus.DECLINED: 42, DealStatus.FUNDED: 33, DealStatus.CLOSED: 25}
REASONS = {
    DealStatus.DECLINED: (
        "Too many NSFs in the last three months",
        "Already carrying too many positions",
        "Deposits are too low for the request",
        "Less than a year in business",
        "Prior default with another funder",
    ),
    DealStatus.CLOSED: ("Merchant took another offer", "No response to the offer"),
}
AMOUNTS_IN_THOUSANDS = (15, 20, 25, 30, 35, 40, 45, 50, 60, 75, 85, 100, 120, 140, 175, 250)


async def seed_deals(workspace: SeedWorkspace) -> None:
    """With funding on, a deal that the funding step will fund stays in contracts_out."""
    random = workspace.random
    deal_count = workspace.definition.deal_count
    merchant_names = [
        " ".join(pair) for pair in product(names.MERCHANT_PREFIXES, names.MERCHANT_TRADES)
    ]
    random.shuffle(merchant_names)
    if workspace.definition.funding_enabled:
        merchant_names = [*names.RECENT_MERCHANTS, *merchant_names]

    async with workspace.begin_as(workspace.get_user(Role.SALES)) as context:
        for name, email in names.BROKERS:
            broker = await create_broker(context, BrokerCreate(name=name, email=email))
            workspace.brokers.append(broker)
        for index, merchant_name in enumerate(merchant_names[:deal_count]):
            # The exponent makes recent months busier, as in a growing company.
            age = timedelta(days=365 * (index / deal_count) ** 1.6, hours=3 + index)
            body = build_deal(workspace, merchant_name, get_current_time() - age)
            workspace.deals.append(await create_deal(context, body))

    async with workspace.begin_as(workspace.get_user(Role.ADMIN)) as context:
        for index, deal in enumerate(workspace.deals):
            history = choose_status_history(workspace, deal, index)
            workspace.deals[index] = await import_history(workspace, context, deal, history)

    # An import records the admin as the actor; in a working company the assignee decides.
    async with workspace.resources.database.begin_as_owner() as session:
        await session.execute(
            update(StatusChange)
            .where(StatusChange.deal_id == Deal.id, Deal.assignee_id.is_not(None))
            .values(actor_id=Deal.assignee_id)
        )


def build_deal(workspace: SeedWorkspace, merchant_name: str, created_at: datetime) -> DealCreate:
    random = workspace.random
    assignees = [user for user in workspace.users if user.role in (Role.ADMIN, Role.UNDERWRITER)]
    broker_weights = range(len(workspace.brokers), 0, -1)
    return DealCreate(
        merchant_name=merchant_name,
        merchant_phone=f"({random.choice((212, 305, 404, 512))}) 555-01{random.randrange(100):02d}",
        broker_id=random.choices(workspace.brokers, broker_weights)[0].id,
        assignee_id=random.choice(assignees).id,
        amount_requested=Decimal(random.choice(AMOUNTS_IN_THOUSANDS) * 1000),
        created_at=created_at,
    )


def choose_status_history(
    workspace: SeedWorkspace, deal: Deal, index: int
) -> tuple[DealStatus, ...]:
    if get_current_time() - deal.created_at < OPEN_DEAL_AGE:
        return STATUS_HISTORIES[OPEN_STATUSES[index % len(OPEN_STATUSES)]]
    [status] = workspace.random.choices(
        list(FINAL_STATUS_WEIGHTS), list(FINAL_STATUS_WEIGHTS.values())
    )
    if status == DealStatus.FUNDED and workspace.definition.funding_enabled:
        status = DealStatus.CONTRACTS_OUT
    return STATUS_HISTORIES[status]


async def import_history(
    workspace: SeedWorkspace, context: RequestContext, deal: Deal, history: tuple[DealStatus, ...]
) -> Deal:
    deal = await context.get_record(Deal, deal.id)
    duration = min((get_current_time() - deal.created_at) * 0.6, timedelta(days=5))
    for step, status in enumerate(history, start=1):
        body = StatusChangeCreate(
            status=status,
            expected_status=deal.status,
            reason=workspace.random.choice(REASONS[status]) if status in REASONS else None,
            changed_at=deal.created_at + duration * step / len(history),
        )
        await change_status(context, deal.id, body)
    return deal
