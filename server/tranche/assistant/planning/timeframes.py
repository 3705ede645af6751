"""Applies each period: to the subject, to another date, or as the other side of a comparison."""

from datetime import date
from itertools import pairwise, permutations

from tranche.assistant.catalog.definitions import Entity, Subject
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.catalog.validation import iterate_fields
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
from tranche.assistant.language.sentence import AnyTag, Sentence, Tag
from tranche.assistant.language.terms import Cue, FieldTerm, PeriodTerm, SubjectTerm
from tranche.assistant.planning.draft import Draft, Link
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.filters import is_implied
from tranche.assistant.planning.subject_selection import (
    STATEMENT_FIELDS,
    find_negation,
    find_period_owner,
    is_coordinated,
    is_deal_event,
)
from tranche.assistant.query import Filter, Operator, Period

DAYS_PER_MONTH = 30
FUTURE_SUBJECTS = ("payments", "maturities")
STATE_FIELDS = (
    "balance", "arrears", "percent_paid", "consecutive_returns", "payments_left", "is_active",
    "is_in_returns", "is_renewal_ready", "is_do_not_debit",
)  # fmt: skip
NO_HISTORY = "I only have that as it stands today, not for another date."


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


def read_statement_window(draft: Draft, term: PeriodTerm) -> bool:
    """ "NSFs in the last 3 months" means each deal's latest 3 statements, whatever their dates."""
    is_days = term.unit == DateUnit.DAY and term.unit_count % DAYS_PER_MONTH == 0
    if not term.is_rolling or not (is_days or term.unit == DateUnit.MONTH):
        return False
    draft.statement_month_count = term.unit_count // (DAYS_PER_MONTH if is_days else 1)
    return True


def is_present_state(draft: Draft, owner_tag: AnyTag | None, term: PeriodTerm) -> bool:
    """In "who is behind today", the period only means now. No past state is recorded."""
    sentence, today = draft.sentence, draft.asker.today
    if term.period == Period():
        return False
    is_today = term.period == Period(start=today, end=today)
    if draft.subject.name in ("fundings", "syndications") and owner_tag is None:
        previous = draft.get_inherited_query()
        is_state = bool(sentence.find_fields(*STATE_FIELDS)) or draft.has_filter(*STATE_FIELDS)
        if previous and not previous.period:
            is_state |= any(field.name in STATE_FIELDS for field in iterate_fields(previous))
        # What is "owed this week" could be the payments due, so a balance is only for today.
        is_now = is_today if sentence.find_fields("balance") else term.period.contains_date(today)
        if is_state and (sentence.has_cue(Cue.COMPARE) or not is_now):
            raise RefusalError(NO_HISTORY)
        return is_state
    is_past = term.period.end is not None and term.period.end < today
    is_past &= sentence.has_word("was", "were", "had", "did", "as") and not sentence.has_word(
        "from"
    )
    if (
        is_past
        and owner_tag is None
        and any(tag and item.field == "status" for tag, item in draft.filters)
    ):
        raise RefusalError(NO_HISTORY)
    is_open = draft.has_filter("needs_reply") or (draft.has_filter("status") and owner_tag is None)
    return is_today and is_open and not sentence.has_word("from", "todays")


def is_bank_period(draft: Draft, tag: AnyTag, owner_tag: AnyTag | None) -> bool:
    sentence = draft.sentence
    neighbors = (sentence.get_previous(tag), sentence.get_next(tag))
    return draft.subject.entity == Entity.STATEMENT or any(
        isinstance(item.term, FieldTerm) and item.term.name in STATEMENT_FIELDS
        for item in (neighbors if owner_tag else sentence.tags)
    )


def dates_own_rows(sentence: Sentence, subject: Subject, owner_tag: AnyTag | None) -> bool:
    """Whether a period dates the subject, or a subject that is counted beside it."""
    owner = SUBJECTS[owner_tag.term.name] if owner_tag else subject
    if owner is subject or owner.time_field == subject.time_field:
        return True
    if owner_tag is None or owner_tag.is_used:
        return False
    is_general_word = owner.entity == subject.entity and owner.entity != Entity.DEAL
    return is_general_word or not is_implied(subject, owner) or is_coordinated(sentence, owner_tag)


def read_period(draft: Draft, tag: Tag[PeriodTerm]) -> PeriodTerm | None:
    """Return the period if it dates the subject's own rows, and otherwise apply it."""
    sentence, today = draft.sentence, draft.asker.today
    term, previous_tag = tag.consume(), sentence.get_previous(tag)
    owner_tag = find_period_owner(sentence, tag)
    if (
        owner_tag
        and owner_tag.is_negated
        and owner_tag is not previous_tag
        and is_deal_event(SUBJECTS[owner_tag.term.name])
    ):
        # In "all but declines from Atlas this month", the period dates the rows that are kept.
        owner_tag = None
    owner = SUBJECTS[owner_tag.term.name] if owner_tag else draft.subject
    is_every_weekday = (
        term.unit == DateUnit.DAY and tag.text.endswith("days") and tag.follows_word("on")
    )
    if is_every_weekday and not isinstance(sentence.get_next(tag).term, SubjectTerm):
        raise UnreadableError(sentence.quote_tag(tag))
    if previous_tag.text == "past":
        previous_tag.consume()
    negation = find_negation(sentence, tag)
    if term.period != Period() and (negation or (owner_tag and owner_tag.is_negated)):
        if owner.name == "payments" or (negation and owner is not draft.subject):
            raise UnreadableError(f"not {sentence.quote_tag(tag)}")
        if negation:
            negation.consume()
        item = build_date_filter(owner, clip_period(term.period, owner, today) or term.period)
        draft.add_filter(item.model_copy(update={"is_negated": True}), tag)
        if owner.name == "collections":
            draft.add_filter(Filter(field="is_active"), tag)
    elif previous_tag.term == FieldTerm("idle_days") and term.period.start:
        previous_tag.consume()
        earlier = Period(end=term.period.start - ONE_DAY)
        draft.add_filter(build_date_filter(SUBJECTS["updated_deals"], earlier))
    elif is_bank_period(draft, tag, owner_tag) and read_statement_window(draft, term):
        return None
    elif not dates_own_rows(sentence, draft.subject, owner_tag):
        if period := clip_period(term.period, owner, today):
            draft.add_filter(build_date_filter(owner, period), tag)
    elif not is_present_state(draft, owner_tag, term):
        if owner.name not in FUTURE_SUBJECTS and (term.period.start or today) > today:
            raise RefusalError(PREDICTION.message)
        return term
    return None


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
