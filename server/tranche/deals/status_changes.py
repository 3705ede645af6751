"""Moves a deal between statuses, and keeps the history."""

from uuid import UUID

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import ConflictError, InvalidFieldError
from tranche.core.permissions import Permission
from tranche.deals.models import APPROVED_STATUSES, Deal, DealStatus, StatusChange
from tranche.deals.participants import add_participants
from tranche.deals.schemas import StatusChangeCreate
from tranche.deals.service import mark_deal_updated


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
    await add_participants(context.session, deal, [context.user.id])
    return status_change
