"""Reads each number as a rank, such as "top 5", or as a threshold, such as "over 5 NSFs"."""

from dataclasses import dataclass, replace
from decimal import Decimal

from tranche.assistant.catalog.definitions import FieldType, Subject
from tranche.assistant.catalog.registry import PRIMARY_FIELDS
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.sentence import AnyTag, Sentence, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.comparisons import (
    TYPES_BY_UNIT,
    Comparison,
    accepts_number,
    find_measured_tag,
    format_number,
    read_comparison,
)
from tranche.assistant.planning.draft import (
    COUNT,
    DEALS,
    Draft,
    get_tag_field,
    get_tag_subject,
)
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.query import MAX_ROW_COUNT, Filter, Operator
from tranche.assistant.senses.links.definitions import Link

MEASURE = "measure"
# No deal has this many offers or returns, so such a number is dollars.
MIN_BARE_AMOUNT = 100
MAX_AMENDMENT_RATIO = 5
# "Missed 3 in a row" and "50% paid in" name a level that has been reached.
CUMULATIVE_FIELDS = frozenset(
    {"consecutive_returns", "percent_paid", "waiting_days", "idle_days", "age", "arrears"}
    | {"payments_behind", "return_count"}
)
DATED_COUNT_FIELDS = ("return_count", "offer_count")
GROUP_FIELDS = ("broker", "assignee", "syndicator", "funder", "merchant", *DATE_UNITS)


@dataclass(frozen=True, slots=True)
class Threshold:
    field: str
    """AMOUNT stands for the main amount of `noun`, or else of the query's own rows."""
    operator: Operator
    values: tuple[str, ...]
    noun: Subject | None = None


def read_rank_number(draft: Draft, tag: Tag[NumberTerm]) -> bool:
    """Read "top 5", "5 largest" and "second largest"."""
    sentence, number = draft.sentence, tag.term
    previous, following = sentence.get_previous(tag), sentence.get_next(tag)
    is_ranked = isinstance(following.term, RankTerm) and not following.lead
    is_whole = number.value == int(number.value) and number.value >= 1
    if number.unit == NumberUnit.ORDINAL:
        if not (is_ranked or (draft.inherited and draft.inherited.order)) or not is_whole:
            raise UnreadableError(sentence.quote_tag(tag))
        draft.offset, draft.limit = int(number.value) - 1, 1
        return True
    is_ranked |= isinstance(previous.term, RankTerm) and not tag.lead
    if not (is_ranked and is_whole) or isinstance(previous.term, ComparatorTerm):
        return False
    if number.unit == NumberUnit.DURATION and number.duration_unit in DATE_UNITS:
        sentence.insert_term(tag, FieldTerm(number.duration_unit))
    elif number.unit:
        return False
    draft.limit = min(int(number.value), MAX_ROW_COUNT)
    return True


def narrows_rows(sentence: Sentence, group: AnyTag, tag: AnyTag, measured: AnyTag | None) -> bool:
    """In "subs by month over 20k" and "by broker for asks over 75k", each row has the amount."""
    if sentence.get_previous(group).term not in (Cue.BY, Cue.PER):
        return False
    if measured and isinstance(measured.term, FieldTerm):
        is_total = isinstance(sentence.get_previous(measured).term, AggregationTerm)
        return measured.follows_word("for", "on", "where", "a") and not is_total
    head = [item for item in sentence.list_before(group) if not item.is_inherited]
    nouns = [item for item in head if isinstance(item.term, SubjectTerm) and item.is_plural]
    has_amount = any(
        item.term != COUNT
        and (isinstance(item.term, FieldTerm | AggregationTerm) or item.term == Cue.HOW_MUCH)
        for item in head
    )
    return tag.term.unit == NumberUnit.MONEY and bool(nouns) and not has_amount


def is_group_threshold(draft: Draft, tag: AnyTag, measured: AnyTag | None) -> bool:
    """Tell "brokers with over 1m funded" from "brokers with deals over 100k"."""
    field = get_tag_field(measured) if measured else None
    if field and field.type == FieldType.RATE:
        return True
    if measured and isinstance(draft.sentence.get_previous(tag).term, RankTerm):
        # "The most 100k+ files" counts rows.
        return False
    for earlier in reversed(draft.sentence.list_before(tag)):
        if earlier.term in map(FieldTerm, GROUP_FIELDS):
            if narrows_rows(draft.sentence, earlier, tag, measured):
                return False
            is_selection = draft.sentence.has_word("which", "what", "any", "where")
            if earlier.term.name in DATE_UNITS and not is_selection:
                raise UnreadableError(draft.sentence.quote_tag(earlier))
            is_time = field is not None and field.type == FieldType.DAYS
            return draft.sentence.get_previous(earlier).term != Cue.COLUMN and not is_time
        if isinstance(earlier.term, SubjectTerm) and earlier.is_plural and not earlier.is_inherited:
            return False
    previous = draft.inherited
    if not (previous and previous.group_by) or not (measured is None or measured.is_inherited):
        return False
    name = previous.measures[0].field
    if tag.term.unit == NumberUnit.MONEY:
        return name is not None and PRIMARY_FIELDS[name].type == FieldType.MONEY
    return (name is None) == (tag.term.unit is None)


def select_field_name(comparison: Comparison, measured: AnyTag | None) -> str | None:
    number = comparison.numbers[-1]
    if measured and isinstance(measured.term, FieldTerm):
        return measured.term.name
    if number.unit == NumberUnit.MONEY or (number.unit is None and number.value >= MIN_BARE_AMOUNT):
        return AMOUNT
    subject = measured and get_tag_subject(measured)
    return subject.count_field if subject and not (measured and measured.is_inherited) else None


def find_previous_threshold(draft: Draft, unit: NumberUnit | None) -> Filter | None:
    """Return the one condition that "make it 2 weeks" or "what about under" can amend."""
    filters = draft.inherited.filters if draft.inherited and draft.link == Link.VARIATION else ()
    amendable = [item for item in filters if PRIMARY_FIELDS[item.field].type in TYPES_BY_UNIT[unit]]
    return amendable[0] if len(amendable) == 1 else None


def infer_thousands(number: NumberTerm, amended: Filter) -> NumberTerm:
    """After "over 100k", "make it 75" is in thousands too."""
    if number.unit or PRIMARY_FIELDS[amended.field].type != FieldType.MONEY:
        return number
    is_comparable = number.value * 1000 <= Decimal(amended.values[0]) * MAX_AMENDMENT_RATIO
    return replace(number, value=number.value * 1000) if is_comparable else number


def find_shared_field(sentence: Sentence, comparison: Comparison) -> str | None:
    """Return the field that "behind more than 1,000 but less than 5,000" bounds twice."""
    tag = comparison.tag
    terms = [item.term for item in sentence.list_before(tag) if item.term != Cue.AND]
    earlier = terms[-1] if terms and not tag.starts_clause else None
    if not isinstance(earlier, Threshold) or comparison.operator == earlier.operator:
        return None
    is_alike = accepts_number(replace(tag, term=FieldTerm(earlier.field)), tag.term)
    return earlier.field if is_alike or earlier.field == AMOUNT else None


def read_group_threshold(
    draft: Draft, tag: AnyTag, measured: AnyTag | None, item: Filter, unit: NumberUnit | None
) -> None:
    """Make `item` the condition on each group's total, and ask for that total if no word does."""
    sentence = draft.sentence
    is_unnamed = measured is None and not draft.inherited and tag.term.unit is None
    if draft.measure_filter or is_unnamed or sentence.get_previous(tag).term == Cue.NOT:
        raise UnreadableError(sentence.quote_tag(tag))
    draft.measure_filter = item
    if measured:
        has_figure = measured.is_inherited or isinstance(measured.term, FieldTerm)
    else:
        has_figure = draft.inherited is not None
    if not has_figure:
        sentence.insert_term(tag, FieldTerm(AMOUNT) if unit == NumberUnit.MONEY else COUNT)
    sentence.remove_tag(tag)


def reject_dated_count(sentence: Sentence, tag: AnyTag, measured: AnyTag | None) -> None:
    """A deal's count is of all of its rows, and not of those in a period."""
    for item in [item for item in sentence.list_after(tag) if item is not measured][:1]:
        if isinstance(item.term, PeriodTerm) and item.term.period.start:
            raise UnreadableError(sentence.quote_tag(item))


def read_threshold(draft: Draft, comparison: Comparison) -> None:
    """Replace the number with a Threshold, or make it the condition on a group's total."""
    sentence, tag, unit = draft.sentence, comparison.tag, comparison.numbers[-1].unit
    measured = find_measured_tag(sentence, comparison)
    name = select_field_name(comparison, measured)
    default = Operator.AT_LEAST if name in CUMULATIVE_FIELDS and tag.term.value else Operator.IN
    if measured is None or measured.is_inherited:
        name = find_shared_field(sentence, comparison) or name
        amended = find_previous_threshold(draft, unit)
        if amended and (amended.values != ("0",) or amended.field == "arrears" or not unit):
            name, default, measured = amended.field, amended.operator, None
            comparison.numbers = [infer_thousands(number, amended) for number in comparison.numbers]
    operator = comparison.operator or default
    values = tuple(format_number(number, name or "") for number in comparison.numbers)
    if is_group_threshold(draft, tag, measured):
        item = Filter(field=MEASURE, operator=operator, values=values)
        read_group_threshold(draft, tag, measured, item, unit)
        return
    if name is None or (sentence.get_previous(tag).term == Cue.NOT and not comparison.operator):
        raise UnreadableError(sentence.quote_tag(tag))
    if name in DATED_COUNT_FIELDS:
        reject_dated_count(sentence, tag, measured)
    noun = get_tag_subject(measured) if measured and name == AMOUNT else None
    is_own_amount = noun == DEALS and measured and not measured.follows_word("on", "for", "from")
    tag.term = Threshold(name, operator, values, None if is_own_amount else noun)
    if measured is None or noun:
        return
    if not isinstance(sentence.get_previous(measured).term, AggregationTerm | RankTerm):
        sentence.remove_tag(measured)


def read_numbers(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(NumberTerm):
        if read_rank_number(draft, tag):
            sentence.remove_tag(tag)
    last = sentence.tags[-1]
    is_bare = isinstance(last.term, ComparatorTerm) and not sentence.has_type(NumberTerm)
    if is_bare and (amended := find_previous_threshold(draft, None)):
        last.term = Threshold(amended.field, last.term.operator, amended.values)
    operator = None
    while numbers := sentence.find_all(NumberTerm):
        comparison = read_comparison(sentence, numbers[0])
        is_joined = sentence.get_previous(numbers[0]).term in (Cue.AND, Cue.OR)
        if is_joined and numbers[0].term.value and operator != Operator.BETWEEN:
            # In "at least 5 NSFs or 10 negative days", one comparator serves both numbers.
            comparison.operator = comparison.operator or operator
        operator = comparison.operator
        read_threshold(draft, comparison)
