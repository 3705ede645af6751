"""Settles words such as "payment", "daily" and "NSF", which several subjects share."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.dates import DateUnit
from tranche.assistant.language import values
from tranche.assistant.language.terms import (
    AggregationTerm,
    AmbiguousTerm,
    Cue,
    FieldTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import build_value
from tranche.assistant.planning.draft import Draft, get_tag_subject
from tranche.assistant.planning.topics import DEALS, has_period, is_about
from tranche.assistant.query import Aggregation

PAYMENT_SUBJECTS = ("payments", "returns", "collections")


def resolve_frequencies(draft: Draft) -> None:
    """ "Daily" is a payment, a payment frequency or a grouping by day."""
    sentence = draft.sentence
    merchant = draft.find_name("merchant")
    for tag in sentence.find_fields("day", "week"):
        previous, following = sentence.get_previous(tag), sentence.get_next(tag)
        is_per_day = tag.text == "day" and (previous.term == Cue.PER or tag.follows_word("a"))
        is_payment = following.term == SubjectTerm("payments") or sentence.has_word("pay", "paying")
        has_terms = is_about(draft, Entity.OFFER, Entity.POSITION)
        if tag.text not in ("daily", "weekly", "dailies") and not (
            is_per_day and ((is_payment and merchant) or is_about(draft, Entity.POSITION))
        ):
            continue
        is_predicate = tag.follows_word("are", "on") or previous.term in (Cue.OR, Cue.COMPARE)
        is_bare = all(item.term == DEALS for item in sentence.find_all(SubjectTerm))
        is_bare &= len(sentence.find_all(FieldTerm)) == 1
        if not (is_payment or has_terms or is_predicate or is_bare):
            continue
        for verb in sentence.find_subjects("payments", "collections"):
            sentence.remove_tag(verb)
        if is_per_day and previous.term == Cue.PER:
            sentence.remove_tag(previous)
        is_amount = isinstance(previous.term, AggregationTerm | RankTerm) or merchant is not None
        is_amount |= isinstance(sentence.get_next(tag).term, NumberTerm) or is_per_day
        is_amount &= previous.term != AggregationTerm(Aggregation.COUNT) and not is_predicate
        frequency = build_value(frequency="daily" if tag.term.name == "day" else "weekly")
        is_funded = merchant.has_funding if merchant else is_about(draft, Entity.FUNDING)
        if not is_amount or get_tag_subject(following) in (
            SUBJECTS["offers"],
            SUBJECTS["positions"],
        ):
            tag.replace_term(frequency)
            if not has_terms and not is_about(draft, Entity.FUNDING):
                sentence.insert_term(tag, SubjectTerm("fundings"))
        elif is_about(draft, Entity.POSITION) or (merchant and not has_terms and not is_funded):
            tag.replace_term(FieldTerm("daily_payment"))
        else:
            tag.replace_term(FieldTerm("payment"))
            if not merchant:
                sentence.insert_term(tag, frequency)
            if not has_terms and not is_about(draft, Entity.FUNDING):
                sentence.insert_term(tag, SubjectTerm("fundings"))
                if not merchant:
                    sentence.insert_term(tag, FieldTerm("is_active"))


def resolve_payments(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_fields("is_in_returns"):
        if has_period(sentence):
            tag.replace_term(SubjectTerm("returns"))
    for tag in sentence.find_fields("balance"):
        if tag.text in ("left", "remaining") and sentence.find_subjects("payments"):
            tag.replace_term(FieldTerm("payments_left"))
    for tag in sentence.find_fields("consecutive_returns", "payments_left", "arrears"):
        for noun in sentence.find_subjects(*PAYMENT_SUBJECTS):
            if tag.term.name == "consecutive_returns" or noun.term.name == "payments":
                sentence.remove_tag(noun)
    for tag in sentence.find_subjects("collections", "payoffs"):
        if any(item.term.unit == NumberUnit.PERCENT for item in sentence.find_all(NumberTerm)):
            tag.replace_term(FieldTerm("percent_paid"))
        elif sentence.has_cue(Cue.SHARE):
            if draft.find_name("merchant"):
                sentence.consume_terms(Cue.SHARE)
                tag.replace_term(FieldTerm("percent_paid"))
        elif tag.term.name == "payoffs" and sentence.has_cue(Cue.HOW_MUCH):
            if draft.find_name("merchant"):
                tag.replace_term(SubjectTerm("collections"))
        elif is_about(draft, Entity.POSITION):
            tag.replace_term(FieldTerm("daily_payment"))
    is_received = sentence.has_word("made", "make") or sentence.find_subjects("submissions")
    for tag in sentence.find_subjects("payments"):
        previous = sentence.get_previous(tag)
        is_regular = tag.text == "payment" and not has_period(sentence)
        is_regular &= not sentence.find_subjects("returns", "collections")
        is_regular &= not isinstance(previous.term, RankTerm | ValueTerm)
        is_regular &= not sentence.find_fields("status") and not sentence.has_cue(Cue.WHEN)
        if is_about(draft, Entity.OFFER, Entity.POSITION) and not has_period(sentence):
            tag.replace_term(FieldTerm("payment"))
        elif is_received or previous.text in ("last", "latest", "recent", "most recent"):
            if not sentence.find_subjects("returns"):
                tag.replace_term(SubjectTerm("collections"))
            for verb in sentence.find_subjects("submissions"):
                sentence.remove_tag(verb)
        elif is_regular and (draft.find_name("merchant") or is_about(draft, Entity.FUNDING)):
            tag.replace_term(FieldTerm("payment"))
        elif previous.text == "next":
            sentence.insert_term(tag, values.UPCOMING)
    if sentence.find_terms(values.UPCOMING, values.SCHEDULED):
        for tag in sentence.find_subjects("collections", "submissions"):
            tag.replace_term(SubjectTerm("payments"))
    if sentence.has_word("money", "cash") and not sentence.find_terms(DEALS):
        for tag in sentence.find_subjects("submissions"):
            tag.replace_term(SubjectTerm("collections"))


def resolve_nsfs(draft: Draft) -> None:
    """An NSF is on a bank statement, unless the question is about our own debits."""
    sentence = draft.sentence
    periods = sentence.find_all(PeriodTerm)
    has_both_meanings = draft.asker.can_access_funding and not draft.find_name("merchant")
    for tag in sentence.find_fields("nsf_count"):
        is_dated = bool(periods) and not sentence.has_type(SubjectTerm)
        is_dated &= not sentence.has_type(NumberTerm)
        is_short = is_dated and periods[0].term.unit in (DateUnit.DAY, DateUnit.WEEK)
        if is_about(draft, Entity.PAYMENT) or (is_short and periods[0].term.unit_count < 28):
            tag.replace_term(values.INSUFFICIENT_FUNDS)
        elif is_dated and has_both_meanings and not periods[0].term.is_rolling:
            tag.replace_term(AmbiguousTerm(("NSF returns", "bank statement NSFs")))
