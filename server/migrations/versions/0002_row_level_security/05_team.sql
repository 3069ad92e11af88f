GRANT SELECT, INSERT, UPDATE ON queue_tickets TO klimis_request;
CREATE POLICY own_branch ON queue_tickets AS RESTRICTIVE
USING ((SELECT is_admin()) OR ARRAY[branch_id] <@ (SELECT get_caller_branch_ids()));
CREATE POLICY any_role_reads ON queue_tickets FOR SELECT USING (true);
CREATE POLICY admin_or_cashier ON queue_tickets USING ((SELECT is_admin_or_cashier()));

GRANT SELECT, INSERT, UPDATE ON attendance TO klimis_request;
CREATE POLICY admin_or_own ON attendance
USING ((SELECT is_admin()) OR staff_id = (SELECT get_caller_id()));

GRANT SELECT, INSERT ON attendance_corrections TO klimis_request;
CREATE POLICY admin ON attendance_corrections USING ((SELECT is_admin()));
CREATE POLICY owner_reads ON attendance_corrections FOR SELECT
USING (EXISTS (SELECT FROM attendance WHERE attendance.id = attendance_id));
