"""Accept clock-ins and clock-outs that arrive late, and tell devices who is clocked in."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.add_column("attendance", sa.Column("clock_out_id", sa.Uuid()))
    for column_name in ("clock_in_received_at", "clock_out_received_at"):
        op.add_column("attendance", sa.Column(column_name, sa.DateTime(timezone=True)))
    op.create_index(
        None,
        "attendance",
        ["business_id", "clock_out_id"],
        postgresql_where=sa.text("clock_out_id IS NOT NULL"),
    )
    op.execute("""
        -- A clock-out can arrive after the next day's clock-in has marked it as missing.
        ALTER POLICY owner_clocks_out ON attendance
        USING (staff_id = (SELECT get_caller_id()) AND clock_out IS NULL);

        -- Bypasses the policies, which hide colleagues' attendance, so it checks business and
        -- branch itself. Only its owner and the branch's counter get a record's time.
        CREATE FUNCTION list_open_attendance(min_clock_in timestamptz)
        RETURNS TABLE (
            id uuid, staff_id uuid, branch_id uuid, business_date date, clock_in timestamptz
        )
        STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
        BEGIN ATOMIC
            SELECT
                attendance.id,
                staff_id,
                branch_id,
                CASE
                    WHEN has_time THEN business_date
                    ELSE timezone(
                        time_zone, current_setting('klimis.request_time')::timestamptz
                    )::date
                END,
                CASE WHEN has_time THEN clock_in END
            FROM attendance
            JOIN staff ON (staff.business_id, staff.id) = (attendance.business_id, staff_id)
            JOIN branches
                ON (branches.business_id, branches.id) = (attendance.business_id, branch_id)
            CROSS JOIN LATERAL (
                SELECT staff_id = get_caller_id() OR (is_counter() AND can_operate_counter(staff))
            ) AS access (has_time)
            WHERE attendance.business_id = get_caller_business_id()
                AND clock_out IS NULL
                AND NOT missing_clock_out
                AND clock_in >= min_clock_in
                AND (
                    has_time
                    OR (
                        staff.active
                        AND staff.performs_services
                        AND (is_admin() OR branch_id = ANY (get_caller_branch_ids()))
                    )
                );
        END;
        REVOKE ALL ON FUNCTION list_open_attendance FROM PUBLIC;
        GRANT EXECUTE ON FUNCTION list_open_attendance TO klimis_request;
    """)
