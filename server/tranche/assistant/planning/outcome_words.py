"""Settles questions about whether payments cleared, whose answer must show those that did not."""

from tranche.assistant.language.terms import Cue, FieldTerm, SubjectTerm
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.merchant_words import LATEST
from tranche.assistant.planning.topics import has_period


def resolve_outcomes(draft: Draft) -> None:
    """ "Did their last payment clear" is about that payment, and not the last that cleared."""
    sentence = draft.sentence
    nouns, verbs = (
        sentence.find_subjects("payments"),
        sentence.find_subjects("collections", "returns"),
    )
    if sentence.tokens[0].word not in ("did", "has", "have") or len(nouns) != 1 or len(verbs) != 1:
        return
    if verbs[0].start < nouns[0].start:
        return
    if draft.find_name("merchant") and sentence.find_terms(LATEST) and not has_period(sentence):
        nouns[0].replace_term(SubjectTerm("settled_payments"))
        sentence.remove_tag(verbs[0])
    elif sentence.has_cue(Cue.ALL):
        verbs[0].replace_term(Cue.BY)
        sentence.insert_term(verbs[0], FieldTerm("status"))
