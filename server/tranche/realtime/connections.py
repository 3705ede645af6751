"""The authenticated sockets of one process, and which of them may receive an event."""

from collections.abc import Collection, Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from tranche.core.current_user import CurrentUser, build_current_user
from tranche.core.database import Database
from tranche.core.errors import UnauthorizedError
from tranche.core.events import Event

AUTHENTICATE_SIGN_INS = text(
    "SELECT * FROM unnest(CAST(:sign_in_ids AS uuid[])) AS sign_in_id,"
    " authenticate_request(sign_in_id)"
)


@dataclass(slots=True)
class Connection:
    socket_id: str
    user: CurrentUser
    expires_at: datetime


class ConnectionRegistry:
    """Indexed by workspace, because a user id is unique only within one."""

    def __init__(self) -> None:
        self._by_socket_id: dict[str, Connection] = {}
        self._by_workspace_id: dict[UUID, dict[str, Connection]] = {}

    def __iter__(self) -> Iterator[Connection]:
        return iter(list(self._by_socket_id.values()))

    def add(self, connection: Connection) -> None:
        self._by_socket_id[connection.socket_id] = connection
        siblings = self._by_workspace_id.setdefault(connection.user.workspace_id, {})
        siblings[connection.socket_id] = connection

    def remove(self, socket_id: str) -> None:
        if connection := self._by_socket_id.pop(socket_id, None):
            del self._by_workspace_id[connection.user.workspace_id][socket_id]

    def find(self, workspace_id: UUID, user_id: UUID | None) -> list[Connection]:
        """Return the connections of `user_id`, or of the whole workspace when it is None."""
        connections = self._by_workspace_id.get(workspace_id, {}).values()
        return [item for item in connections if user_id is None or item.user.id == user_id]

    def find_recipients(self, event: Event) -> list[Connection]:
        return [
            connection
            for connection in self.find(event.workspace_id, event.user_id)
            if event.permission is None or event.permission in connection.user.permissions
        ]


async def load_signed_in_users(
    database: Database, sign_in_ids: Collection[UUID]
) -> dict[UUID, CurrentUser]:
    """Check many sign-ins with one statement. Revoked and deactivated ones are left out."""
    async with database.request_engine.connect() as connection:
        rows = await connection.execute(AUTHENTICATE_SIGN_INS, {"sign_in_ids": list(sign_in_ids)})
    users = {}
    for row in rows:
        with suppress(UnauthorizedError):
            users[row.sign_in_id] = build_current_user(row.sign_in_id, row)
    return users
