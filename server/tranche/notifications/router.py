from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tranche.core.dependencies import Context
from tranche.core.pagination import Page, PageQuery
from tranche.notifications import user_list
from tranche.notifications.models import Notification
from tranche.notifications.schemas import NotificationRange, NotificationRead, NotificationSummary

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    context: Context, query: Annotated[PageQuery, Query()]
) -> Page[NotificationRead]:
    """The user's notifications that are not cleared, newest first."""
    return await user_list.list_notifications(context, query)


@router.get("/summary")
async def get_notification_summary(context: Context) -> NotificationSummary:
    return await user_list.get_summary(context)


@router.post("/read", status_code=204)
async def mark_all_notifications_read(
    context: Context, body: NotificationRange | None = None
) -> None:
    await user_list.mark_all_read(context, body or NotificationRange())


@router.post("/clear", status_code=204)
async def clear_all_notifications(context: Context, body: NotificationRange | None = None) -> None:
    await user_list.clear_all(context, body or NotificationRange())


@router.get("/{notification_id}")
async def get_notification(context: Context, notification_id: UUID) -> NotificationRead:
    """A cleared notification is returned too, so that its alert still opens its target."""
    return NotificationRead.model_validate(await context.get_record(Notification, notification_id))


@router.post("/{notification_id}/read")
async def mark_notification_read(context: Context, notification_id: UUID) -> NotificationRead:
    return NotificationRead.model_validate(await user_list.mark_read(context, notification_id))


@router.post("/{notification_id}/clear")
async def clear_notification(context: Context, notification_id: UUID) -> NotificationRead:
    notification = await user_list.clear_notification(context, notification_id)
    return NotificationRead.model_validate(notification)
