"""Sliding-window limits, kept in PostgreSQL so that every API process shares them."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.auth.models import RateLimitEvent
from tranche.core.clock import get_current_time
from tranche.core.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` events per subject within `window`. `code` is the error's code."""

    code: str
    max_count: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        return f"{self.code}:{subject}"


async def enforce_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Raise RateLimitError at the limit. Other requests for `subject` wait for the commit."""
    key = limit.build_key(subject)
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
    now = get_current_time()
    blocked_until = await session.scalar(
        select(RateLimitEvent.expires_at)
        .where(RateLimitEvent.key == key, RateLimitEvent.expires_at > now)
        .order_by(RateLimitEvent.expires_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if blocked_until is not None:
        detail = f"The limit is {limit.max_count} in {limit.window.total_seconds():.0f} seconds."
        raise RateLimitError(limit.code, detail, blocked_until - now)


def record_event(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    expires_at = get_current_time() + limit.window
    session.add(RateLimitEvent(key=limit.build_key(subject), expires_at=expires_at))


async def reset_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    await session.execute(
        delete(RateLimitEvent).where(RateLimitEvent.key == limit.build_key(subject))
    )


async def delete_expired_events(session: AsyncSession) -> None:
    await session.execute(
        delete(RateLimitEvent).where(RateLimitEvent.expires_at <= get_current_time())
    )
