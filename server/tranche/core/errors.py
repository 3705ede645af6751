"""Errors that services raise. `error_handlers` turns them into responses."""

import math
from datetime import timedelta
from typing import Any


class ApiError(Exception):
    """An expected failure. `code` is stable; `extra` adds fields of ErrorResponse to the body."""

    status_code = 400

    def __init__(self, code: str, detail: str, **extra: Any) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.extra = extra
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str, detail: str, **extra: Any) -> None:
        super().__init__(code, detail, **extra)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource: str, identifier: object, code: str = "not_found") -> None:
        super().__init__(code, f"No {resource} matches {identifier}.")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413

    def __init__(self, detail: str) -> None:
        super().__init__("payload_too_large", detail)


class InvalidFieldError(ApiError):
    """A field that is well formed but breaks a rule. `field` is its JSON name."""

    status_code = 422

    def __init__(self, field: str, code: str, detail: str) -> None:
        super().__init__(
            code, f"{field}: {detail}", fields=[{"field": field, "code": code, "detail": detail}]
        )


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, code: str, detail: str, retry_after: timedelta) -> None:
        seconds = max(1, math.ceil(retry_after.total_seconds()))
        super().__init__(code, detail, retry_after_seconds=seconds)
        self.headers["Retry-After"] = str(seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503
