"""Questions about brokers and their submissions."""

from tests.assistant.evaluation.blind_grading import expect_labels, expect_texts
from tests.assistant.evaluation.blind_selections import (
    APPROVED_IN_OCTOBER,
    LAST_WEEK,
    OCTOBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_YEAR,
    group_by_broker,
    select_by,
    select_declined,
    select_received,
)
from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.fourth_blind_set.combined_grading import expect_all, expect_any
from tests.assistant.evaluation.fourth_blind_set.selections import (
    OCTOBER_TO_SAME_DAY,
    OPEN,
    compute_approval_rate,
    compute_percentage,
    get_last_days,
    select_decided,
)
from tests.assistant.evaluation.generator import (
    ACTIVE_BROKERS,
    ATLAS,
    BLUE_RIDGE,
    BLUEWATER,
    DEALS,
    IDLE_BROKER,
    KEYSTONE,
    NORTHGATE,
    SUMMIT,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import count_by, sum_amounts
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_top_deal,
    expect_top_label,
)


def expect_scorecard(broker):
    """The broker's submission count and approval rate over the whole book."""
    deals = select_by(DEALS, broker=broker)
    return expect_values(len(deals), compute_approval_rate(deals))


BROKER_QUESTIONS = [
    (
        "sales",
        "which iso sent us the most deals in october",
        expect_top_label(count_by(select_received(OCTOBER), "broker")),
    ),
    (
        "admin",
        "Rank our brokers by approval rate for this year.",
        expect_all(
            expect_breakdown(group_by_broker(select_decided(THIS_YEAR), compute_approval_rate)),
            expect_top_label(group_by_broker(select_decided(THIS_YEAR), compute_approval_rate)),
        ),
    ),
    (
        "sales",
        "submissions per broker last wk",
        expect_breakdown(count_by(select_received(LAST_WEEK), "broker")),
    ),
    ("viewer", "hows keystone been performing", expect_scorecard(KEYSTONE)),
    ("sales", "atlas scorecard", expect_scorecard(ATLAS)),
    (
        "sales",
        "how many files has bluewater sent ytd",
        expect_nonzero_count(select_by(select_received(THIS_YEAR), broker=BLUEWATER)),
    ),
    (
        "admin",
        "who has the worst approval rate out of our ISOs",
        expect_top_label(group_by_broker(DEALS, compute_approval_rate), sign=-1),
    ),
    (
        "viewer",
        "What is Summit's approval rate over the last 60 days?",
        expect_total(
            compute_approval_rate(select_by(select_decided(get_last_days(60)), broker=SUMMIT))
        ),
    ),
    (
        "sales",
        "any brokers that havent sent us anything in the past 30 days",
        expect_labels(
            {*ACTIVE_BROKERS, IDLE_BROKER}
            - {deal.broker for deal in select_received(get_last_days(30))}
        ),
    ),
    (
        "admin",
        "avg deal size by brokr",
        expect_breakdown(
            group_by_broker(DEALS, lambda deals: compute_mean(deal.amount for deal in deals))
        ),
    ),
    (
        "underwriter",
        "which broker gets declined the most",
        expect_top_label(count_by(select_by(DEALS, status="declined"), "broker")),
    ),
    ("sales", "what does atlas have open with us", expect_deal_set(select_by(OPEN, broker=ATLAS))),
    (
        "viewer",
        "Which broker brought in Blue Ridge Trucking?",
        expect_texts(BLUE_RIDGE.merchant, BLUE_RIDGE.broker),
    ),
    (
        "admin",
        "summit vs atlas, subs this quarter",
        expect_values(
            *(
                len(select_by(select_received(THIS_QUARTER), broker=broker))
                for broker in (SUMMIT, ATLAS)
            )
        ),
    ),
    (
        "sales",
        "keystones declines this month",
        expect_any(
            expect_deal_set(select_by(select_declined(THIS_MONTH), broker=KEYSTONE)),
            expect_nonzero_count(select_by(select_declined(THIS_MONTH), broker=KEYSTONE)),
        ),
    ),
    (
        "admin",
        "dollars requested by iso in q3",
        expect_breakdown(group_by_broker(select_received(THIRD_QUARTER), sum_amounts)),
    ),
    (
        "sales",
        "latest deal from northgate partners",
        expect_top_deal(select_by(DEALS, broker=NORTHGATE), lambda deal: deal.time),
    ),
    (
        "viewer",
        "what share of this months subs came from summit",
        expect_total(
            compute_percentage(select_received(THIS_MONTH), lambda deal: deal.broker == SUMMIT)
        ),
    ),
    (
        "sales",
        "how many deals did summit send in october >> same for keystone",
        expect_nonzero_count(select_by(select_received(OCTOBER), broker=KEYSTONE)),
    ),
    (
        "admin",
        "approvals by broker this month >> now do last month",
        expect_breakdown(count_by(APPROVED_IN_OCTOBER, "broker")),
    ),
    (
        "sales",
        "how many atlas subs mtd >> compare that to last month",
        expect_all(
            expect_values(len(select_by(select_received(THIS_MONTH), broker=ATLAS))),
            expect_any(
                *(
                    expect_values(len(select_by(select_received(period), broker=ATLAS)))
                    for period in (OCTOBER, OCTOBER_TO_SAME_DAY)
                )
            ),
        ),
    ),
    (
        "viewer",
        "show all the bluewater deals >> which of those got declined",
        expect_deal_set(select_by(DEALS, broker=BLUEWATER, status="declined")),
    ),
]
