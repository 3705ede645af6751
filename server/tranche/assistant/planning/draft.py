"""The state that the planner's passes share."""

from dataclasses import dataclass, field
from datetime import date

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, Field, FieldType, Subject
from tranche.assistant.catalog.registry import (
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_amount_field,
)
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import AggregationTerm, Cue, FieldTerm, NameTerm, SubjectTerm
from tranche.assistant.language.tokens import list_stems
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.query import Aggregation, Filter, Measure, Order, Period, Query
from tranche.assistant.senses.links.definitions import Link
from tranche.core.permissions import Permission

DEALS = SUBJECTS["deals"]
COUNT = AggregationTerm(Aggregation.COUNT)
STAFF_FIELDS = ("assignee", "approved_by", "declined_by", "decided_by", "actor")
OUTCOME_FIELDS = frozenset({"was_approved", "was_declined", "was_funded"})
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


@dataclass(frozen=True, slots=True)
class History:
    """What a thread holds before a question."""

    query: Query | None = None
    """The latest query that ran."""
    is_interrupted: bool = False
    """True when a later question got no answer, so that a follow-up may refer to that one."""
    choices: tuple[str, ...] = ()
    """The questions that the latest answer offered, if it asked which was meant."""

    def find_choice(self, reply: str) -> str | None:
        """Return the one choice that has every word of a reply such as "the broker"."""
        words = list_stems(reply) - {"the", "one", "i", "mean", "meant"}
        matches = [choice for choice in self.choices if words and words <= list_stems(choice)]
        return matches[0] if len(matches) == 1 else None


@dataclass(slots=True)
class Request:
    """The part of a question that asks for one figure: "avg factor" or "how many approvals"."""

    tags: list[AnyTag]
    subject: Subject = DEALS

    @property
    def aggregations(self) -> list[Aggregation]:
        return [tag.term.aggregation for tag in self.find_all(AggregationTerm)]

    @property
    def is_how_much(self) -> bool:
        return any(tag.term == Cue.HOW_MUCH for tag in self.tags)

    @property
    def is_explicit(self) -> bool:
        return bool(self.aggregations or self.is_how_much or self.find_all(FieldTerm))

    def find_all(self, term_type: type) -> list[AnyTag]:
        return [tag for tag in self.tags if isinstance(tag.term, term_type) and not tag.is_used]


@dataclass(slots=True)
class Draft:
    sentence: Sentence
    asker: Asker
    previous: Query | None = None
    """The query that a follow-up continues. None when `link` is NONE."""
    link: Link = Link.NONE
    is_link_stated: bool = False
    """True when a word such as "those" or "only" marks the question as a follow-up."""
    requests: list[Request] = field(default_factory=list)
    share_tags: list[AnyTag] = field(default_factory=list)
    """The conditions of the part in "what percent of deals are stacked"."""
    alternative_tags: list[AnyTag] = field(default_factory=list)
    """The conditions that an "or" joins."""
    listed_fields: list[str] = field(default_factory=list)
    """The fields of which the question names several values: "Summit vs Atlas"."""
    subject: Subject = DEALS
    filters: list[Filter] = field(default_factory=list)
    share_filters: list[Filter] = field(default_factory=list)
    has_group_shares: bool = False
    measure_filter: Filter | None = None
    period: Period | None = None
    comparison: Period | None = None
    statement_month_count: int | None = None
    group_by: str | None = None
    measures: list[Measure] = field(default_factory=list)
    columns: list[str] = field(default_factory=list)
    order: Order | None = None
    limit: int | None = None
    offset: int = 0

    @property
    def inherited(self) -> Query | None:
        """The previous query, if this one keeps more of it than a name."""
        return self.previous if self.link != Link.NAME else None

    @property
    def is_about_one_merchant(self) -> bool:
        return len(self.list_names("merchant")) == 1

    def list_names(self, field_name: str) -> list[str]:
        """Return the names of one kind that the question includes or refers back to."""
        tags = (tag for tag in self.sentence.tags if isinstance(tag.term, NameTerm))
        names = (tag.term.candidates[0] for tag in tags if not tag.is_negated)
        return list(dict.fromkeys(name.name for name in names if name.field == field_name))

    def has_filter(self, *names: str) -> bool:
        return any(item.field in names for item in self.filters)

    def find_previous_figure(self) -> Field | None:
        """Return the figure that led the previous answer, which "total?" and "top 5" continue."""
        previous = self.inherited
        if previous is None or previous.subject != self.subject.name:
            return None
        names = [measure.field for measure in previous.measures[:1]]
        names += [previous.order.field if previous.order else None, *previous.columns]
        names += [item.field for item in previous.filters if item.field == "balance"]
        fields = (find_field(self.subject.entity, name) for name in names if name)
        return next((item for item in fields if item and item.type in NUMERIC_TYPES), None)

    def resolve_field_name(self, name: str, subject: Subject | None = None) -> str:
        """Among deals that are behind, "the amount" is their arrears."""
        subject = subject or self.subject
        if name != AMOUNT:
            return FIELD_ALIASES.get((subject.entity, name), name)
        figure = self.find_previous_figure()
        if figure and figure.type == FieldType.MONEY and subject is self.subject:
            return figure.name
        nouns = [tag for tag in self.sentence.tags if tag.term == SubjectTerm("fundings")]
        filters = [*self.filters, *(self.inherited.filters if self.inherited else ())]
        is_about_arrears = subject.name == "fundings" and "arrears" in (
            item.field for item in filters
        )
        if is_about_arrears and all(tag.is_inherited for tag in nouns):
            return "arrears"
        return get_amount_field(subject.entity)


def get_tag_field(tag: AnyTag) -> Field | None:
    return PRIMARY_FIELDS.get(tag.term.name) if isinstance(tag.term, FieldTerm) else None


def get_tag_subject(tag: AnyTag) -> Subject | None:
    return SUBJECTS[tag.term.name] if isinstance(tag.term, SubjectTerm) else None
