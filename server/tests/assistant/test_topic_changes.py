"""A complete question takes nothing from the one before it."""

import pytest

EARLIER_QUESTIONS = (
    "deposits on blue ridge by month",
    "declines from summit last month",
    "how is atlas doing",
    "biggest offer in october",
)
COMPLETE_QUESTIONS = (
    "total rtr outstanding",
    "subs by iso mtd",
    "whats in my queue",
    "what bounced today",
    "whos 50% paid in",
    "who missed 3 in a row",
    "deals not from summit",
    "deals in review for over 3 days",
    "anything in review w more than 5 nsfs last 3 mos",
    "offers at 1.35 or lower",
    "apps over 100k this month",
    "top 3 offers by amount ytd",
    "bottom 3 brokers by submissions",
    "rank brokers by pull through",
    "unstacked deals in review",
    "approvals vs declines this quarter",
    "average days from submission to funding",
    "how long does it take us to decide a deal",
    "funded deals that had over 5 nsfs on their statements",
    "keystone deals over 100k that got approved",
)


@pytest.mark.parametrize("earlier_question", EARLIER_QUESTIONS)
@pytest.mark.parametrize("question", COMPLETE_QUESTIONS)
def test_a_complete_question_is_read_as_in_a_new_thread(book, earlier_question, question):
    answer = book.ask(f"{earlier_question} >> {question}")

    assert answer.outcome == "answered"
    assert answer.interpretation == book.ask(question).interpretation
