"""Composes a typed query from a question. Every word is used, or there is no query."""

from collections.abc import Sequence
from datetime import date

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
from tranche.assistant.language.context import remove_remarks, remove_sign_off
from tranche.assistant.language.homonyms import expand_first_names, has_homonym
from tranche.assistant.language.patterns import Matcher
from tranche.assistant.language.rules import apply_rules
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.tagger import tag_question
from tranche.assistant.language.tense import has_future_tense, has_past_tense
from tranche.assistant.language.terms import Cue, FieldTerm, KnownName, SubjectTerm
from tranche.assistant.planning import follow_ups, reports, topic_changes
from tranche.assistant.planning.conditions import read_conditions
from tranche.assistant.planning.doubts import is_doubtful
from tranche.assistant.planning.draft import Asker, Draft, History
from tranche.assistant.planning.errors import (
    AmbiguityError,
    DoubtfulReadingError,
    FundingAccessError,
    PlanningError,
    UnreadableError,
)
from tranche.assistant.planning.filters import read_filters, reject_contradictions
from tranche.assistant.planning.groups import read_groups
from tranche.assistant.planning.inheritance import inherit_filters
from tranche.assistant.planning.names import resolve_names
from tranche.assistant.planning.periods import FUTURE_SUBJECTS, clip_period, read_periods
from tranche.assistant.planning.removals import remove_part
from tranche.assistant.planning.screening import (
    build_unreadable_error,
    reject_ambiguous_words,
    reject_long_question,
    screen_question,
)
from tranche.assistant.planning.shape import read_shape
from tranche.assistant.planning.subjects import read_subjects
from tranche.assistant.planning.thresholds import read_numbers
from tranche.assistant.query import Filter, Order, Period, Query, QueryType
from tranche.assistant.senses import topics, wording
from tranche.assistant.senses.links.definitions import Link
from tranche.core.permissions import Permission

NO_HISTORY = History()
# These cues say nothing on their own once the words around them have been read.
OPTIONAL_CUES = (
    *(Cue.AND, Cue.HOW, Cue.EVERYONE, Cue.LIST, Cue.ALL),
    *(Cue.NOW, Cue.SUMMARY, Cue.CONTINUATION, Cue.ONLY),
)
# An unknown word beside one of these may be a syndicator, whose name only some users can look up.
SYNDICATION_SIGNS = "SYNDICATIONS|SYNDICATOR|INVESTED, UNKNOWN ... BALANCE, BALANCE ... UNKNOWN"


def plan_question(
    question: str, names: Sequence[KnownName], asker: Asker, history: History = NO_HISTORY
) -> Query:
    """Raise one of `errors` when the question has no query that can run at once."""
    try:
        return build_valid_query(question, names, asker, history)
    except PlanningError as error:
        history = History(history.query)
        choices = [text for text in error.suggestions if is_readable(text, names, asker, history)]
        if isinstance(error, AmbiguityError) and error.suggestions and not choices:
            # No reading has an answer, so report why the first has none.
            return build_valid_query(error.suggestions[0], names, asker, history)
        error.suggestions = tuple(choices)
        raise


def is_readable(question: str, names: Sequence[KnownName], asker: Asker, history: History) -> bool:
    """Whether a suggestion leads to an answer for `asker`, or to a further choice."""
    try:
        query = build_valid_query(question, names, asker, history)
    except (PlanningError, FundingAccessError, DoubtfulReadingError) as error:
        return isinstance(error, AmbiguityError | DoubtfulReadingError)
    return list_required_permissions(query) <= asker.permissions


def build_valid_query(
    question: str, names: Sequence[KnownName], asker: Asker, history: History
) -> Query:
    if (text := topic_changes.remove_new_topic_marker(question)) != question:
        question, history = text, NO_HISTORY
    # Undo `restrict_to_role`, so that "how much was that" asks for the funded amount.
    previous = history.query and expand_scorecard(history.query)
    previous = previous and rename_subject(previous, "funded_deals", "fundings")
    sentence = read_sentence(question, names, asker, previous)
    reject_long_question(sentence)
    if history.is_interrupted and previous is None:
        follow_ups.reject_continuation(sentence, asker.today)
    is_ambiguous = has_homonym(sentence, names)
    draft = Draft(sentence, asker)
    try:
        query = restrict_to_role(compose_query(draft, names, previous), asker)
        validate_query(query)
    except (InvalidQueryError, ValidationError) as error:
        raise UnreadableError from error
    if topic_changes.could_continue_topic(draft, previous, query) or (
        topic_changes.could_change_topic(draft, query)
        and has_other_standalone_reading(query, question, names, asker)
    ):
        raise topic_changes.build_topic_error(question, draft.link)
    is_ambiguous |= history.is_interrupted and draft.link != Link.NONE
    if is_ambiguous or is_doubtful(draft, query):
        raise DoubtfulReadingError(query)
    return query


def has_other_standalone_reading(
    query: Query, question: str, names: Sequence[KnownName], asker: Asker
) -> bool:
    """Whether `question` has another reading than `query` as the first of a thread."""
    try:
        return build_valid_query(question, names, asker, NO_HISTORY) != query
    except (PlanningError, FundingAccessError, DoubtfulReadingError):
        return False


def is_about_future(query: Query, today: date) -> bool:
    """After "due today", "and Friday" is the coming one."""
    period = query.period if query.subject in FUTURE_SUBJECTS else None
    return bool(period and period.start and period.end and period.end >= today)


def read_sentence(
    question: str, names: Sequence[KnownName], asker: Asker, previous: Query | None
) -> Sentence:
    prefers_future = previous is not None and is_about_future(previous, asker.today)
    sentence = tag_question(remove_sign_off(question), names, asker.today, prefers_future)
    if (text := expand_first_names(sentence, names)) != sentence.text:
        sentence = tag_question(text, names, asker.today, prefers_future)
    if (text := remove_remarks(sentence.remove_fillers(), asker.today)) != sentence.text:
        sentence = tag_question(text, names, asker.today, prefers_future)
    return sentence


def list_facts(sentence: Sentence, asker: Asker, previous: Query | None) -> frozenset[str]:
    """Return the symbols that describe the question as a whole, for rules to match."""
    can_underwrite = Permission.UNDERWRITE in asker.permissions
    facts = {
        "FUNDING_ACCESS": asker.can_access_funding,
        "UNDERWRITER": can_underwrite,
        "COLLECTOR": asker.can_access_funding and not can_underwrite,
        "PAST_TENSE": has_past_tense(sentence.list_common_words()),
        "FUTURE_TENSE": has_future_tense(sentence.list_common_words()),
    }
    previous_facts = follow_ups.list_previous_facts(previous) if previous else set()
    return frozenset(fact for fact, holds in facts.items() if holds) | previous_facts


def compose_query(draft: Draft, names: Sequence[KnownName], previous: Query | None) -> Query:
    sentence, asker, today = draft.sentence, draft.asker, draft.asker.today
    facts = list_facts(sentence, asker, previous)
    if previous and (query := remove_part(draft, previous, Matcher(sentence.tags, facts, today))):
        draft.previous, draft.link, draft.is_link_stated = previous, Link.VARIATION, True
        return query
    apply_rules(sentence, wording.RULES, facts, today)
    matcher = Matcher(sentence.tags, facts, today)
    if (
        not asker.can_access_funding
        and matcher.has_every_match("UNKNOWN")
        and matcher.has_match(SYNDICATION_SIGNS)
    ):
        raise FundingAccessError
    screen_question(sentence)
    resolve_names(sentence, matcher)
    if reports.is_what_if(matcher):
        return reports.plan_what_if(draft, previous)
    follow_ups.link_question(draft, previous, names, facts)
    apply_rules(sentence, topics.RULES, list_facts(sentence, asker, draft.previous), today)
    screen_question(sentence)
    reject_ambiguous_words(sentence)
    draft.sentence = sentence.remove_fillers()
    if reports.is_deal_summary(draft):
        merchant = Filter(field="merchant", values=tuple(draft.list_names("merchant")))
        return Query(type=QueryType.DEAL_SUMMARY, filters=(merchant,))
    read_numbers(draft)
    read_conditions(draft)
    read_subjects(draft)
    read_periods(draft)
    read_filters(draft)
    inherit_filters(draft)
    read_groups(draft)
    reports.read_overview(draft)
    read_shape(draft)
    reject_unused_words(draft)
    reject_contradictions(draft)
    return build_query(draft)


def reject_unused_words(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.tags:
        if not (tag.is_used or tag.term in OPTIONAL_CUES):
            raise build_unreadable_error(sentence, [tag])
    # "Who" stands for deals, and is no topic on its own.
    tags = [
        tag for tag in sentence.tags if not (tag.is_rewritten and tag.term == SubjectTerm("deals"))
    ]
    has_topic = any(isinstance(tag.term, SubjectTerm | FieldTerm) for tag in tags)
    if not (has_topic or draft.filters or draft.measures[1:] or (draft.limit or 0) > 1):
        raise UnreadableError


def select_period(draft: Draft) -> Period | None:
    """With no period or status, payments are those that have been due so far."""
    is_open = draft.period is None and not draft.has_filter("payment_status")
    is_open &= draft.group_by != "payment_status"
    return (
        Period(end=draft.asker.today)
        if draft.subject.name == "payments" and is_open
        else draft.period
    )


def build_query(draft: Draft) -> Query:
    measures, filters = tuple(draft.measures), tuple(dict.fromkeys(draft.filters))
    subject = SUBJECTS[measures[0].subject] if measures else draft.subject
    period = clip_period(select_period(draft), subject, draft.asker.today)
    is_one_broker = [(item.field, item.has_single_value) for item in filters] == [("broker", True)]
    if (
        measures == SCORECARD_MEASURES
        and is_one_broker
        and not (draft.group_by or draft.comparison)
    ):
        return Query(type=QueryType.BROKER_SCORECARD, filters=filters, period=period)
    return Query(
        type=QueryType.AGGREGATE if measures else QueryType.LIST,
        subject=subject.name,
        measures=measures,
        columns=tuple(draft.columns),
        group_by=draft.group_by,
        filters=filters,
        share_filters=tuple(draft.share_filters),
        has_group_shares=draft.has_group_shares,
        measure_filter=draft.measure_filter,
        period=period,
        comparison=clip_period(draft.comparison, subject, draft.asker.today),
        statement_month_count=draft.statement_month_count,
        order=draft.order or (Order() if draft.offset and measures else None),
        limit=draft.limit,
        offset=draft.offset,
    )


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
