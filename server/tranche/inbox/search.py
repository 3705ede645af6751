"""Finds the ids of one page of threads by their text.

A thread has too many words for the entries of `core/search_index.py`. A common word fills the
page from the newest threads. Any other goes to the SQL function `find_threads`, which uses a GIN
index. PostgreSQL allows that only outside row-level security, so the function restricts itself to
the current workspace, and the caller reads the threads themselves under the policy.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ARRAY,
    Boolean,
    DateTime,
    FromClause,
    Text,
    Uuid,
    all_,
    bindparam,
    column,
    func,
    select,
)

from tranche.core.pagination import AnySelect, limit_to_page
from tranche.core.search import build_like_pattern
from tranche.inbox.models import EmailThread

KEY_LENGTH = 6
"""Equals the greatest length in the SQL function `list_search_keys`."""
RECENT_THREAD_COUNT = 1_500

KEYS = bindparam("search_keys", type_=ARRAY(Text))
PATTERNS = bindparam("search_patterns", type_=ARRAY(Text))
INDEXED_MATCHES = func.find_threads(KEYS, PATTERNS).table_valued(
    column("id", Uuid),
    column("last_at", DateTime(timezone=True)),
    column("deal_id", Uuid),
    column("needs_reply", Boolean),
)


def build_parameters(terms: Sequence[str]) -> dict[str, Any]:
    return {
        "search_keys": [term[:KEY_LENGTH] for term in terms],
        "search_patterns": [build_like_pattern(term) for term in terms],
    }


def select_page_ids(filter_names: frozenset[str], *, has_cursor: bool) -> AnySelect:
    """Each of `filter_names` is a column and the parameter that it must equal."""

    def select_ids(source: FromClause) -> AnySelect:
        conditions = (source.c[name] == bindparam(name) for name in filter_names)
        return limit_by_time(select(source.c.id).where(*conditions), source, has_cursor)

    threads = EmailThread.__table__.alias()
    recent = (
        select_ids(threads)
        .add_columns(threads.c.last_at, threads.c.search_text)
        .limit(RECENT_THREAD_COUNT)
        .subquery()
    )
    recent_matches = select(recent.c.id).where(recent.c.search_text.like(all_(PATTERNS)))
    recent_page = limit_by_time(recent_matches, recent, has_cursor=False).subquery()
    full_recent_page = select(func.array_agg(recent_page.c.id)).having(
        func.count() == bindparam("row_limit")
    )
    indexed_page = func.array(select_ids(INDEXED_MATCHES).scalar_subquery())
    # COALESCE evaluates its second argument only when the first is NULL.
    return select(func.unnest(func.coalesce(full_recent_page.scalar_subquery(), indexed_page)))


def limit_by_time(statement: AnySelect, source: FromClause, has_cursor: bool) -> AnySelect:
    sort_columns = (source.c.last_at, source.c.id)
    return limit_to_page(statement, sort_columns, descending=True, has_cursor=has_cursor)
