"""Blind questions about statements, positions and documents.

Model-written and model-labelled.
"""

from decimal import Decimal

from tests.assistant.evaluation.blind_grading import expect_deals
from tests.assistant.evaluation.blind_selections import (
    IN_REVIEW,
    SEPTEMBER,
    THIS_WEEK,
    select_by,
    select_received,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.generator import DEALS, FUNDED
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_any,
    expect_approximate_total,
    expect_breakdown,
    expect_deal_figures,
    expect_deal_texts,
    expect_first_deal,
    expect_record_count,
    expect_total,
)
from tests.assistant.evaluation.second_blind_set.records import (
    MARCUS,
    count_by,
    find_top,
    get_deal,
    sum_balances,
)

PINECREST_ROOFING = get_deal("Pinecrest Roofing")
STONEGATE_CATERING = get_deal("Stonegate Catering")
DRIFTWOOD_TOWING = get_deal("Driftwood Towing")
BAYVIEW_DAY_SPA = get_deal("Bayview Day Spa")
BEACON_HILL_AUTO_BODY = get_deal("Beacon Hill Auto Body")
ALDER_CREEK_TOWING = get_deal("Alder Creek Towing")
(ALDER_CREEK_SEPTEMBER,) = select_by(ALDER_CREEK_TOWING.months, month=SEPTEMBER[0])
POSITIONS = [position for deal in DEALS for position in deal.positions]

UNDERWRITING_QUESTIONS = [
    (
        "underwriter",
        "pinecrest roofing avg deps",
        expect_deal_figures(PINECREST_ROOFING, PINECREST_ROOFING.deposits),
    ),
    (
        "viewer",
        "what does Stonegate Catering's bank balance average out to day to day",
        expect_deal_figures(STONEGATE_CATERING, STONEGATE_CATERING.daily_balance),
    ),
    (
        "underwriter",
        "how bad are the nsfs on driftwood towing",
        expect_deal_figures(DRIFTWOOD_TOWING, DRIFTWOOD_TOWING.count_nsfs()),
    ),
    (
        "admin",
        "How many days was Pinecrest Roofing's account in the negative over the last three months?",
        expect_deal_figures(PINECREST_ROOFING, PINECREST_ROOFING.negative_days),
    ),
    (
        "underwriter",
        "alder creek towing sept deposits",
        expect_deal_figures(ALDER_CREEK_TOWING, ALDER_CREEK_SEPTEMBER.deposits),
    ),
    (
        "sales",
        "month by month revenue for bayview day spa",
        expect_deal_figures(
            BAYVIEW_DAY_SPA, *(month.deposits for month in BAYVIEW_DAY_SPA.list_months(6))
        ),
    ),
    (
        "underwriter",
        "pmt load bayview day spa",
        expect_deal_figures(BAYVIEW_DAY_SPA, BAYVIEW_DAY_SPA.payment_load),
    ),
    (
        "underwriter",
        "in review doing 190k+ a month in deposits",
        expect_deals([deal for deal in IN_REVIEW if deal.deposits >= 190_000]),
    ),
    (
        "admin",
        "Are any of the files in review showing more than ten negative days?",
        expect_deals([deal for deal in IN_REVIEW if deal.negative_days > 10]),
    ),
    (
        "underwriter",
        "my in review files w 6 or more nsfs",
        expect_deals(
            [deal for deal in select_by(IN_REVIEW, assignee=MARCUS) if deal.count_nsfs() >= 6]
        ),
    ),
    (
        "underwriter",
        "strongest adb among in review",
        expect_first_deal(find_top(IN_REVIEW, lambda deal: deal.daily_balance)),
    ),
    (
        "admin",
        "Which merchant under review has the heaviest payment load?",
        expect_first_deal(find_top(IN_REVIEW, lambda deal: deal.payment_load)),
    ),
    (
        "admin",
        "Mean monthly deposits across the merchants we have funded",
        expect_approximate_total(compute_mean(deal.deposits for deal in FUNDED), Decimal("0.05")),
    ),
    (
        "underwriter",
        "in review, no positions, deposits above 125k",
        expect_deals(
            [deal for deal in IN_REVIEW if not deal.positions and deal.deposits > 125_000]
        ),
    ),
    (
        "underwriter",
        "how many in review have load over 20%",
        expect_record_count([deal for deal in IN_REVIEW if deal.payment_load > 20]),
    ),
    (
        "viewer",
        "Which are the cases in review with deposits of less than 50000 per month?",
        expect_deals([deal for deal in IN_REVIEW if deal.deposits < 50_000]),
    ),
    (
        "underwriter",
        "who's beacon hill auto body paying right now",
        expect_deal_texts(
            BEACON_HILL_AUTO_BODY,
            *(position.funder for position in BEACON_HILL_AUTO_BODY.positions),
        ),
    ),
    (
        "underwriter",
        "total outstanding w other funders for pinecrest roofing",
        expect_deal_figures(PINECREST_ROOFING, sum_balances(PINECREST_ROOFING.positions)),
    ),
    (
        "sales",
        "how many advances does driftwood towing already have",
        expect_any(
            expect_record_count(DRIFTWOOD_TOWING.positions),
            expect_deal_figures(DRIFTWOOD_TOWING, len(DRIFTWOOD_TOWING.positions)),
        ),
    ),
    (
        "underwriter",
        "triple stacked files in review",
        expect_deals([deal for deal in IN_REVIEW if len(deal.positions) == 3]),
    ),
    (
        "admin",
        "Which of the deals with contracts out have an existing advance from Forward Line?",
        expect_deals(
            [
                deal
                for deal in select_by(DEALS, status="contracts_out")
                if select_by(deal.positions, funder="Forward Line")
            ]
        ),
    ),
    ("underwriter", "position count per funder", expect_breakdown(count_by(POSITIONS, "funder"))),
    (
        "admin",
        "What is the aggregate estimated balance of all Everest Capital positions?",
        expect_total(sum_balances(select_by(POSITIONS, funder="Everest Capital"))),
    ),
    (
        "underwriter",
        "how many did we fund that had 2 or more positions",
        expect_record_count([deal for deal in FUNDED if len(deal.positions) >= 2]),
    ),
    (
        "sales",
        "what documents came in with stonegate catering",
        expect_deal_texts(STONEGATE_CATERING, *(name for name, _ in STONEGATE_CATERING.documents)),
    ),
    (
        "viewer",
        "is there a bank statement on file for Pinecrest Roofing",
        expect_any(
            expect_deal_texts(PINECREST_ROOFING, "Statement.pdf"),
            expect_record_count(["Statement.pdf"]),
        ),
    ),
    (
        "underwriter",
        "this weeks subs with nothing in documents",
        expect_deals([deal for deal in select_received(THIS_WEEK) if not deal.documents]),
    ),
    (
        "admin",
        "How many deals are we missing an application document for?",
        expect_record_count(
            [deal for deal in DEALS if "application" not in dict(deal.documents).values()]
        ),
    ),
    (
        "underwriter",
        "offered deals that arent stacked",
        expect_deals([deal for deal in select_by(DEALS, status="offered") if not deal.positions]),
    ),
]
