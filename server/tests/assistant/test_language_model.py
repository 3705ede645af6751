import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from pydantic import HttpUrl, SecretStr

from dev.app import create_dev_app
from tests.support.chats import UNREADABLE_QUESTION, Chat, get_cells
from tests.support.model_server import run_model_server
from tests.support.polling import wait_until
from tests.support.servers import run_api_server
from tests.support.workspaces import WorkspaceFixture, get_error
from tranche.assistant import language_model

DEAL_COUNT_QUERY = {"type": "aggregate", "subject": "deals", "measures": [{"subject": "deals"}]}
PAYMENT_COUNT_QUERY = {
    "type": "aggregate",
    "subject": "payments",
    "measures": [{"subject": "payments"}],
}


@pytest.fixture(scope="module")
def running_model_server():
    with run_model_server() as server:
        yield server


@pytest.fixture
def model_server(running_model_server):
    running_model_server.reset()
    return running_model_server


@pytest.fixture(scope="module")
def app(settings, running_model_server):
    model_settings = {
        "language_model_url": HttpUrl(running_model_server.url),
        "language_model_name": "company-model",
        "language_model_api_key": SecretStr("model-key"),
    }
    return create_dev_app(settings.model_copy(update=model_settings))


@pytest.fixture(scope="module")
def workspace(app, database_url):
    with run_api_server(app) as url:
        workspace = WorkspaceFixture(url, database_url)
        workspace.create_deal()
        yield workspace


@pytest.fixture
def chat(workspace):
    return Chat(workspace.create_user("funding"))


def assert_is_builtin_refusal(answer):
    assert (answer["outcome"], answer["needsConfirmation"]) == ("refused", False)


def test_question_that_the_planner_reads_never_reaches_the_model(chat, model_server):
    assert chat.ask("how many deals")["outcome"] == "answered"
    assert model_server.requests == []


def test_models_query_is_shown_for_confirmation_and_not_run(chat, model_server):
    model_server.set_query(DEAL_COUNT_QUERY)

    answer = chat.ask(UNREADABLE_QUESTION)

    assert (answer["outcome"], answer["needsConfirmation"]) == ("clarification", True)
    assert "deals" in answer["interpretation"].lower()
    assert answer["result"] is None


def test_confirmation_runs_the_query_that_was_shown(chat, model_server):
    model_server.set_query(DEAL_COUNT_QUERY)
    proposal = chat.ask(UNREADABLE_QUESTION)

    answer = chat.ask("Yes", confirmedAnswerId=proposal["id"])

    assert (get_cells(answer), answer["interpretation"]) == ([["1"]], proposal["interpretation"])


def test_funding_proposal_cannot_be_confirmed_after_funding_access_is_lost(
    workspace, chat, model_server
):
    model_server.set_query(PAYMENT_COUNT_QUERY)
    proposal = chat.ask(UNREADABLE_QUESTION)
    workspace.admin.update(f"/users/{chat.client.user['id']}", role="sales")

    response = chat.post("Yes", confirmedAnswerId=proposal["id"])

    assert get_error(response) == (422, "unknown_answer")


def test_only_a_proposal_can_be_confirmed(chat):
    answer = chat.ask("how many deals")

    assert get_error(chat.post("Yes", confirmedAnswerId=answer["id"])) == (422, "unknown_answer")


def test_models_query_outside_the_role_is_not_permitted(workspace, model_server):
    model_server.set_query(PAYMENT_COUNT_QUERY)

    answer = Chat(workspace.get_client("sales")).ask(UNREADABLE_QUESTION)

    assert (answer["outcome"], answer["needsConfirmation"]) == ("not_permitted", False)


def test_request_names_the_model_and_carries_the_key(chat, model_server):
    chat.ask(UNREADABLE_QUESTION)

    [request] = model_server.requests
    assert request["path"] == "/v1/chat/completions"
    assert request["headers"]["Authorization"] == "Bearer model-key"
    assert request["body"]["model"] == "company-model"


def test_request_holds_the_question_and_no_record(chat, model_server):
    chat.ask("biggest deal")

    chat.ask(UNREADABLE_QUESTION)

    body = model_server.requests[-1]["body"]
    assert body["messages"][-1] == {"role": "user", "content": UNREADABLE_QUESTION}
    assert [text for text in ("Marlowe", "Summit ISO", "85000") if text in json.dumps(body)] == []


def test_reply_schema_has_no_references():
    assert "$ref" not in json.dumps(language_model.get_reply_schema())


def test_reply_in_a_code_fence_is_read(chat, model_server):
    model_server.set_content(f"```json\n{json.dumps({'query': DEAL_COUNT_QUERY})}\n```")

    assert chat.ask(UNREADABLE_QUESTION)["needsConfirmation"]


@pytest.mark.parametrize(
    "content",
    [
        "You have 12 deals.",
        None,
        json.dumps({"query": None}),
        json.dumps({"query": {**DEAL_COUNT_QUERY, "sql": "SELECT 1"}}),
        json.dumps({"query": {**DEAL_COUNT_QUERY, "subject": "passwords"}}),
        json.dumps({"query": {**DEAL_COUNT_QUERY, "filters": [{"field": "state"}]}}),
    ],
    ids=["prose", "no content", "declined", "unknown key", "unknown subject", "unknown field"],
)
def test_invalid_reply_gives_the_planners_response(chat, model_server, content):
    model_server.set_content(content)

    assert_is_builtin_refusal(chat.ask(UNREADABLE_QUESTION))


@pytest.mark.parametrize(
    ("status_code", "body"),
    [(500, "{}"), (200, "<html>"), (200, '{"choices": []}'), (200, " " * 300_000)],
    ids=["error status", "not JSON", "no choice", "too large"],
)
def test_failed_response_gives_the_planners_response(chat, model_server, status_code, body):
    model_server.set_response(status_code, body)

    assert_is_builtin_refusal(chat.ask(UNREADABLE_QUESTION))


def test_timeout_gives_the_planners_response(chat, model_server, monkeypatch):
    monkeypatch.setattr(language_model, "TIMEOUT_SECONDS", 0.05)
    model_server.set_query(DEAL_COUNT_QUERY)
    model_server.may_respond.clear()

    assert_is_builtin_refusal(chat.ask(UNREADABLE_QUESTION))


def test_no_database_connection_is_held_while_the_model_works(app, chat, model_server):
    model_server.may_respond.clear()

    with ThreadPoolExecutor() as executor:
        executor.submit(chat.ask, UNREADABLE_QUESTION)
        wait_until(lambda: model_server.requests)
        connection_count = app.state.resources.database.request_engine.pool.checkedout()
        model_server.may_respond.set()

    assert connection_count == 0


def test_retry_while_the_model_works_stores_one_answer(chat, model_server):
    model_server.may_respond.clear()
    question_id = str(uuid4())

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(chat.post, UNREADABLE_QUESTION, id=question_id) for _ in "12"]
        wait_until(lambda: len(model_server.requests) == 2)
        model_server.may_respond.set()

    assert futures[0].result().json() == futures[1].result().json()
    assert chat.list_roles() == ["assistant", "user"]


@pytest.mark.parametrize("path", ["", "/v1", "/v1/", "/v1/chat/completions"])
def test_server_url_may_be_an_origin_a_base_or_the_endpoint(path):
    url = language_model.build_completions_url(HttpUrl(f"http://127.0.0.1:8080{path}"))

    assert url == "http://127.0.0.1:8080/v1/chat/completions"
