"""A database that release 1.0.0 wrote, after the upgrade to the current schema."""

import asyncio
from uuid import uuid4
from zoneinfo import ZoneInfo

import psycopg
import pytest
from alembic import command

from tests.support.servers import create_test_database
from tests.support.workspaces import run_with_database
from tranche.core.current_user import CurrentUser
from tranche.core.database import RequestContext
from tranche.core.permissions import Role
from tranche.deals.queries import list_deals
from tranche.deals.schemas import DealQuery
from tranche.inbox.queries import list_threads
from tranche.inbox.schemas import ThreadQuery
from tranche.inbox.search import RECENT_THREAD_COUNT
from tranche.migrations.runner import run_alembic, upgrade_database

RELEASED_REVISION = "0009"
WORKSPACE_ID = uuid4()
BROKER_ID = uuid4()
INSERT_RECORDS = f"""
    INSERT INTO workspaces (
        id, name, funding_enabled, time_zone, max_payment_load_pct, max_nsf_count,
        max_negative_days, max_position_count
    )
    VALUES ('{WORKSPACE_ID}', 'Funder', true, 'UTC', 30, 5, 10, 1);

    INSERT INTO brokers (workspace_id, id, name, email, search_text)
    VALUES ('{WORKSPACE_ID}', '{BROKER_ID}', 'Summit', 'deals@summit.example', ' summit');

    INSERT INTO deals (
        workspace_id, id, merchant_name, search_text, broker_id, status, created_at, updated_at,
        status_changed_at, amount_requested, has_funding
    )
    VALUES ('{WORKSPACE_ID}', gen_random_uuid(), 'Harbor HVAC', ' harbor hvac', '{BROKER_ID}',
            'new', now(), now(), now(), 1000, false);

    INSERT INTO email_threads (
        workspace_id, id, subject, search_text, last_at, needs_reply, unread, participants,
        sender_name, sender_address, preview, has_failed_reply, has_attachments, message_count
    )
    SELECT '{WORKSPACE_ID}', gen_random_uuid(), 'Day ' || age, ' day ' || age,
           now() - age * interval '1 day', false, false, '{{}}', '', '', '', false, false, 1
    FROM generate_series(1, {RECENT_THREAD_COUNT * 2}) AS age;
"""


@pytest.fixture(scope="module")
def run_list_query():
    with create_test_database() as url:
        asyncio.run(run_alembic(url, lambda config: command.upgrade(config, RELEASED_REVISION)))
        with psycopg.connect(url) as connection:
            connection.execute(INSERT_RECORDS)
        asyncio.run(upgrade_database(url))
        user = CurrentUser(uuid4(), WORKSPACE_ID, uuid4(), "Ada", Role.ADMIN, True, ZoneInfo("UTC"))

        def run_query(list_records, query):
            async def read_items(database):
                async with database.begin_in_workspace(WORKSPACE_ID) as session:
                    return (await list_records(RequestContext(session, user), query)).items

            return run_with_database(url, read_items)

        yield run_query


def test_search_finds_an_existing_deal(run_list_query):
    deals = run_list_query(list_deals, DealQuery(search="summit harbor"))

    assert [deal.merchant_name for deal in deals] == ["Harbor HVAC"]


def test_search_finds_an_existing_thread_beyond_the_newest(run_list_query):
    age = RECENT_THREAD_COUNT * 2

    threads = run_list_query(list_threads, ThreadQuery(search=str(age)))

    assert [thread.subject for thread in threads] == [f"Day {age}"]
