from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.clock import get_current_time
from tranche.core.models import EnumText, WorkspaceRecord, build_enum_check, build_foreign_key


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class AiThread(WorkspaceRecord):
    """One user's conversation. Row-level security hides it from every other user."""

    __tablename__ = "ai_threads"
    __table_args__ = (
        build_foreign_key("user_id", "users"),
        Index(None, "workspace_id", "user_id", "updated_at", "id"),
    )

    user_id: Mapped[UUID]
    title: Mapped[str]
    """Empty until the first question, unless the client supplied one."""
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class AiMessage(WorkspaceRecord):
    """A question or its answer. The columns from `question_id` on belong to answers."""

    __tablename__ = "ai_messages"
    __table_args__ = (
        build_foreign_key("thread_id", "ai_threads", ondelete="CASCADE"),
        build_foreign_key("user_id", "users"),
        build_enum_check("role", MessageRole),
        CheckConstraint("(role = 'assistant') = (question_id IS NOT NULL)", name="question_id"),
        UniqueConstraint("workspace_id", "question_id"),
        Index(None, "workspace_id", "thread_id", "created_at", "id"),
    )

    thread_id: Mapped[UUID]
    user_id: Mapped[UUID]
    role: Mapped[MessageRole] = mapped_column(EnumText(MessageRole))
    content: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    question_id: Mapped[UUID | None]
    outcome: Mapped[str | None]
    interpretation: Mapped[str | None]
    suggestions: Mapped[list[str]] = mapped_column(JSONB, default=list)
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    query: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    """The typed query, to which a follow-up applies."""
    needs_confirmation: Mapped[bool] = mapped_column(default=False)
    """`query` came from the language model and has not run."""
    uses_funding_data: Mapped[bool] = mapped_column(default=False)
    uses_draft_offers: Mapped[bool] = mapped_column(default=False)
