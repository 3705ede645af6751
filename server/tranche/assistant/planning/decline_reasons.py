"""Reads "declined for too many NSFs". A reason is free text, so it is searched by keyword."""

from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    Term,
)
from tranche.assistant.language.values import INSUFFICIENT_FUNDS
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import RefusalError
from tranche.assistant.query import Aggregation, Filter, Operator

NSF_TERMS = (FieldTerm("nsf_count"), FieldTerm("has_excess_nsf_count"), INSUFFICIENT_FUNDS)
POSITION_TERMS = (
    SubjectTerm("positions"),
    FieldTerm("is_stacked"),
    FieldTerm("has_excess_position_count"),
)
KEYWORDS: dict[Term, tuple[str, ...]] = {
    **dict.fromkeys(NSF_TERMS, ("NSF", "insufficient funds")),
    **dict.fromkeys(POSITION_TERMS, ("position", "stack")),
    FieldTerm("deposits"): ("revenue", "deposit"),
    FieldTerm("negative_days"): ("negative",),
    FieldTerm("has_excess_negative_days"): ("negative",),
    FieldTerm("daily_balance"): ("balance",),
}


def is_cause_marker(tag: AnyTag) -> bool:
    return tag.text == "due" or tag.term == FieldTerm("reason")


def find_cause(sentence: Sentence, declines: AnyTag) -> AnyTag | None:
    """Return the tag that says why, as in "declined for NSFs" and "low revenue declines"."""
    modifier = sentence.get_previous(declines)
    if modifier.term in KEYWORDS and not (declines.lead or declines.is_participle):
        return modifier
    for tag in sentence.tags[sentence.tags.index(declines) + 1 :]:
        is_introduced = tag.follows_word("because", "having") or tag.lead[-1:] == ("for",)
        is_scope = isinstance(tag.term, NameTerm | PeriodTerm | NumberTerm | Cue)
        if (is_introduced or is_cause_marker(sentence.get_previous(tag))) and not is_scope:
            cause = sentence.get_next(tag) if isinstance(tag.term, RankTerm) else tag
            if cause.term in KEYWORDS or tag.follows_word("because"):
                return cause
    return None


def read_decline_reason(draft: Draft) -> None:
    sentence = draft.sentence
    declines = sentence.find_subjects("declines")
    previous = draft.get_inherited_query()
    if not declines and previous and previous.subject == "declines":
        declines = sentence.find_terms(
            Cue.ONLY, Cue.SET_REFERENCE, AggregationTerm(Aggregation.COUNT)
        )
    cause = find_cause(sentence, declines[0]) if declines else None
    if cause is None or draft.find_name("merchant"):
        return
    if cause.term not in KEYWORDS or isinstance(sentence.get_next(cause).term, ComparatorTerm):
        raise RefusalError(
            "I can’t search decline reasons for that, but I can list them.", ["Declines by reason"]
        )
    tags = [cause]
    while (tag := sentence.get_previous(tags[-1])).text in ("high", "low") or is_cause_marker(tag):
        tags.append(tag)
    is_negated = tag.term == Cue.NOT
    for item in [*tags, tag] if is_negated else tags:
        sentence.remove_tag(item)
    draft.add_filter(
        Filter(
            field="reason",
            operator=Operator.CONTAINS,
            values=KEYWORDS[cause.term],
            is_negated=is_negated,
        )
    )
