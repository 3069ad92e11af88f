GRANT SELECT, INSERT, UPDATE ON stock_levels TO klimis_request;
CREATE POLICY own_branch ON stock_levels AS RESTRICTIVE
USING ((SELECT is_admin()) OR ARRAY[branch_id] <@ (SELECT get_caller_branch_ids()));
CREATE POLICY admin_or_cashier ON stock_levels USING ((SELECT is_admin_or_cashier()));

GRANT SELECT, INSERT ON stock_movements TO klimis_request;
CREATE POLICY own_branch ON stock_movements AS RESTRICTIVE
USING ((SELECT is_admin()) OR ARRAY[branch_id] <@ (SELECT get_caller_branch_ids()));
CREATE POLICY admin_or_cashier ON stock_movements USING ((SELECT is_admin_or_cashier()));
