from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tranche.core.dependencies import Context, require_permission
from tranche.core.idempotency import Idempotency, describe_repeat_response
from tranche.core.pagination import Page
from tranche.core.permissions import Permission
from tranche.funding import payment_changes, payment_queries, queries, service, syndications
from tranche.funding.schemas import (
    FundedDealDetail,
    FundedDealQuery,
    FundedDealRead,
    FundingCreate,
    FundingSummary,
    PaymentCreate,
    PaymentDetail,
    PaymentPage,
    PaymentQuery,
    PaymentUpdate,
    SyndicationList,
    SyndicationsUpdate,
)

router = APIRouter(tags=["funding"], dependencies=[require_permission(Permission.ACCESS_FUNDING)])


@router.post(
    "/deals/{deal_id}/funding",
    status_code=201,
    responses=describe_repeat_response(FundedDealDetail),
)
async def record_funding(
    context: Context, idempotency: Idempotency, deal_id: UUID, body: FundingCreate
) -> FundedDealDetail:
    if await idempotency.claim_id(body):
        await service.record_funding(context, deal_id, body)
    return await queries.get_funded_deal_detail(context, deal_id)


@router.get("/funded-deals")
async def list_funded_deals(
    context: Context, query: Annotated[FundedDealQuery, Query()]
) -> Page[FundedDealRead]:
    return await queries.list_funded_deals(context, query)


@router.get("/funded-deals/summary")
async def get_funding_summary(context: Context) -> FundingSummary:
    return await queries.get_summary(context)


@router.get("/funded-deals/{deal_id}")
async def get_funded_deal(context: Context, deal_id: UUID) -> FundedDealDetail:
    return await queries.get_funded_deal_detail(context, deal_id)


@router.get("/funded-deals/{deal_id}/payments")
async def list_payments(
    context: Context, deal_id: UUID, query: Annotated[PaymentQuery, Query()]
) -> PaymentPage:
    return await payment_queries.list_payments(context, deal_id, query)


@router.post(
    "/funded-deals/{deal_id}/payments",
    status_code=201,
    responses=describe_repeat_response(PaymentDetail),
)
async def create_extra_payment(
    context: Context, idempotency: Idempotency, deal_id: UUID, body: PaymentCreate
) -> PaymentDetail:
    if await idempotency.claim_id(body):
        await payment_changes.create_extra_payment(context, deal_id, body)
    return await payment_queries.get_payment_detail(context, body.id)


@router.get("/payments/{payment_id}")
async def get_payment(context: Context, payment_id: UUID) -> PaymentDetail:
    return await payment_queries.get_payment_detail(context, payment_id)


@router.patch("/payments/{payment_id}")
async def update_payment(context: Context, payment_id: UUID, body: PaymentUpdate) -> PaymentDetail:
    await payment_changes.update_payment(context, payment_id, body)
    return await payment_queries.get_payment_detail(context, payment_id)


@router.get("/funded-deals/{deal_id}/syndications")
async def list_syndications(context: Context, deal_id: UUID) -> SyndicationList:
    return await syndications.list_syndications(context, deal_id)


@router.put("/funded-deals/{deal_id}/syndications")
async def replace_syndications(
    context: Context, deal_id: UUID, body: SyndicationsUpdate
) -> SyndicationList:
    await syndications.replace_syndications(context, deal_id, body)
    return await syndications.list_syndications(context, deal_id)
