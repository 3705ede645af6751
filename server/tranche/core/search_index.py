"""An index for searching a large list, in the list's own order.

Under row-level security PostgreSQL uses no trigram or full-text index, because their operators
are not leakproof. A searchable table therefore has a table of entries, which a trigger maintains
(see `migrations/search_entries.py`): one entry for each distinct prefix of the record's terms,
and one with the empty prefix. A search reads the entries of one prefix until its page is full.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    PrimaryKeyConstraint,
    ScalarSelect,
    Select,
    Text,
    all_,
    bindparam,
    func,
    select,
    tuple_,
)
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import Base
from tranche.core.search import build_like_pattern

PREFIX_LENGTH = 3
"""Equals the length in the SQL function `list_search_prefixes`."""
TERM_LENGTH = 20
"""Equals the length in the SQL function `add_search_terms`."""
RARITY_SAMPLE_SIZE = 100


class SearchTerm(Base):
    """A term that some deal has or once had. A trigger adds it."""

    __tablename__ = "search_terms"

    workspace_id: Mapped[UUID] = mapped_column(primary_key=True)
    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    deal_id: Mapped[UUID] = mapped_column(primary_key=True)
    """In the key, so that two deals can add one term without waiting for each other."""


class SearchEntry(Base):
    """A subclass adds copies of the columns by which its list is sorted and filtered."""

    __abstract__ = True

    workspace_id: Mapped[UUID]
    prefix: Mapped[str] = mapped_column(Text(collation="C"))
    search_text: Mapped[str | None]
    """The record's text, or None if that is too long for an index row."""


def build_entry_key(
    sort_column_names: Sequence[str], filter_column_names: Sequence[str]
) -> PrimaryKeyConstraint:
    """Cover every column, so that a search reads the index alone."""
    return PrimaryKeyConstraint(
        "workspace_id",
        "prefix",
        *sort_column_names,
        postgresql_include=[*filter_column_names, "search_text"],
    )


def match_entries(model: type[SearchEntry], record_text: Select[str]) -> ColumnElement[bool]:
    """Match one entry of each record that has every term. Bind `build_search_parameters`.

    `record_text` selects the text from an entry's own record.
    """
    search_text = func.coalesce(model.search_text, record_text.scalar_subquery())
    return (
        match_known_terms()
        & (model.prefix == select_rarest_prefix(model))
        & search_text.like(all_(bindparam("search_patterns", type_=ARRAY(Text))))
    )


def build_search_parameters(terms: Sequence[str]) -> dict[str, Any]:
    """`terms` comes from `extract_query_terms` and is not empty."""
    prefixes = [term[:PREFIX_LENGTH] for term in terms if len(term) >= PREFIX_LENGTH]
    return {
        "search_terms": [term[:TERM_LENGTH] for term in terms],
        "search_prefixes": prefixes or [""],
        "search_patterns": [build_like_pattern(term) for term in terms],
    }


def match_known_terms() -> ColumnElement[bool]:
    """Spare the scan of entries when a term, such as a typo, starts no word of any deal."""
    term = func.unnest(bindparam("search_terms", type_=ARRAY(Text))).column_valued()
    next_term = (
        select(SearchTerm.term)
        .where(SearchTerm.term >= term)
        .order_by(SearchTerm.term)
        .limit(1)
        .correlate_except(SearchTerm)
    )
    is_unknown = func.starts_with(next_term.scalar_subquery(), term).is_not(True)
    return ~select(term).where(is_unknown).exists()


def select_rarest_prefix(model: type[SearchEntry]) -> ScalarSelect[str]:
    """Select the prefix whose first RARITY_SAMPLE_SIZE entries reach furthest down the list."""
    entries = model.__table__.alias()
    _, _, *sort_columns = (entries.c[column.name] for column in model.__mapper__.primary_key)
    prefix = func.unnest(bindparam("search_prefixes", type_=ARRAY(Text))).column_valued()
    sample_end = (
        select(tuple_(*sort_columns))
        .where(entries.c.prefix == prefix)
        .order_by(*(column.desc() for column in sort_columns))
        .offset(RARITY_SAMPLE_SIZE)
        .limit(1)
        .correlate_except(entries)
        .scalar_subquery()
    )
    return select(prefix).order_by(sample_end.nulls_first()).limit(1).scalar_subquery()
