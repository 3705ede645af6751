from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tranche.core.database import CONNECTION_ERRORS
from tranche.core.dependencies import AppResources
from tranche.core.errors import ServiceUnavailableError
from tranche.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    database: Literal["ok"]


@router.get("/health")
async def get_health(resources: AppResources) -> Health:
    try:
        async with resources.database.request_engine.connect() as connection:
            await connection.execute(select(1))
    except CONNECTION_ERRORS:
        raise ServiceUnavailableError(
            "database_unavailable", "PostgreSQL is unreachable."
        ) from None
    return Health(database="ok")
