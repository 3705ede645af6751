from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tranche.core.dependencies import Context, require_permission
from tranche.core.idempotency import Idempotency, describe_repeat_response
from tranche.core.pagination import Page
from tranche.core.permissions import Permission
from tranche.workspaces import service
from tranche.workspaces.models import User
from tranche.workspaces.schemas import (
    Profile,
    UserCreate,
    UserQuery,
    UserRead,
    UserUpdate,
    WorkspaceRead,
    WorkspaceUpdate,
)

router = APIRouter(tags=["workspace"])
can_manage_workspace = require_permission(Permission.MANAGE_WORKSPACE)


@router.get("/me")
async def get_profile(context: Context) -> Profile:
    user = await context.get_record(User, context.user.id)
    return await service.get_profile(context.session, user)


@router.patch("/workspace", dependencies=[can_manage_workspace])
async def update_workspace(context: Context, body: WorkspaceUpdate) -> WorkspaceRead:
    return WorkspaceRead.model_validate(await service.update_workspace(context, body))


@router.get("/users")
async def list_users(context: Context, query: Annotated[UserQuery, Query()]) -> Page[UserRead]:
    return await service.list_users(context, query)


@router.post(
    "/users",
    status_code=201,
    responses=describe_repeat_response(UserRead),
    dependencies=[can_manage_workspace],
)
async def create_user(context: Context, idempotency: Idempotency, body: UserCreate) -> UserRead:
    if await idempotency.claim_id(body):
        await service.create_user(context.session, context.user.workspace_id, body)
    return UserRead.model_validate(await context.get_record(User, body.id))


@router.patch("/users/{user_id}", dependencies=[can_manage_workspace])
async def update_user(context: Context, user_id: UUID, body: UserUpdate) -> UserRead:
    return UserRead.model_validate(await service.update_user(context, user_id, body))
