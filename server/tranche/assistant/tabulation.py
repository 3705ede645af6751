"""Runs a list or an aggregate, and words its rows."""

from dataclasses import replace

from tranche.assistant.answers import Answer, Outcome
from tranche.assistant.catalog.definitions import Entity, FieldType
from tranche.assistant.catalog.registry import SUBJECTS, get_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.execution import runner
from tranche.assistant.execution.layout import list_column_fields
from tranche.assistant.execution.runner import DEFAULT_ROW_COUNT, Group, ListedRow
from tranche.assistant.query import MAX_FILTER_VALUE_COUNT, Aggregation, Filter, Measure, Query
from tranche.assistant.suggestions import list_follow_ups
from tranche.assistant.wording import aggregate_results, aggregate_sentences, list_answers
from tranche.core.database import RequestContext


def find_group_focus(query: Query, groups: list[Group]) -> Filter | None:
    if not groups or query.group_by is None or query.group_by in DATE_UNITS:
        return None
    field, key = get_field(SUBJECTS[query.subject].entity, query.group_by), groups[0].key
    is_name = field.type == FieldType.NAME and isinstance(key, str)
    return Filter(field=field.name, values=(str(key),)) if is_name else None


async def run_aggregate(context: RequestContext, query: Query) -> Answer:
    if query.group_by is None:
        totals = await runner.fetch_totals(context, query)
        groups, group_count = [Group(None, totals)], 1
        content = aggregate_sentences.describe_totals(query, totals)
    else:
        groups, group_count = await runner.fetch_groups(context, query)
        is_complete = 0 < group_count == len(groups) and not query.measure_filter
        if is_complete and all(
            aggregate_results.is_additive(query, item) for item in query.measures
        ):
            totals = runner.add_groups(groups)
        else:
            totals = await runner.fetch_totals(context, query)
        groups = aggregate_results.arrange_groups(query, groups, context.user.get_current_date())
        content = aggregate_sentences.describe_groups(query, groups, group_count, totals)
    has_figures = any(figure.value is not None for group in groups for figure in group.figures)
    query = query.model_copy(update={"focus": find_group_focus(query, groups)})
    return Answer(
        content,
        Outcome.ANSWERED,
        suggestions=list_follow_ups(query, int(totals[0].base), group_count - len(groups)),
        result=aggregate_results.build_aggregate_result(query, groups, totals[0].value)
        if has_figures
        else None,
        query=query,
    )


def find_row_focus(query: Query, rows: list[ListedRow], count: int) -> Filter | None:
    if len(rows) == 1 and rows[0].merchant_name:
        return Filter(field="merchant", values=(rows[0].merchant_name,))
    is_deal_row = SUBJECTS[query.subject].entity in (Entity.DEAL, Entity.FUNDING)
    if is_deal_row and query.limit and 0 < len(rows) <= min(count, MAX_FILTER_VALUE_COUNT):
        return Filter(field="deal", values=tuple(str(row.deal_id) for row in rows))
    return None


def list_total_measures(query: Query) -> list[Measure]:
    """Count the rows, and add up the amount that the list shows first."""
    subject = SUBJECTS[query.subject]
    amounts = [
        field
        for field in list_column_fields(query)
        if (field.type, field.aggregation) == (FieldType.MONEY, Aggregation.SUM)
        and field.entity == subject.entity
        and subject.entity != Entity.STATEMENT
    ]
    names = [field.name for field in amounts[:1]]
    if subject.entity == Entity.POSITION:
        names = ["daily_payment", "balance"]
    sums = (
        Measure(subject=subject.name, aggregation=Aggregation.SUM, field=name) for name in names
    )
    return [Measure(subject=subject.name), *sums]


async def run_list(context: RequestContext, query: Query) -> Answer:
    row_count = query.limit or DEFAULT_ROW_COUNT
    rows = await runner.fetch_rows(context, query, row_count + 1)
    measures = list_total_measures(query)
    figures = await runner.fetch_totals(context, query.model_copy(update={"measures": measures}))
    shown, count = rows[:row_count], int(figures[0].value or 0)
    totals = dict(zip(measures, figures, strict=True))
    query = query.model_copy(update={"focus": find_row_focus(query, shown, count)})
    answer = Answer(
        list_answers.describe_list(query, rows, len(shown), totals),
        Outcome.ANSWERED,
        suggestions=list_follow_ups(query, count, count - len(shown)),
        query=query,
    )
    return replace(answer, result=list_answers.build_list_result(query, shown)) if shown else answer
