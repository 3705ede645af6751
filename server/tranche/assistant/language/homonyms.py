"""Tells a colleague's first name, such as Mark, Will or June, from the word of that spelling."""

from collections.abc import Iterable, Iterator

from tranche.assistant.language.names import split_name
from tranche.assistant.language.period_readers import MONTH_ABBREVIATIONS, MONTH_NAMES
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import KnownName
from tranche.assistant.language.tokens import Token

WORD_LEADS = frozenset(
    list_words("in since during last this next through until before after the we you it they")
)
WORD_SEQUELS = frozenset(list_words("i we you it they be there the our"))
# A month cannot stand beside these.
PERSON_LEADS = frozenset(list_words("did does has assigned whats"))
PERSON_NOUNS = frozenset(list_words("queue plate desk who"))
PERSON_VERBS = frozenset(list_words("approved declined decided has made working"))
NAME_LEADS = frozenset(list_words("to by is was or versus than"))
NAME_SEQUELS = frozenset(list_words("or versus got had deals files approvals declines decisions"))


def iterate_homonyms(sentence: Sentence, names: Iterable[KnownName]) -> Iterator[tuple[Token, str]]:
    """Yield each word that was not tagged as a name, with the staff member whom it could name."""
    staff = {split_name(item.name)[:1]: item.name for item in names if item.field == "assignee"}
    for token in sentence.list_common_words():
        name = staff.get((token.text,)) or staff.get((token.text.removesuffix("s"),))
        if name and not is_used_as_word(sentence, token):
            yield token, name


def get_neighbors(sentence: Sentence, token: Token) -> tuple[str, str]:
    words = ["", *(item.word for item in sentence.tokens), ""]
    index = sentence.tokens.index(token)
    # In "assigned to June", the preposition alone would also fit a month.
    is_assigned = words[index - 1 : index + 1] == ["assigned", "to"]
    return "assigned" if is_assigned else words[index], words[index + 2]


def is_used_as_word(sentence: Sentence, token: Token) -> bool:
    lead, sequel = get_neighbors(sentence, token)
    if lead in PERSON_LEADS or sequel in PERSON_NOUNS:
        return False
    return lead in WORD_LEADS or sequel in WORD_SEQUELS or sequel[:1].isdigit()


def is_used_as_name(sentence: Sentence, token: Token) -> bool:
    lead, sequel = get_neighbors(sentence, token)
    if lead in PERSON_LEADS or sequel in PERSON_NOUNS | PERSON_VERBS:
        return True
    if token.stem in (*MONTH_NAMES, *MONTH_ABBREVIATIONS):
        return False
    is_capitalized = sentence.text[token.start].isupper() and not token.starts_clause
    is_possessive = token.text != token.stem
    return is_capitalized or is_possessive or lead in NAME_LEADS or sequel in NAME_SEQUELS


def expand_first_names(sentence: Sentence, names: Iterable[KnownName]) -> str:
    """Return the text with the full name for each first name that is used as one."""
    text = sentence.text
    for token, name in reversed(list(iterate_homonyms(sentence, names))):
        if is_used_as_name(sentence, token):
            text = f"{text[: token.start]}{name}{text[token.end :]}"
    return text


def has_homonym(sentence: Sentence, names: Iterable[KnownName]) -> bool:
    """Whether a word could still be either."""
    return next(iterate_homonyms(sentence, names), None) is not None
