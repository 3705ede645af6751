"""Finds the ids of one page of threads by their text.

A thread has too many words for the entries of `core/search_index.py`. A common word fills the
page from the newest threads. Any other goes to the SQL function `find_threads`, which reads a GIN
index for one quarter at a time. PostgreSQL allows that index only outside row-level security, so
the function restricts itself to the current workspace, and the caller reads the threads themselves
under the policy.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    DateTime,
    FromClause,
    Text,
    Uuid,
    all_,
    bindparam,
    column,
    func,
    literal,
    select,
    true,
)

from tranche.core.pagination import AnySelect, limit_to_page
from tranche.core.search import build_like_pattern
from tranche.inbox.models import EmailThread

PREFIX_LENGTH = 6
"""Equals the greatest length in the SQL function `list_search_keys`."""
RECENT_THREAD_COUNT = 500

PREFIXES = bindparam("search_prefixes", type_=ARRAY(Text))
PATTERNS = bindparam("search_patterns", type_=ARRAY(Text))


def build_parameters(terms: Sequence[str]) -> dict[str, Any]:
    return {
        "search_prefixes": [term[:PREFIX_LENGTH] for term in terms],
        "search_patterns": [build_like_pattern(term) for term in terms],
    }


def select_page_ids(filter_names: frozenset[str], *, has_cursor: bool) -> AnySelect:
    """Each of `filter_names` is a column and the parameter that it must equal."""
    recent_page = select_recent_page(filter_names, has_cursor).scalar_subquery()
    indexed_page = func.array(select_indexed_ids(filter_names, has_cursor).scalar_subquery())
    # COALESCE evaluates its second argument only when the first is NULL.
    return select(func.unnest(func.coalesce(recent_page, indexed_page)))


def select_recent_page(filter_names: frozenset[str], has_cursor: bool) -> AnySelect:
    """Select the page as an array, or no row if it may continue past the newest threads."""
    threads = EmailThread.__table__.alias()
    thread_ids = select_ids(threads, filter_names, has_cursor)
    recent = (
        thread_ids.add_columns(threads.c.last_at, threads.c.search_text)
        .limit(RECENT_THREAD_COUNT)
        .subquery()
    )
    page = (
        select_ids(recent, frozenset(), has_cursor=False)
        .where(recent.c.search_text.like(all_(PATTERNS)))
        .subquery()
    )
    older_thread_id = thread_ids.offset(RECENT_THREAD_COUNT).limit(1).scalar_subquery()
    return select(func.coalesce(func.array_agg(page.c.id), literal([], ARRAY(Uuid)))).having(
        (func.count() == bindparam("row_limit")) | older_thread_id.is_(None)
    )


def select_indexed_ids(filter_names: frozenset[str], has_cursor: bool) -> AnySelect:
    """Sorting by the quarter's ordinality first lets PostgreSQL stop at a full page."""
    threads = EmailThread.__table__.alias()
    newest_time = select_ids(threads, filter_names, has_cursor).with_only_columns(threads.c.last_at)
    oldest_time = select(func.min(threads.c.last_at))
    quarters = (
        func.generate_series(compute_quarter(newest_time), compute_quarter(oldest_time), -1)
        .table_valued("number", with_ordinality="ordinality")
        .render_derived()
    )
    matches = func.find_threads(quarters.c.number, PREFIXES, PATTERNS).table_valued(
        column("id", Uuid),
        column("last_at", DateTime(timezone=True)),
        column("deal_id", Uuid),
        column("needs_reply", Boolean),
    )
    return (
        select_ids(matches, filter_names, has_cursor)
        .join_from(quarters, matches, true())
        .order_by(None)
        .order_by(quarters.c.ordinality, matches.c.last_at.desc(), matches.c.id.desc())
    )


def select_ids(source: FromClause, filter_names: frozenset[str], has_cursor: bool) -> AnySelect:
    conditions = (source.c[name] == bindparam(name) for name in filter_names)
    sort_columns = (source.c.last_at, source.c.id)
    statement = select(source.c.id).where(*conditions)
    return limit_to_page(statement, sort_columns, descending=True, has_cursor=has_cursor)


def compute_quarter(times: AnySelect) -> ColumnElement[int]:
    """Number the quarter of the first row of `times`."""
    return func.compute_quarter_number(times.limit(1).scalar_subquery())
