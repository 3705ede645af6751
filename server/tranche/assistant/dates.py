"""Calendar arithmetic. Weeks start on Monday."""

from calendar import monthrange
from datetime import date, timedelta
from enum import StrEnum

from tranche.assistant.query import Period

ONE_DAY = timedelta(days=1)


class DateUnit(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"


DAYS_PER_UNIT = {DateUnit.DAY: 1, DateUnit.WEEK: 7}
MONTHS_PER_UNIT = {DateUnit.MONTH: 1, DateUnit.QUARTER: 3, DateUnit.YEAR: 12}


def add_units(day: date, unit: DateUnit, count: int) -> date:
    if unit in DAYS_PER_UNIT:
        return day + timedelta(days=DAYS_PER_UNIT[unit] * count)
    year, month_index = divmod(day.year * 12 + day.month - 1 + MONTHS_PER_UNIT[unit] * count, 12)
    return date(year, month_index + 1, min(day.day, monthrange(year, month_index + 1)[1]))


def get_unit_start(day: date, unit: DateUnit) -> date:
    if unit in DAYS_PER_UNIT:
        return day - timedelta(days=day.weekday() % DAYS_PER_UNIT[unit])
    return date(day.year, day.month - (day.month - 1) % MONTHS_PER_UNIT[unit], 1)


def get_calendar_period(day: date, unit: DateUnit, offset: int = 0) -> Period:
    """Return the whole week, month and so on that is `offset` units after the one with `day`."""
    start = add_units(get_unit_start(day, unit), unit, offset)
    return Period(start=start, end=add_units(start, unit, 1) - ONE_DAY)


def shift_period(start: date, end: date, unit: DateUnit, count: int) -> Period:
    """Move a period, keeping an end that is the last day of its month on a last day."""
    shifted_end = add_units(end + ONE_DAY, unit, count) - ONE_DAY
    is_month_end = (end + ONE_DAY).day == 1
    return Period(
        start=add_units(start, unit, count),
        end=shifted_end if is_month_end else add_units(end, unit, count),
    )


def find_calendar_unit(period: Period, today: date) -> DateUnit | None:
    """Return the unit of which `period` is exactly one, whole or up to `today`."""
    for unit in DateUnit:
        whole = get_calendar_period(period.start or today, unit)
        if period.start == whole.start and (
            period.end == whole.end or (period.end == today and whole.contains_date(today))
        ):
            return unit
    return None


def get_preceding_period(start: date, end: date) -> Period:
    """Return the period of the same length that ends the day before `start`."""
    if start.day == 1 and (end + ONE_DAY).day == 1:
        month_count = (end.year - start.year) * 12 + end.month - start.month + 1
        return shift_period(start, end, DateUnit.MONTH, -month_count)
    return shift_period(start, end, DateUnit.DAY, -(end - start).days - 1)
