"""The syntax of synonym lists.

Commas separate phrases. In a phrase, "a|b" is either word, and a trailing "?" makes the word
optional. Plural endings are ignored, and so are articles and possessives between the words, and
auxiliary verbs after "not" and "nobody". A contraction such as "hasn't" is the word "not".
"""

from collections.abc import Iterator
from itertools import product

from tranche.assistant.language.tokens import get_stem

Phrase = tuple[str, ...]


def expand_phrases(synonyms: str) -> Iterator[Phrase]:
    for phrase in filter(str.strip, synonyms.split(",")):
        options = [
            [*word.rstrip("?").split("|"), *([""] if word.endswith("?") else [])]
            for word in phrase.split()
        ]
        for words in product(*options):
            yield tuple(get_stem(word) for word in words if word)


def list_words(synonyms: str) -> list[str]:
    return synonyms.replace(",", " ").replace("|", " ").replace("?", "").split()
