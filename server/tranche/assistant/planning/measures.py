"""Turns each requested figure into measures."""

from tranche.assistant.catalog.definitions import Entity, FieldType, Subject
from tranche.assistant.catalog.registry import (
    SUBJECTS,
    find_field,
    get_amount_field,
    get_field,
    get_primary_subject,
)
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.terms import (
    AggregationTerm,
    FieldTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.conditions import MEASURE
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.requests import Request, list_field_names
from tranche.assistant.query import Aggregation, Measure

# For these, "total" and "most" mean dollars unless the question has a noun to count.
MONEY_SUBJECTS = ("fundings", "collections", "syndications")


def build_count(draft: Draft, subject: Subject) -> Measure:
    is_distinct = draft.counts_deals and subject is draft.subject
    return Measure(subject=subject.name, field="deal" if is_distinct else None)


def build_field_measure(
    draft: Draft, subject: Subject, name: str, aggregation: Aggregation | None
) -> Measure:
    field = get_field(subject.entity, name)
    if field.type == FieldType.RATE:
        subject, aggregation = get_primary_subject(field) if field.subject else subject, None
    elif find_field(subject.entity, name) is None:
        subject = get_primary_subject(field)
    if aggregation == Aggregation.SUM and name in ("deposits", "daily_balance"):
        aggregation = aggregation if subject.entity == Entity.STATEMENT else None
    is_size = draft.sentence.has_word("size", "ticket", "sizes") and field.type == FieldType.MONEY
    is_size &= not draft.sentence.has_word(
        "portfolio", "book", "pipeline", "batch", "total", "volume"
    )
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
    # In "average total", the total belongs to the field's name.
    aggregation: Aggregation | None = min(
        others, key=lambda item: item == Aggregation.SUM, default=None
    )
    names = list_field_names(draft, request)
    if not names and draft.measure_filter and draft.measure_filter.field != MEASURE:
        names = [draft.measure_filter.field]
    is_bare = not (names or is_count or request.subject) and bool(
        aggregation or request.is_how_much
    )
    if is_bare and draft.has_filter("arrears"):
        # "How many are behind, and by how much"
        names = ["arrears"]
    elif is_bare and (figure := draft.find_previous_figure()):
        is_money = figure.type == FieldType.MONEY
        names = [figure.name] if is_money or aggregation not in (None, Aggregation.SUM) else []
    if names:
        measures = [build_field_measure(draft, subject, name, aggregation) for name in names]
        field_type = get_field(subject.entity, names[0]).type
        is_counted = is_count and field_type != FieldType.COUNT
        if is_counted and field_type != FieldType.MONEY and not aggregation:
            raise UnreadableError(request.fields[0].text if request.fields else "")
        if (
            subject.entity == Entity.DEAL
            and [tag.text for tag in request.fields] in (["volume"], ["paper"])
            and not request.is_how_much
        ):
            # "Volume" and "paper" are a number to some people, and dollars to others.
            figures = [build_count(draft, subject), *measures]
            return figures if subject.name in ("deals", "submissions") else figures[::-1]
        return [*([build_count(draft, subject)] if is_counted else []), *measures]
    count = build_count(draft, subject)
    is_behind = subject.name == "fundings" and draft.has_filter("arrears") and not request.subject
    amount_name = "arrears" if is_behind else get_amount_field(subject.entity)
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
    if draft.share_filters:
        return [count]
    if subject.name in MONEY_SUBJECTS and not (aggregation or draft.asker.can_access_funding):
        return [count]
    if subject.name in MONEY_SUBJECTS:
        is_counted = request.has_plural_noun and draft.group_by != "merchant"
        is_counted &= draft.sentence.has_word("deals", "most", "fewest")
        is_counted &= subject.name == "fundings" or draft.sentence.has_word("payments")
        is_counted |= draft.measure_filter is not None
        return [count, amount] if is_counted else [amount, count]
    if aggregation:
        return (
            [count, amount]
            if request.has_plural_noun and not draft.sentence.has_word("sum")
            else [amount, count]
        )
    return [count]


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
    others = [tag.consume().aggregation for tag in sentence.find_all(AggregationTerm)]
    draft.measures += [
        build_field_measure(draft, draft.subject, draft.resolve_field_name(name), aggregation)
        for name in fields
        for aggregation in (Aggregation.MINIMUM, Aggregation.MAXIMUM, *others)
    ]
