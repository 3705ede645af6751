"""Questions about stored offers and hypothetical terms."""

from decimal import Decimal

from tests.assistant.evaluation.blind_selections import (
    ACCEPTED,
    NON_DRAFTS,
    OCTOBER,
    THIS_MONTH,
    THIS_YEAR,
    select_by,
)
from tests.assistant.evaluation.book import NOW, Offer, compute_mean
from tests.assistant.evaluation.generator import BLUE_RIDGE, HARBOR, KEYSTONE, OFFERS, TONYS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_figures,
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
    select_within,
    sum_amounts,
)
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_ranking,
    expect_top_deal,
)


def expect_what_if(deal, amount, factor_rate, term_days, frequency="daily"):
    """The payment that the terms give."""
    offer = Offer(deal, Decimal(amount), Decimal(factor_rate), term_days, frequency, "draft", NOW)
    return expect_values(offer.payment)


(TONYS_OFFER,) = TONYS.offers
(STONEGATE_OFFER,) = get_deal("Stonegate Auto Body").offers

OFFER_QUESTIONS = [
    ("sales", "which offers are sent and still waiting on an answer", expect_deal_set(SENT)),
    ("sales", "how many offers have been rejected", expect_nonzero_count(REJECTED)),
    ("underwriter", "how many offers r still in draft", expect_nonzero_count(DRAFTS)),
    ("admin", "total dollar amount of offers in sent status", expect_total(sum_amounts(SENT))),
    (
        "sales",
        "biggest offer we made in october",
        expect_top_deal(select_within(NON_DRAFTS, OCTOBER), lambda offer: offer.amount),
    ),
    (
        "admin",
        "What's the smallest accepted offer on record?",
        expect_top_deal(ACCEPTED, lambda offer: -offer.amount),
    ),
    (
        "underwriter",
        "average term on accepted offers",
        expect_total(compute_mean(offer.term_days for offer in ACCEPTED)),
    ),
    (
        "admin",
        "whats the avg factor rate on the offers that got rejected",
        expect_total(compute_mean(offer.factor_rate for offer in REJECTED)),
    ),
    (
        "viewer",
        "average offer size in november",
        expect_total(compute_mean(offer.amount for offer in select_within(NON_DRAFTS, THIS_MONTH))),
    ),
    (
        "underwriter",
        "accepted offers with a factor above 1.45",
        expect_deal_set(offer for offer in ACCEPTED if offer.factor_rate > Decimal("1.45")),
    ),
    (
        "sales",
        "sent offers over 100k",
        expect_deal_set(offer for offer in SENT if offer.amount > 100_000),
    ),
    (
        "underwriter",
        "how many accepted offers are weekly pay",
        expect_nonzero_count(select_by(ACCEPTED, frequency="weekly")),
    ),
    ("underwriter", "offer count by status", expect_breakdown(count_by(OFFERS, "status"))),
    (
        "admin",
        "avg factor per broker, accepted offers only",
        expect_breakdown(
            aggregate_by(
                ACCEPTED,
                lambda offer: offer.deal.broker,
                lambda offers: compute_mean(offer.factor_rate for offer in offers),
            )
        ),
    ),
    (
        "underwriter",
        "accepted offers w terms of 60 days or less",
        expect_deal_set(offer for offer in ACCEPTED if offer.term_days <= 60),
    ),
    ("sales", "what did we offer tonys pizza", expect_deal_figures(TONYS, TONYS_OFFER.amount)),
    (
        "sales",
        "factor and term on the stonegate auto body offer",
        expect_deal_figures(
            STONEGATE_OFFER.deal, STONEGATE_OFFER.factor_rate, STONEGATE_OFFER.term_days
        ),
    ),
    (
        "sales",
        "3 largest accepted offers this year",
        expect_ranking(select_within(ACCEPTED, THIS_YEAR), 3, lambda offer: offer.amount),
    ),
    (
        "sales",
        "show rejected offers >> only keystone deals",
        expect_deal_set(offer for offer in REJECTED if offer.deal.broker == KEYSTONE),
    ),
    (
        "underwriter",
        "list sent offers >> which one has the highest factor",
        expect_top_deal(SENT, lambda offer: offer.factor_rate),
    ),
]

WHAT_IF_QUESTIONS = [
    (
        "underwriter",
        "run 50k at 1.38 for 120 days on harbor hvac",
        expect_what_if(HARBOR, 50_000, "1.38", 120),
    ),
    (
        "underwriter",
        "What would the daily be if we gave Blue Ridge Trucking $35,000 at a 1.4 over 80 days?",
        expect_what_if(BLUE_RIDGE, 35_000, "1.4", 80),
    ),
    (
        "underwriter",
        "could halcyon bakery afford 75k 1.32 100 days weekly",
        expect_what_if(get_deal("Halcyon Bakery"), 75_000, "1.32", 100, "weekly"),
    ),
    (
        "sales",
        "whats the payment on 25k x 1.45 over 60 days for tonys",
        expect_what_if(TONYS, 25_000, "1.45", 60),
    ),
    (
        "underwriter",
        "pull up whitman plumbing >> what if we did 60k at 1.3 for 90 days",
        expect_what_if(get_deal("Whitman Plumbing"), 60_000, "1.3", 90),
    ),
    (
        "underwriter",
        "what if harbor hvac takes 40k at 1.35 for 80 days >> try 120 days instead",
        expect_what_if(HARBOR, 40_000, "1.35", 120),
    ),
]
