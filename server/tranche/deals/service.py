from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.brokers.models import Broker
from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import InvalidFieldError
from tranche.core.events import RecordType, publish_record_change
from tranche.core.search import build_search_text
from tranche.deals.models import Deal, DealStatus, StatusChange
from tranche.deals.participants import add_participants
from tranche.deals.schemas import DealCreate, DealUpdate
from tranche.workspaces.models import User

MerchantRenameHandler = Callable[[AsyncSession, Deal], Awaitable[None]]
"""Lets a package in a higher layer update its copies of a locked deal's merchant name."""


async def create_deal(context: RequestContext, body: DealCreate) -> Deal:
    await check_broker(context, body.broker_id)
    if body.assignee_id:
        await check_assignee(context, body.assignee_id)
    created_at = body.created_at or get_current_time()
    deal = Deal(
        **body.model_dump(exclude={"created_at"}),
        workspace_id=context.user.workspace_id,
        search_text=build_search_text(body.merchant_name),
        status=DealStatus.NEW,
        status_changed_at=created_at,
        created_at=created_at,
        updated_at=created_at,
    )
    context.session.add(deal)
    await context.session.flush()
    await add_participants(context.session, deal, [context.user.id])
    await mark_deal_updated(context.session, deal, created_at)
    return deal


async def update_deal(
    context: RequestContext, deal_id: UUID, body: DealUpdate, handle_rename: MerchantRenameHandler
) -> Deal:
    # A broker's rename locks the broker and then its deals, so this takes the same order.
    broker_id = body.broker_id or (await context.get_record(Deal, deal_id)).broker_id
    await context.session.execute(
        select(Broker.id).where(Broker.id == broker_id).with_for_update(read=True)
    )
    deal = await context.get_record(Deal, deal_id, lock=True)
    changes = body.get_differences(deal)
    if not changes:
        return deal
    if "broker_id" in changes:
        await check_broker(context, body.broker_id)
    if changes.get("assignee_id"):
        await check_assignee(context, changes["assignee_id"])
    if "created_at" in changes:
        first_change_at = await get_first_status_change_time(context.session, deal)
        if first_change_at is None:
            deal.status_changed_at = body.created_at
        elif body.created_at > first_change_at:
            raise InvalidFieldError(
                "createdAt", "out_of_order", "The deal has an earlier status change"
            )
    for name, value in changes.items():
        setattr(deal, name, value)
    if "merchant_name" in changes:
        deal.search_text = build_search_text(deal.merchant_name)
        await handle_rename(context.session, deal)
    await mark_deal_updated(context.session, deal, max(deal.created_at, get_current_time()))
    return deal


async def mark_deal_updated(
    session: AsyncSession, deal: Deal, updated_at: datetime | None = None
) -> None:
    """Move a locked deal up in Cases and tell open apps. `updated_at` defaults to now."""
    deal.updated_at = max(deal.updated_at, updated_at or get_current_time())
    await publish_record_change(session, deal.workspace_id, RecordType.DEAL, deal.id)


async def get_first_status_change_time(session: AsyncSession, deal: Deal) -> datetime | None:
    return await session.scalar(
        select(func.min(StatusChange.changed_at)).where(StatusChange.deal_id == deal.id)
    )


async def check_broker(context: RequestContext, broker_id: UUID) -> None:
    if await context.find_record(Broker, broker_id) is None:
        raise InvalidFieldError("brokerId", "unknown_broker", f"No broker has the id {broker_id}")


async def check_assignee(context: RequestContext, assignee_id: UUID) -> None:
    assignee = await context.find_record(User, assignee_id)
    if assignee is None or not assignee.active:
        raise InvalidFieldError(
            "assigneeId", "unknown_assignee", f"No active user has the id {assignee_id}"
        )
