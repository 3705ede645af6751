"""Words the rows that a query selects."""

from decimal import Decimal

from tranche.assistant.answers import ColumnType
from tranche.assistant.catalog.deal_fields import OPEN_STATUSES
from tranche.assistant.catalog.definitions import (
    DATE_TYPES,
    NUMERIC_TYPES,
    Entity,
    Field,
    FieldType,
    Subject,
)
from tranche.assistant.catalog.registry import (
    DEFAULT_SUBJECTS,
    SUBJECTS,
    find_field,
    get_field,
)
from tranche.assistant.execution.rows import convert_to_period
from tranche.assistant.query import Filter, Operator, Query
from tranche.assistant.wording.formats import (
    format_period,
    format_value,
    get_column_type,
    get_display_value,
    get_singular,
    join_words,
    lower_first,
)

OPERATOR_WORDS = {
    Operator.IN: "exactly",
    Operator.NOT_IN: "other than",
    Operator.GREATER: "over",
    Operator.AT_LEAST: "at least",
    Operator.LESS: "under",
    Operator.AT_MOST: "at most",
    Operator.BETWEEN: "between",
}
ZERO_WORDS = {Operator.IN: "no", Operator.AT_MOST: "no", Operator.GREATER: "any"}
STATE_FIELDS = ("status", "offer_status", "payment_status", "frequency")
PREPOSITIONS = {
    "merchant": "for",
    "broker": "from",
    "assignee": "assigned to",
    "funder": "with",
    "syndicator": "with syndicator",
    "return_code": "with code",
    "document_kind": "of kind",
}


def describe_comparison(item: Filter, column_type: ColumnType) -> str:
    values = [format_value(Decimal(value), column_type) for value in item.values]
    if Decimal(item.values[0]) == 0 and item.operator in ZERO_WORDS:
        return ZERO_WORDS[item.operator]
    conjunction = "and" if item.operator == Operator.BETWEEN else "or"
    return f"{OPERATOR_WORDS[item.operator]} {join_words(values, conjunction)}"


def describe_threshold(field: Field, item: Filter) -> str:
    """ "Over 5 NSFs", "over $50,000 requested" or "factor rate over 1.40"."""
    label, comparison = lower_first(field.label), describe_comparison(item, get_column_type(field))
    if field.type == FieldType.COUNT or label.startswith("days"):
        return f"{comparison} {get_singular(label) if item.values == ('1',) else label}"
    if label.endswith(("ed", "paid")):
        return f"{'nothing' if comparison == 'no' else comparison} {label}"
    return f"{comparison} {label}" if comparison in ZERO_WORDS.values() else f"{label} {comparison}"


def describe_filter(entity: Entity, item: Filter) -> str:
    field = get_field(entity, item.field)
    label = lower_first(field.label)
    if item.is_negated:
        positive = describe_filter(entity, item.model_copy(update={"is_negated": False}))
        return f"other than those {positive}"
    if field.type in DATE_TYPES and find_field(entity, field.name) is None:
        noun = DEFAULT_SUBJECTS[field.entity].singular
        article = "an" if noun[0] in "aeiou" else "a"
        return f"with {article} {noun} {label} {format_period(convert_to_period(item))}"
    if field.type == FieldType.FLAG:
        return field.label if item.values == ("true",) else field.negated_label
    if field.type == FieldType.ID:
        return "among the deals listed above"
    if field.type in DATE_TYPES:
        return f"{label} {format_period(convert_to_period(item))}"
    if field.type in NUMERIC_TYPES:
        is_related_offer = field.entity == Entity.OFFER and find_field(entity, field.name) is None
        return (
            f"with {'an offer with ' if is_related_offer else ''}{describe_threshold(field, item)}"
        )
    if item.operator == Operator.CONTAINS:
        quoted = join_words([f"“{value}”" for value in item.values], "or")
        return (
            f"whose {label} mentions {quoted}"
            if field.type == FieldType.TEXT
            else f"with {quoted} in the name"
        )
    values = join_words([str(get_display_value(field, value)) for value in item.values], "or")
    is_negated = item.operator == Operator.NOT_IN
    if field.name == "offer_status" and find_field(entity, field.name) is None:
        return f"with {'no' if is_negated else 'an'} offer that is {values.lower()}"
    if field.name == "offer_status" and item.values == ("draft",):
        return f"that are {'not ' if is_negated else ''}in draft"
    if field.name == "status" and item.values == ("contracts_out",):
        return f"with{'out' if is_negated else ''} contracts out"
    if field.name in STATE_FIELDS:
        is_open = list(item.values) == OPEN_STATUSES
        state = "open (new through contracts out)" if is_open else values.lower()
        return f"that are {'not ' if is_negated else ''}{state}"
    return f"{'not ' if is_negated else ''}{PREPOSITIONS.get(field.name, label)} {values}"


def describe_filters(entity: Entity, filters: tuple[Filter, ...]) -> str:
    required = sorted(
        (item for item in filters if not item.is_alternative), key=lambda item: item.is_negated
    )
    phrases = [describe_filter(entity, item) for item in required]
    if alternatives := [describe_filter(entity, item) for item in filters if item.is_alternative]:
        phrases.append(" or ".join(alternatives))
    return ", ".join(phrases)


def describe_rows(query: Query, subject: Subject, count: str | None = None) -> str:
    """Return a phrase such as "12 deals from Summit ISO, received Jan 1–10, 2027"."""
    actors = tuple(
        item
        for item in query.filters
        if item.field == subject.actor_field
        and item.operator == Operator.IN
        and not item.is_alternative
    )
    named = subject
    if (query.period or actors) and subject.entity in (Entity.DEAL, Entity.FUNDING, Entity.PAYMENT):
        # The event's label says the rest: "deals funded in May", not "funded deals funded in May".
        named = SUBJECTS["payments" if subject.entity == Entity.PAYMENT else "deals"]
    is_one = count is not None and count.strip("*") == "1"
    filters = describe_filters(
        subject.entity, tuple(item for item in query.filters if item not in actors)
    )
    if is_one:
        filters = filters.replace("that are ", "that is ").replace("that need ", "that needs ")
    text = " ".join(filter(None, (count, named.singular if is_one else named.plural, filters)))
    event = [f"by {join_words(item.values, 'or')}" for item in actors]
    if periods := [format_period(period) for period in (query.period, query.comparison) if period]:
        event.insert(0, " and ".join(periods))
    return (
        f"{text}{',' if filters else ''} {subject.time_label} {' '.join(event)}" if event else text
    )
