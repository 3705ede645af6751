"""Splits "what percent of Summit's deals are stacked" into its base and its part."""

from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import Cue, FieldTerm, NameTerm, SubjectTerm
from tranche.assistant.planning.draft import Draft, Link
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.query import Filter

BASE_SUBJECTS = {"returns": "settled_payments", "collections": "settled_payments"}


def find_base_noun(draft: Draft) -> AnyTag | None:
    nouns = [
        tag
        for tag in draft.sentence.tags
        if (isinstance(tag.term, SubjectTerm) and not tag.is_participle)
        or tag.term in (FieldTerm("amount"), Cue.SET_REFERENCE, Cue.PIPELINE)
    ]
    return nouns[0] if nouns else None


def read_share(draft: Draft) -> None:
    """The filters after the first noun are the part; those before it describe the base."""
    sentence = draft.sentence
    cues = sentence.find_terms(Cue.SHARE)
    if not sentence.consume_terms(Cue.SHARE):
        return
    noun = find_base_noun(draft) or (cues[0] if draft.link == Link.SUBSET else None)
    if noun is None:
        raise UnreadableError(sentence.quote_tag(cues[0]))
    noun_index = sentence.tags.index(noun)
    later_events = [
        tag
        for tag in sentence.tags[noun_index + 1 :]
        if tag.term == SubjectTerm(draft.subject.name) and tag.term != noun.term
    ]
    parts = [
        (tag, item)
        for tag, item in draft.filters
        if tag and sentence.tags.index(tag) > noun_index and not item.field.endswith("_at")
    ]
    if later_events:
        subject = draft.subject
        draft.share_filters = list(subject.filters or [Filter(field=subject.flag or "")])
        draft.subject = SUBJECTS[BASE_SUBJECTS.get(subject.name, "deals")]
        draft.counts_deals = draft.counts_deals and subject.name in BASE_SUBJECTS
        for tag in later_events:
            tag.consume()
        return
    if len(parts) > 1:
        # In "deals from Summit are stacked", the name belongs to the base.
        parts = [entry for entry in parts if not isinstance(entry[0].term, NameTerm)] or parts
        parts = [entry for entry in parts if entry[0] is parts[-1][0]]
    if not parts:
        raise UnreadableError(sentence.quote_tag(cues[0]))
    draft.share_filters = [item for _, item in parts]
    if draft.subject.name == "offers" and parts[0][1].values in (("accepted",), ("rejected",)):
        sentence.consume_terms(SubjectTerm("offers"))
        draft.subject = SUBJECTS["issued_offers"]
    draft.filters = [entry for entry in draft.filters if entry not in parts]
