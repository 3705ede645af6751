"""Create the restricted role of request connections."""

from alembic import op

from tranche.migrations.policies import deny_request_access

revision = "0001"
down_revision = None


def upgrade() -> None:
    # A cluster's databases share the role, so other owners must not connect to this database.
    op.execute("""
        DO $$ BEGIN
            IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'tranche_request') THEN
                CREATE ROLE tranche_request NOLOGIN;
            END IF;
            IF NOT pg_has_role('tranche_request', 'USAGE') THEN
                GRANT tranche_request TO CURRENT_USER;
            END IF;
            EXECUTE format('REVOKE CONNECT ON DATABASE %I FROM PUBLIC', current_database());
        END $$
    """)
    deny_request_access("alembic_version")
