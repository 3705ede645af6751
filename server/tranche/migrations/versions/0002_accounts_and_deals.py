"""Create workspaces, sign-in, brokers and deals."""

import sqlalchemy as sa
from alembic import op

from tranche.migrations.policies import (
    IS_ADMIN,
    allow_workspace_access,
    deny_request_access,
    restrict_access,
)

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_tables()
    create_policies()
    create_functions()


def create_tables() -> None:
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_expires_at"), "rate_limit_events", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_rate_limit_events_key"), "rate_limit_events", ["key"], unique=False)
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("funding_enabled", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("google_domain", sa.Text(), nullable=True),
        sa.Column("max_payment_load_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("max_nsf_count", sa.Integer(), nullable=False),
        sa.Column("max_negative_days", sa.Integer(), nullable=False),
        sa.Column("max_position_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
    )
    op.create_table(
        "brokers",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_brokers_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_brokers")),
    )
    op.create_index(
        op.f("ix_brokers_workspace_id_email"), "brokers", ["workspace_id", "email"], unique=False
    )
    op.create_index(
        op.f("ix_brokers_workspace_id_name_id"),
        "brokers",
        ["workspace_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "create_requests",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_create_requests_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_create_requests")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipients", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_outbox_messages_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "role IN ('admin', 'underwriter', 'sales', 'funding', 'viewer')",
            name=op.f("ck_users_role"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_users_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "deals",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_name", sa.Text(), nullable=False),
        sa.Column("merchant_phone", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("broker_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("amount_requested", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_funding", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('new', 'in_review', 'approved', 'declined', 'offered',"
            " 'contracts_out', 'funded', 'closed')",
            name=op.f("ck_deals_status"),
        ),
        sa.CheckConstraint("amount_requested > 0", name=op.f("ck_deals_amount_requested")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "assignee_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_deals_workspace_id_assignee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "broker_id"],
            ["brokers.workspace_id", "brokers.id"],
            name=op.f("fk_deals_workspace_id_broker_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_deals_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_deals")),
    )
    op.create_index(
        op.f("ix_deals_workspace_id_assignee_id_updated_at_id"),
        "deals",
        ["workspace_id", "assignee_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_workspace_id_broker_id_updated_at_id"),
        "deals",
        ["workspace_id", "broker_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_workspace_id_created_at"),
        "deals",
        ["workspace_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_workspace_id_status_updated_at_id"),
        "deals",
        ["workspace_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_workspace_id_updated_at_id"),
        "deals",
        ["workspace_id", "updated_at", "id"],
        unique=False,
    )
    op.create_table(
        "passwords",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_passwords_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_passwords_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "user_id", name=op.f("pk_passwords")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_sign_in_codes_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_sign_in_codes_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "user_id", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sign_ins",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_sign_ins_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_sign_ins_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_sign_ins")),
        sa.UniqueConstraint("id", name=op.f("uq_sign_ins_id")),
    )
    op.create_index(
        op.f("ix_sign_ins_workspace_id_user_id"),
        "sign_ins",
        ["workspace_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "deal_participants",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_deal_participants_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_deal_participants_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_deal_participants_workspace_id")
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "deal_id", "user_id", name=op.f("pk_deal_participants")
        ),
    )
    op.create_table(
        "status_changes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("previous_status", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "previous_status IN ('new', 'in_review', 'approved', 'declined', 'offered',"
            " 'contracts_out', 'funded', 'closed')",
            name=op.f("ck_status_changes_previous_status"),
        ),
        sa.CheckConstraint(
            "status IN ('new', 'in_review', 'approved', 'declined', 'offered',"
            " 'contracts_out', 'funded', 'closed')",
            name=op.f("ck_status_changes_status"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "actor_id"],
            ["users.workspace_id", "users.id"],
            name=op.f("fk_status_changes_workspace_id_actor_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_status_changes_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspaces.id"], name=op.f("fk_status_changes_workspace_id")
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_status_changes")),
    )
    op.create_index(
        op.f("ix_status_changes_workspace_id_changed_at"),
        "status_changes",
        ["workspace_id", "changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_status_changes_workspace_id_deal_id_changed_at"),
        "status_changes",
        ["workspace_id", "deal_id", "changed_at"],
        unique=False,
    )


def create_policies() -> None:
    allow_workspace_access("workspaces", "SELECT, UPDATE", workspace_column="id")
    restrict_access("workspaces", IS_ADMIN, "UPDATE")
    allow_workspace_access("users", "SELECT, INSERT, UPDATE")
    restrict_access("users", IS_ADMIN, "INSERT")
    restrict_access("users", IS_ADMIN, "UPDATE")
    allow_workspace_access("passwords", "SELECT (workspace_id, user_id), INSERT, UPDATE")
    restrict_access("passwords", IS_ADMIN)
    allow_workspace_access("outbox_messages", "INSERT")
    for table in ("brokers", "deals"):
        allow_workspace_access(table, "SELECT, INSERT, UPDATE")
    for table in ("create_requests", "deal_participants", "status_changes"):
        allow_workspace_access(table, "SELECT, INSERT")
    for table in ("rate_limit_events", "sign_in_codes", "sign_ins"):
        deny_request_access(table)


def create_functions() -> None:
    op.execute("""
        CREATE FUNCTION authenticate_request(sign_in_id uuid)
        RETURNS TABLE (
            user_id uuid, workspace_id uuid, name text, role text, active boolean,
            revoked boolean, funding_enabled boolean, time_zone text
        )
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
        BEGIN
            SELECT u.id, u.workspace_id, u.name, u.role, u.active,
                   s.revoked_at IS NOT NULL, w.funding_enabled, w.time_zone
            INTO user_id, workspace_id, name, role, active, revoked, funding_enabled, time_zone
            FROM sign_ins s
            JOIN users u ON u.workspace_id = s.workspace_id AND u.id = s.user_id
            JOIN workspaces w ON w.id = s.workspace_id
            WHERE s.id = sign_in_id;
            IF NOT FOUND THEN
                RETURN;
            END IF;
            IF active AND NOT revoked THEN
                PERFORM set_config('app.workspace_id', workspace_id::text, true),
                        set_config('app.user_id', user_id::text, true),
                        set_config('app.role', role, true),
                        set_config('app.funding_enabled', funding_enabled::text, true);
            END IF;
            RETURN NEXT;
        END $$
    """)
    op.execute("""
        CREATE FUNCTION revoke_other_sign_ins(target_user_id uuid, current_sign_in_id uuid)
        RETURNS void
        LANGUAGE sql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
            UPDATE sign_ins SET revoked_at = now()
            WHERE workspace_id = nullif(current_setting('app.workspace_id', true), '')::uuid
              AND current_setting('app.role', true) = 'admin'
              AND user_id = target_user_id AND id <> current_sign_in_id AND revoked_at IS NULL
        $$
    """)
    for function in ("authenticate_request", "revoke_other_sign_ins"):
        op.execute(f"REVOKE ALL ON FUNCTION {function} FROM PUBLIC")
        op.execute(f"GRANT EXECUTE ON FUNCTION {function} TO tranche_request")
