"""Proposes shorter forms of a question that could not be read, for the user to choose from."""

from collections.abc import Sequence

from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import Cue

LEADING_WORDS = frozenset({"from", "for", "with", "in", "on", "by", "of", "at", "the", "a"})


def remove_tags(sentence: Sentence, tags: Sequence[AnyTag]) -> str:
    """Return the text without `tags`, and without the preposition or "by" that leads to each."""
    text = sentence.text
    for start, end in sorted({(tag.start, tag.end) for tag in tags}, reverse=True):
        words = text[:start].split()
        while words and words[-1].lower() in LEADING_WORDS:
            words.pop()
        text = f"{' '.join(words):<{start}}{text[end:]}"
    return " ".join(text.split()).strip(" ,").replace(" ?", "?").replace(" ,", ",")


def list_shorter_questions(sentence: Sentence, tags: Sequence[AnyTag]) -> list[str]:
    """Leave out all of `tags`. Without a negation or an "or", a question would say the opposite."""
    if not tags or any(tag.term in (Cue.NOT, Cue.OR) for tag in tags):
        return []
    return [remove_tags(sentence, tags)]
