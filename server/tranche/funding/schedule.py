"""Due dates on Federal Reserve banking days."""

from calendar import SATURDAY, SUNDAY
from collections.abc import Iterator
from datetime import date, timedelta
from functools import cache
from itertools import count

import holidays

from tranche.underwriting.models import PaymentFrequency

ONE_DAY = timedelta(days=1)


@cache
def get_closed_dates(year: int) -> frozenset[date]:
    """A Sunday holiday closes Monday. Unlike federal offices, no Friday closes for a Saturday."""
    holiday_dates = holidays.country_holidays("US", years=year, observed=False)
    return frozenset(day + ONE_DAY if day.weekday() == SUNDAY else day for day in holiday_dates)


def is_banking_day(day: date) -> bool:
    return day.weekday() < SATURDAY and day not in get_closed_dates(day.year)


def find_banking_day(earliest_date: date) -> date:
    """Return the first banking day on or after `earliest_date`."""
    day = earliest_date
    while not is_banking_day(day):
        day += ONE_DAY
    return day


def iterate_due_dates(funded_at: date, frequency: PaymentFrequency) -> Iterator[date]:
    """Yield due dates without end."""
    if frequency == PaymentFrequency.WEEKLY:
        return (find_banking_day(funded_at + timedelta(weeks=number)) for number in count(1))
    return filter(is_banking_day, (funded_at + timedelta(days=number) for number in count(1)))
