"""Let a barber's phone estimate waits with the colleagues' bookings and time off."""

from alembic import op

revision = "0043"
down_revision = "0042"

# It bypasses the policies, so it checks business and branch itself, and returns only times.
FUNCTION_SQL = """
    CREATE FUNCTION list_colleague_intervals(window_start timestamptz, window_end timestamptz)
    RETURNS TABLE (
        id uuid, kind text, staff_id uuid, branch_id uuid,
        starts_at timestamptz, ends_at timestamptz
    )
    STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
    BEGIN ATOMIC
        SELECT id, 'booking', barber_id, branch_id, starts_at, ends_at FROM bookings
        WHERE business_id = get_caller_business_id()
            AND branch_id = ANY (get_caller_branch_ids())
            AND barber_id <> get_caller_id()
            AND status = 'booked'
            AND ends_at BETWEEN window_start AND window_end
        UNION ALL
        SELECT time_off.id, 'time_off', staff_id, NULL, starts_at, ends_at
        FROM time_off
        JOIN staff ON (staff.business_id, staff.id) = (time_off.business_id, staff_id)
        WHERE time_off.business_id = get_caller_business_id()
            AND staff_id <> get_caller_id()
            AND performs_services
            AND (role = 'admin' OR branch_ids && get_caller_branch_ids())
            AND ends_at > window_start
            AND starts_at < window_end
            AND NOT deleted;
    END;
    REVOKE ALL ON FUNCTION list_colleague_intervals FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION list_colleague_intervals TO klimis_request;
"""


def upgrade() -> None:
    op.execute(FUNCTION_SQL)
