"""Blind conversations, graded on the last answer. Model-written and model-labelled."""

from tests.assistant.evaluation.blind_grading import expect_deals
from tests.assistant.evaluation.blind_selections import (
    IN_REVIEW,
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_WEEK,
    YESTERDAY,
    select_by,
    select_declined,
    select_funded,
    select_payments,
    select_received,
    sum_funded_amounts,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.generator import ATLAS, DEALS, KEYSTONE, NORTHGATE, SUMMIT, THREADS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_figures,
    expect_first_deal,
    expect_record_count,
    expect_threads,
    expect_total,
)
from tests.assistant.evaluation.second_blind_set.offers import expect_terms
from tests.assistant.evaluation.second_blind_set.records import (
    DANA,
    GRANITE,
    IN_ARREARS,
    SENT,
    count_by,
    find_top,
    get_deal,
    select_approved,
    sum_amounts,
    sum_shares,
)

STONEGATE_GRILL = get_deal("Stonegate Grill")
COPPERFIELD_CATERING = get_deal("Copperfield Catering")
UNION_SQUARE_FLORIST = get_deal("Union Square Florist")
OLD_TOWN_TOWING = get_deal("Old Town Towing")

FOLLOW_UP_QUESTIONS = [
    (
        "admin",
        "How many deals did we receive in October? >> Thank you, and what was it in September?",
        expect_record_count(select_received(SEPTEMBER)),
    ),
    (
        "sales",
        "keystone subs last week >> same thing for summit",
        expect_record_count(select_by(select_received(LAST_WEEK), broker=SUMMIT)),
    ),
    (
        "underwriter",
        "files in review >> narrow to atlas >> which ones are danas",
        expect_deals(select_by(IN_REVIEW, broker=ATLAS, assignee=DANA)),
    ),
    (
        "viewer",
        "how many deals were declined last week >> can I see which ones",
        expect_deals(select_declined(LAST_WEEK)),
    ),
    (
        "admin",
        "List this week's submissions. >> How much are they asking for altogether?",
        expect_total(sum_amounts(select_received(THIS_WEEK))),
    ),
    (
        "sales",
        "approvals in november >> per iso pls",
        expect_breakdown(count_by(select_approved(THIS_MONTH), "broker")),
    ),
    (
        "sales",
        "deals with contracts out >> take out the northgate partners ones",
        expect_deals(
            [deal for deal in select_by(DEALS, status="contracts_out") if deal.broker != NORTHGATE]
        ),
    ),
    (
        "underwriter",
        "stonegate grill overview >> whats their avg daily bal",
        expect_deal_figures(STONEGATE_GRILL, STONEGATE_GRILL.daily_balance),
    ),
    (
        "underwriter",
        "avg deposits stonegate grill >> now copperfield catering",
        expect_deal_figures(COPPERFIELD_CATERING, COPPERFIELD_CATERING.deposits),
    ),
    (
        "underwriter",
        "copperfield catering 20k 1.4 80 days >> bump the factor to 1.48",
        expect_terms(20_000, "1.48", 80),
    ),
    (
        "underwriter",
        "in review with 2+ positions >> of those who asked for the most",
        expect_first_deal(
            find_top(
                [deal for deal in IN_REVIEW if len(deal.positions) >= 2], lambda deal: deal.amount
            )
        ),
    ),
    (
        "sales",
        "average factor on accepted offers >> how about on sent ones",
        expect_total(compute_mean(offer.factor_rate for offer in SENT)),
    ),
    (
        "admin",
        "What did we fund in October? >> And how many deals was that?",
        expect_record_count(select_funded(OCTOBER)),
    ),
    (
        "admin",
        "Total funded this year >> Restrict that to Keystone. >> Q3 only.",
        expect_total(sum_funded_amounts(select_by(select_funded(THIRD_QUARTER), broker=KEYSTONE))),
    ),
    (
        "funding",
        "balance union square florist >> r they behind",
        expect_deal_figures(UNION_SQUARE_FLORIST, UNION_SQUARE_FLORIST.arrears),
    ),
    (
        "funding",
        "how many returns today >> n yesterday",
        expect_record_count(select_payments("returned", YESTERDAY)),
    ),
    (
        "funding",
        "merchants in arrears >> which of them came from summit",
        expect_deals(select_by(IN_ARREARS, broker=SUMMIT)),
    ),
    (
        "funding",
        "returns this month >> how much does old town towing owe",
        expect_deal_figures(OLD_TOWN_TOWING, OLD_TOWN_TOWING.balance),
    ),
    (
        "admin",
        "How much has Oakmont invested? >> And Granite Street?",
        expect_total(sum_shares(GRANITE, lambda deal: deal.terms.amount)),
    ),
    (
        "sales",
        "threads that need a reply >> only the unread",
        expect_threads(select_by(THREADS, needs_reply=True, unread=True)),
    ),
]
