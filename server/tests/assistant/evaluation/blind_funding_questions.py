"""The blind questions that need funding access. Model-written and model-labelled."""

from collections import Counter
from datetime import date

from tests.assistant.evaluation.blind_grading import (
    expect_count,
    expect_deals,
    expect_figures,
    expect_groups,
)
from tests.assistant.evaluation.blind_selections import (
    LAST_WEEK,
    OCTOBER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_WEEK,
    group_by_broker,
    select_by,
    select_funded,
    select_payments,
    sum_funded_amounts,
)
from tests.assistant.evaluation.generator import (
    FUNDED,
    LAKESIDE,
    PAYMENTS,
    TIDEWATER,
)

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
