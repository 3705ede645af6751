"""What the assistant returns for one question."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from tranche.assistant.query import Query
from tranche.core.permissions import Permission
from tranche.core.schemas import ResponseModel


class Outcome(StrEnum):
    ANSWERED = "answered"
    CLARIFICATION = "clarification"
    NOT_PERMITTED = "not_permitted"
    REFUSED = "refused"


class DisplayType(StrEnum):
    METRIC = "metric"
    """One row, with a figure in each column."""
    TABLE = "table"
    BAR_CHART = "bar_chart"
    """Each row has a label, the charted value and then details."""
    LINE_CHART = "line_chart"
    """As a bar chart, with rows in time order."""
    DEAL_LIST = "deal_list"
    """Each row has a merchant, its main figure and then details."""


class ColumnType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    MONEY = "money"
    PERCENT = "percent"
    FACTOR = "factor"
    DATE = "date"
    MONTH = "month"
    """A date that is the first day of its month."""


class ResultColumn(ResponseModel):
    label: str
    type: ColumnType


class ResultRow(ResponseModel):
    cells: list[str | None]
    deal_id: UUID | None


class AnswerResult(ResponseModel):
    display_type: DisplayType
    columns: list[ResultColumn]
    rows: list[ResultRow]


@dataclass(frozen=True, slots=True)
class Answer:
    content: str
    """Plain text, in which ** encloses a figure or name to show in bold."""
    outcome: Outcome
    interpretation: str | None = None
    suggestions: tuple[str, ...] = ()
    """Questions to tap: follow-ups, or the choices of a clarification."""
    result: AnswerResult | None = None
    query: Query | None = None
    used_permissions: frozenset[Permission] = frozenset()
    """ACCESS_FUNDING when funding data was read; UNDERWRITE when draft offers could be."""
    needs_confirmation: bool = False
    """True when `query` has not run, and `interpretation` asks whether it should."""
    is_unreadable: bool = False
    """True when the planner could not read the question, as opposed to refusing it."""
