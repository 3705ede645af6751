"""Recognizes a query that is valid, but is often not what its question meant."""

from decimal import Decimal

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, FieldType, Subject
from tranche.assistant.catalog.registry import (
    PRIMARY_FIELDS,
    SUBJECTS,
    get_field,
    list_entity_chain,
)
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import Cue, FieldTerm, PeriodTerm, SubjectTerm
from tranche.assistant.planning.draft import DEALS, Draft, get_tag_subject
from tranche.assistant.query import Filter, Query, QueryType

MAX_WORD_COUNT = 24
MAX_PHRASE_COUNT = 10
LARGE_AMOUNT_FIELDS = ("amount_requested", "offer_amount", "funded_amount", "deposits")
MIN_LARGE_AMOUNT = 1000
# A question can name these with no noun for the deal: "offers on Tony's".
NAME_FIELDS = frozenset({"deal", "merchant", "broker", "funder", "syndicator", "document_kind"})
USUAL_DEAL_FIELDS = {
    Entity.OFFER: {"assignee", "was_funded"},
    Entity.STATUS_CHANGE: {"assignee"},
}


def is_long(draft: Draft) -> bool:
    sentence = draft.sentence
    phrase_count = len({tag.start for tag in sentence.tags})
    return len(sentence.tokens) > MAX_WORD_COUNT or phrase_count > MAX_PHRASE_COUNT


def is_inherent(subject: Subject, field_name: str) -> bool:
    """Whether a question can state a condition on the field with no noun for the field's rows."""
    entity = get_field(subject.entity, field_name).entity
    return (
        entity == subject.entity
        or field_name in NAME_FIELDS | USUAL_DEAL_FIELDS.get(subject.entity, set())
        or (entity == Entity.FUNDING and subject.entity not in (Entity.OFFER, Entity.THREAD))
        or (entity == Entity.DEAL and subject.is_deal_level)
    )


def names_rows(tag: AnyTag, entity: Entity, subject: Subject) -> bool:
    """Whether `tag` is a noun for rows of `entity`, other than the query's own `subject`."""
    noun = get_tag_subject(tag)
    if noun is None or noun == DEALS:
        return noun == DEALS
    is_verb = entity == Entity.DEAL and not tag.is_plural
    is_other_noun = tag.is_inherited or not (is_verb or noun is subject)
    return is_other_noun and noun.entity in list_entity_chain(entity)[:2]


def is_unintroduced(draft: Draft, query: Query, item: Filter) -> bool:
    """Whether a condition is on other rows than the query's, which no noun of the question names.

    "Offers on declined deals" names the deals. "Offers that were declined" does not.
    """
    subject = SUBJECTS[query.subject]
    if is_inherent(subject, item.field):
        return False
    entity = get_field(subject.entity, item.field).entity
    return not any(names_rows(tag, entity, subject) for tag in draft.sentence.tags)


def joins_unrelated_rows(query: Query) -> bool:
    """Whether conditions reach from one of a deal's lists, such as its offers, into another."""
    subject = SUBJECTS[query.subject]
    fields = [get_field(subject.entity, item.field) for item in query.filters]
    others = {field.entity for field in fields} - {
        *list_entity_chain(subject.entity),
        Entity.FUNDING,
    }
    return len(others) > subject.is_deal_level


def mixes_figures(query: Query) -> bool:
    """Whether different rows are measured in different ways, as by a count and an average."""
    leading = {measure.subject: measure.field for measure in reversed(query.measures)}
    types = {name and PRIMARY_FIELDS[name].type for name in leading.values()}
    return len(types - {FieldType.RATE}) > 1


def lists_deals_by_default(draft: Draft, query: Query) -> bool:
    """Whether the question asks how something is, and the query only lists deals."""
    sentence = draft.sentence
    is_plain = (query.type, query.subject, query.columns) == (QueryType.LIST, "deals", ())
    is_plain &= all(item.field in NAME_FIELDS | {"assignee"} for item in query.filters)
    has_noun = sentence.has_term(SubjectTerm("deals"))
    return is_plain and sentence.has_term(Cue.SUMMARY, Cue.HOW) and not has_noun


def reads_money_as_requested(draft: Draft, query: Query) -> bool:
    """Whether "money" became the requested amount, though no status says that none has moved."""
    names = [*(measure.field for measure in query.measures), *query.columns]
    has_status = draft.has_filter("status") or query.group_by == "status"
    is_money = any(tag.text in ("money", "cash", "funds") for tag in draft.sentence.tags)
    is_stated = has_status or draft.sentence.has_term(FieldTerm("amount_requested"))
    return is_money and query.subject == "deals" and "amount_requested" in names and not is_stated


def dates_one_deal(draft: Draft, query: Query) -> bool:
    """Whether a period only tests when one merchant's deal was received: "Harbor in May"."""
    return query.subject == "deals" and draft.is_about_one_merchant and query.period is not None


def totals_requested_rows(draft: Draft, query: Query) -> bool:
    """Whether "which merchants" became one figure, with no rows."""
    first, *_ = draft.sentence.tags
    asks_for_rows = first.follows_word("which") and get_tag_subject(first) is not None
    return asks_for_rows and query.type == QueryType.AGGREGATE and query.group_by is None


def ignores_sort_key(draft: Draft, query: Query) -> bool:
    """Whether the word after "by" became a condition, so that a list has its default order."""
    sentence = draft.sentence
    keys = [sentence.get_next(tag).term for tag in sentence.tags if tag.term == Cue.BY]
    is_ranked = query.type == QueryType.LIST and query.order is not None
    return is_ranked and not query.columns and any(isinstance(key, SubjectTerm) for key in keys)


def ignores_amendment(draft: Draft, query: Query) -> bool:
    """Whether "instead" replaced nothing, or "sort those" dropped the limit that selected them."""
    previous, sentence = draft.inherited, draft.sentence
    if previous is None or query.type != QueryType.LIST or query.subject != previous.subject:
        return False
    if previous.limit and not query.limit and sentence.has_word("those", "them", "these"):
        return query.order != previous.order
    is_same = set(query.filters) == set(previous.filters) and query.period == previous.period
    has_threshold = any(PRIMARY_FIELDS[item.field].type in NUMERIC_TYPES for item in query.filters)
    return sentence.has_word("instead") and is_same and has_threshold and not query.order


def invents_comparison(draft: Draft, query: Query) -> bool:
    """Whether "vs declined ones" compares two months, which no word named."""
    has_period = any(isinstance(tag.term, PeriodTerm) for tag in draft.sentence.tags)
    previous = draft.inherited
    is_new = previous is not None and previous.period is None and not has_period
    return is_new and query.comparison is not None


def omits_thousands(item: Filter) -> bool:
    """Whether an amount is too small for its field, as in "deals over 150"."""
    return item.field in LARGE_AMOUNT_FIELDS and 0 < Decimal(item.values[0]) < MIN_LARGE_AMOUNT


def is_doubtful(draft: Draft, query: Query) -> bool:
    """What a follow-up keeps of the previous query has already been accepted."""
    if query.type not in (QueryType.LIST, QueryType.AGGREGATE):
        return False
    previous = draft.previous or Query(type=QueryType.LIST)
    new_filters = [item for item in query.filters if item not in previous.filters]
    return (
        is_long(draft)
        or any(is_unintroduced(draft, query, item) or omits_thousands(item) for item in new_filters)
        or (joins_unrelated_rows(query) and not joins_unrelated_rows(previous))
        or (mixes_figures(query) and not mixes_figures(previous))
        or lists_deals_by_default(draft, query)
        or reads_money_as_requested(draft, query)
        or dates_one_deal(draft, query)
        or totals_requested_rows(draft, query)
        or ignores_sort_key(draft, query)
        or ignores_amendment(draft, query)
        or invents_comparison(draft, query)
    )
