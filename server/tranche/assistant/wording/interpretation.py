"""Says how a question was read: its rows, dates, figures and definitions."""

from tranche.assistant.answers import ColumnType
from tranche.assistant.catalog.definitions import (
    DATE_TYPES,
    Entity,
    Field,
    FieldType,
)
from tranche.assistant.catalog.registry import (
    SUBJECTS,
    get_field,
    get_weight_field,
)
from tranche.assistant.catalog.validation import (
    DATE_UNITS,
    iterate_fields,
    list_subjects,
    reads_offers,
)
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.query import Aggregation, Measure, Query, QueryType
from tranche.assistant.wording.formats import (
    capitalize_first,
    format_period,
    format_rank,
    format_value,
    get_column_type,
    get_field_noun,
    join_words,
    lower_first,
)
from tranche.assistant.wording.row_phrases import (
    describe_comparison,
    describe_filters,
    describe_rows,
)
from tranche.core.permissions import Permission
from tranche.underwriting.averages import AVERAGE_MONTH_COUNT
from tranche.underwriting.risk_flags import RECENT_MONTH_COUNT

AGGREGATION_WORDS = {
    Aggregation.SUM: "Total",
    Aggregation.AVERAGE: "Average",
    Aggregation.WEIGHTED_AVERAGE: "Weighted average",
    Aggregation.MEDIAN: "Median",
    Aggregation.MINIMUM: "Lowest",
    Aggregation.MAXIMUM: "Highest",
}


def get_measure_field(measure: Measure) -> Field | None:
    return get_field(SUBJECTS[measure.subject].entity, measure.field) if measure.field else None


def is_rate(measure: Measure) -> bool:
    field = get_measure_field(measure)
    return field is not None and field.type == FieldType.RATE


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
    label = (
        label
        if measure.aggregation == Aggregation.SUM
        else get_field_noun(field).removeprefix("avg ")
    )
    if field.name == "payment_amount":
        totals = (
            {"collections": "collected", "returns": "returned"}
            if measure.aggregation == Aggregation.SUM
            else {}
        )
        label = totals.get(subject.name, "payment amount")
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
        labels = join_words(
            [
                lower_first(get_measure_label(item))
                + (
                    f" of {SUBJECTS[item.subject].plural}"
                    if item.field and not is_rate(item)
                    else ""
                )
                for item in query.measures
            ]
        )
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
        labels = join_words(
            [
                lower_first(get_measure_label(item)) if item.field else "number"
                for item in query.measures
            ]
        )
        text = f"{labels} of {describe_rows(query, subject)}"
    if query.group_by:
        label = lower_first(get_group_label(query))
        text += f", by {'staff member' if label.endswith(' by') else label}"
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
        if field.type == FieldType.NAME:
            direction = "Z to A" if query.order.descending else "A to Z"
            return f", by {get_field_noun(field)} from {direction}"
        if field.name == "updated_at":
            return f", {'most' if query.order.descending else 'least'} recently updated first"
        words = ("latest", "earliest") if field.type in DATE_TYPES else words
        label = "" if field.type in DATE_TYPES else f" {get_field_noun(field)}"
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
        text = (
            f"A possible offer of {format_value(terms.amount, ColumnType.MONEY)} at"
            f" {format_value(terms.factor_rate, ColumnType.FACTOR)}"
        )
        if terms.term_days is not None:
            text += f" over {terms.term_days} banking days, paid {terms.frequency}"
        return f"{text}{f', {names}' if names else ''}. Nothing was saved."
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
