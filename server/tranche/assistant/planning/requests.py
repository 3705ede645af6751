"""Splits a question into the figures that it asks for."""

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Field, FieldType
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.conditions import (
    get_condition_field,
    is_condition,
    is_specific_noun,
)
from tranche.assistant.planning.draft import (
    Draft,
    Request,
    get_tag_field,
)
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.query import Aggregation

CONNECTORS = (Cue.AND, Cue.OR, Cue.COMPARE)
PARTY_FIELDS = ("broker", "merchant", "assignee", "syndicator")


def is_figure(tag: AnyTag) -> bool:
    field = get_tag_field(tag)
    is_numeric = field is not None and field.type in (*NUMERIC_TYPES, FieldType.RATE)
    is_general = tag.term in (Cue.HOW_MUCH, FieldTerm(AMOUNT))
    return is_numeric or is_general or isinstance(tag.term, AggregationTerm)


def starts_request(draft: Draft, tag: AnyTag, current: Request) -> bool:
    """Tell "approvals and declines", which are two figures, from "deals approved and funded"."""
    sentence = draft.sentence
    previous = sentence.get_previous(tag)
    while previous.term in (Cue.BY, SubjectTerm("deals")) and not previous.starts_clause:
        previous = sentence.get_previous(previous)
    is_listed = all(is_specific_noun(item) and item.is_plural for item in (previous, tag))
    is_listed &= not (tag.lead or previous.is_inherited or previous.term == tag.term)
    if not (tag.starts_clause or previous.term in CONNECTORS or is_listed) or tag.is_negated:
        return False
    has_figure = any(map(is_figure, current.tags))
    nouns = [item for item in current.find_all(SubjectTerm) if not item.is_inherited]
    is_average = current.aggregations == [Aggregation.AVERAGE] and previous.term not in CONNECTORS
    if is_average and not (nouns or current.find_all(FieldTerm)):
        # "On average, how many positions" asks for one figure.
        return False
    if is_figure(tag):
        return has_figure or (bool(nouns) and previous.term in CONNECTORS)
    if not is_specific_noun(tag) or tag.is_inherited or tag in draft.share_tags:
        return False
    if not (has_figure or any(map(is_specific_noun, nouns))):
        return False
    is_compared: bool = previous.term == Cue.COMPARE
    if any(item.follows_word("that", "which") for item in nouns[1:]):
        # "Subs that came in last month and funded"
        return is_compared
    is_predicate = tag.follows_word(
        "have", "has", "had", "with", "then", "also", "already", "but", "got", "up"
    )
    is_counted = has_figure or tag.is_plural or not any(item.term.name == "deals" for item in nouns)
    return is_compared or (is_counted and not is_predicate)


def split_requests(draft: Draft) -> list[Request]:
    requests = [Request([])]
    for tag in draft.sentence.tags:
        if starts_request(draft, tag, requests[-1]):
            requests.append(Request([]))
        requests[-1].tags.append(tag)
    return requests


def list_fields(request: Request) -> list[Field]:
    return [field for tag in request.find_all(FieldTerm) if (field := get_tag_field(tag))]


def reject_split_conditions(draft: Draft) -> None:
    """A query's conditions hold for all of its figures, so one figure cannot have its own."""
    first, *others = draft.requests
    first_conditions = list(filter(is_condition, first.tags))
    shared_fields = {*PARTY_FIELDS, *map(get_condition_field, first_conditions)}
    shared_fields |= {field.name for field in list_fields(first)}
    is_first_complete = bool(first_conditions or first.find_all(SubjectTerm))
    for request in others:
        is_question = bool(request.aggregations) or request.is_how_much
        if not (is_first_complete and is_question) or request.find_all(FieldTerm):
            continue
        for tag in filter(is_condition, request.tags):
            if get_condition_field(tag) not in shared_fields and tag not in draft.share_tags:
                raise UnreadableError(draft.sentence.quote_tag(tag))
    if len({request.subject for request in draft.requests}) > 1:
        for tag in first_conditions:
            if get_condition_field(tag) in ("status", "offer_status", "payment_status"):
                raise UnreadableError(draft.sentence.quote_tag(tag))
