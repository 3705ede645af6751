"""Decides between a list and an aggregate, and fills in its columns or measures."""

from tranche.assistant.catalog.definitions import Entity, FieldType
from tranche.assistant.catalog.registry import (
    get_amount_field,
    get_field,
)
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import (
    Cue,
    RankBasis,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.measures import (
    MONEY_SUBJECTS,
    build_measures,
    read_extremes,
)
from tranche.assistant.planning.ranking import (
    consume_rank,
    order_groups,
    order_rows,
)
from tranche.assistant.planning.requests import Request, list_field_names, split_requests
from tranche.assistant.planning.subject_selection import is_deal_event
from tranche.assistant.query import Aggregation, Measure

# Without "average", these are asked for deal by deal.
PER_DEAL_FIELDS = ("deposits", "daily_balance", "payment_load", "position_count")


def asks_for_rows(draft: Draft, requests: list[Request], rank: AnyTag | None) -> bool:
    sentence = draft.sentence
    aggregations = {item for request in requests for item in request.aggregations}
    names = [name for request in requests for name in list_field_names(draft, request)]
    fields = [get_field(draft.subject.entity, name) for name in names]
    if draft.group_by or draft.comparison or draft.measures or sentence.has_cue(Cue.SHARE):
        return False
    if any(field.type == FieldType.RATE for field in fields):
        return False
    if len({request.subject or draft.subject for request in requests}) > 1:
        return False
    if rank or sentence.has_cue(Cue.SORT):
        return bool(names) or Aggregation.COUNT not in aggregations
    is_one_row = draft.find_name("merchant") is not None and is_deal_event(draft.subject)
    is_how_much = any(request.is_how_much for request in requests)
    if is_one_row or (
        draft.find_name("merchant")
        and draft.subject.entity in (Entity.OFFER, Entity.POSITION)
        and not aggregations
    ):
        return bool(names) or is_how_much or Aggregation.COUNT not in aggregations
    is_itemized = any(tag.text == "each" for tag in sentence.find_terms(Cue.PER))
    is_itemized |= (
        is_how_much
        and sentence.has_cue(Cue.AND)
        and sentence.has_word("who", "which", "names", "list", "what")
        and sentence.tags[0].term != Cue.HOW_MUCH
    )
    previous = draft.get_inherited_query()
    is_itemized |= bool(previous and not previous.measures) and any(
        field.aggregation != Aggregation.SUM for field in fields
    )
    # "How much" after "the next payment" is about that one row.
    is_itemized |= bool(previous and not previous.measures and previous.limit == 1)
    if is_itemized and not aggregations:
        return True
    if aggregations or (is_how_much and not draft.columns):
        return bool(draft.columns) and Aggregation.COUNT not in aggregations
    if draft.find_name("merchant") and names == ["payment_amount"]:
        return False
    if not names or draft.columns or draft.find_name("merchant"):
        return True
    is_sorted = any(sentence.get_previous(tag).term == Cue.BY for tag in requests[-1].fields[:1])
    is_per_deal = all(field.name in PER_DEAL_FIELDS for field in fields) and draft.has_filter(
        "status"
    )
    if (is_sorted and len(names) == 1) or is_per_deal:
        return True
    nouns = [tag for tag in sentence.tags if isinstance(tag.term, SubjectTerm) and tag.is_plural]
    first_field = next(tag for request in requests for tag in request.fields)
    is_noun_first = bool(nouns) and sentence.tags.index(nouns[0]) < sentence.tags.index(first_field)
    is_noun_first &= bool(first_field.lead) or sentence.get_previous(first_field) not in nouns
    is_noun_first &= first_field.term.name != AMOUNT or first_field.follows_word("with", "their")
    is_waiting = (
        first_field.term.name in ("waiting_days", "idle_days") and "how" not in first_field.text
    )
    return (
        is_noun_first
        or is_waiting
        or sentence.has_cue(Cue.WHO)
        or sentence.has_word("which", "list")
    )


def is_count_request(request: Request) -> bool:
    is_money = request.subject is None or request.subject.name in MONEY_SUBJECTS
    return Aggregation.COUNT in request.aggregations or not (is_money or request.is_explicit)


def read_figures(draft: Draft) -> None:
    """Fill in either the measures of an aggregate or the columns and order of a list."""
    sentence = draft.sentence
    read_extremes(draft)
    requests = split_requests(draft)
    rank = consume_rank(draft)
    previous = draft.get_inherited_query()
    is_explicit = any(request.is_explicit for request in requests)
    has_noun = any(request.subject for request in requests)
    requests_rows = sentence.has_cue(Cue.LIST, Cue.WHO, Cue.ALL) or bool(draft.columns)
    if previous and previous.measures and not requests_rows and not (rank and has_noun):
        draft.group_by = draft.group_by or (previous.group_by if rank or is_explicit else None)
        if not is_explicit and (not rank or draft.group_by):
            order_groups(draft, rank)
            return
    if asks_for_rows(draft, requests, rank):
        names = [name for request in requests for name in list_field_names(draft, request)]
        if not names and any(request.is_how_much for request in requests):
            figure = draft.find_previous_figure()
            is_money = figure is not None and figure.type == FieldType.MONEY
            names = [figure.name if figure and is_money else get_amount_field(draft.subject.entity)]
        order_rows(draft, rank, names)
        draft.columns = list(dict.fromkeys((*names, *draft.columns)))
        draft.is_list = bool(rank or requests_rows or draft.columns or not previous)
        return
    if previous and previous.measures and not is_explicit and not has_noun:
        order_groups(draft, rank)
        return
    requests = [request for request in requests if request.is_explicit or not draft.measures]
    for index, request in enumerate(requests):
        earlier = requests[index - 1] if index else None
        if earlier and not request.aggregations and not request.is_how_much:
            # "Average factor and term" applies the average to both.
            is_alike = bool(earlier.fields) == bool(request.fields)
            request.aggregations = earlier.aggregations if is_alike else []
            request.is_how_much = earlier.is_how_much and is_alike
        has_other_subject = earlier is not None and earlier.subject not in (None, request.subject)
        if (
            earlier
            and has_other_subject
            and not request.is_explicit
            and sentence.has_cue(Cue.COMPARE)
        ):
            # "Average NSFs on declines versus approvals" measures one field on both.
            request.fields, request.aggregations = earlier.fields, earlier.aggregations
        is_money = request.subject is not None and request.subject.name in MONEY_SUBJECTS
        is_money &= not any(is_count_request(item) for item in requests)
        if len(requests) > 1 and not request.is_explicit:
            request.is_how_much = is_money
            request.aggregations = [] if is_money else [Aggregation.COUNT]
    ranked_first = sorted(
        requests or ([] if draft.measures else [Request()]),
        key=lambda request: not any(sentence.get_previous(tag) is rank for tag in request.fields),
    )
    draft.measures += [item for request in ranked_first for item in build_measures(draft, request)]
    draft.measures = list(dict.fromkeys(draft.measures))
    if rank and not draft.group_by:
        extreme = Aggregation.MAXIMUM if rank.term.descending else Aggregation.MINIMUM
        first = draft.measures[0]
        if rank.term.basis != RankBasis.SIZE or len(draft.measures) > 1:
            raise UnreadableError(rank.text)
        name = first.field or get_amount_field(draft.subject.entity)
        draft.measures = [Measure(subject=first.subject, aggregation=extreme, field=name)]
    elif draft.group_by:
        order_groups(draft, rank)
