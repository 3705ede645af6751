"""Turns names, values, flags and secondary subjects into filters, applying each negation."""

from itertools import pairwise

from tranche.assistant.catalog.definitions import Entity, FieldType, Subject
from tranche.assistant.catalog.registry import FIELDS, SUBJECTS, get_field, list_lineage
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.conditions import MEASURE, OPPOSITE_OPERATORS
from tranche.assistant.planning.draft import Draft, Link, get_tag_field
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.subject_selection import (
    CONNECTORS,
    POSSESSION_WORDS,
    find_negation,
    find_period_owner,
    is_coordinated,
    is_deal_event,
)
from tranche.assistant.query import Aggregation, Filter, Operator

ACTOR_FIELDS = {"approvals": "approved_by", "declines": "declined_by", "decisions": "decided_by"}
# "Deals with NSFs" and "who is behind" ask for the rows where the figure is above zero.
PRESENCE_FIELDS = frozenset(
    {"nsf_count", "negative_days", "arrears", "balance", "consecutive_returns"}
)


def negate_filter(item: Filter) -> Filter:
    if item.values in (("true",), ("false",)):
        return Filter(field=item.field, values=("false" if item.values == ("true",) else "true",))
    return item.model_copy(update={"operator": OPPOSITE_OPERATORS[item.operator]})


def add_signed_filter(draft: Draft, tag: AnyTag, item: Filter) -> None:
    """A negation reaches along a list: "not from Summit or Atlas"."""
    sentence = draft.sentence
    tag.consume()
    negation = find_negation(sentence, tag)
    previous = sentence.get_previous(tag)
    listed_after = sentence.get_previous(previous) if previous.term in CONNECTORS else previous
    continues_negation = any(
        other_tag is listed_after
        and other_tag.is_negated
        and (other.field == item.field or previous.term == Cue.OR)
        and (previous is not listed_after or tag.starts_clause)
        for other_tag, other in draft.filters
        if other_tag
    )
    if negation:
        negation.consume()
    tag.is_negated = bool(negation) or continues_negation
    if tag.is_negated and previous.term == Cue.OR:
        previous.consume()
    draft.add_filter(negate_filter(item) if tag.is_negated else item, tag)


def select_staff_field(draft: Draft) -> str:
    """Staff are the assignee, except as the subject of a verb: "deals that Marcus approved"."""
    sentence = draft.sentence
    if sentence.has_word("assigned", "assignee"):
        return "assignee"
    for tag in sentence.tags:
        if isinstance(tag.term, SubjectTerm) and tag.term.name in ACTOR_FIELDS:
            is_noun = tag.text.rstrip("s").endswith(("al", "sion")) or tag.text == "declines"
            if not is_noun:
                return ACTOR_FIELDS[tag.term.name]
    return draft.resolve_field_name("assignee")


def read_names(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(NameTerm):
        name = tag.term.candidates[0]
        field_name = select_staff_field(draft) if name.field == "assignee" else name.field
        add_signed_filter(draft, tag, Filter(field=field_name, values=(name.name,)))
        for neighbor in (sentence.get_previous(tag), sentence.get_next(tag)):
            is_label = neighbor.term == FieldTerm(name.field) and not neighbor.is_plural
            if is_label or (neighbor.text == "by" and neighbor is sentence.get_previous(tag)):
                neighbor.consume()
        if name.field == "assignee":
            sentence.consume_terms(FieldTerm("assignee"))
    for tag in sentence.find_terms(Cue.ME):
        following = sentence.get_next(tag)
        target = sentence.get_next(following) if isinstance(following.term, RankTerm) else following
        is_shared = draft.subject.entity == Entity.THREAD or target.term == FieldTerm("broker")
        is_company = tag.text in ("i", "ive") and draft.subject.entity not in (
            Entity.DEAL,
            Entity.STATUS_CHANGE,
            Entity.COMMENT,
        )
        if is_shared or is_company:
            tag.consume()
            continue
        add_signed_filter(
            draft, tag, Filter(field=select_staff_field(draft), values=(draft.asker.name,))
        )
        sentence.consume_terms(FieldTerm("assignee"))


def read_values(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(ValueTerm):
        own = (
            item
            for entity in list_lineage(draft.subject.entity)
            for item in tag.term.alternatives
            if (entity, item.field) in FIELDS
        )
        item = next(own, tag.term.alternatives[0])
        add_signed_filter(draft, tag, item)
        for neighbor in (sentence.get_previous(tag), sentence.get_next(tag)):
            is_label = neighbor.term in (FieldTerm("status"), FieldTerm(item.field))
            if is_label and sentence.get_previous(neighbor).term not in (Cue.BY, Cue.PER):
                neighbor.consume()


def is_presence(draft: Draft, tag: AnyTag) -> bool:
    sentence = draft.sentence
    if tag.term.name not in PRESENCE_FIELDS or draft.find_name("merchant"):
        return False
    previous = sentence.get_previous(tag)
    if find_negation(sentence, tag):
        return True
    if isinstance(previous.term, RankTerm) or previous.term in (Cue.BY, Cue.HOW_MUCH):
        return False
    if isinstance(previous.term, AggregationTerm):
        return tag.term.name == "arrears" and previous.term.aggregation == Aggregation.COUNT
    if tag.term.name == "arrears":
        is_amount = sentence.has_cue(Cue.HOW_MUCH) and not sentence.find_fields("balance")
        return not is_amount and not (tag.text == "arrears" and not sentence.find_subjects("deals"))
    if tag.term.name == "balance":
        is_counted = sentence.find_terms(AggregationTerm(Aggregation.COUNT))
        return bool(is_counted) and not is_coordinated(sentence, tag)
    return tag.follows_word(*POSSESSION_WORDS, "any") or tag.term.name == "consecutive_returns"


def read_flags(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(FieldTerm):
        field = get_tag_field(tag)
        if field is None:
            continue
        if field.type == FieldType.FLAG:
            add_signed_filter(draft, tag, Filter(field=field.name))
        elif field.name == "assignee" and (negation := find_negation(sentence, tag)):
            negation.consume()
            add_signed_filter(draft, tag, Filter(field="is_unassigned"))
        elif is_presence(draft, tag):
            threshold = "1" if field.name == "consecutive_returns" else "0"
            item = Filter(field=field.name, operator=Operator.GREATER, values=(threshold,))
            add_signed_filter(draft, tag, item)


def is_implied(subject: Subject, other: Subject) -> bool:
    """Whether every row of `subject` already belongs to `other`."""
    if other.name in ("deals", "submissions") or other is subject:
        return True
    if other.name == "fundings":
        return Entity.FUNDING in list_lineage(subject.entity) or subject.name == "funded_deals"
    return other.entity == subject.entity and other.name in ("payments", "offers")


def read_secondary_subjects(draft: Draft) -> None:
    """Leave unused only the subjects that can be counted: the main one and those listed with it."""
    sentence = draft.sentence
    tags = sentence.find_all(SubjectTerm)
    for tag in tags:
        other = SUBJECTS[tag.term.name]
        negation = find_negation(sentence, tag)
        is_dated = any(
            isinstance(item.term, PeriodTerm) and find_period_owner(sentence, item) is tag
            for item in sentence.tags
        )
        if negation and other is draft.subject and sentence.find_fields("broker", "assignee"):
            negation.consume()
            draft.measure_filter = Filter(field=MEASURE, values=("0",))
            continue
        is_listed = tag is not tags[0] and is_coordinated(sentence, tag) and not negation
        is_listed &= not tag.follows_word(*POSSESSION_WORDS, "then") and draft.link != Link.SUBSET
        if not negation and (is_implied(draft.subject, other) or is_listed):
            continue
        if negation and is_dated and not is_deal_event(other):
            raise UnreadableError(sentence.quote_tag(negation))
        is_narrowed = any(
            get_field(draft.subject.entity, item.field).entity == other.entity
            and item_tag is sentence.get_previous(tag)
            for item_tag, item in draft.filters
        )
        if is_narrowed and not is_deal_event(other):
            tag.consume()
        elif other.flag:
            add_signed_filter(draft, tag, Filter(field=other.flag))
        elif len(other.filters) == 1:
            add_signed_filter(draft, tag, other.filters[0])
        else:
            raise UnreadableError(sentence.quote_tag(tag))


def merge_filters(draft: Draft) -> None:
    """Join the values of one field. "Or" between different fields has no typed query."""
    sentence = draft.sentence
    ordered = sorted(
        draft.filters, key=lambda entry: sentence.tags.index(entry[0]) if entry[0] else -1
    )
    for (tag, item), (next_tag, next_item) in pairwise(ordered):
        if (
            tag
            and next_tag
            and (item.field, item.operator) == (next_item.field, next_item.operator)
        ):
            between = sentence.tags[sentence.tags.index(tag) : sentence.tags.index(next_tag)]
            for connector in between:
                if connector.term in (Cue.AND, Cue.OR):
                    connector.consume()
    merged: dict[object, tuple[AnyTag | None, Filter]] = {}
    for tag, item in ordered:
        is_set = item.operator in (Operator.IN, Operator.NOT_IN) and item.values[0] not in (
            "true",
            "false",
        )
        key = (item.field, item.operator) if is_set else item
        first_tag, first = merged.get(key, (tag, item))
        values = tuple(dict.fromkeys((*first.values, *item.values)))
        if item.field == "status" and item.operator == Operator.IN:
            # "In review" narrows "my queue"; two single statuses are alternatives.
            narrower, wider = sorted((first.values, item.values), key=len)
            values = narrower if set(narrower) < set(wider) else values
        merged[key] = (
            first_tag,
            first.model_copy(update={"values": values if is_set else item.values}),
        )
    draft.filters = list(merged.values())


def read_filters(draft: Draft) -> None:
    read_names(draft)
    read_values(draft)
    read_flags(draft)
    read_secondary_subjects(draft)
    merge_filters(draft)
