from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.workspaces import ROLES, get_error

UNDERWRITER_PERMISSIONS = {"collaborate", "change_status", "manage_deals", "underwrite"}
PERMISSIONS_BY_ROLE = {
    "admin": UNDERWRITER_PERMISSIONS | {"access_funding", "manage_workspace"},
    "underwriter": UNDERWRITER_PERMISSIONS,
    "sales": {"collaborate", "manage_deals"},
    "funding": {"collaborate", "change_status", "access_funding"},
    "viewer": set(),
}


@pytest.mark.parametrize("role", ROLES)
def test_profile_lists_the_permissions_of_the_role(workspace, role):
    assert set(workspace.get_client(role).read("/me")["permissions"]) == PERMISSIONS_BY_ROLE[role]


@pytest.mark.parametrize("role", ROLES[1:])
def test_only_an_admin_changes_users(workspace, role):
    client = workspace.get_client(role)

    response = client.patch(f"/users/{client.user['id']}", json={"role": "admin"})

    assert get_error(response) == (403, "forbidden")


def test_viewer_lists_colleagues_by_name(workspace):
    users = workspace.get_client("viewer").list_items("/users")

    assert [user["name"] for user in users] == ["Admin User", "Viewer User"]


def test_role_change_applies_to_the_next_request(workspace):
    client = workspace.get_client("sales")
    workspace.admin.update(f"/users/{client.user['id']}", role="viewer")

    assert client.post("/deals", json=workspace.build_deal_body()).status_code == 403


def test_email_belongs_to_one_user_on_the_server(workspace, other_workspace):
    body = {"email": other_workspace.admin.user["email"].upper(), "name": "Copy", "role": "sales"}

    assert get_error(workspace.admin.post("/users", json=body)) == (409, "email_taken")


@pytest.mark.parametrize("change", [{"role": "viewer"}, {"active": False}])
def test_last_active_admin_stays(workspace, change):
    response = workspace.admin.patch(f"/users/{workspace.admin.user['id']}", json=change)

    assert get_error(response) == (409, "last_admin")


def test_two_admins_cannot_both_demote_themselves_at_once(workspace):
    admins = [workspace.admin, workspace.create_user("admin")]

    def demote_self(client):
        return client.patch(f"/users/{client.user['id']}", json={"role": "viewer"}).status_code

    with ThreadPoolExecutor(2) as pool:
        assert sorted(pool.map(demote_self, admins)) == [200, 409]


def test_same_id_with_another_password_is_a_conflict(workspace):
    user = {"id": str(uuid4()), "email": f"new@{workspace.domain}", "name": "New", "role": "sales"}
    workspace.admin.create("/users", **user, password="first password")

    response = workspace.admin.post("/users", json={**user, "password": "second password"})

    assert get_error(response) == (409, "id_conflict")
