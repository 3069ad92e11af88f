GRANT SELECT, INSERT, UPDATE ON shifts TO klimis_request;
CREATE POLICY admin_or_own ON shifts USING (
    (SELECT is_admin())
    OR ((SELECT is_admin_or_cashier()) AND cashier_id = (SELECT get_caller_id()))
);
CREATE POLICY own_branch ON shifts AS RESTRICTIVE FOR INSERT
WITH CHECK ((SELECT is_admin()) OR ARRAY[branch_id] <@ (SELECT get_caller_branch_ids()));
CREATE POLICY closed_is_final ON shifts AS RESTRICTIVE FOR UPDATE
USING (status = 'open') WITH CHECK (true);

GRANT SELECT, INSERT, UPDATE ON receipt_counters TO klimis_request;
CREATE POLICY admin_or_cashier ON receipt_counters USING ((SELECT is_admin_or_cashier()));

-- A cashier also reads their own earlier sales, so that a retry finds them.
GRANT SELECT, INSERT, UPDATE ON transactions TO klimis_request;
CREATE POLICY role_reads ON transactions FOR SELECT USING (
    (SELECT is_admin())
    OR ((SELECT is_admin_or_cashier()) AND (
        cashier_id = (SELECT get_caller_id())
        OR business_date = ((SELECT get_caller_branch_dates()) ->> branch_id::text)::date
    ))
);
CREATE POLICY cashier_inserts ON transactions FOR INSERT WITH CHECK (
    (SELECT is_admin())
    OR (
        (SELECT is_admin_or_cashier())
        AND cashier_id = (SELECT get_caller_id())
        AND ARRAY[branch_id] <@ (SELECT get_caller_branch_ids())
    )
);
CREATE POLICY admin_updates ON transactions FOR UPDATE USING ((SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE ON transaction_lines TO klimis_request;
CREATE POLICY role_reads ON transaction_lines FOR SELECT USING (
    (SELECT is_admin())
    OR barber_id = (SELECT get_caller_id())
    OR ((SELECT is_admin_or_cashier()) AND (
        cashier_id = (SELECT get_caller_id())
        OR business_date = ((SELECT get_caller_branch_dates()) ->> branch_id::text)::date
    ))
);
CREATE POLICY cashier_inserts ON transaction_lines FOR INSERT WITH CHECK (
    (SELECT is_admin())
    OR ((SELECT is_admin_or_cashier()) AND cashier_id = (SELECT get_caller_id()))
);
CREATE POLICY admin_updates ON transaction_lines FOR UPDATE USING ((SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE ON cash_movements TO klimis_request;
CREATE POLICY admin ON cash_movements USING ((SELECT is_admin()));
CREATE POLICY recipient_reads ON cash_movements FOR SELECT
USING (staff_id = (SELECT get_caller_id()));
CREATE POLICY cashier_reads ON cash_movements FOR SELECT
USING ((SELECT is_admin_or_cashier()) AND cashier_id = (SELECT get_caller_id()));
CREATE POLICY cashier_inserts ON cash_movements FOR INSERT
WITH CHECK ((SELECT is_admin_or_cashier()) AND cashier_id = (SELECT get_caller_id()));

GRANT SELECT, INSERT, UPDATE ON reviews TO klimis_request;
CREATE POLICY admin_or_own ON reviews
USING ((SELECT is_admin()) OR staff_id = (SELECT get_caller_id()));
