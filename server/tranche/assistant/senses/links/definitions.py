"""The ways in which a question can relate to the previous query."""

from dataclasses import dataclass
from enum import Enum, auto

REFERENCE = "SET_REFERENCE|FOCUS_REFERENCE"
PERSON = "they|their|its|theyre|theyve|he|she|his|her|him|~broker|~iso|~shop|~guy|~guys|REWRITTEN"
BOOK = "we|weve|our|us|book|ALL|EVERYONE|PIPELINE|ME"


class Link(Enum):
    """How a question relates to the previous query."""

    NONE = auto()
    NAME = auto()
    """It is about the same merchant or broker: "how many positions do they have"."""
    ROWS = auto()
    """It is about the rows that were shown: "how many of those funded"."""
    NARROWING = auto()
    """It repeats the query with a further condition: "only the declined ones"."""
    VARIATION = auto()
    """It replaces a part of the query: "what about declines"."""


@dataclass(frozen=True, slots=True)
class LinkRule:
    link: Link
    when: str
    """Comma-separated patterns that must all match."""
    unless: str = ""
    """Comma-separated patterns of which none may match."""
