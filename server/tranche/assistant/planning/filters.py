"""Turns names, values, thresholds and the nouns that qualify the rows into filters."""

from decimal import Decimal
from itertools import permutations

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, Subject
from tranche.assistant.catalog.registry import (
    FIELDS,
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_amount_field,
    get_field,
    list_entity_chain,
)
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import Cue, FieldTerm, NameTerm, SubjectTerm, ValueTerm
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.conditions import is_condition
from tranche.assistant.planning.draft import DEALS, Draft, get_tag_subject
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.thresholds import Threshold
from tranche.assistant.query import Filter, Operator
from tranche.core.permissions import Permission

OPPOSITE_OPERATORS = {
    Operator.GREATER: Operator.AT_MOST,
    Operator.AT_LEAST: Operator.LESS,
    Operator.LESS: Operator.AT_LEAST,
    Operator.AT_MOST: Operator.GREATER,
    Operator.IN: Operator.NOT_IN,
    Operator.NOT_IN: Operator.IN,
}
LOWER_BOUNDS = (Operator.GREATER, Operator.AT_LEAST)
UPPER_BOUNDS = (Operator.LESS, Operator.AT_MOST)
FLAG_VALUES = (("true",), ("false",))
# A deal can have several of these, so "both" needs one filter for each.
SEVERAL_PER_DEAL = ("funder", "syndicator", "offer_status")


def negate_filter(item: Filter, subject: Subject) -> Filter:
    is_own_field = find_field(subject.entity, item.field) is not None
    if item.values in FLAG_VALUES and is_own_field:
        return Filter(field=item.field, values=("false" if item.values == ("true",) else "true",))
    is_membership = item.operator in (Operator.IN, Operator.NOT_IN)
    if item.operator in OPPOSITE_OPERATORS and (
        is_own_field or (is_membership and item.values not in FLAG_VALUES)
    ):
        return item.model_copy(update={"operator": OPPOSITE_OPERATORS[item.operator]})
    return item.model_copy(update={"is_negated": True})


def select_staff_field(draft: Draft, tag: AnyTag) -> str:
    """Staff made the decision in "Marcus's approvals", and are assigned in "Marcus's deals"."""
    sentence = draft.sentence
    label = sentence.get_previous(tag)
    if isinstance(tag.term, NameTerm) and label.term == FieldTerm("assignee"):
        label.consume()
        return "assignee"
    is_asker = isinstance(tag.term, NameTerm) and tag.term.candidates[0].name == draft.asker.name
    cannot_decide = is_asker and Permission.UNDERWRITE not in draft.asker.permissions
    is_decision = draft.subject.name in ("approvals", "declines", "decisions")
    if tag.text.startswith("assign") or (cannot_decide and is_decision):
        return "assignee"
    nouns = [get_tag_subject(item) for item in sentence.tags if not item.is_negated]
    actors = [subject.actor_field for subject in (*nouns, draft.subject) if subject]
    if {"approved_by", "declined_by"} <= set(actors):
        return "decided_by"
    return next(filter(None, actors), "assignee")


def select_amount_field(draft: Draft, noun: Subject | None) -> str:
    """Among payments, "deals over 50k" are those that funded for so much."""
    if noun is None or noun is draft.subject or (noun == DEALS and draft.subject.is_deal_level):
        return draft.resolve_field_name(AMOUNT)
    is_funded = noun == DEALS and Entity.FUNDING in list_entity_chain(draft.subject.entity)
    return get_amount_field(Entity.FUNDING if is_funded else noun.entity)


def build_condition_filter(draft: Draft, tag: AnyTag) -> Filter:
    match tag.term:
        case NameTerm((name, *_)):
            field_name = select_staff_field(draft, tag) if name.field == "assignee" else name.field
            return Filter(field=field_name, values=(name.name,))
        case ValueTerm(alternatives):
            # "Pending" is a status of the nearest rows that have one.
            noun = get_tag_subject(draft.sentence.get_next(tag))
            entities = [noun.entity] if noun and noun != DEALS else []
            entities += list_entity_chain(draft.subject.entity)
            own = (item for key in entities for item in alternatives if (key, item.field) in FIELDS)
            return next(own, alternatives[0])
    threshold: Threshold = tag.term
    is_amount = threshold.field == AMOUNT
    field_name = select_amount_field(draft, threshold.noun) if is_amount else threshold.field
    field_name = draft.resolve_field_name(field_name)
    return Filter(field=field_name, operator=threshold.operator, values=threshold.values)


def is_implied(subject: Subject, other: Subject) -> bool:
    """Whether every row of `subject` already belongs to `other`."""
    if other.name in ("deals", "submissions") or other is subject:
        return True
    if other.name == "fundings":
        return Entity.FUNDING in list_entity_chain(subject.entity) or subject.name == "funded_deals"
    return other.entity == subject.entity and other.name in ("payments", "offers")


def build_noun_filter(draft: Draft, tag: AnyTag, conditions: list[Filter]) -> Filter | None:
    """Return the filter for "deals with offers". "An accepted offer" needs only its status."""
    noun, entity = SUBJECTS[tag.term.name], draft.subject.entity
    is_narrowed = not noun.is_deal_level and noun.entity != entity
    is_narrowed &= any(get_field(entity, item.field).entity == noun.entity for item in conditions)
    if is_narrowed and tag.is_negated:
        raise UnreadableError(draft.sentence.quote_tag(tag))
    is_narrowed &= not (tag.is_participle and any(item.is_negated for item in draft.sentence.tags))
    if is_narrowed and noun.name not in ("returns", "collections"):
        return None
    if noun.flag and (noun.is_deal_level or not (is_narrowed or noun.entity == entity)):
        return Filter(field=noun.flag)
    if len(noun.filters) != 1 or noun.name == "payments":
        raise UnreadableError(draft.sentence.quote_tag(tag))
    return noun.filters[0]


def list_qualifying_nouns(draft: Draft) -> list[AnyTag]:
    """Return the nouns that name other rows than those that their request counts or lists."""
    return [
        tag
        for request in draft.requests
        for tag in request.find_all(SubjectTerm)
        if tag.is_negated or not is_implied(request.subject, SUBJECTS[tag.term.name])
    ]


def is_value_set(item: Filter) -> bool:
    is_membership = item.operator in (Operator.IN, Operator.NOT_IN)
    return is_membership and item.values not in FLAG_VALUES and not item.is_negated


def merge_filters(draft: Draft, filters: list[Filter]) -> list[Filter]:
    """Join the values of one field. "In review" narrows "my queue"; two statuses add up."""
    is_each_required = draft.subject.is_deal_level and not draft.sentence.has_term(
        Cue.OR, Cue.COMPARE
    )
    merged: dict[object, Filter] = {}
    for item in filters:
        is_separate = is_each_required and item.field in SEVERAL_PER_DEAL
        key = (item.field, item.operator) if is_value_set(item) and not is_separate else item
        first = merged.get(key, item)
        if first.values != item.values and item.operator == Operator.IN:
            draft.listed_fields.append(item.field)
        narrower, wider = sorted((first.values, item.values), key=len)
        is_narrowed = item.operator == Operator.IN and set(narrower) < set(wider)
        values = narrower if is_narrowed else tuple(dict.fromkeys((*first.values, *item.values)))
        merged[key] = first.model_copy(update={"values": values}) if is_value_set(item) else item
    return list(merged.values())


def list_implied_filters(item: Filter) -> list[Filter]:
    """Neither "50% paid in" nor "under 10k left" means a deal that is paid off."""
    if item.field not in ("percent_paid", "balance", "arrears") or item.is_alternative:
        return []
    value = Decimal(item.values[0]) if item.values[0] != "invalid" else 0
    if item.field == "percent_paid":
        return [Filter(field="is_active")] if item.operator in LOWER_BOUNDS and value < 100 else []
    if item.operator not in UPPER_BOUNDS or value == 0:
        return []
    return [Filter(field=item.field, operator=Operator.GREATER, values=("0",))]


def read_filters(draft: Draft) -> None:
    sentence = draft.sentence
    tags = [tag for tag in sentence.tags if is_condition(tag)]
    filters = {tag: build_condition_filter(draft, tag) for tag in tags}
    conditions = [*filters.values(), *draft.filters]
    for tag in list_qualifying_nouns(draft):
        tag.consume()
        if item := build_noun_filter(draft, tag, conditions):
            filters[tag] = item
    for tag, item in filters.items():
        tag.consume()
        item = negate_filter(item, draft.subject) if tag.is_negated else item
        item = item.model_copy(update={"is_alternative": tag in draft.alternative_tags})
        if tag in draft.share_tags:
            draft.share_filters.append(item)
        else:
            is_funding = draft.subject.entity == Entity.FUNDING
            draft.filters += [item, *(list_implied_filters(item) if is_funding else [])]
    if draft.share_tags and not draft.share_filters:
        raise UnreadableError("percent")
    draft.filters = merge_filters(draft, draft.filters)
    draft.share_filters = merge_filters(draft, draft.share_filters)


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
    is_disjoint = set(first.values).isdisjoint(second.values)
    return first.operator == second.operator == Operator.IN and is_disjoint


def reject_contradictions(draft: Draft) -> None:
    """An answer of none would state a misreading as a fact about the book."""
    is_funded = Entity.FUNDING in list_entity_chain(draft.subject.entity)
    statuses = ("funded", "closed") if is_funded else ("declined",)
    has_status = is_funded or draft.subject.name == "declines"
    implied = [*draft.subject.filters, *([Filter(field="status", values=statuses)] * has_status)]
    pairs = permutations((*implied, *draft.filters, *draft.share_filters), 2)
    if any(is_contradiction(first, second, draft.subject.entity) for first, second in pairs):
        raise RefusalError("As I read them, those conditions rule each other out.")
