"""Gives every word of a question a meaning, or marks it unknown."""

import re
from collections.abc import Iterable, Sequence
from datetime import date
from itertools import pairwise

from tranche.assistant.language.correction import correct_spelling, is_unknown_word, read_tokens
from tranche.assistant.language.lexicon import (
    MEANINGS,
    Meaning,
    list_phrase_matches,
)
from tranche.assistant.language.names import NameMatch, find_names
from tranche.assistant.language.numbers import read_number
from tranche.assistant.language.period_readers import MONTH_ABBREVIATIONS, MONTH_NAMES, Calendar
from tranche.assistant.language.periods import PERIOD_WORDS, read_period
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.sentence import AnyTag, Sentence, Tag
from tranche.assistant.language.spelling import (
    compute_typo_cost,
)
from tranche.assistant.language.tense import (
    has_deadline,
    has_future_tense,
    has_obligation,
    has_past_tense,
)
from tranche.assistant.language.terms import (
    ComparatorTerm,
    KnownName,
    NameTerm,
    NumberUnit,
    PeriodTerm,
    RefusalTerm,
    UnknownTerm,
)
from tranche.assistant.language.tokens import (
    Token,
    normalize_question,
)
from tranche.assistant.language.values import build_value

Reading = tuple[Meaning, int]
"""A meaning and its word count."""

UNKNOWN_WORD_SCORE = -5
RETURN_CODE_PATTERN = re.compile(r"r(\d\d?)")
MOTION_VERBS = frozenset(list_words("go goe going went gone come came coming pull get got"))
# After these, "past 3 days" is a length of time, and no period.
WAITING_WORDS = frozenset(list_words("aging aged waiting sitting stuck stalled review"))
DEBIT_WORDS = frozenset(list_words("ach achs pulls pulling debits debiting batch coming"))
MONTH_WORDS = frozenset((*MONTH_NAMES, *MONTH_ABBREVIATIONS))
FUTURE_WORDS = frozenset(
    list_words(
        "due schedule scheduled upcoming expected expect expecting projected maturing finishing"
        " hitting"
    )
)
COMPARISON_WORDS = frozenset(
    list_words(
        "compare comparing comparison difference growth grow grew change increase decrease delta"
        " improve improved grown"
    )
)


COMPARISON_PATTERN = re.compile(r"up or down|(go|gone|went) (up|down)|^how (has|have) .* changed")


def has_own_meaning(token: Token) -> bool:
    """A word that occurs only inside phrases, such as "street", can also start a name."""
    is_plain_word = token.text.isalpha() and token.text == token.word
    return not is_plain_word or token.stem in PERIOD_WORDS or (token.stem,) in MEANINGS


def list_name_words(question: str) -> list[str]:
    """Return the words that could be a part of a name, or a misspelling of one."""
    tokens = read_tokens(normalize_question(question))
    # "How many" opens a great share of questions, which then need no search for a name.
    words = [
        token
        for previous, token in pairwise([None, *tokens])
        if token
        and not has_own_meaning(token)
        and not (previous and previous.word == "how" and token.word in ("many", "much"))
    ]
    return list(dict.fromkeys(token.stem for token in sorted(words, key=is_unknown_word)[::-1]))


def is_duration(stems: Sequence[str]) -> bool:
    number = read_number(stems, "in")
    return number is not None and number[0].unit == NumberUnit.DURATION


def list_readings(stems: Sequence[str], previous: str, calendar: Calendar) -> list[Reading]:
    """Return each meaning that the start of `stems` can have."""
    if code := RETURN_CODE_PATTERN.fullmatch(stems[0]):
        return [(build_value(return_code=f"R{int(code[1]):02}"), 1)]
    phrases = list_phrase_matches(stems)
    if len(phrases) > 1 and phrases[-2][0] is not None:
        # In "paid in December" and "over the last week", the period owns the contested word.
        length = phrases[-1][1]
        ends_in_preposition = stems[length - 1] == "in" and length < len(stems)
        ends_in_preposition &= not {"today", "yesterday"} & set(stems[length : length + 1])
        is_contested = stems[length - 1] != "through" and read_period(stems[length - 1 :], calendar)
        if is_contested or (
            ends_in_preposition
            and (read_period(stems[length:], calendar) or is_duration(stems[length:]))
        ):
            phrases.pop()
    if phrases and isinstance(term := phrases[-1][0], ComparatorTerm) and term.is_postfix:
        # "And more than 3" starts another condition, where "3 and more" ends one.
        rest = stems[phrases[-1][1] :]
        if rest and (rest[0] in ("than", "then") or read_number(rest, "over")):
            phrases.pop()
    is_particle = stems[0] == "through" and previous in MOTION_VERBS
    is_particle |= stems[0] == "past" and previous in WAITING_WORDS
    is_particle |= stems[0] == "up" and previous == "been"
    readings = [
        None if is_particle else read_period(stems, calendar),
        read_number(stems, previous),
        *phrases,
    ]
    return [reading for reading in readings if reading] or [(UnknownTerm(), 1)]


def score_reading(reading: Reading) -> float:
    """Prefer long phrases, and periods and names to other phrases of the same length."""
    meaning, length = reading
    if isinstance(meaning, UnknownTerm):
        return UNKNOWN_WORD_SCORE
    return (length + (0.25 if isinstance(meaning, PeriodTerm | NameTerm) else 0)) ** 2


def select_readings(
    tokens: Sequence[Token], name_spans: dict[int, tuple[NameTerm, int]], calendar: Calendar
) -> list[Reading]:
    """Split `tokens` into the consecutive readings with the highest total score."""
    stems = [token.stem for token in tokens]
    best: dict[int, tuple[float, list[Reading]]] = {len(tokens): (0, [])}
    end = len(tokens)
    for index in reversed(range(len(tokens))):
        options = list_readings(stems[index:end], stems[index - 1] if index else "", calendar)
        if name := name_spans.get(index):
            options = [name] + [
                (meaning, length)
                for meaning, length in options
                if length > name[1] and not isinstance(meaning, RefusalTerm)
            ]
        meaning, length = max(
            options, key=lambda item: (score_reading(item) + best[index + item[1]][0], item[1])
        )
        score, later = best[index + length]
        best[index] = score + score_reading((meaning, length)), [(meaning, length), *later]
        # Neither a phrase nor a period runs into a later name of several words, or past a comma.
        if (name and name[1] > 1) or (
            tokens[index].starts_clause and not stems[index][0].isdigit()
        ):
            end = index
    return best[0][1]


def is_likelier_a_word(match: NameMatch, typed: Token, corrected: Token) -> bool:
    """ "Sumit" is as near to "submit" as to Summit. Merchants are too many to win such a tie."""
    is_possessive = typed.has_apostrophe and match.name.field != "merchant" and match.is_certain
    if match.end - match.start > 1 or is_possessive or is_unknown_word(corrected):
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


def build_calendar(
    text: str, tokens: Sequence[Token], today: date, prefers_future: bool
) -> Calendar:
    """Decide from `tokens` whether "Friday" is the last or the next."""
    words = {token.word for token in tokens}
    is_past, has_past_verb = has_past_tense(tokens), bool(words & {"was", "were"})
    is_scheduled = bool(words & DEBIT_WORDS) or has_deadline(tokens)
    is_scheduled |= bool(
        words & {"payments", "payoffs", "remits", "paying"} and words & MONTH_WORDS
    )
    is_expected = bool(words & FUTURE_WORDS) or (has_future_tense(tokens) and "have" not in words)
    prefers_future |= has_obligation(tokens) or (is_scheduled and not is_past)
    prefers_future |= is_expected and not has_past_verb
    is_comparison = bool(words & COMPARISON_WORDS or COMPARISON_PATTERN.search(text.lower()))
    return Calendar(today, prefers_future, is_comparison, is_past)


def tag_question(
    question: str, names: Iterable[KnownName], today: date, prefers_future: bool = False
) -> Sentence:
    text = normalize_question(question)
    typed = read_tokens(text)
    tokens = [correct_spelling(token) for token in typed]
    name_spans = locate_names(names, typed, tokens)
    name_indexes = {
        start + offset for start, (_, length) in name_spans.items() for offset in range(length)
    }
    common_words = [token for index, token in enumerate(tokens) if index not in name_indexes]
    calendar = build_calendar(text, common_words, today, prefers_future)
    # The word of a name stays as typed, so that "Marcus this year" is not read as March.
    for index in name_indexes:
        tokens[index] = typed[index]
    sentence = Sentence(text, tuple(tokens))
    index = 0
    for meaning, length in select_readings(tokens, name_spans, calendar):
        span = tuple(tokens[index : index + length])
        index += length
        if meaning is None:
            sentence.tags += [Tag(None, (token,), token.starts_clause) for token in span]
        elif isinstance(meaning, str):
            sentence.tags += expand_idiom(meaning, span, today)
        else:
            sentence.tags.append(Tag(meaning, span, span[0].starts_clause))
    return sentence


def expand_idiom(replacement: str, span: Sequence[Token], today: date) -> list[AnyTag]:
    """Tag `replacement`, keeping the offsets of the words that it stands for."""
    tags = tag_question(replacement, (), today).tags
    for tag in tags:
        tag.tokens = tuple(
            Token(token.text, token.word, span[0].start, span[-1].end, False)
            for token in tag.tokens
        )
    tags[0].starts_clause = span[0].starts_clause
    return tags
