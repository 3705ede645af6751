"""Separates what a sender wrote from the history that their mail program quoted."""

import re
from dataclasses import dataclass

from mailparser_reply import EmailMessage
from mailparser_reply.constants import MAIL_LANGUAGES

# The library's expressions backtrack, so they only ever see a few short lines.
REPLY_HEADER = EmailMessage(text="", languages=list(MAIL_LANGUAGES)).HEADER_REGEX
MAX_LINE_LENGTH = 250
MAX_ATTRIBUTION_LINE_COUNT = 3
HEADER_BLOCK_LINE_COUNT = 6
MAX_SIGNATURE_LINE_COUNT = 15

COLONS = ":\N{FULLWIDTH COLON}"
TIME_OR_YEAR = re.compile(r"\d:\d\d|\d{4}")
ADDRESS_AND_DATE = re.compile(rf"(?=.*\w@\w)(?=.*({TIME_OR_YEAR.pattern}))")
HEADER_FIELD = re.compile(rf"[* ]*[^\W\d][\w ]{{0,14}}[{COLONS}]")
SENDER_FIELD = re.compile(rf"[* ]*(From|Von|De|Da|Van|Fra|Från|Od|发件人|差出人)\s?[{COLONS}]")
SEPARATOR = re.compile(r"[-_]{5,}$|-{2,} ?(Original Message|Reply message) ?-{2,}$", re.I)
FORWARD_MARKER = re.compile(r"-* ?(begin )?forwarded message", re.I)
SIGNATURE_START = re.compile(r"--$|Sent from my |Get Outlook for ")


@dataclass(frozen=True)
class SplitText:
    new_text: str
    quoted_text: str | None


def is_quoted(line: str) -> bool:
    return line.startswith(">")


def find_attribution_start(lines: list[str], quote_start: int) -> int:
    """Return the index of the "On …, … wrote:" above a quotation, or `quote_start`."""
    end = quote_start
    while end > 0 and not lines[end - 1]:
        end -= 1
    attribution_start = quote_start
    for start in range(end - 1, max(end - 1 - MAX_ATTRIBUTION_LINE_COUNT, -1), -1):
        line, text = lines[start], " ".join(lines[start:end])
        if not line or is_quoted(line) or len(text) > MAX_LINE_LENGTH or text[-1] not in COLONS:
            break
        is_single_line = start == end - 1
        if REPLY_HEADER.fullmatch(text) and (is_single_line or TIME_OR_YEAR.search(line)):
            return start
        if ADDRESS_AND_DATE.match(text) and (is_single_line or "<" in line):
            return start
        if is_single_line and line.endswith("wrote:"):
            attribution_start = start
    return attribution_start


def is_header_block(lines: list[str]) -> bool:
    """Recognize the From, Sent, To and Subject lines that Outlook puts above the history."""
    fields = [line for line in lines if HEADER_FIELD.match(line)]
    has_date = any(TIME_OR_YEAR.search(line) for line in fields[1:])
    return len(fields) >= 3 and has_date


def find_unprefixed_history(lines: list[str]) -> int:
    """Return where a history without ">" prefixes starts, or `len(lines)`."""
    for index, line in enumerate(lines):
        if FORWARD_MARKER.match(line):
            break
        if SENDER_FIELD.match(line) and is_header_block(
            lines[index : index + HEADER_BLOCK_LINE_COUNT]
        ):
            while index > 0 and (not lines[index - 1] or SEPARATOR.match(lines[index - 1])):
                index -= 1
            return index
    return len(lines)


def find_prefixed_history(lines: list[str]) -> int:
    """Return where a trailing run of ">" lines starts, or `len(lines)`."""
    end = len(lines)
    for index in range(max(end - MAX_SIGNATURE_LINE_COUNT, 0), end):
        if SIGNATURE_START.match(lines[index]) and not any(map(is_quoted, lines[index:])):
            end = index
            break
    start = end
    while start > 0 and (not lines[start - 1] or is_quoted(lines[start - 1])):
        start -= 1
    if not any(lines[start:end]):
        return len(lines)
    start = find_attribution_start(lines, start)
    # After "Begin forwarded message:" or "We need:", the ">" lines are the content.
    if start > 0 and is_quoted("".join(lines[start:end])) and lines[start - 1].endswith(":"):
        return len(lines)
    return start - 1 if start > 0 and SEPARATOR.match(lines[start - 1]) else start


def split_quoted_history(text: str) -> SplitText:
    """Split off a trailing quotation. A text that is all quotation stays whole."""
    original_lines = text.split("\n")
    lines = [line.strip()[: MAX_LINE_LENGTH + 1] for line in original_lines]
    start = find_prefixed_history(lines[: find_unprefixed_history(lines)])
    new_text = "\n".join(original_lines[:start]).strip()
    quoted_text = "\n".join(original_lines[start:]).strip()
    return SplitText(new_text, quoted_text or None) if new_text else SplitText(text.strip(), None)


def remove_quoted_lines(text: str) -> str:
    """Keep only the sender's own lines, wherever the quotations are."""
    kept: list[str] = []
    for line in map(str.strip, text.split("\n")):
        if not is_quoted(line):
            kept.append(line)
        elif kept:
            del kept[find_attribution_start(kept, len(kept)) :]
    return "\n".join(kept).strip() or text
