"""Create the tables of Google sign-in."""

import sqlalchemy as sa
from alembic import op

from tranche.migrations.policies import deny_request_access

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "google_requests",
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("code_verifier", sa.Text(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("app_redirect_url", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("state", name=op.f("pk_google_requests")),
    )
    op.create_index(op.f("ix_google_requests_expires_at"), "google_requests", ["expires_at"])
    op.create_table(
        "google_codes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("app_code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        *build_user_foreign_keys("google_codes"),
        sa.PrimaryKeyConstraint("workspace_id", "code_hash", name=op.f("pk_google_codes")),
    )
    op.create_index(op.f("ix_google_codes_code_hash"), "google_codes", ["code_hash"])
    op.create_table(
        "google_identities",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        *build_user_foreign_keys("google_identities"),
        sa.PrimaryKeyConstraint("workspace_id", "user_id", name=op.f("pk_google_identities")),
    )
    for table in ("google_codes", "google_identities", "google_requests"):
        deny_request_access(table)


def build_user_foreign_keys(table: str) -> list[sa.ForeignKeyConstraint]:
    return [
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["users.workspace_id", "users.id"],
            name=op.f(f"fk_{table}_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f(f"fk_{table}_workspace_id")
        ),
    ]
