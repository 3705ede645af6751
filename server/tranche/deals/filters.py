"""Finds the ids of one page of Cases from an index alone, whatever the filters."""

from datetime import timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    DateTime,
    Subquery,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
    text,
    true,
)
from sqlalchemy.orm import aliased

from tranche.core.clock import get_start_of_day
from tranche.core.pagination import AnySelect, limit_to_page
from tranche.core.search import extract_query_terms
from tranche.core.search_index import build_search_parameters, match_entries
from tranche.deals.models import Deal, DealSearchEntry, DealStatus
from tranche.deals.schemas import DealQuery

Source = type[Deal] | type[DealSearchEntry]

STATUSES = bindparam("statuses", type_=ARRAY(Text))
CREATED_START = bindparam("created_start", type_=DateTime(timezone=True))
CREATED_END = bindparam("created_end", type_=DateTime(timezone=True))
MATCH_SEARCH_ENTRIES = match_entries(
    DealSearchEntry, select(Deal.full_search_text).where(Deal.id == DealSearchEntry.id)
)


def build_filter_parameters(query: DealQuery, time_zone: ZoneInfo) -> dict[str, Any]:
    """Return a parameter for each filter that applies, and no others."""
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
        # The index of months needs a status too.
        parameters.setdefault("statuses", list(DealStatus))
    return parameters


def select_page_ids(parameter_names: frozenset[str], *, has_cursor: bool) -> AnySelect:
    """Choose the index by the filters in use, the most selective first."""
    if "search_patterns" in parameter_names:
        statement = select_ids(DealSearchEntry, parameter_names, has_cursor)
        return statement.where(MATCH_SEARCH_ENTRIES)

    deal = aliased(Deal)
    if parameter_names & {"broker_id", "assignee_id"} or "statuses" not in parameter_names:
        return select_ids(deal, parameter_names, has_cursor)

    # An index is in the order of Cases only within one status and month. So this reads a page
    # for each of them, and keeps the first page of their union.
    page_ids = select_ids(deal, parameter_names - {"statuses"}, has_cursor)
    partitions = select(func.unnest(STATUSES).column_valued().label("status"))
    if "created_end" in parameter_names:
        partitions = partitions.add_columns(list_months(parameter_names).label("created_month"))
    return merge_pages(page_ids, deal, partitions.subquery())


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


def merge_pages(page_ids: AnySelect, deal: Source, partitions: Subquery) -> AnySelect:
    """Each column of `partitions` has the name of a column of `deal`."""
    in_partition = (getattr(deal, name) == value for name, value in partitions.c.items())
    pages = page_ids.add_columns(deal.updated_at).where(*in_partition).lateral()
    statement = select(pages.c.id).join_from(partitions, pages, true())
    sort_columns = (pages.c.updated_at, pages.c.id)
    return limit_to_page(statement, sort_columns, descending=True, has_cursor=False)


def list_months(parameter_names: frozenset[str]) -> ColumnElement[Any]:
    """Yield a row for each month of the filter's range between the first and last deal."""
    month = aliased(Deal).created_month
    first: ColumnElement[Any] = select(func.min(month)).scalar_subquery()
    if "created_start" in parameter_names:
        first = func.greatest(first, truncate_to_month(CREATED_START))
    last = func.least(select(func.max(month)).scalar_subquery(), truncate_to_month(CREATED_END))
    interval = text("interval '1 month'")
    return cast(func.generate_series(cast(first, DateTime), cast(last, DateTime), interval), Date)


def truncate_to_month(time: ColumnElement[Any]) -> ColumnElement[Any]:
    return cast(func.date_trunc("month", func.timezone("UTC", time)), Date)
