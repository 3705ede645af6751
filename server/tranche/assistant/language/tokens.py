"""Splits a question into normalized words."""

import re
import unicodedata
from dataclasses import dataclass, replace
from functools import lru_cache

from anyascii import anyascii

from tranche.assistant.language.abbreviations import ABBREVIATIONS

TOKEN_PATTERN = re.compile(
    r"""
    \d{4}-\d\d?-\d\d? | \d\d?/\d\d?(?:/\d{2,4})?
    | \b(?:w/o|o/s|a/r|b/c|tl;dr)\b | \b(?:r\d\d?|q[1-4]|h[12])(?='?s?\b)(?:'?s\b)?
    | \b(?:[1-4]q|2day|b4)\b
    | \$?(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?(?:(?:k|mm?|st|nd|rd|th|x|s)\b)?
    | [a-z]+(?:'[a-z]+)*
    | [<>]=? | (?<=[\dk])\s?-\s?(?=\$?\d) | (?<=[\dk%])\s?\+ | (?<=\s)\+(?=\s)
    | (?<=[a-z])\+ | \$+ | [%#=&@]
    """,
    re.VERBOSE | re.IGNORECASE,
)
DATE_NAME = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|mon|tue|wed|thu|fri|q[1-4])"
DATE_RANGE_DASH = re.compile(rf"\b({DATE_NAME}(?: \d\d?)?) ?- ?(?={DATE_NAME}\b)", re.IGNORECASE)
# Tokenizing or transliterating would drop these symbols, which change a condition.
SYMBOL_WORDS = (
    (re.compile(r"!=|<>|≠"), " not "),
    (re.compile(r"[~≈](?= ?\$?\d)"), " about "),
)
CLAUSE_BREAK = re.compile(r"[,;:.?!()]|\s-|/")

# The slash of "w/" and the period of "avg." end no clause.
SHORTENED_WORDS = frozenset(
    {*ABBREVIATIONS, "no", "aug", "sep", "sept", "oct", "nov", "dec", "jan", "feb"}
)
# The singular of each of these means something else.
UNSTEMMED_WORDS = frozenset(
    {"has", "was", "its", "news", "ones", "companies", "firms", "places", "funds", "points"}
    | {"weekends", "distributions", "ours", "others", "losses", "payoffs", "receipts"}
)
# Without its apostrophe, "we'll" is another word.
FUTURE_CONTRACTIONS = frozenset({"we'll", "what'll", "who'll"})
IRREGULAR_STEMS = {
    "julies": "julie",
    "statuses": "status",
    "aches": "ach",
    "businesses": "business",
    "misses": "miss",
    "addresses": "address",
}


@dataclass(frozen=True, slots=True)
class Token:
    text: str
    """As typed, in lower case and without apostrophes."""
    word: str
    """`text` after expanding an abbreviation or correcting its spelling."""
    start: int
    end: int
    starts_clause: bool

    @property
    def stem(self) -> str:
        return get_stem(self.word)

    @property
    def has_apostrophe(self) -> bool:
        return self.end - self.start > len(self.text)

    def replace_word(self, word: str) -> "Token":
        return replace(self, word=word)


@lru_cache(maxsize=8192)
def get_stem(word: str) -> str:
    """Remove a plural or possessive ending."""
    if word in IRREGULAR_STEMS or word in UNSTEMMED_WORDS:
        return IRREGULAR_STEMS.get(word, word)
    if len(word) > 4 and word.endswith("ies"):
        return word[:-3] + "y"
    if len(word) > 2 and word.endswith("s") and not word.endswith(("ss", "us", "is")):
        return word[:-1]
    return word


def normalize_question(question: str) -> str:
    """Transliterate to ASCII. Emoji go first, because anyascii would spell out their names."""
    for pattern, word in SYMBOL_WORDS:
        question = pattern.sub(word, question)
    characters = (" " if unicodedata.category(item) in ("So", "Sk") else item for item in question)
    text = " ".join(anyascii("".join(characters)).replace("\0", " ").split())
    return DATE_RANGE_DASH.sub(r"\1 to ", text)


def split_tokens(text: str) -> list[Token]:
    """Tokenize the result of `normalize_question`. Offsets refer to `text`."""
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(text):
        typed = match[0].lower().replace("'", "").strip()
        # The stem of "Obi's" or "Marcus's" would keep the ending.
        typed = typed[:-1] if match[0].lower().endswith(("i's", "u's", "s's")) else typed
        gap = text[tokens[-1].end : match.start()] if tokens else ","
        gap = gap.lstrip("/.") if tokens and tokens[-1].text in SHORTENED_WORDS else gap
        starts_clause = CLAUSE_BREAK.search(gap) is not None
        word = ABBREVIATIONS.get(typed, typed)
        word = "will" if match[0].lower() in FUTURE_CONTRACTIONS else word
        tokens.append(Token(typed, word, match.start(), match.end(), starts_clause))
    return tokens


def list_stems(text: str) -> set[str]:
    return {token.stem for token in split_tokens(normalize_question(text))}
