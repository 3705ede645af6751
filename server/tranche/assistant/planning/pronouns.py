"""Finds the pronouns that refer to words of their own question."""

from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import (
    Cue,
    FieldTerm,
    NameTerm,
    PeriodTerm,
    SubjectTerm,
    ValueTerm,
)

PLURAL_PRONOUNS = ("those", "these", "them", "ones", "one", "their")
HEAD_TERMS = (Cue.WHO, SubjectTerm("deals"), FieldTerm("broker"), FieldTerm("assignee"))


def drop_inner_references(sentence: Sentence, has_previous: bool) -> None:
    """In "Tony's Pizza, what do they owe", the pronoun refers to the question's own words."""
    for tag in sentence.find_terms(Cue.SET_REFERENCE, Cue.FOCUS_REFERENCE):
        earlier = sentence.tags[: sentence.tags.index(tag)]
        has_name = tag.term == Cue.FOCUS_REFERENCE and sentence.has_type(NameTerm)
        has_noun = any(
            isinstance(item.term, NameTerm)
            or (isinstance(item.term, SubjectTerm) and item.is_plural)
            for item in earlier
        )
        has_noun |= any(isinstance(item.term, SubjectTerm) for item in earlier) and bool(
            sentence.find_all(PeriodTerm)
        )
        is_owner = tag.text == "their" and any(isinstance(item.term, FieldTerm) for item in earlier)
        is_empty = tag.text == "it" and sentence.has_word("take", "takes", "took")
        is_partitive = tag.follows_word("of", "for", "on", "from", "in", "are", "were")
        is_repetition = has_noun and tag.text in PLURAL_PRONOUNS and not is_partitive
        has_head = any(item.term in HEAD_TERMS or item.text == "someone" for item in earlier)
        is_personal = tag.text in ("they", "their", "theyre", "theyve", "it", "them", "its")
        is_bound = has_head and is_personal and not has_previous
        has_antecedent = has_noun or any(
            item.term == Cue.EVERYONE or isinstance(item.term, ValueTerm) for item in earlier
        )
        has_antecedent &= not tag.follows_word("do", "does", "did") or (
            has_noun and sentence.has_type(PeriodTerm)
        )
        has_antecedent |= len(sentence.find_all(NameTerm)) > 1
        is_bound |= has_antecedent and not has_previous
        is_bound |= (
            is_personal and not has_previous and any(item.term == Cue.AND for item in earlier[1:])
        )
        is_bound |= tag.follows_word("because")
        if has_name or is_owner or is_empty or is_repetition or is_bound:
            sentence.remove_tag(tag)
