"""Blind questions about decisions and status changes. Model-written and model-labelled."""

from datetime import timedelta

from tests.assistant.evaluation.blind_grading import expect_deals
from tests.assistant.evaluation.blind_selections import (
    IN_REVIEW,
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_WEEK,
    THIS_YEAR,
    YESTERDAY,
    is_within,
    select_by,
    select_declined,
)
from tests.assistant.evaluation.generator import DEALS, KEYSTONE
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_date,
    expect_deal_texts,
    expect_first_deal,
    expect_record_count,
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
    find_top,
    get_deal,
    select_approved,
    sum_amounts,
)

DECIDED_IN_OCTOBER = [deal for deal in DEALS if is_within(deal.decision, OCTOBER)]
BAYVIEW_CATERING = get_deal("Bayview Catering")
WHITMAN_FLORIST = get_deal("Whitman Florist")
OLD_TOWN_HARDWARE = get_deal("Old Town Hardware")

STATUS_HISTORY_QUESTIONS = [
    (
        "admin",
        "Could you tell me how many deals we have said yes to since the start of the quarter?",
        expect_record_count(select_approved(THIS_QUARTER)),
    ),
    ("sales", "what got shot down today", expect_deals(select_declined(TODAY_ONLY))),
    (
        "underwriter",
        "# i declined this mo",
        expect_record_count(
            [deal for deal in select_declined(THIS_MONTH) if deal.decline.actor == MARCUS]
        ),
    ),
    (
        "admin",
        "Please list the merchants that were approved last week.",
        expect_deals(select_approved(LAST_WEEK)),
    ),
    (
        "viewer",
        "how come Bayview Catering didn't get approved?",
        expect_deal_texts(BAYVIEW_CATERING, BAYVIEW_CATERING.decline.reason),
    ),
    (
        "sales",
        "who signed off on whitman florist",
        expect_deal_texts(WHITMAN_FLORIST, WHITMAN_FLORIST.approval.actor),
    ),
    (
        "viewer",
        "On which day it was approved Old Town Hardware?",
        expect_deal_date(OLD_TOWN_HARDWARE, OLD_TOWN_HARDWARE.approval.time.date()),
    ),
    (
        "admin",
        "What reasons did we give for October's declines, and how many of each?",
        expect_breakdown(count_by([deal.decline for deal in select_declined(OCTOBER)], "reason")),
    ),
    (
        "underwriter",
        "nov declines where reason = too many positions",
        expect_deals(
            [
                deal
                for deal in select_declined(THIS_MONTH)
                if deal.decline.reason == "Too many positions"
            ]
        ),
    ),
    (
        "admin",
        "What was our approval percentage for the month of October?",
        expect_total(compute_approval_rate(DECIDED_IN_OCTOBER)),
    ),
    (
        "admin",
        "Approvals in September against approvals in October, please.",
        expect_values(len(select_approved(SEPTEMBER)), len(select_approved(OCTOBER))),
    ),
    (
        "underwriter",
        "been in review 30+ days",
        expect_deals([deal for deal in IN_REVIEW if deal.time_in_status >= timedelta(days=30)]),
    ),
    (
        "funding",
        "contracts that have been out longer than 2 weeks",
        expect_deals(
            [
                deal
                for deal in select_by(DEALS, status="contracts_out")
                if deal.time_in_status > timedelta(days=14)
            ]
        ),
    ),
    (
        "admin",
        "How many approvals has each underwriter made this month?",
        expect_breakdown(
            count_by([deal.approval for deal in select_approved(THIS_MONTH)], "actor")
        ),
    ),
    (
        "sales",
        "which deals went to contracts out this week",
        expect_deals(
            [deal for deal in DEALS if is_within(deal.find_change("contracts_out"), THIS_WEEK)]
        ),
    ),
    (
        "admin",
        "What's the largest request we have declined this year?",
        expect_first_deal(find_top(select_declined(THIS_YEAR), lambda deal: deal.amount)),
    ),
    (
        "viewer",
        "who was the last business we turned down",
        expect_first_deal(find_top(DECLINED, lambda deal: deal.decline.time)),
    ),
    (
        "sales",
        "timeline for fairmount towing",
        expect_deal_texts(get_deal("Fairmount Towing"), "in review", "approved", "offered"),
    ),
    (
        "admin",
        "Monthly count of declines for the third quarter",
        expect_series(
            aggregate_by(select_declined(THIRD_QUARTER), lambda deal: deal.decline.time.month, len)
        ),
    ),
    (
        "underwriter",
        "keystone declines last month, names",
        expect_deals(select_by(select_declined(OCTOBER), broker=KEYSTONE)),
    ),
    (
        "admin",
        "What is the requested total of the deals we approved yesterday?",
        expect_total(sum_amounts(select_approved(YESTERDAY))),
    ),
]
