"""Moves a deal between statuses, and keeps the history."""

from uuid import UUID

from sqlalchemy import select

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import ConflictError, InvalidFieldError
from tranche.core.pagination import Page, PageQuery, fetch_page
from tranche.core.permissions import Permission, Role
from tranche.deals.models import APPROVED_STATUSES, Deal, DealStatus, StatusChange
from tranche.deals.participants import add_participants, get_participant_ids
from tranche.deals.schemas import StatusChangeCreate, StatusChangeRead
from tranche.deals.service import mark_deal_updated
from tranche.notifications.models import NotificationType, TargetType
from tranche.notifications.service import create_notifications, get_active_user_ids
from tranche.workspaces.models import User

SELECT_STATUS_CHANGES = select(
    StatusChange.id,
    StatusChange.deal_id,
    StatusChange.actor_id,
    User.name.label("actor_name"),
    StatusChange.previous_status,
    StatusChange.status,
    StatusChange.reason,
    StatusChange.changed_at,
).outerjoin_from(StatusChange, User)


async def get_status_change(context: RequestContext, status_change_id: UUID) -> StatusChangeRead:
    statement = SELECT_STATUS_CHANGES.where(StatusChange.id == status_change_id)
    return StatusChangeRead.model_validate((await context.session.execute(statement)).one())


async def list_status_changes(
    context: RequestContext, deal_id: UUID, query: PageQuery
) -> Page[StatusChangeRead]:
    await context.get_record(Deal, deal_id)
    statement = SELECT_STATUS_CHANGES.where(StatusChange.deal_id == deal_id)
    sort_columns = (StatusChange.changed_at, StatusChange.id)
    return await fetch_page(
        context.session, statement, query, StatusChangeRead, sort_columns, descending=True
    )


async def change_status(
    context: RequestContext, deal_id: UUID, body: StatusChangeCreate
) -> StatusChange:
    deal = await context.get_record(Deal, deal_id, lock=True)
    if body.expected_status != deal.status:
        raise ConflictError(
            "stale_status", f"expectedStatus is {body.expected_status}; the deal is {deal.status}."
        )
    if body.status == deal.status:
        raise ConflictError("status_unchanged", f"The deal is already {deal.status}.")
    if body.status == DealStatus.DECLINED and not body.reason:
        raise InvalidFieldError("reason", "reason_required", "Declining needs a reason")
    if context.user.funding_enabled:
        check_funding_rules(deal, body.status)
    if body.changed_at is not None:
        context.user.require_permission(Permission.MANAGE_WORKSPACE)
        if body.changed_at < deal.status_changed_at:
            raise InvalidFieldError(
                "changedAt",
                "out_of_order",
                f"The deal entered its current status later, at {deal.status_changed_at}",
            )
    return await record_status_change(context, deal, body)


def check_funding_rules(deal: Deal, status: DealStatus) -> None:
    if deal.has_funding and status not in (DealStatus.FUNDED, DealStatus.CLOSED):
        raise ConflictError("deal_funded", "A funded deal moves only between funded and closed.")
    if not deal.has_funding and status == DealStatus.FUNDED:
        raise ConflictError("funding_required", "Only recording a funding sets the status funded.")


async def record_status_change(
    context: RequestContext, deal: Deal, body: StatusChangeCreate
) -> StatusChange:
    """Store a change of a locked deal, after the caller has checked it."""
    changed_at = body.changed_at or max(deal.status_changed_at, get_current_time())
    status_change = StatusChange(
        workspace_id=deal.workspace_id,
        id=body.id,
        deal_id=deal.id,
        actor_id=context.user.id,
        previous_status=deal.status,
        status=body.status,
        reason=body.reason or None,
        changed_at=changed_at,
    )
    context.session.add(status_change)
    deal.status = body.status
    deal.status_changed_at = changed_at
    if body.status in APPROVED_STATUSES:
        deal.approved_at = deal.approved_at or changed_at
    if body.status == DealStatus.DECLINED:
        deal.declined_at = deal.declined_at or changed_at
    await mark_deal_updated(context.session, deal, changed_at)
    if body.changed_at is None:
        await notify_of_status_change(context, deal)
    await add_participants(context.session, deal, [context.user.id])
    return status_change


async def notify_of_status_change(context: RequestContext, deal: Deal) -> None:
    """Notify the deal's participants, or the sales users when the actor is the only one."""
    recipient_ids = await get_participant_ids(context.session, deal) - {context.user.id}
    if not recipient_ids:
        recipient_ids = await get_active_user_ids(context.session, deal.workspace_id, [Role.SALES])
    await create_notifications(
        context.session,
        deal.workspace_id,
        notification_type=NotificationType.STATUS_CHANGE,
        title=f"{deal.merchant_name} moved to {format_status(deal.status)}",
        target_type=TargetType.DEAL,
        target_id=deal.id,
        recipient_ids=recipient_ids,
        actor_id=context.user.id,
    )


def format_status(status: DealStatus) -> str:
    """DealStatus.CONTRACTS_OUT gives "Contracts out"."""
    return status.replace("_", " ").capitalize()
