"""Composes a typed query from a question. Every word is used, or there is no query."""

from collections.abc import Sequence

from pydantic import ValidationError

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.registry import SUBJECTS, find_field
from tranche.assistant.catalog.subjects import (
    SCORECARD_MEASURES,
    expand_scorecard,
    rename_subject,
)
from tranche.assistant.catalog.validation import (
    InvalidQueryError,
    list_required_permissions,
    validate_query,
)
from tranche.assistant.language.context import remove_remarks
from tranche.assistant.language.refusals import STIPULATIONS
from tranche.assistant.language.tagger import tag_question
from tranche.assistant.language.terms import KnownName
from tranche.assistant.planning import follow_ups, inheritance, reports
from tranche.assistant.planning.amendments import resolve_amendments
from tranche.assistant.planning.coherence import reject_incoherent_query
from tranche.assistant.planning.completeness import (
    reject_ignored_verbs,
    reject_inapplicable_filters,
    reject_unused_words,
)
from tranche.assistant.planning.conditions import MEASURE, read_conditions
from tranche.assistant.planning.disambiguation import disambiguate_terms
from tranche.assistant.planning.draft import Asker, Draft
from tranche.assistant.planning.errors import (
    AmbiguityError,
    FundingAccessError,
    PlanningError,
    UnreadableError,
)
from tranche.assistant.planning.filters import read_filters
from tranche.assistant.planning.function_words import resolve_function_words
from tranche.assistant.planning.grouping import read_compared_values, read_grouping, read_trend
from tranche.assistant.planning.period_comparison import read_periods
from tranche.assistant.planning.question_words import read_who, read_why_and_when
from tranche.assistant.planning.screening import (
    mentions_funding_data,
    reject_ambiguous_words,
    screen_question,
)
from tranche.assistant.planning.shape import read_figures
from tranche.assistant.planning.shares import move_base_first, read_share, resolve_ratio
from tranche.assistant.planning.subject_selection import select_subject
from tranche.assistant.planning.thresholds import apply_condition
from tranche.assistant.planning.timeframes import clip_period, get_default_due_period
from tranche.assistant.query import Filter, Measure, Order, Query, QueryType


def plan_question(
    question: str, names: Sequence[KnownName], asker: Asker, previous: Query | None = None
) -> Query:
    """Raise a PlanningError or FundingAccessError when the question has no query."""
    try:
        return build_valid_query(question, names, asker, previous)
    except PlanningError as error:
        choices = [text for text in error.suggestions if is_readable(text, names, asker, previous)]
        if isinstance(error, AmbiguityError) and error.suggestions and not choices:
            # No reading has an answer, so report why the first has none.
            return build_valid_query(error.suggestions[0], names, asker, previous)
        error.suggestions = tuple(choices)
        raise


def is_readable(
    question: str, names: Sequence[KnownName], asker: Asker, previous: Query | None
) -> bool:
    """Whether a suggestion leads to an answer for `asker`, or to a further choice."""
    try:
        query = build_valid_query(question, names, asker, previous)
    except (PlanningError, FundingAccessError) as error:
        return isinstance(error, AmbiguityError)
    return list_required_permissions(query) <= asker.permissions


def build_valid_query(
    question: str, names: Sequence[KnownName], asker: Asker, previous: Query | None
) -> Query:
    # After "due tomorrow", "and Friday" is the coming one.
    prefers_future = bool(
        previous and previous.period and (previous.period.start or asker.today) > asker.today
    )
    sentence = tag_question(question, names, asker.today, prefers_future=prefers_future)
    if (text := remove_remarks(sentence, asker.today)) != sentence.text:
        sentence = tag_question(text, names, asker.today, prefers_future=prefers_future)
    draft = Draft(sentence, asker, previous and restore_query(previous))
    resolve_amendments(draft)
    resolve_function_words(draft)
    screen_question(draft)
    try:
        query = restrict_to_role(compose_query(draft, names), asker)
        validate_query(query)
    except (InvalidQueryError, ValidationError, UnreadableError) as error:
        if not asker.can_access_funding and mentions_funding_data(draft.sentence):
            raise FundingAccessError from error
        if isinstance(error, UnreadableError):
            raise
        raise UnreadableError from error
    return query


def compose_query(draft: Draft, names: Sequence[KnownName]) -> Query:
    sentence = draft.sentence
    follow_ups.link_question(draft, names)
    merchant = draft.find_name("merchant")
    merchant_filters = (Filter(field="merchant", values=(merchant.name,)),) if merchant else ()
    if sentence.find_terms(STIPULATIONS):
        return Query(type=QueryType.LIST, subject="documents", filters=merchant_filters)
    if reports.is_what_if(draft):
        return reports.plan_what_if(draft)
    if reports.is_deal_summary(draft):
        return Query(type=QueryType.DEAL_SUMMARY, filters=merchant_filters)
    resolve_ratio(sentence)
    move_base_first(sentence)
    disambiguate_terms(draft)
    reject_ambiguous_words(sentence)
    conditions = read_conditions(draft)
    select_subject(draft, conditions)
    for condition in conditions:
        apply_condition(draft, condition)
    read_filters(draft)
    read_periods(draft)
    read_share(draft)
    inheritance.inherit_filters(draft)
    read_grouping(draft)
    read_who(draft)
    read_why_and_when(draft)
    read_trend(draft)
    read_compared_values(draft)
    reports.read_pipeline(draft)
    reports.read_portfolio(draft)
    reports.read_scorecard(draft)
    read_figures(draft)
    inheritance.inherit_shape(draft)
    reject_unused_words(draft)
    query = build_query(draft)
    reject_ignored_verbs(draft, query)
    reject_inapplicable_filters(draft)
    validate_query(query)
    reject_incoherent_query(draft, query)
    return query


def build_query(draft: Draft) -> Query:
    today = draft.asker.today
    measures = tuple(draft.measures)
    if not measures and (draft.group_by or draft.comparison):
        measures = (Measure(subject=draft.subject.name),)
    subject = SUBJECTS[measures[0].subject] if measures else draft.subject
    if subject.name == "payments" and not draft.period:
        draft.period = get_default_due_period(draft)
    filters = tuple(dict.fromkeys(item for _, item in draft.filters))
    query = Query(
        type=QueryType.AGGREGATE if measures else QueryType.LIST,
        subject=subject.name,
        measures=measures,
        columns=() if measures else tuple(draft.columns),
        group_by=draft.group_by,
        filters=filters,
        share_filters=tuple(draft.share_filters),
        has_group_shares=draft.has_group_shares,
        measure_filter=draft.measure_filter
        and draft.measure_filter.model_copy(update={"field": MEASURE}),
        period=clip_period(draft.period, subject, today),
        comparison=clip_period(draft.comparison, subject, today),
        statement_month_count=draft.statement_month_count,
        order=draft.order or (Order() if draft.offset and measures else None),
        limit=draft.limit,
        offset=draft.offset,
    )
    if measures and draft.columns:
        raise UnreadableError
    is_one_broker = [(item.field, item.has_single_value) for item in filters] == [("broker", True)]
    if (
        measures == SCORECARD_MEASURES
        and is_one_broker
        and not (query.group_by or query.comparison)
    ):
        return Query(type=QueryType.BROKER_SCORECARD, filters=filters, period=query.period)
    return query


def restore_query(query: Query) -> Query:
    """Undo `restrict_to_role`, so that "how much was that" asks for the funded amount."""
    return rename_subject(expand_scorecard(query), "funded_deals", "fundings")


def restrict_to_role(query: Query, asker: Asker) -> Query:
    """Without funding access, count and list funded deals from the status history."""
    subjects = {query.subject, *(measure.subject for measure in query.measures)}
    if asker.can_access_funding or "fundings" not in subjects:
        return query
    names = [measure.field for measure in query.measures if measure.subject == "fundings"]
    names += [*(item.field for item in query.filters), *query.columns]
    names += [query.order.field] if query.order else []
    if not all(find_field(Entity.DEAL, name) for name in names if name):
        raise FundingAccessError
    return rename_subject(query, "fundings", "funded_deals")
