CREATE FUNCTION is_visitor() RETURNS boolean STABLE PARALLEL SAFE
RETURN current_setting('klimis.role', true) IS NOT DISTINCT FROM 'visitor';

-- The secret in the address of a ticket's or a booking's private page.
CREATE FUNCTION get_visitor_token() RETURNS uuid STABLE PARALLEL SAFE
RETURN NULLIF(current_setting('klimis.visitor_token', true), '')::uuid;

ALTER TABLE bookings ALTER COLUMN public_token SET DEFAULT get_visitor_token();

-- These narrow the tables that every role reads. No other table has a policy that admits a visitor.
CREATE POLICY visitor_reads_own ON branches AS RESTRICTIVE
USING ((SELECT NOT is_visitor()) OR ARRAY[id] <@ (SELECT get_caller_branch_ids()));

CREATE POLICY visitor_reads_barbers ON staff AS RESTRICTIVE USING (
    (SELECT NOT is_visitor())
    OR active
    AND performs_services
    AND (role = 'admin' OR branch_ids && (SELECT get_caller_branch_ids()))
);

CREATE POLICY visitor_reads_services ON services AS RESTRICTIVE
USING ((SELECT NOT is_visitor()) OR type = 'service' AND NOT deleted);

CREATE POLICY no_visitor ON queue_tickets AS RESTRICTIVE USING ((SELECT NOT is_visitor()));
CREATE POLICY no_visitor ON restores AS RESTRICTIVE USING ((SELECT NOT is_visitor()));

CREATE POLICY visitor_reads_own ON bookings FOR SELECT
USING (public_token = (SELECT get_visitor_token()));

CREATE POLICY visitor_books ON bookings FOR INSERT WITH CHECK (
    public_token = (SELECT get_visitor_token())
    AND customer_id IS NULL
    AND status = 'booked'
    AND (SELECT allows_online_booking FROM branches WHERE branches.id = branch_id)
);

CREATE POLICY visitor_cancels_own ON bookings FOR UPDATE
USING (public_token = (SELECT get_visitor_token()) AND status = 'booked')
WITH CHECK (public_token = (SELECT get_visitor_token()) AND status = 'cancelled');

-- The next three functions bypass the policies, so they check business and branch themselves. They
-- return no name, phone or token.

-- The active tickets, and the visitor's own in any status.
CREATE FUNCTION list_public_tickets()
RETURNS TABLE (
    id uuid,
    business_date date,
    number bigint,
    status text,
    barber_id uuid,
    service_ids uuid[],
    created_at timestamptz,
    called_at timestamptz,
    started_at timestamptz,
    booked_at timestamptz,
    is_own boolean
)
STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    SELECT
        id, business_date, number, status, barber_id, service_ids, created_at, called_at, started_at,
        booked_at, (public_token = get_visitor_token()) IS TRUE
    FROM queue_tickets
    WHERE is_visitor()
        AND business_id = get_caller_business_id()
        AND branch_id = ANY (get_caller_branch_ids())
        AND (finished_at IS NULL OR public_token = get_visitor_token());
END;

CREATE FUNCTION list_public_bookings(window_start timestamptz, window_end timestamptz)
RETURNS TABLE (barber_id uuid, status text, starts_at timestamptz, ends_at timestamptz)
STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    SELECT barber_id, status, starts_at, ends_at FROM bookings
    WHERE is_visitor()
        AND business_id = get_caller_business_id()
        AND branch_id = ANY (get_caller_branch_ids())
        AND status = 'booked'
        AND ends_at BETWEEN window_start AND window_end;
END;

-- The latest sign of a device that runs the branch's queue. An Admin can be anywhere, so their phone
-- counts only while they have a shift there or change its tickets.
CREATE FUNCTION get_public_sync_time() RETURNS timestamptz
STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    SELECT max(synced_at) FROM (
        SELECT business_id, ARRAY[branch_id], last_synced_at FROM devices WHERE revoked_at IS NULL
        UNION ALL
        SELECT business_id, branch_ids, synced_at
        FROM staff_syncs JOIN staff USING (business_id, id)
        WHERE role = 'cashier' AND active
        UNION ALL
        SELECT shifts.business_id, ARRAY[branch_id], synced_at
        FROM shifts
        JOIN staff_syncs ON (staff_syncs.business_id, staff_syncs.id) = (shifts.business_id, cashier_id)
        WHERE status = 'open'
        UNION ALL
        SELECT business_id, ARRAY[branch_id], GREATEST(created_at, called_at, started_at)
        FROM queue_tickets
        WHERE finished_at IS NULL
    ) AS syncs (business_id, branch_ids, synced_at)
    WHERE is_visitor()
        AND business_id = get_caller_business_id()
        AND branch_ids && get_caller_branch_ids();
END;

REVOKE ALL ON FUNCTION list_public_tickets, list_public_bookings, get_public_sync_time FROM PUBLIC;
GRANT EXECUTE ON FUNCTION list_public_tickets, list_public_bookings, get_public_sync_time
TO klimis_request;
