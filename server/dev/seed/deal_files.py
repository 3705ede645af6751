"""Statements, positions, offers, comments and documents for the seeded deals.

Rows come from the services' builders and are stored in one batch, which keeps the step quick and
leaves each deal's last update as its status history set it.
"""

from collections import defaultdict
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from dev.seed import bank_figures, comments, documents
from dev.seed.accounts import SeedWorkspace
from dev.seed.deals import OPEN_DEAL_AGE
from dev.seed.names import RECENT_MERCHANTS
from tranche.core.clock import get_current_time
from tranche.core.permissions import Role
from tranche.deals.models import Deal, DealStatus, StatusChange
from tranche.offers.models import Offer, OfferStatus
from tranche.offers.schemas import OfferCreate
from tranche.offers.service import build_offer
from tranche.underwriting.models import PaymentFrequency
from tranche.underwriting.service import build_months, build_positions
from tranche.underwriting.summaries import build_summary

OFFER_STATUS_BY_DEAL_STATUS = {
    DealStatus.APPROVED: OfferStatus.DRAFT,
    DealStatus.OFFERED: OfferStatus.SENT,
    DealStatus.CONTRACTS_OUT: OfferStatus.ACCEPTED,
    DealStatus.FUNDED: OfferStatus.ACCEPTED,
    DealStatus.CLOSED: OfferStatus.REJECTED,
}
FACTOR_RATES = ("1.25", "1.28", "1.30", "1.32", "1.35", "1.38", "1.40", "1.45", "1.49")
TERMS_IN_DAYS = (80, 100, 110, 120, 140, 150, 160, 180, 200)


async def seed_deal_files(workspace: SeedWorkspace) -> None:
    async with workspace.begin_as(workspace.get_user(Role.ADMIN)) as context:
        times_by_deal: dict[UUID, dict[DealStatus, datetime]] = defaultdict(dict)
        for change in await context.session.scalars(select(StatusChange)):
            times_by_deal[change.deal_id][change.status] = change.changed_at

    rows: list[object] = []
    for deal in workspace.deals:
        rows += await build_deal_file(workspace, deal, times_by_deal[deal.id])
    # Comments have several authors, and a request can write only its own user's.
    async with workspace.resources.database.begin_as_owner() as session:
        session.add_all(rows)


async def build_deal_file(
    workspace: SeedWorkspace, deal: Deal, status_times: dict[DealStatus, datetime]
) -> list[object]:
    is_open = get_current_time() - deal.created_at < OPEN_DEAL_AGE

    if deal.merchant_name == RECENT_MERCHANTS[0]:
        analysis, position_list = bank_figures.build_featured_figures(deal)
        offers = build_featured_offers(deal)
    else:
        analysis = bank_figures.generate_analysis(workspace.random, deal, has_partial_month=is_open)
        position_list = bank_figures.generate_positions(workspace.random, deal, analysis)
        offers = generate_offers(workspace, deal, status_times)
    months, positions = build_months(deal, analysis), build_positions(deal, position_list)
    summary = build_summary(deal, months, positions)
    return [
        *months,
        *positions,
        summary,
        *offers,
        *comments.build_discussion(workspace, deal, summary, offers),
        *await documents.store_documents(workspace, deal, months, positions, offers, is_open),
    ]


def generate_offers(
    workspace: SeedWorkspace, deal: Deal, status_times: dict[DealStatus, datetime]
) -> list[Offer]:
    """The last offer is the one that the deal's status reflects."""
    status = OFFER_STATUS_BY_DEAL_STATUS.get(deal.status)
    if status is None:
        return []
    random = workspace.random
    created_at = status_times.get(DealStatus.OFFERED) or status_times[DealStatus.APPROVED]

    def generate_offer(status: OfferStatus, share_pct: int, created_at: datetime) -> Offer:
        body = OfferCreate(
            amount=round(deal.amount_requested * share_pct / 100, -3),
            factor_rate=Decimal(random.choice(FACTOR_RATES)),
            term_days=random.choice(TERMS_IN_DAYS),
            frequency=random.choices(list(PaymentFrequency), (3, 1))[0],
            status=status,
            created_at=created_at,
        )
        return build_offer(deal, body)

    offers = [generate_offer(status, random.choice((70, 80, 90, 100)), created_at)]
    if status == OfferStatus.ACCEPTED and random.random() < 0.3:
        offers.insert(0, generate_offer(OfferStatus.REJECTED, 60, created_at - timedelta(hours=1)))
    return offers


def build_featured_offers(deal: Deal) -> list[Offer]:
    draft = OfferCreate(
        amount=Decimal(75_000),
        factor_rate=Decimal("1.40"),
        term_days=200,
        frequency=PaymentFrequency.WEEKLY,
        created_at=deal.updated_at - timedelta(minutes=10),
    )
    sent = OfferCreate(
        amount=Decimal(60_000),
        factor_rate=Decimal("1.35"),
        term_days=150,
        status=OfferStatus.SENT,
        created_at=deal.updated_at,
    )
    return [build_offer(deal, draft), build_offer(deal, sent)]
