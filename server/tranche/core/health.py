from typing import Literal

import structlog
from fastapi import APIRouter
from sqlalchemy import select

from tranche.core.database import CONNECTION_ERRORS, Database, describe_connection_error
from tranche.core.dependencies import AppResources
from tranche.core.errors import ServiceUnavailableError
from tranche.core.schemas import ResponseModel

router = APIRouter(tags=["health"])
logger = structlog.get_logger()


class Health(ResponseModel):
    database: Literal["ok"]


async def check_database(database: Database) -> bool:
    """Tell whether PostgreSQL answers, and log what to fix when it does not."""
    try:
        async with database.request_engine.connect() as connection:
            await connection.execute(select(1))
    except CONNECTION_ERRORS as error:
        logger.error("database_unavailable", advice=describe_connection_error(error))
        return False
    return True


@router.get("/health")
async def get_health(resources: AppResources) -> Health:
    if not await check_database(resources.database):
        raise ServiceUnavailableError("database_unavailable", "PostgreSQL is unreachable.")
    return Health(database="ok")
