"""Incoming mail that carries the Message-ID of one of the workspace's own replies."""

import pytest

from tests.support.mail import BROKER_ADDRESS, build_email, build_report
from tests.support.workspaces import get_json


@pytest.fixture
def reply(inbox):
    return inbox.create_reply(inbox.receive_email(), "Approved")


@pytest.fixture
def sent_message(reply, deliver_replies, smtp_sink):
    deliver_replies()
    return smtp_sink.get_mail_to(BROKER_ADDRESS)[-1].message


def test_a_copy_with_a_mailing_lists_footer_is_a_duplicate(inbox, reply, sent_message):
    text = f"{sent_message.get_content()}\n-- \nUnsubscribe at lists.example"
    copy = build_email(text, message_id=sent_message["Message-ID"])

    assert get_json(inbox.post_raw(copy), 200)["id"] == reply["id"]


@pytest.mark.parametrize("text", ["We accept.", "We accept.\n\n> Approved", "Approved, but when?"])
def test_other_content_is_stored(inbox, sent_message, text):
    assert inbox.receive_email(text, message_id=sent_message["Message-ID"])["body"] == text


def test_a_bounce_fails_the_reply_and_not_older_mail_with_its_id(inbox, reply, sent_message):
    message_id = sent_message["Message-ID"]
    inbox.receive_email("Unrelated", message_id=message_id, date="Mon, 1 Jan 2001 00:00:00 +0000")

    inbox.post_raw(build_report("failed", message_id))

    assert inbox.reload_message(reply)["deliveryStatus"] == "failed"
