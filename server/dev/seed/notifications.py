"""Replaces the notifications that seeding caused with ones dated as their causes are."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from dev.seed.accounts import SeedWorkspace
from tranche.activity.models import Comment
from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.permissions import Role
from tranche.deals.models import Deal, StatusChange
from tranche.deals.participants import get_participant_ids
from tranche.deals.status_changes import format_status
from tranche.funding.models import Payment
from tranche.funding.payment_changes import notify_of_return
from tranche.inbox.models import Direction, EmailMessage, EmailThread, MessageKind
from tranche.inbox.notifications import build_title
from tranche.notifications.models import Notification, NotificationType, TargetType
from tranche.notifications.service import create_notifications

CAUSE_COUNT_PER_TYPE = 8
UNREAD_COUNT_PER_USER = 3
MAX_UNREAD_AGE = timedelta(days=4)


async def seed_notifications(workspace: SeedWorkspace) -> None:
    database = workspace.resources.database
    admin = workspace.get_user(Role.ADMIN)
    async with database.begin_as_owner() as session:
        await session.execute(delete(Notification).filter_by(workspace_id=admin.workspace_id))
    async with workspace.begin_as(admin) as context:
        await seed_status_changes(workspace, context)
        await seed_mentions(workspace, context)
        await seed_broker_replies(workspace, context)
    # An actor is never notified, so the admin and the funding user each record the returns.
    for role in (Role.ADMIN, Role.FUNDING):
        async with workspace.begin_as(workspace.get_user(role)) as context:
            await seed_ach_returns(context)
    for user in workspace.users:
        async with workspace.begin_as(user) as context:
            await mark_older_notifications_read(context)


async def choose_recipient_ids(
    workspace: SeedWorkspace, context: RequestContext, deal: Deal
) -> set[UUID]:
    """Add colleagues to the deal's participants, so that every login has a list."""
    colleagues = workspace.random.sample(workspace.users, len(workspace.users) // 2)
    return await get_participant_ids(context.session, deal) | {user.id for user in colleagues}


async def seed_status_changes(workspace: SeedWorkspace, context: RequestContext) -> None:
    changes = await context.session.scalars(
        select(StatusChange).order_by(StatusChange.changed_at.desc()).limit(CAUSE_COUNT_PER_TYPE)
    )
    for change in changes:
        deal = await context.get_record(Deal, change.deal_id)
        await create_notifications(
            context.session,
            deal.workspace_id,
            notification_type=NotificationType.STATUS_CHANGE,
            title=f"{deal.merchant_name} moved to {format_status(change.status)}",
            target_type=TargetType.DEAL,
            target_id=deal.id,
            recipient_ids=await choose_recipient_ids(workspace, context, deal),
            actor_id=change.actor_id,
            created_at=change.changed_at,
        )


async def seed_mentions(workspace: SeedWorkspace, context: RequestContext) -> None:
    names = {user.id: user.name for user in workspace.users}
    comments = await context.session.scalars(
        select(Comment)
        .where(Comment.mentions != [])
        .order_by(Comment.created_at.desc())
        .limit(CAUSE_COUNT_PER_TYPE)
    )
    for comment in comments:
        deal = await context.get_record(Deal, comment.deal_id)
        await create_notifications(
            context.session,
            deal.workspace_id,
            notification_type=NotificationType.MENTION,
            title=f"{names[comment.author_id]} mentioned you on {deal.merchant_name}",
            target_type=TargetType.DEAL,
            target_id=deal.id,
            recipient_ids=comment.mentions,
            actor_id=comment.author_id,
            created_at=comment.created_at,
        )


async def seed_broker_replies(workspace: SeedWorkspace, context: RequestContext) -> None:
    messages = await context.session.scalars(
        select(EmailMessage)
        .filter_by(direction=Direction.IN, kind=MessageKind.REGULAR)
        .order_by(EmailMessage.sent_at.desc())
        .limit(CAUSE_COUNT_PER_TYPE)
    )
    latest_by_thread_id = {message.thread_id: message for message in reversed(messages.all())}
    for message in latest_by_thread_id.values():
        thread = await context.get_record(EmailThread, message.thread_id)
        deal = await context.get_record(Deal, thread.deal_id) if thread.deal_id else None
        await create_notifications(
            context.session,
            thread.workspace_id,
            notification_type=NotificationType.BROKER_REPLY,
            title=build_title(thread, message, deal),
            target_type=TargetType.THREAD,
            target_id=thread.id,
            recipient_ids=(
                await choose_recipient_ids(workspace, context, deal)
                if deal
                else [workspace.get_user(Role.SALES).id]
            ),
            created_at=message.sent_at,
        )


async def seed_ach_returns(context: RequestContext) -> None:
    payments = await context.session.scalars(
        select(Payment)
        .where(Payment.returned_at.is_not(None))
        .order_by(Payment.returned_at.desc())
        .limit(CAUSE_COUNT_PER_TYPE // 2)
    )
    for payment in payments:
        await notify_of_return(context, payment, payment.returned_at)


async def mark_older_notifications_read(context: RequestContext) -> None:
    unread_ids = (
        select(Notification.id)
        .where(Notification.created_at > get_current_time() - MAX_UNREAD_AGE)
        .order_by(Notification.created_at.desc())
        .limit(UNREAD_COUNT_PER_USER)
    )
    await context.session.execute(
        update(Notification).where(Notification.id.not_in(unread_ids)).values(read=True)
    )
