from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import EnumText, WorkspaceRecord, build_enum_check, build_foreign_key


class NotificationType(StrEnum):
    STATUS_CHANGE = "status_change"
    MENTION = "mention"
    BROKER_REPLY = "broker_reply"
    ACH_RETURN = "ach_return"


class TargetType(StrEnum):
    DEAL = "deal"
    THREAD = "thread"
    PAYMENT = "payment"


class Notification(WorkspaceRecord):
    """Any transaction of the workspace can insert one. Only its user can read or update it."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_foreign_key("user_id", "users"),
        build_enum_check("type", NotificationType),
        build_enum_check("target_type", TargetType),
        CheckConstraint("target_type <> 'payment' OR deal_id IS NOT NULL", name="deal_id"),
        Index(
            "ix_notifications_list",
            "workspace_id",
            "user_id",
            "created_at",
            "id",
            postgresql_where=text("NOT cleared"),
        ),
        Index(
            "ix_notifications_unread",
            "workspace_id",
            "user_id",
            postgresql_where=text("NOT cleared AND NOT read"),
        ),
    )

    user_id: Mapped[UUID]
    type: Mapped[NotificationType] = mapped_column(EnumText(NotificationType))
    title: Mapped[str]
    target_type: Mapped[TargetType] = mapped_column(EnumText(TargetType))
    target_id: Mapped[UUID]
    deal_id: Mapped[UUID | None]
    """The funded deal whose ledger holds a payment target."""
    read: Mapped[bool] = mapped_column(default=False)
    cleared: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
