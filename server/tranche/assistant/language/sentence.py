"""A question as a sequence of meanings, each of which the planner must use."""

from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar, cast

from tranche.assistant.language.abbreviations import ABBREVIATIONS
from tranche.assistant.language.terms import Cue, FieldTerm, SubjectTerm, Term
from tranche.assistant.language.tokens import Token

PLURAL_WORDS = ("people", "companies", "firms", "places")

TermT = TypeVar("TermT")


@dataclass(slots=True, eq=False)
class Tag(Generic[TermT]):
    term: TermT
    tokens: tuple[Token, ...]
    lead: tuple[str, ...] = ()
    """The filler words since the previous tag."""
    starts_clause: bool = False
    is_used: bool = False
    is_negated: bool = False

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

    def replace_term(self, term: Term) -> None:
        cast("Tag[Term]", self).term = term

    def follows_word(self, *words: str) -> bool:
        return any(word in words for word in self.lead)

    def consume(self) -> TermT:
        self.is_used = True
        return self.term


AnyTag = Tag[Any]
EDGE: AnyTag = Tag(None, (Token("", "", 0, 0, False),), is_used=True)
"""The neighbor of the first and the last tag."""


@dataclass(slots=True)
class Sentence:
    text: str
    tokens: tuple[Token, ...]
    tags: list[AnyTag] = field(default_factory=list)
    fillers: list[Token] = field(default_factory=list)
    """The filler words that belong to no phrase."""

    def find_all(self, term_type: type[TermT]) -> list[Tag[TermT]]:
        """Return the unused tags of one type."""
        return [tag for tag in self.tags if isinstance(tag.term, term_type) and not tag.is_used]

    def has_type(self, *term_types: type) -> bool:
        """Whether an unused tag has one of `term_types`."""
        return any(isinstance(tag.term, term_types) and not tag.is_used for tag in self.tags)

    def find_terms(self, *terms: Term) -> list[AnyTag]:
        return [tag for tag in self.tags if tag.term in terms and not tag.is_used]

    def find_subjects(self, *names: str) -> list[AnyTag]:
        return self.find_terms(*map(SubjectTerm, names))

    def find_fields(self, *names: str) -> list[AnyTag]:
        return self.find_terms(*map(FieldTerm, names))

    def has_cue(self, *cues: Cue) -> bool:
        """Used cues count too."""
        return any(tag.term in cues for tag in self.tags)

    def has_word(self, *words: str) -> bool:
        return any(token.word in words for token in self.tokens)

    def consume_terms(self, *terms: Term) -> bool:
        return bool([tag.consume() for tag in self.find_terms(*terms)])

    def get_neighbor(self, tag: AnyTag, offset: int) -> AnyTag:
        """EDGE and a removed tag have no neighbors."""
        index = self.tags.index(tag) + offset if tag in self.tags else -1
        return self.tags[index] if 0 <= index < len(self.tags) else EDGE

    def get_previous(self, tag: AnyTag) -> AnyTag:
        return self.get_neighbor(tag, -1)

    def get_next(self, tag: AnyTag) -> AnyTag:
        return self.get_neighbor(tag, 1)

    def remove_tag(self, tag: AnyTag) -> None:
        """Treat `tag` as filler, so that its neighbors become adjacent."""
        following = self.get_next(tag)
        if following is not EDGE:
            following.lead = (*tag.lead, *tag.text.split(), *following.lead)
            following.starts_clause |= tag.starts_clause
        tag.is_used = True
        self.tags.remove(tag)

    def insert_term(self, anchor: AnyTag, term: Term) -> None:
        """Add a meaning that the words of `anchor` imply, after it."""
        self.tags.insert(self.tags.index(anchor) + 1, Tag(term, anchor.tokens))

    def quote_tag(self, tag: AnyTag) -> str:
        return self.text[tag.start : tag.end]

    def rewrite_tag(self, tag: AnyTag, replacement: str) -> str:
        before, after = self.text[: tag.start], self.text[tag.end :]
        return " ".join(f"{before}{replacement}{after}".split())
