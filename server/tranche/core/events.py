"""Events for open apps. PostgreSQL delivers them at commit, to every API process."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.permissions import Permission

EVENT_CHANNEL = "tranche_events"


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


async def publish_event(session: AsyncSession, event: Event) -> None:
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))


async def publish_record_change(
    session: AsyncSession,
    workspace_id: UUID,
    record_type: RecordType,
    record_id: UUID,
    permission: Permission | None = None,
) -> None:
    event = Event(
        name="record:changed",
        workspace_id=workspace_id,
        payload={"type": record_type, "id": record_id},
        permission=permission,
    )
    await publish_event(session, event)
