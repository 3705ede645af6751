"""Gathers a number with its comparator and unit, and finds what it measures."""

from dataclasses import dataclass, replace
from decimal import Decimal

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, FieldType
from tranche.assistant.language.sentence import EDGE, AnyTag, Sentence, Tag
from tranche.assistant.language.terms import (
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.draft import (
    get_tag_field,
    get_tag_subject,
)
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.query import Operator

DAYS_PER_UNIT = {"hour": Decimal(1) / 24, "day": 1, "week": 7, "month": 30, "year": 365}
BANKING_DAYS_PER_UNIT = {"day": 1, "week": 5, "month": 21, "year": 252}
TYPES_BY_UNIT = {
    NumberUnit.MONEY: {FieldType.MONEY},
    NumberUnit.PERCENT: {FieldType.PERCENT, FieldType.RATE},
    NumberUnit.DURATION: {FieldType.DAYS},
    NumberUnit.ORDINAL: set(),
    None: NUMERIC_TYPES | {FieldType.RATE},
}


@dataclass(slots=True)
class Comparison:
    """A number with its comparator, before its field is known."""

    tag: AnyTag
    numbers: list[NumberTerm]
    operator: Operator | None = None


def format_number(number: NumberTerm, field_name: str) -> str:
    value = number.value
    if number.unit == NumberUnit.DURATION and field_name != "statement_count":
        days_per_unit = BANKING_DAYS_PER_UNIT if field_name == "term_days" else DAYS_PER_UNIT
        if number.duration_unit not in days_per_unit:
            raise UnreadableError(number.duration_unit)
        value *= Decimal(str(days_per_unit[number.duration_unit]))
    return f"{round(value, 4).normalize():f}" if value < 10**15 else "invalid"


def read_comparison(sentence: Sentence, tag: Tag[NumberTerm]) -> Comparison:
    """Take the comparator, upper bound and trailing unit of a number out of `sentence`."""
    comparison = Comparison(tag, [tag.term])
    previous = sentence.get_previous(tag)
    if isinstance(previous.term, ComparatorTerm) and not previous.term.is_postfix:
        comparison.operator = previous.term.operator
        sentence.remove_tag(previous)
    if comparison.operator == Operator.BETWEEN and sentence.get_next(tag).term == Cue.AND:
        sentence.remove_tag(sentence.get_next(tag))
    upper = sentence.get_next(tag)
    is_range = comparison.operator == Operator.BETWEEN or upper.lead == ("to",)
    if is_range and isinstance(upper.term, NumberTerm):
        # "50 to 100k" states its thousands once.
        is_elided = tag.term.value < 1000 and tag.term.value * 1000 <= upper.term.value
        lower = replace(upper.term, value=tag.term.value * (1000 if is_elided else 1))
        comparison.numbers, comparison.operator = [lower, upper.term], Operator.BETWEEN
        upper.lead = ()
        sentence.remove_tag(upper)
    has_unit = not isinstance(sentence.get_next(tag).term, NumberTerm)
    for postfix in sentence.list_after(tag)[: 1 + has_unit]:
        if isinstance(postfix.term, ComparatorTerm) and postfix.term.is_postfix:
            comparison.operator = postfix.term.operator
            sentence.remove_tag(postfix)
    return comparison


def accepts_number(tag: AnyTag, number: NumberTerm) -> bool:
    """Whether `tag` names a field with the number's unit, or rows that the number can count."""
    if tag.term == SubjectTerm("statements"):
        is_count = number.unit is None or (number.unit, number.duration_unit) == (
            NumberUnit.DURATION,
            "month",
        )
        return is_count and not tag.is_rewritten
    if isinstance(tag.term, SubjectTerm):
        return number.unit == NumberUnit.MONEY or (number.unit is None and number.value % 1 == 0)
    field = get_tag_field(tag)
    if field is None:
        return tag.term == FieldTerm(AMOUNT) and number.unit == NumberUnit.MONEY
    if field.name == "negative_days" and number.unit == NumberUnit.DURATION:
        return True
    if field.type == FieldType.MONEY and number.unit is None:
        # "Deposits over 50" could be in thousands.
        return not 0 < number.value < 100
    if field.type == FieldType.FACTOR:
        return number.unit is None and 1 <= number.value <= 2
    is_fraction = field.type == FieldType.COUNT and number.value % 1 != 0
    return field.type in TYPES_BY_UNIT[number.unit] and not is_fraction


def find_measured_tag(sentence: Sentence, comparison: Comparison) -> AnyTag | None:
    """Return the neighbor that a number measures. A field comes before a noun."""
    tag, number = comparison.tag, comparison.numbers[-1]
    after = sentence.get_next(tag)
    after = sentence.get_next(after) if after.term == Cue.NOW else after
    if (after.starts_clause and not after.is_rewritten) or not set(after.lead) <= {
        "in",
        "of",
        "a",
        "the",
    }:
        after = EDGE
    before = sentence.get_previous(tag)
    while before.term in (Cue.BY, Cue.NOW, Cue.NOT) or isinstance(
        before.term, NameTerm | PeriodTerm
    ):
        before = sentence.get_previous(before)
    modifier = sentence.get_previous(before)
    if before.term == SubjectTerm("deals") and not before.lead and get_tag_field(modifier):
        # "Low balance files under 5k"
        before = modifier if accepts_number(modifier, number) else before
    neighbors = [item for item in (after, before) if accepts_number(item, number)]
    if isinstance(sentence.get_next(after).term, ComparatorTerm | NumberTerm):
        # In "deposits over 50k adb under 5k", the second field has a number of its own.
        neighbors.reverse()
    counted = get_tag_subject(after)
    if number.unit is None and after in neighbors[:1] and (counted is None or counted.count_field):
        return after
    if not neighbors and number.unit != NumberUnit.MONEY:
        # "Stuck in review for over 3 days" has only one field of that unit.
        neighbors = [item for item in sentence.find_all(FieldTerm) if accepts_number(item, number)]
        return neighbors[0] if len(neighbors) == 1 else None
    return min(neighbors, key=lambda item: isinstance(item.term, SubjectTerm), default=None)
