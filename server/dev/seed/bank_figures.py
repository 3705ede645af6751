"""Statement figures and positions that fit a deal's size and outcome."""

from datetime import date
from decimal import Decimal
from random import Random

from tranche.deals.models import Deal, DealStatus
from tranche.underwriting.models import PaymentFrequency
from tranche.underwriting.schemas import AnalysisWrite, MonthWrite, PositionsWrite, PositionWrite

FUNDER_NAMES = (
    "Crestpoint Advance",
    "Lakeshore Merchant Capital",
    "Brightline Funding",
    "Overlook Business Credit",
    "Sable Peak Capital",
    "Fernhill Advance",
)

# Deposits, average daily balance, NSFs and negative days, oldest first.
FEATURED_MONTHS = (
    (104_200, 9_920, 0, 0),
    (118_900, 10_500, 0, 0),
    (121_500, 11_905, 0, 0),
    (115_300, 10_480, 0, 0),
    (112_800, 9_115, 1, 0),
    (101_700, 7_240, 3, 2),
)
FEATURED_POSITIONS = (
    (385, PaymentFrequency.DAILY, 21_560),
    (1037, PaymentFrequency.WEEKLY, 14_518),
)


def subtract_months(day: date, month_count: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 - month_count, 12)
    return date(year, month_index + 1, 1)


def build_month(month: date, figures: tuple[int, int, int, int]) -> MonthWrite:
    deposits, avg_daily_balance, nsf_count, negative_days = figures
    return MonthWrite(
        month=month,
        deposits=Decimal(deposits),
        avg_daily_balance=Decimal(avg_daily_balance),
        nsf_count=nsf_count,
        negative_days=negative_days,
    )


def build_position(
    funder_name: str, payment: int, frequency: PaymentFrequency, est_balance: int
) -> PositionWrite:
    return PositionWrite(
        funder_name=funder_name,
        payment=Decimal(payment),
        frequency=frequency,
        est_balance=Decimal(est_balance),
    )


def build_featured_figures(deal: Deal) -> tuple[AnalysisWrite, PositionsWrite]:
    """Fixed figures for the first deal in Cases, which other seed steps write about."""
    months = [
        build_month(subtract_months(deal.created_at.date(), len(FEATURED_MONTHS) - index), figures)
        for index, figures in enumerate(FEATURED_MONTHS)
    ]
    positions = [
        build_position(FUNDER_NAMES[index], *terms)
        for index, terms in enumerate(FEATURED_POSITIONS)
    ]
    return AnalysisWrite(months=months), PositionsWrite(items=positions)


def generate_analysis(random: Random, deal: Deal, has_partial_month: bool) -> AnalysisWrite:
    is_weak = deal.status == DealStatus.DECLINED
    received_on = deal.created_at.date()
    deposits = float(deal.amount_requested) * (0.7 if is_weak else 1.5) * random.uniform(0.9, 1.3)
    growth = random.uniform(0.9, 0.99) if is_weak else random.uniform(0.99, 1.04)

    months = []
    for months_ago in range(random.choice((3, 4, 4, 6, 6)), 0, -1):
        deposits *= growth * random.uniform(0.93, 1.07)
        nsf_count = random.randint(1, 5) if is_weak else random.choice((0, 0, 0, 0, 1, 2))
        balance = deposits * (random.uniform(0.02, 0.04) if is_weak else random.uniform(0.06, 0.14))
        figures = (round(deposits), round(balance), nsf_count, random.randint(0, nsf_count * 2))
        months.append(build_month(subtract_months(received_on, months_ago), figures))

    if has_partial_month and received_on.day >= 5 and random.random() < 0.5:
        figures = (round(deposits * received_on.day / 31), round(balance), 0, 0)
        months.append(build_month(received_on, figures).model_copy(update={"is_partial": True}))
    return AnalysisWrite(months=months)


def generate_positions(random: Random, deal: Deal, analysis: AnalysisWrite) -> PositionsWrite:
    counts = (1, 2, 3, 3) if deal.status == DealStatus.DECLINED else (0, 0, 0, 1, 1, 2)
    positions = []
    for funder_name in random.sample(FUNDER_NAMES, random.choice(counts)):
        daily_cost = round(float(analysis.months[0].deposits) * random.uniform(0.002, 0.004))
        frequency = random.choices(list(PaymentFrequency), (3, 1))[0]
        payment = daily_cost if frequency == PaymentFrequency.DAILY else daily_cost * 5
        est_balance = daily_cost * 5 * random.randint(4, 20)
        positions.append(build_position(funder_name, payment, frequency, est_balance))
    return PositionsWrite(items=positions)
