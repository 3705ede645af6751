from datetime import date
from decimal import Decimal

import pytest

from tranche.underwriting.averages import compute_averages
from tranche.underwriting.models import BankAnalysis, PaymentFrequency, Position
from tranche.underwriting.payment_load import compute_monthly_cost, compute_payment_load
from tranche.underwriting.risk_flags import find_risk_flags
from tranche.workspaces.models import Workspace

WORKSPACE = Workspace(
    max_payment_load_pct=Decimal(30), max_nsf_count=5, max_negative_days=10, max_position_count=1
)


def build_month(month_number, deposits=21_000, nsf_count=0, negative_days=0, is_partial=False):
    return BankAnalysis(
        month=date(2026, month_number, 1),
        deposits=Decimal(deposits),
        avg_daily_balance=Decimal(1000),
        nsf_count=nsf_count,
        negative_days=negative_days,
        is_partial=is_partial,
    )


def build_months(*deposits):
    return [build_month(number, amount) for number, amount in enumerate(deposits, start=1)]


def build_position(payment=1):
    return Position(payment=Decimal(payment), frequency=PaymentFrequency.DAILY)


def find_flags(months, positions=()):
    return [
        (flag.type, flag.value, flag.limit)
        for flag in find_risk_flags(months, positions, WORKSPACE)
    ]


def test_averages_use_the_latest_six_months():
    averages = compute_averages(build_months(9000, 100, 100, 100, 100, 100, 700))

    assert (averages.month_count, averages.avg_monthly_deposits) == (6, 200)


def test_averages_divide_by_the_months_on_file():
    assert compute_averages(build_months(100, 201)).avg_monthly_deposits == Decimal("150.50")


def test_averages_leave_out_a_partial_month():
    months = [build_month(1, 100), build_month(2, 5, is_partial=True)]

    assert compute_averages(months).avg_monthly_deposits == 100


def test_averages_are_unknown_without_a_complete_month():
    assert compute_averages([build_month(1, is_partial=True)]) is None


@pytest.mark.parametrize(
    ("payment", "frequency", "expected_cost"),
    [("385", PaymentFrequency.DAILY, "8085"), ("1037", PaymentFrequency.WEEKLY, "4493.67")],
)
def test_monthly_cost_follows_the_frequency(payment, frequency, expected_cost):
    assert compute_monthly_cost(Decimal(payment), frequency) == Decimal(expected_cost)


@pytest.mark.parametrize("months", [[], build_months(0)])
def test_payment_load_is_unknown_without_deposits(months):
    assert compute_payment_load(months, [build_position()], Decimal(30)).pct is None


def test_values_at_their_limits_raise_no_flag():
    months = [build_month(1, nsf_count=5, negative_days=10)]

    assert find_flags(months, [build_position(300)]) == []


def test_payment_load_above_the_limit_is_flagged():
    assert find_flags([build_month(1)], [build_position(310)]) == [("payment_load", 31, 30)]


def test_nsfs_count_over_the_latest_three_months():
    months = [build_month(number, nsf_count=2) for number in range(1, 7)]

    assert find_flags(months) == [("nsf_count", 6, 5)]


def test_negative_days_count_over_the_latest_three_months():
    months = [build_month(number, negative_days=4) for number in range(1, 7)]

    assert find_flags(months) == [("negative_days", 12, 10)]


def test_second_position_is_flagged():
    assert find_flags([], [build_position(), build_position()]) == [("position_count", 2, 1)]


def test_deposits_falling_three_months_in_a_row_are_flagged():
    assert find_flags(build_months(100, 400, 300, 200, 100)) == [("falling_deposits", 3, 2)]


@pytest.mark.parametrize(
    "months",
    [
        pytest.param(build_months(300, 200, 100), id="two declines"),
        pytest.param(build_months(400, 300, 200, 100, 150), id="recovered"),
        pytest.param([*build_months(400, 300, 200), build_month(5, 100)], id="missing month"),
        pytest.param(
            [*build_months(400, 300, 200), build_month(4, 50, is_partial=True)], id="partial month"
        ),
    ],
)
def test_shorter_or_broken_decline_is_not_flagged(months):
    assert find_flags(months) == []
