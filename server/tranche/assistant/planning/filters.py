"""Turns names, values, flags and secondary subjects into filters, applying each negation."""

from tranche.assistant.catalog.definitions import Entity, FieldType, Subject
from tranche.assistant.catalog.registry import FIELDS, SUBJECTS, get_field, list_entity_chain
from tranche.assistant.language.period_readers import Calendar, read_recent
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.sentence import EDGE, AnyTag, Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.conditions import MEASURE, is_grouped
from tranche.assistant.planning.connectors import merge_filters
from tranche.assistant.planning.draft import Draft, Link, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.subject_selection import (
    CONNECTORS,
    POSSESSION_WORDS,
    find_negation,
    find_period_owner,
    is_coordinated,
    is_deal_event,
)
from tranche.assistant.planning.thresholds import OPPOSITE_OPERATORS
from tranche.assistant.query import Aggregation, Filter, Operator, Period

# A broker that "has gone quiet" once sent deals, so the question is about recent ones.
INACTIVITY_WORDS = list_words(
    "quiet dark silent mia dried radar stopped ghosted ghosting cold stale"
)
DECISIONS = (SubjectTerm("approvals"), SubjectTerm("declines"), SubjectTerm("decisions"))
# "Deals with NSFs" and "who is behind" ask for the rows where the figure is above zero.
PRESENCE_FIELDS = frozenset(
    {"nsf_count", "negative_days", "arrears", "balance", "consecutive_returns"}
)


def negate_filter(item: Filter) -> Filter:
    if item.values in (("true",), ("false",)):
        return Filter(field=item.field, values=("false" if item.values == ("true",) else "true",))
    return item.model_copy(update={"operator": OPPOSITE_OPERATORS[item.operator]})


def add_signed_filter(draft: Draft, tag: AnyTag, item: Filter) -> None:
    """A negation reaches along a list: "not from Summit or Atlas"."""
    sentence = draft.sentence
    tag.consume()
    negation = find_negation(sentence, tag)
    previous = sentence.get_previous(tag)
    listed_after = sentence.get_previous(previous) if previous.term in CONNECTORS else previous
    continues_negation = any(
        other_tag is listed_after
        and other_tag.is_negated
        and (other.field == item.field or previous.term == Cue.OR)
        and (previous is not listed_after or tag.starts_clause)
        for other_tag, other in draft.filters
        if other_tag
    )
    if negation:
        negation.consume()
    tag.is_negated = bool(negation) or continues_negation
    if tag.is_negated and previous.term == Cue.OR:
        previous.consume()
    draft.add_filter(negate_filter(item) if tag.is_negated else item, tag)


def select_staff_field(draft: Draft, name: AnyTag = EDGE) -> str:
    """Staff made the decision in "Marcus's approvals", and are assigned in "Marcus's deals"."""
    sentence = draft.sentence
    verb = get_tag_subject(sentence.get_neighbor(name, -2))
    if sentence.get_previous(name).term == Cue.BY and verb and verb.actor_field:
        return verb.actor_field
    if sentence.has_word("assigned", "assignee"):
        return "assignee"
    for tag in sentence.find_subjects("deals"):
        owner = sentence.get_previous(tag)
        is_name = isinstance(owner.term, NameTerm) and owner.term.candidates[0].field == "assignee"
        if not tag.lead and (
            owner.text == "my" or (is_name and not owner.follows_word("did", "has"))
        ):
            return "assignee"
    names = [
        tag.term.name
        for tag in sentence.tags
        if isinstance(tag.term, SubjectTerm) and sentence.get_previous(tag).term != Cue.NOT
    ]
    actors = [
        field for name in (*names, draft.subject.name) if (field := SUBJECTS[name].actor_field)
    ]
    if {"approved_by", "declined_by"} <= set(actors):
        return "decided_by"
    return actors[0] if actors else "assignee"


def read_names(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(NameTerm):
        name = tag.term.candidates[0]
        field_name = select_staff_field(draft, tag) if name.field == "assignee" else name.field
        add_signed_filter(draft, tag, Filter(field=field_name, values=(name.name,)))
        for neighbor in (sentence.get_previous(tag), sentence.get_next(tag)):
            is_label = neighbor.term == FieldTerm(name.field) and not neighbor.is_plural
            if is_label or (neighbor.text == "by" and neighbor is sentence.get_previous(tag)):
                neighbor.consume()
        if name.field == "assignee":
            sentence.consume_terms(FieldTerm("assignee"))
    for tag in sentence.find_terms(Cue.ME):
        following = sentence.get_next(tag)
        target = (
            sentence.get_next(following)
            if isinstance(following.term, RankTerm | ValueTerm)
            else following
        )
        is_shared = draft.subject.entity == Entity.THREAD or target.term == FieldTerm("broker")
        is_shared |= target.term == FieldTerm("assignee") and target.is_plural
        is_company = tag.text in ("i", "ive") and draft.subject.entity not in (
            Entity.DEAL,
            Entity.STATUS_CHANGE,
            Entity.COMMENT,
        )
        is_company &= not (following.term in DECISIONS and not following.lead)
        is_company |= (
            tag.text == "i" and draft.subject.name == "deals" and bool(draft.find_name("merchant"))
        )
        if is_shared or is_company:
            tag.consume()
            continue
        add_signed_filter(
            draft, tag, Filter(field=select_staff_field(draft), values=(draft.asker.name,))
        )
        sentence.consume_terms(FieldTerm("assignee"))


def read_values(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(ValueTerm):
        own = (
            item
            for entity in list_entity_chain(draft.subject.entity)
            for item in tag.term.alternatives
            if (entity, item.field) in FIELDS
        )
        item = next(own, tag.term.alternatives[0])
        add_signed_filter(draft, tag, item)
        for neighbor in (sentence.get_previous(tag), sentence.get_next(tag)):
            is_label = neighbor.term in (FieldTerm("status"), FieldTerm(item.field))
            if is_label and sentence.get_previous(neighbor).term not in (Cue.BY, Cue.PER):
                neighbor.consume()


def is_presence(draft: Draft, tag: AnyTag) -> bool:
    sentence = draft.sentence
    if tag.term.name not in PRESENCE_FIELDS or draft.find_name("merchant"):
        return False
    previous = sentence.get_previous(tag)
    if find_negation(sentence, tag):
        return True
    if isinstance(previous.term, RankTerm) or previous.term in (Cue.BY, Cue.HOW_MUCH):
        return False
    if isinstance(previous.term, AggregationTerm):
        return tag.term.name == "arrears" and previous.term.aggregation == Aggregation.COUNT
    if tag.term.name == "arrears":
        is_amount = sentence.has_cue(Cue.HOW_MUCH) and not sentence.find_fields("balance")
        is_amount |= previous.term == FieldTerm("amount") and not tag.follows_word(
            "on", "with", "for", "of"
        )
        return not is_amount and not (tag.text == "arrears" and not sentence.find_subjects("deals"))
    if tag.term.name == "balance":
        is_counted = sentence.find_terms(AggregationTerm(Aggregation.COUNT))
        return bool(is_counted) and not is_coordinated(sentence, tag)
    if previous.term in (Cue.AND, Cue.OR) and not tag.starts_clause:
        listed_after = sentence.get_previous(previous)
        if any(other is listed_after and other.term != tag.term for other, _ in draft.filters):
            return not tag.follows_word("their", "the")
    return tag.follows_word(*POSSESSION_WORDS, "any") or tag.term.name == "consecutive_returns"


def read_flags(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(FieldTerm):
        field = get_tag_field(tag)
        if field is None:
            continue
        if field.type == FieldType.FLAG:
            add_signed_filter(draft, tag, Filter(field=field.name))
        elif field.name == "assignee" and (negation := find_negation(sentence, tag)):
            negation.consume()
            add_signed_filter(draft, tag, Filter(field="is_unassigned"))
            if sentence.get_next(tag).term == tag.term:
                sentence.get_next(tag).consume()
        elif is_presence(draft, tag):
            threshold = "1" if field.name == "consecutive_returns" else "0"
            item = Filter(field=field.name, operator=Operator.GREATER, values=(threshold,))
            add_signed_filter(draft, tag, item)
        elif field.name == "arrears" and sentence.find_terms(AggregationTerm(Aggregation.COUNT)):
            # "Total arrears and how many merchants" counts only those that have some.
            draft.add_filter(Filter(field="arrears", operator=Operator.GREATER, values=("0",)))


def is_implied(subject: Subject, other: Subject) -> bool:
    """Whether every row of `subject` already belongs to `other`."""
    if other.name in ("deals", "submissions") or other is subject:
        return True
    if other.name == "fundings":
        return Entity.FUNDING in list_entity_chain(subject.entity) or subject.name == "funded_deals"
    return other.entity == subject.entity and other.name in ("payments", "offers")


def is_predicate(sentence: Sentence, tag: AnyTag) -> bool:
    """Whether rows are said to have `tag`, as in "deals with offers" and "deals that bounced"."""
    modifiers = [tag, sentence.get_previous(tag), sentence.get_neighbor(tag, -2)]
    is_possession = any(item.follows_word(*POSSESSION_WORDS, "in", "on") for item in modifiers)
    is_verb = tag.is_participle or tag.follows_word("that", "who")
    return is_possession or is_verb or modifiers[1].term in (Cue.AND, Cue.OR)


def is_followed_by_period(sentence: Sentence, tag: AnyTag) -> bool:
    following = sentence.get_next(tag)
    return isinstance(following.term, PeriodTerm) and following.term.period.start is not None


def is_exception(negation: AnyTag) -> bool:
    """ "Except declined this week" keeps this week's rows, and "not declined this week" all."""
    return negation.text.startswith(("except", "exclud", "besides")) or "but" in negation.text


def read_secondary_subjects(draft: Draft) -> None:
    """Leave unused only the subjects that can be counted: the main one and those listed with it."""
    sentence = draft.sentence
    tags = sentence.find_all(SubjectTerm)
    for tag in tags:
        other = SUBJECTS[tag.term.name]
        is_general = other.name == "payments" and any(
            item.term.name in ("returns", "collections") for item in tags
        )
        if (other.name == "deals" and len(tags) > 1) or (
            is_general and is_deal_event(draft.subject)
        ):
            tag.is_used = is_general
            continue
        negation = find_negation(sentence, tag)
        is_dated = any(
            isinstance(item.term, PeriodTerm)
            and item.term.period != Period()
            and find_period_owner(sentence, item) is tag
            for item in sentence.tags
        )
        if negation and other is draft.subject and sentence.find_fields("broker", "assignee"):
            negation.consume()
            draft.measure_filter = Filter(field=MEASURE, values=("0",))
            if sentence.has_word(*INACTIVITY_WORDS) and not sentence.has_type(PeriodTerm):
                draft.period = read_recent({}, Calendar(draft.asker.today)).period
            continue
        if (
            negation
            and negation.follows_word("but")
            and tag.is_plural
            and is_grouped(sentence, tag)
        ):
            # "Brokers with subs but no fundings" is about each broker, and not each deal.
            raise UnreadableError(f"no {tag.text}")
        is_listed = tag is not tags[0] and is_coordinated(sentence, tag) and not negation
        is_counted = isinstance(
            sentence.get_previous(tag).term, AggregationTerm
        ) and sentence.has_cue(Cue.COMPARE)
        is_listed &= is_counted or not tag.follows_word(*POSSESSION_WORDS, "then")
        is_listed &= draft.link != Link.SUBSET
        is_listed &= not (
            tag.is_participle and other.name == "returns" and is_deal_event(draft.subject)
        )
        if not negation and (is_implied(draft.subject, other) or is_listed):
            continue
        if (
            negation
            and is_dated
            and (
                not is_deal_event(other)
                or (is_followed_by_period(sentence, tag) and not is_exception(negation))
            )
        ):
            # The period's filter takes the negation.
            negation.consume()
            tag.consume()
            tag.is_negated = True
            continue
        is_narrowed = any(
            get_field(draft.subject.entity, item.field).entity == other.entity
            and item_tag is sentence.get_previous(tag)
            for item_tag, item in draft.filters
        )
        if is_narrowed and not is_deal_event(other):
            tag.consume()
        elif other.flag and (negation or is_deal_event(other) or is_predicate(sentence, tag)):
            add_signed_filter(draft, tag, Filter(field=other.flag))
        elif len(other.filters) == 1 and not (
            negation and other.entity == Entity.PAYMENT != draft.subject.entity
        ):
            add_signed_filter(draft, tag, other.filters[0])
        else:
            raise UnreadableError(sentence.quote_tag(tag))


def read_filters(draft: Draft) -> None:
    read_names(draft)
    read_values(draft)
    read_flags(draft)
    read_secondary_subjects(draft)
    merge_filters(draft)
