GRANT SELECT, INSERT, UPDATE ON queue_tickets TO klimis_request;
CREATE POLICY own_branch ON queue_tickets AS RESTRICTIVE
USING ((SELECT is_admin()) OR ARRAY[branch_id] <@ (SELECT get_caller_branch_ids()));
CREATE POLICY any_role_reads ON queue_tickets FOR SELECT USING (true);
CREATE POLICY admin_or_cashier ON queue_tickets USING ((SELECT is_admin_or_cashier()));

GRANT SELECT, INSERT, UPDATE ON attendance TO klimis_request;
CREATE POLICY admin ON attendance USING ((SELECT is_admin()));
CREATE POLICY owner_reads ON attendance FOR SELECT USING (staff_id = (SELECT get_caller_id()));
CREATE POLICY owner_clocks_in ON attendance FOR INSERT
WITH CHECK (
    staff_id = (SELECT get_caller_id()) AND ARRAY[branch_id] <@ (SELECT get_caller_branch_ids())
);
CREATE POLICY owner_clocks_out ON attendance FOR UPDATE
USING (staff_id = (SELECT get_caller_id()) AND clock_out IS NULL AND NOT missing_clock_out)
WITH CHECK (staff_id = (SELECT get_caller_id()));

GRANT SELECT, INSERT ON attendance_corrections TO klimis_request;
CREATE POLICY admin ON attendance_corrections USING ((SELECT is_admin()));
CREATE POLICY owner_reads ON attendance_corrections FOR SELECT
USING (EXISTS (SELECT FROM attendance WHERE attendance.id = attendance_id));

-- Wait estimates need to know who is in, which the attendance policies hide from colleagues.
-- This function bypasses them, so it checks business and branch itself and returns only ids.
CREATE FUNCTION list_clocked_in_barbers(target_branch_id uuid, min_clock_in timestamptz)
RETURNS SETOF uuid STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    SELECT staff.id
    FROM attendance
    JOIN staff ON staff.business_id = attendance.business_id AND staff.id = attendance.staff_id
    WHERE attendance.business_id = get_caller_business_id()
        AND attendance.branch_id = target_branch_id
        AND (is_admin() OR target_branch_id = ANY (get_caller_branch_ids()))
        AND attendance.clock_in >= min_clock_in
        AND attendance.clock_out IS NULL
        AND NOT attendance.missing_clock_out
        AND staff.active
        AND staff.performs_services
    ORDER BY attendance.clock_in;
END;
REVOKE ALL ON FUNCTION list_clocked_in_barbers FROM PUBLIC;
GRANT EXECUTE ON FUNCTION list_clocked_in_barbers TO klimis_request;

-- A WebSocket checks its token after each notification, so this closes it when the token is revoked.
CREATE FUNCTION notify_token_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('klimis_changes', OLD.business_id::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER notify_token_revocation AFTER DELETE ON auth_sessions
FOR EACH ROW EXECUTE FUNCTION notify_token_revocation();
