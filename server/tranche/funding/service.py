"""Records fundings, and keeps their stored totals current."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import ConflictError, InvalidFieldError, NotFoundError
from tranche.core.events import RecordType, publish_record_change
from tranche.core.permissions import Permission
from tranche.deals.models import Deal, DealStatus
from tranche.deals.schemas import StatusChangeCreate
from tranche.deals.service import mark_deal_updated
from tranche.deals.status_changes import change_status
from tranche.funding import ledger, shares
from tranche.funding.models import FundedDeal, Payment, PaymentStatus, Syndication
from tranche.funding.schedule import iterate_due_dates
from tranche.funding.schemas import FundingCreate
from tranche.offers.models import Offer, OfferStatus
from tranche.offers.repayment import compute_repayment

# A funding can be booked before its wire goes out. The bounds catch a mistyped year.
MAX_FUNDING_LEAD_TIME = timedelta(days=366)
MAX_FUNDING_AGE = timedelta(days=20 * 366)


async def record_funding(context: RequestContext, deal_id: UUID, body: FundingCreate) -> FundedDeal:
    deal = await context.get_record(Deal, deal_id, lock=True)
    if deal.has_funding:
        raise ConflictError("already_funded", f"The deal {deal_id} already has a funding.")
    offer = await get_accepted_offer(context, deal, body.offer_id)
    today = context.user.get_current_date()
    earliest_date, latest_date = today - MAX_FUNDING_AGE, today + MAX_FUNDING_LEAD_TIME
    if not earliest_date <= body.funded_at <= latest_date:
        raise InvalidFieldError(
            "fundedAt", "out_of_range", f"Expected a date from {earliest_date} to {latest_date}"
        )

    funded_deal = FundedDeal(
        workspace_id=deal.workspace_id,
        deal_id=deal.id,
        offer_id=offer.id,
        funded_amount=offer.amount,
        factor_rate=offer.factor_rate,
        term_days=offer.term_days,
        frequency=offer.frequency,
        payback_amount=offer.payback_amount,
        payment_amount=offer.payment,
        payment_count=offer.payment_count,
        funded_at=body.funded_at,
        actor_id=context.user.id,
        created_at=get_current_time(),
    )
    payments = build_schedule(funded_deal)
    ledger.update_totals(funded_deal, payments, context.user.time_zone)
    context.session.add(funded_deal)
    await context.session.flush()
    context.session.add_all(payments)

    await mark_deal_funded(context, deal, body)
    await publish_funding_change(context.session, funded_deal)
    return funded_deal


async def get_accepted_offer(context: RequestContext, deal: Deal, offer_id: UUID) -> Offer:
    offer = await context.find_record(Offer, offer_id)
    if offer is None or offer.deal_id != deal.id:
        raise InvalidFieldError("offerId", "unknown_offer", f"The deal has no offer {offer_id}")
    if offer.status != OfferStatus.ACCEPTED:
        raise ConflictError("offer_not_accepted", f"The offer {offer_id} is {offer.status}.")
    return offer


def build_schedule(funded_deal: FundedDeal) -> list[Payment]:
    amounts = compute_repayment(
        funded_deal.funded_amount,
        funded_deal.factor_rate,
        funded_deal.term_days,
        funded_deal.frequency,
    ).list_payments()
    due_dates = iterate_due_dates(funded_deal.funded_at, funded_deal.frequency)
    return [
        Payment(
            workspace_id=funded_deal.workspace_id,
            id=uuid4(),
            deal_id=funded_deal.deal_id,
            number=number,
            is_extra=False,
            due_date=next(due_dates),
            amount=amount,
            status=PaymentStatus.SCHEDULED,
        )
        for number, amount in enumerate(amounts, start=1)
    ]


async def mark_deal_funded(context: RequestContext, deal: Deal, body: FundingCreate) -> None:
    """A deal can already have the status, from a time when the funding module was off."""
    deal.has_funding = True
    await context.session.flush()
    if deal.status == DealStatus.FUNDED:
        await mark_deal_updated(context.session, deal, body.changed_at)
        return
    status_change = StatusChangeCreate(
        status=DealStatus.FUNDED, expected_status=deal.status, changed_at=body.changed_at
    )
    await change_status(context, deal.id, status_change)


async def get_funded_deal(
    context: RequestContext, deal_id: UUID, *, lock: bool = False
) -> FundedDeal:
    """Every write to a deal's payments or syndications takes `lock` first, so writes are serial."""
    funded_deal = await context.session.get(
        FundedDeal,
        (context.user.workspace_id, deal_id),
        with_for_update={"key_share": True} if lock else None,
        populate_existing=lock,
    )
    if funded_deal is None:
        raise NotFoundError("FundedDeal", f"dealId {deal_id}")
    return funded_deal


async def load_payments(session: AsyncSession, deal_id: UUID) -> list[Payment]:
    return ledger.sort_payments(
        await session.scalars(select(Payment).where(Payment.deal_id == deal_id))
    )


async def load_syndications(session: AsyncSession, deal_id: UUID) -> list[Syndication]:
    statement = select(Syndication).where(Syndication.deal_id == deal_id)
    return list(await session.scalars(statement.order_by(Syndication.ordinal)))


async def refresh_totals(context: RequestContext, funded_deal: FundedDeal) -> None:
    """Recompute a locked deal's stored figures after a payment changed, and tell open apps."""
    payments = await load_payments(context.session, funded_deal.deal_id)
    syndications = await load_syndications(context.session, funded_deal.deal_id)
    ledger.update_totals(funded_deal, payments, context.user.time_zone)
    shares.update_amounts(funded_deal, syndications)
    await publish_funding_change(context.session, funded_deal)


async def publish_funding_change(session: AsyncSession, funded_deal: FundedDeal) -> None:
    """`Deal.updated_at` stays as it is: it would show other roles when a payment changed."""
    await publish_record_change(
        session,
        funded_deal.workspace_id,
        RecordType.FUNDED_DEAL,
        funded_deal.deal_id,
        permission=Permission.ACCESS_FUNDING,
    )
