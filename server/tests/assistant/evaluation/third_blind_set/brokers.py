"""Questions that rank, compare and summarize brokers."""

from datetime import date

from tests.assistant.evaluation.blind_grading import expect_labels
from tests.assistant.evaluation.blind_selections import (
    LAST_WEEK,
    OCTOBER,
    THIS_MONTH,
    THIS_YEAR,
    group_by_broker,
    select_by,
    select_declined,
    select_received,
)
from tests.assistant.evaluation.book import TODAY, compute_mean
from tests.assistant.evaluation.generator import (
    ATLAS,
    BLUEWATER,
    DEALS,
    FUNDED,
    IDLE_BROKER,
    KEYSTONE,
    SUMMIT,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_any,
    expect_breakdown,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    compute_approval_rate,
    compute_percentage,
    count_by,
    list_trailing_periods,
    select_approved,
    select_within,
    sum_amounts,
)
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_nonzero_count,
    expect_top_label,
)


def expect_scorecard(broker):
    """The broker's submission and approval counts, for all time or for a default period."""
    deals = select_by(DEALS, broker=broker)
    periods = [(date.min, TODAY), THIS_YEAR, *list_trailing_periods(90)]
    return expect_any(
        *(
            expect_values(
                len(select_within(deals, period)),
                len(select_by(select_approved(period), broker=broker)),
            )
            for period in periods
        )
    )


BROKER_QUESTIONS = [
    (
        "sales",
        "which iso sent the most files in october",
        expect_top_label(count_by(select_received(OCTOBER), "broker")),
    ),
    (
        "sales",
        "submissions per broker last week",
        expect_breakdown(count_by(select_received(LAST_WEEK), "broker")),
    ),
    (
        "admin",
        "Which broker has the worst approval rate overall?",
        expect_top_label(group_by_broker(DEALS, compute_approval_rate), sign=-1),
    ),
    (
        "sales",
        "rank the isos by total amount requested this month",
        expect_breakdown(group_by_broker(select_received(THIS_MONTH), sum_amounts)),
    ),
    (
        "sales",
        "what percent of keystone's decided deals get approved",
        expect_total(compute_approval_rate(select_by(DEALS, broker=KEYSTONE))),
    ),
    (
        "sales",
        "which broker got the most declines this year",
        expect_top_label(count_by(select_declined(THIS_YEAR), "broker")),
    ),
    (
        "sales",
        "summit vs keystone subs this month",
        expect_values(
            *(count_by(select_received(THIS_MONTH), "broker")[name] for name in (SUMMIT, KEYSTONE))
        ),
    ),
    ("sales", "any brokers who havent submitted anything this month", expect_labels([IDLE_BROKER])),
    ("sales", "pull up the scorecard for atlas", expect_scorecard(ATLAS)),
    ("admin", "How has Bluewater been performing?", expect_scorecard(BLUEWATER)),
    (
        "sales",
        "keystone stats for october",
        expect_values(
            len(select_by(select_received(OCTOBER), broker=KEYSTONE)),
            len(select_by(select_declined(OCTOBER), broker=KEYSTONE)),
        ),
    ),
    (
        "admin",
        "summit pull thru rate all time",
        expect_total(
            compute_percentage(
                FUNDED, [deal for deal in select_by(DEALS, broker=SUMMIT) if deal.approval]
            )
        ),
    ),
    (
        "sales",
        "avg requested amount by iso",
        expect_breakdown(
            group_by_broker(DEALS, lambda deals: compute_mean(deal.amount for deal in deals))
        ),
    ),
    (
        "sales",
        "how many deals did summit submit in october >> same for atlas",
        expect_nonzero_count(select_by(select_received(OCTOBER), broker=ATLAS)),
    ),
]
