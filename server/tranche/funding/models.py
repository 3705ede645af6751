from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    FetchedValue,
    ForeignKeyConstraint,
    Index,
    Numeric,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import (
    EnumText,
    WorkspaceRecord,
    WorkspaceRow,
    build_enum_check,
    build_foreign_key,
)
from tranche.core.search_index import SearchEntry, build_entry_key
from tranche.offers.models import OfferStatus
from tranche.underwriting.models import PaymentFrequency

# Extra payments are unbounded in number, so their sum can exceed the limit of one amount.
Total = Annotated[Decimal, mapped_column(Numeric(16, 2))]

OFFER_COLUMNS = {
    "workspace_id": "workspace_id",
    "offer_id": "id",
    "deal_id": "deal_id",
    "funded_amount": "amount",
    "factor_rate": "factor_rate",
    "term_days": "term_days",
    "frequency": "frequency",
    "offer_status": "status",
}


class PaymentStatus(StrEnum):
    """In the order in which a payment can enter them."""

    SCHEDULED = "scheduled"
    PENDING = "pending"
    CLEARED = "cleared"
    RETURNED = "returned"


def build_funded_deal_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["workspace_id", "deal_id"], ["funded_deals.workspace_id", "funded_deals.deal_id"]
    )


class FundedDeal(WorkspaceRow):
    """The terms of a funding, and the totals that `ledger.update_totals` derives from its payments.

    No stored total depends on the current date. `expressions` has the figures that do.
    """

    __tablename__ = "funded_deals"
    __table_args__ = (
        build_foreign_key("deal_id", "deals"),
        build_foreign_key("actor_id", "users"),
        # The key includes the terms and the status, so PostgreSQL refuses a change to the offer.
        ForeignKeyConstraint(
            list(OFFER_COLUMNS),
            [f"offers.{name}" for name in OFFER_COLUMNS.values()],
            name="fk_funded_deals_offer",
        ),
        CheckConstraint("offer_status = 'accepted'", name="offer_status"),
        CheckConstraint("balance = payback_amount - collected_amount", name="balance"),
        Index(None, "workspace_id", "funded_at", "deal_id"),
        Index(
            "ix_funded_deals_active",
            "workspace_id",
            "funded_at",
            "deal_id",
            postgresql_where=text("paid_off_on IS NULL"),
        ),
        Index(
            "ix_funded_deals_paid_off",
            "workspace_id",
            "paid_off_on",
            "deal_id",
            postgresql_where=text("paid_off_on IS NOT NULL"),
        ),
        Index(
            "ix_funded_deals_returns",
            "workspace_id",
            "do_not_debit",
            "consecutive_returns",
            "deal_id",
            "in_returns_from",
            postgresql_where=text("in_returns_from IS NOT NULL"),
        ),
        Index(
            "ix_funded_deals_renewal_ready",
            "workspace_id",
            "funded_at",
            "deal_id",
            "renewal_ready_from",
            postgresql_where=text("renewal_ready_from IS NOT NULL"),
        ),
    )

    deal_id: Mapped[UUID] = mapped_column(primary_key=True)
    offer_id: Mapped[UUID]
    offer_status: Mapped[OfferStatus] = mapped_column(
        EnumText(OfferStatus), default=OfferStatus.ACCEPTED
    )
    funded_amount: Mapped[Decimal]
    factor_rate: Mapped[Decimal] = mapped_column(Numeric(5, 4))
    term_days: Mapped[int]
    frequency: Mapped[PaymentFrequency] = mapped_column(EnumText(PaymentFrequency))
    payback_amount: Mapped[Decimal]
    payment_amount: Mapped[Decimal]
    """The regular payment."""
    payment_count: Mapped[int]
    """The length of the original schedule."""
    funded_at: Mapped[date]
    actor_id: Mapped[UUID]
    created_at: Mapped[datetime]
    search_text: Mapped[str] = mapped_column(server_default=FetchedValue(), deferred=True)
    """The deal's `full_search_text`. Triggers keep it current."""

    collected_amount: Mapped[Total]
    balance: Mapped[Total]
    """Negative when overpaid."""
    paid_off_on: Mapped[date | None]
    """Null while a balance is left."""
    unrecovered_amount: Mapped[Total]
    """Returned original payments, less extra payments that are pending or cleared."""
    consecutive_returns: Mapped[int]
    do_not_debit: Mapped[bool]
    return_code: Mapped[str | None]
    """The code that set `do_not_debit`, or else that of the latest returned payment."""
    last_returned_on: Mapped[date | None]
    in_returns_from: Mapped[date | None]
    """The first day on which the deal is in Returns, unless a payment changes before then."""
    renewal_ready_from: Mapped[date | None]
    """The first day on which the deal is renewal ready, unless a payment changes before then."""
    activity_month: Mapped[date | None]
    """The first day of the latest month with a clear or a return, which `month_*` describe."""
    month_collected_amount: Mapped[Total]
    month_returned_amount: Mapped[Total]
    month_returned_count: Mapped[int]


class FundedDealSearchEntry(SearchEntry):
    __tablename__ = "funded_deal_search_entries"
    __table_args__ = (
        build_entry_key(
            ("funded_at", "deal_id"),
            (
                "paid_off_on",
                "in_returns_from",
                "renewal_ready_from",
                "do_not_debit",
                "consecutive_returns",
            ),
        ),
    )

    funded_at: Mapped[date]
    deal_id: Mapped[UUID]
    paid_off_on: Mapped[date | None]
    in_returns_from: Mapped[date | None]
    renewal_ready_from: Mapped[date | None]
    do_not_debit: Mapped[bool]
    consecutive_returns: Mapped[int]


class Payment(WorkspaceRecord):
    __tablename__ = "payments"
    __table_args__ = (
        build_funded_deal_key(),
        build_foreign_key("original_payment_id", "payments"),
        build_enum_check("status", PaymentStatus),
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint("status <> 'cleared' OR cleared_at IS NOT NULL", name="cleared_at"),
        CheckConstraint("(status = 'returned') = (returned_at IS NOT NULL)", name="returned_at"),
        CheckConstraint("(status = 'returned') = (return_code IS NOT NULL)", name="return_code"),
        CheckConstraint("is_extra OR original_payment_id IS NULL", name="original_payment_id"),
        UniqueConstraint("workspace_id", "deal_id", "due_date", "number"),
        Index(None, "workspace_id", "deal_id", "status", "due_date"),
        Index(None, "workspace_id", "status", "due_date"),
        Index(
            "ix_payments_cleared",
            "workspace_id",
            "cleared_at",
            postgresql_include=["status", "amount", "deal_id"],
            postgresql_where=text("cleared_at IS NOT NULL"),
        ),
        Index(
            "ix_payments_returned",
            "workspace_id",
            "returned_at",
            postgresql_where=text("returned_at IS NOT NULL"),
        ),
    )

    deal_id: Mapped[UUID]
    number: Mapped[int]
    """From 1 in the original schedule. Extra payments continue the count."""
    is_extra: Mapped[bool]
    """A retry or a wire, as opposed to a payment of the original schedule."""
    original_payment_id: Mapped[UUID | None]
    """The first returned payment that this one makes up for."""
    due_date: Mapped[date]
    amount: Mapped[Decimal]
    status: Mapped[PaymentStatus] = mapped_column(EnumText(PaymentStatus))
    return_code: Mapped[str | None]
    cleared_at: Mapped[datetime | None]
    """Kept after a later return, so a sum of collections must also check `status`."""
    returned_at: Mapped[datetime | None]


class PaymentChange(WorkspaceRecord):
    __tablename__ = "payment_changes"
    __table_args__ = (
        build_foreign_key("payment_id", "payments"),
        build_foreign_key("actor_id", "users"),
        build_enum_check("previous_status", PaymentStatus),
        build_enum_check("status", PaymentStatus),
        UniqueConstraint("workspace_id", "payment_id", "status"),
    )

    payment_id: Mapped[UUID]
    actor_id: Mapped[UUID]
    previous_status: Mapped[PaymentStatus | None] = mapped_column(EnumText(PaymentStatus))
    """Null when the change added an extra payment."""
    status: Mapped[PaymentStatus] = mapped_column(EnumText(PaymentStatus))
    effective_date: Mapped[date]
    changed_at: Mapped[datetime]


class Syndication(WorkspaceRecord):
    """The amounts are kept current by `shares.update_amounts`. The company holds the rest."""

    __tablename__ = "syndications"
    __table_args__ = (
        build_funded_deal_key(),
        CheckConstraint("share_pct > 0 AND share_pct <= 100", name="share_pct"),
        UniqueConstraint("workspace_id", "deal_id", "ordinal"),
    )

    deal_id: Mapped[UUID]
    ordinal: Mapped[int]
    participant_name: Mapped[str]
    search_text: Mapped[str]
    share_pct: Mapped[Decimal] = mapped_column(Numeric(7, 4))
    invested_amount: Mapped[Decimal]
    collected_amount: Mapped[Total]
    outstanding_amount: Mapped[Total]
