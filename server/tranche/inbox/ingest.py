"""Stores incoming mail, whether IMAP or `POST /inbox/messages` brought it."""

import asyncio
import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from obstore.store import ObjectStore
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.brokers.models import Broker
from tranche.core.database import Database
from tranche.core.schemas import collapse_whitespace
from tranche.core.storage import store_file
from tranche.inbox import threads
from tranche.inbox.composition import build_reply_text
from tranche.inbox.models import (
    DeliveryError,
    Direction,
    EmailAttachment,
    EmailMessage,
    EmailThread,
    MessageKind,
)
from tranche.inbox.notifications import notify_broker_reply
from tranche.inbox.parsing.message import ParsedMessage, build_placeholder, parse_message
from tranche.inbox.parsing.mime import MessageLimitError
from tranche.inbox.summary import summarize_thread

UNREADABLE_NOTICE = "This email couldn’t be displayed. The original is attached."

logger = structlog.get_logger()


@dataclass(frozen=True)
class IncomingMail:
    workspace_id: UUID
    raw: bytes
    received_at: datetime
    is_history: bool = False
    """Mail from before the mailbox was connected is stored as read, and notifies nobody."""
    refusal_notice: str | None = None
    """Shown in place of the content of a message that is past a limit."""


@dataclass(frozen=True)
class IngestResult:
    message_id: UUID
    is_duplicate: bool


def parse_mail(mail: IncomingMail) -> ParsedMessage:
    if mail.refusal_notice:
        return build_placeholder(mail.raw, mail.refusal_notice, attach_original=False)
    try:
        return parse_message(mail.raw)
    except MessageLimitError:
        raise
    except Exception as error:
        logger.warning("mail_unreadable", error=type(error).__name__)
        return build_placeholder(mail.raw, UNREADABLE_NOTICE, attach_original=True)


async def store_content(storage: ObjectStore, workspace_id: UUID, content: bytes) -> str:
    """The path is the content's hash, so that a repeated message takes no more space."""
    path = f"{workspace_id}/mail/{hashlib.sha256(content).hexdigest()}"
    await store_file(storage, path, content)
    return path


async def ingest_mail(database: Database, storage: ObjectStore, mail: IncomingMail) -> IngestResult:
    """Raise MessageLimitError for a message past a limit. Parsing holds no transaction."""
    raw_path = await store_content(storage, mail.workspace_id, mail.raw)
    parsed = await asyncio.to_thread(parse_mail, mail)
    attachments = [
        EmailAttachment(
            workspace_id=mail.workspace_id,
            position=position,
            name=attachment.name,
            content_type=attachment.content_type,
            size_bytes=len(attachment.content),
            storage_path=await store_content(storage, mail.workspace_id, attachment.content),
            is_inline=attachment.is_inline,
        )
        for position, attachment in enumerate(parsed.attachments)
    ]
    message = build_message(parsed, raw_path, mail.received_at)
    async with database.begin_in_workspace(mail.workspace_id) as session:
        # One message at a time, or two of one conversation could each start a thread.
        lock_key = func.hashtextextended(f"ingest {mail.workspace_id}", 0)
        await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
        if duplicate_id := await find_duplicate_id(session, message):
            return IngestResult(duplicate_id, is_duplicate=True)
        await store_message(session, mail, message, attachments, parsed.failed_addresses)
    return IngestResult(message.id, is_duplicate=False)


def build_message(parsed: ParsedMessage, raw_path: str, received_at: datetime) -> EmailMessage:
    return EmailMessage(
        direction=Direction.IN,
        kind=parsed.kind,
        internet_message_id=parsed.internet_message_id,
        reference_ids=parsed.reference_ids,
        content_hash=parsed.compute_content_hash(),
        subject=parsed.subject,
        from_name=parsed.sender.name,
        from_address=parsed.sender.address,
        to_addresses=parsed.to_addresses,
        cc_addresses=parsed.cc_addresses,
        reply_to_addresses=parsed.reply_to_addresses,
        body=parsed.body,
        new_text=parsed.new_text,
        html=parsed.html,
        quoted_text=parsed.quoted_text,
        raw_path=raw_path,
        sent_at=min(parsed.date or received_at, received_at),
    )


async def find_duplicate_id(session: AsyncSession, message: EmailMessage) -> UUID | None:
    """A mailing list can also return one of the workspace's own replies."""
    same_content = EmailMessage.content_hash == message.content_hash
    duplicate_id = await session.scalar(select(EmailMessage.id).where(same_content))
    if duplicate_id or message.kind is not MessageKind.REGULAR:
        return duplicate_id
    reply = await find_message(session, message.internet_message_id)
    if reply is None or reply.direction is not Direction.OUT:
        return None
    # A list appends a footer. An answer that reuses the id and quotes the reply starts otherwise.
    sent_text = collapse_whitespace(build_reply_text(reply))
    return reply.id if collapse_whitespace(message.body).startswith(sent_text) else None


async def find_message(session: AsyncSession, internet_id: str | None) -> EmailMessage | None:
    """Among messages that share `internet_id`, prefer the workspace's reply, then the oldest."""
    if internet_id is None:
        return None
    return await session.scalar(
        select(EmailMessage)
        .where(EmailMessage.internet_message_id == internet_id)
        .order_by(EmailMessage.direction == Direction.IN, EmailMessage.sent_at)
        .limit(1)
    )


async def resolve_thread(
    session: AsyncSession, workspace_id: UUID, message: EmailMessage
) -> EmailThread:
    ids = message.reference_ids
    # An answer can arrive first and cite this id. But unrelated mail can also reuse an id.
    if message.internet_message_id and not await find_message(session, message.internet_message_id):
        ids = [message.internet_message_id, *ids]
    if thread_id := await threads.find_referenced_thread_id(session, ids):
        return await threads.lock_thread(session, workspace_id, thread_id)
    return await threads.create_thread(session, workspace_id, message.sent_at)


def apply_bounce(thread: EmailThread, reply: EmailMessage, failed_addresses: list[str]) -> None:
    recipients = [*reply.to_addresses, *reply.cc_addresses]
    named = [address for address in recipients if address.lower() in failed_addresses]
    threads.mark_reply_failed(thread, reply, DeliveryError.BOUNCED, named or recipients)


async def store_message(
    session: AsyncSession,
    mail: IncomingMail,
    message: EmailMessage,
    attachments: list[EmailAttachment],
    failed_addresses: list[str],
) -> None:
    thread = await resolve_thread(session, mail.workspace_id, message)
    is_reply = thread.message_count > 0
    parent_id = message.reference_ids[-1] if message.reference_ids else None
    if parent := await find_message(session, parent_id):
        # An answer follows its parent, whatever the sender's clock says.
        message.sent_at = max(message.sent_at, parent.sent_at + timedelta(milliseconds=1))
        if message.kind is MessageKind.BOUNCE and parent.direction is Direction.OUT:
            apply_bounce(thread, parent, failed_addresses)
    await threads.add_message(session, thread, message)
    for attachment in attachments:
        attachment.message_id = message.id
    session.add_all(attachments)

    broker_id = await session.scalar(
        select(Broker.id).where(Broker.email == message.from_address.lower()).limit(1)
    )
    thread.broker_id = thread.broker_id or broker_id
    thread.unread = thread.unread or not mail.is_history
    await summarize_thread(session, thread)
    if message.kind is MessageKind.REGULAR and not mail.is_history and (is_reply or broker_id):
        await notify_broker_reply(session, thread, message)
