"""Settles words such as "left", "range" and "than", which are not always about a quantity."""

from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import AMOUNT, OPEN, PENDING, build_value
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.topics import DEALS


def resolve_range(sentence: Sentence) -> None:
    """After a number, "range" asks for no minimum and maximum: "in the 50-75k range"."""
    for tag in sentence.find_all(NumberTerm):
        start = sentence.get_next(tag).start
        if sentence.text[start:].lower().startswith("range"):
            if tag.lead != ("to",) and sentence.get_previous(tag).term != Cue.AND:
                raise UnreadableError(f"{sentence.quote_tag(tag)} range")
            for part in [item for item in sentence.tags if item.start == start]:
                sentence.remove_tag(part)


def resolve_left(sentence: Sentence) -> None:
    """Only money and payments are "left" to pay. Emails and deals that are left are waiting."""
    has_pipeline_rows = sentence.find_subjects("threads", "offers", "documents") or any(
        tag.term.alternatives[0].field == "status" and tag.term != OPEN
        for tag in sentence.find_all(ValueTerm)
    )
    has_pipeline_rows = has_pipeline_rows or (
        sentence.has_word("many")
        and sentence.find_terms(DEALS)
        and len(sentence.find_all(SubjectTerm) + sentence.find_terms(FieldTerm("balance"))) == 2
        and not sentence.has_type(NumberTerm)
    )
    for tag in sentence.find_fields("balance"):
        if tag.text in ("left", "remaining") and has_pipeline_rows:
            if sentence.get_next(tag).text in ("review", "underwriting"):
                raise UnreadableError(f"{tag.text} {sentence.get_next(tag).text}")
            if sentence.has_type(ValueTerm) or sentence.find_fields("needs_reply", "is_unread"):
                sentence.remove_tag(tag)
            else:
                tag.replace_term(PENDING)


def resolve_indefinite_pronouns(sentence: Sentence) -> None:
    """ "Anyone" asks for names in "is anyone behind", and not in "how many did anyone approve"."""
    for tag in sentence.find_terms(Cue.WHO):
        earlier = sentence.tags[: sentence.tags.index(tag)]
        is_figure = any(
            isinstance(item.term, AggregationTerm) or item.term in (Cue.HOW_MUCH, Cue.SHARE)
            for item in earlier
        )
        is_assignee = sentence.get_previous(tag).term == FieldTerm("assignee")
        if tag.text == "who" or not is_figure:
            continue
        if is_assignee and sentence.get_next(tag).term != Cue.NOT:
            sentence.get_previous(tag).replace_term(build_value(is_unassigned="false"))
        sentence.remove_tag(tag)


def resolve_than(sentence: Sentence) -> None:
    """A "than" that ends no comparator compares two things: "more this month than last"."""
    for tag in list(sentence.tags[1:]):
        is_operand = isinstance(tag.term, PeriodTerm | NameTerm) and not sentence.has_cue(
            Cue.COMPARE
        )
        if tag.follows_word("than") and (is_operand or tag.text == "last"):
            sentence.insert_term(sentence.get_previous(tag), Cue.COMPARE)


def resolve_part_of_book(sentence: Sentence) -> None:
    """ "How much of our book is Summit" asks for a share of the outstanding balance."""
    if len(sentence.tags) < 2 or not isinstance(sentence.tags[-1].term, NameTerm):
        return
    cue, noun, name = sentence.tags[0], sentence.tags[1], sentence.tags[-1]
    is_part = cue.term == Cue.HOW_MUCH and noun.lead[:1] == ("of",)
    if not is_part or name.term.candidates[0].field != "broker":
        return
    if name.follows_word("book") or noun.text == "portfolio":
        cue.replace_term(Cue.SHARE)
        sentence.insert_term(cue, FieldTerm("balance"))
    elif noun.text == "funding":
        cue.replace_term(Cue.SHARE)
        sentence.insert_term(noun, FieldTerm(AMOUNT))


def reject_percentiles(sentence: Sentence) -> None:
    for tag in sentence.find_all(NumberTerm):
        rank = sentence.get_previous(tag)
        if tag.term.unit == NumberUnit.PERCENT and rank.text in ("top", "bottom") and not tag.lead:
            raise UnreadableError(f"{rank.text} {tag.text}")


def resolve_quantity_words(sentence: Sentence) -> None:
    resolve_indefinite_pronouns(sentence)
    resolve_left(sentence)
    resolve_range(sentence)
    resolve_than(sentence)
    reject_percentiles(sentence)
    resolve_part_of_book(sentence)
