from datetime import date, timedelta
from itertools import islice

import pytest

from tranche.funding.schedule import get_closed_dates, is_banking_day, iterate_due_dates
from tranche.underwriting.models import PaymentFrequency


def list_due_dates(funded_at, frequency, count):
    due_dates = iterate_due_dates(date.fromisoformat(funded_at), frequency)
    return [str(due_date) for due_date in islice(due_dates, count)]


@pytest.mark.parametrize("day", ["2026-07-03", "2027-06-18", "2027-12-24", "2027-12-31"])
def test_friday_before_a_saturday_holiday_is_open(day):
    assert is_banking_day(date.fromisoformat(day))


def test_monday_after_a_sunday_holiday_is_closed():
    assert not is_banking_day(date(2027, 7, 5))


def test_2027_has_the_weekday_closures_of_the_federal_reserve():
    closures = sorted(f"{day:%m-%d}" for day in get_closed_dates(2027) if day.weekday() < 5)

    assert closures == [
        "01-01", "01-18", "02-15", "05-31", "07-05", "09-06", "10-11", "11-11", "11-25",
    ]  # fmt: skip


def test_2026_has_251_banking_days():
    days = [date(2026, 1, 1) + timedelta(days=offset) for offset in range(365)]

    assert sum(map(is_banking_day, days)) == 251


def test_daily_payments_start_on_the_banking_day_after_funding():
    due_dates = list_due_dates("2027-07-01", PaymentFrequency.DAILY, 3)

    assert due_dates == ["2027-07-02", "2027-07-06", "2027-07-07"]


def test_weekly_payment_on_a_holiday_moves_without_shifting_the_next():
    due_dates = list_due_dates("2027-06-28", PaymentFrequency.WEEKLY, 2)

    assert due_dates == ["2027-07-06", "2027-07-12"]
