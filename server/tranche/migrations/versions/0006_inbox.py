"""Create mailboxes, threads, messages and attachments."""

import sqlalchemy as sa
from alembic import op

from tranche.migrations.policies import IS_ADMIN, allow_workspace_access, restrict_access

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_tables()
    create_policies()


def create_tables() -> None:
    op.create_table(
        "mailboxes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("uid_validity", sa.BigInteger(), nullable=True),
        sa.Column("last_uid", sa.BigInteger(), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_polled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_mailboxes_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", name=op.f("pk_mailboxes")),
    )
    op.create_index(op.f("ix_mailboxes_next_poll_at"), "mailboxes", ["next_poll_at"], unique=False)
    op.create_table(
        "mail_servers",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("protocol", sa.Text(), nullable=False),
        sa.Column("host", sa.Text(), nullable=False),
        sa.Column("port", sa.Integer(), nullable=False),
        sa.Column("use_implicit_tls", sa.Boolean(), nullable=False),
        sa.Column("username", sa.Text(), nullable=True),
        sa.Column("encrypted_password", sa.LargeBinary(), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("last_error_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("protocol IN ('imap', 'smtp')", name=op.f("ck_mail_servers_protocol")),
        sa.ForeignKeyConstraint(["workspace_id"], ["mailboxes.workspace_id"], name="fk_mailbox"),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_mail_servers_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "protocol", name=op.f("pk_mail_servers")),
    )
    op.create_table(
        "email_threads",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("broker_id", sa.Uuid(), nullable=True),
        sa.Column("unread", sa.Boolean(), nullable=False),
        sa.Column("participants", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("sender_address", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("last_author_id", sa.Uuid(), nullable=True),
        sa.Column("needs_reply", sa.Boolean(), nullable=False),
        sa.Column("has_failed_reply", sa.Boolean(), nullable=False),
        sa.Column("has_attachments", sa.Boolean(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("last_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "broker_id"],
            ["brokers.workspace_id", "brokers.id"],
            name=op.f("fk_email_threads_workspace_id_broker_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_email_threads_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "last_author_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_email_threads_workspace_id_last_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_email_threads_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_email_threads")),
    )
    op.create_index(
        op.f("ix_email_threads_workspace_id_broker_id_last_at_id"),
        "email_threads",
        ["workspace_id", "broker_id", "last_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_email_threads_workspace_id_deal_id_unread_last_at_id"),
        "email_threads",
        ["workspace_id", "deal_id", "unread", "last_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_email_threads_workspace_id_last_at_id"),
        "email_threads",
        ["workspace_id", "last_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_email_threads_workspace_id_needs_reply_unread_last_at_id"),
        "email_threads",
        ["workspace_id", "needs_reply", "unread", "last_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_email_threads_workspace_id_unread_last_at_id"),
        "email_threads",
        ["workspace_id", "unread", "last_at", "id"],
        unique=False,
    )
    op.create_table(
        "email_messages",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("direction", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("internet_message_id", sa.Text(), nullable=True),
        sa.Column("reference_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("content_hash", sa.LargeBinary(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("from_name", sa.Text(), nullable=False),
        sa.Column("from_address", sa.Text(), nullable=False),
        sa.Column("to_addresses", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("cc_addresses", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("reply_to_addresses", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("new_text", sa.Text(), nullable=False),
        sa.Column("html", sa.Text(), nullable=True),
        sa.Column("quoted_text", sa.Text(), nullable=True),
        sa.Column("raw_path", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("delivery_status", sa.Text(), nullable=True),
        sa.Column("delivery_error", sa.Text(), nullable=True),
        sa.Column("failed_addresses", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "delivery_error IN ('server_unavailable', 'refused', 'bounced')",
            name=op.f("ck_email_messages_delivery_error"),
        ),
        sa.CheckConstraint(
            "delivery_status IN ('sending', 'sent', 'failed')",
            name=op.f("ck_email_messages_delivery_status"),
        ),
        sa.CheckConstraint("direction IN ('in', 'out')", name=op.f("ck_email_messages_direction")),
        sa.CheckConstraint(
            "kind IN ('regular', 'auto_reply', 'bounce')", name=op.f("ck_email_messages_kind")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "author_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_email_messages_workspace_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "thread_id"],
            ["email_threads.workspace_id", "email_threads.id"],
            name=op.f("fk_email_messages_workspace_id_thread_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_email_messages_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_email_messages")),
        sa.UniqueConstraint(
            "workspace_id", "content_hash", name=op.f("uq_email_messages_workspace_id_content_hash")
        ),
    )
    op.create_index(
        op.f("ix_email_messages_workspace_id_internet_message_id"),
        "email_messages",
        ["workspace_id", "internet_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_email_messages_workspace_id_thread_id_sent_at_id"),
        "email_messages",
        ["workspace_id", "thread_id", "sent_at", "id"],
        unique=False,
    )
    op.create_table(
        "thread_references",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("internet_message_id", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "thread_id"],
            ["email_threads.workspace_id", "email_threads.id"],
            name=op.f("fk_thread_references_workspace_id_thread_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_thread_references_workspace_id")
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "internet_message_id", name=op.f("pk_thread_references")
        ),
    )
    op.create_table(
        "email_attachments",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_path", sa.Text(), nullable=False),
        sa.Column("is_inline", sa.Boolean(), nullable=False),
        sa.Column("saved_deal_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "message_id"],
            ["email_messages.workspace_id", "email_messages.id"],
            name=op.f("fk_email_attachments_workspace_id_message_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "saved_deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_email_attachments_workspace_id_saved_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_email_attachments_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_email_attachments")),
    )
    op.create_index(
        op.f("ix_email_attachments_workspace_id_message_id_position"),
        "email_attachments",
        ["workspace_id", "message_id", "position"],
        unique=False,
    )
    op.add_column(
        "outbox_messages",
        sa.Column("is_reply", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )


def create_policies() -> None:
    allow_workspace_access("mailboxes", "SELECT, INSERT, UPDATE")
    restrict_access("mailboxes", IS_ADMIN, "INSERT")
    restrict_access("mailboxes", IS_ADMIN, "UPDATE")
    allow_workspace_access(
        "mail_servers",
        "SELECT (workspace_id, protocol, host, port, use_implicit_tls, username, last_error,"
        " last_error_at), INSERT, DELETE",
    )
    restrict_access("mail_servers", IS_ADMIN)
    allow_workspace_access("email_threads", "SELECT, INSERT, UPDATE")
    allow_workspace_access("thread_references", "SELECT, INSERT")
    allow_workspace_access(
        "email_messages",
        "SELECT, INSERT, UPDATE (delivery_status, delivery_error, failed_addresses)",
    )
    allow_workspace_access("email_attachments", "SELECT, INSERT, UPDATE (saved_deal_id)")
