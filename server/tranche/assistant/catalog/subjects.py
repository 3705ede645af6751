"""What a question can be about. The first subject of each entity is its default."""

from tranche.assistant.catalog.definitions import Entity, Subject
from tranche.assistant.catalog.funding_subjects import FUNDING_SUBJECTS
from tranche.assistant.query import Aggregation, Filter, Measure, Operator, Query, QueryType

SUBJECT_LIST = (
    Subject(
        "deals",
        Entity.DEAL,
        "deal",
        "deals",
        time_field="received_at",
        time_label="received",
        columns=("amount_requested", "status", "broker", "received_at"),
        synonyms="deal|file|case|app|application|merchant|business|account|client|customer flow?,"
        " opportunity, lead, package",
    ),
    Subject(
        "submissions",
        Entity.DEAL,
        "submission",
        "submissions",
        time_field="received_at",
        time_label="received",
        columns=("amount_requested", "status", "broker", "received_at"),
        synonyms="submission, sub, submitted, submit, submitting, subbed, received, receive,"
        " come|came|coming in, get|got|gotten|took|take in, arrived, intake, incoming, inbound,"
        " brought|bring|bringing us? in?, referred, submitter,"
        " push|pushed|shot|threw|throw|kicked over,"
        " hit our? inbox|desk, come|came through",
    ),
    Subject(
        "approvals",
        Entity.DEAL,
        "approval",
        "approvals",
        time_field="approved_at",
        time_label="first approved",
        columns=("amount_requested", "approved_at", "broker"),
        synonyms="approval, approved, approve, approving, greenlit, okayed, green lit|lighted",
        filters=(Filter(field="was_approved"),),
        flag="was_approved",
        note="A deal is approved when it first reaches Approved, Offered, Contracts out or Funded.",
    ),
    Subject(
        "declines",
        Entity.DEAL,
        "decline",
        "declines",
        time_field="declined_at",
        time_label="declined",
        columns=("amount_requested", "declined_at", "reason", "declined_by"),
        synonyms="decline, declined, declining, denied, deny, denial, rejected, reject, rejection,"
        " turn|turned|turning|shot down, turndown, pass|passed on, killed, kill",
        filters=(Filter(field="was_declined"),),
        flag="was_declined",
    ),
    Subject(
        "decisions",
        Entity.DEAL,
        "decided deal",
        "decided deals",
        time_field="decided_at",
        time_label="decided",
        columns=("amount_requested", "status", "decided_at"),
        synonyms="decision, decided, decide, decisioned",
        filters=(Filter(field="was_decided"),),
        flag="was_decided",
    ),
    Subject(
        "updated_deals",
        Entity.DEAL,
        "deal",
        "deals",
        time_field="updated_at",
        time_label="last updated",
        columns=("amount_requested", "status", "updated_at"),
        synonyms="updated, touched",
    ),
    Subject(
        "funded_deals",
        Entity.DEAL,
        "funded deal",
        "funded deals",
        time_field="funded_at",
        time_label="marked funded",
        columns=("amount_requested", "funded_at", "broker"),
        filters=(Filter(field="was_funded"),),
        flag="was_funded",
    ),
    Subject(
        "status_changes",
        Entity.STATUS_CHANGE,
        "status change",
        "status changes",
        time_field="changed_at",
        time_label="made",
        columns=("new_status", "actor", "changed_at", "reason"),
        synonyms="status change|history|update|log, changed|change status, timeline, history",
    ),
    Subject(
        "offers",
        Entity.OFFER,
        "offer",
        "offers",
        time_field="offered_at",
        time_label="made",
        columns=("offer_amount", "factor_rate", "term_days", "offer_status", "offered_at"),
        synonyms="offer, offered, offering, quote, quoted",
        flag="has_offers",
        count_field="offer_count",
    ),
    Subject(
        "issued_offers",
        Entity.OFFER,
        "offer",
        "offers",
        time_field="offered_at",
        time_label="made",
        columns=("offer_amount", "factor_rate", "term_days", "offer_status", "offered_at"),
        filters=(Filter(field="offer_status", operator=Operator.NOT_IN, values=("draft",)),),
    ),
    Subject(
        "statements",
        Entity.STATEMENT,
        "bank statement",
        "bank statements",
        time_field="statement_month",
        time_label="for",
        columns=("deposits", "daily_balance", "nsf_count", "negative_days"),
        synonyms="bank? statement analysis?, bank? analysis, banks, banking, cash flow, cashflow,"
        " financials",
        flag="has_statements",
        sort_field="statement_month",
    ),
    Subject(
        "positions",
        Entity.POSITION,
        "position",
        "positions",
        time_field=None,
        time_label="",
        columns=("funder", "payment", "frequency", "balance"),
        synonyms="existing|open|other|current|mca|active? position, stack,"
        " existing|other|outside advance|mca|loan|debt",
        flag="is_stacked",
        count_field="position_count",
    ),
    Subject(
        "documents",
        Entity.DOCUMENT,
        "document",
        "documents",
        time_field="uploaded_at",
        time_label="uploaded",
        columns=("document", "document_kind", "uploaded_at"),
        synonyms="documents, paperwork, upload, uploaded, pdf",
        flag="has_documents",
    ),
    Subject(
        "comments",
        Entity.COMMENT,
        "comment",
        "comments",
        time_field="commented_at",
        time_label="written",
        columns=("comment", "actor", "commented_at"),
        synonyms="comment, commented, note",
    ),
    Subject(
        "threads",
        Entity.THREAD,
        "email thread",
        "email threads",
        time_field="last_message_at",
        time_label="with a last message",
        columns=("last_message_at", "broker", "sender", "topic"),
        synonyms="email|mail|message thread?, e mail, thread, inbox, conversation, emailed,"
        " replied, responded, heard|hear back?, wrote back, reach|reached out",
        flag="has_threads",
    ),
    *FUNDING_SUBJECTS,
)

SCORECARD_MEASURES = (
    Measure(subject="submissions"),
    Measure(subject="approvals"),
    Measure(subject="decisions", aggregation=Aggregation.AVERAGE, field="approval_rate"),
    Measure(subject="declines"),
    Measure(subject="offers"),
    Measure(subject="fundings"),
)


def expand_scorecard(query: Query) -> Query:
    """Return the aggregate that a broker scorecard stands for, and any other query as it is."""
    if query.type != QueryType.BROKER_SCORECARD:
        return query
    return query.model_copy(
        update={
            "type": QueryType.AGGREGATE,
            "subject": "submissions",
            "measures": SCORECARD_MEASURES,
        }
    )


def rename_subject(query: Query, old_name: str, new_name: str) -> Query:
    names = {old_name: new_name}
    measures = tuple(
        measure.model_copy(update={"subject": names.get(measure.subject, measure.subject)})
        for measure in query.measures
    )
    return query.model_copy(
        update={"subject": names.get(query.subject, query.subject), "measures": measures}
    )
