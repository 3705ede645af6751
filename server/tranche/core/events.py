"""Events for open apps. PostgreSQL delivers them at commit, to every API process."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.permissions import Permission

EVENT_CHANNEL = "tranche_events"
RECORD_CHANGED_EVENT = "record:changed"


class RecordType(StrEnum):
    """The `type` of a `record:changed` event. A deal's sections are reported as the deal."""

    WORKSPACE = "workspace"
    USER = "user"
    BROKER = "broker"
    DEAL = "deal"
    THREAD = "thread"
    FUNDED_DEAL = "funded_deal"


class Event(BaseModel):
    """`payload` holds identifiers only. `user_id` and `permission` narrow the recipients."""

    name: str
    workspace_id: UUID
    payload: dict[str, Any]
    user_id: UUID | None = None
    permission: Permission | None = None


class SocketMessage(NamedTuple):
    """A Socket.IO event, as an app receives it."""

    name: str
    payload: dict[str, Any]


async def publish_event(session: AsyncSession, event: Event) -> None:
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))


async def publish_events(session: AsyncSession, events: Iterable[Event]) -> None:
    """Publish `events` with one statement."""
    messages = literal([event.model_dump_json() for event in events], ARRAY(Text))
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, func.unnest(messages))))


async def publish_record_change(
    session: AsyncSession,
    workspace_id: UUID,
    record_type: RecordType,
    record_id: UUID,
    permission: Permission | None = None,
) -> None:
    event = Event(
        name=RECORD_CHANGED_EVENT,
        workspace_id=workspace_id,
        payload={"type": record_type, "id": record_id},
        permission=permission,
    )
    await publish_event(session, event)
