"""Settles which amount a general word such as "money" or "how much" asks for."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.dates import DateUnit
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.sentence import Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import AMOUNT, OPEN
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.errors import AmbiguityError, RefusalError, UnreadableError
from tranche.assistant.planning.screening import has_aggregation
from tranche.assistant.planning.status_words import get_status
from tranche.assistant.planning.topics import DEALS, is_about
from tranche.assistant.query import Aggregation
from tranche.core.permissions import Permission

GIVING_VERBS = ("give", "gave", "given", "giving")
GETTING_VERBS = ("get", "got", "gotten", "take", "took", "taken")
EARNING_VERBS = ("make", "makes", "making", "made", "generate", "generates", "do", "does", "doing")
SEARCH_WORDS = frozenset(
    list_words("which what whats who whos any anything anyone list show many all")
)
TOTAL_WORDS = frozenset(
    list_words(
        "collected collections receipts inflow inflows remittances recoveries funded disbursements"
        " disbursed deployed originations production distributions"
    )
)
MONEY_KINDS = ("funded", "outstanding", "collected", "requested")
MONEY_EVENTS = (SubjectTerm("fundings"), SubjectTerm("collections"))
WANTING_VERBS = ("want", "wants", "wanted", "need", "needs", "needed")


def asks_for_unnamed_amount(sentence: Sentence) -> bool:
    """Whether only the verb says which amount is meant: "how much did we give them"."""
    has_amount = sentence.has_cue(Cue.HOW_MUCH) or bool(sentence.find_fields(AMOUNT))
    is_named = any(
        (isinstance(tag.term, SubjectTerm) and tag.term != DEALS)
        or isinstance(tag.term, ValueTerm)
        or tag.term == Cue.PIPELINE
        or ((field := get_tag_field(tag)) is not None and field.name != "broker")
        for tag in sentence.tags
    )
    return has_amount and not is_named


def resolve_amount_verbs(draft: Draft) -> None:
    sentence = draft.sentence
    if not asks_for_unnamed_amount(sentence) or draft.get_inherited_query():
        return
    anchor = sentence.find_terms(Cue.HOW_MUCH, FieldTerm(AMOUNT))[-1]
    words = [token.word for token in sentence.tokens if token.start >= anchor.end]
    words = (
        words
        if set(words) - {"yet", "to"} or sentence.has_cue(Cue.HOW_MUCH)
        else [token.word for token in sentence.tokens[1:]]
    )
    # The last verb is the main one: "how much does Tony's want to get".
    verbs = (*GIVING_VERBS, *GETTING_VERBS, *EARNING_VERBS, *WANTING_VERBS)
    verb = next((word for word in reversed(words) if word in verbs), None)
    if verb is None or not set(words).isdisjoint(WANTING_VERBS):
        return
    is_company = "we" in words or "weve" in words
    if verb in GIVING_VERBS or (verb in GETTING_VERBS and not is_company):
        sentence.insert_term(anchor, SubjectTerm("fundings"))
    elif verb in GETTING_VERBS:
        sentence.insert_term(anchor, SubjectTerm("collections"))
    elif verb in ("do", "does") and words[-1] != verb and words[0] == verb:
        return
    elif not is_company and (draft.find_name("merchant") or sentence.find_terms(DEALS)):
        sentence.insert_term(anchor, FieldTerm("deposits"))
    elif verb in ("do", "doing"):
        sentence.insert_term(anchor, SubjectTerm("fundings"))
    else:
        raise AmbiguityError(
            "Profit isn’t recorded. Which of these do you mean?",
            [sentence.text.replace(verb, word, 1) for word in ("collect", "fund")],
        )


def resolve_volume(draft: Draft) -> None:
    """On its own, "volume" is funded dollars, which not every role may read."""
    sentence = draft.sentence
    if sentence.has_type(SubjectTerm, ValueTerm) or draft.get_inherited_query():
        return
    if sentence.has_cue(Cue.PIPELINE) or sentence.find_fields("amount_requested", "status"):
        return
    for tag in sentence.find_fields(AMOUNT):
        if tag.text == "volume" and draft.asker.can_access_funding:
            sentence.insert_term(tag, SubjectTerm("fundings"))


def reject_unspecified_money(draft: Draft) -> None:
    """ "Our money" is no amount that merchants requested, though only deals are in sight."""
    sentence = draft.sentence
    if not asks_for_unnamed_amount(sentence) or draft.previous or sentence.find_terms(DEALS):
        return
    if (
        sentence.has_word(*WANTING_VERBS)
        or draft.find_name("merchant")
        or draft.find_name("syndicator")
    ):
        return
    for tag in sentence.find_fields(AMOUNT):
        if tag.text in ("money", "cash", "funds", "capital"):
            raise AmbiguityError(
                f"Which “{tag.text}” do you mean?",
                [sentence.rewrite_tag(tag, f"{word} amount") for word in MONEY_KINDS],
            )


def resolve_earnings(draft: Draft) -> None:
    """A merchant earns its deposits. What anyone else earns is not recorded."""
    sentence = draft.sentence
    for tag in sentence.find_fields("deposits"):
        is_about_merchants = draft.find_name("merchant") or sentence.find_terms(DEALS, Cue.WHO)
        is_ours = sentence.has_word("we", "weve", "our")
        if (
            tag.text.startswith("sell")
            and sentence.has_word("what")
            and not sentence.has_type(RankTerm)
        ):
            raise UnreadableError(tag.text)
        if tag.text.startswith("earn"):
            is_unrecorded = tag.follows_word("we", "weve") or not is_about_merchants
        else:
            is_bare = not (
                is_about_merchants or sentence.has_type(SubjectTerm, ValueTerm, NumberTerm)
            )
            is_dated = sentence.has_type(PeriodTerm) and not draft.previous
            is_unrecorded = tag.text in ("revenue", "income") and is_bare and (is_ours or is_dated)
        if is_unrecorded:
            raise RefusalError(
                "Earnings aren’t recorded, only what merchants deposit and what they pay us.",
                ["How much did we collect this month?", "Expected margin this year"],
            )


def resolve_claims(draft: Draft) -> None:
    """ "Did we fund over a million this month" is about the total, and not about each deal."""
    sentence = draft.sentence
    numbers = sentence.find_all(NumberTerm)
    if len(numbers) != 1 or not sentence.has_word("we", "weve") or sentence.has_word(*SEARCH_WORDS):
        return
    number, comparator = numbers[0], sentence.get_previous(numbers[0])
    has_comparator = isinstance(comparator.term, ComparatorTerm)
    verb = sentence.get_previous(comparator) if has_comparator else comparator
    noun = sentence.get_next(number)
    if any(tag is not verb and tag.start < comparator.start for tag in sentence.tags):
        return
    if number.term.unit == NumberUnit.MONEY and verb.term in MONEY_EVENTS and not noun.is_plural:
        number.replace_term(Cue.HOW_MUCH)
    elif number.term.unit is None and has_comparator and isinstance(noun.term, SubjectTerm):
        number.replace_term(AggregationTerm(Aggregation.COUNT))
    else:
        return
    if has_comparator:
        sentence.remove_tag(comparator)


def resolve_totals(draft: Draft) -> None:
    """ "Collections last week" and "funded in May" name a sum, where "fundings" names rows."""
    sentence = draft.sentence
    subjects = sentence.find_all(SubjectTerm)
    is_shaped = sentence.has_type(FieldTerm, AggregationTerm, RankTerm, NumberTerm)
    is_shaped |= any(sentence.get_previous(tag).term == Cue.NOT for tag in subjects)
    is_shaped |= sentence.has_word(*SEARCH_WORDS) or sentence.has_cue(
        Cue.HOW_MUCH, Cue.SHARE, Cue.WHEN
    )
    if (
        len(subjects) != 1
        or is_shaped
        or draft.find_name("merchant")
        or draft.get_inherited_query()
    ):
        return
    if subjects[0].tokens[-1].word in TOTAL_WORDS and draft.asker.can_access_funding:
        sentence.insert_term(subjects[0], AggregationTerm(Aggregation.SUM))


def resolve_bank(draft: Draft) -> None:
    """ "Banks" are a merchant's statements, but "the bank" is an institution."""
    sentence = draft.sentence
    is_short = any(
        tag.term.unit in (DateUnit.DAY, DateUnit.WEEK) and tag.term.unit_count < 4
        for tag in sentence.find_all(PeriodTerm)
    )
    statuses = [get_status(tag) for tag in sentence.tags if get_status(tag)]
    is_before_funding = bool(statuses) and {"funded", "closed"}.isdisjoint(statuses)
    is_underwriting = Permission.UNDERWRITE in draft.asker.permissions and not (
        draft.asker.can_access_funding
        or draft.find_name("merchant")
        or sentence.find_subjects("fundings")
    )
    is_before_funding |= is_underwriting and not sentence.has_word("total", "owe", "rtr")
    for tag in sentence.find_fields("balance") if is_before_funding else []:
        if tag.text in ("balance", "balances") and not is_about(draft, Entity.POSITION):
            tag.replace_term(FieldTerm("daily_balance"))
    for tag in sentence.find_fields("deposits"):
        if is_short and not sentence.has_type(SubjectTerm, ValueTerm, NumberTerm):
            if draft.find_name("merchant"):
                raise RefusalError("Bank statements are recorded by month, not by day or week.")
            tag.replace_term(SubjectTerm("collections"))
    for tag in sentence.find_fields("daily_balance"):
        if (tag.follows_word("we") or tag.lead[-1:] == ("our",)) and not (
            draft.find_name("merchant") or sentence.find_terms(DEALS)
        ):
            raise RefusalError("Your company’s own cash isn’t recorded, so I can’t answer that.")
    for tag in sentence.find_subjects("statements"):
        is_modifier = isinstance(sentence.get_next(tag).term, FieldTerm)
        if tag.text == "bank" and not is_modifier:
            if not (tag.follows_word("in") and sentence.has_cue(Cue.HOW_MUCH)):
                raise UnreadableError(tag.text)
            tag.replace_term(FieldTerm("daily_balance"))


def resolve_debts(draft: Draft) -> None:
    """ "Who owes us money" selects the deals with a balance, and "money" adds nothing."""
    sentence = draft.sentence
    is_figure = sentence.has_type(RankTerm, NumberTerm) or sentence.has_cue(Cue.HOW_MUCH)
    for tag in sentence.find_fields("balance"):
        if tag.text == "tied up" and sentence.has_type(ValueTerm):
            tag.replace_term(FieldTerm(AMOUNT))
        nouns = [item for item in sentence.find_subjects("fundings", "deals") if item.is_plural]
        is_adjective = any(
            item in nouns for item in (sentence.get_previous(tag), sentence.get_next(tag))
        )
        if (
            tag.text == "outstanding"
            and is_adjective
            and not (is_figure or has_aggregation(sentence) or sentence.find_fields(AMOUNT))
        ):
            tag.replace_term(FieldTerm("is_active") if sentence.find_subjects("fundings") else OPEN)
        is_lowest = sentence.get_previous(tag).term == RankTerm(RankBasis.SIZE, descending=False)
        if is_lowest and not (is_about(draft, Entity.POSITION) or draft.find_name("merchant")):
            sentence.insert_term(tag, FieldTerm("is_active"))
        is_verb = tag.tokens[0].stem in ("owe", "owing")
        has_debtor = sentence.has_cue(Cue.WHO) or bool(sentence.find_terms(DEALS))
        if is_verb and has_debtor and not is_figure and not draft.find_name("merchant"):
            for amount in sentence.find_fields(AMOUNT):
                sentence.remove_tag(amount)
            if not sentence.has_type(AggregationTerm) and not sentence.find_subjects("positions"):
                tag.replace_term(FieldTerm("is_active"))
