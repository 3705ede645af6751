"""Every phrase that the planner knows, with its meaning."""

from collections.abc import Iterator, Sequence

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.registry import FIELD_LIST
from tranche.assistant.catalog.subjects import SUBJECT_LIST
from tranche.assistant.language import grammar, values
from tranche.assistant.language.abbreviations import ABBREVIATIONS, ALIASES_BY_WORD
from tranche.assistant.language.fillers import FILLERS
from tranche.assistant.language.idioms import IDIOMS
from tranche.assistant.language.numbers import NUMBER_WORDS
from tranche.assistant.language.periods import PERIOD_WORDS
from tranche.assistant.language.phrases import Phrase, expand_phrases, list_words
from tranche.assistant.language.refusals import REFUSALS
from tranche.assistant.language.terms import FieldTerm, SubjectTerm, Term
from tranche.assistant.language.tokens import get_stem

ARTICLES = ("a", "an", "the", "our", "their", "there", "its", "own")
NEGATIONS = ("not", "nobody")
AUXILIARIES = frozenset(
    get_stem(word)
    for word in list_words(
        "we i us has have had been be being is are was were yet even ever to got"
    )
)

# A string is an idiom's replacement, and None is a filler.
Meaning = Term | str | None


def iterate_definitions() -> Iterator[tuple[Meaning, str]]:
    """A later definition of a phrase replaces an earlier one."""
    yield None, FILLERS
    for terms in (grammar.CUES, grammar.OPERATIONS, values.GENERIC_FIELDS, values.VALUES):
        yield from terms.items()
    for subject in SUBJECT_LIST:
        yield SubjectTerm(subject.name), subject.synonyms
    for field in FIELD_LIST:
        yield FieldTerm(field.name), field.synonyms
        if field.entity != Entity.STATUS_CHANGE:
            for value, choice in field.choices.items():
                yield values.build_value(**{field.name: value}), choice.synonyms
    yield from REFUSALS.items()
    yield from IDIOMS.items()


MEANINGS: dict[Phrase, Meaning] = {
    phrase: meaning
    for meaning, synonyms in iterate_definitions()
    for phrase in expand_phrases(synonyms)
}
PREFIXES = frozenset(phrase[:length] for phrase in MEANINGS for length in range(1, len(phrase)))
WORDS = frozenset(
    {word for _, synonyms in iterate_definitions() for word in list_words(synonyms)}
    | PERIOD_WORDS
    | NUMBER_WORDS
    | {word for word in ALIASES_BY_WORD if word.isalpha()}
    | {word for word in ABBREVIATIONS if len(word) > 4}
)
STEMS = frozenset(get_stem(word) for word in WORDS)
SPELLINGS = sorted(
    WORDS
    | {f"{word}s" for word in WORDS if len(word) > 2 and not word.endswith(("s", "ed", "ing"))}
)


def is_optional_word(prefix: Phrase, stem: str) -> bool:
    """ "Not replied" also stands for "haven't we yet replied"."""
    if not prefix or prefix[-1] in ("this", "that"):
        return False
    return stem in ARTICLES or (prefix[-1] in NEGATIONS and stem in AUXILIARIES)


def list_phrase_matches(stems: Sequence[str]) -> list[tuple[Meaning, int]]:
    """Return each phrase at the start of `stems` with its word count, shortest first."""
    matches: list[tuple[Meaning, int]] = []
    prefixes: list[Phrase] = [()]
    for length, stem in enumerate(stems, start=1):
        phrases = [(*prefix, stem) for prefix in prefixes]
        matches += [(MEANINGS[phrase], length) for phrase in phrases if phrase in MEANINGS][:1]
        skipping = [prefix for prefix in prefixes if is_optional_word(prefix, stem)]
        prefixes = [phrase for phrase in phrases if phrase in PREFIXES] + skipping
        if not prefixes:
            break
    return matches
