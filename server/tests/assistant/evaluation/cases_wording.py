"""Dictation, shorthand, slang and follow-ups. Model-written and model-labelled."""

from datetime import date
from decimal import Decimal

from tests.assistant.evaluation.book import TODAY, compute_mean
from tests.assistant.evaluation.cases_brokers import RATES, compute_approval_rate, count_by_broker
from tests.assistant.evaluation.cases_deals import APPROVED, IN_REVIEW, OPEN
from tests.assistant.evaluation.expectations import (
    LAST_WEEK,
    NOVEMBER,
    OCTOBER,
    THIRD_QUARTER,
    Figures,
    Groups,
    Rows,
    aggregate_by,
    build_cases,
    get_last_days,
    select_in,
    select_where,
    sum_amounts,
)
from tests.assistant.evaluation.generator import (
    ATLAS,
    DEALS,
    FUNDED,
    HARBOR,
    LAKESIDE,
    OFFERS,
    SUMMIT,
    THREADS,
    TIDEWATER,
    TONYS,
)

OCTOBER_FUNDINGS = select_in(FUNDED, OCTOBER, "funding")
MONTH_DEALS = select_in(DEALS, NOVEMBER)


def count_received(start, end):
    return Figures(len(select_in(DEALS, (start, end))))


REMARK_CASES = [
    *build_cases(
        Figures(sum(deal.terms.amount for deal in OCTOBER_FUNDINGS)),
        "I'm preparing for a meeting today and I need to know how much we funded in October",
        "For the investor update I need the amount we financed last month",
        "My partner says we funded over a million dollars last month, is that right?",
        "how much money did we give out in october",
    ),
    *build_cases(
        Figures(100 - RATES[ATLAS]),
        "I have a feeling Atlas has been sending weaker files, what's their decline rate?",
        "I'm on a call with Atlas in a minute, what is the decline rate?",
    ),
    *build_cases(
        Figures(len(IN_REVIEW)),
        "I'm on my way into the office, how many deals are in review?",
        "It's my first week here. How many deals are in review?",
        "Dana wants to know how many deals are in review",
        "how many deals are in review? I need an exact number",
        "# dls in rvw",
        "howmany inreview",
    ),
]

WORD_CASES = [
    *build_cases(
        Rows(select_in(DEALS, LAST_WEEK, "decline")),
        "which companies did we say no to last week",
        "decl lw",
        "what did we turn down lastweek",
        "which deals did we knock back last week",
    ),
    *build_cases(Rows(select_where(DEALS, assignee=None)), "everything that nobody has picked up"),
    *build_cases(
        Rows([deal for deal in DEALS if deal.amount > 140_000]),
        "requests above a hundred and forty thousand dollars",
        "deals more big than 140.000",
    ),
    *build_cases(
        Figures(Decimal(101_250), Decimal("843.75")),
        "seventy five thousand at one point three five over a hundred and twenty days",
    ),
    *build_cases(
        Rows(select_where(IN_REVIEW, assignee="Marcus Obi")),
        "deals in review assigned to me",
        "in review, handled by me",
        "which deals are in review with me",
        role="underwriter",
    ),
    *build_cases(Figures(TONYS.deposits), "how much money does tonys pizza make"),
    *build_cases(Figures(LAKESIDE.terms.amount), "how much did we give lakeside"),
    *build_cases(Figures(HARBOR.daily_balance), "how much does harbor keep in the bank"),
    *build_cases(Rows(select_where(THREADS, needs_reply=False)), "emails we already answered"),
    *build_cases(
        Groups(
            aggregate_by(
                select_in(DEALS, THIRD_QUARTER),
                lambda deal: deal.broker,
                lambda deals: (len(deals), sum_amounts(deals)),
            )
        ),
        "which shop sent the most paper in q3",
    ),
    *build_cases(
        Figures(len([deal for deal in APPROVED if deal.approval.actor == "Dana Reyes"])),
        "number of dana's approvals",
    ),
    *build_cases(Rows(select_where(OPEN, assignee="Dana Reyes")), "what is dana working on"),
    *build_cases(
        Rows([deal for deal in DEALS if deal.merchant.startswith("Elm Street")]),
        "all the elm st deals",
    ),
]

PERIOD_CASES = [
    *build_cases(
        count_received(date(2025, 10, 1), date(2025, 10, 15)),
        "how many deals between the first and the fifteenth of October",
        "how many deals in the first half of october",
    ),
    *build_cases(
        count_received(date(2025, 10, 25), date(2025, 10, 31)),
        "how many deals in the last week of october",
    ),
    *build_cases(
        count_received(date(2025, 10, 1), TODAY),
        "how many deals on or after 10/1",
        "how many deals, fourth quarter to date",
    ),
    *build_cases(count_received(date.min, date(2025, 8, 31)), "how many deals prior to september"),
    *build_cases(
        count_received(date(2025, 9, 1), date(2025, 10, 31)),
        "how many deals sep-oct",
        "how many deals in september and october combined",
    ),
    *build_cases(count_received(*get_last_days(90)), "sub count l90"),
    *build_cases(
        Figures(len(MONTH_DEALS), len(select_in(DEALS, OCTOBER))), "subs this month vs last"
    ),
]

FOLLOW_UP_CASES = [
    *build_cases(
        Rows(IN_REVIEW),
        "deals in review from summit >> drop the broker filter",
        "new deals >> no, I meant in review",
        "how many deals are in review >> show them to me",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.broker != SUMMIT]),
        "deals in review >> drop the summit ones",
        "summit deals in review >> what about the others",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.amount < 100_000]),
        "deals over 100k in review >> what about under",
    ),
    *build_cases(
        Groups(count_by_broker(OCTOBER_FUNDINGS)),
        "funded last month by broker >> counts, not dollars",
    ),
    *build_cases(
        Figures(compute_mean(offer.factor_rate for offer in select_in(OFFERS, OCTOBER))),
        "offers last month >> avg factor",
    ),
    *build_cases(
        Figures(compute_approval_rate([deal for deal in DEALS if deal.amount > 100_000])),
        "approval rate >> for deals over 100k",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if len(deal.positions) > 2]),
        "deals in review >> more than 2 positions",
    ),
    *build_cases(
        Figures(sum(position.balance for position in TONYS.positions)),
        "tonys positions >> total balance",
    ),
    *build_cases(Figures(TIDEWATER.balance), "lakeside balance >> tidewater?"),
]

CASES = [*REMARK_CASES, *WORD_CASES, *PERIOD_CASES, *FOLLOW_UP_CASES]
