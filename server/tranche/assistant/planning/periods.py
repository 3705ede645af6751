"""Decides which date each period applies to, and combines two into a comparison or a trend."""

from datetime import date
from itertools import pairwise

from tranche.assistant.catalog.definitions import Entity, Subject
from tranche.assistant.catalog.registry import STATEMENT_FIELDS, SUBJECTS
from tranche.assistant.dates import (
    ONE_DAY,
    DateUnit,
    add_units,
    find_calendar_unit,
    get_calendar_period,
    get_preceding_period,
    shift_period,
)
from tranche.assistant.language.refusals import PREDICTION
from tranche.assistant.language.sentence import AnyTag, Tag
from tranche.assistant.language.terms import Cue, FieldTerm, PeriodTerm
from tranche.assistant.planning.conditions import get_condition_field
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.subjects import find_dated_noun
from tranche.assistant.query import Filter, Operator, Period

DAYS_PER_MONTH = 30
FUTURE_SUBJECTS = ("payments", "maturities")


def build_date_filter(subject: Subject, period: Period) -> Filter:
    if subject.time_field is None:
        raise UnreadableError
    bounds = tuple(day.isoformat() for day in (period.start, period.end) if day)
    operator = Operator.AT_LEAST if period.start else Operator.AT_MOST
    return Filter(
        field=subject.time_field,
        operator=Operator.BETWEEN if len(bounds) == 2 else operator,
        values=bounds,
    )


def clip_period(period: Period | None, subject: Subject, today: date) -> Period | None:
    """End a running period today, unless the subject has rows in the future."""
    if period is None or period == Period():
        return None
    if subject.name in FUTURE_SUBJECTS or not period.contains_date(today):
        return period
    return Period(start=period.start, end=today)


def count_statement_months(draft: Draft, tag: Tag[PeriodTerm], noun: AnyTag | None) -> int | None:
    """ "NSFs in the last 3 months" means each deal's latest 3 statements, whatever their dates."""
    sentence, term = draft.sentence, tag.term
    tags = sentence.tags
    if noun:
        following = sentence.get_next(tag)
        tags = [
            sentence.get_previous(tag),
            *([] if following.follows_word("with") else [following]),
        ]
    names = {get_condition_field(item) for item in tags}
    names |= {item.term.name for item in tags if isinstance(item.term, FieldTerm)}
    if names.isdisjoint(STATEMENT_FIELDS) and draft.subject.entity != Entity.STATEMENT:
        return None
    if term.is_rolling and term.unit == DateUnit.DAY and term.unit_count % DAYS_PER_MONTH == 0:
        return term.unit_count // DAYS_PER_MONTH
    return term.unit_count if term.is_rolling and term.unit == DateUnit.MONTH else None


def dates_own_rows(draft: Draft, noun: AnyTag | None) -> bool:
    """Whether a period of `noun` dates the rows that some request counts or lists."""
    if noun is None:
        return True
    owner = SUBJECTS[noun.term.name]
    if noun in draft.share_tags:
        return owner.is_deal_level or owner.entity == draft.subject.entity
    fields = {request.subject.time_field for request in draft.requests}
    return owner.time_field in fields and not noun.is_negated


def read_period(draft: Draft, tag: Tag[PeriodTerm]) -> PeriodTerm | None:
    """Return the period if it dates the query's own rows, and otherwise apply it as a filter."""
    today, noun = draft.asker.today, find_dated_noun(draft.sentence, tag)
    owner = SUBJECTS[noun.term.name] if noun else draft.subject
    term = tag.consume()
    if month_count := count_statement_months(draft, tag, noun):
        draft.statement_month_count = month_count
        return None
    if owner.name not in FUTURE_SUBJECTS and (term.period.start or today) > today:
        raise RefusalError(PREDICTION.message)
    if dates_own_rows(draft, noun) and not tag.is_negated:
        return term
    if (period := clip_period(term.period, owner, today)) is None:
        if tag.is_negated:
            raise UnreadableError(draft.sentence.quote_tag(tag))
        return None
    is_negated = tag.is_negated or bool(noun and noun.is_negated)
    if noun in draft.alternative_tags or (is_negated and owner.name == "payments"):
        raise UnreadableError(draft.sentence.quote_tag(tag))
    item = build_date_filter(owner, period).model_copy(update={"is_negated": is_negated})
    (draft.share_filters if noun in draft.share_tags else draft.filters).append(item)
    if noun and noun.is_negated:
        # The date's filter takes the noun's negation.
        noun.consume()
        draft.filters += [Filter(field="is_active")] if owner.name == "collections" else []
    return None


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
    """With one period or none, the other is the previous query's, or else the current one."""
    previous, today = draft.previous, draft.asker.today
    other = terms[-1] if terms else None
    if len(terms) == 2:
        base = terms[0].period
    elif previous and previous.period:
        base = previous.period
    elif other and other.period.contains_date(today) and not other.is_relative:
        base, other = other.period, None
    elif other is None or other.unit:
        base = get_calendar_period(today, (other and other.unit) or DateUnit.MONTH)
    else:
        raise UnreadableError("compare")
    if other and not other.is_relative and Period() in (base, other.period):
        raise UnreadableError("all time")
    draft.period = base
    if other is None or other.is_relative or other.period == base:
        draft.comparison = get_earlier_period(base, other, today)
    else:
        draft.comparison = other.period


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
    is_alike = {term.unit for term in terms} == {unit}
    return unit if len(terms) > 2 and is_consecutive and is_alike else None


def find_overlap(first: Period, second: Period) -> Period | None:
    start = max(filter(None, (first.start, second.start)), default=None)
    end = min(filter(None, (first.end, second.end)), default=None)
    return None if start and end and start > end else Period(start=start, end=end)


def join_periods(first: Period, second: Period, *, is_joined: bool) -> Period:
    """Return the overlap of "ever, in May", or the span of "May and June combined"."""
    first, second = sorted((first, second), key=lambda period: period.start or date.min)
    is_adjacent = first.end is not None and first.end + ONE_DAY == second.start
    if is_adjacent and is_joined:
        return Period(start=first.start, end=second.end)
    if overlap := find_overlap(first, second):
        return overlap
    raise UnreadableError("two periods")


def compares_periods(draft: Draft, tags: list[Tag[PeriodTerm]]) -> bool:
    """Tell "approvals vs last month" from "approvals vs declines last month"."""
    sentence = draft.sentence
    cues = sentence.find_terms(Cue.COMPARE)
    is_before_period = any(sentence.get_next(cue) in tags and cue.text != "more" for cue in cues)
    is_before_period &= len({request.subject for request in draft.requests}) == 1
    if len(tags) == 2 or is_before_period:
        return bool(cues)
    names = [name for tag in sentence.tags if (name := get_condition_field(tag))]
    names += [item.field for item in draft.inherited.filters] if draft.inherited else []
    has_two_operands = len(draft.requests) > 1 or len(set(names)) < len(names)
    return bool(cues and (tags or draft.inherited)) and not has_two_operands


def read_periods(draft: Draft) -> None:
    sentence, today = draft.sentence, draft.asker.today
    tags = [tag for tag in sentence.find_all(PeriodTerm) if read_period(draft, tag)]
    tags = sorted({tag.term: tag for tag in tags}.values(), key=lambda tag: tag.term.is_relative)
    terms = [tag.term for tag in tags]
    dated_nouns = {find_dated_noun(sentence, tag) for tag in tags}
    if len(dated_nouns) > 1 and len({request.subject for request in draft.requests}) > 1:
        raise RefusalError("I can use only one period for figures that I show together.")
    if unit := find_trend_unit(terms):
        periods = [term.period for term in terms if not term.is_relative]
        starts = [period.start for period in periods if period.start]
        draft.period = Period(start=min(starts), end=max(period.end or today for period in periods))
        draft.group_by = unit
        sentence.consume_terms(Cue.COMPARE, Cue.OR)
    elif len(terms) > 2:
        raise RefusalError("I can compare two periods. For more, ask for the figure by month.")
    elif compares_periods(draft, tags):
        read_comparison(draft, terms)
        sentence.consume_terms(Cue.COMPARE, Cue.OR)
    elif len(terms) == 2:
        is_joined = sentence.has_term(Cue.AND, Cue.OR)
        draft.period = join_periods(terms[0].period, terms[1].period, is_joined=is_joined)
        sentence.consume_terms(Cue.OR)
    elif terms and terms[0].is_relative and draft.previous and draft.previous.period:
        draft.period = get_earlier_period(draft.previous.period, terms[0], today)
    elif terms and terms[0].is_relative and "last year" in tags[0].text:
        raise UnreadableError(sentence.quote_tag(tags[0]))
    elif terms:
        draft.period = terms[0].period
    reject_separate_exclusion(draft)


def reject_separate_exclusion(draft: Draft) -> None:
    """ "Who sent deals last month but not this month" is about brokers, and not about each deal."""
    for item in draft.filters:
        if item.is_negated and item.field == draft.subject.time_field:
            days = map(date.fromisoformat, item.values)
            if draft.measure_filter or (
                draft.period and not any(map(draft.period.contains_date, days))
            ):
                raise UnreadableError("not")
