"""Fields of a deal's own row."""

from functools import partial

from tranche.assistant.catalog.definitions import (
    Choice,
    Entity,
    Field,
    FieldType,
)
from tranche.assistant.query import Aggregation
from tranche.brokers.models import Broker
from tranche.deals.models import Deal, DealStatus
from tranche.workspaces.models import User

STATUS_CHOICES: dict[str, Choice] = {
    DealStatus.NEW: Choice("New", "new, unreviewed, not|havent|hasnt been? reviewed"),
    DealStatus.IN_REVIEW: Choice(
        "In review",
        "in|under? review|underwriting|uw, being reviewed|underwritten, reviewing, inreview",
    ),
    DealStatus.APPROVED: Choice("Approved"),
    DealStatus.DECLINED: Choice("Declined"),
    DealStatus.OFFERED: Choice("Offered"),
    DealStatus.CONTRACTS_OUT: Choice(
        "Contracts out",
        "contracts|documents are|is|went|go|still? still? out|sent|outstanding, contracting,"
        " out for signature|signing, in|at contracts, sent|send out? contracts,"
        " waiting|awaiting on|for? signature|contracts, waiting on|for signed contracts",
    ),
    DealStatus.FUNDED: Choice("Funded"),
    DealStatus.CLOSED: Choice("Closed", "closed out?"),
}
OPEN_STATUSES = [
    status
    for status in DealStatus
    if status not in (DealStatus.DECLINED, DealStatus.FUNDED, DealStatus.CLOSED)
]

deal_field = partial(Field, entity=Entity.DEAL)

DEAL_FIELDS = (
    deal_field("deal", type=FieldType.ID, label="Deal", expression=Deal.id),
    deal_field("merchant", type=FieldType.NAME, label="Merchant", expression=Deal.merchant_name),
    deal_field(
        "broker",
        type=FieldType.NAME,
        label="Broker",
        expression=Broker.name,
        synonyms="broker|iso|brokerage shop|partner?, referral partner|source, partner, source",
    ),
    deal_field(
        "assignee",
        type=FieldType.NAME,
        label="Assignee",
        expression=User.name,
        null_label="Unassigned",
        synonyms="assignee, assigned to?, underwriter, owner, own, rep, analyst, staff member?,"
        " team member, teammate, person, user, employee, working on?, handling, in charge",
    ),
    deal_field(
        "status",
        type=FieldType.CHOICE,
        label="Status",
        expression=Deal.status,
        choices=STATUS_CHOICES,
        synonyms="status, stage",
    ),
    deal_field(
        "amount_requested",
        type=FieldType.MONEY,
        label="Requested",
        expression=Deal.amount_requested,
        aggregation=Aggregation.SUM,
        synonyms="requested|request|requesting amount|size|volume|dollar?, amount|dollar requested,"
        " ask|asked|asking for|amount|size?, looking|applied|applying for",
    ),
    deal_field(
        "phone",
        type=FieldType.TEXT,
        label="Phone",
        expression=Deal.merchant_phone,
        synonyms="phone|telephone number?, contact number|info",
    ),
    deal_field("received_at", type=FieldType.TIME, label="Received", expression=Deal.created_at),
    deal_field("updated_at", type=FieldType.TIME, label="Updated", expression=Deal.updated_at),
    deal_field(
        "waiting_days",
        type=FieldType.DAYS,
        label="Days in status",
        expression=lambda scope: scope.count_days_since(Deal.status_changed_at),
        is_adverse=True,
        synonyms="day|time in status|stage, sitting, sat, stuck, waiting, stalled, aging",
        note="Days in status count from the last status change.",
    ),
    deal_field(
        "age",
        type=FieldType.DAYS,
        label="Days since received",
        expression=lambda scope: scope.count_days_since(Deal.created_at),
        synonyms="age, old, aged",
    ),
    deal_field(
        "idle_days",
        type=FieldType.DAYS,
        label="Days since last update",
        expression=lambda scope: scope.count_days_since(Deal.updated_at),
        is_adverse=True,
        synonyms="idle, untouched, inactive, no|without any? activity|update|movement,"
        " havent|hasnt|not been? touched|updated|moved|worked, nobody has? touched",
    ),
    deal_field(
        "is_unassigned",
        type=FieldType.FLAG,
        label="with no assignee",
        negated_label="with an assignee",
        expression=Deal.assignee_id.is_(None),
        synonyms="unassigned, unowned, unclaimed, nobody|noone is? assigned|working|owns to|on?,"
        " no one is? assigned|working|owns to|on?, assigned to nobody|noone, assigned to no one",
    ),
)
