"""Questions about bank analysis, positions and deal summaries."""

from tests.assistant.evaluation.blind_grading import expect_texts
from tests.assistant.evaluation.blind_selections import IN_REVIEW, select_by
from tests.assistant.evaluation.generator import BEST_DEAL, BLUE_RIDGE, DEALS, HARBOR, TONYS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_any,
    expect_deal_figures,
    expect_deal_texts,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    MARCUS,
    count_by,
    get_deal,
    sum_balances,
)
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_ranking,
    expect_top_deal,
    expect_top_label,
)

ELM_STREET_TOWING = get_deal("Elm Street Towing")
DRIFTWOOD_TOWING = get_deal("Driftwood Towing")
HALCYON_BAKERY = get_deal("Halcyon Bakery")
PINECREST_PLUMBING = get_deal("Pinecrest Plumbing")
POSITIONS = [position for deal in DEALS for position in deal.positions]


def get_month(deal, month_number):
    (month,) = [month for month in deal.months if month.month.month == month_number]
    return month


def expect_monthly_deposits(deal):
    """Each complete month's deposits. A row for the partial month is allowed."""
    return expect_values(*(month.deposits for month in deal.list_months(6)))


def expect_summary(deal):
    return expect_deal_figures(deal, deal.deposits)


ANALYSIS_QUESTIONS = [
    (
        "underwriter",
        "avg monthly deposits for elm street towing",
        expect_deal_figures(ELM_STREET_TOWING, ELM_STREET_TOWING.deposits),
    ),
    (
        "underwriter",
        "what's harbor hvac's average daily balance",
        expect_deal_figures(HARBOR, HARBOR.daily_balance),
    ),
    (
        "underwriter",
        "how many nsfs does driftwood towing have",
        expect_deal_figures(DRIFTWOOD_TOWING, DRIFTWOOD_TOWING.count_nsfs()),
    ),
    (
        "underwriter",
        "halcyon bakery negative days last 3 months",
        expect_deal_figures(HALCYON_BAKERY, HALCYON_BAKERY.negative_days),
    ),
    (
        "underwriter",
        "how much did blue ridge deposit in september",
        expect_deal_figures(BLUE_RIDGE, get_month(BLUE_RIDGE, 9).deposits),
    ),
    ("underwriter", "graph harbor hvac deposits month over month", expect_monthly_deposits(HARBOR)),
    (
        "sales",
        "how much revenue does tonys pizza do a month on average",
        expect_deal_figures(TONYS, TONYS.deposits),
    ),
    (
        "underwriter",
        "in review files averaging over 180k a month in deposits",
        expect_deal_set(deal for deal in IN_REVIEW if deal.deposits > 180_000),
    ),
    (
        "underwriter",
        "which deals in review have zero nsfs in the last 3 months",
        expect_deal_set(deal for deal in IN_REVIEW if deal.count_nsfs() == 0),
    ),
    (
        "underwriter",
        "who in review has the most NSFs",
        expect_top_deal(IN_REVIEW, lambda deal: deal.count_nsfs()),
    ),
    (
        "admin",
        "merchants with more than 15 neg days in the past 3 months",
        expect_deal_set(deal for deal in DEALS if deal.negative_days > 15),
    ),
    (
        "underwriter",
        "Which merchants have deposits dropping three months in a row?",
        expect_deal_set(deal for deal in DEALS if deal.has_falling_deposits),
    ),
    (
        "underwriter",
        "anything in review doing under 50k/mo in depsoits",
        expect_deal_set(deal for deal in IN_REVIEW if deal.deposits < 50_000),
    ),
    (
        "underwriter",
        "lowest adb among the files in review",
        expect_top_deal(IN_REVIEW, lambda deal: -deal.daily_balance),
    ),
    (
        "admin",
        "top 3 merchants by average monthly deposits",
        expect_ranking([deal for deal in DEALS if deal.months], 3, lambda deal: deal.deposits),
    ),
    (
        "underwriter",
        "avg deposits on blue ridge trucking >> and their adb?",
        expect_deal_figures(BLUE_RIDGE, BLUE_RIDGE.daily_balance),
    ),
    (
        "underwriter",
        "nsf count on harbor hvac >> how about pinecrest plumbing",
        expect_deal_figures(PINECREST_PLUMBING, PINECREST_PLUMBING.count_nsfs()),
    ),
]

POSITION_QUESTIONS = [
    (
        "underwriter",
        "is blue ridge trucking stacked",
        expect_any(
            expect_deal_figures(BLUE_RIDGE, len(BLUE_RIDGE.positions)),
            expect_texts(*(item.funder for item in BLUE_RIDGE.positions)),
        ),
    ),
    (
        "underwriter",
        "who are the other funders on driftwood towing",
        expect_texts(*(item.funder for item in DRIFTWOOD_TOWING.positions)),
    ),
    (
        "underwriter",
        "total balance on pinecrest plumbing's existing positions",
        expect_values(sum_balances(PINECREST_PLUMBING.positions)),
    ),
    (
        "underwriter",
        "payment load on bayview day spa?",
        expect_deal_figures(get_deal("Bayview Day Spa"), get_deal("Bayview Day Spa").payment_load),
    ),
    (
        "underwriter",
        "What is Tony's Pizza paying per month on its current advances?",
        expect_deal_figures(TONYS, TONYS.monthly_cost),
    ),
    (
        "underwriter",
        "in review w/ 3 or more positions",
        expect_deal_set(deal for deal in IN_REVIEW if len(deal.positions) >= 3),
    ),
    (
        "underwriter",
        "which files in review have no existing positions",
        expect_deal_set(deal for deal in IN_REVIEW if not deal.positions),
    ),
    (
        "admin",
        "deals where payment load is above 35%",
        expect_deal_set(deal for deal in DEALS if deal.months and deal.payment_load > 35),
    ),
    (
        "admin",
        "how many merchants have a position with everest capital",
        expect_nonzero_count(select_by(POSITIONS, funder="Everest Capital")),
    ),
    (
        "admin",
        "which competing funder shows up most often in positions",
        expect_top_label(count_by(POSITIONS, "funder")),
    ),
    (
        "underwriter",
        "deals in review with at least 2 positions >> only mine",
        expect_deal_set(
            deal for deal in select_by(IN_REVIEW, assignee=MARCUS) if len(deal.positions) >= 2
        ),
    ),
]

SUMMARY_QUESTIONS = [
    ("underwriter", "catch me up on harbor hvac", expect_summary(HARBOR)),
    ("admin", "Can you summarize the Blue Ridge Trucking file?", expect_summary(BLUE_RIDGE)),
    ("underwriter", "driftwod towing", expect_summary(DRIFTWOOD_TOWING)),
    ("sales", "where are we at with best deal money", expect_deal_texts(BEST_DEAL, "in review")),
    (
        "sales",
        "status of magnolia auto body pls",
        expect_deal_texts(get_deal("Magnolia Auto Body"), "contracts out"),
    ),
    (
        "underwriter",
        "what docs do we have for tonys pizza",
        expect_texts(*(name for name, _ in TONYS.documents)),
    ),
]
