from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.workspaces import get_error, get_json
from tranche.core import tokens
from tranche.core.clock import get_current_time


@pytest.fixture
def client(workspace):
    return workspace.get_client("underwriter")


@pytest.fixture
def refresh_session(anonymous_client):
    return lambda session, **fields: anonymous_client.post(
        "/auth/refresh", json={"refreshToken": session["refreshToken"], **fields}
    )


@pytest.fixture
def add_idle_days(owner_connection, workspace):
    return lambda day_count: owner_connection.execute(
        "UPDATE sign_ins SET last_used_at = last_used_at - %s * interval '24 hours'"
        " WHERE workspace_id = %s",
        [day_count, workspace.id],
    )


def get_profile_with(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_refresh_rotates_the_refresh_token(client, refresh_session):
    assert (
        get_json(refresh_session(client.session))["refreshToken"] != client.session["refreshToken"]
    )


def test_previous_token_returns_the_current_one_after_a_lost_response(client, refresh_session):
    lost_session = get_json(refresh_session(client.session))

    assert get_json(refresh_session(client.session))["refreshToken"] == lost_session["refreshToken"]


def test_parallel_refreshes_agree_on_one_token(client, refresh_session):
    with ThreadPoolExecutor(10) as pool:
        sessions = list(pool.map(lambda _: get_json(refresh_session(client.session)), range(10)))

    assert len({session["refreshToken"] for session in sessions}) == 1


def test_older_token_revokes_the_sign_in(client, refresh_session):
    current_session = get_json(refresh_session(get_json(refresh_session(client.session))))

    assert get_error(refresh_session(client.session)) == (401, "session_expired")
    assert get_error(refresh_session(current_session)) == (401, "session_expired")


def test_sign_in_expires_after_thirty_idle_days(client, refresh_session, add_idle_days):
    add_idle_days(30)

    assert get_error(refresh_session(client.session)) == (401, "session_expired")


def test_use_restarts_the_thirty_days(client, refresh_session, add_idle_days):
    add_idle_days(29)
    session = get_json(refresh_session(client.session))
    add_idle_days(29)

    assert refresh_session(session).status_code == 200


def test_background_refresh_does_not_restart_the_thirty_days(
    client, refresh_session, add_idle_days
):
    add_idle_days(29)
    session = get_json(refresh_session(client.session, isBackground=True))
    add_idle_days(1)

    assert get_error(refresh_session(session)) == (401, "session_expired")


def test_sign_out_ends_both_tokens(client, refresh_session):
    client.post("/auth/sign-out", json={"refreshToken": client.session["refreshToken"]})

    assert get_error(client.get("/me")) == (401, "session_expired")
    assert get_error(refresh_session(client.session)) == (401, "session_expired")


def test_deactivation_ends_both_tokens(client, refresh_session, workspace):
    workspace.admin.update(f"/users/{client.user['id']}", active=False)

    assert get_error(client.get("/me")) == (401, "account_deactivated")
    assert get_error(refresh_session(client.session)) == (401, "account_deactivated")


def test_reactivation_does_not_revive_a_sign_in(client, refresh_session, workspace):
    workspace.admin.update(f"/users/{client.user['id']}", active=False)
    workspace.admin.update(f"/users/{client.user['id']}", active=True)

    assert get_error(refresh_session(client.session)) == (401, "session_expired")


def test_password_reset_ends_the_sign_ins_of_that_user(client, workspace):
    workspace.admin.update(f"/users/{client.user['id']}", password="a new password")

    assert get_error(client.get("/me")) == (401, "session_expired")


def test_refresh_token_is_not_an_access_token(client):
    response = get_profile_with(client, client.session["refreshToken"])

    assert get_error(response) == (401, "invalid_token")


def test_access_token_is_not_a_refresh_token(client, refresh_session):
    response = refresh_session({"refreshToken": client.session["accessToken"]})

    assert get_error(response) == (401, "session_expired")


def test_access_token_expires_after_fifteen_minutes(client, settings, monkeypatch):
    claims = tokens.decode_access_token(settings.secret_key, client.session["accessToken"])
    with monkeypatch.context() as patch:
        issued_at = get_current_time() - timedelta(minutes=15, seconds=1)
        patch.setattr(tokens, "get_current_time", lambda: issued_at)
        old_token = tokens.encode_access_token(settings.secret_key, claims.sign_in_id)

    assert get_error(get_profile_with(client, old_token)) == (401, "invalid_token")


def test_access_token_that_was_accepted_still_expires(client, monkeypatch):
    client.get("/me").raise_for_status()
    later_time = get_current_time() + timedelta(minutes=15, seconds=1)
    monkeypatch.setattr(tokens, "get_current_time", lambda: later_time)

    assert get_error(client.get("/me")) == (401, "invalid_token")
