from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tranche.assistant.answers import AnswerResult, Outcome
from tranche.assistant.models import MessageRole
from tranche.core.pagination import PageQuery
from tranche.core.schemas import CreateModel, Name, ResponseModel

MAX_QUESTION_LENGTH = 1000


class AiThreadCreate(CreateModel):
    title: Name | None = Field(default=None, description="Defaults to the first question")


class AiThreadQuery(PageQuery):
    has_messages: bool | None = None


class AiThreadRead(ResponseModel):
    id: UUID
    user_id: UUID
    title: str
    created_at: datetime
    updated_at: datetime


class QuestionCreate(CreateModel):
    content: Annotated[str, StringConstraints(min_length=1, max_length=MAX_QUESTION_LENGTH)]
    confirmed_answer_id: UUID | None = Field(
        default=None,
        description="An answer with needsConfirmation, whose query runs in place of `content`",
    )


class AiMessageRead(ResponseModel):
    """A question or an answer. A question has none of the fields from `questionId` on."""

    id: UUID
    thread_id: UUID
    role: MessageRole
    content: str
    created_at: datetime
    question_id: UUID | None
    outcome: Outcome | None
    interpretation: str | None
    suggestions: list[str]
    result: AnswerResult | None
    needs_confirmation: bool


class SuggestedPrompt(ResponseModel):
    content: str
