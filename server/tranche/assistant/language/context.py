"""Removes the remarks around a question, such as "Sorry to bother you, but"."""

import re
from collections.abc import Sequence
from datetime import date

from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    PeriodTerm,
    RankTerm,
    RefusalTerm,
    SubjectTerm,
    UnknownTerm,
    ValueTerm,
)
from tranche.assistant.language.tokens import Token

REQUEST_WORDS = frozenset(
    list_words(
        "how what whats which who whos why when where wheres whether if can could would please"
        " tell show give list need needs want wants know wondering curious find see mean meant"
        " only just excluding except interested"
    )
)
QUESTION_WORDS = frozenset(list_words("how what whats which who whos why when where wheres"))
PERSONAL_WORDS = frozenset(list_words("i im ive id ill you your its lets sorry forgive pardon"))
SHAPING_TERMS = (
    *(
        Cue.BY,
        Cue.PER,
        Cue.SORT,
        Cue.TREND,
        Cue.COMPARE,
        Cue.PERCENTAGE,
        Cue.SET_REFERENCE,
        Cue.ACTION,
    ),
    *(FieldTerm(name) for name in ("broker", "assignee", "phone")),
)
SIGN_OFF_PATTERN = re.compile(r"(?<=\w) (please|pls|plz|thanks|thx)[.!?]*$", re.IGNORECASE)
MIN_STATEMENT_WORD_COUNT = 3
RESTRICTION_WORDS = frozenset(
    list_words("only not no without except excluding exclude ones those in with")
)
OTHER_OPENINGS = frozenset(list_words("my our the for it its this we weve were theres got"))
PERSONAL_OPENINGS = frozenset(
    list_words("i im ive id ill sorry apologies before after because since thanks hope hoping")
)
OCCASION_WORDS = frozenset(
    list_words(
        "meeting call phone boss manager accountant auditor ceo cfo board presentation report"
        " newsletter vacation lunch sorry asked asking called emailed texted morning afternoon"
        " update deck slides audit standup huddle auditors accountants bosses meetings calls"
        " office close"
    )
)
OPINION_WORDS = frozenset(
    list_words(
        "seems seem feel feels feeling think heard suspect worried concerned noticed apparently"
        " rumor bet swear claims says complaining complained"
    )
)
LEADING_WORDS = frozenset(
    list_words(
        "and but so well ok okay also oh hi hey hello honestly actually just look listen yeah um"
    )
)
SUBORDINATORS = ("because", "before", "since", "so", "as", "while")
PURPOSE_OPENINGS = (("for", "the"), ("for", "my"), ("for", "a"), ("for", "our"))
TOPIC_PREPOSITIONS = ("about", "on", "into", "at", "from", "with")
# These fields also name people, times and things outside the records.
POLYSEMOUS_WORDS = frozenset(
    list_words(
        "out called emailed lunch ask asked asking new desk people late behind stuck missed"
        " sitting waiting app close"
    )
)
GENERAL_FIELDS = frozenset(list_words("assignee broker phone day week month quarter year share"))


def remove_sign_off(question: str) -> str:
    """A phrase such as "the week before" is a period only where it ends its clause."""
    return SIGN_OFF_PATTERN.sub("", question)


def list_clauses(tokens: Sequence[Token]) -> list[list[Token]]:
    clauses: list[list[Token]] = []
    for token in tokens:
        if token.starts_clause:
            clauses.append([])
        clauses[-1].append(token)
    return clauses


def starts_segment(tokens: Sequence[Token], index: int) -> bool:
    words = tuple(token.word for token in tokens[index : index + 3])
    if tokens[index].starts_clause or (
        words[0] in ("i", "id") and not REQUEST_WORDS.isdisjoint(words[1:])
    ):
        return True
    if words[0] in SUBORDINATORS and not {"i", "im", "my"}.isdisjoint(words[1:]):
        return True
    return words[:2] in PURPOSE_OPENINGS


def list_segments(tokens: Sequence[Token]) -> list[list[Token]]:
    """Split a clause at each remark's opening, and end each part at its first request word."""
    segments: list[list[Token]] = []
    is_request = False
    for index, token in enumerate(tokens):
        if starts_segment(tokens, index):
            segments.append([])
            is_request = False
        # "Just" narrows a request only where it opens a clause.
        is_request |= token.word in REQUEST_WORDS and not (token.word == "just" and segments[-1])
        if not is_request:
            segments[-1].append(token)
    return [segment for segment in segments if segment]


def is_about_records(tag: AnyTag) -> bool:
    if tag.text in POLYSEMOUS_WORDS:
        return False
    if isinstance(tag.term, FieldTerm):
        return tag.term.name not in GENERAL_FIELDS
    if isinstance(tag.term, NumberTerm):
        return tag.term.unit is not None
    return isinstance(tag.term, SubjectTerm | ValueTerm | RefusalTerm) or tag.term == Cue.PIPELINE


def could_be_name(sentence: Sentence, tag: AnyTag, segment: Sequence[Token]) -> bool:
    """An unknown word that is capitalized, or that ends "I'm working on ...", is the topic."""
    if not isinstance(tag.term, UnknownTerm) or tag.tokens[0].starts_clause:
        return False
    is_topic = tag.end == segment[-1].end and bool(tag.lead) and tag.lead[-1] in TOPIC_PREPOSITIONS
    return is_topic or sentence.quote_tag(tag).istitle()


def has_complete_question(sentence: Sentence, segment: Sequence[Token]) -> bool:
    """Whether a later clause names its own rows or figure, and does not refer back to rows."""
    later_tags = [tag for tag in sentence.tags if tag.start > segment[-1].end]
    is_separate = bool(later_tags) and (later_tags[0].starts_clause or segment[0].word == "for")
    refers_back = any(tag.term == Cue.SET_REFERENCE for tag in later_tags)
    return is_separate and any(map(is_about_records, later_tags)) and not refers_back


def is_remark(sentence: Sentence, segment: Sequence[Token], tags: Sequence[AnyTag]) -> bool:
    words = [token.word for token in segment if token.word not in LEADING_WORDS]
    if not words or any(could_be_name(sentence, tag, segment) for tag in tags):
        return False
    precedes_question = has_complete_question(sentence, segment)
    if any(map(is_about_records, tags)):
        is_opinion = not OPINION_WORDS.isdisjoint(words) or words[-1] in OCCASION_WORDS
        has_topic = any(isinstance(tag.term, RefusalTerm) for tag in tags)
        return is_opinion and precedes_question and not has_topic
    if any(tag.end > segment[-1].end for tag in tags):
        return False
    if words[0] in PERSONAL_OPENINGS and any(
        isinstance(tag.term, UnknownTerm) or (precedes_question and tag.text in POLYSEMOUS_WORDS)
        for tag in tags
    ):
        return True
    starts_with_name = bool(tags) and isinstance(tags[0].term, NameTerm)
    is_statement = starts_with_name or words[0] in PERSONAL_OPENINGS | OTHER_OPENINGS
    return is_statement and not (OCCASION_WORDS | OPINION_WORDS).isdisjoint(words)


def shapes_answer(tag: AnyTag) -> bool:
    if isinstance(tag.term, AggregationTerm | RankTerm):
        return tag.text not in ("number", "first", "last", "next")
    return tag.term in SHAPING_TERMS or tag.text in ("mine", "myself") or is_about_records(tag)


def is_statement(sentence: Sentence, clause: Sequence[Token]) -> bool:
    """Whether a clause is a sentence of its own, and no condition such as "Texas only"."""
    before, after = sentence.text[: clause[0].start].rstrip(), sentence.text[clause[-1].end :]
    is_whole = before[-1:] in ("", ".", "?", "!") and after[:1] in (".", "!")
    is_limit = not RESTRICTION_WORDS.isdisjoint(token.word for token in clause)
    return is_whole and len(clause) >= MIN_STATEMENT_WORD_COUNT and not is_limit


def is_off_topic_clause(
    sentence: Sentence, clause: Sequence[Token], tags: Sequence[AnyTag]
) -> bool:
    """Whether a whole clause is about the speakers, as "it's my first week here" is."""
    others = [tag for tag in sentence.tags if tag not in tags]
    has_question = any(is_about_records(tag) or isinstance(tag.term, NameTerm) for tag in others)
    is_aside = is_statement(sentence, clause) or any(
        token.word in PERSONAL_WORDS for token in clause
    )
    is_question = any(token.word in QUESTION_WORDS for token in clause)
    has_content = any(
        shapes_answer(tag)
        or isinstance(tag.term, NameTerm | PeriodTerm | NumberTerm)
        or could_be_name(sentence, tag, clause)
        for tag in tags
    )
    return has_question and is_aside and not (is_question or has_content)


def sets_topic(tag: AnyTag, question_tags: Sequence[AnyTag], today: date) -> bool:
    """Whether a name or past period in a remark is one that the question itself leaves out."""
    if any(type(other.term) is type(tag.term) for other in question_tags):
        return False
    if isinstance(tag.term, NameTerm):
        has_pronoun = any(other.term == Cue.FOCUS_REFERENCE for other in question_tags)
        return has_pronoun or tag.term.candidates[0].field != "assignee"
    if not isinstance(tag.term, PeriodTerm) or tag.term.unit == "day":
        return False
    return (tag.term.period.start or today) < today


def remove_remarks(sentence: Sentence, today: date) -> str:
    """Return the text of `sentence` without the clauses that say nothing about the records."""
    remarks: list[tuple[int, int, list[AnyTag]]] = []
    for clause in list_clauses(sentence.tokens):
        candidates = [
            (clause, is_off_topic_clause),
            *((item, is_remark) for item in list_segments(clause)),
        ]
        for tokens, is_removable in candidates:
            start, end = tokens[0].start, max(token.end for token in tokens)
            tags = [tag for tag in sentence.tags if start <= tag.start < end]
            is_inside_phrase = any(tag.start < start < tag.end for tag in sentence.tags)
            is_taken = is_inside_phrase or (remarks and start < remarks[-1][1])
            if not is_taken and is_removable(sentence, tokens, tags):
                remarks.append((start, end, tags))
    question_tags = [tag for tag in sentence.tags if all(tag not in tags for *_, tags in remarks)]
    text = sentence.text
    for start, end, tags in reversed(remarks if question_tags else []):
        topics = [sentence.quote_tag(tag) for tag in tags if sets_topic(tag, question_tags, today)]
        text = f"{text[:start]}{' '.join(topics)}, {text[end:].lstrip(' ,.;:!')}"
    return text.strip(" ,")
