from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, SecretStr, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from tranche.core.pagination import PageQuery
from tranche.core.schemas import (
    CreateModel,
    Email,
    RequestModel,
    ResponseModel,
    SearchText,
    UpdateModel,
    declare_optional,
)
from tranche.deals.models import DealStatus
from tranche.inbox.models import DeliveryError, DeliveryStatus, Direction, MessageKind

HOST_PATTERN = r"^([A-Za-z0-9_-]{1,63}(\.[A-Za-z0-9_-]{1,63})*|[0-9A-Fa-f:.]*:[0-9A-Fa-f:.]+)$"
Host = Annotated[str, StringConstraints(max_length=253, pattern=HOST_PATTERN, to_lower=True)]
Username = Annotated[str, StringConstraints(max_length=320, pattern=r"^[^\x00-\x1f]+$")]


class MailServerUpdate(RequestModel):
    host: Host
    port: int | None = Field(default=None, ge=1, le=65535, description="Default: 993 or 587")
    use_implicit_tls: bool | None = Field(
        default=None, description="Default: true on ports 993 and 465. False requires STARTTLS."
    )
    username: Username | None = None
    password: SecretStr | None = Field(default=None, min_length=1, max_length=1000)

    @model_validator(mode="after")
    def require_both_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise PydanticCustomError("credentials", "Give both username and password, or neither")
        return self


class ImapServerUpdate(MailServerUpdate):
    username: Username
    password: SecretStr = Field(min_length=1, max_length=1000)


class MailboxUpdate(RequestModel):
    """Replaces all settings. Without `smtp`, replies leave through the server's SMTP_URL."""

    address: Email
    imap: ImapServerUpdate | None = None
    smtp: MailServerUpdate | None = None


class MailServerRead(ResponseModel):
    host: str
    port: int
    use_implicit_tls: bool
    username: str | None
    last_error: str | None = Field(description="Null once an attempt succeeds")
    last_error_at: datetime | None


class MailboxRead(ResponseModel):
    address: str
    imap: MailServerRead | None
    smtp: MailServerRead | None
    last_polled_at: datetime | None


class ThreadQuery(PageQuery):
    search: SearchText = ""
    deal_id: UUID | None = None
    needs_reply: bool | None = None


class MessageQuery(PageQuery):
    newest_first: bool = False


class ThreadUpdate(UpdateModel):
    deal_id: UUID | None = declare_optional()
    unread: bool = declare_optional()


class ThreadRead(ResponseModel):
    id: UUID
    workspace_id: UUID
    subject: str
    participants: list[str]
    sender_name: str
    sender_address: str
    broker_name: str | None
    preview: str
    last_author_id: UUID | None
    last_author_name: str | None
    deal_id: UUID | None
    merchant_name: str | None
    deal_status: DealStatus | None
    unread: bool
    needs_reply: bool
    has_failed_reply: bool
    has_attachments: bool
    message_count: int
    last_at: datetime


class ReplyPreview(ResponseModel):
    """Where a reply would go, and what it would quote."""

    in_reply_to_id: UUID
    to: list[str]
    cc: list[str]
    quoted_text: str


class ThreadDetail(ThreadRead):
    reply: ReplyPreview | None = Field(description="Null when there is nobody to reply to")


class InboxSummary(ResponseModel):
    unread_count: int = Field(description="Stops at 100")
    needs_reply_count: int = Field(description="Stops at 100")
    mailbox_address: str | None
    has_mailbox_error: bool = Field(description="Reported to admins only")


class AttachmentRead(ResponseModel):
    id: UUID
    name: str
    content_type: str
    size_bytes: int
    saved_deal_id: UUID | None


class MessageRead(ResponseModel):
    id: UUID
    thread_id: UUID
    direction: Direction
    kind: MessageKind
    subject: str
    from_address: str = Field(serialization_alias="from")
    from_name: str
    to_addresses: list[str] = Field(serialization_alias="to")
    cc_addresses: list[str] = Field(serialization_alias="cc")
    body: str = Field(description="An incoming message's full text, or what a user typed")
    new_text: str = Field(description="The text without its quoted history")
    html: str | None = Field(
        description="`newText` as sanitized HTML, if it has formatting."
        " An image has `data-remote-src` in place of `src`."
    )
    quoted_text: str | None
    author_id: UUID | None
    delivery_status: DeliveryStatus | None
    delivery_error: DeliveryError | None = Field(description="Also set while a retry is pending")
    failed_addresses: list[str]
    sent_at: datetime
    attachments: list[AttachmentRead] = Field(default_factory=list)
    inline_images: list[AttachmentRead] = Field(default_factory=list)

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class ReplyCreate(CreateModel):
    body: str = Field(min_length=1, max_length=50_000)
    in_reply_to_id: UUID | None = Field(
        default=None, description="Default: the last incoming regular message"
    )


class SuggestionReason(StrEnum):
    SUBJECT = "subject"
    SENDER = "sender"


class DealSuggestion(ResponseModel):
    id: UUID
    merchant_name: str
    broker_name: str
    status: DealStatus
    amount_requested: Decimal
    reason: SuggestionReason
