"""60 questions written without sight of the planner. Model-written and model-labelled.

Each is (role, conversation, expectation). " >> " separates a question from its follow-up.
"""

from collections import Counter
from datetime import date
from decimal import Decimal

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
from tests.assistant.evaluation.book import TODAY, compute_mean
from tests.assistant.evaluation.generator import (
    ACTIVE_BROKERS,
    ATLAS,
    BLUE_RIDGE,
    CASA_VERDE,
    DEALS,
    FUNDED,
    HARBOR,
    IDLE_BROKER,
    KEYSTONE,
    LAKESIDE,
    OFFERS,
    PAYMENTS,
    SUMMIT,
    THREADS,
    TIDEWATER,
    TONYS,
)

YESTERDAY = (date(2025, 11, 18), date(2025, 11, 18))
THIS_WEEK = (date(2025, 11, 17), TODAY)
LAST_WEEK = (date(2025, 11, 10), date(2025, 11, 16))
WEEK_BEFORE_LAST = (date(2025, 11, 3), date(2025, 11, 9))
THIS_MONTH = (date(2025, 11, 1), TODAY)
OCTOBER = (date(2025, 10, 1), date(2025, 10, 31))
SEPTEMBER = (date(2025, 9, 1), date(2025, 9, 30))
THIRD_QUARTER = (date(2025, 7, 1), date(2025, 9, 30))
THIS_QUARTER = (date(2025, 10, 1), TODAY)
THIS_YEAR = (date(2025, 1, 1), TODAY)


def is_within(record, period):
    return record is not None and period[0] <= record.time.date() <= period[1]


def select_received(period):
    return [deal for deal in DEALS if is_within(deal, period)]


def select_declined(period):
    return [deal for deal in DEALS if is_within(deal.decline, period)]


def select_funded(period):
    return [deal for deal in FUNDED if is_within(deal.funding, period)]


def select_payments(status, period):
    return [item for item in PAYMENTS if item.status == status and is_within(item, period)]


def select_by(records, **values):
    return [
        record
        for record in records
        if all(getattr(record, name) == value for name, value in values.items())
    ]


def sum_funded_amounts(deals):
    return sum(deal.terms.amount for deal in deals)


def group_by_broker(deals, compute_value):
    brokers = {deal.broker for deal in deals}
    return {broker: compute_value(select_by(deals, broker=broker)) for broker in brokers}


IN_REVIEW = select_by(DEALS, status="in_review")
APPROVED_IN_OCTOBER = [deal for deal in DEALS if is_within(deal.approval, OCTOBER)]
ACCEPTED = select_by(OFFERS, status="accepted")
NON_DRAFTS = [offer for offer in OFFERS if offer.status != "draft"]
ATLAS_DECIDED = [deal for deal in select_by(DEALS, broker=ATLAS) if deal.decision]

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

FUNDING_QUESTIONS = [
    (
        "admin",
        "how much did we put out in october",
        expect_figures(sum_funded_amounts(select_funded(OCTOBER))),
    ),
    (
        "admin",
        "total funded last month >> break that down by iso",
        expect_groups(group_by_broker(select_funded(OCTOBER), sum_funded_amounts)),
    ),
    ("funding", "how many deals funded qtd", expect_count(select_funded(THIS_QUARTER))),
    ("funding", "whats left on tidewater", expect_figures(TIDEWATER.balance)),
    (
        "funding",
        "how much we collect last week",
        expect_figures(sum(item.amount for item in select_payments("cleared", LAST_WEEK))),
    ),
    (
        "funding",
        "returns this month by code",
        expect_groups(
            Counter(item.return_code for item in select_payments("returned", THIS_MONTH))
        ),
    ),
    (
        "funding",
        "how many achs bounced this week that werent r01",
        expect_count(
            [item for item in select_payments("returned", THIS_WEEK) if item.return_code != "R01"]
        ),
    ),
    (
        "admin",
        "top 3 balances",
        expect_deals(sorted(FUNDED, key=lambda deal: -deal.balance)[:3], ordered=True),
    ),
    (
        "funding",
        "who's behind on payments",
        expect_deals([deal for deal in FUNDED if deal.arrears > 0]),
    ),
    (
        "funding",
        "whos up for renewal",
        expect_deals([deal for deal in FUNDED if deal.is_renewal_ready]),
    ),
    ("funding", "how far paid in is lakeside", expect_figures(int(LAKESIDE.percent_paid))),
    (
        "admin",
        "how much has oakmont put in",
        expect_figures(
            sum(deal.terms.amount * deal.shares.get("Oakmont Fund", 0) / 100 for deal in FUNDED)
        ),
    ),
    (
        "funding",
        "which deals is granite street in on",
        expect_deals([deal for deal in FUNDED if "Granite Street Investors" in deal.shares]),
    ),
    (
        "funding",
        "total $ of pulls scheduled for tmrw",
        expect_figures(
            sum(item.amount for item in select_by(PAYMENTS, due_date=date(2025, 11, 20)))
        ),
    ),
    (
        "admin",
        "how many advances are fully paid off",
        expect_count([deal for deal in FUNDED if deal.balance <= 0]),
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
