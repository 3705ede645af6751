from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.auth.models import SignIn
from tranche.auth.sessions import IDLE_TIMEOUT, create_sign_in
from tranche.core.clock import get_current_time
from tranche.core.dependencies import AppResources
from tranche.core.errors import NotFoundError
from tranche.core.permissions import Role
from tranche.core.schemas import Email
from tranche.workspaces import service
from tranche.workspaces.models import User
from tranche.workspaces.schemas import UserUpdate

router = APIRouter(prefix="/users/{email}")


async def get_user(session: AsyncSession, email: str) -> User:
    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        raise NotFoundError("user", email)
    return user


@router.patch("", status_code=204)
async def update_user_as_admin(resources: AppResources, email: Email, body: UserUpdate) -> None:
    """Change a user as the workspace's admin would on the web. The last admin stays an admin."""
    async with resources.database.begin_as_owner() as session:
        user = await get_user(session, email)
        admins = await session.scalars(
            select(User)
            .where(User.workspace_id == user.workspace_id, User.role == Role.ADMIN, User.active)
            .order_by(User.id == user.id)
            .limit(1)
        )
        sign_in = await create_sign_in(session, admins.one())
    async with resources.database.begin_request(sign_in.id) as context:
        await service.update_user(context, user.id, body)


@router.post("/idle", status_code=204)
async def expire_sign_ins(resources: AppResources, email: Email) -> None:
    """Date the last use of the user's sign-ins before the idle timeout."""
    async with resources.database.begin_as_owner() as session:
        user = await get_user(session, email)
        await session.execute(
            update(SignIn)
            .where(SignIn.workspace_id == user.workspace_id, SignIn.user_id == user.id)
            .values(last_used_at=get_current_time() - IDLE_TIMEOUT - timedelta(days=1))
        )
