"""Fields of positions, by row and summarized for each deal."""

from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, case, func
from sqlalchemy.orm import aliased

from tranche.assistant.catalog.deal_fields import deal_field
from tranche.assistant.catalog.definitions import Choice, Entity, Field, FieldType
from tranche.assistant.catalog.subqueries import select_for_deal
from tranche.assistant.query import Aggregation
from tranche.offers.repayment import BANKING_DAYS_PER_WEEK
from tranche.underwriting.models import PaymentFrequency, Position
from tranche.underwriting.models import UnderwritingSummary as Summary

FREQUENCY_CHOICES: dict[str, Choice] = {
    PaymentFrequency.DAILY: Choice("Daily"),
    PaymentFrequency.WEEKLY: Choice("Weekly"),
}
DAILY_NOTE = f"A weekly payment counts as {BANKING_DAYS_PER_WEEK} daily ones."

Advance = aliased(Position, name="advance")


def build_daily_payment(position: type[Position]) -> ColumnElement[Any]:
    is_daily = position.frequency == PaymentFrequency.DAILY
    return case((is_daily, position.payment), else_=position.payment / BANKING_DAYS_PER_WEEK)


POSITION_COUNT = func.coalesce(Summary.position_count, 0)
DAILY_PAYMENTS = select_for_deal(
    Advance, func.coalesce(func.sum(build_daily_payment(Advance)), 0)
).scalar_subquery()

BALANCES = select_for_deal(
    Advance, func.coalesce(func.sum(Advance.est_balance), 0)
).scalar_subquery()

position_field = partial(Field, entity=Entity.POSITION, aggregation=Aggregation.SUM)

POSITION_FIELDS = (
    deal_field(
        "position_balance",
        type=FieldType.MONEY,
        label="Position balances",
        expression=BALANCES,
        is_adverse=True,
    ),
    deal_field(
        "position_count",
        type=FieldType.COUNT,
        label="Positions",
        expression=POSITION_COUNT,
        is_adverse=True,
        synonyms="position count",
    ),
    deal_field(
        "daily_payment",
        type=FieldType.MONEY,
        label="Daily payments",
        expression=DAILY_PAYMENTS,
        subject="positions",
        note=DAILY_NOTE,
    ),
    deal_field(
        "payment_load",
        type=FieldType.PERCENT,
        label="Payment load",
        expression=Summary.payment_load_pct,
        is_adverse=True,
        companions=("deposits",),
        note="Payment load is the monthly cost of all positions ÷ average monthly deposits.",
        synonyms="payment|debt? load|burden, leverage, leveraged, holdback, withhold|withholding,"
        " debt|payment to income|revenue|deposits ratio?, dti, burden, debt ratio,"
        " debt service ratio|burden, debt service percent, load|holdback|leverage percent,"
        " percent of revenue|deposits|sales|rev is? going? to positions|mca|debt|funders,"
        " percent of revenue|deposits|sales goes to positions|mca|debt|funders payments?,"
        " revenue|deposits goes|go toward|towards|to existing? advances|positions|mca",
    ),
    deal_field(
        "is_stacked",
        type=FieldType.FLAG,
        label="with positions",
        negated_label="with no positions",
        expression=POSITION_COUNT > 0,
        companions=("position_count",),
        synonyms="stacked, stacking, stacker, stacked up, levered up, in debt",
    ),
    position_field(
        "funder",
        type=FieldType.NAME,
        label="Funder",
        expression=Position.funder_name,
        synonyms="other|competing|existing|outside? funder|lender, other|competing|rival mca? shop"
        ", competitor, creditor,"
        " other|competing|rival funding|mca|finance|lending company, competing company,"
        " competition, other|competing|rival funding|mca|finance|lending companies,"
        " competing companies",
    ),
    position_field("payment", type=FieldType.MONEY, label="Payment", expression=Position.payment),
    position_field(
        "daily_payment",
        type=FieldType.MONEY,
        label="Daily payments",
        expression=build_daily_payment(Position),
        note=DAILY_NOTE,
    ),
    deal_field(
        "monthly_cost",
        type=FieldType.MONEY,
        label="Monthly cost of positions",
        expression=func.coalesce(Summary.monthly_cost, 0),
        synonyms="monthly cost|obligation, debt service, month obligation",
    ),
    position_field(
        "balance", type=FieldType.MONEY, label="Est. balance", expression=Position.est_balance
    ),
    position_field(
        "frequency",
        type=FieldType.CHOICE,
        label="Frequency",
        expression=Position.frequency,
        choices=FREQUENCY_CHOICES,
    ),
)
