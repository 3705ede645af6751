"""Builds emails, and drives a workspace's inbox through the API."""

from datetime import UTC, datetime
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, make_msgid

from tests.support.workspaces import get_json

BROKER_ADDRESS = "priya@summit.example"
MAILBOX_ADDRESS = "deals@funder.example"
PDF = b"%PDF-1.4\n\x00\xff statement"


def build_email(text="Statements attached.", *, html=None, files=None, **headers):
    """A header's name is its keyword with hyphens: in_reply_to sets In-Reply-To. None omits it."""
    defaults = {
        "sender": f"Priya Nair <{BROKER_ADDRESS}>",
        "to": MAILBOX_ADDRESS,
        "subject": "Marlowe Street Bakery",
        "date": format_datetime(datetime.now(UTC)),
        "message_id": make_msgid(domain="summit.example"),
    }
    message = EmailMessage(policy=SMTP.clone(max_line_length=998))
    for name, value in (defaults | headers).items():
        if value is not None:
            message["From" if name == "sender" else name.replace("_", "-")] = value
    if text is not None:
        message.set_content(text)
    if html is not None:
        set_html = message.set_content if text is None else message.add_alternative
        set_html(html, subtype="html")
    for name, content in (files or {}).items():
        message.add_attachment(content, "application", "pdf", filename=name)
    return message


def build_report(action, original_id, recipient=BROKER_ADDRESS):
    """Return an RFC 3464 delivery report about the message original_id."""
    return f"""From: Mail Delivery System <MAILER-DAEMON@mx.example>
Subject: Delivery report
Content-Type: multipart/report; report-type=delivery-status; boundary=b

--b

Your message was not delivered.
--b
Content-Type: message/delivery-status

Reporting-MTA: dns; mx.example

Final-Recipient: rfc822; {recipient}
Action: {action}

--b
Content-Type: message/rfc822

Message-ID: {original_id}

Original text
--b--
""".encode()


def build_multipart(part_count):
    return b"Subject: Parts\nContent-Type: multipart/mixed; boundary=b\n\n" + (
        b"--b\n\nText\n" * part_count
    )


def build_nested(depth):
    levels = (f"Content-Type: multipart/mixed; boundary=b{n}x\n\n--b{n}x\n" for n in range(depth))
    return "".join(levels).encode() + b"\nText"


class InboxFixture:
    def __init__(self, workspace):
        self.workspace = workspace
        self.admin = workspace.admin

    def save_mailbox(self, **servers):
        body = {"address": MAILBOX_ADDRESS, **servers}
        return get_json(self.admin.put("/workspace/mailbox", json=body))

    def post_raw(self, raw):
        headers = {"Content-Type": "message/rfc822"}
        return self.admin.post("/inbox/messages", content=bytes(raw), headers=headers)

    def receive_email(self, *args, **fields):
        return get_json(self.post_raw(build_email(*args, **fields)), 201)

    def create_reply(self, message, body="Received, thanks.", role="admin", **fields):
        path = f"/inbox/threads/{message['threadId']}/replies"
        return self.workspace.get_client(role).create(path, body=body, **fields)

    def get_thread(self, message):
        return self.admin.read(f"/inbox/threads/{message['threadId']}")

    def update_thread(self, message, **body):
        return self.admin.update(f"/inbox/threads/{message['threadId']}", **body)

    def list_threads(self, **params):
        return self.admin.list_items("/inbox/threads", **params)

    def list_subjects(self, **params):
        return [thread["subject"] for thread in self.list_threads(**params)]

    def list_messages(self, message):
        return self.admin.list_items(f"/inbox/threads/{message['threadId']}/messages")

    def reload_message(self, message):
        return next(item for item in self.list_messages(message) if item["id"] == message["id"])
