"""Matches patterns against the tags of a question.

A pattern is a sequence of items. Between two items it skips filler words, but no punctuation.

    sent        a tag with these words; "sent_out" for two
    ~sent       a tag that has this word among others
    OFFERS      a tag with this term or class of term (see `symbols`)
    a|b&c&!d    a or b, and c, and not d
    +a          with no filler word before it
    a?          optional
    ^  $        the start or end of a clause; START and END are those of the question
    ..  ...     any tags within the clause; any tags at all
    [a b]       the tags that a rule replaces
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from functools import cache

from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.symbols import list_symbols

BOUNDARY = frozenset({"^", "$"})
GAPS = ("..", "...")
# A verb that only these words precede in its clause is an imperative.
COURTESY_WORDS = frozenset(
    {"please", "can", "could", "would", "will", "you", "go", "ahead", "and", "lets", "hey", "ok"}
    | {"just", "kindly", "now", "then", "also"}
)


@dataclass(frozen=True, slots=True)
class Element:
    """A tag, or a clause boundary, which has no `tag`."""

    symbols: frozenset[str]
    tag: AnyTag | None = None


@dataclass(frozen=True, slots=True)
class Item:
    required: tuple[frozenset[str], ...]
    """An element needs one symbol of each set."""
    excluded: frozenset[str]
    gap: str
    is_adjacent: bool
    is_optional: bool
    is_target: bool

    def accepts(self, element: Element) -> bool:
        if not (self.required or self.is_adjacent) and "FILLER" in element.symbols:
            return False
        has_required = all(not symbols.isdisjoint(element.symbols) for symbols in self.required)
        return has_required and self.excluded.isdisjoint(element.symbols)


def parse_item(text: str, is_target: bool) -> Item:
    body = text.strip("[]+?")
    conjuncts = [] if body in GAPS else body.split("&")
    return Item(
        required=tuple(frozenset(part.split("|")) for part in conjuncts if part[0] != "!"),
        excluded=frozenset(
            symbol for part in conjuncts if part[0] == "!" for symbol in part[1:].split("|")
        ),
        gap=body if body in GAPS else "",
        is_adjacent="+" in text,
        is_optional="?" in text,
        is_target=is_target,
    )


@cache
def parse_pattern(pattern: str) -> tuple[Item, ...]:
    items: list[Item] = []
    is_target = False
    for text in pattern.split():
        is_target |= "[" in text
        items.append(parse_item(text, is_target))
        is_target &= "]" not in text
    return tuple(items)


@cache
def list_required_symbols(pattern: str) -> tuple[frozenset[str], ...]:
    """Return the sets of which a question needs one symbol each, to rule most patterns out."""
    items = (item for item in parse_pattern(pattern) if not item.is_optional)
    return tuple(symbols for item in items for symbols in item.required)


def list_elements(tags: Sequence[AnyTag], facts: frozenset[str], today: date) -> list[Element]:
    """`facts` are symbols of the whole question, such as the user's permissions."""
    elements = [Element(BOUNDARY | facts | {"START"})]
    is_imperative = True
    # The commas of "hey, ..., thanks" are no boundaries, so that START and END are beside content.
    content = [
        index for index, tag in enumerate(tags) if tag.term is not None and not tag.is_inherited
    ] or [0]
    for index, tag in enumerate(tags):
        if tag.starts_clause and content[0] < index <= content[-1]:
            elements.append(Element(BOUNDARY))
        is_imperative |= tag.starts_clause
        symbols = list_symbols(tag, today) | ({"IMPERATIVE"} if is_imperative else set())
        elements.append(Element(frozenset(symbols), tag))
        is_imperative = tag.text == "and" or (is_imperative and tag.text in COURTESY_WORDS)
    return [*elements, Element(BOUNDARY | {"END"})]


class Matcher:
    def __init__(self, tags: Sequence[AnyTag], facts: frozenset[str], today: date) -> None:
        self.elements = list_elements(tags, facts, today)
        self.symbols = frozenset().union(*(element.symbols for element in self.elements))

    def iterate_matches(self, pattern: str) -> Iterator[list[AnyTag]]:
        """Yield the target tags of each match, from left to right and the longest first."""
        if any(map(self.symbols.isdisjoint, list_required_symbols(pattern))):
            return
        items = parse_pattern(pattern)
        for index, element in enumerate(self.elements):
            if items[0].is_optional or items[0].accepts(element):
                yield from self.match_items(items, index)

    def has_match(self, patterns: str) -> bool:
        """Whether any of the comma-separated `patterns` matches."""
        return any(
            next(self.iterate_matches(pattern), None) is not None
            for pattern in patterns.split(", ")
            if pattern
        )

    def has_every_match(self, patterns: str) -> bool:
        return all(self.has_match(pattern) for pattern in patterns.split(", ") if pattern)

    def match_items(self, items: Sequence[Item], start: int) -> Iterator[list[AnyTag]]:
        if not items:
            yield []
            return
        item = items[0]
        for index in range(start, len(self.elements)):
            element = self.elements[index]
            if item.gap or item.accepts(element):
                own = [element.tag] if item.is_target and element.tag else []
                for targets in self.match_items(items[1:], index if item.gap else index + 1):
                    yield [*own, *targets]
            is_skipped = "FILLER" in element.symbols and not item.is_adjacent
            if not (is_skipped or item.gap == "..." or (item.gap and element.tag)):
                break
        if item.is_optional:
            yield from self.match_items(items[1:], start)
