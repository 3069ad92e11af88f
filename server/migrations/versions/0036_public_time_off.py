"""Let the customer pages' wait estimate leave out the barbers who have time off."""

from alembic import op

revision = "0036"
down_revision = "0035"

FUNCTION_SQL = """
    CREATE FUNCTION list_staff_on_time_off(instant timestamptz) RETURNS SETOF uuid
    STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
    BEGIN ATOMIC
        SELECT staff_id FROM time_off
        WHERE is_visitor()
            AND business_id = get_caller_business_id()
            AND starts_at <= instant
            AND ends_at > instant
            AND NOT deleted;
    END;
    REVOKE ALL ON FUNCTION list_staff_on_time_off FROM PUBLIC;
    GRANT EXECUTE ON FUNCTION list_staff_on_time_off TO klimis_request;
"""


def upgrade() -> None:
    op.execute(FUNCTION_SQL)
