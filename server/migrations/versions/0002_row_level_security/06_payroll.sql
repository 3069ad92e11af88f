GRANT SELECT, INSERT, UPDATE, DELETE ON payslips TO klimis_request;
CREATE POLICY admin ON payslips USING ((SELECT is_admin()));
CREATE POLICY owner_reads_paid ON payslips FOR SELECT
USING (staff_id = (SELECT get_caller_id()) AND status = 'paid');

GRANT SELECT, INSERT, UPDATE ON tips TO klimis_request;
CREATE POLICY admin ON tips USING ((SELECT is_admin()));
CREATE POLICY owner_reads ON tips FOR SELECT USING (barber_id = (SELECT get_caller_id()));
CREATE POLICY cashier_inserts ON tips FOR INSERT WITH CHECK ((SELECT is_admin_or_cashier()));
