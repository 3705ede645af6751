"""Questions about deals and email. Model-written and model-labelled."""

from datetime import date, timedelta
from statistics import median

from tests.assistant.evaluation.book import OPEN_STATUSES, compute_mean
from tests.assistant.evaluation.expectations import (
    DAY,
    LAST_WEEK,
    NOVEMBER,
    OCTOBER,
    THIS_WEEK,
    THIS_YEAR,
    YESTERDAY,
    Figures,
    Groups,
    Mentions,
    Rows,
    aggregate_by,
    build_cases,
    compute_percent,
    select_in,
    select_where,
    sum_amounts,
)
from tests.assistant.evaluation.generator import (
    ATLAS,
    BEST_DEAL,
    CASA_VERDE,
    DEALS,
    FUNDED,
    HARBOR,
    SUMMIT,
    THREADS,
)

APPROVED = [deal for deal in DEALS if deal.approval]
DECLINED = [deal for deal in DEALS if deal.decline]
OPEN = [deal for deal in DEALS if deal.status in OPEN_STATUSES]
IN_REVIEW = select_where(DEALS, status="in_review")
SUMMIT_DEALS = select_where(DEALS, broker=SUMMIT)
QUEUE = [
    deal
    for deal in select_where(DEALS, assignee="Marcus Obi")
    if deal.status in ("new", "in_review")
]
WEEK_APPROVALS = select_in(DEALS, THIS_WEEK, "approval")
OCTOBER_APPROVALS = select_in(DEALS, OCTOBER, "approval")
NEEDS_REPLY = select_where(THREADS, needs_reply=True)


def sort_by_amount(deals):
    return sorted(deals, key=lambda deal: -deal.amount)


CASES = [
    *build_cases(
        Figures(
            compute_percent(
                len([deal for deal in select_in(DEALS, OCTOBER) if deal.approval]),
                len(select_in(DEALS, OCTOBER)),
            )
        ),
        "what % of october's subs got approved",
        "how many subs last month >> what percent got approved",
    ),
    *build_cases(
        Figures(sum_amounts(IN_REVIEW)),
        "deals in review >> total requested",
        "how much money is sitting in review",
    ),
    *build_cases(
        Figures(len(select_in(FUNDED, OCTOBER, "funding"))),
        "how many deals did we do last month",
        role="viewer",
    ),
    *build_cases(
        Figures(len(WEEK_APPROVALS)),
        "how many approvals this week",
        "How many deals have we approved so far this week?",
        "# of aprovals wtd",
        "approval count since monday",
        "how many approvals last month >> and this week?",
    ),
    *build_cases(
        Rows(WEEK_APPROVALS),
        "Approvals this week",
        "what did we approve this wk",
        "how many approvals this week >> which ones",
    ),
    *build_cases(
        Figures(len(select_in(DEALS, DAY))),
        "how many deals came in today",
        "number of new subs today",
    ),
    *build_cases(
        Figures(len(select_in(DEALS, YESTERDAY))),
        "how many files did we get yday",
        "how many apps came in on 11/18",
    ),
    *build_cases(
        Figures(len(select_in(SUMMIT_DEALS, LAST_WEEK))),
        "how mnay deals did sumit send last wek",
        "hey can you tell me how many files we got from Summit ISO last week, thanks",
        "how many subs last week >> just summit",
    ),
    *build_cases(
        Figures(len(select_in(DEALS, (date(2025, 10, 1), date(2025, 10, 15))))),
        "how many deals between oct 1 and oct 15",
        "count subs from 10/1 through 10/15",
    ),
    *build_cases(
        Figures(len(select_in(DEALS, OCTOBER, "decline"))),
        "how many deals did we turn down in october",
        "how many approvals last month >> what about declines",
    ),
    *build_cases(
        Figures(len(OCTOBER_APPROVALS), len(select_in(DEALS, OCTOBER, "decline"))),
        "approvals vs declines last month",
        "how many did we approve and how many did we decline in oct",
    ),
    *build_cases(
        Figures(len(select_in(DEALS, NOVEMBER, "approval")), len(OCTOBER_APPROVALS)),
        "approvals this month vs last month",
        "are approvals up or down from last month",
        "how many approvals mtd >> how does that compare to october",
    ),
    *build_cases(
        Figures(len(IN_REVIEW)),
        "how many deals are in review",
        "how many files are sitting in underwriting right now",
        "how many in uw today",
    ),
    *build_cases(
        Figures(len(select_where(DEALS, status="approved"))),
        "how many deals are currently approved",
        "how many deals are in review >> what about approved",
    ),
    *build_cases(
        Rows(select_where(DEALS, status="contracts_out")),
        "contracts out",
        "which deals are out for signature",
    ),
    *build_cases(
        Rows([deal for deal in APPROVED if not deal.funding]),
        "approved but not funded",
        "approvals that haven't funded yet",
    ),
    *build_cases(
        Rows(QUEUE), "whats in my queue", "morning! what's on my plate today", role="underwriter"
    ),
    *build_cases(
        Rows(
            sorted((deal for deal in QUEUE if deal.amount > 50_000), key=lambda deal: deal.time),
            is_ordered=True,
        ),
        "whats in my queue >> oldest first, only over 50k",
        role="underwriter",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.time_in_status > timedelta(days=3)]),
        "Deals in review for over 3 days",
        "anything stuck in underwriting more than 72 hours",
    ),
    *build_cases(
        Rows([max(IN_REVIEW, key=lambda deal: deal.time_in_status)]),
        "what's been sitting in review the longest",
    ),
    *build_cases(
        Rows([deal for deal in DEALS if deal.assignee is None and deal.amount > 100_000]),
        "unassigned deals over 100k",
        "deals above $100,000 with no assignee",
    ),
    *build_cases(
        Rows([deal for deal in DEALS if deal.broker != SUMMIT]),
        "deals not from summit",
        "all files except summit's",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.broker not in (SUMMIT, ATLAS)]),
        "deals in review not from summit or atlas",
        "deals in review >> excluding atlas and summit",
    ),
    *build_cases(
        Figures(len([deal for deal in DEALS if 50_000 <= deal.amount <= 100_000])),
        "how many deals between 50k and 100k",
        "how many deals asking for 50-100k",
    ),
    *build_cases(
        Groups(
            aggregate_by(
                DEALS,
                lambda deal: deal.status.replace("_", " ").capitalize(),
                lambda deals: (len(deals), sum_amounts(deals)),
            )
        ),
        "pipeline",
        "Pipeline by status",
        "how's the funnel looking",
    ),
    *build_cases(
        Figures(sum_amounts(OPEN)),
        "whats the total value of the pipeline",
        "how much is requested on open deals",
    ),
    *build_cases(
        Rows(sort_by_amount(OPEN)[:1]), "biggest deal in the pipeline", "largest open file"
    ),
    *build_cases(
        Rows(sorted(DEALS, key=lambda deal: deal.time, reverse=True)[:5], is_ordered=True),
        "last 5 deals",
        "five most recent submissions",
    ),
    *build_cases(
        Figures(sum_amounts(sort_by_amount(select_in(DEALS, OCTOBER))[:3])),
        "top 3 deals last month >> total of those",
    ),
    *build_cases(
        Figures(compute_mean(deal.amount for deal in SUMMIT_DEALS)),
        "summit's average deal size",
        "avg amount requested on deals from summit",
    ),
    *build_cases(Figures(median(deal.amount for deal in DEALS)), "median deal size"),
    *build_cases(
        Figures(len([deal for deal in select_in(DEALS, OCTOBER) if deal.funding])),
        "how many of last month's subs funded",
        "how many subs last month >> how many of those got funded",
    ),
    *build_cases(
        Figures(
            len(
                [
                    deal
                    for deal in select_in(DEALS, NOVEMBER, "approval")
                    if deal.approval.actor == "Marcus Obi"
                ]
            )
        ),
        "how many deals did marcus approve this month",
        "how many did I approve in nov",
        role="underwriter",
    ),
    *build_cases(
        Groups(aggregate_by(IN_REVIEW, lambda deal: deal.assignee or "Unassigned")),
        "who has the most deals in review",
        "deals in review per underwriter",
    ),
    *build_cases(
        Groups(
            aggregate_by(select_in(DEALS, THIS_YEAR), lambda deal: deal.time.date().replace(day=1))
        ),
        "monthly submissions this year",
        "subs by month ytd",
    ),
    *build_cases(
        Groups(aggregate_by(DECLINED, lambda deal: deal.decline.reason)),
        "top decline reasons",
        "why are we declining deals",
        "declins by resaon",
    ),
    *build_cases(
        Mentions(CASA_VERDE.decline.reason, CASA_VERDE.decline.actor),
        "why did we decline casa verde",
        "what was the decline reason on casa verde cantina",
    ),
    *build_cases(
        Figures("In review"), "whats the status of harbor hvac", "is harbor hvac approved"
    ),
    *build_cases(Figures(HARBOR.amount), "how much did harbor ask for"),
    *build_cases(
        Figures(HARBOR.broker), "who's the broker on harbor hvac", "which iso sent harbor hvac"
    ),
    *build_cases(Figures(HARBOR.time.date()), "when did harbor hvac come in"),
    *build_cases(Figures("In review", BEST_DEAL.amount), "best deal money"),
    *build_cases(
        Rows(NEEDS_REPLY),
        "which brokers are waiting on a reply from us",
        "who do i owe a reply to",
        "unanswered emails",
    ),
    *build_cases(
        Rows(select_where(NEEDS_REPLY, broker=SUMMIT)), "anything from summit need a response"
    ),
    *build_cases(
        Figures(len(select_where(THREADS, unread=True))),
        "how many unread emails",
        "how many new messages do i have",
    ),
]
