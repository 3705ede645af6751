"""The typed query: all that a planner can ask the database for."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field, StringConstraints

from tranche.core.schemas import Date

MAX_ROW_COUNT = 100
MAX_FILTER_VALUE_COUNT = 20

CatalogName = Annotated[str, StringConstraints(max_length=40)]
FilterValue = Annotated[str, StringConstraints(max_length=200, pattern=r"^[^\x00]+$")]


class QueryType(StrEnum):
    AGGREGATE = "aggregate"
    LIST = "list"
    DEAL_SUMMARY = "deal_summary"
    BROKER_SCORECARD = "broker_scorecard"
    OFFER_WHAT_IF = "offer_what_if"


class Aggregation(StrEnum):
    COUNT = "count"
    SUM = "sum"
    AVERAGE = "average"
    WEIGHTED_AVERAGE = "weighted_average"
    MEDIAN = "median"
    MINIMUM = "minimum"
    MAXIMUM = "maximum"


class Operator(StrEnum):
    IN = "in"
    NOT_IN = "not_in"
    GREATER = "greater"
    AT_LEAST = "at_least"
    LESS = "less"
    AT_MOST = "at_most"
    BETWEEN = "between"
    CONTAINS = "contains"


class QueryModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Period(QueryModel):
    """Both dates are inclusive, in the workspace's time zone. None leaves that end open."""

    start: Date | None = None
    end: Date | None = None

    def contains_date(self, day: date) -> bool:
        return (self.start or day) <= day <= (self.end or day)


class Measure(QueryModel):
    """A count without `field` counts rows; with one, it counts the distinct values."""

    subject: CatalogName
    aggregation: Aggregation = Aggregation.COUNT
    field: CatalogName | None = None


class Filter(QueryModel):
    field: CatalogName
    operator: Operator = Operator.IN
    values: Annotated[
        tuple[FilterValue, ...], Field(min_length=1, max_length=MAX_FILTER_VALUE_COUNT)
    ] = ("true",)
    is_negated: bool = False
    """For an operator with no opposite. On a related table, no row may meet the condition."""
    is_alternative: bool = False
    """A row must meet at least one of a query's alternative filters, and all of the others."""

    @property
    def has_single_value(self) -> bool:
        """Whether every row of the query has `values[0]` in `field`."""
        is_required = not (self.is_negated or self.is_alternative)
        return is_required and self.operator == Operator.IN and len(self.values) == 1


class Order(QueryModel):
    """An aggregate is ordered by its first measure, so only a list names a `field`."""

    field: CatalogName | None = None
    descending: bool = True


class WhatIfTerms(QueryModel):
    amount: Decimal
    factor_rate: Decimal
    term_days: int | None = None
    """Without a term there is a payback, but no payment."""
    frequency: Literal["daily", "weekly"] = "daily"


class Query(QueryModel):
    type: QueryType
    subject: CatalogName = "deals"
    measures: Annotated[tuple[Measure, ...], Field(max_length=6)] = ()
    columns: Annotated[tuple[CatalogName, ...], Field(max_length=6)] = ()
    """Fields that a list shows in addition to its subject's own."""
    group_by: CatalogName | None = None
    filters: Annotated[tuple[Filter, ...], Field(max_length=12)] = ()
    share_filters: Annotated[tuple[Filter, ...], Field(max_length=4)] = ()
    """Turns the first measure into the percentage of it that also meets these filters."""
    has_group_shares: bool = False
    """Adds each group's percentage of the first measure's total."""
    measure_filter: Filter | None = None
    """Keeps the groups whose first measure meets it. Its `field` is "measure"."""
    period: Period | None = None
    comparison: Period | None = None
    statement_month_count: Annotated[int, Field(ge=1, le=36)] | None = None
    """How many of each deal's latest bank statements its NSFs and averages cover."""
    order: Order | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_ROW_COUNT)] | None = None
    offset: Annotated[int, Field(ge=0, lt=MAX_ROW_COUNT)] = 0
    """The number of leading rows or groups to skip: 1 for "the second biggest"."""
    terms: WhatIfTerms | None = None
    focus: Filter | None = None
    """The row that led the answer, to which "their" and "it" refer in a follow-up."""
