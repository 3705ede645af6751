from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.workspaces import get_error, get_json


@pytest.fixture
def deal(workspace):
    return workspace.create_deal(createdAt="2026-01-05T15:00:00Z")


@pytest.fixture
def path(deal):
    return f"/deals/{deal['id']}/status-changes"


def get_status(workspace, deal):
    return workspace.admin.read(f"/deals/{deal['id']}")["status"]


def list_titles(client):
    return [item["title"] for item in client.list_items("/notifications")]


def test_change_is_stored_with_its_actor_and_reason(workspace, deal, path):
    workspace.change_status(deal, "declined", role="underwriter", reason="Too many NSFs")

    [change] = workspace.admin.list_items(path)
    assert (change["previousStatus"], change["status"], change["actorName"], change["reason"]) == (
        "new",
        "declined",
        "Underwriter User",
        "Too many NSFs",
    )


@pytest.mark.parametrize("reason", [None, "", "   "])
def test_declining_needs_a_reason(workspace, deal, reason):
    response = workspace.change_status(deal, "declined", reason=reason)

    assert get_error(response) == (422, "reason_required")


def test_stale_expected_status_overwrites_nothing(workspace, deal, path):
    workspace.change_status(deal, "approved")

    response = workspace.admin.post(path, json={"status": "closed", "expectedStatus": "new"})

    assert get_error(response) == (409, "stale_status")
    assert get_status(workspace, deal) == "approved"


def test_one_of_several_concurrent_changes_succeeds(workspace, path):
    def post_change(status):
        return workspace.admin.post(path, json={"status": status, "expectedStatus": "new"})

    with ThreadPoolExecutor() as executor:
        responses = executor.map(post_change, ["in_review", "approved", "offered", "closed"])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_repeated_change_is_stored_once(workspace, path):
    body = {"id": str(uuid4()), "status": "approved", "expectedStatus": "new"}

    status_codes = [workspace.admin.post(path, json=body).status_code for _ in range(2)]

    assert status_codes == [201, 200]
    assert len(workspace.admin.list_items(path)) == 1


def test_change_to_the_current_status_is_refused(workspace, deal):
    assert get_error(workspace.change_status(deal, "new")) == (409, "status_unchanged")


def test_funded_cannot_be_set_while_funding_is_on(workspace, deal):
    assert get_error(workspace.change_status(deal, "funded")) == (409, "funding_required")


def test_funded_can_be_set_while_funding_is_off(workspace, deal):
    workspace.admin.update("/workspace", fundingEnabled=False)

    workspace.change_status(deal, "funded")

    assert get_status(workspace, deal) == "funded"


@pytest.mark.parametrize(("status", "status_code"), [("closed", 201), ("in_review", 409)])
def test_deal_with_a_funding_moves_only_to_closed(
    workspace, deal, owner_connection, status, status_code
):
    owner_connection.execute(
        "UPDATE deals SET status = 'funded', has_funding = true WHERE id = %s", [deal["id"]]
    )

    assert workspace.change_status(deal, status, role="underwriter").status_code == status_code


def test_only_an_admin_imports_history(workspace, deal):
    response = workspace.change_status(
        deal, "approved", role="underwriter", changedAt="2026-01-06T15:00:00Z"
    )

    assert response.status_code == 403


def test_imported_change_cannot_precede_the_current_status(workspace, deal):
    response = workspace.change_status(deal, "approved", changedAt="2026-01-04T15:00:00Z")

    assert get_error(response) == (422, "out_of_order")


def test_imported_change_notifies_nobody(workspace, deal):
    sales = workspace.get_client("sales")

    get_json(workspace.change_status(deal, "approved", changedAt="2026-01-06T15:00:00Z"), 201)

    assert list_titles(sales) == []


def test_change_notifies_the_creator_and_assignee_but_not_the_actor_or_bystanders(workspace):
    clients = {role: workspace.get_client(role) for role in ("funding", "underwriter", "sales")}
    deal = workspace.create_deal(assigneeId=clients["funding"].user["id"])

    workspace.change_status(deal, "contracts_out", role="underwriter")

    title = "Marlowe Street Bakery moved to Contracts out"
    assert {role: list_titles(client) for role, client in workspace.clients_by_role.items()} == {
        "admin": [title],
        "funding": [title],
        "underwriter": [],
        "sales": [],
    }


def test_change_notifies_whoever_changed_the_status_before(workspace, deal):
    workspace.change_status(deal, "in_review", role="underwriter")

    workspace.change_status(deal, "approved")

    expected_titles = ["Marlowe Street Bakery moved to Approved"]
    assert list_titles(workspace.get_client("underwriter")) == expected_titles


def test_change_notifies_sales_when_no_other_participant_is_active(workspace):
    sales, assignee = workspace.get_client("sales"), workspace.get_client("underwriter")
    deal = workspace.create_deal(assigneeId=assignee.user["id"])
    workspace.admin.update(f"/users/{assignee.user['id']}", active=False)

    workspace.change_status(deal, "approved")

    assert list_titles(sales) == ["Marlowe Street Bakery moved to Approved"]
