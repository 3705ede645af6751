"""Reads quantities such as "50k", "1.42", "30%" and "3 days"."""

import re
from collections.abc import Sequence
from decimal import Decimal

from tranche.assistant.language.terms import NumberTerm, NumberUnit
from tranche.core.money import parse_amount

NUMBER_PATTERN = re.compile(r"(?P<amount>\$?[\d,.]+(?:k|mm?)?)(?P<suffix>st|nd|rd|th|x)?")
MULTIPLIERS = {
    "hundred": 100,
    **dict.fromkeys(("k", "grand", "thousand", "g", "gs"), 1_000),
    **dict.fromkeys(("m", "mm", "mil", "mill", "million"), 1_000_000),
}
FRACTIONS = {"half": Decimal("0.5"), "quarter": Decimal("0.25")}
FRACTION_PERCENTS = {"quarter": Decimal(25), "third": Decimal(100) / 3}
DURATION_UNITS = ("hour", "day", "week", "month", "year")
DAY_QUALIFIERS = ("business", "banking", "bank", "calendar", "working")
WORD_VALUES = {
    "once": NumberTerm(Decimal(1)),
    "twice": NumberTerm(Decimal(2)),
    "half": NumberTerm(Decimal(50), NumberUnit.PERCENT),
    "halfway": NumberTerm(Decimal(50), NumberUnit.PERCENT),
    "second": NumberTerm(Decimal(2), NumberUnit.ORDINAL),
    "third": NumberTerm(Decimal(3), NumberUnit.ORDINAL),
    "fourth": NumberTerm(Decimal(4), NumberUnit.ORDINAL),
    "thrice": NumberTerm(Decimal(3)),
}
WORDS_BEFORE_ONE = (
    "than",
    "then",
    "least",
    "most",
    "over",
    "under",
    "exactly",
    "only",
    "just",
    "top",
)
WORDS_AFTER_ONE = (*DURATION_UNITS, "position", "or", "nsf", "offer", "return", "plus")
WORDS_BEFORE_DURATION = ("than", "then", "least", "over", "under", "for", "in", "within", "past")
NUMBER_WORDS = frozenset((*MULTIPLIERS, *DURATION_UNITS, *DAY_QUALIFIERS, *WORD_VALUES, "one"))


def is_word_for_one(word: str, previous: str, following: str) -> bool:
    """Tell the number in "over a week" and "more than one" from an article or a pronoun."""
    if word == "single":
        return following in WORDS_AFTER_ONE and following not in DURATION_UNITS
    if word not in ("a", "an", "one"):
        return False
    if following in MULTIPLIERS:
        return True
    if word == "one":
        return previous in WORDS_BEFORE_ONE or following in WORDS_AFTER_ONE
    return following in DURATION_UNITS and previous in WORDS_BEFORE_DURATION


def read_number(stems: Sequence[str], previous: str) -> tuple[NumberTerm, int] | None:
    """Return the quantity at the start of `stems` and its word count."""
    words = [*stems[:5], "", "", "", ""]
    index = 1 + (words[1] == "a") + (words[1:3] == ["of", "a"]) * 2
    if words[0] in FRACTIONS and words[index] in MULTIPLIERS:
        return NumberTerm(
            FRACTIONS[words[0]] * MULTIPLIERS[words[index]], NumberUnit.MONEY
        ), index + 1
    is_fraction = words[0] in ("a", "one", "2", "3") and words[1] in FRACTION_PERCENTS
    if (
        is_fraction
        and words[2] in ("of", "paid", "done", "way", "through", "repaid")
        and words[3] != "a"
    ):
        numerator = int(words[0]) if words[0].isdigit() else 1
        return NumberTerm(round(numerator * FRACTION_PERCENTS[words[1]], 2), NumberUnit.PERCENT), 2
    if words[0] == "once" and previous not in WORDS_BEFORE_ONE and words[1] not in ("", "or"):
        return None
    if words[0] in WORD_VALUES:
        return WORD_VALUES[words[0]], 1
    match = NUMBER_PATTERN.fullmatch(
        "1" if is_word_for_one(words[0], previous, words[1]) else words[0]
    )
    # Many languages write 120,000 as "120.000".
    value = (
        parse_amount(re.sub(r"\.(?=\d00$)(?<=\d\d\.)|\.(?=000)", "", match["amount"]))
        if match
        else None
    )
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
    if words[unit_index] in DURATION_UNITS and value < 1000:
        return NumberTerm(value, NumberUnit.DURATION, words[unit_index]), unit_index + 1
    if words[length] == "dollar":
        return NumberTerm(value, NumberUnit.MONEY), length + 1
    is_money = value >= 1000 or match["amount"].startswith("$")
    return NumberTerm(value, NumberUnit.MONEY if is_money else None), length
