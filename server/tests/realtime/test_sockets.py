from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from dev.app import create_dev_app
from tests.support.notifications import build_ach_return_fields, notify_users
from tests.support.servers import run_api_server
from tests.support.sockets import SocketRefusedError, connect_socket, open_socket
from tests.support.workspaces import ApiClient, run_with_database
from tranche import main
from tranche.core.clock import get_current_time
from tranche.core.events import Event, SocketMessage, publish_event
from tranche.core.permissions import Permission
from tranche.core.tokens import ACCESS_AUDIENCE, decode_access_token, encode_token
from tranche.realtime.listener import APPLICATION_NAME

FUNDING_EVENT = {"name": "funding:test", "permission": Permission.ACCESS_FUNDING}


@pytest.fixture
def publish(database_url):
    def publish_in_workspace(workspace, name, *, commit=True, **fields):
        async def store_event(database):
            async with database.begin_in_workspace(UUID(workspace.id)) as session:
                event = Event(name=name, workspace_id=workspace.id, payload={}, **fields)
                await publish_event(session, event)
                if not commit:
                    await session.rollback()

        run_with_database(database_url, store_event)

    return publish_in_workspace


@pytest.fixture
def list_received(publish):
    """Return what a socket has received. A marker event shows that nothing more is on its way."""

    def list_events(socket, workspace):
        publish(workspace, "marker")
        return socket.receive_until("marker")[:-1]

    return list_events


def get_names(events):
    return [name for name, _ in events]


def build_token(settings, client, lifetime):
    sign_in_id = decode_access_token(settings.secret_key, client.session["accessToken"]).sign_in_id
    claims = {"sid": str(sign_in_id), "exp": get_current_time() + lifetime}
    return encode_token(settings.secret_key, ACCESS_AUDIENCE, claims)


def get_refusal(connection):
    with pytest.raises(SocketRefusedError) as refusal, connection:
        pass
    return str(refusal.value)


@pytest.mark.parametrize("auth", [{}, {"token": None}, {"token": "abc"}, {"token": [1]}])
def test_socket_without_a_valid_token_is_refused(api_url, auth):
    assert get_refusal(open_socket(api_url, auth)) == "invalid_token"


def test_refresh_token_is_refused(api_url, workspace):
    auth = {"token": workspace.admin.session["refreshToken"]}

    assert get_refusal(open_socket(api_url, auth)) == "invalid_token"


def test_expired_token_is_refused(api_url, settings, workspace):
    auth = {"token": build_token(settings, workspace.admin, timedelta(minutes=-1))}

    assert get_refusal(open_socket(api_url, auth)) == "invalid_token"


def test_deactivated_user_is_refused(workspace):
    sales = workspace.get_client("sales")
    workspace.admin.update(f"/users/{sales.user['id']}", active=False)

    assert get_refusal(connect_socket(sales)) == "account_deactivated"


def test_socket_is_disconnected_when_its_token_expires(workspace, monkeypatch):
    with connect_socket(workspace.admin) as socket:
        later = get_current_time() + timedelta(minutes=16)
        monkeypatch.setattr("tranche.realtime.server.get_current_time", lambda: later)

        assert socket.receive_until("disconnect")[-1] == ("disconnect", None)


def test_sign_out_disconnects_only_that_sign_in(api_url, workspace, list_received):
    phone = ApiClient(api_url).sign_in(workspace.admin.user["email"])
    with connect_socket(phone) as phone_socket, connect_socket(workspace.admin) as web_socket:
        phone.post("/auth/sign-out", json={"refreshToken": phone.session["refreshToken"]})

        assert phone_socket.receive() == ("disconnect", None)
        assert list_received(web_socket, workspace) == []


@pytest.mark.parametrize("change", [{"active": False}, {"password": "another long password"}])
def test_deactivation_or_new_password_disconnects_the_user(workspace, change):
    sales = workspace.get_client("sales")
    with connect_socket(sales) as socket:
        workspace.admin.update(f"/users/{sales.user['id']}", **change)

        assert socket.receive() == ("disconnect", None)


def test_deal_change_reaches_a_colleague_as_identifiers(workspace):
    with connect_socket(workspace.get_client("viewer")) as socket:
        deal = workspace.create_deal()

        events = socket.receive_until("record:changed", type="deal")

    assert events[-1] == ("record:changed", {"type": "deal", "id": deal["id"]})


def test_rolled_back_change_emits_nothing(workspace, publish, list_received):
    with connect_socket(workspace.admin) as socket:
        publish(workspace, "record:test", commit=False)

        assert list_received(socket, workspace) == []


def test_no_event_reaches_another_workspace(workspace, other_workspace, list_received):
    with connect_socket(other_workspace.admin) as socket:
        workspace.create_deal()

        assert list_received(socket, other_workspace) == []


def test_user_id_does_not_match_in_another_workspace(
    workspace, other_workspace, publish, list_received
):
    with connect_socket(other_workspace.admin) as socket:
        publish(workspace, "user:test", user_id=other_workspace.admin.user["id"])

        assert list_received(socket, other_workspace) == []


@pytest.mark.parametrize(
    ("role", "expected_count"),
    [("admin", 1), ("funding", 1), ("underwriter", 0), ("sales", 0), ("viewer", 0)],
)
def test_funding_event_reaches_only_roles_with_access(
    workspace, publish, list_received, role, expected_count
):
    with connect_socket(workspace.get_client(role)) as socket:
        publish(workspace, **FUNDING_EVENT)

        assert len(list_received(socket, workspace)) == expected_count


@pytest.mark.parametrize(
    ("old_role", "new_role", "expected_names"),
    [
        ("funding", "sales", ["record:changed"]),
        ("sales", "funding", ["record:changed", "funding:test"]),
    ],
)
def test_role_change_rescopes_an_open_socket(
    workspace, publish, list_received, old_role, new_role, expected_names
):
    client = workspace.get_client(old_role)
    with connect_socket(client) as socket:
        workspace.admin.update(f"/users/{client.user['id']}", role=new_role)
        publish(workspace, **FUNDING_EVENT)

        assert get_names(list_received(socket, workspace)) == expected_names


def test_turning_funding_off_stops_funding_events(workspace, publish, list_received):
    with connect_socket(workspace.admin) as socket:
        workspace.admin.update("/workspace", fundingEnabled=False)
        publish(workspace, **FUNDING_EVENT)

        assert get_names(list_received(socket, workspace)) == ["record:changed"]


def test_notification_reaches_only_its_user(database_url, workspace, list_received):
    sales, target_id = workspace.get_client("sales"), uuid4()
    with connect_socket(sales) as sales_socket, connect_socket(workspace.admin) as admin_socket:
        notify_users(database_url, workspace, [sales], target_id=target_id)

        [notification] = sales.list_items("/notifications")
        assert sales_socket.receive() == (
            "notification:new",
            {
                "id": notification["id"],
                "type": "status_change",
                "targetType": "deal",
                "targetId": str(target_id),
            },
        )
        assert list_received(admin_socket, workspace) == []


def test_ach_return_is_not_sent_to_a_user_without_funding_access(
    database_url, workspace, list_received
):
    sales = workspace.get_client("sales")
    with connect_socket(sales) as socket:
        notify_users(database_url, workspace, [sales], **build_ach_return_fields())

        assert list_received(socket, workspace) == []


@pytest.mark.parametrize(("action", "expected_name"), [("clear", "cleared"), ("read", "read")])
def test_clear_or_read_reaches_the_users_other_device(
    database_url, workspace, action, expected_name
):
    notify_users(database_url, workspace, [workspace.admin])
    [notification] = workspace.admin.list_items("/notifications")
    with connect_socket(workspace.admin) as socket:
        workspace.admin.post(f"/notifications/{notification['id']}/{action}")

        assert socket.receive() == (f"notification:{expected_name}", {"ids": [notification["id"]]})


def test_clear_all_sends_its_time_limit(workspace):
    with connect_socket(workspace.admin) as socket:
        workspace.admin.post("/notifications/clear", json={"createdTo": "2026-01-05T10:00:00Z"})

        assert socket.receive() == ("notification:cleared", {"createdTo": "2026-01-05T10:00:00Z"})


@pytest.fixture
def expanding_api_url(settings, monkeypatch):
    async def build_greeting(context, event):
        return [SocketMessage("greeting", {"userId": context.user.id})]

    async def raise_error(context, event):
        raise RuntimeError("Expansion failed")

    monkeypatch.setattr(main, "EVENT_EXPANDERS", {"greet": build_greeting, "fail": raise_error})
    with run_api_server(create_dev_app(settings)) as url:
        yield url


def test_expander_runs_as_the_recipient(expanding_api_url, workspace, publish):
    sales = workspace.get_client("sales")
    with connect_socket(sales, expanding_api_url) as socket:
        publish(workspace, "greet", user_id=sales.user["id"])

        assert socket.receive() == ("greeting", {"userId": sales.user["id"]})


def test_failed_expansion_does_not_stop_later_events(
    expanding_api_url, workspace, publish, list_received
):
    with connect_socket(workspace.admin, expanding_api_url) as socket:
        publish(workspace, "fail", user_id=workspace.admin.user["id"])

        assert list_received(socket, workspace) == []


def test_lost_listener_disconnects_sockets_and_recovers(workspace, owner_connection, publish):
    with connect_socket(workspace.admin) as socket:
        owner_connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = %s",
            [APPLICATION_NAME],
        )
        assert socket.receive() == ("disconnect", None)

    with connect_socket(workspace.admin) as socket:
        publish(workspace, "record:test")
        assert socket.receive() == ("record:test", {})
