"""Reads a word such as "broker" or "month" as a grouping, a distinct count or a column."""

from tranche.assistant.catalog.definitions import DIMENSION_TYPES, Entity, FieldType
from tranche.assistant.catalog.registry import find_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import AggregationTerm, Cue, FieldTerm
from tranche.assistant.planning.draft import COUNT, Draft, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.filters import select_staff_field
from tranche.assistant.planning.screening import remove_words
from tranche.assistant.query import Measure

COMPARED_DEAL_FIELDS = ("amount_requested", "status", "deposits", "nsf_count", "position_count")
NUMERIC_DIMENSIONS = ("term_days", "factor_rate", "position_count", "nsf_count", "negative_days")
MAX_DAILY_TREND_DAYS = 31
MAX_WEEKLY_TREND_DAYS = 92


def set_group(draft: Draft, name: str) -> None:
    if draft.group_by not in (None, name):
        terms = (FieldTerm(name), FieldTerm(draft.group_by or ""))
        raise RefusalError(
            "I can break a figure down by only one thing at a time.",
            [
                remove_words(draft.sentence, [tag])
                for tag in draft.sentence.tags
                if tag.term in terms
            ],
        )
    draft.group_by = name


def find_marker(draft: Draft, tag: AnyTag) -> AnyTag:
    """Return the tag before `tag`, passing over conditions: "how many active brokers"."""
    marker = draft.sentence.get_previous(tag)
    while marker.is_used and not marker.starts_clause and not tag.lead:
        tag, marker = marker, draft.sentence.get_previous(marker)
    return marker


def read_field_role(draft: Draft, tag: AnyTag) -> None:
    field, marker = get_tag_field(tag), find_marker(draft, tag)
    name = draft.resolve_field_name(tag.term.name)
    is_dimension = name in DATE_UNITS or (field is not None and field.type in DIMENSION_TYPES)
    is_dimension |= name in NUMERIC_DIMENSIONS and draft.sentence.get_previous(tag).term == Cue.PER
    if not (is_dimension or marker.term == Cue.COLUMN):
        return
    tag.consume()
    name = select_staff_field(draft, tag) if name == "assignee" else name
    if marker.term == Cue.COLUMN:
        draft.columns.append(name)
    elif (
        marker.term == COUNT
        and tag.is_plural
        and name not in DATE_UNITS
        and not draft.measure_filter
    ):
        draft.measures.append(Measure(subject=draft.subject.name, field=name))
    else:
        set_group(draft, name)
    if marker.term in (Cue.BY, Cue.PER, Cue.COLUMN) or name in (
        measure.field for measure in draft.measures
    ):
        marker.consume()


def read_dates(draft: Draft) -> None:
    """ "When" shows the date of the event beside it."""
    sentence = draft.sentence
    for tag in sentence.find_terms(Cue.WHEN):
        later = (item for item in sentence.list_after(tag) if not item.is_inherited)
        nouns = filter(None, map(get_tag_subject, later))
        dates = [
            subject.time_field for subject in (*nouns, draft.subject) if subject.name != "deals"
        ]
        name = (dates or [draft.subject.time_field])[0]
        if name is None or find_field(draft.subject.entity, name) is None:
            raise UnreadableError(tag.text)
        tag.consume()
        draft.columns.append(name)


def read_trend(draft: Draft) -> None:
    if not draft.sentence.consume_terms(Cue.TREND) or draft.comparison:
        return
    period, unit = draft.period, "month"
    if period and period.start and draft.subject.entity != Entity.STATEMENT:
        day_count = ((period.end or draft.asker.today) - period.start).days
        unit = "week" if day_count <= MAX_WEEKLY_TREND_DAYS else unit
        unit = "day" if day_count <= MAX_DAILY_TREND_DAYS else unit
    if draft.group_by not in DATE_UNITS:
        set_group(draft, unit)


def read_compared_values(draft: Draft) -> None:
    """Show "Summit vs Atlas" side by side, and likewise a figure for "Summit and Atlas"."""
    sentence = draft.sentence
    is_compared = bool(sentence.find_terms(Cue.COMPARE, Cue.PER))
    is_compared |= len(sentence.find_terms(COUNT)) > 1
    is_figure = sentence.has_type(AggregationTerm, FieldTerm) or sentence.has_term(Cue.HOW_MUCH)
    is_figure |= bool(draft.inherited and draft.inherited.measures)
    is_figure &= not (draft.inherited and draft.inherited.group_by)
    is_figure &= not sentence.has_term(Cue.SORT)
    is_each = (
        is_figure and sentence.has_term(Cue.AND) and not sentence.has_word("combined", "together")
    )
    for item in draft.filters:
        field = find_field(draft.subject.entity, item.field)
        if field is None or item.field not in draft.listed_fields or len(item.values) < 2:
            continue
        if field.name == "merchant" and draft.subject.is_deal_level:
            has_columns = is_figure or draft.columns or draft.inherited
            draft.columns += [] if has_columns else COMPARED_DEAL_FIELDS
        elif is_compared or (field.type == FieldType.NAME and is_each and not draft.group_by):
            set_group(draft, field.name)
        else:
            continue
        sentence.consume_terms(Cue.COMPARE, Cue.PER)
    if draft.group_by and not (draft.has_filter(draft.group_by) or sentence.has_word("than")):
        # "Compare the brokers"
        sentence.consume_terms(Cue.COMPARE)


def read_groups(draft: Draft) -> None:
    for tag in draft.sentence.find_all(FieldTerm):
        read_field_role(draft, tag)
    read_dates(draft)
    read_trend(draft)
    read_compared_values(draft)
