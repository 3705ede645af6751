"""Settles words about the future, of which only the payment schedule is on file."""

from tranche.assistant.language import values
from tranche.assistant.language.refusals import PREDICTION, RENEWAL
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.tense import has_future_tense, has_obligation
from tranche.assistant.language.terms import (
    Cue,
    FieldTerm,
    PeriodTerm,
    SubjectTerm,
)
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import RefusalError
from tranche.assistant.planning.topics import DEALS, has_period

SCHEDULED_FIELDS = ("payback", "expected_margin", "balance")


def resolve_future(draft: Draft) -> None:
    sentence = draft.sentence
    is_future = has_future_tense(sentence.tokens) or any(
        (tag.term.period.start or draft.asker.today) > draft.asker.today
        for tag in sentence.find_all(PeriodTerm)
    )
    is_future |= has_obligation(sentence.tokens) and has_period(sentence)
    is_expected = bool(sentence.find_terms(values.UPCOMING, values.SCHEDULED))
    is_expected |= sentence.has_word("due") and sentence.has_word(
        "remittance", "remittances", "receipts"
    )
    if is_expected and sentence.find_subjects("collections") and sentence.has_cue(Cue.COMPARE):
        # "Expected versus collected" is the payments that were due, by what became of them.
        for tag in sentence.find_terms(values.UPCOMING, values.SCHEDULED, Cue.COMPARE):
            sentence.remove_tag(tag)
        for tag in sentence.find_subjects("collections"):
            tag.replace_term(SubjectTerm("payments"))
            for term in (FieldTerm("status"), Cue.BY, Cue.HOW_MUCH):
                sentence.insert_term(tag, term)
    for tag in sentence.find_subjects("collections") if is_future else []:
        if tag.follows_word("have") and not has_period(sentence) and sentence.has_word("will"):
            # What a merchant "will have paid" in the end
            tag.replace_term(FieldTerm("payback"))
    for tag in sentence.find_subjects("payoffs"):
        is_ongoing = tag.text in ("pay off", "paying off") and not sentence.has_word(
            "did", "has", "have", "last"
        )
        if is_ongoing and sentence.has_cue(Cue.HOW_MUCH) and draft.find_name("merchant"):
            tag.replace_term(FieldTerm("balance"))
            if (day := sentence.get_next(tag)).text == "today":
                sentence.remove_tag(day)
        elif is_future or is_expected or is_ongoing:
            tag.replace_term(SubjectTerm("maturities"))
    is_outgoing = any(
        tag.text in ("out", "go out", "goes out") for tag in sentence.find_terms(values.SENT)
    )
    if is_future and is_outgoing and not sentence.has_type(SubjectTerm):
        sentence.insert_term(sentence.tags[-1], SubjectTerm("payments"))
    if sentence.find_subjects("maturities"):
        sentence.consume_terms(values.UPCOMING, values.SCHEDULED)
    elif is_future or is_expected:
        for tag in sentence.find_subjects("collections", "submissions"):
            if tag.term.name == "collections" or not (sentence.find_terms(DEALS) or tag.is_plural):
                tag.replace_term(SubjectTerm("payments"))
        is_scheduled = sentence.find_subjects("payments") or sentence.find_fields(*SCHEDULED_FIELDS)
        if not is_scheduled and (
            sentence.has_type(SubjectTerm) or not (is_expected or draft.previous)
        ):
            raise RefusalError(PREDICTION.message)


def resolve_renewals(sentence: Sentence) -> None:
    """Deals that could renew are on file, and past renewals are not."""
    for tag in sentence.find_fields("is_renewal_ready"):
        is_past = sentence.has_word("did", "done") or bool(sentence.find_subjects("submissions"))
        is_past |= any(item.text in ("fund", "funded") for item in sentence.tags)
        if tag.text in ("renewal", "renewals") and (is_past or has_period(sentence)):
            raise RefusalError(RENEWAL.message, ["Who is ready for renewal?"])
