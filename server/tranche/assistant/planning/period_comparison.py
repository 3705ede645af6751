"""Combines the periods of a question into one period, a comparison or a trend."""

from datetime import date
from itertools import pairwise, permutations

from tranche.assistant.dates import (
    ONE_DAY,
    DateUnit,
    add_units,
    find_calendar_unit,
    get_calendar_period,
    get_preceding_period,
    shift_period,
)
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import Cue, FieldTerm, PeriodTerm, SubjectTerm
from tranche.assistant.planning.draft import Draft, Link
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.planning.timeframes import read_period
from tranche.assistant.query import Period


def get_earlier_period(base: Period, term: PeriodTerm | None, today: date) -> Period:
    """Resolve "the month before" or "same time last year" against `base`."""
    if base.start is None:
        raise UnreadableError
    end = base.end or today
    if term and term.unit and term.is_rolling:
        return shift_period(base.start, min(end, today), term.unit, -term.unit_count)
    unit = (term and term.unit) or find_calendar_unit(base, today)
    return (
        get_calendar_period(base.start, unit, -1) if unit else get_preceding_period(base.start, end)
    )


def read_comparison(draft: Draft, terms: list[PeriodTerm]) -> None:
    previous, today = draft.get_inherited_query(), draft.asker.today
    other = terms[-1] if terms else None
    if len(terms) == 2:
        base = terms[0].period
    elif previous and previous.period:
        base = previous.period
    elif other and other.period.contains_date(today) and not other.is_relative:
        base, other = other.period, None
    elif other and other.unit:
        base = get_calendar_period(today, other.unit)
    elif other is None:
        base = get_calendar_period(today, DateUnit.MONTH)
    else:
        raise UnreadableError("compare")
    if other and not other.is_relative and Period() in (base, other.period):
        raise UnreadableError("all time")
    draft.period = base
    if other is None or other.is_relative or other.period == base:
        draft.comparison = get_earlier_period(base, other, today)
    else:
        draft.comparison = other.period


def compares_periods(draft: Draft, terms: list[PeriodTerm]) -> bool:
    """Tell "approvals vs last month" from "approvals vs declines last month"."""
    sentence = draft.sentence
    cues = sentence.find_terms(Cue.COMPARE)
    if len(terms) == 2 or any(sentence.get_next(tag).term in terms for tag in cues):
        return True
    has_two_values = any(len(item.values) > 1 for _, item in draft.filters)
    has_two_subjects = len({tag.term for tag in sentence.find_all(SubjectTerm)}) > 1
    is_open_ended = any(tag in (sentence.tags[0], sentence.tags[-1]) for tag in cues)
    is_open_ended &= bool(terms) or not draft.filters
    return is_open_ended and not (has_two_values or has_two_subjects)


def find_trend_unit(terms: list[PeriodTerm]) -> DateUnit | None:
    """ "August, September and October" and "month over month this year" are a trend by month."""
    starts = sorted(term.period.start for term in terms if term.period.start)
    unit = terms[-1].unit if terms else None
    if unit is None or len(starts) < len(terms) or len(terms) < 2:
        return None
    if terms[-1].is_relative:
        first = terms[0].period
        is_longer = first.end is None or first.end >= add_units(first.start or starts[0], unit, 2)
        return unit if is_longer and len(terms) == 2 and not terms[-1].is_rolling else None
    is_consecutive = all(add_units(day, unit, 1) == later for day, later in pairwise(starts))
    return (
        unit
        if len(terms) > 2 and is_consecutive and {term.unit for term in terms} == {unit}
        else None
    )


def find_inner_period(sentence: Sentence, terms: list[PeriodTerm]) -> Period | None:
    """Two periods that nothing joins or compares must be one within the other: "ever, in May"."""
    if (
        sentence.has_cue(Cue.COMPARE, Cue.AND, Cue.OR)
        or sentence.has_word("to")
        or terms[1].is_relative
    ):
        return None
    for inner, outer in permutations(term.period for term in terms):
        if (
            inner.start
            and inner.end
            and outer.contains_date(inner.start)
            and outer.contains_date(inner.end)
        ):
            return inner
    if any(tag.starts_clause for tag in sentence.tags[1:] if isinstance(tag.term, PeriodTerm)):
        return None
    raise UnreadableError(
        " and ".join(sentence.quote_tag(tag) for tag in sentence.tags if tag.term in terms)
    )


def find_combined_period(sentence: Sentence, terms: list[PeriodTerm]) -> Period | None:
    """ "September and October combined" is one period."""
    first, second = sorted((term.period for term in terms), key=lambda item: item.start or date.min)
    is_combined = sentence.has_word("combined", "across", "together", "altogether")
    # Rows are listed for both periods, where figures are compared.
    is_combined |= (sentence.has_cue(Cue.WHO, Cue.LIST) or sentence.has_word("what")) and not (
        sentence.has_cue(Cue.COMPARE) or has_aggregation(sentence) or sentence.has_type(FieldTerm)
    )
    is_adjacent = first.end is not None and first.end + ONE_DAY == second.start
    return Period(start=first.start, end=second.end) if is_combined and is_adjacent else None


def read_periods(draft: Draft) -> None:
    sentence, today = draft.sentence, draft.asker.today
    terms = (read_period(draft, tag) for tag in sentence.find_all(PeriodTerm))
    own_terms = list(dict.fromkeys(term for term in terms if term))
    own_terms.sort(key=lambda term: term.is_relative)
    if unit := find_trend_unit(own_terms):
        periods = [term.period for term in own_terms if not term.is_relative]
        starts = [period.start for period in periods if period.start]
        draft.period = Period(start=min(starts), end=max(period.end or today for period in periods))
        draft.group_by = unit
        sentence.consume_terms(Cue.COMPARE, Cue.OR)
    elif len(own_terms) == 2 and (inner := find_inner_period(sentence, own_terms)):
        draft.period = inner
    elif len(own_terms) == 2 and (combined := find_combined_period(sentence, own_terms)):
        draft.period = combined
    elif len(own_terms) > 2:
        raise RefusalError("I can compare two periods. For more, ask for the figure by month.")
    elif compares_periods(draft, own_terms):
        read_comparison(draft, own_terms)
        sentence.consume_terms(Cue.COMPARE, Cue.OR)
    elif own_terms:
        term, previous = own_terms[0], draft.previous
        if term.is_relative and draft.link != Link.NONE and previous and previous.period:
            draft.period = get_earlier_period(previous.period, term, today)
        else:
            draft.period = term.period
