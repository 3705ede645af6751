from uuid import uuid4

import pytest

from dev.app import create_dev_app
from tests.support.chats import Chat
from tests.support.servers import run_api_server
from tests.support.sockets import connect_socket


@pytest.fixture
def chat(workspace):
    return Chat(workspace.admin)


def receive_payloads(socket, name, answer):
    events = socket.receive_until("ai:done", messageId=answer["id"])
    return [payload for event_name, payload in events if event_name == name]


def test_tokens_are_numbered_and_join_to_the_stored_answer(chat):
    with connect_socket(chat.client) as socket:
        answer = chat.ask("how many deals")
        tokens = receive_payloads(socket, "ai:token", answer)

    assert len(tokens) > 1
    assert [token["index"] for token in tokens] == list(range(len(tokens)))
    assert "".join(token["text"] for token in tokens) == answer["content"]


def test_answer_streams_to_a_socket_on_another_server(chat, settings):
    with (
        run_api_server(create_dev_app(settings)) as url,
        connect_socket(chat.client, url) as socket,
    ):
        answer = chat.ask("how many deals")
        payloads = receive_payloads(socket, "ai:done", answer)

    assert payloads == [{"threadId": chat.id, "messageId": answer["id"]}]


def test_colleagues_answer_is_not_streamed_to_an_admin(workspace, chat):
    colleague_chat = Chat(workspace.get_client("sales"))

    with connect_socket(chat.client) as socket:
        colleague_chat.ask("how many deals")
        answer = chat.ask("how many deals")
        tokens = receive_payloads(socket, "ai:token", answer)

    assert {token["messageId"] for token in tokens} == {answer["id"]}


def test_retry_does_not_stream_the_answer_again(chat):
    question_id = str(uuid4())

    with connect_socket(chat.client) as socket:
        chat.ask("how many deals", id=question_id)
        chat.post("how many deals", id=question_id)
        payloads = receive_payloads(socket, "ai:done", chat.ask("pipeline"))

    assert len(payloads) == 2
