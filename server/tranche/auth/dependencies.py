from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.core.dependencies import AppResources
from tranche.core.errors import ApiError


async def open_owner_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    """Commit on ApiError too, so that failure counts and revocations outlast a refusal."""
    async with resources.database.begin_as_owner() as session:
        try:
            yield session
        except ApiError:
            await session.commit()
            raise


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


OwnerSession = Annotated[AsyncSession, Depends(open_owner_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
