"""Rules for the untrusted names and types of uploads and email attachments."""

import mimetypes
import re

BINARY_CONTENT_TYPE = "application/octet-stream"
PDF_SIGNATURE = b"%PDF-"
CONTENT_TYPE_PATTERN = re.compile(r"[a-z0-9.+-]{1,100}/[a-z0-9.+-]{1,100}")
# Bidirectional controls could make "fdp.exe" read as "exe.pdf".
CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def detect_content_type(first_bytes: bytes, name: str, declared_type: str | None) -> str:
    """Scanners and mail programs often declare no type, so the content and the name also count."""
    if first_bytes.startswith(PDF_SIGNATURE):
        return "application/pdf"
    content_type = (declared_type or "").partition(";")[0].strip().lower()
    if content_type != BINARY_CONTENT_TYPE and CONTENT_TYPE_PATTERN.fullmatch(content_type):
        return content_type
    extension = "." + name.rpartition(".")[2].lower()
    return mimetypes.types_map.get(extension, BINARY_CONTENT_TYPE)
