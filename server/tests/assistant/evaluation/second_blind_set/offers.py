"""Blind questions about offers and what-if terms. Model-written and model-labelled."""

from decimal import Decimal

from tests.assistant.evaluation.blind_grading import expect_deals
from tests.assistant.evaluation.blind_selections import (
    ACCEPTED,
    NON_DRAFTS,
    OCTOBER,
    SEPTEMBER,
    select_by,
)
from tests.assistant.evaluation.book import NOW, Offer, compute_mean
from tests.assistant.evaluation.generator import ATLAS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_figures,
    expect_record_count,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    DRAFTS,
    REJECTED,
    SENT,
    aggregate_by,
    count_by,
    get_deal,
    select_top,
    select_within,
    sum_amounts,
)

FAIRMOUNT_FLORIST = get_deal("Fairmount Florist")
MAGNOLIA_FLORIST = get_deal("Magnolia Florist")
ELM_STREET_GRILL = get_deal("Elm Street Grill")


def expect_terms(amount, factor_rate, term_days, frequency="daily"):
    offer = Offer(None, Decimal(amount), Decimal(factor_rate), term_days, frequency, "draft", NOW)
    return expect_values(offer.payment)


OFFER_QUESTIONS = [
    ("sales", "how many offers are sitting in sent status", expect_record_count(SENT)),
    (
        "admin",
        "What's the biggest offer that a merchant has actually accepted?",
        expect_total(max(offer.amount for offer in ACCEPTED)),
    ),
    (
        "sales",
        "avg factor on the ones that got rejected",
        expect_total(compute_mean(offer.factor_rate for offer in REJECTED)),
    ),
    (
        "underwriter",
        "draft offers over 250k",
        expect_deals([offer.deal for offer in DRAFTS if offer.amount > 250_000]),
    ),
    ("underwriter", "count of drafts", expect_record_count(DRAFTS)),
    (
        "sales",
        "dollar total of the offers we made in october",
        expect_total(sum_amounts(select_within(NON_DRAFTS, OCTOBER))),
    ),
    (
        "viewer",
        "what were the terms we gave Fairmount Florist",
        expect_deal_figures(
            FAIRMOUNT_FLORIST,
            FAIRMOUNT_FLORIST.offers[0].amount,
            FAIRMOUNT_FLORIST.offers[0].factor_rate,
        ),
    ),
    (
        "sales",
        "what factor did magnolia florist sign at",
        expect_deal_figures(MAGNOLIA_FLORIST, MAGNOLIA_FLORIST.terms.factor_rate),
    ),
    (
        "sales",
        "whats the payment on the elm street grill offer",
        expect_deal_figures(ELM_STREET_GRILL, ELM_STREET_GRILL.offers[0].payment),
    ),
    (
        "sales",
        "accepted offers priced below 1.25",
        expect_deals([offer.deal for offer in ACCEPTED if offer.factor_rate < Decimal("1.25")]),
    ),
    (
        "admin",
        "Please provide the average accepted offer amount for each broker.",
        expect_breakdown(
            aggregate_by(
                ACCEPTED,
                lambda offer: offer.deal.broker,
                lambda offers: compute_mean(offer.amount for offer in offers),
            )
        ),
    ),
    (
        "funding",
        "how many accepted offers are 120 day terms",
        expect_record_count(select_by(ACCEPTED, term_days=120)),
    ),
    (
        "viewer",
        "How many offers was made to the clients of Atlas?",
        expect_record_count([offer for offer in NON_DRAFTS if offer.deal.broker == ATLAS]),
    ),
    (
        "sales",
        "top 3 sent offers by size",
        expect_deals([offer.deal for offer in select_top(SENT, 3, lambda offer: offer.amount)]),
    ),
    (
        "sales",
        "lowest factor we quoted in september",
        expect_total(min(offer.factor_rate for offer in select_within(NON_DRAFTS, SEPTEMBER))),
    ),
    (
        "underwriter",
        "accepted offers, daily vs weekly count",
        expect_values(*count_by(ACCEPTED, "frequency").values()),
    ),
]

WHAT_IF_QUESTIONS = [
    ("underwriter", "55k 1.37 100d on halcyon plumbing", expect_terms(55_000, "1.37", 100)),
    (
        "sales",
        "if we did 30 grand at a 1.44 for 80 days what would the daily be",
        expect_terms(30_000, "1.44", 80),
    ),
    (
        "admin",
        "Suppose we advanced Blue Ridge Trucking $45,000 at a factor of 1.31 over 120 days. "
        "What would that look like?",
        expect_terms(45_000, "1.31", 120),
    ),
    (
        "underwriter",
        "weekly pmt on 90k @1.26, 100 days",
        expect_terms(90_000, "1.26", 100, "weekly"),
    ),
    (
        "underwriter",
        "can whitman plumbing afford 65k at 1.42 over 110 days",
        expect_terms(65_000, "1.42", 110),
    ),
    (
        "viewer",
        "Please calculate for 15000 dollars with factor 1.3 and 60 days",
        expect_terms(15_000, "1.3", 60),
    ),
]
