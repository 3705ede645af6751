"""Seeded random questions. Each must give a query that compiles, or a worded error."""

import re
from random import Random

from hypothesis import given
from hypothesis import strategies as st

from tests.assistant.evaluation import (
    cases_brokers,
    cases_constructions,
    cases_deals,
    cases_funding,
    cases_underwriting,
)
from tests.assistant.evaluation.book import TODAY
from tranche.assistant import engine
from tranche.assistant.language.context import OCCASION_WORDS, PERSONAL_OPENINGS
from tranche.assistant.language.lexicon import MEANINGS
from tranche.assistant.language.terms import KnownName
from tranche.assistant.planning.draft import Asker, History
from tranche.assistant.planning.errors import (
    DoubtfulReadingError,
    FundingAccessError,
    PlanningError,
)
from tranche.assistant.planning.planner import plan_question
from tranche.core.permissions import Permission

ASKER = Asker("Dana Reyes", frozenset(Permission), TODAY)
NAMES = [
    KnownName("broker", "Summit ISO"),
    KnownName("broker", "Atlas Brokers"),
    KnownName("merchant", "Tony's Pizza"),
    KnownName("merchant", "Lakeside Diner", has_funding=True),
    KnownName("assignee", "Marcus Obi"),
    KnownName("syndicator", "Oakmont Fund"),
]
QUESTIONS = [
    question
    for module in (
        cases_deals,
        cases_brokers,
        cases_constructions,
        cases_funding,
        cases_underwriting,
    )
    for case in module.CASES
    for question in case.conversation.split(" >> ")
]
PHRASES = [" ".join(phrase) for phrase in MEANINGS]
EDGE_WORDS = [
    "0",
    "1.42",
    "50k",
    "99999999999999999999",
    "3 days",
    "feb 30",
    "0/0",
    "last 999 years",
    "2nd",
    "top 3 hours",
    "per month",
    ",",
]


def find_query(question, previous=None):
    try:
        return plan_question(question, NAMES, ASKER, History(previous))
    except DoubtfulReadingError as error:
        return error.query
    except (PlanningError, FundingAccessError):
        return None


def has_no_remark(question):
    return (OCCASION_WORDS | PERSONAL_OPENINGS).isdisjoint(re.findall("[a-z]+", question.lower()))


def generate_question(random):
    """Splice two real questions, and put a random phrase anywhere."""
    first, second = random.choice(QUESTIONS).split(), random.choice(QUESTIONS).split()
    words = first[: random.randint(0, len(first))] + second[random.randint(0, len(second)) :]
    insertion = random.choice(random.choice((PHRASES, EDGE_WORDS, [""])))
    words.insert(random.randint(0, len(words)), insertion)
    return " ".join(words)


def generate_queries(seed, question_count):
    random, previous = Random(seed), None
    for _ in range(question_count):
        if query := find_query(generate_question(random), random.choice((previous, None))):
            previous = query
            yield query


def test_spliced_questions_raise_only_planning_errors():
    assert len(list(generate_queries(seed=1, question_count=1000))) > 250


def test_every_planned_query_runs(book):
    for query in generate_queries(seed=2, question_count=150):
        answer = book.call("admin", engine.run_query, query)
        assert answer.outcome == "answered" or query.terms, query


@given(st.text(max_size=200))
def test_arbitrary_text_with_an_unknown_word_has_no_query(text):
    assert find_query(f"{text} zorbles deals") is None


def test_an_unknown_word_anywhere_in_a_question_without_a_remark_is_never_dropped():
    random = Random(3)
    for question in filter(has_no_remark, QUESTIONS):
        words = question.split()
        words.insert(random.randint(0, len(words)), "zorbles")
        assert find_query(" ".join(words)) is None, words
