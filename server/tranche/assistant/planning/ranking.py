"""Reads superlatives and sort orders."""

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, FieldType, Subject
from tranche.assistant.catalog.registry import (
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_amount_field,
    get_field,
)
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import Cue, FieldTerm, RankBasis, RankTerm, SubjectTerm
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.query import Order

TOP_ROW_COUNT = 10
SORT_CUES = (Cue.SORT, Cue.ASCENDING, Cue.DESCENDING)
NEUTRAL_RANKS = ("top", "bottom", "number", "lead", "led")
AMOUNT_RANKS = ("top", "best", "bottom", "most", "least")
QUALITY_ORDERS = ("worst to best", "best to worst")
GENERAL_RANKS = ("top", "first")


def consume_rank(draft: Draft) -> AnyTag | None:
    """Consume the superlatives. "Top" and "first" yield to one that says what to sort by."""
    tags = draft.sentence.find_all(RankTerm)
    specific = [tag for tag in tags if tag.text not in GENERAL_RANKS] or tags[:1]
    if len({tag.term for tag in specific}) > 1:
        raise UnreadableError(" and ".join(tag.text for tag in specific))
    for tag in tags:
        tag.consume()
    return specific[0] if specific else None


def consume_direction(draft: Draft) -> bool | None:
    """Return whether a stated sort descends, or None if no sort is stated."""
    is_sorted = draft.sentence.consume_terms(Cue.SORT, Cue.DESCENDING)
    return False if draft.sentence.consume_terms(Cue.ASCENDING) else is_sorted or None


def is_descending(rank: AnyTag, subject: Subject, field_name: str | None) -> bool:
    """The best payment load is the lowest, though the "top" one is the highest."""
    is_adverse = field_name is not None and get_field(subject.entity, field_name).is_adverse
    is_adverse |= subject.name in ("returns", "declines") and field_name in (
        None,
        "payment_amount",
        "deal",
    )
    is_reversed = rank.term.basis == RankBasis.QUALITY and not rank.text.startswith(NEUTRAL_RANKS)
    return bool(rank.term.descending) != (is_reversed and is_adverse)


def ranks_noun(draft: Draft, rank: AnyTag) -> bool:
    """Tell "the biggest offer" from "the highest offer factor"."""
    noun, following = (draft.sentence.get_neighbor(rank, offset) for offset in (1, 2))
    is_modifier = isinstance(following.term, FieldTerm) and not (
        following.lead or following.starts_clause
    )
    return isinstance(noun.term, SubjectTerm) and not (
        noun.lead or noun.is_inherited or is_modifier
    )


def find_ranked_field(draft: Draft, rank: AnyTag | None) -> str | None:
    """Return the field after "by", or else the one that the superlative stands beside."""
    sentence = draft.sentence
    tags = [sentence.get_next(tag) for tag in sentence.find_terms(Cue.BY)]
    if rank and not ranks_noun(draft, rank):
        tags += [*sentence.list_after(rank)[:2], sentence.get_previous(rank)]
    fields = [tag for tag in tags if isinstance(tag.term, FieldTerm) and not tag.is_used]
    fields.sort(key=lambda tag: tag.term.name == AMOUNT)
    return draft.resolve_field_name(fields[0].term.name) if fields else None


def find_continued_order(draft: Draft, rank: AnyTag) -> Order | None:
    """ "Just the first 3" shortens the previous list, whichever way that was sorted."""
    previous = draft.inherited
    if previous is None or (previous.subject, previous.group_by) != (
        draft.subject.name,
        draft.group_by,
    ):
        return None
    return previous.order if rank.text in GENERAL_RANKS and draft.limit else None


def order_groups(draft: Draft, rank: AnyTag | None, ranked_name: str | None) -> None:
    """Groups are sorted by the first measure, so the ranked figure moves to the front."""
    descending = consume_direction(draft)
    if rank and not ranked_name and (order := find_continued_order(draft, rank)):
        draft.order = order
        return
    if ranked_name and not draft.measure_filter:
        draft.measures.sort(key=lambda measure: measure.field != ranked_name)
    first = draft.measures[0]
    if draft.measure_filter and len(draft.measures) > 1 and len(draft.requests) > 1:
        raise UnreadableError("two figures")
    is_timed = first.field is not None and PRIMARY_FIELDS[first.field].type == FieldType.DAYS
    basis = rank and rank.term.basis
    if rank and (basis == RankBasis.RECENCY or (basis == RankBasis.LENGTH and not is_timed)):
        raise UnreadableError(rank.text)
    if rank and descending is not False:
        descending = is_descending(rank, SUBJECTS[first.subject], first.field)
    elif descending and (first.field or "").startswith("days_"):
        # A ranking by speed starts with the fastest.
        descending = draft.sentence.has_term(Cue.DESCENDING)
    if descending is not None:
        draft.order = Order(descending=descending)


def find_context_figure(draft: Draft, rank: AnyTag | None) -> str | None:
    """Among deals with NSFs, "the worst" is about those, and "the biggest" is not."""
    if (
        rank
        and ranks_noun(draft, rank)
        and (rank.term.basis != RankBasis.QUALITY or rank.text == "top")
    ):
        return None
    previous = draft.find_previous_figure()
    is_size = rank is None or (
        rank.term.basis == RankBasis.SIZE and rank.text not in ("highest", "lowest")
    )
    was_measured = draft.inherited is not None and bool(draft.inherited.measures)
    if previous and (was_measured or rank is None or not is_size):
        return previous.name
    fields = (find_field(draft.subject.entity, item.field) for item in draft.filters)
    filtered = [field.name for field in fields if field and field.type in NUMERIC_TYPES]
    is_magnitude = rank is None or rank.text not in ("biggest", "largest", "smallest")
    is_magnitude &= get_amount_field(draft.subject.entity) not in filtered
    is_magnitude |= filtered[:1] == ["share"]
    return filtered[0] if filtered and (is_magnitude or not is_size) else None


def select_sort_field(draft: Draft, rank: AnyTag | None, names: list[str]) -> str:
    """With no field beside it, a superlative ranks by the figure that the question is about."""
    entity = draft.subject.entity
    basis = rank.term.basis if rank else RankBasis.SIZE
    if rank and basis == RankBasis.SIZE and names and ranks_noun(draft, rank):
        # "The factor on the biggest offer"
        return get_amount_field(entity)
    if names or (rank is None and draft.columns):
        return (names or draft.columns)[0]
    if entity in (Entity.DOCUMENT, Entity.COMMENT, Entity.STATUS_CHANGE):
        raise UnreadableError(rank.text if rank else "sort")
    if basis == RankBasis.LENGTH:
        return "term_days" if entity in (Entity.OFFER, Entity.FUNDING) else "waiting_days"
    if name := find_context_figure(draft, rank):
        return name
    if entity == Entity.THREAD:
        raise UnreadableError(rank.text if rank else "sort")
    if rank and basis != RankBasis.SIZE and rank.text not in AMOUNT_RANKS:
        raise UnreadableError(rank.text)
    return draft.resolve_field_name(AMOUNT)


def asks_for_several(draft: Draft, rank: AnyTag) -> bool:
    """Tell "the biggest deals" from "the biggest deal" and "which of the deals is the biggest"."""
    sentence = draft.sentence
    nouns = [tag for tag in sentence.tags if isinstance(tag.term, SubjectTerm)]
    later = [
        tag for tag in sentence.list_after(rank) if isinstance(tag.term, SubjectTerm | FieldTerm)
    ]
    later = [tag for tag in later if not (tag.is_rewritten and tag in nouns)]
    if later and not later[0].lead and (later[0] in nouns or not nouns):
        head = later[-1] if later[0].is_participle else later[0]
        return head.is_plural and rank.term.basis != RankBasis.QUANTITY
    return any(
        tag.is_plural and not (tag.is_inherited or tag.follows_word("of")) for tag in nouns[:1]
    )


def order_rows(
    draft: Draft, rank: AnyTag | None, ranked_name: str | None, names: list[str]
) -> None:
    sentence, subject = draft.sentence, draft.subject
    is_sorted = sentence.has_term(*SORT_CUES)
    descending = consume_direction(draft)
    if rank is None and descending is None and ranked_name is None:
        return
    if rank and not (ranked_name or names) and (order := find_continued_order(draft, rank)):
        draft.order = order
        return
    if rank and rank.term.basis == RankBasis.RECENCY:
        name = subject.time_field or "received_at"
    else:
        name = ranked_name or select_sort_field(draft, rank, names)
    if rank and descending is not False:
        descending = is_descending(rank, subject, name)
    elif any(tag.text in QUALITY_ORDERS for tag in sentence.tags):
        descending = descending != get_field(subject.entity, name).is_adverse
    elif get_field(subject.entity, name).type == FieldType.NAME:
        # Names sort from A to Z.
        descending = sentence.has_term(Cue.DESCENDING)
    draft.order = Order(field=name, descending=descending is not False)
    if rank and draft.limit is None and not is_sorted:
        draft.limit = TOP_ROW_COUNT if asks_for_several(draft, rank) else 1
