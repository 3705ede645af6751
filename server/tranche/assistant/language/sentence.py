"""A question as a sequence of meanings, each of which the planner must use."""

from dataclasses import dataclass, field, replace
from typing import Any, Generic, TypeVar

from tranche.assistant.language.abbreviations import ABBREVIATIONS
from tranche.assistant.language.terms import NameTerm, Term
from tranche.assistant.language.tokens import Token

PLURAL_WORDS = ("people", "companies", "firms", "places", "ones")

TermT = TypeVar("TermT")


@dataclass(slots=True, eq=False)
class Tag(Generic[TermT]):
    """A phrase with its meaning. The `term` of a filler word is None."""

    term: TermT
    tokens: tuple[Token, ...]
    starts_clause: bool = False
    lead: tuple[str, ...] = ()
    """The filler words before the phrase, once `Sentence.remove_fillers` has run."""
    is_rewritten: bool = False
    is_inherited: bool = False
    """True for the rows or the name that a follow-up takes from the previous query."""
    is_negated: bool = False
    is_used: bool = False

    @property
    def text(self) -> str:
        return " ".join(token.word for token in self.tokens)

    @property
    def start(self) -> int:
        return min(token.start for token in self.tokens)

    @property
    def end(self) -> int:
        return max(token.end for token in self.tokens)

    @property
    def is_plural(self) -> bool:
        token = self.tokens[-1]
        is_shortened_singular = token.text in ABBREVIATIONS and not token.text.endswith("s")
        return not is_shortened_singular and (
            token.word != token.stem or token.word in PLURAL_WORDS
        )

    @property
    def is_participle(self) -> bool:
        return self.tokens[0].word.endswith("ed")

    def follows_word(self, *words: str) -> bool:
        return any(word in words for word in self.lead)

    def consume(self) -> TermT:
        self.is_used = True
        return self.term


AnyTag = Tag[Any]
EDGE: AnyTag = Tag(None, (Token("", "", 0, 0, False),), starts_clause=True, is_used=True)
"""The neighbor of the first and the last tag."""


@dataclass(slots=True)
class Sentence:
    text: str
    tokens: tuple[Token, ...]
    tags: list[AnyTag] = field(default_factory=list)

    def remove_fillers(self) -> "Sentence":
        """Return a copy in which each filler word is in the `lead` of the next tag."""
        tags: list[AnyTag] = []
        fillers: list[AnyTag] = []
        for tag in self.tags:
            if tag.term is None:
                fillers.append(tag)
                continue
            starts_clause = any(item.starts_clause for item in (*fillers, tag))
            lead = tuple(item.text for item in fillers)
            tags.append(replace(tag, lead=lead, starts_clause=starts_clause))
            fillers = []
        return Sentence(self.text, self.tokens, tags)

    def find_all(self, term_type: type[TermT]) -> list[Tag[TermT]]:
        """Return the unused tags of one type."""
        return [tag for tag in self.tags if isinstance(tag.term, term_type) and not tag.is_used]

    def list_common_words(self) -> list[Token]:
        """Return the tokens that are no part of a name."""
        names = [
            token for tag in self.tags if isinstance(tag.term, NameTerm) for token in tag.tokens
        ]
        return [token for token in self.tokens if token not in names]

    def has_type(self, *term_types: type) -> bool:
        """Whether an unused tag has one of `term_types`."""
        return any(isinstance(tag.term, term_types) and not tag.is_used for tag in self.tags)

    def find_terms(self, *terms: Term) -> list[AnyTag]:
        return [tag for tag in self.tags if tag.term in terms and not tag.is_used]

    def has_term(self, *terms: Term) -> bool:
        """Used tags count too."""
        return any(tag.term in terms for tag in self.tags)

    def has_word(self, *words: str) -> bool:
        return any(token.word in words for token in self.tokens)

    def consume_terms(self, *terms: Term) -> bool:
        return bool([tag.consume() for tag in self.find_terms(*terms)])

    def get_neighbor(self, tag: AnyTag, offset: int) -> AnyTag:
        index = self.tags.index(tag) + offset if tag is not EDGE else -1
        return self.tags[index] if 0 <= index < len(self.tags) else EDGE

    def get_previous(self, tag: AnyTag) -> AnyTag:
        return self.get_neighbor(tag, -1)

    def get_next(self, tag: AnyTag) -> AnyTag:
        return self.get_neighbor(tag, 1)

    def list_before(self, tag: AnyTag) -> list[AnyTag]:
        return self.tags[: self.tags.index(tag)]

    def list_after(self, tag: AnyTag) -> list[AnyTag]:
        return self.tags[self.tags.index(tag) + 1 :]

    def remove_tag(self, tag: AnyTag) -> None:
        """Take out a tag that has been read, so that its neighbors become adjacent."""
        following = self.get_next(tag)
        if following is not EDGE:
            following.lead = (*tag.lead, *following.lead)
            following.starts_clause |= tag.starts_clause
        self.tags.remove(tag)

    def insert_term(self, anchor: AnyTag, term: Term) -> None:
        """Add a meaning that the words of `anchor` imply, after it."""
        self.tags.insert(self.tags.index(anchor) + 1, Tag(term, anchor.tokens))

    def quote_tag(self, tag: AnyTag) -> str:
        return self.text[tag.start : tag.end]

    def replace_words(self, tag: AnyTag, replacement: str) -> str:
        """Return the question's text with `replacement` for the words of `tag`."""
        before, after = self.text[: tag.start], self.text[tag.end :]
        return " ".join(f"{before}{replacement}{after}".split())
