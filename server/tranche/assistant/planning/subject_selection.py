"""Chooses the rows that a question is about, and turns its other subjects into filters."""

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, Field, FieldType, Subject
from tranche.assistant.catalog.registry import (
    FIELDS,
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_primary_subject,
)
from tranche.assistant.dates import DateUnit
from tranche.assistant.language.sentence import AnyTag, Sentence, Tag
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.conditions import Condition
from tranche.assistant.planning.draft import Draft, Link, get_tag_field, get_tag_subject
from tranche.assistant.planning.errors import RefusalError
from tranche.assistant.planning.status_words import get_status
from tranche.assistant.query import Aggregation, Period, QueryType

DEALS = SUBJECTS["deals"]
CONNECTORS = (Cue.AND, Cue.OR, Cue.COMPARE)
POSSESSION_WORDS = ("with", "have", "has", "had", "got", "having", "get")
STATEMENT_FIELDS = frozenset(name for entity, name in FIELDS if entity == Entity.STATEMENT)
EVENT_FLAGS = ("was_approved", "was_declined", "was_funded")
TERM_FIELDS = ("factor_rate", "term_days", "payment", "payback", "frequency")


def is_deal_event(subject: Subject) -> bool:
    """Whether a deal has at most one row of `subject`."""
    return subject.entity in (Entity.DEAL, Entity.FUNDING)


def find_negation(sentence: Sentence, tag: AnyTag) -> AnyTag | None:
    previous = sentence.get_previous(tag)
    if previous.term in (Cue.NOW, SubjectTerm("deals")) or previous.text in ("assigned to", "by"):
        previous = sentence.get_previous(previous) if previous.term != tag.term else previous
    elif (
        isinstance(tag.term, NameTerm)
        and (field := get_tag_field(previous))
        and field.type != FieldType.FLAG
    ):
        previous = sentence.get_previous(previous)
    return previous if previous.term == Cue.NOT and not previous.is_used else None


def find_period_owner(sentence: Sentence, period: AnyTag) -> AnyTag | None:
    """Return the subject that a period dates: the nearest before it, or else after it."""
    following = sentence.get_next(period)
    is_possessive = isinstance(following.term, SubjectTerm) and not following.lead
    if is_possessive and not following.starts_clause and period.follows_word("of", "from", "on"):
        return following
    index = sentence.tags.index(period)
    tags = [*reversed(sentence.tags[:index]), *sentence.tags[index:]]
    subjects = [(tag, subject) for tag in tags if (subject := get_tag_subject(tag))]
    dated = [tag for tag, subject in subjects if subject.time_field and subject != DEALS]
    # A syndication has no date of its own.
    dated = [tag for tag in dated if tag.term.name != "syndications"] or dated
    specific = [tag for tag in dated if tag.term.name != "payments"]
    if dated and dated[0].term.name == "payments" and dated[0].text != "due":
        dated = [
            tag for tag in specific if SUBJECTS[tag.term.name].entity == Entity.PAYMENT
        ] or dated
    return dated[0] if dated else None


def list_candidates(draft: Draft) -> list[Tag[SubjectTerm]]:
    """Return the subject tags that are neither negated nor a general word for another."""
    sentence = draft.sentence
    tags = [tag for tag in sentence.find_all(SubjectTerm) if tag.term.name != "deals"]
    if sentence.find_subjects("returns", "collections"):
        tags = [tag for tag in tags if tag.term.name != "payments"]
    has_group = bool(sentence.find_fields("broker", "assignee"))
    return [
        tag for tag in tags if not find_negation(sentence, tag) or (has_group and len(tags) == 1)
    ]


def is_possession(draft: Draft, tag: Tag[SubjectTerm]) -> bool:
    """Whether `tag` only qualifies deals, as in "deals with an accepted offer"."""
    sentence = draft.sentence
    earlier = sentence.tags[: sentence.tags.index(tag)]
    heads = [
        item for item in earlier if (subject := get_tag_subject(item)) and is_deal_event(subject)
    ]
    heads += [item for item in earlier if get_status(item)]
    if draft.link == Link.SUBSET and draft.previous:
        heads += [item for item in earlier if item.term == Cue.SET_REFERENCE and item.lead]
        heads += earlier[:1] if tag.follows_word("have", "has") and tag.lead[0] != "do" else []
    if not heads or not SUBJECTS[tag.term.name].flag or draft.find_name("merchant"):
        return False
    between = earlier[earlier.index(heads[0]) + 1 :]
    is_ranked = sentence.get_next(tag).text in ("most", "fewest", "least")
    if is_ranked or any(isinstance(item.term, RankTerm | AggregationTerm) for item in between):
        return False
    if any(find_period_owner(sentence, item) is tag for item in sentence.find_all(PeriodTerm)):
        return False
    is_negated = any(item.term == Cue.NOT for item in between)
    if (
        tag.term.name == "returns"
        and isinstance(sentence.get_previous(heads[0]).term, FieldTerm)
        and heads[0].follows_word("of")
    ):
        # "The size of the deals that bounced"
        return True
    if (
        tag.term.name == "returns"
        and tag.is_participle
        and any(item.is_participle for item in heads)
    ):
        # "Funded this month and already bounced"
        return not sentence.has_cue(Cue.COMPARE)
    return is_negated or any(item.follows_word(*POSSESSION_WORDS) for item in (*between, tag))


def select_named_subject(draft: Draft) -> Subject | None:
    sentence = draft.sentence
    tags = list_candidates(draft)
    children = [tag for tag in tags if not is_deal_event(SUBJECTS[tag.term.name])]
    if rows := [tag for tag in children if not is_possession(draft, tag)]:
        return SUBJECTS[rows[0].term.name]
    events = [tag for tag in tags if tag not in children]
    if draft.link == Link.SUBSET and draft.previous:
        # In "how many of those funded", the event narrows the previous rows.
        is_funded_amount = sentence.has_cue(Cue.HOW_MUCH) or sentence.find_fields("amount")
        return SUBJECTS[events[0].term.name] if events and is_funded_amount else None
    previous = draft.get_inherited_query()
    has_flag = previous and any(item.field in EVENT_FLAGS for item in previous.filters)
    if not events or (
        has_flag and len(sentence.find_all(SubjectTerm)) == 1 and events[0].is_participle
    ):
        # After "how many of those were approved", "and declined" replaces that condition.
        return None
    if len(events) > 1 and is_coordinated(sentence, events[1]):
        return SUBJECTS[events[0].term.name]
    owners = [find_period_owner(sentence, tag) for tag in sentence.find_all(PeriodTerm)]
    if owners and (owner := owners[0]) and (owner in events or get_tag_subject(owner) == DEALS):
        return SUBJECTS[owner.term.name]
    if sentence.has_cue(Cue.SHARE) or (sentence.has_word("of") and sentence.has_word("many")):
        return SUBJECTS[events[0].term.name]
    priorities = {"maturities": 0, "payoffs": 0, "fundings": 1, "submissions": 3}
    return SUBJECTS[
        min((tag.term.name for tag in events), key=lambda name: priorities.get(name, 2))
    ]


def is_coordinated(sentence: Sentence, tag: AnyTag) -> bool:
    """Whether `tag` starts another figure, as "declines" does in "approvals and declines"."""
    while not tag.starts_clause:
        tag = sentence.get_previous(tag)
        if tag.term in CONNECTORS:
            return True
        is_transparent = isinstance(tag.term, AggregationTerm) or tag.term == Cue.HOW_MUCH
        if not is_transparent and tag.term not in (SubjectTerm("deals"), Cue.SET_REFERENCE):
            return False
    return tag is not sentence.tags[0]


def get_field_subject(draft: Draft, field: Field) -> Subject:
    merchant = draft.find_name("merchant")
    if field.name in TERM_FIELDS and merchant:
        is_funded = merchant.has_funding and draft.asker.can_access_funding
        return SUBJECTS["fundings" if is_funded else "offers"]
    if field.name == "frequency" and draft.asker.can_access_funding:
        return SUBJECTS["fundings"]
    return get_primary_subject(field)


def list_filter_fields(draft: Draft, conditions: list[Condition]) -> list[Field]:
    sentence = draft.sentence
    names = [condition.field_name for condition in conditions]
    names += [tag.term.alternatives[0].field for tag in sentence.find_all(ValueTerm)]
    names += [tag.term.candidates[0].field for tag in sentence.find_all(NameTerm)]
    return [PRIMARY_FIELDS[name] for name in names if name in PRIMARY_FIELDS]


def describes_deals(sentence: Sentence, field: Field) -> bool:
    """ "In review with Everest" and "how many have Everest" are about deals, with no noun."""
    if field.entity not in (Entity.POSITION, Entity.OFFER):
        return False
    has_status = any(get_status(tag) for tag in sentence.tags)
    return has_status or any(
        tag.follows_word("have", "has")
        for tag in sentence.find_all(NameTerm)
        if tag.term.candidates[0].field == "funder"
    )


def needs_statements(draft: Draft, subject: Subject) -> bool:
    """Whether a bank figure is asked for by month, rather than summarized for each deal."""
    sentence = draft.sentence
    tags = [tag for tag in sentence.tags if isinstance(tag.term, FieldTerm)]
    is_bare_month = bool(sentence.find_fields("month")) and len(sentence.find_all(FieldTerm)) == 1
    previous = draft.get_inherited_query()
    is_one_deal = draft.find_name("merchant") or (
        previous and previous.type == QueryType.DEAL_SUMMARY
    )
    if subject == DEALS and is_bare_month and is_one_deal:
        sentence.insert_term(tags[0], FieldTerm("deposits"))
        return True
    if subject != DEALS or not any(tag.term.name in STATEMENT_FIELDS for tag in tags):
        return False
    is_total = sentence.find_terms(AggregationTerm(Aggregation.SUM))
    is_extreme = draft.find_name("merchant") and (
        sentence.has_type(RankTerm) or sentence.has_word("chart", "graph", "plot")
    )
    if (
        is_extreme
        or (is_total and sentence.find_fields("deposits"))
        or sentence.find_fields("month")
    ):
        return True
    periods = [tag.term for tag in sentence.find_all(PeriodTerm)]
    # A statement covers a month, so a week or a day dates the deal.
    periods = [
        term
        for term in periods
        if term.unit not in (DateUnit.DAY, DateUnit.WEEK) or term.is_rolling
    ]
    is_calendar = any(not (term.is_rolling and term.unit == DateUnit.MONTH) for term in periods)
    return sentence.has_cue(Cue.TREND) or (is_calendar and not sentence.find_subjects("deals"))


def select_subject(draft: Draft, conditions: list[Condition]) -> None:
    sentence = draft.sentence
    previous = draft.get_inherited_query()
    named = select_named_subject(draft)
    has_deals_noun = any(
        sentence.get_previous(tag).term not in (Cue.BY, Cue.PER) or tag.is_plural
        for tag in sentence.find_subjects("deals")
    )
    subject = named or (SUBJECTS[previous.subject] if previous else DEALS)
    fields = [field for tag in sentence.find_all(FieldTerm) if (field := get_tag_field(tag))]
    fields += [
        field for field in list_filter_fields(draft, conditions) if field.type == FieldType.RATE
    ]
    filter_fields = list_filter_fields(draft, conditions)
    is_statement_word = subject.name == "statements" and not draft.find_name("merchant")
    if (
        is_statement_word
        and has_deals_noun
        and any(f.name in STATEMENT_FIELDS for f in filter_fields)
    ):
        sentence.consume_terms(SubjectTerm("statements"))
        subject = DEALS
    is_syndicated = any(field.entity == Entity.SYNDICATION for field in (*fields, *filter_fields))
    for tag in sentence.find_all(NameTerm):
        if (
            tag.term.candidates[0].field == "syndicator"
            and has_deals_noun
            and find_negation(sentence, tag)
        ):
            is_syndicated, subject = False, SUBJECTS["fundings"]
    is_dated = any(tag.term.period != Period() for tag in sentence.find_all(PeriodTerm))
    if is_syndicated and subject.name == "collections" and is_dated and not has_deals_noun:
        raise RefusalError("I have what a syndicator has collected to date, but not by period.")
    if is_syndicated and (
        is_deal_event(subject) or (subject.name == "collections" and not is_dated)
    ):
        for tag in sentence.find_subjects("collections"):
            tag.replace_term(FieldTerm("collected"))
        subject = SUBJECTS["syndications"]
    for field in fields:
        name = draft.resolve_field_name(field.name, subject)
        own_field = find_field(subject.entity, name)
        is_figure = field.type in NUMERIC_TYPES or field.type == FieldType.RATE
        if field.type == FieldType.RATE and not is_first_figure(sentence, field):
            continue
        is_repeated = (
            own_field and own_field.entity != subject.entity and not is_deal_event(subject)
        )
        if own_field and is_repeated and is_figure and not sentence.has_type(RankTerm):
            subject = get_primary_subject(own_field)
            break
        has_own_subject = field.subject and (is_figure or subject == DEALS)
        if own_field is None or (has_own_subject and own_field.entity == field.entity):
            subject = get_field_subject(draft, field)
            break
    else:
        for field in filter_fields:
            is_foreign = find_field(subject.entity, field.name) is None
            is_open = subject == DEALS and not has_deals_noun and draft.link != Link.SUBSET
            is_open &= not describes_deals(sentence, field)
            is_one_to_one = field.entity == Entity.FUNDING and subject == DEALS
            if is_foreign and (is_open or is_one_to_one or field.entity == Entity.STATUS_CHANGE):
                subject = get_field_subject(draft, field)
            elif field.name == "return_code" and subject.name in ("payments", "deals"):
                subject = SUBJECTS["returns"]
    is_about_repayment = sentence.find_subjects("returns", "collections", "syndications", "payoffs")
    if subject == DEALS and is_about_repayment:
        # Only a funded deal can be said to have never bounced.
        subject = SUBJECTS["fundings"]
    draft.subject = SUBJECTS["statements"] if needs_statements(draft, subject) else subject
    nouns = sentence.find_all(SubjectTerm)
    draft.counts_deals = not is_deal_event(draft.subject) and bool(nouns) and has_deals_noun
    draft.counts_deals &= bool(nouns) and nouns[0].term.name == "deals"


def is_first_figure(sentence: Sentence, field: Field) -> bool:
    """In "subs and approval rate", the rate is a second figure and does not set the subject."""
    tag = sentence.find_fields(field.name)[:1]
    if not tag:
        return True
    earlier = sentence.tags[: sentence.tags.index(tag[0])]
    has_subject = any(isinstance(item.term, SubjectTerm) for item in earlier)
    return not (has_subject and is_coordinated(sentence, tag[0]))
