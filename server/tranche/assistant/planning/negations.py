"""Puts each negation directly before the word that it negates."""

from decimal import Decimal

from tranche.assistant.language.refusals import STIPULATIONS
from tranche.assistant.language.sentence import EDGE, AnyTag, Sentence
from tranche.assistant.language.terms import (
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import SENT
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.topics import DEALS

INVERTED_NEGATIONS = ("didnt", "havent", "hasnt", "isnt", "wasnt", "arent", "werent", "doesnt")
QUANTIFIERS = ("all", "every", "each", "anybody", "anyone", "everybody", "everyone")


def resolve_exceptions(sentence: Sentence) -> None:
    """After a word for all, "but" excludes: "every broker but Summit"."""
    has_quantifier = False
    for tag in list(sentence.tags):
        is_excluded = isinstance(tag.term, NameTerm | ValueTerm) and tag.lead[:1] == ("but",)
        if has_quantifier and is_excluded and set(tag.lead) <= {"but", "the", "for"}:
            sentence.insert_term(sentence.get_previous(tag), Cue.NOT)
        has_quantifier |= tag.text in QUANTIFIERS or tag.follows_word("any")


def is_negative_question(draft: Draft, tag: AnyTag) -> bool:
    """ "Didn't we fund Tony's" and "no deals today?" ask the same as without their negation."""
    following = draft.sentence.get_next(tag)
    is_inverted = tag.tokens[0].text in INVERTED_NEGATIONS and not tag.lead
    is_inverted &= following.follows_word("we", "there") or isinstance(following.term, NameTerm)
    return is_inverted or (
        tag.text == "no"
        and following.term == DEALS
        and not (tag.lead or following.starts_clause or draft.previous)
    )


def normalize_negations(draft: Draft) -> None:
    sentence = draft.sentence
    resolve_exceptions(sentence)
    for tag in sentence.find_terms(Cue.NOT):
        previous, following = sentence.get_previous(tag), sentence.get_next(tag)
        if previous is EDGE and is_negative_question(draft, tag):
            sentence.remove_tag(tag)
        elif tag.text == "missing" and isinstance(following.term, NameTerm) and following.lead:
            # "What are we missing on Tony's"
            tag.replace_term(STIPULATIONS)
        elif following.text in ("ones", "those", "any", "all", "everything", "ever"):
            # "Apart from the ones that are paid off"
            sentence.remove_tag(following)
        elif following is EDGE and isinstance(previous.term, NameTerm):
            # "Deals that Granite isn't in"
            sentence.tags[-2:] = [tag, previous]
        elif isinstance(following.term, SubjectTerm | FieldTerm) and following.term != DEALS:
            # "Not declined or funded"
            connector = sentence.get_next(following)
            if connector.term == Cue.OR and isinstance(
                sentence.get_next(connector).term, SubjectTerm
            ):
                connector.replace_term(Cue.NOT)


def resolve_negated_verbs(draft: Draft) -> None:
    """Settle who "hasn't paid", and who "hasn't sent a deal"."""
    sentence = draft.sentence
    periods = [tag.term for tag in sentence.find_all(PeriodTerm) if tag.term.period.start]
    for negation in sentence.find_terms(Cue.NOT):
        verb = sentence.get_next(negation)
        if verb.term == SubjectTerm("collections") and verb.text.startswith("paid"):
            if periods and periods[0].unit == "day" and not periods[0].is_rolling:
                sentence.remove_tag(negation)
                verb.replace_term(SubjectTerm("returns"))
            elif not periods and sentence.has_word("anything", "nothing", "penny", "dime", "cent"):
                negation.replace_term(NumberTerm(Decimal(0), NumberUnit.MONEY))
                verb.replace_term(FieldTerm("collected"))
                verb.lead = ()
            elif not (
                periods or sentence.find_subjects("payments") or sentence.has_type(NumberTerm)
            ):
                sentence.remove_tag(negation)
                verb.replace_term(FieldTerm("arrears"))
        has_deals_object = (
            verb.term == SubjectTerm("fundings") and sentence.get_next(verb).term == DEALS
        )
        has_deals_object &= sentence.get_next(verb).lead in ((), ("a",), ("any",))
        is_broker_verb = verb.term in (SENT, SubjectTerm("submissions")) or has_deals_object
        if is_broker_verb and sentence.get_previous(negation).term == Cue.WHO:
            sentence.get_previous(negation).replace_term(FieldTerm("broker"))
