"""The current user's threads and their messages. Row-level security hides all others."""

from uuid import UUID

from sqlalchemy import delete, exists, select

from tranche.assistant.message_schemas import (
    AiMessageRead,
    AiThreadCreate,
    AiThreadQuery,
    AiThreadRead,
)
from tranche.assistant.models import AiMessage, AiThread
from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.pagination import Page, PageQuery, fetch_page


async def create_thread(context: RequestContext, body: AiThreadCreate) -> None:
    now = get_current_time()
    context.session.add(
        AiThread(
            workspace_id=context.user.workspace_id,
            id=body.id,
            user_id=context.user.id,
            title=body.title or "",
            created_at=now,
            updated_at=now,
        )
    )
    await context.session.flush()


async def list_threads(context: RequestContext, query: AiThreadQuery) -> Page[AiThreadRead]:
    statement = select(*AiThread.__table__.columns).where(AiThread.user_id == context.user.id)
    if query.has_messages is not None:
        has_messages = exists().where(AiMessage.thread_id == AiThread.id)
        statement = statement.where(has_messages if query.has_messages else ~has_messages)
    sort_columns = [AiThread.updated_at, AiThread.id]
    return await fetch_page(
        context.session, statement, query, AiThreadRead, sort_columns, descending=True
    )


async def delete_thread(context: RequestContext, thread_id: UUID) -> None:
    await context.get_record(AiThread, thread_id)
    await context.session.execute(delete(AiThread).where(AiThread.id == thread_id))


async def list_messages(
    context: RequestContext, thread_id: UUID, query: PageQuery
) -> Page[AiMessageRead]:
    await context.get_record(AiThread, thread_id)
    statement = select(*AiMessage.__table__.columns).where(AiMessage.thread_id == thread_id)
    sort_columns = [AiMessage.created_at, AiMessage.id]
    return await fetch_page(
        context.session, statement, query, AiMessageRead, sort_columns, descending=True
    )
