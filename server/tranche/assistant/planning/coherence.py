"""Checks a finished query against the form of its question, whichever pass misread a word."""

from datetime import date
from decimal import Decimal
from itertools import pairwise, permutations

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity
from tranche.assistant.catalog.registry import PRIMARY_FIELDS, SUBJECTS, find_field
from tranche.assistant.catalog.validation import DATE_UNITS, iterate_fields, list_subjects
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.language.fillers import UNRECORDED_NOUNS
from tranche.assistant.language.refusals import PREDICTION
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.tense import has_future_tense
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.draft import Draft, get_tag_subject
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.inheritance import LOWER_BOUNDS, UPPER_BOUNDS
from tranche.assistant.planning.subject_selection import is_deal_event
from tranche.assistant.query import Aggregation, Filter, Operator, Period, Query

COUNT = AggregationTerm(Aggregation.COUNT)


def is_contradiction(first: Filter, second: Filter, entity: Entity) -> bool:
    """Whether no row can meet both filters. A deal's related rows can each meet one."""
    if any(item.is_alternative or item.is_negated for item in (first, second)):
        return False
    if (first.field, first.values, second.field) == ("is_unassigned", ("true",), "assignee"):
        return second.operator == Operator.IN
    if first.field != second.field or find_field(entity, first.field) is None:
        return False
    if first.operator in LOWER_BOUNDS and second.operator in UPPER_BOUNDS:
        is_numeric = PRIMARY_FIELDS[first.field].type in NUMERIC_TYPES
        return is_numeric and Decimal(first.values[0]) > Decimal(second.values[0])
    if (first.operator, second.operator) == (Operator.IN, Operator.NOT_IN):
        return set(first.values) <= set(second.values)
    return first.operator == second.operator == Operator.IN and set(first.values).isdisjoint(
        second.values
    )


def reject_contradictions(draft: Draft, query: Query) -> None:
    """An answer of none would state a misreading as a fact about the book."""
    pairs = permutations(query.filters, 2)
    if any(is_contradiction(first, second, draft.subject.entity) for first, second in pairs):
        raise RefusalError("As I read them, those conditions rule each other out.")


def reject_past_forecast(draft: Draft, query: Query) -> None:
    """The future tense never asks about a period that has ended."""
    end = query.period.end if query.period else None
    is_past = end is not None and end < draft.asker.today
    if is_past and has_future_tense(draft.sentence.tokens) and query.subject != "payments":
        raise RefusalError(PREDICTION.message)


def reject_uncounted_nouns(sentence: Sentence, query: Query) -> None:
    """ "How many emails" and "the most offers" count those rows, and no others."""
    entities = {subject.entity for subject in list_subjects(query)}
    names = {field.name for field in iterate_fields(query)}
    for tag in sentence.tags:
        is_ranking = isinstance(tag.term, RankTerm) and tag.term.basis == RankBasis.QUANTITY
        noun = sentence.get_next(tag)
        noun = sentence.get_next(noun) if isinstance(noun.term, ValueTerm) else noun
        subject = get_tag_subject(noun)
        if not (is_ranking or tag.term == COUNT) or subject is None or noun.lead:
            continue
        is_counted = subject.entity in entities or subject.count_field in names
        if noun.is_plural and not (is_counted or is_deal_event(subject)):
            raise UnreadableError(f"{tag.text} {noun.text}")


def reject_unrecorded_nouns(sentence: Sentence) -> None:
    """A filler that is counted or measured is the topic: "how many meetings today"."""
    for tag in sentence.tags:
        if not (tag.term in (COUNT, Cue.HOW_MUCH) or isinstance(tag.term, RankTerm)):
            continue
        following = sentence.get_next(tag)
        for token in sentence.tokens:
            if token.start < tag.end or token.word in ("is", "are", "our", "the"):
                continue
            is_modifier = following.lead == (token.word,)
            is_modifier &= isinstance(following.term, SubjectTerm | FieldTerm)
            is_topic = token in sentence.fillers and not (token.starts_clause or is_modifier)
            if is_topic and token.stem in UNRECORDED_NOUNS:
                raise UnreadableError(token.text)
            break


def reject_inapplicable_dates(query: Query) -> None:
    """Reject dates that select or group nothing, because each row has only one."""
    subject, period = SUBJECTS[query.subject], query.period
    is_excluded = any(
        item.is_negated and item.field == subject.time_field for item in query.filters
    )
    is_counted = any(
        item.aggregation == Aggregation.COUNT and item.field in ("broker", "assignee")
        for item in query.measures
    )
    is_split = query.group_by in DATE_UNITS and is_deal_event(subject)
    if is_excluded and (is_counted or (period and not overlaps_exclusion(query, period))):
        # "Who sent deals last month but not this month" is about brokers, and not about deals.
        raise UnreadableError("not")
    if is_split and get_single_value(query, "merchant"):
        raise UnreadableError(query.group_by or "")


def overlaps_exclusion(query: Query, period: Period) -> bool:
    time_field = SUBJECTS[query.subject].time_field
    return any(
        period.contains_date(date.fromisoformat(value))
        for item in query.filters
        if item.is_negated and item.field == time_field
        for value in item.values
    )


def reject_unasked_groups(sentence: Sentence, query: Query) -> None:
    """ "How many did the broker pull" asks for one figure, and not for one per broker."""
    is_asked = sentence.has_cue(Cue.BY, Cue.PER, Cue.LIST, Cue.WHO, Cue.SORT, Cue.AND, Cue.COMPARE)
    is_asked |= any(isinstance(tag.term, RankTerm) for tag in sentence.tags)
    is_figure = any(tag.term in (COUNT, Cue.HOW_MUCH) for tag in sentence.tags[:1])
    if is_asked or not (query.group_by and is_figure):
        return
    for tag in sentence.tags:
        is_definite = tag.lead[-1:] == ("the",) and not tag.is_plural
        if is_definite and tag.term == FieldTerm(query.group_by):
            raise UnreadableError(f"the {tag.text}")


def reject_analogies(sentence: Sentence, query: Query) -> None:
    """In "deals like Tony's", the merchant is an example, and not the deal that is asked for."""
    for previous, tag in pairwise(sentence.tags):
        is_example = tag.lead in (("like",), ("as",)) and isinstance(tag.term, NameTerm)
        is_example |= previous.text == "same" and isinstance(tag.term, FieldTerm)
        if is_example and get_single_value(query, "merchant") and previous.term != Cue.LIST:
            raise UnreadableError(" ".join(tag.lead) or previous.text)


def reject_incoherent_query(draft: Draft, query: Query) -> None:
    reject_contradictions(draft, query)
    reject_past_forecast(draft, query)
    reject_uncounted_nouns(draft.sentence, query)
    reject_unrecorded_nouns(draft.sentence)
    reject_inapplicable_dates(query)
    reject_unasked_groups(draft.sentence, query)
    reject_analogies(draft.sentence, query)
