"""Questions about submissions, the pipeline and assignments."""

from datetime import timedelta

from tests.assistant.evaluation.blind_selections import (
    IN_REVIEW,
    LAST_WEEK,
    OCTOBER,
    SEPTEMBER,
    THIS_MONTH,
    THIS_QUARTER,
    THIS_WEEK,
    THIS_YEAR,
    WEEK_BEFORE_LAST,
    YESTERDAY,
    select_by,
    select_received,
)
from tests.assistant.evaluation.book import NOW, compute_mean
from tests.assistant.evaluation.generator import (
    ATLAS,
    BLUE_RIDGE,
    BLUEWATER,
    DEALS,
    HARBOR,
    JOSES,
    KEYSTONE,
    SUMMIT,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_deal_figures,
    expect_deal_texts,
    expect_series,
    expect_total,
    expect_values,
)
from tests.assistant.evaluation.second_blind_set.records import (
    DANA,
    MARCUS,
    OPEN_DEALS,
    TODAY_ONLY,
    aggregate_by,
    build_november_period,
    count_by,
    sum_amounts,
)
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_deal_set,
    expect_nonzero_count,
    expect_ranking,
    expect_top_deal,
    expect_top_label,
)

NEW_DEALS = select_by(DEALS, status="new")
RECEIVED_THIS_MONTH = select_received(THIS_MONTH)
RECEIVED_IN_OCTOBER = select_received(OCTOBER)

DEAL_QUESTIONS = [
    (
        "sales",
        "how many apps hit the system today",
        expect_nonzero_count(select_received(TODAY_ONLY)),
    ),
    ("underwriter", "what came in yesterday?", expect_deal_set(select_received(YESTERDAY))),
    (
        "admin",
        "How many submissions did we take in during September?",
        expect_nonzero_count(select_received(SEPTEMBER)),
    ),
    ("sales", "sub count qtd", expect_nonzero_count(select_received(THIS_QUARTER))),
    (
        "admin",
        "total $ requested on last weeks submissions",
        expect_total(sum_amounts(select_received(LAST_WEEK))),
    ),
    (
        "sales",
        "whats the average ask on files received this month",
        expect_total(compute_mean(deal.amount for deal in RECEIVED_THIS_MONTH)),
    ),
    ("viewer", "How many cases are under review at the moment?", expect_nonzero_count(IN_REVIEW)),
    (
        "sales",
        "who has contracts out right now",
        expect_deal_set(select_by(DEALS, status="contracts_out")),
    ),
    ("admin", "how much money is sitting in review", expect_total(sum_amounts(IN_REVIEW))),
    (
        "underwriter",
        "files sitting in approved status",
        expect_deal_set(select_by(DEALS, status="approved")),
    ),
    (
        "admin",
        "new deals that nobody is assigned to",
        expect_deal_set(select_by(NEW_DEALS, assignee=None)),
    ),
    (
        "admin",
        "how many files does dana have in review",
        expect_nonzero_count(select_by(IN_REVIEW, assignee=DANA)),
    ),
    (
        "underwriter",
        "my deals in offered status",
        expect_deal_set(select_by(DEALS, assignee=MARCUS, status="offered")),
    ),
    (
        "underwriter",
        "show my in review files over 100k",
        expect_deal_set(
            deal for deal in select_by(IN_REVIEW, assignee=MARCUS) if deal.amount > 100_000
        ),
    ),
    (
        "sales",
        "biggest request we got in october",
        expect_top_deal(RECEIVED_IN_OCTOBER, lambda deal: deal.amount),
    ),
    (
        "sales",
        "smallest deal submitted this week",
        expect_top_deal(select_received(THIS_WEEK), lambda deal: -deal.amount),
    ),
    (
        "admin",
        "top 5 largest files in review",
        expect_ranking(IN_REVIEW, 5, lambda deal: deal.amount),
    ),
    (
        "underwriter",
        "whats the oldest file thats still in new",
        expect_top_deal(NEW_DEALS, lambda deal: NOW - deal.time),
    ),
    (
        "sales",
        "last 3 subs from atlas",
        expect_ranking(select_by(DEALS, broker=ATLAS), 3, lambda deal: deal.time),
    ),
    (
        "sales",
        "november apps asking for less than 30k",
        expect_deal_set(deal for deal in RECEIVED_THIS_MONTH if deal.amount < 30_000),
    ),
    (
        "viewer",
        "How many deals requested between $50,000 and $80,000?",
        expect_nonzero_count(deal for deal in DEALS if 50_000 <= deal.amount <= 80_000),
    ),
    (
        "sales",
        "everything bluewater has sent us this month",
        expect_deal_set(select_by(RECEIVED_THIS_MONTH, broker=BLUEWATER)),
    ),
    (
        "sales",
        "keystone files still in reveiw",
        expect_deal_set(select_by(IN_REVIEW, broker=KEYSTONE)),
    ),
    (
        "admin",
        "how many subs this month excluding keystone",
        expect_nonzero_count(deal for deal in RECEIVED_THIS_MONTH if deal.broker != KEYSTONE),
    ),
    (
        "sales",
        "atlas or bluewater deals with contracts out",
        expect_deal_set(
            deal
            for deal in select_by(DEALS, status="contracts_out")
            if deal.broker in (ATLAS, BLUEWATER)
        ),
    ),
    (
        "admin",
        "break down this months submissions by status",
        expect_breakdown(count_by(RECEIVED_THIS_MONTH, "status")),
    ),
    (
        "admin",
        "chart monthly submissions for 2025",
        expect_series(aggregate_by(select_received(THIS_YEAR), lambda deal: deal.time.month, len)),
    ),
    (
        "sales",
        "subs per day this week",
        expect_series(aggregate_by(select_received(THIS_WEEK), lambda deal: deal.time.date(), len)),
    ),
    (
        "admin",
        "compare submission count oct vs sept",
        expect_values(len(RECEIVED_IN_OCTOBER), len(select_received(SEPTEMBER))),
    ),
    (
        "admin",
        "which underwriter has the most files in review",
        expect_top_label(count_by([deal for deal in IN_REVIEW if deal.assignee], "assignee")),
    ),
    (
        "admin",
        "anything thats been stuck in review longer than 30 days",
        expect_deal_set(deal for deal in IN_REVIEW if deal.time_in_status > timedelta(days=30)),
    ),
    (
        "sales",
        "how many deals came in from nov 3 to nov 7",
        expect_nonzero_count(select_received(build_november_period(3, 7))),
    ),
    (
        "viewer",
        "number of applications received in 2024",
        expect_nonzero_count(deal for deal in DEALS if deal.time.year == 2024),
    ),
    ("admin", "how many open deals do we have in the pipe", expect_nonzero_count(OPEN_DEALS)),
    ("sales", "who's working the harbor hvac file", expect_deal_texts(HARBOR, HARBOR.assignee)),
    (
        "underwriter",
        "which iso sent us blue ridge",
        expect_deal_texts(BLUE_RIDGE, BLUE_RIDGE.broker),
    ),
    ("sales", "how much is joses taqueria asking for", expect_deal_figures(JOSES, JOSES.amount)),
    (
        "sales",
        "how many subs did we get last week >> and the week before that?",
        expect_nonzero_count(select_received(WEEK_BEFORE_LAST)),
    ),
    (
        "admin",
        "show deals in review >> just the ones from summit",
        expect_deal_set(select_by(IN_REVIEW, broker=SUMMIT)),
    ),
    (
        "sales",
        "how many files came in today >> list them",
        expect_deal_set(select_received(TODAY_ONLY)),
    ),
    (
        "admin",
        "deals with contracts out >> whats the total requested on those",
        expect_total(sum_amounts(select_by(DEALS, status="contracts_out"))),
    ),
]
