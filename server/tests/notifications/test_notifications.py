from functools import partial
from uuid import UUID

import psycopg
import pytest

from tests.support.notifications import build_ach_return_fields, notify_users
from tests.support.workspaces import get_json


@pytest.fixture
def notify_clients(database_url, workspace):
    return partial(notify_users, database_url, workspace)


@pytest.fixture
def three_notifications(workspace, notify_clients):
    """The admin's list, newest first."""
    for title in ("First", "Second", "Third"):
        notify_clients([workspace.admin], title=title)
    return workspace.admin.list_items("/notifications")


def list_titles(client):
    return [item["title"] for item in client.list_items("/notifications")]


def get_unread_count(client):
    return client.read("/notifications/summary")["unreadCount"]


def test_list_pages_from_newest_to_oldest(workspace, three_notifications):
    first_page = workspace.admin.read("/notifications", limit=2)
    last_page = workspace.admin.read("/notifications", cursor=first_page["nextCursor"])

    titles = [item["title"] for item in first_page["items"] + last_page["items"]]
    assert (titles, last_page["nextCursor"]) == (["Third", "Second", "First"], None)


def test_actor_is_not_notified(workspace, notify_clients):
    sales = workspace.get_client("sales")

    notify_clients(
        [workspace.admin, sales], actor_id=UUID(workspace.admin.user["id"]), title="Approved"
    )

    assert (list_titles(workspace.admin), list_titles(sales)) == ([], ["Approved"])


def test_inactive_user_is_not_notified(workspace, notify_clients, owner_connection):
    sales = workspace.get_client("sales")
    workspace.admin.update(f"/users/{sales.user['id']}", active=False)

    notify_clients([sales])

    query = "SELECT count(*) FROM notifications WHERE workspace_id = %s"
    assert owner_connection.execute(query, [workspace.id]).fetchone() == (0,)


def test_recipient_named_twice_is_notified_once(workspace, notify_clients):
    notify_clients([workspace.admin, workspace.admin], title="Approved")

    assert list_titles(workspace.admin) == ["Approved"]


def test_user_of_another_workspace_is_not_notified(other_workspace, notify_clients):
    notify_clients([other_workspace.admin])

    assert list_titles(other_workspace.admin) == []


def test_long_multiline_title_is_truncated_to_one_line(workspace, notify_clients):
    notify_clients([workspace.admin], title="Re:\r\n  " + "x" * 1000)

    assert list_titles(workspace.admin) == ["Re: " + "x" * 295 + "…"]


def test_reading_a_notification_lowers_the_unread_count(workspace, three_notifications):
    path = f"/notifications/{three_notifications[0]['id']}/read"

    responses = [get_json(workspace.admin.post(path)) for _ in range(2)]

    assert [response["read"] for response in responses] == [True, True]
    assert get_unread_count(workspace.admin) == 2


def test_unread_count_stops_at_100(workspace, notify_clients, owner_connection):
    notify_clients([workspace.admin])
    owner_connection.execute(
        "INSERT INTO notifications SELECT workspace_id, gen_random_uuid(), user_id, type, title,"
        " target_type, target_id, deal_id, read, cleared, created_at"
        " FROM notifications, generate_series(1, 120) WHERE workspace_id = %s",
        [workspace.id],
    )

    assert get_unread_count(workspace.admin) == 100


def test_cleared_notification_leaves_the_list_and_the_count(workspace, three_notifications):
    workspace.admin.post(f"/notifications/{three_notifications[1]['id']}/clear")

    assert list_titles(workspace.admin) == ["Third", "First"]
    assert get_unread_count(workspace.admin) == 2


def test_cleared_notification_is_still_readable_by_id(workspace, three_notifications):
    path = f"/notifications/{three_notifications[1]['id']}"
    workspace.admin.post(f"{path}/clear")

    assert workspace.admin.read(path)["cleared"] is True


def test_clear_all_without_a_body_clears_only_the_callers_list(workspace, notify_clients):
    sales = workspace.get_client("sales")
    notify_clients([workspace.admin, sales], title="Approved")

    assert workspace.admin.post("/notifications/clear").status_code == 204
    assert (list_titles(workspace.admin), list_titles(sales)) == ([], ["Approved"])


def test_clear_all_spares_notifications_after_created_to(workspace, three_notifications):
    body = {"createdTo": three_notifications[1]["createdAt"]}

    workspace.admin.post("/notifications/clear", json=body)

    assert list_titles(workspace.admin) == ["Third"]


def test_mark_all_read_spares_notifications_after_created_to(workspace, three_notifications):
    body = {"createdTo": three_notifications[1]["createdAt"]}

    workspace.admin.post("/notifications/read", json=body)

    items = workspace.admin.list_items("/notifications")
    assert [item["read"] for item in items] == [False, True, True]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/read"), ("POST", "/clear")])
def test_colleagues_notification_is_not_found(workspace, notify_clients, method, suffix):
    sales = workspace.get_client("sales")
    notify_clients([sales])
    [notification] = sales.list_items("/notifications")

    response = workspace.admin.request(method, f"/notifications/{notification['id']}{suffix}")

    assert response.status_code == 404


def test_ach_return_is_hidden_after_a_role_change(workspace, notify_clients):
    funding = workspace.get_client("funding")
    notify_clients([funding], **build_ach_return_fields())
    assert get_unread_count(funding) == 1

    workspace.admin.update(f"/users/{funding.user['id']}", role="sales")

    assert (list_titles(funding), get_unread_count(funding)) == ([], 0)


def test_ach_return_is_hidden_while_funding_is_off(workspace, notify_clients):
    notify_clients([workspace.admin], **build_ach_return_fields())

    workspace.admin.update("/workspace", fundingEnabled=False)

    assert list_titles(workspace.admin) == []


def test_row_level_security_hides_a_colleagues_notifications(workspace, notify_clients, connect_as):
    notify_clients([workspace.get_client("sales")])

    with connect_as(workspace.admin) as connection:
        assert connection.execute("SELECT count(*) FROM notifications").fetchone() == (0,)


def test_request_role_cannot_change_a_title(workspace, connect_as):
    with (
        connect_as(workspace.admin) as connection,
        pytest.raises(psycopg.errors.InsufficientPrivilege),
    ):
        connection.execute("UPDATE notifications SET title = ''")
