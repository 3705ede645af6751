"""Recognizes bounces and automatic replies."""

import re

from flufl.bounce import scan_message

from tranche.inbox.models import MessageKind
from tranche.inbox.parsing.charsets import decode_text
from tranche.inbox.parsing.headers import parse_message_ids
from tranche.inbox.parsing.mime import MimePart

DAEMON_SENDER = re.compile(r"mailer[-_ ]?daemon|mail delivery (sub)?system", re.I)
POSTMASTER_SENDER = re.compile(r"post_?master@|<>", re.I)
FAILURE_SUBJECT = re.compile(
    r"undeliver|returned mail|failure notice|delivery (has )?fail|\(failure\)", re.I
)
DELAY_SUBJECT = re.compile(r"delay|^warning\b", re.I)
AUTO_REPLY_SUBJECT = re.compile(
    r"(auto(matic|mated)?[- ]?(reply|response)|out of (the )?office( auto-?reply| reply)?"
    r"|automatische antwort|réponse automatique|respuesta automática|risposta automatica) ?:",
    re.I,
)
AUTO_REPLY_HEADERS = ("x-autoreply", "x-autorespond", "x-autoresponder")
QUOTED_MESSAGE_ID = re.compile(r"^Message-ID:\s{0,10}(<[^<>\s]+>)", re.I | re.M)


def list_report_actions(part: MimePart) -> list[str]:
    """Return the RFC 3464 actions, without those of a bounce that was only forwarded."""
    if part.get_content_type() == "message/delivery-status":
        return [block["action"].lower() for block in part.get_children() if "action" in block]
    if part.get_content_maintype() != "multipart":
        return []
    return [action for child in part.get_children() for action in list_report_actions(child)]


def classify_delivery_report(message: MimePart, subject: str) -> MessageKind | None:
    """A delay warning or a delivery receipt is an automatic reply, because nothing failed."""
    if actions := list_report_actions(message):
        has_failed = any(action.startswith(("fail", "expired")) for action in actions)
        return MessageKind.BOUNCE if has_failed else MessageKind.AUTO_REPLY
    sender = f"{message.get('from', '')} {message.get('return-path', '')}"
    is_daemon = (
        DAEMON_SENDER.search(sender) is not None
        or "x-failed-recipients" in message
        or message.get_parameter("report-type").lower() == "delivery-status"
    )
    if not is_daemon and not POSTMASTER_SENDER.search(sender):
        return None
    if DELAY_SUBJECT.search(subject):
        return MessageKind.AUTO_REPLY
    if is_daemon or FAILURE_SUBJECT.search(subject):
        return MessageKind.BOUNCE
    return MessageKind.BOUNCE if find_failed_addresses(message) else None


def find_failed_addresses(message: MimePart) -> list[str]:
    try:
        addresses = scan_message(message)
    except Exception:
        # The library's detectors raise assorted errors on reports that deviate from their format.
        return []
    return sorted(decode_text(address).lower() for address in addresses if address)


def is_auto_reply(message: MimePart, subject: str) -> bool:
    # A broker's portal marks its submissions "auto-generated", and those need an answer.
    auto_submitted = message.get("auto-submitted", "").lower()
    return (
        auto_submitted.startswith("auto-replied")
        or (auto_submitted.startswith("auto-") and "in-reply-to" in message)
        or any(name in message for name in AUTO_REPLY_HEADERS)
        or message.get("precedence", "").lower() == "auto_reply"
        or message.get("x-apple-action", "").lower() == "vacation"
        or message.get_content_type() == "multipart/report"
        or AUTO_REPLY_SUBJECT.match(subject) is not None
    )


def find_reported_message_ids(message: MimePart) -> list[str]:
    """Return the Message-ID of the original that a report attaches or quotes."""
    for part in message.walk():
        if part is not message and (ids := parse_message_ids(part.get("message-id", ""))):
            return ids[:1]
        is_text = part.get_content_maintype() == "text"
        if is_text and (match := QUOTED_MESSAGE_ID.search(part.get_text())):
            return parse_message_ids(match[1])
    return []
