"""The Socket.IO server of one API process."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable, Mapping
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

import socketio
import structlog
from pydantic_core import to_jsonable_python

from tranche.auth.sessions import SIGN_IN_REVOKED_EVENT
from tranche.core.clock import get_current_time
from tranche.core.current_user import CurrentUser
from tranche.core.database import (
    CONNECT_TIMEOUT_SECONDS,
    CONNECTION_ERRORS,
    RequestContext,
    describe_connection_error,
)
from tranche.core.errors import UnauthorizedError
from tranche.core.events import RECORD_CHANGED_EVENT, Event, RecordType, SocketMessage
from tranche.core.resources import Resources
from tranche.core.tokens import decode_access_token
from tranche.realtime.connections import Connection, ConnectionRegistry, load_signed_in_users
from tranche.realtime.listener import listen_for_events

EventExpander = Callable[[RequestContext, Event], Awaitable[list[SocketMessage]]]
"""Turns an event that carries identifiers into messages, in its recipient's own transaction."""

SOCKET_PATH = "/socket.io/"
MAX_INCOMING_BYTES = 4096
EXPIRY_CHECK_INTERVAL_SECONDS = 1
FIRST_RETRY_DELAY_SECONDS = 0.25
MAX_RETRY_DELAY_SECONDS = 5

logger = structlog.get_logger()


class RealtimeServer:
    """Sends each committed event to this process's sockets that may receive it.

    A socket is connected only while the process listens, so it misses no event silently: after
    a disconnect, the app reconnects and refetches.
    """

    def __init__(self, resources: Resources, expanders: Mapping[str, EventExpander]) -> None:
        self._resources = resources
        self._expanders = expanders
        self._connections = ConnectionRegistry()
        self._is_listening = asyncio.Event()
        self._access_change_count = 0
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            # Long polling would need every request of a client to reach the same process.
            transports=["websocket"],
            # No origin check: a socket authenticates with a token, never with a cookie.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_INCOMING_BYTES,
        )
        self._server.on("connect", self._accept_socket)
        self._server.on("disconnect", self._forget_socket)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=SOCKET_PATH)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as group:
            tasks = [
                group.create_task(self._forward_events()),
                group.create_task(self._disconnect_expired_sockets()),
            ]
            yield
            for task in tasks:
                task.cancel()
        await self._server.shutdown()

    async def disconnect_all(self) -> None:
        await self._disconnect(self._connections)

    async def _accept_socket(self, socket_id: str, _environ: Any, auth: Any) -> None:
        """Refuse with the error code that an HTTP request would get."""
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            claims = decode_access_token(self._resources.settings.secret_key, str(token))
            user = await self._authenticate(claims.sign_in_id)
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from None
        except Exception as error:
            logger.warning("socket_refused", reason=describe_connection_error(error))
            raise socketio.exceptions.ConnectionRefusedError("service_unavailable") from None
        self._connections.add(Connection(socket_id, user, claims.expires_at))

    async def _authenticate(self, sign_in_id: UUID) -> CurrentUser:
        """Repeat the check when an access change that it may have missed arrives meanwhile."""
        while True:
            await asyncio.wait_for(self._is_listening.wait(), CONNECT_TIMEOUT_SECONDS)
            initial_change_count = self._access_change_count
            async with self._resources.database.begin_request(sign_in_id) as context:
                user = context.user
            if initial_change_count == self._access_change_count and self._is_listening.is_set():
                return user

    async def _forget_socket(self, socket_id: str, _reason: str) -> None:
        self._connections.remove(socket_id)

    async def _forward_events(self) -> None:
        retry_delay = FIRST_RETRY_DELAY_SECONDS
        while True:
            try:
                async with listen_for_events(self._resources.settings.database_url) as events:
                    self._is_listening.set()
                    retry_delay = FIRST_RETRY_DELAY_SECONDS
                    async for event in events:
                        await self._forward_event(event)
            except CONNECTION_ERRORS as error:
                logger.warning(
                    "event_listener_disconnected", reason=describe_connection_error(error)
                )
            except Exception:
                logger.exception("event_listener_failed")
            self._is_listening.clear()
            self._access_change_count += 1
            await self.disconnect_all()
            await asyncio.sleep(retry_delay)
            retry_delay = min(retry_delay * 2, MAX_RETRY_DELAY_SECONDS)

    async def _forward_event(self, event: Event) -> None:
        if event.name == SIGN_IN_REVOKED_EVENT:
            await self._recheck_access(event.workspace_id, event.user_id)
            return
        record_type = event.payload["type"] if event.name == RECORD_CHANGED_EVENT else None
        if record_type == RecordType.WORKSPACE:
            await self._recheck_access(event.workspace_id, None)
        elif record_type == RecordType.USER:
            await self._recheck_access(event.workspace_id, UUID(event.payload["id"]))

        recipients = self._connections.find_recipients(event)
        # Socket.IO treats an empty `to` as every socket.
        if not recipients:
            return
        socket_ids = [connection.socket_id for connection in recipients]
        for name, payload in await self._build_messages(event, recipients[0].user):
            await self._server.emit(name, to_jsonable_python(payload), to=socket_ids)

    async def _build_messages(self, event: Event, recipient: CurrentUser) -> list[SocketMessage]:
        expand_event = self._expanders.get(event.name)
        if expand_event is None:
            return [SocketMessage(event.name, event.payload)]
        try:
            if event.user_id is None:
                raise ValueError("An event that is expanded must have a user_id.")
            async with self._resources.database.begin_request(recipient.sign_in_id) as context:
                return await expand_event(context, event)
        except Exception:
            logger.exception("event_expansion_failed", event_name=event.name)
            return []

    async def _recheck_access(self, workspace_id: UUID, user_id: UUID | None) -> None:
        """Apply a change of role, funding or sign-in before any later event is sent."""
        self._access_change_count += 1
        connections = self._connections.find(workspace_id, user_id)
        if not connections:
            return
        sign_in_ids = {connection.user.sign_in_id for connection in connections}
        users = await load_signed_in_users(self._resources.database, sign_in_ids)
        for connection in connections:
            if user := users.get(connection.user.sign_in_id):
                connection.user = user
            else:
                await self._disconnect([connection])

    async def _disconnect_expired_sockets(self) -> None:
        while True:
            await asyncio.sleep(EXPIRY_CHECK_INTERVAL_SECONDS)
            now = get_current_time()
            await self._disconnect(item for item in self._connections if item.expires_at <= now)

    async def _disconnect(self, connections: Iterable[Connection]) -> None:
        for connection in connections:
            self._connections.remove(connection.socket_id)
            await self._server.disconnect(connection.socket_id)
