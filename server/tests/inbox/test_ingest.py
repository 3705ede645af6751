from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from http.client import HTTPConnection
from unittest.mock import Mock

import pytest

from tests.support.mail import PDF, build_email, build_multipart, build_nested, build_report
from tests.support.workspaces import get_error, get_json
from tranche.inbox import ingest

FIRST_ID = "<first@summit.example>"


def list_titles(inbox, role):
    return [item["title"] for item in inbox.workspace.get_client(role).list_items("/notifications")]


def test_a_message_is_returned_with_its_addresses_and_full_text(inbox):
    text = "Signed.\n\nOn Jan 4, 2027, Dana wrote:\n> Please sign."

    message = inbox.receive_email(text, cc="Tom <tom@summit.example>")

    assert [message[name] for name in ("from", "to", "cc", "body", "newText")] == [
        "priya@summit.example",
        ["deals@funder.example"],
        ["tom@summit.example"],
        text,
        "Signed.",
    ]


def test_an_answer_joins_the_thread_that_it_cites(inbox):
    first = inbox.receive_email(message_id=FIRST_ID)

    answer = inbox.receive_email(subject="Other", references=f"{FIRST_ID} <unknown@a.example>")

    assert answer["threadId"] == first["threadId"]


def test_an_answer_that_arrives_before_its_parent_shares_its_thread(inbox):
    answer = inbox.receive_email(in_reply_to=FIRST_ID)

    assert inbox.receive_email(message_id=FIRST_ID)["threadId"] == answer["threadId"]


def test_an_answer_with_an_earlier_date_still_follows_its_parent(inbox):
    first = inbox.receive_email("First", message_id=FIRST_ID)
    inbox.receive_email("Second", in_reply_to=FIRST_ID, date="Mon, 1 Jan 2001 00:00:00 +0000")

    assert [message["body"] for message in inbox.list_messages(first)] == ["First", "Second"]


def test_a_future_date_does_not_keep_a_thread_on_top(inbox):
    inbox.receive_email(subject="Future", date="Fri, 1 Jan 2100 00:00:00 +0000")
    inbox.receive_email(subject="Latest", date=None)

    assert inbox.list_subjects() == ["Latest", "Future"]


def test_the_same_subject_alone_starts_another_thread(inbox):
    assert inbox.receive_email()["threadId"] != inbox.receive_email()["threadId"]


def test_a_copy_with_other_trace_headers_is_a_duplicate(inbox):
    raw = bytes(build_email())
    first = get_json(inbox.post_raw(raw), 201)

    assert get_json(inbox.post_raw(b"Received: by mx2\r\n" + raw), 200)["id"] == first["id"]


def test_concurrent_copies_are_stored_once(inbox):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(inbox.post_raw, [bytes(build_email())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


def test_a_reused_message_id_with_other_content_is_kept_in_its_own_thread(inbox):
    inbox.receive_email("First merchant", message_id=FIRST_ID)
    inbox.receive_email("Second merchant", message_id=FIRST_ID)

    assert len(inbox.list_threads()) == 2


def test_the_same_message_reaches_two_workspaces(inbox, other_inbox):
    raw = bytes(build_email())

    assert [each.post_raw(raw).status_code for each in (inbox, other_inbox)] == [201, 201]
    assert [len(each.list_threads()) for each in (inbox, other_inbox)] == [1, 1]


@pytest.mark.parametrize(
    ("raw", "expected_error"),
    [
        pytest.param(build_multipart(501), (422, "too_many_parts"), id="parts"),
        pytest.param(build_nested(5000), (422, "too_many_levels"), id="levels"),
        pytest.param(b" ", (422, "empty_message"), id="empty"),
    ],
)
def test_a_message_past_a_limit_is_refused_and_the_next_is_stored(inbox, raw, expected_error):
    assert get_error(inbox.post_raw(raw)) == expected_error
    inbox.receive_email(subject="Next")
    assert inbox.list_subjects() == ["Next"]


def test_a_message_above_50_mb_is_refused_before_its_body_is_sent(inbox, api_url):
    connection = HTTPConnection(api_url.removeprefix("http://"), timeout=30)
    headers = {**inbox.admin.headers, "Content-Length": str(50 * 1024 * 1024 + 1)}

    with closing(connection):
        connection.request("POST", "/inbox/messages", headers=headers)

        assert connection.getresponse().status == 413


def test_a_message_that_the_parser_cannot_read_keeps_its_original(inbox, monkeypatch):
    monkeypatch.setattr(ingest, "parse_message", Mock(side_effect=IndexError))
    raw = bytes(build_email())

    [attachment] = get_json(inbox.post_raw(raw), 201)["attachments"]

    assert inbox.admin.get(f"/inbox/attachments/{attachment['id']}/content").content == raw


def test_only_an_admin_can_post_a_message(inbox):
    response = inbox.workspace.get_client("sales").post("/inbox/messages", content=PDF)

    assert get_error(response) == (403, "forbidden")


def test_a_known_brokers_new_thread_notifies_the_sales_users(inbox):
    inbox.workspace.get_client("sales")

    inbox.receive_email(sender="Priya Nair <PRIYA@summit.example>")

    assert list_titles(inbox, "sales") == ["Priya Nair sent “Marlowe Street Bakery”"]
    assert list_titles(inbox, "admin") == []


def test_the_admins_are_notified_when_there_is_no_sales_user(inbox):
    message = inbox.receive_email()

    [notification] = inbox.admin.list_items("/notifications")

    assert (notification["type"], notification["targetId"]) == ("broker_reply", message["threadId"])


def test_an_unknown_senders_new_thread_notifies_nobody(inbox):
    inbox.receive_email(sender="news@vendor.example")

    assert list_titles(inbox, "admin") == []


def test_an_answer_notifies_who_replied_and_the_deals_participants(inbox):
    sender = "Tom <tom@atlas.example>"
    first = inbox.receive_email(sender=sender, message_id=FIRST_ID)
    inbox.workspace.get_client("sales")
    inbox.create_reply(first, role="underwriter")
    inbox.update_thread(first, dealId=inbox.workspace.create_deal()["id"])

    inbox.receive_email(sender=sender, in_reply_to=FIRST_ID)

    title = "Tom replied about Marlowe Street Bakery"
    titles = [list_titles(inbox, role) for role in ("underwriter", "admin", "sales")]
    assert titles == [[title], [title], []]


def test_automatic_replies_and_bounces_notify_nobody(inbox):
    first = inbox.receive_email(sender="tom@atlas.example", message_id=FIRST_ID)

    inbox.receive_email(in_reply_to=FIRST_ID, auto_submitted="auto-replied")
    inbox.post_raw(build_report("failed", FIRST_ID))

    kinds = [message["kind"] for message in inbox.list_messages(first)]
    assert (kinds, list_titles(inbox, "admin")) == (["regular", "auto_reply", "bounce"], [])
