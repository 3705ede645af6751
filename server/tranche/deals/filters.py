"""Finds the ids of one page of Cases from an index alone, whatever the filters."""

from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    DateTime,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
    text,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute, aliased
from sqlalchemy.sql.selectable import TableValuedAlias

from tranche.core.clock import get_start_of_day
from tranche.core.pagination import AnySelect, limit_to_page
from tranche.core.search import extract_query_terms
from tranche.core.search_index import build_search_parameters, match_entries
from tranche.deals.models import Deal, DealSearchEntry
from tranche.deals.schemas import DealQuery

Source = type[Deal] | type[DealSearchEntry]

STATUSES = bindparam("statuses", type_=ARRAY(Text))
CREATED_START = bindparam("created_start", type_=DateTime(timezone=True))
CREATED_END = bindparam("created_end", type_=DateTime(timezone=True))


def build_filter_parameters(query: DealQuery, time_zone: ZoneInfo) -> dict[str, Any]:
    """Return a parameter for each filter that `query` uses, and no others."""
    parameters: dict[str, Any] = {}
    if terms := extract_query_terms(query.search):
        parameters |= build_search_parameters(terms)
    if query.status:
        parameters["statuses"] = list(set(query.status))
    if query.broker_id:
        parameters["broker_id"] = query.broker_id
    if query.assignee_id:
        parameters["assignee_id"] = query.assignee_id
    if query.created_from:
        parameters["created_start"] = get_start_of_day(query.created_from, time_zone)
    if query.created_to:
        parameters["created_end"] = get_start_of_day(query.created_to + timedelta(1), time_zone)
    return parameters


def select_page_ids(parameter_names: frozenset[str], *, has_cursor: bool) -> AnySelect:
    """Choose the index by the filters in use, the most selective first."""
    if "search_patterns" in parameter_names:
        record_text = select(Deal.full_search_text).where(Deal.id == DealSearchEntry.id)
        statement = select_ids(DealSearchEntry, parameter_names, has_cursor)
        return statement.where(match_entries(DealSearchEntry, record_text))

    deal = aliased(Deal)
    if parameter_names & {"broker_id", "assignee_id"} or not parameter_names:
        return select_ids(deal, parameter_names, has_cursor)
    if "statuses" in parameter_names:
        statement = select_ids(deal, parameter_names - {"statuses"}, has_cursor)
        statuses = func.unnest(STATUSES).table_valued("value").render_derived()
        return merge_pages(statement, deal, deal.status, statuses)
    statement = select_ids(deal, parameter_names, has_cursor)
    return merge_pages(statement, deal, deal.created_month, list_months(parameter_names))


def select_ids(source: Source, parameter_names: frozenset[str], has_cursor: bool) -> AnySelect:
    conditions = {
        "statuses": source.status == any_(STATUSES),
        "broker_id": source.broker_id == bindparam("broker_id"),
        "assignee_id": source.assignee_id == bindparam("assignee_id"),
        # No deal was updated before it was created, which lets a scan stop early.
        "created_start": (source.created_at >= CREATED_START)
        & (source.updated_at >= CREATED_START),
        "created_end": source.created_at < CREATED_END,
    }
    statement = select(source.id).where(
        *(condition for name, condition in conditions.items() if name in parameter_names)
    )
    sort_columns = (source.updated_at, source.id)
    return limit_to_page(statement, sort_columns, descending=True, has_cursor=has_cursor)


def merge_pages(
    page_ids: AnySelect, deal: Source, column: InstrumentedAttribute[Any], values: TableValuedAlias
) -> AnySelect:
    """Read a page for each of the `values` of `column`, and keep the first page of their union.

    An index is in the order of Cases only within one value of its filter column.
    """
    pages = page_ids.add_columns(deal.updated_at).where(column == values.c.value).lateral()
    statement = select(pages.c.id).join_from(values, pages, true())
    sort_columns = (pages.c.updated_at, pages.c.id)
    return limit_to_page(statement, sort_columns, descending=True, has_cursor=False)


def list_months(parameter_names: frozenset[str]) -> TableValuedAlias:
    """List the values of `created_month` in the filter's range, from the first deal to the last."""
    first: ColumnElement[Any] = select(func.min(aliased(Deal).created_month)).scalar_subquery()
    last: ColumnElement[Any] = select(func.max(aliased(Deal).created_month)).scalar_subquery()
    if "created_start" in parameter_names:
        first = func.greatest(first, truncate_to_month(CREATED_START))
    if "created_end" in parameter_names:
        last = func.least(last, truncate_to_month(CREATED_END))
    series = func.generate_series(
        cast(first, DateTime), cast(last, DateTime), text("interval '1 month'")
    )
    return series.table_valued("value").render_derived()


def truncate_to_month(time: ColumnElement[Any]) -> ColumnElement[Any]:
    return cast(func.date_trunc("month", func.timezone("UTC", time)), Date)
