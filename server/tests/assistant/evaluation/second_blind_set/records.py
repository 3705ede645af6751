"""Selections and aggregates of the book's records, for the expected values."""

from collections import Counter, defaultdict
from datetime import date, timedelta

from tests.assistant.evaluation.blind_selections import is_within, select_by
from tests.assistant.evaluation.book import OPEN_STATUSES, TODAY, compute_mean
from tests.assistant.evaluation.generator import DEALS, FUNDED, OFFERS, STAFF, SYNDICATORS

MARCUS, DANA = STAFF["underwriter"], STAFF["admin"]
NORTHGATE_CAPITAL, GRANITE, OAKMONT = SYNDICATORS
AUGUST = (date(2025, 8, 1), date(2025, 8, 31))
TODAY_ONLY = (TODAY, TODAY)

OPEN_DEALS = [deal for deal in DEALS if deal.status in OPEN_STATUSES]
DECLINED = select_by(DEALS, status="declined")
SENT = select_by(OFFERS, status="sent")
REJECTED = select_by(OFFERS, status="rejected")
DRAFTS = select_by(OFFERS, status="draft")
IN_ARREARS = [deal for deal in FUNDED if deal.arrears > 0]


def get_deal(merchant):
    (deal,) = select_by(DEALS, merchant=merchant)
    return deal


def build_november_period(first_day, last_day):
    return date(2025, 11, first_day), date(2025, 11, last_day)


def list_trailing_periods(day_count):
    """Return both readings of "the last day_count days": with and without the boundary day."""
    return [(TODAY - timedelta(days=offset), TODAY) for offset in (day_count - 1, day_count)]


def select_within(records, period):
    return [record for record in records if is_within(record, period)]


def select_approved(period):
    return [deal for deal in DEALS if is_within(deal.approval, period)]


def select_top(records, count, key):
    """Return the count records with the greatest key. A tie among them raises ValueError."""
    ranked = sorted(records, key=key, reverse=True)
    keys = [key(record) for record in ranked[: count + 1]]
    if len(set(keys)) < len(keys):
        raise ValueError(f"The top {count} records have tied keys: {keys}")
    return ranked[:count]


def find_top(records, key):
    return select_top(records, 1, key)[0]


def count_by(records, attribute):
    return dict(Counter(getattr(record, attribute) for record in records))


def aggregate_by(records, get_label, compute_value):
    groups = defaultdict(list)
    for record in records:
        groups[get_label(record)].append(record)
    return {label: compute_value(group) for label, group in groups.items()}


def sum_amounts(records):
    return sum(record.amount for record in records)


def sum_balances(records):
    return sum(record.balance for record in records)


def compute_approval_rate(deals):
    return compute_mean(100 if deal.approval else 0 for deal in deals if deal.decision)


def compute_percentage(subset, records):
    return compute_mean(100 if record in subset else 0 for record in records)


def sum_shares(participant, get_amount):
    return sum(get_amount(deal) * deal.shares.get(participant, 0) / 100 for deal in FUNDED)
