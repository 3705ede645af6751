from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest

from tests.support.funding import FundingFixture, get_workspace_date
from tests.support.workspaces import get_error


@pytest.fixture
def funding(shared_workspace):
    """Ten payments of $560.00, all in the past."""
    return FundingFixture(shared_workspace, get_workspace_date(-60), amount="4000", termDays=10)


def patch_payment(funding, index, **body):
    return funding.client.patch(funding.get_payment_path(index), json=body)


def post_payment(funding, **fields):
    body = {"amount": "560", "status": "cleared", "dueDate": str(get_workspace_date()), **fields}
    return funding.client.post(f"{funding.path}/payments", json=body)


def test_only_a_cleared_payment_lowers_the_balance(funding):
    funding.clear_payments(0)
    funding.update_payment(1, "pending")
    funding.return_payment(2)

    assert funding.read()["balance"] == "5040.00"


def test_each_change_is_stored_with_its_actor(shared_workspace, funding):
    funding.update_payment(0, "pending")
    payment = shared_workspace.get_client("funding").update(
        funding.get_payment_path(0), status="cleared"
    )

    assert [(change["status"], change["actorName"]) for change in payment["changes"]] == [
        ("pending", "Admin User"),
        ("cleared", "Funding User"),
    ]


def test_repeated_change_is_a_no_op(funding):
    assert funding.return_payment(0) == funding.return_payment(0)


@pytest.mark.parametrize(
    ("first_change", "second_change"),
    [
        ({"status": "pending"}, {"status": "scheduled"}),
        ({"status": "cleared"}, {"status": "pending"}),
        ({"status": "cleared"}, {"status": "cleared", "effectiveDate": "2020-01-02"}),
        ({"status": "returned", "returnCode": "R01"}, {"status": "cleared"}),
        ({"status": "returned", "returnCode": "R01"}, {"status": "returned", "returnCode": "R02"}),
        (
            {"status": "cleared"},
            {"status": "returned", "returnCode": "R01", "effectiveDate": "2020-01-02"},
        ),
    ],
)
def test_impossible_change_gets_409_and_alters_nothing(funding, first_change, second_change):
    payment = patch_payment(funding, 0, **first_change).json()
    figures = funding.read()

    response = patch_payment(funding, 0, **second_change)

    assert response.status_code == 409
    assert (funding.client.read(funding.get_payment_path(0)), funding.read()) == (payment, figures)


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"status": "returned"}, "returnCode"),
        ({"status": "returned", "returnCode": "NSF"}, "returnCode"),
        ({"status": "cleared", "returnCode": "R01"}, "returnCode"),
        ({"status": "cleared", "effectiveDate": "2199-01-01"}, "effectiveDate"),
    ],
)
def test_invalid_change_is_refused_by_field_name(funding, body, field):
    response = patch_payment(funding, 0, **body)

    assert response.status_code == 422
    assert [item["field"] for item in response.json()["fields"]] == [field]


def test_return_code_is_accepted_as_people_type_it(funding):
    assert funding.return_payment(0, " r01 ")["returnCode"] == "R01"


def test_effective_date_sets_when_the_payment_cleared(funding):
    effective_date = str(get_workspace_date(-3))

    payment = funding.update_payment(0, "cleared", effectiveDate=effective_date)

    assert payment["clearedAt"].startswith(effective_date)


def test_return_after_payoff_reopens_the_balance(funding):
    funding.clear_payments(*range(10))
    assert funding.read()["percentPaid"] == "100.00"

    funding.return_payment(9)

    figures = funding.read()
    assert (figures["balance"], figures["paidOffOn"], figures["inReturns"]) == (
        "560.00",
        None,
        True,
    )


def test_percentage_stays_under_100_while_a_cent_is_owed(funding):
    funding.add_payment("5599.99")

    assert funding.read()["percentPaid"] == "99.99"


def test_overpayment_gives_a_negative_balance(funding):
    funding.add_payment("5,700")

    assert funding.read()["balance"] == "-100.00"


def test_no_scheduled_payment_is_due_without_a_balance(shared_workspace):
    funding = FundingFixture(shared_workspace, amount="4000", termDays=10)

    funding.add_payment("5600")

    assert not any(payment["isDue"] for payment in funding.list_payments())
    assert (funding.read()["nextPayment"], funding.read()["projectedPayoffDate"]) == (None, None)


def test_repeated_extra_payment_counts_once(funding):
    payment_id = str(uuid4())

    status_codes = [post_payment(funding, id=payment_id).status_code for _ in range(2)]

    assert (status_codes, funding.read()["balance"]) == ([201, 200], "5040.00")


def test_extra_payment_cannot_take_the_id_of_a_scheduled_one(funding):
    assert post_payment(funding, id=funding.schedule[0]["id"]).status_code == 409


def test_extra_payment_cannot_precede_the_funding(funding):
    assert get_error(post_payment(funding, dueDate="2020-01-02")) == (422, "before_funding")


def test_retry_needs_a_returned_payment(funding):
    response = post_payment(funding, originalPaymentId=funding.schedule[0]["id"])

    assert get_error(response) == (409, "payment_not_returned")


def test_retry_cannot_name_a_payment_of_another_deal(shared_workspace, funding):
    other_payment = FundingFixture(shared_workspace, termDays=2).return_payment(0)

    response = post_payment(funding, originalPaymentId=other_payment["id"])

    assert get_error(response) == (422, "unknown_payment")


def test_fifty_concurrent_updates_leave_the_balance_and_shares_exact(shared_workspace):
    funding = FundingFixture(shared_workspace, factorRate="1.35", termDays=110)
    funding.replace_shares("33.3333", "66.6667")
    clear = partial(patch_payment, funding, status="cleared")
    send_return = partial(patch_payment, funding, status="returned", returnCode="R01")
    requests = [
        *(partial(clear, index % 20) for index in range(30)),
        *(partial(send_return, index) for index in range(15, 25)),
        *[partial(post_payment, funding, amount="0.07")] * 10,
    ]

    with ThreadPoolExecutor(len(requests)) as executor:
        responses = list(executor.map(lambda send: send(), requests))

    expected_balance = Decimal("67500") - 15 * Decimal("613.64") - Decimal("0.70")
    participants = funding.client.list_items(f"{funding.path}/syndications")
    assert {response.status_code for response in responses} <= {200, 201, 409}
    assert Decimal(funding.read()["balance"]) == expected_balance
    assert sum(Decimal(item["outstandingAmount"]) for item in participants) == expected_balance


def test_ledger_lists_the_chosen_statuses_newest_first(funding):
    funding.clear_payments(0, 1)
    funding.update_payment(2, "pending")

    payments = funding.list_payments(status=["cleared", "pending"], order="desc")

    assert [payment["number"] for payment in payments] == [3, 2, 1]


@pytest.mark.parametrize(("order", "index", "skipped_count"), [("asc", 300, 295), ("desc", 9, 305)])
def test_page_can_start_near_a_payment_300_rows_down(shared_workspace, order, index, skipped_count):
    funding = FundingFixture(shared_workspace, termDays=320)
    payment_id = funding.schedule[index]["id"]

    page = funding.client.read(f"{funding.path}/payments", order=order, aroundPaymentId=payment_id)

    assert (page["skippedCount"], page["items"][5]["id"]) == (skipped_count, payment_id)


def test_page_around_a_payment_near_the_top_skips_nothing(funding):
    page = funding.client.read(
        f"{funding.path}/payments", aroundPaymentId=funding.schedule[5]["id"]
    )

    assert (page["skippedCount"], len(page["items"])) == (0, 10)


def test_result_dated_before_the_funding_is_refused(funding):
    response = patch_payment(funding, 0, status="cleared", effectiveDate="2017-01-09")

    assert get_error(response) == (422, "before_funding")
