"""Settles words that say a deal is still under way, such as "waiting", "active" and "current"."""

from decimal import Decimal

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.language import values
from tranche.assistant.language.sentence import EDGE, Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    AmbiguousTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import build_value
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.planning.status_words import STATUSES_BY_SUBJECT
from tranche.assistant.planning.topics import DEALS, is_about
from tranche.assistant.query import Operator
from tranche.core.permissions import Permission

ONGOING_WORDS = ("working", "handling", "carrying", "juggling")
WORKLOAD_FIELDS = ("assignee", "broker", "amount_requested", "is_unassigned")
STALE_DURATION = NumberTerm(Decimal(7), NumberUnit.DURATION)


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
        has_status = sentence.find_all(ValueTerm) or sentence.find_subjects(*STATUSES_BY_SUBJECT)
        if (
            has_status
            or isinstance(sentence.get_next(tag).term, ComparatorTerm | NumberTerm)
            or is_about(draft, Entity.THREAD)
            or sentence.find_fields("is_unassigned", "idle_days")
        ):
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
    for tag in sentence.find_terms(values.PENDING):
        if (
            asker.is_collector
            and not sentence.has_type(SubjectTerm)
            and not draft.get_inherited_query()
        ):
            sentence.insert_term(tag, SubjectTerm("payments"))


def resolve_needs(sentence: Sentence) -> None:
    """A deal that needs an offer, or is waiting on documents, has none."""
    for tag in sentence.find_subjects("offers", "documents", "statements", "fundings", "decisions"):
        previous = sentence.get_previous(tag)
        is_ranked = isinstance(previous.term, RankTerm | NumberTerm)
        if is_ranked and tag.term.name == "decisions" and sentence.has_word("waiting", "waited"):
            tag.replace_term(values.UNDECIDED)
            continue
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


def resolve_current(draft: Draft) -> None:
    """A merchant that "is current" has a balance and no arrears."""
    sentence = draft.sentence
    for tag in sentence.find_terms(Cue.NOW):
        following = sentence.get_next(tag)
        is_predicate = (
            following is EDGE
            or following.term in (Cue.AND, Cue.OR, Cue.BY, Cue.PER, Cue.COMPARE)
            or following.lead
        )
        if tag.text != "current" or not is_predicate:
            continue
        if draft.find_name("merchant") or sentence.get_previous(tag).term == Cue.NOT:
            if sentence.get_previous(tag).term == Cue.NOT:
                sentence.remove_tag(sentence.get_previous(tag))
            tag.replace_term(FieldTerm("arrears"))
        else:
            tag.replace_term(FieldTerm("is_active"))
            sentence.insert_term(tag, FieldTerm("arrears"))
            sentence.insert_term(tag, Cue.NOT)


def resolve_workload(draft: Draft) -> None:
    """What someone "is working on" or "has right now" is still open."""
    sentence = draft.sentence
    is_ongoing = sentence.has_word(*ONGOING_WORDS) or any(
        tag.text not in ("these days", "nowadays")
        and (tag.text != "now" or tag is not sentence.tags[0])
        for tag in sentence.find_terms(Cue.NOW)
    )
    is_ongoing |= any(tag.text.startswith("need") for tag in sentence.find_fields("is_unassigned"))
    if not is_ongoing or draft.find_name("merchant") or draft.get_inherited_query():
        return
    is_specific = sentence.has_type(ValueTerm, PeriodTerm) or sentence.has_cue(
        Cue.PIPELINE, Cue.SUMMARY
    )
    is_specific |= any(tag.term != DEALS for tag in sentence.find_all(SubjectTerm))
    fields = [field for tag in sentence.tags if (field := get_tag_field(tag))]
    is_specific |= any(field.name not in WORKLOAD_FIELDS for field in fields)
    has_rows = sentence.find_terms(DEALS, Cue.ME) or fields or draft.find_name("assignee")
    if has_rows and not is_specific:
        sentence.insert_term(sentence.tags[-1], values.OPEN)


def resolve_staff_activity(draft: Draft) -> None:
    """What someone "did today" is in the status history."""
    sentence = draft.sentence
    is_staff = draft.find_name("assignee") or sentence.has_cue(Cue.ME)
    has_verb = sentence.has_word("did", "has", "have") and sentence.has_word("do", "done")
    is_bare = not sentence.has_type(SubjectTerm, FieldTerm, ValueTerm) and not sentence.has_cue(
        Cue.HOW, Cue.SUMMARY, Cue.HOW_MUCH
    )
    if is_staff and has_verb and is_bare and sentence.has_type(PeriodTerm):
        name = "decisions" if has_aggregation(sentence) else "status_changes"
        sentence.insert_term(sentence.tags[0], SubjectTerm(name))


def resolve_staleness(draft: Draft) -> None:
    """Only an open deal can be stale or waiting, and with no duration "stale" is over a week."""
    sentence = draft.sentence
    tags = sentence.find_fields("waiting_days", "idle_days")
    if not tags or draft.find_name("merchant"):
        return
    is_measured = sentence.has_type(NumberTerm, RankTerm, PeriodTerm, AggregationTerm)
    if tags[0].term.name == "idle_days" and not is_measured and not sentence.has_cue(Cue.SORT):
        if "touched" in tags[0].text and not is_about(draft, Entity.THREAD, Entity.OFFER):
            tags[0].replace_term(build_value(status="new"))
            return
        sentence.insert_term(tags[0], STALE_DURATION)
        sentence.insert_term(tags[0], ComparatorTerm(Operator.GREATER))
    if is_about(draft, Entity.THREAD, Entity.OFFER):
        tags[0].replace_term(FieldTerm("waiting_days"))
        if not (sentence.has_type(ValueTerm) or sentence.find_fields("needs_reply", "is_unread")):
            sentence.insert_term(sentence.tags[-1], values.PENDING)
    elif approvals := sentence.find_subjects("approvals"):
        approvals[0].replace_term(build_value(status="approved"))
    elif not (
        sentence.has_type(ValueTerm)
        or sentence.has_cue(Cue.PIPELINE)
        or draft.get_inherited_query()
    ):
        is_bare = not sentence.find_fields("status") and not sentence.find_subjects(
            *STATUSES_BY_SUBJECT
        )
        if is_bare:
            sentence.insert_term(sentence.tags[-1], values.OPEN)
