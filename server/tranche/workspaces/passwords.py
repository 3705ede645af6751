"""Argon2 password hashes, computed in a thread so that the event loop keeps serving."""

import asyncio

from passlib.context import CryptContext
from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.workspaces.models import Password, User

# OWASP's recommended Argon2id parameters: 19 MiB, two iterations, one lane.
crypt_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__time_cost=2, argon2__parallelism=1
)


async def store_password(session: AsyncSession, user: User, password: SecretStr) -> None:
    password_hash = await asyncio.to_thread(crypt_context.hash, password.get_secret_value())
    await session.execute(
        insert(Password)
        .values(workspace_id=user.workspace_id, user_id=user.id, password_hash=password_hash)
        .on_conflict_do_update(constraint="pk_passwords", set_={"password_hash": password_hash})
    )


async def verify_password(session: AsyncSession, user: User, password: SecretStr) -> bool:
    stored = await session.get(Password, (user.workspace_id, user.id))
    return stored is not None and await asyncio.to_thread(
        crypt_context.verify, password.get_secret_value(), stored.password_hash
    )
