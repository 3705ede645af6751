"""Applies each period: to the subject, to another date, or as the other side of a comparison."""

from datetime import date

from tranche.assistant.catalog.definitions import Entity, Subject
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.catalog.validation import iterate_fields
from tranche.assistant.dates import (
    ONE_DAY,
    DateUnit,
    find_calendar_unit,
    get_calendar_period,
    get_preceding_period,
    shift_period,
)
from tranche.assistant.language.refusals import PREDICTION
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import Cue, FieldTerm, PeriodTerm
from tranche.assistant.planning.draft import Draft, Link
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.filters import is_implied
from tranche.assistant.planning.subject_selection import (
    STATEMENT_FIELDS,
    find_negation,
    find_period_owner,
)
from tranche.assistant.query import Filter, Operator, Period

FUTURE_SUBJECTS = ("payments",)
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
    else:
        raise UnreadableError("compare")
    draft.period = base
    if other is None or other.is_relative or other.period == base:
        draft.comparison = get_earlier_period(base, other, today)
    else:
        draft.comparison = other.period


def read_statement_window(draft: Draft, term: PeriodTerm) -> bool:
    """ "NSFs in the last 3 months" means each deal's latest 3 statements, whatever their dates."""
    if not (term.is_rolling and term.unit == DateUnit.MONTH):
        if not (term.is_rolling and term.unit == DateUnit.DAY and term.unit_count % 30 == 0):
            return False
    draft.statement_month_count = term.unit_count // (30 if term.unit == DateUnit.DAY else 1)
    return True


def is_present_state(draft: Draft, owner_tag: AnyTag | None, term: PeriodTerm) -> bool:
    """In "who is behind today", the period only means now. No past state is recorded."""
    sentence, today = draft.sentence, draft.asker.today
    if term.period == Period():
        return False
    if draft.subject.name in ("fundings", "syndications") and owner_tag is None:
        previous = draft.get_inherited_query()
        is_state = bool(sentence.find_fields(*STATE_FIELDS)) or draft.has_filter(*STATE_FIELDS)
        is_state |= bool(previous and not previous.period) and any(
            field.name in STATE_FIELDS for field in iterate_fields(previous)
        )
        if is_state and (sentence.has_cue(Cue.COMPARE) or not term.period.contains_date(today)):
            raise RefusalError(NO_HISTORY)
        return is_state
    is_today = term.period == Period(start=today, end=today)
    is_open = draft.has_filter("needs_reply") or (draft.has_filter("status") and owner_tag is None)
    return is_today and is_open and not sentence.has_word("from", "todays")


def read_periods(draft: Draft) -> None:
    sentence, today = draft.sentence, draft.asker.today
    own_terms: list[PeriodTerm] = []
    for tag in sentence.find_all(PeriodTerm):
        term, previous_tag = tag.consume(), sentence.get_previous(tag)
        owner_tag = find_period_owner(sentence, tag)
        owner = SUBJECTS[owner_tag.term.name] if owner_tag else draft.subject
        if previous_tag.text in ("over", "under", "past"):
            previous_tag.consume()
        if find_negation(sentence, tag):
            raise UnreadableError(sentence.quote_tag(previous_tag))
        if previous_tag.term == FieldTerm("idle_days") and term.period.start:
            previous_tag.consume()
            last_day = (term.period.start - ONE_DAY).isoformat()
            draft.add_filter(
                Filter(field="updated_at", operator=Operator.AT_MOST, values=(last_day,))
            )
            continue
        neighbors = (previous_tag, sentence.get_next(tag))
        has_bank_figure = draft.subject.entity == Entity.STATEMENT or any(
            isinstance(item.term, FieldTerm)
            and item.term.name in STATEMENT_FIELDS
            and (item in neighbors or owner_tag is None)
            for item in sentence.tags
        )
        if has_bank_figure and read_statement_window(draft, term):
            continue
        is_own = owner is draft.subject or (owner_tag is not None and not owner_tag.is_used)
        if is_own and is_implied(draft.subject, owner) and owner.time_field:
            is_own = owner.entity == draft.subject.entity or owner.time_field == (
                draft.subject.time_field
            )
            is_own &= owner.name not in ("deals", "submissions") or (
                owner.time_field == draft.subject.time_field
            )
        if is_own and is_present_state(draft, owner_tag, term):
            continue
        if is_own and owner.name not in FUTURE_SUBJECTS and (term.period.start or today) > today:
            raise RefusalError(PREDICTION.message)
        if is_own:
            own_terms.append(term)
        elif owner_tag and owner_tag.is_negated and term.period != Period():
            raise UnreadableError(sentence.quote_tag(tag))
        elif period := clip_period(term.period, owner, today):
            draft.add_filter(build_date_filter(owner, period), tag)
    own_terms = list(dict.fromkeys(own_terms))
    if len(own_terms) > 2:
        raise UnreadableError("three periods")
    has_other_sides = sentence.has_cue(Cue.COMPARE) and (
        any(len(item.values) > 1 for _, item in draft.filters)
        or len({tag.term for tag in sentence.find_subjects(*SUBJECTS)} - {FieldTerm("")}) > 1
        and len(own_terms) < 2
        and sentence.get_next(sentence.find_terms(Cue.COMPARE)[0]).term not in own_terms
    )
    if len(own_terms) == 2 or (sentence.has_cue(Cue.COMPARE) and not has_other_sides):
        if own_terms or not draft.filters:
            read_comparison(draft, own_terms)
            sentence.consume_terms(Cue.COMPARE, Cue.OR)
    elif own_terms:
        term, previous = own_terms[0], draft.previous
        if term.is_relative and draft.link != Link.NONE and previous and previous.period:
            draft.period = get_earlier_period(previous.period, term, today)
        else:
            draft.period = term.period
