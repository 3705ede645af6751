"""SQL expressions over FundedDeal, for the funding screens and the assistant.

`today` is the current date in the workspace's time zone.
"""

from datetime import date
from decimal import Decimal

from sqlalchemy import ColumnElement, Numeric, case, cast, func, select

from tranche.funding.models import FundedDeal, FundedDealSearchEntry, Payment, PaymentStatus

Source = type[FundedDeal] | type[FundedDealSearchEntry]

Today = date | ColumnElement[date]

IS_ACTIVE = FundedDeal.paid_off_on.is_(None)

# Truncated, so that 100 means paid off.
PERCENT_PAID = func.trunc(
    FundedDeal.collected_amount * 100 / FundedDeal.payback_amount, 2, type_=Numeric()
)


def match_in_returns(today: Today, source: Source = FundedDeal) -> ColumnElement[bool]:
    return source.in_returns_from.is_not(None) & (source.in_returns_from <= today)


def match_renewal_ready(today: Today, source: Source = FundedDeal) -> ColumnElement[bool]:
    return source.renewal_ready_from.is_not(None) & (source.renewal_ready_from <= today)


def build_arrears(today: Today) -> ColumnElement[Decimal]:
    """Add missed payments to `unrecovered_amount`, and subtract payments that cleared early.

    Both sums are short index ranges. An original payment that is pending, or that cleared and was
    due, is owed and paid in equal amounts and needs no term.
    """
    ledger_row = Payment.__table__.alias().columns
    sum_original_payments = (
        select(func.coalesce(func.sum(ledger_row.amount), 0))
        .where(
            ledger_row.workspace_id == FundedDeal.workspace_id,
            ledger_row.deal_id == FundedDeal.deal_id,
            ~ledger_row.is_extra,
        )
        .correlate(FundedDeal)
    )
    missed_amount = sum_original_payments.where(
        ledger_row.status == PaymentStatus.SCHEDULED, ledger_row.due_date < today
    ).scalar_subquery()
    prepaid_amount = sum_original_payments.where(
        ledger_row.status == PaymentStatus.CLEARED, ledger_row.due_date >= today
    ).scalar_subquery()
    shortfall = FundedDeal.unrecovered_amount + missed_amount - prepaid_amount
    arrears = case(
        (IS_ACTIVE, func.least(func.greatest(shortfall, 0), FundedDeal.balance)), else_=0
    )
    return cast(arrears, Numeric(16, 2))
