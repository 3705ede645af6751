"""Create analysis, positions, documents, offers and comments."""

import sqlalchemy as sa
from alembic import op

from tranche.migrations.policies import (
    CAN_UNDERWRITE,
    CURRENT_USER_ID,
    allow_workspace_access,
    restrict_access,
)

revision = "0003"
down_revision = "0002"

CAN_MANAGE_DEALS = "(SELECT current_setting('app.role', true) IN ('admin', 'underwriter', 'sales'))"
CAN_COLLABORATE = "(SELECT current_setting('app.role', true) <> 'viewer')"


def upgrade() -> None:
    create_tables()
    create_policies()


def create_tables() -> None:
    op.create_table(
        "bank_analyses",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("deposits", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("avg_daily_balance", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("nsf_count", sa.Integer(), nullable=False),
        sa.Column("negative_days", sa.Integer(), nullable=False),
        sa.Column("is_partial", sa.Boolean(), nullable=False),
        sa.CheckConstraint("deposits >= 0", name=op.f("ck_bank_analyses_deposits")),
        sa.CheckConstraint("extract(day FROM month) = 1", name=op.f("ck_bank_analyses_month")),
        sa.CheckConstraint(
            "negative_days BETWEEN 0 AND 31", name=op.f("ck_bank_analyses_negative_days")
        ),
        sa.CheckConstraint("nsf_count >= 0", name=op.f("ck_bank_analyses_nsf_count")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_bank_analyses_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_bank_analyses_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "deal_id", "month", name=op.f("pk_bank_analyses")),
    )
    op.create_table(
        "comments",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("mentions", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "author_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_comments_workspace_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_comments_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_comments_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_workspace_id_deal_id_created_at_id"),
        "comments",
        ["workspace_id", "deal_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("storage_path", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind IN ('statement', 'application', 'contract', 'other')",
            name=op.f("ck_documents_kind"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_documents_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_documents_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_workspace_id_deal_id_uploaded_at_id"),
        "documents",
        ["workspace_id", "deal_id", "uploaded_at", "id"],
        unique=False,
    )
    op.create_table(
        "offers",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("factor_rate", sa.Numeric(precision=5, scale=4), nullable=False),
        sa.Column("term_days", sa.Integer(), nullable=False),
        sa.Column("frequency", sa.Text(), nullable=False),
        sa.Column("payback_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("payment_count", sa.Integer(), nullable=False),
        sa.Column("payment", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("frequency IN ('daily', 'weekly')", name=op.f("ck_offers_frequency")),
        sa.CheckConstraint(
            "status IN ('draft', 'sent', 'accepted', 'rejected')", name=op.f("ck_offers_status")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_offers_amount")),
        sa.CheckConstraint("factor_rate BETWEEN 1.00 AND 2.00", name=op.f("ck_offers_factor_rate")),
        sa.CheckConstraint(
            "payment > 0 AND payment * (payment_count - 1) < payback_amount",
            name=op.f("ck_offers_payment"),
        ),
        sa.CheckConstraint("term_days BETWEEN 1 AND 730", name=op.f("ck_offers_term_days")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_offers_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_offers_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_offers")),
        sa.UniqueConstraint(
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
    )
    op.create_index(
        op.f("ix_offers_workspace_id_created_at"),
        "offers",
        ["workspace_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_offers_workspace_id_deal_id_created_at_id"),
        "offers",
        ["workspace_id", "deal_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_offers_accepted",
        "offers",
        ["workspace_id", "deal_id"],
        unique=True,
        postgresql_where=sa.text("status = 'accepted'"),
    )
    op.create_table(
        "positions",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("ordinal", sa.Integer(), nullable=False),
        sa.Column("funder_name", sa.Text(), nullable=False),
        sa.Column("payment", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("frequency", sa.Text(), nullable=False),
        sa.Column("est_balance", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.CheckConstraint("frequency IN ('daily', 'weekly')", name=op.f("ck_positions_frequency")),
        sa.CheckConstraint("est_balance >= 0", name=op.f("ck_positions_est_balance")),
        sa.CheckConstraint("payment > 0", name=op.f("ck_positions_payment")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_positions_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_positions_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_positions")),
        sa.UniqueConstraint(
            "workspace_id",
            "deal_id",
            "ordinal",
            name=op.f("uq_positions_workspace_id_deal_id_ordinal"),
        ),
    )
    op.create_table(
        "underwriting_summaries",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("avg_monthly_deposits", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("avg_daily_balance", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("recent_nsf_count", sa.Integer(), nullable=True),
        sa.Column("recent_negative_days", sa.Integer(), nullable=True),
        sa.Column("falling_month_count", sa.Integer(), nullable=False),
        sa.Column("position_count", sa.Integer(), nullable=False),
        sa.Column("monthly_cost", sa.Numeric(), nullable=False),
        sa.Column("payment_load_pct", sa.Numeric(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_underwriting_summaries_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_underwriting_summaries_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "deal_id", name=op.f("pk_underwriting_summaries")),
    )


def create_policies() -> None:
    for table in ("bank_analyses", "positions", "underwriting_summaries"):
        allow_workspace_access(table, "SELECT, INSERT, DELETE")
        restrict_access(table, CAN_UNDERWRITE, "INSERT")
        restrict_access(table, CAN_UNDERWRITE, "DELETE")
    allow_workspace_access("offers", "SELECT, INSERT, UPDATE")
    restrict_access("offers", f"status <> 'draft' OR {CAN_UNDERWRITE}", "SELECT")
    restrict_access("offers", CAN_UNDERWRITE, "INSERT")
    restrict_access("offers", CAN_UNDERWRITE, "UPDATE")
    allow_workspace_access("documents", "SELECT, INSERT")
    restrict_access("documents", CAN_MANAGE_DEALS, "INSERT")
    allow_workspace_access("comments", "SELECT, INSERT")
    restrict_access("comments", f"author_id = {CURRENT_USER_ID} AND {CAN_COLLABORATE}", "INSERT")
