"""Reads each number as a row limit or as a condition such as "more than 5 NSFs"."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import pairwise

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, FieldType
from tranche.assistant.language.sentence import EDGE, AnyTag, Sentence, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.draft import Draft, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.limits import read_limits, read_ordinal
from tranche.assistant.planning.topics import DEALS
from tranche.assistant.query import Operator

DAYS_PER_UNIT: dict[str, Decimal | int] = {
    "hour": Decimal(1) / 24,
    "day": 1,
    "week": 7,
    "month": 30,
    "year": 365,
}
TYPES_BY_UNIT = {
    NumberUnit.MONEY: {FieldType.MONEY},
    NumberUnit.PERCENT: {FieldType.PERCENT, FieldType.RATE},
    NumberUnit.DURATION: {FieldType.DAYS},
    NumberUnit.ORDINAL: set(),
    None: NUMERIC_TYPES | {FieldType.RATE},
}
PARTY_COUNT_FIELDS = {"syndicator": "syndicator_count", "funder": "position_count"}
SEPARATORS = (Cue.BY, Cue.NOW, Cue.ONLY)
MEASURE = "measure"


@dataclass(slots=True)
class Condition:
    tag: Tag[NumberTerm]
    numbers: list[NumberTerm]
    operator: Operator | None
    field_name: str | None = None
    is_negated: bool = False


def accepts_number(tag: AnyTag, number: NumberTerm) -> bool:
    if tag.is_used or not isinstance(tag.term, FieldTerm):
        return False
    field = get_tag_field(tag)
    if field is None:
        return tag.term.name == AMOUNT and number.unit in (NumberUnit.MONEY, None)
    if field.name == "negative_days" and number.unit == NumberUnit.DURATION:
        return True
    if field.type == FieldType.MONEY and number.unit is None:
        # "Deposits over 50" could be in thousands.
        return not 0 < number.value < 100
    if field.type == FieldType.FACTOR:
        return number.unit is None and 1 <= number.value <= 2
    return field.type in TYPES_BY_UNIT[number.unit]


def read_range(sentence: Sentence, tag: Tag[NumberTerm]) -> Tag[NumberTerm] | None:
    """Consume and return the upper bound of "between 50 and 100k" or "50k to 100k"."""
    following = sentence.get_next(tag)
    is_between = sentence.get_previous(tag).term == ComparatorTerm(Operator.BETWEEN)
    if is_between and following.term == Cue.AND:
        following.consume()
        following = sentence.get_next(following)
    elif following.lead != ("to",):
        return None
    if not isinstance(following.term, NumberTerm):
        return None
    following.consume()
    return following


def read_condition(sentence: Sentence, tag: Tag[NumberTerm]) -> Condition:
    condition = Condition(tag, [tag.consume()], None)
    before, after = sentence.get_previous(tag), sentence.get_next(tag)
    if upper_tag := read_range(sentence, tag):
        lower, upper = tag.term.value, upper_tag.term
        if upper.unit == NumberUnit.MONEY and lower < 1000 and lower * 1000 <= upper.value:
            lower *= 1000
        condition.numbers = [NumberTerm(lower, upper.unit, upper.duration_unit), upper]
        condition.operator, after = Operator.BETWEEN, sentence.get_next(upper_tag)
    if isinstance(before.term, ComparatorTerm) and not before.is_used:
        condition.operator = condition.operator or before.term.operator
        before.consume()
        before = sentence.get_previous(before)
    for candidate in (after, sentence.get_next(after)) if after.end == tag.end else (after,):
        if candidate.text == "plus":
            candidate.replace_term(ComparatorTerm(Operator.AT_LEAST, is_postfix=True))
    for candidate in (after, sentence.get_next(after)):
        if isinstance(candidate.term, ComparatorTerm) and candidate.term.is_postfix:
            condition.operator = candidate.consume().operator
            after = sentence.get_next(after) if candidate is after else after
    is_unit = after.term in map(FieldTerm, DAYS_PER_UNIT) and not after.text.endswith("ly")
    if is_unit and not after.lead and tag.term.unit is None:
        # The unit of "3+ days" comes after the comparator.
        condition.numbers = [NumberTerm(tag.term.value, NumberUnit.DURATION, after.term.name)]
        after.consume()
        after = sentence.get_next(after)
    unit = sentence.get_next(after) if after.term == Cue.PER else after
    is_monthly = unit.text == "monthly" or (unit.text == "month" and not unit.is_plural)
    if is_monthly and tag.term.unit == NumberUnit.MONEY:
        # "Over 100k a month" is a merchant's deposits, not a grouping.
        unit.replace_term(FieldTerm("deposits"))
        if after is not unit:
            sentence.remove_tag(after)
        after = unit
        for other in sentence.find_fields("deposits"):
            if other is not unit:
                before = sentence.get_previous(other) if before is other else before
                sentence.remove_tag(other)
        unit.lead, unit.starts_clause = (), False
    if tag.text == "twice":
        condition.operator = condition.operator or Operator.AT_LEAST
    bind_field(sentence, condition, before, after)
    return condition


def find_separated_field(
    sentence: Sentence, tag: AnyTag, number: NumberTerm, step: int
) -> AnyTag | None:
    """Find a number's field beyond an adverb or a name: "delinquent by more than 10k"."""
    while not tag.starts_clause and (tag.term in SEPARATORS or isinstance(tag.term, NameTerm)):
        tag = sentence.get_neighbor(tag, step)
    is_figure = isinstance(sentence.get_previous(tag).term, AggregationTerm | RankTerm)
    is_figure |= sentence.get_previous(tag).term == Cue.HOW_MUCH
    return tag if accepts_number(tag, number) and not is_figure else None


def bind_field(sentence: Sentence, condition: Condition, before: AnyTag, after: AnyTag) -> None:
    number = condition.numbers[-1]
    if isinstance(after.term, AggregationTerm) and accepts_number(sentence.get_next(after), number):
        after.consume()
        after = sentence.get_next(after)
    if after.text == "behind" and number.unit is None and number.value < 100:
        after.replace_term(FieldTerm("payments_behind"))
    modifier = sentence.get_previous(before)
    if before.term == SubjectTerm("deals") and not before.lead and accepts_number(modifier, number):
        # "Low balance files under 5k"
        before = modifier
    if not accepts_number(before, number):
        before = find_separated_field(sentence, before, number, -1) or before
    is_sum = before.text == "totaling" and sentence.get_previous(before).term != DEALS
    if is_sum and not is_grouped(sentence, before):
        # A condition is on each row, and never on the sum of one deal's rows.
        raise UnreadableError(before.text)
    if after.term in (Cue.NOW, Cue.ONLY):
        after = find_separated_field(sentence, after, number, 1) or after
    is_attached = not after.starts_clause and set(after.lead) <= {"in", "of", "a", "the"}
    counted = get_tag_subject(after) if is_attached and number.unit is None else None
    if counted and counted.name == "payments" and before.term == SubjectTerm("returns"):
        # "Missed 2 payments"
        condition.operator = condition.operator or Operator.AT_LEAST
        counted, after = get_tag_subject(before), before
    if (
        is_attached
        and number.unit is None
        and (party := get_tag_field(after))
        and party.type == FieldType.NAME
    ):
        if party.name not in PARTY_COUNT_FIELDS:
            raise UnreadableError(f"{condition.tag.text} {after.text}")
        after.replace_term(FieldTerm(PARTY_COUNT_FIELDS[party.name]))
    if counted is None and number.unit is None and not accepts_number(before, number):
        # "Bounced more than 3 times" counts the rows of the subject before the number.
        is_repeated = sentence.has_word("times", "twice", "once") or not accepts_number(
            after, number
        )
        if is_repeated and number.value == int(number.value) and number.value < 1000:
            counted, after = get_tag_subject(before), before
    if before.term == FieldTerm("is_stacked") and number.unit is None and not counted:
        before.replace_term(FieldTerm("position_count"))
    is_factor = number.unit is None and 1 < number.value < 2
    if accepts_number(after, number) and is_attached:
        condition.field_name = after.consume().name
        if before.text == "averaging" and not is_grouped(sentence, before):
            before.consume()
    elif counted and not (accepts_number(before, number) and number.value != int(number.value)):
        condition.field_name = MEASURE
        if counted.count_field and not is_grouped(sentence, after):
            condition.field_name = counted.count_field
            after.consume()
            if (
                sentence.get_next(after).text in ("total", "in total")
                and sentence.get_neighbor(after, 2) is EDGE
            ):
                sentence.get_next(after).consume()
            sentence.consume_terms(
                *([SubjectTerm("payments")] if counted.name == "returns" else [])
            )
    elif accepts_number(before, number):
        condition.field_name = before.consume().name
        aggregation = sentence.get_previous(before)
        if isinstance(aggregation.term, AggregationTerm) and not is_grouped(sentence, before):
            aggregation.consume()
        before = sentence.get_previous(before)
    elif number.unit != NumberUnit.MONEY:
        fields = [item for item in sentence.tags if accepts_number(item, number)]
        fields = [item for item in fields if item.term.name != AMOUNT]
        fields = (
            fields
            if number.unit or number.value == int(number.value)
            else [item for item in fields if item.term.name == "factor_rate"]
        )
        condition.field_name = fields[0].consume().name if fields else None
    is_term = (
        number.unit == NumberUnit.DURATION and after.term == SubjectTerm("deals") and not after.lead
    )
    is_bare = all(item.term == SubjectTerm("deals") for item in sentence.find_all(SubjectTerm))
    if (
        condition.field_name is None
        and number.unit == NumberUnit.PERCENT
        and is_bare
        and not sentence.has_type(FieldTerm, NameTerm)
    ):
        condition.field_name = "percent_paid"
    if condition.field_name is None and (is_factor or (is_term and not condition.operator)):
        condition.field_name = "factor_rate" if is_factor else "term_days"
    if before.term == Cue.NOT and not before.is_used:
        condition.is_negated = bool(before.consume())


def is_grouped(sentence: Sentence, tag: AnyTag) -> bool:
    """Whether a condition is on the totals of groups: "brokers with more than 10 offers"."""
    heads = sentence.tags[: sentence.tags.index(tag)]
    head = next((item for item in heads if isinstance(item.term, FieldTerm | SubjectTerm)), EDGE)
    is_dimension = head.term in map(FieldTerm, ("broker", "assignee", "syndicator", "funder"))
    has_period = sentence.has_type(PeriodTerm)
    return is_dimension or (has_period and tag.term == SubjectTerm("returns"))


def read_conditions(draft: Draft) -> list[Condition]:
    read_ordinal(draft)
    read_limits(draft)
    sentence = draft.sentence
    conditions = [
        read_condition(sentence, tag) for tag in sentence.find_all(NumberTerm) if not tag.is_used
    ]
    for earlier, condition in pairwise(conditions):
        # In "at least 5 NSFs or 10 negative days", one comparator serves both numbers.
        is_joined = sentence.get_previous(condition.tag).term in (Cue.AND, Cue.OR)
        if is_joined and condition.numbers[0].value and earlier.operator != Operator.BETWEEN:
            condition.operator = condition.operator or earlier.operator
    for tag in sentence.find_all(RankTerm):
        # In "high NSFs, over 10", the number says how high.
        field = sentence.get_next(tag)
        if tag.text in ("high", "low", "thin", "heavy") and get_tag_field(field) and field.is_used:
            tag.consume()
    for tag in sentence.find_fields(*(item.field_name for item in conditions if item.field_name)):
        # "Priced above a 1.40 factor" names its field twice.
        if isinstance(sentence.get_next(tag).term, ComparatorTerm):
            tag.consume()
    return conditions
