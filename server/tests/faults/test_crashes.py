"""Kills a process during a stream of writes, whose client retries as the app's user would."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from decimal import Decimal
from uuid import uuid4

import httpx2
import pytest

from tests.support.example_requests import ingest_broker_email
from tests.support.funding import FundingFixture
from tests.support.polling import wait_until

WRITE_COUNT = 40
RECOVERY_TIMEOUT_SECONDS = 180


def send_until_acknowledged(client, method, path, body):
    def send_request():
        with suppress(httpx2.TransportError):
            response = client.request(method, path, json=body)
            assert response.status_code in (200, 201, 503), response.text
            return response.is_success

    wait_until(send_request, RECOVERY_TIMEOUT_SECONDS)


@pytest.mark.parametrize("process_name", ["api", "worker", "postgres"])
def test_every_acknowledged_write_is_stored_once(
    deployment, deployed_workspace, mail_server, process_name
):
    client = deployed_workspace.admin
    funding = FundingFixture(deployed_workspace)
    thread_path = f"/inbox/threads/{ingest_broker_email(deployed_workspace)['threadId']}"
    texts = [f"Text {index} of {deployed_workspace.domain}" for index in range(WRITE_COUNT)]
    writes = [
        write
        for index, text in enumerate(texts)
        for write in (
            ("POST", f"/deals/{funding.id}/comments", {"id": str(uuid4()), "body": text}),
            ("POST", f"{thread_path}/replies", {"id": str(uuid4()), "body": text}),
            ("PATCH", funding.get_payment_path(index), {"status": "cleared"}),
        )
    ]

    with ThreadPoolExecutor(6) as pool:
        futures = [pool.submit(send_until_acknowledged, client, *write) for write in writes]
        futures[len(futures) // 3].result()
        process = getattr(deployment, process_name)
        process.kill()
        process.start()
    for future in futures:
        future.result()

    def list_replies():
        messages = client.list_items(f"{thread_path}/messages", limit=100)
        return [message for message in messages if message["direction"] == "out"]

    wait_until(
        lambda: {reply["deliveryStatus"] for reply in list_replies()} == {"sent"},
        RECOVERY_TIMEOUT_SECONDS,
    )
    activity = client.list_items(f"/deals/{funding.id}/activity", limit=100)
    assert sorted(item["body"] for item in activity if item["type"] == "comment") == sorted(texts)
    assert sorted(reply["body"].splitlines()[0] for reply in list_replies()) == sorted(texts)
    assert Decimal(funding.read()["balance"]) == 70_000 - WRITE_COUNT * 560
    # A crash between the SMTP acceptance and the commit repeats a mail, under the same Message-ID.
    delivered = [mail.message for mail in mail_server.received]
    message_ids = {
        item["Message-ID"] for item in delivered if deployed_workspace.domain in item.as_string()
    }
    assert len(message_ids) == WRITE_COUNT
