"""Create notifications."""

import sqlalchemy as sa
from alembic import op

from tranche.migrations.policies import (
    CAN_ACCESS_FUNDING,
    CURRENT_USER_ID,
    allow_workspace_access,
    restrict_access,
)

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "notifications",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("target_type", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("cleared", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "type IN ('status_change', 'mention', 'broker_reply', 'ach_return')",
            name=op.f("ck_notifications_type"),
        ),
        sa.CheckConstraint(
            "target_type IN ('deal', 'thread', 'payment')",
            name=op.f("ck_notifications_target_type"),
        ),
        sa.CheckConstraint(
            "target_type <> 'payment' OR deal_id IS NOT NULL", name=op.f("ck_notifications_deal_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_notifications_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_notifications_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_list",
        "notifications",
        ["workspace_id", "user_id", "created_at", "id"],
        postgresql_where=sa.text("NOT cleared"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["workspace_id", "user_id"],
        postgresql_where=sa.text("NOT cleared AND NOT read"),
    )

    allow_workspace_access("notifications", "SELECT, INSERT, UPDATE (read, cleared)")
    is_visible = f"user_id = {CURRENT_USER_ID} AND (type <> 'ach_return' OR {CAN_ACCESS_FUNDING})"
    for command in ("SELECT", "UPDATE"):
        restrict_access("notifications", is_visible, command)
