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
    validate_query,
)
from tranche.assistant.language.refusals import STIPULATIONS
from tranche.assistant.language.tagger import tag_question
from tranche.assistant.language.terms import Cue, KnownName, NameTerm, SubjectTerm
from tranche.assistant.planning import follow_ups, inheritance, reports
from tranche.assistant.planning.conditions import MEASURE, apply_condition, read_conditions
from tranche.assistant.planning.disambiguation import disambiguate_terms
from tranche.assistant.planning.draft import Asker, Draft
from tranche.assistant.planning.errors import FundingAccessError, UnreadableError
from tranche.assistant.planning.filters import read_filters
from tranche.assistant.planning.grouping import read_grouping
from tranche.assistant.planning.screening import (
    mentions_funding_data,
    reject_ambiguous_words,
    screen_question,
)
from tranche.assistant.planning.shape import read_figures
from tranche.assistant.planning.shares import read_share
from tranche.assistant.planning.subject_selection import select_subject
from tranche.assistant.planning.timeframes import clip_period, read_periods
from tranche.assistant.query import Filter, Measure, Period, Query, QueryType

# These cues say nothing on their own once the words around them have been read.
OPTIONAL_CUES = frozenset(
    {
        Cue.AND,
        Cue.HOW,
        Cue.EVERYONE,
        Cue.BY,
        Cue.PER,
        Cue.LIST,
        Cue.ALL,
        Cue.NOW,
        Cue.SUMMARY,
        Cue.CONTINUATION,
        Cue.ONLY,
    }
)
INDIRECT_QUESTION_WORDS = ("wondering", "know", "see", "check", "curious", "confirm", "me")


def plan_question(
    question: str, names: Sequence[KnownName], asker: Asker, previous: Query | None = None
) -> Query:
    """Raise a PlanningError or FundingAccessError when the question has no query."""
    draft = Draft(
        tag_question(question, names, asker.today), asker, previous and restore_query(previous)
    )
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
    reports.read_pipeline(draft)
    reports.read_scorecard(draft)
    read_figures(draft)
    inheritance.inherit_shape(draft)
    reject_unused_words(draft)
    return build_query(draft)


def reject_unused_words(draft: Draft) -> None:
    sentence = draft.sentence
    if len({measure.subject for measure in draft.measures}) > 1:
        sentence.consume_terms(Cue.COMPARE, Cue.OR)
    for tag in sentence.tags:
        is_optional = tag.term in OPTIONAL_CUES or tag.text in ("run", "work", "say", "calculate")
        is_optional |= tag.text == "if" and tag.follows_word(*INDIRECT_QUESTION_WORDS)
        if not tag.is_used and not is_optional:
            raise UnreadableError(sentence.quote_tag(tag))
    has_topic = any((draft.filters, draft.measures, draft.columns))
    has_topic |= any(isinstance(tag.term, SubjectTerm | NameTerm) for tag in sentence.tags)
    if not has_topic and not draft.get_inherited_query():
        raise UnreadableError


def build_query(draft: Draft) -> Query:
    today = draft.asker.today
    measures = tuple(draft.measures)
    if not measures and (draft.group_by or draft.comparison):
        measures = (Measure(subject=draft.subject.name),)
    subject = SUBJECTS[measures[0].subject] if measures else draft.subject
    if subject.name == "payments" and not draft.period and not draft.has_filter("payment_status"):
        draft.period = Period(end=today)
    if (
        subject.name == "payments"
        and not draft.period
        and draft.sentence.has_word("next", "upcoming")
    ):
        draft.period = Period(start=today)
    filters = tuple(dict.fromkeys(item for _, item in draft.filters))
    query = Query(
        type=QueryType.AGGREGATE if measures else QueryType.LIST,
        subject=subject.name,
        measures=measures,
        columns=() if measures else tuple(draft.columns),
        group_by=draft.group_by,
        filters=filters,
        share_filters=tuple(draft.share_filters),
        measure_filter=draft.measure_filter
        and draft.measure_filter.model_copy(update={"field": MEASURE}),
        period=clip_period(draft.period, subject, today),
        comparison=clip_period(draft.comparison, subject, today),
        statement_month_count=draft.statement_month_count,
        order=draft.order,
        limit=draft.limit,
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
