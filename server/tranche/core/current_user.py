from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row

from tranche.core.clock import get_current_date
from tranche.core.errors import ForbiddenError, UnauthorizedError
from tranche.core.permissions import Permission, Role, get_permissions


@dataclass(frozen=True, slots=True)
class CurrentUser:
    """The signed-in user, as the database saw it at the start of the transaction."""

    id: UUID
    workspace_id: UUID
    sign_in_id: UUID
    name: str
    role: Role
    funding_enabled: bool
    time_zone: ZoneInfo

    @property
    def permissions(self) -> frozenset[Permission]:
        return get_permissions(self.role, self.funding_enabled)

    def require_permission(self, permission: Permission) -> None:
        if permission not in self.permissions:
            raise ForbiddenError(
                "forbidden", f"The role {self.role} lacks the permission {permission}."
            )

    def get_current_date(self) -> date:
        return get_current_date(self.time_zone)


def build_account_deactivated_error() -> UnauthorizedError:
    return UnauthorizedError("account_deactivated", "The user is deactivated.")


def build_session_expired_error() -> UnauthorizedError:
    return UnauthorizedError("session_expired", "The sign-in expired or was revoked.")


def build_current_user(sign_in_id: UUID, row: Row[Any] | None) -> CurrentUser:
    """Convert the result of the `authenticate_request` SQL function."""
    if row is not None and not row.active:
        raise build_account_deactivated_error()
    if row is None or row.revoked:
        raise build_session_expired_error()
    return CurrentUser(
        id=row.user_id,
        workspace_id=row.workspace_id,
        sign_in_id=sign_in_id,
        name=row.name,
        role=Role(row.role),
        funding_enabled=row.funding_enabled,
        time_zone=ZoneInfo(row.time_zone),
    )
