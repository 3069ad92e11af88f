-- Roles belong to the cluster, so another database may have created this one already.
DO $$
BEGIN
    IF to_regrole('klimis_request') IS NULL THEN
        CREATE ROLE klimis_request NOLOGIN NOBYPASSRLS;
    END IF;
    IF NOT pg_has_role('klimis_request', 'USAGE') THEN
        GRANT klimis_request TO CURRENT_USER;
    END IF;
EXCEPTION
    WHEN duplicate_object OR unique_violation THEN
        NULL; -- A concurrent migration of another database created it.
    WHEN insufficient_privilege THEN
        RAISE insufficient_privilege USING
            MESSAGE = current_user || ' must be a member of the role klimis_request',
            HINT = 'As a superuser, run: CREATE ROLE klimis_request; GRANT klimis_request TO '
                || quote_ident(current_user) || ';';
END
$$;

-- These functions read the transaction-local settings that describe the caller. An expired
-- setting reads as an empty string. Policies call them in a subselect, which PostgreSQL
-- evaluates once per statement instead of once per row.

CREATE FUNCTION get_caller_business_id() RETURNS uuid STABLE PARALLEL SAFE
RETURN NULLIF(current_setting('klimis.business_id', true), '')::uuid;

CREATE FUNCTION get_caller_id() RETURNS uuid STABLE PARALLEL SAFE
RETURN NULLIF(current_setting('klimis.staff_id', true), '')::uuid;

CREATE FUNCTION get_caller_branch_ids() RETURNS uuid[] STABLE PARALLEL SAFE
RETURN NULLIF(current_setting('klimis.branch_ids', true), '')::uuid[];

CREATE FUNCTION is_admin() RETURNS boolean STABLE PARALLEL SAFE
RETURN current_setting('klimis.role', true) = 'admin';

CREATE FUNCTION is_admin_or_cashier() RETURNS boolean STABLE PARALLEL SAFE
RETURN current_setting('klimis.role', true) IN ('admin', 'cashier');

-- Maps the id of each of the caller's branches to today's date in that branch.
CREATE FUNCTION get_caller_branch_dates() RETURNS jsonb STABLE PARALLEL SAFE
RETURN (
    SELECT jsonb_object_agg(
        id, (current_setting('klimis.request_time')::timestamptz AT TIME ZONE time_zone)::date
    )
    FROM branches
    WHERE id = ANY (get_caller_branch_ids())
);
