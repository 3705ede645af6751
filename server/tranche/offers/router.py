from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tranche.core.dependencies import Context, require_permission
from tranche.core.idempotency import Idempotency, describe_repeat_response
from tranche.core.pagination import Page, PageQuery
from tranche.core.permissions import Permission
from tranche.offers import service
from tranche.offers.schemas import OfferCreate, OfferPreview, OfferRead, OfferTerms, OfferUpdate

router = APIRouter(tags=["offers"])
can_underwrite = require_permission(Permission.UNDERWRITE)


@router.get("/deals/{deal_id}/offers")
async def list_offers(
    context: Context, deal_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[OfferRead]:
    return await service.list_offers(context, deal_id, query)


@router.post(
    "/deals/{deal_id}/offers",
    status_code=201,
    responses=describe_repeat_response(OfferRead),
    dependencies=[can_underwrite],
)
async def create_offer(
    context: Context, idempotency: Idempotency, deal_id: UUID, body: OfferCreate
) -> OfferRead:
    if await idempotency.claim_id(body):
        await service.create_offer(context, deal_id, body)
    return await service.get_offer(context, body.id)


@router.post("/deals/{deal_id}/offers/preview")
async def preview_offer(context: Context, deal_id: UUID, body: OfferTerms) -> OfferPreview:
    """Stores nothing, and uses only figures that every role can read."""
    return await service.preview_offer(context, deal_id, body)


@router.get("/offers/{offer_id}")
async def get_offer(context: Context, offer_id: UUID) -> OfferRead:
    return await service.get_offer(context, offer_id)


@router.patch("/offers/{offer_id}", dependencies=[can_underwrite])
async def update_offer(context: Context, offer_id: UUID, body: OfferUpdate) -> OfferRead:
    await service.update_offer(context, offer_id, body)
    return await service.get_offer(context, offer_id)
