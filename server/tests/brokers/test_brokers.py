import pytest

from tests.support.workspaces import ROLES


@pytest.mark.parametrize("role", ROLES)
def test_admin_underwriter_and_sales_create_brokers(workspace, role):
    body = {"name": "Atlas Brokers", "email": "tom@atlas.example"}

    response = workspace.get_client(role).post("/brokers", json=body)

    assert response.status_code == (201 if role in ("admin", "underwriter", "sales") else 403)


def test_pages_follow_the_names(workspace):
    for name in ("Cedar", "Atlas", "Birch"):
        workspace.admin.create("/brokers", name=name, email="iso@broker.example")

    first_page = workspace.admin.read("/brokers", limit=2)
    second_page = workspace.admin.read("/brokers", limit=2, cursor=first_page["nextCursor"])

    names = [broker["name"] for broker in first_page["items"] + second_page["items"]]
    assert (names, second_page["nextCursor"]) == (["Atlas", "Birch", "Cedar"], None)


def test_renamed_broker_is_found_by_its_new_name(workspace):
    renamed = workspace.admin.update(f"/brokers/{workspace.broker['id']}", name="Côte Partners")

    assert workspace.admin.list_items("/brokers", search="cote") == [renamed]
