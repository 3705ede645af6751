"""Describes the catalog to a language model. The description holds no records."""

from tranche.assistant.catalog.definitions import Entity, Field, FieldType
from tranche.assistant.catalog.registry import FIELD_LIST, is_permitted
from tranche.assistant.catalog.subjects import SUBJECT_LIST
from tranche.core.permissions import Permission

RULES = """\
An aggregate has measures, and its subject is the subject of its first measure. A list has none.
A count of rows has no field. A rate field takes the average aggregation and its own subject.
A period applies to the subject's date. group_by is a name or choice field, or one of day, week,
month, quarter and year. A subject can use the fields of its own table and of the deal table.
A filter's values are strings: a flag is "true" or "false", a date is YYYY-MM-DD, a percentage is
0 to 100, and a name is the text from the question.
contains applies to a text field. A row must meet one of the filters that have is_alternative.
deal_summary and offer_what_if take one merchant filter, and broker_scorecard one broker filter."""


def describe_field(field: Field) -> str:
    details = [field.type.name.lower(), field.label]
    details += [f"one of {', '.join(field.choices)}"] if field.choices else []
    details += (
        [f"subject {field.subject}"] if field.subject and field.type == FieldType.RATE else []
    )
    return f"{field.name} ({'; '.join(details)})"


def describe_entity(entity: Entity) -> str:
    subjects = (
        f"{subject.name} ({subject.plural}; date: {subject.time_field or 'none'})"
        for subject in SUBJECT_LIST
        if subject.entity == entity
    )
    fields = (describe_field(field) for field in FIELD_LIST if field.entity == entity)
    return (
        f"Table {entity.name.lower()}\nSubjects: {', '.join(subjects)}\nFields: {', '.join(fields)}"
    )


def describe_catalog(permissions: frozenset[Permission]) -> str:
    entities = [entity for entity in Entity if is_permitted(entity, permissions)]
    return "\n\n".join([RULES, *map(describe_entity, entities)])
