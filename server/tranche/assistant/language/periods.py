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
    read_banking_days,
    read_day_of_month,
    read_days,
    read_half_month,
    read_half_year,
    read_hours,
    read_long_ago,
    read_month,
    read_month_end,
    read_previous,
    read_quarter,
    read_recent,
    read_remainder,
    read_rolling,
    read_same_span,
    read_to_date,
    read_trailing_year,
    read_upcoming,
    read_week_of,
    read_week_of_month,
    read_weekday,
    read_weekend,
    read_whole_units,
    read_year,
)
from tranche.assistant.language.terms import PeriodTerm
from tranche.assistant.query import Period

MAX_WORD_COUNT = 12
START = r"(?:the )?(?:start|beginning|first|1st|top) (?:day )?of "
PREPOSITION_PATTERNS = {
    "since": r"(?:since|starting(?: from| on| in)?|beginning|on (?:or|and) after)"
    r"(?: (?:the )?(?:start|beginning) of)?|from (?:the )?(?:start|beginning) of",
    "after": r"after|later than",
    "before": r"before|prior to|earlier than|older than|previous to",
    "through": r"(?:through|up to|up through|on (?:or|and) before|no later than)"
    r"(?: (?:the )?end of)?|by (?:the )?end of"
    r"|by(?= (?:(?:mon|tues|wednes|thurs|fri)day|tomorrow) )",
    "between": r"between",
}
OPEN_ENDS = ("onward", "forward")

UNIT = r"(?P<unit>day|week|month|quarter|year)"
MONTH = rf"(?P<month>{'|'.join(MONTH_NAMES + MONTH_ABBREVIATIONS)}|sept)"
WEEKDAY = rf"(?P<weekday>{'|'.join(WEEKDAY_NAMES)}|mon|tue|wed|thur?|fri|sun)"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
YEAR = r"(?: (?:of )?(?P<year>20\d\d|(?:this|last) year))?"
KIND = r"(?:calendar |fiscal |financial |work |whole |entire )?"
COUNT = r"(?P<count>\d{1,3}|couple(?: of)?|few)"
NOT_A_QUANTITY = r"(?! (?:day|week|month|percent|plus|biggest|largest|deal))"


PERIOD_PATTERNS: dict[str, PeriodReader] = {
    r"(?:earlier |later )?today(?: morning)?": build_offset_reader(0, DateUnit.DAY),
    r"this (?:morning|afternoon|evening|am)": build_offset_reader(0, DateUnit.DAY),
    r"yesterday|last night": build_offset_reader(-1, DateUnit.DAY),
    r"(?:day )?before yesterday": build_offset_reader(-2, DateUnit.DAY),
    r"now(?= (?:and|to|through) (?:\w+day|tomorrow))": build_offset_reader(0, DateUnit.DAY),
    r"tomorrow": build_offset_reader(1, DateUnit.DAY),
    r"(?:day )?after tomorrow": build_offset_reader(2, DateUnit.DAY),
    r"l(?P<unit>[wmqy])": build_offset_reader(-1),
    r"t(?P<unit>[wmqy])": build_offset_reader(0),
    rf"(?:(?:earlier )?this|current|present|actual|for the|on the|of the) {KIND}{UNIT}"
    r"(?! (?:of|before|ending|to date|prior) )": build_offset_reader(0),
    rf"last (?:full |complete |completed )?{KIND}{UNIT}": build_offset_reader(-1),
    rf"{UNIT} (?:passed|(?:that |just |that just )(?:ended|passed))": build_offset_reader(-1),
    rf"{UNIT} before last": build_offset_reader(-2),
    rf"(?P<count>\d\d?|a|one) {UNIT} (?:ago|back)": build_offset_reader(-1),
    rf"(?:more than|over|at least) (?P<count>\d{{1,3}}|a) {UNIT} ago": read_long_ago,
    rf"(?:less than|under) (?P<count>\d{{1,3}}|a) {UNIT} ago": read_rolling,
    rf"(?:next|following|(?:this )?(?:up)?coming) {KIND}{UNIT}": build_offset_reader(1),
    r"(?P<unit>[wmqy])td": read_to_date,
    rf"(?:this )?{KIND}{UNIT} to date": read_to_date,
    rf"(?:this |the )?{KIND}{UNIT} so far": read_to_date,
    rf"(?:since|from) {START}(?:the |this )?{UNIT}": read_to_date,
    rf"since (?:the |this ){UNIT} (?:started|began)": read_to_date,
    rf"(?:rest|remainder|balance) of (?:the |this )?{UNIT}": read_remainder,
    rf"(?:by|before|through) (?:the )?end of (?:the |this )?{UNIT}": read_remainder,
    rf"(?:between|from) (?:now|today) (?:and|to|through) (?:the )?end of (?:the |this )?{UNIT}": (
        read_remainder
    ),
    rf"(?:by|before|through|between now and) {UNIT} end": read_remainder,
    r"(?:by|before|through) eo(?P<unit>[wmqy])": read_remainder,
    rf"(?:last|past|trailing|rolling|latest|most recent|l|t) {COUNT} {UNIT}(?! old )": read_rolling,
    r"(?:last|past|trailing|l|t) (?P<count>\d\d?)(?P<unit>m)": read_rolling,
    r"(?:last|past) (?P<count>30|60|90|180)(?= (?:by|per|versus|instead|only) | $)": read_rolling,
    r"[lt] (?P<count>7|14|30|60|90|180)": read_rolling,
    rf"go(?:ing)? back (?:just )?{COUNT} {UNIT}": read_rolling,
    r"ttm|ltm|t 12": read_trailing_year,
    rf"(?P<modifier>last|past|next) {COUNT} (?:business|banking|working) day": read_banking_days,
    rf"(?:(?:this )?past|(?:in|over|within|during) the last|trailing|rolling) {UNIT}"
    r"(?! of )": read_rolling,
    rf"(?:last|past) {COUNT} (?:full|complete|calendar) {UNIT}": read_whole_units,
    rf"since this time last {UNIT}": read_rolling,
    rf"(?:last|past) {COUNT} hour": read_hours,
    rf"(?:next|coming) {COUNT} {UNIT}": read_upcoming,
    rf"(?:previous|prior|preceding) (?:{COUNT} )?{KIND}{UNIT}": read_previous,
    rf"(?:{COUNT} )?{UNIT} (?:before that|prior(?: to that)?|earlier)": read_previous,
    rf"(?:{COUNT} )?{UNIT} before(?: it|(?= $))": read_previous,
    rf"all {UNIT}": build_offset_reader(0),
    rf"(?:whole|entire|full) {UNIT}(?= $)": build_offset_reader(0),
    r"(?:previous|prior) (?P<count>7|14|30|60|90)(?= $)": read_previous,
    r"(?P<count>7|14|30|60|90) before(?: that)?": read_previous,
    r"(?:previous|prior|last) period|(?:previous|prior) one": read_previous,
    r"(?:period|one) before(?: that)?|before that": read_previous,
    rf"(?:same|this) (?:time|period|point|stretch|span|day|week|month|quarter) (?:of |in )?"
    rf"(?:last|previous|prior) {UNIT}": read_same_span,
    rf"(?:(?P<modifier>last|this|next) )?(?:past )?{WEEKDAY}": read_weekday,
    rf"{MONTH} (?:the )?{DAY}(?: (?:to|through|and) (?P<last_day>\d\d?)(?:st|nd|rd|th)?)?"
    rf"{NOT_A_QUANTITY}{YEAR}": read_days,
    rf"(?:the )?(?:{DAY}|first(?= of| and| to| through)) "
    r"(?:(?:to|through|and) (?:the )?(?P<last_day>\d\d?)(?:st|nd|rd|th)? )?"
    rf"(?:of )?{MONTH}(?! (?:submission|sub|deal|file|offer|funding) ){YEAR}": read_days,
    rf"{MONTH} (?:the )?(?P<day>first|second|third|fourth)"
    rf"(?! (?:half|week|position)){YEAR}": read_days,
    rf"(?:the )?(?P<day>second|third|fourth) of {MONTH}{YEAR}": read_days,
    rf"(?P<number>first|second|third|1st|2nd|3rd|last|final) week (?:of|in) "
    rf"{MONTH}{YEAR}": read_week_of_month,
    r"(?P<year>(?:this|last) year) q(?P<number>[1-4])": read_quarter,
    rf"(?:last|final) day of {MONTH}{YEAR}": read_month_end,
    rf"(?P<day>first) day of {MONTH}{YEAR}": read_days,
    r"last (?P<unit>[wmqy])td": read_same_span,
    rf"(?P<half>first|second|1st|2nd) half of {MONTH}{YEAR}": read_half_month,
    r"(?P<month>\d\d?)/(?P<day>\d\d?)(?:/(?P<year>\d{2,4}))?": read_days,
    r"(?P<year>\d{4})-(?P<month>\d\d?)-(?P<day>\d\d?)": read_days,
    r"the (?P<day>\d\d?)(?:st|nd|rd|th)(?! (?:position|quarter))": read_day_of_month,
    rf"(?:(?P<modifier>last|this) |month of )?(?!may (?:i|we) ){MONTH}{YEAR}": read_month,
    rf"q(?P<number>[1-4]){YEAR}": read_quarter,
    rf"(?P<number>[1-4])q{YEAR}": read_quarter,
    r"q(?P<number>[1-4]) (?:fy )?(?P<year>2\d)": read_quarter,
    rf"quarter (?P<number>[1-4]){YEAR}": read_quarter,
    r"(?P<year>20\d\d) q(?P<number>[1-4])": read_quarter,
    rf"(?P<number>first|second|third|fourth|1st|2nd|3rd|4th) {KIND}quarter"
    rf"(?: of the year)?{YEAR}": read_quarter,
    rf"h(?P<number>[12]){YEAR}": read_half_year,
    rf"(?P<number>first|second|1st|2nd) half(?: of the year)?{YEAR}": read_half_year,
    r"fy (?P<year>2\d)": read_year,
    rf"(?:fy )?{KIND}(?:year )?(?P<year>20[1-9]\d)(?! (?:dollar|plus))": read_year,
    r"(?:of )?all time|alltime|ever|lifetime|to date|historically|in (?:our )?history"
    r"|(?:since )?inception(?: to date)?|itd|since (?:the )?(?:start|beginning|day one)(?! of)"
    r"|since we (?:started|began|opened)|(?:through|up to) now": read_all_time,
    r"(?:(?:this|last) )?(?:past )?weekend": read_weekend,
    rf"week (?:of|starting|beginning|ending|ended) {MONTH} {DAY}{YEAR}": read_week_of,
    r"week of (?P<month>\d\d?)/(?P<day>\d\d?)": read_week_of,
    r"recently|lately|of late|in recent (?:day|week)": read_recent,
}
COMPILED_PATTERNS = [
    (re.compile(rf"(?:{pattern})(?= )"), reader) for pattern, reader in PERIOD_PATTERNS.items()
]
PERIOD_WORDS = frozenset(
    re.findall(
        r"(?<![\\<a-z_])[a-z]{3,}(?![>a-z_])",
        " ".join([*PERIOD_PATTERNS, *PREPOSITION_PATTERNS.values(), *OPEN_ENDS]),
    )
) | {"mtd", "wtd", "qtd", "ytd", "lw", "lm", "lq", "ly", "eom", "eow"}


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


def read_preposition(stems: Sequence[str]) -> tuple[str | None, int]:
    """Return the key of PREPOSITION_PATTERNS that starts `stems`, and its word count."""
    text = " ".join(stems[:MAX_WORD_COUNT]) + " "
    for name, pattern in PREPOSITION_PATTERNS.items():
        if match := re.match(rf"(?:{pattern})(?= )", text):
            return name, len(match[0].split())
    return None, 0


def read_period(stems: Sequence[str], calendar: Calendar) -> tuple[PeriodTerm, int] | None:
    """Return the period at the start of `stems` and its word count."""
    preposition, offset = read_preposition(stems)
    offset += offset > 0 and list(stems[offset : offset + 2]) in (["the", "last"], ["the", "past"])
    first = read_single_period(stems[offset:], calendar) if offset else None
    if first is None:
        preposition, offset, first = None, 0, read_single_period(stems, calendar)
    if first is None:
        return None
    term, length = first[0], first[1] + offset
    start, end = term.period.start, term.period.end
    if start is None or end is None:
        return first if preposition is None else None
    following = stems[length] if length < len(stems) else ""
    is_range = following in ("to", "through") or (preposition, following) == ("between", "and")
    last_stems = (
        ["today"] if list(stems[length + 1 : length + 2]) == ["now"] else stems[length + 1 :]
    )
    last = read_single_period(last_stems, calendar) if is_range else None
    if last and last[0].period.end and (preposition or not calendar.is_comparison):
        # In November, "October through December" ends next month.
        end = add_units(last[0].period.end, DateUnit.YEAR, int(start > last[0].period.end))
        return PeriodTerm(Period(start=start, end=end)), length + 1 + last[1]
    if list(stems[length : length + 2]) == ["to", "date"]:
        return PeriodTerm(Period(start=start, end=calendar.today), term.unit), length + 2
    if following in OPEN_ENDS or list(stems[length:]) == ["on"]:
        return PeriodTerm(Period(start=start)), length + 1
    bounds = {
        "since": Period(start=start),
        "after": Period(start=end + ONE_DAY),
        "before": Period(end=start - ONE_DAY),
        "through": Period(start=calendar.today if start > calendar.today else None, end=end),
    }
    if preposition == "since" and calendar.is_comparison and term.unit:
        # "Up or down since October" compares with October.
        return term, length
    return PeriodTerm(bounds[preposition]) if preposition in bounds else term, length
