"""Checks a finished query against the form of its question, whichever pass misread a word."""

from decimal import Decimal
from itertools import permutations

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity
from tranche.assistant.catalog.registry import PRIMARY_FIELDS, find_field
from tranche.assistant.catalog.validation import iterate_fields, list_subjects
from tranche.assistant.language.fillers import UNRECORDED_NOUNS
from tranche.assistant.language.refusals import PREDICTION
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.tense import has_future_tense
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.draft import Draft, get_tag_subject
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.inheritance import LOWER_BOUNDS, UPPER_BOUNDS
from tranche.assistant.planning.subject_selection import is_deal_event
from tranche.assistant.query import Aggregation, Filter, Operator, Query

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


def reject_incoherent_query(draft: Draft, query: Query) -> None:
    reject_contradictions(draft, query)
    reject_past_forecast(draft, query)
    reject_uncounted_nouns(draft.sentence, query)
    reject_unrecorded_nouns(draft.sentence)
