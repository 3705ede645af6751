"""Decides whether one word is a typing error for another."""

import math
from collections.abc import Collection

from rapidfuzz import process
from rapidfuzz.distance import OSA

KEYBOARD_ROWS = ("qwertyuiop", "asdfghjkl", "zxcvbnm")
KEY_POSITIONS = {
    letter: (row_index, column_index + row_index * 0.4)
    for row_index, row in enumerate(KEYBOARD_ROWS)
    for column_index, letter in enumerate(row)
}
VOWELS = frozenset("aeiouy")
SOUND_GROUPS = (VOWELS, frozenset("csz"), frozenset("ckq"))
MIN_LENGTH = 4
MIN_LENGTH_FOR_ANY_EDIT = 6
MIN_LENGTH_FOR_TWO_EDITS = 8


def is_likely_substitution(typed: str, intended: str) -> bool:
    if typed not in KEY_POSITIONS or intended not in KEY_POSITIONS:
        return False
    is_adjacent = math.dist(KEY_POSITIONS[typed], KEY_POSITIONS[intended]) < 1.3
    return is_adjacent or any({typed, intended} <= letters for letters in SOUND_GROUPS)


def is_likely_double_error(typed: str, intended: str) -> bool:
    """Accept letters left out or swapped and wrong vowels, but no other consonant."""
    consonants = [{letter for letter in word if letter not in VOWELS} for word in (typed, intended)]
    return consonants[0] <= consonants[1]


def compute_typo_cost(typed: str, intended: str) -> float | None:
    """Return None when `typed` is more likely another word. A likelier error costs less."""
    length = max(len(typed), len(intended))
    if length < MIN_LENGTH or (typed[0] != intended[0] and typed[:2] != intended[1::-1]):
        return None
    distance = OSA.distance(typed, intended, score_cutoff=2)
    if distance == 2 and length >= MIN_LENGTH_FOR_TWO_EDITS:
        return 2 if is_likely_double_error(typed, intended) else None
    if distance != 1:
        return None
    if len(typed) < len(intended) or sorted(typed) == sorted(intended):
        return 0.8
    if len(typed) > len(intended):
        is_doubled = set(typed) == set(intended)
        return 1 if is_doubled or len(typed) >= MIN_LENGTH_FOR_ANY_EDIT else None
    substitution = next(pair for pair in zip(typed, intended, strict=True) if pair[0] != pair[1])
    if length > MIN_LENGTH and is_likely_substitution(*substitution):
        return 1.1
    return 1.3 if length >= MIN_LENGTH_FOR_TWO_EDITS else None


def find_corrections(typed: str, vocabulary: Collection[str]) -> list[str]:
    """Return the words of `vocabulary` that `typed` is likeliest to stand for."""
    nearby = process.extract(typed, vocabulary, scorer=OSA.distance, score_cutoff=2, limit=None)
    costs = {word: cost for word, _, _ in nearby if (cost := compute_typo_cost(typed, word))}
    return sorted(word for word, cost in costs.items() if cost == min(costs.values()))
