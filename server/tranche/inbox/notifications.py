"""Tells staff that a broker wrote."""

from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.permissions import Role
from tranche.deals.models import Deal
from tranche.deals.participants import get_participant_ids
from tranche.inbox.models import EmailMessage, EmailThread
from tranche.inbox.threads import get_author_ids
from tranche.notifications.models import NotificationType, TargetType
from tranche.notifications.service import create_notifications, get_active_user_ids


def build_title(thread: EmailThread, message: EmailMessage, deal: Deal | None) -> str:
    sender = message.from_name or message.from_address or "Someone"
    if deal:
        return f"{sender} replied about {deal.merchant_name}"
    is_first = thread.message_count == 1
    if not thread.subject:
        return f"{sender} sent an email" if is_first else f"{sender} replied"
    return f"{sender} {'sent' if is_first else 'replied to'} “{thread.subject}”"


async def notify_broker_reply(
    session: AsyncSession, thread: EmailThread, message: EmailMessage
) -> None:
    workspace_id = thread.workspace_id
    deal = await session.get(Deal, (workspace_id, thread.deal_id)) if thread.deal_id else None
    involved_ids = await get_author_ids(session, thread)
    if deal:
        involved_ids |= await get_participant_ids(session, deal)
    await create_notifications(
        session,
        workspace_id,
        notification_type=NotificationType.BROKER_REPLY,
        title=build_title(thread, message, deal),
        target_type=TargetType.THREAD,
        target_id=thread.id,
        recipient_ids=(
            involved_ids & await get_active_user_ids(session, workspace_id, list(Role))
            or await get_active_user_ids(session, workspace_id, [Role.SALES])
            or await get_active_user_ids(session, workspace_id, [Role.ADMIN])
        ),
    )
