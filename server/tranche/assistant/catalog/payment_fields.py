"""Fields of payments and syndications. Reading any of them needs funding access."""

from functools import partial

from sqlalchemy import func

from tranche.assistant.catalog.definitions import Choice, Entity, Field, FieldType
from tranche.assistant.query import Aggregation
from tranche.funding import expressions
from tranche.funding.models import Payment, PaymentStatus, Syndication
from tranche.funding.return_codes import RETURN_CODES

RETURN_CODE_CHOICES = {
    code: Choice(f"{code} {definition.reason}") for code, definition in RETURN_CODES.items()
}

payment_field = partial(Field, entity=Entity.PAYMENT)
syndication_field = partial(Field, entity=Entity.SYNDICATION)
syndication_total = partial(syndication_field, type=FieldType.MONEY, aggregation=Aggregation.SUM)

PAYMENT_FIELDS = (
    payment_field(
        "payment_amount",
        type=FieldType.MONEY,
        label="Amount",
        expression=Payment.amount,
        aggregation=Aggregation.SUM,
    ),
    payment_field(
        "payment_status",
        type=FieldType.CHOICE,
        label="Payment status",
        expression=Payment.status,
        choices={status: Choice(status.capitalize()) for status in PaymentStatus},
    ),
    payment_field(
        "return_code",
        type=FieldType.CHOICE,
        label="Return code",
        expression=Payment.return_code,
        choices=RETURN_CODE_CHOICES,
        subject="returns",
        synonyms="return|reason|are? code, ach|nacha|bounce|return reason? code",
    ),
    payment_field("due_on", type=FieldType.DATE, label="Due", expression=Payment.due_date),
    payment_field(
        "cleared_at", type=FieldType.TIME, label="Cleared", expression=Payment.cleared_at
    ),
    payment_field(
        "returned_at", type=FieldType.TIME, label="Returned", expression=Payment.returned_at
    ),
    payment_field(
        "is_owed",
        type=FieldType.FLAG,
        label="that are owed",
        negated_label="left in the schedule of a deal that is paid off",
        expression=expressions.IS_ACTIVE | (Payment.status != PaymentStatus.SCHEDULED),
    ),
    payment_field(
        "return_rate",
        type=FieldType.RATE,
        label="Return rate",
        expression=Payment.status == PaymentStatus.RETURNED,
        subject="settled_payments",
        is_adverse=True,
        synonyms="ach? return|bounce|fail|failure rate|ratio|percent, rate|ratio of return|bounce,"
        " returned|bounced|dishonor rate|ratio, returned payment|item rate|ratio",
        note="Return rate is returned payments ÷ payments that cleared or were returned.",
    ),
)

SYNDICATION_FIELDS = (
    syndication_field(
        "syndicator",
        type=FieldType.NAME,
        label="Syndicator",
        expression=Syndication.participant_name,
        synonyms="syndicator, investor, syndication|syndicate? participant, co funder,"
        " syndication|syndicate partner, co investor, coinvestor, cofunder,"
        " capital|funding|investment partner, backer, syndicate member, outside investor, lp",
    ),
    syndication_field(
        "share",
        type=FieldType.PERCENT,
        label="Share",
        expression=Syndication.share_pct,
        synonyms="share, stake, piece, cut, slice, ownership, participation percent|share|interest",
    ),
    syndication_total(
        "invested",
        label="Invested",
        expression=Syndication.invested_amount,
        synonyms="invested, invest, investment, put in|up, contributed, contribution, contribute,"
        " committed, commitment, chipped|kicked|pitched in, skin in game, investing,"
        " capital contributed|committed|invested",
    ),
    syndication_total("collected", label="Collected", expression=Syndication.collected_amount),
    syndication_total(
        "balance",
        label="Outstanding share",
        expression=func.greatest(Syndication.outstanding_amount, 0),
        note="A syndicator’s amounts are its gross share of each deal.",
    ),
)
