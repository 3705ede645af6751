"""The subjects that need funding access. The first subject of each entity is its default."""

from tranche.assistant.catalog.definitions import Entity, Subject
from tranche.assistant.query import Filter

FUNDING_SUBJECTS = (
    Subject(
        "fundings",
        Entity.FUNDING,
        "funded deal",
        "funded deals",
        time_field="funded_at",
        time_label="funded",
        columns=("funded_amount", "funded_at", "broker"),
        synonyms="funded, fund, funding, advance, advanced, mca, booked, originated, origination,"
        " deployed, deploy, put out, wired out?, production, portfolio, disbursed, lent, loan",
        flag="was_funded",
    ),
    Subject(
        "active_fundings",
        Entity.FUNDING,
        "deal with a balance left",
        "deals with a balance left",
        time_field="funded_at",
        time_label="funded",
        columns=("balance", "funded_at", "broker"),
        filters=(Filter(field="is_active"),),
    ),
    Subject(
        "payoffs",
        Entity.FUNDING,
        "paid-off deal",
        "paid-off deals",
        time_field="paid_off_on",
        time_label="paid off",
        columns=("funded_amount", "paid_off_on", "broker"),
        synonyms="paid|pay|paying off, paid in full, pif, fully paid|repaid off?,"
        " finished|done paying",
        filters=(Filter(field="is_active", values=("false",)),),
    ),
    Subject(
        "payments",
        Entity.PAYMENT,
        "payment",
        "payments",
        time_field="due_on",
        time_label="due",
        columns=("payment_amount", "payment_status", "due_on"),
        synonyms="ach? payment|pull|debit, ach, remit, remittance, due, ledger, pulling, debiting,"
        " payment schedule|history",
        filters=(Filter(field="is_owed"),),
    ),
    Subject(
        "collections",
        Entity.PAYMENT,
        "cleared payment",
        "cleared payments",
        time_field="cleared_at",
        time_label="cleared",
        columns=("payment_amount", "cleared_at"),
        synonyms="collected, collect, collection, collecting, cleared, clear, paid back|us?,"
        " pay, paying,"
        " repaid, settled, went|go through, pulled in?, remitted, receipts, recouped",
        filters=(Filter(field="payment_status", values=("cleared",)),),
    ),
    Subject(
        "returns",
        Entity.PAYMENT,
        "returned payment",
        "returned payments",
        time_field="returned_at",
        time_label="returned",
        columns=("payment_amount", "return_code", "returned_at"),
        synonyms="return, returned, bounce, bounced, bouncing, failed, fail, miss, missed,"
        " came|come|kicked back",
        filters=(Filter(field="payment_status", values=("returned",)),),
        flag="has_returns",
        count_field="return_count",
    ),
    Subject(
        "settled_payments",
        Entity.PAYMENT,
        "settled payment",
        "settled payments",
        time_field="due_on",
        time_label="due",
        columns=("payment_amount", "payment_status", "due_on"),
        filters=(Filter(field="payment_status", values=("cleared", "returned")),),
    ),
    Subject(
        "syndications",
        Entity.SYNDICATION,
        "participation",
        "participations",
        time_field="funded_at",
        time_label="in deals funded",
        columns=("syndicator", "share", "invested", "collected", "balance"),
        synonyms="syndication, syndicated out?, syndicate, syndicating, participation,"
        " participating, participate",
        flag="is_syndicated",
    ),
)
