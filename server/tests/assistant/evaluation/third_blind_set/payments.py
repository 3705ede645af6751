"""Questions about cleared, pending, scheduled and returned payments."""

from datetime import timedelta

from tests.assistant.evaluation.blind_selections import (
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIS_MONTH,
    THIS_WEEK,
    THIS_YEAR,
    YESTERDAY,
    select_by,
    select_payments,
)
from tests.assistant.evaluation.book import TODAY
from tests.assistant.evaluation.generator import FUNDED, LAKESIDE, PAYMENTS, TIDEWATER
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_date,
    expect_deal_figures,
    expect_deal_texts,
    expect_series,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    aggregate_by,
    build_november_period,
    count_by,
    get_deal,
    sum_amounts,
)
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
)

RETURNED_PAYMENTS = select_by(PAYMENTS, status="returned")
RETURNED_THIS_MONTH = select_payments("returned", THIS_MONTH)
TOMORROW = TODAY + timedelta(days=1)
NEXT_WEEK = build_november_period(24, 30)


def select_due(period):
    return [payment for payment in PAYMENTS if period[0] <= payment.due_date <= period[1]]


PAYMENT_QUESTIONS = [
    (
        "funding",
        "how much did we collect yesterday",
        expect_total(sum_amounts(select_payments("cleared", YESTERDAY))),
    ),
    (
        "admin",
        "total collections for october",
        expect_total(sum_amounts(select_payments("cleared", OCTOBER))),
    ),
    (
        "funding",
        "how many pulls cleared last week",
        expect_nonzero_count(select_payments("cleared", LAST_WEEK)),
    ),
    (
        "funding",
        "whose ach came back yesterday",
        expect_deal_set(select_payments("returned", YESTERDAY)),
    ),
    ("funding", "# of ach returns this month", expect_nonzero_count(RETURNED_THIS_MONTH)),
    (
        "admin",
        "What's the dollar total of the payments that bounced last week?",
        expect_total(sum_amounts(select_payments("returned", LAST_WEEK))),
    ),
    (
        "funding",
        "returns by reason code mtd",
        expect_breakdown(count_by(RETURNED_THIS_MONTH, "return_code")),
    ),
    ("funding", "show all R02s", expect_deal_set(select_by(RETURNED_PAYMENTS, return_code="R02"))),
    (
        "funding",
        "which merchants put a stop payment on us this month",
        expect_deal_set(select_by(RETURNED_THIS_MONTH, return_code="R08")),
    ),
    (
        "funding",
        "how much is pending right now",
        expect_total(sum_amounts(select_by(PAYMENTS, status="pending"))),
    ),
    (
        "funding",
        "what are we scheduled to pull tomorrow in total",
        expect_total(sum_amounts(select_by(PAYMENTS, due_date=TOMORROW))),
    ),
    ("admin", "sum of remits due next week", expect_total(sum_amounts(select_due(NEXT_WEEK)))),
    (
        "funding",
        "how many times has lakeside diner bounced",
        expect_nonzero_count(LAKESIDE.list_payments("returned")),
    ),
    (
        "funding",
        "whats the return code on pinecrest day spa",
        expect_deal_texts(
            get_deal("Pinecrest Day Spa"),
            get_deal("Pinecrest Day Spa").list_payments("returned")[-1].return_code,
        ),
    ),
    (
        "funding",
        "when is tidewater's next payment",
        expect_deal_date(TIDEWATER, TIDEWATER.list_payments("pending", "scheduled")[0].due_date),
    ),
    (
        "funding",
        "how much has old town towing paid us to date",
        expect_deal_figures(get_deal("Old Town Towing"), get_deal("Old Town Towing").collected),
    ),
    (
        "funding",
        "merchants with 4+ consecutive returns",
        expect_deal_set(deal for deal in FUNDED if deal.consecutive_returns >= 4),
    ),
    (
        "admin",
        "monthly collections trend this year",
        expect_series(
            aggregate_by(
                select_payments("cleared", THIS_YEAR),
                lambda payment: payment.time.month,
                sum_amounts,
            )
        ),
    ),
    (
        "funding",
        "returned payments this week >> only the ones over $1000",
        expect_deal_set(
            payment for payment in select_payments("returned", THIS_WEEK) if payment.amount > 1000
        ),
    ),
    (
        "admin",
        "amount collected in october >> compare that to september",
        expect_values(
            *(sum_amounts(select_payments("cleared", period)) for period in (OCTOBER, SEPTEMBER))
        ),
    ),
]
