from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, FetchedValue, Index
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import (
    EnumText,
    WorkspaceRecord,
    WorkspaceRow,
    build_enum_check,
    build_foreign_key,
)
from tranche.core.search_index import SearchEntry, build_entry_key


class DealStatus(StrEnum):
    NEW = "new"
    IN_REVIEW = "in_review"
    APPROVED = "approved"
    DECLINED = "declined"
    OFFERED = "offered"
    CONTRACTS_OUT = "contracts_out"
    FUNDED = "funded"
    CLOSED = "closed"


APPROVED_STATUSES = frozenset(
    {DealStatus.APPROVED, DealStatus.OFFERED, DealStatus.CONTRACTS_OUT, DealStatus.FUNDED}
)
FILTER_COLUMN_NAMES = ("status", "broker_id", "assignee_id", "created_at")


def build_filter_index(column_name: str) -> Index:
    """Index one filter in the order of Cases. The last columns let it test the other filters."""
    other_names = (name for name in FILTER_COLUMN_NAMES if name != column_name)
    return Index(
        f"ix_deals_by_{column_name}", "workspace_id", column_name, "updated_at", "id", *other_names
    )


class Deal(WorkspaceRecord):
    __tablename__ = "deals"
    __table_args__ = (
        build_foreign_key("broker_id", "brokers"),
        build_foreign_key("assignee_id", "users"),
        build_enum_check("status", DealStatus),
        CheckConstraint("amount_requested > 0", name="amount_requested"),
        CheckConstraint("updated_at >= created_at", name="updated_at"),
        Index(None, "workspace_id", "updated_at", "id"),
        build_filter_index("status"),
        build_filter_index("broker_id"),
        build_filter_index("assignee_id"),
        Index(
            "ix_deals_by_month",
            "workspace_id",
            "created_month",
            "status",
            "updated_at",
            "id",
            "created_at",
        ),
        Index(None, "workspace_id", "created_at"),
        Index(None, "workspace_id", "approved_at"),
        Index(None, "workspace_id", "declined_at"),
        # A hash index has no limit on the length of a value.
        Index(None, "search_text", postgresql_using="hash"),
    )

    merchant_name: Mapped[str]
    merchant_phone: Mapped[str | None]
    search_text: Mapped[str]
    full_search_text: Mapped[str] = mapped_column(server_default=FetchedValue(), deferred=True)
    """`search_text` followed by the broker's. Triggers keep it current."""
    broker_id: Mapped[UUID]
    assignee_id: Mapped[UUID | None]
    amount_requested: Mapped[Decimal]
    status: Mapped[DealStatus] = mapped_column(EnumText(DealStatus))
    status_changed_at: Mapped[datetime]
    """When the deal entered its current status."""
    approved_at: Mapped[datetime | None]
    """When the deal first entered one of APPROVED_STATUSES."""
    declined_at: Mapped[datetime | None]
    """When the deal was first declined."""
    has_funding: Mapped[bool] = mapped_column(default=False)
    """Lets a role that cannot read funding rows apply the status rules of a funded deal."""
    created_at: Mapped[datetime]
    created_month: Mapped[date] = mapped_column(
        Computed("date_trunc('month', created_at AT TIME ZONE 'UTC')::date", persisted=True)
    )
    """The first day of the month in UTC. For the date filter's index, not for reports."""
    updated_at: Mapped[datetime]


class DealSearchEntry(SearchEntry):
    __tablename__ = "deal_search_entries"
    __table_args__ = (build_entry_key(("updated_at", "id"), FILTER_COLUMN_NAMES),)

    updated_at: Mapped[datetime]
    id: Mapped[UUID]
    status: Mapped[DealStatus] = mapped_column(EnumText(DealStatus))
    broker_id: Mapped[UUID]
    assignee_id: Mapped[UUID | None]
    created_at: Mapped[datetime]


class StatusChange(WorkspaceRecord):
    __tablename__ = "status_changes"
    __table_args__ = (
        build_foreign_key("deal_id", "deals"),
        build_foreign_key("actor_id", "users"),
        build_enum_check("previous_status", DealStatus),
        build_enum_check("status", DealStatus),
        Index(None, "workspace_id", "deal_id", "changed_at"),
        Index(None, "workspace_id", "changed_at"),
    )

    deal_id: Mapped[UUID]
    actor_id: Mapped[UUID]
    previous_status: Mapped[DealStatus] = mapped_column(EnumText(DealStatus))
    status: Mapped[DealStatus] = mapped_column(EnumText(DealStatus))
    reason: Mapped[str | None]
    changed_at: Mapped[datetime]


class DealParticipant(WorkspaceRow):
    """A user who took part in a deal. The current assignee takes part without a row."""

    __tablename__ = "deal_participants"
    __table_args__ = (build_foreign_key("deal_id", "deals"), build_foreign_key("user_id", "users"))

    deal_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
