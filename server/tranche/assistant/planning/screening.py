"""Stops a question that is an order, off topic, not permitted, or not fully understood."""

import re

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.registry import ENTITY_PERMISSIONS
from tranche.assistant.language.names import TRADE_WORDS
from tranche.assistant.language.refusals import CAPABILITIES, PREDICTION, STIPULATIONS
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.tense import has_future_tense
from tranche.assistant.language.terms import (
    AggregationTerm,
    AmbiguousTerm,
    Cue,
    FieldTerm,
    KnownName,
    NameTerm,
    NumberTerm,
    PeriodTerm,
    RefusalTerm,
    SubjectTerm,
    UnknownTerm,
    ValueTerm,
)
from tranche.assistant.planning.commands import reject_commands
from tranche.assistant.planning.draft import Draft, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import (
    AmbiguityError,
    FundingAccessError,
    RefusalError,
    UnreadableError,
)
from tranche.assistant.planning.recovery import list_shorter_questions
from tranche.assistant.query import Filter, Operator
from tranche.funding.return_codes import get_return_code

MAX_CHOICE_COUNT = 5
DATA_TERMS = (SubjectTerm, FieldTerm, ValueTerm, NameTerm)
SYNDICATION_WORDS = ("collected", "collect", "earned", "owed", "paid")
DEFINITION_PATTERN = re.compile(
    r"^what('?s| is) an? (?!typical|average|normal)[\w -]{1,16}\W*$"
    r"|^what do(es)? .* (mean|stand for)\W*$"
)
ADVICE_PATTERN = re.compile(
    r"\b((can|could) (we|i)|(we|i) (can|could)) (offer|lend|advance|fund)\b"
)
NAME_LABELS = {"assignee": "staff member"}


def reject_topics(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(RefusalTerm):
        merchant = draft.find_name("merchant")
        if tag.term == STIPULATIONS and merchant:
            continue
        is_after_name = isinstance(sentence.get_previous(tag).term, NameTerm)
        is_before_name = isinstance(sentence.get_next(tag).term, NameTerm) and not tag.follows_word(
            "we"
        )
        if (
            tag.text == "called"
            and (is_after_name or is_before_name)
            and sentence.get_next(tag).term is not None
        ):
            # "Lakeside called, what do they owe" only introduces the merchant.
            sentence.remove_tag(tag)
            continue
        suggestions = [f"Rundown on {merchant.name}"] if merchant else []
        raise RefusalError(tag.term.message, suggestions)
    is_colleague = draft.find_name("assignee") or draft.find_name("broker")
    if is_colleague and sentence.find_fields("phone") and len(sentence.tags) == 2:
        raise RefusalError("I only have merchants’ phone numbers.")
    if not sentence.tags:
        raise RefusalError(CAPABILITIES)


def reject_advice(draft: Draft) -> None:
    """What a merchant can be offered, or is going to do with an offer, is on no record."""
    sentence = draft.sentence
    text = " ".join(token.word for token in sentence.tokens)
    is_advice = ADVICE_PATTERN.search(text) and not sentence.has_type(NumberTerm)
    is_forecast = has_future_tense(sentence.tokens) and (
        sentence.has_word("accept", "sign") or sentence.find_subjects("approvals", "declines")
    )
    if is_advice or is_forecast:
        raise RefusalError(PREDICTION.message)


def reject_definitions(sentence: Sentence) -> None:
    """ "What does R08 mean" asks for no figure, though "mean" is also an average."""
    if not DEFINITION_PATTERN.search(sentence.text.lower()):
        return
    for tag in sentence.tags:
        if isinstance(tag.term, ValueTerm) and tag.term.alternatives[0].field == "return_code":
            code = tag.term.alternatives[0].values[0]
            if reason := get_return_code(code).reason:
                raise RefusalError(f"{code} means “{reason}”.")
        if (
            (entry := get_tag_field(tag) or get_tag_subject(tag))
            and entry.note
            and "{" not in entry.note
        ):
            raise RefusalError(entry.note)
    raise RefusalError(CAPABILITIES)


def mentions_funding_data(sentence: Sentence) -> bool:
    entities = {
        entry.entity
        for tag in sentence.tags
        if (entry := get_tag_field(tag) or get_tag_subject(tag))
        and entry.name not in ("fundings", "payments")
    }
    return not entities.isdisjoint(ENTITY_PERMISSIONS) and Entity.POSITION not in entities


def reject_unknown_words(draft: Draft) -> None:
    sentence = draft.sentence
    unknown_tags = sentence.find_all(UnknownTerm)
    if not unknown_tags:
        return
    # The unknown word may be a syndicator, whose name this user cannot look up.
    if not draft.asker.can_access_funding and mentions_funding_data(sentence):
        raise FundingAccessError
    # An unknown name can end in a known word, as "Liberty Capital" does.
    suffixes = [tag for tag in map(sentence.get_next, unknown_tags) if tag.text in TRADE_WORDS]
    error = UnreadableError(
        " ".join(sentence.quote_tag(tag) for tag in unknown_tags[:4]),
        list_shorter_questions(sentence, [*unknown_tags, *suffixes]),
    )
    if not any(isinstance(tag.term, (*DATA_TERMS, PeriodTerm)) for tag in sentence.tags):
        error.message += f" {CAPABILITIES}"
    raise error


def select_candidates(sentence: Sentence, tag: AnyTag) -> list[KnownName]:
    """Narrow the names that fit `tag` by the words around it."""
    candidates: list[KnownName] = list(tag.term.candidates)
    entities = {
        entry.entity
        for item in sentence.tags
        if (entry := get_tag_field(item) or get_tag_subject(item))
    }
    neighbors = (sentence.get_previous(tag), sentence.get_next(tag))
    kinds = [item.term.name for item in neighbors if isinstance(item.term, FieldTerm)]
    kinds += ["merchant"] if neighbors[0].text == "merchant" else []
    kinds += ["syndicator"] if Entity.SYNDICATION in entities else []
    kinds += ["broker"] if tag.follows_word("from") else []
    kinds += ["funder"] if Entity.POSITION in entities and tag.follows_word("with") else []
    for kind in kinds:
        if matching := [name for name in candidates if name.field == kind]:
            return matching
    could_be_share = sentence.find_fields("balance") or sentence.has_word(*SYNDICATION_WORDS)
    unlikely_kinds = ("funder",) if could_be_share else ("funder", "syndicator")
    return [name for name in candidates if name.field not in unlikely_kinds] or candidates


def find_merchant_prefix(sentence: Sentence, tag: AnyTag, candidates: list[KnownName]) -> str:
    """ "The Alder Creek deals" are all of the merchants whose names start with those words."""
    noun = sentence.get_next(tag)
    is_plural = noun.term == SubjectTerm("deals") and noun.is_plural and not noun.lead
    if not (is_plural and tag.term.is_certain) or {name.field for name in candidates} != {
        "merchant"
    }:
        return ""
    prefixes = {" ".join(name.name.split()[: len(tag.tokens)]) for name in candidates}
    return prefixes.pop() if len(prefixes) == 1 else ""


def resolve_names(sentence: Sentence) -> None:
    """Leave each name with one candidate, or ask which is meant."""
    for tag in sentence.find_all(NameTerm):
        candidates = select_candidates(sentence, tag)
        if len(candidates) == 1 and tag.term.is_certain:
            tag.replace_term(NameTerm((candidates[0],)))
            continue
        if prefix := find_merchant_prefix(sentence, tag, candidates):
            item = Filter(field="merchant", operator=Operator.CONTAINS, values=(prefix,))
            tag.replace_term(ValueTerm((item,)))
            continue
        has_one_kind = len({name.field for name in candidates}) == 1
        choices = [
            sentence.rewrite_tag(
                tag, name.name if has_one_kind else f"{get_kind_word(name)} {name.name}"
            )
            for name in candidates[:MAX_CHOICE_COUNT]
        ]
        message = f"Which “{sentence.quote_tag(tag)}” do you mean?"
        if len(candidates) > MAX_CHOICE_COUNT:
            message += " More names match than I can show, so you can also type more of it."
        raise AmbiguityError(message, choices)


def get_kind_word(name: KnownName) -> str:
    return NAME_LABELS.get(name.field, name.field)


def reject_ambiguous_words(sentence: Sentence) -> None:
    for tag in sentence.find_all(AmbiguousTerm):
        raise AmbiguityError(
            f"“{sentence.quote_tag(tag).capitalize()}” can mean more than one thing. Which is it?",
            [sentence.rewrite_tag(tag, words) for words in tag.term.replacements],
        )


def has_aggregation(sentence: Sentence) -> bool:
    return any(
        isinstance(tag.term, AggregationTerm) or tag.term == Cue.HOW_MUCH for tag in sentence.tags
    )


def screen_question(draft: Draft) -> None:
    reject_commands(draft)
    reject_topics(draft)
    reject_advice(draft)
    reject_definitions(draft.sentence)
    reject_unknown_words(draft)
    resolve_names(draft.sentence)
