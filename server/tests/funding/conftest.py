from datetime import date

import pytest

from tests.support.workspaces import WorkspaceFixture
from tranche.core.current_user import CurrentUser


@pytest.fixture
def set_today(monkeypatch):
    """Set the workspace's date in the API server, which runs in this process."""

    def set_date(iso_date):
        monkeypatch.setattr(CurrentUser, "get_current_date", lambda _: date.fromisoformat(iso_date))

    return set_date


@pytest.fixture(scope="session")
def shared_workspace(api_url, database_url):
    """For tests that read only a deal of their own, which saves creating a workspace for each."""
    return WorkspaceFixture(api_url, database_url)
