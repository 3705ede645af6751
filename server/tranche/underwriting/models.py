from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import (
    EnumText,
    WorkspaceRecord,
    WorkspaceRow,
    build_enum_check,
    build_foreign_key,
)


class PaymentFrequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"


class BankAnalysis(WorkspaceRow):
    """The figures of one month's bank statement."""

    __tablename__ = "bank_analyses"
    __table_args__ = (
        build_foreign_key("deal_id", "deals"),
        CheckConstraint("extract(day FROM month) = 1", name="month"),
        CheckConstraint("deposits >= 0", name="deposits"),
        CheckConstraint("nsf_count >= 0", name="nsf_count"),
        CheckConstraint("negative_days BETWEEN 0 AND 31", name="negative_days"),
    )

    deal_id: Mapped[UUID] = mapped_column(primary_key=True)
    month: Mapped[date] = mapped_column(primary_key=True)
    """The first day of the month."""
    deposits: Mapped[Decimal]
    avg_daily_balance: Mapped[Decimal]
    nsf_count: Mapped[int]
    negative_days: Mapped[int]
    is_partial: Mapped[bool]


class Position(WorkspaceRecord):
    """An advance that the merchant is already repaying to another funder."""

    __tablename__ = "positions"
    __table_args__ = (
        build_foreign_key("deal_id", "deals"),
        build_enum_check("frequency", PaymentFrequency),
        CheckConstraint("payment > 0", name="payment"),
        CheckConstraint("est_balance >= 0", name="est_balance"),
        UniqueConstraint("workspace_id", "deal_id", "ordinal"),
        Index(None, "workspace_id", "funder_name"),
    )

    deal_id: Mapped[UUID]
    ordinal: Mapped[int]
    """1 for the first position."""
    funder_name: Mapped[str]
    payment: Mapped[Decimal]
    frequency: Mapped[PaymentFrequency] = mapped_column(EnumText(PaymentFrequency))
    est_balance: Mapped[Decimal]


class UnderwritingSummary(WorkspaceRow):
    """Figures derived from a deal's months and positions, stored so that SQL can report on them.

    The statement figures are None while no month is complete.
    """

    __tablename__ = "underwriting_summaries"
    __table_args__ = (build_foreign_key("deal_id", "deals"),)

    deal_id: Mapped[UUID] = mapped_column(primary_key=True)
    avg_monthly_deposits: Mapped[Decimal | None]
    avg_daily_balance: Mapped[Decimal | None]
    recent_nsf_count: Mapped[int | None]
    """In the latest three complete months, as is `recent_negative_days`."""
    recent_negative_days: Mapped[int | None]
    falling_month_count: Mapped[int]
    position_count: Mapped[int]
    monthly_cost: Mapped[Decimal] = mapped_column(Numeric())
    payment_load_pct: Mapped[Decimal | None] = mapped_column(Numeric())
