from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Numeric
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import (
    Base,
    EnumText,
    WorkspaceRecord,
    WorkspaceRow,
    build_enum_check,
    build_foreign_key,
)
from tranche.core.permissions import Role


class Workspace(Base):
    __tablename__ = "workspaces"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    funding_enabled: Mapped[bool]
    time_zone: Mapped[str] = mapped_column(default="America/New_York")
    google_domain: Mapped[str | None]
    max_payment_load_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2), default=Decimal("30.00"))
    max_nsf_count: Mapped[int] = mapped_column(default=5)
    max_negative_days: Mapped[int] = mapped_column(default=10)
    max_position_count: Mapped[int] = mapped_column(default=1)


class User(WorkspaceRecord):
    __tablename__ = "users"
    __table_args__ = (build_enum_check("role", Role),)

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    search_text: Mapped[str]
    role: Mapped[Role] = mapped_column(EnumText(Role))
    active: Mapped[bool] = mapped_column(default=True)


class Password(WorkspaceRow):
    """Requests can write `password_hash`, but not read it."""

    __tablename__ = "passwords"
    __table_args__ = (build_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    password_hash: Mapped[str]
