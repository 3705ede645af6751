"""Search from the start of any word, ignoring case, accents and punctuation."""

import re

from anyascii import anyascii
from sqlalchemy import ColumnElement
from sqlalchemy.orm import InstrumentedAttribute

ALPHANUMERIC_RUN = re.compile(r"[a-z0-9]+")


def split_word_parts(text: str) -> list[list[str]]:
    """Split at whitespace into words, and each word at punctuation into parts."""
    words = (ALPHANUMERIC_RUN.findall(word) for word in anyascii(text).lower().split())
    return [parts for parts in words if parts]


def extract_query_terms(query: str) -> list[str]:
    return list(dict.fromkeys("".join(parts) for parts in split_word_parts(query)))


def build_search_text(*texts: str) -> str:
    """Build a `search_text` value: "José's Tex-Mex" gives " joses texmex mex"."""
    terms = [
        "".join(parts[index:])
        for parts in split_word_parts(" ".join(texts))
        for index in range(len(parts))
        if index == 0 or len(parts[index]) > 1
    ]
    return "".join(f" {term}" for term in dict.fromkeys(terms))


def build_like_pattern(term: str) -> str:
    """`term` comes from `extract_query_terms`, so it holds no LIKE wildcard."""
    return f"% {term}%"


def match_term(search_text: InstrumentedAttribute[str], term: str) -> ColumnElement[bool]:
    """Test each row, which suits a small table. `search_index` serves a large one."""
    return search_text.like(build_like_pattern(term))
