from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tranche.activity import service
from tranche.activity.models import Comment
from tranche.activity.schemas import ActivityItem, CommentCreate, CommentRead
from tranche.core.dependencies import Context, require_permission
from tranche.core.idempotency import Idempotency, describe_repeat_response
from tranche.core.pagination import Page, PageQuery
from tranche.core.permissions import Permission

router = APIRouter(prefix="/deals/{deal_id}", tags=["activity"])


@router.get("/activity")
async def list_activity(
    context: Context, deal_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[ActivityItem]:
    return await service.list_activity(context, deal_id, query)


@router.post(
    "/comments",
    status_code=201,
    responses=describe_repeat_response(CommentRead),
    dependencies=[require_permission(Permission.COLLABORATE)],
)
async def create_comment(
    context: Context, idempotency: Idempotency, deal_id: UUID, body: CommentCreate
) -> CommentRead:
    if await idempotency.claim_id(body):
        await service.create_comment(context, deal_id, body)
    return CommentRead.model_validate(await context.get_record(Comment, body.id))
