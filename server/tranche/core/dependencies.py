"""Typed dependencies of routes."""

from collections.abc import AsyncIterator
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tranche.core.database import RequestContext
from tranche.core.errors import UnauthorizedError
from tranche.core.permissions import Permission
from tranche.core.resources import Resources
from tranche.core.tokens import decode_access_token

bearer_scheme = HTTPBearer(auto_error=False)


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


# FastAPI solves a dependency's own dependencies at each use, so these two take the request.
async def get_sign_in_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    """Verify the token's signature. `Database.begin_request` checks the sign-in itself."""
    if credentials is None:
        raise UnauthorizedError("invalid_token", "The Authorization header has no bearer token.")
    settings = (await get_resources(request)).settings
    return decode_access_token(settings.secret_key, credentials.credentials).sign_in_id


SignInId = Annotated[UUID, Depends(get_sign_in_id)]


async def open_context(request: Request, sign_in_id: SignInId) -> AsyncIterator[RequestContext]:
    database = (await get_resources(request)).database
    async with database.begin_request(sign_in_id) as context:
        yield context


# The function scope commits before the response is sent, so a failed commit is an error response.
Context = Annotated[RequestContext, Depends(open_context, scope="function")]


def require_permission(permission: Permission) -> Any:
    """Build a route dependency that answers 403 before the body is validated."""

    async def check_permission(context: Context) -> None:
        context.user.require_permission(permission)

    return Depends(check_permission, scope="function")
