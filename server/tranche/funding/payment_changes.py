"""Moves payments between statuses, adds extra payments, and keeps the history."""

from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import func, select

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import ConflictError, InvalidFieldError
from tranche.core.permissions import ROLES_BY_PERMISSION, Permission
from tranche.deals.models import Deal
from tranche.funding import ledger
from tranche.funding.models import FundedDeal, Payment, PaymentChange, PaymentStatus
from tranche.funding.schemas import PaymentCreate, PaymentUpdate
from tranche.funding.service import get_funded_deal, refresh_totals
from tranche.notifications.models import NotificationType, TargetType
from tranche.notifications.service import create_notifications, get_active_user_ids

STATUS_ORDER = list(PaymentStatus)
# A result that has only a date is stored at noon, which is that date in nearby time zones too.
BACKDATED_RESULT_TIME = time(12)


async def update_payment(context: RequestContext, payment_id: UUID, body: PaymentUpdate) -> None:
    payment = await context.get_record(Payment, payment_id)
    funded_deal = await get_funded_deal(context, payment.deal_id, lock=True)
    # Another request may have changed the payment while this one waited for the lock.
    await context.session.refresh(payment)
    check_return_code(body)
    if body.status == payment.status:
        check_repeat(context, payment, body)
        return
    if STATUS_ORDER.index(body.status) < STATUS_ORDER.index(payment.status):
        raise ConflictError(
            "invalid_transition", f"A {payment.status} payment cannot become {body.status}."
        )
    check_effective_date(context, funded_deal, payment, body)
    context.session.add(apply_change(context, payment, body))
    await finish_change(context, funded_deal, payment)


async def create_extra_payment(context: RequestContext, deal_id: UUID, body: PaymentCreate) -> None:
    funded_deal = await get_funded_deal(context, deal_id, lock=True)
    check_return_code(body)
    if await context.find_record(Payment, body.id):
        raise ConflictError("id_conflict", f"The id {body.id} belongs to another payment.")
    if body.due_date < funded_deal.funded_at:
        raise InvalidFieldError(
            "dueDate", "before_funding", f"The deal was funded later, on {funded_deal.funded_at}"
        )
    next_number = await context.session.scalar(
        select(func.max(Payment.number) + 1).where(Payment.deal_id == deal_id)
    )
    payment = Payment(
        workspace_id=funded_deal.workspace_id,
        id=body.id,
        deal_id=deal_id,
        number=next_number,
        is_extra=True,
        original_payment_id=await resolve_original_id(context, deal_id, body.original_payment_id),
        due_date=body.due_date,
        amount=body.amount,
    )
    check_effective_date(context, funded_deal, payment, body)
    change = apply_change(context, payment, body)
    context.session.add(payment)
    await context.session.flush()
    context.session.add(change)
    await finish_change(context, funded_deal, payment)


async def resolve_original_id(
    context: RequestContext, deal_id: UUID, payment_id: UUID | None
) -> UUID | None:
    """Follow a retry back to the first return, against which the retry limit counts."""
    if payment_id is None:
        return None
    payment = await context.find_record(Payment, payment_id)
    if payment is None or payment.deal_id != deal_id:
        raise InvalidFieldError(
            "originalPaymentId", "unknown_payment", f"The deal has no payment {payment_id}"
        )
    if payment.status != PaymentStatus.RETURNED:
        raise ConflictError(
            "payment_not_returned", f"The payment {payment_id} is {payment.status}, not returned."
        )
    return payment.original_payment_id or payment.id


def check_return_code(body: PaymentUpdate) -> None:
    if body.status == PaymentStatus.RETURNED and body.return_code is None:
        raise InvalidFieldError("returnCode", "missing", "The status returned needs a code")
    if body.status != PaymentStatus.RETURNED and body.return_code is not None:
        raise InvalidFieldError("returnCode", "unexpected", "Only the status returned has a code")


def check_repeat(context: RequestContext, payment: Payment, body: PaymentUpdate) -> None:
    """Refuse the current status with other details, which a no-op would silently drop."""
    if body.return_code != payment.return_code:
        raise ConflictError(
            "result_conflict", f"The payment was already returned with {payment.return_code}."
        )
    if body.effective_date and payment.status not in ledger.OPEN_STATUSES:
        result_date = ledger.get_result_date(payment, context.user.time_zone)
        if body.effective_date != result_date:
            raise ConflictError(
                "result_conflict", f"The payment was already {payment.status} on {result_date}."
            )


def check_effective_date(
    context: RequestContext, funded_deal: FundedDeal, payment: Payment, body: PaymentUpdate
) -> None:
    if body.effective_date is None:
        return
    today = context.user.get_current_date()
    if body.effective_date > today:
        raise InvalidFieldError("effectiveDate", "future_date", f"Expected {today} or earlier")
    if payment.cleared_at:
        cleared_date = ledger.get_result_date(payment, context.user.time_zone)
        if body.effective_date < cleared_date:
            raise ConflictError("out_of_order", f"The payment cleared later, on {cleared_date}.")
    if body.effective_date < funded_deal.funded_at:
        raise InvalidFieldError(
            "effectiveDate", "before_funding", f"Expected {funded_deal.funded_at} or later"
        )


def apply_change(context: RequestContext, payment: Payment, body: PaymentUpdate) -> PaymentChange:
    """Set a checked change on `payment`, and return its history row for the caller to add."""
    change = PaymentChange(
        workspace_id=payment.workspace_id,
        payment_id=payment.id,
        actor_id=context.user.id,
        previous_status=payment.status,
        status=body.status,
        effective_date=body.effective_date or context.user.get_current_date(),
        changed_at=get_current_time(),
    )
    payment.status = body.status
    payment.return_code = body.return_code
    if body.status == PaymentStatus.CLEARED:
        payment.cleared_at = get_effective_time(context, change.effective_date)
    if body.status == PaymentStatus.RETURNED:
        returned_at = get_effective_time(context, change.effective_date)
        payment.returned_at = max(returned_at, payment.cleared_at or returned_at)
    return change


def get_effective_time(context: RequestContext, effective_date: date) -> datetime:
    if effective_date == context.user.get_current_date():
        return get_current_time()
    return datetime.combine(effective_date, BACKDATED_RESULT_TIME, context.user.time_zone)


async def finish_change(context: RequestContext, funded_deal: FundedDeal, payment: Payment) -> None:
    await refresh_totals(context, funded_deal)
    if payment.status == PaymentStatus.RETURNED:
        await notify_of_return(context, payment)


def build_return_title(deal: Deal, payment: Payment) -> str:
    is_possessive = deal.merchant_name.endswith(("'s", "’s"))
    owner = deal.merchant_name if is_possessive else f"{deal.merchant_name}’s"
    return f"{owner} ${payment.amount:,.2f} payment was returned"


async def notify_of_return(context: RequestContext, payment: Payment) -> None:
    deal = await context.get_record(Deal, payment.deal_id)
    recipient_ids = await get_active_user_ids(
        context.session, deal.workspace_id, ROLES_BY_PERMISSION[Permission.ACCESS_FUNDING]
    )
    await create_notifications(
        context.session,
        deal.workspace_id,
        notification_type=NotificationType.ACH_RETURN,
        title=build_return_title(deal, payment),
        target_type=TargetType.PAYMENT,
        target_id=payment.id,
        deal_id=deal.id,
        recipient_ids=recipient_ids,
        actor_id=context.user.id,
    )
