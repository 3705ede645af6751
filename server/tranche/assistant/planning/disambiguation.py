"""Settles the words whose meaning depends on the rest of the question.

Each rule replaces the term of a tag, so that the later passes need no special cases.
"""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.dates import DateUnit
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.language import grammar
from tranche.assistant.language.grammar import AMOUNT, build_value
from tranche.assistant.language.refusals import PREDICTION, RENEWAL
from tranche.assistant.language.sentence import AnyTag, Sentence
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
from tranche.assistant.planning.draft import Draft, Link, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import RefusalError
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.query import Aggregation, Filter, Operator
from tranche.core.permissions import Permission

STATUSES_BY_SUBJECT = {
    "approvals": "approved",
    "declines": "declined",
    "fundings": "funded",
    "offers": "offered",
}
DURATION_FIELDS = {
    "approvals": "days_to_approval",
    "decisions": "days_to_decision",
    "declines": "days_to_decision",
    "fundings": "days_to_funding",
}
PAYMENT_SUBJECTS = ("payments", "returns", "collections")
DEALS = SubjectTerm("deals")
AVERAGE = AggregationTerm(Aggregation.AVERAGE)
NOT_DRAFT = ValueTerm((Filter(field="offer_status", operator=Operator.NOT_IN, values=("draft",)),))


def is_about(draft: Draft, *entities: Entity) -> bool:
    """Whether the question, or the one that it continues, names rows of one of `entities`."""
    subjects = [subject for tag in draft.sentence.tags if (subject := get_tag_subject(tag))]
    if (previous := draft.get_inherited_query()) and all(
        subject.entity == Entity.DEAL for subject in subjects
    ):
        subjects.append(SUBJECTS[previous.subject])
    return any(subject.entity in entities for subject in subjects)


def has_period(sentence: Sentence) -> bool:
    return bool(sentence.find_all(PeriodTerm))


def get_status(tag: AnyTag) -> str | None:
    """Return the one deal status that `tag` names."""
    if isinstance(tag.term, ValueTerm) and tag.term.alternatives[0].field == "status":
        values = tag.term.alternatives[0].values
        return values[0] if len(values) == 1 else None
    return None


def is_current_status(sentence: Sentence, tag: AnyTag) -> bool:
    """Tell "deals that are approved" from "deals that we approved"."""
    previous, following = sentence.get_previous(tag), sentence.get_next(tag)
    if previous.term == Cue.MOVED or FieldTerm("status") in (previous.term, following.term):
        return True
    for offset in (-1, 1):
        neighbor = sentence.get_neighbor(tag, offset)
        if neighbor.term in (Cue.AND, Cue.OR, Cue.COMPARE):
            neighbor = sentence.get_neighbor(tag, offset * 2)
            if get_status(neighbor):
                return True
    if has_period(sentence) or following.term == Cue.BY and following.text == "by me":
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
    return is_adjective or tag.follows_word("are", "is") or sentence.has_cue(Cue.NOW)


def resolve_statuses(draft: Draft) -> None:
    sentence = draft.sentence
    varies_status = draft.link == Link.VARIATION and not has_period(sentence)
    varies_status &= bool(draft.previous and get_single_value(draft.previous, "status"))
    for tag in sentence.find_subjects(*STATUSES_BY_SUBJECT):
        is_rejection = tag.term.name == "declines" and tag.text != "decline"
        if is_rejection and is_about(draft, Entity.OFFER) and not sentence.find_terms(DEALS):
            tag.term = build_value(offer_status="rejected")
        elif is_rejection and sentence.find_subjects("payments"):
            tag.term = SubjectTerm("returns")
        elif tag.is_participle and (varies_status or is_current_status(sentence, tag)):
            if not (draft.find_name("merchant") and not sentence.has_cue(Cue.MOVED)):
                tag.term = build_value(status=STATUSES_BY_SUBJECT[tag.term.name])
    for tag in sentence.find_all(ValueTerm):
        status, following = get_status(tag), sentence.get_next(tag)
        is_dated = has_period(sentence) and not sentence.find_subjects("submissions")
        if (
            tag.text == "new"
            and not tag.follows_word("in", "are")
            and not sentence.has_cue(Cue.NOW)
        ):
            if (subject := get_tag_subject(following)) and subject.entity == Entity.THREAD:
                tag.term = FieldTerm("is_unread")
            elif subject and subject.entity != Entity.DEAL:
                sentence.remove_tag(tag)
            elif has_period(sentence):
                tag.term = SubjectTerm("submissions")
        elif status and (
            sentence.get_previous(tag).term == Cue.MOVED
            or (status in ("closed", "contracts_out") and is_dated)
            or (status and sentence.has_cue(Cue.WHEN))
        ):
            tag.term = build_value(new_status=status)
            sentence.consume_terms(Cue.MOVED)
    for tag in sentence.find_terms(Cue.MOVED):
        if tag.text in ("moved", "changed"):
            tag.term = SubjectTerm("status_changes")
        else:
            sentence.remove_tag(tag)


def resolve_sent(draft: Draft) -> None:
    """ "Sent" is a submission for a deal, and for an offer either its status or "not a draft"."""
    sentence = draft.sentence
    for tag in sentence.find_terms(grammar.SENT):
        if is_about(draft, Entity.OFFER):
            is_verb = tag.follows_word("we", "did", "were", "been") or has_period(sentence)
            if is_verb and not sentence.has_cue(Cue.NOW, Cue.COMPARE):
                tag.term = NOT_DRAFT
        elif tag.text == "out" and has_aggregation(sentence) and not sentence.find_all(SubjectTerm):
            tag.term = FieldTerm("balance")
        elif tag.text == "out" or is_about(draft, Entity.THREAD, Entity.DOCUMENT):
            if not tag.follows_word("we"):
                sentence.remove_tag(tag)
        else:
            tag.term = SubjectTerm("submissions")
    for tag in sentence.find_fields("needs_reply"):
        if is_about(draft, Entity.OFFER):
            tag.term = grammar.SENT
    for tag in sentence.find_fields("balance"):
        if tag.text == "outstanding" and is_about(draft, Entity.OFFER):
            tag.term = grammar.SENT
        elif tag.text == "balance" and sentence.get_previous(tag).term == AVERAGE:
            if draft.find_name("merchant") and not is_about(draft, Entity.POSITION):
                tag.term = FieldTerm("daily_balance")


def resolve_frequencies(draft: Draft) -> None:
    """ "Daily" is a payment, a payment frequency or a grouping by day."""
    sentence = draft.sentence
    merchant = draft.find_name("merchant")
    for tag in sentence.find_fields("day", "week"):
        previous, following = sentence.get_previous(tag), sentence.get_next(tag)
        is_per_day = tag.text == "day" and (previous.term == Cue.PER or tag.follows_word("a"))
        is_payment = following.term == SubjectTerm("payments") or sentence.has_word("pay", "paying")
        has_terms = is_about(draft, Entity.OFFER, Entity.POSITION)
        if tag.text not in ("daily", "weekly", "dailies") and not (
            is_per_day and (is_payment and merchant or is_about(draft, Entity.POSITION))
        ):
            continue
        is_predicate = tag.follows_word("are", "on") or previous.term in (Cue.OR, Cue.COMPARE)
        is_bare = all(item.term == DEALS for item in sentence.find_all(SubjectTerm))
        is_bare &= len(sentence.find_all(FieldTerm)) == 1
        if not (is_payment or has_terms or is_predicate or is_bare):
            continue
        for verb in sentence.find_subjects("payments", "collections"):
            sentence.remove_tag(verb)
        if is_per_day and previous.term == Cue.PER:
            sentence.remove_tag(previous)
        is_amount = isinstance(previous.term, AggregationTerm | RankTerm) or merchant is not None
        is_amount |= isinstance(sentence.get_next(tag).term, NumberTerm) or is_per_day
        is_amount &= previous.term != AggregationTerm(Aggregation.COUNT) and not is_predicate
        frequency = build_value(frequency="daily" if tag.term.name == "day" else "weekly")
        is_funded = merchant.has_funding if merchant else is_about(draft, Entity.FUNDING)
        if not is_amount or get_tag_subject(following) in (
            SUBJECTS["offers"],
            SUBJECTS["positions"],
        ):
            tag.term = frequency
            if not has_terms and not is_about(draft, Entity.FUNDING):
                sentence.insert_term(tag, SubjectTerm("fundings"))
        elif is_about(draft, Entity.POSITION) or (merchant and not has_terms and not is_funded):
            tag.term = FieldTerm("daily_payment")
        else:
            tag.term = FieldTerm("payment")
            if not merchant:
                sentence.insert_term(tag, frequency)
            if not has_terms and not is_about(draft, Entity.FUNDING):
                sentence.insert_term(tag, SubjectTerm("fundings"))
                if not merchant:
                    sentence.insert_term(tag, FieldTerm("is_active"))


def resolve_payments(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_fields("is_in_returns"):
        if has_period(sentence):
            tag.term = SubjectTerm("returns")
    for tag in sentence.find_fields("balance"):
        if tag.text in ("left", "remaining") and sentence.find_subjects("payments"):
            tag.term = FieldTerm("payments_left")
    for tag in sentence.find_fields("consecutive_returns", "payments_left", "arrears"):
        for noun in sentence.find_subjects(*PAYMENT_SUBJECTS):
            if tag.term.name == "consecutive_returns" or noun.term.name == "payments":
                sentence.remove_tag(noun)
    for tag in sentence.find_subjects("collections", "payoffs"):
        previous = sentence.get_previous(tag)
        is_percent = isinstance(previous.term, NumberTerm) and previous.text.endswith(
            ("percent", "half", "halfway")
        )
        if is_percent or sentence.get_next(tag).text.endswith(("percent", "half")):
            tag.term = FieldTerm("percent_paid")
        elif sentence.get_next(tag).term != Cue.ACTION and sentence.has_cue(Cue.SHARE):
            if draft.find_name("merchant"):
                sentence.consume_terms(Cue.SHARE)
                tag.term = FieldTerm("percent_paid")
        elif tag.term.name == "payoffs" and sentence.has_cue(Cue.HOW_MUCH):
            if draft.find_name("merchant"):
                tag.term = SubjectTerm("collections")
        elif is_about(draft, Entity.POSITION):
            tag.term = FieldTerm("daily_payment")
    is_received = sentence.has_word("made", "make") or sentence.find_subjects("submissions")
    for tag in sentence.find_subjects("payments"):
        previous = sentence.get_previous(tag)
        is_regular = tag.text == "payment" and not has_period(sentence)
        is_regular &= not sentence.find_subjects("returns", "collections")
        is_regular &= not isinstance(previous.term, RankTerm | ValueTerm)
        is_regular &= not sentence.find_fields("status") and not sentence.has_cue(Cue.WHEN)
        if is_about(draft, Entity.OFFER, Entity.POSITION) and not has_period(sentence):
            tag.term = FieldTerm("payment")
        elif is_received or previous.text in ("last", "latest", "recent", "most recent"):
            if not sentence.find_subjects("returns"):
                tag.term = SubjectTerm("collections")
            for verb in sentence.find_subjects("submissions"):
                sentence.remove_tag(verb)
        elif is_regular and (draft.find_name("merchant") or is_about(draft, Entity.FUNDING)):
            tag.term = FieldTerm("payment")
        elif previous.text == "next":
            sentence.insert_term(tag, grammar.UPCOMING)
    if sentence.find_terms(grammar.UPCOMING, grammar.SCHEDULED):
        for tag in sentence.find_subjects("collections", "submissions"):
            tag.term = SubjectTerm("payments")
    if sentence.has_word("money", "cash") and not sentence.find_terms(DEALS):
        for tag in sentence.find_subjects("submissions"):
            tag.term = SubjectTerm("collections")


def resolve_nsfs(draft: Draft) -> None:
    """An NSF is on a bank statement, unless the question is about our own debits."""
    sentence = draft.sentence
    periods = sentence.find_all(PeriodTerm)
    for tag in sentence.find_fields("nsf_count"):
        is_dated = bool(periods) and not sentence.find_all(SubjectTerm)
        is_dated &= not sentence.find_all(NumberTerm)
        is_short = is_dated and periods[0].term.unit in (DateUnit.DAY, DateUnit.WEEK)
        if is_about(draft, Entity.PAYMENT) or (is_short and periods[0].term.unit_count < 28):
            tag.term = grammar.INSUFFICIENT_FUNDS
        elif is_dated and not draft.find_name("merchant") and not periods[0].term.is_rolling:
            if draft.asker.can_access_funding:
                tag.term = AmbiguousTerm(("NSF returns", "bank statement NSFs"))


def resolve_durations(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_fields("duration"):
        events = sentence.find_subjects(*DURATION_FIELDS)
        fields = [field for item in sentence.tags if (field := get_tag_field(item))]
        if any(field.label.startswith(("Days", "Term", "Negative")) for field in fields):
            sentence.remove_tag(tag)
        elif sentence.has_word("ago"):
            tag.term = Cue.WHEN
        elif sentence.has_word("since") and sentence.find_subjects("submissions", "fundings"):
            tag.term = FieldTerm("age")
        elif events:
            tag.term = FieldTerm(DURATION_FIELDS[events[-1].term.name])
            for verb in sentence.find_subjects("submissions"):
                sentence.remove_tag(verb)
        else:
            tag.term = FieldTerm("term_days" if is_about(draft, Entity.OFFER) else "waiting_days")


def resolve_waiting(draft: Draft) -> None:
    """ "Sitting" and "waiting" measure time only beside a duration, an average or "longest"."""
    sentence = draft.sentence
    is_timed = any(tag.term.unit == NumberUnit.DURATION for tag in sentence.find_all(NumberTerm))
    is_timed |= any(tag.text in ("day", "days") for tag in sentence.tags)
    is_timed |= sentence.has_word("long", "longest", "average")
    for tag in sentence.find_fields("waiting_days"):
        if is_timed or tag.text not in ("sitting", "sat", "waiting", "stuck", "stalled"):
            continue
        is_placed = sentence.find_all(ValueTerm) or sentence.find_subjects(*STATUSES_BY_SUBJECT)
        if is_placed or is_about(draft, Entity.THREAD):
            if tag.text == "waiting" and is_about(draft, Entity.THREAD, Entity.OFFER):
                tag.term = grammar.PENDING
            elif tag.text not in ("stuck", "stalled") or has_aggregation(sentence):
                sentence.remove_tag(tag)
        elif tag.text in ("stuck", "stalled"):
            sentence.insert_term(tag, grammar.OPEN)
        else:
            tag.term = grammar.UNDECIDED


def resolve_activity(draft: Draft) -> None:
    """An "active deal" is in the pipeline for sales, and still paying for collections."""
    sentence, asker = draft.sentence, draft.asker
    for tag in sentence.find_terms(grammar.OPEN):
        is_bare = all(item.term == DEALS for item in sentence.find_all(SubjectTerm))
        is_bare &= not any(get_tag_field(item) for item in sentence.tags)
        if tag.text in ("active", "live") and is_bare and asker.can_access_funding:
            if Permission.UNDERWRITE in asker.permissions and not draft.get_inherited_query():
                tag.term = AmbiguousTerm(("active funded", "open"))
            else:
                tag.term = FieldTerm("is_active")


def resolve_comparators(sentence: Sentence) -> None:
    """ "More than last month" compares two things, and "over the weekend" compares nothing."""
    for tag in sentence.find_all(ComparatorTerm):
        following = sentence.get_next(tag)
        if tag.term.is_postfix or isinstance(following.term, NumberTerm):
            continue
        if tag.text.endswith("than"):
            tag.term = Cue.COMPARE
        elif tag.text in ("over", "under", "between", "exactly"):
            sentence.remove_tag(tag)


def resolve_positions(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_fields("is_stacked"):
        if draft.find_name("merchant") or sentence.find_fields("funder"):
            tag.term = SubjectTerm("positions")
    for tag in sentence.find_fields("funder"):
        if not sentence.find_subjects("positions") and sentence.find_fields("balance"):
            sentence.insert_term(tag, SubjectTerm("positions"))


def resolve_needs(sentence: Sentence) -> None:
    """A deal that needs an offer, or is waiting on documents, has none."""
    for tag in sentence.find_subjects("offers", "documents", "statements", "fundings", "decisions"):
        previous = sentence.get_previous(tag)
        if previous.text in ("waiting", "awaiting") and tag.follows_word("on", "for", "to"):
            previous.term = Cue.NOT
        elif tag.follows_word("need", "needs", "needing") and not tag.follows_word("i", "we"):
            if previous.term is None or previous.term == Cue.ONLY:
                continue
            sentence.insert_term(previous, Cue.NOT)
        else:
            continue
        if not sentence.find_all(ValueTerm) and not sentence.find_subjects("approvals"):
            is_funding = tag.term.name == "fundings"
            sentence.insert_term(
                tag, build_value(status="contracts_out") if is_funding else grammar.OPEN
            )


def resolve_future(draft: Draft) -> None:
    """Only payments have a future that is on file."""
    sentence = draft.sentence
    is_future = sentence.has_word("will", "should", "supposed") and not sentence.has_word(
        "you", "i"
    )
    if is_future or sentence.has_word("gonna") or " going to " in sentence.text.lower():
        for tag in sentence.find_subjects("collections"):
            tag.term = SubjectTerm("payments")
        if not sentence.find_subjects("payments") and not sentence.find_fields("payback"):
            raise RefusalError(PREDICTION.message)
    for tag in sentence.find_fields("is_renewal_ready"):
        is_past = sentence.has_word("did", "done") or sentence.find_subjects(
            "fundings", "submissions"
        )
        if tag.text in ("renewal", "renewals") and (is_past or has_period(sentence)):
            raise RefusalError(RENEWAL.message, ["Who is ready for renewal?"])


def resolve_volume(draft: Draft) -> None:
    """On its own, "volume" is funded dollars, which not every role may read."""
    sentence = draft.sentence
    if (
        sentence.find_all(SubjectTerm)
        or sentence.find_all(ValueTerm)
        or draft.get_inherited_query()
    ):
        return
    if sentence.has_cue(Cue.PIPELINE) or sentence.find_fields("amount_requested", "status"):
        return
    for tag in sentence.find_fields(AMOUNT):
        if tag.text == "volume" and draft.asker.can_access_funding:
            sentence.insert_term(tag, SubjectTerm("fundings"))


def disambiguate_terms(draft: Draft) -> None:
    resolve_comparators(draft.sentence)
    resolve_future(draft)
    resolve_needs(draft.sentence)
    resolve_positions(draft)
    resolve_durations(draft)
    resolve_sent(draft)
    resolve_statuses(draft)
    resolve_waiting(draft)
    resolve_activity(draft)
    resolve_frequencies(draft)
    resolve_payments(draft)
    resolve_nsfs(draft)
    resolve_volume(draft)
