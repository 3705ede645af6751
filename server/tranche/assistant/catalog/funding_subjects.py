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
        " deployed, deploy, put out, wired out?, production, portfolio, disbursed, lent, loan,"
        " financed, finance, financing, lend, lending, loaned, lent|lend|loaned out, disburse,"
        " disbursement, originate, originating, wired, paid|pay out, payout,"
        " gave|give|given|giving|handed|hand|dished|doled|shelled out, out door, deployment,"
        " funded book, cash advance, merchant cash advance, borrowed, borrow, bankrolled, fronted,"
        " got|get|gotten|received their? money|funds from us, facility, wire out?, vintage,"
        " cohort, give|gave|given|giving money|cash|funds to?, sent|send money|funds to?,"
        " business written, get|got the money, put to work",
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
        " finished|done paying, repaid|settled|satisfied in full, paid up,"
        " completely|totally|entirely paid|repaid off|back?, paid|repaid it? all back|off,"
        " paid everything back|off?, finished|done|completed repaying,"
        " finish|finished|done paying us? back|off, fully collected|amortized|satisfied|settled,"
        " matured, paid back in full, paid us back in full, zeroed out, finished to pay,"
        " finished payments, payoffs",
        filters=(Filter(field="is_active", values=("false",)),),
    ),
    Subject(
        "maturities",
        Entity.FUNDING,
        "deal with a balance left",
        "deals with a balance left",
        time_field="final_due_on",
        time_label="scheduled to finish",
        columns=("balance", "final_due_on", "arrears"),
        synonyms="maturing, mature, maturity date?, finishing up?, wrapping up,"
        " rolling|running off, final payment, scheduled|due|set to finish|end|mature,"
        " scheduled|due|set to be? pay|paid off, finish paying?, end date",
        filters=(Filter(field="is_active"),),
        note="This is the date of the last scheduled payment. A deal with arrears finishes later.",
        sort_field="final_due_on",
    ),
    Subject(
        "payments",
        Entity.PAYMENT,
        "payment",
        "payments",
        time_field="due_on",
        time_label="due",
        columns=("payment_amount", "payment_status", "due_on"),
        synonyms="ach? payment|pull|debit, ach, remit, due, ledger, pulling, debiting,"
        " payment schedule|history, installment, instalment, repayment, withdrawal, draw,"
        " ach transaction|item, repayment schedule, debited, eft, schedule, pay history|record,"
        " ach? batch, amortization|remittance schedule, statement of account, account statement",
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
        synonyms="collected, collect, collection, collecting, cleared, clear, paid back|us?, pay,"
        " paying, repaid, settled, went|go through, pulled in?, remitted, receipts, recouped,"
        " repay, repaying, pay|paying us? back, paid us back, cash|money inflow, cash receipts,"
        " recovered, recovery, recoveries, got|get|gotten paid, successful, clearing,"
        " rake|raked in, haul, went|go|gone through, distributions, cash|money inflows,"
        " remittance, good payment|pull, got|get|gotten|received back, cash|money in,"
        " came|come|coming back to us, came|come|coming back in from",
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
        " came|come|kicked back, dishonored, dishonoured, unsuccessful, failure, failing,"
        " missing payment, skipped payment, bounce|bounced back, bounceback, sent back, reversed,"
        " reversal, chargeback, boomeranged, returning, coming back, returned unpaid,"
        " came|come back unpaid",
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
        " participating, participate, outside participation|money|capital, co funded, cofunded,"
        " co invested, participated, sold|sell off|down, in on, exposed to,"
        " third|3rd party capital|money|funds|investment|participation,"
        " investor|syndicator|participant position|holdings, joined",
        flag="is_syndicated",
    ),
)
