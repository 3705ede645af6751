"""Arrears, Returns, "Do not debit", renewals and projections, on fixed dates."""

import pytest

from tests.support.funding import FundingFixture, get_workspace_date


@pytest.fixture
def funding(shared_workspace, set_today):
    """Ten payments of $560.00, due from Monday, March 2 to Friday, March 13, 2026."""
    set_today("2026-03-03")
    return FundingFixture(shared_workspace, "2026-02-27", amount="4000", termDays=10)


def read_return_details(funding, index):
    return funding.client.read(funding.get_payment_path(index))["returnDetails"]


def find_in_returns(funding):
    items = funding.client.list_items("/funded-deals", fundingFilter="returns", limit=100)
    return next((item for item in items if item["dealId"] == funding.id), None)


def add_retry(funding, original, status, **fields):
    return funding.add_payment(
        "560", status, dueDate="2026-03-03", originalPaymentId=original["id"], **fields
    )


def test_arrears_are_560_with_560_returned_yesterday_and_560_pending_today(funding):
    funding.return_payment(0)
    funding.update_payment(1, "pending")

    assert funding.read()["arrears"] == "560.00"


def test_payment_due_yesterday_is_not_in_arrears_while_pending(funding):
    funding.update_payment(0, "pending")

    assert funding.read()["arrears"] == "0.00"


def test_arrears_without_a_return_are_not_in_returns(funding):
    figures = funding.read()

    assert (figures["arrears"], figures["inReturns"]) == ("560.00", False)


def test_pending_retry_takes_the_deal_out_of_returns(funding):
    add_retry(funding, funding.return_payment(0), "pending")

    assert find_in_returns(funding) is None


def test_deal_reenters_returns_when_a_due_date_passes_with_no_write(funding, set_today):
    add_retry(funding, funding.return_payment(0), "cleared")

    set_today("2026-03-04")

    assert find_in_returns(funding)["arrears"] == "560.00"


def test_arrears_never_exceed_the_balance(funding, set_today):
    funding.add_payment("5500")

    set_today("2026-04-01")

    assert funding.read()["arrears"] == "100.00"


@pytest.mark.parametrize(
    ("code", "do_not_debit"), [("R01", False), ("R09", False), ("R02", True), ("R85", True)]
)
def test_any_code_but_r01_and_r09_marks_do_not_debit(funding, code, do_not_debit):
    funding.return_payment(0, code)

    assert funding.read()["doNotDebit"] is do_not_debit


def test_later_payment_that_clears_lifts_do_not_debit(funding):
    funding.return_payment(0, "R02")
    funding.clear_payments(1)

    assert not funding.read()["doNotDebit"]


def test_earlier_payment_that_clears_does_not_lift_do_not_debit(funding):
    funding.return_payment(1, "R02")
    funding.clear_payments(0)

    assert funding.read()["doNotDebit"]


def test_late_unauthorized_return_marks_do_not_debit_despite_clears_since_the_debit(funding):
    funding.clear_payments(0, 1, 2)
    funding.return_payment(0, "R10")

    assert funding.read()["doNotDebit"]


def test_consecutive_returns_count_back_from_the_latest_result(funding):
    funding.return_payment(0)
    funding.clear_payments(1)
    funding.return_payment(2)
    funding.return_payment(3)
    funding.update_payment(4, "pending")

    assert funding.read()["consecutiveReturns"] == 2


@pytest.mark.parametrize(
    ("code", "reason", "next_step"),
    [
        ("R09", "Uncollected funds", "retry"),
        ("R16", "Account frozen", "remedy_account"),
        ("R04", "Invalid account number", "correct_details"),
        ("R08", "Payment stopped", "obtain_authorization"),
        ("R29", "Not authorized", "obtain_authorization"),
        ("R85", None, "ask_bank"),
    ],
)
def test_return_says_what_its_code_means_and_what_comes_next(funding, code, reason, next_step):
    details = funding.return_payment(0, code)["returnDetails"]

    assert (details["reason"], details["nextStep"]) == (reason, next_step)


def test_insufficient_funds_can_be_presented_twice_within_180_days(funding):
    details = funding.return_payment(0)["returnDetails"]

    assert (details["remainingRetryCount"], details["retryDeadline"]) == (2, "2026-08-29")


def test_retry_of_a_retry_counts_against_the_first_return(funding):
    first_retry = add_retry(funding, funding.return_payment(0), "returned", returnCode="R01")
    add_retry(funding, first_retry, "returned", returnCode="R01")

    assert read_return_details(funding, 0)["nextStep"] == "collect_otherwise"


def test_no_retry_is_advised_after_180_days(funding, set_today):
    funding.return_payment(0)

    set_today("2026-08-30")

    assert read_return_details(funding, 0)["nextStep"] == "collect_otherwise"


def test_no_retry_is_advised_on_an_account_that_cannot_be_debited(funding):
    funding.return_payment(0)
    funding.return_payment(1, "R08")

    assert read_return_details(funding, 0)["nextStep"] == "await_release"


@pytest.mark.parametrize(("status", "next_step"), [("pending", "await_retry"), ("cleared", "none")])
def test_retry_replaces_the_advice_to_retry(funding, status, next_step):
    add_retry(funding, funding.return_payment(0), status)

    assert read_return_details(funding, 0)["nextStep"] == next_step


def test_next_payment_is_the_first_open_one_from_today(funding):
    assert funding.read()["nextPayment"]["dueDate"] == "2026-03-03"


def test_deal_on_schedule_pays_off_with_its_last_payment(funding):
    funding.clear_payments(0)

    assert funding.read()["projectedPayoffDate"] == "2026-03-13"


def test_returned_payment_moves_the_payoff_to_the_next_banking_day(funding):
    funding.return_payment(0)

    assert funding.read()["projectedPayoffDate"] == "2026-03-16"


def test_balance_after_the_schedule_is_projected_from_today(funding, set_today):
    funding.add_payment("4480")

    set_today("2026-05-22")

    assert funding.read()["projectedPayoffDate"] == "2026-05-26"


def test_rounding_remainder_adds_no_day_to_the_projection(shared_workspace):
    funding = FundingFixture(shared_workspace, amount="100", factorRate="1", termDays=3)

    assert funding.read()["projectedPayoffDate"] == funding.schedule[-1]["dueDate"]


@pytest.mark.parametrize(
    ("paid_amount", "is_ready"), [("2799.99", False), ("2800", True), ("5600", False)]
)
def test_renewal_needs_half_paid_and_a_balance(funding, paid_amount, is_ready):
    funding.add_payment(paid_amount)

    assert funding.read()["renewalReady"] is is_ready


@pytest.mark.parametrize(("day_offset", "is_ready"), [(-30, False), (-31, True)])
def test_renewal_needs_30_days_without_a_return(shared_workspace, day_offset, is_ready):
    funding = FundingFixture(shared_workspace, get_workspace_date(-60), amount="4000", termDays=10)
    funding.add_payment("2800")

    funding.return_payment(0, effectiveDate=str(get_workspace_date(day_offset)))

    assert funding.read()["renewalReady"] is is_ready
