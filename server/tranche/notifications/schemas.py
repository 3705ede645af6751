from datetime import datetime
from uuid import UUID

from tranche.core.schemas import RequestModel, ResponseModel, Timestamp
from tranche.notifications.models import NotificationType, TargetType


class NotificationRead(ResponseModel):
    id: UUID
    user_id: UUID
    type: NotificationType
    title: str
    target_type: TargetType
    target_id: UUID
    deal_id: UUID | None
    """The funded deal of a payment target."""
    read: bool
    cleared: bool
    created_at: datetime


class NotificationSummary(ResponseModel):
    unread_count: int
    """Counting stops at 100."""


class NotificationRange(RequestModel):
    created_to: Timestamp | None = None
    """Spares notifications that were created later, which the user has not seen."""
