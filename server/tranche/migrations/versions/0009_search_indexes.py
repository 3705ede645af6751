"""Create the search and list indexes."""

import sqlalchemy as sa
from alembic import op

from tranche.migrations.policies import (
    CAN_ACCESS_FUNDING,
    CURRENT_WORKSPACE_ID,
    REQUEST_ROLE,
    restrict_access,
)
from tranche.migrations.search_entries import (
    DEFINER_OPTIONS,
    add_inherited_text,
    create_prefix_function,
    create_search_entries,
)

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    create_deal_filter_indexes()
    create_assistant_indexes()
    create_prefix_function()
    create_deal_search()
    create_funded_deal_search()
    create_thread_search()


def create_deal_filter_indexes() -> None:
    created_month = "date_trunc('month', created_at AT TIME ZONE 'UTC')::date"
    op.add_column(
        "deals",
        sa.Column(
            "created_month", sa.Date(), sa.Computed(created_month, persisted=True), nullable=False
        ),
    )
    op.create_check_constraint(op.f("ck_deals_updated_at"), "deals", "updated_at >= created_at")
    leading_columns = ("status", "broker_id", "assignee_id")
    for column in leading_columns:
        op.drop_index(f"ix_deals_workspace_id_{column}_updated_at_id")
        other_columns = [name for name in leading_columns if name != column]
        op.create_index(
            f"ix_deals_by_{column}",
            "deals",
            ["workspace_id", column, "updated_at", "id", *other_columns, "created_at"],
        )
    op.create_index(
        "ix_deals_by_month",
        "deals",
        ["workspace_id", "created_month", "status", "updated_at", "id", "created_at"],
    )


def create_assistant_indexes() -> None:
    for column in ("approved_at", "declined_at"):
        op.create_index(f"ix_deals_workspace_id_{column}", "deals", ["workspace_id", column])
    op.create_index("ix_deals_search_text", "deals", ["search_text"], postgresql_using="hash")
    op.create_index(
        "ix_positions_workspace_id_funder_name", "positions", ["workspace_id", "funder_name"]
    )


def create_deal_search() -> None:
    add_inherited_text(
        "deals",
        "full_search_text",
        own_column="search_text",
        key_column="broker_id",
        parent_table="brokers",
        parent_column="search_text",
    )
    create_search_entries(
        "deal_search_entries",
        "deals",
        "full_search_text",
        [
            sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
            sa.Column("id", sa.Uuid(), nullable=False),
        ],
        [
            sa.Column("status", sa.Text(), nullable=False),
            sa.Column("broker_id", sa.Uuid(), nullable=False),
            sa.Column("assignee_id", sa.Uuid()),
            sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        ],
    )


def create_funded_deal_search() -> None:
    add_inherited_text(
        "funded_deals",
        "search_text",
        own_column=None,
        key_column="deal_id",
        parent_table="deals",
        parent_column="full_search_text",
    )
    create_search_entries(
        "funded_deal_search_entries",
        "funded_deals",
        "search_text",
        [
            sa.Column("funded_at", sa.Date(), nullable=False),
            sa.Column("deal_id", sa.Uuid(), nullable=False),
        ],
        [
            sa.Column("paid_off_on", sa.Date()),
            sa.Column("in_returns_from", sa.Date()),
            sa.Column("renewal_ready_from", sa.Date()),
            sa.Column("do_not_debit", sa.Boolean(), nullable=False),
            sa.Column("consecutive_returns", sa.Integer(), nullable=False),
        ],
    )
    restrict_access("funded_deal_search_entries", CAN_ACCESS_FUNDING)


def create_thread_search() -> None:
    # The workspace's id is a key too, so that the index alone keeps workspaces apart.
    op.execute("""
        CREATE FUNCTION list_search_keys(workspace_id uuid, search_text text) RETURNS text[]
        LANGUAGE sql IMMUTABLE AS $$
            SELECT workspace_id::text || ARRAY(
                SELECT left(term, key_length)
                FROM (SELECT unnest(string_to_array(search_text, ' '))) AS terms (term),
                     (VALUES (1), (2), (3), (4), (5), (6)) AS lengths (key_length)
                WHERE key_length <= length(term)
            )
        $$
    """)
    op.create_index(
        "ix_email_threads_search",
        "email_threads",
        [sa.text("list_search_keys(workspace_id, search_text)")],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.execute(f"""
        CREATE FUNCTION find_threads(search_keys text[], patterns text[])
        RETURNS TABLE (id uuid, last_at timestamptz, deal_id uuid, needs_reply boolean)
        LANGUAGE sql STABLE {DEFINER_OPTIONS} AS $$
            SELECT id, last_at, deal_id, needs_reply FROM email_threads
            WHERE list_search_keys(workspace_id, search_text)
                  @> array_append(search_keys, {CURRENT_WORKSPACE_ID}::text)
              AND search_text LIKE ALL (patterns)
        $$
    """)
    op.execute("REVOKE ALL ON FUNCTION find_threads FROM PUBLIC")
    op.execute(f"GRANT EXECUTE ON FUNCTION find_threads TO {REQUEST_ROLE}")
