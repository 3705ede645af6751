"""Questions about funded deals, their balances and their syndication."""

from decimal import ROUND_DOWN, Decimal

from tests.assistant.evaluation.blind_grading import expect_texts
from tests.assistant.evaluation.blind_selections import (
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_YEAR,
    group_by_broker,
    select_by,
    select_funded,
    sum_funded_amounts,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.generator import (
    FUNDED,
    KEYSTONE,
    LAKESIDE,
    SUMMIT,
    SYNDICATORS,
    TIDEWATER,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_any,
    expect_approximate_total,
    expect_breakdown,
    expect_deal_date,
    expect_deal_figures,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    GRANITE,
    IN_ARREARS,
    NORTHGATE_CAPITAL,
    OAKMONT,
    get_deal,
    sum_balances,
    sum_shares,
)
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_ranking,
    expect_top_deal,
    expect_top_label,
)

WITH_BALANCE = [deal for deal in FUNDED if deal.balance > 0]


def select_syndicated(participant):
    return [deal for deal in FUNDED if participant in deal.shares]


def sum_invested_amounts(participant):
    return sum_shares(participant, lambda deal: deal.terms.amount)


def expect_share_total(value):
    """Allow for each deal's share being rounded to the cent."""
    return expect_approximate_total(value, tolerance=Decimal("0.01") * len(FUNDED))


def expect_percent_paid(deal):
    """The percentage paid, exact or rounded down to 0, 1 or 2 decimals."""
    values = [
        deal.percent_paid.quantize(Decimal(exponent), ROUND_DOWN)
        for exponent in ("1", "0.1", "0.01")
    ]
    return expect_any(*(expect_deal_figures(deal, value) for value in (deal.percent_paid, *values)))


FUNDING_QUESTIONS = [
    (
        "admin",
        "how much did we put out in october",
        expect_total(sum_funded_amounts(select_funded(OCTOBER))),
    ),
    ("admin", "total funded $ mtd", expect_total(sum_funded_amounts(select_funded(THIS_MONTH)))),
    ("funding", "who did we fund last week", expect_deal_set(select_funded(LAST_WEEK))),
    ("sales", "how many deals funded in q3", expect_nonzero_count(select_funded(THIRD_QUARTER))),
    (
        "admin",
        "What is our average funded amount this year?",
        expect_total(compute_mean(deal.terms.amount for deal in select_funded(THIS_YEAR))),
    ),
    (
        "admin",
        "biggest advance we've ever funded",
        expect_top_deal(FUNDED, lambda deal: deal.terms.amount),
    ),
    (
        "admin",
        "funded dollars by iso ytd",
        expect_breakdown(group_by_broker(select_funded(THIS_YEAR), sum_funded_amounts)),
    ),
    (
        "admin",
        "funding volume september versus october",
        expect_values(
            sum_funded_amounts(select_funded(SEPTEMBER)), sum_funded_amounts(select_funded(OCTOBER))
        ),
    ),
    ("admin", "how much are merchants still owing us in total", expect_total(sum_balances(FUNDED))),
    (
        "funding",
        "whats left on tidewater marine",
        expect_deal_figures(TIDEWATER, TIDEWATER.balance),
    ),
    (
        "funding",
        "what % has bayview hardware paid back",
        expect_percent_paid(get_deal("Bayview Hardware")),
    ),
    (
        "funding",
        "what date did lakeside diner fund",
        expect_deal_date(LAKESIDE, LAKESIDE.funding.time),
    ),
    (
        "admin",
        "how much do summit merchants still owe",
        expect_total(sum_balances(select_by(FUNDED, broker=SUMMIT))),
    ),
    (
        "funding",
        "5 biggest outstanding balances",
        expect_ranking(FUNDED, 5, lambda deal: deal.balance),
    ),
    (
        "funding",
        "which merchants are paid in full",
        expect_deal_set(deal for deal in FUNDED if deal.balance <= 0),
    ),
    (
        "admin",
        "who's eligible for a renewal",
        expect_deal_set(deal for deal in FUNDED if deal.is_renewal_ready),
    ),
    ("funding", "who is behind on payments", expect_deal_set(IN_ARREARS)),
    (
        "admin",
        "total past due across the portfolio",
        expect_total(sum(deal.arrears for deal in FUNDED)),
    ),
    (
        "funding",
        "how far behind is lakeside in dollars",
        expect_deal_figures(LAKESIDE, LAKESIDE.arrears),
    ),
    (
        "funding",
        "accts with arrears over 10k",
        expect_deal_set(deal for deal in FUNDED if deal.arrears > 10_000),
    ),
    (
        "funding",
        "funded deals with a balance left under $20k, not counting paid off ones",
        expect_deal_set(deal for deal in WITH_BALANCE if deal.balance < 20_000),
    ),
    (
        "admin",
        "how much did we fund this quarter >> how much of that was keystone",
        expect_total(sum_funded_amounts(select_by(select_funded(THIS_QUARTER), broker=KEYSTONE))),
    ),
    (
        "funding",
        "deals in arrears >> top 3 by arrears",
        expect_ranking(IN_ARREARS, 3, lambda deal: deal.arrears),
    ),
]

SYNDICATION_QUESTIONS = [
    (
        "admin",
        "how much has granite street invested with us",
        expect_share_total(sum_invested_amounts(GRANITE)),
    ),
    ("funding", "what deals is oakmont in on", expect_deal_set(select_syndicated(OAKMONT))),
    ("funding", "who's syndicated on tidewater", expect_texts(*TIDEWATER.shares)),
    (
        "funding",
        "oakmont fund outstanding balance",
        expect_share_total(sum_shares(OAKMONT, lambda deal: deal.balance)),
    ),
    (
        "admin",
        "How much has been collected for Northgate Capital so far?",
        expect_share_total(sum_shares(NORTHGATE_CAPITAL, lambda deal: Decimal(deal.collected))),
    ),
    (
        "admin",
        "invested amount per syndicator",
        expect_values(*map(sum_invested_amounts, SYNDICATORS)),
    ),
    (
        "funding",
        "what pct of elm street plumbing does oakmont have",
        expect_values(get_deal("Elm Street Plumbing").shares[OAKMONT]),
    ),
    (
        "admin",
        "Which syndicator has invested the most?",
        expect_top_label({name: sum_invested_amounts(name) for name in SYNDICATORS}),
    ),
    (
        "admin",
        "which funded deals have no syndicators",
        expect_deal_set(deal for deal in FUNDED if not deal.shares),
    ),
    (
        "funding",
        "how many deals does granite participate in >> and oakmont?",
        expect_nonzero_count(select_syndicated(OAKMONT)),
    ),
]
