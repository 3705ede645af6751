from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query, Request, Response
from fastapi.responses import StreamingResponse

from tranche.core.clock import get_current_time
from tranche.core.dependencies import AppResources, Context, SignInId, require_permission
from tranche.core.errors import InvalidFieldError
from tranche.core.idempotency import Idempotency, describe_repeat_response
from tranche.core.pagination import Page
from tranche.core.permissions import Permission
from tranche.core.storage import DOWNLOAD_RESPONSES, build_download_response
from tranche.core.task_queue import enqueue_task
from tranche.documents.schemas import DocumentRead
from tranche.inbox import attachments, mailbox, queries, replies, suggestions, threads
from tranche.inbox.delivery import DELIVER_REPLIES_TASK
from tranche.inbox.ingest import IncomingMail, ingest_mail
from tranche.inbox.models import EmailAttachment
from tranche.inbox.parsing.mime import MessageLimitError
from tranche.inbox.polling import POLL_MAILBOXES_TASK
from tranche.inbox.schemas import (
    DealSuggestion,
    InboxSummary,
    MailboxRead,
    MailboxUpdate,
    MessageQuery,
    MessageRead,
    ReplyCreate,
    ThreadDetail,
    ThreadQuery,
    ThreadRead,
    ThreadUpdate,
)

RAW_MESSAGE_BODY = {
    "required": True,
    "content": {"message/rfc822": {"schema": {"type": "string", "format": "binary"}}},
}

router = APIRouter(tags=["inbox"])
can_collaborate = require_permission(Permission.COLLABORATE)


async def get_admin_workspace_id(resources: AppResources, sign_in_id: SignInId) -> UUID:
    """Check the permission in a transaction that ends before the route's slow work starts."""
    async with resources.database.begin_request(sign_in_id) as context:
        context.user.require_permission(Permission.MANAGE_WORKSPACE)
        return context.user.workspace_id


@router.get("/workspace/mailbox", dependencies=[require_permission(Permission.MANAGE_WORKSPACE)])
async def get_mailbox(context: Context) -> MailboxRead:
    return await mailbox.get_mailbox(context)


@router.put("/workspace/mailbox", dependencies=[Depends(get_admin_workspace_id)])
async def save_mailbox(
    resources: AppResources,
    sign_in_id: SignInId,
    background_tasks: BackgroundTasks,
    body: MailboxUpdate,
) -> MailboxRead:
    await mailbox.check_hosts(resources.settings, body)
    async with resources.database.begin_request(sign_in_id) as context:
        context.user.require_permission(Permission.MANAGE_WORKSPACE)
        await mailbox.save_mailbox(context, resources.settings, body)
        background_tasks.add_task(enqueue_task, resources.task_queue, POLL_MAILBOXES_TASK)
        return await mailbox.get_mailbox(context)


@router.get("/inbox/summary")
async def get_inbox_summary(context: Context) -> InboxSummary:
    return await queries.get_summary(context)


@router.get("/inbox/threads")
async def list_inbox_threads(
    context: Context, query: Annotated[ThreadQuery, Query()]
) -> Page[ThreadRead]:
    return await queries.list_threads(context, query)


@router.get("/inbox/threads/{thread_id}")
async def get_inbox_thread(
    resources: AppResources, context: Context, thread_id: UUID
) -> ThreadDetail:
    return await queries.get_thread(context, resources.settings, thread_id)


@router.patch("/inbox/threads/{thread_id}", dependencies=[can_collaborate])
async def update_inbox_thread(
    resources: AppResources, context: Context, thread_id: UUID, body: ThreadUpdate
) -> ThreadDetail:
    await threads.update_thread(context, thread_id, body)
    return await queries.get_thread(context, resources.settings, thread_id)


@router.get("/inbox/threads/{thread_id}/deal-suggestions")
async def list_deal_suggestions(context: Context, thread_id: UUID) -> Page[DealSuggestion]:
    return Page(items=await suggestions.suggest_deals(context, thread_id), next_cursor=None)


@router.get("/inbox/threads/{thread_id}/messages")
async def list_inbox_messages(
    context: Context, thread_id: UUID, query: Annotated[MessageQuery, Query()]
) -> Page[MessageRead]:
    return await queries.list_messages(context, thread_id, query)


@router.post(
    "/inbox/threads/{thread_id}/replies",
    status_code=201,
    responses=describe_repeat_response(MessageRead),
    dependencies=[can_collaborate],
)
async def create_reply(
    resources: AppResources,
    context: Context,
    idempotency: Idempotency,
    background_tasks: BackgroundTasks,
    thread_id: UUID,
    body: ReplyCreate,
) -> MessageRead:
    if await idempotency.claim_id(body):
        reply = await replies.create_reply(context, resources.settings, thread_id, body)
        replies.queue_reply(context, reply)
        background_tasks.add_task(enqueue_task, resources.task_queue, DELIVER_REPLIES_TASK)
    return await queries.get_message(context, body.id)


@router.post("/inbox/messages/{message_id}/resend", dependencies=[can_collaborate])
async def resend_reply(
    resources: AppResources, context: Context, background_tasks: BackgroundTasks, message_id: UUID
) -> MessageRead:
    await replies.resend_reply(context, message_id)
    background_tasks.add_task(enqueue_task, resources.task_queue, DELIVER_REPLIES_TASK)
    return await queries.get_message(context, message_id)


@router.post(
    "/inbox/messages",
    status_code=201,
    responses=describe_repeat_response(MessageRead),
    openapi_extra={"requestBody": RAW_MESSAGE_BODY},
)
async def ingest_message(
    resources: AppResources,
    sign_in_id: SignInId,
    workspace_id: Annotated[UUID, Depends(get_admin_workspace_id)],
    request: Request,
    response: Response,
) -> MessageRead:
    raw = await request.body()
    if not raw or raw.isspace():
        raise InvalidFieldError("body", "empty_message", "Expected a message/rfc822 body")
    mail = IncomingMail(workspace_id, raw, received_at=get_current_time())
    try:
        result = await ingest_mail(resources.database, resources.storage, mail)
    except MessageLimitError as error:
        raise InvalidFieldError("body", error.code, error.detail) from None
    if result.is_duplicate:
        response.status_code = HTTPStatus.OK
    async with resources.database.begin_request(sign_in_id) as context:
        return await queries.get_message(context, result.message_id)


@router.get(
    "/inbox/attachments/{attachment_id}/content",
    response_class=StreamingResponse,
    responses=DOWNLOAD_RESPONSES,
)
async def download_attachment(
    resources: AppResources, sign_in_id: SignInId, attachment_id: UUID
) -> StreamingResponse:
    async with resources.database.begin_request(sign_in_id) as context:
        attachment = await context.get_record(EmailAttachment, attachment_id)
    return await build_download_response(
        resources.storage, attachment.storage_path, attachment.name, attachment.content_type
    )


@router.post(
    "/inbox/attachments/{attachment_id}/save",
    status_code=201,
    responses=describe_repeat_response(DocumentRead),
    dependencies=[require_permission(Permission.MANAGE_DEALS)],
)
async def save_attachment(
    context: Context, response: Response, attachment_id: UUID
) -> DocumentRead:
    document, is_new = await attachments.save_attachment(context, attachment_id)
    if not is_new:
        response.status_code = HTTPStatus.OK
    return DocumentRead.model_validate(document)
