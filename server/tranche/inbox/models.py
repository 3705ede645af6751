from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKeyConstraint, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import (
    EnumText,
    WorkspaceRecord,
    WorkspaceRow,
    build_enum_check,
    build_foreign_key,
)


class MailProtocol(StrEnum):
    IMAP = "imap"
    SMTP = "smtp"


class Direction(StrEnum):
    IN = "in"
    OUT = "out"


class MessageKind(StrEnum):
    REGULAR = "regular"
    AUTO_REPLY = "auto_reply"
    BOUNCE = "bounce"


class DeliveryStatus(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class DeliveryError(StrEnum):
    SERVER_UNAVAILABLE = "server_unavailable"
    REFUSED = "refused"
    BOUNCED = "bounced"


class Mailbox(WorkspaceRow):
    """A workspace's shared address, and the state of its IMAP polling."""

    __tablename__ = "mailboxes"

    address: Mapped[str]
    uid_validity: Mapped[int | None] = mapped_column(BigInteger)
    last_uid: Mapped[int] = mapped_column(BigInteger, default=0)
    connected_at: Mapped[datetime | None]
    """When the IMAP account was set. Mail that it received earlier is imported as read."""
    last_polled_at: Mapped[datetime | None]
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)
    """None while the mailbox has no IMAP server."""


class MailServer(WorkspaceRow):
    """Only admins see these rows. Requests can write `encrypted_password`, but not read it."""

    __tablename__ = "mail_servers"
    __table_args__ = (
        ForeignKeyConstraint(["workspace_id"], ["mailboxes.workspace_id"], name="fk_mailbox"),
        build_enum_check("protocol", MailProtocol),
    )

    protocol: Mapped[MailProtocol] = mapped_column(EnumText(MailProtocol), primary_key=True)
    host: Mapped[str]
    port: Mapped[int]
    use_implicit_tls: Mapped[bool]
    username: Mapped[str | None]
    encrypted_password: Mapped[bytes | None] = mapped_column(deferred=True)
    last_error: Mapped[str | None]
    last_error_at: Mapped[datetime | None]


class EmailThread(WorkspaceRecord):
    """The columns from `participants` on summarize the messages; see `summary.summarize_thread`."""

    __tablename__ = "email_threads"
    __table_args__ = (
        build_foreign_key("deal_id", "deals"),
        build_foreign_key("broker_id", "brokers"),
        build_foreign_key("last_author_id", "users"),
        Index(None, "workspace_id", "unread", "last_at", "id"),
        Index(None, "workspace_id", "needs_reply", "unread", "last_at", "id"),
        Index(None, "workspace_id", "deal_id", "unread", "last_at", "id"),
        Index(None, "workspace_id", "broker_id", "last_at", "id"),
        Index(None, "workspace_id", "last_at", "id"),
        Index(
            "ix_email_threads_search",
            text("list_search_keys(workspace_id, compute_quarter_number(last_at), search_text)"),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    deal_id: Mapped[UUID | None]
    broker_id: Mapped[UUID | None]
    """The first known broker whose address wrote in the thread."""
    unread: Mapped[bool]
    participants: Mapped[list[str]] = mapped_column(ARRAY(Text))
    subject: Mapped[str]
    sender_name: Mapped[str]
    """Of the latest incoming regular message. The address, if it had no display name."""
    sender_address: Mapped[str]
    preview: Mapped[str]
    last_author_id: Mapped[UUID | None]
    """The user who wrote the message of `preview`, if it is outgoing."""
    needs_reply: Mapped[bool]
    has_failed_reply: Mapped[bool]
    has_attachments: Mapped[bool]
    message_count: Mapped[int]
    search_text: Mapped[str]
    last_at: Mapped[datetime]


class ThreadReference(WorkspaceRow):
    """Maps each Message-ID that a thread's messages have or cite to that thread."""

    __tablename__ = "thread_references"
    __table_args__ = (build_foreign_key("thread_id", "email_threads"),)

    internet_message_id: Mapped[str] = mapped_column(primary_key=True)
    thread_id: Mapped[UUID]


class EmailMessage(WorkspaceRecord):
    __tablename__ = "email_messages"
    __table_args__ = (
        build_foreign_key("thread_id", "email_threads"),
        build_foreign_key("author_id", "users"),
        build_enum_check("direction", Direction),
        build_enum_check("kind", MessageKind),
        build_enum_check("delivery_status", DeliveryStatus),
        build_enum_check("delivery_error", DeliveryError),
        UniqueConstraint("workspace_id", "content_hash"),
        Index(None, "workspace_id", "thread_id", "sent_at", "id"),
        Index(None, "workspace_id", "internet_message_id"),
    )

    thread_id: Mapped[UUID]
    direction: Mapped[Direction] = mapped_column(EnumText(Direction))
    kind: Mapped[MessageKind] = mapped_column(EnumText(MessageKind))
    internet_message_id: Mapped[str | None]
    """The Message-ID header, with its angle brackets."""
    reference_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """The Message-IDs of its ancestors, oldest first."""
    content_hash: Mapped[bytes | None]
    """Identifies a duplicate of an incoming message."""
    subject: Mapped[str]
    from_name: Mapped[str]
    from_address: Mapped[str]
    to_addresses: Mapped[list[str]] = mapped_column(ARRAY(Text))
    cc_addresses: Mapped[list[str]] = mapped_column(ARRAY(Text))
    reply_to_addresses: Mapped[list[str]] = mapped_column(ARRAY(Text))
    body: Mapped[str]
    """An incoming message's full text, or what the author of a reply typed."""
    new_text: Mapped[str]
    """`body` without its quoted history."""
    html: Mapped[str | None]
    """The sanitized HTML without its quoted history."""
    quoted_text: Mapped[str | None]
    raw_path: Mapped[str | None]
    """The storage path of an incoming message as it arrived."""
    author_id: Mapped[UUID | None]
    delivery_status: Mapped[DeliveryStatus | None] = mapped_column(EnumText(DeliveryStatus))
    delivery_error: Mapped[DeliveryError | None] = mapped_column(EnumText(DeliveryError))
    failed_addresses: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    """The recipients that a failed reply did not reach."""
    sent_at: Mapped[datetime]


class EmailAttachment(WorkspaceRecord):
    __tablename__ = "email_attachments"
    __table_args__ = (
        build_foreign_key("message_id", "email_messages"),
        build_foreign_key("saved_deal_id", "deals"),
        Index(None, "workspace_id", "message_id", "position"),
    )

    message_id: Mapped[UUID]
    position: Mapped[int]
    name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_path: Mapped[str]
    is_inline: Mapped[bool]
    """An image that belongs to the HTML body, such as a signature's logo."""
    saved_deal_id: Mapped[UUID | None]
    """The deal to whose documents it was last saved."""
