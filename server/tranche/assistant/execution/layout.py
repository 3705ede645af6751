"""Chooses the columns and the order of a list."""

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, Field, FieldType
from tranche.assistant.catalog.registry import SUBJECTS, find_field, get_amount_field, get_field
from tranche.assistant.query import Query

MAX_DEFAULT_COLUMN_COUNT = 4


def get_single_value(query: Query, field_name: str) -> str | None:
    """Return the one value to which the filters restrict a field."""
    for item in query.filters:
        if item.field == field_name and item.has_single_value:
            return item.values[0]
    return None


def list_filtered_figures(query: Query) -> list[str]:
    """Name the figures that show why each row is in the list."""
    entity = SUBJECTS[query.subject].entity
    names: list[str] = []
    for item in query.filters:
        field = find_field(entity, item.field)
        if field and field.type in NUMERIC_TYPES:
            names.append(field.name)
        elif field and field.type == FieldType.FLAG and item.values == ("true",):
            names += field.companions
    return names


def list_column_fields(query: Query) -> list[Field]:
    subject = SUBJECTS[query.subject]
    sort_field = find_field(subject.entity, (query.order and query.order.field) or "")
    names = [sort_field.name] if sort_field and sort_field.type in NUMERIC_TYPES else []
    names += [*query.columns, *list_filtered_figures(query)]
    is_one_deal = get_single_value(query, "merchant") is not None
    names += [
        companion
        for name in names[: None if is_one_deal else 1]
        for companion in get_field(subject.entity, name).companions
        if not companion.endswith("_on_file") or (is_one_deal and not query.statement_month_count)
    ]
    if subject.entity == Entity.STATEMENT:
        names = ["statement_month", *(names or subject.columns), "is_partial"]
    elif is_one_deal and subject.entity not in (Entity.DEAL, Entity.FUNDING):
        names = [*subject.columns, *names]
    elif not (is_one_deal and query.columns):
        if not names or get_field(subject.entity, names[0]).type not in NUMERIC_TYPES:
            names.insert(0, subject.columns[0])
        defaults = [name for name in subject.columns if name not in names]
        defaults = [name for name in defaults if get_single_value(query, name) is None]
        column_count = max(MAX_DEFAULT_COLUMN_COUNT, len(subject.columns))
        names += defaults[: max(column_count - len(set(names)), 0)]
    names += [sort_field.name] if sort_field else []
    return [field for name in dict.fromkeys(names) if (field := find_field(subject.entity, name))]


def get_row_order(query: Query) -> tuple[Field, bool]:
    """Return the field to sort by, and whether to descend."""
    subject = SUBJECTS[query.subject]
    if query.order:
        name = query.order.field or get_amount_field(subject.entity)
        return get_field(subject.entity, name), query.order.descending
    if subject.sort_field:
        return get_field(subject.entity, subject.sort_field), False
    if figures := [*list_filtered_figures(query), *query.columns]:
        field = find_field(subject.entity, figures[0])
        if field and field.type in NUMERIC_TYPES:
            return field, True
    has_future_rows = query.subject == "payments" and (query.period is None or query.period.start)
    name = subject.time_field or get_amount_field(subject.entity)
    return get_field(subject.entity, name), not has_future_rows
