"""Reads and updates the current user's notifications."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.events import Event, publish_event
from tranche.core.pagination import Page, PageQuery, fetch_page
from tranche.notifications.models import Notification
from tranche.notifications.schemas import NotificationRange, NotificationRead, NotificationSummary

NOTIFICATION_READ_EVENT = "notification:read"
NOTIFICATION_CLEARED_EVENT = "notification:cleared"
MAX_UNREAD_COUNT = 100


def build_list_filter(context: RequestContext) -> ColumnElement[bool]:
    return (Notification.user_id == context.user.id) & ~Notification.cleared


async def list_notifications(context: RequestContext, query: PageQuery) -> Page[NotificationRead]:
    statement = select(*Notification.__table__.columns).where(build_list_filter(context))
    sort_columns = (Notification.created_at, Notification.id)
    return await fetch_page(
        context.session, statement, query, NotificationRead, sort_columns, descending=True
    )


async def get_summary(context: RequestContext) -> NotificationSummary:
    unread = (
        select(Notification.id)
        .where(build_list_filter(context), ~Notification.read)
        .limit(MAX_UNREAD_COUNT)
    )
    result = await context.session.execute(select(func.count()).select_from(unread.subquery()))
    return NotificationSummary(unread_count=result.scalar_one())


async def mark_read(context: RequestContext, notification_id: UUID) -> Notification:
    notification = await context.get_record(Notification, notification_id, lock=True)
    if not notification.read:
        notification.read = True
        await publish_to_user(context, NOTIFICATION_READ_EVENT, {"ids": [notification_id]})
    return notification


async def clear_notification(context: RequestContext, notification_id: UUID) -> Notification:
    notification = await context.get_record(Notification, notification_id, lock=True)
    if not notification.cleared:
        notification.cleared = True
        await publish_to_user(context, NOTIFICATION_CLEARED_EVENT, {"ids": [notification_id]})
    return notification


async def mark_all_read(context: RequestContext, body: NotificationRange) -> None:
    created_to = body.created_to or get_current_time()
    await context.session.execute(
        update(Notification)
        .where(
            build_list_filter(context), ~Notification.read, Notification.created_at <= created_to
        )
        .values(read=True)
    )
    await publish_to_user(context, NOTIFICATION_READ_EVENT, {"createdTo": created_to})


async def clear_all(context: RequestContext, body: NotificationRange) -> None:
    created_to = body.created_to or get_current_time()
    await context.session.execute(
        update(Notification)
        .where(build_list_filter(context), Notification.created_at <= created_to)
        .values(cleared=True)
    )
    await publish_to_user(context, NOTIFICATION_CLEARED_EVENT, {"createdTo": created_to})


async def publish_to_user(context: RequestContext, name: str, payload: dict[str, Any]) -> None:
    """Tell the user's other devices."""
    user = context.user
    event = Event(name=name, workspace_id=user.workspace_id, user_id=user.id, payload=payload)
    await publish_event(context.session, event)
