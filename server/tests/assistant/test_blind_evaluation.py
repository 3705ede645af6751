"""Guards the blind questions against regressions. docs/assistant.md has their first-run result."""

import pytest

from tests.assistant.evaluation.blind_questions import BLIND_QUESTIONS


@pytest.mark.parametrize(
    ("role", "conversation", "expectation"),
    BLIND_QUESTIONS,
    ids=[conversation for _, conversation, _ in BLIND_QUESTIONS],
)
def test_blind_question_gets_the_expected_answer(book, role, conversation, expectation):
    answer = book.ask(conversation, role)

    assert expectation.grade(answer) == "right", f"{expectation.description}: {answer.content}"
