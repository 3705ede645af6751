"""Puts the rows or the name that a follow-up refers to into its sentence."""

from collections.abc import Sequence
from datetime import date

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, FieldType
from tranche.assistant.catalog.registry import PRIMARY_FIELDS, SUBJECTS, get_field
from tranche.assistant.language.patterns import Matcher
from tranche.assistant.language.sentence import AnyTag, Sentence, Tag
from tranche.assistant.language.terms import Cue, FieldTerm, KnownName, NameTerm, SubjectTerm, Term
from tranche.assistant.planning.draft import OUTCOME_FIELDS, STAFF_FIELDS, Draft
from tranche.assistant.planning.errors import AmbiguityError
from tranche.assistant.query import Aggregation, Filter, Query, QueryType
from tranche.assistant.senses.links import STATED_LINK, TOPIC, classify_link
from tranche.assistant.senses.links.definitions import PERSON, REFERENCE, Link

FOCUS_FIELDS = ("merchant", "broker", "syndicator", "funder", *STAFF_FIELDS)
MAX_FRAGMENT_PHRASE_COUNT = 3
NOTHING_TO_CONTINUE = "I have no earlier answer to continue from. Ask the whole question."


def find_focus(previous: Query) -> Filter | None:
    """Return the one merchant, broker or other name that the previous answer was about."""
    named = [
        item
        for name in FOCUS_FIELDS
        for item in (*previous.filters, previous.focus)
        if item and item.field == name and item.has_single_value
    ]
    return named[0] if named else None


def list_previous_facts(previous: Query) -> set[str]:
    """Describe the previous query in symbols, for rules to match."""
    focus = find_focus(previous)
    is_merchant = focus is not None and focus.field == "merchant"
    is_named = focus in previous.filters
    field_names = [item.field for item in previous.filters]
    figure = previous.measures[0].field if previous.measures else None
    facts = {
        "FOLLOW_UP": True,
        "AFTER_MERCHANT": is_merchant and (is_named or previous.group_by is not None),
        "AFTER_ONE_ROW": is_merchant and not is_named,
        "AFTER_NAME": is_named and not is_merchant,
        "AFTER_LEADER": focus is not None and not is_named and previous.group_by is not None,
        "AFTER_LIST": previous.type == QueryType.LIST,
        "AFTER_SUMMARY": previous.type == QueryType.DEAL_SUMMARY,
        "AFTER_PERIOD": previous.period is not None,
        "AFTER_MONTHS": previous.group_by == "month",
        "AFTER_WEEKS": previous.group_by == "week",
        "AFTER_DECISION": previous.subject in ("approvals", "declines"),
        "AFTER_RATE": figure is not None and PRIMARY_FIELDS[figure].type == FieldType.RATE,
        "AFTER_POSITIONS": previous.subject == "positions",
        "AFTER_OUTCOME": not OUTCOME_FIELDS.isdisjoint(field_names),
        "AFTER_SYNDICATIONS": previous.subject == "syndications",
        "AFTER_MEAN": figure is not None
        and previous.measures[0].aggregation == Aggregation.AVERAGE,
        "AFTER_STACKED": "is_stacked" in field_names,
        "AFTER_PAYMENTS": SUBJECTS[previous.subject].entity == Entity.PAYMENT,
        "AFTER_DEALS": previous.subject in ("deals", "submissions"),
        "AFTER_OFFERS": SUBJECTS[previous.subject].entity == Entity.OFFER,
        "AFTER_THREADS": previous.subject == "threads",
        "AFTER_FUNDING": SUBJECTS[previous.subject].entity
        in (Entity.FUNDING, Entity.SYNDICATION, Entity.POSITION),
        "AFTER_DAY_COUNT": any(PRIMARY_FIELDS[name].type == FieldType.DAYS for name in field_names),
        "AFTER_GROUPS": previous.group_by is not None,
        "AFTER_RANKING": previous.order is not None,
        "AFTER_WHAT_IF": previous.terms is not None,
        "AFTER_SCORECARD": len({item.subject for item in previous.measures}) > 2 and is_named,
        "AFTER_STATUS": "status" in (previous.group_by, *field_names),
        "AFTER_FREQUENCY": "frequency" in field_names,
        "AFTER_NARROWED": bool(
            previous.filters
            or previous.period
            or previous.limit
            or SUBJECTS[previous.subject].filters
        ),
    }
    return {fact for fact, holds in facts.items() if holds}


def build_link_matcher(sentence: Sentence, facts: frozenset[str], today: date) -> Matcher:
    phrase_count = sum(tag.term is not None for tag in sentence.tags)
    length_facts = {"LONG"} if phrase_count > MAX_FRAGMENT_PHRASE_COUNT else set()
    return Matcher(sentence.tags, facts | length_facts, today)


def reject_dangling_references(sentence: Sentence, matcher: Matcher) -> None:
    for tag in sentence.find_terms(Cue.SET_REFERENCE, Cue.FOCUS_REFERENCE):
        message = f"Who or what do you mean by “{sentence.quote_tag(tag)}”?"
        raise AmbiguityError(f"{message} Ask again with a name or a period.")
    is_fragment = not matcher.has_match(
        f"{TOPIC}, NAME ... NAME|PERIOD, SUBJECT&!ones|RATE, SORT DIMENSION|VALUE, RANK FIGURE"
        ", PER NAME|PIPELINE, leaderboard"
    )
    if is_fragment and matcher.has_match("START CONTINUATION|ONLY|AND|COMPARE|BY|PER|SORT"):
        raise AmbiguityError(NOTHING_TO_CONTINUE)


def reject_continuation(sentence: Sentence, today: date) -> None:
    """After a question with no answer, "which got funded" is not about all deals."""
    matcher = build_link_matcher(sentence, frozenset({"FOLLOW_UP", "AFTER_NARROWED"}), today)
    if classify_link(matcher) != Link.NONE and not matcher.has_match(
        "UNKNOWN|REFUSAL|FACTOR|@merchant"
    ):
        raise AmbiguityError(NOTHING_TO_CONTINUE)


def list_inherited_terms(draft: Draft, previous: Query, matcher: Matcher) -> list[Term]:
    """After "NSFs on Harbor", "by month" and "in October" are still about the NSFs."""
    subject = SUBJECTS[previous.subject]
    is_regrouped = matcher.has_match("BY|PER|TREND|DATE_UNIT|PERIOD")
    if not is_regrouped or previous.order or matcher.has_match("FIGURE|SUBJECT|AGGREGATION"):
        return [SubjectTerm(subject.name)]
    fields = [get_field(subject.entity, name) for name in previous.columns]
    figures = [FieldTerm(field.name) for field in fields if field.type in NUMERIC_TYPES]
    return [*figures[:1], SubjectTerm(subject.name)]


def narrow_to_leader(previous: Query, focus: Filter) -> Query:
    filters = (*(item for item in previous.filters if item.field != focus.field), focus)
    return Query(
        type=QueryType.LIST, subject=previous.subject, filters=filters, period=previous.period
    )


def insert_inherited_tags(sentence: Sentence, terms: Sequence[Term]) -> None:
    """Put `terms` in the place of the pronoun, or else before the question's first content."""
    references = sentence.find_terms(Cue.SET_REFERENCE, Cue.FOCUS_REFERENCE)
    anchor: AnyTag = references[0] if references else sentence.tags[0]
    index = sentence.tags.index(anchor)
    sentence.tags[index:index] = [Tag(term, anchor.tokens, is_inherited=True) for term in terms]
    sentence.tags[index].starts_clause, anchor.starts_clause = anchor.starts_clause, False
    sentence.tags = [tag for tag in sentence.tags if tag not in references]


def link_question(
    draft: Draft, previous: Query | None, names: Sequence[KnownName], facts: frozenset[str]
) -> None:
    sentence = draft.sentence
    matcher = build_link_matcher(sentence, facts, draft.asker.today)
    if previous is None:
        reject_dangling_references(sentence, matcher)
        return
    draft.link, focus = classify_link(matcher), find_focus(previous)
    if draft.link == Link.NONE:
        return
    is_about_leader = matcher.has_match(
        f"AFTER_LEADER&AFTER_RANKING ... {PERSON}|them|those&{REFERENCE}"
    )
    if focus and is_about_leader and draft.link == Link.ROWS and not matcher.has_match("which"):
        previous = narrow_to_leader(previous, focus)
    draft.previous, draft.is_link_stated = previous, matcher.has_match(STATED_LINK)
    terms = list_inherited_terms(draft, previous, matcher)
    is_merchant = focus is not None and focus.field == "merchant"
    if draft.link == Link.NAME and not is_merchant:
        terms = []
    is_same_merchant = is_merchant and focus in previous.filters and not matcher.has_match("NAME")
    if focus and (draft.link == Link.NAME or is_same_merchant):
        kind = "assignee" if focus.field in STAFF_FIELDS else focus.field
        has_funding = KnownName(kind, focus.values[0], has_funding=True) in names
        terms.append(NameTerm((KnownName(kind, focus.values[0], has_funding),)))
    insert_inherited_tags(sentence, terms)
