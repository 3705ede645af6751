import pytest

from dev.smtp_sink import run_smtp_sink
from tests.support.example_requests import UPLOAD
from tests.support.polling import wait_until
from tests.support.workspaces import get_error

RECOVERY_TIMEOUT_SECONDS = 120


def request_code(company):
    email = company.admin.user["email"]
    assert company.admin.post("/auth/code/request", json={"email": email}).status_code == 200
    return email


def test_mail_queued_while_the_broker_is_down_leaves_later(deployment, company, mail_server):
    deployment.redis.kill()
    email = request_code(company)
    assert company.admin.get("/deals").status_code == 200

    deployment.redis.start()

    assert len(wait_until(lambda: mail_server.get_mail_to(email), RECOVERY_TIMEOUT_SECONDS)) == 1


def test_mail_queued_while_smtp_is_down_leaves_later(deployment, company):
    failure_count = deployment.worker.log_path.read_text().count("mail_not_delivered")
    email = request_code(company)
    wait_until(
        lambda: deployment.worker.log_path.read_text().count("mail_not_delivered") > failure_count,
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
def test_upload_while_storage_is_down_is_503_and_leaves_no_document(company):
    path = f"/deals/{company.create_deal()['id']}/documents"

    assert company.admin.post(path, **UPLOAD).status_code == 503
    assert company.admin.list_items(path) == []


def test_health_reports_a_stopped_database(deployment, company):
    deployment.postgres.kill()

    assert get_error(company.admin.get("/health")) == (503, "database_unavailable")
