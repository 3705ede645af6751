"""Reads superlatives and sort orders."""

from tranche.assistant.catalog.definitions import Entity, FieldType, Subject
from tranche.assistant.catalog.registry import (
    SUBJECTS,
    get_amount_field,
    get_field,
)
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import (
    Cue,
    FieldTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.planning.draft import Draft, Link
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.subject_selection import is_deal_event
from tranche.assistant.query import Measure, Order

TOP_ROW_COUNT = 10
# "Behind the most" ranks by the figure of its condition.
RANKED_FILTERS = (
    "arrears",
    "consecutive_returns",
    "waiting_days",
    "idle_days",
    "nsf_count",
    "negative_days",
)


def get_direction(rank: RankTerm, subject: Subject, field_name: str | None) -> bool:
    """Return whether to sort descending. The best payment load is the lowest."""
    is_adverse = field_name is not None and get_field(subject.entity, field_name).is_adverse
    is_adverse |= field_name is None and subject.name in ("returns", "declines")
    return rank.descending != (rank.basis == RankBasis.QUALITY and is_adverse)


def consume_rank(draft: Draft) -> AnyTag | None:
    """Consume the superlatives. "Top" and "first" yield to one that says what to sort by."""
    tags = draft.sentence.find_all(RankTerm)
    specific = [tag for tag in tags if tag.text not in ("top", "first")] or tags[:1]
    if len({tag.term for tag in specific}) > 1:
        raise UnreadableError(" and ".join(tag.text for tag in specific))
    for tag in tags:
        tag.consume()
    return specific[0] if specific else None


def get_stated_direction(draft: Draft) -> bool | None:
    sentence = draft.sentence
    is_sorted = sentence.consume_terms(Cue.SORT, Cue.DESCENDING)
    return False if sentence.consume_terms(Cue.ASCENDING) else is_sorted or None


def order_groups(draft: Draft, rank: AnyTag | None) -> None:
    descending = get_stated_direction(draft)
    if rank and rank.term.basis == RankBasis.RECENCY:
        raise UnreadableError(rank.text)
    if rank:
        first = (draft.measures or (draft.previous.measures if draft.previous else ()))[0]
        is_plain_count = first == Measure(subject="deals") and draft.sentence.has_cue(Cue.SUMMARY)
        if rank.term.basis == RankBasis.QUALITY and is_plain_count:
            # Deals that "perform worst" are not the fewest.
            raise UnreadableError(rank.text)
        descending = get_direction(rank.term, SUBJECTS[first.subject], first.field)
        descending = rank.term.descending if rank.text == "top" else descending
    elif descending and draft.measures and (draft.measures[0].field or "").startswith("days_"):
        # A ranking by speed starts with the fastest.
        descending = draft.sentence.has_cue(Cue.DESCENDING)
    if descending is not None:
        draft.order = Order(descending=descending)


def order_rows(draft: Draft, rank: AnyTag | None, names: list[str]) -> None:
    sentence, subject = draft.sentence, draft.subject
    descending = get_stated_direction(draft)
    figure = draft.find_previous_figure()
    inherited = [figure.name] if figure and figure.type != FieldType.DAYS else []
    if rank is None:
        if descending is not None or (names and sentence.has_cue(Cue.BY)):
            name = (names or draft.columns or inherited or [get_amount_field(subject.entity)])[-1]
            draft.order = Order(field=name, descending=descending is not False)
        return
    basis = rank.term.basis
    target = sentence.get_next(rank)
    if isinstance(target.term, FieldTerm) and draft.resolve_field_name(target.term.name) in names:
        names = [draft.resolve_field_name(target.term.name)]
    filtered = [item.field for _, item in draft.filters if item.field in RANKED_FILTERS]
    is_for_each = sentence.find_terms(Cue.EVERYONE) or any(
        tag.text == "each" for tag in sentence.find_terms(Cue.PER)
    )
    is_for_each = is_for_each or (
        draft.link == Link.SUBSET and sentence.has_word("they") and sentence.has_cue(Cue.WHEN)
    )
    if basis == RankBasis.RECENCY and is_for_each and rank.text in ("last", "next", "latest"):
        raise UnreadableError(f"{rank.text} for each")
    if basis == RankBasis.RECENCY:
        name = subject.time_field or "received_at"
    elif names or (filtered and basis != RankBasis.SIZE):
        name = (names or filtered)[0]
    elif basis == RankBasis.DURATION:
        name = "term_days" if subject.entity in (Entity.OFFER, Entity.FUNDING) else "waiting_days"
    elif draft.has_filter("is_stacked") and basis == RankBasis.QUANTITY:
        name = "position_count"
    elif basis == RankBasis.QUANTITY and isinstance(target.term, SubjectTerm) and target.is_plural:
        # "The most deals" counts groups, and the question names none.
        raise UnreadableError(f"{rank.text} {target.text}")
    elif basis == RankBasis.QUALITY and rank.text not in ("top", "best", "bottom"):
        raise UnreadableError(rank.text)
    else:
        name = (inherited or [get_amount_field(subject.entity)])[0]
    descending = get_direction(rank.term, subject, name) if descending is not False else False
    draft.order = Order(field=name, descending=True if rank.text == "top" else descending)
    nouns = [tag for tag in sentence.tags if isinstance(tag.term, SubjectTerm)]
    is_sort = sentence.has_cue(Cue.SORT) or (
        sentence.has_word("first") and "first" not in rank.text
    )
    is_plural = any(tag.is_plural for tag in nouns) or sentence.has_word("ones")
    is_plural &= not (
        isinstance(target.term, SubjectTerm) and not target.is_plural and not is_deal_event(subject)
    )
    is_plural &= not any(tag.text in ("which one", "what one") for tag in sentence.tags)
    if draft.limit is None and not is_sort and not sentence.has_cue(Cue.ALL):
        is_plural |= not nouns and target.is_plural and basis != RankBasis.QUANTITY
        draft.limit = TOP_ROW_COUNT if is_plural else 1
