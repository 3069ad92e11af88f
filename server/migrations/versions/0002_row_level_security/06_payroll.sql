GRANT SELECT, INSERT, UPDATE ON pay_settings TO klimis_request;
CREATE POLICY admin ON pay_settings USING ((SELECT is_admin()));
CREATE POLICY owner_reads ON pay_settings FOR SELECT USING (staff_id = (SELECT get_caller_id()));

GRANT SELECT, INSERT, UPDATE, DELETE ON payslips TO klimis_request;
CREATE POLICY admin ON payslips USING ((SELECT is_admin()));
CREATE POLICY owner_reads_paid ON payslips FOR SELECT
USING (staff_id = (SELECT get_caller_id()) AND status = 'paid');
CREATE POLICY only_draft_updates ON payslips AS RESTRICTIVE FOR UPDATE
USING (status = 'draft') WITH CHECK (true);
CREATE POLICY only_draft_deletes ON payslips AS RESTRICTIVE FOR DELETE USING (status = 'draft');

-- The subqueries are subject to the policies above, so only an Admin finds a draft.
GRANT SELECT, INSERT, DELETE ON payslip_adjustments TO klimis_request;
CREATE POLICY payslip_reader_reads ON payslip_adjustments FOR SELECT
USING (EXISTS (SELECT FROM payslips WHERE payslips.id = payslip_id));
CREATE POLICY admin_edits_draft ON payslip_adjustments
USING (EXISTS (SELECT FROM payslips WHERE payslips.id = payslip_id AND status = 'draft'));

GRANT SELECT, INSERT ON paid_days TO klimis_request;
CREATE POLICY admin ON paid_days USING ((SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE ON tips TO klimis_request;
CREATE POLICY admin ON tips USING ((SELECT is_admin()));
CREATE POLICY owner_reads ON tips FOR SELECT USING (barber_id = (SELECT get_caller_id()));
CREATE POLICY cashier_inserts ON tips FOR INSERT WITH CHECK ((SELECT is_admin_or_cashier()));
