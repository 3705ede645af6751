"""Selects the rows of a subject. Values reach the database only as bound parameters."""

import operator
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Numeric,
    Select,
    and_,
    exists,
    func,
    literal,
    or_,
    select,
)

from tranche.activity.models import Comment
from tranche.assistant.catalog.definitions import (
    DATE_TYPES,
    NUMERIC_TYPES,
    Entity,
    Field,
    FieldType,
    Scope,
    Subject,
)
from tranche.assistant.catalog.registry import find_field, get_field, list_entity_chain
from tranche.assistant.catalog.subqueries import match_deal
from tranche.assistant.catalog.underwriting_fields import Statement, select_latest_statements
from tranche.assistant.dates import ONE_DAY
from tranche.assistant.query import Filter, Operator, Period, Query, QueryType
from tranche.brokers.models import Broker
from tranche.core.clock import get_start_of_day
from tranche.deals.models import Deal, StatusChange
from tranche.documents.models import Document
from tranche.funding.models import FundedDeal, Payment, Syndication
from tranche.inbox.models import EmailThread
from tranche.offers.models import Offer
from tranche.underwriting.models import BankAnalysis, Position, UnderwritingSummary
from tranche.workspaces.models import User

AnySelect = Select[*tuple[Any, ...]]

MODELS: dict[Entity, Any] = {
    Entity.DEAL: Deal,
    Entity.STATUS_CHANGE: StatusChange,
    Entity.OFFER: Offer,
    Entity.STATEMENT: BankAnalysis,
    Entity.POSITION: Position,
    Entity.DOCUMENT: Document,
    Entity.COMMENT: Comment,
    Entity.THREAD: EmailThread,
    Entity.FUNDING: FundedDeal,
    Entity.PAYMENT: Payment,
    Entity.SYNDICATION: Syndication,
}
COMPARISONS = {
    Operator.GREATER: operator.gt,
    Operator.AT_LEAST: operator.ge,
    Operator.LESS: operator.lt,
    Operator.AT_MOST: operator.le,
}


def select_entity(entity: Entity, *columns: Any) -> AnySelect:
    model = MODELS[entity]
    statement = select(*columns).select_from(model)
    if Entity.FUNDING in list_entity_chain(entity)[1:]:
        statement = statement.outerjoin_from(model, FundedDeal)
    return statement


def select_rows(entity: Entity, scope: Scope, *columns: Any) -> AnySelect:
    """PostgreSQL drops each of these outer joins that the query does not use."""
    model = MODELS[entity]
    statement = select_entity(entity, *columns)
    if entity != Entity.DEAL:
        statement = statement.outerjoin_from(model, Deal, match_deal(model))
    for parent in (Broker, User, UnderwritingSummary):
        statement = statement.outerjoin_from(Deal, parent)
    # The policy has this condition too, but only a visible value gets the workspace's statistics.
    return statement.where(model.workspace_id == scope.workspace_id)


def match_period(field: Field, period: Period, scope: Scope) -> list[ColumnElement[bool]]:
    expression = field.build_expression(scope)
    start = period.start
    if start and field.entity == Entity.STATEMENT:
        start = start.replace(day=1)

    def convert_day(day: date) -> date:
        return get_start_of_day(day, scope.time_zone) if field.type == FieldType.TIME else day

    conditions = [expression >= convert_day(start)] if start else []
    return conditions + ([expression < convert_day(period.end + ONE_DAY)] if period.end else [])


def convert_to_period(item: Filter) -> Period:
    first, last = date.fromisoformat(item.values[0]), date.fromisoformat(item.values[-1])
    starts = {Operator.GREATER: first + ONE_DAY, Operator.LESS: None, Operator.AT_MOST: None}
    ends = {Operator.LESS: last - ONE_DAY, Operator.GREATER: None, Operator.AT_LEAST: None}
    return Period.model_construct(
        start=starts.get(item.operator, first), end=ends.get(item.operator, last)
    )


def compare_values(
    expression: ColumnElement[Any], comparison: Operator, values: Sequence[Any]
) -> ColumnElement[bool]:
    if comparison == Operator.IN:
        return expression.in_(values)
    if comparison == Operator.NOT_IN:
        return or_(expression.is_(None), expression.not_in(values))
    if comparison == Operator.BETWEEN:
        return expression.between(*values)
    condition: ColumnElement[bool] = COMPARISONS[comparison](expression, values[0])
    return condition


def bind_numbers(values: Iterable[str]) -> list[ColumnElement[Decimal]]:
    return [literal(Decimal(value), Numeric()) for value in values]


def match_filter(field: Field, item: Filter, scope: Scope) -> ColumnElement[bool]:
    if field.type in DATE_TYPES:
        return and_(*match_period(field, convert_to_period(item), scope))
    expression = field.build_expression(scope)
    if field.type == FieldType.FLAG:
        return expression if item.values == ("true",) else ~expression
    if item.operator == Operator.CONTAINS:
        return or_(*(expression.icontains(value, autoescape=True) for value in item.values))
    values: Sequence[Any] = item.values
    if field.type in NUMERIC_TYPES:
        values = bind_numbers(item.values)
    elif field.type == FieldType.ID:
        values = [UUID(value) for value in item.values]
    return compare_values(expression, item.operator, values)


def has_related_row(entity: Entity, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    rows = select_entity(entity, literal(1)).where(match_deal(MODELS[entity]), *conditions)
    return exists(rows.correlate(Deal))


def match_filters(
    entity: Entity, filters: Iterable[Filter], scope: Scope
) -> list[ColumnElement[bool]]:
    """Filters on a related entity hold for one row of it; a negated one holds for none."""
    conditions: list[ColumnElement[bool]] = []
    related: dict[Entity, list[ColumnElement[bool]]] = {}
    named_fields: set[str] = set()
    alternatives: list[ColumnElement[bool]] = []
    for item in filters:
        field = get_field(entity, item.field)
        if item.is_alternative:
            required = item.model_copy(update={"is_alternative": False})
            alternatives += match_filters(entity, [required], scope)
        elif item.is_negated:
            positive = item.model_copy(update={"is_negated": False})
            conditions.append(
                ~func.coalesce(and_(*match_filters(entity, [positive], scope)), False)
            )
        elif find_field(entity, item.field):
            conditions.append(match_filter(field, item, scope))
        elif item.operator == Operator.NOT_IN:
            positive = item.model_copy(update={"operator": Operator.IN})
            conditions.append(~has_related_row(field.entity, match_filter(field, positive, scope)))
        elif field.type == FieldType.NAME and item.field in named_fields:
            # "With Everest and with Rapid Advance" takes two positions.
            conditions.append(has_related_row(field.entity, match_filter(field, item, scope)))
        else:
            named_fields.add(item.field)
            related.setdefault(field.entity, []).append(match_filter(field, item, scope))
    conditions += [or_(*alternatives)] if alternatives else []
    return conditions + [has_related_row(other, *items) for other, items in related.items()]


def match_statement_months(query: Query, scope: Scope) -> list[ColumnElement[bool]]:
    """A month to date is left out of a total, unless the period has no other month."""
    start = query.period.start if query.period else None
    is_current = start is not None and start >= scope.today.replace(day=1)
    is_kept = is_current or (query.type == QueryType.LIST and not query.order)
    conditions = [] if is_kept else [~BankAnalysis.is_partial]
    if query.statement_month_count:
        months = select_latest_statements(query.statement_month_count, Statement.month)
        conditions.append(BankAnalysis.month.in_(select(months.c[0])))
    return conditions


def select_subject(
    subject: Subject, query: Query, period: Period | None, scope: Scope, *columns: Any
) -> AnySelect:
    conditions = match_filters(subject.entity, (*subject.filters, *query.filters), scope)
    if period and subject.time_field:
        conditions += match_period(get_field(subject.entity, subject.time_field), period, scope)
    if subject.entity == Entity.STATEMENT:
        conditions += match_statement_months(query, scope)
    return select_rows(subject.entity, scope, *columns).where(*conditions)
