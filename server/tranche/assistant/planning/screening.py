"""Stops a question with a word that is unknown, ambiguous or about something not recorded."""

import re
from collections.abc import Sequence

from tranche.assistant.language.names import TRADE_WORDS
from tranche.assistant.language.refusals import CAPABILITIES
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    AmbiguousTerm,
    Cue,
    FieldTerm,
    NameTerm,
    PeriodTerm,
    RefusalTerm,
    SubjectTerm,
    UnknownTerm,
    ValueTerm,
)
from tranche.assistant.planning.draft import get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import AmbiguityError, RefusalError, UnreadableError
from tranche.funding.return_codes import get_return_code

DATA_TERMS = (SubjectTerm, FieldTerm, ValueTerm, NameTerm, PeriodTerm)
DEFINITION_PATTERN = re.compile(
    r"^what('?s| is) an? (?!typical|average|normal)[\w -]{1,16}\W*$"
    r"|can you (answer|do|help with)\W*$"
    r"|(^|[.?] )what do(es)? .* (mean|stand for)\W*$|\bmeaning( of .*)?\W*$|^define "
    r"|^how .*(calculated|calcd|figured|computed|defined|work out)\b"
    r"|^(explain|what'?s|what is) r\d+\W*$"
)
# Matching a pattern with several gaps takes time that is polynomial in the word count.
MAX_WORD_COUNT = 60
LEADING_WORDS = frozenset({"from", "for", "with", "in", "on", "by", "of", "at", "the", "a"})


def remove_words(sentence: Sentence, tags: Sequence[AnyTag]) -> str:
    """Return the text without `tags`, and without the preposition or "by" that leads to each."""
    text = sentence.text
    for start, end in sorted({(tag.start, tag.end) for tag in tags}, reverse=True):
        words = text[:start].split()
        while words and words[-1].lower() in LEADING_WORDS:
            words.pop()
        text = f"{' '.join(words):<{start}}{text[end:]}"
    return " ".join(text.split()).strip(" ,").replace(" ?", "?").replace(" ,", ",")


def build_unreadable_error(sentence: Sentence, tags: Sequence[AnyTag]) -> UnreadableError:
    """Name `tags`, and offer the question without them unless that would say the opposite."""
    # An unknown name can end in a known word, as "Liberty Capital" does.
    suffixes = [tag for tag in map(sentence.get_next, tags) if tag.text in TRADE_WORDS]
    is_removable = all(tag.term not in (Cue.NOT, Cue.OR) and not tag.is_rewritten for tag in tags)
    error = UnreadableError(
        " ".join(sentence.quote_tag(tag) for tag in tags[:4]),
        [remove_words(sentence, [*tags, *suffixes])] if is_removable else [],
    )
    if not any(isinstance(tag.term, DATA_TERMS) for tag in sentence.tags):
        error.message += f" {CAPABILITIES}"
    return error


def reject_long_question(sentence: Sentence) -> None:
    if len(sentence.tokens) > MAX_WORD_COUNT:
        raise RefusalError(
            f"That’s too long for me. Ask one thing, in up to {MAX_WORD_COUNT} words."
        )


def reject_definitions(sentence: Sentence) -> None:
    """ "What does R08 mean" asks for no figure, though "mean" is also an average."""
    if not DEFINITION_PATTERN.search(sentence.text.lower()):
        return
    for tag in sentence.tags:
        if isinstance(tag.term, ValueTerm) and tag.term.alternatives[0].field == "return_code":
            code = tag.term.alternatives[0].values[0]
            if reason := get_return_code(code).reason:
                raise RefusalError(f"{code} means “{reason}”.")
        entry = get_tag_field(tag) or get_tag_subject(tag)
        if entry and entry.note and "{" not in entry.note and not sentence.has_word("you"):
            raise RefusalError(entry.note)
    raise RefusalError(CAPABILITIES)


def screen_question(sentence: Sentence) -> None:
    names = [tag.term.candidates[0] for tag in sentence.find_all(NameTerm)]
    rundowns = [f"Rundown on {name.name}" for name in names if name.field == "merchant"]
    for refusal in sentence.find_all(RefusalTerm):
        raise RefusalError(refusal.term.message, refusal.term.suggestions or rundowns[:1])
    if all(tag.term is None for tag in sentence.tags):
        raise RefusalError(CAPABILITIES)
    reject_definitions(sentence)
    if unknown_tags := sentence.find_all(UnknownTerm):
        raise build_unreadable_error(sentence, unknown_tags)


def reject_ambiguous_words(sentence: Sentence) -> None:
    for tag in sentence.find_all(AmbiguousTerm):
        raise AmbiguityError(
            f"“{sentence.quote_tag(tag).capitalize()}” can mean more than one thing. Which is it?",
            [sentence.replace_words(tag, words) for words in tag.term.replacements],
        )
