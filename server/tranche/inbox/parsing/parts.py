"""Walks the whole MIME tree for the body and the attachments."""

import mimetypes
import re
from dataclasses import dataclass
from html import escape

from tranche.documents.file_metadata import detect_content_type
from tranche.inbox.parsing.headers import decode_header_text
from tranche.inbox.parsing.html_body import convert_html_to_text
from tranche.inbox.parsing.mime import MimePart, parse_embedded_message

MESSAGE_TYPES = ("message/rfc822", "message/global")
REPORT_TYPES = (
    "message/delivery-status",
    "message/global-delivery-status",
    "message/disposition-notification",
    "message/global-headers",
    "text/rfc822-headers",
)
MAX_FILE_NAME_LENGTH = 200


@dataclass(frozen=True)
class ParsedAttachment:
    name: str
    content_type: str
    content: bytes
    is_inline: bool


@dataclass(frozen=True)
class Body:
    """The alternatives of one text. Either can be empty."""

    text: str = ""
    html: str = ""

    def get_text(self) -> str:
        return self.text or convert_html_to_text(self.html)


def get_file_name(part: MimePart) -> str:
    name = (
        part.get_parameter("filename", "content-disposition")
        or part.get_parameter("name")
        or part.get_parameter("filename")
    )
    return re.split(r"[/\\]", decode_header_text(name).strip('"'))[-1][-MAX_FILE_NAME_LENGTH:]


def is_body_part(part: MimePart) -> bool:
    # A multipart whose boundary never occurs has no children, and holds plain text.
    is_text = part.get_content_type() in ("text/plain", "text/html", "text/enriched")
    is_readable = is_text or part.get_content_maintype() == "multipart"
    is_file = part.get_content_disposition() == "attachment" or get_file_name(part) != ""
    return is_readable and not part.is_multipart() and not is_file


def unwrap_flowed_text(text: str, deletes_space: bool) -> str:
    """Join the soft line breaks of RFC 3676, except in quotations and after "-- "."""
    lines = []
    for line in text.split("\n"):
        is_soft = line.endswith(" ") and line != "-- " and not line.startswith(">")
        line = line.removeprefix(" ")
        lines.append((line[:-1] if deletes_space else line) if is_soft else f"{line}\n")
    return "".join(lines)


def read_body_part(part: MimePart) -> Body:
    text = part.get_text()
    if part.get_content_type() == "text/html":
        return Body(html=text.strip())
    if part.get_parameter("format").lower() == "flowed":
        text = unwrap_flowed_text(text, part.get_parameter("delsp").lower() == "yes")
    return Body(text=text.strip())


def extract_body(part: MimePart) -> Body:
    if is_body_part(part):
        return read_body_part(part)
    if part.get_content_maintype() != "multipart":
        return Body()
    bodies = [body for body in map(extract_body, part.get_children()) if body.text or body.html]
    if len(bodies) == 1:
        return bodies[0]
    if part.get_content_subtype() == "alternative":
        return Body(
            text=next((body.text for body in bodies if body.text), ""),
            html=next((body.html for body in reversed(bodies) if body.html), ""),
        )
    text = "\n\n".join(body.get_text() for body in bodies)
    if not any(body.html for body in bodies):
        return Body(text)
    blocks = [body.html or escape(body.text).replace("\n", "<br>") for body in bodies]
    return Body(text, "".join(f"<div>{block}</div>" for block in blocks))


def build_attachment(part: MimePart, content: bytes, is_related: bool) -> ParsedAttachment:
    name = get_file_name(part)
    content_type = detect_content_type(content, name, part.get_content_type())
    is_embedded = is_related and "content-id" in part
    return ParsedAttachment(
        name=name or f"attachment{mimetypes.guess_extension(content_type) or ''}",
        content_type=content_type,
        content=content,
        is_inline=is_embedded and content_type.startswith("image/"),
    )


def read_content(part: MimePart) -> bytes:
    if not part.is_multipart():
        return part.get_bytes()
    content = b"".join(child.as_bytes() for child in part.get_children())
    # The parser ignores a transfer encoding on an embedded message, though senders use one.
    encoded = MimePart()
    encoded["Content-Transfer-Encoding"] = part.get("content-transfer-encoding", "binary")
    encoded.set_payload(content.lstrip().decode("ascii", "surrogateescape"))
    return encoded.get_bytes()


def extract_attachments(
    part: MimePart, *, is_report: bool, is_related: bool = False
) -> list[ParsedAttachment]:
    """A report's copy of the original message is not an attachment; a forwarded message is."""
    content_type = part.get_content_type()
    if is_body_part(part) or content_type in REPORT_TYPES:
        return []
    if is_report and content_type in MESSAGE_TYPES:
        return []
    if part.get_content_maintype() == "multipart" and part.is_multipart():
        is_related = is_related or part.get_content_subtype() == "related"
        return [
            attachment
            for child in part.get_children()
            for attachment in extract_attachments(child, is_report=is_report, is_related=is_related)
        ]
    attachment = build_attachment(part, read_content(part), is_related)
    if attachment.content_type not in MESSAGE_TYPES:
        return [attachment]
    is_encoded = part.get("content-transfer-encoding", "").lower() in ("base64", "quoted-printable")
    if part.is_multipart() and not is_encoded:
        forwarded = part.get_children()[0]
    else:
        forwarded = parse_embedded_message(part, attachment.content)
    return [attachment, *extract_attachments(forwarded, is_report=False)]
