from contextlib import contextmanager

import psycopg
import pytest
from redis import Redis

from dev.smtp_sink import run_smtp_sink
from tests.faults.processes import WORKER_CONCURRENCY
from tests.support.example_requests import UPLOAD
from tests.support.polling import wait_until
from tests.support.workspaces import get_error
from tranche.core.outbox import DELIVER_MAIL_TASK
from tranche.core.task_queue import create_task_queue, enqueue_task

RECOVERY_TIMEOUT_SECONDS = 120


def request_code(deployed_workspace):
    email = deployed_workspace.admin.user["email"]
    assert (
        deployed_workspace.admin.post("/auth/code/request", json={"email": email}).status_code
        == 200
    )
    return email


def send_tasks_to_worker(deployment, task_count):
    """Return when the worker has received the tasks, whether or not it has started them."""
    task_queue = create_task_queue(deployment.broker_url)
    for _ in range(task_count):
        enqueue_task(task_queue, DELIVER_MAIL_TASK)
    with Redis.from_url(deployment.broker_url) as broker:
        queue_name = task_queue.conf.task_default_queue
        wait_until(lambda: broker.llen(queue_name) == 0, RECOVERY_TIMEOUT_SECONDS)


@contextmanager
def hold_unacknowledged_tasks(deployment):
    """Block every process of the worker, so that its prefetched tasks stay unacknowledged."""
    send_tasks_to_worker(deployment, 1)
    with psycopg.connect(deployment.database_url) as connection:
        connection.execute("LOCK TABLE outbox_messages")
        send_tasks_to_worker(deployment, WORKER_CONCURRENCY + 1)
        yield


def test_mail_queued_while_the_broker_is_down_leaves_later(
    deployment, deployed_workspace, mail_server
):
    disconnect_count = deployment.worker.count_log_matches("Connection to broker lost")
    with hold_unacknowledged_tasks(deployment):
        deployment.redis.kill()
        wait_until(
            lambda: (
                deployment.worker.count_log_matches("Connection to broker lost") > disconnect_count
            )
        )
    email = request_code(deployed_workspace)

    deployment.redis.start()

    assert len(wait_until(lambda: mail_server.get_mail_to(email), RECOVERY_TIMEOUT_SECONDS)) == 1


def test_reads_succeed_while_the_broker_is_down(deployment, deployed_workspace):
    deployment.redis.kill()

    assert deployed_workspace.admin.get("/deals").status_code == 200


def test_mail_queued_while_smtp_is_down_leaves_later(deployment, deployed_workspace):
    failure_count = deployment.worker.count_log_matches("mail_not_delivered")
    email = request_code(deployed_workspace)
    wait_until(
        lambda: deployment.worker.count_log_matches("mail_not_delivered") > failure_count,
        RECOVERY_TIMEOUT_SECONDS,
    )

    with run_smtp_sink(deployment.smtp_port) as sink:
        assert len(wait_until(lambda: sink.get_mail_to(email), RECOVERY_TIMEOUT_SECONDS)) == 1


@pytest.fixture
def broken_storage(deployment):
    """Puts a file in place of the storage directory."""
    moved_directory = deployment.storage_directory.rename(
        deployment.storage_directory.with_name("moved")
    )
    deployment.storage_directory.touch()
    yield
    deployment.storage_directory.unlink()
    moved_directory.rename(deployment.storage_directory)


@pytest.mark.usefixtures("broken_storage")
def test_upload_while_storage_is_down_is_503_and_leaves_no_document(deployed_workspace):
    path = f"/deals/{deployed_workspace.create_deal()['id']}/documents"

    assert deployed_workspace.admin.post(path, **UPLOAD).status_code == 503
    assert deployed_workspace.admin.list_items(path) == []


def test_health_reports_a_stopped_database(deployment, deployed_workspace):
    deployment.postgres.kill()

    assert get_error(deployed_workspace.admin.get("/health")) == (503, "database_unavailable")
