"""Gives every failure the `{code, detail}` body."""

from http import HTTPStatus
from typing import Any

from asyncpg import UniqueViolationError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from tranche.core.errors import ApiError, ConflictError
from tranche.core.schemas import ResponseModel


class FieldError(ResponseModel):
    field: str
    code: str
    detail: str


class ErrorResponse(ResponseModel):
    code: str
    detail: str
    fields: list[FieldError] | None = None
    retry_after_seconds: int | None = None
    remaining_attempts: int | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "503": {"model": ErrorResponse, "description": "The database or the storage is unavailable"},
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, detail=error.detail, **error.extra)
    return JSONResponse(
        body.model_dump(mode="json", exclude_none=True), error.status_code, error.headers
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = [
            FieldError(
                field=".".join(str(part) for part in item["loc"][1:]) or "body",
                code=item["type"],
                detail=item["msg"],
            )
            for item in error.errors()
        ]
        detail = "; ".join(f"{item.field}: {item.detail}" for item in fields)
        api_error = ApiError("invalid_request", detail, fields=fields)
        api_error.status_code = HTTPStatus.UNPROCESSABLE_ENTITY
        return build_error_response(api_error)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        api_error = ApiError(HTTPStatus(error.status_code).name.lower(), error.detail)
        api_error.status_code = error.status_code
        api_error.headers.update(error.headers or {})
        return build_error_response(api_error)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_: Request, error: IntegrityError) -> JSONResponse:
        if getattr(error.orig, "sqlstate", None) != UniqueViolationError.sqlstate:
            raise error
        return build_error_response(
            ConflictError("already_exists", "A record with the same unique values exists.")
        )
