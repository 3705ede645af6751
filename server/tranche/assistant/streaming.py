"""Streams a stored answer to its user's sockets, on whichever process holds them."""

import re
from uuid import UUID

from tranche.assistant.message_schemas import AiMessageRead
from tranche.assistant.models import AiMessage
from tranche.core.database import RequestContext
from tranche.core.events import Event, SocketMessage, publish_event

ANSWER_STORED_EVENT = "answer:stored"
TOKEN = re.compile(r"\s*\S+\s*")


async def publish_answer(context: RequestContext, answer: AiMessageRead) -> None:
    event = Event(
        name=ANSWER_STORED_EVENT,
        workspace_id=context.user.workspace_id,
        user_id=context.user.id,
        payload={"messageId": answer.id},
    )
    await publish_event(context.session, event)


async def expand_answer_event(context: RequestContext, event: Event) -> list[SocketMessage]:
    """Return one `ai:token` per word and then `ai:done`, or nothing if the answer is hidden."""
    answer = await context.find_record(AiMessage, UUID(event.payload["messageId"]))
    if answer is None:
        return []
    ids = {"threadId": answer.thread_id, "messageId": answer.id}
    token_messages = [
        SocketMessage("ai:token", {**ids, "index": index, "text": text})
        for index, text in enumerate(TOKEN.findall(answer.content))
    ]
    return [*token_messages, SocketMessage("ai:done", ids)]
