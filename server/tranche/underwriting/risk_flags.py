"""Compares a deal's statements and positions with the workspace's limits."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from itertools import pairwise, takewhile

from tranche.underwriting.averages import select_latest_months
from tranche.underwriting.models import BankAnalysis, Position
from tranche.underwriting.payment_load import MONTHS_PER_YEAR, compute_payment_load
from tranche.workspaces.models import Workspace

RECENT_MONTH_COUNT = 3
MAX_FALLING_MONTH_COUNT = 2


class RiskFlagType(StrEnum):
    PAYMENT_LOAD = "payment_load"
    NSF_COUNT = "nsf_count"
    NEGATIVE_DAYS = "negative_days"
    POSITION_COUNT = "position_count"
    FALLING_DEPOSITS = "falling_deposits"


@dataclass(frozen=True, slots=True)
class RiskFlag:
    """`value` exceeds `limit`. Both are percentages for PAYMENT_LOAD, and counts otherwise."""

    type: RiskFlagType
    value: Decimal
    limit: Decimal


def find_risk_flags(
    months: Sequence[BankAnalysis], positions: Sequence[Position], workspace: Workspace
) -> list[RiskFlag]:
    load = compute_payment_load(months, positions, workspace.max_payment_load_pct)
    measurements: list[tuple[RiskFlagType, Decimal | int | None, Decimal | int]] = [
        (RiskFlagType.PAYMENT_LOAD, load.pct, load.max_pct),
        (RiskFlagType.NSF_COUNT, count_recent_nsfs(months), workspace.max_nsf_count),
        (
            RiskFlagType.NEGATIVE_DAYS,
            count_recent_negative_days(months),
            workspace.max_negative_days,
        ),
        (RiskFlagType.FALLING_DEPOSITS, count_falling_months(months), MAX_FALLING_MONTH_COUNT),
        (RiskFlagType.POSITION_COUNT, len(positions), workspace.max_position_count),
    ]
    return [
        RiskFlag(flag_type, Decimal(value), Decimal(limit))
        for flag_type, value, limit in measurements
        if value is not None and value > limit
    ]


def count_recent_nsfs(months: Sequence[BankAnalysis]) -> int:
    return sum(month.nsf_count for month in select_latest_months(months, RECENT_MONTH_COUNT))


def count_recent_negative_days(months: Sequence[BankAnalysis]) -> int:
    return sum(month.negative_days for month in select_latest_months(months, RECENT_MONTH_COUNT))


def count_falling_months(months: Sequence[BankAnalysis]) -> int:
    """Count back from the latest complete month while each is below the month before it."""
    pairs = list(pairwise(select_latest_months(months, len(months))))
    return len(list(takewhile(lambda pair: is_monthly_decline(*pair), reversed(pairs))))


def is_monthly_decline(earlier: BankAnalysis, later: BankAnalysis) -> bool:
    """A missing statement between the two breaks the run."""
    year_difference = later.month.year - earlier.month.year
    month_difference = year_difference * MONTHS_PER_YEAR + later.month.month - earlier.month.month
    return month_difference == 1 and later.deposits < earlier.deposits
