"""Settles small words whose grammatical role depends on their neighbors, before any other pass."""

import re
from itertools import pairwise

from tranche.assistant.dates import DateUnit, get_calendar_period
from tranche.assistant.language.context import QUESTION_WORDS
from tranche.assistant.language.sentence import EDGE, AnyTag, Sentence, Tag
from tranche.assistant.language.terms import (
    ComparatorTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    PeriodTerm,
    RankTerm,
    SubjectTerm,
    ValueTerm,
)
from tranche.assistant.planning.draft import Draft, get_tag_field
from tranche.assistant.planning.negations import normalize_negations, resolve_negated_verbs
from tranche.assistant.planning.progress_words import resolve_current
from tranche.assistant.planning.quantity_words import resolve_quantity_words
from tranche.assistant.planning.topics import DEALS
from tranche.assistant.query import Period

AUXILIARIES = frozenset({"do", "did", "have", "had", "am", "was", "got", "been", "already"})
RELAY_PATTERN = re.compile(
    r"(is |was |just |keeps |would )?"
    r"(asking|asked me|wants|needs to know|like to know|wondering|called|chasing|bugging)"
)
DEGREE_WORDS = ("big", "large", "huge", "small", "tiny", "jumbo", "major", "whales", "monster")
RECORD_NOUNS = ("history", "schedule", "log", "timeline")
EVENT_SUBJECTS = ("submissions", "approvals", "declines", "offers", "fundings")
EMPTY_WORDS = ("if", "run", "work", "say", "calculate", "calc", "suppose", "carry")


def resolve_first_person(sentence: Sentence) -> None:
    """ "I" selects the user's rows in "what did I approve", and not in "I'd like to know"."""
    for tag in sentence.find_terms(Cue.ME):
        following = sentence.get_next(tag)
        previous = sentence.get_previous(tag)
        is_assigned = previous.term in (FieldTerm("assignee"), Cue.NOT) or tag.follows_word(
            "belong", "belongs"
        )
        modifies_filler = following.lead[:1] in [("way",), ("end",), ("side",), ("question",)]
        if (tag.text == "to me" and not is_assigned) or (tag.text == "my" and modifies_filler):
            sentence.remove_tag(tag)
        if tag.text not in ("i", "ive") or (tag.lead and tag.lead[-1] in AUXILIARIES):
            continue
        has_own_verb = isinstance(following.term, SubjectTerm | FieldTerm | ValueTerm)
        has_own_verb |= following.term in (Cue.NOT, Cue.NOW, Cue.MOVED)
        is_possession = following is EDGE or not AUXILIARIES.isdisjoint(following.lead[:1])
        if not (is_possession or (has_own_verb and not following.lead)):
            sentence.remove_tag(tag)


def resolve_beneficiary(sentence: Sentence) -> None:
    """ "For me" is a courtesy in a request, and the assignee in "anything new for me"."""
    words = [token.word for token in sentence.tokens]
    is_search = words[:1] in (["got"], ["any"], ["anything"], ["what"], ["whats"], ["is"], ["are"])
    is_search |= words[:2] == ["how", "many"]
    last = sentence.tags[-1] if sentence.tags else EDGE
    has_rows = isinstance(last.term, ValueTerm) or last.term in (DEALS, SubjectTerm("submissions"))
    is_free = not (sentence.has_word("you") or sentence.has_type(NameTerm))
    if words[-2:] == ["for", "me"] and is_search and has_rows and is_free:
        sentence.tags.append(Tag(Cue.ME, sentence.tokens[-1:]))


def is_verb_of_request(sentence: Sentence, tag: AnyTag) -> bool:
    """Tell "share the list" from "Oakmont's share"."""
    following = sentence.get_next(tag)
    has_object = following.term == Cue.LIST or following.lead[:1] in [("the",), ("me",), ("a",)]
    return has_object or (tag is sentence.tags[0] and not tag.lead and not following.lead)


def resolve_modifiers(sentence: Sentence) -> None:
    """Remove words that name data elsewhere, and here only decorate another word."""
    has_length = bool(sentence.find_fields("term_days", "duration"))
    has_threshold = sentence.has_type(ComparatorTerm) and sentence.has_type(NumberTerm)
    for tag in list(sentence.tags):
        previous, following = sentence.get_previous(tag), sentence.get_next(tag)
        is_attributive = isinstance(following.term, SubjectTerm | FieldTerm) and not following.lead
        is_compound_head = not tag.lead and isinstance(previous.term, SubjectTerm | FieldTerm)
        is_compound_head &= previous.term != DEALS and not tag.starts_clause
        is_agent = tag.text == "merchant" and tag.lead[-2:] == ("by", "the")
        is_beside_comparison = Cue.COMPARE in (previous.term, following.term) or (
            isinstance(previous.term, PeriodTerm) and previous.term.is_relative
        )
        if tag.text == "on average" and following is not EDGE and previous is not EDGE:
            # Its commas separate no figures.
            tag.starts_clause = following.starts_clause = False
        if (
            (tag.text == "flagged" and following.text in ("dnd", "do not debit"))
            or (tag.text == "share" and is_verb_of_request(sentence, tag))
            or (tag.text in DEGREE_WORDS and has_threshold and not get_tag_field(following))
            or (tag.term == DEALS and is_agent)
            or (tag.term == Cue.BY and following.text == "merchant" and following.lead == ("the",))
            or (tag.text == "days" and tag.follows_word("in") and has_length)
            or (tag.text == "day to day" and sentence.find_fields("daily_balance"))
            or (
                tag.text == "side by side"
                and not sentence.has_type(NameTerm, PeriodTerm, ValueTerm)
            )
            or (tag.text.startswith("responsible") and previous.term == FieldTerm("broker"))
            or (tag.text == "gross" and is_attributive)
            or (tag.text in RECORD_NOUNS and is_compound_head)
            or (tag.text in ("change", "increase") and is_beside_comparison)
            or (tag.text == "people" and (following.lead[:1] in [("from",), ("at",)]))
            or (tag.text == "bank" and sentence.find_subjects("returns", "collections"))
        ):
            sentence.remove_tag(tag)
        elif (
            tag.text == "pull"
            and tag is sentence.tags[0]
            and not tag.follows_word("we", "the", "a")
        ):
            tag.replace_term(Cue.LIST if following is not EDGE else tag.term)
        elif tag.text == "one" and previous.text in DEGREE_WORDS:
            tag.replace_term(DEALS)
        elif tag.text in ("change", "changed") and len(sentence.find_all(PeriodTerm)) == 2:
            tag.replace_term(Cue.COMPARE)


def resolve_relative_pronouns(sentence: Sentence) -> None:
    """In "the amount that merchants asked for", "that" points at no earlier answer."""
    for tag in sentence.find_terms(Cue.WHO):
        noun = sentence.get_previous(tag)
        if tag.text == "who" and noun.term == DEALS and not (tag.lead or tag.starts_clause):
            sentence.remove_tag(tag)
    for tag in sentence.find_terms(Cue.FOCUS_REFERENCE):
        has_article = len(tag.tokens) > 2
        if tag.tokens[0].word == "that" and (tag.is_plural or has_article):
            is_broker = tag.tokens[-1].stem in ("broker", "iso", "shop")
            tag.replace_term(FieldTerm("broker") if is_broker else DEALS)


def resolve_elided_periods(draft: Draft) -> None:
    """ "This month versus last" leaves out the second unit, and "lately" yields to any period."""
    sentence = draft.sentence
    periods = sentence.find_all(PeriodTerm)
    for tag in periods:
        if tag.term.is_vague and len(periods) > 1:
            sentence.remove_tag(tag)
    for date_unit in DateUnit if not periods else ():
        for tag in sentence.find_fields(date_unit.value):
            is_overview = sentence.get_previous(tag).term in (
                Cue.HOW,
                Cue.SUMMARY,
            ) or tag.follows_word("hows")
            if (
                is_overview
                and tag.text == date_unit.value
                and sentence.text[: tag.start].endswith("the ")
            ):
                # "How is the month going"
                tag.replace_term(
                    PeriodTerm(get_calendar_period(draft.asker.today, date_unit), date_unit)
                )
    last = sentence.tags[-1] if sentence.tags else EDGE
    if not periods or not (unit := periods[0].term.unit):
        return
    is_joined = sentence.get_previous(last).term in (Cue.COMPARE, Cue.AND, Cue.OR)
    is_joined |= sentence.get_previous(last).text.endswith("than")
    if isinstance(last.term, RankTerm) and last.text == "last" and is_joined:
        last.replace_term(PeriodTerm(Period(), is_relative=True))
    elif last.term == Cue.COMPARE and sentence.tokens[-1].word == "this":
        sentence.insert_term(last, PeriodTerm(get_calendar_period(draft.asker.today, unit), unit))


def resolve_noun_lists(sentence: Sentence) -> None:
    """ "Subs approvals and fundings" lists three things, though it has no comma."""
    events = [tag for tag in sentence.find_subjects(*EVENT_SUBJECTS) if tag.is_plural]
    for first, second in pairwise(events):
        if sentence.get_next(first) is second and not second.lead and len(events) > 2:
            second.starts_clause = True


def resolve_partitive(sentence: Sentence) -> None:
    """ "Of the May deals, how many funded" asks for one figure, in spite of its comma."""
    opening = [token.word for token in sentence.tokens[:2]]
    if opening[:1] in (["of"], ["among"], ["amongst"], ["from"]) or opening == ["out", "of"]:
        if sentence.tags and sentence.tags[0].text == "out":
            sentence.remove_tag(sentence.tags[0])
        for tag in sentence.tags[1:]:
            tag.starts_clause = False


def resolve_relay(sentence: Sentence) -> None:
    """In "Summit is asking why we declined Tony's", the first name is only who wants to know."""
    names = sentence.find_all(NameTerm)
    if not names:
        return
    rest = " ".join(token.word for token in sentence.tokens if token.start >= names[0].end)
    is_relayed = RELAY_PATTERN.match(rest) is not None
    is_relayed |= names[0].lead[-1:] == ("tell",) and sentence.has_word(*QUESTION_WORDS)
    first, last = ({name.field for name in tag.term.candidates} for tag in (names[0], names[-1]))
    is_colleague = first == {"assignee"} and not sentence.has_cue(Cue.FOCUS_REFERENCE)
    if is_relayed and (is_colleague or ("merchant" not in first and "merchant" in last)):
        sentence.remove_tag(names[0])


def resolve_empty_words(sentence: Sentence) -> None:
    """Without a number, "run the totals" and "see if anything bounced" suppose nothing."""
    if sentence.has_type(NumberTerm):
        return
    for tag in sentence.find_terms(Cue.WHAT_IF):
        if tag.text in EMPTY_WORDS:
            sentence.remove_tag(tag)
        elif tag.text == "take on":
            tag.replace_term(Cue.SUMMARY)
        elif tag.text in ("handle", "handles"):
            tag.replace_term(FieldTerm("assignee"))


def resolve_function_words(draft: Draft) -> None:
    normalize_negations(draft)
    resolve_negated_verbs(draft)
    resolve_current(draft)
    resolve_relative_pronouns(draft.sentence)
    resolve_quantity_words(draft.sentence)
    resolve_first_person(draft.sentence)
    resolve_beneficiary(draft.sentence)
    resolve_modifiers(draft.sentence)
    resolve_partitive(draft.sentence)
    resolve_noun_lists(draft.sentence)
    resolve_relay(draft.sentence)
    resolve_empty_words(draft.sentence)
    resolve_elided_periods(draft)
