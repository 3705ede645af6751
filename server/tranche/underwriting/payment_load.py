"""The share of a merchant's deposits that goes to repaying advances."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from tranche.core.money import round_to_cent
from tranche.underwriting.averages import compute_averages
from tranche.underwriting.models import BankAnalysis, PaymentFrequency, Position

BANKING_DAYS_PER_MONTH = 21
WEEKS_PER_YEAR = 52
MONTHS_PER_YEAR = 12


@dataclass(frozen=True, slots=True)
class PaymentLoad:
    monthly_cost: Decimal
    avg_monthly_deposits: Decimal | None
    max_pct: Decimal

    @property
    def pct(self) -> Decimal | None:
        return compute_load_pct(self.monthly_cost, self.avg_monthly_deposits)

    @property
    def is_over_limit(self) -> bool:
        return self.pct is not None and self.pct > self.max_pct

    def add_payment(self, payment: Decimal, frequency: PaymentFrequency) -> "PaymentLoad":
        monthly_cost = self.monthly_cost + compute_monthly_cost(payment, frequency)
        return PaymentLoad(monthly_cost, self.avg_monthly_deposits, self.max_pct)


def compute_monthly_cost(payment: Decimal, frequency: PaymentFrequency) -> Decimal:
    if frequency == PaymentFrequency.DAILY:
        return payment * BANKING_DAYS_PER_MONTH
    return round_to_cent(payment * WEEKS_PER_YEAR / MONTHS_PER_YEAR)


def sum_monthly_costs(positions: Iterable[Position]) -> Decimal:
    monthly_costs = (compute_monthly_cost(item.payment, item.frequency) for item in positions)
    return sum(monthly_costs, Decimal("0.00"))


def compute_load_pct(monthly_cost: Decimal, avg_monthly_deposits: Decimal | None) -> Decimal | None:
    """Return None when there are no deposits: the load is then unknown, not zero."""
    if not avg_monthly_deposits:
        return None
    return round_to_cent(monthly_cost * 100 / avg_monthly_deposits)


def compute_payment_load(
    months: Iterable[BankAnalysis], positions: Iterable[Position], max_pct: Decimal
) -> PaymentLoad:
    averages = compute_averages(months)
    return PaymentLoad(
        monthly_cost=sum_monthly_costs(positions),
        avg_monthly_deposits=averages.avg_monthly_deposits if averages else None,
        max_pct=max_pct,
    )
