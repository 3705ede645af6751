"""Rejects a query that leaves out a part of its question, or that is unlikely to be meant."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.registry import find_field, list_entity_chain
from tranche.assistant.language.fillers import PREDICATE_WORDS
from tranche.assistant.language.terms import Cue, NameTerm, SubjectTerm
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.function_words import EMPTY_WORDS
from tranche.assistant.planning.recovery import list_shorter_questions
from tranche.assistant.query import Aggregation, Operator, Query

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
NAME_FIELDS = ("merchant", "broker", "assignee")


def reject_unused_words(draft: Draft) -> None:
    sentence = draft.sentence
    if len({measure.subject for measure in draft.measures}) > 1:
        sentence.consume_terms(Cue.COMPARE, Cue.OR)
    if len(draft.columns) > 1 or len({measure.field for measure in draft.measures}) > 1:
        sentence.consume_terms(*(tag.term for tag in sentence.tags if tag.text == "versus"))
    # "Per" needs a grouping or an average, where "each" and "every" can also mean all.
    has_unit = draft.group_by or any(
        item.aggregation == Aggregation.AVERAGE for item in draft.measures
    )
    for tag in sentence.tags:
        is_optional = tag.term in OPTIONAL_CUES or tag.text in EMPTY_WORDS
        is_optional &= not (tag.text in ("limit", "limits") and tag is sentence.tags[-1])
        if not tag.is_used and (not is_optional or (tag.text == "per" and not has_unit)):
            raise UnreadableError(sentence.quote_tag(tag), list_shorter_questions(sentence, [tag]))
    has_topic = any((draft.filters, draft.measures, draft.columns, (draft.limit or 0) > 1))
    has_topic |= any(isinstance(tag.term, SubjectTerm | NameTerm) for tag in sentence.tags)
    if not has_topic and not draft.get_inherited_query():
        raise UnreadableError


def reject_ignored_verbs(draft: Draft, query: Query) -> None:
    """With no other predicate, a filler verb is the question: "which deals did we put back"."""
    sentence = draft.sentence
    fields = {item.field for item in query.measures} | set(query.columns)
    is_general = query.subject == "deals" and len({item.subject for item in query.measures}) < 2
    is_general &= fields <= {None, "amount_requested"} and not query.share_filters
    is_general &= all(item.field in NAME_FIELDS for item in query.filters)
    if not is_general or not sentence.tags or sentence.has_word("requested", "ask", "asked"):
        return
    is_everything = not (
        query.filters or query.period or query.measures or query.order or query.columns
    )
    if is_everything and not (
        draft.previous or sentence.has_cue(Cue.ALL) or any(tag.is_plural for tag in sentence.tags)
    ):
        raise UnreadableError
    last = sentence.tags[-1]
    is_count = any(tag.text in ("how many", "which") for tag in sentence.tags[:1])
    if is_count and last.term == Cue.SUMMARY and last.text.endswith("ing") and not query.group_by:
        raise UnreadableError(last.text)
    start = next((tag.start for tag in sentence.tags if tag.term not in OPTIONAL_CUES), 0)
    for token in sentence.fillers:
        if token.start > start and token.word in PREDICATE_WORDS:
            raise UnreadableError(sentence.text[token.start : token.end])


def reject_inapplicable_filters(draft: Draft) -> None:
    """Reject a condition that the question's own words put on rows that cannot meet it."""
    subject = draft.subject
    names = {
        *draft.columns,
        *(item.field for item in draft.measures),
        *(item.field for _, item in draft.filters),
    }
    if "waiting_days" in names and Entity.FUNDING in list_entity_chain(subject.entity):
        raise RefusalError(
            "I don’t have how long a deal has been behind, only by how much.", ["Who is behind?"]
        )
    for tag, item in draft.filters:
        is_inapplicable = (
            item.field == "payment_status" and find_field(subject.entity, item.field) is None
        )
        is_inapplicable &= (
            not draft.has_filter("cleared_at", "returned_at", "due_on")
            and tag is not None
            and not (isinstance(tag.term, SubjectTerm) and tag.follows_word("with", "have", "has"))
            and tag.term != SubjectTerm("returns")
        )
        is_inapplicable |= (
            subject.name == "declines"
            and (item.field, item.operator) == ("status", Operator.IN)
            and "declined" not in item.values
        )
        is_inapplicable |= (
            subject.entity in (Entity.STATEMENT, Entity.DOCUMENT) and item.field == "payment_status"
        )
        is_inapplicable |= (
            item.field == "status"
            and Entity.FUNDING in list_entity_chain(subject.entity)
            and item.operator == Operator.IN
            and {"funded", "closed"}.isdisjoint(item.values)
        )
        is_inapplicable |= (
            item.field == "was_funded"
            and draft.group_by == "funder"
            and not (draft.sentence.has_word("we", "our") and not draft.sentence.has_word("fund"))
        )
        if tag and is_inapplicable:
            raise UnreadableError(draft.sentence.quote_tag(tag))
