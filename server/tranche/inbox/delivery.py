"""Sends the outbox's replies, each through its workspace's SMTP server."""

import asyncio
from dataclasses import dataclass
from functools import partial
from uuid import UUID

import structlog
from aiosmtplib import SMTPException, SMTPNotSupported, SMTPRecipientsRefused, SMTPResponseException
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.clock import get_current_time
from tranche.core.database import Database
from tranche.core.outbox import OutboxMessage
from tranche.core.settings import Settings
from tranche.core.smtp import SmtpServer, parse_smtp_url, send_message
from tranche.inbox import mailbox
from tranche.inbox.composition import encode_sender
from tranche.inbox.hosts import resolve_allowed_address
from tranche.inbox.models import (
    DeliveryError,
    DeliveryStatus,
    EmailMessage,
    MailProtocol,
    MailServer,
)
from tranche.inbox.scheduler import run_due_jobs
from tranche.inbox.summary import summarize_thread
from tranche.inbox.threads import lock_thread, mark_reply_failed
from tranche.workspaces.models import Workspace

DELIVER_REPLIES_TASK = "tranche.deliver_replies"
SEND_TIMEOUT_SECONDS = 90
TEMPORARY_FAILURE_CODE = 451
FIRST_PERMANENT_CODE = 500
IS_DUE_REPLY = OutboxMessage.is_reply & (OutboxMessage.next_attempt_at <= func.clock_timestamp())

logger = structlog.get_logger()


@dataclass(frozen=True)
class Delivery:
    queued: OutboxMessage
    sender_name: str
    mailbox_address: str | None
    server: MailServer | None


async def deliver_due_replies(database: Database, settings: Settings) -> None:
    due_workspace_ids = select(OutboxMessage.workspace_id).where(IS_DUE_REPLY).distinct()
    job = partial(deliver_workspace_replies, database, settings)
    await run_due_jobs(database, DELIVER_REPLIES_TASK, due_workspace_ids, job)


async def deliver_workspace_replies(
    database: Database, settings: Settings, workspace_id: UUID
) -> None:
    """A reply leaves the outbox only after the send, so a killed worker loses nothing."""
    while True:
        async with database.begin_as_owner() as session:
            delivery = await find_next_delivery(session, workspace_id)
        if delivery is None:
            return
        codes, error = await attempt_delivery(settings, delivery)
        async with database.begin_as_owner() as session:
            await record_attempt(session, delivery.queued, codes)
            if delivery.server:
                await mailbox.record_server_error(session, delivery.server, error)
        if error:
            return


async def find_next_delivery(session: AsyncSession, workspace_id: UUID) -> Delivery | None:
    queued = await session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.workspace_id == workspace_id, IS_DUE_REPLY)
        .order_by(OutboxMessage.expires_at)
        .limit(1)
    )
    if queued is None:
        return None
    reply = await session.get_one(EmailMessage, (workspace_id, queued.id))
    workspace = await session.get_one(Workspace, workspace_id)
    return Delivery(
        queued=queued,
        sender_name=f"{reply.from_name} at {workspace.name}",
        mailbox_address=await mailbox.find_mailbox_address(session, workspace_id),
        server=await mailbox.find_server(session, workspace_id, MailProtocol.SMTP),
    )


async def send_reply(settings: Settings, delivery: Delivery) -> dict[str, int]:
    server = delivery.server
    if server and delivery.mailbox_address:
        sender, reply_to = delivery.mailbox_address, None
        smtp_server = SmtpServer(
            host=server.host,
            port=server.port,
            use_implicit_tls=server.use_implicit_tls,
            username=server.username,
            password=mailbox.decrypt_password(settings, server),
            ip_address=await resolve_allowed_address(server.host, settings.mailbox_allowed_hosts),
        )
    else:
        sender, reply_to = settings.mail_from.email, delivery.mailbox_address
        smtp_server = parse_smtp_url(settings.smtp_url)
    content = encode_sender(delivery.sender_name, sender, reply_to) + delivery.queued.content
    return await send_message(smtp_server, sender, delivery.queued.recipients, content)


async def attempt_delivery(
    settings: Settings, delivery: Delivery
) -> tuple[dict[str, int], Exception | None]:
    """Return the SMTP code of each recipient that was not reached, and the server's error."""
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            return await send_reply(settings, delivery), None
    except SMTPRecipientsRefused as error:
        return {refusal.recipient: refusal.code for refusal in error.recipients}, None
    except (SMTPException, OSError, ValueError) as error:
        logger.warning(
            "reply_not_delivered", id=str(delivery.queued.id), error=type(error).__name__
        )
        return dict.fromkeys(delivery.queued.recipients, get_error_code(error)), error


def get_error_code(error: Exception) -> int:
    if isinstance(error, SMTPResponseException):
        return error.code
    # A certificate error is both a ValueError and an OSError, and an admin can repair it.
    is_unsendable = isinstance(error, SMTPNotSupported | ValueError)
    is_permanent = is_unsendable and not isinstance(error, OSError)
    return FIRST_PERMANENT_CODE if is_permanent else TEMPORARY_FAILURE_CODE


async def record_attempt(
    session: AsyncSession, queued: OutboxMessage, codes: dict[str, int]
) -> None:
    reply = await session.get_one(EmailMessage, (queued.workspace_id, queued.id))
    thread = await lock_thread(session, reply.workspace_id, reply.thread_id)
    await session.refresh(reply)
    session.add(queued)
    if any(code >= FIRST_PERMANENT_CODE for code in codes.values()):
        mark_reply_failed(thread, reply, DeliveryError.REFUSED, list(codes))
        await session.delete(queued)
    elif codes and queued.expires_at <= get_current_time():
        mark_reply_failed(thread, reply, DeliveryError.SERVER_UNAVAILABLE, list(codes))
        await session.delete(queued)
    elif codes:
        reply.delivery_error = reply.delivery_error or DeliveryError.SERVER_UNAVAILABLE
        queued.recipients = list(codes)
        queued.schedule_retry()
    else:
        # A bounce can be ingested before the send is recorded.
        if reply.delivery_status is DeliveryStatus.SENDING:
            reply.delivery_status, reply.delivery_error = DeliveryStatus.SENT, None
        await session.delete(queued)
    await summarize_thread(session, thread)
