"""Receives the events that PostgreSQL delivers at commit."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg

from tranche.core.database import CONNECT_TIMEOUT_SECONDS, REQUEST_ROLE
from tranche.core.events import EVENT_CHANNEL, Event

APPLICATION_NAME = "tranche_listener"
HEARTBEAT_INTERVAL_SECONDS = 15


@asynccontextmanager
async def listen_for_events(database_url: str) -> AsyncIterator[AsyncIterator[Event]]:
    """Yield the events in commit order. The iterator raises when the connection is lost."""
    messages: asyncio.Queue[str | None] = asyncio.Queue()
    connection = await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME, "role": REQUEST_ROLE},
    )

    def enqueue_message(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        messages.put_nowait(str(payload))

    async def read_events() -> AsyncIterator[Event]:
        while True:
            try:
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    message = await messages.get()
            except TimeoutError:
                # A connection that the network dropped reports nothing until it is used.
                await connection.execute("SELECT 1")
                continue
            if message is None:
                raise ConnectionError("PostgreSQL closed the LISTEN connection.")
            yield Event.model_validate_json(message)

    try:
        connection.add_termination_listener(lambda _connection: messages.put_nowait(None))
        await connection.add_listener(EVENT_CHANNEL, enqueue_message)
        yield read_events()
    finally:
        connection.terminate()
