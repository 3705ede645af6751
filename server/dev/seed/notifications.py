"""Replaces the notifications that seeding caused with ones dated as their causes are."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from dev.seed.accounts import SeedWorkspace
from tranche.activity.models import Comment
from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.permissions import ROLES_BY_PERMISSION, Permission, Role
from tranche.deals.models import Deal, StatusChange
from tranche.deals.participants import get_participant_ids
from tranche.deals.status_changes import format_status
from tranche.funding.models import Payment
from tranche.funding.payment_changes import build_return_title
from tranche.inbox.models import Direction, EmailMessage, EmailThread, MessageKind
from tranche.inbox.notifications import build_title
from tranche.notifications.models import Notification, NotificationType, TargetType

CAUSE_COUNT_PER_TYPE = 8
UNREAD_COUNT_PER_USER = 3
MAX_UNREAD_AGE = timedelta(days=4)


async def seed_notifications(workspace: SeedWorkspace) -> None:
    admin = workspace.get_user(Role.ADMIN)
    async with workspace.begin_as(admin) as context:
        notifications = [
            *await build_status_changes(workspace, context),
            *await build_mentions(workspace, context),
            *await build_broker_replies(workspace, context),
            *await build_ach_returns(workspace, context),
        ]
    for user in workspace.users:
        mark_older_notifications_read(item for item in notifications if item.user_id == user.id)
    async with workspace.resources.database.begin_as_owner() as session:
        await session.execute(delete(Notification).filter_by(workspace_id=admin.workspace_id))
        session.add_all(notifications)


def build_notifications(
    context: RequestContext, user_ids: Iterable[UUID], **columns: Any
) -> list[Notification]:
    return [
        Notification(workspace_id=context.user.workspace_id, user_id=user_id, **columns)
        for user_id in user_ids
    ]


async def choose_recipient_ids(
    workspace: SeedWorkspace, context: RequestContext, deal: Deal
) -> set[UUID]:
    """Add colleagues to the deal's participants, so that every login has a list."""
    colleagues = workspace.random.sample(workspace.users, len(workspace.users) // 2)
    return await get_participant_ids(context.session, deal) | {user.id for user in colleagues}


async def build_status_changes(
    workspace: SeedWorkspace, context: RequestContext
) -> list[Notification]:
    changes = await context.session.scalars(
        select(StatusChange).order_by(StatusChange.changed_at.desc()).limit(CAUSE_COUNT_PER_TYPE)
    )
    notifications = []
    for change in changes:
        deal = await context.get_record(Deal, change.deal_id)
        notifications += build_notifications(
            context,
            await choose_recipient_ids(workspace, context, deal) - {change.actor_id},
            type=NotificationType.STATUS_CHANGE,
            title=f"{deal.merchant_name} moved to {format_status(change.status)}",
            target_type=TargetType.DEAL,
            target_id=deal.id,
            created_at=change.changed_at,
        )
    return notifications


async def build_mentions(workspace: SeedWorkspace, context: RequestContext) -> list[Notification]:
    names = {user.id: user.name for user in workspace.users}
    comments = await context.session.scalars(
        select(Comment)
        .where(Comment.mentions != [])
        .order_by(Comment.created_at.desc())
        .limit(CAUSE_COUNT_PER_TYPE)
    )
    notifications = []
    for comment in comments:
        deal = await context.get_record(Deal, comment.deal_id)
        notifications += build_notifications(
            context,
            comment.mentions,
            type=NotificationType.MENTION,
            title=f"{names[comment.author_id]} mentioned you on {deal.merchant_name}",
            target_type=TargetType.DEAL,
            target_id=deal.id,
            created_at=comment.created_at,
        )
    return notifications


async def build_broker_replies(
    workspace: SeedWorkspace, context: RequestContext
) -> list[Notification]:
    messages = await context.session.scalars(
        select(EmailMessage)
        .filter_by(direction=Direction.IN, kind=MessageKind.REGULAR)
        .order_by(EmailMessage.sent_at.desc())
        .limit(CAUSE_COUNT_PER_TYPE)
    )
    latest_by_thread_id = {message.thread_id: message for message in reversed(messages.all())}
    sales_ids = {workspace.get_user(Role.SALES).id}
    notifications = []
    for message in latest_by_thread_id.values():
        thread = await context.get_record(EmailThread, message.thread_id)
        deal = await context.get_record(Deal, thread.deal_id) if thread.deal_id else None
        notifications += build_notifications(
            context,
            await choose_recipient_ids(workspace, context, deal) if deal else sales_ids,
            type=NotificationType.BROKER_REPLY,
            title=build_title(thread, message, deal),
            target_type=TargetType.THREAD,
            target_id=thread.id,
            created_at=message.sent_at,
        )
    return notifications


async def build_ach_returns(
    workspace: SeedWorkspace, context: RequestContext
) -> list[Notification]:
    payments = await context.session.scalars(
        select(Payment)
        .where(Payment.returned_at.is_not(None))
        .order_by(Payment.returned_at.desc())
        .limit(CAUSE_COUNT_PER_TYPE // 2)
    )
    funding_roles = ROLES_BY_PERMISSION[Permission.ACCESS_FUNDING]
    notifications = []
    for payment in payments:
        deal = await context.get_record(Deal, payment.deal_id)
        notifications += build_notifications(
            context,
            [user.id for user in workspace.users if user.role in funding_roles],
            type=NotificationType.ACH_RETURN,
            title=build_return_title(deal, payment),
            target_type=TargetType.PAYMENT,
            target_id=payment.id,
            deal_id=deal.id,
            created_at=payment.returned_at,
        )
    return notifications


def mark_older_notifications_read(notifications: Iterable[Notification]) -> None:
    newest_first = sorted(notifications, key=lambda item: item.created_at, reverse=True)
    for index, notification in enumerate(newest_first):
        age = get_current_time() - notification.created_at
        notification.read = index >= UNREAD_COUNT_PER_USER or age > MAX_UNREAD_AGE
