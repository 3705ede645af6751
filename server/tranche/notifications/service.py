"""Creates notifications, in the transaction of their cause."""

from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.clock import get_current_time
from tranche.core.events import Event, publish_events
from tranche.core.permissions import Permission, Role
from tranche.notifications.models import Notification, NotificationType, TargetType
from tranche.workspaces.models import User

NOTIFICATION_NEW_EVENT = "notification:new"
MAX_TITLE_LENGTH = 300


async def get_active_user_ids(
    session: AsyncSession, workspace_id: UUID, roles: Collection[Role]
) -> set[UUID]:
    user_ids = await session.scalars(
        select(User.id).where(User.workspace_id == workspace_id, User.active, User.role.in_(roles))
    )
    return set(user_ids)


async def create_notifications(
    session: AsyncSession,
    workspace_id: UUID,
    *,
    notification_type: NotificationType,
    title: str,
    target_type: TargetType,
    target_id: UUID,
    recipient_ids: Collection[UUID],
    deal_id: UUID | None = None,
    actor_id: UUID | None = None,
) -> None:
    """Notify `recipient_ids`, except `actor_id` and inactive users.

    `deal_id` is required when `target_type` is PAYMENT.
    """
    user_ids = await session.scalars(
        select(User.id).where(
            User.workspace_id == workspace_id,
            User.active,
            User.id.in_(set(recipient_ids) - {actor_id}),
        )
    )
    notification_ids = {user_id: uuid4() for user_id in user_ids}
    if not notification_ids:
        return

    columns = {
        "workspace_id": workspace_id,
        "type": notification_type,
        "title": truncate_title(title),
        "target_type": target_type,
        "target_id": target_id,
        "deal_id": deal_id,
        "created_at": get_current_time(),
    }
    rows = [{**columns, "id": id_, "user_id": user_id} for user_id, id_ in notification_ids.items()]
    await session.execute(insert(Notification), rows)

    payload = {"type": notification_type, "targetType": target_type, "targetId": target_id}
    is_funding_data = notification_type is NotificationType.ACH_RETURN
    events = [
        Event(
            name=NOTIFICATION_NEW_EVENT,
            workspace_id=workspace_id,
            user_id=user_id,
            permission=Permission.ACCESS_FUNDING if is_funding_data else None,
            payload={"id": notification_id, **payload},
        )
        for user_id, notification_id in notification_ids.items()
    ]
    await publish_events(session, events)


def truncate_title(title: str) -> str:
    """Bound a title that quotes outside text, such as an email's subject."""
    single_line = " ".join(title.split())
    if len(single_line) <= MAX_TITLE_LENGTH:
        return single_line
    return single_line[: MAX_TITLE_LENGTH - 1] + "…"
