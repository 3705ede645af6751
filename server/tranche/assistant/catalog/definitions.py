"""The kinds of entry in the catalog.

`synonyms` is a comma-separated list of phrases, in the syntax of `language.phrases`.
"""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import Enum, auto
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, extract, literal

from tranche.assistant.query import Aggregation, Filter

SECONDS_PER_DAY = 86_400


class Entity(Enum):
    """A table that a query can read."""

    DEAL = auto()
    STATUS_CHANGE = auto()
    OFFER = auto()
    STATEMENT = auto()
    POSITION = auto()
    DOCUMENT = auto()
    COMMENT = auto()
    THREAD = auto()
    FUNDING = auto()
    PAYMENT = auto()
    SYNDICATION = auto()


class FieldType(Enum):
    MONEY = auto()
    COUNT = auto()
    DAYS = auto()
    PERCENT = auto()
    FACTOR = auto()
    RATE = auto()
    """A condition whose average is the percentage of rows that meet it."""
    FLAG = auto()
    NAME = auto()
    CHOICE = auto()
    TEXT = auto()
    DATE = auto()
    TIME = auto()
    ID = auto()


NUMERIC_TYPES = frozenset(
    {FieldType.MONEY, FieldType.COUNT, FieldType.DAYS, FieldType.PERCENT, FieldType.FACTOR}
)
DIMENSION_TYPES = frozenset({FieldType.NAME, FieldType.CHOICE, FieldType.TEXT})
DATE_TYPES = frozenset({FieldType.DATE, FieldType.TIME})


@dataclass(frozen=True, slots=True)
class Scope:
    """What an expression can depend on besides the row."""

    workspace_id: UUID
    now: datetime
    time_zone: ZoneInfo
    statement_month_count: int | None = None

    @property
    def today(self) -> date:
        return self.now.astimezone(self.time_zone).date()

    def count_days_since(self, time: SQLColumnExpression[Any]) -> ColumnElement[Any]:
        return count_days_between(time, literal(self.now))


def count_days_between(
    start: SQLColumnExpression[Any], end: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    return extract("epoch", end - start) / SECONDS_PER_DAY


@dataclass(frozen=True, slots=True)
class Choice:
    label: str
    synonyms: str = ""


@dataclass(frozen=True, slots=True, eq=False)
class Field:
    """Several entities can have a field of one name. A query uses the nearest to its subject."""

    name: str
    entity: Entity
    type: FieldType
    label: str
    """A column heading. For a flag, the words that follow a noun: "deals with positions"."""
    expression: SQLColumnExpression[Any] | Callable[[Scope], SQLColumnExpression[Any]]
    synonyms: str = ""
    note: str = ""
    """The definition, shown with each answer that uses the field."""
    negated_label: str = ""
    null_label: str = "None"
    choices: Mapping[str, Choice] = field(default_factory=dict)
    aggregation: Aggregation = Aggregation.AVERAGE
    """Used when a question names none."""
    subject: str | None = None
    """The subject of a question that names only this field, if not the entity's own."""
    is_adverse: bool = False
    """Whether the best value is the lowest."""
    weight: str | None = None
    """The field that weights its weighted average, if not the main amount of its rows."""
    companions: tuple[str, ...] = ()
    """Fields that a list shows beside this one."""

    def build_expression(self, scope: Scope) -> ColumnElement[Any]:
        expression = self.expression
        if not isinstance(expression, SQLColumnExpression):
            expression = expression(scope)
        return expression.label(None).element


@dataclass(frozen=True, slots=True, eq=False)
class Subject:
    """The rows of an entity that a question is about, and the date that a period applies to."""

    name: str
    entity: Entity
    singular: str
    plural: str
    time_field: str | None
    time_label: str
    """Precedes the period: "Deals received Jan 1 to 10"."""
    columns: tuple[str, ...]
    """What a list shows after the merchant. The first is the main figure."""
    synonyms: str = ""
    filters: tuple[Filter, ...] = ()
    flag: str | None = None
    """The flag that a deal has when it has a row of this subject."""
    count_field: str | None = None
    """The field with a deal's number of rows of this subject."""
    actor_field: str | None = None
    """The field with the staff member who made the row."""
    note: str = ""
    sort_field: str | None = None
    """Sorts a list in ascending order. Without it, the latest row is first."""

    @property
    def is_deal_level(self) -> bool:
        """Whether a deal has at most one row of this subject."""
        return self.entity in (Entity.DEAL, Entity.FUNDING)
