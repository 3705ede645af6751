"""The state that the planner's passes share."""

from dataclasses import dataclass, field
from datetime import date
from enum import Enum, auto

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, Field, Subject
from tranche.assistant.catalog.registry import (
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_amount_field,
)
from tranche.assistant.execution.layout import list_column_fields
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import FieldTerm, KnownName, NameTerm, SubjectTerm
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.query import Filter, Measure, Order, Period, Query
from tranche.core.permissions import Permission

# What a general word means for the rows of one entity.
FIELD_ALIASES = {
    (Entity.OFFER, "status"): "offer_status",
    (Entity.PAYMENT, "status"): "payment_status",
    (Entity.PAYMENT, "reason"): "return_code",
    (Entity.STATUS_CHANGE, "status"): "new_status",
    (Entity.SYNDICATION, "funded_amount"): "invested",
    (Entity.POSITION, "payback"): "balance",
}


@dataclass(frozen=True, slots=True)
class Asker:
    name: str
    permissions: frozenset[Permission]
    today: date

    @property
    def can_access_funding(self) -> bool:
        return Permission.ACCESS_FUNDING in self.permissions

    @property
    def is_collector(self) -> bool:
        """Whether the user works on repayment, and not on underwriting."""
        return self.can_access_funding and Permission.UNDERWRITE not in self.permissions


class Link(Enum):
    """How a question relates to the previous query."""

    NONE = auto()
    FOCUS = auto()
    """It is about the same merchant or broker: "how many positions do they have"."""
    SUBSET = auto()
    """It is about the same rows: "how many of those funded"."""
    LEADER = auto()
    """It is about the rows of the first group: "their two biggest"."""
    VARIATION = auto()
    """It replaces a part: "what about last month"."""


@dataclass(slots=True)
class Draft:
    sentence: Sentence
    asker: Asker
    previous: Query | None = None
    link: Link = Link.NONE
    subject: Subject = SUBJECTS["deals"]
    counts_deals: bool = False
    """Whether a count is of distinct deals, as in "how many merchants bounced"."""
    filters: list[tuple[AnyTag | None, Filter]] = field(default_factory=list)
    """Each filter with the tag that it came from, if any."""
    share_filters: list[Filter] = field(default_factory=list)
    has_group_shares: bool = False
    measure_filter: Filter | None = None
    period: Period | None = None
    comparison: Period | None = None
    statement_month_count: int | None = None
    group_by: str | None = None
    measures: list[Measure] = field(default_factory=list)
    columns: list[str] = field(default_factory=list)
    is_list: bool = False
    order: Order | None = None
    limit: int | None = None
    offset: int = 0

    def add_filter(self, item: Filter, tag: AnyTag | None = None) -> None:
        self.filters.append((tag, item))

    def has_filter(self, *names: str) -> bool:
        return any(item.field in names for _, item in self.filters)

    def resolve_field_name(self, name: str, subject: Subject | None = None) -> str:
        entity = (subject or self.subject).entity
        return (
            get_amount_field(entity) if name == AMOUNT else FIELD_ALIASES.get((entity, name), name)
        )

    def find_name(self, field_name: str) -> KnownName | None:
        """Return the first name of one kind that the question has or refers back to."""
        for tag in self.sentence.tags:
            if isinstance(tag.term, NameTerm) and tag.term.candidates[0].field == field_name:
                return tag.term.candidates[0]
        return None

    def find_previous_figure(self) -> Field | None:
        """Return the figure that led the previous answer, which "total?" and "top 5" continue."""
        if (previous := self.get_inherited_query()) is None:
            return None
        names = [measure.field for measure in previous.measures if measure.field]
        if not previous.measures:
            names = [item.name for item in list_column_fields(previous)[:1]]
        fields = (find_field(self.subject.entity, name) for name in names)
        is_same_subject = previous.subject == self.subject.name
        return next(
            (item for item in fields if is_same_subject and item and item.type in NUMERIC_TYPES),
            None,
        )

    def get_inherited_query(self) -> Query | None:
        return self.previous if self.link in (Link.SUBSET, Link.VARIATION) else None


def get_tag_field(tag: AnyTag) -> Field | None:
    return PRIMARY_FIELDS.get(tag.term.name) if isinstance(tag.term, FieldTerm) else None


def get_tag_subject(tag: AnyTag) -> Subject | None:
    return SUBJECTS[tag.term.name] if isinstance(tag.term, SubjectTerm) else None
