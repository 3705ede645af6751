"""Brings each workspace's new mail in from its IMAP server."""

import asyncio
from contextlib import closing
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID

import structlog
from obstore.store import ObjectStore
from sqlalchemy import func, select, update

from tranche.core.clock import get_current_time
from tranche.core.database import Database
from tranche.core.settings import Settings
from tranche.core.storage import open_storage
from tranche.inbox.hosts import resolve_allowed_address
from tranche.inbox.imap import FetchedMail, ImapConnection
from tranche.inbox.ingest import IncomingMail, ingest_mail
from tranche.inbox.mailbox import decrypt_password, find_server, record_server_error
from tranche.inbox.models import Mailbox, MailProtocol, MailServer
from tranche.inbox.parsing.mime import MessageLimitError
from tranche.inbox.scheduler import run_due_jobs

POLL_MAILBOXES_TASK = "tranche.poll_mailboxes"
POLL_INTERVAL = timedelta(seconds=15)
RETRY_INTERVAL = timedelta(minutes=1)
IMPORT_PERIOD = timedelta(days=30)
# A long import continues in the next poll, from the last stored UID.
BATCH_SIZE = 50
POLL_TIMEOUT_SECONDS = 180
TOO_LARGE_NOTICE = "This email is larger than 50 MB. Open it in your company’s mailbox."
TOO_COMPLEX_NOTICE = "This email has too many parts to display. Open it in your company’s mailbox."

logger = structlog.get_logger()


@dataclass(frozen=True)
class Poll:
    database: Database
    storage: ObjectStore
    mailbox: Mailbox
    connected_at: datetime
    server: MailServer

    async def save_state(self, **values: Any) -> None:
        """Write nothing if an admin connected another account, or none, during the poll."""
        async with self.database.begin_as_owner() as session:
            await session.execute(
                update(Mailbox)
                .filter_by(workspace_id=self.mailbox.workspace_id, connected_at=self.connected_at)
                .where(Mailbox.next_poll_at.is_not(None))
                .values(**values)
            )


async def poll_due_mailboxes(database: Database, settings: Settings) -> None:
    due_ids = select(Mailbox.workspace_id).where(Mailbox.next_poll_at <= func.clock_timestamp())
    job = partial(poll_mailbox, database, settings, open_storage(settings.storage_url))
    await run_due_jobs(database, POLL_MAILBOXES_TASK, due_ids, job)


async def poll_mailbox(
    database: Database, settings: Settings, storage: ObjectStore, workspace_id: UUID
) -> None:
    async with database.begin_as_owner() as session:
        mailbox = await session.get_one(Mailbox, workspace_id)
        server = await find_server(session, workspace_id, MailProtocol.IMAP)
    if server is None or mailbox.connected_at is None:
        return
    poll = Poll(database, storage, mailbox, mailbox.connected_at, server)
    failure: Exception | None = None
    try:
        async with asyncio.timeout(POLL_TIMEOUT_SECONDS):
            await fetch_new_mail(settings, poll)
    except Exception as error:
        # Whatever a workspace's server does is that workspace's error, for its admin to read.
        failure = error
        logger.warning("poll_failed", workspace_id=str(workspace_id), error=type(error).__name__)
        await poll.save_state(next_poll_at=get_current_time() + RETRY_INTERVAL)
    if failure or server.last_error:
        async with database.begin_as_owner() as session:
            await record_server_error(session, server, failure)


async def fetch_new_mail(settings: Settings, poll: Poll) -> None:
    mailbox, server = poll.mailbox, poll.server
    ip_address = await resolve_allowed_address(server.host, settings.mailbox_allowed_hosts)
    password = decrypt_password(settings, server)
    with closing(ImapConnection()) as connection:
        uid_validity = await connection.open_inbox(server, ip_address, password)
        # A new UIDVALIDITY renumbers the inbox. Ingest recognizes what it already has.
        last_uid = mailbox.last_uid if uid_validity == mailbox.uid_validity else 0
        since = (mailbox.last_polled_at or poll.connected_at) - IMPORT_PERIOD
        uids = await connection.list_uids(last_uid, since.date())
        for uid in uids[:BATCH_SIZE]:
            if fetched := await connection.fetch_mail(uid):
                await ingest_fetched_mail(poll, fetched)
            await poll.save_state(uid_validity=uid_validity, last_uid=uid)
        await connection.log_out()
    if len(uids) <= BATCH_SIZE:
        now = get_current_time()
        await poll.save_state(last_polled_at=now, next_poll_at=now + POLL_INTERVAL)


async def ingest_fetched_mail(poll: Poll, fetched: FetchedMail) -> None:
    is_first_import = poll.mailbox.last_polled_at is None
    mail = IncomingMail(
        workspace_id=poll.mailbox.workspace_id,
        raw=fetched.raw,
        received_at=min(fetched.received_at, get_current_time()),
        is_history=is_first_import and fetched.received_at <= poll.connected_at,
        refusal_notice=TOO_LARGE_NOTICE if fetched.is_too_large else None,
    )
    try:
        await ingest_mail(poll.database, poll.storage, mail)
    except MessageLimitError:
        refused = replace(mail, refusal_notice=TOO_COMPLEX_NOTICE)
        await ingest_mail(poll.database, poll.storage, refused)
