from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.workspaces import ROLES, get_error


def test_new_deal_has_the_names_of_its_broker_and_assignee(workspace):
    deal = workspace.create_deal(assigneeId=workspace.admin.user["id"])

    assert (deal["status"], deal["brokerName"], deal["assigneeName"]) == (
        "new",
        "Summit ISO",
        "Admin User",
    )


@pytest.mark.parametrize("amount", ["60k", "60,000", "$60,000.00", " 60000 ", 60000, "0.06M"])
def test_amount_as_people_type_it_is_stored_the_same(workspace, amount):
    assert workspace.create_deal(amountRequested=amount)["amountRequested"] == "60000.00"


@pytest.mark.parametrize("amount", ["0", "-5", "60,00", "1.005", "100000000", "NaN", "", 1e300])
def test_invalid_amount_is_refused_by_field_name(workspace, amount):
    response = workspace.admin.post(
        "/deals", json=workspace.build_deal_body(amountRequested=amount)
    )

    assert response.status_code == 422
    assert [item["field"] for item in response.json()["fields"]] == ["amountRequested"]


@pytest.mark.parametrize("role", ROLES)
def test_admin_underwriter_and_sales_create_deals(workspace, role):
    response = workspace.get_client(role).post("/deals", json=workspace.build_deal_body())

    assert response.status_code == (201 if role in ("admin", "underwriter", "sales") else 403)


def test_repeated_create_returns_the_stored_deal(workspace):
    deal = workspace.create_deal(id=str(uuid4()))

    response = workspace.admin.post("/deals", json=workspace.build_deal_body(id=deal["id"]))

    assert (response.status_code, response.json()) == (200, deal)


def test_concurrent_repeats_create_one_deal(workspace):
    body = workspace.build_deal_body(id=str(uuid4()))

    with ThreadPoolExecutor(8) as pool:
        responses = list(pool.map(lambda _: workspace.admin.post("/deals", json=body), range(8)))

    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]


def test_same_id_with_other_content_is_a_conflict(workspace):
    deal = workspace.create_deal(id=str(uuid4()))
    body = workspace.build_deal_body(id=deal["id"], merchantName="Other")

    assert get_error(workspace.admin.post("/deals", json=body)) == (409, "id_conflict")


def test_broker_of_another_workspace_is_refused(workspace, other_workspace):
    body = workspace.build_deal_body(brokerId=other_workspace.broker["id"])

    assert get_error(workspace.admin.post("/deals", json=body)) == (422, "unknown_broker")


def test_deactivated_user_cannot_be_assigned(workspace):
    user = workspace.get_client("sales").user
    workspace.admin.update(f"/users/{user['id']}", active=False)

    response = workspace.admin.post("/deals", json=workspace.build_deal_body(assigneeId=user["id"]))

    assert get_error(response) == (422, "unknown_assignee")


def test_null_assignee_unassigns(workspace):
    deal = workspace.create_deal(assigneeId=workspace.admin.user["id"])

    assert workspace.admin.update(f"/deals/{deal['id']}", assigneeId=None)["assigneeId"] is None


def test_null_merchant_name_is_refused(workspace):
    deal = workspace.create_deal()

    response = workspace.admin.patch(f"/deals/{deal['id']}", json={"merchantName": None})

    assert get_error(response) == (422, "invalid_request")
