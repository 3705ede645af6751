"""Splits a question into normalized words."""

import re
import unicodedata
from dataclasses import dataclass, replace
from functools import lru_cache

from anyascii import anyascii

TOKEN_PATTERN = re.compile(
    r"""
    \d{4}-\d\d?-\d\d? | \d\d?/\d\d?(?:/\d{2,4})?
    | \bw/o\b | \b(?:r\d\d?|q[1-4]|h[12])(?=s?\b)(?:s\b)?
    | \$?(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?(?:(?:k|mm?|st|nd|rd|th|x|s)\b)?
    | [a-z]+(?:'[a-z]+)*
    | [<>]=? | (?<=[\dk])\s?-\s?(?=\$?\d) | (?<=[\dk%])\s?\+ | \$+ | [%#=&@]
    """,
    re.VERBOSE | re.IGNORECASE,
)
CLAUSE_BREAK = re.compile(r"[,;:.?!]|\s-|/")

ABBREVIATIONS = {
    alias: word
    for word, aliases in {
        "and": "& n nd",
        "to": "- til till until",
        "through": "thru",
        "at": "@",
        "plus": "+",
        "percent": "% pct percentage perc pcnt",
        "number": "# num nbr qty",
        "dollar": "$ $$ $$$ bucks usd",
        "with": "w wth wit",
        "without": "w/o wo",
        "are": "r",
        "you": "u ya",
        "your": "ur",
        "the": "teh da",
        "what": "wat wats wut wuts wht whts whatre whatd whatve",
        "how": "hw hwo howd howre",
        "many": "mny",
        "much": "mch",
        "who": "whod whove whom whose",
        "for": "fr fro",
        "from": "frm form",
        "this": "ths dis",
        "last": "lst",
        "next": "nxt",
        "about": "abt bout",
        "between": "btwn btw bw",
        "day": "d dy dys",
        "hour": "h hr hrs",
        "week": "wk wks",
        "month": "mo mos mth mths mnth mnths",
        "quarter": "qtr qtrs qrtr",
        "year": "yr yrs",
        "today": "tdy tday tonight",
        "yesterday": "yday yest ystrdy yesty",
        "tomorrow": "tmrw tmr tmw tmrrw",
        "average": "avg ave avrg",
        "total": "ttl tot",
        "amount": "amt amts",
        "volume": "vol",
        "balance": "bal bals",
        "payments": "pmts pymts pmnts pymnts",
        "payment": "pmt pymt pmnt pymnt",
        "account": "acct accts acc",
        "deposits": "dep deps",
        "negative": "neg",
        "positions": "pos posns",
        "statements": "stmt stmts",
        "documents": "doc docs",
        "messages": "msg msgs",
        "requested": "req reqd reqs",
        "approvals": "appr apprs apprvls",
        "approved": "apprvd appd",
        "frequency": "freq",
        "previous": "prev",
        "versus": "vs v",
        "estimated": "est",
        "business": "biz",
        "1": "single",
        "2": "two",
        "3": "three",
        "4": "four",
        "5": "five",
        "6": "six",
        "7": "seven",
        "8": "eight",
        "9": "nine",
        "10": "ten",
        "11": "eleven",
        "12": "twelve dozen",
        "14": "fourteen",
        "15": "fifteen",
        "20": "twenty",
        "30": "thirty",
        "40": "forty",
        "50": "fifty",
        "60": "sixty",
        "70": "seventy",
        "80": "eighty",
        "90": "ninety",
    }.items()
    for alias in aliases.split()
}
# The slash of "w/" and the period of "avg." end no clause.
SHORTENED_WORDS = frozenset({*ABBREVIATIONS, "no", "oct", "nov", "dec", "jan", "feb", "sept"})
IRREGULAR_STEMS = {"statuses": "status", "aches": "ach", "has": "has", "was": "was"}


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

    def replace_word(self, word: str) -> "Token":
        return replace(self, word=word)


@lru_cache(maxsize=8192)
def get_stem(word: str) -> str:
    """Remove a plural or possessive ending."""
    if word in IRREGULAR_STEMS:
        return IRREGULAR_STEMS[word]
    if len(word) > 4 and word.endswith("ies"):
        return word[:-3] + "y"
    if len(word) > 2 and word.endswith("s") and not word.endswith(("ss", "us", "is")):
        return word[:-1]
    return word


def normalize_question(question: str) -> str:
    """Transliterate to ASCII. Emoji go first, because anyascii would spell out their names."""
    characters = (" " if unicodedata.category(item) in ("So", "Sk") else item for item in question)
    return " ".join(anyascii("".join(characters)).replace("\0", " ").split())


def split_tokens(text: str) -> list[Token]:
    """Tokenize the result of `normalize_question`. Offsets refer to `text`."""
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(text):
        typed = match[0].lower().replace("'", "").strip()
        gap = text[tokens[-1].end : match.start()] if tokens else ","
        gap = gap.lstrip("/.") if tokens and tokens[-1].text in SHORTENED_WORDS else gap
        starts_clause = CLAUSE_BREAK.search(gap) is not None
        word = ABBREVIATIONS.get(typed, typed)
        tokens.append(Token(typed, word, match.start(), match.end(), starts_clause))
    return tokens
