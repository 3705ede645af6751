"""Fields of status changes, and of the decisions that they record for a deal."""

from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from tranche.assistant.catalog.deal_fields import STATUS_CHOICES, deal_field
from tranche.assistant.catalog.definitions import (
    Entity,
    Field,
    FieldType,
    count_days_between,
)
from tranche.assistant.catalog.subqueries import select_for_deal, select_user_name
from tranche.deals.models import APPROVED_STATUSES, Deal, DealStatus, StatusChange

History = aliased(StatusChange, name="history")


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

change_field = partial(Field, entity=Entity.STATUS_CHANGE)

DECISION_FIELDS = (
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
        synonyms="reason, cause, rationale, grounds, justification, motive, explanation",
    ),
    deal_field(
        "days_to_decision",
        type=FieldType.DAYS,
        label="Days to decision",
        expression=count_days_between(Deal.created_at, FIRST_DECIDED_AT),
        subject="decisions",
        is_adverse=True,
        synonyms="turnaround|turn time?, turn around time?, tat, decision time|speed,"
        " time|day to decision|decide, underwriting time, turn times,"
        " cycle|processing|review time, decision turnaround time?, decisioning time,"
        " underwriting turnaround time?, time|day from submission|receipt|application to decision,"
        " speed to|of decision, time|day in review|underwriting before|through|to decision",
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
        " time|day from submission|sub|application to approval, approval turnaround time?,"
        " time|day from receipt|intake to approval, speed to|of approval",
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
        " time|day from submission|sub|application to fund|funding|funded,"
        " funding turnaround|cycle time?, speed to|of fund|funding, time|day to close,"
        " time|day from receipt|intake to funding|fund",
        note="Calendar days from receipt until the deal was marked funded.",
    ),
    deal_field(
        "days_approval_to_funding",
        type=FieldType.DAYS,
        label="Days from approval to funding",
        expression=count_days_between(Deal.approved_at, FUNDED_AT),
        subject="funded_deals",
        is_adverse=True,
        synonyms="time|day from|between? approval|approved to|and fund|funding|funded",
        note="Calendar days from the first approval until the deal was marked funded.",
    ),
    deal_field(
        "approval_rate",
        type=FieldType.RATE,
        label="Approval rate",
        expression=WAS_APPROVED,
        subject="decisions",
        synonyms="approval|approve|app rate|ratio|percent, approved rate|ratio|percent, yes rate,"
        " rate|ratio of approval, ratio of approvals|approved to decisions|decided",
        note="Approval rate is approved ÷ decided (approved or declined).",
    ),
    deal_field(
        "decline_rate",
        type=FieldType.RATE,
        label="Decline rate",
        expression=~WAS_APPROVED,
        subject="decisions",
        is_adverse=True,
        synonyms="decline|denial|rejection|turndown rate|ratio|percent,"
        " rate|ratio of decline|denial|rejection|refusal,"
        " declined|reject|refusal|kill|declination rate|ratio|percent",
        note="Decline rate is declined ÷ decided (approved or declined).",
    ),
    deal_field(
        "pull_through",
        type=FieldType.RATE,
        label="Pull-through",
        expression=WAS_FUNDED,
        subject="approvals",
        synonyms="pull through rate|ratio|percent?, pullthrough|pullthru rate?,"
        " approval|approved to fund|funded|funding rate|ratio|conversion?,"
        " ratio|rate of funded|fundings to approved|approvals,"
        " funded|fundings to approved|approvals ratio|rate",
        note="Pull-through is the share of these approvals that have funded.",
    ),
    deal_field(
        "conversion_rate",
        type=FieldType.RATE,
        label="Conversion rate",
        expression=WAS_FUNDED,
        synonyms="conversion rate|ratio?, convert, close|closing|win|fund|funding rate|ratio,"
        " submission|sub to fund|funded|funding rate|ratio|conversion?, look to book,"
        " rate of conversion, batting average, converting,"
        " submission|sub|application to close rate|ratio?,"
        " application to fund|funded|funding rate|ratio|conversion?,"
        " ratio|rate of funded|fundings to submitted|submissions|received,"
        " funded|fundings to submitted|submissions ratio|rate",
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
    change_field(
        "new_status",
        type=FieldType.CHOICE,
        label="Moved to",
        expression=StatusChange.status,
        choices=STATUS_CHOICES,
    ),
    change_field(
        "previous_status",
        type=FieldType.CHOICE,
        label="Moved from",
        expression=StatusChange.previous_status,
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
