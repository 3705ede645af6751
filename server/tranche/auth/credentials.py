"""Finds the user of an email address, and checks passwords."""

from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.auth.rate_limits import RateLimit, enforce_limit, record_event, reset_limit
from tranche.core.errors import NotFoundError, UnauthorizedError
from tranche.workspaces.models import User
from tranche.workspaces.passwords import verify_password

UNKNOWN_EMAIL_LIMIT = RateLimit("too_many_unknown_emails", 30, timedelta(minutes=15))
WRONG_PASSWORD_LIMIT = RateLimit("too_many_wrong_passwords", 10, timedelta(minutes=15))


async def get_active_user(session: AsyncSession, email: str, client_address: str) -> User:
    # Known addresses are refused past the limit too; otherwise 429 would reveal the unknown ones.
    await enforce_limit(session, UNKNOWN_EMAIL_LIMIT, client_address)
    user = await session.scalar(select(User).where(User.email == email, User.active))
    if user is None:
        record_event(session, UNKNOWN_EMAIL_LIMIT, client_address)
        raise NotFoundError("active user", "the email", code="unknown_email")
    return user


async def check_password(session: AsyncSession, user: User, password: SecretStr) -> None:
    await enforce_limit(session, WRONG_PASSWORD_LIMIT, user.email)
    if not await verify_password(session, user, password):
        record_event(session, WRONG_PASSWORD_LIMIT, user.email)
        raise UnauthorizedError("wrong_password", "The password does not match.")
    await reset_limit(session, WRONG_PASSWORD_LIMIT, user.email)
