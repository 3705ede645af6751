"""Looks up subjects and fields, and the permission that each needs."""

from tranche.assistant.catalog.deal_fields import DEAL_FIELDS
from tranche.assistant.catalog.decision_fields import DECISION_FIELDS
from tranche.assistant.catalog.definitions import Entity, Field, Subject
from tranche.assistant.catalog.file_fields import DOCUMENT_FIELDS, OFFER_FIELDS, THREAD_FIELDS
from tranche.assistant.catalog.funding_fields import FUNDING_FIELDS
from tranche.assistant.catalog.funding_flags import FUNDING_FLAGS
from tranche.assistant.catalog.payment_fields import PAYMENT_FIELDS, SYNDICATION_FIELDS
from tranche.assistant.catalog.position_fields import POSITION_FIELDS
from tranche.assistant.catalog.subjects import SUBJECT_LIST
from tranche.assistant.catalog.underwriting_fields import UNDERWRITING_FIELDS
from tranche.core.permissions import Permission

FIELD_LIST = (
    *DEAL_FIELDS,
    *DECISION_FIELDS,
    *UNDERWRITING_FIELDS,
    *POSITION_FIELDS,
    *OFFER_FIELDS,
    *DOCUMENT_FIELDS,
    *THREAD_FIELDS,
    *FUNDING_FIELDS,
    *FUNDING_FLAGS,
    *PAYMENT_FIELDS,
    *SYNDICATION_FIELDS,
)
FIELDS = {(field.entity, field.name): field for field in FIELD_LIST}
STATEMENT_FIELDS = frozenset(name for entity, name in FIELDS if entity == Entity.STATEMENT)
SUBJECTS = {subject.name: subject for subject in SUBJECT_LIST}

# The declaration with synonyms, or else the first, is meant where a subject has no such field.
PRIMARY_FIELDS = {field.name: field for field in reversed(FIELD_LIST)} | {
    field.name: field for field in FIELD_LIST if field.synonyms
}
DEFAULT_SUBJECTS = {subject.entity: subject for subject in reversed(SUBJECT_LIST)}

ENTITY_PERMISSIONS = dict.fromkeys(
    (Entity.FUNDING, Entity.PAYMENT, Entity.SYNDICATION), Permission.ACCESS_FUNDING
)
AMOUNT_FIELDS = {
    Entity.OFFER: "offer_amount",
    Entity.STATEMENT: "deposits",
    Entity.POSITION: "balance",
    Entity.FUNDING: "funded_amount",
    Entity.PAYMENT: "payment_amount",
    Entity.SYNDICATION: "invested",
}


def list_entity_chain(entity: Entity) -> tuple[Entity, ...]:
    """Return `entity`, and then each entity of which its rows have exactly one row."""
    if entity in (Entity.PAYMENT, Entity.SYNDICATION):
        return entity, Entity.FUNDING, Entity.DEAL
    return (entity,) if entity == Entity.DEAL else (entity, Entity.DEAL)


def find_field(entity: Entity, name: str) -> Field | None:
    """Return the field that has one value for each row of `entity`."""
    return next(
        (FIELDS[item, name] for item in list_entity_chain(entity) if (item, name) in FIELDS), None
    )


def get_field(entity: Entity, name: str) -> Field:
    """Like `find_field`, falling back to a related entity's field, which can only be filtered."""
    return find_field(entity, name) or PRIMARY_FIELDS[name]


def get_amount_field(entity: Entity) -> str:
    return AMOUNT_FIELDS.get(entity, "amount_requested")


def get_weight_field(entity: Entity, field: Field) -> Field:
    return get_field(entity, field.weight or get_amount_field(entity))


def get_primary_subject(field: Field) -> Subject:
    return SUBJECTS[field.subject] if field.subject else DEFAULT_SUBJECTS[field.entity]


def is_permitted(entity: Entity, permissions: frozenset[Permission]) -> bool:
    return entity not in ENTITY_PERMISSIONS or ENTITY_PERMISSIONS[entity] in permissions
