"""Staff whose first name is also a word of the vocabulary, or one typing error from it."""

import pytest

from tests.support.chats import Chat


@pytest.fixture
def ask_beside(workspace):
    """Ask as the admin of a workspace that has a colleague of that name."""

    def ask_question(colleague_name, question):
        workspace.create_user("underwriter", colleague_name)
        return Chat(workspace.admin).ask(question)

    return ask_question


@pytest.mark.parametrize(
    ("name", "question"),
    [
        ("Mark Young", "what did mark decline last month"),
        ("Will Price", "whats in will's queue"),
        ("June Carter", "deals assigned to june"),
        ("Marcus Obi", "deals assigned to marcus this year"),
    ],
)
def test_a_first_name_in_the_place_of_a_person_is_the_colleague(ask_beside, name, question):
    answer = ask_beside(name, question)

    assert answer["outcome"] == "answered"
    assert name in answer["interpretation"]


def test_a_month_after_a_preposition_is_the_month(ask_beside):
    answer = ask_beside("June Carter", "approvals in june")

    assert answer["outcome"] == "answered"
    assert "Jun 1–" in answer["interpretation"]


def test_a_word_that_could_be_either_needs_confirmation(ask_beside):
    assert ask_beside("June Carter", "june approvals")["needsConfirmation"]
