"""Tells a status from an event, in words such as "approved", "sent" and "new"."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.language import values
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    AmbiguousTerm,
    Cue,
    FieldTerm,
    NumberTerm,
    NumberUnit,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import build_value
from tranche.assistant.planning.draft import Draft, Link, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.planning.topics import DEALS, has_period, is_about
from tranche.assistant.query import Aggregation, Filter, Operator
from tranche.core.permissions import Permission

STATUSES_BY_SUBJECT = {
    "approvals": "approved",
    "declines": "declined",
    "fundings": "funded",
    "offers": "offered",
}
AVERAGE = AggregationTerm(Aggregation.AVERAGE)
NOT_DRAFT = ValueTerm((Filter(field="offer_status", operator=Operator.NOT_IN, values=("draft",)),))


def get_status(tag: AnyTag) -> str | None:
    """Return the one deal status that `tag` names."""
    if isinstance(tag.term, ValueTerm) and tag.term.alternatives[0].field == "status":
        statuses = tag.term.alternatives[0].values
        return statuses[0] if len(statuses) == 1 else None
    return None


def is_destination(sentence: Sentence, tag: AnyTag) -> bool:
    """Whether `tag` is the new status, as in "moved to review" and "moved Tony's to review"."""
    is_moved = sentence.get_previous(tag).term == Cue.MOVED
    return is_moved or (sentence.has_cue(Cue.MOVED) and tag.follows_word("to", "into"))


def is_current_status(sentence: Sentence, tag: AnyTag) -> bool:
    """Tell "deals that are approved" from "deals that we approved"."""
    previous, following = sentence.get_previous(tag), sentence.get_next(tag)
    if is_destination(sentence, tag) or FieldTerm("status") in (previous.term, following.term):
        return True
    for offset in (-1, 1):
        neighbor = sentence.get_neighbor(tag, offset)
        if neighbor.term in (Cue.AND, Cue.OR, Cue.COMPARE):
            neighbor = sentence.get_neighbor(tag, offset * 2)
            if get_status(neighbor):
                return True
    if has_period(sentence) or (following.term == Cue.BY and following.text == "by me"):
        return False
    if tag.lead[-1:] in [("in",), ("at",)] or previous.term == FieldTerm("waiting_days"):
        return True
    has_other_event = len(sentence.find_subjects(*STATUSES_BY_SUBJECT)) > 1
    if tag.text == "offered":
        return bool(sentence.find_terms(DEALS)) and not tag.follows_word("we", "were", "been")
    if has_other_event or (following.term == Cue.BY and tag.text != "approved"):
        return False
    if tag.text == "funded":
        return False
    is_adjective = tag.text == "approved" and following.term == DEALS and not following.lead
    return is_adjective or tag.follows_word("are", "is", "whats") or sentence.has_cue(Cue.NOW)


def resolve_statuses(draft: Draft) -> None:
    sentence = draft.sentence
    can_be_status = not draft.find_name("merchant") or sentence.has_cue(Cue.MOVED)
    varies_status = draft.link == Link.VARIATION and not has_period(sentence)
    varies_status &= bool(draft.previous and get_single_value(draft.previous, "status"))
    for tag in sentence.find_subjects(*STATUSES_BY_SUBJECT):
        is_rejection = tag.term.name == "declines" and tag.text != "decline"
        if is_rejection and is_about(draft, Entity.OFFER) and not sentence.find_terms(DEALS):
            tag.replace_term(build_value(offer_status="rejected"))
        elif is_rejection and sentence.find_subjects("payments"):
            tag.replace_term(SubjectTerm("returns"))
        elif (
            can_be_status
            and tag.is_participle
            and (varies_status or is_current_status(sentence, tag))
        ):
            tag.replace_term(build_value(status=STATUSES_BY_SUBJECT[tag.term.name]))
    for tag in sentence.find_all(ValueTerm):
        status, following = get_status(tag), sentence.get_next(tag)
        is_dated = has_period(sentence) and not sentence.find_subjects("submissions")
        if (
            tag.text == "new"
            and not tag.follows_word("in", "are")
            and not sentence.has_cue(Cue.NOW)
        ):
            if (subject := get_tag_subject(following)) and subject.entity == Entity.THREAD:
                tag.replace_term(FieldTerm("is_unread"))
            elif subject and subject.entity != Entity.DEAL:
                sentence.remove_tag(tag)
            elif has_period(sentence):
                tag.replace_term(SubjectTerm("submissions"))
        elif status and (
            is_destination(sentence, tag)
            or (status in ("closed", "contracts_out") and is_dated)
            or sentence.has_cue(Cue.WHEN)
        ):
            tag.replace_term(build_value(new_status=status))
            sentence.consume_terms(Cue.MOVED)
    for tag in sentence.find_terms(Cue.MOVED):
        if tag.text in ("moved", "changed"):
            tag.replace_term(SubjectTerm("status_changes"))
        else:
            sentence.remove_tag(tag)


def resolve_sent(draft: Draft) -> None:
    """ "Sent" is a submission for a deal, and for an offer either its status or "not a draft"."""
    sentence = draft.sentence
    for tag in sentence.find_terms(values.SENT):
        if is_about(draft, Entity.OFFER):
            is_verb = tag.follows_word("we", "weve", "did", "were", "been") or has_period(sentence)
            if is_verb and not sentence.has_cue(Cue.NOW, Cue.COMPARE):
                tag.replace_term(NOT_DRAFT)
        elif tag.text == "out" and has_aggregation(sentence) and not sentence.has_type(SubjectTerm):
            tag.replace_term(FieldTerm("balance"))
        elif tag.text == "out" or is_about(draft, Entity.THREAD, Entity.DOCUMENT):
            if not tag.follows_word("we"):
                sentence.remove_tag(tag)
        else:
            tag.replace_term(SubjectTerm("submissions"))
    for tag in sentence.find_fields("needs_reply"):
        if is_about(draft, Entity.OFFER):
            tag.replace_term(values.SENT)
    is_bank = draft.find_name("merchant") and not is_about(draft, Entity.POSITION)
    for tag in sentence.find_fields("balance"):
        if tag.text == "outstanding" and is_about(draft, Entity.OFFER):
            tag.replace_term(values.SENT)
        elif tag.text == "balance" and sentence.get_previous(tag).term == AVERAGE and is_bank:
            tag.replace_term(FieldTerm("daily_balance"))


def resolve_waiting(draft: Draft) -> None:
    """ "Sitting" and "waiting" measure time only beside a duration, an average or "longest"."""
    sentence = draft.sentence
    is_timed = any(tag.term.unit == NumberUnit.DURATION for tag in sentence.find_all(NumberTerm))
    is_timed |= any(tag.text in ("day", "days") for tag in sentence.tags)
    is_timed |= sentence.has_word("long", "longest", "average")
    for tag in sentence.find_fields("waiting_days"):
        if is_timed or tag.text not in ("sitting", "sat", "waiting", "stuck", "stalled"):
            continue
        if is_about(draft, Entity.THREAD) and tag.follows_word("we", "were"):
            # The inbox records who waits for us, and not whom we wait for.
            raise UnreadableError(f"we are {tag.text}")
        is_placed = sentence.find_all(ValueTerm) or sentence.find_subjects(*STATUSES_BY_SUBJECT)
        if is_placed or is_about(draft, Entity.THREAD):
            if tag.text == "waiting" and is_about(draft, Entity.THREAD, Entity.OFFER):
                tag.replace_term(values.PENDING)
            elif tag.text not in ("stuck", "stalled") or has_aggregation(sentence):
                sentence.remove_tag(tag)
        elif tag.text in ("stuck", "stalled"):
            sentence.insert_term(tag, values.OPEN)
        else:
            tag.replace_term(values.UNDECIDED)


def resolve_activity(draft: Draft) -> None:
    """An "active deal" is in the pipeline for sales, and still paying for collections."""
    sentence, asker = draft.sentence, draft.asker
    for tag in sentence.find_terms(values.OPEN):
        is_bare = all(item.term == DEALS for item in sentence.find_all(SubjectTerm))
        is_bare &= not any(get_tag_field(item) for item in sentence.tags)
        if tag.text in ("active", "live") and is_bare and asker.can_access_funding:
            if Permission.UNDERWRITE in asker.permissions and not draft.get_inherited_query():
                tag.replace_term(AmbiguousTerm(("active funded", "open")))
            else:
                tag.replace_term(FieldTerm("is_active"))


def resolve_needs(sentence: Sentence) -> None:
    """A deal that needs an offer, or is waiting on documents, has none."""
    for tag in sentence.find_subjects("offers", "documents", "statements", "fundings", "decisions"):
        previous = sentence.get_previous(tag)
        if previous.text in ("waiting", "awaiting") and tag.follows_word("on", "for", "to"):
            previous.replace_term(Cue.NOT)
        elif tag.follows_word("need", "needs", "needing") and not tag.follows_word("i", "we"):
            if previous.term is None or previous.term == Cue.ONLY:
                continue
            sentence.insert_term(previous, Cue.NOT)
        else:
            continue
        if not sentence.has_type(ValueTerm) and not sentence.find_subjects("approvals"):
            is_funding = tag.term.name == "fundings"
            sentence.insert_term(
                tag, build_value(status="contracts_out") if is_funding else values.OPEN
            )
