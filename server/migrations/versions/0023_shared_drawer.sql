-- A shared shift belongs to its branch, not to whoever opened it. Once it is closed, only the staff
-- who shared it can read it, so a new cashier does not get the branch's history.
ALTER POLICY admin_or_own ON shifts USING (
    (SELECT is_admin())
    OR ((SELECT is_admin_or_cashier()) AND (
        (NOT is_shared AND cashier_id = (SELECT get_caller_id()))
        OR (
            is_shared
            AND ARRAY[branch_id] <@ (SELECT get_caller_branch_ids())
            AND (status <> 'closed' OR (SELECT get_caller_id()) = ANY (member_ids))
        )
    ))
);

-- These run under the caller's policies. As subqueries, their estimated cost would be added to every
-- row of an Admin's scans, and change those plans.
CREATE FUNCTION can_read_shift(target_id uuid) RETURNS boolean STABLE PARALLEL SAFE COST 1
RETURN EXISTS (SELECT FROM shifts WHERE id = target_id);

CREATE FUNCTION can_read_sale(target_id uuid) RETURNS boolean STABLE PARALLEL SAFE COST 1
RETURN EXISTS (SELECT FROM transactions WHERE id = target_id);

-- Whoever reads a shift reads its rows. Each lookup of the parent row comes last in its policy, so
-- that it runs only for the rows that no cheaper condition admits.
ALTER POLICY role_reads ON transactions USING (
    (SELECT is_admin())
    OR ((SELECT is_admin_or_cashier()) AND (
        cashier_id = (SELECT get_caller_id())
        OR business_date = ((SELECT get_caller_branch_dates()) ->> branch_id::text)::date
        OR can_read_shift(shift_id)
    ))
);
ALTER POLICY role_reads ON payments USING (
    (SELECT is_admin())
    OR ((SELECT is_admin_or_cashier()) AND (
        cashier_id = (SELECT get_caller_id())
        OR business_date = ((SELECT get_caller_branch_dates()) ->> branch_id::text)::date
        OR can_read_shift(shift_id)
    ))
);
ALTER POLICY role_reads ON transaction_lines USING (
    (SELECT is_admin())
    OR barber_id = (SELECT get_caller_id())
    OR ((SELECT is_admin_or_cashier()) AND (
        cashier_id = (SELECT get_caller_id())
        OR business_date = ((SELECT get_caller_branch_dates()) ->> branch_id::text)::date
        OR can_read_sale(transaction_id)
    ))
);
ALTER POLICY cashier_reads ON cash_movements USING (
    (SELECT is_admin_or_cashier() AND NOT is_admin())
    AND (cashier_id = (SELECT get_caller_id()) OR can_read_shift(shift_id))
);
CREATE POLICY shift_reader_reads ON refunds FOR SELECT
USING ((SELECT is_admin_or_cashier() AND NOT is_admin()) AND can_read_shift(shift_id));

-- The cash of a colleague's rejected entry is in the drawer too.
CREATE POLICY shared_shift_reader_reads ON reviews FOR SELECT USING (
    (SELECT is_admin_or_cashier() AND NOT is_admin())
    AND (
        SELECT is_shared FROM shifts
        WHERE shifts.id = shift_id AND shifts.branch_id = reviews.branch_id
    )
);

-- Sharing an open shift sends its rows to more devices. A payment's other columns stay immutable.
GRANT UPDATE (sync_version) ON payments TO klimis_request;
CREATE POLICY admin_updates ON payments FOR UPDATE USING ((SELECT is_admin()));
