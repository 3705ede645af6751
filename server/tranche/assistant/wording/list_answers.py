"""Words a list of rows, and lays it out."""

from tranche.assistant.answers import AnswerResult, ColumnType, DisplayType, ResultColumn, ResultRow
from tranche.assistant.catalog.definitions import DATE_TYPES, Entity, Field, FieldType
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.catalog.underwriting_fields import RECENT_NOTE
from tranche.assistant.execution.layout import get_row_order, get_single_value, list_column_fields
from tranche.assistant.execution.runner import Figure, ListedRow
from tranche.assistant.query import Measure, Query
from tranche.assistant.wording.formats import (
    build_cell,
    count_noun,
    format_bold,
    format_rank,
    format_value,
    get_column_type,
    get_display_value,
    get_field_noun,
    join_words,
    lower_first,
)
from tranche.assistant.wording.interpretation import (
    get_measure_label,
    get_measure_type,
)
from tranche.assistant.wording.row_phrases import (
    describe_rows,
)
from tranche.underwriting.risk_flags import RECENT_MONTH_COUNT

MAX_NAMED_BROKER_COUNT = 8
NO_DEAL = "No linked deal"


def format_field(field: Field, value: object) -> str:
    return format_value(get_display_value(field, value), get_column_type(field))


def get_column_label(query: Query, field: Field) -> str:
    if field.type == FieldType.FLAG:
        return "Note"
    if field.note == RECENT_NOTE and get_single_value(query, "merchant"):
        month_count = query.statement_month_count or RECENT_MONTH_COUNT
        return f"{field.label} in {count_noun(month_count, 'month')}"
    return field.label


def describe_values(query: Query, row: ListedRow) -> str:
    return " ".join(
        f"{get_column_label(query, field)}: {format_bold(format_field(field, value))}."
        for field, value in zip(list_column_fields(query), row.values, strict=True)
        if field.type != FieldType.FLAG
    )


def describe_brokers(query: Query, rows: list[ListedRow]) -> list[str]:
    """Name the brokers of the rows, where the question asked which they are."""
    if "broker" not in query.columns:
        return []
    index = [field.name for field in list_column_fields(query)].index("broker")
    names = [format_bold(name) for name in dict.fromkeys(row.values[index] for row in rows) if name]
    return [f"From {join_words(names)}."] if 0 < len(names) <= MAX_NAMED_BROKER_COUNT else []


def describe_status_change(query: Query, row: ListedRow) -> str:
    fields = list_column_fields(query)
    values = dict(zip((field.name for field in fields), row.values, strict=True))
    words = {field.name: format_field(field, values[field.name]) for field in fields}
    reason = f" Reason: {format_bold(words['reason'])}" if values["reason"] else ""
    return (
        f"{words['actor']} moved {format_bold(row.merchant_name)} to {words['new_status']}"
        f" on {words['changed_at']}.{reason}"
    )


def describe_leader(query: Query, rows: list[ListedRow], count: int) -> str:
    """`rows` has one row past the limit, which shows a tie."""
    subject = SUBJECTS[query.subject]
    field, descending = get_row_order(query)
    index = list_column_fields(query).index(field)
    value = format_bold(format_field(field, rows[0].values[index]))
    among = describe_rows(query, subject, f"{count:,}")
    name = format_bold(rows[0].merchant_name or NO_DEAL)
    rank = format_rank(query.offset)
    if field.type in DATE_TYPES:
        extreme = rank + ("latest" if descending else "earliest")
        if get_single_value(query, "merchant"):
            return f"The {extreme} of {among}. {describe_values(query, rows[0])}"
        return f"The {extreme} of {among} is for {name}, {lower_first(field.label)} {value}."
    extreme = rank + ("highest" if descending else "lowest")
    text = f"{name} has the {extreme} {get_field_noun(field)}, {value}, of {among}."
    if len(rows) > 1 and rows[1].values[index] == rows[0].values[index]:
        text += f" {format_bold(rows[1].merchant_name or NO_DEAL)} has the same."
    return text


def describe_membership(query: Query, is_member: bool) -> str:
    """Answer a question such as "is Harbor HVAC flagged". Return "" for any other query."""
    subject, merchant_name = SUBJECTS[query.subject], get_single_value(query, "merchant")
    others = tuple(item for item in query.filters if item.field != "merchant")
    has_condition = bool(others or subject.filters) or not is_member
    if not (merchant_name and has_condition) or subject.entity not in (Entity.DEAL, Entity.FUNDING):
        return ""
    if is_member and query.columns:
        return ""
    rows = describe_rows(query.model_copy(update={"filters": others}), subject)
    return f"{format_bold(merchant_name)} is {'' if is_member else 'not '}among the {rows}."


def describe_list(
    query: Query, rows: list[ListedRow], shown_count: int, totals: dict[Measure, Figure]
) -> str:
    """`totals` has the row count first, and then the sums over all rows."""
    subject = SUBJECTS[query.subject]
    (_, count_figure), *sums = totals.items()
    count = int(count_figure.value or 0)
    if not rows and count:
        return f"I found only {describe_rows(query, subject, f'{count:,}')}."
    if membership_text := describe_membership(query, is_member=bool(rows)):
        return (
            f"{membership_text} {describe_values(query, rows[0])}"
            if count == 1
            else membership_text
        )
    if not rows:
        return f"There are no {describe_rows(query, subject)}."
    if get_single_value(query, "merchant"):
        if subject.entity == Entity.STATUS_CHANGE:
            prefix = (
                f"{count:,} status changes. The latest: " if count > 1 and not query.order else ""
            )
            return prefix + describe_status_change(query, rows[0])
        if count == 1 and subject.entity in (Entity.DEAL, Entity.FUNDING, Entity.OFFER):
            return f"{format_bold(rows[0].merchant_name)}. {describe_values(query, rows[0])}"
    if (query.order and query.limit and query.limit < count) or (query.order and query.limit == 1):
        return describe_leader(query, rows, count)
    sentences = [describe_rows(query, subject, format_bold(f"{count:,}")) + "."]
    sentences += [
        f"{get_measure_label(measure)}:"
        f" {format_bold(format_value(figure.value, get_measure_type(query, measure)))}."
        for measure, figure in sums
    ]
    if "needs_reply" in query.columns and shown_count == count:
        index = [field.name for field in list_column_fields(query)].index("needs_reply")
        sentences.append(f"Needing a reply: {format_bold(sum(row.values[index] for row in rows))}.")
    if shown_count < count:
        sentences.append(f"Showing {shown_count}.")
    else:
        sentences += describe_brokers(query, rows)
    return " ".join(sentences)


def build_list_result(query: Query, rows: list[ListedRow]) -> AnswerResult:
    subject = SUBJECTS[query.subject]
    fields = list_column_fields(query)
    cells = [
        [
            build_cell(get_display_value(field, value), get_column_type(field))
            for field, value in zip(fields, row.values, strict=True)
        ]
        for row in rows
    ]
    indexes = [
        index
        for index, field in enumerate(fields)
        if field.type != FieldType.FLAG or any(row[index] for row in cells)
    ]
    columns = [
        ResultColumn(
            label=get_column_label(query, fields[index]),
            type=get_column_type(fields[index]),
        )
        for index in indexes
    ]
    cells = [[row[index] for index in indexes] for row in cells]
    is_one_deal = get_single_value(query, "merchant") and len({row.deal_id for row in rows}) == 1
    is_deal_row = subject.entity in (Entity.DEAL, Entity.FUNDING)
    if is_one_deal and (query.columns or not is_deal_row):
        display_type = DisplayType.METRIC if is_deal_row else DisplayType.TABLE
    else:
        # A subject line or a comment is too long for the figure's place in a deal row.
        has_figure = columns[0].type not in (ColumnType.TEXT, ColumnType.MONTH)
        is_table = not has_figure and subject.entity != Entity.STATUS_CHANGE
        display_type = DisplayType.TABLE if is_table else DisplayType.DEAL_LIST
        columns.insert(0, ResultColumn(label="Merchant", type=ColumnType.TEXT))
        cells = [
            [row.merchant_name or NO_DEAL, *item] for row, item in zip(rows, cells, strict=True)
        ]
    return AnswerResult(
        display_type=display_type,
        columns=columns,
        rows=[
            ResultRow(cells=item, deal_id=row.deal_id)
            for row, item in zip(rows, cells, strict=True)
        ],
    )
