"""Recognizes the fixed reports: deal summary, offer what-if, scorecard, pipeline and portfolio."""

from decimal import Decimal

from tranche.assistant.catalog.subjects import SCORECARD_MEASURES
from tranche.assistant.language.patterns import Matcher
from tranche.assistant.language.sentence import Sentence, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    RankBasis,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.planning.comparisons import format_number
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import AmbiguityError, UnreadableError
from tranche.assistant.planning.follow_ups import find_focus
from tranche.assistant.query import (
    Aggregation,
    Filter,
    Measure,
    Order,
    Query,
    QueryType,
    WhatIfTerms,
)
from tranche.assistant.senses.links.definitions import Link

# A question is a what-if when it has an offer's terms, and no word that searches the book.
WHAT_IF_SIGNS = (
    "MONEY ... FACTOR, FACTOR ... MONEY, AFTER_WHAT_IF ... NUMBER|daily|weekly"
    ", AFTER_WHAT_IF AND|CONTINUATION|WHAT_IF|for|on|NOW @merchant END"
    ", WHAT_IF|can|could|would ... @merchant|FOCUS_REFERENCE ... MONEY, @merchant WHAT_IF ... MONEY"
    ", the daily|weekly|payment|PAYBACK .. on MONEY"
)
SEARCH_SIGNS = (
    "DEALS|OFFERS|FUNDINGS&PLURAL, WHO|RANK|NOT|PERIOD|COUNT&!how_many, COMPARATOR&!over|to"
    ", over MONEY|FACTOR, VALUE&!SENT|new, SUBJECT&!DEALS|OFFERS|PAYMENTS|FUNDINGS|COLLECTIONS"
    "|POSITIONS|APPROVALS, BANK_FIGURE&!DEPOSITS, DIMENSION&!FREQUENCY|BROKER, FLAG|RATE"
)
TERM_PROMPTS = {
    "amount": ("amount", " on 50k"),
    "factor_rate": ("factor rate", " at 1.40"),
    "term_days": ("term", " for 120 days"),
}
MAX_INFERRED_FACTOR = 5
SUMMARY_TERMS = (
    *(Cue.SUMMARY, Cue.EVERYONE, Cue.HOW, Cue.LIST, Cue.ALL, Cue.NOW),
    *(Cue.CONTINUATION, Cue.AND, Cue.ONLY, SubjectTerm("deals")),
)
PIPELINE_MEASURES = (
    Measure(subject="deals"),
    Measure(subject="deals", aggregation=Aggregation.SUM, field="amount_requested"),
)
PORTFOLIO_MEASURES = (
    *(
        Measure(subject="fundings", aggregation=Aggregation.SUM, field=name)
        for name in ("funded_amount", "collected", "balance", "arrears")
    ),
    Measure(subject="fundings"),
)


def is_what_if(matcher: Matcher) -> bool:
    has_every_term = matcher.has_every_match("MONEY, FACTOR, DURATION")
    if has_every_term and not matcher.has_match(
        "COMPARATOR MONEY|FACTOR, POSTFIX, DEALS|OFFERS&PLURAL"
    ):
        return True
    return matcher.has_match(WHAT_IF_SIGNS) and not matcher.has_match(SEARCH_SIGNS)


def classify_term(sentence: Sentence, tag: Tag[NumberTerm]) -> tuple[str, Decimal]:
    number = tag.term
    if number.unit is None and sentence.text[tag.end :].lower().startswith(" weekly pay"):
        number = NumberTerm(number.value, NumberUnit.DURATION, "week")
    if number.unit == NumberUnit.MONEY:
        return "amount", number.value
    if number.unit is None and number.value < MAX_INFERRED_FACTOR:
        return "factor_rate", number.value
    if number.unit in (None, NumberUnit.DURATION) and number.value < 10_000:
        return "term_days", round(Decimal(format_number(number, "term_days")), 0)
    raise UnreadableError(tag.text)


def reject_bare_number(sentence: Sentence) -> None:
    """After a what-if, "bump it to 70" can be thousands of dollars or days."""
    numbers = sentence.find_all(NumberTerm)
    if len(numbers) != 1 or sentence.has_type(FieldTerm) or sentence.has_word("weekly", "payments"):
        return
    number = numbers[0].term
    if number.unit is None and MAX_INFERRED_FACTOR <= number.value < 1000:
        choices = [f"What about {number.value}k?", f"What about {number.value} days?"]
        raise AmbiguityError(f"Is {number.value} the amount or the term?", choices)


def plan_what_if(draft: Draft, previous: Query | None) -> Query:
    sentence = draft.sentence
    stated = [classify_term(sentence, tag) for tag in sentence.find_all(NumberTerm)]
    merchants = draft.list_names("merchant")
    if len(dict(stated)) < len(stated) or len(sentence.find_all(NameTerm)) > min(len(merchants), 1):
        raise UnreadableError("several offers at once")
    terms = previous.terms.model_dump(exclude_none=True) if previous and previous.terms else {}
    if terms:
        draft.link = Link.VARIATION if len(stated) < len(TERM_PROMPTS) else Link.NONE
        reject_bare_number(sentence)
    terms |= dict(stated)
    for unit, frequency in (("day", "daily"), ("week", "weekly")):
        terms |= {"frequency": frequency} if sentence.find_terms(FieldTerm(unit)) else {}
    missing = [prompt for name, prompt in TERM_PROMPTS.items() if name not in terms]
    needs_term = bool(merchants) or "frequency" in terms or sentence.has_word("payment", "load")
    if missing and (needs_term or missing != [TERM_PROMPTS["term_days"]]):
        labels, examples = zip(*missing, strict=True)
        example = sentence.text.rstrip("?. ") + "".join(examples)
        raise AmbiguityError(f"I also need the {' and the '.join(labels)}. For example:", [example])
    focus = previous and find_focus(previous)
    filters = [Filter(field="merchant", values=(name,)) for name in merchants]
    filters = filters or ([focus] if focus and focus.field == "merchant" else [])
    return Query(type=QueryType.OFFER_WHAT_IF, filters=tuple(filters), terms=WhatIfTerms(**terms))


def is_deal_summary(draft: Draft) -> bool:
    """A merchant's name with no particular figure asks for all of them."""
    sentence, previous = draft.sentence, draft.inherited
    is_varied = previous is not None and previous.type != QueryType.DEAL_SUMMARY
    if not draft.is_about_one_merchant or (is_varied and not sentence.has_term(Cue.SUMMARY)):
        return False
    return len(sentence.find_all(NameTerm)) == 1 and all(
        tag.is_inherited or isinstance(tag.term, NameTerm) or tag.term in SUMMARY_TERMS
        for tag in sentence.tags
    )


def read_overview(draft: Draft) -> None:
    """Supply the usual figures for "pipeline", "how is Summit doing" and "best brokers"."""
    sentence = draft.sentence
    is_pipeline = sentence.consume_terms(Cue.PIPELINE)
    if draft.measures or draft.columns or sentence.has_type(FieldTerm, AggregationTerm):
        return
    if sentence.has_term(Cue.HOW_MUCH) or draft.share_filters or draft.has_group_shares:
        return
    nouns = [tag.term.name for tag in sentence.find_all(SubjectTerm)]
    ranks = [tag.term for tag in sentence.find_all(RankTerm)]
    is_overview = sentence.has_term(Cue.SUMMARY, Cue.HOW, Cue.COMPARE) and not ranks
    is_ranking = sentence.has_term(Cue.SORT) or any(
        item.basis == RankBasis.QUALITY for item in ranks
    )
    is_general = all(item.field in ("broker", "assignee") for item in draft.filters)
    if is_pipeline and draft.group_by:
        draft.measures = list(PIPELINE_MEASURES)
    elif is_overview and nouns == ["fundings"] and draft.asker.can_access_funding:
        draft.measures = list(PORTFOLIO_MEASURES) if not (draft.period or draft.inherited) else []
    elif nouns or not is_general or draft.inherited or draft.subject.name != "deals":
        return
    elif is_ranking and draft.group_by:
        draft.measures = [SCORECARD_MEASURES[-1], *SCORECARD_MEASURES[:3]]
        draft.order = Order()
    elif is_overview:
        draft.measures = list(SCORECARD_MEASURES)
