"""Decides whether a word such as "broker" groups the rows, is counted, or is a column."""

from tranche.assistant.catalog.definitions import DIMENSION_TYPES, Entity, FieldType
from tranche.assistant.catalog.registry import SUBJECTS, find_field
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.period_readers import Calendar, read_recent
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.filters import select_staff_field
from tranche.assistant.planning.recovery import remove_tags
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.query import Aggregation, Measure, Operator

COUNT = AggregationTerm(Aggregation.COUNT)
AVERAGE = AggregationTerm(Aggregation.AVERAGE)
NUMERIC_DIMENSIONS = ("term_days", "factor_rate", "position_count", "nsf_count", "negative_days")
COMPARED_DEAL_FIELDS = ("amount_requested", "status", "deposits", "nsf_count", "position_count")
MAX_DAILY_TREND_DAYS = 31
MAX_WEEKLY_TREND_DAYS = 92


def set_group(draft: Draft, name: str) -> None:
    if draft.group_by not in (None, name):
        sentence = draft.sentence
        tags = [
            tag
            for tag in sentence.tags
            if tag.term in (FieldTerm(name), FieldTerm(draft.group_by or ""))
        ]
        raise RefusalError(
            "I can break a figure down by only one thing at a time.",
            [remove_tags(sentence, [tag]) for tag in tags],
        )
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
    if rank.term.basis == RankBasis.SIZE and target.is_plural and draft.limit is None:
        # The broker with "the largest deals" has the largest average.
        if not draft.sentence.has_type(AggregationTerm):
            draft.sentence.insert_term(target, AVERAGE)
        return False
    after = draft.sentence.get_next(target)
    is_modifier = isinstance(after.term, FieldTerm) and not after.lead
    return rank.term.basis != RankBasis.QUANTITY and not is_modifier


def is_list_of_statements(draft: Draft, unit: str) -> bool:
    """A merchant's statements are by month already, and no figure is named to chart."""
    is_statements = draft.subject.name == "statements" and draft.find_name("merchant") is not None
    return is_statements and unit == "month" and not draft.sentence.has_type(FieldTerm)


def describes_previous_rows(draft: Draft) -> bool:
    """After a list, "which broker are they from" adds a column and measures nothing."""
    sentence, previous = draft.sentence, draft.get_inherited_query()
    is_measured = has_aggregation(sentence) or sentence.has_type(RankTerm, FieldTerm)
    is_list = previous is not None and not previous.measures
    return is_list and sentence.has_word("they", "those", "these") and not is_measured


def read_dimension(draft: Draft, tag: AnyTag) -> None:
    sentence = draft.sentence
    previous = sentence.get_previous(tag)
    if isinstance(previous.term, ValueTerm) and not tag.lead and tag.is_plural:
        # "How many active brokers"
        previous = sentence.get_previous(previous)
    name = draft.resolve_field_name(tag.consume().name)
    name = select_staff_field(draft) if name == "assignee" else name
    is_marked = previous.term in (Cue.BY, Cue.PER) and not sentence.has_cue(Cue.SORT)
    if name in DATE_UNITS:
        if tag.text == "day" and sentence.has_word("what", "which") and draft.find_name("merchant"):
            tag.term, tag.is_used = Cue.WHEN, False
        elif tag.is_plural and not is_marked and not sentence.has_type(RankTerm):
            raise UnreadableError(sentence.quote_tag(tag))
        elif not is_list_of_statements(draft, name):
            set_group(draft, name)
            is_rate = tag.follows_word("a") or bool(sentence.find_terms(AVERAGE))
            if name == "day" and is_rate and not (draft.period or sentence.has_type(RankTerm)):
                # All time has more days than an answer has rows, and so no daily average.
                draft.period = read_recent({}, Calendar(draft.asker.today)).period
    elif previous.term == COUNT and not draft.measure_filter and previous.text != "count":
        previous.consume()
        is_unfiltered = not (draft.filters or draft.period or sentence.has_type(SubjectTerm))
        if is_unfiltered and name == "assignee":
            raise UnreadableError(sentence.quote_tag(tag))
        if is_unfiltered and name == "broker" and draft.subject.name == "deals":
            set_group(draft, name)
            return
        draft.measures.append(Measure(subject=draft.subject.name, field=name))
    elif (
        not (tag.is_plural or is_marked)
        and draft.find_name(name)
        and not sentence.has_word("which")
    ):
        return
    elif is_marked and name != "phone":
        set_group(draft, name)
    elif (
        draft.find_name("merchant")
        or name == "phone"
        or (
            (tag.follows_word("with") or previous.term == Cue.AND) and not has_aggregation(sentence)
        )
        or ranks_single_rows(draft)
        or describes_previous_rows(draft)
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
        is_quantifier = marker.text in ("every", "each") and not (
            has_aggregation(sentence) or sentence.has_type(FieldTerm)
        )
        if is_quantifier or is_counted or isinstance(sentence.get_next(tag).term, FieldTerm):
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


def read_trend(draft: Draft) -> None:
    is_chart = draft.sentence.has_word("chart", "graph", "plot") and bool(draft.subject.time_field)
    is_chart &= not (
        draft.group_by or draft.previous or draft.sentence.has_cue(Cue.PIPELINE, Cue.COMPARE)
    )
    if not (draft.sentence.consume_terms(Cue.TREND) or is_chart) or draft.group_by in DATE_UNITS:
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
    cues = sentence.find_terms(Cue.COMPARE, Cue.PER)
    is_compared = any(tag.text != "every" for tag in cues)
    for _, item in draft.filters:
        field = find_field(draft.subject.entity, item.field)
        if field is None or len(item.values) < 2 or item.operator != Operator.IN:
            continue
        is_figure = has_aggregation(sentence) or sentence.has_type(FieldTerm)
        is_named = field.type == FieldType.NAME and field.name != "merchant"
        is_split = is_compared or (is_named and is_figure) or len(sentence.find_terms(COUNT)) > 1
        is_lookup = field.name == "merchant" and sentence.has_type(FieldTerm)
        if field.name == "merchant" and draft.subject.name == "deals" and not is_figure:
            draft.columns, is_lookup = [*draft.columns, *COMPARED_DEAL_FIELDS], True
        if is_split and not is_lookup and not draft.group_by:
            set_group(draft, item.field)
        if draft.group_by == item.field or field.name == "merchant":
            sentence.consume_terms(Cue.COMPARE)


def is_numeric_group(draft: Draft, tag: AnyTag) -> bool:
    """Tell "average factor by term" from "offers sorted by term"."""
    sentence = draft.sentence
    is_mode = any(rank.term.basis == RankBasis.QUANTITY for rank in sentence.find_all(RankTerm))
    if is_mode and tag.term.name in ("term_days", "factor_rate"):
        return True
    is_marked = sentence.get_previous(tag).term in (Cue.BY, Cue.PER)
    is_ranking = sentence.has_type(RankTerm) or sentence.has_cue(Cue.SORT) or draft.group_by
    is_figure = (
        has_aggregation(sentence)
        or sentence.has_cue(Cue.PER, Cue.SHARE)
        or any(
            (field := get_tag_field(item)) and field.type == FieldType.RATE
            for item in sentence.tags
        )
    )
    has_dimension = any(
        (field := get_tag_field(item)) and field.type in DIMENSION_TYPES for item in sentence.tags
    )
    is_figure |= tag.term.name == "position_count" and not sentence.has_cue(Cue.LIST)
    is_dimension = is_marked and is_figure and not (is_ranking or has_dimension)
    return is_dimension and tag.term.name in NUMERIC_DIMENSIONS


def read_group_extreme(draft: Draft) -> None:
    """ "The biggest deal each month" is each group's maximum, and ranks no groups."""
    sentence = draft.sentence
    rank, target = find_rank_target(draft) or (None, None)
    if not (rank and target and draft.group_by and sentence.has_cue(Cue.BY, Cue.PER)):
        return
    following = sentence.get_next(target)
    if (
        isinstance(target.term, SubjectTerm)
        and following.term in (Cue.BY, Cue.PER)
        and rank.term.basis != RankBasis.QUANTITY
    ):
        if rank.term.basis != RankBasis.SIZE or target.is_plural:
            raise UnreadableError(f"{rank.text} {target.text} {following.text}")
        extreme = Aggregation.MAXIMUM if rank.term.descending else Aggregation.MINIMUM
        rank.replace_term(AggregationTerm(extreme))


def read_grouping(draft: Draft) -> None:
    read_per_deal(draft)
    for tag in draft.sentence.find_all(FieldTerm):
        field = get_tag_field(tag)
        if (
            tag.term.name in DATE_UNITS
            or (field and field.type in DIMENSION_TYPES)
            or is_numeric_group(draft, tag)
        ):
            read_dimension(draft, tag)
    read_group_extreme(draft)
