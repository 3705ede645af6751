"""Wordings whose most literal reading is wrong. Model-written and model-labelled."""

from unittest.mock import patch

import pytest

from tranche.assistant.language.refusals import PREDICTION, READ_ONLY


@pytest.mark.parametrize(
    "question",
    [
        "give harbor hvac to dana",
        "get tonys pizza approved",
        "make dana the assignee on harbor hvac",
        "hold tomorrows payment for lakeside",
        "book tonys pizza as funded",
        "we need to decline harbor hvac",
        "tell summit that tonys pizza is approved",
        "ask summit for statements on harbor",
        "pay oakmont their share",
    ],
)
def test_an_order_is_refused_as_a_change(book, question):
    assert book.ask(question).content == READ_ONLY


@pytest.mark.parametrize(
    "question",
    [
        "what do you think we'll fund in december",
        "how many deals might we approve by friday",
        "is tonys going to accept",
        "whats the max we can offer harbor",
    ],
)
def test_a_forecast_or_credit_decision_is_refused_as_a_prediction(book, question):
    assert book.ask(question).content == PREDICTION.message


@pytest.mark.parametrize("question", ["unassigned deals for marcus", "deals over 100k under 50k"])
def test_contradictory_conditions_are_refused(book, question):
    assert "rule each other out" in book.ask(question).content


@pytest.mark.parametrize(
    ("question", "word"),
    [
        ("how many dental deals", "dental"),
        ("average donations by broker", "donations"),
        ("how many meetings today", "meetings"),
        ("merchants with positions totaling more than 50k", "totaling"),
        ("who's more than 30 days late", "30 days"),
        ("whose first payment is tomorrow", "first payment"),
        ("how long has tonys pizza been open", "how long"),
        ("brokers with subs but no fundings this month", "no fundings"),
    ],
)
def test_a_word_with_no_safe_reading_is_named_in_the_refusal(book, question, word):
    assert f"“{word}”" in book.ask(question).content


@pytest.mark.parametrize(
    ("conversation", "plain_question"),
    [
        ("which merchants are behind by at least 5k", "deals with arrears of at least 5k"),
        ("deals where the adb is sitting under 5k", "deals with adb under 5k"),
        ("how many deals came from anybody but summit", "how many deals not from summit"),
        ("how many deals did anyone decline yesterday", "how many declines yesterday"),
        ("how many deals are left in review", "how many deals are in review"),
        ("how much money went to merchants in october", "how much did we fund in october"),
        ("who has to pay on friday", "payments due november 21"),
        ("how much would we collect in december", "how much is due in december 2025"),
        ("who bounced twice", "deals with at least 2 returns"),
        ("who is the uw on harbor hvac", "harbor hvac assignee"),
        ("what did dana do today", "status changes by dana today"),
        ("avg subs per day", "how many subs by day in the last 30 days"),
        (
            "how much more did we fund this month than last",
            "how much did we fund this month vs last month",
        ),
        (
            "how many subs approvals and fundings this week",
            "how many subs, approvals and fundings this week",
        ),
        (
            "deals this month >> how many got approved >> and declined",
            "deals this month >> how many got declined",
        ),
    ],
)
def test_a_wording_is_read_like_its_plain_form(book, conversation, plain_question):
    expected = book.ask(plain_question)

    assert expected.outcome == "answered"
    assert book.ask(conversation).interpretation == expected.interpretation


def test_an_exception_in_the_planner_is_a_refusal(book):
    with patch("tranche.assistant.engine.plan_question", side_effect=IndexError):
        answer = book.ask("how many deals are in review")

    assert (answer.outcome, answer.is_unreadable) == ("refused", True)
