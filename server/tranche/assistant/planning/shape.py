"""Decides between a list of rows and an aggregate, and fills in its columns or measures."""

from tranche.assistant.catalog.definitions import Entity, Field, FieldType
from tranche.assistant.catalog.registry import get_field
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import AggregationTerm, Cue, FieldTerm, SubjectTerm
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning import shape_inheritance
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.measures import list_field_names, read_measures
from tranche.assistant.planning.ranking import (
    SORT_CUES,
    consume_rank,
    find_ranked_field,
    order_groups,
    order_rows,
)
from tranche.assistant.query import Aggregation, Filter, Operator

# A list states its row count and its total, so it also answers "how many, and which".
LISTED_AGGREGATIONS = frozenset({Aggregation.COUNT, Aggregation.SUM})
TOTALED_ENTITIES = (Entity.PAYMENT, Entity.SYNDICATION, Entity.STATEMENT)


def is_total(field: Field) -> bool:
    """Whether a field on its own, such as "balance" or "turnaround", means one figure."""
    is_summed = field.aggregation == Aggregation.SUM and field.type == FieldType.MONEY
    is_summed |= field.aggregation == Aggregation.WEIGHTED_AVERAGE
    return is_summed or field.subject is not None or field.name in ("factor_rate", "term_days")


def describes_rows(draft: Draft, fields: list[Field]) -> bool:
    """Tell "funded deals with their balance" from "the balance of funded deals"."""
    sentence = draft.sentence
    first = sentence.find_all(FieldTerm)[0]
    nouns = [tag for tag in sentence.list_before(first) if isinstance(tag.term, SubjectTerm)]
    is_after_noun = any(tag.is_plural and not tag.is_inherited for tag in nouns)
    is_after_noun &= bool(first.lead) or sentence.get_previous(first) not in nouns
    is_after_noun |= first.follows_word("with", "their") and bool(draft.filters)
    is_after_list = draft.inherited is not None and not draft.inherited.measures
    is_each = is_after_list and (first.is_plural or not all(map(is_total, fields)))
    return is_after_noun or is_each or not any(map(is_total, fields))


def asks_for_rows(draft: Draft, rank: AnyTag | None, names: list[str]) -> bool:
    sentence, requests = draft.sentence, draft.requests
    fields = [get_field(draft.subject.entity, name) for name in names]
    aggregations = {item for request in requests for item in request.aggregations}
    is_how_much = any(request.is_how_much for request in requests)
    if draft.group_by or draft.comparison or draft.measures or draft.share_filters:
        return False
    if len({request.subject for request in requests}) > 1 or draft.has_group_shares:
        return False
    if any(field.type == FieldType.RATE for field in fields):
        return False
    if rank or draft.columns or draft.offset or sentence.has_term(*SORT_CUES):
        return True
    if draft.list_names("merchant") and draft.subject.is_deal_level:
        return bool(names) or Aggregation.COUNT not in aggregations
    if sentence.has_term(Cue.LIST) and aggregations <= LISTED_AGGREGATIONS:
        return True
    if aggregations:
        return False
    if draft.is_about_one_merchant and draft.subject.entity not in TOTALED_ENTITIES:
        return True
    if is_how_much:
        return bool(draft.inherited and not draft.inherited.measures and draft.inherited.limit == 1)
    return not names or describes_rows(draft, fields)


def read_columns(
    draft: Draft, rank: AnyTag | None, ranked_name: str | None, names: list[str]
) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(AggregationTerm):
        if tag.term.aggregation not in LISTED_AGGREGATIONS or (rank and not names):
            raise UnreadableError(sentence.quote_tag(tag))
    if not names and any(request.is_how_much for request in draft.requests):
        names = [draft.resolve_field_name(AMOUNT)]
    order_rows(draft, rank, ranked_name, names)
    if names == ["arrears"] and not (draft.filters or draft.inherited):
        draft.filters.append(Filter(field="arrears", operator=Operator.GREATER, values=("0",)))
    draft.columns = list(dict.fromkeys((*names, *draft.columns)))
    if len(draft.columns) > 1 and (draft.is_about_one_merchant or not sentence.has_word("than")):
        sentence.consume_terms(Cue.COMPARE)


def read_figures(draft: Draft, rank: AnyTag | None, ranked_name: str | None) -> None:
    names = [name for request in draft.requests for name in list_field_names(draft, request)]
    if asks_for_rows(draft, rank, names):
        read_columns(draft, rank, ranked_name, names)
        shape_inheritance.inherit_layout(draft)
    else:
        read_measures(draft)
        shape_inheritance.add_previous_figures(draft)


def read_shape(draft: Draft) -> None:
    sentence = draft.sentence
    rank = consume_rank(draft)
    ranked_name = find_ranked_field(draft, rank)
    shape_inheritance.inherit_grouping(draft, rank)
    if not shape_inheritance.inherit_measures(draft, rank):
        read_figures(draft, rank, ranked_name)
    if draft.measures and draft.group_by:
        order_groups(draft, rank, ranked_name)
        shape_inheritance.inherit_group_order(draft)
    elif draft.measures and rank:
        raise UnreadableError(rank.text)
    for tag in sentence.tags:
        is_marker = tag.term == Cue.BY and (draft.group_by or draft.order)
        is_marker = is_marker or (tag.term == Cue.PER and draft.group_by and tag.text != "per")
        is_read = isinstance(tag.term, AggregationTerm | FieldTerm | SubjectTerm)
        tag.is_used |= bool(is_marker or is_read or tag.term == Cue.HOW_MUCH)
