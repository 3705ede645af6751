"""Reads the numbers that select rows by rank: "top 5" and "second biggest"."""

from tranche.assistant.language.sentence import EDGE
from tranche.assistant.language.terms import (
    ComparatorTerm,
    Cue,
    FieldTerm,
    NumberTerm,
    NumberUnit,
    RankBasis,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.planning.draft import Draft
from tranche.assistant.query import MAX_ROW_COUNT


def read_ordinal(draft: Draft) -> None:
    """An ordinal qualifies a superlative, or else the ranking of the previous answer."""
    sentence, previous = draft.sentence, draft.get_inherited_query()
    is_after_ranking = previous is not None and bool(previous.order or previous.group_by)
    for tag in list(sentence.tags):
        following = sentence.get_next(tag)
        is_position = (
            tag.text in ("last", "first")
            and following is EDGE
            and not sentence.has_type(SubjectTerm)
        )
        if is_position and previous and previous.group_by and len(sentence.find_all(RankTerm)) == 1:
            tag.replace_term(RankTerm(RankBasis.SIZE, descending=tag.text == "first"))
            for cue in sentence.find_terms(Cue.WHO, Cue.LIST):
                sentence.remove_tag(cue)
        has_superlative = isinstance(following.term, RankTerm)
        if isinstance(tag.term, NumberTerm) and tag.term.unit == NumberUnit.ORDINAL:
            offset = int(tag.term.value) - 1
        elif tag.text == "next" and previous and (has_superlative or following.text in ("", "one")):
            offset = previous.offset + 1
        else:
            continue
        if (has_superlative or is_after_ranking) and 0 <= offset < MAX_ROW_COUNT:
            draft.offset, draft.limit = offset, 1
            sentence.remove_tag(tag)
            draft.previous = previous and previous.model_copy(update={"focus": None, "limit": None})
            for cue in sentence.find_terms(Cue.WHO, Cue.LIST) if is_after_ranking else []:
                sentence.remove_tag(cue)


def read_limits(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_all(NumberTerm):
        value, previous, following = (
            tag.term.value,
            sentence.get_previous(tag),
            sentence.get_next(tag),
        )
        is_time_group = tag.term.unit == NumberUnit.DURATION and isinstance(previous.term, RankTerm)
        is_time_group &= tag.term.duration_unit != "hour"
        if (tag.term.unit and not is_time_group) or value != int(value) or value < 1:
            continue
        is_ranked = isinstance(previous.term, RankTerm) and not tag.lead
        is_ranked |= isinstance(following.term, RankTerm) and not following.lead
        is_listed = previous.term in (Cue.LIST, Cue.ALL, Cue.WHO, Cue.ONLY, None)
        is_listed &= following.is_plural and not tag.follows_word("with", "have", "has", "had")
        is_listed &= sentence.has_type(RankTerm) or following.term == SubjectTerm("deals")
        if (is_ranked or is_listed) and not isinstance(previous.term, ComparatorTerm):
            draft.limit = min(int(value), MAX_ROW_COUNT)
            if is_time_group:
                sentence.insert_term(tag, FieldTerm(tag.term.duration_unit))
            sentence.remove_tag(tag)
        elif previous.term == Cue.ALL and following is EDGE:
            sentence.remove_tag(tag)
