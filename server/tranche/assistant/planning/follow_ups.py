"""Decides how a question relates to the previous query."""

from collections.abc import Sequence

from tranche.assistant.catalog.definitions import Entity, FieldType
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.sentence import Sentence, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    KnownName,
    NameTerm,
    NumberTerm,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.draft import Draft, Link, get_tag_field
from tranche.assistant.planning.errors import AmbiguityError
from tranche.assistant.query import Filter, Query, QueryType

FOCUS_FIELDS = ("merchant", "broker", "syndicator", "assignee")
PLURAL_PRONOUNS = ("those", "these", "them", "ones", "one", "their")
BOOK_WORDS = ("we", "our", "us", "book", "overall", "all", "everyone", "company")


def find_focus(previous: Query) -> Filter | None:
    """Return the one merchant, broker or other name that the previous answer was about."""
    named = [
        item
        for name in FOCUS_FIELDS
        for item in (previous.focus, *previous.filters)
        if item and item.field == name and item.has_single_value
    ]
    return named[0] if named else None


def has_own_topic(sentence: Sentence) -> bool:
    """Whether the question names something to list or measure, and not only to narrow by."""
    if sentence.has_cue(Cue.PIPELINE) or sentence.has_word("queue", "plate", "desk"):
        return True
    for tag in sentence.tags:
        previous = sentence.get_previous(tag)
        is_after_marker = previous.term in (Cue.BY, Cue.PER, Cue.NOT, Cue.SORT)
        if isinstance(tag.term, SubjectTerm) and not is_after_marker:
            return True
        if isinstance(tag.term, FieldTerm) and not is_after_marker:
            is_general = tag.term.name in (*DATE_UNITS, "amount")
            is_qualifier = tag.follows_word("with") and tag is sentence.tags[0]
            is_qualifier |= sentence.has_type(NumberTerm) and not sentence.has_word("which")
            is_label = isinstance(sentence.get_next(tag).term, NameTerm)
            if not (is_general or is_qualifier or is_label):
                return True
    is_question = sentence.has_word("what", "whats", "anything", "many", "much")
    is_question |= sentence.has_cue(Cue.WHO)
    return is_question and sentence.has_type(ValueTerm)


def omits_noun(sentence: Sentence) -> bool:
    """ "How many are stacked?" and "which were declined?" leave out the previous rows."""
    if len(sentence.tags) < 2 or sentence.has_word("we", "i") or sentence.has_type(PeriodTerm):
        return False
    opening, predicate = sentence.tags[:2]
    is_opening = opening.text in ("how many", "which", "what percent", "percent")
    has_verb = predicate.follows_word(
        "are", "were", "is", "was", "have", "has", "had", "got", "came"
    )
    return is_opening and (has_verb or (predicate.is_participle and len(sentence.tags) == 2))


def asks_about_same_deals(sentence: Sentence, previous: Query) -> bool:
    """After a question about some deals, "total requested" and "any stacked?" stay with them."""
    if SUBJECTS[previous.subject].entity != Entity.DEAL or sentence.has_word(*BOOK_WORDS):
        return False
    if sentence.has_type(SubjectTerm, PeriodTerm, NameTerm, ValueTerm):
        return False
    fields = [(tag, field) for tag in sentence.tags if (field := get_tag_field(tag))]
    return bool(fields) and all(
        field.name in ("amount_requested", "reason")
        or (tag.follows_word("any") and field.entity == Entity.DEAL)
        for tag, field in fields
    )


def is_about_same_merchant(sentence: Sentence) -> bool:
    """After an answer about one merchant, "any NSFs?" is about that merchant too."""
    is_broad = sentence.has_word(*BOOK_WORDS) or sentence.has_cue(Cue.PIPELINE, Cue.ME, Cue.TREND)
    is_broad |= sentence.has_type(NameTerm, NumberTerm)
    is_broad |= sentence.has_type(PeriodTerm, ValueTerm)
    is_broad |= any(tag.is_plural for tag in sentence.find_subjects("deals", "submissions"))
    is_broad |= any(tag.is_plural for tag in sentence.find_subjects("approvals", "declines"))
    is_broad |= any(tag.is_plural for tag in sentence.find_fields("broker", "assignee"))
    is_broad |= sentence.has_word("total", "average", "which") and not sentence.has_word("daily")
    is_broad |= sentence.has_cue(Cue.BY, Cue.PER) and not sentence.find_fields("month")
    is_broad |= sentence.has_cue(Cue.WHO) and not sentence.find_fields("assignee", "broker")
    is_broad |= any(
        tag.text not in ("last", "latest", "next") for tag in sentence.find_all(RankTerm)
    )
    fields = [field for tag in sentence.tags if (field := get_tag_field(tag))]
    return not is_broad and all(
        item.type not in (FieldType.RATE, FieldType.FLAG) for item in fields
    )


def drop_inner_references(sentence: Sentence) -> None:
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
        if has_name or is_owner or is_empty or is_repetition:
            sentence.remove_tag(tag)


def classify_link(sentence: Sentence, previous: Query) -> Link:
    first = sentence.tags[0]
    focus = find_focus(previous)
    is_merchant = focus is not None and focus.field == "merchant"
    if sentence.has_cue(Cue.FOCUS_REFERENCE) or (is_merchant and sentence.has_word("them")):
        is_grouped = previous.group_by is not None and focus is previous.focus
        if is_grouped and focus and not is_merchant and not sentence.has_cue(Cue.SUMMARY):
            is_narrowing = not has_own_topic(sentence) or sentence.find_subjects("deals")
            if is_narrowing and len(sentence.find_all(SubjectTerm)) <= 1:
                return Link.LEADER
        if focus and (is_merchant or has_own_topic(sentence) or sentence.has_cue(Cue.SUMMARY)):
            return Link.FOCUS
        return Link.SUBSET
    if sentence.has_cue(Cue.SET_REFERENCE):
        return Link.SUBSET
    if omits_noun(sentence) and not is_merchant and previous.type != QueryType.OFFER_WHAT_IF:
        return Link.SUBSET
    if not is_merchant and asks_about_same_deals(sentence, previous):
        return Link.SUBSET
    has_topic = has_own_topic(sentence)
    is_continued = sentence.has_cue(Cue.CONTINUATION) or first.term in (Cue.AND, Cue.COMPARE)
    is_continued &= not (first.term == Cue.COMPARE and has_topic)
    if is_merchant and has_topic and is_about_same_merchant(sentence):
        return Link.FOCUS
    if (
        first.term == Cue.ONLY
        and sentence.get_next(first).term != Cue.LIST
        and not sentence.has_type(AggregationTerm)
    ):
        return Link.SUBSET
    if sentence.tags[-1].term == Cue.ONLY and len(sentence.tags) <= 3:
        return Link.SUBSET
    if is_continued and not sentence.has_cue(Cue.PIPELINE):
        return Link.VARIATION
    if has_topic or sentence.has_cue(Cue.SUMMARY):
        return Link.NONE
    names = [tag.term.candidates[0].field for tag in sentence.find_all(NameTerm)]
    is_bare_name = bool(names) and all(
        (isinstance(tag.term, NameTerm) and not tag.lead)
        or tag.term in (Cue.LIST, Cue.COMPARE, Cue.AND)
        for tag in sentence.tags
    )
    is_bare_status = (
        isinstance(first.term, ValueTerm)
        and not first.lead
        and first.term.alternatives[0].field == "status"
    )
    if is_bare_status and previous.subject not in ("deals", "submissions"):
        return Link.NONE
    if (is_bare_name and names != ["assignee"]) or "merchant" in names:
        return Link.NONE
    return Link.VARIATION


def narrow_to_leader(previous: Query, focus: Filter) -> Query:
    filters = (*(item for item in previous.filters if item.field != focus.field), focus)
    return Query(
        type=QueryType.LIST, subject=previous.subject, filters=filters, period=previous.period
    )


def link_question(draft: Draft, names: Sequence[KnownName]) -> None:
    sentence, previous = draft.sentence, draft.previous
    drop_inner_references(sentence)
    references = sentence.find_terms(Cue.SET_REFERENCE, Cue.FOCUS_REFERENCE)
    if previous is None:
        pronouns = [tag for tag in references if tag.text not in ("it", "ones", "in there")]
        if pronouns:
            message = f"Who or what do you mean by “{sentence.quote_tag(pronouns[0])}”?"
            raise AmbiguityError(f"{message} Ask again with a name or a period.")
    elif sentence.tags:
        draft.link = classify_link(sentence, previous)
    focus = previous and find_focus(previous)
    if draft.link == Link.LEADER and previous and focus:
        draft.link, draft.previous = Link.SUBSET, narrow_to_leader(previous, focus)
    if draft.link == Link.FOCUS and previous and focus:
        has_funding = KnownName(focus.field, focus.values[0], has_funding=True) in names
        name = NameTerm((KnownName(focus.field, focus.values[0], has_funding),))
        anchor = references[0] if references else sentence.tags[-1]
        sentence.tags.insert(sentence.tags.index(anchor) + 1, Tag(name, anchor.tokens, anchor.lead))
        if references:
            sentence.tags.remove(anchor)
    sentence.consume_terms(Cue.SET_REFERENCE, Cue.FOCUS_REFERENCE)
