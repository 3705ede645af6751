"""Blind questions about broker performance. Model-written and model-labelled."""

from tests.assistant.evaluation.blind_grading import expect_labels
from tests.assistant.evaluation.blind_selections import (
    IN_REVIEW,
    LAST_WEEK,
    OCTOBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_WEEK,
    group_by_broker,
    select_by,
    select_declined,
    select_received,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.generator import (
    ACTIVE_BROKERS,
    ATLAS,
    BLUEWATER,
    DEALS,
    FUNDED,
    IDLE_BROKER,
    KEYSTONE,
    NORTHGATE,
    SUMMIT,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_any,
    expect_breakdown,
    expect_first_deal,
    expect_record_count,
    expect_top_group,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    compute_approval_rate,
    compute_percentage,
    count_by,
    find_top,
    sum_amounts,
)

APPROVAL_RATES = group_by_broker(DEALS, compute_approval_rate)
NORTHGATE_DEALS = select_by(DEALS, broker=NORTHGATE)
BLUEWATER_DEALS = select_by(DEALS, broker=BLUEWATER)
KEYSTONE_DEALS = select_by(DEALS, broker=KEYSTONE)

BROKER_QUESTIONS = [
    (
        "sales",
        "break out last week's subs per shop",
        expect_breakdown(count_by(select_received(LAST_WEEK), "broker")),
    ),
    (
        "admin",
        "I'm curious which broker submitted the greatest number of deals in October.",
        expect_top_group(count_by(select_received(OCTOBER), "broker")),
    ),
    (
        "sales",
        "iso with the weakest approval rate",
        expect_top_group(APPROVAL_RATES, sign=-1),
    ),
    (
        "viewer",
        "what percent of keystone's deals get approved",
        expect_any(
            expect_total(APPROVAL_RATES[KEYSTONE]),
            expect_total(compute_mean(100 if deal.approval else 0 for deal in KEYSTONE_DEALS)),
        ),
    ),
    (
        "sales",
        "pull up bluewater's scorecard",
        expect_values(len(BLUEWATER_DEALS), APPROVAL_RATES[BLUEWATER]),
    ),
    (
        "admin",
        "How has Northgate Partners been performing for us overall?",
        expect_values(len(NORTHGATE_DEALS), APPROVAL_RATES[NORTHGATE]),
    ),
    (
        "sales",
        "summit vs atlas, # of subs in november",
        expect_values(
            len(select_by(select_received(THIS_MONTH), broker=SUMMIT)),
            len(select_by(select_received(THIS_MONTH), broker=ATLAS)),
        ),
    ),
    (
        "sales",
        "which isos didnt submit anything this week",
        expect_labels(
            {*ACTIVE_BROKERS, IDLE_BROKER} - {deal.broker for deal in select_received(THIS_WEEK)}
        ),
    ),
    (
        "admin",
        "What proportion of this month's applications originated from Atlas Brokers?",
        expect_values(
            compute_percentage(select_by(DEALS, broker=ATLAS), select_received(THIS_MONTH))
        ),
    ),
    (
        "sales",
        "keystone pull-through",
        expect_total(
            compute_mean(100 if deal.funding else 0 for deal in KEYSTONE_DEALS if deal.approval)
        ),
    ),
    (
        "sales",
        "how many summit deals have we funded all time",
        expect_record_count(select_by(FUNDED, broker=SUMMIT)),
    ),
    (
        "underwriter",
        "declines per iso, nov",
        expect_breakdown(count_by(select_declined(THIS_MONTH), "broker")),
    ),
    (
        "admin",
        "Requested dollars by broker for the current quarter",
        expect_breakdown(group_by_broker(select_received(THIS_QUARTER), sum_amounts)),
    ),
    (
        "sales",
        "brokers that sent at least 15 deals this month",
        expect_labels(
            [
                broker
                for broker, count in count_by(select_received(THIS_MONTH), "broker").items()
                if count >= 15
            ]
        ),
    ),
    (
        "sales",
        "most recent file from northgate partners",
        expect_first_deal(find_top(NORTHGATE_DEALS, lambda deal: deal.time)),
    ),
    (
        "viewer",
        "Who is the broker with more deals in review now?",
        expect_top_group(count_by(IN_REVIEW, "broker")),
    ),
    (
        "sales",
        "avg deal size summit sent in q3",
        expect_total(
            compute_mean(
                deal.amount for deal in select_by(select_received(THIRD_QUARTER), broker=SUMMIT)
            )
        ),
    ),
]
