from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import psycopg
import pytest

from dev.app import create_dev_app
from tests.support.chats import Chat
from tests.support.servers import run_api_server
from tests.support.workspaces import ApiClient, get_error

QUESTION = "pipeline"


@pytest.fixture
def chat(workspace):
    return Chat(workspace.admin)


@pytest.fixture
def record_questions(workspace, owner_connection):
    """Count earlier questions against the admin's limit."""

    def record(count, minutes_ago=0):
        owner_connection.execute(
            "INSERT INTO rate_limit_events (id, key, expires_at)"
            " SELECT gen_random_uuid(), %s, now() + make_interval(mins => 60 - %s)"
            " FROM generate_series(1, %s)",
            [f"question_limit:{workspace.id}:{workspace.admin.user['id']}", minutes_ago, count],
        )

    return record


def test_question_31_within_an_hour_is_refused(chat):
    for _ in range(30):
        chat.ask(QUESTION)

    assert get_error(chat.post(QUESTION)) == (429, "question_limit")


def test_retry_time_is_when_the_oldest_question_leaves_the_hour(chat, record_questions):
    record_questions(1, minutes_ago=40)
    record_questions(29, minutes_ago=5)

    response = chat.post(QUESTION)

    assert response.json()["retryAfterSeconds"] == pytest.approx(20 * 60, abs=120)
    assert response.headers["Retry-After"] == str(response.json()["retryAfterSeconds"])


def test_questions_older_than_an_hour_do_not_count(chat, record_questions):
    record_questions(30, minutes_ago=61)

    assert chat.post(QUESTION).status_code == 201


def test_refused_question_is_not_stored(chat, record_questions):
    record_questions(30)

    chat.post(QUESTION)

    assert chat.list_messages() == []


def test_retry_counts_once(chat, record_questions):
    record_questions(28)
    question_id = str(uuid4())

    responses = [chat.post(QUESTION, id=question_id) for _ in range(3)] + [chat.post(QUESTION)]

    assert [response.status_code for response in responses] == [201, 200, 200, 201]


def test_retry_of_the_last_question_is_answered_at_the_limit(chat, record_questions):
    record_questions(29)
    question_id = str(uuid4())
    chat.ask(QUESTION, id=question_id)

    assert chat.post(QUESTION, id=question_id).status_code == 200


def test_deleting_a_thread_does_not_reset_the_limit(chat, record_questions):
    record_questions(29)
    chat.ask(QUESTION)

    chat.client.delete(chat.path)

    assert Chat(chat.client).post(QUESTION).status_code == 429


def test_each_user_has_their_own_limit(workspace, record_questions):
    record_questions(30)

    assert Chat(workspace.get_client("sales")).post(QUESTION).status_code == 201


def test_two_servers_share_the_limit_under_concurrent_questions(
    workspace, settings, record_questions
):
    record_questions(27)

    with run_api_server(create_dev_app(settings)) as url, ThreadPoolExecutor(8) as executor:
        second_client = ApiClient(url).sign_in(workspace.admin.user["email"])
        chats = [Chat(client) for client in [workspace.admin, second_client] * 4]
        status_codes = list(executor.map(lambda chat: chat.post(QUESTION).status_code, chats))

    assert sorted(status_codes) == [201] * 3 + [429] * 5


def test_request_connection_reads_only_its_own_users_questions(workspace, chat, connect_as):
    chat.ask(QUESTION)
    Chat(workspace.get_client("sales")).ask(QUESTION)

    with connect_as(workspace.admin) as connection:
        keys = connection.execute("SELECT key FROM rate_limit_events").fetchall()

    assert keys == [(f"question_limit:{workspace.id}:{workspace.admin.user['id']}",)]


def test_request_connection_cannot_delete_counted_questions(workspace, connect_as):
    with connect_as(workspace.admin) as connection:
        with pytest.raises(psycopg.errors.InsufficientPrivilege):
            connection.execute("DELETE FROM rate_limit_events")
        connection.rollback()
