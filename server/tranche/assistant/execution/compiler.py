"""Compiles a validated query to SQL."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    TIMESTAMP,
    ColumnElement,
    Date,
    Numeric,
    and_,
    cast,
    func,
    literal,
    literal_column,
    null,
    select,
    union_all,
)

from tranche.assistant.catalog.definitions import (
    Entity,
    Field,
    FieldType,
    Scope,
    Subject,
)
from tranche.assistant.catalog.registry import SUBJECTS, get_field, get_weight_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.execution.layout import get_row_order, list_column_fields
from tranche.assistant.execution.rows import (
    MODELS,
    AnySelect,
    bind_numbers,
    compare_values,
    match_filters,
    select_subject,
)
from tranche.assistant.query import Aggregation, Measure, Period, Query
from tranche.brokers.models import Broker
from tranche.deals.models import Deal

SQL_FUNCTIONS: dict[Aggregation, Any] = {
    Aggregation.SUM: func.sum,
    Aggregation.AVERAGE: func.avg,
    Aggregation.MINIMUM: func.min,
    Aggregation.MAXIMUM: func.max,
}
FIGURES = ("value", "part", "base")


@dataclass(frozen=True, slots=True)
class Series:
    """One column of an aggregate."""

    measure: Measure
    period: Period | None


def list_series(query: Query) -> list[Series]:
    periods = [query.period, query.comparison] if query.comparison else [query.period]
    return [Series(measure, period) for measure in query.measures for period in periods]


def build_value(field: Field, scope: Scope) -> ColumnElement[Any]:
    """A time is shown, and grouped, by its date in the workspace's time zone."""
    expression = field.build_expression(scope)
    if field.type == FieldType.TIME:
        return cast(func.timezone(scope.time_zone.key, expression), Date)
    return expression


def compile_list(query: Query, scope: Scope, row_count: int) -> AnySelect:
    """Select the deal's id and merchant, and then each of `list_column_fields`."""
    subject = SUBJECTS[query.subject]
    values = [build_value(field, scope).label(None) for field in list_column_fields(query)]
    order_field, descending = get_row_order(query)
    key = order_field.build_expression(scope)
    statement = select_subject(
        subject, query, query.period, scope, Deal.id, Deal.merchant_name, *values
    )
    if query.order and query.limit:
        statement = statement.where(key.is_not(None))
    primary_key = MODELS[subject.entity].__mapper__.primary_key[1:]
    ordering = key.desc().nulls_last() if descending else key.asc()
    return statement.order_by(ordering, *primary_key).offset(query.offset or None).limit(row_count)


def build_aggregate(measure: Measure, scope: Scope) -> Any:
    if measure.field is None:
        return func.count()
    entity = SUBJECTS[measure.subject].entity
    field = get_field(entity, measure.field)
    value = field.build_expression(scope)
    if measure.aggregation == Aggregation.WEIGHTED_AVERAGE:
        weight = get_weight_field(entity, field).build_expression(scope)
        return func.sum(value * weight) / func.nullif(
            func.sum(weight).filter(value.is_not(None)), 0
        )
    if measure.aggregation == Aggregation.COUNT:
        return func.count(value.distinct())
    if measure.aggregation == Aggregation.MEDIAN:
        return func.percentile_cont(0.5).within_group(value)
    return SQL_FUNCTIONS[measure.aggregation](value)


def build_figures(query: Query, measure: Measure, scope: Scope) -> list[ColumnElement[Any]]:
    """Return a value and its row count, or the part and base of a percentage."""
    entity = SUBJECTS[measure.subject].entity
    field = get_field(entity, measure.field) if measure.field else None
    if field and field.type == FieldType.RATE:
        base, condition = func.count(), field.build_expression(scope)
    elif query.share_filters:
        base = build_aggregate(measure, scope)
        condition = and_(*match_filters(entity, query.share_filters, scope))
    else:
        is_average = field is not None and measure.aggregation != Aggregation.COUNT
        row_count = (
            func.count(field.build_expression(scope)) if field and is_average else func.count()
        )
        return [build_aggregate(measure, scope), null(), row_count]
    return [null(), func.coalesce(base.filter(condition), 0), base]


def build_group_key(subject: Subject, group_by: str, scope: Scope) -> ColumnElement[Any]:
    if group_by not in DATE_UNITS:
        return get_field(subject.entity, group_by).build_expression(scope)
    day = build_value(get_field(subject.entity, subject.time_field or ""), scope)
    return cast(func.date_trunc(group_by, cast(day, TIMESTAMP)), Date)


def select_series(query: Query, index: int, scope: Scope, group_by: str | None) -> AnySelect:
    series = list_series(query)[index]
    subject = SUBJECTS[series.measure.subject]
    figures = build_figures(query, series.measure, scope)
    key = build_group_key(subject, group_by, scope) if group_by else null()
    columns = [
        key.label("group_key"),
        literal(index).label("series"),
        *(cast(item, Numeric()).label(name) for item, name in zip(figures, FIGURES, strict=True)),
    ]
    statement = select_subject(subject, query, series.period, scope, *columns)
    return statement.group_by(literal_column("group_key")) if group_by else statement


def select_empty_broker_groups(query: Query, scope: Scope) -> list[AnySelect]:
    """Give a row to a broker with nothing to count, where the question could be about those."""
    is_ascending = query.order is not None and not query.order.descending
    has_zero = query.measures[0].aggregation in (Aggregation.COUNT, Aggregation.SUM)
    filters = [item for item in query.filters if item.field == "broker" and not item.is_alternative]
    is_unfiltered = query.subject == "deals" and not (query.filters or query.period)
    is_relevant = is_ascending or query.measure_filter or filters or is_unfiltered
    if query.group_by != "broker" or not has_zero or not is_relevant or query.share_filters:
        return []
    empty_figures = (cast(null(), Numeric()) for _ in FIGURES)
    statement = select(Broker.name, literal(-1), *empty_figures)
    return [statement.where(*match_filters(Entity.DEAL, filters, scope))]


def compile_aggregate(
    query: Query, scope: Scope, group_by: str | None, row_count: int
) -> AnySelect:
    """Select the group's key, the number of groups, and the three FIGURES of each series."""
    series = list_series(query)
    branches = [select_series(query, index, scope, group_by) for index in range(len(series))]
    rows = union_all(
        *branches, *(select_empty_broker_groups(query, scope) if group_by else [])
    ).subquery()
    figures: list[ColumnElement[Any]] = []
    for index, item in enumerate(series):
        stated, part, base = (
            func.max(rows.c[name]).filter(rows.c.series == index) for name in FIGURES
        )
        value = func.coalesce(stated, part * 100 / func.nullif(base, 0))
        is_total = item.measure.aggregation in (Aggregation.COUNT, Aggregation.SUM)
        is_total &= not query.share_filters
        figures += [func.coalesce(value, 0) if is_total else value, part, func.coalesce(base, 0)]
    if group_by is None:
        return select(null(), literal(1), *figures)
    statement = select(rows.c.group_key, func.count().over(), *figures).group_by(rows.c.group_key)
    if item_filter := query.measure_filter:
        numbers = bind_numbers(item_filter.values)
        statement = statement.having(compare_values(figures[0], item_filter.operator, numbers))
    if group_by in DATE_UNITS and not query.order:
        return statement.order_by(rows.c.group_key.desc()).limit(row_count)
    is_ascending = query.order is not None and not query.order.descending
    ordering = figures[0].asc() if is_ascending else figures[0].desc().nulls_last()
    statement = statement.order_by(ordering, figures[2].desc(), rows.c.group_key)
    return statement.offset(query.offset or None).limit(row_count)
