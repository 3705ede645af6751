"""Questions about approvals, declines and other status changes."""

from tests.assistant.evaluation.blind_selections import (
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_WEEK,
    THIS_YEAR,
    YESTERDAY,
    is_within,
    select_by,
    select_declined,
)
from tests.assistant.evaluation.generator import ATLAS, DEALS, KEYSTONE, TONYS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_date,
    expect_deal_texts,
    expect_series,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    DECLINED,
    MARCUS,
    TODAY_ONLY,
    aggregate_by,
    compute_approval_rate,
    count_by,
    get_deal,
    select_approved,
)
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_top_deal,
    expect_top_label,
)


def select_decided(period):
    return [deal for deal in DEALS if is_within(deal.decision, period)]


STATUS_CHANGE_QUESTIONS = [
    ("sales", "what got approved today", expect_deal_set(select_approved(TODAY_ONLY))),
    (
        "admin",
        "How many deals did we approve in October?",
        expect_nonzero_count(select_approved(OCTOBER)),
    ),
    ("admin", "aprovals ytd count", expect_nonzero_count(select_approved(THIS_YEAR))),
    ("sales", "which files got turned down this week", expect_deal_set(select_declined(THIS_WEEK))),
    ("admin", "# of declines in q3", expect_nonzero_count(select_declined(THIRD_QUARTER))),
    (
        "sales",
        "atlas declines last week",
        expect_deal_set(select_by(select_declined(LAST_WEEK), broker=ATLAS)),
    ),
    (
        "admin",
        "whats our overall approval rate, all time",
        expect_total(compute_approval_rate(DEALS)),
    ),
    (
        "admin",
        "approval % for 2025",
        expect_total(compute_approval_rate(select_decided(THIS_YEAR))),
    ),
    (
        "admin",
        "What is the most common reason we decline deals?",
        expect_top_label(count_by([deal.decline for deal in DECLINED], "reason")),
    ),
    (
        "underwriter",
        "decline reasons breakdown for this month",
        expect_breakdown(
            count_by([deal.decline for deal in select_declined(THIS_MONTH)], "reason")
        ),
    ),
    (
        "sales",
        "deals declined for low revenue in october",
        expect_deal_set(
            deal for deal in select_declined(OCTOBER) if deal.decline.reason == "Low revenue"
        ),
    ),
    (
        "sales",
        "broker is asking why whitman bakery got declined",
        expect_deal_texts(get_deal("Whitman Bakery"), get_deal("Whitman Bakery").decline.reason),
    ),
    (
        "sales",
        "who declined pinecrest grill",
        expect_deal_texts(get_deal("Pinecrest Grill"), get_deal("Pinecrest Grill").decline.actor),
    ),
    ("sales", "when did tonys pizza get approved", expect_deal_date(TONYS, TONYS.approval.time)),
    (
        "admin",
        "how many deals were approved by marcus this month",
        expect_nonzero_count(
            deal for deal in select_approved(THIS_MONTH) if deal.approval.actor == MARCUS
        ),
    ),
    (
        "underwriter",
        "how many did i decline last week",
        expect_nonzero_count(
            deal for deal in select_declined(LAST_WEEK) if deal.decline.actor == MARCUS
        ),
    ),
    (
        "sales",
        "which deals moved to contracts out yesterday",
        expect_deal_set(
            deal for deal in DEALS if is_within(deal.find_change("contracts_out"), YESTERDAY)
        ),
    ),
    (
        "admin",
        "approvals vs declines last week",
        expect_values(len(select_approved(LAST_WEEK)), len(select_declined(LAST_WEEK))),
    ),
    (
        "admin",
        "approvals month by month this year",
        expect_series(
            aggregate_by(select_approved(THIS_YEAR), lambda deal: deal.approval.time.month, len)
        ),
    ),
    (
        "sales",
        "any keystone approvals since monday",
        expect_deal_set(select_by(select_approved(THIS_WEEK), broker=KEYSTONE)),
    ),
    (
        "admin",
        "largest deal we declined this month",
        expect_top_deal(select_declined(THIS_MONTH), lambda deal: deal.amount),
    ),
    (
        "sales",
        "how many declines this month >> split that by broker",
        expect_breakdown(count_by(select_declined(THIS_MONTH), "broker")),
    ),
    (
        "admin",
        "approval count for october >> what about september",
        expect_nonzero_count(select_approved(SEPTEMBER)),
    ),
]
