"""Turns each requested figure into measures."""

from itertools import dropwhile, pairwise

from tranche.assistant.catalog.definitions import Entity, FieldType, Subject
from tranche.assistant.catalog.registry import STATEMENT_FIELDS, get_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.terms import AggregationTerm, Cue, FieldTerm, SubjectTerm
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.draft import COUNT, Draft, Request
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.query import Aggregation, Measure
from tranche.assistant.senses.links.definitions import Link

# Without a word for either, these are measured in dollars first, and then counted.
TOTAL_WORDS = ("volume", "amount", "dollar", "dollars", "money")
MONEY_SUBJECTS = ("fundings", "collections", "syndications")


def list_field_names(draft: Draft, request: Request) -> list[str]:
    """A general word for an amount yields to a specific one: "outstanding amount"."""
    names = [tag.term.name for tag in request.find_all(FieldTerm)]
    names = [name for name in names if name != AMOUNT] or names
    return list(dict.fromkeys(draft.resolve_field_name(name, request.subject) for name in names))


def build_count(request: Request) -> Measure:
    """ "How many merchants bounced" counts each deal once."""
    compounds = (
        noun
        for noun, tag in pairwise(request.tags)
        if tag.term == COUNT
        and tag.tokens[0].text == "count"
        and not (tag.lead or tag.starts_clause)
    )
    later = (*compounds, *dropwhile(lambda tag: tag.term != COUNT, request.tags))
    counted = [
        tag.term.name for tag in later if isinstance(tag.term, SubjectTerm) and not tag.is_inherited
    ]
    is_distinct = counted[:1] == ["deals"] and not request.subject.is_deal_level
    return Measure(subject=request.subject.name, field="deal" if is_distinct else None)


def build_field_measure(subject: Subject, name: str, aggregation: Aggregation | None) -> Measure:
    field = get_field(subject.entity, name)
    if field.type == FieldType.RATE or (
        aggregation == Aggregation.COUNT and field.type == FieldType.COUNT
    ):
        aggregation = None if field.type == FieldType.RATE else Aggregation.SUM
    return Measure(subject=subject.name, aggregation=aggregation or field.aggregation, field=name)


def build_default_measures(draft: Draft, request: Request) -> list[Measure]:
    """Measure rows that the question names with no figure, or with only "total"."""
    subject, count = request.subject, build_count(request)
    name = draft.resolve_field_name(AMOUNT, subject)
    if get_field(subject.entity, name).entity != subject.entity or draft.share_filters:
        return [count]
    amount = build_field_measure(subject, name, Aggregation.SUM)
    has_noun = any(tag.term.name == subject.name for tag in request.find_all(SubjectTerm))
    has_noun |= subject.name == "syndications"
    is_money = subject.name in MONEY_SUBJECTS and has_noun and draft.asker.can_access_funding
    if len(draft.requests) > 1 and not request.aggregations:
        is_all_money = all(item.subject.name in MONEY_SUBJECTS for item in draft.requests)
        return [amount if is_money and is_all_money else count]
    if not (request.aggregations or is_money or subject.entity == Entity.PAYMENT):
        return [count]
    nouns = [tag for tag in request.find_all(SubjectTerm) if not tag.is_inherited]
    is_counted = (any(tag.is_plural for tag in nouns) or not request.aggregations) and not is_money
    return [count, amount] if is_counted and not draft.sentence.has_word("sum") else [amount, count]


def find_previous_aggregation(draft: Draft, request: Request) -> Aggregation | None:
    """After "average NSFs", "negative days instead" is an average too."""
    measures = draft.inherited.measures if draft.inherited else ()
    is_replaced = draft.link == Link.VARIATION and not request.is_how_much
    is_mean = bool(measures) and measures[0].aggregation == Aggregation.AVERAGE
    is_bank_figure = any(name in STATEMENT_FIELDS for name in list_field_names(draft, request))
    return Aggregation.AVERAGE if is_replaced and is_mean and is_bank_figure else None


def build_measures(draft: Draft, request: Request) -> list[Measure]:
    subject, names = request.subject, list_field_names(draft, request)
    aggregations = list(dict.fromkeys(request.aggregations))
    if len(aggregations) > 1 and Aggregation.SUM in aggregations:
        # In "average total" and "total number", the total adds nothing.
        aggregations.remove(Aggregation.SUM)
    if len(aggregations) > 1:
        raise UnreadableError(" ".join(tag.text for tag in request.find_all(AggregationTerm)))
    aggregation = aggregations[0] if aggregations else find_previous_aggregation(draft, request)
    if aggregation == Aggregation.COUNT:
        is_counted = [get_field(subject.entity, name).type == FieldType.COUNT for name in names]
        if not all(is_counted):
            raise UnreadableError(request.find_all(FieldTerm)[0].text)
        return [build_field_measure(subject, name, aggregation) for name in names] or [
            build_count(request)
        ]
    figure = draft.find_previous_figure()
    if not names and figure and aggregation not in (None, Aggregation.SUM):
        names = [figure.name]
    elif not names and (request.is_how_much or aggregation not in (None, Aggregation.SUM)):
        names = [draft.resolve_field_name(AMOUNT, subject)]
    if (
        subject.entity == Entity.DEAL
        and aggregation == Aggregation.SUM
        and "daily_balance" in names
    ):
        raise UnreadableError("total")
    measures = [build_field_measure(subject, name, aggregation) for name in names]
    return measures or build_default_measures(draft, request)


def distribute_figures(draft: Draft) -> None:
    """Apply the average of "average factor and term" to both, and likewise a shared field."""
    for earlier, request in pairwise(draft.requests):
        if request.aggregations or request.is_how_much:
            continue
        shared = [tag for tag in earlier.tags if isinstance(tag.term, AggregationTerm)]
        shared += [tag for tag in earlier.tags if tag.term == Cue.HOW_MUCH]
        has_field, had_field = (bool(item.find_all(FieldTerm)) for item in (request, earlier))
        if has_field and had_field:
            request.tags += [tag for tag in shared if tag.term != COUNT]
        elif not has_field and (draft.sentence.has_term(Cue.COMPARE) or not had_field):
            request.tags += [*shared, *earlier.find_all(FieldTerm)]
    for request, later in pairwise(draft.requests):
        is_bare = request.aggregations and not request.find_all(SubjectTerm)
        if is_bare and Aggregation.COUNT not in request.aggregations and later.aggregations:
            # "Lowest and highest factor"
            request.tags += [] if request.find_all(FieldTerm) else later.find_all(FieldTerm)
        elif not request.is_explicit and draft.sentence.has_term(Cue.COMPARE):
            # "Cleared vs returned dollars"
            request.tags += later.find_all(AggregationTerm) + later.find_all(FieldTerm)


def is_bare_amount(request: Request) -> bool:
    return request.is_how_much and not request.find_all(FieldTerm) + request.find_all(SubjectTerm)


def asks_for_mean_of_groups(draft: Draft, request: Request) -> bool:
    """ "Average subs per day" is each day's count, of which the answer states the mean."""
    sentence, fields = draft.sentence, request.find_all(FieldTerm)
    is_periodic = sentence.has_word("a", "an", "daily", "weekly", "monthly")
    if not (sentence.has_word("per", "each") or (is_periodic and not sentence.has_word("by"))):
        return False
    if len(draft.requests) > 1 and (fields or not request.find_all(SubjectTerm)):
        return False
    if not fields:
        is_counted = any(tag.is_plural for tag in request.find_all(SubjectTerm))
        parties = ("broker", "assignee") if is_counted and not request.is_how_much else ()
        return draft.group_by in (*DATE_UNITS, *parties)
    is_total = request.subject.name in MONEY_SUBJECTS and all(
        tag.text in TOTAL_WORDS for tag in fields
    )
    return is_total and draft.group_by in DATE_UNITS and not sentence.has_word("each")


def read_measures(draft: Draft) -> None:
    sentence = draft.sentence
    for request in draft.requests:
        if asks_for_mean_of_groups(draft, request):
            for tag in request.find_all(AggregationTerm):
                tag.is_used = tag.term.aggregation == Aggregation.AVERAGE
    distribute_figures(draft)
    requests = [item for item in draft.requests if item.is_explicit or not draft.measures]
    if (
        not sentence.has_term(Cue.AND, Cue.COMPARE)
        and len({item.subject for item in requests}) == 1
    ):
        # In "what they owe, how much is that", the second part asks for the same figure.
        requests = [item for item in requests if not is_bare_amount(item)] or requests
    draft.measures += [item for request in requests for item in build_measures(draft, request)]
    draft.measures = list(dict.fromkeys(draft.measures))
    # "Asking for more than their deposits" is a condition, which no query can state.
    is_condition = sentence.has_word("than") and len({item.subject for item in draft.measures}) == 1
    if len(draft.measures) > 1 and not is_condition:
        sentence.consume_terms(Cue.COMPARE, Cue.OR)
