"""The payments that an offer's terms produce."""

import math
from dataclasses import dataclass
from decimal import Decimal

from tranche.core.money import round_to_cent
from tranche.underwriting.models import PaymentFrequency

BANKING_DAYS_PER_WEEK = 5


@dataclass(frozen=True, slots=True)
class Repayment:
    payback_amount: Decimal
    payment_count: int
    payment: Decimal

    @property
    def last_payment(self) -> Decimal:
        """Takes the rounding remainder, so that the payments sum to `payback_amount`."""
        return self.payback_amount - self.payment * (self.payment_count - 1)

    @property
    def has_positive_payments(self) -> bool:
        return self.payment > 0 and self.last_payment > 0

    def list_payments(self) -> list[Decimal]:
        return [self.payment] * (self.payment_count - 1) + [self.last_payment]


def count_payments(term_days: int, frequency: PaymentFrequency) -> int:
    if frequency == PaymentFrequency.DAILY:
        return term_days
    return math.ceil(term_days / BANKING_DAYS_PER_WEEK)


def compute_repayment(
    amount: Decimal, factor_rate: Decimal, term_days: int, frequency: PaymentFrequency
) -> Repayment:
    payback_amount = round_to_cent(amount * factor_rate)
    payment_count = count_payments(term_days, frequency)
    return Repayment(payback_amount, payment_count, round_to_cent(payback_amount / payment_count))
