"""Guards the blind questions against regressions. docs/assistant.md has their first-run result."""

import pytest

from tests.assistant.evaluation.blind_questions import BLIND_QUESTIONS

KNOWN_FAILURES = {
    "which iso sent the most paper in q3": "Ranked by requested amount; expected by deal count",
}


def build_parameters(role, conversation, expectation):
    reason = KNOWN_FAILURES.get(conversation)
    marks = [pytest.mark.xfail(reason=reason, strict=True)] if reason else []
    return pytest.param(role, conversation, expectation, id=conversation, marks=marks)


@pytest.mark.parametrize(
    ("role", "conversation", "expectation"), [build_parameters(*case) for case in BLIND_QUESTIONS]
)
def test_blind_question_gets_the_expected_answer(book, role, conversation, expectation):
    answer = book.ask(conversation, role)

    assert expectation.grade(answer) == "right", f"{expectation.description}: {answer.content}"
