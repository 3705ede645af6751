from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import psycopg
import pytest

from tests.support.deal_files import (
    OFFER_TERMS,
    build_month,
    build_position,
    create_offer,
    post_offer,
    put_months,
    put_positions,
)
from tests.support.workspaces import WorkspaceFixture, get_error, get_json


@pytest.fixture(scope="module")
def workspace(api_url, database_url):
    return WorkspaceFixture(api_url, database_url)


@pytest.fixture
def admin(workspace):
    return workspace.admin


@pytest.fixture
def deal(workspace):
    return workspace.create_deal()


def preview_offer(client, deal, **fields):
    path = f"/deals/{deal['id']}/offers/preview"
    return get_json(client.post(path, json={**OFFER_TERMS, **fields}))


def test_offer_is_a_daily_draft_by_default(admin, deal):
    offer = create_offer(admin, deal)

    assert (offer["frequency"], offer["status"]) == ("daily", "draft")


def test_offer_has_its_payback_and_payments(admin, deal):
    offer = create_offer(admin, deal)

    figures = [offer[name] for name in ("paybackAmount", "paymentCount", "payment", "lastPayment")]
    assert figures == ["67500.00", 110, "613.64", "613.24"]


@pytest.mark.parametrize("amount", ["60k", "60,000", "$60,000.00"])
def test_amount_as_people_type_it_is_the_same_amount(admin, deal, amount):
    assert create_offer(admin, deal, amount=amount)["amount"] == "60000.00"


@pytest.mark.parametrize(
    "fields", [{"factorRate": "1.00"}, {"factorRate": 2}, {"termDays": 1}, {"termDays": 730}]
)
def test_limits_of_factor_and_term_are_inclusive(admin, deal, fields):
    assert post_offer(admin, deal, **fields).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("factorRate", "0.9999"),
        ("factorRate", "2.0001"),
        ("factorRate", "1.23456"),
        ("factorRate", "NaN"),
        ("termDays", 0),
        ("termDays", 731),
        ("termDays", 1.5),
        ("amount", "0.10"),
    ],
)
def test_api_refuses_invalid_terms_by_field_name(admin, deal, field, value):
    response = post_offer(admin, deal, **{field: value})

    assert [item["field"] for item in get_json(response, 422)["fields"]] == [field]


@pytest.mark.parametrize(
    "assignment",
    ["factor_rate = 0.9999", "factor_rate = 2.0001", "term_days = 0", "term_days = 731"],
)
def test_database_refuses_terms_outside_the_limits(admin, deal, owner_connection, assignment):
    offer = create_offer(admin, deal)

    with pytest.raises(psycopg.errors.CheckViolation):
        owner_connection.execute(f"UPDATE offers SET {assignment} WHERE id = %s", [offer["id"]])


def test_offer_whose_last_payment_would_be_negative_is_refused(admin, deal):
    response = post_offer(admin, deal, amount="11", factorRate="1", termDays=730)

    assert get_error(response) == (422, "amount_too_small")


def test_preview_adds_the_offer_to_the_load_of_existing_positions(admin, deal):
    put_months(admin, deal, build_month("2026-06", deposits="100000"))
    put_positions(admin, deal, build_position(payment="500"))

    preview = preview_offer(admin, deal, amount="100k", factorRate="1.2", termDays=120)

    load = preview["paymentLoad"]
    assert (preview["existingLoadPct"], load["pct"], load["isOverLimit"]) == (
        "10.50",
        "31.50",
        True,
    )


def test_preview_stores_nothing(admin, deal):
    preview_offer(admin, deal)

    assert admin.list_items(f"/deals/{deal['id']}/offers") == []


def test_repeated_create_stores_one_offer(admin, deal):
    offer_id = str(uuid4())

    status_codes = [post_offer(admin, deal, id=offer_id).status_code for _ in range(2)]

    assert status_codes == [201, 200]
    assert len(admin.list_items(f"/deals/{deal['id']}/offers")) == 1


def test_changed_terms_change_the_stored_payment(admin, deal, owner_connection):
    offer = create_offer(admin, deal)

    admin.update(f"/offers/{offer['id']}", frequency="weekly", termDays=100)

    query = "SELECT payment::text, payment_count FROM offers WHERE id = %s"
    assert owner_connection.execute(query, [offer["id"]]).fetchone() == ("3375.00", 20)


def test_second_accepted_offer_is_refused(admin, deal):
    create_offer(admin, deal, status="accepted")

    assert get_error(post_offer(admin, deal, status="accepted")) == (409, "offer_already_accepted")


def test_one_of_several_concurrent_acceptances_succeeds(admin, deal):
    paths = [f"/offers/{create_offer(admin, deal)['id']}" for _ in range(3)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda path: admin.patch(path, json={"status": "accepted"}), paths)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_accepted_offer_of_a_funded_deal_cannot_change(admin, deal, owner_connection):
    offer = create_offer(admin, deal, status="accepted")
    owner_connection.execute("UPDATE deals SET has_funding = true WHERE id = %s", [deal["id"]])

    response = admin.patch(f"/offers/{offer['id']}", json={"status": "rejected"})

    assert get_error(response) == (409, "offer_funded")


@pytest.mark.parametrize(("status", "is_updated"), [("draft", False), ("sent", True)])
def test_only_an_offer_that_everyone_can_read_updates_the_deal(admin, deal, status, is_updated):
    create_offer(admin, deal, status=status)

    assert (admin.read(f"/deals/{deal['id']}")["updatedAt"] != deal["updatedAt"]) == is_updated
