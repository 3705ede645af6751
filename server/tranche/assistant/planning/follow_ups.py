"""Decides how a question relates to the previous query."""

from collections.abc import Sequence

from tranche.assistant.catalog.definitions import DIMENSION_TYPES, NUMERIC_TYPES, Entity, FieldType
from tranche.assistant.catalog.registry import SUBJECTS, find_field, get_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.sentence import Sentence, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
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
from tranche.assistant.planning.pronouns import drop_inner_references
from tranche.assistant.query import Filter, Query, QueryType

FOCUS_FIELDS = ("merchant", "broker", "syndicator", "assignee")
ROW_DETAILS = (FieldTerm("broker"), FieldTerm("return_code"))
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
    if sentence.has_word("we", "i") or sentence.has_type(PeriodTerm):
        return False
    first = sentence.tags[0]
    is_verb = isinstance(first.term, SubjectTerm) and not first.is_plural
    if is_verb and first.follows_word("any") and not sentence.find_subjects("deals"):
        return True
    if isinstance(first.term, ComparatorTerm) and not sentence.find_subjects("deals"):
        return True
    if len(sentence.tags) < 2:
        return False
    opening, predicate = sentence.tags[:2]
    is_opening = opening.text in ("how many", "which", "what percent", "percent")
    has_verb = predicate.follows_word(
        "are", "were", "is", "was", "have", "has", "had", "got", "came"
    )
    return is_opening and (has_verb or (predicate.is_participle and len(sentence.tags) == 2))


def asks_for_the_rows(sentence: Sentence) -> bool:
    """ "Which merchants?" and "which came in this week?" select among the previous rows."""
    first, *others = sentence.tags
    if first.text == "which one":
        return not sentence.has_word(*BOOK_WORDS)
    if first.text not in ("which", "who") and sentence.tokens[0].word != "what":
        return False
    nouns = [tag for tag in sentence.tags if tag.term not in (Cue.LIST, Cue.AND)]
    if len(nouns) == 1 and nouns[0].term in (SubjectTerm("deals"), *ROW_DETAILS):
        return not sentence.has_word("we", "our")
    has_verb = bool(others) and (others[0].is_participle or others[0].text.startswith("came"))
    return (
        first.text == "which"
        and has_verb
        and not others[0].lead
        and not sentence.find_subjects("deals")
    )


def is_fragment(sentence: Sentence) -> bool:
    """ "For deals over 100k" only changes the previous query's conditions."""
    if any(tag.term.name != "deals" for tag in sentence.find_all(SubjectTerm)):
        return False
    has_question = sentence.has_word("how", "what", "whats", "which", "who", "whos", "show", "list")
    return sentence.tokens[0].word in ("for", "on", "among", "with") and not has_question


def asks_about_same_rows(sentence: Sentence, previous: Query) -> bool:
    """ "Average factor" and "who were the brokers" name only a field of the previous rows."""
    is_narrowed = bool(previous.filters or previous.period or SUBJECTS[previous.subject].filters)
    if not is_narrowed or sentence.has_word(*BOOK_WORDS) or sentence.has_cue(Cue.PIPELINE, Cue.ME):
        return False
    if sentence.has_type(SubjectTerm, PeriodTerm, NameTerm, ValueTerm):
        return False
    entity = SUBJECTS[previous.subject].entity
    fields = [(tag, field) for tag in sentence.tags if (field := get_tag_field(tag))]
    is_search = sentence.has_cue(Cue.WHO) or sentence.has_type(RankTerm, NumberTerm)
    return bool(fields) and all(
        find_field(entity, field.name)
        and field.type != FieldType.RATE
        and (
            tag.follows_word("any", "there")
            or (field.type in DIMENSION_TYPES and not sentence.has_type(RankTerm))
            or (field.type in NUMERIC_TYPES and not is_search)
        )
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
    is_search = sentence.has_cue(Cue.LIST) or sentence.has_word("anything", "many")
    is_broad |= is_search and any(item.type == FieldType.FLAG for item in fields)
    return not is_broad and all(item.type != FieldType.RATE for item in fields)


def classify_link(sentence: Sentence, previous: Query) -> Link:
    first = sentence.tags[0]
    focus = find_focus(previous)
    is_merchant = focus is not None and focus.field == "merchant"
    is_one_row = previous.limit == 1 and SUBJECTS[previous.subject].entity != Entity.DEAL
    if is_one_row and [tag.term for tag in sentence.tags] == [Cue.HOW_MUCH, Cue.FOCUS_REFERENCE]:
        return Link.SUBSET
    if sentence.has_cue(Cue.FOCUS_REFERENCE) or (is_merchant and sentence.has_word("them")):
        is_grouped = previous.group_by is not None and focus is previous.focus
        if is_grouped and focus and not is_merchant and not sentence.has_cue(Cue.SUMMARY):
            is_narrowing = not has_own_topic(sentence) or sentence.find_subjects("deals")
            if is_narrowing and len(sentence.find_all(SubjectTerm)) <= 1:
                return Link.LEADER
        if focus and (is_merchant or has_own_topic(sentence) or sentence.has_cue(Cue.SUMMARY)):
            return Link.FOCUS
        return Link.SUBSET
    is_about_merchant = is_merchant and not sentence.has_word("those", "these", "ones", "next")
    is_bare_summary = [tag.term for tag in sentence.tags] == [
        Cue.SUMMARY
    ] and not sentence.has_word(*BOOK_WORDS)
    if is_about_merchant and (
        is_bare_summary or sentence.tokens[-1].word in ("that", "this", "more")
    ):
        return Link.FOCUS
    if sentence.has_cue(Cue.SET_REFERENCE) or asks_for_the_rows(sentence):
        return Link.SUBSET
    is_bare_noun = [type(tag.term) for tag in sentence.tags if tag.term != Cue.LIST] == [
        SubjectTerm
    ]
    is_shortlist = previous.focus is not None and previous.focus.field == "deal"
    is_shortlist |= (
        previous.subject == "deals"
        and not (is_merchant or previous.measures)
        and len(sentence.tokens) == 1
    )
    if sentence.tokens[-1].word == "each" and not sentence.has_type(SubjectTerm, NameTerm):
        return Link.SUBSET
    if is_shortlist and is_bare_noun and sentence.find_subjects("positions", "offers", "documents"):
        return Link.SUBSET
    if is_fragment(sentence) and not is_merchant:
        return Link.VARIATION
    if omits_noun(sentence) and not is_merchant and previous.type != QueryType.OFFER_WHAT_IF:
        return Link.SUBSET
    has_own_rows = SUBJECTS[previous.subject].entity in (Entity.POSITION, Entity.OFFER)
    if (
        (has_own_rows or not is_merchant)
        and asks_about_same_rows(sentence, previous)
        and not sentence.has_cue(Cue.CONTINUATION, Cue.BY, Cue.PER)
    ):
        return Link.SUBSET
    has_topic = has_own_topic(sentence)
    is_continued = sentence.has_cue(Cue.CONTINUATION) or first.term in (Cue.AND, Cue.COMPARE)
    is_continued &= not (first.term == Cue.COMPARE and has_topic)
    if is_merchant and is_continued and previous.group_by and not sentence.has_type(SubjectTerm):
        return Link.VARIATION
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
    is_same_kind = focus is not None and names == [focus.field] and focus in previous.filters
    if is_bare_name and is_same_kind and previous.type != QueryType.OFFER_WHAT_IF:
        return Link.VARIATION
    if (is_bare_name and names != ["assignee"]) or "merchant" in names:
        return Link.NONE
    return Link.VARIATION


def narrow_to_leader(previous: Query, focus: Filter) -> Query:
    filters = (*(item for item in previous.filters if item.field != focus.field), focus)
    return Query(
        type=QueryType.LIST, subject=previous.subject, filters=filters, period=previous.period
    )


def restate_columns(draft: Draft) -> None:
    """After "NSFs on Harbor", "by month" and "in October" are still about the NSFs."""
    sentence, previous = draft.sentence, draft.get_inherited_query()
    is_regrouped = sentence.has_cue(Cue.BY, Cue.PER, Cue.TREND) or sentence.has_type(PeriodTerm)
    is_regrouped |= bool(sentence.find_fields(*DATE_UNITS))
    has_figure = any(
        field.type in NUMERIC_TYPES for tag in sentence.tags if (field := get_tag_field(tag))
    )
    if (
        previous is None
        or previous.order
        or not is_regrouped
        or has_figure
        or sentence.has_type(SubjectTerm)
    ):
        return
    for name in previous.columns:
        if get_field(SUBJECTS[previous.subject].entity, name).type in NUMERIC_TYPES:
            sentence.tags.insert(0, Tag(FieldTerm(name), sentence.tags[0].tokens))


def link_question(draft: Draft, names: Sequence[KnownName]) -> None:
    sentence, previous = draft.sentence, draft.previous
    drop_inner_references(sentence, has_previous=previous is not None)
    references = sentence.find_terms(Cue.SET_REFERENCE, Cue.FOCUS_REFERENCE)
    if previous is None:
        references = references if len(sentence.find_all(NumberTerm)) < 2 else []
        pronouns = [tag for tag in references if tag.text not in ("it", "one", "ones", "in there")]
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
    restate_columns(draft)
