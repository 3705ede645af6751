"""Fields of fundings. Reading any of them needs funding access."""

from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, literal
from sqlalchemy.orm import aliased

from tranche.assistant.catalog.definitions import Entity, Field, FieldType
from tranche.assistant.catalog.position_fields import FREQUENCY_CHOICES
from tranche.assistant.catalog.subqueries import select_for_deal
from tranche.assistant.query import Aggregation
from tranche.funding import expressions
from tranche.funding.models import FundedDeal, Payment, PaymentStatus, Syndication
from tranche.funding.shares import FULL_SHARE_PCT

Share = aliased(Syndication, name="share")
Debit = aliased(Payment, name="debit")


def sum_shares(column: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return select_for_deal(Share, func.coalesce(func.sum(column), 0)).scalar_subquery()


def count_payments(*statuses: PaymentStatus) -> ColumnElement[Any]:
    return select_for_deal(Debit, func.count()).where(Debit.status.in_(statuses)).scalar_subquery()


RETURN_COUNT = case(
    (FundedDeal.last_returned_on.is_(None), 0), else_=count_payments(PaymentStatus.RETURNED)
)

funding_field = partial(Field, entity=Entity.FUNDING)
funding_total = partial(funding_field, type=FieldType.MONEY, aggregation=Aggregation.SUM)

FUNDING_FIELDS = (
    funding_total(
        "funded_amount",
        label="Funded amount",
        expression=FundedDeal.funded_amount,
        synonyms="principal amount?, purchase price, original amount|advance|balance",
    ),
    funding_total(
        "payback",
        label="Payback",
        expression=FundedDeal.payback_amount,
        companions=("balance",),
        synonyms="payback|rtr amount?, pay back, purchased amount, right to receive,"
        " purchased|purchase receivables|receipts, receivables purchased,"
        " contracted|contractual|gross payback|rtr|receivables, total repayment amount?,"
        " repayment amount, face value, future receivables|receipts,"
        " payback|rtr amount? contracted",
    ),
    funding_total(
        "balance",
        label="Outstanding balance",
        expression=func.greatest(FundedDeal.balance, 0),
        companions=("percent_paid",),
        note="Outstanding means the remainder: payback (RTR) less cleared payments.",
        synonyms="balance, outstanding|remaining|unpaid|open|payoff balance|rtr|payback|amount,"
        " rtr|balance|payback is|are? still? outstanding|remaining|left|owed|out, owe|owed|owing,"
        " outstanding, left to? pay|collect?, remaining, exposure, receivable, on street,"
        " uncollected, payoff, estimated balance, unpaid, outstandings, still due, left over,"
        " leftover, yet to be? collected|collect|paid|pay|repaid|repay,"
        " missing|remains|remain|remaining|still|pending to be? pay|paid|collect|collected|repay,"
        " left to be? paid|collected|repay|repaid|go, accounts receivable, residual balance?,"
        " unrecovered, out there, out on street, on hook for, into us for, aum, buyout,"
        " estimated payoff|remaining|outstanding balance?, rest to pay, rest of debt|money,"
        " payoff quote|letter|figure, stand to collect, still to collect|come, remaining for pay,"
        " tied up",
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
        synonyms="expected? margin|spread, factor income, contracted|expected|gross margin|spread,"
        " contracted|expected|factor fee income|revenue?, factor revenue,"
        " payback|rtr less|minus principal|funded amount?, fee income, markup, stand to make|earn,"
        " expected|contracted|gross profit, vig, juice, expected gross margin|profit|spread",
    ),
    funding_total(
        "arrears",
        label="Arrears",
        expression=lambda scope: expressions.build_arrears(scope.today),
        is_adverse=True,
        note="Arrears are scheduled payments that were missed or returned and not made up.",
        synonyms="in? arrears, arrearage, behind on? payments?, past due amount|balance?, overdue,"
        " late, delinquent, delinquency, not paying, slow pay|payer|paying,"
        " behind on|in|with their? payments|schedule?, behind schedule,"
        " late on|in|with their? payments, late paying us? back?, late payer, paying late,"
        " delay|delayed in|on|with their? payments, payment delay, delayed, delay, deadbeat,"
        " stiffing|stiffed us, not paying us? back?, stopped|quit paying us?, not keeping up,"
        " arrears amount|balance, shortfall, short us, in hole, problem account|payer, bad payer,"
        " slow payer, non paying, nonpaying, lagging behind, need|needs|pay to catch up"
        ", pay to get current",
    ),
    funding_field(
        "percent_paid",
        type=FieldType.PERCENT,
        label="Paid",
        expression=expressions.PERCENT_PAID,
        companions=("balance", "is_renewal_ready"),
        synonyms="percent paid|collected|repaid|complete in|off|down|back?, paid in|down percent?,"
        " far along, percent of payback paid, paydown percent?, paid down,"
        " payoff|repayment progress, progress, how far in|into|through, way through|done|paid,"
        " percent done|through|amortized, paid|repaid percent, percent is? paid in",
    ),
    funding_field(
        "collected_share",
        type=FieldType.PERCENT,
        label="Payback collected",
        expression=FundedDeal.collected_amount * 100 / FundedDeal.payback_amount,
        aggregation=Aggregation.WEIGHTED_AVERAGE,
        weight="payback",
        note="The share of payback collected is cleared payments ÷ payback.",
        synonyms="percent of total? payback|rtr|receivables collected|repaid|recovered,"
        " percent of total? payback|rtr|receivables has|have been collected|repaid|recovered,"
        " percent of total? payback|rtr|receivables have|has|did we collect|collected,"
        " collection|recovery rate|ratio",
    ),
    funding_field(
        "arrears_share",
        type=FieldType.PERCENT,
        label="Arrears as a share of the balance",
        expression=lambda scope: (
            expressions.build_arrears(scope.today) * 100 / func.nullif(FundedDeal.balance, 0)
        ),
        aggregation=Aggregation.WEIGHTED_AVERAGE,
        weight="balance",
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
        "company_amount",
        label="Company’s own capital",
        expression=FundedDeal.funded_amount - sum_shares(Share.invested_amount),
        note="The company’s own capital is the funded amount less what syndicators invested.",
        synonyms="retained, own|house money|capital|cash|funds,"
        " amount|capital retained by? company?",
    ),
    funding_total(
        "company_balance",
        label="Company’s outstanding share",
        expression=func.greatest(FundedDeal.balance - sum_shares(Share.outstanding_amount), 0),
        note="The company’s share is the outstanding balance less the syndicators’ shares of it.",
        synonyms="net|own|house|retained exposure|balance|outstanding,"
        " exposure|balance|outstanding net of syndication|syndicators|participations,"
        " own|net|house exposure|balance|outstanding net of syndication|syndicators|participations,"
        " house|our share|portion of outstanding? balance|exposure,"
        " what|whats is? our share of outstanding balance?",
    ),
    funding_field(
        "company_share",
        type=FieldType.PERCENT,
        label="Company’s share",
        expression=FULL_SHARE_PCT - sum_shares(Share.share_pct),
        synonyms="what? is? our|house share|piece|stake|portion, what? is? our|house cut|slice,"
        " we keep|kept|retain|retained, retained share|portion|percent, is ours, belongs to us,"
        " do we own|hold|keep, ours, we hold|own",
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
        "final_due_on",
        type=FieldType.DATE,
        label="Last scheduled payment",
        expression=select_for_deal(Debit, func.max(Debit.due_date)).scalar_subquery(),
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
        synonyms="in row, consecutive, consecutively, straight, back to back, streak,"
        " in succession, successive, one after another|other, on trot",
    ),
    funding_field(
        "return_count",
        type=FieldType.COUNT,
        label="Returns",
        expression=RETURN_COUNT,
        is_adverse=True,
        synonyms="bouncer",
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
        synonyms="payments|pulls|remits are? left|remaining, remaining|more payments|pulls|remits,"
        " installments|debits|achs are? left|remaining, remaining|more installments|debits,"
        " payments|pulls to go, payments|installments outstanding",
    ),
    funding_field(
        "payments_behind",
        type=FieldType.COUNT,
        label="Payments behind",
        expression=lambda scope: func.ceil(
            expressions.build_arrears(scope.today) / FundedDeal.payment_amount
        ),
        is_adverse=True,
        companions=("arrears",),
        note="Payments behind are the arrears ÷ the regular payment, rounded up.",
        synonyms="payments|pulls|installments behind",
    ),
    funding_field(
        "syndicator_count",
        type=FieldType.COUNT,
        label="Syndicators",
        expression=select_for_deal(Share, func.count()).scalar_subquery(),
    ),
)
