"""Settles what a length of time measures."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.language.period_readers import Calendar, read_rolling
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    RankBasis,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import OPEN
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.subject_selection import STATEMENT_FIELDS
from tranche.assistant.planning.topics import DEALS, is_about
from tranche.assistant.query import Aggregation, Operator

SPEED_WORDS = ("fastest", "quickest", "slowest")
DURATION_FIELDS = {
    "approvals": "days_to_approval",
    "decisions": "days_to_decision",
    "declines": "days_to_decision",
    "fundings": "days_to_funding",
}


def names_a_wait(sentence: Sentence) -> bool:
    """Whether the question says in which state, or for what, its rows have been waiting."""
    has_file = sentence.has_word("deal", "deals", "file", "files")
    return (
        any(tag.term != OPEN or has_file for tag in sentence.find_all(ValueTerm))
        or any(tag.term != DEALS for tag in sentence.find_all(SubjectTerm))
        or len(sentence.find_all(FieldTerm)) > 1
        or sentence.has_cue(Cue.PIPELINE)
    )


def resolve_durations(draft: Draft) -> None:
    sentence = draft.sentence
    speeds = [tag for tag in sentence.find_all(RankTerm) if tag.text in SPEED_WORDS]
    if sentence.has_word("take", "takes", "took") and sentence.find_subjects(*DURATION_FIELDS):
        speeds += [
            tag for tag in sentence.find_all(RankTerm) if tag.term.basis == RankBasis.DURATION
        ]
    if speeds and all(
        tag.term.name in ("broker", "assignee") for tag in sentence.find_all(FieldTerm)
    ):
        is_named = sentence.find_subjects(*DURATION_FIELDS)
        sentence.insert_term(speeds[0], FieldTerm("duration" if is_named else "days_to_decision"))
    for tag in sentence.find_fields("duration"):
        events = sentence.find_subjects(*DURATION_FIELDS)
        repayments = [*sentence.find_subjects("collections"), *sentence.find_fields("payback")]
        names = {item.term.name for item in events}
        fields = [field for item in sentence.tags if (field := get_tag_field(item))]
        if any(field.label.startswith(("Days", "Term", "Negative")) for field in fields):
            sentence.remove_tag(tag)
        elif sentence.has_word("since") and sentence.find_subjects("submissions", "fundings"):
            tag.replace_term(FieldTerm("age"))
        elif money := [
            item
            for item in sentence.find_fields("amount")
            if item.text in ("money", "cash", "funds")
        ]:
            tag.replace_term(FieldTerm("days_to_funding"))
            sentence.remove_tag(money[0])
        elif sentence.find_fields("pull_through") or {"approvals", "fundings"} <= names:
            tag.replace_term(FieldTerm("days_approval_to_funding"))
            for item in [
                *sentence.find_fields("pull_through"),
                *sentence.find_subjects("approvals"),
            ]:
                sentence.remove_tag(item)
        elif repayments and not names - {"fundings"}:
            if sentence.has_word("since", "last", "take", "takes", "took"):
                raise UnreadableError(sentence.quote_tag(tag))
            tag.replace_term(FieldTerm("term_days"))
            sentence.remove_tag(repayments[0])
        elif events:
            tag.replace_term(FieldTerm(DURATION_FIELDS[events[-1].term.name]))
            for verb in sentence.find_subjects("submissions"):
                sentence.remove_tag(verb)
        elif sentence.has_word("take", "takes", "took", "taking") and not sentence.has_type(
            ValueTerm
        ):
            if is_about(draft, Entity.OFFER, Entity.THREAD):
                raise UnreadableError(sentence.quote_tag(tag))
            tag.replace_term(FieldTerm("days_to_decision"))
        else:
            is_term = is_about(draft, Entity.OFFER) and not sentence.has_word("been", "out")
            if not is_term and sentence.has_type(NameTerm) and not names_a_wait(sentence):
                # "How long has Tony's been open" is about the business, and not about its deal.
                raise UnreadableError(sentence.quote_tag(tag))
            tag.replace_term(FieldTerm("term_days" if is_term else "waiting_days"))


def resolve_spans(draft: Draft) -> None:
    """A duration is a period in "hasn't paid in 5 days" and "3 month average deposits"."""
    sentence = draft.sentence
    for tag in sentence.find_all(NumberTerm):
        number, previous, following = tag.term, sentence.get_previous(tag), sentence.get_next(tag)
        if number.unit != NumberUnit.DURATION or number.duration_unit == "hour":
            continue
        event = (
            sentence.get_previous(previous)
            if isinstance(previous.term, ComparatorTerm)
            else previous
        )
        is_count = event is not previous or previous.term == Cue.ONLY
        if following.term == SubjectTerm("statements") and is_count:
            # "Under 4 months of statements" counts them.
            tag.replace_term(NumberTerm(number.value))
            continue
        if following.lead[:1] == ("to",) and following in sentence.find_subjects(*DURATION_FIELDS):
            # "Took over 2 days to decide"
            following.replace_term(FieldTerm(DURATION_FIELDS[following.term.name]))
            following.lead = ()
            continue
        is_within = (
            tag.follows_word("within") and number.value <= 7 and number.duration_unit == "day"
        )
        if (
            is_within or (event is not previous and previous.follows_word("in"))
        ) and event in sentence.find_subjects(*DURATION_FIELDS):
            # "Decided within a day" and "funded in under 3 days"
            sentence.insert_term(tag, FieldTerm(DURATION_FIELDS[event.term.name]))
            if event is previous:
                sentence.insert_term(event, ComparatorTerm(Operator.AT_MOST))
            continue
        is_rate = sentence.has_type(RankTerm) or sentence.find_terms(
            AggregationTerm(Aggregation.AVERAGE)
        )
        if number.value == 1 and tag.follows_word("in") and is_rate:
            tag.replace_term(FieldTerm(number.duration_unit))
            continue
        figure = (
            sentence.get_next(following)
            if isinstance(following.term, AggregationTerm)
            else following
        )
        is_window = number.duration_unit == "month" and any(
            isinstance(item.term, FieldTerm) and item.term.name in STATEMENT_FIELDS
            for item in (figure, previous)
        )
        has_negated_event = any(
            isinstance(sentence.get_next(item).term, SubjectTerm)
            or sentence.get_next(item).text in ("sent", "send")
            for item in sentence.find_terms(Cue.NOT)
        )
        start = previous if isinstance(previous.term, ComparatorTerm) else tag
        is_absence = has_negated_event and start.follows_word("in", "for")
        is_absence &= not sentence.find_fields("waiting_days", "idle_days")
        if (
            (is_window or is_absence)
            and number.value == int(number.value)
            and 0 < number.value < 999
        ):
            groups = {"unit": number.duration_unit, "count": str(int(number.value))}
            tag.replace_term(read_rolling(groups, Calendar(draft.asker.today)))
            if start is not tag:
                sentence.remove_tag(start)
