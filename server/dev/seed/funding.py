"""Funds the older deals in contracts_out, and plays their payments forward to today."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import DateTime, cast, func, select, update

from dev.seed.accounts import SeedWorkspace
from dev.seed.deals import OPEN_DEAL_AGE
from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.permissions import Role
from tranche.deals.models import Deal, DealStatus, StatusChange
from tranche.funding import service
from tranche.funding.models import FundedDeal, Payment, PaymentChange, PaymentStatus
from tranche.funding.payment_changes import apply_change, create_extra_payment
from tranche.funding.schedule import ONE_DAY, find_banking_day
from tranche.funding.schemas import (
    FundingCreate,
    PaymentCreate,
    PaymentUpdate,
    SyndicationsUpdate,
    SyndicationWrite,
)
from tranche.funding.syndications import replace_syndications
from tranche.offers.models import Offer, OfferStatus


@dataclass(frozen=True)
class Scenario:
    return_codes: tuple[str | None, ...] = ()
    """The results of the latest settled payments, oldest first. None is a clear."""
    retry_statuses: tuple[PaymentStatus, ...] = ()
    """The retries of the first returned payment."""
    wire_surplus: Decimal | None = None
    """A wire pays the balance and this much more."""


CLEAN_SCENARIO = Scenario()
SCENARIOS = (
    Scenario(("R01",)),
    Scenario(("R01", "R01", "R01")),
    Scenario(("R01", "R02")),
    Scenario(("R01", None, None, None), retry_statuses=(PaymentStatus.CLEARED,)),
    Scenario(("R08",)),
    Scenario(("R09", None, None), retry_statuses=(PaymentStatus.RETURNED,)),
    Scenario(("R01", "R01", None), retry_statuses=(PaymentStatus.PENDING,)),
    Scenario(wire_surplus=Decimal(0)),
    Scenario(wire_surplus=Decimal(250)),
)
MIN_SCENARIO_PAYMENT_COUNT = 6
PARTICIPANT_NAMES = (
    "Westgate Credit Partners",
    "Larkspur Holdings",
    "Okafor Family Office",
    "North Star Yield Fund",
)
SYNDICATES = (("25", "15"), ("50",), (), ("20", "12.5", "10"), (), ("33.3333", "33.3333"))


async def seed_funding(workspace: SeedWorkspace) -> None:
    if not workspace.definition.funding_enabled:
        return
    async with workspace.begin_as(workspace.get_user(Role.ADMIN)) as context:
        rows = await context.session.execute(
            select(Deal, Offer)
            .join_from(Deal, Offer)
            .where(
                Deal.status == DealStatus.CONTRACTS_OUT,
                Deal.created_at < get_current_time() - OPEN_DEAL_AGE,
                Offer.status == OfferStatus.ACCEPTED,
            )
            .order_by(Deal.created_at.desc())
        )
        scenarios = list(SCENARIOS)
        funded = {}
        for index, (deal, offer) in enumerate(rows.all()):
            funded_deal = await fund_deal(context, deal, offer)
            payments = await service.load_payments(context.session, deal.id)
            today = context.user.get_current_date()
            has_scenario = scenarios and index % 2 == 1 and is_midway(payments, today)
            scenario = scenarios.pop(0) if has_scenario else CLEAN_SCENARIO
            await play_scenario(context, funded_deal, payments, scenario)
            if share_pcts := SYNDICATES[index % len(SYNDICATES)]:
                await replace_syndications(context, deal.id, build_syndicate(workspace, share_pcts))
            funded[deal.id] = deal
    workspace.deals = [funded.get(deal.id, deal) for deal in workspace.deals]
    await backdate_history(workspace)


async def fund_deal(context: RequestContext, deal: Deal, offer: Offer) -> FundedDeal:
    contract_date = deal.status_changed_at.astimezone(context.user.time_zone).date()
    funded_at = find_banking_day(contract_date + ONE_DAY)
    body = FundingCreate(
        offer_id=offer.id,
        funded_at=funded_at,
        changed_at=deal.status_changed_at + (funded_at - contract_date),
    )
    return await service.record_funding(context, deal.id, body)


def get_settlement_date(due_date: date) -> date:
    return find_banking_day(due_date + ONE_DAY)


def is_midway(payments: list[Payment], today: date) -> bool:
    elapsed_count = sum(payment.due_date < today for payment in payments)
    return MIN_SCENARIO_PAYMENT_COUNT <= elapsed_count < len(payments)


async def play_scenario(
    context: RequestContext, funded_deal: FundedDeal, payments: list[Payment], scenario: Scenario
) -> None:
    """Changes payments in bulk, because a request for each would take minutes."""
    today = context.user.get_current_date()
    settled = [item for item in payments if get_settlement_date(item.due_date) <= today]
    clear_count = len(settled) - len(scenario.return_codes)
    return_codes = [None] * clear_count + list(scenario.return_codes)
    for payment, return_code in zip(settled, return_codes, strict=True):
        result = PaymentUpdate(
            status=PaymentStatus.RETURNED if return_code else PaymentStatus.CLEARED,
            return_code=return_code,
            effective_date=get_settlement_date(payment.due_date),
        )
        context.session.add(apply_change(context, payment, result))
    await service.refresh_totals(context, funded_deal)

    for status in scenario.retry_statuses:
        retry = build_retry(settled[clear_count], status, settled[-1].due_date)
        await create_extra_payment(context, funded_deal.deal_id, retry)
    if scenario.wire_surplus is not None:
        wire_date = get_settlement_date(settled[-1].due_date)
        wire = PaymentCreate(
            amount=funded_deal.balance + scenario.wire_surplus,
            due_date=wire_date,
            status=PaymentStatus.CLEARED,
            effective_date=wire_date,
        )
        await create_extra_payment(context, funded_deal.deal_id, wire)
    elif not funded_deal.do_not_debit:
        for payment in payments[len(settled) :]:
            if payment.due_date <= today:
                debit = PaymentUpdate(status=PaymentStatus.PENDING, effective_date=payment.due_date)
                context.session.add(apply_change(context, payment, debit))
        await service.refresh_totals(context, funded_deal)


def build_retry(original: Payment, status: PaymentStatus, due_date: date) -> PaymentCreate:
    return PaymentCreate(
        amount=original.amount,
        due_date=due_date,
        original_payment_id=original.id,
        status=status,
        return_code=original.return_code if status == PaymentStatus.RETURNED else None,
        effective_date=get_settlement_date(due_date),
    )


def build_syndicate(workspace: SeedWorkspace, share_pcts: tuple[str, ...]) -> SyndicationsUpdate:
    names = workspace.random.sample(PARTICIPANT_NAMES, len(share_pcts))
    return SyndicationsUpdate(
        items=[
            SyndicationWrite(participant_name=name, share_pct=Decimal(share_pct))
            for name, share_pct in zip(names, share_pcts, strict=True)
        ]
    )


async def backdate_history(workspace: SeedWorkspace) -> None:
    """An import records the admin and the present; in a working company, funding staff act."""
    actor = workspace.get_user(Role.FUNDING)
    working_hours_utc = cast(PaymentChange.effective_date, DateTime) + timedelta(hours=14)
    changed_at = func.least(func.timezone("UTC", working_hours_utc), func.now())
    async with workspace.resources.database.begin_as_owner() as session:
        await session.execute(
            update(PaymentChange)
            .where(PaymentChange.workspace_id == actor.workspace_id)
            .values(actor_id=actor.id, changed_at=changed_at)
        )
        await session.execute(
            update(StatusChange)
            .where(
                StatusChange.workspace_id == actor.workspace_id,
                StatusChange.status == DealStatus.FUNDED,
            )
            .values(actor_id=actor.id)
        )
