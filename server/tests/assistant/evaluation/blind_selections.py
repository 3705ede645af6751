"""The periods and records from which the blind questions compute their expected values."""

from datetime import date

from tests.assistant.evaluation.book import TODAY
from tests.assistant.evaluation.generator import (
    ATLAS,
    DEALS,
    FUNDED,
    OFFERS,
    PAYMENTS,
)

YESTERDAY = (date(2025, 11, 18), date(2025, 11, 18))
THIS_WEEK = (date(2025, 11, 17), TODAY)
LAST_WEEK = (date(2025, 11, 10), date(2025, 11, 16))
WEEK_BEFORE_LAST = (date(2025, 11, 3), date(2025, 11, 9))
THIS_MONTH = (date(2025, 11, 1), TODAY)
OCTOBER = (date(2025, 10, 1), date(2025, 10, 31))
SEPTEMBER = (date(2025, 9, 1), date(2025, 9, 30))
THIRD_QUARTER = (date(2025, 7, 1), date(2025, 9, 30))
THIS_QUARTER = (date(2025, 10, 1), TODAY)
THIS_YEAR = (date(2025, 1, 1), TODAY)


def is_within(record, period):
    return record is not None and period[0] <= record.time.date() <= period[1]


def select_received(period):
    return [deal for deal in DEALS if is_within(deal, period)]


def select_declined(period):
    return [deal for deal in DEALS if is_within(deal.decline, period)]


def select_funded(period):
    return [deal for deal in FUNDED if is_within(deal.funding, period)]


def select_payments(status, period):
    return [item for item in PAYMENTS if item.status == status and is_within(item, period)]


def select_by(records, **values):
    return [
        record
        for record in records
        if all(getattr(record, name) == value for name, value in values.items())
    ]


def sum_funded_amounts(deals):
    return sum(deal.terms.amount for deal in deals)


def group_by_broker(deals, compute_value):
    brokers = {deal.broker for deal in deals}
    return {broker: compute_value(select_by(deals, broker=broker)) for broker in brokers}


IN_REVIEW = select_by(DEALS, status="in_review")
APPROVED_IN_OCTOBER = [deal for deal in DEALS if is_within(deal.approval, OCTOBER)]
ACCEPTED = select_by(OFFERS, status="accepted")
NON_DRAFTS = [offer for offer in OFFERS if offer.status != "draft"]
ATLAS_DECIDED = [deal for deal in select_by(DEALS, broker=ATLAS) if deal.decision]
