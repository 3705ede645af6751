"""Ranks, alternatives, negated periods and ratios. Model-written and model-labelled."""

from datetime import timedelta

from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.cases_brokers import count_by_broker
from tests.assistant.evaluation.cases_deals import APPROVED, DECLINED, IN_REVIEW, sort_by_amount
from tests.assistant.evaluation.expectations import (
    LAST_WEEK,
    OCTOBER,
    Figures,
    Groups,
    Mentions,
    Rows,
    aggregate_by,
    build_cases,
    compute_percent,
    get_last_days,
    select_in,
    select_where,
)
from tests.assistant.evaluation.generator import ATLAS, DEALS, FUNDED, LAKESIDE, OFFERS, PAYMENTS

ANALYZED = [deal for deal in DEALS if deal.months]
ACTIVE = [deal for deal in FUNDED if deal.balance > 0]
RETURNS = select_where(PAYMENTS, status="returned")
SUBMISSION_COUNTS = count_by_broker(DEALS)
RUNNER_UP = sorted(SUBMISSION_COUNTS, key=SUBMISSION_COUNTS.get)[-2]
TOTAL_BALANCE = sum(deal.balance for deal in FUNDED)
LAST_WEEK_OFFERS = select_in(OFFERS, LAST_WEEK)
ACCEPTED_COUNT = len(select_where(LAST_WEEK_OFFERS, status="accepted"))


def list_funders(deal):
    return {position.funder for position in deal.positions}


def compute_syndicated_amount(deal):
    return deal.terms.amount * sum(deal.shares.values()) / 100


def sum_balances(deals):
    return sum(deal.balance for deal in deals)


CASES = [
    *build_cases(
        Rows(sort_by_amount(DEALS)[1:2]), "second biggest deal", "biggest deal >> and the next one"
    ),
    *build_cases(
        Groups({RUNNER_UP: SUBMISSION_COUNTS[RUNNER_UP]}),
        "second biggest broker by subs",
        "top broker by subs >> who's second",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.count_nsfs() >= 5 or deal.negative_days >= 10]),
        "in review with at least 5 nsfs or 10 neg days",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.count_nsfs() and deal.negative_days]),
        "deals in review with nsfs and negative days",
    ),
    *build_cases(
        Rows([deal for deal in DEALS if {"Everest Capital", "Forward Line"} <= list_funders(deal)]),
        "files with everest and forward line",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if "Everest Capital" not in list_funders(deal)]),
        "in review w/o an everest position",
    ),
    *build_cases(
        Rows(
            [deal for deal in DEALS if deal.broker == ATLAS and not (deal.decline or deal.funding)]
        ),
        "atlas deals that are neither declined nor funded",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.count_nsfs() > 5]),
        "anything in review over our nsf limit",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.payment_load > 30]),
        "overleveraged files in review",
    ),
    *build_cases(
        Figures(len([deal for deal in DECLINED if deal.decline.reason == "Too many NSFs"])),
        "how many deals were declined for nsfs",
        "how many declines were due to too many nsfs",
    ),
    *build_cases(
        Figures(len([deal for deal in DECLINED if deal.decline.reason != "Low revenue"])),
        "how many declines not for low revenue",
    ),
    *build_cases(
        Rows(select_in(DEALS, OCTOBER, "decline")),
        "deals that went from in review to declined in october",
    ),
    *build_cases(
        Figures(len([deal for deal in select_in(DEALS, OCTOBER) if deal.funding])),
        "Of the deals that came in last month, how many funded?",
    ),
    *build_cases(
        Figures(
            compute_percent(ACCEPTED_COUNT, len(LAST_WEEK_OFFERS)),
            ACCEPTED_COUNT,
            len(LAST_WEEK_OFFERS),
        ),
        "how many offers did we make last week and how many were accepted",
    ),
    *build_cases(
        Figures(
            compute_mean(deal.daily_balance for deal in APPROVED),
            compute_mean(deal.daily_balance for deal in DECLINED),
        ),
        "avg adb on approvals vs declines",
    ),
    *build_cases(
        Groups(
            aggregate_by(
                OFFERS,
                lambda offer: offer.term_days,
                lambda offers: compute_mean(offer.factor_rate for offer in offers),
            )
        ),
        "avg factor by term",
    ),
    *build_cases(
        Figures(
            sum(deal.terms.amount * deal.terms.factor_rate for deal in FUNDED)
            / sum(deal.terms.amount for deal in FUNDED)
        ),
        "weighted average factor rate on funded deals",
    ),
    *build_cases(
        Figures(
            compute_percent(
                sum(deal.collected for deal in FUNDED), sum(deal.terms.payback for deal in FUNDED)
            )
        ),
        "what percentage of total payback has been collected",
    ),
    *build_cases(
        Figures(compute_percent(sum(deal.arrears for deal in FUNDED), TOTAL_BALANCE)),
        "arrears as a percentage of outstanding balance",
    ),
    *build_cases(
        Figures(compute_percent(len([deal for deal in ACTIVE if deal.arrears]), len(ACTIVE))),
        "delinquency rate",
        "what percent of active advances are in arrears",
    ),
    *build_cases(
        Groups(
            aggregate_by(
                FUNDED,
                lambda deal: deal.broker,
                lambda deals: (
                    sum_balances(deals),
                    compute_percent(sum_balances(deals), TOTAL_BALANCE),
                ),
            )
        ),
        "concentration of outstanding balance by broker",
    ),
    *build_cases(
        Figures(sum(deal.terms.amount - compute_syndicated_amount(deal) for deal in FUNDED)),
        "how much of our own money have we funded",
    ),
    *build_cases(
        Rows(
            [
                deal
                for deal in FUNDED
                if deal not in {item.deal for item in select_in(RETURNS, get_last_days(30))}
            ]
        ),
        "who hasnt bounced in the last 30 days",
        "who hasnt bounced in 30 days",
    ),
    *build_cases(
        Rows(
            [deal for deal in ACTIVE if deal.payments[-1].due_date.strftime("%Y-%m") == "2025-12"]
        ),
        "whos finishing in december",
    ),
    *build_cases(
        Rows([deal for deal in FUNDED if len(deal.shares) == 2]), "deals with 2 syndicators"
    ),
    *build_cases(
        Rows([deal for deal in FUNDED if "Oakmont Fund" not in deal.shares]),
        "deals oakmont isnt in",
    ),
    *build_cases(
        Figures(len(LAKESIDE.list_payments("returned"))), "how many payments behind is lakeside"
    ),
    *build_cases(
        Figures(len([deal for deal in ACTIVE if not deal.arrears])), "how many accounts are current"
    ),
    *build_cases(
        Groups(aggregate_by(OFFERS, lambda offer: offer.term_days)), "what's the most common term"
    ),
    *build_cases(
        Groups(
            aggregate_by(
                DEALS, lambda deal: deal.broker, lambda deals: max(deal.amount for deal in deals)
            )
        ),
        "biggest deal per broker",
    ),
    *build_cases(
        Figures(
            len([deal for deal in FUNDED if deal.funding.time - deal.time < timedelta(days=4)])
        ),
        "how many deals funded in under 4 days",
    ),
    *build_cases(
        Rows(
            [
                deal
                for deal in APPROVED
                if (deal.approval.actor, deal.assignee) == ("Dana Reyes", "Marcus Obi")
            ]
        ),
        "approved by dana, assigned to marcus",
    ),
    *build_cases(
        Rows([deal for deal in FUNDED if len(deal.list_payments("returned")) >= 2]),
        "merchants who have missed two or more payments",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if len(deal.list_months(12)) < 4]),
        "files in review with fewer than 4 statements",
    ),
    *build_cases(
        Figures(
            sum(deal.arrears for deal in FUNDED), len([deal for deal in FUNDED if deal.arrears])
        ),
        "the total amount that's overdue and how many merchants that covers",
    ),
    *build_cases(
        Rows([deal for deal in select_in(FUNDED, OCTOBER, "funding") if not deal.shares]),
        "fundings w/o syndication last month",
    ),
    *build_cases(Mentions("is not among the paid-off deals"), "is tidewater paid off"),
]
