import pytest

from tests.support.workspaces import get_error


def test_update_keeps_the_settings_that_it_does_not_name(workspace):
    before = workspace.admin.read("/me")["workspace"]

    assert workspace.admin.update("/workspace", maxNsfCount=2) == {**before, "maxNsfCount": 2}


def test_turning_funding_off_removes_the_permission(workspace):
    workspace.admin.update("/workspace", fundingEnabled=False)

    assert "access_funding" not in workspace.admin.read("/me")["permissions"]


def test_google_domain_is_stored_in_lower_case(workspace):
    updated = workspace.admin.update("/workspace", googleDomain=" Harborline.Example ")

    assert updated["googleDomain"] == "harborline.example"


@pytest.mark.parametrize("time_zone", ["Eastern", "America", "localtime", ""])
def test_unknown_time_zone_is_refused(workspace, time_zone):
    response = workspace.admin.patch("/workspace", json={"timeZone": time_zone})

    assert response.json()["fields"][0]["code"] == "unknown_time_zone"


def test_underwriter_cannot_change_the_workspace(workspace):
    response = workspace.get_client("underwriter").patch("/workspace", json={"name": "Mine"})

    assert get_error(response) == (403, "forbidden")
