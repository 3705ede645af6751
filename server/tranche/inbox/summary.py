"""Derives a thread's list row from its messages."""

from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.events import RecordType, publish_record_change
from tranche.core.search import build_search_text
from tranche.deals.models import Deal
from tranche.inbox.models import (
    DeliveryStatus,
    Direction,
    EmailAttachment,
    EmailMessage,
    EmailThread,
    MessageKind,
)
from tranche.inbox.parsing.quotations import remove_quoted_lines

RECENT_MESSAGE_COUNT = 100
EXCERPT_LENGTH = 2_000
PREVIEW_LENGTH = 160
MAX_SEARCH_WORD_COUNT = 500
MAX_SEARCH_WORD_LENGTH = 60


def build_thread_search_text(texts: Iterable[str]) -> str:
    """Index the first distinct words of `texts`, without links and other long tokens."""
    words = dict.fromkeys(" ".join(texts).lower().split())
    short_words = [word for word in words if len(word) <= MAX_SEARCH_WORD_LENGTH]
    return build_search_text(*short_words[:MAX_SEARCH_WORD_COUNT])


async def summarize_thread(session: AsyncSession, thread: EmailThread) -> None:
    """Update a locked thread after a change to its messages or its deal, and tell open apps."""
    result = await session.execute(
        select(
            EmailMessage.id,
            EmailMessage.direction,
            EmailMessage.kind,
            EmailMessage.from_name,
            EmailMessage.from_address,
            EmailMessage.author_id,
            EmailMessage.delivery_status,
            EmailMessage.sent_at,
            func.left(EmailMessage.new_text, EXCERPT_LENGTH).label("excerpt"),
        )
        .filter_by(workspace_id=thread.workspace_id, thread_id=thread.id)
        .order_by(EmailMessage.sent_at.desc(), EmailMessage.id.desc())
        .limit(RECENT_MESSAGE_COUNT)
    )
    messages = result.all()
    file_names = list(
        await session.scalars(
            select(EmailAttachment.name)
            .filter_by(workspace_id=thread.workspace_id, is_inline=False)
            .where(EmailAttachment.message_id.in_([message.id for message in messages]))
        )
    )
    deal = (
        await session.get(Deal, (thread.workspace_id, thread.deal_id)) if thread.deal_id else None
    )

    regular = [message for message in messages if message.kind is MessageKind.REGULAR]
    counted = [row for row in regular if row.delivery_status is not DeliveryStatus.FAILED]
    replies = [row for row in regular if row.direction is Direction.OUT]
    latest = (regular or messages)[0]
    sender = next((row for row in regular if row.direction is Direction.IN), messages[-1])
    preview = " ".join(remove_quoted_lines(latest.excerpt).split()) or ", ".join(file_names)

    thread.sender_name = sender.from_name or sender.from_address
    thread.sender_address = sender.from_address
    thread.preview = preview[:PREVIEW_LENGTH]
    thread.last_author_id = latest.author_id
    thread.last_at = messages[0].sent_at
    thread.needs_reply = bool(counted) and counted[0].direction is Direction.IN
    thread.has_failed_reply = bool(replies) and replies[0].delivery_status is DeliveryStatus.FAILED
    thread.has_attachments = bool(file_names)
    thread.search_text = build_thread_search_text(
        [
            thread.subject,
            deal.merchant_name if deal else "",
            *(message.from_name for message in messages),
            *thread.participants,
            *file_names,
            *(message.excerpt for message in messages),
        ]
    )
    await publish_record_change(session, thread.workspace_id, RecordType.THREAD, thread.id)


async def summarize_deal_threads(session: AsyncSession, deal: Deal) -> None:
    """Update the threads of a locked deal after its merchant was renamed."""
    threads = await session.scalars(
        select(EmailThread).where(EmailThread.deal_id == deal.id).with_for_update(key_share=True)
    )
    for thread in threads.all():
        await summarize_thread(session, thread)
