from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.database import RequestContext
from tranche.core.errors import ConflictError
from tranche.core.events import RecordType, publish_record_change
from tranche.core.pagination import Page, fetch_page
from tranche.core.permissions import Role, get_permissions
from tranche.core.search import build_search_text, extract_query_terms, match_term
from tranche.workspaces.models import User, Workspace
from tranche.workspaces.passwords import store_password
from tranche.workspaces.schemas import (
    Profile,
    UserCreate,
    UserQuery,
    UserRead,
    UserUpdate,
    WorkspaceCreate,
    WorkspaceRead,
    WorkspaceUpdate,
)


async def create_workspace(session: AsyncSession, body: WorkspaceCreate) -> User:
    """Create a workspace on the owner's connection, and return its first admin."""
    workspace = Workspace(name=body.name, funding_enabled=body.funding_enabled)
    session.add(workspace)
    await session.flush()
    admin = UserCreate(
        email=body.admin_email, name=body.admin_name, role=Role.ADMIN, password=body.admin_password
    )
    return await create_user(session, workspace.id, admin)


async def get_workspace(context: RequestContext, *, lock: bool = False) -> Workspace:
    return await context.session.get_one(
        Workspace, context.user.workspace_id, with_for_update={"key_share": True} if lock else None
    )


async def update_workspace(context: RequestContext, body: WorkspaceUpdate) -> Workspace:
    workspace = await get_workspace(context, lock=True)
    for name, value in body.get_changes().items():
        setattr(workspace, name, value)
    await publish_record_change(context.session, workspace.id, RecordType.WORKSPACE, workspace.id)
    return workspace


async def get_profile(session: AsyncSession, user: User) -> Profile:
    workspace = await session.get_one(Workspace, user.workspace_id)
    return Profile(
        user=UserRead.model_validate(user),
        workspace=WorkspaceRead.model_validate(workspace),
        permissions=sorted(get_permissions(user.role, workspace.funding_enabled)),
    )


async def list_users(context: RequestContext, query: UserQuery) -> Page[UserRead]:
    statement = select(User.id, User.workspace_id, User.email, User.name, User.role, User.active)
    for term in extract_query_terms(query.search):
        statement = statement.where(match_term(User.search_text, term))
    if query.active is not None:
        statement = statement.where(User.active == query.active)
    return await fetch_page(
        context.session, statement, query, UserRead, (User.name, User.id), descending=False
    )


async def create_user(session: AsyncSession, workspace_id: UUID, body: UserCreate) -> User:
    user = User(workspace_id=workspace_id, **body.model_dump(exclude={"password"}))
    await save_user(session, user)
    if body.password is not None:
        await store_password(session, user, body.password)
    return user


async def update_user(context: RequestContext, user_id: UUID, body: UserUpdate) -> User:
    # The workspace lock stops two admins from demoting each other at the same time.
    await get_workspace(context, lock=True)
    user = await context.get_record(User, user_id)
    changes = body.get_changes()
    password = changes.pop("password", None)
    for name, value in changes.items():
        setattr(user, name, value)
    await save_user(context.session, user)
    if not await context.session.scalar(
        select(exists().where(User.role == Role.ADMIN, User.active))
    ):
        raise ConflictError("last_admin", "The workspace must keep one active admin.")
    if password is not None:
        await store_password(context.session, user, password)
    if password is not None or not user.active:
        await context.session.execute(
            select(func.revoke_other_sign_ins(user.id, context.user.sign_in_id))
        )
    return user


async def save_user(session: AsyncSession, user: User) -> None:
    email = user.email
    user.search_text = build_search_text(user.name)
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        if "uq_users_email" not in str(error.orig):
            raise
        raise ConflictError("email_taken", f"The email {email} belongs to a user.") from None
    await publish_record_change(session, user.workspace_id, RecordType.USER, user.id)
