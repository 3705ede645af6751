"""Row-level security for migrations. Released migrations call this, so add to it; change nothing.

Each condition reads a setting that `authenticate_request` makes for one transaction. An absent
setting is NULL or empty, which matches no row.
"""

from alembic import op

REQUEST_ROLE = "tranche_request"
CURRENT_WORKSPACE_ID = "(SELECT nullif(current_setting('app.workspace_id', true), '')::uuid)"
CURRENT_USER_ID = "(SELECT nullif(current_setting('app.user_id', true), '')::uuid)"
IS_ADMIN = "(SELECT current_setting('app.role', true) = 'admin')"
CAN_UNDERWRITE = "(SELECT current_setting('app.role', true) IN ('admin', 'underwriter'))"
CAN_ACCESS_FUNDING = (
    "(SELECT current_setting('app.role', true) IN ('admin', 'funding')"
    " AND current_setting('app.funding_enabled', true) = 'true')"
)


def allow_workspace_access(
    table: str, privileges: str, workspace_column: str = "workspace_id"
) -> None:
    """Grant `privileges` on the current workspace's rows of `table` to requests."""
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
    op.execute(
        f"CREATE POLICY workspace ON {table} USING ({workspace_column} = {CURRENT_WORKSPACE_ID})"
    )
    op.execute(f"GRANT {privileges} ON {table} TO {REQUEST_ROLE}")
    # The planner cannot see which workspace the policy names, and would plan for an average one.
    # This makes it plan for one that fills the table. See REQUEST_SETTINGS in core/database.py.
    if workspace_column != "id":
        op.execute(f"ALTER TABLE {table} ALTER {workspace_column} SET (n_distinct = 1)")


def restrict_access(table: str, condition: str, command: str = "ALL") -> None:
    """Require `condition` for `command`, in addition to the workspace policy."""
    clause = "WITH CHECK" if command == "INSERT" else "USING"
    op.execute(
        f"CREATE POLICY restrict_{command.lower()} ON {table} AS RESTRICTIVE"
        f" FOR {command} {clause} ({condition})"
    )


def deny_request_access(table: str) -> None:
    """Leave `table` to the owner's connection."""
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
    op.execute(f"CREATE POLICY owner_only ON {table} USING (false)")
