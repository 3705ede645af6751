"""Formats values for sentences, and converts them to the cells of a result."""

import re
from collections.abc import Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from tranche.assistant.answers import ColumnType
from tranche.assistant.catalog.definitions import Field, FieldType
from tranche.assistant.query import Period

COLUMN_TYPES = {
    FieldType.MONEY: ColumnType.MONEY,
    FieldType.COUNT: ColumnType.NUMBER,
    FieldType.DAYS: ColumnType.NUMBER,
    FieldType.PERCENT: ColumnType.PERCENT,
    FieldType.RATE: ColumnType.PERCENT,
    FieldType.FACTOR: ColumnType.FACTOR,
    FieldType.DATE: ColumnType.DATE,
    FieldType.TIME: ColumnType.DATE,
}
DECIMAL_PLACES = {
    ColumnType.MONEY: 2,
    ColumnType.NUMBER: 2,
    ColumnType.PERCENT: 2,
    ColumnType.FACTOR: 4,
}


def get_column_type(field: Field) -> ColumnType:
    if field.name == "statement_month":
        return ColumnType.MONTH
    return COLUMN_TYPES.get(field.type, ColumnType.TEXT)


def round_number(value: Decimal | int, column_type: ColumnType) -> Decimal:
    rounded = Decimal(value).quantize(Decimal(10) ** -DECIMAL_PLACES[column_type], ROUND_HALF_UP)
    return rounded.normalize() if column_type == ColumnType.NUMBER else rounded


def build_cell(value: Any, column_type: ColumnType) -> str | None:
    if value is None:
        return None
    return f"{round_number(value, column_type):f}" if column_type in DECIMAL_PLACES else str(value)


def get_display_value(field: Field, value: Any) -> Any:
    """Replace a stored choice or flag with the user's words for it."""
    if field.type == FieldType.FLAG:
        return capitalize_first(field.label.removeprefix("that are ")) if value else None
    if field.type == FieldType.DAYS and value is not None:
        return round(Decimal(value), 1)
    if field.type == FieldType.NAME and value is None:
        return field.null_label
    return field.choices[value].label if value in field.choices else value


def format_value(value: Any, column_type: ColumnType) -> str:
    if value is None:
        return "not on file"
    if isinstance(value, date):
        return f"{value:%B %Y}" if column_type == ColumnType.MONTH else format_date(value)
    if column_type not in DECIMAL_PLACES:
        return str(value)
    number = round_number(value, column_type)
    if column_type == ColumnType.MONEY:
        return f"{'-' if number < 0 else ''}${abs(number):,f}".removesuffix(".00")
    if column_type == ColumnType.FACTOR:
        return f"{number:f}".removesuffix("0").removesuffix("0")
    return f"{number.normalize():,f}{'%' if column_type == ColumnType.PERCENT else ''}"


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def format_period(period: Period) -> str:
    start, end = period.start, period.end
    if start is None:
        return f"through {format_date(end)}" if end else "at any time"
    if end is None:
        return f"from {format_date(start)}"
    if start == end:
        return format_date(start)
    if (start.year, start.month) == (end.year, end.month):
        return f"{start:%b} {start.day}–{end.day}, {end.year}"
    first = f"{start:%b} {start.day}" if start.year == end.year else format_date(start)
    return f"{first} – {format_date(end)}"


def format_rank(offset: int) -> str:
    """Return the prefix of a superlative: "" for `offset` 0, and "2nd " for 1."""
    rank = offset + 1
    suffix = "th" if 11 <= rank <= 13 else {1: "st", 2: "nd", 3: "rd"}.get(rank % 10, "th")
    return f"{rank}{suffix} " if offset else ""


def format_bold(text: object) -> str:
    """Asterisks in a user's own text would be read as markup."""
    return f"**{str(text).replace('*', '')}**"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def lower_first(text: str) -> str:
    """Leave an abbreviation such as "NSFs" as it is."""
    return text if text[:2].isupper() else text[:1].lower() + text[1:]


def join_words(words: Sequence[str], conjunction: str = "and") -> str:
    if len(words) < 2:
        return "".join(words)
    return f"{', '.join(words[:-1])} {conjunction} {words[-1]}"


def get_singular(label: str) -> str:
    """Return "day in status" for "days in status"."""
    return re.sub(r"s\b", "", label, count=1)


def get_field_noun(field: Field) -> str:
    """Return the label as a noun to follow "highest": "amount requested" for "Requested"."""
    label = lower_first(field.label)
    if " " in label or not label.endswith(("ed", "paid")):
        return label
    return {FieldType.MONEY: "amount ", FieldType.PERCENT: "percent "}.get(field.type, "") + label


def count_noun(count: Decimal | int, singular: str, plural: str | None = None) -> str:
    return f"{int(count):,} {singular if count == 1 else plural or f'{singular}s'}"
