import json

import psycopg
import pytest

from tests.support.funding import FundingFixture, get_workspace_date
from tranche.core.events import EVENT_CHANNEL

FUNDING_TABLES = ("funded_deals", "payments", "payment_changes", "syndications")
OTHER_ROLES = ["underwriter", "sales", "viewer"]


@pytest.fixture
def funding(workspace):
    funding = FundingFixture(workspace, amount="4000", termDays=10)
    funding.clear_payments(0)
    funding.replace_shares("25")
    return funding


@pytest.fixture
def count_visible_rows(connect_as):
    def count_rows(client):
        with connect_as(client) as connection:
            return [
                connection.execute(f"SELECT count(*) FROM {table}").fetchone()[0]
                for table in FUNDING_TABLES
            ]

    return count_rows


def request_every_route(client, funding):
    today = str(get_workspace_date())
    payment_path = funding.get_payment_path(1)
    extra_payment = {"amount": "1", "dueDate": today, "status": "cleared"}
    responses = [
        client.get(funding.path),
        client.get(f"{funding.path}/payments"),
        client.get(f"{funding.path}/syndications"),
        client.get(payment_path),
        client.patch(payment_path, json={"status": "cleared"}),
        client.post(f"{funding.path}/payments", json=extra_payment),
        client.put(f"{funding.path}/syndications", json={"items": []}),
        client.post(
            f"/deals/{funding.id}/funding", json={"offerId": funding.offer["id"], "fundedAt": today}
        ),
    ]
    return {response.status_code for response in responses}


def request_portfolio(client):
    return {client.get(path).status_code for path in ("/funded-deals", "/funded-deals/summary")}


def list_return_notifications(client):
    return [item for item in client.list_items("/notifications") if item["type"] == "ach_return"]


@pytest.mark.parametrize("role", ["admin", "funding"])
def test_admin_and_funding_see_funding_rows_in_sql(workspace, funding, count_visible_rows, role):
    assert count_visible_rows(workspace.get_client(role)) == [1, 10, 1, 1]


@pytest.mark.parametrize("role", OTHER_ROLES)
def test_other_roles_see_no_funding_row_in_sql(workspace, funding, count_visible_rows, role):
    assert count_visible_rows(workspace.get_client(role)) == [0, 0, 0, 0]


@pytest.mark.parametrize("role", ["admin", "funding"])
def test_no_funding_row_is_visible_in_sql_while_the_module_is_off(
    workspace, funding, count_visible_rows, role
):
    workspace.admin.update("/workspace", fundingEnabled=False)

    assert count_visible_rows(workspace.get_client(role)) == [0, 0, 0, 0]


def test_another_workspace_sees_no_funding_row_in_sql(other_workspace, funding, count_visible_rows):
    assert count_visible_rows(other_workspace.admin) == [0, 0, 0, 0]


@pytest.mark.parametrize("role", OTHER_ROLES)
def test_every_route_refuses_other_roles(workspace, funding, role):
    client = workspace.get_client(role)

    assert request_every_route(client, funding) | request_portfolio(client) == {403}


def test_every_route_refuses_an_admin_while_the_module_is_off(workspace, funding):
    client = workspace.admin
    client.update("/workspace", fundingEnabled=False)

    assert request_every_route(client, funding) | request_portfolio(client) == {403}


def test_another_workspace_finds_nothing(other_workspace, funding):
    assert request_every_route(other_workspace.admin, funding) == {404}


@pytest.mark.parametrize(
    "statement",
    ["DELETE FROM payment_changes", "DELETE FROM payments", "UPDATE payments SET amount = 1"],
)
def test_requests_cannot_rewrite_the_ledger_in_sql(workspace, connect_as, statement):
    with (
        pytest.raises(psycopg.errors.InsufficientPrivilege),
        connect_as(workspace.admin) as connection,
    ):
        connection.execute(statement)


def test_payment_change_leaves_no_trace_on_the_deal(workspace, funding):
    sales = workspace.get_client("sales")
    paths = (f"/deals/{funding.id}", f"/deals/{funding.id}/activity", "/notifications")
    before = [sales.read(path) for path in paths]

    funding.return_payment(1)

    assert [sales.read(path) for path in paths] == before


def test_every_event_of_a_return_needs_funding_access(workspace, funding, database_url):
    workspace.get_client("funding")
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")
        funding.return_payment(1)
        # PostgreSQL delivers pending notifications before it completes a statement.
        connection.execute("SELECT 1")
        events = [json.loads(item.payload) for item in connection.notifies(timeout=0)]

    assert {(event["name"], event["permission"]) for event in events} == {
        ("record:changed", "access_funding"),
        ("notification:new", "access_funding"),
    }


def test_return_notifies_colleagues_with_funding_access_once(workspace, funding):
    collector = workspace.get_client("funding")

    payment = funding.return_payment(1)
    funding.return_payment(1)

    [notification] = list_return_notifications(collector)
    assert notification["title"] == "Tidewater Marine’s $560.00 payment was returned"
    assert (notification["targetId"], notification["dealId"]) == (payment["id"], funding.id)


def test_return_does_not_notify_its_actor(workspace, funding):
    funding.return_payment(1)

    assert list_return_notifications(workspace.admin) == []
