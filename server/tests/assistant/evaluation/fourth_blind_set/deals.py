"""Questions about submissions, queues and the pipeline."""

from datetime import timedelta

from tests.assistant.evaluation.blind_grading import expect_texts
from tests.assistant.evaluation.blind_selections import (
    IN_REVIEW,
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_MONTH,
    THIS_WEEK,
    THIS_YEAR,
    WEEK_BEFORE_LAST,
    YESTERDAY,
    select_by,
    select_received,
    sum_funded_amounts,
)
from tests.assistant.evaluation.book import NOW, compute_mean
from tests.assistant.evaluation.fourth_blind_set.combined_grading import (
    expect_all,
    expect_any,
    expect_monthly_values,
    expect_sorted_deals,
)
from tests.assistant.evaluation.fourth_blind_set.selections import NEW, OPEN
from tests.assistant.evaluation.generator import (
    DEALS,
    HARBOR,
    JOSES,
    KEYSTONE,
    SUMMIT,
    TONYS,
    UNDERWRITERS,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_figures,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import count_by, sum_amounts
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_ranking,
    expect_top_deal,
)

MARCUS, DANA = UNDERWRITERS
MARCUS_QUEUE = select_by([*NEW, *IN_REVIEW], assignee=MARCUS)
DANA_QUEUE = select_by([*NEW, *IN_REVIEW], assignee=DANA)
CONTRACTS_OUT = select_by(DEALS, status="contracts_out")
OFFERED = select_by(DEALS, status="offered")

DEAL_QUESTIONS = [
    (
        "sales",
        "How many new submissions have we received since Monday?",
        expect_nonzero_count(select_received(THIS_WEEK)),
    ),
    ("viewer", "what came in yesterday", expect_deal_set(select_received(YESTERDAY))),
    ("admin", "# of apps recieved in sept", expect_nonzero_count(select_received(SEPTEMBER))),
    (
        "sales",
        "total $ requested on last weeks subs",
        expect_total(sum_amounts(select_received(LAST_WEEK))),
    ),
    (
        "viewer",
        "What is the average amount merchants asked for in Q3?",
        expect_total(compute_mean(deal.amount for deal in select_received(THIRD_QUARTER))),
    ),
    (
        "underwriter",
        "biggest ask sitting in review rn",
        expect_top_deal(IN_REVIEW, lambda deal: deal.amount),
    ),
    ("funding", "which files have contracts out", expect_deal_set(CONTRACTS_OUT)),
    (
        "funding",
        "how much money is tied up in contracts out",
        expect_any(
            expect_total(sum_amounts(CONTRACTS_OUT)),
            expect_total(sum_funded_amounts(CONTRACTS_OUT)),
        ),
    ),
    (
        "admin",
        "new deals that nobody has been assigned to",
        expect_deal_set(select_by(NEW, assignee=None)),
    ),
    (
        "admin",
        "what do i have on my plate",
        expect_any(expect_deal_set(DANA_QUEUE), expect_deal_set(select_by(OPEN, assignee=DANA))),
    ),
    (
        "underwriter",
        "my in review files under 60k",
        expect_deal_set(
            deal for deal in select_by(IN_REVIEW, assignee=MARCUS) if deal.amount < 60_000
        ),
    ),
    (
        "admin",
        "How many open deals is Marcus working on?",
        expect_nonzero_count(select_by(OPEN, assignee=MARCUS)),
    ),
    (
        "viewer",
        "give me a count of deals in each stage",
        expect_any(
            expect_breakdown(count_by(DEALS, "status")), expect_breakdown(count_by(OPEN, "status"))
        ),
    ),
    (
        "sales",
        "october subs between 40k and 80k",
        expect_deal_set(
            deal for deal in select_received(OCTOBER) if 40_000 <= deal.amount <= 80_000
        ),
    ),
    ("sales", "5 most recent submissions", expect_ranking(DEALS, 5, lambda deal: deal.time)),
    (
        "admin",
        "oldest deal thats still marked new",
        expect_top_deal(NEW, lambda deal: NOW - deal.time),
    ),
    (
        "underwriter",
        "anything stuck in review longer than a month?",
        expect_deal_set(deal for deal in IN_REVIEW if deal.time_in_status > timedelta(days=30)),
    ),
    (
        "funding",
        "contracts out more than 2 wks",
        expect_deal_set(deal for deal in CONTRACTS_OUT if deal.time_in_status > timedelta(days=14)),
    ),
    (
        "viewer",
        "Chart our monthly submissions for 2025.",
        expect_monthly_values(select_received(THIS_YEAR), lambda deal: deal.time, len),
    ),
    (
        "sales",
        "in review deals excluding keystone and summit",
        expect_deal_set(deal for deal in IN_REVIEW if deal.broker not in (KEYSTONE, SUMMIT)),
    ),
    (
        "sales",
        "where are we at with harbor hvac",
        expect_all(
            expect_deal_set([HARBOR]),
            expect_any(expect_texts("In review"), expect_texts("in review")),
        ),
    ),
    (
        "viewer",
        "Who is the underwriter on Tony's Pizza?",
        expect_texts(TONYS.merchant, TONYS.assignee),
    ),
    ("sales", "how much is joses taqueria lookin for", expect_deal_figures(JOSES, JOSES.amount)),
    (
        "admin",
        "how many deals came in between nov 3 and nov 9",
        expect_nonzero_count(select_received(WEEK_BEFORE_LAST)),
    ),
    (
        "viewer",
        "top 3 requests this month by size",
        expect_ranking(select_received(THIS_MONTH), 3, lambda deal: deal.amount),
    ),
    (
        "sales",
        "approved or offered deals above $120,000",
        expect_deal_set(
            deal
            for deal in DEALS
            if deal.status in ("approved", "offered") and deal.amount > 120_000
        ),
    ),
    (
        "admin",
        "how many stale files do we have",
        expect_nonzero_count(deal for deal in OPEN if deal.time_in_status > timedelta(days=7)),
    ),
    (
        "sales",
        "did we get more subs in october or september",
        expect_values(len(select_received(OCTOBER)), len(select_received(SEPTEMBER))),
    ),
    (
        "underwriter",
        "show my queue >> just the ones over 125k",
        expect_deal_set(deal for deal in MARCUS_QUEUE if deal.amount > 125_000),
    ),
    (
        "sales",
        "deals in offered status >> sort by amount, largest first",
        expect_sorted_deals(OFFERED, lambda deal: -deal.amount),
    ),
    (
        "viewer",
        "how many subs did we get last week >> and the week before that?",
        expect_nonzero_count(select_received(WEEK_BEFORE_LAST)),
    ),
    ("admin", "list the new deals >> whats that add up to", expect_total(sum_amounts(NEW))),
    (
        "admin",
        "whats in review >> only danas >> which is the biggest",
        expect_top_deal(select_by(IN_REVIEW, assignee=DANA), lambda deal: deal.amount),
    ),
    (
        "sales",
        "subs this week >> drop the summit ones",
        expect_deal_set(deal for deal in select_received(THIS_WEEK) if deal.broker != SUMMIT),
    ),
]
