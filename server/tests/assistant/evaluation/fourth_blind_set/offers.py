"""Questions about stored offers and hypothetical terms."""

from decimal import Decimal

from tests.assistant.evaluation.blind_selections import (
    ACCEPTED,
    LAST_WEEK,
    NON_DRAFTS,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_QUARTER,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.generator import ATLAS, BLUE_RIDGE, HARBOR, STAFF, SUMMIT, TONYS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_figures,
    expect_total,
)
from tests.assistant.evaluation.second_blind_set.records import (
    DRAFTS,
    REJECTED,
    SENT,
    aggregate_by,
    get_deal,
    select_within,
    sum_amounts,
)
from tests.assistant.evaluation.third_blind_set.offers import expect_what_if
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_ranking,
    expect_top_deal,
)

(ELM_STREET_OFFER,) = get_deal("Elm Street Grill").offers
(FAIRMOUNT_OFFER,) = get_deal("Fairmount Florist").offers

OFFER_QUESTIONS = [
    (
        "sales",
        "What was the largest offer we put out last week?",
        expect_top_deal(select_within(NON_DRAFTS, LAST_WEEK), lambda offer: offer.amount),
    ),
    ("underwriter", "biggest draft offer", expect_top_deal(DRAFTS, lambda offer: offer.amount)),
    (
        "viewer",
        "how many offers were made in october",
        expect_nonzero_count(select_within(NON_DRAFTS, OCTOBER)),
    ),
    (
        "admin",
        "avg factor rate, accepted offers, Q3",
        expect_total(
            compute_mean(offer.factor_rate for offer in select_within(ACCEPTED, THIRD_QUARTER))
        ),
    ),
    ("sales", "offers the merchant hasnt responded to yet", expect_deal_set(SENT)),
    (
        "funding",
        "total of accepted offers mtd",
        expect_total(sum_amounts(select_within(ACCEPTED, THIS_MONTH))),
    ),
    (
        "sales",
        "whats the factor on elm street grills offer",
        expect_deal_figures(ELM_STREET_OFFER.deal, ELM_STREET_OFFER.factor_rate),
    ),
    (
        "viewer",
        "What are the terms we offered Fairmount Florist?",
        expect_deal_figures(
            FAIRMOUNT_OFFER.deal,
            FAIRMOUNT_OFFER.amount,
            FAIRMOUNT_OFFER.factor_rate,
            FAIRMOUNT_OFFER.term_days,
        ),
    ),
    (
        "underwriter",
        "accepted offers priced under 1.25",
        expect_deal_set(offer for offer in ACCEPTED if offer.factor_rate < Decimal("1.25")),
    ),
    (
        "admin",
        "rejected offers by iso",
        expect_breakdown(aggregate_by(REJECTED, lambda offer: offer.deal.broker, len)),
    ),
    (
        "underwriter",
        "drafts i still need to send on my deals",
        expect_deal_set(offer for offer in DRAFTS if offer.deal.assignee == STAFF["underwriter"]),
    ),
    (
        "sales",
        "average accepted offer amount for summit deals",
        expect_total(
            compute_mean(offer.amount for offer in ACCEPTED if offer.deal.broker == SUMMIT)
        ),
    ),
    (
        "funding",
        "how many accepted offers run 100 days or longer",
        expect_nonzero_count(offer for offer in ACCEPTED if offer.term_days >= 100),
    ),
    (
        "sales",
        "lowest offer weve got out in sent status",
        expect_top_deal(SENT, lambda offer: -offer.amount),
    ),
    (
        "viewer",
        "top five offers this qtr",
        expect_ranking(select_within(NON_DRAFTS, THIS_QUARTER), 5, lambda offer: offer.amount),
    ),
    (
        "admin",
        "rejected offers over 90 grand",
        expect_deal_set(offer for offer in REJECTED if offer.amount > 90_000),
    ),
    (
        "admin",
        "average factor on accepted offers >> just atlas",
        expect_total(
            compute_mean(offer.factor_rate for offer in ACCEPTED if offer.deal.broker == ATLAS)
        ),
    ),
    (
        "sales",
        "highest offer in october >> and in september?",
        expect_top_deal(select_within(NON_DRAFTS, SEPTEMBER), lambda offer: offer.amount),
    ),
]

WHAT_IF_QUESTIONS = [
    (
        "underwriter",
        "can blue ridge carry 30k at 1.36 over 90 days",
        expect_what_if(BLUE_RIDGE, 30_000, "1.36", 90),
    ),
    (
        "admin",
        "If we offer Harbor HVAC $45,000 at a 1.29 factor for 110 days, what is the daily payment?",
        expect_what_if(HARBOR, 45_000, "1.29", 110),
    ),
    (
        "underwriter",
        "stonegate bakery 55k 1.4 6 months",
        expect_what_if(get_deal("Stonegate Bakery"), 55_000, "1.4", 6 * 21),
    ),
    (
        "sales",
        "price out 20k @ 1.44, 80 days, weekly payments for tonys pizza",
        expect_what_if(TONYS, 20_000, "1.44", 80, "weekly"),
    ),
    (
        "underwriter",
        "tell me about old town roofing >> would 70k at 1.33 for 120 days work for them",
        expect_what_if(get_deal("Old Town Roofing"), 70_000, "1.33", 120),
    ),
    (
        "underwriter",
        "can tonys handle 30k 1.38 100 days >> what about 25k",
        expect_what_if(TONYS, 25_000, "1.38", 100),
    ),
]
