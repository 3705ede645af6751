"""Gives every word of a question a meaning, or marks it unknown."""

import re
from collections.abc import Iterable, Sequence
from datetime import date
from itertools import pairwise

from tranche.assistant.language.fillers import SHORT_CORRECTIONS
from tranche.assistant.language.lexicon import (
    MEANINGS,
    SPELLINGS,
    STEMS,
    Meaning,
    list_phrase_matches,
)
from tranche.assistant.language.names import NameMatch, find_names
from tranche.assistant.language.numbers import read_number
from tranche.assistant.language.period_readers import Calendar
from tranche.assistant.language.periods import PERIOD_WORDS, read_period
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.sentence import Sentence, Tag
from tranche.assistant.language.spelling import (
    MIN_LENGTH_FOR_ANY_EDIT,
    compute_typo_cost,
    find_corrections,
)
from tranche.assistant.language.terms import (
    ComparatorTerm,
    KnownName,
    NameTerm,
    RefusalTerm,
    UnknownTerm,
)
from tranche.assistant.language.tokens import (
    ABBREVIATIONS,
    Token,
    get_stem,
    normalize_question,
    split_tokens,
)
from tranche.assistant.language.values import build_value

RETURN_CODE_PATTERN = re.compile(r"r(\d\d?)")
FUTURE_WORDS = frozenset(list_words("due scheduled upcoming expected expect expecting will"))
COMPARISON_WORDS = frozenset(list_words("compare comparing comparison difference"))


def is_unknown_word(token: Token) -> bool:
    return token.word.isalpha() and token.stem not in STEMS


def has_own_meaning(token: Token) -> bool:
    """A word that occurs only inside phrases, such as "street", can also start a name."""
    if not token.text.isalpha() or token.text in ABBREVIATIONS or token.stem in PERIOD_WORDS:
        return True
    return (token.stem,) in MEANINGS


def list_name_words(question: str) -> list[str]:
    """Return the words that could be a part of a name, or a misspelling of one."""
    tokens = split_tokens(normalize_question(question))
    # "How many" opens a great share of questions, which then need no search for a name.
    words = [
        token
        for previous, token in pairwise([None, *tokens])
        if token
        and not has_own_meaning(token)
        and not (previous and previous.word == "how" and token.word in ("many", "much"))
    ]
    return list(dict.fromkeys(token.stem for token in sorted(words, key=is_unknown_word)[::-1]))


def is_safe_correction(token: Token, word: str) -> bool:
    """A word corrected to a filler is lost, so a name must not be mistaken for one."""
    meaning = MEANINGS.get((get_stem(word),), "")
    if (meaning is None and word not in PERIOD_WORDS) or isinstance(meaning, RefusalTerm):
        return word in SHORT_CORRECTIONS or (
            len(token.word) >= MIN_LENGTH_FOR_ANY_EDIT
            and (compute_typo_cost(token.word, word) or 0) <= 1
        )
    return True


def correct_spelling(token: Token) -> Token:
    """Among equally likely corrections, prefer a content word, and accept only one meaning."""
    corrections = find_corrections(token.word, SPELLINGS) if is_unknown_word(token) else []
    corrections = [word for word in corrections if is_safe_correction(token, word)]
    content_words = [
        word for word in corrections if MEANINGS.get((get_stem(word),)) or word in PERIOD_WORDS
    ]
    corrections = content_words or corrections
    if len({MEANINGS.get((get_stem(word),)) for word in corrections}) != 1:
        return token
    # The ending that was typed tells "approved" from "approves".
    word = min(corrections, key=lambda item: item[-1] != token.word[-1])
    return token.replace_word(ABBREVIATIONS.get(word, word))


def read_meaning(stems: Sequence[str], previous: str, calendar: Calendar) -> tuple[Meaning, int]:
    """Return the longest reading at the start of `stems`, and its word count."""
    if code := RETURN_CODE_PATTERN.fullmatch(stems[0]):
        return build_value(return_code=f"R{int(code[1]):02}"), 1
    phrases = list_phrase_matches(stems)
    if len(phrases) > 1 and phrases[-2][0] is not None:
        # In "paid in December" and "over the last week", the period owns the contested word.
        length = phrases[-1][1]
        ends_in_preposition = stems[length - 1] == "in" and length < len(stems)
        if read_period(stems[length - 1 :], calendar) or (
            ends_in_preposition and read_period(stems[length:], calendar)
        ):
            phrases.pop()
    if phrases and isinstance(term := phrases[-1][0], ComparatorTerm) and term.is_postfix:
        # "And more than 3" starts another condition, where "3 and more" ends one.
        rest = stems[phrases[-1][1] :]
        if rest and (rest[0] == "than" or read_number(rest, "over")):
            phrases.pop()
    readings: list[tuple[Meaning, int] | None] = [
        read_period(stems, calendar),
        read_number(stems, previous),
        *phrases[-1:],
    ]
    return max(filter(None, readings), key=lambda item: item[1], default=(UnknownTerm(), 1))


def is_likelier_a_word(match: NameMatch, typed: Token, corrected: Token) -> bool:
    """ "Sumit" is as near to "submit" as to Summit. Merchants are too many to win such a tie."""
    if match.end - match.start > 1 or is_unknown_word(corrected):
        return False
    word_cost = compute_typo_cost(typed.word, corrected.word) or 0
    is_tie_lost = match.cost > 0 and match.cost == word_cost and match.name.field == "merchant"
    return not match.is_certain or match.cost > word_cost or is_tie_lost


def locate_names(
    names: Iterable[KnownName], typed: Sequence[Token], corrected: Sequence[Token]
) -> dict[int, tuple[NameTerm, int]]:
    """Map the index of each name's first token to the name and its token count."""
    unknown_indexes = frozenset(
        index for index, token in enumerate(typed) if not has_own_meaning(token)
    )
    spans = {}
    for match, term in find_names(names, typed, unknown_indexes):
        if not is_likelier_a_word(match, typed[match.start], corrected[match.start]):
            spans[match.start] = term, match.end - match.start
    return spans


def tag_question(question: str, names: Iterable[KnownName], today: date) -> Sentence:
    text = normalize_question(question)
    typed = split_tokens(text)
    tokens = [correct_spelling(token) for token in typed]
    stems = [token.stem for token in tokens]
    sentence = Sentence(text, words=frozenset(token.word for token in tokens))
    calendar = Calendar(
        today, sentence.has_word(*FUTURE_WORDS), sentence.has_word(*COMPARISON_WORDS)
    )
    name_spans = locate_names(names, typed, tokens)
    lead: list[Token] = []
    index = 0
    while index < len(tokens):
        previous = stems[index - 1] if index else ""
        name, name_length = name_spans.get(index, (None, 0))
        # Neither a phrase nor a period runs into a later name of several words, or past a comma.
        stops = [start for start, (_, length) in name_spans.items() if start > index and length > 1]
        stops += [
            later
            for later in range(index + 1, len(tokens))
            if tokens[later].starts_clause and not stems[later][0].isdigit()
        ]
        end = min(stops, default=len(tokens))
        meaning, length = read_meaning(stems[index:end], previous, calendar)
        if name and (name_length >= length or isinstance(meaning, RefusalTerm | UnknownTerm)):
            meaning, length = name, name_length
        span = tuple(tokens[index : index + length])
        index += length
        if meaning is None:
            lead += span
            continue
        starts_clause = any(token.starts_clause for token in (*lead, span[0]))
        tags = (
            expand_idiom(meaning, span, today) if isinstance(meaning, str) else [Tag(meaning, span)]
        )
        tags[0].lead, tags[0].starts_clause = tuple(token.word for token in lead), starts_clause
        sentence.tags += tags
        lead = []
    return sentence


def expand_idiom(replacement: str, span: Sequence[Token], today: date) -> list[Tag[object]]:
    """Tag `replacement`, keeping the offsets of the words that it stands for."""
    tags = tag_question(replacement, (), today).tags
    for tag in tags:
        tag.tokens = tuple(
            Token(token.text, token.word, span[0].start, span[-1].end, False)
            for token in tag.tokens
        )
    return tags
