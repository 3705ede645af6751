from uuid import uuid4

import pytest

from tests.support.workspaces import get_error


@pytest.fixture
def deal(workspace):
    return workspace.create_deal()


def post_comment(client, deal, body="Looks good", **fields):
    return client.post(f"/deals/{deal['id']}/comments", json={"body": body, **fields})


def list_activity(workspace, deal):
    return workspace.admin.list_items(f"/deals/{deal['id']}/activity")


def list_notifications(client):
    return [(item["type"], item["title"]) for item in client.list_items("/notifications")]


def test_timeline_pages_through_comments_and_status_changes_newest_first(workspace, deal):
    post_comment(workspace.admin, deal, "First")
    workspace.change_status(deal, "in_review")
    post_comment(workspace.admin, deal, "Second")
    path = f"/deals/{deal['id']}/activity"

    first_page = workspace.admin.read(path, limit=2)
    items = first_page["items"] + workspace.admin.list_items(path, cursor=first_page["nextCursor"])

    assert [item["body"] or item["status"] for item in items] == ["Second", "in_review", "First"]


def test_comment_has_the_names_of_its_author_and_mentioned_users(workspace, deal):
    mentions = [workspace.get_client("sales").user["id"]]

    post_comment(workspace.admin, deal, mentions=mentions)

    [item] = list_activity(workspace, deal)
    assert (item["actorName"], item["mentionedNames"]) == ("Admin User", ["Sales User"])


def test_markup_in_a_comment_stays_text(workspace, deal):
    body = "<b>NSF</b> '; --\n**5** 👍"

    post_comment(workspace.admin, deal, body)

    assert list_activity(workspace, deal)[0]["body"] == body


@pytest.mark.parametrize("body", ["", " \n ", "x" * 10_001, "a\0b"], ids=range(4))
def test_blank_or_oversized_comment_is_refused(workspace, deal, body):
    assert post_comment(workspace.admin, deal, body).status_code == 422


def test_retry_posts_and_notifies_once(workspace, deal):
    sales = workspace.get_client("sales")
    fields = {"id": str(uuid4()), "mentions": [sales.user["id"]]}

    status_codes = [post_comment(workspace.admin, deal, **fields).status_code for _ in range(2)]

    assert status_codes == [201, 200]
    assert (len(list_activity(workspace, deal)), len(list_notifications(sales))) == (1, 1)


def test_mention_notifies_the_mentioned_user_but_not_the_author(workspace, deal):
    sales = workspace.get_client("sales")

    post_comment(workspace.admin, deal, mentions=[sales.user["id"], workspace.admin.user["id"]])

    assert list_notifications(sales) == [
        ("mention", "Admin User mentioned you on Marlowe Street Bakery")
    ]
    assert list_notifications(workspace.admin) == []


def test_author_and_mentioned_user_hear_of_later_status_changes(workspace, deal):
    author, mentioned = workspace.get_client("funding"), workspace.get_client("viewer")
    post_comment(author, deal, mentions=[mentioned.user["id"]])

    workspace.change_status(deal, "approved")

    expected = ("status_change", "Marlowe Street Bakery moved to Approved")
    assert [list_notifications(client)[0] for client in (author, mentioned)] == [expected] * 2


def test_mention_of_a_user_of_another_workspace_is_refused(workspace, other_workspace, deal):
    response = post_comment(workspace.admin, deal, mentions=[other_workspace.admin.user["id"]])

    assert get_error(response) == (422, "unknown_user")
