"""Roles, and the permissions that each role grants."""

from enum import StrEnum
from functools import cache


class Role(StrEnum):
    ADMIN = "admin"
    UNDERWRITER = "underwriter"
    SALES = "sales"
    FUNDING = "funding"
    VIEWER = "viewer"


class Permission(StrEnum):
    COLLABORATE = "collaborate"
    """Comment, reply, link a thread and mark a thread read."""
    CHANGE_STATUS = "change_status"
    MANAGE_DEALS = "manage_deals"
    """Create and edit deals and brokers, assign deals and upload documents."""
    UNDERWRITE = "underwrite"
    """Read draft offers; write offers, analysis and positions."""
    ACCESS_FUNDING = "access_funding"
    MANAGE_WORKSPACE = "manage_workspace"


ROLES_BY_PERMISSION = {
    Permission.COLLABORATE: {Role.ADMIN, Role.UNDERWRITER, Role.SALES, Role.FUNDING},
    Permission.CHANGE_STATUS: {Role.ADMIN, Role.UNDERWRITER, Role.FUNDING},
    Permission.MANAGE_DEALS: {Role.ADMIN, Role.UNDERWRITER, Role.SALES},
    Permission.UNDERWRITE: {Role.ADMIN, Role.UNDERWRITER},
    Permission.ACCESS_FUNDING: {Role.ADMIN, Role.FUNDING},
    Permission.MANAGE_WORKSPACE: {Role.ADMIN},
}


@cache
def get_permissions(role: Role, funding_enabled: bool) -> frozenset[Permission]:
    granted = frozenset(name for name, roles in ROLES_BY_PERMISSION.items() if role in roles)
    return granted if funding_enabled else granted - {Permission.ACCESS_FUNDING}
