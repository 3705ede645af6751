"""Guards the blind questions against regressions. docs/assistant.md has the measured accuracy."""

import pytest

from tests.assistant.evaluation.blind_questions import BLIND_QUESTIONS
from tests.assistant.evaluation.fourth_blind_set import FOURTH_BLIND_QUESTIONS
from tests.assistant.evaluation.second_blind_set import SECOND_BLIND_QUESTIONS
from tests.assistant.evaluation.third_blind_set import THIRD_BLIND_QUESTIONS

QUESTIONS = (
    *BLIND_QUESTIONS,
    *SECOND_BLIND_QUESTIONS,
    *THIRD_BLIND_QUESTIONS,
    *FOURTH_BLIND_QUESTIONS,
)


@pytest.mark.parametrize(
    ("role", "conversation", "expectation"),
    [pytest.param(*question, id=question[1]) for question in QUESTIONS],
)
def test_blind_question_gets_the_expected_answer(book, role, conversation, expectation):
    answer = book.ask(conversation, role)

    assert expectation.grade(answer) == "right", f"{expectation.description}: {answer.content}"
