from uuid import UUID

from sqlalchemy import select

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import ConflictError, InvalidFieldError
from tranche.core.events import RecordType, publish_record_change
from tranche.core.pagination import Page, PageQuery, fetch_page
from tranche.core.permissions import Permission
from tranche.deals.models import Deal
from tranche.deals.service import mark_deal_updated
from tranche.offers.models import Offer, OfferStatus
from tranche.offers.repayment import Repayment, compute_repayment
from tranche.offers.schemas import (
    OfferCreate,
    OfferPreview,
    OfferRead,
    OfferTerms,
    OfferUpdate,
    StoredOffer,
)
from tranche.underwriting.payment_load import PaymentLoad
from tranche.underwriting.schemas import PaymentLoadRead
from tranche.underwriting.service import get_payment_load


def compute_valid_repayment(terms: OfferTerms | StoredOffer | Offer) -> Repayment:
    repayment = compute_repayment(terms.amount, terms.factor_rate, terms.term_days, terms.frequency)
    if not repayment.has_positive_payments:
        raise InvalidFieldError(
            "amount",
            "amount_too_small",
            f"{terms.amount} is too small for {repayment.payment_count} positive payments",
        )
    return repayment


def build_preview(terms: OfferTerms | StoredOffer, existing_load: PaymentLoad) -> OfferPreview:
    repayment = compute_valid_repayment(terms)
    payment_load = existing_load.add_payment(repayment.payment, terms.frequency)
    return OfferPreview(
        amount=terms.amount,
        factor_rate=terms.factor_rate,
        term_days=terms.term_days,
        frequency=terms.frequency,
        payback_amount=repayment.payback_amount,
        payment_count=repayment.payment_count,
        payment=repayment.payment,
        last_payment=repayment.last_payment,
        payment_load=PaymentLoadRead.model_validate(payment_load),
        existing_load_pct=existing_load.pct,
    )


def build_offer_read(offer: StoredOffer, existing_load: PaymentLoad) -> OfferRead:
    return OfferRead.model_validate(dict(offer) | dict(build_preview(offer, existing_load)))


async def preview_offer(context: RequestContext, deal_id: UUID, terms: OfferTerms) -> OfferPreview:
    return build_preview(terms, await get_payment_load(context, deal_id))


async def get_offer(context: RequestContext, offer_id: UUID) -> OfferRead:
    offer = StoredOffer.model_validate(await context.get_record(Offer, offer_id))
    return build_offer_read(offer, await get_payment_load(context, offer.deal_id))


async def list_offers(context: RequestContext, deal_id: UUID, query: PageQuery) -> Page[OfferRead]:
    """Newest first. Row-level security leaves out drafts for a role that cannot underwrite."""
    existing_load = await get_payment_load(context, deal_id)
    statement = select(*Offer.__table__.columns).where(Offer.deal_id == deal_id)
    page = await fetch_page(
        context.session,
        statement,
        query,
        StoredOffer,
        (Offer.created_at, Offer.id),
        descending=True,
    )
    items = [build_offer_read(offer, existing_load) for offer in page.items]
    return Page[OfferRead](items=items, next_cursor=page.next_cursor)


async def find_accepted_offer(context: RequestContext, deal_id: UUID) -> Offer | None:
    return await context.session.scalar(
        select(Offer).where(Offer.deal_id == deal_id, Offer.status == OfferStatus.ACCEPTED)
    )


async def create_offer(context: RequestContext, deal_id: UUID, body: OfferCreate) -> Offer:
    deal = await context.get_record(Deal, deal_id, lock=True)
    if body.status == OfferStatus.ACCEPTED:
        await check_no_offer_accepted(context, deal)
    offer = build_offer(deal, body)
    context.session.add(offer)
    if offer.status == OfferStatus.DRAFT:
        await publish_draft_change(context, deal)
    else:
        await mark_deal_updated(context.session, deal, offer.created_at)
    return offer


def build_offer(deal: Deal, body: OfferCreate) -> Offer:
    offer = Offer(
        **body.model_dump(exclude={"created_at"}),
        workspace_id=deal.workspace_id,
        deal_id=deal.id,
        created_at=body.created_at or get_current_time(),
    )
    set_repayment(offer)
    return offer


async def update_offer(context: RequestContext, offer_id: UUID, body: OfferUpdate) -> Offer:
    # Every writer of offers and fundings locks the deal first, so they cannot interleave.
    deal_id = (await context.get_record(Offer, offer_id)).deal_id
    deal = await context.get_record(Deal, deal_id, lock=True)
    offer = await context.get_record(Offer, offer_id, lock=True)
    changes = body.get_differences(offer)
    if not changes:
        return offer
    if deal.has_funding and offer.status == OfferStatus.ACCEPTED:
        raise ConflictError("offer_funded", "The accepted offer of a funded deal cannot change.")
    if changes.get("status") == OfferStatus.ACCEPTED:
        await check_no_offer_accepted(context, deal)
    stays_draft = offer.status == OfferStatus.DRAFT and "status" not in changes
    for name, value in changes.items():
        setattr(offer, name, value)
    set_repayment(offer)
    if stays_draft:
        await publish_draft_change(context, deal)
    else:
        await mark_deal_updated(context.session, deal)
    return offer


def set_repayment(offer: Offer) -> None:
    repayment = compute_valid_repayment(offer)
    offer.payback_amount = repayment.payback_amount
    offer.payment_count = repayment.payment_count
    offer.payment = repayment.payment


async def check_no_offer_accepted(context: RequestContext, deal: Deal) -> None:
    if accepted_offer := await find_accepted_offer(context, deal.id):
        raise ConflictError(
            "offer_already_accepted", f"The deal's offer {accepted_offer.id} is already accepted."
        )


async def publish_draft_change(context: RequestContext, deal: Deal) -> None:
    """Leave `deal.updated_at` as it is, so that a draft shows to no role that cannot read it."""
    await publish_record_change(
        context.session, deal.workspace_id, RecordType.DEAL, deal.id, Permission.UNDERWRITE
    )
