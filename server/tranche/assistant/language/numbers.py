"""Reads quantities such as "50k", "1.42", "30%" and "3 days"."""

import re
from collections.abc import Sequence
from decimal import Decimal

from tranche.assistant.language.terms import NumberTerm, NumberUnit
from tranche.core.money import parse_amount

NUMBER_PATTERN = re.compile(r"(?P<amount>\$?[\d,.]+(?:k|mm?)?)(?P<suffix>st|nd|rd|th|x)?")
MULTIPLIERS = {
    "hundred": 100,
    **dict.fromkeys(("k", "grand", "thousand", "g"), 1_000),
    **dict.fromkeys(("m", "mm", "mil", "mill", "million"), 1_000_000),
}
DURATION_UNITS = ("hour", "day", "week", "month", "year")
DAY_QUALIFIERS = ("business", "banking", "bank", "calendar", "working")
WORD_VALUES = {
    "zero": NumberTerm(Decimal(0)),
    "once": NumberTerm(Decimal(1)),
    "twice": NumberTerm(Decimal(2)),
    "half": NumberTerm(Decimal(50), NumberUnit.PERCENT),
    "halfway": NumberTerm(Decimal(50), NumberUnit.PERCENT),
    "second": NumberTerm(Decimal(2), NumberUnit.ORDINAL),
    "third": NumberTerm(Decimal(3), NumberUnit.ORDINAL),
    "fourth": NumberTerm(Decimal(4), NumberUnit.ORDINAL),
}
WORDS_BEFORE_ONE = ("than", "least", "most", "over", "under", "exactly", "only", "just", "top")
WORDS_BEFORE_DURATION = ("than", "least", "over", "under", "for", "in", "within", "past")
NUMBER_WORDS = frozenset((*MULTIPLIERS, *DURATION_UNITS, *DAY_QUALIFIERS, *WORD_VALUES, "one"))


def is_word_for_one(word: str, previous: str, following: str) -> bool:
    """Tell the number in "over a week" and "more than one" from an article or a pronoun."""
    if word not in ("a", "an", "one"):
        return False
    if following in MULTIPLIERS:
        return True
    if word == "one":
        return previous in WORDS_BEFORE_ONE or following in (*DURATION_UNITS, "position", "or")
    return following in DURATION_UNITS and previous in WORDS_BEFORE_DURATION


def read_number(stems: Sequence[str], previous: str) -> tuple[NumberTerm, int] | None:
    """Return the quantity at the start of `stems` and its word count."""
    words = [*stems[:5], "", "", "", ""]
    if words[:2] == ["half", "a"] and words[2] in MULTIPLIERS:
        return NumberTerm(Decimal(MULTIPLIERS[words[2]]) / 2, NumberUnit.MONEY), 3
    if words[0] in WORD_VALUES:
        return WORD_VALUES[words[0]], 1
    match = NUMBER_PATTERN.fullmatch(
        "1" if is_word_for_one(words[0], previous, words[1]) else words[0]
    )
    value = parse_amount(match["amount"]) if match else None
    if match is None or value is None:
        return None
    if match["suffix"]:
        return NumberTerm(value, None if match["suffix"] == "x" else NumberUnit.ORDINAL), 1
    length = 1
    while length < 3 and words[length] in MULTIPLIERS:
        value *= MULTIPLIERS[words[length]]
        length += 1
    if words[length] == "percent":
        return NumberTerm(value, NumberUnit.PERCENT), length + 1
    unit_index = length + (words[length] in DAY_QUALIFIERS)
    if words[unit_index] in DURATION_UNITS:
        return NumberTerm(value, NumberUnit.DURATION, words[unit_index]), unit_index + 1
    if words[length] == "dollar":
        return NumberTerm(value, NumberUnit.MONEY), length + 1
    is_money = value >= 1000 or match["amount"].startswith("$")
    return NumberTerm(value, NumberUnit.MONEY if is_money else None), length
