"""Stores a question, answers it and stores the answer."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from tranche.assistant import engine
from tranche.assistant.answers import Answer, Outcome
from tranche.assistant.message_schemas import AiMessageRead, QuestionCreate
from tranche.assistant.models import AiMessage, AiThread, MessageRole
from tranche.assistant.planning.draft import History
from tranche.assistant.query import Query
from tranche.assistant.streaming import publish_answer
from tranche.auth.rate_limits import RateLimit, enforce_limit, record_event
from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import InvalidFieldError, NotFoundError
from tranche.core.permissions import Permission
from tranche.core.schemas import collapse_whitespace

# The row-level security policy on rate_limit_events names this code.
QUESTION_LIMIT = RateLimit("question_limit", max_count=30, window=timedelta(hours=1))
MAX_TITLE_LENGTH = 120


async def store_question(context: RequestContext, thread: AiThread, body: QuestionCreate) -> None:
    """Count the question against QUESTION_LIMIT and add it to the locked `thread`."""
    user = context.user
    subject = f"{user.workspace_id}:{user.id}"
    await enforce_limit(context.session, QUESTION_LIMIT, subject)
    record_event(context.session, QUESTION_LIMIT, subject)
    thread.title = thread.title or build_title(body.content)
    thread.updated_at = get_current_time()
    context.session.add(
        AiMessage(
            workspace_id=user.workspace_id,
            id=body.id,
            thread_id=thread.id,
            user_id=user.id,
            role=MessageRole.USER,
            content=body.content,
        )
    )
    await context.session.flush()


def build_title(question: str) -> str:
    title = collapse_whitespace(question)
    return title if len(title) <= MAX_TITLE_LENGTH else f"{title[: MAX_TITLE_LENGTH - 1]}…"


async def compute_answer(context: RequestContext, thread: AiThread, body: QuestionCreate) -> Answer:
    if body.confirmed_answer_id:
        query = await get_confirmed_query(context, thread, body.confirmed_answer_id)
        return await engine.run_query(context, query)
    history = await load_history(context, thread, body)
    return await engine.answer_question(context, body.content, history)


async def get_confirmed_query(context: RequestContext, thread: AiThread, answer_id: UUID) -> Query:
    answer = await context.find_record(AiMessage, answer_id)
    if answer is None or answer.thread_id != thread.id or not answer.needs_confirmation:
        raise InvalidFieldError(
            "confirmedAnswerId",
            "unknown_answer",
            f"The thread has no answer with the id {answer_id} that needs confirmation",
        )
    return Query.model_validate(answer.query)


async def load_history(context: RequestContext, thread: AiThread, body: QuestionCreate) -> History:
    """Find the thread's latest query, skipping answers that ran none.

    A hidden answer ends the search, so that a follow-up to it never applies to an older query.
    """
    question, answer = aliased(AiMessage), aliased(AiMessage)
    earlier = (
        select(answer.query, answer.outcome, answer.suggestions)
        .select_from(question)
        .outerjoin(answer, answer.question_id == question.id)
        .where(
            question.thread_id == thread.id,
            question.role == MessageRole.USER,
            question.id != body.id,
        )
        .order_by(question.created_at.desc())
        .limit(1)
    )
    latest = (await context.session.execute(earlier)).first()
    if latest is None or latest.outcome is None:
        return History()
    stored_query = latest.query
    if latest.outcome != Outcome.ANSWERED:
        has_run = or_(answer.id.is_(None), answer.outcome == Outcome.ANSWERED)
        stored_query = await context.session.scalar(earlier.where(has_run))
    return History(
        Query.model_validate(stored_query) if stored_query else None,
        is_interrupted=latest.outcome != Outcome.ANSWERED
        and body.content not in latest.suggestions,
        choices=tuple(latest.suggestions) if latest.outcome == Outcome.CLARIFICATION else (),
    )


async def store_proposal(
    context: RequestContext,
    thread: AiThread,
    question_id: UUID,
    proposed_query: Query | None,
    fallback_answer: Answer,
) -> AiMessageRead:
    """Ask the user to confirm the language model's query, without running it."""
    answer = await engine.describe_query(context, proposed_query) if proposed_query else None
    if answer is None or answer.is_unreadable:
        answer = fallback_answer
    return await store_answer(context, thread, question_id, answer)


async def store_answer(
    context: RequestContext, thread: AiThread, question_id: UUID, answer: Answer
) -> AiMessageRead:
    """Store and publish `answer`. If a concurrent retry stored one first, return that one."""
    answer_id = uuid4()
    await context.session.execute(
        insert(AiMessage)
        .values(
            workspace_id=thread.workspace_id,
            id=answer_id,
            thread_id=thread.id,
            user_id=thread.user_id,
            role=MessageRole.ASSISTANT,
            content=answer.content,
            question_id=question_id,
            outcome=answer.outcome,
            interpretation=answer.interpretation,
            suggestions=list(answer.suggestions),
            result=answer.result.model_dump(mode="json") if answer.result else None,
            query=answer.query.model_dump(mode="json") if answer.query else None,
            needs_confirmation=answer.needs_confirmation,
            uses_funding_data=Permission.ACCESS_FUNDING in answer.used_permissions,
            uses_draft_offers=Permission.UNDERWRITE in answer.used_permissions,
        )
        .on_conflict_do_nothing()
    )
    stored_answer = await find_answer(context, question_id)
    if stored_answer is None:
        raise NotFoundError("answer", f"question id {question_id}")
    if stored_answer.id == answer_id:
        await publish_answer(context, stored_answer)
    return stored_answer


async def find_answer(context: RequestContext, question_id: UUID) -> AiMessageRead | None:
    answer = await context.session.scalar(
        select(AiMessage).where(AiMessage.question_id == question_id)
    )
    return AiMessageRead.model_validate(answer) if answer else None
