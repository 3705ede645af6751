"""Finds the reach of "not", "or" and "what percent" among a question's conditions."""

from tranche.assistant.catalog.definitions import FieldType
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    Cue,
    FieldTerm,
    KnownName,
    NameTerm,
    PeriodTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.draft import DEALS, Draft, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.thresholds import Threshold
from tranche.assistant.query import Filter

CONDITION_TERMS = (NameTerm, ValueTerm, Threshold)
PREDICATE_VERBS = ("are", "is", "were", "was", "have", "has", "had", "come", "comes", "came", "got")


def is_condition(tag: AnyTag) -> bool:
    return isinstance(tag.term, CONDITION_TERMS)


def is_specific_noun(tag: AnyTag) -> bool:
    return get_tag_subject(tag) not in (None, DEALS)


def get_condition_field(tag: AnyTag) -> str | None:
    """Return the field of a condition, or the first of its alternatives."""
    match tag.term:
        case NameTerm((name, *_)):
            return name.field
        case ValueTerm((item, *_)) | (Threshold() as item):
            return item.field
    return None


def convert_flags(draft: Draft) -> None:
    """Make "my" the user's name, and each flag a condition unless it is asked for as a column."""
    for tag in draft.sentence.tags:
        field = get_tag_field(tag)
        is_column = draft.sentence.get_previous(tag).term == Cue.COLUMN
        if tag.term == Cue.ME:
            tag.term = NameTerm((KnownName("assignee", draft.asker.name),))
        elif field and field.type == FieldType.FLAG and not is_column:
            tag.term = ValueTerm((Filter(field=field.name),))


def apply_negations(draft: Draft) -> None:
    """A negation applies to the next condition, noun or period, and to a list that it starts."""
    sentence = draft.sentence
    for negation in sentence.find_terms(Cue.NOT):
        target = sentence.get_next(negation)
        while target.is_inherited or target.term in (
            Cue.NOW,
            Cue.BY,
            Cue.LIST,
            SubjectTerm("deals"),
            FieldTerm("assignee"),
        ):
            target = sentence.get_next(target)
        if not (is_condition(target) or isinstance(target.term, SubjectTerm | PeriodTerm)):
            raise UnreadableError(sentence.quote_tag(negation))
        sentence.remove_tag(negation)
        target.is_negated = not target.is_negated
        while listed := find_listed_tag(draft, target):
            listed.is_negated, target = True, listed


def find_listed_tag(draft: Draft, tag: AnyTag) -> AnyTag | None:
    """Return the next item of "not Summit, Atlas or Keystone", and remove its connector."""
    sentence = draft.sentence
    connector = sentence.get_next(tag)
    is_joined = connector.term in (Cue.AND, Cue.OR)
    item = sentence.get_next(connector) if is_joined else connector
    is_alike = is_condition(item) and get_condition_field(item) == get_condition_field(tag)
    is_either = connector.term == Cue.OR and (is_condition(item) or is_specific_noun(item))
    if not (
        is_either or item.term == tag.term or (is_alike and not isinstance(item.term, Threshold))
    ):
        return None
    if is_joined:
        sentence.remove_tag(connector)
    return item


def read_connectors(draft: Draft) -> None:
    """ "Or" joins the two conditions beside it: "in review with NSFs or negative days"."""
    sentence = draft.sentence
    for connector in sentence.find_terms(Cue.OR):
        first, second = sentence.get_previous(connector), sentence.get_next(connector)
        if not (is_condition(first) or is_condition(second)):
            continue
        is_same_field = get_condition_field(first) == get_condition_field(second)
        if is_same_field and not isinstance(first.term, Threshold):
            connector.consume()
            continue
        is_new_list = bool(draft.alternative_tags) and first not in draft.alternative_tags
        is_comma_list = first.starts_clause and is_condition(sentence.get_previous(first))
        operands = [tag for tag in (first, second) if is_condition(tag) or is_specific_noun(tag)]
        if len(operands) < 2 or is_new_list or is_comma_list:
            raise UnreadableError(connector.text)
        draft.alternative_tags += operands
        sentence.remove_tag(connector)


def is_verb(sentence: Sentence, tag: AnyTag) -> bool:
    """Tell "percent funded" from "percent of funded dollars"."""
    return tag.is_participle and not (tag.follows_word("of") and not sentence.get_next(tag).lead)


def find_leading_part(sentence: Sentence, cue: AnyTag) -> list[AnyTag]:
    """Return the part in "Summit's share of subs" and "returns as a percent of payments"."""
    is_possessed = is_condition(sentence.get_previous(cue)) and not (cue.lead or cue.starts_clause)
    is_possessed &= not any(map(is_condition, sentence.list_after(cue)))
    if not (is_possessed or cue.text.startswith("as ")):
        return []
    earlier = [tag for tag in sentence.list_before(cue) if not tag.is_inherited]
    return [tag for tag in earlier if is_condition(tag) or is_specific_noun(tag)][-1:]


def find_predicate_part(draft: Draft, cue: AnyTag) -> list[AnyTag]:
    """Return the part in "what percent of Summit's deals are stacked"."""
    sentence = draft.sentence
    nouns = [tag for tag in sentence.find_all(SubjectTerm) if not is_verb(sentence, tag)]
    start = max([cue, *nouns[:1]], key=sentence.tags.index)
    later = sentence.list_after(start)
    verbs = [
        tag
        for tag in later
        if tag.follows_word(*PREDICATE_VERBS) and not tag.follows_word("that", "we")
    ]
    predicate = later[later.index(verbs[-1]) :] if verbs else later
    parts = [tag for tag in predicate if is_condition(tag) or is_specific_noun(tag)]
    parts = [
        tag for tag in parts if tag.term != SubjectTerm("submissions") and not tag.is_inherited
    ]
    if not parts and start is not cue:
        # "The percentage of stacked deals"
        modifier = sentence.get_previous(start)
        is_flag = isinstance(modifier.term, ValueTerm) and modifier.term.alternatives[0].values == (
            "true",
        )
        parts = [modifier] if is_flag else []
    if not verbs and parts and parts[-1] not in draft.alternative_tags:
        # "Percent of deals stacked at Summit"
        parts = [tag for tag in parts if not isinstance(tag.term, NameTerm)][-1:] or parts
    return parts


def read_share(draft: Draft) -> None:
    """With no part named, a percentage is each group's share of the total."""
    cues = draft.sentence.find_terms(Cue.PERCENTAGE)
    if draft.sentence.consume_terms(Cue.PERCENTAGE):
        leading_part = find_leading_part(draft.sentence, cues[0])
        draft.share_tags = leading_part or find_predicate_part(draft, cues[0])
        draft.has_group_shares = not draft.share_tags


def read_conditions(draft: Draft) -> None:
    convert_flags(draft)
    apply_negations(draft)
    read_connectors(draft)
    read_share(draft)
