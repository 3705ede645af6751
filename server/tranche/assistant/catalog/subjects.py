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
        " opportunity, lead, package, applicant, borrower, obligor, counterparty, debtor, dossier,"
        " prospect, payer, people, small business, smb, transaction, credit request,"
        " funding|financing|loan request|application, deal|business flow, companies, firms,"
        " places, outfit",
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
        " push|pushed|shot|threw|throw|kicked over, hit our? inbox|desk, come|came through,"
        " inflow, apply, applied, applying, arrive, arriving, arrival, receiving, refer, referral,"
        " referring, introduced, sourced, feed|feeds|fed|feeding us,"
        " rolled|roll|rolling|walked|flowed|trickled|dropped in, come|came|coming to us,"
        " come|came|coming across our? desk, come|came|coming in? through door, in door,"
        " came|come to us, reach|reached us"
        ", asked|ask|asking us? for money|funding|financing|cash|loan|advance,"
        " entered into? system, throwing|tossed|toss|slung|slinging us?, brokered,"
        " gave|give|gives|giving|given us, added, created, logged in, keyed in,"
        " drop|dropped|dropping|dump|dumped on us, receipt, taken|took|taking on, taken in,"
        " originated|originate|originating from|via|through",
    ),
    Subject(
        "approvals",
        Entity.DEAL,
        "approval",
        "approvals",
        time_field="approved_at",
        time_label="first approved",
        columns=("amount_requested", "approved_at", "broker"),
        synonyms="approval, approved, approve, approving, greenlit, okayed, green lit|lighted,"
        " said|say|saying|says yes to?, green light, greenlight|greenlighted, okd, oked,"
        " signed|sign off on?, thumbs up, gave|give|got nod, yeses, sanctioned, credit approval,"
        " got|get|gave|give|given yes",
        filters=(Filter(field="was_approved"),),
        flag="was_approved",
        actor_field="approved_by",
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
        " turn|turned|turning|shot down, turndown, pass|passed on, killed, kill,"
        " said|say|saying|says no to, said no, told|tell no, knock|knocked|knocking back|out,"
        " shoot|shooting down, turn|turned|turning away, refused, refuse, refusal, nixed, nix,"
        " axed, canned, tanked, spiked, scrapped, dinged, passing on, thumbs down, disapproved,"
        " kick|kicked out, we passed, adverse action|decision, dead, died, die,"
        " fell|fall|fallen through|apart, not make it, not make cut, no go,"
        " got|get|gave|give|given a no, say|saying|says no",
        filters=(Filter(field="was_declined"),),
        flag="was_declined",
        actor_field="declined_by",
    ),
    Subject(
        "decisions",
        Entity.DEAL,
        "decided deal",
        "decided deals",
        time_field="decided_at",
        time_label="decided",
        columns=("amount_requested", "status", "decided_at"),
        synonyms="decision, decided, decide, decisioned, adjudicated, adjudication, underwrote,"
        " credit|underwriting decision, deciding, verdict, underwritten",
        filters=(Filter(field="was_decided"),),
        flag="was_decided",
        actor_field="decided_by",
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
        actor_field="actor",
        synonyms="status change|history|update|log, changed|change status, timeline, history,"
        " status|stage transition|move|movement, stage change|history, audit trail|log,"
        " change log, transitions, movement, journey, change",
    ),
    Subject(
        "offers",
        Entity.OFFER,
        "offer",
        "offers",
        time_field="offered_at",
        time_label="made",
        columns=("offer_amount", "factor_rate", "term_days", "offer_status", "offered_at"),
        synonyms="offer, offered, offering, quote, quoted, proposal, proposed, term sheet,"
        " on table, bid, quotation, come|came back with",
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
        " financials, bank data|info|information|records|numbers|figures|activity|history|months,"
        " months of bank? statements",
        flag="has_statements",
        count_field="statement_count",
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
        " existing|other|outside advance|mca|loan|debt, existing|other|outside|competing funding,"
        " debts, loan|advance|debt|borrowed elsewhere,"
        " loan|advance|debt|borrowed|money from|with somebody|someone|anyone else,"
        " already have|has|had|got loan|advance|debt,"
        " outstanding|prior|competing obligation|financing|liability,"
        " existing|other|outside|current obligation|financing|liability,"
        " loan|advance|money|debt from|with|to other|another company|companies|people|places,"
        " funding|financing from|with other|another company|companies,"
        " third|3rd party debt|position|obligation|advance|financing,"
        " another|different funder|lender, with|to other|another companies|company",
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
        synonyms="documents, paperwork, folder, upload, uploaded, pdf, attachment, documentation,"
        " files uploaded|attached, uploaded|attached files",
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
        actor_field="actor",
        synonyms="comment, commented, note, remark, internal note|comment, annotation",
        flag="has_comments",
    ),
    Subject(
        "threads",
        Entity.THREAD,
        "email thread",
        "email threads",
        time_field="last_message_at",
        time_label="with a last message",
        columns=("last_message_at", "broker", "topic", "sender"),
        synonyms="email|mail|message thread?, e mail, thread, inbox, conversation, emailed,"
        " replied, responded, heard|hear back?, wrote back, reach|reached out, correspondence,"
        " mailbox, wrote|written|write to? us, contacted us,"
        " got|gotten back to us, pinged, hit us up, convo, answered, reply, respond,"
        " got|get|gotten back to, write|written back to?, replied|responded|reply|respond to,"
        " say|said|saying about, any word from",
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
