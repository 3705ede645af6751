"""Writes MIME messages as a broker's mail program would."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from email.headerregistry import Address
from email.message import EmailMessage as MimeMessage
from email.policy import SMTP
from email.utils import format_datetime, make_msgid
from zoneinfo import ZoneInfo

from tranche.inbox.composition import build_reply_subject, quote_message
from tranche.inbox.models import EmailMessage

BROKER_TIME_ZONE = ZoneInfo("America/New_York")


@dataclass(frozen=True)
class BrokerMail:
    text: str
    html: str | None = None
    pdfs: Mapping[str, bytes] = field(default_factory=dict)
    cc: Sequence[str] = ()
    headers: Mapping[str, str] = field(default_factory=dict)
    sender: Address | None = None
    """Replaces the conversation's broker."""


def encode_mail(
    mail: BrokerMail,
    sender: Address,
    recipient: str,
    subject: str,
    sent_at: datetime,
    answered: EmailMessage | None,
) -> bytes:
    message = MimeMessage(policy=SMTP.clone(max_line_length=998))
    message["From"] = mail.sender or sender
    message["To"] = recipient
    if mail.cc:
        message["Cc"] = ", ".join(mail.cc)
    message["Subject"] = build_reply_subject(subject) if answered else subject
    message["Date"] = format_datetime(sent_at)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    for name, value in mail.headers.items():
        message[name] = value
    text = mail.text
    if answered and answered.internet_message_id:
        message["In-Reply-To"] = answered.internet_message_id
        message["References"] = " ".join([*answered.reference_ids, answered.internet_message_id])
        text += f"\n\n{quote_message(answered, BROKER_TIME_ZONE)}"
    message.set_content(text)
    if mail.html:
        message.add_alternative(mail.html, subtype="html")
    for name, content in mail.pdfs.items():
        message.add_attachment(content, maintype="application", subtype="pdf", filename=name)
    return message.as_bytes()
