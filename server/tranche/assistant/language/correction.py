"""Rewrites the tokens of a question into the words, and the word order, of the lexicon."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import replace

from rapidfuzz.distance import OSA

from tranche.assistant.language.abbreviations import ABBREVIATIONS
from tranche.assistant.language.distinct_words import DISTINCT_WORDS
from tranche.assistant.language.fillers import SHORT_CORRECTIONS
from tranche.assistant.language.lexicon import MEANINGS, SPELLINGS, STEMS, WORDS
from tranche.assistant.language.periods import PERIOD_WORDS
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.spelling import (
    MIN_LENGTH_FOR_ANY_EDIT,
    compute_typo_cost,
    find_corrections,
)
from tranche.assistant.language.spoken_numbers import merge_spoken_numbers
from tranche.assistant.language.terms import Cue, RefusalTerm, SubjectTerm
from tranche.assistant.language.tokens import Token, get_stem, split_tokens

MIN_SHORTHAND_LENGTH = 3
MIN_PREFIX_LENGTH = 4
MAX_OBJECT_WORD_COUNT = 4
PARTICLES = ("down", "out", "off", "back", "up", "away", "aside")
SEPARABLE_VERBS = frozenset(
    list_words(
        "turn turned turning knock knocked shot shoot pick picked put pay paid paying lend lent"
        " break broken kick kicked leave leaving setting"
    )
)
JOINED_WORDS = {
    "".join(phrase): phrase
    for phrase in (
        *(phrase for phrase, meaning in MEANINGS.items() if len(phrase) == 2 and meaning),
        *(
            (first, unit)
            for first in ("last", "this", "next")
            for unit in ("week", "month", "year")
        ),
    )
}


def get_root(word: str) -> str:
    """Remove a verb's ending: "applied", "applying" and "apply" have one root."""
    root = re.sub(r"(ing|ed|es|e|s)$", "", word)
    return re.sub(r"(.)\1$", r"\1", re.sub(r"y$", "i", root))


def get_consonants(word: str) -> str:
    return re.sub(r"(.)\1", r"\1", word[0] + re.sub(r"[aeiou]", "", word[1:]))


def index_words(words: Iterable[str], get_key: Callable[[str], str]) -> dict[str, list[str]]:
    index = defaultdict(list)
    for word in sorted(words):
        index[get_key(word)].append(word)
    return dict(index)


def is_content_word(word: str) -> bool:
    meaning = MEANINGS.get((get_stem(word),))
    return word in PERIOD_WORDS or not (meaning is None or isinstance(meaning, RefusalTerm))


def get_priority(word: str) -> int:
    """Rank equally likely corrections by how often questions use their kind of word."""
    is_common = word in PERIOD_WORDS or isinstance(MEANINGS.get((get_stem(word),)), SubjectTerm)
    return is_common + is_content_word(word)


VERB_ROOTS = {get_root(word) for word in WORDS if len(word) > 4 and word.endswith(("ed", "ing"))}
VERB_FORMS = index_words((word for word in WORDS if get_root(word) in VERB_ROOTS), get_root)
WORDS_BY_CONSONANTS = index_words(SPELLINGS, get_consonants)
CONTENT_WORDS = [word for word in sorted(WORDS) if is_content_word(word)]


def is_unknown_word(token: Token) -> bool:
    return token.word.isalpha() and token.stem not in STEMS


def is_safe_correction(typed: str, word: str) -> bool:
    """A word corrected to a filler is lost, so a name must not be mistaken for one."""
    meaning = MEANINGS.get((get_stem(word),), "")
    if meaning == Cue.NOT and set(typed) - set(word):
        return False
    if meaning == "" or word in SHORT_CORRECTIONS or is_content_word(word):
        return True
    return len(typed) >= MIN_LENGTH_FOR_ANY_EDIT and (compute_typo_cost(typed, word) or 0) <= 1


def list_undoubled_words(typed: str) -> list[str]:
    """Return the known words that are `typed` without one of a doubled letter."""
    words = (
        typed[: match.start()] + typed[match.start() + 1 :]
        for match in re.finditer(r"(.)\1", typed)
    )
    return [word for word in words if word in WORDS and is_safe_correction(typed, word)]


def list_verb_forms(typed: str) -> list[str]:
    """Return the shortest known form of the verb `typed`, which is not an order."""
    forms = VERB_FORMS.get(get_root(typed), [])
    return sorted((form for form in forms if MEANINGS.get((form,)) != Cue.ACTION), key=len)[:1]


def list_typo_corrections(typed: str) -> list[str]:
    """Prefer any content word one error away: "behing" is "behind", and not "being"."""
    words = find_corrections(typed, SPELLINGS)
    if len(typed) >= MIN_LENGTH_FOR_ANY_EDIT and all(
        MEANINGS.get((get_stem(word),), "") is None for word in words
    ):
        content_words = find_corrections(typed, CONTENT_WORDS)
        words = [word for word in content_words if OSA.distance(typed, word) == 1] or words
    return [word for word in words if is_safe_correction(typed, word)]


def list_shorthand_expansions(typed: str) -> list[str]:
    """Read "brkr" by its consonants, and "subm" as the start of a word."""
    if len(typed) >= MIN_SHORTHAND_LENGTH and not re.search(r"[aeiou]", typed[1:]):
        return WORDS_BY_CONSONANTS.get(get_consonants(typed), [])
    is_long_enough = len(typed) >= MIN_PREFIX_LENGTH
    return [word for word in CONTENT_WORDS if is_long_enough and word.startswith(typed)]


def correct_spelling(token: Token) -> Token:
    """Accept a correction only when the likeliest ones have one meaning."""
    if not is_unknown_word(token) or not DISTINCT_WORDS.isdisjoint((token.word, token.stem)):
        return token
    for list_corrections in (
        list_undoubled_words,
        list_verb_forms,
        list_typo_corrections,
        list_shorthand_expansions,
    ):
        words = list_corrections(token.word)
        priority = max(map(get_priority, words), default=0)
        words = [word for word in words if get_priority(word) == priority]
        if len({MEANINGS.get((get_stem(word),)) for word in words}) == 1:
            # The ending that was typed tells "approved" from "approves".
            word = min(words, key=lambda item: item[-1] != token.word[-1])
            return token.replace_word(ABBREVIATIONS.get(word, word))
    return token


def split_joined_words(token: Token) -> list[Token]:
    """Split "pastdue" and "lastweek"."""
    if not is_unknown_word(token) or token.stem not in JOINED_WORDS:
        return [token]
    first = JOINED_WORDS[token.stem][0]
    second, middle = token.word[len(first) :], token.start + len(first)
    return [
        replace(token, text=first, word=first, end=middle),
        Token(second, second, middle, token.end, starts_clause=False),
    ]


def join_particles(tokens: Sequence[Token]) -> list[Token]:
    """Reorder "turned Casa Verde down" as "turned down Casa Verde"."""
    joined = list(tokens)
    for index, verb in enumerate(tokens):
        end = index + MAX_OBJECT_WORD_COUNT + 2 if verb.word in SEPARABLE_VERBS else 0
        for later in range(index + 1, min(end, len(tokens))):
            if tokens[later].starts_clause:
                break
            if tokens[later].word in PARTICLES:
                if (verb.stem, tokens[later].word) in MEANINGS:
                    joined.insert(index + 1, joined.pop(later))
                break
    return joined


def read_tokens(text: str) -> list[Token]:
    """Tokenize `text`. Spelling is corrected later, because a name is matched as typed."""
    tokens = merge_spoken_numbers(split_tokens(text))
    return join_particles([part for token in tokens for part in split_joined_words(token)])
