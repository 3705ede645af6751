"""Finds, creates and changes threads."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.database import RequestContext
from tranche.core.errors import InvalidFieldError
from tranche.core.events import RecordType, publish_record_change
from tranche.deals.models import Deal
from tranche.deals.participants import add_participants
from tranche.inbox.models import (
    DeliveryError,
    DeliveryStatus,
    EmailMessage,
    EmailThread,
    ThreadReference,
)
from tranche.inbox.schemas import ThreadUpdate
from tranche.inbox.summary import summarize_thread

MAX_PARTICIPANT_COUNT = 50


async def lock_thread(session: AsyncSession, workspace_id: UUID, thread_id: UUID) -> EmailThread:
    return await session.get_one(
        EmailThread,
        (workspace_id, thread_id),
        with_for_update={"key_share": True},
        populate_existing=True,
    )


async def find_referenced_thread_id(session: AsyncSession, ids: list[str]) -> UUID | None:
    """Return the thread of the last known Message-ID in `ids`."""
    result = await session.execute(
        select(ThreadReference.internet_message_id, ThreadReference.thread_id).where(
            ThreadReference.internet_message_id.in_(ids)
        )
    )
    thread_ids = {row.internet_message_id: row.thread_id for row in result}
    return next((thread_ids[id_] for id_ in reversed(ids) if id_ in thread_ids), None)


async def create_thread(session: AsyncSession, workspace_id: UUID, at: datetime) -> EmailThread:
    thread = EmailThread(
        workspace_id=workspace_id,
        unread=False,
        participants=[],
        subject="",
        sender_name="",
        sender_address="",
        preview="",
        needs_reply=False,
        has_failed_reply=False,
        has_attachments=False,
        message_count=0,
        search_text="",
        last_at=at,
    )
    session.add(thread)
    await session.flush()
    return thread


async def add_message(session: AsyncSession, thread: EmailThread, message: EmailMessage) -> None:
    """Store `message` in a locked thread. Call `summarize_thread` afterwards."""
    message.workspace_id, message.thread_id = thread.workspace_id, thread.id
    session.add(message)
    await session.flush()
    rows = [
        {"workspace_id": thread.workspace_id, "internet_message_id": id_, "thread_id": thread.id}
        for id_ in filter(None, [*message.reference_ids, message.internet_message_id])
    ]
    if rows:
        await session.execute(insert(ThreadReference).values(rows).on_conflict_do_nothing())
    addresses = [message.from_address, *message.to_addresses, *message.cc_addresses]
    participants = dict.fromkeys([*thread.participants, *map(str.lower, filter(None, addresses))])
    thread.participants = list(participants)[:MAX_PARTICIPANT_COUNT]
    thread.subject = thread.subject or message.subject
    thread.message_count += 1


def mark_reply_failed(
    thread: EmailThread, reply: EmailMessage, error: DeliveryError, addresses: list[str]
) -> None:
    reply.delivery_status = DeliveryStatus.FAILED
    reply.delivery_error = error
    reply.failed_addresses = list(dict.fromkeys([*reply.failed_addresses, *addresses]))
    thread.unread = True


async def get_author_ids(session: AsyncSession, thread: EmailThread) -> set[UUID]:
    author_ids = await session.scalars(
        select(EmailMessage.author_id).where(EmailMessage.thread_id == thread.id).distinct()
    )
    return set(filter(None, author_ids))


async def update_thread(context: RequestContext, thread_id: UUID, body: ThreadUpdate) -> None:
    session = context.session
    # A merchant's rename locks the deal and then its threads, so this takes the same order.
    deal = await context.find_record(Deal, body.deal_id, lock=True) if body.deal_id else None
    thread = await context.get_record(EmailThread, thread_id, lock=True)
    changes = body.get_changes()
    thread.unread = changes.get("unread", thread.unread)
    if "deal_id" not in changes:
        await publish_record_change(session, thread.workspace_id, RecordType.THREAD, thread.id)
        return
    if body.deal_id:
        if deal is None:
            raise InvalidFieldError("dealId", "unknown_deal", f"No deal has the id {body.deal_id}")
        await add_participants(session, deal, await get_author_ids(session, thread))
    thread.deal_id = body.deal_id
    await summarize_thread(session, thread)
