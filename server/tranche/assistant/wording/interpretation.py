"""Says how a question was read: its rows, dates, figures and definitions."""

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
from tranche.assistant.catalog.registry import SUBJECTS, find_field, get_field, get_weight_field
from tranche.assistant.catalog.validation import (
    DATE_UNITS,
    iterate_fields,
    list_subjects,
    reads_offers,
)
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.execution.rows import convert_to_period
from tranche.assistant.query import Aggregation, Filter, Measure, Operator, Query, QueryType
from tranche.assistant.wording.formats import (
    capitalize_first,
    format_period,
    format_rank,
    format_value,
    get_column_type,
    get_display_value,
    join_words,
    lower_first,
)
from tranche.core.permissions import Permission
from tranche.underwriting.averages import AVERAGE_MONTH_COUNT
from tranche.underwriting.risk_flags import RECENT_MONTH_COUNT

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
AGGREGATION_WORDS = {
    Aggregation.SUM: "Total",
    Aggregation.AVERAGE: "Average",
    Aggregation.WEIGHTED_AVERAGE: "Weighted average",
    Aggregation.MEDIAN: "Median",
    Aggregation.MINIMUM: "Lowest",
    Aggregation.MAXIMUM: "Highest",
}


def describe_comparison(item: Filter, column_type: ColumnType) -> str:
    values = [format_value(Decimal(value), column_type) for value in item.values]
    if Decimal(item.values[0]) == 0 and item.operator in ZERO_WORDS:
        return ZERO_WORDS[item.operator]
    conjunction = "and" if item.operator == Operator.BETWEEN else "or"
    return f"{OPERATOR_WORDS[item.operator]} {join_words(values, conjunction)}"


def describe_filter(entity: Entity, item: Filter) -> str:
    field = get_field(entity, item.field)
    label = lower_first(field.label)
    if field.type == FieldType.FLAG:
        return field.label if item.values == ("true",) else field.negated_label
    if field.type == FieldType.ID:
        return "among the deals listed above"
    if field.type in DATE_TYPES:
        return f"{label} {format_period(convert_to_period(item))}"
    if field.type in NUMERIC_TYPES:
        return f"with {describe_comparison(item, get_column_type(field))} {label}"
    if item.operator == Operator.CONTAINS:
        quoted = join_words([f"“{value}”" for value in item.values], "or")
        return f"whose {label} mentions {quoted}"
    values = join_words([str(get_display_value(field, value)) for value in item.values], "or")
    is_negated = item.operator == Operator.NOT_IN
    if field.name == "offer_status" and find_field(entity, field.name) is None:
        return f"with {'no' if is_negated else 'an'} offer that is {values.lower()}"
    if field.name in STATE_FIELDS:
        is_open = list(item.values) == OPEN_STATUSES
        state = "open (new through contracts out)" if is_open else values.lower()
        return f"that are {'not ' if is_negated else ''}{state}"
    return f"{'not ' if is_negated else ''}{PREPOSITIONS.get(field.name, label)} {values}"


def describe_filters(entity: Entity, filters: tuple[Filter, ...]) -> str:
    phrases = [describe_filter(entity, item) for item in filters if not item.is_alternative]
    if alternatives := [describe_filter(entity, item) for item in filters if item.is_alternative]:
        phrases.append(f"either {' or '.join(alternatives)}")
    return ", ".join(phrases)


def describe_rows(query: Query, subject: Subject, count: str | None = None) -> str:
    """Return a phrase such as "12 deals from Summit ISO, received Jan 1–10, 2027"."""
    named = subject
    if query.period and subject.entity in (Entity.DEAL, Entity.FUNDING, Entity.PAYMENT):
        # The date's label says the rest: "deals funded in May", not "funded deals funded in May".
        named = SUBJECTS["payments" if subject.entity == Entity.PAYMENT else "deals"]
    is_one = count is not None and count.strip("*") == "1"
    filters = describe_filters(subject.entity, query.filters)
    if is_one:
        filters = filters.replace("that are ", "that is ").replace("that need ", "that needs ")
    text = " ".join(filter(None, (count, named.singular if is_one else named.plural, filters)))
    if query.period is None:
        return text
    periods = [format_period(period) for period in (query.period, query.comparison) if period]
    return f"{text}{',' if filters else ''} {subject.time_label} {' and '.join(periods)}"


def get_measure_field(measure: Measure) -> Field | None:
    return get_field(SUBJECTS[measure.subject].entity, measure.field) if measure.field else None


def get_measure_type(query: Query, measure: Measure) -> ColumnType:
    field = get_measure_field(measure)
    if query.share_filters:
        return ColumnType.PERCENT
    is_count = field is None or measure.aggregation == Aggregation.COUNT
    return ColumnType.NUMBER if field is None or is_count else get_column_type(field)


def get_measure_label(measure: Measure) -> str:
    subject, field = SUBJECTS[measure.subject], get_measure_field(measure)
    if field is None:
        return capitalize_first(subject.plural)
    if measure.aggregation == Aggregation.COUNT:
        return (
            f"{field.label}s"
            if not field.label.endswith(("s", " by", " to"))
            else "Distinct values"
        )
    if field.type == FieldType.RATE or (field.weight and measure.aggregation == field.aggregation):
        return field.label
    label = lower_first(field.label.removeprefix("Avg "))
    if field.name == "payment_amount":
        label = {"collections": "collected", "returns": "returned"}.get(
            subject.name, "payment amount"
        )
    return f"{AGGREGATION_WORDS[measure.aggregation]} {label}"


def get_group_label(query: Query) -> str:
    name = query.group_by or ""
    if name in DATE_UNITS:
        return name.capitalize()
    return get_field(SUBJECTS[query.subject].entity, name).label


def describe_aggregate(query: Query) -> str:
    subjects = list_subjects(query)
    subject = SUBJECTS[query.subject]
    labels = join_words([lower_first(get_measure_label(measure)) for measure in query.measures])
    if query.share_filters:
        part = describe_filters(subject.entity, query.share_filters)
        basis = labels if query.measures[0].field else "number"
        text = f"Among {describe_rows(query, subject)}, the share {part}, by {basis}"
    elif len(subjects) > 1:
        text = f"{labels} {describe_filters(subject.entity, query.filters)}".strip()
        periods = [format_period(item) for item in (query.period, query.comparison) if item]
        text += f", each by its own date, {' and '.join(periods)}" if periods else ""
    elif query.measures[0].field and all(
        item.aggregation == Aggregation.COUNT for item in query.measures
    ):
        text = f"Number of different {labels} among {describe_rows(query, subject)}"
    elif query.measures == (Measure(subject=subject.name),):
        text = f"Number of {describe_rows(query, subject)}"
    else:
        labels = (
            labels.replace(subject.plural, "number", 1) if not query.measures[0].field else labels
        )
        text = f"{labels} of {describe_rows(query, subject)}"
    if query.group_by:
        text += f", by {lower_first(get_group_label(query))}".replace(
            "by approved by", "by approver"
        )
    if query.measure_filter:
        column_type = get_measure_type(query, query.measures[0])
        label = lower_first(get_measure_label(query.measures[0]))
        text += (
            f", keeping those with {describe_comparison(query.measure_filter, column_type)} {label}"
        )
    return text


def describe_order(query: Query) -> str:
    if query.order is None:
        return ""
    words = ("highest", "lowest")
    if query.order.field:
        field = get_field(SUBJECTS[query.subject].entity, query.order.field)
        words = ("latest", "earliest") if field.type in DATE_TYPES else words
        label = "" if field.type in DATE_TYPES else f" {lower_first(field.label)}"
    else:
        label = f" {lower_first(get_measure_label(query.measures[0]))}" if query.measures else ""
    extreme = f"{words[not query.order.descending]}{label}"
    return f", the {format_rank(query.offset)}{extreme}" if query.offset else f", {extreme} first"


def list_notes(query: Query, permissions: frozenset[Permission]) -> list[str]:
    subjects = list_subjects(query)
    notes = [field.note for field in iterate_fields(query)] + [item.note for item in subjects]
    for measure in query.measures:
        field = get_measure_field(measure)
        if field and measure.aggregation == Aggregation.WEIGHTED_AVERAGE and not field.weight:
            weight = get_weight_field(SUBJECTS[measure.subject].entity, field)
            notes.append(f"Weighted by {lower_first(weight.label)}.")
    if any(subject.entity == Entity.STATEMENT for subject in subjects):
        if query.statement_month_count:
            notes.append(f"Each deal’s latest {query.statement_month_count} complete statements.")
        elif query.type == QueryType.AGGREGATE:
            notes.append("A month to date counts only when you ask about this month alone.")
    if reads_offers(query) and not any(item.field == "offer_status" for item in query.filters):
        has_drafts = Permission.UNDERWRITE in permissions and query.subject != "issued_offers"
        notes.append("Draft offers are included." if has_drafts else "Draft offers are left out.")
    month_counts = {
        "average_month_count": query.statement_month_count or AVERAGE_MONTH_COUNT,
        "recent_month_count": query.statement_month_count or RECENT_MONTH_COUNT,
    }
    return [note.format(**month_counts) for note in dict.fromkeys(notes) if note]


def describe_query(query: Query, permissions: frozenset[Permission]) -> str:
    subject = SUBJECTS[query.subject]
    names = describe_filters(subject.entity, query.filters)
    if query.type == QueryType.DEAL_SUMMARY:
        return f"Summary of the latest deal {names}."
    if query.terms:
        terms = query.terms
        return (
            f"A possible offer of {format_value(terms.amount, ColumnType.MONEY)} at"
            f" {format_value(terms.factor_rate, ColumnType.FACTOR)} over {terms.term_days} banking"
            f" days, paid {terms.frequency}{f', {names}' if names else ''}. Nothing was saved."
        )
    if query.type == QueryType.BROKER_SCORECARD:
        text = f"Scorecard of deals {names}"
        text += f", {format_period(query.period)}" if query.period else ""
    elif query.type == QueryType.AGGREGATE:
        text = describe_aggregate(query)
    else:
        text = describe_rows(query, subject)
    is_dated = bool(query.period or get_single_value(query, "merchant"))
    is_dated = is_dated or any(
        get_field(subject.entity, item.field).type in DATE_TYPES for item in query.filters
    )
    text += "" if is_dated or (query.type == QueryType.LIST and not query.order) else ", all time"
    text += describe_order(query)
    return " ".join([f"{capitalize_first(text)}.", *list_notes(query, permissions)])
