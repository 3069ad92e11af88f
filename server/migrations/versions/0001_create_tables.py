"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("receipt_footer", sa.Text(), nullable=False),
        sa.Column("points_per_amount", sa.BigInteger(), nullable=False),
        sa.Column("point_value", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_expires_at"), "rate_limit_events", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_hash"), "rate_limit_events", ["key_hash"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("recent_staff_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "branches",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("attendance_radius_m", sa.BigInteger(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_branches_coordinates_are_paired")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_branches_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_branches")),
        sa.UniqueConstraint("business_id", "code", name=op.f("uq_branches_business_id_code")),
    )
    op.create_table(
        "customers",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("points_balance", sa.BigInteger(), nullable=False),
        sa.Column("visit_count", sa.BigInteger(), nullable=False),
        sa.Column("last_visit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_sales", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_customers_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_business_id_normalized_name_id"),
        "customers",
        ["business_id", "normalized_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_customers_business_id_sync_version_id"),
        "customers",
        ["business_id", "sync_version", "id"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "services",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("service", "product", name="servicetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("duration_min", sa.BigInteger(), nullable=False),
        sa.Column("commission_pct", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("track_stock", sa.Boolean(), nullable=False),
        sa.Column("low_stock_threshold", sa.BigInteger(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("price >= 0", name=op.f("ck_services_price_is_not_negative")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_services_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_services")),
    )
    op.create_index(
        op.f("ix_services_business_id_normalized_name_id"),
        "services",
        ["business_id", "normalized_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_services_business_id_sync_version_id"),
        "services",
        ["business_id", "sync_version", "id"],
        unique=False,
    )
    op.create_table(
        "staff",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("admin", "cashier", "barber", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("branch_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("commission_pct", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("performs_services", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "invitation_status",
            sa.Enum(
                "none",
                "sending",
                "sent",
                "failed",
                "accepted",
                name="invitationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "role <> 'barber' OR performs_services", name=op.f("ck_staff_barber_performs_services")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_staff_business_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_staff_user_id")),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_staff")),
        sa.UniqueConstraint("business_id", "email", name=op.f("uq_staff_business_id_email")),
        sa.UniqueConstraint("user_id", "business_id", name=op.f("uq_staff_user_id_business_id")),
    )
    op.create_table(
        "sync_counters",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_sync_counters_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_sync_counters")),
    )
    op.create_table(
        "vouchers",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("amount", "percent", name="voucherkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("value", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("min_spend", sa.BigInteger(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=False),
        sa.Column("max_uses", sa.BigInteger(), nullable=True),
        sa.Column("used_count", sa.BigInteger(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("used_count >= 0", name=op.f("ck_vouchers_used_count_is_not_negative")),
        sa.CheckConstraint("valid_from <= valid_to", name=op.f("ck_vouchers_validity_is_ordered")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_vouchers_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_vouchers")),
    )
    op.create_index(
        op.f("ix_vouchers_business_id_code"),
        "vouchers",
        ["business_id", "code"],
        unique=True,
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_table(
        "attendance",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("missing_clock_out", sa.Boolean(), nullable=False),
        sa.Column("in_lat", sa.Double(), nullable=False),
        sa.Column("in_lng", sa.Double(), nullable=False),
        sa.Column("distance_m", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("clock_out >= clock_in", name=op.f("ck_attendance_times_are_ordered")),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_attendance_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_attendance_business_id_staff_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_attendance_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_attendance")),
    )
    op.create_index(
        op.f("ix_attendance_business_id_business_date_clock_in_id"),
        "attendance",
        ["business_id", "business_date", "clock_in", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_business_id_staff_id_business_date"),
        "attendance",
        ["business_id", "staff_id", "business_date"],
        unique=False,
    )
    op.create_index(
        "uq_attendance_one_open",
        "attendance",
        ["business_id", "staff_id"],
        unique=True,
        postgresql_where=sa.text("clock_out IS NULL AND NOT missing_clock_out"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_auth_sessions_business_id_staff_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_business_id_staff_id"),
        "auth_sessions",
        ["business_id", "staff_id"],
        unique=False,
    )
    op.create_table(
        "daily_barber_sales",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("barber_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("commission_total", sa.BigInteger(), nullable=False),
        sa.Column("tip_total", sa.BigInteger(), nullable=False),
        sa.Column("sales_total", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "barber_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_daily_barber_sales_business_id_barber_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_daily_barber_sales_business_id_branch_id"),
        ),
        sa.PrimaryKeyConstraint(
            "business_id",
            "business_date",
            "branch_id",
            "barber_id",
            name=op.f("pk_daily_barber_sales"),
        ),
    )
    op.create_table(
        "daily_service_sales",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("sales_total", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_daily_service_sales_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "service_id"],
            ["services.business_id", "services.id"],
            name=op.f("fk_daily_service_sales_business_id_service_id"),
        ),
        sa.PrimaryKeyConstraint(
            "business_id",
            "business_date",
            "branch_id",
            "service_id",
            name=op.f("pk_daily_service_sales"),
        ),
    )
    op.create_table(
        "hourly_sales",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_hour", sa.SmallInteger(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_count", sa.BigInteger(), nullable=False),
        sa.Column("cash_total", sa.BigInteger(), nullable=False),
        sa.Column("transfer_total", sa.BigInteger(), nullable=False),
        sa.Column("qris_total", sa.BigInteger(), nullable=False),
        sa.Column("discount_total", sa.BigInteger(), nullable=False),
        sa.Column("manual_discount_count", sa.BigInteger(), nullable=False),
        sa.Column("manual_discount_total", sa.BigInteger(), nullable=False),
        sa.Column("tip_total", sa.BigInteger(), nullable=False),
        sa.Column("void_count", sa.BigInteger(), nullable=False),
        sa.Column("void_total", sa.BigInteger(), nullable=False),
        sa.Column("sales_total", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_hourly_sales_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "cashier_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_hourly_sales_business_id_cashier_id"),
        ),
        sa.PrimaryKeyConstraint(
            "business_id",
            "business_date",
            "branch_id",
            "business_hour",
            "cashier_id",
            name=op.f("pk_hourly_sales"),
        ),
    )
    op.create_table(
        "invitations",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_invitations_business_id_staff_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_invitations_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_invitations")),
        sa.UniqueConstraint(
            "business_id", "staff_id", name=op.f("uq_invitations_business_id_staff_id")
        ),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_table(
        "pay_settings",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("monthly_base_pay", sa.BigInteger(), nullable=False),
        sa.Column("daily_allowance", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_pay_settings_business_id_staff_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "staff_id", name=op.f("pk_pay_settings")),
    )
    op.create_table(
        "payslips",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("staff_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "paid", name="payslipstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("period_from", sa.Date(), nullable=False),
        sa.Column("period_to", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_by_name", sa.Text(), nullable=True),
        sa.Column("net_pay", sa.BigInteger(), nullable=True),
        sa.Column("debt_delta", sa.BigInteger(), nullable=False),
        sa.Column(
            "breakdown", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.CheckConstraint(
            "(status = 'paid') = (net_pay IS NOT NULL)", name=op.f("ck_payslips_paid_has_net_pay")
        ),
        sa.CheckConstraint("net_pay >= 0", name=op.f("ck_payslips_net_pay_is_not_negative")),
        sa.CheckConstraint("period_to >= period_from", name=op.f("ck_payslips_dates_are_ordered")),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_payslips_business_id_staff_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_payslips_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_payslips")),
    )
    op.create_index(
        op.f("ix_payslips_business_id_period_to_created_at_id"),
        "payslips",
        ["business_id", "period_to", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payslips_business_id_staff_id_period_to_created_at_id"),
        "payslips",
        ["business_id", "staff_id", "period_to", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_payslips_one_draft",
        "payslips",
        ["business_id", "staff_id"],
        unique=True,
        postgresql_where=sa.text("status = 'draft'"),
    )
    op.create_table(
        "receipt_counters",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("last_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_receipt_counters_business_id_branch_id"),
        ),
        sa.PrimaryKeyConstraint("business_id", "branch_id", name=op.f("pk_receipt_counters")),
    )
    op.create_table(
        "service_prices",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_service_prices_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "service_id"],
            ["services.business_id", "services.id"],
            name=op.f("fk_service_prices_business_id_service_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_service_prices_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_service_prices")),
    )
    op.create_index(
        op.f("ix_service_prices_business_id_service_id"),
        "service_prices",
        ["business_id", "service_id"],
        unique=False,
    )
    op.create_table(
        "shifts",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="shiftstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opening_cash", sa.BigInteger(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("close_reason", sa.Text(), nullable=True),
        sa.Column("counted_cash", sa.BigInteger(), nullable=True),
        sa.Column(
            "closing_summary",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(status = 'closed') = (closing_summary IS NOT NULL)",
            name=op.f("ck_shifts_closed_has_summary"),
        ),
        sa.CheckConstraint(
            "opening_cash >= 0", name=op.f("ck_shifts_opening_cash_is_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_shifts_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "cashier_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_shifts_business_id_cashier_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "closed_by_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_shifts_business_id_closed_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_shifts_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_business_id_business_date_opened_at_id"),
        "shifts",
        ["business_id", "business_date", "opened_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_business_id_cashier_id_sync_version"),
        "shifts",
        ["business_id", "cashier_id", "sync_version"],
        unique=False,
    )
    op.create_index(
        "uq_shifts_one_open",
        "shifts",
        ["business_id", "cashier_id", "branch_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "stock_levels",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_stock_levels_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "service_id"],
            ["services.business_id", "services.id"],
            name=op.f("fk_stock_levels_business_id_service_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stock_levels_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_stock_levels")),
        sa.UniqueConstraint(
            "business_id",
            "branch_id",
            "service_id",
            name=op.f("uq_stock_levels_business_id_branch_id_service_id"),
        ),
    )
    op.create_table(
        "attendance_corrections",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attendance_id", sa.Uuid(), nullable=False),
        sa.Column("previous_clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("corrected_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "attendance_id"],
            ["attendance.business_id", "attendance.id"],
            name=op.f("fk_attendance_corrections_business_id_attendance_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "corrected_by_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_attendance_corrections_business_id_corrected_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_attendance_corrections_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_attendance_corrections")),
    )
    op.create_index(
        op.f("ix_attendance_corrections_business_id_attendance_id"),
        "attendance_corrections",
        ["business_id", "attendance_id"],
        unique=False,
    )
    op.create_table(
        "cash_movements",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="cashdirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "expense",
                "bank_deposit",
                "cash_replenishment",
                "refund",
                "tip_payout",
                "salary_advance",
                name="cashcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("payslip_id", sa.Uuid(), nullable=True),
        sa.Column("is_adjustment", sa.Boolean(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "staff_id IS NOT NULL OR category NOT IN ('tip_payout', 'salary_advance')",
            name=op.f("ck_cash_movements_payout_has_recipient"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_cash_movements_amount_is_positive")),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_cash_movements_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "cashier_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_cash_movements_business_id_cashier_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "payslip_id"],
            ["payslips.business_id", "payslips.id"],
            name=op.f("fk_cash_movements_business_id_payslip_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "shift_id"],
            ["shifts.business_id", "shifts.id"],
            name=op.f("fk_cash_movements_business_id_shift_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_cash_movements_business_id_staff_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_cash_movements_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_cash_movements")),
    )
    op.create_index(
        op.f("ix_cash_movements_business_id_business_date"),
        "cash_movements",
        ["business_id", "business_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_movements_business_id_payslip_id"),
        "cash_movements",
        ["business_id", "payslip_id"],
        unique=False,
        postgresql_where=sa.text("payslip_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_cash_movements_business_id_shift_id"),
        "cash_movements",
        ["business_id", "shift_id"],
        unique=False,
    )
    op.create_index(
        "ix_cash_movements_recipient",
        "cash_movements",
        ["business_id", "staff_id", "business_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_cash_movements_unsettled",
        "cash_movements",
        ["business_id", "staff_id"],
        unique=False,
        postgresql_where=sa.text("staff_id IS NOT NULL AND payslip_id IS NULL"),
    )
    op.create_table(
        "paid_days",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("base_pay", "allowance", name="dailypaykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("payslip_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "payslip_id"],
            ["payslips.business_id", "payslips.id"],
            name=op.f("fk_paid_days_business_id_payslip_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_paid_days_business_id_staff_id"),
        ),
        sa.PrimaryKeyConstraint(
            "business_id", "staff_id", "kind", "business_date", name=op.f("pk_paid_days")
        ),
    )
    op.create_index(
        op.f("ix_paid_days_business_id_payslip_id"),
        "paid_days",
        ["business_id", "payslip_id"],
        unique=False,
    )
    op.create_table(
        "payslip_adjustments",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payslip_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "payslip_id"],
            ["payslips.business_id", "payslips.id"],
            name=op.f("fk_payslip_adjustments_business_id_payslip_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_payslip_adjustments_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_payslip_adjustments")),
    )
    op.create_index(
        op.f("ix_payslip_adjustments_business_id_payslip_id"),
        "payslip_adjustments",
        ["business_id", "payslip_id"],
        unique=False,
    )
    op.create_table(
        "transactions",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_sequence", sa.BigInteger(), nullable=False),
        sa.Column("receipt_no", sa.Text(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_name", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("customer_name", sa.Text(), nullable=True),
        sa.Column("subtotal", sa.BigInteger(), nullable=False),
        sa.Column("manual_discount", sa.BigInteger(), nullable=False),
        sa.Column("voucher_id", sa.Uuid(), nullable=True),
        sa.Column("voucher_code", sa.Text(), nullable=True),
        sa.Column("voucher_discount", sa.BigInteger(), nullable=False),
        sa.Column("points_redeemed", sa.BigInteger(), nullable=False),
        sa.Column("points_discount", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("points_earned", sa.BigInteger(), nullable=False),
        sa.Column("points_balance_after", sa.BigInteger(), nullable=True),
        sa.Column(
            "method",
            sa.Enum("cash", "transfer", "qris", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount_paid", sa.BigInteger(), nullable=False),
        sa.Column("change", sa.BigInteger(), nullable=False),
        sa.Column("split_cash_amount", sa.BigInteger(), nullable=False),
        sa.Column("tip_amount", sa.BigInteger(), nullable=False),
        sa.Column("tip_barber_id", sa.Uuid(), nullable=True),
        sa.Column("tip_barber_name", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("paid", "void", name="transactionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by_id", sa.Uuid(), nullable=True),
        sa.Column("voided_by_name", sa.Text(), nullable=True),
        sa.Column("is_adjustment", sa.Boolean(), nullable=False),
        sa.Column("voided_after_close", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("business_hour", sa.SmallInteger(), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(status = 'void') = (voided_at IS NOT NULL)",
            name=op.f("ck_transactions_void_has_time"),
        ),
        sa.CheckConstraint(
            "change >= 0 AND change = amount_paid - total - tip_amount",
            name=op.f("ck_transactions_change_balances"),
        ),
        sa.CheckConstraint(
            "total = subtotal - manual_discount - voucher_discount - points_discount",
            name=op.f("ck_transactions_total_balances"),
        ),
        sa.CheckConstraint("total >= 0", name=op.f("ck_transactions_total_is_not_negative")),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_transactions_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "cashier_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_transactions_business_id_cashier_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_transactions_business_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "shift_id"],
            ["shifts.business_id", "shifts.id"],
            name=op.f("fk_transactions_business_id_shift_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "tip_barber_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_transactions_business_id_tip_barber_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "voided_by_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_transactions_business_id_voided_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "voucher_id"],
            ["vouchers.business_id", "vouchers.id"],
            name=op.f("fk_transactions_business_id_voucher_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_transactions_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_transactions")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_transactions_business_id_client_id")
        ),
        sa.UniqueConstraint(
            "business_id",
            "receipt_sequence",
            "branch_id",
            name=op.f("uq_transactions_business_id_receipt_sequence_branch_id"),
        ),
    )
    op.create_index(
        "ix_transactions_branch",
        "transactions",
        ["business_id", "branch_id", "business_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_business_id_business_date_created_at_id"),
        "transactions",
        ["business_id", "business_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_business_id_customer_id_created_at_id"),
        "transactions",
        ["business_id", "customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_business_id_shift_id_sync_version"),
        "transactions",
        ["business_id", "shift_id", "sync_version"],
        unique=False,
    )
    op.create_index(
        "ix_transactions_method",
        "transactions",
        ["business_id", "method", "business_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_transactions_void",
        "transactions",
        ["business_id", "business_date", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'void'"),
    )
    op.create_index(
        "ix_transactions_voided_after_close",
        "transactions",
        ["business_id", "cashier_id", "sync_version"],
        unique=False,
        postgresql_where=sa.text("voided_after_close"),
    )
    op.create_table(
        "points_ledger",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("delta", sa.BigInteger(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "earn",
                "redeem",
                "void_reversal",
                "opening_balance",
                name="pointsreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_points_ledger_business_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "transaction_id"],
            ["transactions.business_id", "transactions.id"],
            name=op.f("fk_points_ledger_business_id_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_points_ledger_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_points_ledger")),
    )
    op.create_index(
        op.f("ix_points_ledger_business_id_customer_id_created_at_id"),
        "points_ledger",
        ["business_id", "customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "queue_tickets",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("barber_id", sa.Uuid(), nullable=True),
        sa.Column("service_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "waiting",
                "called",
                "in_service",
                "done",
                "cancelled",
                name="ticketstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("called_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "barber_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_queue_tickets_business_id_barber_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_queue_tickets_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_queue_tickets_business_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "transaction_id"],
            ["transactions.business_id", "transactions.id"],
            name=op.f("fk_queue_tickets_business_id_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_queue_tickets_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_queue_tickets")),
        sa.UniqueConstraint(
            "business_id",
            "branch_id",
            "business_date",
            "number",
            name=op.f("uq_queue_tickets_business_id_branch_id_business_date_number"),
        ),
    )
    op.create_table(
        "reviews",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entry_type",
            sa.Enum(
                "open_shift",
                "create_customer",
                "sale",
                "cash_movement",
                "close_shift",
                name="entrytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("staff_name", sa.Text(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=False),
        sa.Column("error_message", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "recorded",
                "discarded",
                name="reviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("resolution_reason", sa.Text(), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_reviews_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "resolved_by_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_reviews_business_id_resolved_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_reviews_business_id_staff_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "transaction_id"],
            ["transactions.business_id", "transactions.id"],
            name=op.f("fk_reviews_business_id_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_reviews_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_reviews")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_reviews_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_reviews_business_id_shift_id"),
        "reviews",
        ["business_id", "shift_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reviews_business_id_sync_version_id"),
        "reviews",
        ["business_id", "sync_version", "id"],
        unique=False,
    )
    op.create_table(
        "stock_movements",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.BigInteger(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "receive", "count", "sale", "void", name="stockreason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("counted_quantity", sa.BigInteger(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "branch_id"],
            ["branches.business_id", "branches.id"],
            name=op.f("fk_stock_movements_business_id_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "service_id"],
            ["services.business_id", "services.id"],
            name=op.f("fk_stock_movements_business_id_service_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "staff_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_stock_movements_business_id_staff_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "transaction_id"],
            ["transactions.business_id", "transactions.id"],
            name=op.f("fk_stock_movements_business_id_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stock_movements_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_stock_movements")),
    )
    op.create_index(
        op.f("ix_stock_movements_business_id_transaction_id"),
        "stock_movements",
        ["business_id", "transaction_id"],
        unique=False,
    )
    op.create_index(
        "ix_stock_movements_history",
        "stock_movements",
        ["business_id", "service_id", "branch_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "tips",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("barber_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided", sa.Boolean(), nullable=False),
        sa.Column("payslip_id", sa.Uuid(), nullable=True),
        sa.Column("reversal_payslip_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_tips_amount_is_positive")),
        sa.ForeignKeyConstraint(
            ["business_id", "barber_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_tips_business_id_barber_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "payslip_id"],
            ["payslips.business_id", "payslips.id"],
            name=op.f("fk_tips_business_id_payslip_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "reversal_payslip_id"],
            ["payslips.business_id", "payslips.id"],
            name=op.f("fk_tips_business_id_reversal_payslip_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "transaction_id"],
            ["transactions.business_id", "transactions.id"],
            name=op.f("fk_tips_business_id_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_tips_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_tips")),
        sa.UniqueConstraint(
            "business_id", "transaction_id", name=op.f("uq_tips_business_id_transaction_id")
        ),
    )
    op.create_index(
        "ix_tips_barber",
        "tips",
        ["business_id", "barber_id", "business_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tips_business_id_payslip_id"),
        "tips",
        ["business_id", "payslip_id"],
        unique=False,
        postgresql_where=sa.text("payslip_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tips_business_id_reversal_payslip_id"),
        "tips",
        ["business_id", "reversal_payslip_id"],
        unique=False,
        postgresql_where=sa.text("reversal_payslip_id IS NOT NULL"),
    )
    op.create_index(
        "ix_tips_unpaid",
        "tips",
        ["business_id", "barber_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("payslip_id IS NULL AND NOT voided"),
    )
    op.create_index(
        "ix_tips_unreversed",
        "tips",
        ["business_id", "barber_id"],
        unique=False,
        postgresql_where=sa.text(
            "voided AND payslip_id IS NOT NULL AND reversal_payslip_id IS NULL"
        ),
    )
    op.create_table(
        "transaction_lines",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.SmallInteger(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.BigInteger(), nullable=False),
        sa.Column("qty", sa.SmallInteger(), nullable=False),
        sa.Column("net_amount", sa.BigInteger(), nullable=False),
        sa.Column("barber_id", sa.Uuid(), nullable=True),
        sa.Column("barber_name", sa.Text(), nullable=True),
        sa.Column("commission_pct", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("commission_amount", sa.BigInteger(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided", sa.Boolean(), nullable=False),
        sa.Column("payslip_id", sa.Uuid(), nullable=True),
        sa.Column("reversal_payslip_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "commission_amount BETWEEN 0 AND net_amount",
            name=op.f("ck_transaction_lines_commission_is_in_range"),
        ),
        sa.CheckConstraint("qty > 0", name=op.f("ck_transaction_lines_qty_is_positive")),
        sa.ForeignKeyConstraint(
            ["business_id", "barber_id"],
            ["staff.business_id", "staff.id"],
            name=op.f("fk_transaction_lines_business_id_barber_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "payslip_id"],
            ["payslips.business_id", "payslips.id"],
            name=op.f("fk_transaction_lines_business_id_payslip_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "reversal_payslip_id"],
            ["payslips.business_id", "payslips.id"],
            name=op.f("fk_transaction_lines_business_id_reversal_payslip_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "service_id"],
            ["services.business_id", "services.id"],
            name=op.f("fk_transaction_lines_business_id_service_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "transaction_id"],
            ["transactions.business_id", "transactions.id"],
            name=op.f("fk_transaction_lines_business_id_transaction_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_transaction_lines_business_id")
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_transaction_lines")),
        sa.UniqueConstraint(
            "business_id",
            "transaction_id",
            "line_index",
            name=op.f("uq_transaction_lines_business_id_transaction_id_line_index"),
        ),
    )
    op.create_index(
        "ix_transaction_lines_barber",
        "transaction_lines",
        ["business_id", "barber_id", "business_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transaction_lines_business_id_payslip_id"),
        "transaction_lines",
        ["business_id", "payslip_id"],
        unique=False,
        postgresql_where=sa.text("payslip_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transaction_lines_business_id_reversal_payslip_id"),
        "transaction_lines",
        ["business_id", "reversal_payslip_id"],
        unique=False,
        postgresql_where=sa.text("reversal_payslip_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_transaction_lines_business_id_service_id_business_date"),
        "transaction_lines",
        ["business_id", "service_id", "business_date"],
        unique=False,
    )
    op.create_index(
        "ix_transaction_lines_unpaid",
        "transaction_lines",
        ["business_id", "barber_id", "business_date"],
        unique=False,
        postgresql_where=sa.text("payslip_id IS NULL AND NOT voided"),
    )
    op.create_index(
        "ix_transaction_lines_unreversed",
        "transaction_lines",
        ["business_id", "barber_id"],
        unique=False,
        postgresql_where=sa.text(
            "voided AND payslip_id IS NOT NULL AND reversal_payslip_id IS NULL"
        ),
    )
