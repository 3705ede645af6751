"""Reads subjects, addresses, dates and Message-IDs as mail programs really write them."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from email.errors import HeaderParseError
from email.header import decode_header
from email.utils import getaddresses, parsedate_to_datetime

from tranche.documents.file_metadata import CONTROL_CHARACTERS
from tranche.inbox.parsing.charsets import decode_text

ENCODED_WORD = r"=\?[^?\s]{1,60}\?[bBqQ]\?[^?]*\?="
ENCODED_WORD_RUN = re.compile(rf"{ENCODED_WORD}(?:\s*{ENCODED_WORD})*")
ADDRESS = re.compile(r"[\w.!#$%&'*+/=?^`{|}~-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){0,8}")
MESSAGE_ID = re.compile(r"<[!-;=?-~]{1,250}>")
MAX_LINE_LENGTH = 998
MAX_NAME_LENGTH = 200
MIN_YEAR = 1971


@dataclass(frozen=True)
class Contact:
    name: str
    address: str


def decode_word_run(match: re.Match[str]) -> str:
    try:
        chunks = decode_header(match[0])
    except (HeaderParseError, ValueError):
        return match[0]
    return "".join(
        chunk if isinstance(chunk, str) else decode_text(chunk, (charset or "").partition("*")[0])
        for chunk, charset in chunks
    )


def decode_header_text(value: str) -> str:
    """Decode RFC 2047 words, and return one line without control characters."""
    text = CONTROL_CHARACTERS.sub(" ", ENCODED_WORD_RUN.sub(decode_word_run, value))
    return re.sub(r"[ \u2028\u2029]+", " ", text).strip()[:MAX_LINE_LENGTH]


def parse_contacts(values: list[str]) -> list[Contact]:
    """Return each distinct address of an address header, with its display name."""
    header = ", ".join(value.strip(" ,;") for value in values)
    try:
        pairs = [pair for pair in getaddresses([header]) if ADDRESS.fullmatch(pair[1])]
    except RecursionError:
        pairs = []
    if not pairs:
        pairs = [("", address) for address in ADDRESS.findall(decode_header_text(header))]
    contacts = {
        address.lower(): Contact(decode_display_name(name), address) for name, address in pairs
    }
    return list(contacts.values())


def decode_display_name(value: str) -> str:
    return decode_header_text(value).strip("\"' ")[:MAX_NAME_LENGTH]


def parse_sender(value: str) -> Contact:
    """Unlike a list, a sender's name may hold an unquoted comma, and its address may be absent."""
    name, bracket, bracketed = value.rpartition("<")
    contacts = parse_contacts([bracket + bracketed])
    if not bracket and contacts:
        return contacts[0]
    display_name = decode_display_name((name if bracket else value).replace('\\"', '"'))
    return Contact(display_name, contacts[0].address if contacts else "")


def parse_message_ids(value: str) -> list[str]:
    """Some programs omit the angle brackets around a single id."""
    compact = "".join(value.split())
    return MESSAGE_ID.findall(compact) or MESSAGE_ID.findall(f"<{value}>" if "@" in value else "")


def parse_date(value: str) -> datetime | None:
    try:
        parsed = parsedate_to_datetime(value)
        parsed = parsed.astimezone(UTC) if parsed.tzinfo else parsed.replace(tzinfo=UTC)
    except (ValueError, OverflowError, IndexError):
        return None
    return parsed if parsed.year >= MIN_YEAR else None
