"""Refuses an oversized body before it is buffered."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.routing import compile_path
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tranche.core.error_handlers import build_error_response
from tranche.core.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE


class BodyLimitMiddleware:
    """`max_bytes_by_path` raises the limit for path templates whose routes stream the body."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.limits = [(compile_path(path)[0], size) for path, size in max_bytes_by_path.items()]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        max_bytes = next(
            (size for pattern, size in self.limits if pattern.match(scope["path"])), MAX_JSON_BYTES
        )
        refusal = build_error_response(
            PayloadTooLargeError(f"The request body exceeds {max_bytes // MEGABYTE} MB.")
        )
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            await refusal(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= max_bytes:
                return message
            await refusal(scope, receive, send)
            return {"type": "http.disconnect"}

        async def send_unless_refused(message: Message) -> None:
            if received_bytes <= max_bytes:
                await send(message)

        await self.app(scope, receive_within_limit, send_unless_refused)
