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
    DealStatus.NEW: Choice(
        "New",
        "new, unreviewed, not reviewed, nobody reviewed, not|nobody started on?, untriaged,"
        " brand new, fresh",
    ),
    DealStatus.IN_REVIEW: Choice(
        "In review",
        "in|under? review|underwriting|uw, being reviewed|underwritten, reviewing, inreview,"
        " in rev, with underwriting, in credit, being looked|worked at|on,"
        " being evaluated|assessed|analyzed|checked|considered|processed,"
        " under|in evaluation|assessment|consideration|analysis|revision, on review,"
        " at underwriting, underwriting|review stage|status, ir",
    ),
    DealStatus.APPROVED: Choice("Approved"),
    DealStatus.DECLINED: Choice("Declined"),
    DealStatus.OFFERED: Choice("Offered"),
    DealStatus.CONTRACTS_OUT: Choice(
        "Contracts out",
        "contracts|documents are|is|went|go|still? still? out|sent|outstanding, contracting,"
        " out for signature|signing, in|at contracts, sent|send out? contracts,"
        " waiting|awaiting on|for? signature|contracts, waiting on|for signed contracts, k out,"
        " paperwork|papers|agreements are|is? out|sent, contract stage, out to sign,"
        " unsigned contracts, contracts not signed, not signed contracts,"
        " awaiting|pending signature|signing, waiting to be? sign|signed, need|needing signature,"
        " at finish line, at|in closing, closing stage, sent out? for signing|signature,"
        " waiting on|for to sign, yet to sign, in final stage",
    ),
    DealStatus.FUNDED: Choice("Funded"),
    DealStatus.CLOSED: Choice("Closed", "closed out?, close out"),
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
        synonyms="broker|iso|brokerage shop|partner?, referral partner|source, partner, source,"
        " originator, origination|referral|lead|sales|distribution channel|source|partner,"
        " channel partner?, referrer, introducer, intermediary, agent, agency, shop, iso shop,"
        " independent sales organization|office, middleman, middlemen, deal source,"
        " outside company|companies|firm, how did we hear about",
    ),
    deal_field(
        "assignee",
        type=FieldType.NAME,
        label="Assignee",
        expression=User.name,
        null_label="Unassigned",
        synonyms="assignee, assigned to?, underwriter, owner, own, rep, analyst, staff member?,"
        " team member, teammate, person, user, employee, working on?, handling, in charge,"
        " reviewer, approver, handler, staffer, colleague, coworker, credit officer|analyst,"
        " responsible for?, in charge of, looking after, taking care of, allocated to?,"
        " handled by, picked up, claimed, point person, on point, working, assign, assignment",
    ),
    deal_field(
        "status",
        type=FieldType.CHOICE,
        label="Status",
        expression=Deal.status,
        choices=STATUS_CHOICES,
        synonyms="status, stage, step, phase, pipeline stage|status, disposition",
    ),
    deal_field(
        "amount_requested",
        type=FieldType.MONEY,
        label="Requested",
        expression=Deal.amount_requested,
        aggregation=Aggregation.SUM,
        synonyms="requested|request|requesting amount|size|volume|dollar?,"
        " amount|dollar requested, ask|asked|asking for|amount|size?,"
        " looking|applied|applying for, seeking, sought, request size,"
        " requested funding|financing|money|capital, funding|financing|money|capital requested,"
        " demand, amount|money applied|asked for, asked|ask|asking us for, hoping for",
    ),
    deal_field(
        "phone",
        type=FieldType.TEXT,
        label="Phone",
        expression=Deal.merchant_phone,
        synonyms="phone|telephone number?, contact number|info, contact details|for",
    ),
    deal_field("received_at", type=FieldType.TIME, label="Received", expression=Deal.created_at),
    deal_field("updated_at", type=FieldType.TIME, label="Updated", expression=Deal.updated_at),
    deal_field(
        "waiting_days",
        type=FieldType.DAYS,
        label="Days in status",
        expression=lambda scope: scope.count_days_since(Deal.status_changed_at),
        is_adverse=True,
        synonyms="day|time in status|stage, sitting, sat, stuck, waiting, waited, stalled, aging,"
        " languishing, lingering, rotting, gathering|collecting dust, held up, hung up, dragging,"
        " dwell time, stagnant, stagnating, in limbo, time in current status|stage",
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
        " not touched|updated|moved|worked, nobody touched|moved|worked, dormant, neglected"
        ", not|nobody moving,"
        " not|nobody touched|updated, without changes, no changes|progress, stale,"
        " gone|going cold|stale",
    ),
    deal_field(
        "is_unassigned",
        type=FieldType.FLAG,
        label="with no assignee",
        negated_label="with an assignee",
        expression=Deal.assignee_id.is_(None),
        synonyms="unassigned, unowned, unclaimed, nobody assigned|working|owns to|on?,"
        " no one is? assigned|working|owns to|on?, assigned to nobody, assigned to no one,"
        " unallocated, up for grabs, orphan, orphaned, ownerless,"
        " not assigned to nobody|anyone|anybody, nobody is? handling|on|responsible|owns,"
        " nobody taken, no one has? picked up, no one has? claimed|taken, no one is? on|handling,"
        " nobody is? working on, no one is? working on, need|needing to be? assigned,"
        " need|needing|without|awaiting assignment, need|needing owner|underwriter|assignee,"
        " nobodys name on it|them?, no name on it|them?",
    ),
)
