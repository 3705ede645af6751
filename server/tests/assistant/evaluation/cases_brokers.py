"""Questions about brokers and rates. Model-written and model-labelled."""

from tests.assistant.evaluation.cases_deals import (
    APPROVED,
    DECLINED,
    OCTOBER_APPROVALS,
    SUMMIT_DEALS,
    sort_by_amount,
)
from tests.assistant.evaluation.expectations import (
    NOVEMBER,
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
from tests.assistant.evaluation.generator import (
    ATLAS,
    DEALS,
    FUNDED,
    IDLE_BROKER,
    KEYSTONE,
    SUMMIT,
)

DECIDED = [deal for deal in DEALS if deal.decision]


def compute_approval_rate(deals):
    return compute_percent(
        len([deal for deal in deals if deal.approval]),
        len([deal for deal in deals if deal.decision]),
    )


def count_by_broker(deals):
    return aggregate_by(deals, lambda deal: deal.broker)


RATES_90_DAYS = aggregate_by(
    select_in(DEALS, get_last_days(90), "decision"),
    lambda deal: deal.broker,
    lambda deals: (compute_approval_rate(deals), len(deals)),
)
RATES = aggregate_by(DECIDED, lambda deal: deal.broker, compute_approval_rate)
MONTH_SUBMISSIONS = count_by_broker(select_in(DEALS, NOVEMBER))
OCTOBER_SUBMISSIONS = count_by_broker(select_in(DEALS, OCTOBER))

CASES = [
    *build_cases(
        Figures(compute_approval_rate(DEALS)), "what's our approval rate", "overall approval %"
    ),
    *build_cases(
        Figures(compute_approval_rate(select_in(DEALS, OCTOBER, "decision"))),
        "boss wants to know our approval rate for october",
    ),
    *build_cases(Figures(100 - RATES[KEYSTONE]), "what is the decline rate for keystone"),
    *build_cases(
        Groups(RATES_90_DAYS, max(RATES_90_DAYS, key=RATES_90_DAYS.get)),
        "best brokers by approval rate last 90 days",
        "rank isos by approval % over the past 90 days",
    ),
    *build_cases(
        Groups(RATES, min(RATES, key=RATES.get)),
        "which iso has the worst approval rate",
        "Best brokers by approval rate >> and the worst?",
    ),
    *build_cases(
        Figures(compute_percent(len(FUNDED), len(APPROVED))),
        "pull-through",
        "what percent of approvals funded",
        role="sales",
    ),
    *build_cases(
        Groups(MONTH_SUBMISSIONS, max(MONTH_SUBMISSIONS, key=MONTH_SUBMISSIONS.get)),
        "subs by iso mtd",
        "which broker sent the most deals this month",
        "who sent us the most subs in november",
        "how many subs this month >> by broker",
    ),
    *build_cases(
        Groups(
            {
                broker: (count, OCTOBER_SUBMISSIONS.get(broker, 0))
                for broker, count in MONTH_SUBMISSIONS.items()
            }
        ),
        "subs by iso mtd >> vs last month",
    ),
    *build_cases(
        Groups({broker: count for broker, count in MONTH_SUBMISSIONS.items() if count > 10}),
        "brokers with more than 10 submissions this month",
    ),
    *build_cases(
        Groups({IDLE_BROKER: 0}, IDLE_BROKER),
        "which brokers haven't sent anything this year",
        "isos with no subs ytd",
    ),
    *build_cases(Mentions("**6 brokers**"), "how many brokers do we have"),
    *build_cases(
        Rows(sort_by_amount(select_where(OCTOBER_APPROVALS, broker=SUMMIT))[:2], is_ordered=True),
        "Top brokers by approvals last month >> Their two biggest?",
    ),
    *build_cases(
        Figures(
            len(SUMMIT_DEALS),
            len(select_where(APPROVED, broker=SUMMIT)),
            RATES[SUMMIT],
            len(select_where(DECLINED, broker=SUMMIT)),
            sum(offer.status != "draft" for deal in SUMMIT_DEALS for offer in deal.offers),
            len(select_where(FUNDED, broker=SUMMIT)),
        ),
        "how is summit doing",
        "summit scorecard",
        "how are summit's deals doing",
        "how is atlas performing >> what about summit",
        role="sales",
    ),
    *build_cases(
        Groups({SUMMIT: RATES[SUMMIT], ATLAS: RATES[ATLAS]}),
        "compare summit and atlas on approval rate",
        "summit's approval rate >> vs atlas",
    ),
]
