"""Parses a raw email into the values that the inbox stores. It does no I/O."""

import hashlib
import json
import re
from dataclasses import dataclass, replace
from datetime import datetime

from tranche.inbox.models import MessageKind
from tranche.inbox.parsing import html_body, reports
from tranche.inbox.parsing.headers import (
    Contact,
    decode_header_text,
    parse_contacts,
    parse_date,
    parse_message_ids,
    parse_sender,
)
from tranche.inbox.parsing.mime import MimePart, parse_mime
from tranche.inbox.parsing.parts import ParsedAttachment, extract_attachments, extract_body
from tranche.inbox.parsing.quotations import SplitText, split_quoted_history

FORWARD_SUBJECT = re.compile(r"(\[\w+\] ?)?fwd?:", re.I)
MAX_HEADER_SECTION_BYTES = 256 * 1024
MAX_REFERENCE_COUNT = 50


@dataclass(frozen=True)
class ParsedMessage:
    internet_message_id: str | None
    reference_ids: list[str]
    """Oldest first. For a bounce, the last is the message that bounced."""
    subject: str
    sender: Contact
    to_addresses: list[str]
    cc_addresses: list[str]
    reply_to_addresses: list[str]
    date: datetime | None
    kind: MessageKind
    failed_addresses: list[str]
    """The recipients that a bounce names, in lower case."""
    body: str
    new_text: str
    quoted_text: str | None
    html: str | None
    attachments: list[ParsedAttachment]

    def compute_content_hash(self) -> bytes:
        """Hash what the sender wrote, and not the trace headers that differ between copies."""
        identity = self.internet_message_id or str(self.date)
        files = [(file.name, hashlib.sha256(file.content).hexdigest()) for file in self.attachments]
        content = [identity, self.sender.address, self.subject, self.body, self.html, files]
        return hashlib.sha256(json.dumps(content).encode()).digest()


def list_addresses(message: MimePart, header: str) -> list[str]:
    return [contact.address for contact in parse_contacts(message.get_all(header, []))]


def limit_references(reference_ids: list[str]) -> list[str]:
    """Keep the first id and the latest ones, as RFC 5537 advises for a long conversation."""
    unique_ids = list(reversed(dict.fromkeys(reversed(reference_ids))))
    return unique_ids[:1] + unique_ids[1:][1 - MAX_REFERENCE_COUNT :]


def read_headers(message: MimePart) -> ParsedMessage:
    references = f"{message.get('references', '')} {message.get('in-reply-to', '')}".strip()
    return ParsedMessage(
        internet_message_id=next(iter(parse_message_ids(message.get("message-id", ""))), None),
        reference_ids=limit_references(parse_message_ids(references)),
        subject=decode_header_text(message.get("subject", "")),
        sender=parse_sender(message.get("from") or message.get("sender", "")),
        to_addresses=list_addresses(message, "to"),
        cc_addresses=list_addresses(message, "cc"),
        reply_to_addresses=list_addresses(message, "reply-to"),
        date=parse_date(message.get("date", "")),
        kind=MessageKind.REGULAR,
        failed_addresses=[],
        body="",
        new_text="",
        quoted_text=None,
        html=None,
        attachments=[],
    )


def split_text(text: str, is_forward: bool) -> SplitText:
    """A forward's quotation is its content, so it stays visible."""
    return SplitText(text, None) if is_forward else split_quoted_history(text)


def build_display(html: str, text: str, is_forward: bool) -> tuple[SplitText, str | None]:
    """Return the text to display, and the sanitized HTML of its new part if that has formatting."""
    root = html_body.parse_html(html) if html else None
    if root is None:
        return split_text(text, is_forward), None
    html_text = html_body.convert_tree_to_text(root)
    split = split_text(html_text, is_forward)
    is_cut = split.quoted_text is None or html_body.keep_leading_text(root, split.new_text)
    formatted_html = html_body.sanitize_tree(root) if is_cut else None
    # Some plain alternatives only say "View this email in a browser".
    is_text_stub = html_body.count_letters(text) * 2 < html_body.count_letters(html_text)
    if formatted_html or is_text_stub:
        return (split if html_text else split_text(text, is_forward)), formatted_html
    return split_text(text, is_forward), None


def parse_message(raw: bytes) -> ParsedMessage:
    """Raise MessageLimitError for a message with too many parts or levels."""
    message = parse_mime(raw)
    parsed = read_headers(message)
    report_kind = reports.classify_delivery_report(message, parsed.subject)
    is_auto_reply = reports.is_auto_reply(message, parsed.subject)
    reported_ids = reports.find_reported_message_ids(message) if report_kind else []
    attachments = extract_attachments(message, is_report=report_kind is not None)
    body = extract_body(message)
    text = body.get_text()
    is_forward = FORWARD_SUBJECT.match(parsed.subject) is not None
    split, html = build_display(body.html, text, is_forward)
    return replace(
        parsed,
        reference_ids=limit_references(parsed.reference_ids + reported_ids),
        kind=report_kind or (MessageKind.AUTO_REPLY if is_auto_reply else MessageKind.REGULAR),
        failed_addresses=reports.find_failed_addresses(message) if report_kind else [],
        body=text,
        new_text=split.new_text,
        quoted_text=split.quoted_text,
        html=html,
        attachments=attachments,
    )


def build_placeholder(raw: bytes, notice: str, *, attach_original: bool) -> ParsedMessage:
    """Stand in for a message whose content cannot be read, so that staff know that it came."""
    headers = read_headers(parse_mime(raw[:MAX_HEADER_SECTION_BYTES], headers_only=True))
    original = ParsedAttachment("Original message.eml", "message/rfc822", raw, is_inline=False)
    attachments = [original] if attach_original else []
    return replace(headers, body=notice, new_text=notice, attachments=attachments)
