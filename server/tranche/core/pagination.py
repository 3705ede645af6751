"""Keyset pagination. A cursor holds the sort values of a page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from datetime import date, datetime
from decimal import Decimal
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, Row, Select, any_, bindparam, func, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from tranche.core.errors import InvalidFieldError
from tranche.core.money import SignedMoney
from tranche.core.schemas import Date, RequestModel, ResponseModel, Timestamp

ItemT = TypeVar("ItemT")
SortColumn = InstrumentedAttribute[Any] | ColumnElement[Any]
AnySelect = Select[*tuple[Any, ...]]

# A client can alter a cursor, so its values get the limits of their SQL types.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    date: Date,
    datetime: Timestamp,
    Decimal: SignedMoney,
}


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=30, ge=1, le=100)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(CURSOR_VALUE_TYPES.get(item, item) for item in value_types)
    return TypeAdapter(tuple[item_types])  # type: ignore[valid-type]


def encode_cursor(row: Row[Any], sort_columns: Sequence[SortColumn]) -> str:
    values = [getattr(row, str(column.key)) for column in sort_columns]
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> tuple[Any, ...]:
    value_types: tuple[type, ...] = tuple(column.type.python_type for column in sort_columns)
    adapter = get_cursor_adapter(value_types)
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError(
            "cursor", "invalid_cursor", "Expected the nextCursor of an earlier page"
        ) from None


def limit_to_page(
    statement: AnySelect, sort_columns: Sequence[SortColumn], *, descending: bool, has_cursor: bool
) -> AnySelect:
    """Sort and limit `statement`, so that it can be reused. `run_page` runs it."""
    if has_cursor:
        sort_key = tuple_(*sort_columns)
        last_key = tuple_(
            *(bindparam(f"last_{column.key}", type_=column.type) for column in sort_columns)
        )
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    return statement.order_by(*ordering).limit(bindparam("row_limit", type_=Integer))


def match_page_ids(id_column: SortColumn, page_ids: AnySelect) -> ColumnElement[bool]:
    """Look up the rows of `page_ids` by key. With IN, the planner may scan the list instead."""
    return id_column == any_(func.array(page_ids.scalar_subquery()))


def build_page_parameters(query: PageQuery, sort_columns: Sequence[SortColumn]) -> dict[str, Any]:
    # The extra row shows whether another page follows.
    parameters: dict[str, Any] = {"row_limit": query.limit + 1}
    if query.cursor:
        last_values = decode_cursor(query.cursor, sort_columns)
        for column, value in zip(sort_columns, last_values, strict=True):
            parameters[f"last_{column.key}"] = value
    return parameters


async def run_page(
    session: AsyncSession,
    statement: AnySelect,
    parameters: Mapping[str, Any],
    query: PageQuery,
    item_model: type[ItemT],
    sort_columns: Sequence[SortColumn],
) -> Page[ItemT]:
    """Run a statement that uses `limit_to_page`. `parameters` binds its other parameters."""
    parameters = {**parameters, **build_page_parameters(query, sort_columns)}
    await session.flush()
    # The connection returns the driver's rows, which the session would copy.
    result = await (await session.connection()).execute(statement, parameters)
    column_names, rows = list(result.keys()), result.all()
    page_rows = rows[: query.limit]
    next_cursor = encode_cursor(page_rows[-1], sort_columns) if len(rows) > query.limit else None
    # Pydantic validates a dict faster than a Row.
    items = [dict(zip(column_names, row, strict=True)) for row in page_rows]
    page_model = Page[item_model]  # type: ignore[valid-type]
    return page_model.model_validate({"items": items, "next_cursor": next_cursor})


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    query: PageQuery,
    item_model: type[ItemT],
    sort_columns: Sequence[SortColumn],
    *,
    descending: bool,
) -> Page[ItemT]:
    """Run `statement` for one page. It must select `sort_columns`, which end in a unique one."""
    statement = limit_to_page(
        statement, sort_columns, descending=descending, has_cursor=bool(query.cursor)
    )
    return await run_page(session, statement, {}, query, item_model, sort_columns)
