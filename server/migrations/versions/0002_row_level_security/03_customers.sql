GRANT SELECT, INSERT, UPDATE ON customers TO klimis_request;
CREATE POLICY admin_or_cashier ON customers USING ((SELECT is_admin_or_cashier()));

GRANT SELECT, INSERT ON points_ledger TO klimis_request;
CREATE POLICY admin_or_cashier ON points_ledger USING ((SELECT is_admin_or_cashier()));

GRANT SELECT, INSERT, UPDATE ON vouchers TO klimis_request;
CREATE POLICY admin ON vouchers USING ((SELECT is_admin()));
CREATE POLICY cashier_reads ON vouchers FOR SELECT USING ((SELECT is_admin_or_cashier()));
CREATE POLICY cashier_counts_uses ON vouchers FOR UPDATE USING ((SELECT is_admin_or_cashier()));
