"""Carries over from the previous query what a follow-up leaves out."""

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, FieldType
from tranche.assistant.catalog.registry import (
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_amount_field,
)
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.terms import (
    Cue,
)
from tranche.assistant.planning.draft import Draft, Link
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.subject_selection import EVENT_FLAGS
from tranche.assistant.planning.timeframes import build_date_filter
from tranche.assistant.query import (
    MAX_ROW_COUNT,
    Aggregation,
    Filter,
    Measure,
    Operator,
    Query,
    QueryType,
)

ADDITION_WORDS = ("too", "also", "include", "including", "add", "plus", "well")
LOWER_BOUNDS = (Operator.GREATER, Operator.AT_LEAST)
UPPER_BOUNDS = (Operator.LESS, Operator.AT_MOST)


def is_replaced(old: Filter, new: Filter) -> bool:
    if old.field != new.field:
        return False
    if PRIMARY_FIELDS[old.field].type in NUMERIC_TYPES:
        operators = {old.operator, new.operator}
        return operators.isdisjoint(LOWER_BOUNDS) or operators.isdisjoint(UPPER_BOUNDS)
    return new.operator != Operator.NOT_IN


def list_inherited_filters(draft: Draft, previous: Query) -> list[Filter]:
    old_subject, subject = SUBJECTS[previous.subject], draft.subject
    filters = list(previous.filters)
    if draft.sentence.has_cue(Cue.EVERYONE):
        filters = [item for item in filters if PRIMARY_FIELDS[item.field].type != FieldType.NAME]
    # "Only the accepted ones" repeats the search; "their total" is about the rows that it showed.
    is_about_shown = draft.link == Link.SUBSET and not draft.sentence.has_cue(Cue.ALL, Cue.ONLY)
    if is_about_shown and previous.focus and not previous.group_by:
        filters.append(previous.focus)
    elif is_about_shown and (
        previous.limit not in (None, MAX_ROW_COUNT) or previous.measure_filter
    ):
        raise UnreadableError("those")
    if subject is old_subject:
        return filters
    if draft.link == Link.VARIATION:
        return [
            item
            for item in filters
            if find_field(subject.entity, item.field)
            and item.field != "status"
            and (
                item.field != get_amount_field(old_subject.entity)
                or subject.entity == old_subject.entity
            )
        ]
    if old_subject.entity != subject.entity and old_subject.flag:
        filters += (
            [] if previous.period and old_subject.filters else [Filter(field=old_subject.flag)]
        )
    else:
        filters += old_subject.filters
    return filters + ([build_date_filter(old_subject, previous.period)] if previous.period else [])


def move_measure(draft: Draft, measure: Measure, previous: Query) -> Measure:
    """Apply a previous measure to the new subject: "what about declines"."""
    if draft.subject.name == previous.subject:
        return measure
    name = measure.field
    if name == get_amount_field(SUBJECTS[measure.subject].entity):
        name = get_amount_field(draft.subject.entity)
    field = find_field(draft.subject.entity, name) if name else None
    if field is None or field.type == FieldType.RATE:
        return Measure(subject=draft.subject.name)
    return Measure(subject=draft.subject.name, aggregation=measure.aggregation, field=name)


def inherit_filters(draft: Draft) -> None:
    """Run before grouping, so that "vs Atlas" can add its name to the previous one."""
    previous, sentence = draft.previous, draft.sentence
    if previous and draft.link == Link.FOCUS and not draft.find_name("merchant"):
        draft.period = draft.period or (previous.period if draft.subject.time_field else None)
    if (previous := draft.get_inherited_query()) is None:
        return
    is_added = bool(sentence.find_terms(Cue.COMPARE)) or sentence.has_word(*ADDITION_WORDS)
    has_own_flag = any(
        item.field in EVENT_FLAGS and item.values == ("true",) for _, item in draft.filters
    )
    for old in list_inherited_filters(draft, previous):
        if draft.link == Link.VARIATION and old.field in EVENT_FLAGS and has_own_flag:
            continue
        index = next((i for i, (_, new) in enumerate(draft.filters) if is_replaced(old, new)), None)
        if index is None:
            draft.add_filter(old)
        elif is_added and old.operator == Operator.IN:
            values = tuple(dict.fromkeys((*old.values, *draft.filters[index][1].values)))
            draft.filters[index] = None, Filter(field=old.field, values=values)
    if draft.period is None and (
        draft.link == Link.VARIATION or draft.subject.name == previous.subject
    ):
        draft.period = previous.period if draft.subject.time_field else None
    draft.statement_month_count = draft.statement_month_count or previous.statement_month_count


def inherit_shape(draft: Draft) -> None:
    if (previous := draft.get_inherited_query()) is None:
        return
    sentence = draft.sentence
    is_same_subject = draft.subject.name == previous.subject
    if sentence.has_cue(Cue.ALL) and draft.limit is None and (draft.is_list or draft.group_by):
        draft.limit = MAX_ROW_COUNT
    if previous.measures and not draft.is_list:
        if not draft.measures:
            moved = (move_measure(draft, measure, previous) for measure in previous.measures)
            draft.measures = list(dict.fromkeys(moved))
            draft.share_filters = draft.share_filters or list(previous.share_filters)
            is_group_selected = any(
                item.field == previous.group_by
                and item.operator == Operator.IN
                and len(item.values) == 1
                for _, item in draft.filters
            ) and not any(item.field == previous.group_by for item in previous.filters)
            draft.group_by = draft.group_by or (None if is_group_selected else previous.group_by)
        if draft.group_by and draft.group_by == previous.group_by:
            draft.order, draft.limit = draft.order or previous.order, draft.limit or previous.limit
            draft.measure_filter = draft.measure_filter or previous.measure_filter
        is_same_period = draft.period == previous.period and draft.group_by not in DATE_UNITS
        draft.comparison = draft.comparison or (previous.comparison if is_same_period else None)
    elif previous.measures and is_same_subject and not (draft.measures or draft.columns):
        # The rows behind a total show the figure that was added up.
        first = previous.measures[0]
        draft.columns = (
            [first.field] if first.field and first.aggregation == Aggregation.SUM else []
        )
    elif previous.type == QueryType.LIST and not draft.measures:
        entity = draft.subject.entity
        draft.columns = draft.columns or [
            name for name in previous.columns if find_field(entity, name)
        ]
        if draft.order is None and previous.order and previous.order.field:
            name = previous.order.field
            if not is_same_subject and name == get_amount_field(SUBJECTS[previous.subject].entity):
                name = get_amount_field(entity)
            if find_field(entity, name) and not draft.has_filter("deal"):
                draft.order = previous.order.model_copy(update={"field": name})
                draft.limit = draft.limit or previous.limit
