from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from tranche.assistant import language_model, service, threads
from tranche.assistant.message_schemas import (
    AiMessageRead,
    AiThreadCreate,
    AiThreadQuery,
    AiThreadRead,
    QuestionCreate,
    SuggestedPrompt,
)
from tranche.assistant.models import AiThread
from tranche.assistant.suggestions import list_starter_questions
from tranche.core.dependencies import AppResources, Context, SignInId
from tranche.core.idempotency import Idempotency, IdempotencyGuard, describe_repeat_response
from tranche.core.pagination import Page, PageQuery

router = APIRouter(prefix="/ai", tags=["assistant"])


@router.get("/suggestions")
async def list_suggested_prompts(context: Context) -> Page[SuggestedPrompt]:
    questions = list_starter_questions(context.user.permissions)
    return Page(items=[SuggestedPrompt(content=text) for text in questions], next_cursor=None)


@router.get("/threads")
async def list_ai_threads(
    context: Context, query: Annotated[AiThreadQuery, Query()]
) -> Page[AiThreadRead]:
    return await threads.list_threads(context, query)


@router.post("/threads", status_code=201, responses=describe_repeat_response(AiThreadRead))
async def create_ai_thread(
    context: Context, idempotency: Idempotency, body: AiThreadCreate | None = None
) -> AiThreadRead:
    body = body or AiThreadCreate()
    if await idempotency.claim_id(body):
        await threads.create_thread(context, body)
    return AiThreadRead.model_validate(await context.get_record(AiThread, body.id))


@router.delete("/threads/{thread_id}", status_code=204)
async def delete_ai_thread(context: Context, thread_id: UUID) -> None:
    await threads.delete_thread(context, thread_id)


@router.get("/threads/{thread_id}/messages")
async def list_ai_messages(
    context: Context, thread_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[AiMessageRead]:
    """Newest first. An answer that used data which the user can no longer read is left out."""
    return await threads.list_messages(context, thread_id, query)


@router.post(
    "/threads/{thread_id}/messages",
    status_code=201,
    responses=describe_repeat_response(AiMessageRead),
)
async def ask_question(
    resources: AppResources,
    sign_in_id: SignInId,
    request: Request,
    response: Response,
    thread_id: UUID,
    body: QuestionCreate,
) -> AiMessageRead:
    """Respond with the stored answer, which also streams to the user's sockets."""
    async with resources.database.begin_request(sign_in_id) as context:
        thread = await context.get_record(AiThread, thread_id, lock=True)
        if await IdempotencyGuard(context, request, response).claim_id(body):
            await service.store_question(context, thread, body)
        elif stored_answer := await service.find_answer(context, body.id):
            return stored_answer
        answer = await service.compute_answer(context, thread, body)
        if not (answer.is_unreadable and resources.settings.language_model_url):
            return await service.store_answer(context, thread, body.id, answer)

    # The language model can take seconds, so no transaction is open meanwhile.
    query = await language_model.propose_query(resources.settings, context.user, body.content)

    async with resources.database.begin_request(sign_in_id) as context:
        thread = await context.get_record(AiThread, thread_id, lock=True)
        return await service.store_proposal(context, thread, body.id, query, answer)
