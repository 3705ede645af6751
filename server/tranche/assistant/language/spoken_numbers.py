"""Converts numbers in words, such as "a hundred and twenty" and "one point four", to digits."""

from collections.abc import Sequence
from dataclasses import replace

from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.tokens import Token

SMALL_NUMBERS = list_words(
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen"
    " fifteen sixteen seventeen eighteen nineteen"
)
TENS = list_words("twenty thirty forty fifty sixty seventy eighty ninety")
VALUES = {word: value for value, word in enumerate(SMALL_NUMBERS)}
VALUES |= {word: value * 10 for value, word in enumerate(TENS, start=2)} | {"dozen": 12}
ORDINAL_WORDS = list_words(
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth"
    " fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth"
)
ORDINALS = {word: value for value, word in enumerate(ORDINAL_WORDS, start=1)} | {"thirtieth": 30}


def read_ordinal(words: Sequence[str]) -> tuple[str, int]:
    """ "First" to "fourth" stay words, because they have other meanings."""
    first, second = [*words, ""][:2]
    if first in TENS and ORDINALS.get(second, 10) < 10:
        return f"{VALUES[first] + ORDINALS[second]}th", 2
    return (f"{ORDINALS[first]}th", 1) if ORDINALS.get(first, 0) > 4 else ("", 0)


def read_below_hundred(words: Sequence[str]) -> tuple[int, int]:
    """Return the value at the start of `words` and its word count, which is 0 for no number."""
    first, second = [*words, "", ""][:2]
    if first in TENS and 0 < VALUES.get(second, 0) < 10:
        return VALUES[first] + VALUES[second], 2
    return (VALUES[first], 1) if first in VALUES else (0, 0)


def read_spoken_number(words: Sequence[str]) -> tuple[str, int]:
    """Return the digits of the number at the start of `words`, and its word count."""
    value, length = (1, 1) if list(words[:2]) == ["a", "hundred"] else read_below_hundred(words)
    following = words[length] if 0 < length < len(words) else ""
    if following == "hundred":
        start = length + 1 + (list(words[length + 1 : length + 2]) == ["and"])
        rest, rest_length = read_below_hundred(words[start:])
        return str(value * 100 + rest), start + rest_length if rest_length else length + 1
    decimals, end = "", length + 1
    while following == "point" and len(decimals) < 2:
        digits, digit_length = read_below_hundred(words[end:])
        if not digit_length:
            break
        decimals, end = f"{decimals}{digits}", end + digit_length
    return (f"{value}.{decimals}", end) if decimals else (str(value), length)


def merge_spoken_numbers(tokens: Sequence[Token]) -> list[Token]:
    """A lone "one" stays a word, because it is more often a pronoun."""
    words = [token.text for token in tokens]
    merged: list[Token] = []
    index = 0
    while index < len(tokens):
        digits, length = read_ordinal(words[index:])
        digits, length = (digits, length) if length else read_spoken_number(words[index:])
        token = tokens[index]
        if length > 1 or (length == 1 and token.text != "one"):
            text = token.text if length == 1 else digits
            token = replace(token, text=text, word=digits, end=tokens[index + length - 1].end)
        merged.append(token)
        index += max(length, 1)
    return merged
