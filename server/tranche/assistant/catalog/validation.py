"""Checks a query against the catalog and the user's permissions, before any SQL is built."""

import re
from collections.abc import Iterator
from datetime import date
from uuid import UUID

from tranche.assistant.catalog.definitions import (
    DATE_TYPES,
    DIMENSION_TYPES,
    NUMERIC_TYPES,
    Entity,
    Field,
    FieldType,
    Subject,
)
from tranche.assistant.catalog.registry import (
    ENTITY_PERMISSIONS,
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_field,
)
from tranche.assistant.dates import DateUnit
from tranche.assistant.query import Aggregation, Filter, Measure, Operator, Query, QueryType
from tranche.core.permissions import Permission

DATE_UNITS = frozenset(unit.value for unit in DateUnit)
MEMBERSHIP_OPERATORS = (Operator.IN, Operator.NOT_IN)
NAME_FIELDS_BY_TYPE = {QueryType.DEAL_SUMMARY: "merchant", QueryType.BROKER_SCORECARD: "broker"}
NUMBER_PATTERN = re.compile(r"-?\d{1,15}(\.\d{1,8})?")
RETURN_CODE_PATTERN = re.compile(r"R\d\d")


class InvalidQueryError(ValueError):
    """The query combines catalog entries in a way that has no meaning."""


def require_condition(condition: object, message: str) -> None:
    if not condition:
        raise InvalidQueryError(message)


def get_subject(name: str) -> Subject:
    require_condition(name in SUBJECTS, f"Unknown subject {name!r}.")
    return SUBJECTS[name]


def get_row_field(subject: Subject, name: str) -> Field:
    field = find_field(subject.entity, name)
    if field is None:
        raise InvalidQueryError(f"The subject {subject.name} has no field {name!r}.")
    return field


def list_subjects(query: Query) -> list[Subject]:
    names = [measure.subject for measure in query.measures] or [query.subject]
    return [get_subject(name) for name in dict.fromkeys(names)]


def iterate_fields(query: Query) -> Iterator[Field]:
    """Yield each field that the query names, as each of its subjects resolves it."""
    names = [item.field for item in (*query.filters, *query.share_filters)]
    names += [*query.columns, query.group_by or "", (query.order and query.order.field) or ""]
    for subject in list_subjects(query):
        measured = [item.field or "" for item in query.measures if item.subject == subject.name]
        for name in (*measured, *names):
            if name in PRIMARY_FIELDS:
                yield get_field(subject.entity, name)


def list_entities(query: Query) -> set[Entity]:
    subject_entities = {subject.entity for subject in list_subjects(query)}
    return subject_entities | {field.entity for field in iterate_fields(query)}


def reads_offers(query: Query) -> bool:
    names = {field.name for field in iterate_fields(query)}
    return Entity.OFFER in list_entities(query) or bool(names & {"has_offers", "offer_count"})


def list_required_permissions(query: Query) -> frozenset[Permission]:
    entities = list_entities(query)
    permissions = {ENTITY_PERMISSIONS[item] for item in entities if item in ENTITY_PERMISSIONS}
    if query.group_by == "syndicator":
        permissions.add(Permission.ACCESS_FUNDING)
    for item in (*query.filters, *query.share_filters):
        if item.field == "offer_status" and item.operator == Operator.IN and "draft" in item.values:
            permissions.add(Permission.UNDERWRITE)
    return frozenset(permissions)


def is_valid_value(field: Field, value: str) -> bool:
    if field.type in NUMERIC_TYPES:
        return NUMBER_PATTERN.fullmatch(value) is not None
    if field.type == FieldType.FLAG:
        return value in ("true", "false")
    if field.type == FieldType.CHOICE:
        is_return_code = field.name == "return_code" and RETURN_CODE_PATTERN.fullmatch(value)
        return value in field.choices or bool(is_return_code)
    try:
        if field.type in DATE_TYPES:
            return 1970 <= date.fromisoformat(value).year < 2200
        if field.type == FieldType.ID:
            UUID(value)
    except ValueError:
        return False
    return field.type != FieldType.RATE


def validate_filter(field: Field, item: Filter) -> None:
    is_valid = all(is_valid_value(field, value) for value in item.values)
    require_condition(is_valid, f"The filter on {item.field} has an invalid value: {item.values}.")
    if item.operator == Operator.CONTAINS:
        is_supported = field.type == FieldType.TEXT or field.name == "merchant"
    elif item.operator in MEMBERSHIP_OPERATORS:
        is_supported = field.type not in DATE_TYPES
        is_supported &= field.type != FieldType.FLAG or item.operator == Operator.IN
        is_supported &= field.type != FieldType.FLAG or len(item.values) == 1
    else:
        is_supported = field.type in NUMERIC_TYPES | DATE_TYPES
        is_supported &= len(item.values) == (2 if item.operator == Operator.BETWEEN else 1)
    require_condition(
        is_supported, f"{item.operator} does not apply to {item.field} and {item.values}."
    )


def validate_measure(measure: Measure) -> None:
    subject = get_subject(measure.subject)
    if measure.field is None:
        require_condition(
            measure.aggregation == Aggregation.COUNT, f"{measure.aggregation} needs a field."
        )
        return
    field = get_row_field(subject, measure.field)
    if measure.aggregation == Aggregation.COUNT:
        is_valid = field.type in DIMENSION_TYPES or field.type == FieldType.ID
    elif field.type == FieldType.RATE:
        is_valid = measure.aggregation == Aggregation.AVERAGE
        is_valid &= subject.name == (field.subject or subject.name)
    elif measure.aggregation == Aggregation.SUM:
        is_valid = field.type in (FieldType.MONEY, FieldType.COUNT)
    else:
        is_valid = field.type in NUMERIC_TYPES
    require_condition(
        is_valid, f"{measure.aggregation} of {field.name} does not apply to {subject.name}."
    )
    # A deal's own amount would be added once for each of its offers or payments.
    is_repeated = field.entity != subject.entity and subject.entity != Entity.FUNDING
    require_condition(
        not is_repeated or measure.aggregation == Aggregation.COUNT,
        f"{field.name} repeats across the rows of {subject.name}.",
    )


def validate_subject(query: Query, subject: Subject) -> None:
    for item in (*query.filters, *query.share_filters):
        require_condition(item.field in PRIMARY_FIELDS, f"Unknown field {item.field!r}.")
        validate_filter(get_field(subject.entity, item.field), item)
    if query.period or query.comparison or query.group_by in DATE_UNITS:
        require_condition(subject.time_field, f"The subject {subject.name} has no date.")
    if query.group_by and query.group_by not in DATE_UNITS:
        group_type = get_row_field(subject, query.group_by).type
        is_dimension = group_type in DIMENSION_TYPES or group_type == FieldType.COUNT
        is_dimension |= query.group_by in ("term_days", "factor_rate")
        require_condition(is_dimension, f"group_by {query.group_by} is not a dimension.")
    for name in (*query.columns, *([query.order.field] if query.order else [])):
        if name is not None:
            is_shown = get_row_field(subject, name).type not in (FieldType.RATE, FieldType.ID)
            require_condition(is_shown, f"{name} has no value for one row.")


def validate_shape(query: Query) -> None:
    is_aggregate = query.type == QueryType.AGGREGATE
    require_condition(
        bool(query.measures) == is_aggregate, "An aggregate, and no other type, has measures."
    )
    aggregate_parts = (query.group_by, query.share_filters, query.measure_filter, query.comparison)
    require_condition(
        is_aggregate or not any(aggregate_parts), f"A {query.type} is not grouped or compared."
    )
    require_condition(query.type == QueryType.LIST or not query.columns, "Only a list has columns.")
    require_condition(
        (query.terms is None) != (query.type == QueryType.OFFER_WHAT_IF), "Unexpected terms."
    )
    require_condition(query.period or not query.comparison, "A comparison needs a period.")
    require_condition(
        not (query.comparison and query.group_by in DATE_UNITS), "A trend has no comparison."
    )
    if is_aggregate:
        require_condition(
            query.subject in {item.subject for item in query.measures}, "Unmeasured subject."
        )
        require_condition(
            not (query.order and query.order.field), "An aggregate sorts by its first measure."
        )
        require_condition(
            query.group_by or not (query.limit or query.order), "One row has no order."
        )
    require_condition(
        not query.offset or (query.order and query.limit == 1), "An offset selects one rank."
    )
    if query.measure_filter:
        require_condition(query.group_by, "measure_filter needs group_by.")
        validate_filter(PRIMARY_FIELDS["amount_requested"], query.measure_filter)
        require_condition(not query.measure_filter.is_negated, "measure_filter cannot be negated.")
    if query.has_group_shares:
        require_condition(
            query.group_by and not query.share_filters, "has_group_shares needs group_by."
        )
        first = query.measures[0]
        is_row_count = first.aggregation == Aggregation.COUNT and first.field is None
        require_condition(
            is_row_count or first.aggregation == Aggregation.SUM, "A share needs a total."
        )
    if query.share_filters:
        is_additive = query.measures[0].aggregation in (Aggregation.COUNT, Aggregation.SUM)
        require_condition(
            is_additive and len(query.measures) == 1, "A share needs one count or sum."
        )
    for period in (query.period, query.comparison):
        if period and period.start and period.end:
            require_condition(period.start <= period.end, f"The period ends before {period.start}.")
    if query.type not in (QueryType.AGGREGATE, QueryType.LIST):
        name_field = NAME_FIELDS_BY_TYPE.get(query.type, "merchant")
        shapes = [(item.field, item.has_single_value) for item in query.filters]
        is_optional = query.type == QueryType.OFFER_WHAT_IF and not shapes
        require_condition(is_optional or shapes == [(name_field, True)], f"Name one {name_field}.")
        require_condition(
            query.type == QueryType.BROKER_SCORECARD or not query.period, "Unexpected period."
        )


def validate_query(query: Query) -> None:
    """Raise InvalidQueryError unless every part of `query` affects what it returns."""
    validate_shape(query)
    for measure in query.measures:
        validate_measure(measure)
    for subject in list_subjects(query):
        validate_subject(query, subject)
