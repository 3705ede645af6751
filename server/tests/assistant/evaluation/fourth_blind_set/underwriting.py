"""Questions about bank analysis, positions and single deals."""

from tests.assistant.evaluation.blind_grading import expect_texts
from tests.assistant.evaluation.blind_selections import (
    IN_REVIEW,
    OCTOBER,
    SEPTEMBER,
    THIS_MONTH,
    select_by,
    select_declined,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.fourth_blind_set.combined_grading import expect_all, expect_any
from tests.assistant.evaluation.fourth_blind_set.selections import OPEN, select_approved
from tests.assistant.evaluation.generator import (
    BEST_DEAL,
    BLUE_RIDGE,
    CASA_VERDE,
    DEALS,
    HARBOR,
    KEYSTONE,
    TONYS,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_deal_figures,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import get_deal
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_top_deal,
)

DRIFTWOOD = get_deal("Driftwood Towing")
PINECREST = get_deal("Pinecrest Plumbing")
BAYVIEW = get_deal("Bayview Day Spa")


def expect_summary(deal):
    return expect_all(expect_texts(deal.merchant), expect_values(deal.deposits, deal.daily_balance))


def expect_statement_values(deal, field_name):
    """The field's value in each complete statement that the averages use."""
    return expect_values(*(getattr(month, field_name) for month in deal.list_months(6)))


ANALYSIS_QUESTIONS = [
    (
        "underwriter",
        "What are Harbor HVAC's average monthly deposits?",
        expect_deal_figures(HARBOR, HARBOR.deposits),
    ),
    (
        "underwriter",
        "adb for driftwood towing",
        expect_deal_figures(DRIFTWOOD, DRIFTWOOD.daily_balance),
    ),
    (
        "sales",
        "how many nsfs does best deal money have",
        expect_deal_figures(BEST_DEAL, BEST_DEAL.count_nsfs()),
    ),
    (
        "underwriter",
        "how many days was tonys pizza negative in the last 3 months",
        expect_total(TONYS.negative_days),
    ),
    (
        "underwriter",
        "pinecrest plumbing deposits month over month",
        expect_statement_values(PINECREST, "deposits"),
    ),
    (
        "admin",
        "in review files w zero nsfs",
        expect_deal_set(deal for deal in IN_REVIEW if deal.count_nsfs() == 0),
    ),
    (
        "underwriter",
        "open deals with more than 10 neg days",
        expect_deal_set(deal for deal in OPEN if deal.negative_days > 10),
    ),
    (
        "viewer",
        "Which merchants in review deposit at least $180,000 a month?",
        expect_deal_set(deal for deal in IN_REVIEW if deal.deposits >= 180_000),
    ),
    (
        "underwriter",
        "who has the most NSFs of everything in review",
        expect_top_deal(IN_REVIEW, lambda deal: deal.count_nsfs()),
    ),
    (
        "admin",
        "any open files where revenue is dropping",
        expect_deal_set(deal for deal in OPEN if deal.has_falling_deposits),
    ),
    (
        "underwriter",
        "in review, avg daily balance below 10k",
        expect_deal_set(deal for deal in IN_REVIEW if deal.daily_balance < 10_000),
    ),
    (
        "admin",
        "did we approve anything this month with 6+ nsfs",
        expect_deal_set(deal for deal in select_approved(THIS_MONTH) if deal.count_nsfs() >= 6),
    ),
    (
        "viewer",
        "average monthly revenue of the deals we declined in october",
        expect_total(compute_mean(deal.deposits for deal in select_declined(OCTOBER))),
    ),
    (
        "underwriter",
        "what did blue ridge deposit in september",
        expect_values(
            *(month.deposits for month in select_by(BLUE_RIDGE.months, month=SEPTEMBER[0]))
        ),
    ),
    (
        "underwriter",
        "avg deposits on harbor hvac >> and blue ridge?",
        expect_deal_figures(BLUE_RIDGE, BLUE_RIDGE.deposits),
    ),
    (
        "underwriter",
        "in review deals with over 5 nsfs >> any of those stacked?",
        expect_deal_set(deal for deal in IN_REVIEW if deal.count_nsfs() > 5 and deal.positions),
    ),
]

POSITION_QUESTIONS = [
    (
        "underwriter",
        "who else is funding blue ridge trucking",
        expect_texts(BLUE_RIDGE.merchant, *(position.funder for position in BLUE_RIDGE.positions)),
    ),
    (
        "sales",
        "is driftwood towing stacked",
        expect_all(
            expect_texts(DRIFTWOOD.merchant),
            expect_any(
                expect_deal_figures(DRIFTWOOD, len(DRIFTWOOD.positions)),
                expect_texts(*(position.funder for position in DRIFTWOOD.positions)),
            ),
        ),
    ),
    (
        "underwriter",
        "deals in review with 3 or more positons",
        expect_deal_set(deal for deal in IN_REVIEW if len(deal.positions) >= 3),
    ),
    (
        "admin",
        "How many of the deals in review have no existing positions?",
        expect_nonzero_count(deal for deal in IN_REVIEW if not deal.positions),
    ),
    (
        "underwriter",
        "payment load on bayview day spa",
        expect_deal_figures(BAYVIEW, BAYVIEW.payment_load),
    ),
    (
        "underwriter",
        "open files with payment load over 35%",
        expect_deal_set(deal for deal in OPEN if deal.months and deal.payment_load > 35),
    ),
    (
        "funding",
        "how much does tonys pizza still owe other funders",
        expect_values(sum(position.balance for position in TONYS.positions)),
    ),
    (
        "viewer",
        "how many merchants have a position with everest capital",
        expect_nonzero_count(
            deal for deal in DEALS if select_by(deal.positions, funder="Everest Capital")
        ),
    ),
    (
        "underwriter",
        "positions on pinecrest plumbing >> whats that come to per day",
        expect_any(
            expect_values(
                sum(
                    position.payment / (1 if position.frequency == "daily" else 5)
                    for position in PINECREST.positions
                )
            ),
            expect_values(PINECREST.monthly_cost / 21),
        ),
    ),
    (
        "admin",
        "which deals in review are stacked >> only keystone ones",
        expect_deal_set(deal for deal in select_by(IN_REVIEW, broker=KEYSTONE) if deal.positions),
    ),
]

SUMMARY_QUESTIONS = [
    ("sales", "catch me up on blue ridge trucking", expect_summary(BLUE_RIDGE)),
    ("viewer", "Can you summarize the Casa Verde Cantina file?", expect_summary(CASA_VERDE)),
    ("underwriter", "harbour hvac overview", expect_summary(HARBOR)),
    (
        "sales",
        "what docs do we have for tonys",
        expect_texts(TONYS.merchant, *(name for name, _kind in TONYS.documents)),
    ),
    (
        "underwriter",
        "any red flags on best deal money?",
        expect_texts(
            BEST_DEAL.merchant,
            f"{BEST_DEAL.count_nsfs()} NSFs",
            f"{len(BEST_DEAL.positions)} positions",
        ),
    ),
    (
        "underwriter",
        "pull up driftwood towing >> show the adb by month",
        expect_statement_values(DRIFTWOOD, "daily_balance"),
    ),
]
