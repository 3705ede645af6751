"""Chooses the rows behind each figure that a question asks for."""

from collections.abc import Iterator

from tranche.assistant.catalog.definitions import NUMERIC_TYPES, Entity, FieldType, Subject
from tranche.assistant.catalog.registry import (
    FIELDS,
    PRIMARY_FIELDS,
    SUBJECTS,
    find_field,
    get_primary_subject,
)
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    Cue,
    FieldTerm,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT
from tranche.assistant.planning.conditions import (
    get_condition_field,
    is_condition,
    is_specific_noun,
)
from tranche.assistant.planning.draft import (
    DEALS,
    Draft,
    Request,
    get_tag_subject,
)
from tranche.assistant.planning.errors import UnreadableError
from tranche.assistant.planning.requests import (
    is_figure,
    list_fields,
    reject_split_conditions,
    split_requests,
)
from tranche.assistant.senses.links.definitions import Link

TERM_FIELDS = ("balance", "payment", "frequency", "payback")
FUNDINGS = SUBJECTS["fundings"]
# Of several events of one deal, the latest in its life names the rows.
EVENT_PRIORITIES = {"maturities": 0, "payoffs": 0, "fundings": 1, "submissions": 3}


def find_dated_noun(sentence: Sentence, period: AnyTag) -> AnyTag | None:
    """Return the noun that a period dates: the one it leads into, or else the nearest."""
    following = sentence.get_next(period)
    is_attribute = not (following.lead or following.starts_clause or following.is_participle)
    before, after = sentence.list_before(period), sentence.list_after(period)
    # In "not declined, last month", the period dates the deals.
    is_detached = period.starts_clause or period.follows_word("from")
    for tag in (*([following] if is_attribute else []), *reversed(before), *after):
        if not is_specific_noun(tag) or tag.is_inherited:
            continue
        is_undated = is_detached or tag in after or tag.term.name in ("statements", "documents")
        is_skipped = tag.is_negated and is_undated
        if is_datable(SUBJECTS[tag.term.name]) and not is_skipped:
            return tag
    return None


def is_datable(subject: Subject) -> bool:
    return subject.time_field is not None and subject.entity != Entity.SYNDICATION


def is_dated(sentence: Sentence, noun: AnyTag) -> bool:
    return any(find_dated_noun(sentence, tag) is noun for tag in sentence.find_all(PeriodTerm))


def is_possessed(draft: Draft, noun: AnyTag) -> bool:
    """Whether `noun` only qualifies deals, as in "deals with an accepted offer"."""
    sentence = draft.sentence
    earlier = sentence.list_before(noun)
    heads = [
        tag
        for tag in earlier
        if ((subject := get_tag_subject(tag)) and subject.is_deal_level)
        or get_condition_field(tag) == "status"
        or (is_condition(tag) and noun.follows_word("has", "have", "with"))
    ]
    if not heads or not SUBJECTS[noun.term.name].flag or draft.is_about_one_merchant:
        return False
    entity, names = SUBJECTS[noun.term.name].entity, map(get_condition_field, sentence.tags)
    if any(
        (entity, name) in FIELDS and PRIMARY_FIELDS[name].entity != entity
        for name in names
        if name in TERM_FIELDS
    ):
        # From a deal, a filter on such a field would reach another of its lists.
        return False
    between = earlier[earlier.index(heads[0]) + 1 :]
    is_measured = any(isinstance(tag.term, RankTerm) or is_figure(tag) for tag in between)
    is_measured &= not noun.follows_word("have", "has", "had", "with", "got", "get")
    is_compound = heads[-1] is earlier[-1] and not (noun.lead or noun.is_participle)
    return not (is_measured or is_compound or noun.is_inherited or is_dated(sentence, noun))


def iterate_noun_subjects(draft: Draft, request: Request) -> Iterator[Subject]:
    """Yield the rows that nouns name: a deal's offers or payments first, and then its events."""
    excluded = (*draft.share_tags, *draft.alternative_tags)
    nouns = [tag for tag in request.find_all(SubjectTerm) if not tag.is_negated]
    subjects = {tag: SUBJECTS[tag.term.name] for tag in nouns if tag not in excluded}
    rows = [
        tag for tag in subjects if not (subjects[tag].is_deal_level or is_possessed(draft, tag))
    ]
    is_kept = draft.link == Link.NARROWING
    rows.sort(key=lambda tag: (tag.term.name == "payments", tag.is_inherited != is_kept))
    yield from (subjects[tag] for tag in rows)
    if draft.sentence.has_word("both") and len(draft.list_names("syndicator")) > 1:
        yield FUNDINGS
    if any(field.entity == Entity.SYNDICATION for field in list_fields(request)) or any(
        get_condition_field(tag) == "syndicator"
        and tag not in excluded
        and not (tag.is_negated and subjects)
        for tag in request.tags
    ):
        yield SUBJECTS["syndications"]
    events = [tag for tag in subjects if subjects[tag].is_deal_level]
    events = [tag for tag in events if subjects[tag] != DEALS or tag.is_inherited]
    is_amount = request.is_how_much or any(tag.term == FieldTerm(AMOUNT) for tag in request.tags)
    is_amount |= any(
        isinstance(draft.sentence.get_previous(tag).term, RankTerm)
        for tag in events
        if subjects[tag] is FUNDINGS
    )
    if is_amount and FUNDINGS in (subjects[tag] for tag in events if not tag.is_inherited):
        yield FUNDINGS
    events.sort(
        key=lambda tag: (
            not (tag.is_inherited or is_dated(draft.sentence, tag)),
            EVENT_PRIORITIES.get(tag.term.name, 2),
        )
    )
    yield from (subjects[tag] for tag in events)


def iterate_implied_subjects(draft: Draft, request: Request) -> Iterator[Subject]:
    """Yield the rows that have the question's fields and conditions, when no noun fits."""
    for field in list_fields(request):
        if field.subject or field.entity != Entity.DEAL:
            yield get_primary_subject(field)
    names = [get_condition_field(tag) for tag in draft.sentence.tags]
    fields = [PRIMARY_FIELDS[name] for name in names if name in PRIMARY_FIELDS]
    nouns = [subject for tag in draft.sentence.tags if (subject := get_tag_subject(tag))]
    is_about_deals = DEALS in nouns or not {"status", "is_stacked"}.isdisjoint(names)
    for field in fields:
        is_own_row = field.entity in (Entity.FUNDING, Entity.STATUS_CHANGE) or not is_about_deals
        if field.name in ("return_code", "reason") or (is_own_row and field.entity != Entity.DEAL):
            yield get_primary_subject(field)
    entities = {noun.entity for noun in nouns} | {field.entity for field in fields}
    if entities & {Entity.PAYMENT, Entity.SYNDICATION}:
        # Only a funded deal can be said to have never bounced.
        yield FUNDINGS


def has_fields(draft: Draft, request: Request, subject: Subject) -> bool:
    """Whether each row of `subject` has one value of every field in `request`."""
    is_measured = request.aggregations or request.is_how_much or draft.is_about_one_merchant
    for named in list_fields(request):
        field = find_field(subject.entity, draft.resolve_field_name(named.name, subject))
        if field is None or (
            field.type == FieldType.RATE and field.subject not in (None, subject.name)
        ):
            return False
        # A deal's own figure would be added once for each of its offers or payments.
        is_repeated = field.entity != subject.entity and not subject.is_deal_level
        is_first = not any(
            get_tag_subject(tag) is subject and not tag.is_inherited
            for tag in draft.sentence.list_before(request.find_all(FieldTerm)[0])
        )
        if is_repeated and field.type in NUMERIC_TYPES and (is_measured or is_first):
            return False
    return True


def select_subject(draft: Draft, request: Request, default: Subject | None) -> Subject:
    timed = [field for field in list_fields(request) if field.type == FieldType.DAYS]
    candidates = [
        *(SUBJECTS[field.subject] for field in timed if field.subject),
        *iterate_noun_subjects(draft, request),
        *([default] if default else []),
        *iterate_implied_subjects(draft, request),
        DEALS,
    ]
    for subject in candidates:
        if has_fields(draft, request, subject):
            return subject
    raise UnreadableError


def release_inherited_rows(draft: Draft) -> None:
    """Remove the previous rows where the follow-up names others in their place."""
    nouns = draft.sentence.find_all(SubjectTerm)
    inherited = [tag for tag in nouns if tag.is_inherited]
    has_own_rows = any(
        is_specific_noun(tag) and not (tag.is_inherited or tag.is_negated) for tag in nouns
    )
    if inherited and draft.link in (Link.NAME, Link.VARIATION):
        subject = SUBJECTS[inherited[0].term.name]
        fields = list_fields(Request(draft.sentence.tags))
        fits = has_fields(draft, Request(draft.sentence.tags), subject)
        is_own = all(
            (own := find_field(subject.entity, draft.resolve_field_name(field.name, subject)))
            and own.entity == subject.entity
            for field in fields
        )
        if has_own_rows or not fits or (draft.link == Link.NAME and not is_own):
            draft.sentence.remove_tag(inherited[0])
        elif draft.link == Link.NAME and not (subject.is_deal_level and fields):
            is_narrowed = draft.sentence.has_term(Cue.ONLY) or not (
                draft.previous and draft.previous.limit
            )
            draft.link = Link.NARROWING if is_narrowed else Link.ROWS


def read_subjects(draft: Draft) -> None:
    release_inherited_rows(draft)
    draft.requests = split_requests(draft)
    first, *others = draft.requests
    # In "count and total of returns", the last request names the rows of both.
    nouns = next(filter(None, (request.find_all(SubjectTerm) for request in draft.requests)), [])
    whole = Request([*first.tags, *nouns])
    has_noun = bool(first.find_all(SubjectTerm)) or first.tags[-1].term == Cue.COMPARE
    draft.subject = first.subject = select_subject(draft, first if has_noun else whole, None)
    for request in others:
        request.subject = select_subject(draft, request, first.subject)
    if len({request.subject for request in draft.requests}) > 1:
        # "Requested amount and balance" has fields that one subject can supply.
        everything = Request(draft.sentence.tags)
        shared = (item.subject for item in others if not item.find_all(SubjectTerm))
        subject = next((item for item in shared if has_fields(draft, everything, item)), None)
        if subject and first.subject == DEALS:
            for request in draft.requests:
                draft.subject = request.subject = subject
    reject_split_conditions(draft)
