"""Triggers that maintain a table of search entries. `core/search_index.py` describes them.

Released migrations call this, so add to it; change nothing.
"""

from collections.abc import Sequence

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


def maintain_search_entries(
    entry_table: str,
    table: str,
    text_column: str,
    sort_columns: Sequence[str],
    filter_columns: Sequence[str],
) -> None:
    """Keep `entry_table` equal to what the rows of `table` imply. Requests can only read it."""
    columns = ["workspace_id", *sort_columns, *filter_columns]
    key_columns = ["workspace_id", *sort_columns]

    def qualify(row: str, names: Sequence[str]) -> str:
        return ", ".join(f"{row}.{name}" for name in names)

    allow_workspace_access(entry_table, "SELECT")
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
                INSERT INTO {entry_table} (prefix, search_text, {", ".join(columns)})
                SELECT new_prefix,
                       CASE WHEN octet_length(NEW.{text_column}) <= {MAX_ENTRY_TEXT_BYTES}
                            THEN NEW.{text_column} END,
                       {qualify("NEW", columns)}
                FROM list_search_prefixes(NEW.{text_column}) AS new_prefix;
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
