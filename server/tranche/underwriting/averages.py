"""Averages of a deal's bank statements."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from tranche.core.money import round_to_cent
from tranche.underwriting.models import BankAnalysis

AVERAGE_MONTH_COUNT = 6


@dataclass(frozen=True, slots=True)
class Averages:
    """Averages and totals over the latest `month_count` complete months."""

    month_count: int
    avg_monthly_deposits: Decimal
    avg_daily_balance: Decimal
    nsf_count: int
    negative_days: int


def select_latest_months(months: Iterable[BankAnalysis], count: int) -> list[BankAnalysis]:
    """Return up to `count` of the latest complete months, oldest first."""
    complete_months = (month for month in months if not month.is_partial)
    return sorted(complete_months, key=lambda item: item.month)[-count:]


def compute_averages(months: Iterable[BankAnalysis]) -> Averages | None:
    """Return None when no month is complete."""
    latest_months = select_latest_months(months, AVERAGE_MONTH_COUNT)
    if not latest_months:
        return None
    return Averages(
        month_count=len(latest_months),
        avg_monthly_deposits=compute_mean([month.deposits for month in latest_months]),
        avg_daily_balance=compute_mean([month.avg_daily_balance for month in latest_months]),
        nsf_count=sum(month.nsf_count for month in latest_months),
        negative_days=sum(month.negative_days for month in latest_months),
    )


def compute_mean(amounts: list[Decimal]) -> Decimal:
    return round_to_cent(sum(amounts, Decimal(0)) / len(amounts))
