import json
import re

from tests.support.example_requests import ingest_broker_email
from tests.support.polling import wait_until
from tests.support.workspaces import PASSWORD


def test_request_is_logged_as_json_under_the_id_of_its_response(deployment, deployed_workspace):
    request_id = deployed_workspace.admin.get("/deals").headers["X-Request-ID"]

    [line] = wait_until(
        lambda: [
            line for line in deployment.api.log_path.read_text().splitlines() if request_id in line
        ]
    )

    assert json.loads(line).items() >= {"method": "GET", "path": "/deals", "status": 200}.items()


def test_failed_task_is_logged_without_its_exception_message(deployment):
    failure_count = deployment.worker.count_log_matches("task_failed")

    deployment.postgres.kill()

    wait_until(lambda: deployment.worker.count_log_matches("task_failed") > failure_count, 120)
    assert deployment.worker.count_log_matches("Connect call failed") == 0


def test_logs_hold_no_secret_and_no_content(deployment, deployed_workspace, mail_server):
    client, email = deployed_workspace.admin, deployed_workspace.admin.user["email"]
    client.post("/auth/code/request", json={"email": email})
    code = wait_until(lambda: mail_server.get_mail_to(email), 120)[0].find_code()
    client.post("/auth/code/verify", json={"email": email, "code": code})
    client.get("/deals", params={"search": "confidential"})
    replies_path = f"/inbox/threads/{ingest_broker_email(deployed_workspace)['threadId']}/replies"
    client.create(replies_path, body="confidential")
    deployment.postgres.kill()
    client.post(replies_path, json={"body": "confidential"})

    logs = deployment.api.log_path.read_text() + deployment.worker.log_path.read_text()

    secrets = [PASSWORD, client.session["accessToken"], client.session["refreshToken"]]
    assert [text for text in [*secrets, "confidential", email] if text in logs] == []
    assert re.search(rf"(?<![\w.]){code}(?!\w)", logs) is None
