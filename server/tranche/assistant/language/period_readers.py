"""Turns the groups that a pattern of `periods` matched into dates."""

import itertools
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date, timedelta

from tranche.assistant.dates import ONE_DAY, DateUnit, add_units, get_calendar_period
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.terms import PeriodTerm
from tranche.assistant.query import Period
from tranche.funding.schedule import is_banking_day

MONTH_NAMES = list_words(
    "january february march april may june july august september october november december"
)
WEEKDAY_NAMES = list_words("monday tuesday wednesday thursday friday saturday sunday")
MONTH_ABBREVIATIONS = [name[:3] for name in MONTH_NAMES]
WEEKDAY_ABBREVIATIONS = [name[:3] for name in WEEKDAY_NAMES]
ORDINALS = {"first": 1, "second": 2, "third": 3, "fourth": 4}


@dataclass(frozen=True, slots=True)
class Calendar:
    today: date
    prefers_future: bool = False
    """Whether a bare "March" or "Friday" is the next one, as for payments that are due."""
    is_comparison: bool = False
    """Whether "November to December" is two periods, as after "compare"."""
    is_past: bool = False
    """Whether the question is in the past tense."""

    def select_occurrence(self, occurrences: list[Period]) -> Period:
        """Return the latest of the ascending `occurrences` that began, or the next to end."""
        if self.prefers_future:
            return next(item for item in occurrences if (item.end or self.today) >= self.today)
        return [item for item in occurrences if (item.start or self.today) <= self.today][-1]

    def select_year(self, text: str | None, build: Callable[[int], Period]) -> Period:
        year = self.today.year
        if text is None:
            past = [build(year - 1), build(year)]
            latest = replace(self, prefers_future=False).select_occurrence(past)
            # Even for due dates, a month that ended recently is meant rather than next year's.
            is_recent = (latest.end or self.today) > self.today - timedelta(days=182)
            return latest if is_recent else self.select_occurrence([*past, build(year + 1)])
        if text.isdigit():
            return build(int(text) % 2000 + 2000)
        return build(year - 1 if text == "last year" else year)


Groups = dict[str, str]
PeriodReader = Callable[[Groups, Calendar], PeriodTerm]


def get_unit(groups: Groups) -> DateUnit:
    return next(unit for unit in DateUnit if unit.startswith(groups.get("unit", "day")))


def get_count(groups: Groups) -> int:
    text = groups.get("count", "1")
    return int(text) if text.isdigit() else {"few": 3, "a": 1, "one": 1}.get(text, 2)


def get_month_number(text: str) -> int:
    return int(text) if text.isdigit() else MONTH_ABBREVIATIONS.index(text[:3]) + 1


def build_offset_reader(offset: int, unit: DateUnit | None = None) -> PeriodReader:
    def read_offset(groups: Groups, calendar: Calendar) -> PeriodTerm:
        period_unit = unit or get_unit(groups)
        period = get_calendar_period(calendar.today, period_unit, offset * get_count(groups))
        return PeriodTerm(period, period_unit)

    return read_offset


def read_to_date(groups: Groups, calendar: Calendar) -> PeriodTerm:
    start = get_calendar_period(calendar.today, get_unit(groups)).start
    return PeriodTerm(Period(start=start, end=calendar.today), get_unit(groups))


def read_remainder(groups: Groups, calendar: Calendar) -> PeriodTerm:
    end = get_calendar_period(calendar.today, get_unit(groups)).end
    return PeriodTerm(Period(start=calendar.today, end=end))


def read_rolling(groups: Groups, calendar: Calendar) -> PeriodTerm:
    unit, count = get_unit(groups), get_count(groups)
    start = add_units(calendar.today, unit, -count) + ONE_DAY
    return PeriodTerm(Period(start=start, end=calendar.today), unit, count, is_rolling=True)


def read_long_ago(groups: Groups, calendar: Calendar) -> PeriodTerm:
    end = add_units(calendar.today, get_unit(groups), -get_count(groups)) - ONE_DAY
    return PeriodTerm(Period(end=end))


def read_trailing_year(groups: Groups, calendar: Calendar) -> PeriodTerm:
    return read_rolling({"unit": "month", "count": "12"}, calendar)


def read_banking_days(groups: Groups, calendar: Calendar) -> PeriodTerm:
    """The next banking days start tomorrow, and the last ones end today."""
    step = ONE_DAY if groups["modifier"] == "next" else -ONE_DAY
    first = max(calendar.today, calendar.today + step)
    days = filter(is_banking_day, (first + step * offset for offset in itertools.count()))
    last = next(itertools.islice(days, get_count(groups) - 1, None))
    return PeriodTerm(Period(start=min(first, last), end=max(first, last)))


def read_whole_units(groups: Groups, calendar: Calendar) -> PeriodTerm:
    unit, count = get_unit(groups), get_count(groups)
    start = get_calendar_period(calendar.today, unit, -count).start
    end = get_calendar_period(calendar.today, unit, -1).end
    return PeriodTerm(Period(start=start, end=end), unit, count, is_rolling=True)


def read_hours(groups: Groups, calendar: Calendar) -> PeriodTerm:
    start = calendar.today - timedelta(days=-(-get_count(groups) // 24))
    return PeriodTerm(Period(start=start, end=calendar.today))


def read_upcoming(groups: Groups, calendar: Calendar) -> PeriodTerm:
    end = add_units(calendar.today, get_unit(groups), get_count(groups))
    return PeriodTerm(Period(start=calendar.today + ONE_DAY, end=end))


def read_previous(groups: Groups, calendar: Calendar) -> PeriodTerm:
    if "unit" not in groups:
        return PeriodTerm(Period(), is_relative=True)
    reader = read_rolling if "count" in groups else build_offset_reader(-1)
    return replace(reader(groups, calendar), is_relative=True)


def read_same_span(groups: Groups, calendar: Calendar) -> PeriodTerm:
    unit = get_unit(groups)
    end = add_units(calendar.today, unit, -1)
    period = Period(start=get_calendar_period(end, unit).start, end=end)
    return PeriodTerm(period, unit, is_rolling=True, is_relative=True)


def read_weekday(groups: Groups, calendar: Calendar) -> PeriodTerm:
    today = calendar.today
    day = today + timedelta(WEEKDAY_ABBREVIATIONS.index(groups["weekday"][:3]) - today.weekday())
    days = [day + timedelta(weeks=offset) for offset in (-1, 0, 1)]
    if groups.get("modifier") == "last":
        day = max(item for item in days if item < today)
    elif groups.get("modifier") == "next":
        day = min(item for item in days if item > today)
    elif "modifier" not in groups:
        periods = [Period(start=item, end=item) for item in days]
        return PeriodTerm(calendar.select_occurrence(periods), DateUnit.DAY)
    return PeriodTerm(Period(start=day, end=day), DateUnit.DAY)


def read_days(groups: Groups, calendar: Calendar) -> PeriodTerm:
    day = groups.get("day", "first")
    month, first_day = get_month_number(groups["month"]), ORDINALS.get(day) or int(day)
    last_day = int(groups.get("last_day", first_day))
    # Outside the past tense, a day that is about to come is not the one of last year.
    is_near = 0 <= (month - calendar.today.month) % 12 <= 1 and not calendar.is_past
    calendar = replace(calendar, prefers_future=calendar.prefers_future or is_near)
    period = calendar.select_year(
        groups.get("year"),
        lambda year: Period(start=date(year, month, first_day), end=date(year, month, last_day)),
    )
    return PeriodTerm(period, DateUnit.DAY if first_day == last_day else None)


def read_day_of_month(groups: Groups, calendar: Calendar) -> PeriodTerm:
    day = calendar.today.replace(day=int(groups["day"]))
    days = [add_units(day, DateUnit.MONTH, offset) for offset in (-1, 0, 1)]
    periods = [Period(start=item, end=item) for item in days]
    return PeriodTerm(calendar.select_occurrence(periods), DateUnit.DAY)


def read_month(groups: Groups, calendar: Calendar) -> PeriodTerm:
    month = get_month_number(groups["month"])
    is_current = month == calendar.today.month
    period = calendar.select_year(
        "last year" if groups.get("modifier") == "last" and is_current else groups.get("year"),
        lambda year: get_calendar_period(date(year, month, 1), DateUnit.MONTH),
    )
    return PeriodTerm(period, DateUnit.MONTH)


def read_month_end(groups: Groups, calendar: Calendar) -> PeriodTerm:
    end = read_month(groups, calendar).period.end
    return PeriodTerm(Period(start=end, end=end), DateUnit.DAY)


def read_half_month(groups: Groups, calendar: Calendar) -> PeriodTerm:
    month = read_month(groups, calendar).period
    middle = (month.start or calendar.today).replace(day=15)
    if groups["half"] in ("first", "1st"):
        return PeriodTerm(Period(start=month.start, end=middle))
    return PeriodTerm(Period(start=middle + ONE_DAY, end=month.end))


def read_week_of_month(groups: Groups, calendar: Calendar) -> PeriodTerm:
    """The first week is the 1st to the 7th, and the last week is the last 7 days."""
    month = read_month(groups, calendar).period
    if groups["number"] in ("last", "final"):
        start = (month.end or calendar.today) - timedelta(days=6)
    else:
        number = ORDINALS.get(groups["number"]) or int(groups["number"][0])
        start = (month.start or calendar.today) + timedelta(weeks=number - 1)
    return PeriodTerm(Period(start=start, end=start + timedelta(days=6)))


def read_quarter(groups: Groups, calendar: Calendar) -> PeriodTerm:
    number = ORDINALS.get(groups["number"]) or int(groups["number"][0])
    period = calendar.select_year(
        groups.get("year"),
        lambda year: get_calendar_period(date(year, number * 3, 1), DateUnit.QUARTER),
    )
    return PeriodTerm(period, DateUnit.QUARTER)


def read_half_year(groups: Groups, calendar: Calendar) -> PeriodTerm:
    month = 1 if groups["number"] in ("1", "1st", "first") else 7
    period = calendar.select_year(
        groups.get("year"),
        lambda year: Period(
            start=date(year, month, 1),
            end=add_units(date(year, month, 1), DateUnit.MONTH, 6) - ONE_DAY,
        ),
    )
    return PeriodTerm(period)


def read_year(groups: Groups, calendar: Calendar) -> PeriodTerm:
    period = get_calendar_period(date(int(groups["year"]) % 2000 + 2000, 1, 1), DateUnit.YEAR)
    return PeriodTerm(period, DateUnit.YEAR)


def read_weekend(groups: Groups, calendar: Calendar) -> PeriodTerm:
    saturday = calendar.today - timedelta(days=(calendar.today.weekday() + 2) % 7)
    return PeriodTerm(Period(start=saturday, end=saturday + ONE_DAY))


def read_week_of(groups: Groups, calendar: Calendar) -> PeriodTerm:
    day = read_days(groups, calendar).period.start or calendar.today
    return PeriodTerm(get_calendar_period(day, DateUnit.WEEK), DateUnit.WEEK)


def read_all_time(groups: Groups, calendar: Calendar) -> PeriodTerm:
    return PeriodTerm(Period())


def read_recent(groups: Groups, calendar: Calendar) -> PeriodTerm:
    return replace(read_rolling({"unit": "day", "count": "30"}, calendar), is_vague=True)
