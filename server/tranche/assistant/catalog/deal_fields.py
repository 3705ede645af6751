"""Fields of deals and their status changes."""

from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, exists, func, select
from sqlalchemy.orm import aliased

from tranche.assistant.catalog.definitions import (
    Choice,
    Entity,
    Field,
    FieldType,
    count_days_between,
)
from tranche.assistant.query import Aggregation
from tranche.brokers.models import Broker
from tranche.deals.models import APPROVED_STATUSES, Deal, DealStatus, StatusChange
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

History = aliased(StatusChange, name="history")
Actor = aliased(User, name="actor")


def match_deal(model: Any) -> ColumnElement[bool]:
    """Relate a row of `model` to the deal of the enclosing query."""
    condition: ColumnElement[bool] = (model.workspace_id == Deal.workspace_id) & (
        model.deal_id == Deal.id
    )
    return condition


def select_for_deal(model: Any, *columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    return select(*columns).select_from(model).where(match_deal(model)).correlate(Deal)


def has_row(model: Any, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    row = aliased(model)
    return exists(select_for_deal(row, row.deal_id).where(*conditions))


def select_user_name(model: Any, user_id: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return (
        select(Actor.name)
        .where(Actor.workspace_id == model.workspace_id, Actor.id == user_id)
        .correlate(model)
        .scalar_subquery()
    )


def select_first_change(column: SQLColumnExpression[Any], *statuses: str) -> ColumnElement[Any]:
    statement = select_for_deal(History, column).where(History.status.in_(statuses))
    return statement.order_by(History.changed_at).limit(1).scalar_subquery()


ACTOR_NAME = select_user_name(History, History.actor_id)
APPROVER = select_first_change(ACTOR_NAME, *sorted(APPROVED_STATUSES))
DECLINER = select_first_change(ACTOR_NAME, DealStatus.DECLINED)
FUNDED_AT = select_first_change(History.changed_at, DealStatus.FUNDED)
# PostgreSQL hashes this set once, where it would run a correlated EXISTS for each deal.
WAS_FUNDED = Deal.id.in_(select(History.deal_id).where(History.status == DealStatus.FUNDED))
WAS_APPROVED = Deal.approved_at.is_not(None)
DECIDED_AT = func.coalesce(Deal.approved_at, Deal.declined_at)
FIRST_DECIDED_AT = func.least(Deal.approved_at, Deal.declined_at, type_=Deal.created_at.type)

deal_field = partial(Field, entity=Entity.DEAL)
change_field = partial(Field, entity=Entity.STATUS_CHANGE)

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
    deal_field("approved_at", type=FieldType.TIME, label="Approved", expression=Deal.approved_at),
    deal_field("declined_at", type=FieldType.TIME, label="Declined", expression=Deal.declined_at),
    deal_field("decided_at", type=FieldType.TIME, label="Decided", expression=DECIDED_AT),
    deal_field("funded_at", type=FieldType.TIME, label="Funded", expression=FUNDED_AT),
    deal_field("approved_by", type=FieldType.NAME, label="Approved by", expression=APPROVER),
    deal_field("declined_by", type=FieldType.NAME, label="Declined by", expression=DECLINER),
    deal_field(
        "decided_by",
        type=FieldType.NAME,
        label="Decided by",
        expression=func.coalesce(APPROVER, DECLINER),
    ),
    deal_field(
        "reason",
        type=FieldType.TEXT,
        label="Reason",
        expression=select_first_change(History.reason, DealStatus.DECLINED),
        subject="declines",
        synonyms="reason",
    ),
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
        "days_to_decision",
        type=FieldType.DAYS,
        label="Days to decision",
        expression=count_days_between(Deal.created_at, FIRST_DECIDED_AT),
        subject="decisions",
        is_adverse=True,
        synonyms="turnaround|turn time?, turn around time?, tat, decision time|speed,"
        " time|day to decision|decide, underwriting time",
        note="Calendar days from receipt to the first approval or decline.",
    ),
    deal_field(
        "days_to_approval",
        type=FieldType.DAYS,
        label="Days to approval",
        expression=count_days_between(Deal.created_at, Deal.approved_at),
        subject="approvals",
        is_adverse=True,
        synonyms="time|day to approve|approval, approval time|speed,"
        " time|day from submission|sub|application to approval",
        note="Calendar days from receipt to the first approval.",
    ),
    deal_field(
        "days_to_funding",
        type=FieldType.DAYS,
        label="Days to funding",
        expression=count_days_between(Deal.created_at, FUNDED_AT),
        subject="funded_deals",
        is_adverse=True,
        synonyms="time|day to fund|funding, funding time|speed,"
        " time|day from submission|sub|application to fund|funding|funded",
        note="Calendar days from receipt until the deal was marked funded.",
    ),
    deal_field(
        "approval_rate",
        type=FieldType.RATE,
        label="Approval rate",
        expression=WAS_APPROVED,
        subject="decisions",
        synonyms="approval|approve rate|ratio|percent",
        note="Approval rate is approved ÷ decided (approved or declined).",
    ),
    deal_field(
        "decline_rate",
        type=FieldType.RATE,
        label="Decline rate",
        expression=~WAS_APPROVED,
        subject="decisions",
        is_adverse=True,
        synonyms="decline|denial|rejection|turndown rate|ratio|percent",
        note="Decline rate is declined ÷ decided (approved or declined).",
    ),
    deal_field(
        "pull_through",
        type=FieldType.RATE,
        label="Pull-through",
        expression=WAS_FUNDED,
        subject="approvals",
        synonyms="pull through rate|ratio|percent?, pullthrough|pullthru rate?,"
        " approval|approved to fund|funded|funding rate|ratio|conversion?",
        note="Pull-through is the share of these approvals that have funded.",
    ),
    deal_field(
        "conversion_rate",
        type=FieldType.RATE,
        label="Conversion rate",
        expression=WAS_FUNDED,
        synonyms="conversion rate|ratio?, convert, close|closing|win|fund|funding rate|ratio,"
        " submission|sub to fund|funded|funding rate|ratio|conversion?, look to book",
        note="Conversion rate is the share of these submissions that have funded.",
    ),
    deal_field(
        "was_approved",
        type=FieldType.FLAG,
        label="that were approved",
        negated_label="that were never approved",
        expression=WAS_APPROVED,
    ),
    deal_field(
        "was_declined",
        type=FieldType.FLAG,
        label="that were declined",
        negated_label="that were never declined",
        expression=Deal.declined_at.is_not(None),
    ),
    deal_field(
        "was_decided",
        type=FieldType.FLAG,
        label="that were decided",
        negated_label="that have no decision",
        expression=DECIDED_AT.is_not(None),
    ),
    deal_field(
        "was_funded",
        type=FieldType.FLAG,
        label="that funded",
        negated_label="that have not funded",
        expression=WAS_FUNDED,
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
    change_field(
        "new_status",
        type=FieldType.CHOICE,
        label="Moved to",
        expression=StatusChange.status,
        choices=STATUS_CHOICES,
    ),
    change_field(
        "actor",
        type=FieldType.NAME,
        label="Changed by",
        expression=select_user_name(StatusChange, StatusChange.actor_id),
    ),
    change_field("reason", type=FieldType.TEXT, label="Reason", expression=StatusChange.reason),
    change_field(
        "changed_at", type=FieldType.TIME, label="Changed", expression=StatusChange.changed_at
    ),
)
