"""Decides which date each period applies to."""

from datetime import date

from tranche.assistant.catalog.definitions import Entity, Subject
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.catalog.validation import iterate_fields
from tranche.assistant.dates import (
    ONE_DAY,
    DateUnit,
)
from tranche.assistant.language.refusals import PREDICTION
from tranche.assistant.language.sentence import AnyTag, Sentence, Tag
from tranche.assistant.language.tense import has_future_tense
from tranche.assistant.language.terms import Cue, FieldTerm, PeriodTerm, SubjectTerm
from tranche.assistant.planning.draft import Draft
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


def get_default_due_period(draft: Draft) -> Period | None:
    """With no period, payments are those due so far, unless the question looks ahead."""
    sentence, today = draft.sentence, draft.asker.today
    has_status = draft.has_filter("payment_status")
    if sentence.has_word("schedule") and sentence.has_cue(Cue.ALL):
        return None
    if sentence.has_word("schedule") or (has_future_tense(sentence.tokens) and not has_status):
        return Period(start=today)
    if not has_status:
        return Period(end=today)
    return Period(start=today) if sentence.has_word("next", "upcoming") else None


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
        and any(item is owner_tag for item, _ in draft.filters)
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
