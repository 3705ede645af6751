from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from tranche.core.schemas import CreateModel, ResponseModel
from tranche.deals.models import DealStatus

MAX_COMMENT_LENGTH = 10_000
MAX_MENTION_COUNT = 100


class CommentCreate(CreateModel):
    body: str = Field(min_length=1, max_length=MAX_COMMENT_LENGTH)
    mentions: list[UUID] = Field(default=[], max_length=MAX_MENTION_COUNT, description="User ids")


class CommentRead(ResponseModel):
    id: UUID
    deal_id: UUID
    author_id: UUID
    body: str
    mentions: list[UUID]
    created_at: datetime


class ActivityItem(ResponseModel):
    """A comment has `body` and `mentions`. A status change has the statuses and `reason`."""

    type: Literal["comment", "status_change"]
    id: UUID
    actor_id: UUID
    actor_name: str
    created_at: datetime
    body: str | None
    mentions: list[UUID] | None
    mentioned_names: list[str] | None
    previous_status: DealStatus | None
    status: DealStatus | None
    reason: str | None
