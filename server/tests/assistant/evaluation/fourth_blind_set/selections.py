"""The periods, records and aggregates that several modules of this set share."""

from datetime import date, timedelta

from tests.assistant.evaluation.blind_selections import is_within, select_by
from tests.assistant.evaluation.book import OPEN_STATUSES, TODAY, compute_mean
from tests.assistant.evaluation.generator import DEALS, FUNDED

AUGUST = (date(2025, 8, 1), date(2025, 8, 31))
OCTOBER_TO_SAME_DAY = (date(2025, 10, 1), TODAY.replace(month=10))

NEW = select_by(DEALS, status="new")
OPEN = [deal for deal in DEALS if deal.status in OPEN_STATUSES]
WITH_BALANCE = [deal for deal in FUNDED if deal.balance > 0]


def get_last_days(day_count):
    """The rolling period of day_count days that ends today."""
    return (TODAY - timedelta(days=day_count - 1), TODAY)


def select_approved(period):
    return [deal for deal in DEALS if is_within(deal.approval, period)]


def select_decided(period):
    return [deal for deal in DEALS if is_within(deal.decision, period)]


def compute_percentage(records, predicate):
    return compute_mean(100 if predicate(record) else 0 for record in records)


def compute_approval_rate(deals):
    return compute_percentage((deal for deal in deals if deal.decision), lambda deal: deal.approval)


def sum_balances(deals):
    return sum(deal.balance for deal in deals)
