"""Sign-in state. Only the owner's connection can use these tables."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.clock import get_current_time
from tranche.core.models import Base, WorkspaceRecord, WorkspaceRow, build_foreign_key


class SignIn(WorkspaceRecord):
    """One device's session. Its refresh token carries `id` and `generation`."""

    __tablename__ = "sign_ins"
    __table_args__ = (
        build_foreign_key("user_id", "users"),
        UniqueConstraint("id"),
        Index(None, "workspace_id", "user_id"),
    )

    user_id: Mapped[UUID]
    generation: Mapped[int] = mapped_column(default=0)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]


class SignInCode(WorkspaceRow):
    """A user's unused email code."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (build_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    key: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
