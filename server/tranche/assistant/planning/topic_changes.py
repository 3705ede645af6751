"""Separates a new question from the previous one, where the user says so or may mean so."""

import re

from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.language.terms import AggregationTerm, FieldTerm
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import AmbiguityError
from tranche.assistant.query import Query
from tranche.assistant.senses.links.definitions import Link

MAX_BARE_WORD_COUNT = 4
BOOK_WORDS = ("we", "our", "book", "rtr")
NEW_TOPIC_PATTERN = re.compile(
    r"\W*(?:(?:ok|okay|and|thanks|thx)\W+)?"
    r"(?:(?:new|different|separate|unrelated) (?:question|q|topic|subject)|unrelated|separately"
    r"|start(?:ing)? (?:over|fresh)|(?:switching|changing) (?:gears|topics?|subjects?))"
    r"\W+(?:but )?(?=\w)",
    re.IGNORECASE,
)


def remove_new_topic_marker(question: str) -> str:
    """Return `question` without an opening such as "New question:"."""
    match = NEW_TOPIC_PATTERN.match(question)
    return question[match.end() :] if match else question


def has_same_entity(previous: Query, query: Query) -> bool:
    return SUBJECTS[query.subject].entity == SUBJECTS[previous.subject].entity


def could_change_topic(draft: Draft, query: Query) -> bool:
    """Whether a follow-up moves to another kind of row, with no word that refers back."""
    previous = draft.inherited
    if previous is None or draft.is_link_stated or draft.is_about_one_merchant:
        return False
    return not has_same_entity(previous, query)


def could_continue_topic(draft: Draft, previous: Query | None, query: Query) -> bool:
    """Whether a bare figure, such as "pull through?", is of the kind of rows just asked about."""
    if previous is None or draft.link != Link.NONE or not (previous.measures and query.measures):
        return False
    is_bare = all(isinstance(tag.term, FieldTerm | AggregationTerm) for tag in draft.sentence.tags)
    is_bare &= len(draft.sentence.tokens) <= MAX_BARE_WORD_COUNT
    is_bare &= not (query.filters or query.group_by or draft.sentence.has_word(*BOOK_WORDS))
    is_narrowed = bool(previous.filters or previous.period or previous.group_by)
    return is_bare and is_narrowed and has_same_entity(previous, query)


def build_topic_error(question: str, link: Link) -> AmbiguityError:
    opening = "Of those," if link in (Link.ROWS, Link.NARROWING) else "And"
    return AmbiguityError(
        "Does that follow on from my last answer, or is it a new question?",
        [f"{opening} {question}", f"New question: {question}"],
    )
