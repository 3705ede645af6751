"""Settles the words whose meaning depends on the rest of the question.

Each rule replaces the term of a tag, so that the later passes need no special cases.
"""

from tranche.assistant.language import values
from tranche.assistant.language.sentence import Sentence, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import build_value
from tranche.assistant.planning.amount_words import (
    reject_unspecified_money,
    resolve_amount_verbs,
    resolve_bank,
    resolve_claims,
    resolve_debts,
    resolve_earnings,
    resolve_totals,
    resolve_volume,
)
from tranche.assistant.planning.conditions import PARTY_COUNT_FIELDS
from tranche.assistant.planning.decline_reasons import read_decline_reason
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.duration_words import resolve_durations, resolve_spans
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.file_words import (
    resolve_arrivals,
    resolve_documents,
    resolve_positions,
    resolve_replies,
)
from tranche.assistant.planning.future_words import resolve_future, resolve_renewals
from tranche.assistant.planning.merchant_words import (
    resolve_last_event,
    resolve_latest,
    resolve_merchant_figures,
)
from tranche.assistant.planning.outcome_words import resolve_outcomes
from tranche.assistant.planning.payment_words import (
    resolve_frequencies,
    resolve_nsfs,
    resolve_payments,
    resolve_repayment,
)
from tranche.assistant.planning.progress_words import (
    resolve_activity,
    resolve_needs,
    resolve_staff_activity,
    resolve_staleness,
    resolve_waiting,
    resolve_workload,
)
from tranche.assistant.planning.status_words import (
    resolve_acceptance,
    resolve_sent,
    resolve_statuses,
)
from tranche.assistant.planning.topics import DEALS, RATE_FIELDS
from tranche.assistant.query import Aggregation

PARTY_FLAGS = {"syndicator": "is_syndicated", "funder": "is_stacked"}
SUPERLATIVES = {
    word: RankTerm(basis, descending=word == words[0])
    for basis, words in (
        (RankBasis.QUANTITY, ("more", "fewer", "less")),
        (RankBasis.SIZE, ("higher", "lower")),
        (RankBasis.SIZE, ("bigger", "smaller")),
        (RankBasis.QUALITY, ("better", "worse")),
    )
    for word in words
}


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
        if tag.text.endswith(("than", "more of", "less of")):
            tag.replace_term(Cue.COMPARE)
        elif tag.text in ("between", "exactly", "=") or (
            tag.text in ("over", "under") and not get_tag_field(following)
        ):
            sentence.remove_tag(tag)


def resolve_comparatives(sentence: Sentence) -> None:
    """ "Which broker sent more" ranks the brokers, as it names nothing to compare them with."""
    has_group = sentence.find_fields("broker", "assignee", "syndicator") or sentence.has_cue(
        Cue.WHO
    )
    name_count = len(sentence.find_all(NameTerm)) + (
        sentence.has_cue(Cue.ME) and sentence.has_cue(Cue.OR)
    )
    has_operands = name_count > 1 or len(sentence.find_all(PeriodTerm)) > 1
    for tag in sentence.find_terms(Cue.COMPARE):
        if (
            tag.text in SUPERLATIVES
            and has_group
            and not has_operands
            and not sentence.has_word("than")
        ):
            tag.replace_term(SUPERLATIVES[tag.text])
    is_yes_or_no = sentence.tokens[0].word in ("are", "is", "were", "was")
    directions = [token for token in sentence.fillers if token.word in ("up", "down")]
    if is_yes_or_no and directions and sentence.tags and not sentence.has_cue(Cue.COMPARE, Cue.WHO):
        sentence.tags.append(Tag(Cue.COMPARE, (directions[0],)))
    for tag in sentence.find_terms(Cue.SORT):
        if tag.text == "leaderboard" and not has_group:
            sentence.insert_term(tag, FieldTerm("broker"))


def resolve_percentages(sentence: Sentence) -> None:
    """ "Under 50% approval" and "how often do we approve" leave out the word "rate"."""
    for tag in sentence.find_all(NumberTerm):
        for noun in sentence.find_subjects(*RATE_FIELDS):
            is_adjacent = noun is sentence.get_next(tag) or noun is sentence.get_neighbor(tag, -2)
            if tag.term.unit == NumberUnit.PERCENT and is_adjacent:
                noun.replace_term(FieldTerm(RATE_FIELDS[noun.term.name]))
    for tag in sentence.find_terms(AggregationTerm(Aggregation.COUNT)):
        events = sentence.find_subjects("approvals", "declines")
        if tag.text == "how often" and len(events) == 1:
            tag.replace_term(FieldTerm(RATE_FIELDS[events[0].term.name]))
            sentence.remove_tag(events[0])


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
    for tag in sentence.find_terms(AggregationTerm(Aggregation.COUNT)):
        if sentence.get_next(tag).text == "deposits" and not sentence.get_next(tag).lead:
            raise RefusalError("A statement records the total of its deposits, not their number.")
    owners = [tag for tag in sentence.find_fields("assignee") if tag.text.startswith("own")]
    if draft.find_name("syndicator"):
        for tag in owners + (sentence.find_terms(Cue.SHARE) if draft.find_name("merchant") else []):
            tag.replace_term(
                FieldTerm("share") if draft.find_name("merchant") else SubjectTerm("syndications")
            )
    elif owners and (merchant := draft.find_name("merchant")) and not sentence.find_terms(DEALS):
        raise RefusalError(
            "A merchant’s owners aren’t recorded.", [f"Who is assigned to {merchant.name}?"]
        )


def resolve_parties(draft: Draft) -> None:
    """ "Deals with investors" are the syndicated ones, and not a breakdown by investor."""
    sentence = draft.sentence
    for tag in sentence.find_fields("broker"):
        if tag.text.startswith("partner") and sentence.find_fields("invested"):
            tag.replace_term(FieldTerm("syndicator"))
    words = [token.word for token in sentence.tokens]
    if (
        (words[0], words[-1]) == ("where", "from")
        and not sentence.find_fields("broker")
        and sentence.tags
        and not draft.find_name("merchant")
    ):
        sentence.insert_term(sentence.tags[-1], FieldTerm("broker"))
    is_broker = draft.find_name("broker") and not (
        draft.find_name("syndicator") or sentence.find_fields("syndicator")
    )
    for tag in sentence.find_fields("invested") if is_broker else []:
        if tag.text.startswith("put"):
            tag.replace_term(SubjectTerm("submissions"))
    for tag in sentence.find_fields("broker"):
        negation = sentence.get_next(tag)
        is_excluded = negation.term == Cue.NOT and isinstance(
            sentence.get_next(negation).term, NameTerm
        )
        if is_excluded and tag.follows_word("from"):
            # "From brokers other than Summit" groups nothing.
            sentence.remove_tag(tag)
    for tag in sentence.find_fields(*PARTY_FLAGS):
        previous = sentence.get_previous(tag)
        if previous.text == "due" and tag.follows_word("to"):
            previous.replace_term(FieldTerm("balance"))
        has_owner = any(
            item.start < tag.start for item in sentence.find_subjects("deals", "fundings")
        )
        is_possession = tag.follows_word("have", "has", "with") or previous.term == Cue.NOT
        is_search = not sentence.has_type(NameTerm, RankTerm) and not tag.follows_word("their")
        if has_owner and tag.is_plural and previous.text in ("most", "fewest"):
            tag.replace_term(FieldTerm(PARTY_COUNT_FIELDS[tag.term.name]))
        elif has_owner and is_possession and is_search:
            tag.replace_term(FieldTerm(PARTY_FLAGS[tag.term.name]))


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
        verb = sentence.get_previous(tag)
        if verb.term == values.SENT and sentence.get_previous(verb).term == Cue.NOT:
            verb.replace_term(build_value(offer_status="sent accepted rejected"))


def disambiguate_terms(draft: Draft) -> None:
    resolve_numbers(draft.sentence)
    resolve_spans(draft)
    resolve_comparators(draft.sentence)
    resolve_comparatives(draft.sentence)
    resolve_percentages(draft.sentence)
    resolve_future(draft)
    resolve_renewals(draft.sentence)
    resolve_needs(draft.sentence)
    read_decline_reason(draft)
    resolve_postposed_values(draft.sentence)
    resolve_rates(draft)
    resolve_outcomes(draft)
    resolve_repayment(draft)
    resolve_parties(draft)
    resolve_positions(draft)
    resolve_last_event(draft.sentence)
    resolve_latest(draft)
    resolve_merchant_figures(draft)
    resolve_documents(draft)
    resolve_arrivals(draft)
    resolve_durations(draft)
    resolve_replies(draft)
    resolve_sent(draft)
    resolve_acceptance(draft)
    resolve_statuses(draft)
    resolve_waiting(draft)
    resolve_staleness(draft)
    resolve_activity(draft)
    resolve_frequencies(draft)
    resolve_payments(draft)
    resolve_nsfs(draft)
    resolve_bank(draft)
    resolve_earnings(draft)
    resolve_claims(draft)
    resolve_debts(draft)
    resolve_totals(draft)
    resolve_amount_verbs(draft)
    resolve_volume(draft)
    reject_unspecified_money(draft)
    resolve_staff_activity(draft)
    resolve_workload(draft)
