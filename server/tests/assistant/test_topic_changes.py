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


@pytest.mark.parametrize("marker", ["New question:", "ok, different topic -", "Unrelated, but"])
def test_a_new_topic_marker_clears_the_previous_filters(book, marker):
    answer = book.ask(f"deals in review >> {marker} total requested")

    assert answer.interpretation == book.ask("total requested").interpretation


def test_an_unmarked_move_to_other_rows_offers_both_readings(book):
    answer = book.ask("summit deals >> funded mtd")

    assert answer.outcome == "clarification"
    assert answer.suggestions == ("Of those, funded mtd", "New question: funded mtd")


def test_the_follow_up_choice_keeps_the_previous_filters(book):
    answer = book.ask("summit deals >> funded mtd >> Of those, funded mtd")

    assert answer.interpretation == "Deals from Summit ISO, funded Nov 1–19, 2025."


def test_the_new_question_choice_is_read_as_in_a_new_thread(book):
    answer = book.ask("summit deals >> funded mtd >> New question: funded mtd")

    assert answer.interpretation == book.ask("funded mtd").interpretation
