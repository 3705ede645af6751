"""Create funded deals, payments and syndications."""

import sqlalchemy as sa
from alembic import op

from tranche.migrations.policies import (
    CAN_ACCESS_FUNDING,
    CURRENT_USER_ID,
    allow_workspace_access,
    restrict_access,
)

revision = "0007"
down_revision = "0006"

FUNDED_DEAL_TOTALS = (
    "collected_amount, balance, paid_off_on, unrecovered_amount, consecutive_returns,"
    " do_not_debit, return_code, last_returned_on, in_returns_from, renewal_ready_from,"
    " activity_month, month_collected_amount, month_returned_amount, month_returned_count"
)
PRIVILEGES_BY_TABLE = {
    "funded_deals": f"SELECT, INSERT, UPDATE ({FUNDED_DEAL_TOTALS})",
    "payments": "SELECT, INSERT, UPDATE (status, return_code, cleared_at, returned_at)",
    "payment_changes": "SELECT, INSERT",
    "syndications": "SELECT, INSERT, DELETE, UPDATE (collected_amount, outstanding_amount)",
}


def upgrade() -> None:
    create_funded_deals()
    create_payments()
    create_payment_changes()
    create_syndications()
    create_policies()


def create_funded_deals() -> None:
    op.create_table(
        "funded_deals",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("offer_status", sa.Text(), nullable=False),
        sa.Column("funded_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("factor_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("term_days", sa.Integer(), nullable=False),
        sa.Column("frequency", sa.Text(), nullable=False),
        sa.Column("payback_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("payment_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("payment_count", sa.Integer(), nullable=False),
        sa.Column("funded_at", sa.Date(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("collected_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("balance", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("paid_off_on", sa.Date(), nullable=True),
        sa.Column("unrecovered_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("consecutive_returns", sa.Integer(), nullable=False),
        sa.Column("do_not_debit", sa.Boolean(), nullable=False),
        sa.Column("return_code", sa.Text(), nullable=True),
        sa.Column("last_returned_on", sa.Date(), nullable=True),
        sa.Column("in_returns_from", sa.Date(), nullable=True),
        sa.Column("renewal_ready_from", sa.Date(), nullable=True),
        sa.Column("activity_month", sa.Date(), nullable=True),
        sa.Column("month_collected_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("month_returned_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("month_returned_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("offer_status = 'accepted'", name=op.f("ck_funded_deals_offer_status")),
        sa.CheckConstraint(
            "balance = payback_amount - collected_amount", name=op.f("ck_funded_deals_balance")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "actor_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_funded_deals_workspace_id_actor_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_funded_deals_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            [
                "workspace_id",
                "offer_id",
                "deal_id",
                "funded_amount",
                "factor_rate",
                "term_days",
                "frequency",
                "offer_status",
            ],
            [
                "offers.workspace_id",
                "offers.id",
                "offers.deal_id",
                "offers.amount",
                "offers.factor_rate",
                "offers.term_days",
                "offers.frequency",
                "offers.status",
            ],
            name="fk_funded_deals_offer",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_funded_deals_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "deal_id", name=op.f("pk_funded_deals")),
    )
    op.create_index(
        "ix_funded_deals_active",
        "funded_deals",
        ["workspace_id", "funded_at", "deal_id"],
        unique=False,
        postgresql_where=sa.text("paid_off_on IS NULL"),
    )
    op.create_index(
        "ix_funded_deals_paid_off",
        "funded_deals",
        ["workspace_id", "paid_off_on", "deal_id"],
        unique=False,
        postgresql_where=sa.text("paid_off_on IS NOT NULL"),
    )
    op.create_index(
        "ix_funded_deals_renewal_ready",
        "funded_deals",
        ["workspace_id", "funded_at", "deal_id", "renewal_ready_from"],
        unique=False,
        postgresql_where=sa.text("renewal_ready_from IS NOT NULL"),
    )
    op.create_index(
        "ix_funded_deals_returns",
        "funded_deals",
        ["workspace_id", "do_not_debit", "consecutive_returns", "deal_id", "in_returns_from"],
        unique=False,
        postgresql_where=sa.text("in_returns_from IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_funded_deals_workspace_id_funded_at_deal_id"),
        "funded_deals",
        ["workspace_id", "funded_at", "deal_id"],
        unique=False,
    )


def create_payments() -> None:
    op.create_table(
        "payments",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("is_extra", sa.Boolean(), nullable=False),
        sa.Column("original_payment_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("return_code", sa.Text(), nullable=True),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'returned') = (return_code IS NOT NULL)",
            name=op.f("ck_payments_return_code"),
        ),
        sa.CheckConstraint(
            "(status = 'returned') = (returned_at IS NOT NULL)",
            name=op.f("ck_payments_returned_at"),
        ),
        sa.CheckConstraint(
            "status <> 'cleared' OR cleared_at IS NOT NULL", name=op.f("ck_payments_cleared_at")
        ),
        sa.CheckConstraint(
            "status IN ('scheduled', 'pending', 'cleared', 'returned')",
            name=op.f("ck_payments_status"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.CheckConstraint(
            "is_extra OR original_payment_id IS NULL", name=op.f("ck_payments_original_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["funded_deals.workspace_id", "funded_deals.deal_id"],
            name=op.f("fk_payments_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "original_payment_id"],
            ["payments.workspace_id", "payments.id"],
            name=op.f("fk_payments_workspace_id_original_payment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_payments_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "workspace_id",
            "deal_id",
            "due_date",
            "number",
            name=op.f("uq_payments_workspace_id_deal_id_due_date_number"),
        ),
    )
    op.create_index(
        "ix_payments_cleared",
        "payments",
        ["workspace_id", "cleared_at"],
        unique=False,
        postgresql_include=["status", "amount", "deal_id"],
        postgresql_where=sa.text("cleared_at IS NOT NULL"),
    )
    op.create_index(
        "ix_payments_returned",
        "payments",
        ["workspace_id", "returned_at"],
        unique=False,
        postgresql_where=sa.text("returned_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payments_workspace_id_deal_id_status_due_date"),
        "payments",
        ["workspace_id", "deal_id", "status", "due_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_workspace_id_status_due_date"),
        "payments",
        ["workspace_id", "status", "due_date"],
        unique=False,
    )


def create_payment_changes() -> None:
    op.create_table(
        "payment_changes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("previous_status", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "previous_status IN ('scheduled', 'pending', 'cleared', 'returned')",
            name=op.f("ck_payment_changes_previous_status"),
        ),
        sa.CheckConstraint(
            "status IN ('scheduled', 'pending', 'cleared', 'returned')",
            name=op.f("ck_payment_changes_status"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "actor_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_payment_changes_workspace_id_actor_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "payment_id"],
            ["payments.workspace_id", "payments.id"],
            name=op.f("fk_payment_changes_workspace_id_payment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_payment_changes_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_payment_changes")),
        sa.UniqueConstraint(
            "workspace_id",
            "payment_id",
            "status",
            name=op.f("uq_payment_changes_workspace_id_payment_id_status"),
        ),
    )


def create_syndications() -> None:
    op.create_table(
        "syndications",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("ordinal", sa.Integer(), nullable=False),
        sa.Column("participant_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("share_pct", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column("invested_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("collected_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("outstanding_amount", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.CheckConstraint(
            "share_pct > 0 AND share_pct <= 100", name=op.f("ck_syndications_share_pct")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["funded_deals.workspace_id", "funded_deals.deal_id"],
            name=op.f("fk_syndications_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_syndications_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_syndications")),
        sa.UniqueConstraint(
            "workspace_id",
            "deal_id",
            "ordinal",
            name=op.f("uq_syndications_workspace_id_deal_id_ordinal"),
        ),
    )


def create_policies() -> None:
    for table, privileges in PRIVILEGES_BY_TABLE.items():
        allow_workspace_access(table, privileges)
        restrict_access(table, CAN_ACCESS_FUNDING)
    restrict_access("payment_changes", f"actor_id = {CURRENT_USER_ID}", "INSERT")
