"""Decodes bytes whose charset label may be absent, unknown or wrong."""

import re
from contextlib import suppress

import charset_normalizer
import webencodings

# PostgreSQL refuses U+0000, and UTF-8 cannot encode a surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\0\ud800-\udfff]")
# The WHATWG table reads these labels as Windows-1252, but senders also put them on UTF-8.
DEFAULT_LABELS = frozenset({"", "ascii", "us-ascii", "iso-8859-1", "latin1"})
# The WHATWG table omits these mail charsets, or maps them to a subset.
CODECS_BY_LABEL = {
    "utf-7": "utf-7",
    "unicode-1-1-utf-7": "utf-7",
    "iso-2022-jp": "iso2022_jp_ext",
    "iso-2022-kr": "iso2022_kr",
    "hz-gb-2312": "hz",
    "cp932": "cp932",
    "cp949": "cp949",
    "cp850": "cp850",
    "utf-16": "utf-16",
}
DETECTION_SAMPLE_BYTES = 64 * 1024
MAX_WESTERN_HIGH_BYTE_RATIO = 0.3


def find_codec(label: str) -> str | None:
    if label in CODECS_BY_LABEL:
        return CODECS_BY_LABEL[label]
    encoding = webencodings.lookup(label)
    if encoding is None or encoding.name in ("replacement", "x-user-defined"):
        return None
    return str(encoding.codec_info.name)


def detect_codec(data: bytes) -> str:
    """Detection is unreliable on mostly ASCII text, which is nearly always Windows-1252."""
    sample = data[:DETECTION_SAMPLE_BYTES]
    if sum(byte > 127 for byte in sample) <= len(sample) * MAX_WESTERN_HIGH_BYTE_RATIO:
        return "cp1252"
    match = charset_normalizer.from_bytes(sample).best()
    return match.encoding if match else "cp1252"


def decode_bytes(data: bytes, label: str) -> str:
    codec = find_codec(label)
    if codec and label not in DEFAULT_LABELS:
        with suppress(UnicodeError):
            return data.decode(codec)
    with suppress(UnicodeError):
        return data.decode("utf-8-sig")
    return data.decode(codec or detect_codec(data), errors="replace")


def decode_text(data: bytes, charset_label: str | None = None) -> str:
    label = remove_unstorable_characters(charset_label or "").strip().lower()
    return remove_unstorable_characters(decode_bytes(data, label))


def remove_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text)
