"""Questions about statements, positions and offers. Model-written and model-labelled."""

from decimal import Decimal

from tests.assistant.evaluation.book import compute_mean
from tests.assistant.evaluation.expectations import (
    FOURTH_QUARTER,
    NOVEMBER,
    OCTOBER,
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
from tests.assistant.evaluation.generator import BLUE_RIDGE, DEALS, OFFERS, TONYS

ANALYZED = [deal for deal in DEALS if deal.months]
IN_REVIEW = select_where(DEALS, status="in_review")
ISSUED = [offer for offer in OFFERS if offer.status != "draft"]
ACCEPTED = select_where(OFFERS, status="accepted")
DAILY_TOTAL = sum(
    item.payment / (1 if item.frequency == "daily" else 5) for item in TONYS.positions
)
(TONYS_OCTOBER,) = [month for month in TONYS.months if month.month == OCTOBER[0]]


def has_risk_flag(deal):
    is_over_limit = deal.count_nsfs() > 5 or deal.negative_days > 10 or deal.payment_load > 30
    return is_over_limit or len(deal.positions) > 1 or deal.has_falling_deposits


def find_highest(offers):
    return max(offers, key=lambda offer: offer.amount)


def compute_load_with(deal, daily_payment):
    return compute_percent(deal.monthly_cost + daily_payment * 21, deal.deposits)


CASES = [
    *build_cases(
        Figures("Offered", TONYS.amount, TONYS.deposits, TONYS.daily_balance, TONYS.count_nsfs(6)),
        "give me the rundown on tonys pizza",
        "Tony's Pizza",
        "whats the deal with tonys piza",
        "rundown on harbor hvac >> what about tony's",
    ),
    *build_cases(
        Figures(2, DAILY_TOTAL),
        "rundown on tonys pizza >> how many postions they got and whats the total daily",
    ),
    *build_cases(
        Rows([TONYS, TONYS]),
        "what positions does tony's have",
        "who is tonys stacked with",
        "rundown on tonys >> Their positions",
    ),
    *build_cases(
        Figures(TONYS.deposits), "tonys avg monthly deposits", "what does tonys pizza do a month"
    ),
    *build_cases(
        Figures(BLUE_RIDGE.daily_balance),
        "blue ridge trucking average daily balance",
        "tonys adb >> and blueridge?",
    ),
    *build_cases(
        Figures(TONYS.count_nsfs()),
        "how many nsfs does tonys have",
        "rundown on tonys >> any nsfs?",
    ),
    *build_cases(
        Figures(TONYS_OCTOBER.negative_days), "how many negative days did tonys have in october"
    ),
    *build_cases(
        Figures(TONYS.payment_load),
        "what's the payment load on tonys",
        "how leveraged is tonys pizza",
    ),
    *build_cases(
        Groups(
            {
                month.month: (month.negative_days, month.daily_balance)
                for month in BLUE_RIDGE.list_months(12)
            }
        ),
        "neg days and adb on blue ridge trucking by month",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.count_nsfs() > 5]),
        "anything in review w more than 5 nsfs last 3 mos",
        "files in uw with 6+ nsfs",
        "deals in review >> only the ones with over five NSFs",
    ),
    *build_cases(
        Rows([deal for deal in ANALYZED if deal.count_nsfs(6) >= 12]),
        "deals with at least 12 nsfs in the last 6 months",
    ),
    *build_cases(
        Rows([deal for deal in ANALYZED if deal.negative_days > 10]),
        "which merchants have more than 10 negative days",
        "neg days > 10",
    ),
    *build_cases(
        Rows([deal for deal in ANALYZED if deal.deposits > 200_000]),
        "deals with deposits over 200k",
        "who's doing over 200k a month",
    ),
    *build_cases(
        Rows([deal for deal in ANALYZED if deal.payment_load > 30]),
        "deals with payment load above 30%",
    ),
    *build_cases(
        Rows([deal for deal in ANALYZED if deal.has_falling_deposits]),
        "merchants with declining revenue",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if has_risk_flag(deal)]),
        "deals in review with red flags",
        "which files in underwriting are flagged",
    ),
    *build_cases(
        Rows([deal for deal in IN_REVIEW if deal.positions]),
        "stacked deals in review",
        "deals in review that have positions",
    ),
    *build_cases(
        Figures(len([deal for deal in IN_REVIEW if deal.positions])),
        "deals in review >> how many are stacked",
    ),
    *build_cases(
        Figures(len([deal for deal in DEALS if len(deal.positions) >= 2])),
        "how many deals have 2+ positions",
        "how many merchants with two or more positions",
        "how many deals have multiple positions",
    ),
    *build_cases(
        Rows([deal for deal in ANALYZED if len(deal.positions) > 1 and deal.count_nsfs() > 3]),
        "deals with more than 1 position and more than 3 nsfs",
    ),
    *build_cases(
        Rows([deal for deal in ANALYZED if not deal.positions and deal.count_nsfs() == 0]),
        "deals with zero nsfs and no positions",
    ),
    *build_cases(
        Figures(compute_percent(len([deal for deal in DEALS if deal.positions]), len(DEALS))),
        "what percent of deals are stacked",
    ),
    *build_cases(
        Rows(sorted(ANALYZED, key=lambda deal: -deal.deposits)[:3], is_ordered=True),
        "top 3 merchants by deposits",
    ),
    *build_cases(
        Rows([min(IN_REVIEW, key=lambda deal: deal.daily_balance)]), "lowest adb in review"
    ),
    *build_cases(
        Groups(
            aggregate_by(
                (item for deal in DEALS for item in deal.positions), lambda item: item.funder
            )
        ),
        "which funders show up the most in positions",
    ),
    *build_cases(
        Mentions("Stipulations aren’t recorded", "**2** documents"),
        "what stips r we missing on harbor hvac",
    ),
    *build_cases(
        Figures(56_800, 568, TONYS.payment_load, compute_load_with(TONYS, 568)),
        "rundown on tonys >> can they handle 40k 1.42 100 days",
        "what if we offer tonys pizza $40,000 at 1.42 over 100 days",
        "can tonys afford 50k 1.42 100 days >> what about 40k",
    ),
    *build_cases(
        Figures(67_500, Decimal("613.64")), "what's the payment on 50k at 1.35 for 110 days"
    ),
    *build_cases(
        Figures(67_500, Decimal("3068.18")),
        "50k 1.35x 22 weeks weekly",
        "50k at 1.35 for 110 days >> What about weekly?",
    ),
    *build_cases(
        Figures(find_highest(select_in(OFFERS, NOVEMBER)).amount),
        "highest offer this month",
        "biggest offer we made in november",
        role="underwriter",
    ),
    *build_cases(
        Figures(find_highest(select_in(ISSUED, NOVEMBER)).amount),
        "Highest offer this month",
        "highest offer last month >> what about this month",
        role="sales",
    ),
    *build_cases(
        Figures(compute_mean(offer.factor_rate for offer in select_in(ACCEPTED, FOURTH_QUARTER))),
        "avg factor on accepted offers in Q4",
        "whats the average facter rate of accepted offers this quarter",
    ),
    *build_cases(
        Figures(
            min(offer.factor_rate for offer in ACCEPTED),
            max(offer.factor_rate for offer in ACCEPTED),
        ),
        "lowest and highest factor on accepted offers",
    ),
    *build_cases(
        Figures(compute_mean(offer.term_days for offer in ISSUED)),
        "avg term on offers",
        role="viewer",
    ),
    *build_cases(
        Figures(len(select_in(ISSUED, OCTOBER))),
        "how many offers did we send last month",
        "how many offers went out in october",
    ),
    *build_cases(
        Rows(select_where(OFFERS, status="sent")),
        "outstanding offers",
        "which offers are still out with no answer",
    ),
    *build_cases(
        Figures(len(select_where(OFFERS, status="rejected"))),
        "how many offers were rejected",
        "how many offers got turned down",
    ),
    *build_cases(
        Figures(len(select_where(OFFERS, status="draft"))),
        "how many draft offers",
        role="underwriter",
    ),
    *build_cases(Figures(sum_amounts(ACCEPTED)), "total dollars in accepted offers"),
    *build_cases(Figures(compute_percent(len(ACCEPTED), len(ISSUED))), "offer acceptance rate"),
    *build_cases(
        Rows([offer for offer in OFFERS if offer.amount > 100_000 and offer.term_days < 100]),
        "offers over 100k with term under 100 days",
    ),
    *build_cases(
        Figures(len(DEALS) - len(ACCEPTED)),
        "how many deals have no accepted offer",
        "how many deals have no offer accepted",
    ),
]
