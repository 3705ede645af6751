"""Tables of search entries and their triggers. `core/search_index.py` describes them.

Released migrations call this, so add to it; change nothing.
"""

from collections.abc import Sequence
from typing import Any

import sqlalchemy as sa
from alembic import op

from tranche.migrations.policies import allow_workspace_access

# A B-tree row holds about 2,700 bytes.
MAX_ENTRY_TEXT_BYTES = 1000
DEFINER_OPTIONS = "SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp"


def create_prefix_function() -> None:
    # A search text starts with a space, which yields the empty prefix.
    op.execute("""
        CREATE FUNCTION list_search_prefixes(search_text text) RETURNS SETOF text
        LANGUAGE sql IMMUTABLE AS $$
            SELECT DISTINCT left(term, 3) FROM unnest(string_to_array(search_text, ' ')) AS term
        $$
    """)


def create_search_entries(
    entry_table: str,
    table: str,
    text_column: str,
    sort_columns: Sequence[sa.Column[Any]],
    filter_columns: Sequence[sa.Column[Any]],
) -> None:
    """Create `entry_table`, which follows the rows of `table`. Requests can only read it."""
    sort_names = [column.name for column in sort_columns]
    filter_names = [column.name for column in filter_columns]
    op.create_table(
        entry_table,
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sa.Text(collation="C"), nullable=False),
        sa.Column("search_text", sa.Text()),
        *sort_columns,
        *filter_columns,
        sa.PrimaryKeyConstraint(
            "workspace_id",
            "prefix",
            *sort_names,
            name=op.f(f"pk_{entry_table}"),
            postgresql_include=[*filter_names, "search_text"],
        ),
    )
    allow_workspace_access(entry_table, "SELECT")
    create_entry_triggers(entry_table, table, text_column, sort_names, filter_names)


def create_entry_triggers(
    entry_table: str,
    table: str,
    text_column: str,
    sort_columns: Sequence[str],
    filter_columns: Sequence[str],
) -> None:
    columns = ["workspace_id", *sort_columns, *filter_columns]
    key_columns = ["workspace_id", *sort_columns]

    def qualify(row: str, names: Sequence[str]) -> str:
        return ", ".join(f"{row}.{name}" for name in names)

    insert_entries = f"""
        INSERT INTO {entry_table} (prefix, search_text, {", ".join(columns)})
        SELECT new_prefix,
               CASE WHEN octet_length(source.{text_column}) <= {MAX_ENTRY_TEXT_BYTES}
                    THEN source.{text_column} END,
               {qualify("source", columns)}
    """
    prefixes = f"list_search_prefixes(source.{text_column}) AS new_prefix"
    op.execute(f"{insert_entries} FROM {table} AS source, {prefixes}")
    op.execute(f"""
        CREATE FUNCTION write_{entry_table}() RETURNS trigger
        LANGUAGE plpgsql {DEFINER_OPTIONS} AS $$
        DECLARE
            old_prefix text;
        BEGIN
            IF TG_OP <> 'INSERT' THEN
                FOR old_prefix IN SELECT list_search_prefixes(OLD.{text_column}) LOOP
                    DELETE FROM {entry_table} AS entry
                    WHERE entry.prefix = old_prefix COLLATE "C"
                      AND ({qualify("entry", key_columns)}) = ({qualify("OLD", key_columns)});
                END LOOP;
            END IF;
            IF TG_OP <> 'DELETE' THEN
                {insert_entries}
                FROM (SELECT NEW.*) AS source, {prefixes};
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute(f"""
        CREATE TRIGGER write_search_entries AFTER INSERT OR DELETE ON {table}
        FOR EACH ROW EXECUTE FUNCTION write_{entry_table}()
    """)
    copied_columns = [text_column, *columns]
    op.execute(f"""
        CREATE TRIGGER rewrite_search_entries AFTER UPDATE ON {table} FOR EACH ROW
        WHEN (({qualify("OLD", copied_columns)})
              IS DISTINCT FROM ({qualify("NEW", copied_columns)}))
        EXECUTE FUNCTION write_{entry_table}()
    """)


def add_inherited_text(
    table: str,
    column: str,
    *,
    own_column: str | None,
    key_column: str,
    parent_table: str,
    parent_column: str,
) -> None:
    """Add `column`, which triggers keep equal to `own_column` and the parent's `parent_column`."""
    source_columns = [key_column, own_column] if own_column else [key_column]
    op.add_column(table, sa.Column(column, sa.Text()))
    # FOR SHARE makes a new row wait for a concurrent change to its parent, or that for the row.
    op.execute(f"""
        CREATE FUNCTION inherit_{table}_text() RETURNS trigger
        LANGUAGE plpgsql {DEFINER_OPTIONS} AS $$
        BEGIN
            NEW.{column} = concat({f"NEW.{own_column}" if own_column else "''"}, (
                SELECT {parent_column} FROM {parent_table}
                WHERE workspace_id = NEW.workspace_id AND id = NEW.{key_column} FOR SHARE
            ));
            RETURN NEW;
        END $$
    """)
    op.execute(f"""
        CREATE TRIGGER inherit_text BEFORE INSERT OR UPDATE OF {", ".join(source_columns)}
        ON {table} FOR EACH ROW EXECUTE FUNCTION inherit_{table}_text()
    """)
    op.execute(f"""
        CREATE FUNCTION refresh_{table}_text() RETURNS trigger
        LANGUAGE plpgsql {DEFINER_OPTIONS} AS $$
        BEGIN
            UPDATE {table} SET {column} = concat({own_column or "''"}, NEW.{parent_column})
            WHERE workspace_id = NEW.workspace_id AND {key_column} = NEW.id;
            RETURN NULL;
        END $$
    """)
    op.execute(f"""
        CREATE TRIGGER refresh_{table}_text AFTER UPDATE ON {parent_table}
        FOR EACH ROW WHEN (OLD.{parent_column} <> NEW.{parent_column})
        EXECUTE FUNCTION refresh_{table}_text()
    """)
    # Assigning a column to itself fires the trigger, which fills in existing rows.
    op.execute(f"UPDATE {table} SET {key_column} = {key_column}")
    op.alter_column(table, column, nullable=False)
