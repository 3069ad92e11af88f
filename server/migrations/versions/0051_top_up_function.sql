CREATE FUNCTION calculate_top_up(daily_minimum bigint, commission numeric) RETURNS numeric IMMUTABLE
RETURN CASE WHEN daily_minimum = 0 THEN 0 ELSE GREATEST(daily_minimum - commission, 0) END;

-- What all drawers have paid beyond the date's commission, tips and top-up. NULL if the recipient
-- is not paid daily.
CREATE OR REPLACE FUNCTION calculate_wage_overpayment(payout cash_movements) RETURNS bigint STABLE
BEGIN ATOMIC
    SELECT -(
        totals.unpaid_amount - day.paid_top_up + CASE
            WHEN day.last_clock_in IS NULL THEN 0
            ELSE calculate_top_up(day.daily_minimum, totals.commission)
        END
    )
    FROM list_wage_days(payout.wage_date, payout.wage_date) AS day, (
        SELECT sum(commission) AS commission, sum(unpaid_amount) AS unpaid_amount
        FROM sum_wage_amounts(payout.wage_date, payout.wage_date)
        WHERE staff_id = payout.staff_id
    ) AS totals
    WHERE day.staff_id = payout.staff_id;
END;
