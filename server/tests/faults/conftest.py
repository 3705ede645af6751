import tempfile
from pathlib import Path

import pytest

from dev.smtp_sink import run_smtp_sink
from tests.faults.processes import Deployment
from tests.support.workspaces import WorkspaceFixture


@pytest.fixture(scope="session")
def shared_deployment():
    # pytest's own temporary directory is closed to the postgres user.
    with tempfile.TemporaryDirectory() as directory:
        Path(directory).chmod(0o755)
        deployment = Deployment(Path(directory))
        try:
            deployment.postgres.start()
            deployment.migrate()
            yield deployment
        finally:
            for process in reversed(deployment.processes):
                process.kill()


@pytest.fixture
def deployment(shared_deployment):
    """Starts again whatever an earlier test killed."""
    for process in shared_deployment.processes:
        process.start()
    return shared_deployment


@pytest.fixture
def deployed_workspace(deployment):
    """A new workspace on the deployment."""
    workspace = WorkspaceFixture(deployment.api_url, deployment.database_url)
    mailbox = {"address": f"deals@{workspace.domain}"}
    assert workspace.admin.put("/workspace/mailbox", json=mailbox).is_success
    return workspace


@pytest.fixture
def mail_server(deployment):
    with run_smtp_sink(deployment.smtp_port) as sink:
        yield sink
