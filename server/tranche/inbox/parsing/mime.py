"""Builds the MIME tree, and stops at the first part that is past a limit."""

import codecs
from email.message import Message
from email.parser import BytesParser
from email.policy import Compat32
from itertools import count
from typing import Any, cast

from tranche.core.body_limit import MEGABYTE
from tranche.inbox.parsing.charsets import decode_text

MAX_MESSAGE_BYTES = 50 * MEGABYTE
MAX_PART_COUNT = 500
MAX_DEPTH = 20
MAX_HEADER_LENGTH = 32_000
# The standard library takes quadratic time to split a header's parameters.
MAX_CONTENT_HEADER_LENGTH = 4_000


class MessageLimitError(Exception):
    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class LenientPolicy(Compat32):
    """Returns each header as unfolded text. `email.policy.default` raises on malformed ones."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        is_content_header = name.lower().startswith("content-")
        value = value[: MAX_CONTENT_HEADER_LENGTH if is_content_header else MAX_HEADER_LENGTH]
        text = decode_text(value.encode("utf-8", "surrogateescape"))
        return text.replace("\r", "").replace("\n", "").strip()

    def fold_binary(self, name: str, value: str) -> bytes:
        return f"{name}: {value}{self.linesep}".encode("utf-8", "surrogateescape")


POLICY = LenientPolicy(mangle_from_=False)


class MimePart(Message):
    def __init__(self, policy: Any = POLICY) -> None:
        super().__init__(policy)
        self.depth = 0
        self.part_counter = count(1)

    def attach(self, payload: Message | str) -> None:
        """The parser calls this before it reads the child's content."""
        self.count_child(cast(MimePart, payload))
        super().attach(payload)

    def count_child(self, child: "MimePart") -> None:
        child.depth = self.depth + 1
        child.part_counter = self.part_counter
        if child.depth > MAX_DEPTH:
            raise MessageLimitError(
                "too_many_levels", f"The message nests more than {MAX_DEPTH} levels"
            )
        if next(self.part_counter) > MAX_PART_COUNT:
            raise MessageLimitError(
                "too_many_parts", f"The message has more than {MAX_PART_COUNT} parts"
            )

    def get_children(self) -> list["MimePart"]:
        return cast(list[MimePart], self.get_payload()) if self.is_multipart() else []

    def get_bytes(self) -> bytes:
        """Return a leaf's content without its transfer encoding."""
        return cast(bytes | None, self.get_payload(decode=True)) or b""

    def get_parameter(self, name: str, header: str = "content-type") -> str:
        value = self.get_param(name, "", header)
        if isinstance(value, str):
            return value
        charset, _, text = value
        # An RFC 2231 value arrives with one character for each byte.
        is_bytes = all(ord(character) < 256 for character in text)
        return decode_text(text.encode("latin-1"), charset) if is_bytes else text

    def get_text(self) -> str:
        text = decode_text(self.get_bytes(), self.get_parameter("charset"))
        return text.replace("\r\n", "\n").replace("\r", "\n")


def parse_mime(raw: bytes, *, headers_only: bool = False) -> MimePart:
    parser = BytesParser(MimePart, policy=POLICY)
    # A byte order mark or an empty line would end the header section before it starts.
    content = raw.removeprefix(codecs.BOM_UTF8).lstrip()
    return cast(MimePart, parser.parsebytes(content, headers_only))


def parse_embedded_message(container: MimePart, raw: bytes) -> MimePart:
    """Parse a message that `container` holds as bytes, within the outer message's limits."""
    pending = [(container, message := parse_mime(raw))]
    while pending:
        parent, child = pending.pop()
        parent.count_child(child)
        pending.extend((child, grandchild) for grandchild in child.get_children())
    return message
