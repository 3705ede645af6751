"""Questions about fundings, payments and syndication. Model-written and model-labelled."""

from datetime import timedelta

from tests.assistant.evaluation.book import TODAY, compute_mean
from tests.assistant.evaluation.expectations import (
    DAY,
    LAST_WEEK,
    NOVEMBER,
    OCTOBER,
    SEPTEMBER,
    THIRD_QUARTER,
    THIS_WEEK,
    THIS_YEAR,
    YESTERDAY,
    Figures,
    Groups,
    Rows,
    aggregate_by,
    build_cases,
    compute_percent,
    select_in,
    select_where,
    sum_amounts,
)
from tests.assistant.evaluation.generator import FUNDED, LAKESIDE, PAYMENTS, SUMMIT

ACTIVE = [deal for deal in FUNDED if deal.balance > 0]
CLEARED = select_where(PAYMENTS, status="cleared")
RETURNED = select_where(PAYMENTS, status="returned")
BEHIND = [deal for deal in FUNDED if deal.arrears > 0]
TODAYS_RETURNS = select_in(RETURNED, DAY)
OCTOBER_SETTLED = [
    item for item in (*CLEARED, *RETURNED) if OCTOBER[0] <= item.due_date <= OCTOBER[1]
]


def sum_funded(deals):
    return sum_amounts(deal.terms for deal in deals)


def sum_funded_in(period):
    return sum_funded(select_in(FUNDED, period, "funding"))


def sum_balances(deals):
    return sum(deal.balance for deal in deals)


def sum_shares(syndicator, get_amount):
    return sum(get_amount(deal) * deal.shares.get(syndicator, 0) / 100 for deal in FUNDED)


VOLUMES = aggregate_by(FUNDED, lambda deal: deal.broker, sum_funded)

CASES = [
    *build_cases(
        Figures(sum_funded_in(OCTOBER)),
        "how much did we fund last month",
        "total funded in oct",
        "how much paper did we put on the street in october",
        "funded volume this month >> and the month before",
    ),
    *build_cases(
        Figures(sum_funded_in(THIRD_QUARTER)),
        "I need the total we funded in Q3 for the board meeting",
        "funding volume last quarter",
    ),
    *build_cases(
        Figures(sum_funded_in(OCTOBER), sum_funded_in(SEPTEMBER)),
        "funded volume oct vs sept",
        "compare october to september funded volume",
    ),
    *build_cases(
        Figures(len(select_in(FUNDED, OCTOBER, "funding"))),
        "how many deals got funded in october",
        "funded volume last month >> how many deals was that",
    ),
    *build_cases(
        Figures(len(select_in(FUNDED, OCTOBER, "funding"))),
        "how many deals funded last month",
        role="sales",
    ),
    *build_cases(
        Groups(
            aggregate_by(
                select_in(FUNDED, THIS_YEAR, "funding"),
                lambda deal: deal.funding.time.date().replace(day=1),
                sum_funded,
            )
        ),
        "funded volume by month this year",
        "funded volume ytd >> by month",
    ),
    *build_cases(
        Groups(VOLUMES, max(VOLUMES, key=VOLUMES.get)),
        "fundd volme by brokr",
        "which broker funded the most",
        "top isos by dollars funded",
    ),
    *build_cases(
        Figures(compute_percent(VOLUMES[SUMMIT], sum_funded(FUNDED))),
        "what share of funded volume comes from summit",
    ),
    *build_cases(
        Rows([max(FUNDED, key=lambda deal: deal.terms.amount)]), "largest funded deal ever"
    ),
    *build_cases(
        Figures(compute_mean(deal.terms.factor_rate for deal in FUNDED)),
        "avg factor rate on funded deals",
    ),
    *build_cases(
        Figures(sum_balances(FUNDED)),
        "total rtr outstanding",
        "how much r we owed",
        "whats out on the street",
        "rundown on lakeside >> total outstanding balance",
    ),
    *build_cases(
        Figures(sum_balances(select_where(FUNDED, broker=SUMMIT))),
        "whats our exposure to summit deals",
    ),
    *build_cases(
        Figures(len(ACTIVE)), "how many active advances", "how many active deals", role="funding"
    ),
    *build_cases(Rows([max(FUNDED, key=lambda deal: deal.balance)]), "who owes the most"),
    *build_cases(
        Figures(LAKESIDE.balance),
        "whats lakesides balance",
        "how much does lakeside diner still owe",
        "rundown on lakeside >> whats the balance",
    ),
    *build_cases(
        Figures(LAKESIDE.collected), "how much has lakeside paid", "total collected on lakeside"
    ),
    *build_cases(Figures(LAKESIDE.arrears), "how far behind is lakeside"),
    *build_cases(Figures(LAKESIDE.terms.payment), "what's lakeside's payment"),
    *build_cases(
        Figures(len(LAKESIDE.list_payments("cleared"))), "how many payments has lakeside made"
    ),
    *build_cases(
        Figures(len(LAKESIDE.list_payments("scheduled", "pending"))),
        "how many payments does lakeside have left",
    ),
    *build_cases(Rows(LAKESIDE.list_payments("returned")), "has lakeside missed any payments"),
    *build_cases(
        Figures(sum_amounts(select_in(CLEARED, YESTERDAY))),
        "how much did we collect yesterday",
        "total cleared yday",
    ),
    *build_cases(
        Figures(sum_amounts(select_in(CLEARED, LAST_WEEK))), "how much cash came in last week"
    ),
    *build_cases(
        Figures(sum_amounts(select_where(PAYMENTS, due_date=TODAY + timedelta(days=1)))),
        "how much is due tomorrow",
        "how much are we expecting to collect thursday",
    ),
    *build_cases(
        Figures(len(select_where(PAYMENTS, status="pending"))), "how many payments are pending"
    ),
    *build_cases(
        Rows(TODAYS_RETURNS),
        "what bounced today",
        "any ach returns this morning",
        "what bounced yesterday >> and today?",
    ),
    *build_cases(
        Rows([item for item in TODAYS_RETURNS if item.return_code in ("R08", "R02")]),
        "what bounced today >> any stop pays or closed accts in there",
        "r02s and r08s today",
    ),
    *build_cases(
        Figures(sum_balances({item.deal for item in TODAYS_RETURNS})),
        "what bounced today >> what do they owe",
    ),
    *build_cases(
        Rows(
            [item for item in select_in(RETURNED, THIS_WEEK) if item.return_code in ("R01", "R09")]
        ),
        "nsf returns this week",
    ),
    *build_cases(
        Figures(len({item.deal for item in select_in(RETURNED, THIS_WEEK)})),
        "how many merchants bounced this week",
    ),
    *build_cases(
        Figures(sum_amounts(select_in(RETURNED, NOVEMBER))),
        "how much bounced this month",
        "total $ returned mtd",
    ),
    *build_cases(
        Figures(
            compute_percent(
                len(select_where(OCTOBER_SETTLED, status="returned")), len(OCTOBER_SETTLED)
            )
        ),
        "return rate in october",
        "what percent of payments bounced last month",
    ),
    *build_cases(
        Rows([deal for deal in FUNDED if deal.consecutive_returns >= 3]),
        "who missed 3 in a row",
        "merchants with 3+ consecutive returns",
    ),
    *build_cases(
        Rows(BEHIND), "who's behind", "which accounts are past due", "anyone in arrears today"
    ),
    *build_cases(
        Figures(sum(deal.arrears for deal in BEHIND)),
        "total arrears",
        "who's behind >> by how much",
        "how much is past due",
    ),
    *build_cases(
        Rows([deal for deal in BEHIND if deal.arrears > 5000]), "who is more than 5k behind"
    ),
    *build_cases(
        Rows([deal for deal in ACTIVE if deal.percent_paid >= 50]),
        "whos 50% paid in",
        "deals at least half paid",
    ),
    *build_cases(
        Rows([deal for deal in FUNDED if deal.is_renewal_ready]),
        "Who is ready for renewal?",
        "renewal candidates",
    ),
    *build_cases(Rows([deal for deal in FUNDED if deal.balance == 0]), "which deals are paid off"),
    *build_cases(
        Figures(sum_shares("Oakmont Fund", lambda deal: deal.terms.amount)),
        "how much has oakmont invested",
    ),
    *build_cases(
        Rows([deal for deal in FUNDED if "Northgate Capital" in deal.shares]),
        "which deals is northgate participating in",
    ),
]
