"""Hands WebSockets to Socket.IO ahead of the HTTP stack, which each would keep in memory."""

from starlette.types import ASGIApp, Receive, Scope, Send

from tranche.realtime.server import SOCKET_PATH


class SocketMiddleware:
    def __init__(self, app: ASGIApp, socket_app: ASGIApp) -> None:
        self.app = app
        self.socket_app = socket_app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_socket = scope["type"] == "websocket" and scope["path"] == SOCKET_PATH
        await (self.socket_app if is_socket else self.app)(scope, receive, send)
