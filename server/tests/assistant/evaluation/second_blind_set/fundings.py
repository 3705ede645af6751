"""Blind questions about funded deals and syndication. Model-written and model-labelled."""

from decimal import Decimal

from tests.assistant.evaluation.blind_grading import expect_deals
from tests.assistant.evaluation.blind_selections import (
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_WEEK,
    THIS_YEAR,
    group_by_broker,
    select_by,
    select_funded,
    sum_funded_amounts,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.generator import ATLAS, FUNDED, SYNDICATORS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_approximate_total,
    expect_breakdown,
    expect_deal_date,
    expect_deal_figures,
    expect_deal_texts,
    expect_first_deal,
    expect_record_count,
    expect_series,
    expect_top_group,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    AUGUST,
    GRANITE,
    IN_ARREARS,
    NORTHGATE_CAPITAL,
    OAKMONT,
    aggregate_by,
    find_top,
    get_deal,
    sum_balances,
    sum_shares,
)

OLD_TOWN_BAKERY = get_deal("Old Town Bakery")
STONEGATE_DAY_SPA = get_deal("Stonegate Day Spa")
BAYVIEW_HARDWARE = get_deal("Bayview Hardware")
WHITMAN_CATERING = get_deal("Whitman Catering")
COPPERFIELD_HARDWARE = get_deal("Copperfield Hardware")


def get_funded_amount(deal):
    return deal.terms.amount


FUNDING_QUESTIONS = [
    (
        "admin",
        "Could you give me the total we have advanced to merchants so far in November?",
        expect_total(sum_funded_amounts(select_funded(THIS_MONTH))),
    ),
    (
        "admin",
        "Capital deployed in August",
        expect_total(sum_funded_amounts(select_funded(AUGUST))),
    ),
    ("funding", "who did we fund this wk", expect_deals(select_funded(THIS_WEEK))),
    (
        "admin",
        "What was the average size of an advance funded in the third quarter?",
        expect_total(compute_mean(map(get_funded_amount, select_funded(THIRD_QUARTER)))),
    ),
    (
        "admin",
        "Chart the dollars funded each month in 2025.",
        expect_series(
            aggregate_by(
                select_funded(THIS_YEAR), lambda deal: deal.funding.time.month, sum_funded_amounts
            )
        ),
    ),
    (
        "admin",
        "How did October's funded volume compare with September's?",
        expect_values(
            sum_funded_amounts(select_funded(OCTOBER)), sum_funded_amounts(select_funded(SEPTEMBER))
        ),
    ),
    (
        "admin",
        "Which broker accounts for the most funded dollars this quarter?",
        expect_top_group(group_by_broker(select_funded(THIS_QUARTER), sum_funded_amounts)),
    ),
    (
        "admin",
        "If everybody paid us what they still owe, how much would that be?",
        expect_total(sum_balances(FUNDED)),
    ),
    (
        "admin",
        "Remaining receivable on Atlas-originated advances",
        expect_total(sum_balances(select_by(FUNDED, broker=ATLAS))),
    ),
    (
        "funding",
        "old town bakery remaning bal",
        expect_deal_figures(OLD_TOWN_BAKERY, OLD_TOWN_BAKERY.balance),
    ),
    (
        "funding",
        "how much is stonegate day spa past due",
        expect_deal_figures(STONEGATE_DAY_SPA, STONEGATE_DAY_SPA.arrears),
    ),
    (
        "funding",
        "How much has paid until now Bayview Hardware?",
        expect_deal_figures(BAYVIEW_HARDWARE, BAYVIEW_HARDWARE.collected),
    ),
    (
        "funding",
        "wat do we pull from whitman catering each day",
        expect_deal_figures(WHITMAN_CATERING, WHITMAN_CATERING.terms.payment),
    ),
    (
        "funding",
        "what day did copperfield hardware fund",
        expect_deal_date(COPPERFIELD_HARDWARE, COPPERFIELD_HARDWARE.funding.time.date()),
    ),
    (
        "admin",
        "Which accounts are delinquent by more than $10,000?",
        expect_deals([deal for deal in FUNDED if deal.arrears > 10_000]),
    ),
    (
        "funding",
        "whos the furthest behind in dollars",
        expect_first_deal(find_top(FUNDED, lambda deal: deal.arrears)),
    ),
    ("funding", "how many merchants r in arrears", expect_record_count(IN_ARREARS)),
    (
        "admin",
        "I want to call the merchants who qualify for a renewal. Who are they?",
        expect_deals([deal for deal in FUNDED if deal.is_renewal_ready]),
    ),
    (
        "funding",
        "funded deals under 5% paid",
        expect_deals([deal for deal in FUNDED if deal.percent_paid < 5]),
    ),
    (
        "funding",
        "who has payed us off in full",
        expect_deals([deal for deal in FUNDED if deal.balance <= 0]),
    ),
    (
        "admin",
        "Total payback amount contracted on this month's fundings",
        expect_total(sum(deal.terms.payback for deal in select_funded(THIS_MONTH))),
    ),
    (
        "funding",
        "balances over 150k",
        expect_deals([deal for deal in FUNDED if deal.balance > 150_000]),
    ),
]

SYNDICATION_QUESTIONS = [
    (
        "admin",
        "How much of its own money has Northgate Capital committed to our deals?",
        expect_total(sum_shares(NORTHGATE_CAPITAL, get_funded_amount)),
    ),
    (
        "funding",
        "who has a piece of whitman catering",
        expect_deal_texts(WHITMAN_CATERING, *WHITMAN_CATERING.shares),
    ),
    (
        "funding",
        "list oakmonts deals",
        expect_deals([deal for deal in FUNDED if OAKMONT in deal.shares]),
    ),
    (
        "admin",
        "Invested capital by syndication partner",
        expect_breakdown({name: sum_shares(name, get_funded_amount) for name in SYNDICATORS}),
    ),
    # Each deal's share is rounded to the cent, so a sum over the deals can differ by a few cents.
    (
        "admin",
        "What is still outstanding to Granite Street Investors?",
        expect_approximate_total(sum_shares(GRANITE, lambda deal: deal.balance), Decimal("0.25")),
    ),
    (
        "funding",
        "what percent does oakmont have of copperfield hardware",
        expect_deal_figures(COPPERFIELD_HARDWARE, COPPERFIELD_HARDWARE.shares[OAKMONT]),
    ),
    (
        "admin",
        "Which funded deals did we not syndicate at all?",
        expect_deals([deal for deal in FUNDED if not deal.shares]),
    ),
]
