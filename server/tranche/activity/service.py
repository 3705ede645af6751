"""A deal's timeline: its comments and status changes."""

from uuid import UUID

from sqlalchemy import any_, func, literal, null, select, union_all

from tranche.activity.models import Comment
from tranche.activity.schemas import ActivityItem, CommentCreate
from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import InvalidFieldError
from tranche.core.pagination import Page, PageQuery, fetch_page
from tranche.deals.models import Deal, StatusChange
from tranche.deals.participants import add_participants
from tranche.deals.service import mark_deal_updated
from tranche.notifications.models import NotificationType, TargetType
from tranche.notifications.service import create_notifications
from tranche.workspaces.models import User

TIMELINE = union_all(
    select(
        literal("comment").label("type"),
        Comment.deal_id,
        Comment.id,
        Comment.author_id.label("actor_id"),
        Comment.created_at,
        Comment.body,
        Comment.mentions,
        null().label("previous_status"),
        null().label("status"),
        null().label("reason"),
    ),
    select(
        literal("status_change"),
        StatusChange.deal_id,
        StatusChange.id,
        StatusChange.actor_id,
        StatusChange.changed_at,
        null(),
        null(),
        StatusChange.previous_status,
        StatusChange.status,
        StatusChange.reason,
    ),
).subquery()

SELECT_ACTIVITY = select(
    TIMELINE,
    select(User.name).where(User.id == TIMELINE.c.actor_id).scalar_subquery().label("actor_name"),
    select(func.array_agg(User.name))
    .where(User.id == any_(TIMELINE.c.mentions))
    .scalar_subquery()
    .label("mentioned_names"),
)


async def list_activity(
    context: RequestContext, deal_id: UUID, query: PageQuery
) -> Page[ActivityItem]:
    """Newest first."""
    await context.get_record(Deal, deal_id)
    statement = SELECT_ACTIVITY.where(TIMELINE.c.deal_id == deal_id)
    sort_columns = (TIMELINE.c.created_at, TIMELINE.c.id)
    return await fetch_page(
        context.session, statement, query, ActivityItem, sort_columns, descending=True
    )


async def create_comment(context: RequestContext, deal_id: UUID, body: CommentCreate) -> Comment:
    deal = await context.get_record(Deal, deal_id, lock=True)
    mentions = list(dict.fromkeys(body.mentions))
    await check_mentions(context, mentions)
    comment = Comment(
        workspace_id=deal.workspace_id,
        id=body.id,
        deal_id=deal.id,
        author_id=context.user.id,
        body=body.body,
        mentions=mentions,
        created_at=get_current_time(),
    )
    context.session.add(comment)
    await add_participants(context.session, deal, {context.user.id, *mentions})
    await mark_deal_updated(context.session, deal, comment.created_at)
    await create_notifications(
        context.session,
        deal.workspace_id,
        notification_type=NotificationType.MENTION,
        title=f"{context.user.name} mentioned you on {deal.merchant_name}",
        target_type=TargetType.DEAL,
        target_id=deal.id,
        recipient_ids=mentions,
        actor_id=context.user.id,
    )
    return comment


async def check_mentions(context: RequestContext, user_ids: list[UUID]) -> None:
    """A deactivated user passes, so that a draft that names one can still be sent."""
    known_ids = set(await context.session.scalars(select(User.id).where(User.id.in_(user_ids))))
    for user_id in user_ids:
        if user_id not in known_ids:
            raise InvalidFieldError("mentions", "unknown_user", f"No user has the id {user_id}")
