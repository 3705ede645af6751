"""Blind questions about deals and the pipeline. Model-written and model-labelled."""

from tests.assistant.evaluation.blind_grading import expect_deals
from tests.assistant.evaluation.blind_selections import (
    IN_REVIEW,
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIS_MONTH,
    THIS_WEEK,
    select_by,
    select_received,
)
from tests.assistant.evaluation.book import NOW, compute_mean
from tests.assistant.evaluation.generator import ATLAS, BLUEWATER, DEALS, KEYSTONE
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_any,
    expect_breakdown,
    expect_deal_date,
    expect_deal_figures,
    expect_deal_texts,
    expect_first_deal,
    expect_record_count,
    expect_series,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    AUGUST,
    DANA,
    MARCUS,
    OPEN_DEALS,
    TODAY_ONLY,
    aggregate_by,
    build_november_period,
    compute_percentage,
    count_by,
    find_top,
    get_deal,
    list_trailing_periods,
    select_top,
    sum_amounts,
)

NEW_DEALS = select_by(DEALS, status="new")
CONTRACTS_OUT = select_by(DEALS, status="contracts_out")

DEAL_QUESTIONS = [
    (
        "admin",
        "Morning! Could you let me know how many applications reached us over the course of "
        "last week?",
        expect_record_count(select_received(LAST_WEEK)),
    ),
    ("sales", "todays subs, list em", expect_deals(select_received(TODAY_ONLY))),
    (
        "admin",
        "What was the combined amount requested on applications received in September?",
        expect_total(sum_amounts(select_received(SEPTEMBER))),
    ),
    (
        "underwriter",
        "avg ask, in review only",
        expect_total(compute_mean(deal.amount for deal in IN_REVIEW)),
    ),
    (
        "viewer",
        "which business asked for the most money in october",
        expect_first_deal(find_top(select_received(OCTOBER), lambda deal: deal.amount)),
    ),
    (
        "underwriter",
        "in review under 30k",
        expect_deals([deal for deal in IN_REVIEW if deal.amount < 30_000]),
    ),
    (
        "admin",
        "I'd like to see the files that are in review and don't have an underwriter on them.",
        expect_deals(select_by(IN_REVIEW, assignee=None)),
    ),
    (
        "underwriter",
        "how many of mine are still marked new",
        expect_record_count(select_by(NEW_DEALS, assignee=MARCUS)),
    ),
    (
        "sales",
        "what has dana got at contracts out",
        expect_deals(select_by(CONTRACTS_OUT, assignee=DANA)),
    ),
    (
        "viewer",
        "How many deals there are in the status offered?",
        expect_record_count(select_by(DEALS, status="offered")),
    ),
    (
        "admin",
        "Give me a tally of this month's submissions by their current status.",
        expect_breakdown(count_by(select_received(THIS_MONTH), "status")),
    ),
    (
        "sales",
        "atlas files from this month that are 100k or more",
        expect_deals(
            [
                deal
                for deal in select_by(select_received(THIS_MONTH), broker=ATLAS)
                if deal.amount >= 100_000
            ]
        ),
    ),
    (
        "funding",
        "how much requsted total on the contracts out deals",
        expect_total(sum_amounts(CONTRACTS_OUT)),
    ),
    (
        "admin",
        "Number of applications received, September compared to August.",
        expect_values(len(select_received(SEPTEMBER)), len(select_received(AUGUST))),
    ),
    (
        "sales",
        "daily sub count for last week",
        expect_series(aggregate_by(select_received(LAST_WEEK), lambda deal: deal.time.date(), len)),
    ),
    (
        "underwriter",
        "3 oldest files still in review",
        expect_deals(select_top(IN_REVIEW, 3, lambda deal: NOW - deal.time)),
    ),
    (
        "viewer",
        "how much is Pinecrest Catering asking for?",
        expect_deal_figures(get_deal("Pinecrest Catering"), get_deal("Pinecrest Catering").amount),
    ),
    (
        "sales",
        "wheres copperfield plumbing at",
        expect_deal_texts(
            get_deal("Copperfield Plumbing"), get_deal("Copperfield Plumbing").status
        ),
    ),
    (
        "sales",
        "who's the uw on five points grill",
        expect_deal_texts(get_deal("Five Points Grill"), get_deal("Five Points Grill").assignee),
    ),
    (
        "viewer",
        "From which broker is coming Driftwood Towing?",
        expect_deal_texts(get_deal("Driftwood Towing"), get_deal("Driftwood Towing").broker),
    ),
    (
        "admin",
        "Would you mind catching me up on Stonegate Auto Body before I call them?",
        expect_deal_texts(get_deal("Stonegate Auto Body"), get_deal("Stonegate Auto Body").status),
    ),
    (
        "underwriter",
        "quick snapshot of halcyon bakery pls",
        expect_deal_figures(get_deal("Halcyon Bakery"), get_deal("Halcyon Bakery").deposits),
    ),
    (
        "admin",
        "How many applications did we take in between November 3rd and November 7th?",
        expect_record_count(select_received(build_november_period(3, 7))),
    ),
    ("sales", "open deals from bluewater", expect_deals(select_by(OPEN_DEALS, broker=BLUEWATER))),
    (
        "admin",
        "How many of this week's submissions came from someone other than Keystone?",
        expect_record_count(
            [deal for deal in select_received(THIS_WEEK) if deal.broker != KEYSTONE]
        ),
    ),
    (
        "viewer",
        "how many applications have we gotten in the past 10 days",
        expect_any(
            *(expect_record_count(select_received(period)) for period in list_trailing_periods(10))
        ),
    ),
    (
        "admin",
        "What percentage of the deals in review are assigned to Dana?",
        expect_values(compute_percentage(select_by(IN_REVIEW, assignee=DANA), IN_REVIEW)),
    ),
    (
        "underwriter",
        "anything submitted before oct 1 thats still in review",
        expect_deals([deal for deal in IN_REVIEW if deal.time.date() < OCTOBER[0]]),
    ),
    (
        "sales",
        "smallest ask we got this week",
        expect_total(min(deal.amount for deal in select_received(THIS_WEEK))),
    ),
    (
        "admin",
        "Of the two of them, Marcus and Dana, how many deals in review does each have?",
        expect_values(
            len(select_by(IN_REVIEW, assignee=MARCUS)), len(select_by(IN_REVIEW, assignee=DANA))
        ),
    ),
    (
        "sales",
        "october subs in the 50-75k range",
        expect_deals(
            [deal for deal in select_received(OCTOBER) if 50_000 <= deal.amount <= 75_000]
        ),
    ),
    (
        "viewer",
        "what day did we get the application from Whitman Hardware",
        expect_deal_date(get_deal("Whitman Hardware"), get_deal("Whitman Hardware").time.date()),
    ),
]
