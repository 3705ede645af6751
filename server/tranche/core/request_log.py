"""Gives each request an id and a log line, and answers for failures that no handler took."""

import secrets
import time
from http import HTTPStatus

import structlog
from asyncpg import exceptions as asyncpg_errors
from obstore.exceptions import BaseError as StorageError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tranche.core.error_handlers import build_error_response
from tranche.core.errors import ApiError, ServiceUnavailableError

OUTAGE_ERRORS = (
    OSError,
    StorageError,
    asyncpg_errors.InterfaceError,
    asyncpg_errors.PostgresConnectionError,
    asyncpg_errors.OperatorInterventionError,
    asyncpg_errors.InsufficientResourcesError,
    asyncpg_errors.TransactionRollbackError,
    sqlalchemy_errors.TimeoutError,
)

logger = structlog.get_logger()


def is_outage(error: BaseException | None) -> bool:
    """Tell whether a later attempt can succeed, by `error` and by its chain of causes."""
    if isinstance(error, sqlalchemy_errors.DBAPIError) and error.connection_invalidated:
        return True
    return error is not None and (isinstance(error, OUTAGE_ERRORS) or is_outage(error.__cause__))


def convert_failure(error: Exception) -> ApiError:
    if is_outage(error):
        return ServiceUnavailableError(
            "service_unavailable", "The database or the storage is unavailable."
        )
    api_error = ApiError("internal_error", "The server failed to handle the request.")
    api_error.status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    return api_error


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_with_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["x-request-id"] = request_id
                # Otherwise a phone's HTTP cache keeps responses on disk, also after a sign-out.
                headers.setdefault("cache-control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_id)
        except Exception as error:
            logger.exception("request_failed")
            if status_code is not None:
                raise
            await build_error_response(convert_failure(error))(scope, receive, send_with_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )
