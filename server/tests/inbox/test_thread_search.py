import random
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.mail import InboxFixture
from tests.support.pages import read_all_pages
from tests.support.workspaces import WorkspaceFixture
from tranche.core.search import build_search_text
from tranche.inbox.search import RECENT_THREAD_COUNT

FREQUENCY_BY_WORD = {"statements": 0.3, "statewide": 0.02, "stanley": 0.005, "voided": 0.1}
FIRST_TIME = datetime(2020, 1, 1, tzinfo=UTC)
FIND_STANLEY = """
    SELECT found.id::text
    FROM generate_series(compute_quarter_number('2020-01-01Z'), compute_quarter_number(now()))
         AS quarter_number,
         find_threads(quarter_number, '{stan}', '{}') AS found
"""
INSERT_THREAD = """
    INSERT INTO email_threads (
        workspace_id, id, subject, search_text, needs_reply, last_at, unread, participants,
        sender_name, sender_address, preview, has_failed_reply, has_attachments, message_count
    )
    VALUES (%s, gen_random_uuid(), %s, %s, %s, %s, false, '{}', '', '', '', false,
            false, 1)
"""


@pytest.fixture(scope="module")
def busy_workspace(api_url, database_url, owner_connection):
    """More threads than a search tests one by one, over many quarters, three at each time."""
    workspace = WorkspaceFixture(api_url, database_url)
    generator = random.Random(9)
    rows = []
    for index in range(RECENT_THREAD_COUNT * 4):
        words = [word for word, share in FREQUENCY_BY_WORD.items() if generator.random() < share]
        subject, needs_reply = " ".join(words), generator.random() < 0.5
        last_at = FIRST_TIME + timedelta(days=index // 3)
        rows.append([workspace.id, subject, build_search_text(subject), needs_reply, last_at])
    owner_connection.cursor().executemany(INSERT_THREAD, rows)
    workspace.threads = read_all_pages(workspace.admin, "/inbox/threads", limit=100)
    return workspace


@pytest.mark.parametrize("filters", [{}, {"needsReply": False}])
@pytest.mark.parametrize("search", ["v", "stan", "statewide", "statem voided", "state stanley"])
def test_pages_equal_a_plain_filter_over_every_thread(busy_workspace, search, filters):
    expected_threads = [
        thread
        for thread in busy_workspace.threads
        if all(f" {term}" in f" {thread['subject']}" for term in search.split())
        and thread["needsReply"] == filters.get("needsReply", thread["needsReply"])
    ]

    threads = read_all_pages(busy_workspace.admin, "/inbox/threads", search=search, **filters)

    assert threads == expected_threads


def test_term_that_differs_only_after_the_indexed_letters_matches_nothing(busy_workspace):
    assert busy_workspace.admin.list_items("/inbox/threads", search="statewise") == []


def test_index_function_finds_only_the_current_workspaces_threads(
    busy_workspace, workspace, connect_as
):
    message = InboxFixture(workspace).receive_email("Stanley sent it.")

    with connect_as(workspace.admin) as connection:
        rows = connection.execute(FIND_STANLEY).fetchall()

    assert rows == [(message["threadId"],)]


def test_index_function_finds_nothing_without_a_workspace(busy_workspace, owner_connection):
    assert owner_connection.execute(FIND_STANLEY).fetchall() == []
