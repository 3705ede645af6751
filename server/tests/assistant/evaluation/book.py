"""A generated book as plain records, with the product's definitions restated in plain Python.

Nothing here imports the assistant, so an expected value is independent of its SQL.
"""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from itertools import takewhile
from uuid import UUID
from zoneinfo import ZoneInfo

TIME_ZONE = ZoneInfo("America/New_York")
NOW = datetime(2025, 11, 19, 15, 0, tzinfo=TIME_ZONE)
"""A Wednesday. The tests hold the clock here."""
TODAY = NOW.date()
APPROVED_STATUSES = ("approved", "offered", "contracts_out", "funded")
OPEN_STATUSES = ("new", "in_review", "approved", "offered", "contracts_out")


def round_half_up(value, exponent="0.01"):
    return Decimal(value).quantize(Decimal(exponent), ROUND_HALF_UP)


def compute_mean(values):
    values = list(values)
    return sum(values, Decimal(0)) / len(values)


@dataclass
class Change:
    status: str
    time: datetime
    actor: str
    reason: str | None = None


@dataclass
class Month:
    month: date
    deposits: Decimal
    daily_balance: Decimal
    nsf_count: int
    negative_days: int
    is_partial: bool


@dataclass
class Position:
    funder: str
    payment: Decimal
    frequency: str
    balance: Decimal


@dataclass
class Offer:
    deal: "Deal" = field(repr=False)
    amount: Decimal
    factor_rate: Decimal
    term_days: int
    frequency: str
    status: str
    time: datetime

    @property
    def payback(self):
        return round_half_up(self.amount * self.factor_rate)

    @property
    def payment_count(self):
        return self.term_days if self.frequency == "daily" else -(-self.term_days // 5)

    @property
    def payment(self):
        return round_half_up(self.payback / self.payment_count)


@dataclass
class Payment:
    deal: "Deal" = field(repr=False)
    due_date: date
    amount: Decimal
    status: str
    time: datetime | None = None
    """When it cleared or was returned."""
    return_code: str | None = None


@dataclass
class Thread:
    deal: "Deal | None" = field(repr=False)
    broker: str
    subject: str
    needs_reply: bool
    unread: bool
    time: datetime


@dataclass(eq=False)
class Deal:
    id: UUID
    merchant: str
    broker: str
    assignee: str | None
    amount: Decimal
    time: datetime
    changes: list[Change] = field(default_factory=list, repr=False)
    months: list[Month] = field(default_factory=list, repr=False)
    positions: list[Position] = field(default_factory=list, repr=False)
    offers: list[Offer] = field(default_factory=list, repr=False)
    documents: list[tuple[str, str]] = field(default_factory=list, repr=False)
    payments: list[Payment] = field(default_factory=list, repr=False)
    shares: dict[str, Decimal] = field(default_factory=dict, repr=False)

    @property
    def deal(self):
        return self

    @property
    def status(self):
        return self.changes[-1].status if self.changes else "new"

    @property
    def status_time(self):
        return self.changes[-1].time if self.changes else self.time

    @property
    def time_in_status(self):
        return NOW - self.status_time

    def find_change(self, *statuses):
        return next((change for change in self.changes if change.status in statuses), None)

    @property
    def approval(self):
        return self.find_change(*APPROVED_STATUSES)

    @property
    def decline(self):
        return self.find_change("declined")

    @property
    def decision(self):
        return self.approval or self.decline

    @property
    def funding(self):
        return self.find_change("funded")

    def list_months(self, count):
        return [month for month in self.months if not month.is_partial][-count:]

    def count_nsfs(self, month_count=3):
        return sum(month.nsf_count for month in self.list_months(month_count))

    @property
    def negative_days(self):
        return sum(month.negative_days for month in self.list_months(3))

    @property
    def deposits(self):
        return round_half_up(compute_mean(month.deposits for month in self.list_months(6)))

    @property
    def daily_balance(self):
        return round_half_up(compute_mean(month.daily_balance for month in self.list_months(6)))

    @property
    def monthly_cost(self):
        return sum(
            item.payment * 21
            if item.frequency == "daily"
            else round_half_up(item.payment * 52 / 12)
            for item in self.positions
        )

    @property
    def payment_load(self):
        return round_half_up(self.monthly_cost * 100 / self.deposits)

    @property
    def has_falling_deposits(self):
        deposits = [month.deposits for month in self.list_months(4)]
        return len(set(deposits)) == 4 and deposits == sorted(deposits, reverse=True)

    @property
    def terms(self):
        return next(offer for offer in self.offers if offer.status == "accepted")

    def list_payments(self, *statuses):
        return [payment for payment in self.payments if payment.status in statuses]

    @property
    def collected(self):
        return sum(payment.amount for payment in self.list_payments("cleared"))

    @property
    def balance(self):
        return self.terms.payback - self.collected

    @property
    def percent_paid(self):
        return self.collected * 100 / self.terms.payback

    @property
    def arrears(self):
        """The book has no extra payment, and no pending one from before today."""
        due = [item for item in self.payments if item.due_date < TODAY or item.status == "returned"]
        return min(max(sum(item.amount for item in due) - self.collected, 0), self.balance)

    @property
    def consecutive_returns(self):
        settled = reversed(self.list_payments("cleared", "returned"))
        return len(list(takewhile(lambda payment: payment.status == "returned", settled)))

    @property
    def is_renewal_ready(self):
        start = TODAY - timedelta(days=30)
        has_return = any(item.time.date() >= start for item in self.list_payments("returned"))
        return self.percent_paid >= 50 and self.balance > 0 and not has_return
