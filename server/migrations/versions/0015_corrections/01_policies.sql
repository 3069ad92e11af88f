-- Each subquery is subject to the policies of its table: whoever reads the parent reads its rows.
-- As an EXISTS, it could be planned as a hash of the whole parent table.

GRANT SELECT, INSERT ON sale_corrections TO klimis_request;
CREATE POLICY admin ON sale_corrections USING ((SELECT is_admin()));
CREATE POLICY sale_reader_reads ON sale_corrections FOR SELECT
USING ((SELECT true FROM transactions WHERE transactions.id = transaction_id));

GRANT SELECT, INSERT, UPDATE ON refunds TO klimis_request;
CREATE POLICY admin ON refunds USING ((SELECT is_admin()));
CREATE POLICY cashier_reads ON refunds FOR SELECT USING (
    ((SELECT is_admin_or_cashier()) AND cashier_id = (SELECT get_caller_id()))
    OR (SELECT true FROM transactions WHERE transactions.id = transaction_id)
);

GRANT SELECT, INSERT, UPDATE ON refund_lines TO klimis_request;
CREATE POLICY admin ON refund_lines USING ((SELECT is_admin()));
CREATE POLICY barber_or_refund_reader_reads ON refund_lines FOR SELECT USING (
    barber_id = (SELECT get_caller_id())
    OR (SELECT true FROM refunds WHERE refunds.id = refund_id)
);

GRANT SELECT, INSERT, UPDATE ON pay_corrections TO klimis_request;
CREATE POLICY admin ON pay_corrections USING ((SELECT is_admin()));
CREATE POLICY owner_reads ON pay_corrections FOR SELECT USING (staff_id = (SELECT get_caller_id()));
