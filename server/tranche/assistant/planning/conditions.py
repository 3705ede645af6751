"""Reads each number as a row limit or as a condition such as "more than 5 NSFs"."""

from dataclasses import dataclass
from decimal import Decimal

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, FieldType
from tranche.assistant.catalog.registry import find_field
from tranche.assistant.language.sentence import EDGE, AnyTag, Sentence, Tag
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
from tranche.assistant.planning.draft import Draft, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.query import MAX_ROW_COUNT, Filter, Operator

DAYS_PER_UNIT: dict[str, Decimal | int] = {
    "hour": Decimal(1) / 24,
    "day": 1,
    "week": 7,
    "month": 30,
    "year": 365,
}
BANKING_DAYS_PER_UNIT: dict[str, Decimal | int] = {"day": 1, "week": 5, "month": 21, "year": 252}
OPPOSITE_OPERATORS = {
    Operator.GREATER: Operator.AT_MOST,
    Operator.AT_LEAST: Operator.LESS,
    Operator.LESS: Operator.AT_LEAST,
    Operator.AT_MOST: Operator.GREATER,
    Operator.IN: Operator.NOT_IN,
    Operator.NOT_IN: Operator.IN,
}
TYPES_BY_UNIT = {
    NumberUnit.MONEY: {FieldType.MONEY},
    NumberUnit.PERCENT: {FieldType.PERCENT, FieldType.RATE},
    NumberUnit.DURATION: {FieldType.DAYS},
    NumberUnit.ORDINAL: set(),
    None: NUMERIC_TYPES | {FieldType.RATE},
}
# "Missed 3 in a row" and "50% paid in" name a threshold that has been reached.
THRESHOLD_FIELDS = frozenset(
    {"consecutive_returns", "percent_paid", "waiting_days", "idle_days", "age", "arrears"}
)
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
    if field.type == FieldType.FACTOR:
        return number.unit is None and 1 <= number.value <= 2
    return field.type in TYPES_BY_UNIT[number.unit]


def read_limits(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(NumberTerm):
        value, previous, following = (
            tag.term.value,
            sentence.get_previous(tag),
            sentence.get_next(tag),
        )
        is_time_group = tag.term.unit == NumberUnit.DURATION and isinstance(previous.term, RankTerm)
        if (tag.term.unit and not is_time_group) or value != int(value) or value < 1:
            continue
        is_ranked = isinstance(previous.term, RankTerm) and not tag.lead
        is_ranked |= isinstance(following.term, RankTerm) and not following.lead
        is_listed = previous.term in (Cue.LIST, Cue.ALL, None) and following.is_plural
        is_listed &= sentence.has_type(RankTerm) or following.term == SubjectTerm("deals")
        if (is_ranked or is_listed) and not isinstance(previous.term, ComparatorTerm):
            draft.limit = min(int(value), MAX_ROW_COUNT)
            if is_time_group:
                sentence.insert_term(tag, FieldTerm(tag.term.duration_unit))
            sentence.remove_tag(tag)
        elif previous.term == Cue.ALL and following is EDGE:
            sentence.remove_tag(tag)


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
    if after.text == "plus":
        after.replace_term(ComparatorTerm(Operator.AT_LEAST, is_postfix=True))
    for candidate in (after, sentence.get_next(after)):
        if isinstance(candidate.term, ComparatorTerm) and candidate.term.is_postfix:
            condition.operator = candidate.consume().operator
            after = sentence.get_next(after) if candidate is after else after
    if after.text in ("day", "month") and not after.lead:
        # The unit of "3+ days" comes after the comparator.
        condition.numbers = [NumberTerm(tag.term.value, NumberUnit.DURATION, after.text)]
        after.consume()
        after = sentence.get_next(after)
    unit = sentence.get_next(after) if after.term == Cue.PER else after
    is_monthly = unit.text == "monthly" or (
        unit.text == "month" and (unit.lead or unit is not after)
    )
    if is_monthly and tag.term.unit == NumberUnit.MONEY:
        # "Over 100k a month" is a merchant's deposits, not a grouping.
        unit.replace_term(FieldTerm("deposits"))
        after = unit
        for other in sentence.find_fields("deposits"):
            if other is not unit:
                sentence.remove_tag(other)
        unit.lead = ()
    bind_field(sentence, condition, before, after)
    return condition


def bind_field(sentence: Sentence, condition: Condition, before: AnyTag, after: AnyTag) -> None:
    number = condition.numbers[-1]
    if isinstance(after.term, AggregationTerm) and accepts_number(sentence.get_next(after), number):
        after.consume()
        after = sentence.get_next(after)
    is_attached = not after.starts_clause and set(after.lead) <= {"in", "of", "a", "the"}
    counted = get_tag_subject(after) if is_attached and number.unit is None else None
    if counted is None and number.unit is None and not accepts_number(before, number):
        # "Bounced more than 3 times" counts the rows of the subject before the number.
        is_repeated = sentence.has_word("times", "twice", "once") or not accepts_number(
            after, number
        )
        if is_repeated and number.value == int(number.value) and number.value < 1000:
            counted, after = get_tag_subject(before), before
    if accepts_number(after, number) and is_attached:
        condition.field_name = after.consume().name
    elif counted and not (accepts_number(before, number) and number.value != int(number.value)):
        condition.field_name = MEASURE
        if counted.count_field and not is_grouped(sentence, after):
            condition.field_name = counted.count_field
            after.consume()
            sentence.consume_terms(
                *([SubjectTerm("payments")] if counted.name == "returns" else [])
            )
    elif accepts_number(before, number):
        condition.field_name = before.consume().name
        aggregation = sentence.get_previous(before)
        if isinstance(aggregation.term, AggregationTerm) and not is_grouped(sentence, before):
            aggregation.consume()
        before = sentence.get_previous(before)
    elif number.unit == NumberUnit.DURATION:
        fields = [item for item in sentence.tags if accepts_number(item, number)]
        condition.field_name = fields[0].consume().name if fields else None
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
    read_limits(draft)
    sentence = draft.sentence
    return [
        read_condition(sentence, tag) for tag in sentence.find_all(NumberTerm) if not tag.is_used
    ]


def select_default_field(draft: Draft, condition: Condition) -> str | None:
    """Choose the field of a number that has none beside it, by the number's unit."""
    number, entity = condition.numbers[-1], draft.subject.entity
    if number.unit == NumberUnit.MONEY:
        return AMOUNT
    if number.unit == NumberUnit.PERCENT:
        return {Entity.FUNDING: "percent_paid", Entity.SYNDICATION: "share"}.get(entity)
    if number.unit == NumberUnit.DURATION:
        if draft.sentence.has_word("older", "newer", "ago"):
            return "age"
        is_term = entity in (Entity.OFFER, Entity.FUNDING) and not draft.sentence.has_word(
            "for", "out", "outstanding", "open"
        )
        return "term_days" if is_term else "waiting_days"
    is_factor = number.unit is None and 1 < number.value < 2
    return "factor_rate" if is_factor else None


def convert_number(number: NumberTerm, field_name: str) -> str:
    value = number.value
    if number.unit == NumberUnit.DURATION:
        days_per_unit = BANKING_DAYS_PER_UNIT if field_name == "term_days" else DAYS_PER_UNIT
        if number.duration_unit not in days_per_unit:
            raise UnreadableError(number.duration_unit)
        value *= days_per_unit[number.duration_unit]
    return f"{round(value, 4).normalize():f}" if value < 10**15 else "invalid"


def apply_condition(draft: Draft, condition: Condition) -> None:
    sentence = draft.sentence
    name = condition.field_name or select_default_field(draft, condition)
    is_group_total = name is not None and name != MEASURE and is_grouped(sentence, condition.tag)
    if is_group_total and name:
        # "Brokers with deals over 100k" filters deals, and "with over 1m funded" their totals.
        field = find_field(draft.subject.entity, draft.resolve_field_name(name))
        noun = sentence.get_neighbor(condition.tag, -2)
        is_row_noun = isinstance(noun.term, SubjectTerm) and not noun.is_participle
        is_group_total = not is_row_noun and (field is None or field.type != FieldType.DAYS)
    if name is None:
        raise UnreadableError(sentence.quote_tag(condition.tag))
    name = draft.resolve_field_name(name)
    operator = condition.operator
    if operator is None:
        if condition.tag.follows_word("about", "around", "roughly", "approximately", "like"):
            raise UnreadableError(f"about {sentence.quote_tag(condition.tag)}")
        operator = Operator.AT_LEAST if name in THRESHOLD_FIELDS else Operator.IN
    if condition.is_negated:
        if operator not in OPPOSITE_OPERATORS:
            raise UnreadableError("not between")
        operator = OPPOSITE_OPERATORS[operator]
    values = tuple(convert_number(number, name) for number in condition.numbers)
    if name == MEASURE or is_group_total:
        if draft.measure_filter:
            raise UnreadableError(sentence.quote_tag(condition.tag))
        draft.measure_filter = Filter(field=name, operator=operator, values=values)
        return
    draft.add_filter(Filter(field=name, operator=operator, values=values), condition.tag)
    # Neither "50% paid in" nor "under 10k left" means a deal that is paid off.
    value, is_minimum = (
        condition.numbers[0].value,
        operator in (Operator.AT_LEAST, Operator.GREATER),
    )
    is_nearly_paid = name == "percent_paid" and is_minimum and value < 100
    is_nearly_paid |= (
        name == "balance" and operator in (Operator.LESS, Operator.AT_MOST) and value > 0
    )
    if is_nearly_paid and draft.subject.entity == Entity.FUNDING:
        draft.add_filter(Filter(field="is_active"), condition.tag)
