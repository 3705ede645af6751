"""Questions about funded deals, their balances and their syndication."""

from datetime import date
from decimal import Decimal

from tests.assistant.evaluation.blind_grading import expect_answer, expect_texts
from tests.assistant.evaluation.blind_selections import (
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_YEAR,
    group_by_broker,
    select_by,
    select_funded,
    sum_funded_amounts,
)
from tests.assistant.evaluation.book import TODAY, compute_mean, round_half_up
from tests.assistant.evaluation.fourth_blind_set.combined_grading import (
    expect_all,
    expect_any,
    expect_monthly_values,
)
from tests.assistant.evaluation.fourth_blind_set.selections import (
    AUGUST,
    WITH_BALANCE,
    compute_percentage,
    sum_balances,
)
from tests.assistant.evaluation.generator import (
    FUNDED,
    KEYSTONE,
    LAKESIDE,
    SUMMIT,
    SYNDICATORS,
    TIDEWATER,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_figures,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import get_deal
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_ranking,
    expect_top_deal,
)

NORTHGATE_CAPITAL, GRANITE, OAKMONT = SYNDICATORS
IN_ARREARS = [deal for deal in FUNDED if deal.arrears > 0]
RENEWAL_READY = [deal for deal in FUNDED if deal.is_renewal_ready]
OLD_TOWN = get_deal("Old Town Day Spa")


def sum_shares(participant, get_amount):
    """The participant's share of get_amount(deal), rounded to the cent for each deal."""
    return sum(
        round_half_up(get_amount(deal) * deal.shares[participant] / 100)
        for deal in FUNDED
        if participant in deal.shares
    )


def expect_share_total(participant, get_amount):
    """Allow one cent for each deal, because the shares of a deal must sum to its amount."""
    expected_total = sum_shares(participant, get_amount)
    deal_count = sum(participant in deal.shares for deal in FUNDED)
    offsets = (Decimal(cents) / 100 for cents in range(-deal_count, deal_count + 1))
    candidates = expect_any(*(expect_total(expected_total + offset) for offset in offsets))
    return expect_answer(f"total near {expected_total}", candidates.matches)


FUNDING_QUESTIONS = [
    (
        "funding",
        "How much have we funded so far this month?",
        expect_total(sum_funded_amounts(select_funded(THIS_MONTH))),
    ),
    (
        "admin",
        "what did we fund last week",
        expect_any(
            expect_deal_set(select_funded(LAST_WEEK)),
            expect_total(sum_funded_amounts(select_funded(LAST_WEEK))),
        ),
    ),
    ("funding", "number of fundings in q3", expect_nonzero_count(select_funded(THIRD_QUARTER))),
    (
        "admin",
        "monthly funded dollars since july",
        expect_monthly_values(
            select_funded((THIRD_QUARTER[0], TODAY)),
            lambda deal: deal.funding.time,
            sum_funded_amounts,
        ),
    ),
    (
        "admin",
        "funded vol by iso ytd",
        expect_breakdown(group_by_broker(select_funded(THIS_YEAR), sum_funded_amounts)),
    ),
    (
        "funding",
        "average advance size for deals funded in october",
        expect_total(compute_mean(deal.terms.amount for deal in select_funded(OCTOBER))),
    ),
    (
        "admin",
        "What is the biggest deal we have funded this year?",
        expect_top_deal(select_funded(THIS_YEAR), lambda deal: deal.terms.amount),
    ),
    ("funding", "how much is still out on the street", expect_total(sum_balances(FUNDED))),
    (
        "funding",
        "lakeside diner remaining balance",
        expect_deal_figures(LAKESIDE, LAKESIDE.balance),
    ),
    (
        "funding",
        "how much has tidewater paid back so far",
        expect_deal_figures(TIDEWATER, TIDEWATER.collected),
    ),
    (
        "admin",
        "top 5 merchants by outstanding rtr",
        expect_ranking(FUNDED, 5, lambda deal: deal.balance),
    ),
    ("funding", "who can we renew", expect_deal_set(RENEWAL_READY)),
    (
        "admin",
        "active deals more than 75% paid in",
        expect_deal_set(deal for deal in WITH_BALANCE if deal.percent_paid > 75),
    ),
    (
        "funding",
        "Which advances have been paid off in full?",
        expect_deal_set(deal for deal in FUNDED if deal.balance == 0),
    ),
    ("funding", "whos behind on payments", expect_deal_set(IN_ARREARS)),
    ("admin", "total past due across the book", expect_total(sum(deal.arrears for deal in FUNDED))),
    (
        "funding",
        "merchants with arrears over 10k",
        expect_deal_set(deal for deal in FUNDED if deal.arrears > 10_000),
    ),
    (
        "admin",
        "whats our delinquincy rate",
        expect_total(compute_percentage(WITH_BALANCE, lambda deal: deal.arrears > 0)),
    ),
    (
        "admin",
        "outstanding balance on keystone deals",
        expect_total(sum_balances(select_by(FUNDED, broker=KEYSTONE))),
    ),
    (
        "funding",
        "how big is each pull on lakeside",
        expect_deal_figures(LAKESIDE, LAKESIDE.terms.payment),
    ),
    (
        "funding",
        "deals with less than 10k left to pay",
        expect_deal_set(deal for deal in WITH_BALANCE if deal.balance < 10_000),
    ),
    (
        "admin",
        "funded volume sept vs aug",
        expect_values(
            sum_funded_amounts(select_funded(SEPTEMBER)), sum_funded_amounts(select_funded(AUGUST))
        ),
    ),
    (
        "funding",
        "which deals are scheduled to finish in december",
        expect_deal_set(
            deal
            for deal in WITH_BALANCE
            if date(2025, 12, 1) <= deal.payments[-1].due_date <= date(2025, 12, 31)
        ),
    ),
    (
        "admin",
        "total payback on what we funded in october",
        expect_total(sum(deal.terms.payback for deal in select_funded(OCTOBER))),
    ),
    (
        "funding",
        "how many funded deals are on weekly remits",
        expect_nonzero_count(deal for deal in FUNDED if deal.terms.frequency == "weekly"),
    ),
    (
        "sales",
        "how many summit deals are in funded status",
        expect_nonzero_count(select_by(FUNDED, broker=SUMMIT)),
    ),
    (
        "admin",
        "how much did we fund in october >> split it by broker",
        expect_breakdown(group_by_broker(select_funded(OCTOBER), sum_funded_amounts)),
    ),
    (
        "funding",
        "deals in arrears >> whos the furthest behind in dollars",
        expect_top_deal(IN_ARREARS, lambda deal: deal.arrears),
    ),
    (
        "funding",
        "renewal candidates >> how much do they still owe in total",
        expect_total(sum_balances(RENEWAL_READY)),
    ),
]

SYNDICATION_QUESTIONS = [
    (
        "funding",
        "How much has Granite Street invested with us?",
        expect_share_total(GRANITE, lambda deal: deal.terms.amount),
    ),
    (
        "admin",
        "which deals is oakmont in on",
        expect_deal_set(deal for deal in FUNDED if OAKMONT in deal.shares),
    ),
    (
        "funding",
        "who syndicated old town day spa",
        expect_all(
            expect_texts(OLD_TOWN.merchant, *OLD_TOWN.shares),
            expect_values(*OLD_TOWN.shares.values()),
        ),
    ),
    (
        "admin",
        "northgate capital collected to date",
        expect_share_total(NORTHGATE_CAPITAL, lambda deal: deal.collected),
    ),
    (
        "funding",
        "funded deals with no syndicators",
        expect_deal_set(deal for deal in FUNDED if not deal.shares),
    ),
    (
        "admin",
        "whats outstanding for granite street >> and oakmont",
        expect_share_total(OAKMONT, lambda deal: deal.balance),
    ),
]
