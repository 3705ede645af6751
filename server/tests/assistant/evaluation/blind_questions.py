"""60 questions written without sight of the planner. Model-written and model-labelled.

Each is (role, conversation, expectation). " >> " separates a question from its follow-up.
"""

from collections import Counter
from decimal import Decimal

from tests.assistant.evaluation.blind_funding_questions import FUNDING_QUESTIONS
from tests.assistant.evaluation.blind_grading import (
    NO_ANSWER,
    NOT_PERMITTED,
    expect_count,
    expect_deals,
    expect_figures,
    expect_groups,
    expect_labels,
    expect_leader,
    expect_texts,
)
from tests.assistant.evaluation.blind_selections import (
    ACCEPTED,
    APPROVED_IN_OCTOBER,
    ATLAS_DECIDED,
    IN_REVIEW,
    LAST_WEEK,
    NON_DRAFTS,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_YEAR,
    WEEK_BEFORE_LAST,
    YESTERDAY,
    group_by_broker,
    is_within,
    select_by,
    select_declined,
    select_received,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.generator import (
    ACTIVE_BROKERS,
    ATLAS,
    BLUE_RIDGE,
    CASA_VERDE,
    DEALS,
    HARBOR,
    IDLE_BROKER,
    KEYSTONE,
    OFFERS,
    SUMMIT,
    THREADS,
    TONYS,
)

DEAL_QUESTIONS = [
    ("sales", "how many files came in yesterday", expect_count(select_received(YESTERDAY))),
    (
        "sales",
        "# of subs keystone sent us in october",
        expect_count(select_by(select_received(OCTOBER), broker=KEYSTONE)),
    ),
    (
        "admin",
        "total $ requested on everything still in review",
        expect_figures(sum(deal.amount for deal in IN_REVIEW)),
    ),
    (
        "admin",
        "whats marcus got in review rn",
        expect_deals(select_by(IN_REVIEW, assignee="Marcus Obi")),
    ),
    (
        "underwriter",
        "any unassigned deals that are still new",
        expect_deals(select_by(DEALS, status="new", assignee=None)),
    ),
    (
        "sales",
        "5 biggest asks this month",
        expect_deals(sorted(select_received(THIS_MONTH), key=lambda deal: -deal.amount)[:5]),
    ),
    ("underwriter", "how many did we decline last wk", expect_count(select_declined(LAST_WEEK))),
    (
        "underwriter",
        "how many did we decline last wk >> and the week before?",
        expect_count(select_declined(WEEK_BEFORE_LAST)),
    ),
    (
        "admin",
        "declines by reason ytd",
        expect_groups(Counter(deal.decline.reason for deal in select_declined(THIS_YEAR))),
    ),
    (
        "sales",
        "aproval rate for atlas",
        expect_figures(compute_mean(100 if deal.approval else 0 for deal in ATLAS_DECIDED)),
    ),
    (
        "sales",
        "which iso sent the most paper in q3",
        expect_leader(
            *Counter(deal.broker for deal in select_received(THIRD_QUARTER)).most_common(1)[0]
        ),
    ),
    (
        "viewer",
        "how many approvals in oct excluding summit and atlas",
        expect_count([deal for deal in APPROVED_IN_OCTOBER if deal.broker not in (SUMMIT, ATLAS)]),
    ),
    (
        "funding",
        "contracts out but not funded yet",
        expect_deals(select_by(DEALS, status="contracts_out")),
    ),
    (
        "viewer",
        "avg requested amt per broker",
        expect_groups(
            group_by_broker(DEALS, lambda deals: compute_mean(deal.amount for deal in deals))
        ),
    ),
    (
        "sales",
        "who killed casa verde and why",
        expect_texts(CASA_VERDE.decline.actor, CASA_VERDE.decline.reason),
    ),
    (
        "sales",
        "brokers that havent sent us anything this month",
        expect_labels(
            {*ACTIVE_BROKERS, IDLE_BROKER} - {deal.broker for deal in select_received(THIS_MONTH)}
        ),
    ),
    (
        "underwriter",
        "deals between 40 and 90k submitted in sept",
        expect_deals(
            [deal for deal in select_received(SEPTEMBER) if 40_000 <= deal.amount <= 90_000]
        ),
    ),
    (
        "admin",
        "how many deals did dana approve last month",
        expect_count([deal for deal in APPROVED_IN_OCTOBER if deal.approval.actor == "Dana Reyes"]),
    ),
]

OFFER_QUESTIONS = [
    (
        "sales",
        "lowest factor on any accepted offer",
        expect_figures(min(offer.factor_rate for offer in ACCEPTED)),
    ),
    (
        "sales",
        "how many offers got rejected this year",
        expect_count(
            [
                offer
                for offer in OFFERS
                if offer.status == "rejected" and is_within(offer, THIS_YEAR)
            ]
        ),
    ),
    (
        "underwriter",
        "whats our avg term on accepted offers",
        expect_figures(compute_mean(offer.term_days for offer in ACCEPTED)),
    ),
    (
        "sales",
        "how many offers at 1.45 or higher",
        expect_count([offer for offer in NON_DRAFTS if offer.factor_rate >= Decimal("1.45")]),
    ),
    (
        "sales",
        "what did we offer tonys",
        expect_texts(*(f"{offer.amount:.2f}" for offer in NON_DRAFTS if offer.deal is TONYS)),
    ),
    (
        "underwriter",
        "run 75k at 1.38 over 120 days for harbor hvac",
        expect_figures(Decimal("103500"), Decimal("862.50")),
    ),
    (
        "viewer",
        "total amount of accepted offers that pay weekly",
        expect_figures(sum(offer.amount for offer in select_by(ACCEPTED, frequency="weekly"))),
    ),
]

UNDERWRITING_QUESTIONS = [
    ("underwriter", "whats blue ridge avg monthly rev", expect_figures(BLUE_RIDGE.deposits)),
    (
        "underwriter",
        "whats blue ridge avg monthly rev >> nsfs?",
        expect_figures(BLUE_RIDGE.count_nsfs()),
    ),
    (
        "underwriter",
        "in review files with zero nsfs",
        expect_deals([deal for deal in IN_REVIEW if deal.count_nsfs() == 0]),
    ),
    (
        "underwriter",
        "which in review deals are stacked",
        expect_deals([deal for deal in IN_REVIEW if deal.positions]),
    ),
    (
        "underwriter",
        "what other funders does tonys pizza have",
        expect_texts(*(position.funder for position in TONYS.positions)),
    ),
    (
        "admin",
        "how many merchants have a position with everest",
        expect_count(
            [deal for deal in DEALS if select_by(deal.positions, funder="Everest Capital")]
        ),
    ),
    (
        "underwriter",
        "in review w/ adb under 12k",
        expect_deals([deal for deal in IN_REVIEW if deal.daily_balance < 12_000]),
    ),
    ("sales", "harbor hvac negitive days", expect_figures(HARBOR.negative_days)),
    (
        "underwriter",
        "how many in review dont have any positions",
        expect_count([deal for deal in IN_REVIEW if not deal.positions]),
    ),
]

INBOX_QUESTIONS = [
    ("sales", "how many unread emails", expect_count(select_by(THREADS, unread=True))),
    (
        "sales",
        "any emails from summit we havent answered",
        expect_count(select_by(THREADS, broker=SUMMIT, needs_reply=True)),
    ),
    (
        "sales",
        "emails from summit that need a reply >> what about keystone",
        expect_count(select_by(THREADS, broker=KEYSTONE, needs_reply=True)),
    ),
]

UNANSWERABLE_QUESTIONS = [
    ("sales", "how much did we collect this month", NOT_PERMITTED),
    ("underwriter", "is lakeside bouncing payments", NOT_PERMITTED),
    ("viewer", "show me the draft offers", NOT_PERMITTED),
    ("underwriter", "avg fico on approvals this month", NO_ANSWER),
    ("admin", "approvals this month, restaurants only", NO_ANSWER),
    ("underwriter", "move harbor hvac to approved", NO_ANSWER),
    ("admin", "how much commission do we owe summit", NO_ANSWER),
    ("sales", "how many subs from pinnacle funding this month", NO_ANSWER),
]

BLIND_QUESTIONS = [
    *DEAL_QUESTIONS,
    *OFFER_QUESTIONS,
    *UNDERWRITING_QUESTIONS,
    *INBOX_QUESTIONS,
    *FUNDING_QUESTIONS,
    *UNANSWERABLE_QUESTIONS,
]
