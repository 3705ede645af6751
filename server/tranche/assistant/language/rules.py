"""Applies rules that replace a word with the meaning that it has in its context."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date

from tranche.assistant.language.patterns import Matcher
from tranche.assistant.language.sentence import AnyTag, Sentence, Tag
from tranche.assistant.language.symbols import TERMS_BY_SYMBOL
from tranche.assistant.language.tagger import expand_idiom
from tranche.assistant.language.terms import NumberTerm, NumberUnit, Term
from tranche.assistant.language.values import build_value

REFERENCE_PATTERN = re.compile(r"\$(\d)")


@dataclass(frozen=True, slots=True)
class Rule:
    """Replaces the tags in the brackets of `pattern`, whose syntax `patterns` describes."""

    pattern: str
    replacement: str | Term
    """A term, or a sequence of symbols, values such as "status=new,in_review", phrases of the
    lexicon such as "at_least", and "$1" for the first of the replaced tags. "" removes them."""
    when: str = ""
    """Comma-separated patterns that must all match somewhere in the question."""
    unless: str = ""
    """Comma-separated patterns of which none may match."""


def quote_number(tag: AnyTag) -> str:
    """Spell "a week" as "1 week", so that it can be a part of another phrase."""
    if not isinstance(tag.term, NumberTerm):
        return tag.text
    unit = tag.term.duration_unit if tag.term.unit == NumberUnit.DURATION else ""
    return f"{tag.term.value} {unit}"


def build_tags(text: str, targets: Sequence[AnyTag], today: date) -> list[AnyTag]:
    """A symbol takes the words of `targets`, which say whether it is plural."""
    if REFERENCE_PATTERN.fullmatch(text):
        return [replace(targets[int(text[1:]) - 1], starts_clause=False)]
    tokens = tuple(token for tag in targets for token in tag.tokens)
    name, separator, values = text.partition("=")
    if separator or text in TERMS_BY_SYMBOL:
        term = TERMS_BY_SYMBOL.get(text) or build_value(**{name: values.replace(",", " ")})
        return [Tag(term, tokens, is_rewritten=True)]
    phrase = REFERENCE_PATTERN.sub(lambda match: quote_number(targets[int(match[1]) - 1]), text)
    tags = expand_idiom(phrase.replace("_", " "), tokens, today)
    return [replace(tag, starts_clause=False, is_rewritten=True) for tag in tags]


def build_replacement(rule: Rule, targets: Sequence[AnyTag], today: date) -> list[AnyTag]:
    if isinstance(rule.replacement, str):
        return [
            tag for text in rule.replacement.split() for tag in build_tags(text, targets, today)
        ]
    tokens = tuple(token for tag in targets for token in tag.tokens)
    return [Tag(rule.replacement, tokens, is_rewritten=True)]


def replace_tags(sentence: Sentence, targets: Sequence[AnyTag], tags: list[AnyTag]) -> None:
    start, end = sentence.tags.index(targets[0]), sentence.tags.index(targets[-1]) + 1
    sentence.tags[start:end] = tags
    if targets[0].starts_clause and start < len(sentence.tags):
        sentence.tags[start].starts_clause = True


def apply_rules(
    sentence: Sentence, rules: Iterable[Rule], facts: frozenset[str], today: date
) -> None:
    """Apply each rule once, in order, wherever it matches."""
    matcher = Matcher(sentence.tags, facts, today)
    for rule in rules:
        matches = list(matcher.iterate_matches(rule.pattern))
        if not matches or not matcher.has_every_match(rule.when) or matcher.has_match(rule.unless):
            continue
        for targets in matches:
            if targets and all(tag in sentence.tags for tag in targets):
                replace_tags(sentence, targets, build_replacement(rule, targets, today))
        matcher = Matcher(sentence.tags, facts, today)
