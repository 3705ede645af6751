"""Turns each numeric condition into a filter, once the subject is known."""

from decimal import Decimal

from tranche.assistant.catalog.definitions import Entity, FieldType
from tranche.assistant.catalog.registry import find_field
from tranche.assistant.language.terms import (
    Cue,
    NumberTerm,
    NumberUnit,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import AMOUNT, OPEN
from tranche.assistant.planning.conditions import DAYS_PER_UNIT, MEASURE, Condition, is_grouped
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.query import Filter, Operator

BANKING_DAYS_PER_UNIT: dict[str, Decimal | int] = {"day": 1, "week": 5, "month": 21, "year": 252}
OPPOSITE_OPERATORS = {
    Operator.GREATER: Operator.AT_MOST,
    Operator.AT_LEAST: Operator.LESS,
    Operator.LESS: Operator.AT_LEAST,
    Operator.AT_MOST: Operator.GREATER,
    Operator.IN: Operator.NOT_IN,
    Operator.NOT_IN: Operator.IN,
}
# "Missed 3 in a row" and "50% paid in" name a threshold that has been reached.
THRESHOLD_FIELDS = frozenset(
    {
        "consecutive_returns",
        "percent_paid",
        "waiting_days",
        "idle_days",
        "age",
        "arrears",
        "payments_behind",
    }
)


def select_default_field(draft: Draft, condition: Condition) -> str | None:
    """Choose the field of a number that has none beside it, by the number's unit."""
    number, entity = condition.numbers[-1], draft.subject.entity
    if number.unit == NumberUnit.MONEY:
        figure = draft.find_previous_figure()
        is_same_figure = (
            figure
            and figure.name in ("arrears", "balance")
            and not draft.sentence.has_type(SubjectTerm)
        )
        return figure.name if figure and is_same_figure else AMOUNT
    if number.unit == NumberUnit.PERCENT:
        return {Entity.FUNDING: "percent_paid", Entity.SYNDICATION: "share"}.get(entity)
    if number.unit == NumberUnit.DURATION:
        if draft.sentence.has_word("older", "newer", "ago"):
            return "age"
        is_term = entity in (Entity.OFFER, Entity.FUNDING) and not draft.sentence.has_word(
            "for", "out", "outstanding", "open"
        )
        is_lateness = draft.sentence.find_fields("arrears", "is_in_returns")
        if condition.tag.follows_word("since", "in") or is_lateness:
            return None
        if is_term or entity not in (Entity.DEAL, Entity.OFFER, Entity.THREAD):
            return "term_days" if is_term else None
        return "waiting_days"
    return None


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
        is_inferred = condition.field_name is None and name in ("waiting_days", "age")
        if is_inferred and not (condition.tag.follows_word("for") or sentence.has_type(ValueTerm)):
            raise UnreadableError(sentence.quote_tag(condition.tag))
        operator = Operator.AT_LEAST if name in THRESHOLD_FIELDS else Operator.IN
    is_negated = condition.is_negated and operator not in OPPOSITE_OPERATORS
    operator = OPPOSITE_OPERATORS.get(operator, operator) if condition.is_negated else operator
    values = tuple(convert_number(number, name) for number in condition.numbers)
    item = Filter(field=name, operator=operator, values=values, is_negated=is_negated)
    if name == MEASURE or is_group_total:
        if draft.measure_filter:
            raise UnreadableError(sentence.quote_tag(condition.tag))
        draft.measure_filter = item
        return
    draft.add_filter(item, condition.tag)
    has_status = sentence.has_type(ValueTerm) or sentence.has_cue(Cue.PIPELINE)
    has_status |= bool(draft.get_inherited_query() or draft.find_name("merchant"))
    if name == "waiting_days" and draft.subject.name == "deals" and not has_status:
        sentence.insert_term(condition.tag, OPEN)
    # Neither "50% paid in" nor "under 10k left" means a deal that is paid off.
    value, is_minimum = (
        condition.numbers[0].value,
        operator in (Operator.AT_LEAST, Operator.GREATER),
    )
    is_nearly_paid = name == "percent_paid" and is_minimum and value < 100
    is_nearly_paid |= (
        name == "balance" and operator in (Operator.LESS, Operator.AT_MOST) and value > 0
    )
    if name == "arrears" and operator in (Operator.LESS, Operator.AT_MOST) and value > 0:
        draft.add_filter(
            Filter(field=name, operator=Operator.GREATER, values=("0",)), condition.tag
        )
    if is_nearly_paid and draft.subject.entity == Entity.FUNDING:
        draft.add_filter(Filter(field="is_active"), condition.tag)
