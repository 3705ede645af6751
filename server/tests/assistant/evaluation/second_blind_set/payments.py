"""Blind questions about payments and ACH returns. Model-written and model-labelled."""

from tests.assistant.evaluation.blind_grading import expect_deals
from tests.assistant.evaluation.blind_selections import (
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_WEEK,
    WEEK_BEFORE_LAST,
    YESTERDAY,
    select_by,
    select_payments,
)
from tests.assistant.evaluation.generator import FUNDED, KEYSTONE, LAKESIDE, PAYMENTS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_any,
    expect_breakdown,
    expect_deal_date,
    expect_deal_figures,
    expect_deal_texts,
    expect_record_count,
    expect_series,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    TODAY_ONLY,
    aggregate_by,
    build_november_period,
    count_by,
    get_deal,
    select_within,
    sum_amounts,
)

RETURNED = select_by(PAYMENTS, status="returned")
RETURNED_THIS_MONTH = select_payments("returned", THIS_MONTH)
PINECREST_DAY_SPA = get_deal("Pinecrest Day Spa")
OAK_AND_EMBER_FLORIST = get_deal("Oak & Ember Florist")
ELM_STREET_PLUMBING = get_deal("Elm Street Plumbing")


def select_due(period):
    return [payment for payment in PAYMENTS if period[0] <= payment.due_date <= period[1]]


PAYMENT_QUESTIONS = [
    (
        "funding",
        "whose ach got kicked back today",
        expect_deals([payment.deal for payment in select_payments("returned", TODAY_ONLY)]),
    ),
    (
        "funding",
        "numbr of bounces in october",
        expect_record_count(select_payments("returned", OCTOBER)),
    ),
    (
        "admin",
        "What is the dollar value of debits returned month to date?",
        expect_total(sum_amounts(RETURNED_THIS_MONTH)),
    ),
    (
        "funding",
        "stop payments this week",
        expect_record_count(select_by(select_payments("returned", THIS_WEEK), return_code="R08")),
    ),
    (
        "funding",
        "wich merchants have had an r02",
        expect_deals([payment.deal for payment in select_by(RETURNED, return_code="R02")]),
    ),
    (
        "funding",
        "what code did pinecrest day spa come back with",
        expect_deal_texts(
            PINECREST_DAY_SPA, PINECREST_DAY_SPA.list_payments("returned")[-1].return_code
        ),
    ),
    (
        "funding",
        "how many times has oak & ember florist bounced",
        expect_any(
            expect_record_count(OAK_AND_EMBER_FLORIST.list_payments("returned")),
            expect_deal_figures(
                OAK_AND_EMBER_FLORIST, len(OAK_AND_EMBER_FLORIST.list_payments("returned"))
            ),
        ),
    ),
    (
        "funding",
        "anyone bounce 4 straight",
        expect_deals([deal for deal in FUNDED if deal.consecutive_returns >= 4]),
    ),
    (
        "admin",
        "Please tell me how much money actually cleared during the month of September.",
        expect_total(sum_amounts(select_payments("cleared", SEPTEMBER))),
    ),
    (
        "funding",
        "how much did we take in yesterdy",
        expect_total(sum_amounts(select_payments("cleared", YESTERDAY))),
    ),
    (
        "admin",
        "Remittances received from Keystone merchants, quarter to date",
        expect_total(
            sum_amounts(
                payment
                for payment in select_payments("cleared", THIS_QUARTER)
                if payment.deal.broker == KEYSTONE
            )
        ),
    ),
    (
        "funding",
        "last weeks collections day by day",
        expect_series(
            aggregate_by(
                select_payments("cleared", LAST_WEEK),
                lambda payment: payment.time.date(),
                sum_amounts,
            )
        ),
    ),
    (
        "funding",
        "how many pymts are pending rn",
        expect_record_count(select_by(PAYMENTS, status="pending")),
    ),
    (
        "admin",
        "How much are we scheduled to collect next week?",
        expect_total(sum_amounts(select_due(build_november_period(24, 30)))),
    ),
    (
        "funding",
        "Which merchants must pay on November 21?",
        expect_deals([payment.deal for payment in select_due(build_november_period(21, 21))]),
    ),
    (
        "funding",
        "next debit date for lakeside diner",
        expect_deal_date(LAKESIDE, LAKESIDE.list_payments("pending", "scheduled")[0].due_date),
    ),
    (
        "funding",
        "how much has elm street plumbing paid this month",
        expect_deal_figures(
            ELM_STREET_PLUMBING,
            sum_amounts(select_within(ELM_STREET_PLUMBING.list_payments("cleared"), THIS_MONTH)),
        ),
    ),
    (
        "admin",
        "Count of returned payments per broker for November",
        expect_breakdown(count_by([payment.deal for payment in RETURNED_THIS_MONTH], "broker")),
    ),
    (
        "funding",
        "returns over $3000 this month",
        expect_record_count([payment for payment in RETURNED_THIS_MONTH if payment.amount > 3_000]),
    ),
    (
        "admin",
        "Cleared payment totals: last week relative to the week prior",
        expect_values(
            sum_amounts(select_payments("cleared", LAST_WEEK)),
            sum_amounts(select_payments("cleared", WEEK_BEFORE_LAST)),
        ),
    ),
    (
        "funding",
        "nov returns other than r01 or r09",
        expect_record_count(
            [
                payment
                for payment in RETURNED_THIS_MONTH
                if payment.return_code not in ("R01", "R09")
            ]
        ),
    ),
]
