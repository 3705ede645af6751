"""The meanings that a phrase of a question can have."""

from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto

from tranche.assistant.dates import DateUnit
from tranche.assistant.query import Aggregation, Filter, Operator, Period


@dataclass(frozen=True, slots=True)
class SubjectTerm:
    name: str


@dataclass(frozen=True, slots=True)
class FieldTerm:
    name: str


@dataclass(frozen=True, slots=True)
class ValueTerm:
    """A condition such as "in review". "Pending" has several; the subject selects one."""

    alternatives: tuple[Filter, ...]


@dataclass(frozen=True, slots=True, order=True)
class KnownName:
    field: str
    name: str
    has_funding: bool = False


@dataclass(frozen=True, slots=True)
class NameTerm:
    candidates: tuple[KnownName, ...]
    is_certain: bool = True
    """False when the words match only a minor part of the names."""


@dataclass(frozen=True, slots=True)
class PeriodTerm:
    period: Period
    unit: DateUnit | None = None
    unit_count: int = 1
    is_rolling: bool = False
    """True for "last 3 months", and False for a calendar period."""
    is_relative: bool = False
    """True for "the month before", which counts back from another period if there is one."""
    is_vague: bool = False
    """True for "lately", which yields to any other period."""


class NumberUnit(Enum):
    MONEY = auto()
    PERCENT = auto()
    DURATION = auto()
    ORDINAL = auto()


@dataclass(frozen=True, slots=True)
class NumberTerm:
    value: Decimal
    unit: NumberUnit | None = None
    duration_unit: str = "day"


@dataclass(frozen=True, slots=True)
class ComparatorTerm:
    operator: Operator
    is_postfix: bool = False


@dataclass(frozen=True, slots=True)
class AggregationTerm:
    aggregation: Aggregation


class RankBasis(Enum):
    SIZE = auto()
    QUANTITY = auto()
    QUALITY = auto()
    RECENCY = auto()
    LENGTH = auto()


@dataclass(frozen=True, slots=True)
class RankTerm:
    basis: RankBasis
    descending: bool


class Cue(Enum):
    """A word that shapes the query without naming data."""

    AND = auto()
    OR = auto()
    NOT = auto()
    BY = auto()
    PER = auto()
    SORT = auto()
    ASCENDING = auto()
    DESCENDING = auto()
    LIST = auto()
    ALL = auto()
    EVERYONE = auto()
    OTHERS = auto()
    HOW = auto()
    HOW_MUCH = auto()
    PERCENTAGE = auto()
    COMPARE = auto()
    TREND = auto()
    WHO = auto()
    WHEN = auto()
    WHY = auto()
    ME = auto()
    NOW = auto()
    MOVED = auto()
    SUMMARY = auto()
    PIPELINE = auto()
    WHAT_IF = auto()
    CONTINUATION = auto()
    ONLY = auto()
    SET_REFERENCE = auto()
    FOCUS_REFERENCE = auto()
    ACTION = auto()
    COLUMN = auto()
    """Only a rule inserts this. The next field is shown for each row, and groups nothing."""


@dataclass(frozen=True, slots=True)
class RefusalTerm:
    message: str
    suggestions: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class AmbiguousTerm:
    """A phrase with several meanings, each given as the words that would replace it."""

    replacements: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class UnknownTerm:
    pass


Term = (
    SubjectTerm
    | FieldTerm
    | ValueTerm
    | NameTerm
    | PeriodTerm
    | NumberTerm
    | ComparatorTerm
    | AggregationTerm
    | RankTerm
    | Cue
    | RefusalTerm
    | AmbiguousTerm
    | UnknownTerm
)
