"""Decides whether a word such as "broker" groups the rows, is counted, or is a column."""

from tranche.assistant.catalog.definitions import DIMENSION_TYPES, Entity, FieldType
from tranche.assistant.catalog.registry import SUBJECTS, find_field, get_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.errors import AmbiguityError, RefusalError, UnreadableError
from tranche.assistant.planning.filters import ACTOR_FIELDS, select_staff_field
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.planning.subject_selection import is_deal_event
from tranche.assistant.query import Aggregation, Filter, Measure, Operator

COUNT = AggregationTerm(Aggregation.COUNT)
AVERAGE = AggregationTerm(Aggregation.AVERAGE)
MAX_DAILY_TREND_DAYS = 31
MAX_WEEKLY_TREND_DAYS = 92
SENDER_WORDS = (
    "sent",
    "send",
    "sends",
    "sending",
    "submitted",
    "submits",
    "submitting",
    "brought",
    "brings",
    "referred",
    "subs",
    "submissions",
)


def set_group(draft: Draft, name: str) -> None:
    if draft.group_by not in (None, name):
        raise RefusalError("I can break a figure down by only one thing at a time.")
    draft.group_by = name


def find_rank_target(draft: Draft) -> tuple[AnyTag, AnyTag] | None:
    """Return the last superlative and the tag that it describes."""
    ranks = draft.sentence.find_all(RankTerm)
    return (ranks[-1], draft.sentence.get_next(ranks[-1])) if ranks else None


def ranks_single_rows(draft: Draft) -> bool:
    """Tell "which broker sent the biggest deal" from "which broker sent the most deals"."""
    rank, target = find_rank_target(draft) or (None, None)
    if rank is None or target is None or not isinstance(target.term, SubjectTerm):
        return False
    if rank.term.basis == RankBasis.QUALITY and target.is_plural:
        raise UnreadableError(f"{rank.text} {target.text}")
    after = draft.sentence.get_next(target)
    is_modifier = isinstance(after.term, FieldTerm) and not after.lead
    return rank.term.basis != RankBasis.QUANTITY and not is_modifier


def read_dimension(draft: Draft, tag: AnyTag) -> None:
    sentence = draft.sentence
    previous = sentence.get_previous(tag)
    name = draft.resolve_field_name(tag.consume().name)
    name = select_staff_field(draft) if name == "assignee" else name
    is_marked = previous.term in (Cue.BY, Cue.PER) and not sentence.has_cue(Cue.SORT)
    if name in DATE_UNITS:
        if tag.text == "day" and sentence.has_word("what") and draft.find_name("merchant"):
            tag.term, tag.is_used = Cue.WHEN, False
        elif tag.is_plural and not is_marked and not sentence.has_type(RankTerm):
            raise UnreadableError(sentence.quote_tag(tag))
        else:
            set_group(draft, name)
    elif previous.term == COUNT and not draft.measure_filter and previous.text != "count":
        previous.consume()
        is_roster = not (draft.filters or draft.period or sentence.has_type(SubjectTerm))
        if is_roster and name == "assignee":
            raise UnreadableError(sentence.quote_tag(tag))
        if is_roster and name == "broker" and draft.subject.name == "deals":
            set_group(draft, name)
            return
        draft.measures.append(Measure(subject=draft.subject.name, field=name))
    elif (
        not (tag.is_plural or is_marked)
        and draft.find_name(name)
        and not sentence.has_word("which")
    ):
        return
    elif is_marked:
        set_group(draft, name)
    elif (
        draft.find_name("merchant")
        or ranks_single_rows(draft)
        or get_field(draft.subject.entity, name).name == "phone"
        or (
            (tag.follows_word("with") or previous.term == Cue.AND) and not has_aggregation(sentence)
        )
        or (
            draft.subject.entity == Entity.THREAD
            and not has_aggregation(sentence)
            and not sentence.has_type(RankTerm)
        )
    ):
        draft.columns.append(name)
    else:
        set_group(draft, name)


def read_per_deal(draft: Draft) -> None:
    """ "By merchant" groups rows. In an average, "per deal" only names the unit."""
    sentence = draft.sentence
    for tag in sentence.find_subjects("deals", "submissions", "offers"):
        marker = sentence.get_previous(tag)
        is_counted = tag.is_plural or sentence.get_next(tag).term == COUNT
        if marker.term not in (Cue.BY, Cue.PER) or (
            tag.term.name != "deals" and marker.term == Cue.BY
        ):
            continue
        if is_counted or isinstance(sentence.get_next(tag).term, FieldTerm):
            continue
        tag.consume()
        marker.consume()
        draft.counts_deals = False
        if not sentence.find_terms(AVERAGE) or tag.text == "merchant":
            set_group(draft, "merchant")
        elif draft.subject.count_field and not sentence.has_type(FieldTerm):
            for noun in sentence.find_subjects(draft.subject.name):
                noun.replace_term(FieldTerm(draft.subject.count_field))
            sentence.consume_terms(COUNT)
            draft.subject = SUBJECTS["fundings" if draft.subject.name == "returns" else "deals"]
    for tag in sentence.find_subjects("positions"):
        if sentence.get_previous(tag).term == Cue.BY and sentence.get_next(tag).term == COUNT:
            sentence.get_next(tag).consume()


def read_who(draft: Draft) -> None:
    sentence, subject = draft.sentence, draft.subject
    rank = find_rank_target(draft)
    is_counted = rank is not None and rank[0].term.basis == RankBasis.QUANTITY
    is_counted &= not any(get_tag_field(tag) for tag in sentence.find_all(FieldTerm))
    is_counted |= draft.measure_filter is not None
    is_ungrouped = not (draft.group_by or draft.columns or is_deal_event(subject))
    if is_counted and is_ungrouped and (draft.counts_deals or sentence.has_cue(Cue.WHO)):
        names = {Entity.SYNDICATION: "syndicator", Entity.THREAD: "broker"}
        names |= dict.fromkeys((Entity.STATUS_CHANGE, Entity.COMMENT), "actor")
        set_group(
            draft, "merchant" if draft.counts_deals else names.get(subject.entity, "merchant")
        )
        draft.counts_deals = False
    if not sentence.consume_terms(Cue.WHO) or draft.group_by or draft.columns:
        return
    is_passive = sentence.has_word("we", "got", "was", "were", "been")
    name = "broker" if sentence.has_word(*SENDER_WORDS) and is_deal_event(subject) else None
    name = name or (None if is_passive else ACTOR_FIELDS.get(subject.name))
    if draft.find_name("merchant"):
        has_field = sentence.has_type(FieldTerm) or subject.name != "deals"
        draft.columns += [name] if name else [] if has_field else ["assignee", "broker"]
    elif name and ranks_single_rows(draft):
        draft.columns.append(name)
    elif name:
        set_group(draft, name)
    elif subject.entity == Entity.SYNDICATION and rank:
        set_group(draft, "syndicator")
    elif any(
        (field := get_tag_field(tag)) and field.type == FieldType.RATE for tag in sentence.tags
    ):
        set_group(draft, "broker")
    elif is_counted and draft.has_filter("status") and subject.name == "deals":
        set_group(draft, "assignee")
    elif is_counted and (subject.name == "deals" or sentence.find_subjects("deals")):
        tag = next(tag for tag in sentence.tags if tag.term == Cue.WHO)
        choices = [sentence.rewrite_tag(tag, f"which {noun}") for noun in ("broker", "assignee")]
        raise AmbiguityError("Do you mean among brokers, or among your staff?", choices)


def read_why_and_when(draft: Draft) -> None:
    sentence, subject = draft.sentence, draft.subject
    merchant = draft.find_name("merchant")
    is_reason = sentence.find_terms(Cue.WHY) or "reason" in draft.columns
    if is_reason and subject.name == "declines" and merchant:
        sentence.consume_terms(Cue.WHY, SubjectTerm("declines"), SubjectTerm("deals"))
        draft.subject, draft.columns = SUBJECTS["status_changes"], ["reason", "actor", "changed_at"]
        draft.add_filter(Filter(field="new_status", values=("declined",)))
    elif sentence.find_terms(Cue.WHY) and subject.name in ("declines", "returns"):
        sentence.consume_terms(Cue.WHY)
        name = draft.resolve_field_name("reason")
        if merchant or draft.get_inherited_query() or sentence.has_cue(Cue.LIST):
            draft.columns.append(name)
        else:
            set_group(draft, name)
    for tag in sentence.find_terms(Cue.WHEN):
        has_rows = merchant or draft.previous or sentence.has_type(SubjectTerm) or draft.filters
        if draft.subject.time_field and has_rows and not draft.group_by:
            tag.consume()
            if sentence.get_previous(tag).term == Cue.BY and not sentence.has_cue(Cue.SORT):
                set_group(draft, "day")
            else:
                draft.columns.append(draft.subject.time_field)


def read_trend(draft: Draft) -> None:
    if not draft.sentence.consume_terms(Cue.TREND) or draft.group_by in DATE_UNITS:
        return
    period, unit = draft.period, "month"
    if period and period.start and draft.subject.entity != Entity.STATEMENT:
        day_count = ((period.end or draft.asker.today) - period.start).days
        unit = "week" if day_count <= MAX_WEEKLY_TREND_DAYS else unit
        unit = "day" if day_count <= MAX_DAILY_TREND_DAYS else unit
    if not draft.comparison:
        set_group(draft, unit)


def read_compared_values(draft: Draft) -> None:
    """Show "Summit vs Atlas" side by side, and likewise a figure for "Summit and Atlas"."""
    sentence = draft.sentence
    is_compared = bool(sentence.find_terms(Cue.COMPARE, Cue.PER))
    for _, item in draft.filters:
        field = find_field(draft.subject.entity, item.field)
        if field is None or len(item.values) < 2 or item.operator != Operator.IN:
            continue
        is_figure = has_aggregation(sentence) or sentence.has_type(FieldTerm)
        is_named = field.type == FieldType.NAME and field.name != "merchant"
        is_split = is_compared or (is_named and is_figure) or len(sentence.find_terms(COUNT)) > 1
        is_lookup = field.name == "merchant" and sentence.has_type(FieldTerm)
        if is_split and not is_lookup and not draft.group_by:
            set_group(draft, item.field)
        if draft.group_by == item.field or field.name == "merchant":
            sentence.consume_terms(Cue.COMPARE)


def read_grouping(draft: Draft) -> None:
    read_per_deal(draft)
    for tag in draft.sentence.find_all(FieldTerm):
        field = get_tag_field(tag)
        if tag.term.name in DATE_UNITS or (field and field.type in DIMENSION_TYPES):
            read_dimension(draft, tag)
    read_who(draft)
    read_why_and_when(draft)
    read_trend(draft)
    read_compared_values(draft)
