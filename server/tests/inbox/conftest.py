import socket
from functools import partial

import pytest
import trustme

from dev.app import create_dev_app
from tests.support.mail import InboxFixture
from tests.support.servers import run_api_server
from tests.support.workspaces import run_with_database
from tranche.inbox import hosts
from tranche.inbox.delivery import deliver_due_replies
from tranche.inbox.polling import poll_due_mailboxes

LOOPBACK_HOSTS = ["127.0.0.1", "mail.funder.test", "other.funder.test"]


@pytest.fixture(scope="package")
def mail_settings(settings):
    return settings.model_copy(update={"mailbox_allowed_hosts": LOOPBACK_HOSTS})


@pytest.fixture(scope="package")
def api_url(mail_settings):
    with run_api_server(create_dev_app(mail_settings)) as url:
        yield url


@pytest.fixture(autouse=True)
def dns_records(monkeypatch):
    """Replaces DNS, so that no test looks up a real host."""
    records = {host: ["127.0.0.1"] for host in LOOPBACK_HOSTS}

    def resolve_host(host):
        if host not in records:
            raise socket.gaierror("Name or service not known")
        return records[host]

    monkeypatch.setattr(hosts, "resolve_host", resolve_host)
    return records


@pytest.fixture
def inbox(workspace, owner_connection):
    """A workspace with a mailbox address and a known broker. Earlier tests' jobs are dropped."""
    owner_connection.execute("DELETE FROM outbox_messages WHERE is_reply")
    owner_connection.execute("UPDATE mailboxes SET next_poll_at = NULL")
    inbox = InboxFixture(workspace)
    inbox.save_mailbox()
    assert workspace.broker
    return inbox


@pytest.fixture
def other_inbox(inbox, other_workspace):
    return InboxFixture(other_workspace)


@pytest.fixture
def deliver_replies(database_url, mail_settings, smtp_sink, owner_connection):
    """Run the worker's delivery once, as if each retry delay had passed."""

    def run_delivery():
        owner_connection.execute(
            "UPDATE outbox_messages SET next_attempt_at = now() WHERE is_reply"
        )
        run_with_database(database_url, partial(deliver_due_replies, settings=mail_settings))

    return run_delivery


@pytest.fixture
def poll_mailboxes(database_url, mail_settings, owner_connection):
    """Run the worker's poll once, as if the interval had passed."""

    def run_poll():
        owner_connection.execute(
            "UPDATE mailboxes SET next_poll_at = now() WHERE next_poll_at IS NOT NULL"
        )
        run_with_database(database_url, partial(poll_due_mailboxes, settings=mail_settings))

    return run_poll


@pytest.fixture(scope="package")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(scope="package")
def certificate(certificate_authority):
    return certificate_authority.issue_cert("mail.funder.test")


@pytest.fixture
def trusted_authority(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield
