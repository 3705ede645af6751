"""Reads which figures a question asks for, and how its rows are ranked."""

from dataclasses import dataclass, field

from tranche.assistant.catalog.definitions import Entity, FieldType, Subject
from tranche.assistant.catalog.registry import (
    SUBJECTS,
    find_field,
    get_amount_field,
    get_field,
    get_home_subject,
)
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.grammar import AMOUNT
from tranche.assistant.language.sentence import AnyTag, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.planning.conditions import MEASURE
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.filters import is_implied
from tranche.assistant.planning.subject_selection import CONNECTORS, is_deal_event
from tranche.assistant.query import Aggregation, Measure, Order

TOP_ROW_COUNT = 10
# For these, "total" and "most" mean dollars unless the question has a noun to count.
MONEY_SUBJECTS = ("fundings", "collections", "syndications")


@dataclass(slots=True)
class Request:
    """The part of a question that asks for one figure: "avg factor" or "how many approvals"."""

    aggregations: list[Aggregation] = field(default_factory=list)
    is_how_much: bool = False
    subject: Subject | None = None
    has_plural_noun: bool = False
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
            is_own_figure = subject.name == "submissions" and len(requests) > 2
            if not is_implied(draft.subject, subject) or (is_own_figure and not request.subject):
                request.subject = subject
            request.subject = request.subject or draft.subject
    requests = [request for request in requests if request.is_explicit or request.subject]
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


def build_count(draft: Draft, subject: Subject) -> Measure:
    is_distinct = draft.counts_deals and subject is draft.subject
    return Measure(subject=subject.name, field="deal" if is_distinct else None)


def build_field_measure(
    draft: Draft, subject: Subject, name: str, aggregation: Aggregation | None
) -> Measure:
    field = get_field(subject.entity, name)
    if field.type == FieldType.RATE:
        subject, aggregation = get_home_subject(field) if field.subject else subject, None
    elif find_field(subject.entity, name) is None:
        subject = get_home_subject(field)
    if aggregation == Aggregation.SUM and name in ("deposits", "daily_balance"):
        aggregation = aggregation if subject.entity == Entity.STATEMENT else None
    is_size = draft.sentence.has_word("size", "ticket", "sizes") and field.type == FieldType.MONEY
    default = Aggregation.AVERAGE if is_size else field.aggregation
    return Measure(subject=subject.name, aggregation=aggregation or default, field=name)


def is_average_of_groups(draft: Draft, request: Request) -> bool:
    """ "Average subs per day" is each day's count, of which the answer states the mean."""
    sentence = draft.sentence
    is_per_group = sentence.has_word("per", "a", "daily", "weekly", "monthly")
    is_total = all(tag.text == "volume" for tag in request.fields)
    if draft.group_by not in DATE_UNITS:
        is_total &= request.has_plural_noun or Aggregation.COUNT in request.aggregations
    return draft.group_by is not None and is_per_group and is_total


def build_measures(draft: Draft, request: Request) -> list[Measure]:
    subject = request.subject or draft.subject
    aggregations = list(dict.fromkeys(request.aggregations))
    if Aggregation.AVERAGE in aggregations and is_average_of_groups(draft, request):
        aggregations.remove(Aggregation.AVERAGE)
    is_count = Aggregation.COUNT in aggregations
    others = [item for item in aggregations if item != Aggregation.COUNT]
    aggregation = next((item for item in others if item != Aggregation.SUM), None)
    aggregation = aggregation or (Aggregation.SUM if others else None)
    names = list_field_names(draft, request)
    if not names and draft.measure_filter and draft.measure_filter.field != MEASURE:
        names = [draft.measure_filter.field]
    previous = draft.get_inherited_query()
    if not names and not is_count and not request.subject and previous and aggregation:
        names = [
            item.field for item in previous.measures[:1] if item.field and item.field != "deal"
        ]
        names = names or list(previous.columns[:1])
    if names:
        measures = [build_field_measure(draft, subject, name, aggregation) for name in names]
        field_type = get_field(subject.entity, names[0]).type
        is_counted = is_count and field_type != FieldType.COUNT
        if is_counted and field_type != FieldType.MONEY and not aggregation:
            raise UnreadableError(request.fields[0].text if request.fields else "")
        if subject.entity == Entity.DEAL and [tag.text for tag in request.fields] == ["volume"]:
            # The volume of submissions is a number to some people, and dollars to others.
            figures = [build_count(draft, subject), *measures]
            return figures if subject.name in ("deals", "submissions") else figures[::-1]
        return [*([build_count(draft, subject)] if is_counted else []), *measures]
    count = build_count(draft, subject)
    amount_name = get_amount_field(subject.entity)
    amount = build_field_measure(draft, subject, amount_name, aggregation or Aggregation.SUM)
    has_amount = get_field(subject.entity, amount_name).entity == subject.entity
    if aggregation not in (None, Aggregation.SUM):
        if is_count or (request.has_plural_noun and subject.name == "positions"):
            if not subject.count_field or draft.period:
                raise UnreadableError("average number")
            draft.subject = SUBJECTS["fundings" if subject.name == "returns" else "deals"]
            return [build_field_measure(draft, draft.subject, subject.count_field, aggregation)]
        return [amount]
    if is_count or not has_amount:
        return [count]
    if request.is_how_much:
        return [amount]
    if subject.name in MONEY_SUBJECTS and not request.has_plural_noun:
        is_optional = not aggregation and not draft.asker.can_access_funding
        return [count] if is_optional else [amount, count]
    if aggregation:
        return [count, amount] if request.has_plural_noun else [amount, count]
    return [count]


def get_direction(rank: RankTerm, subject: Subject, field_name: str | None) -> bool:
    """Return whether to sort descending. The best payment load is the lowest."""
    is_adverse = field_name is not None and get_field(subject.entity, field_name).is_adverse
    is_adverse |= field_name is None and subject.name in ("returns", "declines")
    return rank.descending != (rank.basis == RankBasis.QUALITY and is_adverse)


def take_rank(draft: Draft) -> AnyTag | None:
    """Consume the superlatives. "Top" and "first" yield to one that says what to sort by."""
    tags = draft.sentence.find_all(RankTerm)
    specific = [tag for tag in tags if tag.text not in ("top", "first")] or tags[:1]
    if len({tag.term for tag in specific}) > 1:
        raise UnreadableError(" and ".join(tag.text for tag in specific))
    for tag in tags:
        tag.consume()
    return specific[0] if specific else None


def get_stated_direction(draft: Draft) -> bool | None:
    sentence = draft.sentence
    is_sorted = sentence.consume_terms(Cue.SORT, Cue.DESCENDING)
    return False if sentence.consume_terms(Cue.ASCENDING) else is_sorted or None


def order_groups(draft: Draft, rank: AnyTag | None) -> None:
    descending = get_stated_direction(draft)
    if rank and rank.term.basis == RankBasis.RECENCY:
        raise UnreadableError(rank.text)
    if rank:
        first = (draft.measures or (draft.previous.measures if draft.previous else ()))[0]
        descending = get_direction(rank.term, SUBJECTS[first.subject], first.field)
        descending = rank.term.descending if rank.text == "top" else descending
    if descending is not None:
        draft.order = Order(descending=descending)


def order_rows(draft: Draft, rank: AnyTag | None, names: list[str]) -> None:
    sentence, subject = draft.sentence, draft.subject
    descending = get_stated_direction(draft)
    previous = draft.get_inherited_query()
    inherited = [item.field for item in previous.measures if item.field] if previous else []
    inherited += (
        [previous.order.field] if previous and previous.order and previous.order.field else []
    )
    inherited = [
        name
        for name in inherited
        if (field := find_field(subject.entity, name))
        and field.type in (FieldType.MONEY, FieldType.COUNT, FieldType.FACTOR, FieldType.PERCENT)
    ]
    if rank is None:
        if descending is not None or (names and sentence.has_cue(Cue.BY)):
            name = (names or draft.columns or inherited or [get_amount_field(subject.entity)])[-1]
            draft.order = Order(field=name, descending=descending is not False)
        return
    basis = rank.term.basis
    target = sentence.get_next(rank)
    if isinstance(target.term, FieldTerm) and draft.resolve_field_name(target.term.name) in names:
        names = [draft.resolve_field_name(target.term.name)]
    filtered = [
        item.field
        for _, item in draft.filters
        if item.field in ("arrears", "consecutive_returns", "waiting_days", "idle_days")
    ]
    if basis == RankBasis.RECENCY:
        name = subject.time_field or "received_at"
    elif names or (filtered and basis != RankBasis.SIZE):
        name = (names or filtered)[0]
    elif basis == RankBasis.DURATION:
        name = "term_days" if subject.entity in (Entity.OFFER, Entity.FUNDING) else "waiting_days"
    elif draft.has_filter("is_stacked") and basis == RankBasis.QUANTITY:
        name = "position_count"
    elif basis == RankBasis.QUALITY and rank.text not in ("top", "best", "bottom"):
        raise UnreadableError(rank.text)
    else:
        name = (inherited or [get_amount_field(subject.entity)])[0]
    descending = get_direction(rank.term, subject, name) if descending is not False else False
    draft.order = Order(field=name, descending=True if rank.text == "top" else descending)
    nouns = [tag for tag in sentence.tags if isinstance(tag.term, SubjectTerm)]
    is_sort = sentence.has_cue(Cue.SORT) or (sentence.has_word("first") and rank.text != "first")
    is_plural = any(tag.is_plural for tag in nouns) or sentence.has_word("ones")
    is_plural &= not (
        isinstance(target.term, SubjectTerm) and not target.is_plural and not is_deal_event(subject)
    )
    if draft.limit is None and not is_sort and not sentence.has_cue(Cue.ALL):
        is_plural |= not nouns and target.is_plural and basis != RankBasis.QUANTITY
        draft.limit = TOP_ROW_COUNT if is_plural else 1


def asks_for_rows(draft: Draft, requests: list[Request], rank: AnyTag | None) -> bool:
    sentence = draft.sentence
    aggregations = {item for request in requests for item in request.aggregations}
    names = [name for request in requests for name in list_field_names(draft, request)]
    fields = [get_field(draft.subject.entity, name) for name in names]
    if draft.group_by or draft.comparison or draft.measures or sentence.has_cue(Cue.SHARE):
        return False
    if any(field.type == FieldType.RATE for field in fields):
        return False
    if len({request.subject or draft.subject for request in requests}) > 1:
        return False
    if rank or sentence.has_cue(Cue.SORT):
        return bool(names) or Aggregation.COUNT not in aggregations
    is_one_row = draft.find_name("merchant") is not None and is_deal_event(draft.subject)
    is_how_much = any(request.is_how_much for request in requests)
    if is_one_row:
        return bool(names) or is_how_much or Aggregation.COUNT not in aggregations
    if aggregations or (is_how_much and not draft.columns):
        return bool(draft.columns) and Aggregation.COUNT not in aggregations
    if not names or draft.columns or draft.find_name("merchant"):
        return True
    nouns = [tag for tag in sentence.tags if isinstance(tag.term, SubjectTerm) and tag.is_plural]
    first_field = next(tag for request in requests for tag in request.fields)
    is_noun_first = bool(nouns) and sentence.tags.index(nouns[0]) < sentence.tags.index(first_field)
    is_noun_first &= bool(first_field.lead) or sentence.get_previous(first_field) not in nouns
    is_waiting = (
        first_field.term.name in ("waiting_days", "idle_days") and "how" not in first_field.text
    )
    return (
        is_noun_first
        or is_waiting
        or sentence.has_cue(Cue.WHO)
        or sentence.has_word("which", "list")
    )


def read_extremes(draft: Draft) -> None:
    """ "Lowest and highest factor rate" asks for two figures, and ranks nothing."""
    sentence = draft.sentence
    tags = [tag for tag in sentence.find_all(RankTerm) if tag.term.basis == RankBasis.SIZE]
    if {tag.term.descending for tag in tags} != {True, False}:
        return
    fields = [tag.consume().name for tag in sentence.find_all(FieldTerm)] or [AMOUNT]
    sentence.consume_terms(
        *(tag.term for tag in tags), SubjectTerm(draft.subject.name), SubjectTerm("deals")
    )
    draft.measures += [
        build_field_measure(draft, draft.subject, draft.resolve_field_name(name), aggregation)
        for name in fields
        for aggregation in (Aggregation.MINIMUM, Aggregation.MAXIMUM)
    ]


def read_figures(draft: Draft) -> None:
    """Fill in either the measures of an aggregate or the columns and order of a list."""
    sentence = draft.sentence
    read_extremes(draft)
    requests = split_requests(draft)
    rank = take_rank(draft)
    previous = draft.get_inherited_query()
    is_explicit = any(request.is_explicit for request in requests)
    has_noun = any(request.subject for request in requests)
    wants_rows = sentence.has_cue(Cue.LIST, Cue.WHO, Cue.ALL) or bool(draft.columns)
    if previous and previous.measures and not wants_rows and not (rank and has_noun):
        draft.group_by = draft.group_by or (previous.group_by if rank or is_explicit else None)
        if not is_explicit and (not rank or draft.group_by):
            order_groups(draft, rank)
            return
    if asks_for_rows(draft, requests, rank):
        names = [name for request in requests for name in list_field_names(draft, request)]
        if not names and any(request.is_how_much for request in requests):
            names = [get_amount_field(draft.subject.entity)]
        order_rows(draft, rank, names)
        draft.columns = list(dict.fromkeys((*names, *draft.columns)))
        draft.is_list = bool(rank or wants_rows or draft.columns or not previous)
        return
    if previous and previous.measures and not is_explicit and not has_noun:
        order_groups(draft, rank)
        return
    for index, request in enumerate(requests):
        earlier = requests[index - 1] if index else None
        if earlier and not request.aggregations and not request.is_how_much:
            # "Average factor and term" applies the average to both.
            is_alike = bool(earlier.fields) == bool(request.fields)
            request.aggregations = earlier.aggregations if is_alike else []
            request.is_how_much = earlier.is_how_much and is_alike
        if len(requests) > 1 and not request.is_explicit:
            request.aggregations = [Aggregation.COUNT]
    ranked_first = sorted(
        requests or ([] if draft.measures else [Request()]),
        key=lambda request: not any(sentence.get_previous(tag) is rank for tag in request.fields),
    )
    draft.measures += [item for request in ranked_first for item in build_measures(draft, request)]
    draft.measures = list(dict.fromkeys(draft.measures))
    if rank and not draft.group_by:
        extreme = Aggregation.MAXIMUM if rank.term.descending else Aggregation.MINIMUM
        first = draft.measures[0]
        if rank.term.basis != RankBasis.SIZE or len(draft.measures) > 1:
            raise UnreadableError(rank.text)
        name = first.field or get_amount_field(draft.subject.entity)
        draft.measures = [Measure(subject=first.subject, aggregation=extreme, field=name)]
    elif draft.group_by:
        order_groups(draft, rank)
