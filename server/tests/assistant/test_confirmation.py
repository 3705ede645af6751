"""Readings of the built-in planner that the user confirms before they run."""

import pytest

from tests.support.chats import UNREADABLE_QUESTION, Chat, get_cells

DOUBTFUL_QUESTION = "how many deals over 150"


@pytest.fixture
def chat(workspace):
    workspace.create_deal(amountRequested="40000")
    workspace.create_deal(amountRequested="90000")
    return Chat(workspace.admin)


def test_a_doubtful_reading_is_shown_and_not_run(chat):
    proposal = chat.ask(DOUBTFUL_QUESTION)

    assert (proposal["needsConfirmation"], proposal["result"]) == (True, None)
    assert "over $150 requested" in proposal["interpretation"]


def test_a_confirmed_reading_runs(chat):
    proposal = chat.ask(DOUBTFUL_QUESTION)

    assert get_cells(chat.ask("Yes", confirmedAnswerId=proposal["id"])) == [["2"]]


def test_a_follow_up_continues_a_confirmed_reading(chat):
    chat.ask("Yes", confirmedAnswerId=chat.ask(DOUBTFUL_QUESTION)["id"])

    assert get_cells(chat.ask("only under 50k")) == [["1"]]


def test_a_doubtful_reading_about_funding_is_not_permitted_to_sales(workspace):
    answer = Chat(workspace.get_client("sales")).ask("total balance of deals funded for over 150")

    assert (answer["outcome"], answer["needsConfirmation"]) == ("not_permitted", False)


def test_a_follow_up_after_an_unanswered_question_needs_confirmation(chat):
    chat.ask("how many deals")
    chat.ask(UNREADABLE_QUESTION)

    assert chat.ask("only over 50k")["needsConfirmation"]


def test_a_follow_up_to_only_an_unanswered_question_is_not_about_all_deals(chat):
    chat.ask("how many dental deals")

    assert chat.ask("how many are over 50k")["outcome"] == "clarification"


def test_a_whole_question_after_an_unanswered_one_runs_at_once(chat):
    chat.ask("how many offers")
    chat.ask(UNREADABLE_QUESTION)

    assert get_cells(chat.ask("how many deals are over 50k")) == [["1"]]


def test_a_follow_up_that_a_refusal_suggested_runs_at_once(chat):
    chat.ask("how many deals")
    refusal = chat.ask("only over 50k zorbles")

    assert get_cells(chat.ask(refusal["suggestions"][0])) == [["1"]]


@pytest.mark.parametrize(
    "question",
    [
        "deals over 150",
        "number of returns on deals oakmont is in",
        "what is tonys pizza asking for and what did we offer",
        "harbor hvac in may",
    ],
)
def test_a_query_that_is_often_a_misreading_needs_confirmation(book, question):
    assert book.ask(question).needs_confirmation


def test_a_typed_word_selects_the_one_choice_that_has_it(chat):
    chat.ask("who has the most deals")

    assert "by broker" in chat.ask("the broker")["interpretation"]


def test_a_typed_word_that_every_choice_has_selects_none(book):
    answer = book.ask("who has the most deals >> deals")

    assert answer.query.group_by is None


def test_a_what_if_does_not_skip_an_amendment_that_got_no_answer(book):
    answer = book.ask("tonys 40k 1.4 100 days >> bump it to 70 >> at 1.45")

    assert answer.needs_confirmation
