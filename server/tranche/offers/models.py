from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import EnumText, WorkspaceRecord, build_enum_check, build_foreign_key
from tranche.underwriting.models import PaymentFrequency

MIN_FACTOR_RATE = Decimal("1.00")
MAX_FACTOR_RATE = Decimal("2.00")
MIN_TERM_DAYS = 1
MAX_TERM_DAYS = 730


class OfferStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class Offer(WorkspaceRecord):
    """`payback_amount`, `payment_count` and `payment` are stored so that SQL can report on them."""

    __tablename__ = "offers"
    __table_args__ = (
        build_foreign_key("deal_id", "deals"),
        build_enum_check("frequency", PaymentFrequency),
        build_enum_check("status", OfferStatus),
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint(
            f"factor_rate BETWEEN {MIN_FACTOR_RATE} AND {MAX_FACTOR_RATE}", name="factor_rate"
        ),
        CheckConstraint(f"term_days BETWEEN {MIN_TERM_DAYS} AND {MAX_TERM_DAYS}", name="term_days"),
        CheckConstraint(
            "payment > 0 AND payment * (payment_count - 1) < payback_amount", name="payment"
        ),
        # A funding references these columns, which keeps its offer from changing.
        UniqueConstraint(
            "workspace_id",
            "id",
            "deal_id",
            "amount",
            "factor_rate",
            "term_days",
            "frequency",
            "status",
            name="uq_offers_terms",
        ),
        Index(
            "uq_offers_accepted",
            "workspace_id",
            "deal_id",
            unique=True,
            postgresql_where=text("status = 'accepted'"),
        ),
        Index(None, "workspace_id", "deal_id", "created_at", "id"),
        Index(None, "workspace_id", "created_at"),
    )

    deal_id: Mapped[UUID]
    amount: Mapped[Decimal]
    factor_rate: Mapped[Decimal] = mapped_column(Numeric(5, 4))
    term_days: Mapped[int]
    """Banking days."""
    frequency: Mapped[PaymentFrequency] = mapped_column(EnumText(PaymentFrequency))
    payback_amount: Mapped[Decimal]
    payment_count: Mapped[int]
    payment: Mapped[Decimal]
    status: Mapped[OfferStatus] = mapped_column(EnumText(OfferStatus))
    created_at: Mapped[datetime]
