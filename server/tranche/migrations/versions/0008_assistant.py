"""Create assistant threads and messages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from tranche.migrations.policies import (
    CAN_ACCESS_FUNDING,
    CAN_UNDERWRITE,
    CURRENT_USER_ID,
    CURRENT_WORKSPACE_ID,
    REQUEST_ROLE,
    allow_workspace_access,
    restrict_access,
)

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    create_tables()
    create_policies()


def create_tables() -> None:
    op.create_table(
        "ai_threads",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_ai_threads_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_ai_threads_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_ai_threads")),
    )
    op.create_index(
        op.f("ix_ai_threads_workspace_id_user_id_updated_at_id"),
        "ai_threads",
        ["workspace_id", "user_id", "updated_at", "id"],
    )
    op.create_table(
        "ai_messages",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("interpretation", sa.Text(), nullable=True),
        sa.Column("suggestions", postgresql.JSONB(), nullable=False),
        sa.Column("result", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("query", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("needs_confirmation", sa.Boolean(), nullable=False),
        sa.Column("uses_funding_data", sa.Boolean(), nullable=False),
        sa.Column("uses_draft_offers", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(role = 'assistant') = (question_id IS NOT NULL)",
            name=op.f("ck_ai_messages_question_id"),
        ),
        sa.CheckConstraint("role IN ('user', 'assistant')", name=op.f("ck_ai_messages_role")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "thread_id"],
            ["ai_threads.workspace_id", "ai_threads.id"],
            name=op.f("fk_ai_messages_workspace_id_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_ai_messages_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_ai_messages_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_ai_messages")),
        sa.UniqueConstraint(
            "workspace_id", "question_id", name=op.f("uq_ai_messages_workspace_id_question_id")
        ),
    )
    op.create_index(
        op.f("ix_ai_messages_workspace_id_thread_id_created_at_id"),
        "ai_messages",
        ["workspace_id", "thread_id", "created_at", "id"],
    )


def create_policies() -> None:
    allow_workspace_access("ai_threads", "SELECT, INSERT, UPDATE (title, updated_at), DELETE")
    allow_workspace_access("ai_messages", "SELECT, INSERT")
    for table in ("ai_threads", "ai_messages"):
        restrict_access(table, f"user_id = {CURRENT_USER_ID}")
    restrict_access(
        "ai_messages",
        f"(NOT uses_funding_data OR {CAN_ACCESS_FUNDING})"
        f" AND (NOT uses_draft_offers OR {CAN_UNDERWRITE})",
        "SELECT",
    )
    # A request can count and add its own user's questions. It cannot remove one.
    op.execute(
        "CREATE POLICY own_questions ON rate_limit_events"
        f" USING (key = 'question_limit:' || {CURRENT_WORKSPACE_ID} || ':' || {CURRENT_USER_ID})"
    )
    op.execute(f"GRANT SELECT, INSERT ON rate_limit_events TO {REQUEST_ROLE}")
