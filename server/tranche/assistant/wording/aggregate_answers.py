"""Words an aggregate, and lays out its figures, table or chart."""

from datetime import date
from decimal import Decimal

from tranche.assistant.answers import AnswerResult, ColumnType, DisplayType, ResultColumn, ResultRow
from tranche.assistant.catalog.deal_fields import OPEN_STATUSES
from tranche.assistant.catalog.registry import SUBJECTS, get_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.dates import DateUnit, add_units, get_unit_start
from tranche.assistant.execution.compiler import Series, list_series
from tranche.assistant.execution.runner import Figure, Group
from tranche.assistant.query import MAX_ROW_COUNT, Aggregation, Measure, Query
from tranche.assistant.wording.formats import (
    build_cell,
    capitalize_first,
    count_noun,
    emphasize,
    format_period,
    format_value,
    get_display_value,
    join_words,
    lower_first,
)
from tranche.assistant.wording.interpretation import (
    describe_comparison,
    describe_filters,
    describe_rows,
    get_group_label,
    get_measure_label,
    get_measure_type,
)

MAX_NAMED_GROUP_COUNT = 5
KEY_TYPES = {"day": ColumnType.DATE, "week": ColumnType.DATE, "month": ColumnType.MONTH}


def is_additive(query: Query, measure: Measure) -> bool:
    is_row_count = measure.aggregation == Aggregation.COUNT and measure.field is None
    return (is_row_count or measure.aggregation == Aggregation.SUM) and not query.share_filters


def format_figure(query: Query, measure: Measure, value: Decimal | None) -> str:
    return emphasize(format_value(value, get_measure_type(query, measure)))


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
            return f"{value} ({ratio}) {describe_filters(subject.entity, query.share_filters)}"
        return f"{label} {value} ({ratio} {subject.plural})"
    if measure.aggregation != Aggregation.COUNT or query.share_filters:
        return f"{label} {value if figure.value is not None else 'not available'}"
    singular = subject.singular if measure.field is None else label.removesuffix("s")
    return f"{value} {singular if figure.value == 1 else label}"


def describe_scope(query: Query) -> str:
    """The filters and period, to follow a figure."""
    filters = describe_filters(SUBJECTS[query.subject].entity, query.filters)
    period = format_period(query.period) if query.period and not query.comparison else ""
    return (f" {filters}" if filters else "") + (f", {period}" if period else "")


def describe_totals(query: Query, totals: list[Figure]) -> str:
    subject, first = SUBJECTS[query.subject], query.measures[0]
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
        return f"{figures[0]}, among {describe_rows(query, subject)}."
    if (
        first.field
        and totals[0].part is None
        and {first.subject} == {m.subject for m in query.measures}
    ):
        figures = [text for text, item in zip(figures, query.measures, strict=True) if item.field]
        rows = describe_rows(
            query, subject, count_noun(totals[0].base, subject.singular, subject.plural)
        )
        return f"{capitalize_first(join_words(figures))}, across {rows}."
    scope = describe_scope(query)
    if len(figures) > 1 and scope:
        return f"{capitalize_first(scope.lstrip(', '))}: {join_words(figures)}."
    return f"{capitalize_first(join_words(figures))}{scope}."


def get_key_value(query: Query, group: Group) -> tuple[object, ColumnType]:
    name, key = query.group_by or "", group.key
    if name not in DATE_UNITS:
        field = get_field(SUBJECTS[query.subject].entity, name)
        return get_display_value(
            field, key
        ) if key is not None else field.null_label, ColumnType.TEXT
    if name in KEY_TYPES or not isinstance(key, date):
        return key, KEY_TYPES.get(name, ColumnType.TEXT)
    return (f"Q{(key.month + 2) // 3} " if name == "quarter" else "") + str(
        key.year
    ), ColumnType.TEXT


def format_key(query: Query, group: Group) -> str:
    prefix = "the week of " if query.group_by == "week" else ""
    return emphasize(prefix + format_value(*get_key_value(query, group)))


def fill_trend(query: Query, groups: list[Group], today: date) -> list[Group]:
    """Order the groups by date, with a row for each day or month that had nothing."""
    unit = DateUnit(query.group_by or "")
    by_date = {group.key: group for group in groups if isinstance(group.key, date)}
    if not by_date or query.measure_filter or query.subject == "statements":
        return [by_date[key] for key in sorted(by_date)]
    start = query.period and query.period.start or min(by_date)
    end = query.period and query.period.end or max(today, *by_date)
    empty = [Figure(Decimal(0) if is_additive(query, item) else None) for item in query.measures]
    day, days = get_unit_start(end, unit), list[date]()
    while day >= get_unit_start(start, unit) and len(days) < (query.limit or MAX_ROW_COUNT):
        days.append(day)
        day = add_units(day, unit, -1)
    return [by_date.get(day, Group(day, empty)) for day in reversed(days)]


def describe_trend(query: Query, groups: list[Group], totals: list[Figure]) -> str:
    first = query.measures[0]
    values = [
        (group.figures[0].value, group) for group in groups if group.figures[0].value is not None
    ]
    sentences = [describe_totals(query, totals)]
    if len(values) > 1:
        value, best = max(values, key=lambda item: item[0] or 0)
        sentences.append(
            f"The highest was {format_key(query, best)}, at {format_figure(query, first, value)}."
        )
    if len(groups) == MAX_ROW_COUNT:
        sentences.append(f"These are the latest {MAX_ROW_COUNT} {query.group_by}s.")
    elif len(values) > 1 and is_additive(query, first) and totals[0].value:
        mean = format_figure(query, first, totals[0].value / len(groups))
        sentences.append(
            f"That averages {mean} a {query.group_by} over {len(groups)} {query.group_by}s."
        )
    return " ".join(sentences)


def describe_pipeline(query: Query, groups: list[Group], totals: list[Figure]) -> str:
    open_groups = [group for group in groups if group.key in OPEN_STATUSES]
    open_totals = [
        Figure(sum((group.figures[index].value or 0 for group in open_groups), Decimal(0)))
        for index in range(len(totals))
    ]
    figures = [
        describe_figure(query, *pair) for pair in zip(query.measures, open_totals, strict=True)
    ]
    return f"{describe_totals(query, totals)} Still open: {join_words(figures)}."


def describe_ranking(
    query: Query, groups: list[Group], group_count: int, totals: list[Figure]
) -> str:
    first, figure = query.measures[0], groups[0].figures[0]
    if query.measure_filter:
        condition = describe_comparison(query.measure_filter, get_measure_type(query, first))
        names = [format_key(query, group) for group in groups[:MAX_NAMED_GROUP_COUNT]]
        names += [f"{group_count - len(names)} more"] if group_count > len(names) else []
        label = lower_first(get_measure_label(first))
        return f"{emphasize(group_count)} with {label} {condition}{describe_scope(query)}: {join_words(names)}."
    leaders = [group for group in groups if group.figures[0].value == figure.value]
    names = [format_key(query, group) for group in leaders[:MAX_NAMED_GROUP_COUNT]]
    names += ["others"] if len(leaders) > len(names) else []
    extreme = "lowest" if query.order and not query.order.descending else "highest"
    if len(leaders) > 1:
        label, value = (
            lower_first(get_measure_label(first)),
            format_figure(query, first, figure.value),
        )
        text = f"{join_words(names)} tie for the {extreme} {label}, at {value}."
    elif group_count > 1:
        text = f"{names[0]} is {extreme}, with {describe_figure(query, first, figure)}."
    else:
        text = f"Only {names[0]} has any."
    overall = describe_totals(query, totals)
    if query.comparison:
        return overall
    text = f"{capitalize_first(text)} In all: {lower_first(overall)}"
    if group_count > len(groups):
        text += f" Showing {len(groups)} of {group_count:,}."
    return text


def describe_groups(
    query: Query, groups: list[Group], group_count: int, totals: list[Figure]
) -> str:
    if not groups and query.measure_filter:
        first = query.measures[0]
        condition = describe_comparison(query.measure_filter, get_measure_type(query, first))
        return (
            f"None has {lower_first(get_measure_label(first))} {condition}{describe_scope(query)}."
        )
    if not groups:
        return f"There are no {describe_rows(query, SUBJECTS[query.subject])}."
    if query.group_by in DATE_UNITS and not (query.order or query.measure_filter):
        return describe_trend(query, groups, totals)
    is_pipeline = query.group_by == "status" and not (query.order or query.comparison)
    if is_pipeline and all(is_additive(query, item) for item in query.measures):
        if not any(item.field == "status" for item in query.filters):
            return describe_pipeline(query, groups, totals)
    return describe_ranking(query, groups, group_count, totals)


def build_series_column(query: Query, series: Series) -> ResultColumn:
    label = "Share" if query.share_filters else get_measure_label(series.measure)
    if query.comparison and series.period:
        period = format_period(series.period)
        label = f"{label}, {period}" if len(query.measures) > 1 else period
    return ResultColumn(label=label, type=get_measure_type(query, series.measure))


def build_aggregate_result(query: Query, groups: list[Group]) -> AnswerResult:
    """An ungrouped aggregate has one group, with no key."""
    columns = [build_series_column(query, series) for series in list_series(query)]
    rows = [
        [
            build_cell(figure.value, column.type)
            for figure, column in zip(group.figures, columns, strict=True)
        ]
        for group in groups
    ]
    is_chart = len(columns) == 1 or (
        len(columns) == 2
        and not query.comparison
        and len({item.subject for item in query.measures}) == 1
    )
    first = query.measures[0]
    if (
        len(columns) == 1
        and columns[0].type == ColumnType.PERCENT
        and first.field
        and not query.share_filters
    ):
        label = capitalize_first(SUBJECTS[first.subject].plural)
        columns.append(ResultColumn(label=label, type=ColumnType.NUMBER))
        for cells, group in zip(rows, groups, strict=True):
            cells.append(build_cell(group.figures[0].base, ColumnType.NUMBER))
    display_type = DisplayType.METRIC
    if query.group_by:
        is_trend = query.group_by in DATE_UNITS and not query.order and len(groups) > 2
        chart_type = DisplayType.LINE_CHART if is_trend else DisplayType.BAR_CHART
        is_chart &= query.subject != "statements" or len(columns) == 1
        display_type = chart_type if is_chart else DisplayType.TABLE
        key_type = get_key_value(query, groups[0])[1]
        columns.insert(0, ResultColumn(label=get_group_label(query), type=key_type))
        for cells, group in zip(rows, groups, strict=True):
            cells.insert(0, build_cell(*get_key_value(query, group)))
    return AnswerResult(
        display_type=display_type,
        columns=columns,
        rows=[ResultRow(cells=cells, deal_id=None) for cells in rows],
    )
