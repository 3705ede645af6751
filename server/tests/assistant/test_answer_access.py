"""What each role gets from the API, and what happens to stored answers when access changes."""

import json
from uuid import uuid4

import pytest

from tests.support.chats import UNREADABLE_QUESTION, Chat, get_cells
from tests.support.funding import FundingFixture, create_offer
from tests.support.workspaces import ROLES, get_error

FUNDING_QUESTION = "total rtr outstanding"
OFFER_QUESTION = "highest offer this month"


@pytest.fixture
def book(workspace):
    """A funded $50,000 offer with $1,120 collected, a sent $80,000 one and a $95,000 draft."""
    FundingFixture(workspace).clear_payments(0, 1)
    for name, amount, status in [("Oak Grill", "80000", "sent"), ("Pine Spa", "95000", "draft")]:
        deal = workspace.create_deal(merchantName=name)
        create_offer(workspace, deal, amount=amount, status=status)


def change_role(workspace, chat, role):
    workspace.admin.update(f"/users/{chat.client.user['id']}", role=role)


def find_figures(answer, *figures):
    fields = [answer[name] for name in ("content", "interpretation", "suggestions")]
    text = json.dumps([fields, get_cells(answer) if answer["result"] else []]).replace(",", "")
    return [figure for figure in figures if figure in text]


@pytest.mark.usefixtures("book")
def test_check_3_sales_gets_the_highest_visible_offer_and_no_funding_figure(
    workspace, other_workspace
):
    create_offer(other_workspace, other_workspace.create_deal(), amount="99000")

    answer = Chat(workspace.get_client("sales")).ask(OFFER_QUESTION)

    assert [cells[:2] for cells in get_cells(answer)] == [["Oak Grill", "80000.00"]]
    draft, foreign_offer, balance, collected = "95000", "99000", "68880", "1120."
    assert find_figures(answer, draft, foreign_offer, balance, collected, "Pine Spa") == []


@pytest.mark.usefixtures("book")
def test_underwriter_gets_the_highest_offer_including_drafts(workspace):
    answer = Chat(workspace.get_client("underwriter")).ask(OFFER_QUESTION)

    assert [cells[:2] for cells in get_cells(answer)] == [["Pine Spa", "95000.00"]]


@pytest.mark.usefixtures("book")
def test_funding_question_from_sales_is_not_permitted_and_has_no_figure(workspace):
    answer = Chat(workspace.get_client("sales")).ask(FUNDING_QUESTION)

    assert (answer["outcome"], answer["result"]) == ("not_permitted", None)
    assert "$" not in answer["content"]


def test_funding_answer_is_hidden_after_a_change_of_role(workspace):
    chat = Chat(workspace.get_client("funding"))
    chat.ask(FUNDING_QUESTION)

    change_role(workspace, chat, "sales")

    assert chat.list_roles() == ["user"]


def test_funding_answer_is_hidden_while_funding_is_off(workspace):
    chat = Chat(workspace.admin)
    chat.ask(FUNDING_QUESTION)

    workspace.admin.update("/workspace", fundingEnabled=False)

    assert chat.list_roles() == ["user"]


def test_hidden_answer_returns_with_the_access(workspace):
    chat = Chat(workspace.get_client("funding"))
    answer = chat.ask(FUNDING_QUESTION)
    change_role(workspace, chat, "sales")

    change_role(workspace, chat, "funding")

    assert chat.list_messages()[0] == answer


@pytest.mark.usefixtures("book")
def test_answer_with_a_draft_offer_is_hidden_by_row_level_security(workspace, connect_as):
    chat = Chat(workspace.get_client("underwriter"))
    chat.ask(OFFER_QUESTION)

    change_role(workspace, chat, "sales")

    with connect_as(chat.client) as connection:
        assert connection.execute("SELECT role FROM ai_messages").fetchall() == [("user",)]


def test_answer_without_restricted_data_outlasts_a_change_of_role(workspace):
    chat = Chat(workspace.create_user("admin"))
    answer = chat.ask("how many deals")

    change_role(workspace, chat, "viewer")

    assert chat.list_messages()[0] == answer


def test_retry_does_not_return_a_hidden_answer(workspace):
    chat = Chat(workspace.get_client("funding"))
    question_id = str(uuid4())
    chat.ask(FUNDING_QUESTION, id=question_id)

    change_role(workspace, chat, "sales")

    assert get_error(chat.post(FUNDING_QUESTION, id=question_id)) == (404, "not_found")


@pytest.mark.usefixtures("book")
def test_follow_up_applies_to_the_query_before_a_refusal_once_confirmed(workspace):
    chat = Chat(workspace.admin)
    chat.ask("how many offers")
    chat.ask(UNREADABLE_QUESTION)
    proposal = chat.ask("only over 60k")

    assert get_cells(chat.ask("Yes", confirmedAnswerId=proposal["id"])) == [["2"]]


@pytest.mark.usefixtures("book")
def test_follow_up_to_a_hidden_answer_does_not_apply_to_an_older_query(workspace):
    chat = Chat(workspace.get_client("funding"))
    chat.ask("how many offers")
    chat.ask(FUNDING_QUESTION)
    change_role(workspace, chat, "sales")

    answer = chat.ask("only over 60k")

    assert "offer" not in (answer["interpretation"] or "").lower()


@pytest.mark.parametrize("role", ROLES)
def test_every_suggested_prompt_is_answered_for_its_role(workspace, role):
    client = workspace.get_client(role)
    prompts = client.list_items("/ai/suggestions")

    outcomes = {Chat(client).ask(prompt["content"])["outcome"] for prompt in prompts}

    assert outcomes == {"answered"}
