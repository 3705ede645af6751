"""Combines the filters that "and" and "or" join."""

from itertools import pairwise

from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import Cue, SubjectTerm
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.subject_selection import is_deal_event
from tranche.assistant.query import Filter, Operator

# A deal can have several of these, so "and" between two of them means both.
SEVERAL_PER_DEAL = ("funder", "syndicator")

TaggedFilter = tuple[AnyTag | None, Filter]


def list_connectors(
    sentence: Sentence, first: AnyTag | None, second: AnyTag | None
) -> list[AnyTag]:
    if first is None or second is None:
        return []
    between = sentence.tags[sentence.tags.index(first) : sentence.tags.index(second)]
    return [tag for tag in between if tag.term in (Cue.AND, Cue.OR) and not tag.is_used]


def is_value_set(item: Filter) -> bool:
    is_membership = item.operator in (Operator.IN, Operator.NOT_IN)
    return is_membership and item.values[0] not in ("true", "false")


def mark_alternatives(sentence: Sentence, entries: list[TaggedFilter]) -> list[TaggedFilter]:
    """ "Or" joins the two conditions beside it: "in review with NSFs or negative days"."""
    indexes: set[int] = set()
    for index, ((tag, item), (next_tag, next_item)) in enumerate(pairwise(entries)):
        is_same_set = (item.field, item.operator) == (next_item.field, next_item.operator)
        for connector in list_connectors(sentence, tag, next_tag):
            if is_same_set and is_value_set(item):
                connector.consume()
            elif connector.term == Cue.OR:
                neighbors = (sentence.get_previous(connector), sentence.get_next(connector))
                is_unread = any(
                    isinstance(item.term, SubjectTerm) and not item.is_used and item.is_participle
                    for item in neighbors
                )
                if is_unread or (indexes and index not in indexes):
                    raise UnreadableError(connector.text)
                indexes |= {index, index + 1}
                connector.consume()
    if not indexes:
        return entries
    fields = {entries[index][1].field for index in indexes}
    tags = [entries[index][0] for index in indexes]
    for index, (tag, item) in enumerate(entries):
        # A longer list or a condition of several filters leaves the reach of "or" unclear.
        is_listed = tag in tags or (index + 1 == min(indexes) and tags[0] and tags[0].starts_clause)
        if index not in indexes and (item.field in fields or is_listed):
            raise UnreadableError("or")
    return [
        (tag, item.model_copy(update={"is_alternative": index in indexes}))
        for index, (tag, item) in enumerate(entries)
    ]


def merge_filters(draft: Draft) -> None:
    """Join the values of one field into one filter."""
    sentence = draft.sentence
    entries = sorted(
        draft.filters, key=lambda entry: sentence.tags.index(entry[0]) if entry[0] else -1
    )
    merged: dict[object, TaggedFilter] = {}
    for tag, item in mark_alternatives(sentence, entries):
        is_each_required = item.field in SEVERAL_PER_DEAL and item.operator == Operator.IN
        is_each_required &= is_deal_event(draft.subject) and not sentence.has_cue(
            Cue.OR, Cue.COMPARE
        )
        key = (item.field, item.operator) if is_value_set(item) and not is_each_required else item
        first_tag, first = merged.get(key, (tag, item))
        values = tuple(dict.fromkeys((*first.values, *item.values)))
        if item.field == "status" and item.operator == Operator.IN:
            # "In review" narrows "my queue"; two single statuses are alternatives.
            narrower, wider = sorted((first.values, item.values), key=len)
            values = narrower if set(narrower) < set(wider) else values
        values = values if is_value_set(item) else item.values
        merged[key] = first_tag, first.model_copy(update={"values": values})
    draft.filters = list(merged.values())
