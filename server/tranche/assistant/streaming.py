"""Turns a stored answer into the `ai:token` and `ai:done` events of its user's sockets."""

import re

from tranche.assistant.message_schemas import AiMessageRead
from tranche.core.database import RequestContext
from tranche.core.events import Event, publish_event

ANSWER_STORED_EVENT = "ai:answer_stored"
TOKEN = re.compile(r"\s*\S+\s*")


async def publish_answer(context: RequestContext, answer: AiMessageRead) -> None:
    event = Event(
        name=ANSWER_STORED_EVENT,
        workspace_id=context.user.workspace_id,
        user_id=context.user.id,
        payload={"threadId": answer.thread_id, "messageId": answer.id},
    )
    await publish_event(context.session, event)
