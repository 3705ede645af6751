"""Settles words that mean something else in a question about one merchant."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.dates import DateUnit
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.language.period_readers import Calendar, read_rolling
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import (
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    PeriodTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.subject_selection import STATEMENT_FIELDS
from tranche.assistant.planning.topics import DEALS, has_period, is_about

LATEST = RankTerm(RankBasis.RECENCY, descending=True)
EARLIEST = RankTerm(RankBasis.RECENCY, descending=False)
MAX_STATEMENT_COUNT = 36


def resolve_latest(draft: Draft) -> None:
    """One deal has no "last 3" of its own, so they are statements or status changes."""
    sentence, previous = draft.sentence, draft.get_inherited_query()
    is_one_deal = draft.find_name("merchant") or (
        previous and get_single_value(previous, "merchant")
    )
    ranks = sentence.find_terms(LATEST)
    has_rows = any(
        tag.term not in (DEALS, SubjectTerm("updated_deals"))
        for tag in sentence.find_all(SubjectTerm)
    )
    if not is_one_deal or not ranks or has_rows or (previous and previous.subject != "deals"):
        return
    names = {tag.term.name for tag in sentence.find_all(FieldTerm)} or set(
        previous.columns if previous else ()
    )
    number = sentence.get_next(ranks[0])
    if names & STATEMENT_FIELDS:
        count = number.term.value if isinstance(number.term, NumberTerm) else 1
        if not 0 < count <= MAX_STATEMENT_COUNT:
            raise UnreadableError(sentence.quote_tag(number))
        groups = {"unit": DateUnit.MONTH.value, "count": str(int(count))}
        ranks[0].replace_term(read_rolling(groups, Calendar(draft.asker.today)))
        if isinstance(number.term, NumberTerm):
            sentence.remove_tag(number)
        for name in [] if sentence.has_type(FieldTerm) else sorted(names):
            sentence.insert_term(ranks[0], FieldTerm(name))
    elif names <= {"assignee"} and not sentence.has_type(ValueTerm):
        for tag in sentence.find_subjects("deals", "updated_deals"):
            sentence.remove_tag(tag)
        sentence.insert_term(sentence.tags[-1], SubjectTerm("status_changes"))


def resolve_last_event(sentence: Sentence) -> None:
    """In "threads whose last message was today", "last" describes each row and ranks none."""
    for tag in sentence.find_terms(LATEST, EARLIEST):
        event = sentence.get_next(tag)
        period = sentence.get_next(event)
        period = sentence.get_next(period) if period.term == SubjectTerm("submissions") else period
        has_rows = any(
            item.is_plural and item.start < tag.start for item in sentence.find_all(SubjectTerm)
        )
        has_rows |= any(token.text == "whose" for token in sentence.tokens)
        if has_rows and isinstance(period.term, PeriodTerm) and not event.is_plural:
            if tag.term == EARLIEST or event.term not in (
                SubjectTerm("threads"),
                SubjectTerm("updated_deals"),
            ):
                raise UnreadableError(f"{tag.text} {event.text}")
            sentence.remove_tag(tag)


def resolve_merchant_figures(draft: Draft) -> None:
    sentence, merchant = draft.sentence, draft.find_name("merchant")
    if merchant is None:
        return
    for tag in sentence.find_fields("balance"):
        is_bank = not merchant.has_funding or sentence.find_fields("month", *STATEMENT_FIELDS)
        if tag.text in ("balance", "balances") and is_bank and not is_about(draft, Entity.POSITION):
            tag.replace_term(FieldTerm("daily_balance"))
    for tag in sentence.find_subjects("submissions"):
        if (
            tag.text.endswith(" in")
            and sentence.has_cue(Cue.HOW_MUCH)
            and tag.text.startswith(("bring", "take"))
            and not tag.follows_word("we")
        ):
            tag.replace_term(FieldTerm("deposits"))
    for tag in sentence.find_subjects("positions"):
        if sentence.get_previous(tag).term == Cue.AND and sentence.find_fields(*STATEMENT_FIELDS):
            # In a list of figures, "positions" is one more.
            tag.replace_term(FieldTerm("position_count"))
    for tag in sentence.find_fields("arrears"):
        # "Are they up to date" is answered by their arrears, whatever those are.
        for part in [item for item in sentence.tags if item.start == tag.start and item is not tag]:
            sentence.remove_tag(part)
    is_bank_figure = (
        sentence.find_fields(*STATEMENT_FIELDS) and len(sentence.find_all(FieldTerm)) == 1
    )
    if is_bank_figure and not has_period(sentence) and len(sentence.find_all(NameTerm)) == 1:
        for tag in sentence.find_terms(Cue.COMPARE):
            tag.replace_term(Cue.TREND)
    for tag in sentence.find_subjects("approvals", "fundings") if sentence.has_cue(Cue.WHY) else []:
        # Why a deal was not approved is in the reason of its latest status change.
        if negations := sentence.find_terms(Cue.NOT):
            sentence.consume_terms(Cue.WHY, FieldTerm("amount"))
            sentence.remove_tag(negations[0])
            tag.replace_term(SubjectTerm("status_changes"))
    for tag in sentence.find_subjects("payments") if sentence.has_word("can", "could") else []:
        if tag.text in ("debit", "pull") and tag.lead[-1:] in [("we",), ("i",)]:
            tag.replace_term(FieldTerm("is_do_not_debit"))
    for tag in sentence.find_all(PeriodTerm) if len(sentence.tags) == 2 else []:
        if tag.term.is_rolling and tag.term.unit == DateUnit.MONTH and not draft.previous:
            # One deal has no "last 4 months" but those of its statements.
            sentence.insert_term(tag, SubjectTerm("statements"))
    for tag in sentence.find_all(ValueTerm):
        if tag.text in ("underwriting", "reviewing") and sentence.get_previous(tag).term == Cue.WHO:
            tag.replace_term(FieldTerm("assignee"))
    for tag in sentence.find_terms(Cue.SHARE):
        if sentence.find_fields("payback") and (verbs := sentence.find_subjects("submissions")):
            # "What percent of their payback have we received"
            tag.replace_term(FieldTerm("percent_paid"))
            sentence.remove_tag(verbs[0])
        elif tag.lead[-1:] == ("our",) and not draft.find_name("syndicator"):
            tag.replace_term(FieldTerm("company_share"))
    fundings, collections = (sentence.find_subjects(name) for name in ("fundings", "collections"))
    if (
        fundings
        and collections
        and sentence.has_cue(Cue.AND, Cue.COMPARE)
        and not has_period(sentence)
    ):
        fundings[0].replace_term(FieldTerm("funded_amount"))
        collections[0].replace_term(FieldTerm("collected"))
