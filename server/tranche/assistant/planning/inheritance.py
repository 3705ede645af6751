"""Carries over the filters and period that a follow-up leaves out."""

from decimal import Decimal

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, FieldType
from tranche.assistant.catalog.registry import (
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_amount_field,
)
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.language.terms import Cue, FieldTerm
from tranche.assistant.planning.draft import COUNT, OUTCOME_FIELDS, STAFF_FIELDS, Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.filters import LOWER_BOUNDS, UPPER_BOUNDS, negate_filter
from tranche.assistant.planning.periods import build_date_filter, find_overlap, join_periods
from tranche.assistant.query import (
    MAX_ROW_COUNT,
    Aggregation,
    Filter,
    Operator,
    Period,
    Query,
)
from tranche.assistant.senses.links.definitions import Link

ADDITION_WORDS = ("too", "also", "include", "including", "add", "plus", "well")
OFTEN_ZERO_FIELDS = ("arrears", "balance", "nsf_count", "negative_days")


def is_other_flag(draft: Draft, old: Filter, new: Filter) -> bool:
    """After "unread threads", "needing a reply instead" is not about those that are both."""
    old_field, new_field = PRIMARY_FIELDS[old.field], PRIMARY_FIELDS[new.field]
    is_alike = old_field.type == new_field.type == FieldType.FLAG
    is_alike &= old_field.entity == new_field.entity
    is_swap = draft.sentence.has_word("instead", "rather") or old_field.entity == Entity.THREAD
    return is_alike and is_swap and draft.link == Link.VARIATION and draft.is_link_stated


def is_replaced(old: Filter, new: Filter) -> bool:
    if old.field != new.field:
        names = {old.field, new.field}
        is_other_outcome = names <= OUTCOME_FIELDS and "was_declined" in names
        return is_other_outcome or names == {"assignee", "is_unassigned"}
    if PRIMARY_FIELDS[old.field].type in NUMERIC_TYPES:
        operators = {old.operator, new.operator}
        is_same_side = operators.isdisjoint(LOWER_BOUNDS) or operators.isdisjoint(UPPER_BOUNDS)
        is_disjoint = (Decimal(old.values[0]) >= Decimal(new.values[0])) == (
            old.operator in LOWER_BOUNDS
        )
        return is_same_side or is_disjoint or old.values == new.values
    return new.operator != Operator.NOT_IN or old.values == new.values


def move_filters(draft: Draft, previous: Query) -> list[Filter]:
    """Keep the conditions that also apply to the new rows of "what about declines"."""
    old_subject, subject = SUBJECTS[previous.subject], draft.subject
    if subject is old_subject or {subject.name, old_subject.name} == {"deals", "submissions"}:
        return list(previous.filters)
    filters = []
    for item in previous.filters:
        name = item.field
        if name == old_subject.actor_field:
            name = subject.actor_field or "assignee"
        elif name == get_amount_field(old_subject.entity):
            name = get_amount_field(subject.entity)
        if find_field(subject.entity, name) and name not in ("status", "reason"):
            filters.append(item.model_copy(update={"field": name}))
    return filters


def list_presence_filters(draft: Draft, previous: Query) -> list[Filter]:
    """The rows behind "total arrears" are those that have some."""
    is_about_rows = (
        draft.sentence.has_term(COUNT, Cue.LIST) and draft.subject.name == previous.subject
    )
    return [
        Filter(field=measure.field, operator=Operator.GREATER, values=("0",))
        for measure in previous.measures[:1]
        if is_about_rows
        and measure.aggregation == Aggregation.SUM
        and measure.field in OFTEN_ZERO_FIELDS
    ]


def list_inherited_filters(draft: Draft, previous: Query) -> list[Filter]:
    filters = list_presence_filters(draft, previous)
    if draft.link == Link.VARIATION:
        return [*move_filters(draft, previous), *filters]
    filters += previous.filters
    if draft.link == Link.ROWS:
        filters += previous.share_filters
        if previous.focus and previous.limit and not previous.group_by:
            return [*filters, previous.focus]
        is_partial = previous.limit not in (None, MAX_ROW_COUNT) or bool(previous.measure_filter)
        is_partial |= previous.order is not None and previous.group_by in DATE_UNITS
        is_measured = any(item.aggregations or item.is_how_much for item in draft.requests)
        if is_partial and (draft.filters or is_measured or draft.subject.name != previous.subject):
            raise UnreadableError("those")
    return filters


def inherit_period(draft: Draft, previous: Query) -> None:
    old_subject = SUBJECTS[previous.subject]
    has_old_rows = any(tag.is_inherited for tag in draft.sentence.tags)
    is_same_date = not has_old_rows or draft.subject.time_field == old_subject.time_field
    is_same_date |= draft.link == Link.VARIATION
    if previous.subject == "payments" and previous.period == Period(end=draft.asker.today):
        return
    if previous.period and not is_same_date:
        draft.filters.append(build_date_filter(old_subject, previous.period))
    elif previous.period and draft.period and draft.sentence.has_word(*ADDITION_WORDS):
        draft.period = join_periods(previous.period, draft.period, is_joined=True)
    elif previous.period and draft.period and draft.link == Link.ROWS and not draft.comparison:
        draft.period = find_overlap(previous.period, draft.period) or draft.period
    elif previous.period and draft.period and draft.period.start is None and draft.period.end:
        # After "in July", "through September" keeps the start.
        is_later = (previous.period.start or draft.period.end) <= draft.period.end
        draft.period = Period(
            start=previous.period.start if is_later else None, end=draft.period.end
        )
    elif draft.subject.time_field and not (draft.period or draft.statement_month_count):
        draft.period = previous.period
        draft.statement_month_count = previous.statement_month_count


def inherit_filters(draft: Draft) -> None:
    """Run before grouping, so that "vs Atlas" can add its name to the previous one."""
    previous, sentence = draft.previous, draft.sentence
    if previous is None:
        return
    if draft.link == Link.NAME:
        if not draft.list_names("merchant") and draft.subject.time_field:
            draft.period = draft.period or previous.period
        return
    is_added = bool(sentence.find_terms(Cue.COMPARE)) or sentence.has_word(*ADDITION_WORDS)
    own_filters = list(enumerate(draft.filters))
    for old in list_inherited_filters(draft, previous):
        is_name = PRIMARY_FIELDS[old.field].type == FieldType.NAME
        index = next(
            (
                index
                for index, new in own_filters
                if is_replaced(old, new) or is_other_flag(draft, old, new)
            ),
            None,
        )
        if is_name and sentence.consume_terms(Cue.OTHERS):
            draft.filters.append(negate_filter(old, draft.subject))
        elif is_name and (sentence.has_term(Cue.EVERYONE) or is_regrouped(draft, old)):
            continue
        elif index is None:
            draft.filters.append(old)
        elif is_added and old.operator == Operator.IN and not mixes_merchants(previous, old):
            values = tuple(dict.fromkeys((*old.values, *draft.filters[index].values)))
            draft.filters[index] = Filter(field=old.field, values=values)
            draft.listed_fields.append(old.field)
    is_grouped = previous.group_by or sentence.has_term(Cue.BY, Cue.PER)
    if draft.has_group_shares and not is_grouped and len(draft.filters) == 1:
        # "What percent is that" asks for the previous rows' share of all.
        draft.share_filters, draft.filters, draft.has_group_shares = draft.filters, [], False
    inherit_period(draft, previous)


def mixes_merchants(previous: Query, item: Filter) -> bool:
    """Whether two merchants would share one month's total, or one "next payment"."""
    is_monthly = previous.subject == "statements" and previous.group_by is not None
    return item.field == "merchant" and (is_monthly or previous.limit == 1)


def is_regrouped(draft: Draft, item: Filter) -> bool:
    """After one broker's figure, "by broker" is about all of them."""
    name = "assignee" if item.field in STAFF_FIELDS else item.field
    return item.has_single_value and bool(draft.sentence.find_terms(FieldTerm(name)))
