"""Questions about collections, scheduled payments and ACH returns."""

from datetime import date, timedelta

from tests.assistant.evaluation.blind_grading import expect_texts
from tests.assistant.evaluation.blind_selections import (
    LAST_WEEK,
    OCTOBER,
    THIS_MONTH,
    THIS_WEEK,
    YESTERDAY,
    select_by,
    select_payments,
)
from tests.assistant.evaluation.book import TODAY
from tests.assistant.evaluation.fourth_blind_set.combined_grading import (
    expect_all,
    expect_any,
    expect_monthly_values,
    expect_payments,
)
from tests.assistant.evaluation.fourth_blind_set.selections import AUGUST
from tests.assistant.evaluation.generator import FUNDED, LAKESIDE, PAYMENTS, SUMMIT, TIDEWATER
from tests.assistant.evaluation.second_blind_set.grading import expect_breakdown, expect_total
from tests.assistant.evaluation.second_blind_set.records import aggregate_by, count_by, sum_amounts
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_top_label,
)

RETURNED = select_by(PAYMENTS, status="returned")
TOMORROW = TODAY + timedelta(days=1)
NEXT_WEEK = (date(2025, 11, 24), date(2025, 11, 30))


def select_due(period):
    return [payment for payment in PAYMENTS if period[0] <= payment.due_date <= period[1]]


PAYMENT_QUESTIONS = [
    (
        "funding",
        "any ach returns come back yesterday?",
        expect_payments(select_payments("returned", YESTERDAY)),
    ),
    (
        "admin",
        "How many payments have bounced this month?",
        expect_nonzero_count(select_payments("returned", THIS_MONTH)),
    ),
    (
        "funding",
        "dollar amt of returns last week",
        expect_total(sum_amounts(select_payments("returned", LAST_WEEK))),
    ),
    (
        "funding",
        "how much did we collect yesterday",
        expect_total(sum_amounts(select_payments("cleared", YESTERDAY))),
    ),
    (
        "admin",
        "total colections for october",
        expect_total(sum_amounts(select_payments("cleared", OCTOBER))),
    ),
    (
        "funding",
        "how much are we pulling tomorrow",
        expect_total(sum_amounts(select_due((TOMORROW, TOMORROW)))),
    ),
    (
        "admin",
        "What is the total of the payments due next week?",
        expect_total(sum_amounts(select_due(NEXT_WEEK))),
    ),
    (
        "funding",
        "how many debits are pending right now",
        expect_nonzero_count(select_by(PAYMENTS, status="pending")),
    ),
    (
        "funding",
        "returns by code mtd",
        expect_breakdown(count_by(select_payments("returned", THIS_MONTH), "return_code")),
    ),
    (
        "funding",
        "who put a stop payment on us",
        expect_deal_set(select_by(RETURNED, return_code="R08")),
    ),
    ("admin", "show r02s", expect_payments(select_by(RETURNED, return_code="R02"))),
    (
        "funding",
        "merchants with 4 or more consecutive bounces",
        expect_deal_set(deal for deal in FUNDED if deal.consecutive_returns >= 4),
    ),
    (
        "funding",
        "how many times has lakeside diner bounced",
        expect_all(
            expect_texts(LAKESIDE.merchant),
            expect_nonzero_count(LAKESIDE.list_payments("returned")),
        ),
    ),
    (
        "funding",
        "when is tidewaters next payment",
        expect_all(
            expect_deal_set([TIDEWATER]),
            expect_texts(TIDEWATER.list_payments("scheduled")[0].due_date.isoformat()),
        ),
    ),
    (
        "admin",
        "which brokers deals bounce the most",
        expect_top_label(aggregate_by(RETURNED, lambda payment: payment.deal.broker, len)),
    ),
    (
        "admin",
        "collections by month since august",
        expect_monthly_values(
            select_payments("cleared", (AUGUST[0], TODAY)),
            lambda payment: payment.time,
            sum_amounts,
        ),
    ),
    (
        "funding",
        "returned payments over $2,000 this week",
        expect_payments(
            [
                payment
                for payment in select_payments("returned", THIS_WEEK)
                if payment.amount > 2_000
            ]
        ),
    ),
    (
        "admin",
        "How many funded deals have never had a returned payment?",
        expect_nonzero_count(deal for deal in FUNDED if not deal.list_payments("returned")),
    ),
    (
        "funding",
        "how much have we collected from summit merchants this month",
        expect_total(
            sum_amounts(
                [
                    payment
                    for payment in select_payments("cleared", THIS_MONTH)
                    if payment.deal.broker == SUMMIT
                ]
            )
        ),
    ),
    (
        "funding",
        "this weeks returns >> just the insufficient funds ones",
        expect_any(
            *(
                expect_payments(
                    [
                        payment
                        for payment in select_payments("returned", THIS_WEEK)
                        if payment.return_code in codes
                    ]
                )
                for codes in (("R01",), ("R01", "R09"))
            )
        ),
    ),
    (
        "funding",
        "which pulls got returned today >> how much is that altogether",
        expect_total(sum_amounts(select_payments("returned", (TODAY, TODAY)))),
    ),
    (
        "admin",
        "amount collected this week >> how about last week",
        expect_total(sum_amounts(select_payments("cleared", LAST_WEEK))),
    ),
]
