"""Fields of fundings. Reading any of them needs funding access."""

from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, case, func, literal
from sqlalchemy.orm import aliased

from tranche.assistant.catalog.definitions import Entity, Field, FieldType
from tranche.assistant.catalog.position_fields import FREQUENCY_CHOICES
from tranche.assistant.catalog.subqueries import has_row, select_for_deal
from tranche.assistant.query import Aggregation
from tranche.funding import expressions
from tranche.funding.models import FundedDeal, Payment, PaymentStatus, Syndication
from tranche.funding.shares import FULL_SHARE_PCT

Share = aliased(Syndication, name="share")
Debit = aliased(Payment, name="debit")


def count_payments(*statuses: PaymentStatus) -> ColumnElement[Any]:
    return select_for_deal(Debit, func.count()).where(Debit.status.in_(statuses)).scalar_subquery()


SYNDICATED_BALANCE = select_for_deal(
    Share, func.coalesce(func.sum(Share.outstanding_amount), 0)
).scalar_subquery()
RETURN_COUNT = case(
    (FundedDeal.last_returned_on.is_(None), 0), else_=count_payments(PaymentStatus.RETURNED)
)

funding_field = partial(Field, entity=Entity.FUNDING)
funding_total = partial(funding_field, type=FieldType.MONEY, aggregation=Aggregation.SUM)
funding_flag = partial(funding_field, type=FieldType.FLAG)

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
        "collected_share",
        type=FieldType.PERCENT,
        label="Payback collected",
        expression=FundedDeal.collected_amount * 100 / FundedDeal.payback_amount,
        aggregation=Aggregation.WEIGHTED_AVERAGE,
        weight="payback",
        note="The share of payback collected is cleared payments ÷ payback.",
        synonyms="percent of total? payback|rtr|receivables collected|repaid|recovered",
    ),
    funding_field(
        "delinquency_rate",
        type=FieldType.RATE,
        label="Delinquency rate",
        expression=lambda scope: expressions.build_arrears(scope.today) > 0,
        subject="active_fundings",
        is_adverse=True,
        note="Delinquency rate is deals with arrears ÷ deals with a balance left, by number.",
        synonyms="delinquency|delinquent|arrears rate|ratio|percent, past due rate|ratio",
    ),
    funding_total(
        "company_balance",
        label="Company’s outstanding share",
        expression=func.greatest(FundedDeal.balance - SYNDICATED_BALANCE, 0),
        note="The company’s share is the outstanding balance less the syndicators’ shares of it.",
        synonyms="net|own|house|retained exposure|balance|outstanding,"
        " exposure|balance|outstanding net of syndication|syndicators|participations",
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
)
