from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.mail import PDF, build_email, build_multipart
from tests.support.mail_servers import run_imap_server, run_silent_server
from tests.support.polling import wait_until
from tranche.inbox import imap, polling


@pytest.fixture(scope="module")
def certificate_path(certificate):
    with certificate.private_key_and_cert_chain_pem.tempfile() as path:
        yield path


@pytest.fixture(scope="module")
def shared_imap_server(certificate_path):
    with run_imap_server(certificate_path) as server:
        yield server


@pytest.fixture
def imap_server(shared_imap_server):
    shared_imap_server.clear()
    return shared_imap_server


@pytest.fixture
def connected_server(inbox, imap_server, poll_mailboxes):
    """The workspace's IMAP server, after the first import."""
    inbox.save_mailbox(imap=imap_server.build_settings())
    poll_mailboxes()
    return imap_server


def get_last_error(inbox):
    return inbox.admin.read("/workspace/mailbox")["imap"]["lastError"]


def test_mail_comes_in_a_reply_goes_out_and_the_answer_joins_the_thread(
    inbox, connected_server, poll_mailboxes, deliver_replies, smtp_sink
):
    connected_server.append(build_email("Any offer?", files={"June.pdf": PDF}))
    poll_mailboxes()
    [thread] = inbox.list_threads()
    reply = inbox.create_reply({"threadId": thread["id"]}, "We can do $60,000.")
    deliver_replies()
    sent_id = smtp_sink.received[-1].message["Message-ID"]

    connected_server.append(build_email("He will sign.", subject="Changed", in_reply_to=sent_id))
    poll_mailboxes()

    bodies = [message["body"] for message in inbox.list_messages(reply)]
    assert bodies == ["Any offer?", "We can do $60,000.", "He will sign."]
    assert [thread["unread"] for thread in inbox.list_threads()] == [True]


def test_a_new_mailbox_imports_30_days_as_read_without_notifications(
    inbox, imap_server, poll_mailboxes, monkeypatch
):
    monkeypatch.setattr(polling, "BATCH_SIZE", 1)
    for age_in_days in (40, 20, 10):
        received_at = datetime.now(UTC) - timedelta(days=age_in_days)
        imap_server.append(build_email(subject=f"{age_in_days} days"), received_at)
    inbox.save_mailbox(imap=imap_server.build_settings())

    poll_mailboxes()

    threads = [(thread["subject"], thread["unread"]) for thread in inbox.list_threads()]
    assert threads == [("10 days", False), ("20 days", False)]
    assert inbox.admin.list_items("/notifications") == []


def test_a_repeated_poll_duplicates_nothing(inbox, connected_server, poll_mailboxes):
    connected_server.append(build_email())

    poll_mailboxes()
    poll_mailboxes()

    assert [thread["messageCount"] for thread in inbox.list_threads()] == [1]


def test_a_uidvalidity_change_duplicates_nothing_and_misses_nothing(
    inbox, certificate_path, poll_mailboxes
):
    known = build_email(subject="Known", message_id=None)
    with run_imap_server(certificate_path) as server:
        inbox.save_mailbox(imap=server.build_settings())
        server.append(known)
        poll_mailboxes()

    with run_imap_server(certificate_path, server.port) as rebuilt_server:
        rebuilt_server.append(build_email(subject="New, with the old UID"))
        rebuilt_server.append(known)
        poll_mailboxes()

    assert sorted(inbox.list_subjects()) == ["Known", "New, with the old UID"]


def test_polling_leaves_the_mail_unseen_on_the_server(connected_server, poll_mailboxes):
    connected_server.append(build_email())

    poll_mailboxes()

    with connected_server.open_inbox() as client:
        assert len(client.search("UNSEEN")) == 1


def test_messages_past_a_limit_leave_a_notice_and_block_nothing(
    inbox, connected_server, poll_mailboxes, monkeypatch
):
    monkeypatch.setattr(imap, "MAX_MESSAGE_BYTES", 20_000)
    connected_server.append(build_multipart(501))
    connected_server.append(build_email(subject="Large", files={"a.pdf": PDF * 2000}))
    connected_server.append(build_email("Readable", subject="Next"))

    poll_mailboxes()

    assert {thread["subject"]: thread["preview"] for thread in inbox.list_threads()} == {
        "Parts": polling.TOO_COMPLEX_NOTICE,
        "Large": polling.TOO_LARGE_NOTICE,
        "Next": "Readable",
    }


def test_mail_from_a_password_outage_arrives_unread_and_the_error_clears(
    inbox, connected_server, poll_mailboxes
):
    inbox.save_mailbox(imap=connected_server.build_settings(password="wrong"))
    connected_server.append(build_email())
    poll_mailboxes()
    assert get_last_error(inbox).startswith("LoginError")

    inbox.save_mailbox(imap=connected_server.build_settings())
    poll_mailboxes()

    assert get_last_error(inbox) is None
    assert [thread["unread"] for thread in inbox.list_threads()] == [True]


def test_a_stalled_imap_server_blocks_no_other_mailbox_and_no_request(
    inbox, other_inbox, imap_server, poll_mailboxes
):
    imap_server.append(build_email())
    with ThreadPoolExecutor() as executor, run_silent_server() as listener:
        inbox.save_mailbox(imap=imap_server.build_settings(port=listener.getsockname()[1]))
        executor.submit(poll_mailboxes)
        with listener.accept()[0]:
            other_inbox.save_mailbox(imap=imap_server.build_settings())

            assert wait_until(other_inbox.list_threads)
            assert inbox.create_reply(inbox.receive_email())
            assert get_last_error(inbox) is None


def test_a_server_that_never_answers_times_out(inbox, imap_server, poll_mailboxes, monkeypatch):
    monkeypatch.setattr(imap, "IMAP_TIMEOUT_SECONDS", 0.1)
    with run_silent_server() as listener:
        inbox.save_mailbox(imap=imap_server.build_settings(port=listener.getsockname()[1]))

        poll_mailboxes()

    assert get_last_error(inbox).startswith("TimeoutError")
    assert inbox.admin.read("/inbox/summary")["hasMailboxError"] is True


@pytest.mark.usefixtures("trusted_authority")
def test_a_server_with_a_valid_certificate_is_polled_over_tls(inbox, imap_server, poll_mailboxes):
    imap_server.append(build_email())
    inbox.save_mailbox(imap=imap_server.build_settings(host="mail.funder.test"))

    poll_mailboxes()

    assert len(inbox.list_threads()) == 1


@pytest.mark.usefixtures("trusted_authority")
def test_a_certificate_for_another_host_is_refused(inbox, imap_server, poll_mailboxes):
    inbox.save_mailbox(imap=imap_server.build_settings(host="other.funder.test"))

    poll_mailboxes()

    assert "Hostname mismatch" in get_last_error(inbox)


def test_a_certificate_from_an_unknown_authority_is_refused(inbox, imap_server, poll_mailboxes):
    inbox.save_mailbox(imap=imap_server.build_settings(host="mail.funder.test"))

    poll_mailboxes()

    assert "CERTIFICATE_VERIFY_FAILED" in get_last_error(inbox)


def test_a_host_that_later_resolves_to_loopback_is_refused(
    inbox, imap_server, poll_mailboxes, dns_records
):
    inbox.save_mailbox(imap=imap_server.build_settings(host="unlisted.funder.test"))
    dns_records["unlisted.funder.test"] = ["127.0.0.1"]

    poll_mailboxes()

    assert get_last_error(inbox).startswith("HostNotAllowedError")
