"""Starts, refreshes and ends sign-ins."""

from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.auth.models import SignIn
from tranche.auth.schemas import RefreshRequest, Session
from tranche.core.clock import get_current_time
from tranche.core.current_user import build_account_deactivated_error, build_session_expired_error
from tranche.core.events import Event, publish_event
from tranche.core.tokens import decode_token, encode_access_token, encode_token
from tranche.workspaces.models import User
from tranche.workspaces.service import get_profile

REFRESH_AUDIENCE = "tranche:refresh"
IDLE_TIMEOUT = timedelta(days=30)
SIGN_IN_REVOKED_EVENT = "sign_in:revoked"


async def create_sign_in(session: AsyncSession, user: User) -> SignIn:
    sign_in = SignIn(workspace_id=user.workspace_id, user_id=user.id)
    session.add(sign_in)
    await session.flush()
    return sign_in


async def start_session(session: AsyncSession, secret_key: SecretStr, user: User) -> Session:
    return await build_session(session, secret_key, user, await create_sign_in(session, user))


async def refresh_session(
    session: AsyncSession, secret_key: SecretStr, body: RefreshRequest
) -> Session:
    """Rotate the refresh token.

    The previous generation gets the current token, because its response may have been lost.
    Any other generation means that the token was copied, and revokes the sign-in.
    """
    sign_in, generation = await lock_sign_in(session, secret_key, body.refresh_token)
    user = await session.get_one(User, (sign_in.workspace_id, sign_in.user_id))
    if not user.active:
        raise build_account_deactivated_error()
    now = get_current_time()
    if sign_in.revoked_at is not None or now - sign_in.last_used_at > IDLE_TIMEOUT:
        raise build_session_expired_error()
    if generation == sign_in.generation:
        sign_in.generation += 1
    elif generation != sign_in.generation - 1:
        await revoke_sign_in(session, sign_in)
        raise build_session_expired_error()
    if not body.is_background:
        sign_in.last_used_at = now
    return await build_session(session, secret_key, user, sign_in)


async def end_session(session: AsyncSession, secret_key: SecretStr, refresh_token: str) -> None:
    sign_in, _ = await lock_sign_in(session, secret_key, refresh_token)
    await revoke_sign_in(session, sign_in)


async def lock_sign_in(
    session: AsyncSession, secret_key: SecretStr, refresh_token: str
) -> tuple[SignIn, int]:
    """Return the sign-in of `refresh_token`, and the generation that the token carries."""
    try:
        claims = decode_token(secret_key, REFRESH_AUDIENCE, refresh_token)
    except jwt.InvalidTokenError:
        raise build_session_expired_error() from None
    sign_in = await session.scalar(
        select(SignIn).where(SignIn.id == UUID(claims["sid"])).with_for_update()
    )
    if sign_in is None:
        raise build_session_expired_error()
    return sign_in, claims["gen"]


async def revoke_sign_in(session: AsyncSession, sign_in: SignIn) -> None:
    sign_in.revoked_at = sign_in.revoked_at or get_current_time()
    event = Event(
        name=SIGN_IN_REVOKED_EVENT,
        workspace_id=sign_in.workspace_id,
        user_id=sign_in.user_id,
        payload={"signInId": sign_in.id},
    )
    await publish_event(session, event)


async def build_session(
    session: AsyncSession, secret_key: SecretStr, user: User, sign_in: SignIn
) -> Session:
    profile = await get_profile(session, user)
    refresh_claims = {"sid": str(sign_in.id), "gen": sign_in.generation}
    return Session(
        **dict(profile),
        access_token=encode_access_token(secret_key, sign_in.id),
        refresh_token=encode_token(secret_key, REFRESH_AUDIENCE, refresh_claims),
    )
