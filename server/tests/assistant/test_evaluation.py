import pytest

from tests.assistant.evaluation import (
    cases_brokers,
    cases_constructions,
    cases_deals,
    cases_funding,
    cases_refusals,
    cases_underwriting,
    cases_wording,
)
from tranche.assistant import engine
from tranche.assistant.planning.draft import History
from tranche.assistant.suggestions import list_starter_questions
from tranche.core.permissions import Role, get_permissions

CASE_MODULES = (
    cases_deals,
    cases_brokers,
    cases_underwriting,
    cases_funding,
    cases_wording,
    cases_constructions,
)
ANSWERABLE_CASES = [case for module in CASE_MODULES for case in module.CASES]
CASES = [*ANSWERABLE_CASES, *cases_refusals.CASES]


def get_case_id(case):
    return f"{case.role}: {case.conversation}"


def test_the_evaluation_has_at_least_200_different_answerable_questions():
    assert len({case.conversation.lower() for case in ANSWERABLE_CASES}) >= 200


@pytest.mark.parametrize("case", CASES, ids=get_case_id)
def test_an_answer_matches_the_value_computed_from_the_book(book, case):
    case.expectation.assert_matches(book.ask(case.conversation, case.role))


@pytest.mark.parametrize("role", Role)
def test_every_starter_question_is_answered(book, role):
    questions = list_starter_questions(get_permissions(role, funding_enabled=True))
    assert {book.ask(question, role).outcome for question in questions} == {"answered"}


# The first wording of each request stands for the others, which have the same query.
@pytest.mark.parametrize(
    "case",
    {id(case.expectation): case for case in reversed(ANSWERABLE_CASES)}.values(),
    ids=get_case_id,
)
def test_every_follow_up_chip_is_answered(book, case):
    answer = book.ask(case.conversation, case.role)
    outcomes = {
        chip: book.call(case.role, engine.answer_question, chip, History(answer.query)).outcome
        for chip in answer.suggestions
    }
    assert outcomes == dict.fromkeys(answer.suggestions, "answered")


@pytest.mark.parametrize(
    "question",
    [
        "how much does northgate have outstanding",
        "rundown on bayview",
        "what did we close last month",
        "how many active deals",
        "can tonys afford 60k",
        "who has the most deals",
        "nsfs in october",
    ],
)
def test_every_choice_of_a_clarification_is_answered(book, question):
    answer = book.ask(question)
    assert answer.outcome == "clarification"
    assert {book.ask(choice).outcome for choice in answer.suggestions} == {"answered"}


@pytest.mark.parametrize(
    ("question", "word", "suggestion"),
    [
        ("how many rush deals in review", "rush", "how many deals in review"),
        ("approvals from Liberty Capital this month", "Liberty", "approvals this month"),
    ],
)
def test_a_refusal_names_the_unknown_word_and_offers_the_question_without_it(
    book, question, word, suggestion
):
    answer = book.ask(question)
    assert f"“{word}”" in answer.content
    assert answer.suggestions[0] == suggestion


def test_a_refusal_of_two_groupings_offers_each(book):
    assert book.ask("deals by broker by month").suggestions[:2] == (
        "deals by month",
        "deals by broker",
    )
