"""Tells a status from an event, in words such as "approved", "sent" and "new"."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.dates import ONE_DAY
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.language import values
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    AmbiguousTerm,
    Cue,
    FieldTerm,
    PeriodTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import AMOUNT, build_value
from tranche.assistant.planning.draft import Draft, Link, get_tag_subject
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.planning.topics import DEALS, get_head_subject, has_period, is_about
from tranche.assistant.query import Aggregation, Filter, Operator, Period

STATUSES_BY_SUBJECT = {
    "approvals": "approved",
    "declines": "declined",
    "fundings": "funded",
    "offers": "offered",
}
DECISION_VERBS = ("issued", "extended", "delivered", "receive", "received", "went", "go")
AVERAGE = AggregationTerm(Aggregation.AVERAGE)
NOT_DRAFT = ValueTerm((Filter(field="offer_status", operator=Operator.NOT_IN, values=("draft",)),))


def get_status(tag: AnyTag) -> str | None:
    """Return the one deal status that `tag` names."""
    if isinstance(tag.term, ValueTerm) and tag.term.alternatives[0].field == "status":
        statuses = tag.term.alternatives[0].values
        return statuses[0] if len(statuses) == 1 else None
    return None


def get_named_status(tag: AnyTag) -> str | None:
    """Like `get_status`, for an event such as "declined" too."""
    is_event = isinstance(tag.term, SubjectTerm)
    return STATUSES_BY_SUBJECT.get(tag.term.name) if is_event else get_status(tag)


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
        other = sentence.get_neighbor(tag, offset * 2)
        is_either = neighbor.term == Cue.OR and other.is_participle and not has_period(sentence)
        if neighbor.term in (Cue.AND, Cue.OR, Cue.COMPARE) and get_status(other):
            return True
        if (
            is_either
            and get_named_status(other)
            and not (has_aggregation(sentence) and sentence.has_word("we"))
        ):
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
    is_state = tag.follows_word("are", "is", "whats") and not tag.follows_word(
        "getting", "being", "been"
    )
    return is_adjective or is_state or sentence.has_cue(Cue.NOW)


def resolve_transition(sentence: Sentence) -> None:
    """ "From in review to declined" names both ends of a status change."""
    for tag in sentence.tags:
        following = sentence.get_next(tag)
        old_status, new_status = (get_named_status(item) for item in (tag, following))
        is_pair = tag.follows_word("from") and following.lead == ("to",)
        if old_status and new_status and is_pair and not sentence.find_fields("duration"):
            tag.replace_term(build_value(previous_status=old_status))
            following.replace_term(build_value(new_status=new_status))
            sentence.consume_terms(Cue.MOVED)


def resolve_marks(sentence: Sentence) -> None:
    """ "Still marked new" is a status, and "went to merchants" moves money and no deal."""
    for tag in sentence.find_terms(Cue.MOVED):
        target = sentence.get_next(tag)
        is_present = sentence.has_cue(Cue.NOW) or tag.follows_word("are", "is")
        if tag.text.startswith(("marked", "set")) and is_present and not has_period(sentence):
            sentence.remove_tag(tag)
        elif tag.tokens[-1].word == "to" and target.term == DEALS:
            tag.replace_term(SubjectTerm("fundings"))


def resolve_statuses(draft: Draft) -> None:
    sentence = draft.sentence
    resolve_transition(sentence)
    resolve_marks(sentence)
    can_be_status = not draft.find_name("merchant") or sentence.has_cue(Cue.MOVED)
    previous = draft.get_inherited_query()
    varies_status = bool(previous and previous.group_by == "status")
    varies_status |= draft.link == Link.VARIATION and bool(
        previous and get_single_value(previous, "status")
    )
    varies_status &= not has_period(sentence)
    for tag in sentence.find_subjects(*STATUSES_BY_SUBJECT):
        is_rejection = tag.term.name == "declines" and tag.text != "decline"
        is_before_offers = sentence.get_next(tag).term == SubjectTerm("offers")
        has_offers = is_about(draft, Entity.OFFER) or sentence.find_terms(
            build_value(offer_status="accepted")
        )
        is_by_merchant = sentence.get_previous(tag).term == DEALS and not tag.lead
        if is_rejection and is_by_merchant and (tag.text == "said no" or sentence.has_word("us")):
            tag.replace_term(build_value(offer_status="rejected"))
            continue
        has_offers = has_offers or sentence.find_fields("factor_rate", "term_days")
        if (
            is_rejection
            and has_offers
            and (get_head_subject(sentence) != DEALS or is_before_offers)
        ):
            tag.replace_term(build_value(offer_status="rejected"))
        elif is_rejection and (
            sentence.find_subjects("payments")
            or (tag.text == "rejects" and draft.asker.is_collector)
        ):
            tag.replace_term(SubjectTerm("returns"))
        elif (
            can_be_status
            and (
                tag.is_participle
                or sentence.get_next(tag).text == "stage"
                or (
                    tag.text == "offer"
                    and (is_destination(sentence, tag) or tag.lead[-1:] == ("at",))
                )
            )
            and (varies_status or is_current_status(sentence, tag))
        ):
            tag.replace_term(build_value(status=STATUSES_BY_SUBJECT[tag.term.name]))
    for tag in sentence.find_all(ValueTerm):
        status, following = get_status(tag), sentence.get_next(tag)
        is_modifier = following.is_plural and not following.lead
        if tag.text == "new" and following.term == FieldTerm("broker") and is_modifier:
            raise UnreadableError(f"new {following.text}")
        is_dated = has_period(sentence) and not sentence.find_subjects("submissions")
        is_dated &= sentence.get_previous(tag).term != Cue.NOT and not sentence.has_word("need")
        if (
            tag.text == status == "new"
            and not tag.follows_word("in", "are")
            and not sentence.has_cue(Cue.NOW)
        ):
            if (subject := get_tag_subject(following)) and subject.entity == Entity.THREAD:
                tag.replace_term(FieldTerm("is_unread"))
            elif subject and subject.name == "returns" and not has_period(sentence):
                tag.replace_term(PeriodTerm(Period(start=draft.asker.today - ONE_DAY)))
            elif subject and subject.entity != Entity.DEAL:
                sentence.remove_tag(tag)
            elif has_period(sentence) or sentence.find_fields(*DATE_UNITS):
                tag.replace_term(SubjectTerm("submissions"))
        elif tag.text == "closed" and is_dated and not is_destination(sentence, tag):
            tag.replace_term(AmbiguousTerm(("funded", "moved to closed")))
        elif status and (
            is_destination(sentence, tag)
            or (status in ("closed", "contracts_out") and is_dated)
            or (sentence.has_cue(Cue.WHEN) and draft.find_name("merchant"))
        ):
            tag.replace_term(build_value(new_status=status))
            sentence.consume_terms(Cue.MOVED)
    for tag in sentence.find_terms(Cue.MOVED):
        if tag.text in ("moved", "changed"):
            tag.replace_term(SubjectTerm("status_changes"))
        else:
            sentence.remove_tag(tag)


def resolve_acceptance(draft: Draft) -> None:
    """A merchant accepts an offer, and an application that "we accept" is approved."""
    sentence = draft.sentence
    for tag in sentence.find_subjects("approvals"):
        if (
            "yes" in tag.text.split()
            and is_about(draft, Entity.OFFER)
            and not tag.follows_word("we")
        ):
            tag.replace_term(build_value(offer_status="accepted"))
    is_amount = sentence.has_cue(Cue.HOW_MUCH) or sentence.find_fields(
        AMOUNT, "factor_rate", "term_days"
    )
    for tag in (
        sentence.find_subjects("approvals") if is_amount and draft.find_name("merchant") else []
    ):
        # An approval has no amount of its own.
        tag.replace_term(SubjectTerm("offers"))
    for tag in sentence.find_terms(build_value(offer_status="accepted")):
        has_applications = any(item.text.startswith("app") for item in sentence.find_terms(DEALS))
        is_ours = sentence.has_word("we") and tag.text == "accept"
        is_ours |= tag.lead[-1:] in [("we",), ("weve",)]
        if (
            tag.text.startswith("accept")
            and (is_ours or has_applications)
            and not is_about(draft, Entity.OFFER)
        ):
            tag.replace_term(SubjectTerm("approvals"))


def is_verb_of_decisions(sentence: Sentence, tag: AnyTag) -> bool:
    """In "approvals that Dana issued", the verb dates the decision and not a submission."""
    nouns = sentence.find_subjects("approvals", "declines", "decisions")
    has_noun = any(noun.is_plural and noun.start < tag.start for noun in nouns)
    return has_noun and tag.tokens[0].word in DECISION_VERBS


def resolve_sent(draft: Draft) -> None:
    """ "Sent" is a submission for a deal, and for an offer either its status or "not a draft"."""
    sentence = draft.sentence
    if sentence.find_terms(build_value(offer_status="draft")):
        for tag in sentence.find_terms(values.OPEN, values.PENDING):
            sentence.remove_tag(tag)
    for tag in sentence.find_subjects("fundings") if is_about(draft, Entity.OFFER) else []:
        if "out" in tag.text.split():
            tag.replace_term(values.SENT)
    for tag in sentence.find_subjects("submissions"):
        if is_verb_of_decisions(sentence, tag):
            sentence.remove_tag(tag)
    for tag in sentence.find_terms(values.SENT):
        if (
            sentence.find_terms(build_value(offer_status="draft"))
            and sentence.get_previous(tag).term == Cue.NOT
        ):
            sentence.remove_tag(sentence.get_previous(tag))
            sentence.remove_tag(tag)
        elif not is_about(draft, Entity.OFFER) and (
            is_about(draft, Entity.PAYMENT) or is_verb_of_decisions(sentence, tag)
        ):
            sentence.remove_tag(tag)
        elif sentence.get_next(tag).term == DEALS and sentence.get_previous(tag).term in (
            FieldTerm("broker"),
            Cue.WHO,
        ):
            tag.replace_term(SubjectTerm("submissions"))
        elif is_about(draft, Entity.OFFER) and tag.lead[-1:] in [("to",), ("be",)]:
            tag.replace_term(build_value(offer_status="draft"))
        elif is_about(draft, Entity.OFFER):
            is_verb = tag.follows_word("we", "weve", "did", "were", "been") or has_period(sentence)
            if is_verb and not sentence.has_cue(Cue.NOW, Cue.COMPARE):
                tag.replace_term(NOT_DRAFT)
        elif (
            tag.text == "out"
            and has_aggregation(sentence)
            and len(sentence.find_all(ValueTerm)) == 1
            and all(item.term == DEALS for item in sentence.find_all(SubjectTerm))
        ):
            tag.replace_term(FieldTerm("balance"))
        elif tag.text == "out" or is_about(draft, Entity.THREAD, Entity.DOCUMENT):
            if tag.follows_word("we") and tag.text != "out":
                raise UnreadableError(f"we {tag.text}")
            if not tag.follows_word("we"):
                sentence.remove_tag(tag)
        elif tag.lead[-1:] in [("we",), ("weve",)] and not sentence.find_subjects("fundings"):
            raise UnreadableError(f"we {tag.text}")
        else:
            tag.replace_term(SubjectTerm("submissions"))
    for tag in sentence.find_fields("needs_reply"):
        if is_about(draft, Entity.OFFER):
            tag.replace_term(values.SENT)
    for tag in sentence.find_fields("conversion_rate") if is_about(draft, Entity.OFFER) else []:
        if sentence.find_subjects("fundings"):
            raise UnreadableError(sentence.quote_tag(tag))
        is_rate = not sentence.has_word("many", "which")
        tag.replace_term(
            FieldTerm("acceptance_rate") if is_rate else build_value(offer_status="accepted")
        )
    is_bank = draft.find_name("merchant") and not is_about(draft, Entity.POSITION)
    for tag in sentence.find_fields("balance"):
        if tag.text in ("outstanding", "out there", "on the street") and is_about(
            draft, Entity.OFFER
        ):
            tag.replace_term(values.SENT)
        elif tag.text == "balance" and sentence.get_previous(tag).term == AVERAGE and is_bank:
            tag.replace_term(FieldTerm("daily_balance"))
