"""Create the search and list indexes."""

import sqlalchemy as sa
from alembic import op

from tranche.migrations.search_entries import (
    DEFINER_OPTIONS,
    create_prefix_function,
    maintain_search_entries,
)

revision = "0009"
down_revision = "0008"

DEAL_FILTER_COLUMNS = ("status", "broker_id", "assignee_id", "created_at")


def upgrade() -> None:
    create_prefix_function()
    create_deal_filter_indexes()
    create_deal_search_entries()
    create_full_search_text()


def create_deal_filter_indexes() -> None:
    created_month = "date_trunc('month', created_at AT TIME ZONE 'UTC')::date"
    op.add_column(
        "deals",
        sa.Column(
            "created_month", sa.Date(), sa.Computed(created_month, persisted=True), nullable=False
        ),
    )
    op.create_check_constraint(op.f("ck_deals_updated_at"), "deals", "updated_at >= created_at")
    for column in ("status", "broker_id", "assignee_id"):
        op.drop_index(f"ix_deals_workspace_id_{column}_updated_at_id")
    for column in ("status", "broker_id", "assignee_id", "created_month"):
        other_columns = [name for name in DEAL_FILTER_COLUMNS if name != column]
        op.create_index(
            f"ix_deals_by_{column}",
            "deals",
            ["workspace_id", column, "updated_at", "id", *other_columns],
        )


def create_entry_table(
    name: str, sort_columns: list[sa.Column[object]], filter_columns: list[sa.Column[object]]
) -> None:
    op.create_table(
        name,
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sa.Text(collation="C"), nullable=False),
        sa.Column("search_text", sa.Text()),
        *sort_columns,
        *filter_columns,
        sa.PrimaryKeyConstraint(
            "workspace_id",
            "prefix",
            *(column.name for column in sort_columns),
            name=op.f(f"pk_{name}"),
            postgresql_include=[*(column.name for column in filter_columns), "search_text"],
        ),
    )


def create_deal_search_entries() -> None:
    op.add_column("deals", sa.Column("full_search_text", sa.Text()))
    create_entry_table(
        "deal_search_entries",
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
    maintain_search_entries(
        "deal_search_entries",
        "deals",
        "full_search_text",
        ("updated_at", "id"),
        DEAL_FILTER_COLUMNS,
    )


def create_full_search_text() -> None:
    # FOR SHARE makes a new deal wait for a concurrent rename of its broker, or the rename for it.
    op.execute(f"""
        CREATE FUNCTION set_full_search_text() RETURNS trigger
        LANGUAGE plpgsql {DEFINER_OPTIONS} AS $$
        BEGIN
            NEW.full_search_text = NEW.search_text || coalesce((
                SELECT search_text FROM brokers
                WHERE workspace_id = NEW.workspace_id AND id = NEW.broker_id FOR SHARE
            ), '');
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER set_full_search_text
        BEFORE INSERT OR UPDATE OF search_text, broker_id ON deals
        FOR EACH ROW EXECUTE FUNCTION set_full_search_text()
    """)
    op.execute(f"""
        CREATE FUNCTION copy_broker_search_text() RETURNS trigger
        LANGUAGE plpgsql {DEFINER_OPTIONS} AS $$
        BEGIN
            UPDATE deals SET full_search_text = search_text || NEW.search_text
            WHERE workspace_id = NEW.workspace_id AND broker_id = NEW.id;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER copy_broker_search_text AFTER UPDATE ON brokers
        FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text)
        EXECUTE FUNCTION copy_broker_search_text()
    """)
    op.execute("UPDATE deals SET search_text = search_text")
    op.alter_column("deals", "full_search_text", nullable=False)
