from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tranche.core.errors import InvalidFieldError
from tranche.offers.repayment import compute_repayment, count_payments
from tranche.offers.schemas import OfferTerms
from tranche.offers.service import compute_valid_repayment
from tranche.underwriting.models import PaymentFrequency


def generate_terms(min_amount, max_amount):
    return st.builds(
        OfferTerms,
        amount=st.decimals(min_amount, max_amount, places=2),
        factorRate=st.decimals("1", "2", places=4),
        termDays=st.integers(1, 730),
        frequency=st.sampled_from(PaymentFrequency),
    )


def is_valid(terms):
    try:
        compute_valid_repayment(terms)
    except InvalidFieldError:
        return False
    return True


# Rounding matters most for small amounts, so they get their own share of the examples.
valid_terms = (generate_terms("0.01", "3000") | generate_terms("3000", "99999999.99")).filter(
    is_valid
)


@given(valid_terms)
def test_every_payment_of_a_valid_offer_is_positive(terms):
    assert min(compute_valid_repayment(terms).list_payments()) > 0


@given(valid_terms)
def test_payments_of_a_valid_offer_sum_to_the_payback_exactly(terms):
    expected_payback = (terms.amount * terms.factor_rate).quantize(Decimal("0.01"), "ROUND_HALF_UP")

    assert sum(compute_valid_repayment(terms).list_payments()) == expected_payback


@given(generate_terms("3000", "99999999.99"))
def test_no_offer_of_3000_dollars_or_more_is_refused_for_rounding(terms):
    assert is_valid(terms)


def test_last_payment_takes_the_rounding_remainder():
    repayment = compute_repayment(Decimal(50_000), Decimal("1.35"), 110, PaymentFrequency.DAILY)

    assert repayment.list_payments() == [Decimal("613.64")] * 109 + [Decimal("613.24")]


@pytest.mark.parametrize(("term_days", "expected_count"), [(1, 1), (5, 1), (6, 2), (730, 146)])
def test_weekly_payment_count_rounds_up(term_days, expected_count):
    assert count_payments(term_days, PaymentFrequency.WEEKLY) == expected_count
