"""Splits "what percent of Summit's deals are stacked" into its base and its part."""

from itertools import takewhile

from tranche.assistant.catalog.definitions import DIMENSION_TYPES, Entity
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    PeriodTerm,
    SubjectTerm,
    Term,
    ValueTerm,
)
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.subject_selection import is_deal_event
from tranche.assistant.planning.topics import RATE_FIELDS
from tranche.assistant.query import Aggregation, Filter, Measure

BASE_SUBJECTS = {
    "returns": "settled_payments",
    "collections": "settled_payments",
    "syndications": "fundings",
}
RATIO_FIELDS: dict[tuple[Term, Term], str] = {
    (FieldTerm("arrears"), FieldTerm("balance")): "arrears_share",
    (SubjectTerm("collections"), FieldTerm("payback")): "collected_share",
}
GROUP_SHARE_WORDS = ("concentration", "mix", "distribution")
PREDICATE_VERBS = ("are", "is", "were", "was", "came", "come", "comes")


def is_verb(tag: AnyTag) -> bool:
    return tag.is_participle or tag.lead[-1:] == ("we",)


def find_base_noun(draft: Draft) -> AnyTag | None:
    nouns = [
        tag
        for tag in draft.sentence.tags
        if (isinstance(tag.term, SubjectTerm) and not is_verb(tag))
        or tag.term in (FieldTerm("amount"), Cue.SET_REFERENCE, Cue.PIPELINE)
    ]
    return nouns[0] if nouns else None


def find_predicate(tags: list[AnyTag]) -> list[AnyTag]:
    """Return the tags from the main verb on, which is the last outside a relative clause."""
    for index, tag in reversed(list(enumerate(tags))):
        has_verb = tag.follows_word(*PREDICATE_VERBS, "belong", "belongs", "does", "have", "has")
        if has_verb and not tag.follows_word("that", "we"):
            return tags[index:]
    return []


def resolve_ratio(sentence: Sentence) -> None:
    """ "Arrears as a percentage of the balance" divides two amounts, and counts no deals."""
    cues = sentence.find_terms(Cue.SHARE) or [
        tag
        for tag in sentence.find_terms(Cue.HOW_MUCH)
        if sentence.get_next(tag).lead[:1] == ("of",)
    ]
    for (part, base), name in RATIO_FIELDS.items():
        if (
            cues
            and sentence.find_terms(part)
            and sentence.find_terms(base)
            and not sentence.find_subjects("deals")
            and (cues[0].term == Cue.SHARE or not sentence.has_type(NameTerm))
        ):
            for tag in sentence.find_terms(
                part, base, FieldTerm("amount"), AggregationTerm(Aggregation.SUM)
            ):
                sentence.remove_tag(tag)
            cues[0].replace_term(FieldTerm(name))


def move_base_first(sentence: Sentence) -> None:
    """Reorder "returns as a share of payments" as "share of payments, returns"."""
    for tag in sentence.find_fields("share"):
        owner = sentence.get_previous(tag).term
        is_ours = isinstance(owner, NameTerm) and owner.candidates[0].field in (
            "broker",
            "assignee",
        )
        noun = sentence.get_next(tag)
        is_of_rows = (
            isinstance(noun.term, SubjectTerm)
            and noun.lead[:1] == ("of",)
            and not sentence.has_type(NameTerm)
        )
        if is_ours or (is_of_rows and not sentence.find_fields("syndicator")):
            tag.replace_term(Cue.SHARE)
    for cue in sentence.find_terms(Cue.SHARE):
        start = sentence.tags.index(cue)
        base = list(takewhile(is_base_word, sentence.tags[start + 1 :]))
        is_owned = isinstance(sentence.get_previous(cue).term, NameTerm) and not cue.lead
        if (cue.text.startswith("as ") or is_owned) and base and start:
            rest = sentence.tags[start + 1 + len(base) :]
            sentence.tags = [cue, *base, *sentence.tags[:start], *rest]
            sentence.tags[len(base) + 1].starts_clause = False


def is_base_word(tag: AnyTag) -> bool:
    is_noun = isinstance(tag.term, SubjectTerm | ValueTerm | PeriodTerm) or tag.term in (
        FieldTerm("amount"),
        Cue.PIPELINE,
    )
    return not tag.starts_clause and (
        is_noun or tag.term in (Cue.ALL, AggregationTerm(Aggregation.SUM))
    )


def read_second_count(draft: Draft) -> None:
    """ "How many offers, and how many were accepted" asks for a part and its base."""
    sentence = draft.sentence
    counts = sentence.find_terms(AggregationTerm(Aggregation.COUNT))
    if len(counts) != 2 or sentence.has_cue(Cue.SHARE):
        return
    start = sentence.tags.index(counts[1])
    earlier, later = sentence.tags[:start], sentence.tags[start:]
    earlier_fields = {item.field for tag, item in draft.filters if tag in earlier}
    later_fields = {item.field for tag, item in draft.filters if tag in later}
    has_own_noun = any(isinstance(tag.term, SubjectTerm) and not tag.is_used for tag in later)
    has_base = any(isinstance(tag.term, SubjectTerm) for tag in earlier)
    if has_base and later_fields and later_fields.isdisjoint(earlier_fields) and not has_own_noun:
        counts[1].replace_term(Cue.SHARE)


def read_share(draft: Draft) -> None:
    """The last condition is the part, and everything before it describes the base."""
    read_second_count(draft)
    sentence = draft.sentence
    cues = sentence.find_terms(Cue.SHARE)
    if not sentence.consume_terms(Cue.SHARE):
        return
    sentence.consume_terms(AggregationTerm(Aggregation.AVERAGE))
    if sentence.find_terms(AggregationTerm(Aggregation.COUNT)) and not sentence.has_type(FieldTerm):
        sentence.consume_terms(AggregationTerm(Aggregation.COUNT))
    has_dimension = any(
        ((field := get_tag_field(tag)) and field.type in DIMENSION_TYPES)
        or sentence.get_previous(tag).term in (Cue.BY, Cue.PER)
        for tag in sentence.find_all(FieldTerm)
    )
    previous = draft.get_inherited_query()
    is_about_groups = has_dimension or bool(previous and previous.group_by)
    noun = find_base_noun(draft) or cues[0]
    if not (sentence.has_type(SubjectTerm, FieldTerm) or previous):
        draft.measures.append(Measure(subject=draft.subject.name))
    later_tags = sentence.tags[sentence.tags.index(noun) + 1 :]
    events = [
        tag
        for tag in later_tags
        if tag.term == SubjectTerm(draft.subject.name) and tag.term != noun.term
    ]
    parts = [
        (tag, item)
        for tag, item in draft.filters
        if tag and tag in later_tags and not item.field.endswith("_at")
    ]
    predicate = find_predicate(later_tags)
    parts = [entry for entry in parts if entry[0] in predicate] or parts
    if len(parts) + len(events) > 1:
        # In "deals from Summit are stacked", the name belongs to the base.
        conditions = [entry for entry in parts if not isinstance(entry[0].term, NameTerm)]
        is_name_last = bool(parts) and parts[-1][0].follows_word(*PREDICATE_VERBS)
        parts = parts if is_name_last or not (conditions or events) else conditions
        last = parts[-1] if parts else None
        parts = [
            (tag, item)
            for tag, item in parts
            if last and (tag is last[0] or (item.is_alternative and last[1].is_alternative))
        ]
    if (
        events
        and cues[0].text not in GROUP_SHARE_WORDS
        and not (parts and later_tags.index(parts[-1][0]) > later_tags.index(events[-1]))
    ):
        subject = draft.subject
        if (
            subject.entity == Entity.PAYMENT
            and sentence.find_subjects("fundings")
            and sentence.find_fields("amount")
        ):
            # "What percent of the money we funded has come back" is no share of the payments.
            raise UnreadableError(sentence.quote_tag(cues[0]))
        if subject.name in ("approvals", "declines") and not (
            draft.period or previous or sentence.find_fields("amount", "amount_requested")
        ):
            # With no period to fix the base, the product's own rate is meant.
            events[-1].replace_term(FieldTerm(RATE_FIELDS[subject.name]))
            sentence.consume_terms(SubjectTerm("deals"), SubjectTerm("submissions"))
            draft.subject = SUBJECTS["decisions"]
            return
        draft.share_filters = list(subject.filters or [Filter(field=subject.flag or "")])
        draft.subject = SUBJECTS[BASE_SUBJECTS.get(subject.name, "deals")]
        draft.counts_deals = draft.counts_deals and subject.entity == Entity.PAYMENT
        if draft.counts_deals and subject.flag and not draft.period:
            draft.subject, draft.counts_deals = SUBJECTS["fundings"], False
            draft.share_filters = [Filter(field=subject.flag)]
        for tag in events:
            tag.consume()
        return
    if is_about_groups and (not parts or cues[0].text in GROUP_SHARE_WORDS):
        draft.has_group_shares = True
        return
    is_owner = any(item.field == "merchant" and tag.follows_word("of") for tag, item in parts)
    if not parts or is_owner:
        raise UnreadableError(sentence.quote_tag(cues[0]))
    draft.share_filters = [item for _, item in parts]
    is_amount = bool(sentence.find_fields("amount", "funded_amount"))
    if (
        is_amount
        and draft.share_filters[0].field in ("payment_status", "has_returns")
        and is_deal_event(draft.subject)
    ):
        # "What percent of the money has come back" is about payments, and selects no deals.
        raise UnreadableError(sentence.quote_tag(cues[0]))
    if draft.subject.name == "offers" and parts[0][1].values in (("accepted",), ("rejected",)):
        sentence.consume_terms(SubjectTerm("offers"))
        draft.subject = SUBJECTS["issued_offers"]
    draft.filters = [entry for entry in draft.filters if entry not in parts]
