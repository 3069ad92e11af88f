SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

-- What all drawers have paid beyond the date's commission, tips and top-up. NULL if the recipient
-- is not paid daily.
CREATE FUNCTION calculate_wage_overpayment(payout cash_movements) RETURNS bigint STABLE
BEGIN ATOMIC
    SELECT -(
        totals.unpaid_amount - day.paid_top_up + CASE
            WHEN day.last_clock_in IS NULL OR day.daily_minimum = 0 THEN 0
            ELSE GREATEST(day.daily_minimum - totals.commission, 0)
        END
    )
    FROM list_wage_days(payout.wage_date, payout.wage_date) AS day, (
        SELECT sum(commission) AS commission, sum(unpaid_amount) AS unpaid_amount
        FROM sum_wage_amounts(payout.wage_date, payout.wage_date)
        WHERE staff_id = payout.staff_id
    ) AS totals
    WHERE day.staff_id = payout.staff_id;
END;
REVOKE ALL ON FUNCTION calculate_wage_overpayment FROM PUBLIC;

CREATE FUNCTION flag_wage_overpayment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    overpayment bigint := calculate_wage_overpayment(NEW);
BEGIN
    IF NEW.voided_at IS NULL THEN
        PERFORM set_flag(overpayment > 0, describe_movement(NEW) || jsonb_build_object(
            'type', 'wage_overpayment', 'staff_id', NEW.cashier_id, 'created_at', NEW.created_at,
            'amount', LEAST(overpayment, NEW.amount),
            'changes', jsonb_build_array(
                build_change('barber', NULL, find_record_name(NEW.business_id, NEW.staff_id)),
                build_change('wage_date', NULL, NEW.wage_date)
            )
        ));
    ELSIF overpayment <= 0 THEN
        UPDATE activity_flags SET status = 'resolved'
        WHERE (business_id, type) = (NEW.business_id, 'wage_overpayment')
            AND status <> 'resolved'
            AND record_id IN (
                SELECT id FROM cash_movements
                WHERE (business_id, staff_id, wage_date)
                    = (NEW.business_id, NEW.staff_id, NEW.wage_date)
            );
    END IF;
    RETURN NULL;
END
$$;

-- Deferred, because a payout from review would count twice until its review is resolved.
CREATE CONSTRAINT TRIGGER flag_wage_overpayment
AFTER INSERT OR UPDATE OF voided_at ON cash_movements DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (NEW.category = 'wage_payout') EXECUTE FUNCTION flag_wage_overpayment();
