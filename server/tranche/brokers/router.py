from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tranche.brokers import service
from tranche.brokers.models import Broker
from tranche.brokers.schemas import BrokerCreate, BrokerQuery, BrokerRead, BrokerUpdate
from tranche.core.dependencies import Context, require_permission
from tranche.core.idempotency import Idempotency, describe_repeat_response
from tranche.core.pagination import Page
from tranche.core.permissions import Permission

router = APIRouter(prefix="/brokers", tags=["brokers"])
can_manage_deals = require_permission(Permission.MANAGE_DEALS)


@router.get("")
async def list_brokers(
    context: Context, query: Annotated[BrokerQuery, Query()]
) -> Page[BrokerRead]:
    return await service.list_brokers(context, query)


@router.post(
    "",
    status_code=201,
    responses=describe_repeat_response(BrokerRead),
    dependencies=[can_manage_deals],
)
async def create_broker(
    context: Context, idempotency: Idempotency, body: BrokerCreate
) -> BrokerRead:
    if await idempotency.claim_id(body):
        await service.create_broker(context, body)
    return BrokerRead.model_validate(await context.get_record(Broker, body.id))


@router.patch("/{broker_id}", dependencies=[can_manage_deals])
async def update_broker(context: Context, broker_id: UUID, body: BrokerUpdate) -> BrokerRead:
    return BrokerRead.model_validate(await service.update_broker(context, broker_id, body))
