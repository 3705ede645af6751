"""Reads "who", "why" and "when" as a grouping or a column."""

from tranche.assistant.catalog.definitions import Entity, FieldType
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.terms import (
    Cue,
    FieldTerm,
    NameTerm,
    RankBasis,
    SubjectTerm,
)
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.errors import AmbiguityError
from tranche.assistant.planning.grouping import (
    COUNT,
    find_rank_target,
    ranks_single_rows,
    set_group,
)
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.planning.subject_selection import is_deal_event
from tranche.assistant.query import Filter, Operator

SENDER_WORDS = list_words(
    "sent send sends sending submitted submits submitting brought brings bringing referred refers"
    " subs submissions introduced sourced"
)


def read_who(draft: Draft) -> None:
    sentence, subject = draft.sentence, draft.subject
    rank = find_rank_target(draft)
    is_counted = rank is not None and rank[0].term.basis == RankBasis.QUANTITY
    is_counted &= not any(get_tag_field(tag) for tag in sentence.find_all(FieldTerm))
    is_counted |= draft.measure_filter is not None
    is_ungrouped = not (draft.group_by or draft.columns or is_deal_event(subject))
    if is_counted and is_ungrouped and (draft.counts_deals or sentence.has_cue(Cue.WHO)):
        names = {Entity.SYNDICATION: "syndicator", Entity.THREAD: "broker"}
        owner = names.get(subject.entity, subject.actor_field or "merchant")
        set_group(draft, "merchant" if draft.counts_deals else owner)
        draft.counts_deals = False
    is_second_question = any(
        Cue.AND in (sentence.get_previous(tag).term, sentence.get_neighbor(tag, -2).term)
        for tag in sentence.find_terms(Cue.WHO)
    )
    if is_second_question and subject.name == "positions" and draft.find_name("merchant"):
        # The list of positions states their number too.
        sentence.consume_terms(COUNT)
    if not sentence.consume_terms(Cue.WHO) or draft.group_by or draft.columns:
        return
    is_passive = sentence.has_word("we", "got", "was", "were", "been")
    is_passive &= sentence.has_word("we") or not any(
        tag.text.endswith("ing") for tag in sentence.find_subjects(subject.name)
    )
    is_passive &= not (is_second_question or draft.find_name("merchant"))
    is_source = sentence.has_word(*SENDER_WORDS) or sentence.tokens[-2:][0].word == "from"
    is_source |= sentence.tokens[-1].word == "from"
    name = "broker" if is_source and is_deal_event(subject) else None
    has_rate = any(
        (field := get_tag_field(tag)) and field.type == FieldType.RATE for tag in sentence.tags
    )
    name = name or (None if is_passive or has_rate else subject.actor_field)
    compared_fields = [
        item.field
        for tag, item in draft.filters
        if tag
        and isinstance(tag.term, NameTerm)
        and item.values[1:]
        and item.operator == Operator.IN
    ]
    if compared_fields and compared_fields[0] != "merchant":
        set_group(draft, compared_fields[0])
    elif draft.find_name("merchant"):
        has_field = sentence.has_type(FieldTerm) or subject.name != "deals"
        draft.columns += [name] if name else [] if has_field else ["assignee", "broker"]
    elif name and (
        ranks_single_rows(draft) or (is_second_question and not has_aggregation(sentence))
    ):
        draft.columns.append(name)
        for verb in sentence.find_subjects("submissions") if is_second_question else []:
            verb.is_used = not verb.is_plural
    elif name:
        set_group(draft, name)
    elif subject.entity == Entity.SYNDICATION and rank:
        set_group(draft, "syndicator")
    elif has_rate:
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
    elif sentence.find_terms(Cue.WHY) and (
        subject.name in ("declines", "returns")
        or Filter(field="was_declined") in (item for _, item in draft.filters)
    ):
        sentence.consume_terms(Cue.WHY)
        name = draft.resolve_field_name("reason")
        if merchant or draft.get_inherited_query() or sentence.has_cue(Cue.LIST, Cue.WHO, Cue.AND):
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
