"""Addresses, quotes and encodes a reply. It does no I/O."""

import re
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage as MimeMessage
from email.policy import SMTP
from email.utils import format_datetime
from zoneinfo import ZoneInfo

from tranche.core.smtp import select_mail_policy
from tranche.inbox.models import Direction, EmailMessage

REPLY_PREFIX = re.compile(r"re:", re.I)
MAX_CC_COUNT = 50
MAX_QUOTED_LENGTH = 100_000
# At the default of 78, the standard library would encode a long Message-ID and break threading.
HEADER_LINE_LENGTH = 998


@dataclass(frozen=True)
class Recipients:
    to: list[str]
    cc: list[str]


def is_sendable(address: str) -> bool:
    """A header would decode an RFC 2047 word in the address into another address."""
    return "@" in address and "=?" not in address


def resolve_recipients(answered: EmailMessage, own_addresses: set[str]) -> Recipients:
    """Reply to all but `own_addresses`. A follow-up to our own message keeps its recipients."""
    if answered.direction is Direction.OUT:
        return Recipients(answered.to_addresses, answered.cc_addresses)
    seen = {address.lower() for address in own_addresses}

    def take_new_addresses(addresses: list[str]) -> list[str]:
        new = {item.lower(): item for item in addresses if item.lower() not in seen}
        seen.update(new)
        return list(filter(is_sendable, new.values()))[:MAX_CC_COUNT]

    to = take_new_addresses(answered.reply_to_addresses)
    to = to or take_new_addresses([answered.from_address])
    others = take_new_addresses([*answered.to_addresses, *answered.cc_addresses])
    return Recipients(to, others) if to else Recipients(others, [])


def quote_message(answered: EmailMessage, time_zone: ZoneInfo) -> str:
    sent_at = answered.sent_at.astimezone(time_zone)
    when = f"{sent_at:%a, %b} {sent_at.day}, {sent_at.year} at {sent_at.hour % 12 or 12}"
    sender = f"{answered.from_name} <{answered.from_address}>".lstrip()
    lines = answered.new_text[:MAX_QUOTED_LENGTH].split("\n")
    quotation = "\n".join(f"> {line}".rstrip() for line in lines)
    return f"On {when}:{sent_at:%M %p}, {sender} wrote:\n{quotation}"


def build_reply_subject(subject: str) -> str:
    return subject if REPLY_PREFIX.match(subject) else f"Re: {subject}".strip()


def escape_encoded_words(text: str) -> str:
    """The standard library decodes RFC 2047 words in a header's value, line breaks included."""
    return " ".join(text.replace("=?", "= ?").split())


def build_reply_text(reply: EmailMessage) -> str:
    return f"{reply.body}\n\n{reply.quoted_text}\n"


def encode_reply(reply: EmailMessage) -> bytes:
    """Leave out From and Reply-To, which depend on the SMTP server; see `encode_sender`."""
    policy = select_mail_policy(*reply.to_addresses, *reply.cc_addresses)
    message = MimeMessage(policy=SMTP)
    message["To"] = ", ".join(reply.to_addresses)
    if reply.cc_addresses:
        message["Cc"] = ", ".join(reply.cc_addresses)
    message["Subject"] = escape_encoded_words(reply.subject)
    message["Date"] = format_datetime(reply.sent_at)
    message["Message-ID"] = reply.internet_message_id
    if reference_ids := [id_ for id_ in reply.reference_ids if "=?" not in id_]:
        message["In-Reply-To"] = reference_ids[-1]
        message["References"] = " ".join(reference_ids)
    message.set_content(build_reply_text(reply), cte="quoted-printable")
    return message.as_bytes(policy=policy.clone(max_line_length=HEADER_LINE_LENGTH))


def encode_sender(display_name: str, address: str, reply_to: str | None) -> bytes:
    """Return the header lines that go before the result of `encode_reply`."""
    headers = MimeMessage(policy=select_mail_policy(address, reply_to or ""))
    username, _, domain = address.rpartition("@")
    headers["From"] = Address(escape_encoded_words(display_name), username, domain)
    if reply_to:
        headers["Reply-To"] = reply_to
    return headers.as_bytes().removesuffix(b"\r\n")
