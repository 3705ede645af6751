from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.chats import Chat
from tests.support.workspaces import get_error, get_json


@pytest.fixture
def chat(workspace):
    return Chat(workspace.admin)


def list_thread_ids(client, **params):
    return [thread["id"] for thread in client.list_items("/ai/threads", **params)]


def test_thread_can_be_created_without_a_body(workspace):
    thread = get_json(workspace.admin.post("/ai/threads"), 201)

    assert list_thread_ids(workspace.admin) == [thread["id"]]


def test_repeated_create_returns_the_same_thread(workspace):
    body = {"id": str(uuid4())}
    thread = workspace.admin.create("/ai/threads", **body)

    assert get_json(workspace.admin.post("/ai/threads", json=body), 200) == thread


def test_first_question_becomes_the_title(chat):
    chat.ask("approvals\n  this week")
    chat.ask("by broker")

    assert chat.client.list_items("/ai/threads")[0]["title"] == "approvals this week"


def test_long_first_question_is_truncated_in_the_title(chat):
    chat.ask("x" * 1000)

    assert chat.client.list_items("/ai/threads")[0]["title"] == "x" * 119 + "…"


def test_thread_with_the_latest_question_is_listed_first(chat):
    newer_chat = Chat(chat.client)

    chat.ask("pipeline")

    assert list_thread_ids(chat.client) == [chat.id, newer_chat.id]


def test_has_messages_leaves_out_empty_threads(chat):
    Chat(chat.client)
    chat.ask("pipeline")

    assert list_thread_ids(chat.client, hasMessages=True) == [chat.id]


def test_messages_are_listed_newest_first_with_the_answer_as_it_was_returned(chat):
    answer = chat.ask("pipeline")

    stored_answer, question = chat.list_messages()

    assert stored_answer == answer
    assert (question["id"], question["content"]) == (answer["questionId"], "pipeline")


def test_message_pages_have_no_gap_or_overlap(chat):
    for question in ("pipeline", "approvals this week"):
        chat.ask(question)

    first_page = chat.client.read(f"{chat.path}/messages", limit=3)
    second_page = chat.client.read(f"{chat.path}/messages", cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page["items"] == chat.list_messages()


def test_deleting_a_thread_deletes_its_messages(chat, owner_connection):
    chat.ask("pipeline")

    assert chat.client.delete(chat.path).status_code == 204

    rows = owner_connection.execute("SELECT FROM ai_messages WHERE thread_id = %s", [chat.id])
    assert (list_thread_ids(chat.client), rows.rowcount) == ([], 0)


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", "/messages"), ("POST", "/messages"), ("DELETE", "")]
)
def test_admin_cannot_use_a_colleagues_thread(workspace, method, suffix):
    chat = Chat(workspace.get_client("sales"))

    response = workspace.admin.request(method, chat.path + suffix, json={"content": "pipeline"})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("table", ["ai_threads", "ai_messages"])
def test_row_level_security_hides_a_colleagues_rows(workspace, connect_as, table):
    Chat(workspace.get_client("sales")).ask("pipeline")

    with connect_as(workspace.admin) as connection:
        assert connection.execute(f"SELECT FROM {table}").rowcount == 0


@pytest.mark.parametrize("content", ["", " \n ", "x" * 1001, "deals\0"])
def test_invalid_question_is_refused_by_field_name(chat, content):
    response = chat.post(content)

    assert [item["field"] for item in get_json(response, 422)["fields"]] == ["content"]


def test_retry_returns_the_stored_answer(chat):
    question_id = str(uuid4())
    answer = chat.ask("pipeline", id=question_id)

    assert get_json(chat.post("pipeline", id=question_id), 200) == answer


def test_concurrent_retries_store_one_question_and_one_answer(chat):
    question_id = str(uuid4())

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: chat.post("pipeline", id=question_id), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert chat.list_roles() == ["assistant", "user"]


def test_same_id_with_another_question_is_a_conflict(chat):
    question_id = str(uuid4())
    chat.ask("pipeline", id=question_id)

    assert get_error(chat.post("approvals this week", id=question_id)) == (409, "id_conflict")
