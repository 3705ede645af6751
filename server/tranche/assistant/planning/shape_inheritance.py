"""Carries over the grouping, figures and order that a follow-up leaves out."""

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, FieldType, Subject
from tranche.assistant.catalog.registry import (
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_amount_field,
)
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import Cue, SubjectTerm
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.inheritance import ADDITION_WORDS
from tranche.assistant.query import (
    MAX_ROW_COUNT,
    Aggregation,
    Measure,
)
from tranche.assistant.senses.links.definitions import Link


def asks_for_list(draft: Draft) -> bool:
    return draft.sentence.has_term(Cue.LIST) or bool(draft.columns)


def inherit_grouping(draft: Draft, rank: AnyTag | None) -> None:
    """Keep the groups, unless the follow-up selects one of them or asks about all of the rows."""
    previous = draft.inherited
    if previous is None or previous.group_by is None or draft.group_by or draft.measures:
        return
    has_own_noun = any(not tag.is_inherited for tag in draft.sentence.find_all(SubjectTerm))
    is_about_rows = (rank and has_own_noun) or (asks_for_list(draft) and not rank)
    is_selected = any(
        item.field == previous.group_by and item.has_single_value for item in draft.filters
    )
    is_total = draft.link == Link.ROWS and any(item.aggregations for item in draft.requests)
    is_total |= draft.sentence.has_word("total", "overall", "altogether", "combined", "sum")
    is_total &= not draft.sentence.has_word(
        "instead", "rather", "each", "with", "by", *ADDITION_WORDS
    )
    is_trend_end = previous.group_by in DATE_UNITS and draft.comparison is not None
    has_group = previous.group_by in DATE_UNITS or find_field(
        draft.subject.entity, previous.group_by
    )
    if has_group and not (is_about_rows or is_selected or (is_total and not rank) or is_trend_end):
        is_actor = previous.group_by == SUBJECTS[previous.subject].actor_field
        draft.group_by = (is_actor and draft.subject.actor_field) or previous.group_by
        draft.columns = []


def move_measure(measure: Measure, subject: Subject) -> Measure:
    """Apply a measure to other rows: "what about declines"."""
    name = measure.field
    if name == get_amount_field(SUBJECTS[measure.subject].entity):
        name = get_amount_field(subject.entity)
    field = find_field(subject.entity, name) if name else None
    if (
        field
        and field.type == FieldType.DAYS
        and field.subject
        and SUBJECTS[field.subject].flag != subject.flag
    ):
        raise UnreadableError(subject.plural)
    if field is None or field.type in (FieldType.RATE, FieldType.ID):
        return Measure(subject=subject.name)
    return Measure(subject=subject.name, aggregation=measure.aggregation, field=name)


def inherit_measures(draft: Draft, rank: AnyTag | None) -> bool:
    """Return whether the follow-up asks for the previous figures again."""
    previous = draft.inherited
    if previous is None or not previous.measures or draft.measures or draft.share_tags:
        return False
    is_own = any(request.is_explicit for request in draft.requests) or len(draft.requests) > 1
    if is_own or ((asks_for_list(draft) or rank) and not draft.group_by):
        return False
    moved = dict.fromkeys(move_measure(item, draft.subject) for item in previous.measures)
    draft.measures = list(previous.measures if draft.subject.name == previous.subject else moved)
    if draft.sentence.has_word(*ADDITION_WORDS):
        draft.measures = list(dict.fromkeys((*previous.measures, *draft.measures)))
    if draft.share_filters:
        draft.measures = draft.measures[:1]
    elif draft.link != Link.ROWS:
        draft.share_filters = list(previous.share_filters)
    draft.has_group_shares |= previous.has_group_shares and bool(draft.group_by)
    if draft.period == previous.period and draft.group_by not in DATE_UNITS:
        draft.comparison = draft.comparison or previous.comparison
    return True


def add_previous_figures(draft: Draft) -> None:
    """Add a figure for "dollars too", and replace that of each subject for "dollars instead"."""
    previous, sentence = draft.inherited, draft.sentence
    if previous is None or not previous.measures:
        return
    subjects = dict.fromkeys(measure.subject for measure in previous.measures)
    has_own_noun = any(not tag.is_inherited for tag in sentence.find_all(SubjectTerm))
    if sentence.has_word(*ADDITION_WORDS):
        draft.measures = list(dict.fromkeys((*previous.measures, *draft.measures)))
    elif len(subjects) == 2 and not has_own_noun:
        first = draft.measures[0]
        draft.measures = [move_measure(first, SUBJECTS[name]) for name in subjects]


def inherit_group_order(draft: Draft) -> None:
    previous = draft.inherited
    if previous and draft.group_by == previous.group_by:
        is_all = draft.sentence.has_term(Cue.ALL)
        draft.order = draft.order or previous.order
        draft.limit = draft.limit or (MAX_ROW_COUNT if is_all else previous.limit)
        if draft.measures[:1] == list(previous.measures[:1]):
            draft.measure_filter = draft.measure_filter or previous.measure_filter


def inherit_layout(draft: Draft) -> None:
    """Keep a list's columns and order. The rows behind a total show the figure that was added."""
    previous, entity = draft.inherited, draft.subject.entity
    if previous is None:
        return
    is_same_subject = draft.subject.name == previous.subject
    if all(tag.is_inherited or tag.term in (Cue.ALL, Cue.LIST) for tag in draft.sentence.tags):
        draft.limit = MAX_ROW_COUNT if draft.sentence.has_term(Cue.ALL) else draft.limit
    first = previous.measures[0] if previous.measures else None
    if first and first.field and first.aggregation == Aggregation.SUM and is_same_subject:
        draft.columns = draft.columns or [first.field]
    if not (draft.columns or draft.order):
        draft.columns = [name for name in previous.columns if find_field(entity, name)]
    if draft.order and draft.sentence.has_word("instead"):
        draft.limit = draft.limit or previous.limit
    if draft.order is None and previous.order and previous.order.field:
        name = previous.order.field
        if draft.link == Link.VARIATION and previous.columns == (name,) and len(draft.columns) == 1:
            # "Same for NSFs" ranks by the new figure, if it is one.
            is_figure = PRIMARY_FIELDS[draft.columns[0]].type in NUMERIC_TYPES
            name = (
                draft.columns[0]
                if is_figure and draft.sentence.has_word("same", "instead")
                else name
            )
        elif name == get_amount_field(SUBJECTS[previous.subject].entity):
            name = get_amount_field(entity)
        elif name == SUBJECTS[previous.subject].time_field:
            name = draft.subject.time_field or name
        if find_field(entity, name) and not draft.has_filter("deal"):
            draft.order = previous.order.model_copy(update={"field": name})
            draft.limit = draft.limit or previous.limit
