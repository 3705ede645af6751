"""Questions about approvals, declines and their rates."""

from datetime import date

from tests.assistant.evaluation.blind_grading import expect_texts
from tests.assistant.evaluation.blind_selections import (
    APPROVED_IN_OCTOBER,
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_WEEK,
    THIS_YEAR,
    YESTERDAY,
    select_declined,
)
from tests.assistant.evaluation.fourth_blind_set.combined_grading import (
    expect_all,
    expect_any,
    expect_monthly_values,
)
from tests.assistant.evaluation.fourth_blind_set.selections import (
    compute_approval_rate,
    compute_percentage,
    get_last_days,
    select_approved,
    select_decided,
)
from tests.assistant.evaluation.generator import UNDERWRITERS
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import aggregate_by, get_deal
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_top_deal,
)

MARCUS, DANA = UNDERWRITERS
BAYVIEW_TOWING = get_deal("Bayview Towing")
PINECREST_GRILL = get_deal("Pinecrest Grill")

STATUS_CHANGE_QUESTIONS = [
    (
        "admin",
        "How many deals did we approve in October?",
        expect_nonzero_count(APPROVED_IN_OCTOBER),
    ),
    ("sales", "what got approved yesterday", expect_deal_set(select_approved(YESTERDAY))),
    ("viewer", "aprovals qtd", expect_nonzero_count(select_approved(THIS_QUARTER))),
    (
        "sales",
        "which files did we turn down last week",
        expect_deal_set(select_declined(LAST_WEEK)),
    ),
    (
        "underwriter",
        "decline count past 60 days",
        expect_nonzero_count(select_declined(get_last_days(60))),
    ),
    (
        "admin",
        "whats our approval rate this month",
        expect_total(compute_approval_rate(select_decided(THIS_MONTH))),
    ),
    (
        "viewer",
        "What percentage of the deals we decided in Q3 were approved?",
        expect_total(compute_approval_rate(select_decided(THIRD_QUARTER))),
    ),
    (
        "admin",
        "decline rate ytd",
        expect_total(100 - compute_approval_rate(select_decided(THIS_YEAR))),
    ),
    (
        "sales",
        "what was the reason bayview towing got declined",
        expect_texts(BAYVIEW_TOWING.merchant, BAYVIEW_TOWING.decline.reason),
    ),
    (
        "viewer",
        "who declined pinecrest grill",
        expect_texts(PINECREST_GRILL.merchant, PINECREST_GRILL.decline.actor),
    ),
    (
        "admin",
        "most common decline reasons this year",
        expect_breakdown(
            aggregate_by(select_declined(THIS_YEAR), lambda deal: deal.decline.reason, len)
        ),
    ),
    (
        "underwriter",
        "deals declined for low revenue in november",
        expect_deal_set(
            deal for deal in select_declined(THIS_MONTH) if deal.decline.reason == "Low revenue"
        ),
    ),
    (
        "underwriter",
        "how many have i approved this month",
        expect_nonzero_count(
            deal for deal in select_approved(THIS_MONTH) if deal.approval.actor == MARCUS
        ),
    ),
    (
        "admin",
        "approvals per underwriter last month",
        expect_breakdown(aggregate_by(APPROVED_IN_OCTOBER, lambda deal: deal.approval.actor, len)),
    ),
    (
        "viewer",
        "Show me the deals Dana declined in October.",
        expect_deal_set(deal for deal in select_declined(OCTOBER) if deal.decline.actor == DANA),
    ),
    (
        "sales",
        "largest deal we declined this quarter",
        expect_top_deal(select_declined(THIS_QUARTER), lambda deal: deal.amount),
    ),
    (
        "admin",
        "approvals this week vs last week",
        expect_all(
            expect_values(len(select_approved(THIS_WEEK))),
            expect_any(
                expect_values(len(select_approved(LAST_WEEK))),
                expect_values(len(select_approved((date(2025, 11, 10), date(2025, 11, 12))))),
            ),
        ),
    ),
    (
        "admin",
        "pull thru on october approvals",
        expect_total(compute_percentage(APPROVED_IN_OCTOBER, lambda deal: deal.funding)),
    ),
    (
        "funding",
        "approved last month but still hasnt funded",
        expect_deal_set(deal for deal in APPROVED_IN_OCTOBER if not deal.funding),
    ),
    (
        "viewer",
        "declines month by month ytd",
        expect_monthly_values(select_declined(THIS_YEAR), lambda deal: deal.decline.time, len),
    ),
    (
        "admin",
        "number of declines in november >> break that down by reason",
        expect_breakdown(
            aggregate_by(select_declined(THIS_MONTH), lambda deal: deal.decline.reason, len)
        ),
    ),
    (
        "sales",
        "how many approvals last week >> show me them",
        expect_deal_set(select_approved(LAST_WEEK)),
    ),
    (
        "viewer",
        "approval rate in october >> what about september",
        expect_total(compute_approval_rate(select_decided(SEPTEMBER))),
    ),
    (
        "underwriter",
        "how many did we approve last month >> and declined?",
        expect_nonzero_count(select_declined(OCTOBER)),
    ),
]
