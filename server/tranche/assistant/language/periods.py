"""Reads periods such as "mtd", "last 90 days", "Q4" and "from Dec 1 to Dec 15"."""

import re
from collections.abc import Sequence

from tranche.assistant.dates import ONE_DAY, DateUnit, add_units
from tranche.assistant.language.period_readers import (
    MONTH_ABBREVIATIONS,
    MONTH_NAMES,
    WEEKDAY_NAMES,
    Calendar,
    PeriodReader,
    build_offset_reader,
    read_all_time,
    read_day_of_month,
    read_days,
    read_half_year,
    read_hours,
    read_month,
    read_previous,
    read_quarter,
    read_recent,
    read_remainder,
    read_rolling,
    read_same_span,
    read_to_date,
    read_upcoming,
    read_week_of,
    read_weekday,
    read_weekend,
    read_whole_units,
    read_year,
)
from tranche.assistant.language.terms import PeriodTerm
from tranche.assistant.query import Period

MAX_WORD_COUNT = 12

UNIT = r"(?P<unit>day|week|month|quarter|year)"
MONTH = rf"(?P<month>{'|'.join(MONTH_NAMES + MONTH_ABBREVIATIONS)}|sept)"
WEEKDAY = rf"(?P<weekday>{'|'.join(WEEKDAY_NAMES)}|mon|tue|wed|thur?|fri)"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
YEAR = r"(?: (?:of )?(?P<year>20\d\d|(?:this|last) year))?"
COUNT = r"(?P<count>\d{1,3}|couple(?: of)?|few)"
NOT_A_QUANTITY = r"(?! (?:day|week|month|percent|plus|biggest|largest|deal))"


PERIOD_PATTERNS: dict[str, PeriodReader] = {
    r"today|this (?:morning|afternoon|am)": build_offset_reader(0, DateUnit.DAY),
    r"yesterday|last night": build_offset_reader(-1, DateUnit.DAY),
    r"day before yesterday": build_offset_reader(-2, DateUnit.DAY),
    r"tomorrow": build_offset_reader(1, DateUnit.DAY),
    rf"(?:this|current|for the|on the|of the) (?:calendar )?{UNIT}(?! (?:of|before))": (
        build_offset_reader(0)
    ),
    rf"last (?:calendar |full )?{UNIT}": build_offset_reader(-1),
    rf"{UNIT} before last": build_offset_reader(-2),
    rf"(?P<count>\d\d?|a) {UNIT} ago": build_offset_reader(-1),
    rf"(?:next|(?:this )?(?:up)?coming) {UNIT}": build_offset_reader(1),
    r"(?P<unit>[wmqy])td": read_to_date,
    rf"(?:this )?{UNIT} to date": read_to_date,
    rf"since (?:the )?(?:start|beginning|first|1st) of (?:the |this )?{UNIT}": read_to_date,
    rf"(?:rest|remainder|(?:by|before) (?:the )?end) of (?:the |this )?{UNIT}": read_remainder,
    rf"(?:last|past|trailing|rolling|latest|most recent|l|t) {COUNT} {UNIT}(?! old)": read_rolling,
    r"(?:last|past|trailing) (?P<count>\d\d?)(?P<unit>m)": read_rolling,
    rf"(?:(?:this )?past|(?:in|over|within|during) the last|trailing) {UNIT}": read_rolling,
    rf"(?:last|past) {COUNT} (?:full|complete|calendar) {UNIT}": read_whole_units,
    rf"(?:last|past) {COUNT} hour": read_hours,
    rf"(?:next|coming) {COUNT} {UNIT}": read_upcoming,
    rf"(?:previous|prior|preceding) (?:{COUNT} )?{UNIT}": read_previous,
    rf"(?:{COUNT} )?{UNIT} (?:before that|prior|earlier|before(?= $))": read_previous,
    r"(?:previous|prior|last) period|period before": read_previous,
    rf"(?:same|this) (?:time|period|point|day|week|month|quarter) last {UNIT}": read_same_span,
    rf"(?:(?P<modifier>last|this|next) )?(?:past )?{WEEKDAY}": read_weekday,
    rf"{MONTH} (?:the )?{DAY}(?: (?:to|through|and) (?P<last_day>\d\d?)(?:st|nd|rd|th)?)?"
    rf"{NOT_A_QUANTITY}{YEAR}": read_days,
    rf"(?:the )?(?P<day>\d\d?)(?:st|nd|rd|th) (?:of )?{MONTH}{YEAR}": read_days,
    r"(?P<month>\d\d?)/(?P<day>\d\d?)(?:/(?P<year>\d{2,4}))?": read_days,
    r"(?P<year>\d{4})-(?P<month>\d\d?)-(?P<day>\d\d?)": read_days,
    r"the (?P<day>\d\d?)(?:st|nd|rd|th)(?! (?:position|quarter))": read_day_of_month,
    rf"(?:(?P<modifier>last|this) |month of )?(?!may (?:i|we) ){MONTH}{YEAR}": read_month,
    rf"q(?P<number>[1-4]){YEAR}": read_quarter,
    r"(?P<year>20\d\d) q(?P<number>[1-4])": read_quarter,
    rf"(?P<number>first|second|third|fourth|1st|2nd|3rd|4th) quarter{YEAR}": read_quarter,
    rf"h(?P<number>[12]){YEAR}": read_half_year,
    rf"(?P<number>first|second) half(?= of (?:20|this year|last year)){YEAR}": read_half_year,
    r"(?:fy |year )?(?P<year>20[1-9]\d)(?! (?:dollar|plus))": read_year,
    r"(?:of )?all time|alltime|ever|lifetime|to date|since inception|historically": read_all_time,
    r"(?:(?:this|last) )?(?:past )?weekend": read_weekend,
    rf"week of {MONTH} {DAY}{YEAR}": read_week_of,
    r"week of (?P<month>\d\d?)/(?P<day>\d\d?)": read_week_of,
    r"recently|lately": read_recent,
}
COMPILED_PATTERNS = [
    (re.compile(rf"(?:{pattern})(?= )"), reader) for pattern, reader in PERIOD_PATTERNS.items()
]
PERIOD_WORDS = frozenset(
    re.findall(r"(?<![\\<a-z_])[a-z]{3,}(?![>a-z_])", " ".join(PERIOD_PATTERNS))
) | {"mtd", "wtd", "qtd", "ytd", "since", "after", "before", "between"}


def read_single_period(stems: Sequence[str], calendar: Calendar) -> tuple[PeriodTerm, int] | None:
    text = " ".join(stems[:MAX_WORD_COUNT]) + " "
    matches = [
        (match, reader) for pattern, reader in COMPILED_PATTERNS if (match := pattern.match(text))
    ]
    if not matches:
        return None
    match, reader = max(matches, key=lambda item: item[0].end())
    try:
        term = reader({name: value for name, value in match.groupdict().items() if value}, calendar)
    except ValueError:
        # A date that does not exist, such as February 30, stays unread.
        return None
    return term, len(match[0].split())


def read_period(stems: Sequence[str], calendar: Calendar) -> tuple[PeriodTerm, int] | None:
    """Return the period at the start of `stems` and its word count."""
    preposition = stems[0] if stems[0] in ("since", "after", "before", "between") else None
    first = read_single_period(stems[1:], calendar) if preposition else None
    if preposition is None or first is None:
        preposition, first = None, read_single_period(stems, calendar)
    if first is None:
        return None
    term, length = first[0], first[1] + (preposition is not None)
    start, end = term.period.start, term.period.end
    if start is None or end is None:
        return first if preposition is None else None
    connectors = ("to", "through", *(["and"] if preposition == "between" else []))
    is_range = length < len(stems) and stems[length] in connectors
    last = read_single_period(stems[length + 1 :], calendar) if is_range else None
    if last and last[0].period.end and (preposition or not calendar.is_comparison):
        if start > last[0].period.end:
            start = add_units(start, DateUnit.YEAR, -1)
        return PeriodTerm(Period(start=start, end=last[0].period.end)), length + 1 + last[1]
    if preposition in ("since", "after"):
        first_day = start if preposition == "since" else end + ONE_DAY
        return PeriodTerm(Period(start=first_day)), length
    if preposition == "before":
        return PeriodTerm(Period(end=start - ONE_DAY)), length
    return term, length
