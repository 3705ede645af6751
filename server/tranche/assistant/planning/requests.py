"""Splits a question into the figures that it asks for."""

from dataclasses import dataclass, field

from tranche.assistant.catalog.definitions import Subject
from tranche.assistant.catalog.registry import (
    SUBJECTS,
)
from tranche.assistant.language.sentence import Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.filters import is_implied
from tranche.assistant.planning.subject_selection import CONNECTORS
from tranche.assistant.query import Aggregation


@dataclass(slots=True)
class Request:
    """The part of a question that asks for one figure: "avg factor" or "how many approvals"."""

    aggregations: list[Aggregation] = field(default_factory=list)
    is_how_much: bool = False
    subject: Subject | None = None
    has_plural_noun: bool = False
    has_deals_only: bool = False
    fields: list[Tag[FieldTerm]] = field(default_factory=list)

    @property
    def is_explicit(self) -> bool:
        return bool(self.aggregations or self.is_how_much or self.fields)


def split_requests(draft: Draft) -> list[Request]:
    requests = [Request()]
    for tag in draft.sentence.tags:
        if tag.term in CONNECTORS or tag.starts_clause:
            requests.append(Request())
        request = requests[-1]
        if tag.is_used:
            continue
        if isinstance(tag.term, AggregationTerm):
            request.aggregations.append(tag.consume().aggregation)
        elif tag.term == Cue.HOW_MUCH:
            request.is_how_much = bool(tag.consume())
        elif isinstance(tag.term, FieldTerm):
            request.fields.append(tag)
            tag.consume()
        elif isinstance(tag.term, SubjectTerm):
            subject = SUBJECTS[tag.consume().name]
            request.has_plural_noun |= tag.is_plural and subject.name != "collections"
            request.has_deals_only = subject.name == "deals" and request.subject is None
            neighbors = (draft.sentence.get_previous(tag), draft.sentence.get_next(tag))
            following = neighbors[1]
            is_listed = following.starts_clause or following.term in CONNECTORS
            if following.term in CONNECTORS:
                following = draft.sentence.get_next(following)
            if isinstance(following.term, AggregationTerm):
                following = draft.sentence.get_next(following)
            is_listed &= (
                tag.is_plural and following.is_plural and isinstance(following.term, SubjectTerm)
            )
            is_own_figure = subject.name == "submissions" and (len(requests) > 2 or is_listed)
            is_own_figure |= subject.name == "fundings" and Cue.COMPARE in (
                item.term for item in neighbors
            )
            if not is_implied(draft.subject, subject) or (is_own_figure and not request.subject):
                request.subject = subject
            request.subject = request.subject or draft.subject
    requests = [request for request in requests if request.is_explicit or request.subject]
    for request in requests:
        # "How many deals did we get and how many did we fund" has one figure about all deals.
        is_general = request.has_deals_only and Aggregation.COUNT in request.aggregations
        is_general &= sum(Aggregation.COUNT in item.aggregations for item in requests) > 1
        is_requested = [tag.term.name for tag in request.fields] == ["amount_requested"]
        if is_general or (
            is_requested and not request.subject and draft.sentence.find_terms(Cue.COMPARE)
        ):
            request.subject = SUBJECTS["deals"]
    if len(requests) > 1 and any(request.is_explicit for request in requests):
        # In "funded deals, what is the total", the first part only names the rows.
        subjects = {request.subject or draft.subject for request in requests}
        if len(subjects) == 1 and not draft.sentence.has_cue(Cue.AND):
            return [request for request in requests if request.is_explicit]
    return requests


def list_field_names(draft: Draft, request: Request) -> list[str]:
    """A general word for an amount yields to a specific one: "outstanding amount"."""
    names = [tag.term.name for tag in request.fields]
    names = [name for name in names if name != AMOUNT] or names
    if "payback" in names and "balance" in names:
        names.remove("payback")
    return list(dict.fromkeys(draft.resolve_field_name(name, request.subject) for name in names))
