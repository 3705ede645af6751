"""Stores the steps of a Google sign-in, and decides which user a Google account is."""

import hmac
import secrets
from datetime import timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.auth.google.models import GoogleCode, GoogleIdentity, GoogleRequest
from tranche.auth.google.provider import GoogleClaims
from tranche.auth.google.schemas import GoogleSignIn, GoogleStartQuery
from tranche.auth.rate_limits import RateLimit, enforce_limit, record_event
from tranche.core.clock import get_current_time
from tranche.core.errors import ApiError, UnauthorizedError
from tranche.core.tokens import compute_keyed_hash
from tranche.workspaces.models import User, Workspace

REQUEST_LIFETIME = timedelta(minutes=10)
CODE_LIFETIME = timedelta(minutes=2)
EXPIRED_ROW_RETENTION = timedelta(days=1)
"""Until then, a late browser can still be sent back to the app with an explanation."""
REQUEST_LIMIT = RateLimit("too_many_google_requests", 100, timedelta(minutes=15))


async def create_request(
    session: AsyncSession, query: GoogleStartQuery, client_address: str
) -> GoogleRequest:
    await enforce_limit(session, REQUEST_LIMIT, client_address)
    record_event(session, REQUEST_LIMIT, client_address)
    request = GoogleRequest(
        state=secrets.token_urlsafe(32),
        nonce=secrets.token_urlsafe(32),
        code_verifier=secrets.token_urlsafe(48),
        app_code_challenge=query.code_challenge,
        app_redirect_url=query.redirect_url,
        expires_at=get_current_time() + REQUEST_LIFETIME,
    )
    session.add(request)
    return request


async def pop_request(session: AsyncSession, state: str) -> GoogleRequest | None:
    return await session.scalar(
        delete(GoogleRequest).where(GoogleRequest.state == state).returning(GoogleRequest)
    )


async def match_user(session: AsyncSession, claims: GoogleClaims) -> User:
    if claims.hd is None:
        raise ApiError("google_wrong_domain", "The ID token has no hd claim.")
    user = await session.scalar(
        select(User).where(User.email == claims.email, User.active).with_for_update(key_share=True)
    )
    if user is None or not claims.email_verified:
        raise ApiError("google_unknown_user", "No active user has the verified email.")
    workspace = await session.get_one(Workspace, user.workspace_id)
    if workspace.google_domain is None:
        raise ApiError("google_not_configured", "The workspace has no googleDomain.")
    if claims.hd.lower() != workspace.google_domain:
        raise ApiError("google_wrong_domain", "The hd claim differs from googleDomain.")
    await bind_identity(session, user, claims.sub)
    return user


async def bind_identity(session: AsyncSession, user: User, subject: str) -> None:
    """Google can give an address to a new person, but never reuses `subject`."""
    identity = await session.get(GoogleIdentity, (user.workspace_id, user.id))
    if identity and identity.email == user.email and identity.subject != subject:
        raise ApiError("google_account_mismatch", "The sub claim differs from the stored one.")
    await session.merge(
        GoogleIdentity(
            workspace_id=user.workspace_id, user_id=user.id, email=user.email, subject=subject
        )
    )


def hash_code(secret_key: SecretStr, code: str) -> bytes:
    return compute_keyed_hash(secret_key, "google-code", code)


def issue_code(
    session: AsyncSession, secret_key: SecretStr, user: User, request: GoogleRequest
) -> str:
    code = secrets.token_urlsafe(32)
    session.add(
        GoogleCode(
            workspace_id=user.workspace_id,
            user_id=user.id,
            code_hash=hash_code(secret_key, code),
            app_code_challenge=request.app_code_challenge,
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    return code


async def redeem_code(session: AsyncSession, secret_key: SecretStr, body: GoogleSignIn) -> User:
    """A wrong verifier leaves the code in place, so an interceptor cannot block the sign-in."""
    stored = await session.scalar(
        select(GoogleCode)
        .where(GoogleCode.code_hash == hash_code(secret_key, body.code))
        .with_for_update()
    )
    if stored is None or stored.expires_at <= get_current_time():
        raise UnauthorizedError("google_expired", "The code is unknown, used or expired.")
    challenge = create_s256_code_challenge(body.code_verifier)
    if not hmac.compare_digest(stored.app_code_challenge, challenge):
        raise UnauthorizedError("google_failed", "codeVerifier does not match codeChallenge.")
    await session.delete(stored)
    user = await session.get_one(User, (stored.workspace_id, stored.user_id))
    if not user.active:
        raise UnauthorizedError("google_unknown_user", "The user is deactivated.")
    return user


async def delete_expired_google_rows(session: AsyncSession) -> None:
    cutoff = get_current_time() - EXPIRED_ROW_RETENTION
    await session.execute(delete(GoogleRequest).where(GoogleRequest.expires_at <= cutoff))
    await session.execute(delete(GoogleCode).where(GoogleCode.expires_at <= cutoff))
