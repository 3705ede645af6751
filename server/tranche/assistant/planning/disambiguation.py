"""Settles the words whose meaning depends on the rest of the question.

Each rule replaces the term of a tag, so that the later passes need no special cases.
"""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.language import values
from tranche.assistant.language.refusals import PREDICTION, RENEWAL
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NumberTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import AMOUNT, build_value
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.payment_words import (
    resolve_frequencies,
    resolve_nsfs,
    resolve_payments,
)
from tranche.assistant.planning.status_words import (
    resolve_activity,
    resolve_needs,
    resolve_sent,
    resolve_statuses,
    resolve_waiting,
)
from tranche.assistant.planning.topics import has_period, is_about
from tranche.assistant.query import Aggregation

SPEED_WORDS = ("fastest", "quickest", "slowest")
DURATION_FIELDS = {
    "approvals": "days_to_approval",
    "decisions": "days_to_decision",
    "declines": "days_to_decision",
    "fundings": "days_to_funding",
}


def resolve_durations(draft: Draft) -> None:
    sentence = draft.sentence
    speeds = [tag for tag in sentence.find_all(RankTerm) if tag.text in SPEED_WORDS]
    if speeds and all(
        tag.term.name in ("broker", "assignee") for tag in sentence.find_all(FieldTerm)
    ):
        is_named = sentence.find_subjects(*DURATION_FIELDS)
        sentence.insert_term(speeds[0], FieldTerm("duration" if is_named else "days_to_decision"))
    for tag in sentence.find_fields("duration"):
        events = sentence.find_subjects(*DURATION_FIELDS)
        fields = [field for item in sentence.tags if (field := get_tag_field(item))]
        if any(field.label.startswith(("Days", "Term", "Negative")) for field in fields):
            sentence.remove_tag(tag)
        elif sentence.has_word("ago"):
            tag.replace_term(Cue.WHEN)
        elif sentence.has_word("since") and sentence.find_subjects("submissions", "fundings"):
            tag.replace_term(FieldTerm("age"))
        elif events:
            tag.replace_term(FieldTerm(DURATION_FIELDS[events[-1].term.name]))
            for verb in sentence.find_subjects("submissions"):
                sentence.remove_tag(verb)
        else:
            tag.replace_term(
                FieldTerm("term_days" if is_about(draft, Entity.OFFER) else "waiting_days")
            )


def resolve_numbers(sentence: Sentence) -> None:
    """ "Today's numbers" asks for an overview, where "number of deals" asks for a count."""
    for tag in sentence.find_terms(AggregationTerm(Aggregation.COUNT)):
        if tag.text == "numbers":
            tag.replace_term(Cue.SUMMARY)


def resolve_comparators(sentence: Sentence) -> None:
    """ "More than last month" compares two things, and "over the weekend" compares nothing."""
    for tag in sentence.find_all(ComparatorTerm):
        following = sentence.get_next(tag)
        if tag.term.is_postfix or isinstance(following.term, NumberTerm):
            continue
        if tag.text.endswith("than"):
            tag.replace_term(Cue.COMPARE)
        elif tag.text in ("over", "under", "between", "exactly"):
            sentence.remove_tag(tag)


def resolve_positions(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_fields("is_stacked"):
        if draft.find_name("merchant") or sentence.find_fields("funder"):
            tag.replace_term(SubjectTerm("positions"))
    merchant = draft.find_name("merchant")
    for tag in sentence.find_subjects("fundings"):
        is_advance = tag.tokens[0].stem in ("advance", "mca", "loan")
        if merchant and is_advance and not merchant.has_funding:
            tag.replace_term(SubjectTerm("positions"))
    for tag in sentence.find_fields("funder"):
        if not sentence.find_subjects("positions") and sentence.find_fields("balance"):
            sentence.insert_term(tag, SubjectTerm("positions"))


def resolve_future(draft: Draft) -> None:
    """Only payments have a future that is on file."""
    sentence = draft.sentence
    is_future = sentence.has_word("will", "should", "supposed") and not sentence.has_word(
        "you", "i"
    )
    if is_future or sentence.has_word("gonna") or " going to " in sentence.text.lower():
        for tag in sentence.find_subjects("collections"):
            tag.replace_term(SubjectTerm("payments"))
        if not sentence.find_subjects("payments") and not sentence.find_fields("payback"):
            raise RefusalError(PREDICTION.message)
    is_projection = any(tag.text in ("pay off", "paying off") for tag in sentence.tags)
    if is_projection and not sentence.has_word("did", "has", "have"):
        raise RefusalError("I have a projected payoff date only in the rundown on one deal.")
    for tag in sentence.find_fields("is_renewal_ready"):
        is_past = sentence.has_word("did", "done") or sentence.find_subjects(
            "fundings", "submissions"
        )
        if tag.text in ("renewal", "renewals") and (is_past or has_period(sentence)):
            raise RefusalError(RENEWAL.message, ["Who is ready for renewal?"])


def resolve_arrivals(draft: Draft) -> None:
    """In "emails that came in", the verb is not about a deal's submission."""
    sentence = draft.sentence
    nouns = [tag for tag in sentence.find_subjects("deals", "submissions") if tag.is_plural]
    if is_about(draft, Entity.THREAD, Entity.DOCUMENT, Entity.STATEMENT) and not nouns:
        for tag in sentence.find_subjects("submissions"):
            sentence.remove_tag(tag)


def resolve_documents(draft: Draft) -> None:
    """A merchant's contract is a document, and deals at "contracts" are in that status."""
    sentence, merchant = draft.sentence, draft.find_name("merchant")
    for tag in sentence.find_terms(build_value(document_kind="contract")):
        if not merchant and not is_about(draft, Entity.DOCUMENT):
            tag.replace_term(build_value(status="contracts_out"))
    for tag in sentence.find_fields("term_days"):
        if tag.text == "terms" and merchant:
            for name in ("payment", "factor_rate", AMOUNT):
                sentence.insert_term(tag, FieldTerm(name))
    for tag in sentence.find_fields("needs_reply"):
        is_mail = is_about(draft, Entity.THREAD) or sentence.has_cue(Cue.WHO)
        is_mail |= bool(sentence.find_fields("broker") or draft.find_name("broker"))
        if tag.text.endswith((" me", " us")) and not is_mail:
            tag.replace_term(values.UNDECIDED)
            if tag.text.endswith("me"):
                sentence.insert_term(tag, Cue.ME)


def resolve_rates(draft: Draft) -> None:
    """ "Rate" alone is the factor rate, but "collection rate" is a ratio that the catalog lacks."""
    sentence = draft.sentence
    for tag in sentence.find_fields("factor_rate"):
        previous = sentence.get_previous(tag)
        is_compound = (
            isinstance(previous.term, SubjectTerm | ValueTerm | FieldTerm) and not tag.lead
        )
        if tag.text == "rate" and is_compound and not (tag.starts_clause or previous.is_plural):
            raise UnreadableError(f"{previous.text} rate")
    if draft.find_name("merchant") and draft.find_name("syndicator"):
        for tag in sentence.find_terms(Cue.SHARE, FieldTerm("assignee")):
            tag.replace_term(FieldTerm("share"))


def resolve_causes(sentence: Sentence) -> None:
    """A decline's reason is free text, so "declined for NSFs" has no filter."""
    for tag in sentence.find_subjects("declines"):
        cause = sentence.get_next(tag)
        is_figure = isinstance(cause.term, FieldTerm | RankTerm | SubjectTerm | ComparatorTerm)
        if tag.is_participle and is_figure and cause.lead in (("for",), ("because", "of")):
            raise RefusalError(
                "I can’t search within decline reasons, but I can list them.",
                ["Declines by reason"],
            )


def resolve_postposed_values(sentence: Sentence) -> None:
    """In "no offers sent", the negation belongs to the status: the deal can have a draft."""
    for tag in sentence.find_subjects("offers"):
        value = sentence.get_next(tag)
        is_negated = sentence.get_previous(tag).term == Cue.NOT
        if is_negated and isinstance(value.term, ValueTerm) and not value.lead:
            if value.term == values.SENT:
                value.replace_term(build_value(offer_status="sent accepted rejected"))
            index = sentence.tags.index(tag)
            sentence.tags[index : index + 2] = [value, tag]


def resolve_volume(draft: Draft) -> None:
    """On its own, "volume" is funded dollars, which not every role may read."""
    sentence = draft.sentence
    if (
        sentence.find_all(SubjectTerm)
        or sentence.has_type(ValueTerm)
        or draft.get_inherited_query()
    ):
        return
    if sentence.has_cue(Cue.PIPELINE) or sentence.find_fields("amount_requested", "status"):
        return
    for tag in sentence.find_fields(AMOUNT):
        if tag.text == "volume" and draft.asker.can_access_funding:
            sentence.insert_term(tag, SubjectTerm("fundings"))


def disambiguate_terms(draft: Draft) -> None:
    resolve_numbers(draft.sentence)
    resolve_comparators(draft.sentence)
    resolve_future(draft)
    resolve_needs(draft.sentence)
    resolve_causes(draft.sentence)
    resolve_postposed_values(draft.sentence)
    resolve_rates(draft)
    resolve_positions(draft)
    resolve_arrivals(draft)
    resolve_documents(draft)
    resolve_durations(draft)
    resolve_sent(draft)
    resolve_statuses(draft)
    resolve_waiting(draft)
    resolve_activity(draft)
    resolve_frequencies(draft)
    resolve_payments(draft)
    resolve_nsfs(draft)
    resolve_volume(draft)
