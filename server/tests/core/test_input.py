import http.client

import pytest

from tests.support.workspaces import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_declared_oversized_body_is_refused_before_it_is_sent(api_url):
    connection = http.client.HTTPConnection(api_url.removeprefix("http://"), timeout=30)
    connection.request("POST", "/auth/password", headers={"Content-Length": str(2**30)})

    response = connection.getresponse()

    assert (response.status, b"1 MB" in response.read()) == (413, True)


def test_chunked_oversized_body_is_refused(workspace):
    chunks = (b" " * 65_536 for _ in range(17))

    response = workspace.admin.post("/deals", content=chunks, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("name", [r"a\u0000b", r"a\ud800b", " ", "a" * 201])
def test_unstorable_text_is_refused_by_field_name(workspace, name):
    content = f'{{"name": "{name}", "email": "iso@broker.example"}}'

    response = workspace.admin.post("/brokers", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "name")


def test_misspelled_field_is_refused_and_not_ignored(workspace):
    response = workspace.admin.post("/deals", json=workspace.build_deal_body(merchantFone="1"))

    assert response.json()["fields"][0]["field"] == "merchantFone"


def test_malformed_json_is_422(workspace):
    response = workspace.admin.post("/deals", content="{", headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


def test_validation_error_does_not_echo_a_password(anonymous_client):
    response = anonymous_client.post("/auth/password", json={"password": "hunter2-hunter2"})

    assert (response.status_code, "hunter2" in response.text) == (422, False)


@pytest.mark.parametrize("params", [{"limit": 101}, {"search": "a" * 201}])
def test_query_past_a_limit_is_refused(workspace, params):
    assert get_error(workspace.admin.get("/deals", params=params)) == (422, "invalid_request")


def test_unknown_path_has_the_error_body(anonymous_client):
    assert get_error(anonymous_client.get("/nothing")) == (404, "not_found")
