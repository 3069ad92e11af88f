-- The closings whose cash a shift that opens at opening_time can take over: the branch's last one,
-- those of the drawers that were in use beside it, and one that follows within an hour's handover.
CREATE FUNCTION list_last_closings(
    target_business_id uuid, target_branch_id uuid, opening_time timestamptz
) RETURNS SETOF shifts LANGUAGE plpgsql STABLE SET search_path FROM CURRENT AS $$
DECLARE
    last_closing shifts;
BEGIN
    SELECT * INTO last_closing FROM shifts
    WHERE (business_id, branch_id, status) = (target_business_id, target_branch_id, 'closed')
        AND opened_at < opening_time AND closed_at <= opening_time
    ORDER BY closed_at DESC LIMIT 1;

    RETURN QUERY
    SELECT * FROM shifts
    WHERE (business_id, branch_id, status) = (target_business_id, target_branch_id, 'closed')
        AND opened_at < opening_time
        AND closed_at BETWEEN last_closing.opened_at AND opening_time + interval '1 hour'
        AND (closed_at > last_closing.opened_at OR id = last_closing.id);
END
$$;

-- Release 1.0 does not say what stays in the drawer. Its closing leaves at least the opening cash.
CREATE FUNCTION get_left_cash(closing shifts) RETURNS bigint IMMUTABLE
RETURN COALESCE(closing.left_cash, LEAST(closing.opening_cash, closing.counted_cash));

CREATE FUNCTION describe_shift(shift shifts) RETURNS jsonb STABLE
RETURN jsonb_build_object(
    'business_id', shift.business_id, 'branch_id', shift.branch_id, 'shift_id', shift.id,
    'record_type', 'shift', 'record_id', shift.id, 'staff_id', shift.cashier_id
);

-- Less than the smallest banknote is rounded change.
CREATE FUNCTION is_cash_difference(amount bigint) RETURNS boolean IMMUTABLE
RETURN abs(amount) >= 1000;

CREATE FUNCTION flag_opening(shift shifts) RETURNS void
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
    closings shifts[] := ARRAY(
        SELECT list_last_closings(shift.business_id, shift.branch_id, shift.opened_at)
    );
    -- Other shifts have taken over every closing, so this one brings its own cash.
    is_added_drawer boolean := cardinality(closings) <= (
        SELECT count(*) FROM shifts
        WHERE (business_id, branch_id) = (shift.business_id, shift.branch_id)
            AND opened_at >= (SELECT min(closed_at) FROM unnest(closings))
            AND opened_at < shift.opened_at
            AND id NOT IN (SELECT id FROM unnest(closings))
    );
    expected_cash bigint;
BEGIN
    SELECT left_amount INTO expected_cash
    FROM unnest(closings) AS closing,
        COALESCE(
            closing.left_cash, GREATEST(get_left_cash(closing), shift.opening_cash)
        ) AS left_amount
    ORDER BY abs(shift.opening_cash - left_amount) LIMIT 1;

    PERFORM set_flag(
        NOT is_added_drawer AND is_cash_difference(shift.opening_cash - expected_cash),
        describe_shift(shift) || jsonb_build_object(
            'type', 'opening_difference', 'created_at', shift.opened_at,
            'amount', shift.opening_cash - expected_cash,
            'changes', jsonb_build_array(
                build_change('left_cash', NULL, expected_cash),
                build_change('opening_cash', NULL, shift.opening_cash)
            )
        )
    );
END
$$;

CREATE FUNCTION flag_shift() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    summary jsonb := COALESCE(NEW.adjusted_summary, NEW.closing_summary);
    cash_difference bigint := summary ->> 'cash_difference';
BEGIN
    IF (OLD.opened_at, OLD.opening_cash) IS DISTINCT FROM (NEW.opened_at, NEW.opening_cash) THEN
        PERFORM flag_opening(NEW);
    END IF;
    -- An opening or a closing can arrive after the openings that followed it.
    IF OLD.status IS DISTINCT FROM NEW.status THEN
        PERFORM flag_opening(later_shift) FROM (
            SELECT shifts AS later_shift FROM shifts
            WHERE (business_id, branch_id) = (NEW.business_id, NEW.branch_id)
                AND opened_at > NEW.opened_at
            ORDER BY opened_at LIMIT 10
        ) AS next_shifts;
    END IF;

    PERFORM set_flag(is_cash_difference(cash_difference), describe_shift(NEW) || jsonb_build_object(
        'type', 'drawer_difference', 'created_at', NEW.closed_at, 'amount', cash_difference,
        'staff_id', CASE WHEN NEW.is_shared THEN NEW.closed_by_id ELSE NEW.cashier_id END,
        'reason', NEW.close_reason,
        'changes', jsonb_build_array(
            build_change('expected_cash', NULL, summary -> 'expected_cash'),
            build_change('counted_cash', NULL, COALESCE(NEW.recounted_cash, NEW.counted_cash))
        )
    ));
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_differences AFTER INSERT OR UPDATE ON shifts FOR EACH ROW
WHEN (get_caller_id() IS NOT NULL) EXECUTE FUNCTION flag_shift();

-- The policies hide a colleague's shifts from a cashier. This function bypasses them, so it checks
-- business, role and branch itself. Of several drawers, it prefers the caller's own.
CREATE FUNCTION find_last_closing(target_branch_id uuid)
RETURNS TABLE (left_cash bigint, closed_at timestamptz, cashier_name text)
STABLE SECURITY DEFINER SET search_path FROM CURRENT
BEGIN ATOMIC
    SELECT get_left_cash(closing), closing.closed_at, closing.cashier_name
    FROM list_last_closings(get_caller_business_id(), target_branch_id, get_request_time()) AS closing
    WHERE is_admin_or_cashier() AND (is_admin() OR target_branch_id = ANY (get_caller_branch_ids()))
    ORDER BY closing.cashier_id = get_caller_id() DESC, closing.closed_at DESC
    LIMIT 1;
END;
REVOKE ALL ON FUNCTION find_last_closing FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_last_closing TO klimis_request;
