"""What a question is about, as far as its words show before a subject is chosen."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import (
    PeriodTerm,
    SubjectTerm,
)
from tranche.assistant.planning.draft import Draft, get_tag_subject

DEALS = SubjectTerm("deals")
RATE_FIELDS = {"approvals": "approval_rate", "declines": "decline_rate", "returns": "return_rate"}


def is_about(draft: Draft, *entities: Entity) -> bool:
    """Whether the question, or the one that it continues, names rows of one of `entities`."""
    subjects = [subject for tag in draft.sentence.tags if (subject := get_tag_subject(tag))]
    if (previous := draft.get_inherited_query()) and all(
        subject.entity == Entity.DEAL for subject in subjects
    ):
        subjects.append(SUBJECTS[previous.subject])
    return any(subject.entity in entities for subject in subjects)


def get_head_subject(sentence: Sentence) -> SubjectTerm | None:
    """Return the first subject, which the later ones usually describe."""
    return next((tag.term for tag in sentence.find_all(SubjectTerm)), None)


def has_period(sentence: Sentence) -> bool:
    return sentence.has_type(PeriodTerm)
