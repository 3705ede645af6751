import ssl
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from aiosmtpd.smtp import AuthResult

from dev.environment import SERVER_DIRECTORY
from dev.smtp_sink import run_smtp_sink
from tests.support.mail import BROKER_ADDRESS, MAILBOX_ADDRESS
from tests.support.mail_servers import run_silent_server
from tests.support.polling import find_free_port, wait_until

RUN_DELIVERY_TASK = "from tranche.worker import deliver_replies; deliver_replies()"


@pytest.fixture
def own_port(inbox):
    """The port of the workspace's own SMTP server, on which nothing listens yet."""
    port = find_free_port()
    inbox.save_mailbox(smtp={"host": "127.0.0.1", "port": port})
    return port


def get_delivery(inbox, reply):
    message = inbox.reload_message(reply)
    return message["deliveryStatus"], message["deliveryError"]


def test_replies_queued_while_smtp_is_down_leave_later(inbox, own_port, deliver_replies):
    message = inbox.receive_email()
    first, second = inbox.create_reply(message, "First"), inbox.create_reply(message, "Second")
    deliver_replies()
    assert get_delivery(inbox, first) == ("sending", "server_unavailable")

    with run_smtp_sink(own_port) as sink:
        deliver_replies()

    assert [mail.message.get_content().split()[0] for mail in sink.received] == ["First", "Second"]
    assert [get_delivery(inbox, reply) for reply in (first, second)] == [("sent", None)] * 2


@pytest.mark.usefixtures("own_port")
def test_the_retry_delay_doubles(inbox, deliver_replies, owner_connection):
    reply = inbox.create_reply(inbox.receive_email())
    for _ in range(3):
        started_at = owner_connection.execute("SELECT now()").fetchone()[0]
        deliver_replies()

    query = "SELECT next_attempt_at FROM outbox_messages WHERE id = %s"
    [next_attempt_at] = owner_connection.execute(query, [reply["id"]]).fetchone()
    assert next_attempt_at - started_at >= timedelta(seconds=20)


@pytest.mark.usefixtures("own_port")
def test_a_reply_that_is_undeliverable_until_it_expires_fails(
    inbox, deliver_replies, deliver_mail, owner_connection
):
    reply = inbox.create_reply(inbox.receive_email())
    owner_connection.execute("UPDATE outbox_messages SET expires_at = now() WHERE is_reply")

    deliver_mail()
    deliver_replies()

    assert get_delivery(inbox, reply) == ("failed", "server_unavailable")


def test_a_permanent_refusal_fails_the_reply_at_once(inbox, own_port, deliver_replies):
    reply = inbox.create_reply(inbox.receive_email())

    with run_smtp_sink(own_port) as sink:
        sink.refusals[BROKER_ADDRESS] = "550 No such user"
        deliver_replies()

    assert get_delivery(inbox, reply) == ("failed", "refused")


def test_only_a_deferred_recipient_is_retried(inbox, own_port, deliver_replies):
    inbox.create_reply(inbox.receive_email(cc="tom@summit.example"))

    with run_smtp_sink(own_port) as sink:
        sink.refusals["tom@summit.example"] = "450 Try again later"
        deliver_replies()
        sink.refusals.clear()
        deliver_replies()

    assert [mail.recipients for mail in sink.received] == [[BROKER_ADDRESS], ["tom@summit.example"]]


@pytest.mark.usefixtures("trusted_authority")
@pytest.mark.parametrize(
    ("host", "expected_senders"),
    [("mail.funder.test", [MAILBOX_ADDRESS]), ("other.funder.test", [])],
)
def test_the_workspaces_server_needs_a_certificate_for_its_host(
    inbox, certificate, deliver_replies, host, expected_senders
):
    port = find_free_port()
    inbox.save_mailbox(smtp={"host": host, "port": port, "username": "deals", "password": "secret"})
    inbox.create_reply(inbox.receive_email())
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"deals", b"secret"))

    options = {"tls_context": context, "auth_required": True, "authenticator": authenticate}
    with run_smtp_sink(port, **options) as sink:
        deliver_replies()

    senders = [mail.message["From"].addresses[0].addr_spec for mail in sink.received]
    assert senders == expected_senders


@pytest.mark.usefixtures("own_port")
def test_the_admin_can_read_the_last_smtp_error(inbox, deliver_replies):
    inbox.create_reply(inbox.receive_email())

    deliver_replies()

    assert "ConnectionRefusedError" in inbox.admin.read("/workspace/mailbox")["smtp"]["lastError"]


def test_a_stalled_smtp_server_delays_no_sign_in_code_and_no_other_workspace(
    inbox, other_inbox, deliver_replies, deliver_mail, smtp_sink
):
    address = inbox.admin.user["email"]
    with ThreadPoolExecutor() as executor, run_silent_server() as listener:
        inbox.save_mailbox(smtp={"host": "127.0.0.1", "port": listener.getsockname()[1]})
        stalled_reply = inbox.create_reply(inbox.receive_email())
        executor.submit(deliver_replies)
        with listener.accept()[0]:
            other_reply = other_inbox.create_reply(other_inbox.receive_email())
            inbox.admin.post("/auth/code/request", json={"email": address})
            deliver_mail()

            wait_until(lambda: get_delivery(other_inbox, other_reply) == ("sent", None))
            assert smtp_sink.get_mail_to(address)
            assert get_delivery(inbox, stalled_reply) == ("sending", None)


def test_a_worker_killed_before_delivery_loses_nothing(inbox, process_environment, deliver_replies):
    environment = {**process_environment, "MAILBOX_ALLOWED_HOSTS": "127.0.0.1"}
    with run_silent_server() as listener:
        inbox.save_mailbox(smtp={"host": "127.0.0.1", "port": listener.getsockname()[1]})
        reply = inbox.create_reply(inbox.receive_email())
        command = [sys.executable, "-c", RUN_DELIVERY_TASK]
        with (
            subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as worker,
            listener.accept()[0],
        ):
            worker.kill()
    inbox.save_mailbox()

    def is_sent_by_next_worker():
        deliver_replies()
        return get_delivery(inbox, reply) == ("sent", None)

    assert wait_until(is_sent_by_next_worker)
