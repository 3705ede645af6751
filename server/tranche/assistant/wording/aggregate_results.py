"""Lays out an aggregate as figures, a table or a chart."""

from datetime import date
from decimal import Decimal

from tranche.assistant.answers import AnswerResult, ColumnType, DisplayType, ResultColumn, ResultRow
from tranche.assistant.catalog.deal_fields import STATUS_CHOICES
from tranche.assistant.catalog.registry import SUBJECTS, get_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.dates import DateUnit, add_units, get_unit_start
from tranche.assistant.execution.compiler import Series, list_series
from tranche.assistant.execution.runner import Figure, Group
from tranche.assistant.query import MAX_ROW_COUNT, Aggregation, Measure, Query
from tranche.assistant.wording.formats import (
    build_cell,
    capitalize_first,
    format_period,
    format_value,
    get_column_type,
    get_display_value,
)
from tranche.assistant.wording.interpretation import (
    get_group_label,
    get_measure_label,
    get_measure_type,
)

KEY_TYPES = {"day": ColumnType.DATE, "week": ColumnType.DATE, "month": ColumnType.MONTH}


def is_additive(query: Query, measure: Measure) -> bool:
    is_row_count = measure.aggregation == Aggregation.COUNT and measure.field is None
    return (is_row_count or measure.aggregation == Aggregation.SUM) and not query.share_filters


def get_key_value(query: Query, group: Group) -> tuple[object, ColumnType]:
    name, key = query.group_by or "", group.key
    if name not in DATE_UNITS:
        field = get_field(SUBJECTS[query.subject].entity, name)
        if key is None:
            return field.null_label, ColumnType.TEXT
        return format_value(get_display_value(field, key), get_column_type(field)), ColumnType.TEXT
    if name in KEY_TYPES or not isinstance(key, date):
        return key, KEY_TYPES.get(name, ColumnType.TEXT)
    return (f"Q{(key.month + 2) // 3} " if name == "quarter" else "") + str(
        key.year
    ), ColumnType.TEXT


def fill_trend(query: Query, groups: list[Group], today: date) -> list[Group]:
    """Order the groups by date, with a row for each day or month that had nothing."""
    unit = DateUnit(query.group_by or "")
    by_date = {group.key: group for group in groups if isinstance(group.key, date)}
    if not by_date or query.measure_filter or query.subject == "statements":
        return [by_date[key] for key in sorted(by_date)]
    start = (query.period and query.period.start) or min(by_date)
    end = (query.period and query.period.end) or max(today, *by_date)
    empty = [Figure(Decimal(0) if is_additive(query, item) else None) for item in query.measures]
    day, days = get_unit_start(end, unit), list[date]()
    while day >= get_unit_start(start, unit) and len(days) < (query.limit or MAX_ROW_COUNT):
        days.append(day)
        day = add_units(day, unit, -1)
    return [by_date.get(day, Group(day, empty)) for day in reversed(days)]


def build_series_column(query: Query, series: Series) -> ResultColumn:
    label = "Share" if query.share_filters else get_measure_label(series.measure)
    duplicates = [item for item in query.measures if get_measure_label(item) == label]
    if len(duplicates) > 1:
        label = f"{label}, {SUBJECTS[series.measure.subject].plural}"
    if query.comparison and series.period:
        period = format_period(series.period)
        label = f"{label}, {period}" if len(query.measures) > 1 else period
    return ResultColumn(label=label, type=get_measure_type(query, series.measure))


def build_aggregate_result(
    query: Query, groups: list[Group], total: Decimal | None
) -> AnswerResult:
    """An ungrouped aggregate has one group, with no key. `total` is of the first measure."""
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
    if len(columns) == 1 and query.share_filters:
        part_type = ColumnType.MONEY if first.aggregation == Aggregation.SUM else ColumnType.NUMBER
        columns += [ResultColumn(label=label, type=part_type) for label in ("Matching", "Out of")]
        for cells, group in zip(rows, groups, strict=True):
            figure = group.figures[0]
            cells += [build_cell(value, part_type) for value in (figure.part, figure.base)]
    elif len(columns) == 1 and columns[0].type == ColumnType.PERCENT and first.field:
        label = capitalize_first(SUBJECTS[first.subject].plural)
        columns.append(ResultColumn(label=label, type=ColumnType.NUMBER))
        for cells, group in zip(rows, groups, strict=True):
            cells.append(build_cell(group.figures[0].base, ColumnType.NUMBER))
    if query.has_group_shares and total:
        columns.append(ResultColumn(label="Share of total", type=ColumnType.PERCENT))
        for cells, group in zip(rows, groups, strict=True):
            cells.append(
                build_cell((group.figures[0].value or 0) * 100 / total, ColumnType.PERCENT)
            )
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


def arrange_groups(query: Query, groups: list[Group], today: date) -> list[Group]:
    """Unless the question ranks them, dates and statuses keep their natural order."""
    if query.order or not (query.group_by in DATE_UNITS or query.group_by == "status"):
        return groups
    if query.group_by == "status":
        # A thread with no deal has no status.
        statuses: list[object] = [*STATUS_CHOICES, None]
        return sorted(groups, key=lambda group: statuses.index(group.key))
    return fill_trend(query, groups, today)
