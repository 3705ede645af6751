"""Reads a follow-up that corrects the previous question, or takes a part of it back."""

from decimal import Decimal

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, FieldType
from tranche.assistant.catalog.registry import PRIMARY_FIELDS, SUBJECTS
from tranche.assistant.language.sentence import EDGE, AnyTag, Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    KnownName,
    NameTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import AmbiguityError
from tranche.assistant.planning.follow_ups import find_focus
from tranche.assistant.planning.topics import RATE_FIELDS
from tranche.assistant.query import Query

REMOVAL_VERBS = ("drop", "remove")
ADJUSTMENT_VERBS = ("bump", "raise", "reduce", "extend", "drop", "set")
UNITS = {
    FieldType.MONEY: NumberUnit.MONEY,
    FieldType.PERCENT: NumberUnit.PERCENT,
    FieldType.DAYS: NumberUnit.DURATION,
}


def is_own_task(sentence: Sentence, tag: AnyTag) -> bool:
    """In "I need to call Lakeside, what do they owe", the verb is no order to the assistant."""
    is_intention = tag.follows_word(
        "need", "want", "have", "going", "about", "gotta"
    ) and not tag.follows_word("you")
    later_tags = sentence.tags[sentence.tags.index(tag) + 1 :]
    return is_intention and any(item.starts_clause for item in later_tags)


def resolve_corrections(draft: Draft) -> None:
    """ "No, last week" and "drop the Summit ones" amend the previous question."""
    sentence = draft.sentence
    first = sentence.tags[0] if sentence.tags else EDGE
    following = sentence.get_next(first)
    opening = following if first.term == Cue.AND else first
    if opening.text == "now" and sentence.get_next(opening) is not EDGE:
        sentence.remove_tag(opening)
    if first.text == "no" and (following.starts_clause or following.term == Cue.ONLY):
        first.replace_term(Cue.CONTINUATION)
    for tag in sentence.find_terms(Cue.ACTION):
        target = sentence.get_next(tag)
        is_merchant = isinstance(target.term, NameTerm) and draft.find_name("merchant")
        if draft.previous and draft.previous.terms and tag.text in ADJUSTMENT_VERBS:
            tag.replace_term(Cue.WHAT_IF)
        elif draft.previous and tag.text in REMOVAL_VERBS and not is_merchant:
            if (
                isinstance(target.term, NameTerm | ValueTerm | ComparatorTerm)
                or target.is_participle
            ):
                tag.replace_term(Cue.NOT)
        elif is_own_task(sentence, tag):
            sentence.remove_tag(tag)
        elif draft.previous and tag.text == "add" and isinstance(target.term, NameTerm | FieldTerm):
            tag.replace_term(Cue.CONTINUATION)


def resolve_rejected_words(draft: Draft) -> None:
    """ "Counts, not dollars" and "Keystone instead of Atlas" name what is not asked for."""
    sentence = draft.sentence
    for tag in sentence.find_terms(Cue.NOT):
        target = sentence.get_next(tag)
        target = sentence.get_next(target) if target.term == Cue.BY else target
        is_figure = target.term == FieldTerm(AMOUNT) or isinstance(target.term, AggregationTerm)
        is_last = sentence.get_next(target) is EDGE or sentence.get_next(target).starts_clause
        is_replaced = tag.text in ("instead of", "rather than")
        is_replaced |= (
            tag.starts_clause
            and isinstance(target.term, PeriodTerm)
            and len(sentence.find_all(PeriodTerm)) > 1
        )
        if target is not EDGE and is_last and (is_figure or is_replaced):
            for item in sentence.tags[sentence.tags.index(tag) : sentence.tags.index(target) + 1]:
                sentence.remove_tag(item)


def remove_filters(query: Query, field_name: str) -> Query:
    filters = tuple(item for item in query.filters if item.field != field_name)
    return query.model_copy(update={"filters": filters, "focus": None})


def resolve_removed_filters(draft: Draft) -> None:
    """Apply "drop the broker filter" and "what about the others" to the previous query."""
    sentence, previous = draft.sentence, draft.previous
    for tag in sentence.find_terms(Cue.OTHERS):
        focus = previous and find_focus(previous)
        if sentence.has_cue(Cue.NOT):
            sentence.remove_tag(tag)
        elif previous and focus and focus in previous.filters and focus.field != "merchant":
            tag.replace_term(Cue.NOT)
            sentence.insert_term(tag, NameTerm((KnownName(focus.field, focus.values[0]),)))
            draft.previous = remove_filters(previous, focus.field)
    if previous is None:
        return
    tags = [tag for tag in sentence.tags if tag.term not in (Cue.AND, Cue.CONTINUATION, Cue.NOW)]
    if len(tags) == 2 and tags[0].term == Cue.ALL and isinstance(tags[1].term, FieldTerm):
        draft.previous = remove_filters(previous, tags[1].term.name)
        if draft.previous.filters != previous.filters:
            tags[0].replace_term(Cue.CONTINUATION)
            sentence.tags = tags[:1]
    if len(sentence.tags) != 3:
        return
    verb, target, noun = sentence.tags
    if verb.term in (Cue.ACTION, Cue.NOT) and noun.text in ("filter", "limit"):
        if target.term == Cue.WHEN:
            draft.previous = previous.model_copy(update={"period": None, "comparison": None})
        elif isinstance(target.term, FieldTerm):
            name = draft.resolve_field_name(target.term.name, SUBJECTS[previous.subject])
            draft.previous = remove_filters(previous, name)
        elif isinstance(target.term, NameTerm):
            draft.previous = remove_filters(previous, target.term.candidates[0].field)
        else:
            return
        verb.replace_term(Cue.CONTINUATION)
        sentence.tags = [verb]


def resolve_elided_threshold(draft: Draft) -> None:
    """ "What about under" keeps the number of the previous condition."""
    sentence, previous = draft.sentence, draft.previous
    last = sentence.tags[-1] if sentence.tags else EDGE
    if (
        previous is None
        or not isinstance(last.term, ComparatorTerm)
        or sentence.has_type(NumberTerm)
    ):
        return
    conditions = [
        item for item in previous.filters if PRIMARY_FIELDS[item.field].type in NUMERIC_TYPES
    ]
    if len(conditions) == 1:
        field = PRIMARY_FIELDS[conditions[0].field]
        sentence.insert_term(last, FieldTerm(field.name))
        sentence.insert_term(
            last, NumberTerm(Decimal(conditions[0].values[0]), UNITS.get(field.type))
        )
        draft.previous = remove_filters(previous, field.name)


def resolve_bare_shaping(draft: Draft) -> None:
    """Complete "as a percent of payments" and "break it down" from the previous query."""
    sentence, previous = draft.sentence, draft.previous
    if previous is None or not sentence.tags:
        return
    first, *others = [tag for tag in sentence.tags if tag.term != Cue.SET_REFERENCE] or [EDGE]
    has_base_only = all(isinstance(tag.term, SubjectTerm) for tag in others)
    if (
        first.term == Cue.SHARE
        and previous.subject in RATE_FIELDS
        and has_base_only
        and not previous.group_by
    ):
        first.replace_term(Cue.CONTINUATION)
        sentence.tags = [first]
        sentence.insert_term(first, FieldTerm(RATE_FIELDS[previous.subject]))
    elif first.term == Cue.PER and not others and not previous.group_by:
        raise AmbiguityError("By what?", ["By broker", "By month", "By week", "By status"])


def resolve_amendments(draft: Draft) -> None:
    resolve_removed_filters(draft)
    resolve_corrections(draft)
    resolve_rejected_words(draft)
    resolve_elided_threshold(draft)
    resolve_bare_shaping(draft)
