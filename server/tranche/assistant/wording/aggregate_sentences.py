"""Words an aggregate."""

from decimal import Decimal

from tranche.assistant.answers import ColumnType
from tranche.assistant.catalog.deal_fields import OPEN_STATUSES
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.execution.runner import Figure, Group, add_groups
from tranche.assistant.query import MAX_ROW_COUNT, Aggregation, Filter, Measure, Query
from tranche.assistant.wording.aggregate_results import get_key_value, is_additive
from tranche.assistant.wording.formats import (
    capitalize_first,
    count_noun,
    format_bold,
    format_period,
    format_rank,
    format_value,
    get_singular,
    join_words,
    lower_first,
)
from tranche.assistant.wording.interpretation import (
    get_group_label,
    get_measure_label,
    get_measure_type,
)
from tranche.assistant.wording.row_phrases import (
    describe_comparison,
    describe_filters,
    describe_rows,
)

MAX_NAMED_GROUP_COUNT = 5


def is_distinct_count(measure: Measure) -> bool:
    return measure.aggregation == Aggregation.COUNT and measure.field is not None


def format_figure(query: Query, measure: Measure, value: Decimal | None) -> str:
    return format_bold(format_value(value, get_measure_type(query, measure)))


def describe_figure(query: Query, measure: Measure, figure: Figure) -> str:
    """ "18 approvals", or "average factor rate 1.38"."""
    subject, label = SUBJECTS[measure.subject], lower_first(get_measure_label(measure))
    value = format_figure(query, measure, figure.value)
    if figure.part is not None and figure.value is not None:
        part_type = (
            ColumnType.MONEY if measure.aggregation == Aggregation.SUM else ColumnType.NUMBER
        )
        ratio = f"{format_value(figure.part, part_type)} of {format_value(figure.base, part_type)}"
        if query.share_filters:
            return f"a share of {value} ({ratio})"
        return f"{label} {value} ({ratio} {subject.plural})"
    if sum(get_measure_label(item) == get_measure_label(measure) for item in query.measures) > 1:
        label += f" on {subject.plural}"
    if measure.aggregation != Aggregation.COUNT or query.share_filters:
        return f"{label} {value if figure.value is not None else 'not available'}"
    singular = subject.singular if measure.field is None else label.removesuffix("s")
    return f"{value} {singular if figure.value == 1 else label}"


def describe_scope(query: Query) -> str:
    """The filters and period, to follow a figure."""
    filters = describe_filters(SUBJECTS[query.subject].entity, query.filters)
    period = format_period(query.period) if query.period and not query.comparison else ""
    return (f" {filters}" if filters else "") + (f", {period}" if period else "")


def describe_share(query: Query, figure: Figure) -> str:
    subject, measure = SUBJECTS[query.subject], query.measures[0]
    phrase = describe_filters(subject.entity, query.share_filters)
    percent = format_figure(query, measure, figure.value)
    if measure.aggregation == Aggregation.SUM:
        part, base = (format_value(item, ColumnType.MONEY) for item in (figure.part, figure.base))
        label = lower_first(get_measure_label(measure))
        rows = describe_rows(query, subject)
        return f"Of {base} {label} on {rows}, {part} ({percent}) is on those {phrase}."
    preposition, _, rest = phrase.partition(" ")
    predicate = {"that": rest, "with": f"have {rest}"}.get(preposition, f"are {phrase}")
    base = (
        f"{figure.base:,} {lower_first(get_measure_label(measure))} among"
        if measure.field
        else f"{figure.base:,}"
    )
    return f"Of {describe_rows(query, subject, base)}, {figure.part:,} ({percent}) {predicate}."


def describe_totals(query: Query, totals: list[Figure]) -> str:
    subject, first = SUBJECTS[query.subject], query.measures[0]
    count = Measure(subject=subject.name)
    if query.comparison and query.period:
        periods = format_period(query.period), format_period(query.comparison)
        lines = [
            f"{get_measure_label(measure)}{describe_scope(query)}:"
            f" {format_figure(query, measure, totals[index * 2].value)} for {periods[0]}, against"
            f" {format_figure(query, measure, totals[index * 2 + 1].value)} for {periods[1]}."
            for index, measure in enumerate(query.measures)
        ]
        return "\n".join(lines)
    if len(totals) == 1 and totals[0].value is None:
        return f"There are no {describe_rows(query, subject)} to work that out from."
    figures = [describe_figure(query, *pair) for pair in zip(query.measures, totals, strict=True)]
    if query.share_filters:
        return describe_share(query, totals[0])
    if len(totals) == 1 and totals[0].part is not None:
        rows = describe_rows(query, subject, f"{totals[0].base:,}")
        value = format_figure(query, first, totals[0].value)
        return f"{get_measure_label(first)} {value}: {totals[0].part:,} of {rows}."
    is_one_subject = all(measure.subject == first.subject for measure in query.measures)
    if (
        is_one_subject
        and totals[0].part is None
        and not any(map(is_distinct_count, query.measures))
    ):
        row_count = (
            totals[query.measures.index(count)].value if count in query.measures else totals[0].base
        )
        rows = describe_rows(query, subject, format_bold(f"{row_count or 0:,}"))
        amounts = [text for text, item in zip(figures, query.measures, strict=True) if item.field]
        if first.field:
            return f"{capitalize_first(join_words(amounts))}, across {rows}."
        return f"{rows}, with {join_words(amounts)}." if amounts else f"{rows}."
    scope = describe_scope(query)
    if len(figures) > 1 and scope:
        return f"{capitalize_first(scope.lstrip(', '))}: {join_words(figures)}."
    if is_distinct_count(first):
        return f"{figures[0]}, across {describe_rows(query, subject, f'{totals[0].base:,}')}."
    return f"{capitalize_first(join_words(figures))}{scope}."


def format_key(query: Query, group: Group) -> str:
    prefix = "the week of " if query.group_by == "week" else ""
    return format_bold(prefix + format_value(*get_key_value(query, group)))


def describe_trend(query: Query, groups: list[Group], totals: list[Figure]) -> str:
    first = query.measures[0]
    values = [
        (group.figures[0].value, group) for group in groups if group.figures[0].value is not None
    ]
    sentences = [describe_totals(query, totals)]
    if len(values) > 1 and len(query.measures) == 1:
        value, best = max(values, key=lambda item: item[0] or 0)
        sentences.append(
            f"The highest was {format_key(query, best)}, at {format_figure(query, first, value)}."
        )
    is_one_subject = all(item.subject == first.subject for item in query.measures)
    if len(groups) == MAX_ROW_COUNT:
        sentences.append(f"These are the latest {MAX_ROW_COUNT} {query.group_by}s.")
    elif is_one_subject and len(values) > 1 and is_additive(query, first) and totals[0].value:
        mean = format_figure(query, first, totals[0].value / len(groups))
        sentences.append(
            f"That averages {mean} a {query.group_by} over {len(groups)} {query.group_by}s,"
            f" counting any partial {query.group_by} as one."
        )
    return " ".join(sentences)


def describe_pipeline(query: Query, groups: list[Group], totals: list[Figure]) -> str:
    open_groups = [group for group in groups if group.key in OPEN_STATUSES]
    open_totals = add_groups(open_groups) or [Figure(Decimal(0)) for _ in totals]
    figures = [
        describe_figure(query, *pair) for pair in zip(query.measures, open_totals, strict=True)
    ]
    return f"{describe_totals(query, totals)} Still open: {join_words(figures)}."


def describe_matches(query: Query, condition: Filter, groups: list[Group], group_count: int) -> str:
    first, noun = query.measures[0], lower_first(get_group_label(query))
    amount = describe_comparison(condition, get_measure_type(query, first))
    names = [format_key(query, group) for group in groups[:MAX_NAMED_GROUP_COUNT]]
    names += [f"{group_count - len(names)} more"] if group_count > len(names) else []
    text = f"{format_bold(count_noun(group_count, noun))} with {amount}"
    label = lower_first(get_measure_label(first))
    text += (
        f" {get_singular(label) if condition.values == ('1',) else label}{describe_scope(query)}"
    )
    return f"{text}: {join_words(names)}." if names else f"{text}."


def describe_ranking(
    query: Query, groups: list[Group], group_count: int, totals: list[Figure]
) -> str:
    first, figure = query.measures[0], groups[0].figures[0]
    leaders = [group for group in groups if group.figures[0].value == figure.value]
    names = [format_key(query, group) for group in leaders[:MAX_NAMED_GROUP_COUNT]]
    names += ["others"] if len(leaders) > len(names) else []
    is_ascending = query.order is not None and not query.order.descending
    verb = "is lowest" if is_ascending else "leads"
    if len(leaders) > 1:
        verb = "tie for lowest" if is_ascending else "tie for the lead"
    if query.offset:
        verb = f"is {format_rank(query.offset)}{'lowest' if is_ascending else 'highest'}"
    leader = f"{capitalize_first(join_words(names))} {verb}"
    if query.comparison:
        sentences = [describe_totals(query, totals)]
    elif first == Measure(subject=query.subject) and not query.share_filters:
        rows = describe_rows(query, SUBJECTS[query.subject], f"{totals[0].value:,}")
        sentences = [f"{leader}, with {format_figure(query, first, figure.value)} of {rows}."]
        if len(query.measures) == 2 and len(leaders) == 1 and query.measures[1].field:
            amount = format_figure(query, query.measures[1], groups[0].figures[1].value)
            sentences.append(f"{get_measure_label(query.measures[1])} on those: {amount}.")
    else:
        sentences = [f"{leader}, with {describe_figure(query, first, figure)}."]
        sentences.append(f"Overall: {lower_first(describe_totals(query, totals))}")
    if (
        query.group_by == "broker"
        and first == Measure(subject="deals")
        and not (query.filters or query.period)
    ):
        sentences.insert(0, f"You have {format_bold(count_noun(group_count, 'broker'))}.")
    if group_count > len(groups) and not query.offset:
        sentences.append(f"Showing {len(groups)} of {group_count:,}.")
    return " ".join(sentences)


def describe_groups(
    query: Query, groups: list[Group], group_count: int, totals: list[Figure]
) -> str:
    if query.measure_filter:
        return describe_matches(query, query.measure_filter, groups, group_count)
    if not groups and query.offset:
        return f"There are fewer than {query.offset + 1} to rank."
    if not groups:
        return f"There are no {describe_rows(query, SUBJECTS[query.subject])}."
    if query.group_by in DATE_UNITS and not query.order:
        return describe_trend(query, groups, totals)
    is_pipeline = query.group_by == "status" and not (query.order or query.comparison)
    if is_pipeline and all(is_additive(query, item) for item in query.measures):
        is_narrowed = any(item.field == "status" for item in query.filters)
        return (
            describe_totals(query, totals)
            if is_narrowed
            else describe_pipeline(query, groups, totals)
        )
    return describe_ranking(query, groups, group_count, totals)
