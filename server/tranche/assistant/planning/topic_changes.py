"""Separates a new question from the previous one, where the user says so or may mean so."""

import re

from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import AmbiguityError
from tranche.assistant.query import Query
from tranche.assistant.senses.links.definitions import Link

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


def could_change_topic(draft: Draft, query: Query) -> bool:
    """Whether a follow-up moves to another kind of row, with no word that refers back."""
    previous = draft.inherited
    if previous is None or draft.is_link_stated or draft.is_about_one_merchant:
        return False
    return SUBJECTS[query.subject].entity != SUBJECTS[previous.subject].entity


def build_topic_error(question: str, link: Link) -> AmbiguityError:
    opening = "And" if link == Link.VARIATION else "Of those,"
    return AmbiguityError(
        "Does that follow on from my last answer, or is it a new question?",
        [f"{opening} {question}", f"New question: {question}"],
    )
