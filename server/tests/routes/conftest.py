import pytest

from tests.support.example_requests import create_records
from tests.support.workspaces import WorkspaceFixture


@pytest.fixture(scope="module")
def record_owner(api_url, database_url):
    return WorkspaceFixture(api_url, database_url)


@pytest.fixture(scope="module")
def record_ids(record_owner):
    return create_records(record_owner)
