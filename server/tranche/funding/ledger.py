"""Derives a funded deal's figures from its payments. No I/O.

Every `payments` argument holds all payments of one deal, in the order of `sort_payments`.
"""

from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from itertools import takewhile
from zoneinfo import ZoneInfo

from tranche.funding.models import FundedDeal, Payment, PaymentStatus
from tranche.funding.return_codes import is_retryable
from tranche.funding.schedule import ONE_DAY, iterate_due_dates

RENEWAL_PAID_FRACTION = Decimal("0.5")
RENEWAL_RETURN_PERIOD = timedelta(days=30)
OPEN_STATUSES = (PaymentStatus.SCHEDULED, PaymentStatus.PENDING)


def sort_payments(payments: Iterable[Payment]) -> list[Payment]:
    return sorted(payments, key=lambda payment: (payment.due_date, payment.number))


def filter_by_status(payments: Iterable[Payment], *statuses: PaymentStatus) -> list[Payment]:
    return [payment for payment in payments if payment.status in statuses]


def sum_amounts(payments: Iterable[Payment]) -> Decimal:
    return sum((payment.amount for payment in payments), Decimal("0.00"))


def get_result_time(payment: Payment) -> datetime:
    """Return when a cleared or returned payment entered its status."""
    result_time = payment.returned_at or payment.cleared_at
    if result_time is None:
        raise ValueError(f"Payment {payment.id} is {payment.status} and has no result.")
    return result_time


def get_result_date(payment: Payment, time_zone: ZoneInfo) -> date:
    return get_result_time(payment).astimezone(time_zone).date()


def find_last_result_date(payments: Iterable[Payment], time_zone: ZoneInfo) -> date | None:
    return max((get_result_date(payment, time_zone) for payment in payments), default=None)


def update_totals(
    funded_deal: FundedDeal, payments: Sequence[Payment], time_zone: ZoneInfo
) -> None:
    """Set every derived column of `funded_deal` from scratch, so that no error can accumulate."""
    settled = filter_by_status(payments, PaymentStatus.CLEARED, PaymentStatus.RETURNED)
    cleared = filter_by_status(settled, PaymentStatus.CLEARED)
    returned = filter_by_status(settled, PaymentStatus.RETURNED)

    funded_deal.collected_amount = sum_amounts(cleared)
    funded_deal.balance = funded_deal.payback_amount - funded_deal.collected_amount
    has_balance = funded_deal.balance > 0
    funded_deal.paid_off_on = None if has_balance else find_last_result_date(cleared, time_zone)

    blocking_return = find_blocking_return(settled)
    reported_return = blocking_return or (returned[-1] if returned else None)
    funded_deal.do_not_debit = blocking_return is not None
    funded_deal.return_code = reported_return.return_code if reported_return else None
    funded_deal.last_returned_on = find_last_result_date(returned, time_zone)
    funded_deal.consecutive_returns = count_consecutive_returns(settled)
    funded_deal.unrecovered_amount = compute_unrecovered_amount(payments)
    funded_deal.in_returns_from = (
        find_first_arrears_date(funded_deal, payments) if returned and has_balance else None
    )
    funded_deal.renewal_ready_from = find_first_renewal_date(funded_deal)
    update_month_totals(funded_deal, settled, time_zone)


def update_month_totals(
    funded_deal: FundedDeal, settled: Sequence[Payment], time_zone: ZoneInfo
) -> None:
    """A result is never dated in the future, so only the latest month can be the current one."""
    last_date = find_last_result_date(settled, time_zone)
    month = last_date.replace(day=1) if last_date else None
    results = [item for item in settled if month and get_result_date(item, time_zone) >= month]
    returned = filter_by_status(results, PaymentStatus.RETURNED)
    funded_deal.activity_month = month
    funded_deal.month_collected_amount = sum_amounts(
        filter_by_status(results, PaymentStatus.CLEARED)
    )
    funded_deal.month_returned_amount = sum_amounts(returned)
    funded_deal.month_returned_count = len(returned)


def count_consecutive_returns(settled: Sequence[Payment]) -> int:
    streak = takewhile(lambda item: item.status == PaymentStatus.RETURNED, reversed(settled))
    return len(list(streak))


def find_blocking_return(settled: Sequence[Payment]) -> Payment | None:
    """Return the latest return that forbids further debits.

    Only a later payment that clears after the return lifts the block. A bank can send R10 weeks
    after the debit, and what cleared in between says nothing about the authorization.
    """
    later_clear_times: list[datetime] = []
    for payment in reversed(settled):
        result_time = get_result_time(payment)
        if payment.status == PaymentStatus.CLEARED:
            later_clear_times.append(result_time)
        elif not is_retryable(payment.return_code):
            is_lifted = any(clear_time > result_time for clear_time in later_clear_times)
            if not is_lifted:
                return payment
    return None


def compute_unrecovered_amount(payments: Sequence[Payment]) -> Decimal:
    originals = [payment for payment in payments if not payment.is_extra]
    extras = [payment for payment in payments if payment.is_extra]
    returned_amount = sum_amounts(filter_by_status(originals, PaymentStatus.RETURNED))
    recovered = filter_by_status(extras, PaymentStatus.PENDING, PaymentStatus.CLEARED)
    return returned_amount - sum_amounts(recovered)


def find_first_arrears_date(funded_deal: FundedDeal, payments: Sequence[Payment]) -> date | None:
    """Return the first day on which `expressions.build_arrears` is positive.

    While no payment changes, arrears only grow: each due date that passes adds a missed payment or
    uses up one that cleared early. One indexed date therefore answers for every later day.
    """
    originals = [payment for payment in payments if not payment.is_extra]
    prepaid_amount = sum_amounts(filter_by_status(originals, PaymentStatus.CLEARED))
    shortfall = funded_deal.unrecovered_amount - prepaid_amount
    if shortfall > 0:
        return funded_deal.funded_at
    for payment in filter_by_status(originals, PaymentStatus.SCHEDULED, PaymentStatus.CLEARED):
        shortfall += payment.amount
        if shortfall > 0:
            return payment.due_date + ONE_DAY
    return None


def find_first_renewal_date(funded_deal: FundedDeal) -> date | None:
    required_amount = funded_deal.payback_amount * RENEWAL_PAID_FRACTION
    if funded_deal.balance <= 0 or funded_deal.collected_amount < required_amount:
        return None
    if funded_deal.last_returned_on is None:
        return funded_deal.funded_at
    return funded_deal.last_returned_on + RENEWAL_RETURN_PERIOD + ONE_DAY


def find_next_payment(
    funded_deal: FundedDeal, payments: Sequence[Payment], today: date
) -> Payment | None:
    if funded_deal.balance <= 0:
        return None
    open_payments = filter_by_status(payments, *OPEN_STATUSES)
    return next((payment for payment in open_payments if payment.due_date >= today), None)


def project_payoff_date(
    funded_deal: FundedDeal, payments: Sequence[Payment], today: date
) -> date | None:
    if funded_deal.balance <= 0:
        return None
    remaining_amount = funded_deal.balance
    debits = iterate_future_debits(funded_deal, payments, today)
    while True:
        due_date, amount = next(debits)
        remaining_amount -= amount
        if remaining_amount <= 0:
            return due_date


def iterate_future_debits(
    funded_deal: FundedDeal, payments: Sequence[Payment], today: date
) -> Iterator[tuple[date, Decimal]]:
    """Yield the rest of the original schedule, and then the regular payment without end."""
    originals = [payment for payment in payments if not payment.is_extra]
    for payment in filter_by_status(originals, *OPEN_STATUSES):
        if payment.due_date >= today:
            yield payment.due_date, payment.amount
    start_date = max(today, originals[-1].due_date + ONE_DAY)
    for due_date in iterate_due_dates(funded_deal.funded_at, funded_deal.frequency):
        if due_date >= start_date:
            yield due_date, funded_deal.payment_amount
