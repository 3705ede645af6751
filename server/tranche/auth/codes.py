"""Sign-in codes that are sent by email."""

import hmac
import secrets
from datetime import timedelta
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from sqlalchemy.ext.asyncio import AsyncSession

from tranche.auth.models import SignInCode
from tranche.auth.rate_limits import RateLimit, enforce_limit, record_event, reset_limit
from tranche.core.clock import get_current_time
from tranche.core.errors import UnauthorizedError
from tranche.core.outbox import OutboxMessage
from tranche.core.settings import Settings
from tranche.core.smtp import select_mail_policy
from tranche.core.tokens import compute_keyed_hash
from tranche.workspaces.models import User

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
RESEND_LIMIT = RateLimit("code_recently_sent", 1, timedelta(seconds=30))
HOURLY_LIMIT = RateLimit("too_many_codes", 10, timedelta(hours=1))


def hash_code(settings: Settings, user: User, code: str) -> bytes:
    # The hash covers the address, so that a change of address invalidates the code.
    return compute_keyed_hash(settings.secret_key, "sign-in-code", f"{user.email} {code}")


def build_code_email(settings: Settings, user: User, code: str) -> bytes:
    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    message = EmailMessage(policy=select_mail_policy(sender.addr_spec, user.email))
    message["From"] = sender
    message["To"] = user.email
    message["Subject"] = "Your Tranche sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"Your Tranche sign-in code is {code}.\n\n"
        f"It works once and expires in {CODE_LIFETIME.seconds // 60} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message.as_bytes()


async def issue_code(session: AsyncSession, settings: Settings, user: User) -> None:
    """Replace the user's code, and put its email in the outbox."""
    await enforce_limit(session, HOURLY_LIMIT, user.email)
    await enforce_limit(session, RESEND_LIMIT, user.email)
    record_event(session, HOURLY_LIMIT, user.email)
    record_event(session, RESEND_LIMIT, user.email)

    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = get_current_time() + CODE_LIFETIME
    await session.merge(
        SignInCode(
            workspace_id=user.workspace_id,
            user_id=user.id,
            code_hash=hash_code(settings, user, code),
            failure_count=0,
            expires_at=expires_at,
        )
    )
    session.add(
        OutboxMessage(
            workspace_id=user.workspace_id,
            recipients=[user.email],
            content=build_code_email(settings, user, code),
            expires_at=expires_at,
        )
    )


async def redeem_code(session: AsyncSession, settings: Settings, user: User, code: str) -> None:
    stored = await session.get(SignInCode, (user.workspace_id, user.id), with_for_update=True)
    if stored is None or stored.expires_at <= get_current_time():
        raise UnauthorizedError("code_expired", "The user has no unexpired code.")
    if stored.failure_count >= MAX_FAILURE_COUNT:
        raise UnauthorizedError(
            "code_blocked", f"The code is blocked after {MAX_FAILURE_COUNT} wrong entries."
        )
    if not hmac.compare_digest(stored.code_hash, hash_code(settings, user, code)):
        stored.failure_count += 1
        raise UnauthorizedError(
            "wrong_code",
            "The code does not match.",
            remaining_attempts=MAX_FAILURE_COUNT - stored.failure_count,
        )
    await session.delete(stored)
    await reset_limit(session, HOURLY_LIMIT, user.email)
    await reset_limit(session, RESEND_LIMIT, user.email)
