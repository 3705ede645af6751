from uuid import uuid4

import pytest

from tests.support.mail import PDF
from tests.support.workspaces import get_error, get_json


def receive_dated(inbox, subject, day):
    return inbox.receive_email(subject=subject, date=f"{day} Jan 2024 09:00:00 +0000")


def receive_linked_attachment(inbox):
    message = inbox.receive_email(files={"June_statement.pdf": PDF})
    deal = inbox.workspace.create_deal()
    inbox.update_thread(message, dealId=deal["id"])
    return deal, f"/inbox/attachments/{message['attachments'][0]['id']}/save"


def test_pages_list_unread_threads_first_and_then_the_newest(inbox):
    receive_dated(inbox, "Old unread", 1)
    receive_dated(inbox, "New unread", 2)
    inbox.update_thread(receive_dated(inbox, "Read", 3), unread=False)

    first_page = inbox.admin.read("/inbox/threads", limit=2)

    assert [thread["subject"] for thread in first_page["items"]] == ["New unread", "Old unread"]
    assert inbox.list_subjects(cursor=first_page["nextCursor"]) == ["Read"]


def test_a_thread_shows_its_sender_broker_and_preview(inbox):
    thread = inbox.get_thread(
        inbox.receive_email("Can we\nclose?\n\nOn Jan 4, Dana wrote:\n> Approved")
    )

    shown = [thread[name] for name in ("senderName", "brokerName", "preview")]
    assert shown == ["Priya Nair", "Summit ISO", "Can we close?"]


@pytest.mark.parametrize("search", ["joses", "NAIR", "voided che", "june", "priya@summit.example"])
def test_search_matches_the_subject_sender_text_and_file_names(inbox, search):
    inbox.receive_email("Voided check inside", subject="José's", files={"June.pdf": PDF})
    inbox.receive_email("Hello", subject="Other", sender="tom@atlas.example")

    assert inbox.list_subjects(search=search) == ["José's"]


@pytest.mark.parametrize(("search", "expected"), [("cedar", ["Statements"]), ("marlowe", [])])
def test_search_follows_a_renamed_merchant(inbox, search, expected):
    deal = inbox.workspace.create_deal(merchantName="Marlowe Street Bakery")
    inbox.update_thread(inbox.receive_email(subject="Statements"), dealId=deal["id"])

    inbox.workspace.get_client("sales").update(f"/deals/{deal['id']}", merchantName="Cedar Cafe")

    assert inbox.list_subjects(search=search) == expected


def test_a_thread_needs_a_reply_until_staff_answer(inbox):
    inbox.receive_email(subject="Waiting")
    inbox.create_reply(inbox.receive_email(subject="Answered"))

    assert inbox.list_subjects(needsReply=True) == ["Waiting"]


def test_an_automatic_reply_does_not_need_a_reply(inbox):
    message = inbox.receive_email(message_id="<first@a.example>")
    inbox.create_reply(message)

    inbox.receive_email(in_reply_to="<first@a.example>", auto_submitted="auto-replied")

    assert inbox.get_thread(message)["needsReply"] is False


def test_the_summary_counts_unread_threads_and_those_that_need_a_reply(inbox):
    inbox.receive_email()
    inbox.update_thread(inbox.receive_email(), unread=False)

    summary = inbox.workspace.get_client("viewer").read("/inbox/summary")

    assert (summary["unreadCount"], summary["needsReplyCount"]) == (1, 2)


def test_a_deal_lists_the_threads_that_are_linked_to_it(inbox):
    deal = inbox.workspace.create_deal()
    inbox.update_thread(inbox.receive_email(subject="Linked"), dealId=deal["id"])
    inbox.receive_email(subject="Other")

    assert inbox.list_subjects(dealId=deal["id"]) == ["Linked"]


def test_a_link_can_be_removed(inbox):
    message = inbox.receive_email()
    inbox.update_thread(message, dealId=inbox.workspace.create_deal()["id"])

    assert inbox.update_thread(message, dealId=None)["merchantName"] is None


def test_a_link_to_an_unknown_deal_is_refused(inbox):
    path = f"/inbox/threads/{inbox.receive_email()['threadId']}"

    assert get_error(inbox.admin.patch(path, json={"dealId": str(uuid4())})) == (
        422,
        "unknown_deal",
    )


def test_suggestions_rank_the_subjects_merchant_above_the_brokers_other_deals(inbox):
    workspace = inbox.workspace
    other_broker = inbox.admin.create("/brokers", name="Atlas", email="tom@atlas.example")
    workspace.create_deal(merchantName="Ridgeway Auto LLC", brokerId=other_broker["id"])
    workspace.create_deal(merchantName="Ridgeway Dental", brokerId=other_broker["id"])
    workspace.create_deal(merchantName="Juniper Dental")
    message = inbox.receive_email(subject="Re: Ridgeway auto stips")

    items = inbox.admin.list_items(f"/inbox/threads/{message['threadId']}/deal-suggestions")

    suggested = [(item["merchantName"], item["reason"]) for item in items]
    assert suggested == [("Ridgeway Auto LLC", "subject"), ("Juniper Dental", "sender")]


def test_a_saved_attachment_is_a_document_of_the_linked_deal(inbox):
    deal, save_path = receive_linked_attachment(inbox)

    inbox.admin.post(save_path)

    [document] = inbox.admin.list_items(f"/deals/{deal['id']}/documents")
    assert (document["name"], document["kind"]) == ("June_statement.pdf", "statement")
    assert inbox.admin.get(f"/documents/{document['id']}/content").content == PDF


def test_saving_an_attachment_twice_adds_one_document(inbox):
    _, save_path = receive_linked_attachment(inbox)

    assert get_json(inbox.admin.post(save_path), 201) == get_json(inbox.admin.post(save_path), 200)


def test_an_attachment_of_an_unlinked_thread_cannot_be_saved(inbox):
    [attachment] = inbox.receive_email(files={"June.pdf": PDF})["attachments"]

    response = inbox.admin.post(f"/inbox/attachments/{attachment['id']}/save")

    assert get_error(response) == (409, "thread_not_linked")


def test_a_role_that_cannot_upload_cannot_save_an_attachment(inbox):
    _, save_path = receive_linked_attachment(inbox)

    assert inbox.workspace.get_client("funding").post(save_path).status_code == 403


def test_a_viewer_can_neither_change_nor_answer_a_thread(inbox):
    path = f"/inbox/threads/{inbox.receive_email()['threadId']}"
    viewer = inbox.workspace.get_client("viewer")

    assert viewer.patch(path, json={"unread": False}).status_code == 403
    assert viewer.post(f"{path}/replies", json={"body": "Hi"}).status_code == 403


def test_another_workspace_sees_no_thread_message_or_attachment(inbox, other_inbox):
    message = inbox.receive_email(files={"June.pdf": PDF})
    paths = [
        f"/inbox/threads/{message['threadId']}",
        f"/inbox/threads/{message['threadId']}/messages",
        f"/inbox/attachments/{message['attachments'][0]['id']}/content",
    ]

    assert [other_inbox.admin.get(path).status_code for path in paths] == [404, 404, 404]
