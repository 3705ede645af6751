"""Settles words such as "payment", "daily" and "NSF", which several subjects share."""

from datetime import date

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.dates import DateUnit
from tranche.assistant.language import values
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.tense import has_past_tense
from tranche.assistant.language.terms import (
    AggregationTerm,
    AmbiguousTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import build_value
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.topics import DEALS, has_period, is_about
from tranche.assistant.query import Aggregation
from tranche.core.permissions import Permission

COUNT = AggregationTerm(Aggregation.COUNT)
PAYMENT_SUBJECTS = ("payments", "returns", "collections")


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
            is_per_day and ((is_payment and merchant) or is_about(draft, Entity.POSITION))
        ):
            continue
        is_predicate = tag.follows_word("are", "on") or previous.term in (Cue.OR, Cue.COMPARE)
        is_predicate |= following.text.startswith("payer")
        is_bare = all(item.term == DEALS for item in sentence.find_all(SubjectTerm))
        is_bare &= all(item.term.name in ("day", "week") for item in sentence.find_all(FieldTerm))
        is_bare &= not (draft.previous and draft.previous.measures and len(sentence.tags) == 1)
        if not (is_payment or has_terms or is_predicate or is_bare):
            continue
        verbs = (
            []
            if following.text.startswith("payer")
            else sentence.find_subjects("payments", "collections")
        )
        for verb in verbs:
            if verb is following or not isinstance(sentence.get_next(verb).term, ComparatorTerm):
                sentence.remove_tag(verb)
        if is_per_day and previous.term == Cue.PER:
            sentence.remove_tag(previous)
        is_amount = isinstance(previous.term, AggregationTerm | RankTerm) or merchant is not None
        is_amount |= isinstance(sentence.get_next(tag).term, NumberTerm) or is_per_day
        is_amount &= previous.term != AggregationTerm(Aggregation.COUNT) and not is_predicate
        frequency = build_value(frequency="daily" if tag.term.name == "day" else "weekly")
        is_funded = merchant.has_funding if merchant else is_about(draft, Entity.FUNDING)
        is_attribute = (
            following in sentence.find_subjects("offers", "positions") and not following.lead
        )
        if not is_amount or is_attribute:
            tag.replace_term(frequency)
            is_payer = following.text.startswith("payer") and has_period(sentence)
            if not (has_terms or is_payer or is_about(draft, Entity.FUNDING)):
                sentence.insert_term(tag, SubjectTerm("fundings"))
        elif is_about(draft, Entity.POSITION) or (
            merchant and not (has_terms or is_funded or sentence.has_word("would", "will"))
        ):
            tag.replace_term(FieldTerm("daily_payment"))
        else:
            tag.replace_term(FieldTerm("payment"))
            if not merchant:
                sentence.insert_term(tag, frequency)
            if not (merchant or has_terms or is_about(draft, Entity.FUNDING)):
                sentence.insert_term(tag, SubjectTerm("fundings"))
                sentence.insert_term(tag, FieldTerm("is_active"))


def resolve_payments(draft: Draft) -> None:
    sentence = draft.sentence
    for tag in sentence.find_subjects("offers") if sentence.find_fields("return_code") else []:
        if tag.text.endswith("back with"):
            tag.replace_term(SubjectTerm("returns"))
    for tag in sentence.find_fields("is_in_returns"):
        if has_period(sentence):
            tag.replace_term(SubjectTerm("returns"))
    for tag in sentence.find_fields("balance"):
        if tag.text in ("left", "remaining") and sentence.find_subjects("payments"):
            tag.replace_term(FieldTerm("payments_left"))
    for tag in sentence.find_fields("arrears"):
        if tag.text == "behind" and sentence.find_terms(COUNT) and draft.find_name("merchant"):
            tag.replace_term(FieldTerm("payments_behind"))
    for tag in sentence.find_fields(
        "consecutive_returns", "payments_left", "payments_behind", "arrears"
    ):
        for noun in sentence.find_subjects(*PAYMENT_SUBJECTS):
            if tag.term.name == "consecutive_returns" or noun.term.name == "payments":
                sentence.remove_tag(noun)
    for tag in sentence.find_subjects("collections", "payoffs"):
        if any(item.term.unit == NumberUnit.PERCENT for item in sentence.find_all(NumberTerm)):
            tag.replace_term(FieldTerm("percent_paid"))
        elif sentence.has_cue(Cue.SHARE):
            if draft.find_name("merchant"):
                sentence.consume_terms(Cue.SHARE)
                tag.replace_term(FieldTerm("percent_paid"))
        elif tag.term.name == "payoffs" and sentence.has_cue(Cue.HOW_MUCH):
            if draft.find_name("merchant"):
                tag.replace_term(SubjectTerm("collections"))
        elif is_about(draft, Entity.POSITION):
            tag.replace_term(FieldTerm("daily_payment"))
    is_received = sentence.has_word("made", "make") or sentence.find_subjects("submissions")
    for tag in sentence.find_subjects("payments"):
        previous = sentence.get_previous(tag)
        is_regular = tag.text in ("payment", "remit") and not has_period(sentence)
        is_regular &= not sentence.find_subjects("returns", "collections")
        is_regular &= not isinstance(previous.term, RankTerm | ValueTerm)
        is_regular &= not sentence.find_fields("status") and not sentence.has_cue(
            Cue.WHEN, Cue.SUMMARY
        )
        if is_about(draft, Entity.OFFER, Entity.POSITION) and not has_period(sentence):
            tag.replace_term(FieldTerm("payment"))
        elif is_received or previous.text in ("last", "latest", "recent", "most recent"):
            if not sentence.find_subjects("returns"):
                tag.replace_term(SubjectTerm("collections"))
            for verb in sentence.find_subjects("submissions"):
                sentence.remove_tag(verb)
        elif is_regular and (draft.find_name("merchant") or is_about(draft, Entity.FUNDING)):
            tag.replace_term(FieldTerm("payment"))
        elif any(item.text == "next" for item in sentence.find_all(RankTerm)):
            sentence.insert_term(tag, values.UPCOMING)
    for tag in sentence.find_subjects("submissions"):
        earlier = sentence.tags[: sentence.tags.index(tag)]
        is_money = any(item.text in ("money", "cash", "funds") for item in earlier)
        is_money |= (
            tag.follows_word("we") and tag.text.endswith(" in") and not tag.text.startswith("g")
        )
        is_money |= (
            tag.follows_word("we")
            and sentence.has_cue(Cue.HOW_MUCH)
            and not sentence.has_type(FieldTerm, NameTerm)
        )
        has_deals = any(item.term in (DEALS, tag.term, COUNT) for item in earlier)
        is_money |= (
            sentence.has_cue(Cue.HOW_MUCH)
            and sentence.get_next(tag).term == DEALS
            and sentence.get_next(tag).lead == ("from",)
        )
        is_money |= draft.asker.is_collector and sentence.get_previous(tag).term == Cue.HOW_MUCH
        is_money &= not tag.text.startswith(("sen", "sub"))
        if is_money and not has_deals and not sentence.find_fields("amount_requested"):
            tag.replace_term(SubjectTerm("collections"))


def is_upcoming(term: PeriodTerm, today: date) -> bool:
    return (
        term.period.start is not None and term.period.end is not None and term.period.end >= today
    )


def is_running_total(sentence: Sentence) -> bool:
    """ "Who has paid back over 50k" compares all of a merchant's payments, and not each one."""
    has_amount = any(tag.term.unit == NumberUnit.MONEY for tag in sentence.find_all(NumberTerm))
    return has_amount and not (has_period(sentence) or sentence.has_type(FieldTerm))


def is_habitual(sentence: Sentence, verb: AnyTag) -> bool:
    """ "How much does Lakeside pay" asks for the regular payment, and not for the total so far."""
    is_present = sentence.has_word("do", "does", "is", "are") and not has_past_tense(
        sentence.tokens
    )
    is_plain = not (has_period(sentence) or sentence.has_type(AggregationTerm, RankTerm))
    is_plain &= all(tag.term.name in ("day", "week") for tag in sentence.find_all(FieldTerm))
    is_plain &= not sentence.find_subjects("positions") and len(sentence.find_all(NameTerm)) == 1
    is_verb = verb.text.removesuffix("ing").removesuffix(" us") in (
        "pay",
        "pull",
        "debit",
        "collect",
    )
    return (
        is_present
        and is_plain
        and is_verb
        and (sentence.has_cue(Cue.HOW_MUCH) or sentence.has_word("what"))
    )


def resolve_repayment(draft: Draft) -> None:
    """Settle the everyday words for a debt to us and for paying it."""
    sentence, merchant = draft.sentence, draft.find_name("merchant")
    is_funding_context = draft.asker.can_access_funding and (
        merchant.has_funding if merchant else Permission.UNDERWRITE not in draft.asker.permissions
    )
    for tag in sentence.find_subjects("positions"):
        if tag.text == "debt" and is_funding_context:
            tag.replace_term(FieldTerm("balance"))
    has_debtor = sentence.find_terms(DEALS, Cue.WHO) and not sentence.find_subjects("payments")
    for tag in sentence.find_subjects("payments") if merchant else []:
        if tag.text in ("pull", "debit", "pulling", "debiting") and is_habitual(sentence, tag):
            tag.replace_term(FieldTerm("payment"))
    for tag in sentence.find_subjects("collections"):
        is_owed = sentence.has_cue(Cue.HOW_MUCH) and tag.text in ("pay", "collect", "repay")
        if tag.lead[-1:] == ("we",) and tag.text == "pay" and draft.find_name("broker"):
            raise UnreadableError("we pay")
        if sentence.has_word("if") and sentence.find_fields("balance"):
            # "If they paid what they owe" supposes a payment, and selects none.
            sentence.remove_tag(tag)
        elif is_owed and sentence.has_word("still", "must", "left") and not has_period(sentence):
            tag.replace_term(FieldTerm("balance"))
        elif merchant and merchant.has_funding and is_habitual(sentence, tag):
            tag.replace_term(FieldTerm("payment"))
            for unit in sentence.find_terms(Cue.PER, FieldTerm("day"), FieldTerm("week")):
                sentence.remove_tag(unit)
        elif has_debtor and is_running_total(sentence):
            tag.replace_term(FieldTerm("collected"))
        elif tag.text.endswith("through") and sentence.find_terms(DEALS) and has_debtor:
            tag.replace_term(SubjectTerm("fundings"))
        elif tag.text.startswith("paying") and has_debtor and not has_period(sentence):
            is_plain = not (sentence.has_type(FieldTerm, RankTerm, NumberTerm) or merchant)
            tag.replace_term(FieldTerm("is_active") if is_plain else tag.term)
    for tag in sentence.find_terms(COUNT) if merchant and not has_period(sentence) else []:
        if tag.text == "how often" and (verbs := sentence.find_subjects("collections", "payments")):
            tag.replace_term(FieldTerm("frequency"))
            sentence.remove_tag(verbs[0])
    for tag in sentence.find_fields("balance"):
        is_due = sentence.has_word("due", "collect", "come", "pay") and not sentence.has_word(
            "past"
        )
        if is_due and any(
            is_upcoming(item.term, draft.asker.today) for item in sentence.find_all(PeriodTerm)
        ):
            tag.replace_term(FieldTerm(values.AMOUNT))
            sentence.insert_term(tag, values.UPCOMING)
    for tag in sentence.find_all(AmbiguousTerm):
        if tag.text == "in collections" and not has_debtor:
            tag.replace_term(SubjectTerm("collections"))
    is_investor = sentence.find_fields("syndicator") or draft.find_name("syndicator")
    for tag in sentence.find_subjects("returns") if is_investor else []:
        if tag.text == "returned" and not sentence.find_subjects("payments"):
            tag.replace_term(SubjectTerm("collections"))


def resolve_nsfs(draft: Draft) -> None:
    """An NSF is on a bank statement, unless the question is about our own debits."""
    sentence = draft.sentence
    periods = sentence.find_all(PeriodTerm)
    has_both_meanings = draft.asker.can_access_funding and not draft.find_name("merchant")
    for tag in sentence.find_fields("nsf_count"):
        is_dated = bool(periods) and not sentence.has_type(SubjectTerm)
        is_dated &= not sentence.has_type(NumberTerm)
        is_short = is_dated and periods[0].term.unit in (DateUnit.DAY, DateUnit.WEEK)
        if is_about(draft, Entity.PAYMENT) or (is_short and periods[0].term.unit_count < 28):
            tag.replace_term(values.INSUFFICIENT_FUNDS)
        elif is_dated and has_both_meanings and not periods[0].term.is_rolling:
            tag.replace_term(AmbiguousTerm(("NSF returns", "bank statement NSFs")))
