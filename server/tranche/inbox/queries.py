"""Reads threads and messages."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select

from tranche.brokers.models import Broker
from tranche.core.database import RequestContext
from tranche.core.errors import NotFoundError
from tranche.core.pagination import AnySelect, Page, fetch_page, match_page_ids, run_page
from tranche.core.search import extract_query_terms
from tranche.core.settings import Settings
from tranche.deals.models import Deal
from tranche.inbox import search
from tranche.inbox.models import EmailAttachment, EmailMessage, EmailThread, Mailbox, MailServer
from tranche.inbox.replies import find_answerable_message, preview_reply
from tranche.inbox.schemas import (
    AttachmentRead,
    InboxSummary,
    MessageQuery,
    MessageRead,
    ThreadDetail,
    ThreadQuery,
    ThreadRead,
)
from tranche.workspaces.models import User

MAX_COUNT = 100
BY_TIME = (EmailThread.last_at, EmailThread.id)

SELECT_THREADS = (
    select(
        *(column for column in EmailThread.__table__.columns if column.key != "search_text"),
        Broker.name.label("broker_name"),
        User.name.label("last_author_name"),
        Deal.merchant_name,
        Deal.status.label("deal_status"),
    )
    .outerjoin_from(EmailThread, Broker)
    .outerjoin_from(EmailThread, User)
    .outerjoin_from(EmailThread, Deal)
)


async def list_threads(context: RequestContext, query: ThreadQuery) -> Page[ThreadRead]:
    """Unread first, then newest first. Search results are only newest first."""
    filters = query.model_dump(include={"deal_id", "needs_reply"}, exclude_none=True)
    if terms := extract_query_terms(query.search):
        return await search_threads(context, query, terms, filters)
    statement = SELECT_THREADS.where(
        *(getattr(EmailThread, name) == value for name, value in filters.items())
    )
    sort_columns = (EmailThread.unread, *BY_TIME)
    return await fetch_page(
        context.session, statement, query, ThreadRead, sort_columns, descending=True
    )


async def search_threads(
    context: RequestContext, query: ThreadQuery, terms: list[str], filters: dict[str, Any]
) -> Page[ThreadRead]:
    statement = select_search_page(frozenset(filters), has_cursor=bool(query.cursor))
    parameters = filters | search.build_parameters(terms)
    return await run_page(context.session, statement, parameters, query, ThreadRead, BY_TIME)


@cache
def select_search_page(filter_names: frozenset[str], *, has_cursor: bool) -> AnySelect:
    page_ids = search.select_page_ids(filter_names, has_cursor=has_cursor)
    ordering = (column.desc() for column in BY_TIME)
    return SELECT_THREADS.where(match_page_ids(EmailThread.id, page_ids)).order_by(*ordering)


async def get_thread(context: RequestContext, settings: Settings, thread_id: UUID) -> ThreadDetail:
    result = await context.session.execute(SELECT_THREADS.where(EmailThread.id == thread_id))
    row = result.first()
    if row is None:
        raise NotFoundError("EmailThread", f"id {thread_id}")
    reply = await preview_reply(
        context, settings, await find_answerable_message(context, thread_id)
    )
    return ThreadDetail.model_validate({**row._asdict(), "reply": reply})


def count_threads(condition: ColumnElement[bool]) -> ColumnElement[int]:
    matches = select(EmailThread.id).where(condition).limit(MAX_COUNT).subquery()
    return select(func.count()).select_from(matches).scalar_subquery()


async def get_summary(context: RequestContext) -> InboxSummary:
    failing_servers = select(MailServer.protocol).where(MailServer.last_error.is_not(None))
    result = await context.session.execute(
        select(
            count_threads(EmailThread.unread.expression).label("unread_count"),
            count_threads(EmailThread.needs_reply.expression).label("needs_reply_count"),
            select(Mailbox.address).scalar_subquery().label("mailbox_address"),
            exists(failing_servers).label("has_mailbox_error"),
        )
    )
    return InboxSummary.model_validate(result.one())


async def add_attachments(context: RequestContext, messages: list[MessageRead]) -> None:
    messages_by_id = {message.id: message for message in messages}
    attachments = await context.session.scalars(
        select(EmailAttachment)
        .where(EmailAttachment.message_id.in_(messages_by_id))
        .order_by(EmailAttachment.position)
    )
    for attachment in attachments:
        message = messages_by_id[attachment.message_id]
        files = message.inline_images if attachment.is_inline else message.attachments
        files.append(AttachmentRead.model_validate(attachment))


async def list_messages(
    context: RequestContext, thread_id: UUID, query: MessageQuery
) -> Page[MessageRead]:
    await context.get_record(EmailThread, thread_id)
    page = await fetch_page(
        context.session,
        select(*EmailMessage.__table__.columns).where(EmailMessage.thread_id == thread_id),
        query,
        MessageRead,
        (EmailMessage.sent_at, EmailMessage.id),
        descending=query.newest_first,
    )
    await add_attachments(context, page.items)
    return page


async def get_message(context: RequestContext, message_id: UUID) -> MessageRead:
    message = MessageRead.model_validate(await context.get_record(EmailMessage, message_id))
    await add_attachments(context, [message])
    return message
