from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from tranche.core.dependencies import Context, require_permission
from tranche.core.idempotency import Idempotency, describe_repeat_response
from tranche.core.pagination import Page, PageQuery
from tranche.core.permissions import Permission
from tranche.deals import queries, service, status_changes
from tranche.deals.schemas import (
    DealCreate,
    DealQuery,
    DealRead,
    DealUpdate,
    StatusChangeCreate,
    StatusChangeRead,
)

router = APIRouter(prefix="/deals", tags=["deals"])
can_manage_deals = require_permission(Permission.MANAGE_DEALS)


@router.get("")
async def list_deals(context: Context, query: Annotated[DealQuery, Query()]) -> Page[DealRead]:
    return await queries.list_deals(context, query)


@router.post(
    "",
    status_code=201,
    responses=describe_repeat_response(DealRead),
    dependencies=[can_manage_deals],
)
async def create_deal(context: Context, idempotency: Idempotency, body: DealCreate) -> DealRead:
    if await idempotency.claim_id(body):
        await service.create_deal(context, body)
    return await queries.get_deal(context, body.id)


@router.get("/{deal_id}")
async def get_deal(context: Context, deal_id: UUID) -> DealRead:
    return await queries.get_deal(context, deal_id)


@router.patch("/{deal_id}", dependencies=[can_manage_deals])
async def update_deal(
    context: Context, request: Request, deal_id: UUID, body: DealUpdate
) -> DealRead:
    await service.update_deal(context, deal_id, body, request.app.state.handle_merchant_rename)
    return await queries.get_deal(context, deal_id)


@router.get("/{deal_id}/status-changes")
async def list_status_changes(
    context: Context, deal_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[StatusChangeRead]:
    return await status_changes.list_status_changes(context, deal_id, query)


@router.post(
    "/{deal_id}/status-changes",
    status_code=201,
    responses=describe_repeat_response(StatusChangeRead),
    dependencies=[require_permission(Permission.CHANGE_STATUS)],
)
async def change_status(
    context: Context, idempotency: Idempotency, deal_id: UUID, body: StatusChangeCreate
) -> StatusChangeRead:
    if await idempotency.claim_id(body):
        await status_changes.change_status(context, deal_id, body)
    return await status_changes.get_status_change(context, body.id)
