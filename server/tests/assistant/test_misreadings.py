"""Wordings whose most literal reading is wrong. Model-written and model-labelled."""

from unittest.mock import patch

import pytest

from tests.assistant.evaluation.book import TODAY
from tranche.assistant.language.idioms import IDIOMS
from tranche.assistant.language.refusals import PREDICTION, READ_ONLY
from tranche.assistant.language.tagger import tag_question
from tranche.assistant.language.terms import KnownName, NameTerm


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
        "have dana take a look at tonys pizza",
        "sign off on harbor hvac",
        "give tonys 50k",
    ],
)
def test_an_order_is_refused_as_a_change(book, question):
    assert book.ask(question).content == READ_ONLY.message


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
        ("how many deals did the broker pull", "the broker"),
        ("who sent deals last month but not this month", "not"),
        ("deals like tonys pizza", "like"),
        ("top 10 percent of deals", "top 10 percent"),
        ("blue ridge annual revenue", "annual"),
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
        ("didnt we fund lakeside in september", "did we fund lakeside in september"),
        ("no deals from summit today?", "deals from summit today"),
        ("everything except declined this week", "deals received this week that were not declined"),
        ("how much is lakeside paying each week", "lakeside payment"),
        ("who missed their last payment", "deals with at least 1 return in a row"),
        ("how much of the rtr has been collected", "collection rate"),
        ("hows the month going", "how are we doing this month"),
        ("harbor 60k 1.3 26 weekly payments", "harbor 60k 1.3 130 days weekly"),
        ("biggest deal in review >> give me the rundown", "rundown on old town roofing"),
        ("merchants with positions totaling over 50k", "deals that owe other funders over 50k"),
        ("what does tidewater pay", "tidewater payment"),
        ("who missed 2 payments", "deals with at least 2 returns"),
        ("any outstanding emails", "emails that need a reply"),
        ("how much is in transit", "how much is in pending payments"),
        ("average wait for deals in review", "average days in status for deals in review"),
        ("which merchant has bounced the most payments", "who has the most returns"),
        ("which of the deals I'm assigned are flagged", "my deals that are flagged"),
        ("how many offers did we put out last week", "how many offers did we send last week"),
        ("who has more in review, me or marcus", "who has more in review, dana or marcus"),
        ("how many subs and how many offers today", "subs, offers today"),
        ("did all of yesterdays debits clear", "payments due yesterday by status"),
        (
            "up for renewal >> how much is left on each",
            "list renewal candidates with their balance",
        ),
        ("how many approvals has marcus issued today", "how many approvals by marcus today"),
        ("where does most of our business come from", "which broker has the most deals"),
        ("whos behind >> sort by how much", "whos behind >> sort by arrears"),
        ("make a list of the deals assigned to dana", "deals assigned to dana"),
        ("new deals >> put the biggest first", "new deals >> biggest first"),
        ("bring me up to date on lakeside", "rundown on lakeside"),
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


def test_whether_the_last_payment_cleared_shows_that_it_was_returned(book):
    (row,) = book.ask("did lakesides last payment go through").result.rows

    assert "Returned" in row.cells


def test_no_idiom_is_defined_by_itself():
    assert all(tag_question(replacement, (), TODAY).tags for replacement in IDIOMS)


def test_a_name_that_resembles_the_plural_of_a_month_is_a_name():
    merchant = KnownName("merchant", "Julie's Taquería & Sons")

    sentence = tag_question("Julie's Taquería & Sons", [merchant], TODAY)

    assert [tag.term for tag in sentence.tags] == [NameTerm((merchant,))]


def test_an_exception_in_the_planner_is_a_refusal(book):
    with patch("tranche.assistant.engine.plan_question", side_effect=IndexError):
        answer = book.ask("how many deals are in review")

    assert (answer.outcome, answer.is_unreadable) == ("refused", True)


@pytest.mark.parametrize("template", ["hey, {}", "{} please", "{}? thanks"])
def test_courtesy_around_a_follow_up_changes_nothing(book, template):
    expected = book.ask("subs last week >> the week before")

    answer = book.ask(f"subs last week >> {template.format('the week before')}")

    assert answer.interpretation == expected.interpretation
