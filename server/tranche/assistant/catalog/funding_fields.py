"""Fields of fundings, payments and syndications. Reading any of them needs funding access."""

from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, case, func, literal
from sqlalchemy.orm import aliased

from tranche.assistant.catalog.deal_fields import has_row, select_for_deal
from tranche.assistant.catalog.definitions import Choice, Entity, Field, FieldType
from tranche.assistant.catalog.underwriting_fields import FREQUENCY_CHOICES
from tranche.assistant.query import Aggregation
from tranche.funding import expressions
from tranche.funding.models import FundedDeal, Payment, PaymentStatus, Syndication
from tranche.funding.return_codes import RETURN_CODES
from tranche.funding.shares import FULL_SHARE_PCT

RETURN_CODE_CHOICES = {
    code: Choice(f"{code} {definition.reason}") for code, definition in RETURN_CODES.items()
}
Share = aliased(Syndication, name="share")
Debit = aliased(Payment, name="debit")


def count_payments(*statuses: PaymentStatus) -> ColumnElement[Any]:
    return select_for_deal(Debit, func.count()).where(Debit.status.in_(statuses)).scalar_subquery()


RETURN_COUNT = case(
    (FundedDeal.last_returned_on.is_(None), 0), else_=count_payments(PaymentStatus.RETURNED)
)

funding_field = partial(Field, entity=Entity.FUNDING)
funding_total = partial(funding_field, type=FieldType.MONEY, aggregation=Aggregation.SUM)
funding_flag = partial(funding_field, type=FieldType.FLAG)
payment_field = partial(Field, entity=Entity.PAYMENT)
syndication_field = partial(Field, entity=Entity.SYNDICATION)
syndication_total = partial(syndication_field, type=FieldType.MONEY, aggregation=Aggregation.SUM)

FUNDING_FIELDS = (
    funding_total(
        "funded_amount",
        label="Funded amount",
        expression=FundedDeal.funded_amount,
    ),
    funding_total(
        "payback",
        label="Payback",
        expression=FundedDeal.payback_amount,
        companions=("balance",),
        synonyms="payback|rtr amount?, pay back, purchased amount, right to receive",
    ),
    funding_total(
        "balance",
        label="Outstanding balance",
        expression=func.greatest(FundedDeal.balance, 0),
        companions=("percent_paid",),
        note="Outstanding means the remainder: payback (RTR) less cleared payments.",
        synonyms="balance, outstanding|remaining|unpaid|open|payoff balance|rtr|payback|amount,"
        " rtr|balance|payback is|are? still? outstanding|remaining|left|owed|out,"
        " owe|owed|owing, outstanding,"
        " left to? pay|collect?, remaining, exposure, receivable, on street, uncollected, payoff,"
        " estimated balance",
    ),
    funding_total(
        "collected",
        label="Collected",
        expression=FundedDeal.collected_amount,
        companions=("percent_paid",),
    ),
    funding_total(
        "expected_margin",
        label="Payback less funded amount",
        expression=FundedDeal.payback_amount - FundedDeal.funded_amount,
        synonyms="expected? margin|spread, factor income",
    ),
    funding_total(
        "arrears",
        label="Arrears",
        expression=lambda scope: expressions.build_arrears(scope.today),
        is_adverse=True,
        note="Arrears are scheduled payments that were missed or returned and not made up.",
        synonyms="in? arrears, arrearage, behind on? payments?, past due amount|balance?, overdue,"
        " late, delinquent, delinquency, not|isnt|arent paying, slow pay|payer|paying",
    ),
    funding_field(
        "percent_paid",
        type=FieldType.PERCENT,
        label="Paid",
        expression=expressions.PERCENT_PAID,
        companions=("balance", "is_renewal_ready"),
        synonyms="percent paid|collected|repaid|complete in|off|down|back?, paid in|down percent?,"
        " far along",
    ),
    funding_field(
        "company_share",
        type=FieldType.PERCENT,
        label="Company’s share",
        expression=FULL_SHARE_PCT
        - select_for_deal(Share, func.coalesce(func.sum(Share.share_pct), 0)).scalar_subquery(),
        synonyms="what? is? our|house share|piece|stake|portion",
    ),
    funding_field(
        "factor_rate", type=FieldType.FACTOR, label="Factor rate", expression=FundedDeal.factor_rate
    ),
    funding_field(
        "term_days", type=FieldType.DAYS, label="Term days", expression=FundedDeal.term_days
    ),
    funding_field(
        "payment",
        type=FieldType.MONEY,
        label="Payment",
        expression=FundedDeal.payment_amount,
        companions=("frequency",),
    ),
    funding_field(
        "frequency",
        type=FieldType.CHOICE,
        label="Frequency",
        expression=FundedDeal.frequency,
        choices=FREQUENCY_CHOICES,
    ),
    funding_field(
        "funded_at", type=FieldType.DATE, label="Funded", expression=FundedDeal.funded_at
    ),
    funding_field(
        "paid_off_on", type=FieldType.DATE, label="Paid off", expression=FundedDeal.paid_off_on
    ),
    funding_field(
        "age",
        type=FieldType.DAYS,
        label="Days since funding",
        expression=lambda scope: literal(scope.today) - FundedDeal.funded_at,
    ),
    funding_field(
        "consecutive_returns",
        type=FieldType.COUNT,
        label="Returns in a row",
        expression=FundedDeal.consecutive_returns,
        is_adverse=True,
        companions=("arrears",),
        synonyms="in row, consecutive, consecutively, straight, back to back, streak",
    ),
    funding_field(
        "return_count",
        type=FieldType.COUNT,
        label="Returns",
        expression=RETURN_COUNT,
        is_adverse=True,
    ),
    funding_field(
        "payments_left",
        type=FieldType.COUNT,
        label="Payments left",
        expression=case(
            (expressions.IS_ACTIVE, count_payments(PaymentStatus.SCHEDULED, PaymentStatus.PENDING)),
            else_=0,
        ),
        aggregation=Aggregation.SUM,
        companions=("balance",),
        note="Payments left are those that are scheduled or pending.",
        synonyms="payments|pulls|remits are? left|remaining, remaining|more payments|pulls|remits",
    ),
    funding_flag(
        "is_active",
        label="with a balance left",
        negated_label="that are paid off",
        expression=expressions.IS_ACTIVE,
        companions=("balance",),
        synonyms="still paying",
    ),
    funding_flag(
        "has_returns",
        label="with a returned payment",
        negated_label="with no returned payment",
        expression=FundedDeal.last_returned_on.is_not(None),
        companions=("return_count",),
    ),
    funding_flag(
        "is_in_returns",
        label="in Returns",
        negated_label="not in Returns",
        expression=lambda scope: expressions.match_in_returns(scope.today),
        companions=("arrears", "consecutive_returns"),
        note="A deal is in Returns while it has a returned payment and arrears.",
        synonyms="in returns status?",
    ),
    funding_flag(
        "is_renewal_ready",
        label="ready for renewal",
        negated_label="not ready for renewal",
        expression=lambda scope: expressions.match_renewal_ready(scope.today),
        companions=("percent_paid", "balance"),
        note="Renewal ready is at least 50% paid, with a balance left and no return in 30 days.",
        synonyms="renewal|refi|renew ready|eligible|candidate|opportunity|prospect?, renewable,"
        " ready|eligible|up|due|qualify|qualified|candidate for|to renewal|renew|refi",
    ),
    funding_flag(
        "is_do_not_debit",
        label="marked Do not debit",
        negated_label="not marked Do not debit",
        expression=FundedDeal.do_not_debit,
        companions=("balance",),
        synonyms="do not debit, dont|cant|cannot|shouldnt we|i? debit|pull, dnd,"
        " can|should we|i not debit|pull",
    ),
    funding_flag(
        "is_syndicated",
        label="that are syndicated",
        negated_label="that are not syndicated",
        expression=has_row(Syndication),
    ),
    payment_field(
        "payment_amount",
        type=FieldType.MONEY,
        label="Amount",
        expression=Payment.amount,
        aggregation=Aggregation.SUM,
    ),
    payment_field(
        "payment_status",
        type=FieldType.CHOICE,
        label="Payment status",
        expression=Payment.status,
        choices={status: Choice(status.capitalize()) for status in PaymentStatus},
    ),
    payment_field(
        "return_code",
        type=FieldType.CHOICE,
        label="Return code",
        expression=Payment.return_code,
        choices=RETURN_CODE_CHOICES,
        subject="returns",
        synonyms="return|reason|are? code",
    ),
    payment_field("due_on", type=FieldType.DATE, label="Due", expression=Payment.due_date),
    payment_field(
        "cleared_at", type=FieldType.TIME, label="Cleared", expression=Payment.cleared_at
    ),
    payment_field(
        "returned_at", type=FieldType.TIME, label="Returned", expression=Payment.returned_at
    ),
    payment_field(
        "is_owed",
        type=FieldType.FLAG,
        label="that are owed",
        negated_label="left in the schedule of a deal that is paid off",
        expression=expressions.IS_ACTIVE | (Payment.status != PaymentStatus.SCHEDULED),
    ),
    payment_field(
        "return_rate",
        type=FieldType.RATE,
        label="Return rate",
        expression=Payment.status == PaymentStatus.RETURNED,
        subject="settled_payments",
        is_adverse=True,
        synonyms="ach? return|bounce|failure rate|ratio|percent",
        note="Return rate is returned payments ÷ payments that cleared or were returned.",
    ),
    syndication_field(
        "syndicator",
        type=FieldType.NAME,
        label="Syndicator",
        expression=Syndication.participant_name,
        synonyms="syndicator, investor, syndication|syndicate? participant, co funder,"
        " syndication|syndicate partner",
    ),
    syndication_field(
        "share",
        type=FieldType.PERCENT,
        label="Share",
        expression=Syndication.share_pct,
        synonyms="share, stake, piece",
    ),
    syndication_total(
        "invested",
        label="Invested",
        expression=Syndication.invested_amount,
        synonyms="invested, invest, investment, put in|up, contributed",
    ),
    syndication_total("collected", label="Collected", expression=Syndication.collected_amount),
    syndication_total(
        "balance",
        label="Outstanding share",
        expression=func.greatest(Syndication.outstanding_amount, 0),
        note="A syndicator’s amounts are its gross share of each deal.",
    ),
)
