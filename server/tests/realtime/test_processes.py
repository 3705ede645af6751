import subprocess
import sys
from contextlib import suppress

import httpx2
import pytest

from dev.environment import SERVER_DIRECTORY
from tests.support.polling import find_free_port, wait_until
from tests.support.sockets import connect_socket


@pytest.fixture
def second_api_url(process_environment):
    """Another API process on the same database, started as in production."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    arguments = f"-m uvicorn --factory tranche.main:create_app --port {port} --log-level warning"

    def is_healthy():
        with suppress(httpx2.TransportError):
            return httpx2.get(f"{url}/health").is_success

    command = [sys.executable, *arguments.split()]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=process_environment) as process:
        try:
            wait_until(is_healthy, timeout_seconds=90)
            yield url
        finally:
            process.terminate()


def test_event_caused_on_one_process_reaches_a_socket_on_another(workspace, second_api_url):
    deal = workspace.create_deal()
    with connect_socket(workspace.admin, second_api_url) as socket:
        workspace.change_status(deal, "approved", role="underwriter")

        _, payload = socket.receive_until("notification:new")[-1]

    assert (payload["type"], payload["targetId"]) == ("status_change", deal["id"])
