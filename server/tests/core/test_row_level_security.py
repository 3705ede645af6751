import psycopg
import pytest
from sqlalchemy import func, select

from dev.databases import replace_database_name
from dev.environment import get_database_url
from tests.support.workspaces import run_with_database
from tranche.core.tokens import decode_access_token
from tranche.deals.models import Deal

TABLES = """
    SELECT c.relname, c.relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = c.oid)
    FROM pg_class c WHERE c.relnamespace = 'public'::regnamespace AND c.relkind IN ('r', 'p')
"""
SECRET_COLUMNS = [
    ("passwords", "password_hash"),
    ("sign_in_codes", "code_hash"),
    ("sign_ins", "id"),
    ("outbox_messages", "content"),
]


def test_every_table_has_a_policy(owner_connection):
    has_policy = dict(owner_connection.execute(TABLES).fetchall())

    assert "deals" in has_policy
    assert [table for table in has_policy if not has_policy[table]] == []


def test_every_foreign_key_includes_the_workspace(owner_connection):
    rows = owner_connection.execute(
        "SELECT conname FROM pg_constraint WHERE contype = 'f'"
        " AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (workspace_id%'"
    )

    assert rows.fetchall() == []


def test_connection_with_no_sign_in_sees_no_rows(workspace, database_url):
    workspace.create_deal()

    with psycopg.connect(database_url, options="-c role=tranche_request") as connection:
        assert connection.execute("SELECT count(*) FROM deals").fetchone() == (0,)


def test_query_with_no_filter_sees_only_its_workspace(workspace, other_workspace, connect_as):
    deal = workspace.create_deal()
    other_workspace.create_deal()

    with connect_as(workspace.admin) as connection:
        assert connection.execute("SELECT id::text FROM deals").fetchall() == [(deal["id"],)]


def test_row_cannot_be_written_into_another_workspace(workspace, other_workspace, connect_as):
    with (
        pytest.raises(psycopg.errors.InsufficientPrivilege, match="row-level security"),
        connect_as(workspace.admin) as connection,
    ):
        connection.execute(
            "INSERT INTO brokers (workspace_id, id, name, email, search_text)"
            " VALUES (%s, gen_random_uuid(), '', '', '')",
            [other_workspace.id],
        )


@pytest.mark.parametrize(("table", "column"), SECRET_COLUMNS)
def test_request_cannot_read_a_secret(workspace, connect_as, table, column):
    with (
        pytest.raises(psycopg.errors.InsufficientPrivilege),
        connect_as(workspace.admin) as connection,
    ):
        connection.execute(f"SELECT {column} FROM {table}")


def test_rows_disappear_after_a_commit_even_for_the_cluster_administrator(
    workspace, settings, owner_connection
):
    """The role of DATABASE_URL is a superuser on many development machines."""
    workspace.create_deal()
    claims = decode_access_token(settings.secret_key, workspace.admin.session["accessToken"])
    administrator_url = replace_database_name(get_database_url(), owner_connection.info.dbname)

    async def count_deals_around_commit(database):
        async with database.request_engine.connect() as connection:
            await connection.execute(select(func.authenticate_request(claims.sign_in_id)))
            count_before = await connection.scalar(select(func.count(Deal.id)))
            await connection.commit()
            return count_before, await connection.scalar(select(func.count(Deal.id)))

    assert run_with_database(administrator_url, count_deals_around_commit) == (1, 0)
