"""Explains a returned payment in the light of its deal's other payments. No I/O."""

from collections.abc import Sequence
from datetime import date

from tranche.funding.ledger import OPEN_STATUSES, filter_by_status, sum_amounts
from tranche.funding.models import FundedDeal, Payment, PaymentStatus
from tranche.funding.return_codes import MAX_RETRY_COUNT, RETRY_PERIOD, NextStep, get_return_code
from tranche.funding.schemas import ReturnDetails


def describe_return(
    funded_deal: FundedDeal, payment: Payment, payments: Sequence[Payment], today: date
) -> ReturnDetails:
    """`payments` must include the deal's returned and extra payments."""
    original_id = payment.original_payment_id or payment.id
    original = next(item for item in payments if item.id == original_id)
    retries = [item for item in payments if item.original_payment_id == original_id]
    recovered_amount = sum_amounts(filter_by_status(retries, PaymentStatus.CLEARED))
    remaining_retry_count = MAX_RETRY_COUNT - len(retries)
    retry_deadline = original.due_date + RETRY_PERIOD
    reason, next_step = get_return_code(payment.return_code)

    if funded_deal.balance <= 0 or recovered_amount >= original.amount:
        next_step = NextStep.NONE
    elif next_step == NextStep.RETRY:
        if funded_deal.do_not_debit:
            next_step = NextStep.AWAIT_RELEASE
        elif filter_by_status(retries, *OPEN_STATUSES):
            next_step = NextStep.AWAIT_RETRY
        elif remaining_retry_count <= 0 or today > retry_deadline:
            next_step = NextStep.COLLECT_OTHERWISE

    can_retry = next_step == NextStep.RETRY
    return ReturnDetails(
        reason=reason,
        next_step=next_step,
        remaining_retry_count=remaining_retry_count if can_retry else 0,
        retry_deadline=retry_deadline if can_retry else None,
    )
