from uuid import uuid4

import pytest

from tests.support.mail import BROKER_ADDRESS, MAILBOX_ADDRESS, build_report
from tests.support.workspaces import get_error, get_json


@pytest.fixture
def send_reply(inbox, deliver_replies, smtp_sink):
    """Reply to a message, and return the stored reply and what the SMTP server received."""

    def create_and_deliver_reply(message, *args, **fields):
        reply = inbox.create_reply(message, *args, **fields)
        deliver_replies()
        return reply, smtp_sink.received[-1]

    return create_and_deliver_reply


def test_check_10_a_reply_is_outgoing_for_a_second_client_and_reaches_smtp(inbox, send_reply):
    message = inbox.receive_email()

    _, mail = send_reply(message, "We can do $60,000.", role="sales")

    reply = inbox.list_messages(message)[-1]
    assert [reply[name] for name in ("direction", "body", "deliveryStatus")] == [
        "out",
        "We can do $60,000.",
        "sent",
    ]
    assert mail.recipients == [BROKER_ADDRESS]
    assert mail.message.get_content().startswith("We can do $60,000.")


def test_a_reply_carries_the_threading_headers(inbox, send_reply):
    long_id = f"<{'x' * 90}@outlook.example>"
    message = inbox.receive_email(message_id=long_id, references="<root@a.example>")

    _, mail = send_reply(message)

    headers = {name: " ".join(value.split()) for name, value in mail.message.raw_items()}
    assert headers["In-Reply-To"] == long_id
    assert headers["References"] == f"<root@a.example> {long_id}"
    assert headers["Subject"] == "Re: Marlowe Street Bakery"


def test_a_reply_quotes_the_answered_message_only(inbox, send_reply):
    text = "Can we close?\n\nOn Jan 2, Dana wrote:\n> Approved"
    message = inbox.receive_email(text, date="Thu, 4 Jan 2024 14:05:00 +0000")

    _, mail = send_reply(message, "Yes, José.")

    assert mail.message.get_content().splitlines() == [
        "Yes, José.",
        "",
        "On Thu, Jan 4, 2024 at 9:05 AM, Priya Nair <priya@summit.example> wrote:",
        "> Can we close?",
    ]


def test_a_reply_goes_to_reply_to_and_copies_all_but_the_mailbox(inbox, send_reply):
    message = inbox.receive_email(
        reply_to="desk@summit.example",
        to=f"{MAILBOX_ADDRESS.upper()}, tom@summit.example",
        cc="Tom@summit.example, lena@summit.example",
    )
    preview = inbox.get_thread(message)["reply"]

    _, mail = send_reply(message)

    assert mail.recipients == ["desk@summit.example", "Tom@summit.example", "lena@summit.example"]
    assert [*preview["to"], *preview["cc"]] == mail.recipients


def test_a_reply_can_answer_an_earlier_message(inbox):
    first = inbox.receive_email(message_id="<first@a.example>")
    inbox.receive_email(sender="tom@atlas.example", in_reply_to="<first@a.example>")

    assert inbox.create_reply(first, inReplyToId=first["id"])["to"] == [BROKER_ADDRESS]


def test_a_reply_cannot_answer_a_message_of_another_thread(inbox):
    body = {"body": "Hi", "inReplyToId": inbox.receive_email()["id"]}

    response = inbox.admin.post(
        f"/inbox/threads/{inbox.receive_email()['threadId']}/replies", json=body
    )

    assert get_error(response) == (422, "unknown_message")


def test_a_reply_to_a_message_without_a_sender_is_refused(inbox):
    path = f"/inbox/threads/{inbox.receive_email(sender=None)['threadId']}/replies"

    assert get_error(inbox.admin.post(path, json={"body": "Hi"})) == (422, "no_recipient")


@pytest.mark.parametrize("body", [" \n", "x" * 50_001], ids=["blank", "too long"])
def test_a_blank_or_overlong_reply_is_refused(inbox, body):
    path = f"/inbox/threads/{inbox.receive_email()['threadId']}/replies"

    assert inbox.admin.post(path, json={"body": body}).status_code == 422


def test_without_its_own_smtp_server_the_mailbox_is_reply_to(inbox, send_reply):
    _, mail = send_reply(inbox.receive_email())

    assert mail.message["From"].addresses[0].addr_spec == "no-reply@tranche.example"
    assert mail.message["Reply-To"] == MAILBOX_ADDRESS


def test_a_users_text_never_becomes_a_header(inbox, send_reply):
    text = "Bcc: other@a.example\n\n.\nSubject: Changed"

    _, mail = send_reply(inbox.receive_email(), text)

    assert (mail.recipients, mail.message["Bcc"]) == ([BROKER_ADDRESS], None)
    assert mail.message.get_content().splitlines()[:4] == text.splitlines()


def test_a_line_break_encoded_in_the_subject_adds_no_header(inbox, send_reply):
    subject = "=?utf-8?q?=3D=3Futf-8=3Fq=3F=3D0ABcc=3A_a=3F=3D=0ABcc:_b?="
    raw = f"From: {BROKER_ADDRESS}\nSubject: {subject}\n\nText".encode()

    _, mail = send_reply(get_json(inbox.post_raw(raw), 201))

    assert mail.message["Bcc"] is None


def test_a_reply_reaches_an_internationalized_address(inbox, send_reply):
    message = get_json(inbox.post_raw("From: zoë@büro.example\n\nHallo".encode()), 201)

    assert send_reply(message)[1].recipients == ["zoë@büro.example"]


def test_a_retry_after_a_timeout_sends_one_email(inbox, deliver_replies, smtp_sink):
    address = f"broker@{inbox.workspace.domain}"
    path = f"/inbox/threads/{inbox.receive_email(sender=address)['threadId']}/replies"
    body = {"id": str(uuid4()), "body": "Approved"}

    for expected_status in (201, 200):
        get_json(inbox.admin.post(path, json=body), expected_status)
        deliver_replies()

    assert len(smtp_sink.get_mail_to(address)) == 1


def test_a_copy_of_a_reply_that_returns_to_the_mailbox_is_a_duplicate(inbox, send_reply):
    reply, mail = send_reply(inbox.receive_email())

    assert get_json(inbox.post_raw(mail.message), 200)["id"] == reply["id"]


def test_a_bounce_fails_its_reply_and_the_thread_needs_a_reply_again(inbox, send_reply):
    reply, mail = send_reply(inbox.receive_email())

    inbox.post_raw(build_report("failed", mail.message["Message-ID"]))

    thread = inbox.get_thread(reply)
    assert inbox.reload_message(reply)["deliveryStatus"] == "failed"
    assert [thread[name] for name in ("unread", "needsReply", "hasFailedReply")] == [True] * 3


def test_a_delay_warning_leaves_its_reply_sent(inbox, send_reply):
    reply, mail = send_reply(inbox.receive_email())

    inbox.post_raw(build_report("delayed", mail.message["Message-ID"]))

    assert inbox.reload_message(reply)["deliveryStatus"] == "sent"


def test_a_failed_reply_is_sent_again_once_to_those_it_missed(
    inbox, send_reply, deliver_replies, smtp_sink
):
    reply, mail = send_reply(inbox.receive_email(cc="tom@summit.example"))
    inbox.post_raw(build_report("failed", mail.message["Message-ID"], "tom@summit.example"))
    mail_count = len(smtp_sink.received)

    for _ in range(2):
        get_json(inbox.admin.post(f"/inbox/messages/{reply['id']}/resend"))
        deliver_replies()

    assert [mail.recipients for mail in smtp_sink.received[mail_count:]] == [["tom@summit.example"]]
    assert inbox.reload_message(reply)["deliveryStatus"] == "sent"
