"""Fields of a deal's offers, documents, comments and email."""

from functools import partial

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from tranche.activity.models import Comment
from tranche.assistant.catalog.deal_fields import deal_field
from tranche.assistant.catalog.definitions import Choice, Entity, Field, FieldType
from tranche.assistant.catalog.position_fields import FREQUENCY_CHOICES
from tranche.assistant.catalog.subqueries import has_row, select_for_deal, select_user_name
from tranche.assistant.query import Aggregation
from tranche.brokers.models import Broker
from tranche.documents.models import Document, DocumentKind
from tranche.inbox.models import EmailThread
from tranche.offers.models import Offer, OfferStatus

MAX_COMMENT_LENGTH = 300

Sender = aliased(Broker, name="sender")
SENDER_NAME = (
    select(Sender.name)
    .where(Sender.workspace_id == EmailThread.workspace_id, Sender.id == EmailThread.broker_id)
    .correlate(EmailThread)
    .scalar_subquery()
)

offer_field = partial(Field, entity=Entity.OFFER)
document_field = partial(Field, entity=Entity.DOCUMENT)
comment_field = partial(Field, entity=Entity.COMMENT)
thread_field = partial(Field, entity=Entity.THREAD)

OFFER_FIELDS = (
    offer_field(
        "offer_amount",
        type=FieldType.MONEY,
        label="Offer amount",
        expression=Offer.amount,
        aggregation=Aggregation.SUM,
    ),
    offer_field(
        "factor_rate",
        type=FieldType.FACTOR,
        label="Factor rate",
        expression=Offer.factor_rate,
        synonyms="factor rate?, sell? rate, pricing, priced, rate of factor, multiplier,"
        " money factor, payback multiple|factor, factor multiple, charge, charging, charged,"
        " interest rate",
    ),
    offer_field(
        "term_days",
        type=FieldType.DAYS,
        label="Term days",
        expression=Offer.term_days,
        synonyms="term length|day?, duration, length, tenor, repayment|payback period|term|length,"
        " term in days",
        note="A term counts banking days.",
    ),
    offer_field(
        "payment",
        type=FieldType.MONEY,
        label="Payment",
        expression=Offer.payment,
        companions=("frequency",),
    ),
    offer_field(
        "payback",
        type=FieldType.MONEY,
        label="Payback",
        expression=Offer.payback_amount,
        aggregation=Aggregation.SUM,
    ),
    offer_field(
        "offer_status",
        type=FieldType.CHOICE,
        label="Offer status",
        expression=Offer.status,
        choices={
            OfferStatus.DRAFT: Choice("Draft", "draft, drafted, unsent"),
            OfferStatus.SENT: Choice("Sent"),
            OfferStatus.ACCEPTED: Choice(
                "Accepted", "accepted, accept, taken, accepting, agreed to?, signed, sign, inked"
            ),
            OfferStatus.REJECTED: Choice("Rejected"),
        },
    ),
    offer_field(
        "frequency",
        type=FieldType.CHOICE,
        label="Frequency",
        expression=Offer.frequency,
        choices=FREQUENCY_CHOICES,
        synonyms="payment? frequency",
    ),
    offer_field("offered_at", type=FieldType.TIME, label="Made", expression=Offer.created_at),
    *(
        offer_field(
            name,
            type=FieldType.DAYS,
            label="Days since made",
            expression=lambda scope: scope.count_days_since(Offer.created_at),
        )
        for name in ("age", "waiting_days")
    ),
    offer_field(
        "acceptance_rate",
        type=FieldType.RATE,
        label="Acceptance rate",
        expression=Offer.status == OfferStatus.ACCEPTED,
        subject="issued_offers",
        synonyms="offer? acceptance|accept|take rate|ratio|percent, offer? acceptance,"
        " rate of acceptance, take up rate?, uptake rate?, offer conversion|win rate?",
        note="Acceptance rate is accepted offers ÷ offers that are not drafts.",
    ),
    deal_field(
        "has_offers",
        type=FieldType.FLAG,
        label="with an offer",
        negated_label="with no offer",
        expression=has_row(Offer),
    ),
    deal_field(
        "offer_count",
        type=FieldType.COUNT,
        label="Offers",
        expression=select_for_deal(aliased(Offer), func.count()).scalar_subquery(),
    ),
)

DOCUMENT_FIELDS = (
    document_field("document", type=FieldType.TEXT, label="Document", expression=Document.name),
    document_field(
        "document_kind",
        type=FieldType.CHOICE,
        label="Kind",
        expression=Document.kind,
        choices={
            DocumentKind.STATEMENT: Choice(
                "Statement",
                "bank? statement pdf|upload|document,"
                " bank? statements uploaded, uploaded bank? statements",
            ),
            DocumentKind.APPLICATION: Choice(
                "Application",
                "app|application on file, app|application form|pdf, signed app|application",
            ),
            DocumentKind.CONTRACT: Choice("Contract", "contract, agreement"),
            DocumentKind.OTHER: Choice("Other"),
        },
        synonyms="document kind|type, type",
    ),
    document_field(
        "uploaded_at", type=FieldType.TIME, label="Uploaded", expression=Document.uploaded_at
    ),
    deal_field(
        "has_documents",
        type=FieldType.FLAG,
        label="with documents",
        negated_label="with no documents",
        expression=has_row(Document),
    ),
    deal_field(
        "has_comments",
        type=FieldType.FLAG,
        label="with comments",
        negated_label="with no comments",
        expression=has_row(Comment),
    ),
    comment_field(
        "comment",
        type=FieldType.TEXT,
        label="Comment",
        expression=func.left(Comment.body, MAX_COMMENT_LENGTH),
    ),
    comment_field(
        "actor",
        type=FieldType.NAME,
        label="Written by",
        expression=select_user_name(Comment, Comment.author_id),
    ),
    comment_field(
        "commented_at", type=FieldType.TIME, label="Written", expression=Comment.created_at
    ),
)

THREAD_FIELDS = (
    thread_field(
        "broker",
        type=FieldType.NAME,
        label="Broker",
        expression=func.coalesce(SENDER_NAME, Broker.name),
        null_label="Other senders",
    ),
    thread_field("sender", type=FieldType.TEXT, label="From", expression=EmailThread.sender_name),
    thread_field(
        "topic",
        type=FieldType.TEXT,
        label="Subject",
        expression=EmailThread.subject,
        synonyms="subject line?",
    ),
    thread_field(
        "last_message_at", type=FieldType.TIME, label="Last message", expression=EmailThread.last_at
    ),
    *(
        thread_field(
            name,
            type=FieldType.DAYS,
            label="Days since last message",
            expression=lambda scope: scope.count_days_since(EmailThread.last_at),
        )
        for name in ("age", "waiting_days")
    ),
    thread_field(
        "needs_reply",
        type=FieldType.FLAG,
        label="that need a reply",
        negated_label="that need no reply",
        expression=EmailThread.needs_reply,
        note="A thread needs a reply while its last regular message is incoming.",
        synonyms="need|needing|awaiting|await|expecting|owe|owed|require|pending"
        " reply|response|answer,"
        " waiting on|for reply|response|answer, waiting on|for us|me, unanswered, unreplied,"
        " waiting to hear back? from us|me, waiting on|for us|me to reply|respond|answer,"
        " need|needing|have to be? reply|respond|answer|replied|answered|responded,"
        " who do? i|we need|have to get back, need|needing answering|replying,"
        " no|without reply|response|answer,"
        " not|nobody replied|responded|answered|reply|respond|answer to?,"
        " not|nobody written|write|wrote back to?, not|nobody gotten|get back to?,"
        " not got back to?, no one has? replied|responded|answered to?, owe|owed email|message,"
        " need|have to write|get|email back to?, waiting to hear back?, ball is? in our|my court,"
        " ball is? in court, left|leaving hanging, left on read, unresponded, unattended,"
        " pending of|to reply|answer|response, requiring|requires reply|response|answer,"
        " waiting reply|response|answer, waiting for us|me to get|write back,"
        " need|needing follow up, need|needing to be? followed up,"
        " yet to be? reply|respond|answer|replied|answered,"
        " waiting on|for my reply|response|answer, awaiting|need|needs my reply|response|answer,"
        " not gotten to, forgot|forgotten|failed to answer|reply|respond to?, answer, response,"
        " owe anyone|anybody|someone|somebody reply|response|answer|email",
    ),
    thread_field(
        "is_unread",
        type=FieldType.FLAG,
        label="that are unread",
        negated_label="that are read",
        expression=EmailThread.unread,
        synonyms="unread, unopened, not|nobody read|opened|seen, no one has? read|opened, unseen",
    ),
    thread_field(
        "is_unlinked",
        type=FieldType.FLAG,
        label="linked to no deal",
        negated_label="linked to a deal",
        expression=EmailThread.deal_id.is_(None),
        synonyms="unlinked, not linked|attached|tied to? any? deal?,"
        " not matched|connected|associated|related|assigned to|with any? deal|file,"
        " not linked|attached|tied to any? file|case|merchant|application, unmatched, unattached,"
        " without|no linked|attached|associated deal,"
        " without|no deal|file|merchant linked|attached",
    ),
    thread_field(
        "has_attachments",
        type=FieldType.FLAG,
        label="with attachments",
        negated_label="with no attachments",
        expression=EmailThread.has_attachments,
    ),
    deal_field(
        "has_threads",
        type=FieldType.FLAG,
        label="with email",
        negated_label="with no email",
        expression=has_row(EmailThread),
    ),
)
