import secrets
from urllib.parse import urlsplit

import pytest

from dev.app import create_dev_app
from dev.google_stand_in import build_google_variables, run_openid_provider
from tests.support.google import APP_REDIRECT_URL, GoogleFlow
from tests.support.polling import find_free_port
from tests.support.servers import run_api_server
from tests.support.workspaces import get_error, get_json
from tranche.auth.google import service
from tranche.auth.rate_limits import RateLimit
from tranche.core.settings import Settings

PUBLIC_URL = "https://api.tranche.example"


def create_google_api(settings_variables, provider_port):
    variables = {**settings_variables, **build_google_variables(provider_port, PUBLIC_URL)}
    return create_dev_app(Settings(**{name.lower(): value for name, value in variables.items()}))


@pytest.fixture(scope="module")
def google_api_url(settings_variables):
    port = find_free_port()
    api = create_google_api(settings_variables, port)
    with run_openid_provider(port, PUBLIC_URL), run_api_server(api) as url:
        yield url


@pytest.fixture
def flow(google_api_url):
    return GoogleFlow(google_api_url)


@pytest.fixture
def user(workspace):
    workspace.admin.update("/workspace", googleDomain=workspace.domain)
    body = {"email": f"dana@{workspace.domain}", "name": "Dana Reyes", "role": "sales"}
    return workspace.admin.create("/users", **body)


@pytest.fixture
def claims(workspace, user):
    subject = secrets.token_hex(8)
    return {"sub": subject, "email": user["email"], "email_verified": True, "hd": workspace.domain}


def test_a_company_account_gets_a_working_session(flow, claims, user):
    session = get_json(flow.redeem(flow.run_browser_steps(claims)["code"]))

    headers = {"Authorization": f"Bearer {session['accessToken']}"}
    assert get_json(flow.client.get("/me", headers=headers))["user"]["id"] == user["id"]


def test_the_email_and_domain_match_in_any_case(flow, claims):
    result = flow.run_browser_steps(
        {**claims, "email": claims["email"].upper(), "hd": claims["hd"].upper()}
    )

    assert flow.redeem(result["code"]).status_code == 200


def test_the_browser_returns_to_the_app_with_a_code_and_nothing_else(flow, claims):
    assert list(flow.run_browser_steps(claims)) == ["code"]


def test_the_login_hint_reaches_google(flow):
    assert flow.start(loginHint="dana+mca@a.example")["login_hint"] == "dana+mca@a.example"


def test_the_request_to_google_has_a_state_a_nonce_and_a_pkce_challenge(flow):
    assert {"state", "nonce", "code_challenge"} <= flow.start().keys()


def test_the_issuer_is_accepted_without_its_scheme(flow, claims):
    flow.start()
    issuer = urlsplit(flow.authorization_url).netloc

    assert "code" in flow.finish(flow.authorize({**claims, "iss": issuer}))


def test_a_code_works_once(flow, claims):
    code = flow.run_browser_steps(claims)["code"]
    get_json(flow.redeem(code))

    assert get_error(flow.redeem(code)) == (401, "google_expired")


def test_only_the_apps_own_verifier_redeems_the_code(flow, claims):
    code = flow.run_browser_steps(claims)["code"]

    assert get_error(flow.redeem(code, secrets.token_hex(32))) == (401, "google_failed")
    assert flow.redeem(code).status_code == 200


def test_an_expired_code_is_refused(flow, claims, user, owner_connection):
    code = flow.run_browser_steps(claims)["code"]
    owner_connection.execute(
        "UPDATE google_codes SET expires_at = now() WHERE user_id = %s", [user["id"]]
    )

    assert get_error(flow.redeem(code)) == (401, "google_expired")


def test_a_user_deactivated_before_the_exchange_gets_no_session(flow, claims, user, workspace):
    code = flow.run_browser_steps(claims)["code"]
    workspace.admin.update(f"/users/{user['id']}", active=False)

    assert get_error(flow.redeem(code)) == (401, "google_unknown_user")


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"hd": None}, "google_wrong_domain"),
        ({"hd": "other.example"}, "google_wrong_domain"),
        ({"email": "nobody@other.example"}, "google_unknown_user"),
        ({"email_verified": False}, "google_unknown_user"),
        ({"email": None}, "google_failed"),
        ({"iss": "https://other.example"}, "google_failed"),
        ({"aud": "other-client"}, "google_failed"),
        ({"nonce": "other-nonce"}, "google_failed"),
        ({"exp": 1}, "google_failed"),
    ],
)
def test_claims_that_prove_no_user_are_refused(flow, claims, changes, expected_error):
    assert flow.run_browser_steps({**claims, **changes}) == {"error": expected_error}


def test_a_deactivated_user_is_unknown(flow, claims, user, workspace):
    workspace.admin.update(f"/users/{user['id']}", active=False)

    assert flow.run_browser_steps(claims) == {"error": "google_unknown_user"}


def test_a_workspace_without_a_google_domain_is_not_configured(flow, claims, workspace):
    workspace.admin.update("/workspace", googleDomain=None)

    assert flow.run_browser_steps(claims) == {"error": "google_not_configured"}


def test_a_later_sign_in_needs_the_first_subject(flow, claims):
    flow.run_browser_steps(claims)

    assert flow.run_browser_steps({**claims, "sub": "new-person"}) == {
        "error": "google_account_mismatch"
    }
    assert "code" in flow.run_browser_steps(claims)


def test_a_change_of_email_releases_the_subject(flow, claims, user, workspace):
    flow.run_browser_steps(claims)
    email = f"dana.reyes@{workspace.domain}"
    workspace.admin.update(f"/users/{user['id']}", email=email)

    assert "code" in flow.run_browser_steps({**claims, "sub": "new-account", "email": email})


def test_declining_at_google_returns_to_the_app_as_cancelled(flow):
    flow.start()

    assert flow.finish(flow.authorize(None)) == {"error": "google_cancelled"}


def test_a_code_from_another_request_is_refused(flow, claims):
    other_state = flow.start()["state"]
    flow.start()

    assert flow.finish({**flow.authorize(claims), "state": other_state}) == {
        "error": "google_failed"
    }


def test_a_code_that_google_refuses_returns_to_the_app_as_failed(flow):
    query = {"state": flow.start()["state"], "code": "not-a-code"}

    assert flow.finish(query) == {"error": "google_failed"}


def test_a_state_works_once(flow, claims):
    flow.start()
    callback_query = flow.authorize(claims)
    flow.finish(callback_query)

    assert flow.send_callback(callback_query).status_code == 400


def test_a_late_browser_returns_to_the_app_as_expired(flow, claims, owner_connection):
    state = flow.start()["state"]
    owner_connection.execute(
        "UPDATE google_requests SET expires_at = now() WHERE state = %s", [state]
    )

    assert flow.finish(flow.authorize(claims)) == {"error": "google_expired"}


def test_the_callback_ignores_googles_own_parameters(flow, claims):
    flow.start()

    assert "code" in flow.finish({**flow.authorize(claims), "authuser": "0", "scope": "email"})


@pytest.mark.parametrize("url", ["https://other.example/", f"{APP_REDIRECT_URL}/other"])
def test_an_unlisted_redirect_url_is_refused(flow, url):
    assert get_error(flow.send_start(redirectUrl=url)) == (422, "unlisted_url")


def test_starts_are_limited_per_client_address(flow, monkeypatch):
    limit = service.REQUEST_LIMIT
    monkeypatch.setattr(service, "REQUEST_LIMIT", RateLimit(limit.code, 1, limit.window))
    flow.start()

    assert flow.start() == {"error": "too_many_google_requests"}


def test_a_server_without_google_settings_returns_to_the_app_as_not_configured(api_url):
    location = GoogleFlow(api_url).send_start().headers["Location"]

    assert location == f"{APP_REDIRECT_URL}?error=google_not_configured"


def test_an_unreachable_provider_returns_to_the_app_as_failed(settings_variables):
    api = create_google_api(settings_variables, find_free_port())

    with run_api_server(api) as url:
        assert GoogleFlow(url).start() == {"error": "google_failed"}
