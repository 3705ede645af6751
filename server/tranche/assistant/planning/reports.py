"""Recognizes the fixed reports: deal summary, scorecard, pipeline and offer what-if."""

from decimal import Decimal

from tranche.assistant.catalog.deal_fields import OPEN_STATUSES
from tranche.assistant.catalog.subjects import SCORECARD_MEASURES
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.sentence import Sentence, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    NumberUnit,
    PeriodTerm,
    RankBasis,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.language.values import SENT
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import AmbiguityError, UnreadableError
from tranche.assistant.planning.follow_ups import find_focus
from tranche.assistant.planning.thresholds import convert_number
from tranche.assistant.query import (
    Aggregation,
    Filter,
    Measure,
    Order,
    Query,
    QueryType,
    WhatIfTerms,
)

WHAT_IF_FIELDS = frozenset(
    list_words(
        "factor_rate term_days payment payback payment_load amount amount_requested"
        " expected_margin day week frequency balance"
    )
)
WHAT_IF_SUBJECTS = frozenset(list_words("deals offers payments fundings collections positions"))
TERM_PROMPTS = {"amount": "amount", "factor_rate": "factor rate", "term_days": "term"}
PORTFOLIO_FIELDS = ("funded_amount", "collected", "balance", "arrears")
MAX_INFERRED_FACTOR = 5
YES_OR_NO_OPENINGS = ("is", "was", "has", "did", "have", "if", "whether")


def classify_term(sentence: Sentence, tag: Tag[NumberTerm]) -> tuple[str, Decimal]:
    number = tag.term
    if number.unit is None and sentence.text[tag.end :].lower().startswith(" weekly pay"):
        number = NumberTerm(number.value, NumberUnit.DURATION, "week")
    if number.unit == NumberUnit.MONEY:
        return "amount", number.value
    if number.unit is None and number.value < MAX_INFERRED_FACTOR:
        return "factor_rate", number.value
    if number.unit in (None, NumberUnit.DURATION) and number.value < 10_000:
        return "term_days", Decimal(convert_number(number, "term_days"))
    raise UnreadableError(tag.text)


def is_what_if(draft: Draft) -> bool:
    sentence, previous = draft.sentence, draft.previous
    numbers = [tag.term for tag in sentence.find_all(NumberTerm)]
    for tag in sentence.tags:
        is_requester = (
            tag.term == FieldTerm("broker") and not tag.is_plural and tag is sentence.tags[0]
        )
        if (
            isinstance(tag.term, FieldTerm)
            and tag.term.name not in WHAT_IF_FIELDS
            and not is_requester
        ):
            return False
        if isinstance(tag.term, SubjectTerm) and tag.term.name not in WHAT_IF_SUBJECTS:
            return False
        if isinstance(tag.term, PeriodTerm | RankTerm) or tag.term == Cue.NOT:
            return False
        if isinstance(tag.term, ValueTerm) and tag.term != SENT and tag.text != "new":
            return False
        if isinstance(tag.term, ComparatorTerm) and tag.text != "over":
            return False
    is_search = any(tag.is_plural for tag in sentence.find_subjects("deals", "offers"))
    if is_search or sentence.has_word("who", "whos", "anyone"):
        return False
    if previous and previous.terms:
        is_new_topic = sentence.has_type(SubjectTerm, ValueTerm)
        is_varied = sentence.has_word("daily", "weekly") or sentence.has_cue(Cue.CONTINUATION)
        is_varied |= sentence.has_type(NameTerm) and sentence.tokens[0].word in (
            "and",
            "for",
            "on",
            "now",
        )
        if numbers or (is_varied and not is_new_topic):
            return True
    has_amount = any(number.unit == NumberUnit.MONEY for number in numbers)
    has_factor = any(number.unit is None and 1 <= number.value < 3 for number in numbers)
    is_hypothetical = sentence.has_cue(Cue.WHAT_IF) or sentence.has_word("can", "could", "would")
    return has_amount and (has_factor or (is_hypothetical and bool(draft.find_name("merchant"))))


def plan_what_if(draft: Draft) -> Query:
    sentence, previous = draft.sentence, draft.previous
    stated = [classify_term(sentence, tag) for tag in sentence.find_all(NumberTerm)]
    if len(dict(stated)) < len(stated) or len(sentence.find_all(NameTerm)) > 1:
        raise UnreadableError("several offers at once")
    terms = previous.terms.model_dump() if previous and previous.terms else {}
    terms |= dict(stated)
    for unit, frequency in (("day", "daily"), ("week", "weekly")):
        is_stated = sentence.has_word(frequency) or sentence.find_fields(unit)
        terms |= {"frequency": frequency} if is_stated else {}
    if missing := [label for name, label in TERM_PROMPTS.items() if name not in terms]:
        examples = {"factor rate": " at 1.40", "term": " for 120 days", "amount": " on 50k"}
        example = sentence.text.rstrip("?. ") + "".join(examples[label] for label in missing)
        raise AmbiguityError(
            f"I also need the {' and the '.join(missing)}. For example:", [example]
        )
    if terms["term_days"] != int(terms["term_days"]):
        terms["term_days"] = round(terms["term_days"])
    merchant = draft.find_name("merchant")
    if not merchant and sentence.has_type(NameTerm):
        raise UnreadableError(sentence.quote_tag(sentence.find_all(NameTerm)[0]))
    focus = previous and find_focus(previous)
    filters = [Filter(field="merchant", values=(merchant.name,))] if merchant else []
    filters = filters or ([focus] if focus and focus.field == "merchant" else [])
    return Query(type=QueryType.OFFER_WHAT_IF, filters=tuple(filters), terms=WhatIfTerms(**terms))


def asks_for_payoff_date(sentence: Sentence) -> bool:
    is_future = sentence.has_word("will", "does", "is", "done", "projected", "expected")
    is_date = (sentence.has_cue(Cue.WHEN) or sentence.has_word("long")) and sentence.has_word(
        "off", "payoff", "done", "finished", "finish", "end"
    )
    return is_date and (is_future or sentence.has_word("payoff"))


def asks_whether_in_status(sentence: Sentence) -> bool:
    """ "Is it approved?" is best answered by the status that the deal does have."""
    terms = [tag.term for tag in sentence.tags if not isinstance(tag.term, NameTerm)]
    terms = [term for term in terms if term not in (Cue.NOW, Cue.OR)]
    is_yes_or_no = any(tag.follows_word(*YES_OR_NO_OPENINGS) for tag in sentence.tags[:1])
    if len(terms) != 1 or not is_yes_or_no or sentence.has_word("what", "whats", "how"):
        return False
    if isinstance(terms[0], ValueTerm):
        return terms[0].alternatives[0].field in ("status", "offer_status")
    return terms[0] in map(SubjectTerm, ("approvals", "declines", "fundings"))


def is_deal_summary(draft: Draft) -> bool:
    """A merchant's name with no particular figure asks for all of them."""
    sentence = draft.sentence
    names = [tag.term.candidates[0].field for tag in sentence.find_all(NameTerm)]
    if sorted(names) not in (["merchant"], ["broker", "merchant"]):
        return False
    previous = draft.get_inherited_query()
    if previous and previous.type != QueryType.DEAL_SUMMARY and not sentence.has_cue(Cue.SUMMARY):
        return False
    is_about_paying = sentence.has_word("paying") and len(sentence.find_all(SubjectTerm)) <= 2
    if (
        is_about_paying
        and sentence.has_cue(Cue.SUMMARY, Cue.HOW)
        and draft.asker.can_access_funding
    ):
        return not sentence.has_type(FieldTerm, PeriodTerm)
    if asks_for_payoff_date(sentence) or asks_whether_in_status(sentence):
        return True
    cues = (
        Cue.SUMMARY,
        Cue.EVERYONE,
        Cue.HOW,
        Cue.LIST,
        Cue.ALL,
        Cue.NOW,
        Cue.CONTINUATION,
        Cue.AND,
        Cue.ONLY,
    )
    general_terms = [SubjectTerm("deals"), FieldTerm("has_risk_flag"), *cues]
    general_terms += [Cue.PER] if sentence.has_word("break", "breakdown") else []
    general_terms += [Cue.WHY] if sentence.find_fields("has_risk_flag") else []
    return all(
        tag.is_used
        or isinstance(tag.term, NameTerm)
        or tag.text == "open"
        or (tag.term in general_terms and not (tag.term == general_terms[0] and tag.is_plural))
        for tag in sentence.tags
    )


def read_pipeline(draft: Draft) -> None:
    """The pipeline is every status side by side, and as a set of deals it is the open ones."""
    sentence = draft.sentence
    tags = sentence.find_terms(Cue.PIPELINE)
    if not sentence.consume_terms(Cue.PIPELINE):
        return
    is_shaped = sentence.has_type(AggregationTerm, RankTerm)
    is_set = is_shaped or sentence.has_type(FieldTerm) or sentence.has_cue(Cue.HOW_MUCH)
    is_set |= any(item.field not in ("broker", "assignee") for _, item in draft.filters)
    is_set |= bool(sentence.find_subjects("deals")) and tags[0].follows_word("in")
    if draft.group_by == "status" or not (is_set or draft.group_by or draft.has_filter("status")):
        draft.group_by = "status"
    elif not draft.has_filter("status"):
        draft.add_filter(Filter(field="status", values=tuple(OPEN_STATUSES)))
    if draft.group_by and not (is_shaped or sentence.has_type(FieldTerm)):
        sentence.consume_terms(SubjectTerm("deals"))
        draft.measures = [
            Measure(subject="deals"),
            Measure(subject="deals", aggregation=Aggregation.SUM, field="amount_requested"),
        ]


def read_portfolio(draft: Draft) -> None:
    """ "How is the portfolio doing" names no figure, so it gets the usual ones."""
    sentence = draft.sentence
    nouns = sentence.find_all(SubjectTerm)
    is_specific = sentence.has_type(FieldTerm, AggregationTerm, RankTerm) or sentence.has_cue(
        Cue.HOW_MUCH
    )
    is_portfolio = [tag.text for tag in nouns if tag.term.name != "deals"] in (
        ["portfolio"],
        ["funded book"],
        ["funded"],
        ["advances"],
    )
    is_portfolio &= draft.asker.can_access_funding and not (draft.period or draft.columns)
    if is_portfolio and sentence.has_cue(Cue.SUMMARY, Cue.HOW) and not is_specific:
        sentence.consume_terms(*(tag.term for tag in nouns))
        draft.measures = [
            *(
                Measure(subject="fundings", aggregation=Aggregation.SUM, field=name)
                for name in PORTFOLIO_FIELDS
            ),
            Measure(subject="fundings"),
        ]


def asks_for_deals(draft: Draft) -> bool:
    """ "Anything from Summit today" asks for a list, where "Summit today" asks for an overview."""
    sentence = draft.sentence
    is_source = any(tag.follows_word("from") or tag.is_negated for tag in sentence.tags)
    return is_source or sentence.has_word(
        "anything", "everything", "something", "stuff", "have", "got"
    )


def read_scorecard(draft: Draft) -> None:
    """ "How is Summit doing" and "best brokers" name no figure, so they get the usual ones."""
    sentence = draft.sentence
    is_specific = any(
        isinstance(tag.term, FieldTerm | AggregationTerm) or tag.term == Cue.HOW_MUCH
        for tag in sentence.tags
        if not tag.is_used
    )
    # "How are Summit's deals doing" is about Summit.
    is_about_broker = draft.has_filter("broker") and sentence.has_word("how", "hows")
    nouns = [
        tag
        for tag in sentence.find_all(SubjectTerm)
        if not (is_about_broker and tag.term.name == "deals")
    ]
    is_specific |= bool(nouns or draft.measures or draft.columns)
    is_specific |= any(item.field not in ("broker", "assignee") for _, item in draft.filters)
    if is_specific or draft.subject.name != "deals" or draft.get_inherited_query():
        return
    ranks = [tag.term for tag in sentence.find_all(RankTerm)]
    is_ranked = sentence.has_cue(Cue.SORT) or any(item.basis == RankBasis.QUALITY for item in ranks)
    is_overview = sentence.has_cue(Cue.SUMMARY, Cue.HOW) or (
        draft.has_filter("broker") and not ranks and not asks_for_deals(draft)
    )
    is_overview |= sentence.has_word("how", "hows", "numbers") and bool(draft.period) and not ranks
    if sentence.has_cue(Cue.ME) and not sentence.has_cue(Cue.SUMMARY):
        return
    if is_ranked and draft.group_by and not sentence.has_word("slowest"):
        draft.measures = [SCORECARD_MEASURES[-1], *SCORECARD_MEASURES[:3]]
        draft.order = Order()
    elif is_overview and not (
        sentence.has_cue(Cue.LIST) and not sentence.has_cue(Cue.SUMMARY) and draft.period
    ):
        sentence.consume_terms(SubjectTerm("deals"))
        draft.measures = list(SCORECARD_MEASURES)
