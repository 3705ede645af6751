"""The role table, cell by cell, for the routes of Deal detail."""

import psycopg
import pytest

from tests.support.deal_files import (
    OFFER_TERMS,
    PDF_CONTENT,
    build_month,
    build_position,
    create_offer,
    post_document,
)
from tests.support.workspaces import ROLES, WorkspaceFixture, get_json

UNDERWRITERS = ["admin", "underwriter"]
DEAL_MANAGERS = [*UNDERWRITERS, "sales"]
STATUS_CHANGE = {"status": "in_review", "expectedStatus": "new"}

# method, path, request arguments, roles that may call it
ROUTES = [
    ("GET", "/deals/{deal}", {}, ROLES),
    ("GET", "/deals/{deal}/analysis", {}, ROLES),
    ("GET", "/deals/{deal}/positions", {}, ROLES),
    ("GET", "/deals/{deal}/documents", {}, ROLES),
    ("GET", "/deals/{deal}/offers", {}, ROLES),
    ("GET", "/deals/{deal}/activity", {}, ROLES),
    ("GET", "/deals/{deal}/status-changes", {}, ROLES),
    ("GET", "/documents/{document}/content", {}, ROLES),
    ("GET", "/offers/{offer}", {}, ROLES),
    ("POST", "/deals/{deal}/offers/preview", {"json": OFFER_TERMS}, ROLES),
    ("POST", "/deals/{deal}/comments", {"json": {"body": "Hi"}}, [*DEAL_MANAGERS, "funding"]),
    ("POST", "/deals/{deal}/status-changes", {"json": STATUS_CHANGE}, [*UNDERWRITERS, "funding"]),
    ("PATCH", "/deals/{deal}", {"json": {"assigneeId": None}}, DEAL_MANAGERS),
    ("POST", "/deals/{deal}/documents", {"files": {"file": PDF_CONTENT}}, DEAL_MANAGERS),
    ("PUT", "/deals/{deal}/analysis", {"json": {"months": [build_month("2026-06")]}}, UNDERWRITERS),
    ("PUT", "/deals/{deal}/positions", {"json": {"items": [build_position()]}}, UNDERWRITERS),
    ("POST", "/deals/{deal}/offers", {"json": OFFER_TERMS}, UNDERWRITERS),
    ("PATCH", "/offers/{offer}", {"json": {"status": "rejected"}}, UNDERWRITERS),
]
each_route = pytest.mark.parametrize(
    ("method", "path", "arguments", "allowed_roles"),
    ROUTES,
    ids=[f"{method} {path}" for method, path, *_ in ROUTES],
)


@pytest.fixture(scope="module")
def workspace(api_url, database_url):
    return WorkspaceFixture(api_url, database_url)


@pytest.fixture(scope="module")
def other_workspace(api_url, database_url):
    return WorkspaceFixture(api_url, database_url)


@pytest.fixture
def record_ids(workspace):
    deal = workspace.create_deal()
    return {
        "deal": deal["id"],
        "offer": create_offer(workspace.admin, deal, status="sent")["id"],
        "document": get_json(post_document(workspace.admin, deal), 201)["id"],
    }


@each_route
@pytest.mark.parametrize("role", ROLES)
def test_route_serves_the_allowed_roles_and_refuses_the_rest(
    workspace, record_ids, role, method, path, arguments, allowed_roles
):
    response = workspace.get_client(role).request(method, path.format(**record_ids), **arguments)

    assert response.status_code in ((200, 201) if role in allowed_roles else (403,))


@each_route
def test_route_does_not_find_the_records_of_another_workspace(
    other_workspace, record_ids, method, path, arguments, allowed_roles
):
    response = other_workspace.admin.request(method, path.format(**record_ids), **arguments)

    assert response.status_code == 404


@pytest.mark.parametrize("role", ROLES)
def test_api_lists_a_draft_offer_only_to_underwriters(workspace, role):
    deal = workspace.create_deal()
    create_offer(workspace.admin, deal, status="sent")
    create_offer(workspace.admin, deal, status="draft")

    offers = workspace.get_client(role).list_items(f"/deals/{deal['id']}/offers")

    expected_statuses = ["draft", "sent"] if role in UNDERWRITERS else ["sent"]
    assert [offer["status"] for offer in offers] == expected_statuses


@pytest.mark.parametrize("role", ROLES)
def test_sql_returns_a_draft_offer_only_to_underwriters(workspace, connect_as, role):
    offer = create_offer(workspace.admin, workspace.create_deal(), status="draft")

    with connect_as(workspace.get_client(role)) as connection:
        rows = connection.execute("SELECT id FROM offers WHERE id = %s", [offer["id"]]).fetchall()

    assert len(rows) == (1 if role in UNDERWRITERS else 0)


def test_draft_offer_is_not_found_by_sales(workspace):
    offer = create_offer(workspace.admin, workspace.create_deal(), status="draft")

    assert workspace.get_client("sales").get(f"/offers/{offer['id']}").status_code == 404


def test_sql_lets_sales_update_no_offer(workspace, connect_as, record_ids):
    with connect_as(workspace.get_client("sales")) as connection:
        assert connection.execute("UPDATE offers SET status = 'rejected'").rowcount == 0


def test_sql_refuses_a_comment_under_the_name_of_another_user(workspace, connect_as, record_ids):
    with (
        connect_as(workspace.get_client("sales")) as connection,
        pytest.raises(psycopg.errors.InsufficientPrivilege),
    ):
        connection.execute(
            "INSERT INTO comments VALUES (%s, gen_random_uuid(), %s, %s, 'Hi', '{}', now())",
            [workspace.id, record_ids["deal"], workspace.admin.user["id"]],
        )
