"""Guards the blind questions against regressions. docs/assistant.md has the measured accuracy."""

import pytest

from tests.assistant.evaluation.blind_questions import BLIND_QUESTIONS
from tests.assistant.evaluation.second_blind_set import SECOND_BLIND_QUESTIONS
from tests.assistant.evaluation.third_blind_set import THIRD_BLIND_QUESTIONS

QUESTIONS = (*BLIND_QUESTIONS, *SECOND_BLIND_QUESTIONS, *THIRD_BLIND_QUESTIONS)
FAILURE_REASONS = {
    "graph harbor hvac deposits month over month": (
        "Compares this month with the last, where the label expects a trend."
    ),
    "is there a bank statement on file for Pinecrest Roofing": (
        "Lists the analyzed months, where the label expects the uploaded document."
    ),
}


def build_parameter(role, conversation, expectation):
    reason = FAILURE_REASONS.get(conversation)
    marks = [pytest.mark.xfail(reason=reason, strict=True)] if reason else []
    return pytest.param(role, conversation, expectation, id=conversation, marks=marks)


@pytest.mark.parametrize(
    ("role", "conversation", "expectation"),
    [build_parameter(*question) for question in QUESTIONS],
)
def test_blind_question_gets_the_expected_answer(book, role, conversation, expectation):
    answer = book.ask(conversation, role)

    assert expectation.grade(answer) == "right", f"{expectation.description}: {answer.content}"
