"""Runs over openapi.json, so a new route is covered as soon as it exists."""

import pytest

from tests.support.example_requests import OPERATIONS, build_request
from tests.support.workspaces import WorkspaceFixture, get_error

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if not operation.is_public]


def parametrize_operations(condition):
    operations = [operation for operation in PRIVATE_OPERATIONS if condition(operation)]
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.id)


@pytest.fixture(scope="module")
def other_admin(api_url, database_url):
    return WorkspaceFixture(api_url, database_url).admin


@parametrize_operations(lambda operation: True)
def test_request_with_no_token_is_401(anonymous_client, record_ids, operation):
    response = anonymous_client.request(**build_request(operation, record_ids))

    assert get_error(response) == (401, "invalid_token")


@parametrize_operations(lambda operation: "{" in operation.path)
def test_id_of_another_workspace_is_404(other_admin, record_ids, operation):
    response = other_admin.request(**build_request(operation, record_ids))

    assert get_error(response) == (404, "not_found")


@parametrize_operations(lambda operation: operation.method == "GET" and "{" in operation.path)
def test_same_id_is_readable_in_its_own_workspace(record_owner, record_ids, operation):
    assert record_owner.admin.request(**build_request(operation, record_ids)).status_code == 200


@parametrize_operations(lambda operation: operation.method == "GET" and "{" not in operation.path)
def test_collection_holds_no_id_of_another_workspace(other_admin, record_ids, operation):
    response = other_admin.request(**build_request(operation, record_ids))

    assert response.status_code in (200, 404)
    assert [record_id for record_id in record_ids.values() if record_id in response.text] == []
