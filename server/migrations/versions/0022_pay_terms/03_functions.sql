-- These functions bypass the policies, so they check the caller's business and role themselves.

-- A barber cannot read sales. This returns the void of one in which they have a line or the tip.
CREATE FUNCTION describe_voided_sales(sale_ids uuid[])
RETURNS TABLE (
    id uuid, receipt_no text, branch_id uuid, created_at timestamptz,
    voided_at timestamptz, voided_by_name text, void_reason text
)
STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    SELECT id, receipt_no, branch_id, created_at, voided_at, voided_by_name, void_reason
    FROM transactions AS sale
    WHERE business_id = get_caller_business_id() AND id = ANY (sale_ids) AND status = 'void' AND (
        is_admin() OR tip_barber_id = get_caller_id() OR get_caller_id() IN (
            SELECT barber_id FROM transaction_lines
            WHERE (business_id, transaction_id) = (sale.business_id, sale.id)
        )
    );
END;

-- One row per recent date and daily-paid person who shares a branch with the calling cashier.
CREATE FUNCTION list_wage_days(first_date date, last_date date)
RETURNS TABLE (
    staff_id uuid, branch_ids uuid[], business_date date, daily_minimum bigint, paid_top_up bigint,
    last_branch_id uuid, last_clock_in timestamptz, is_clocked_out boolean
)
STABLE ROWS 20 SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    SELECT
        staff.id,
        CASE WHEN staff.role <> 'admin' THEN staff.branch_ids END,
        day.value,
        coalesce(paid.daily_minimum, agreed.daily_minimum, 0),
        coalesce(paid.amount, 0),
        latest.branch_id,
        latest.clock_in,
        latest.clock_out IS NOT NULL
    FROM pay_settings AS settings
    JOIN staff ON (staff.business_id, staff.id) = (settings.business_id, settings.staff_id)
    CROSS JOIN (SELECT first_date + generate_series(0, last_date - first_date) AS value) AS day
    LEFT JOIN LATERAL (
        SELECT daily_minimum, amount FROM paid_top_ups
        WHERE (business_id, staff_id, business_date) = (staff.business_id, staff.id, day.value)
        LIMIT 1
    ) AS paid ON true
    LEFT JOIN LATERAL (
        SELECT daily_minimum FROM pay_rate_changes
        WHERE (business_id, staff_id) = (staff.business_id, staff.id)
            AND effective_from <= day.value AND daily_minimum IS NOT NULL
        ORDER BY effective_from DESC LIMIT 1
    ) AS agreed ON day.value BETWEEN coalesce(settings.employed_from, day.value)
        AND coalesce(settings.employed_to, day.value)
    LEFT JOIN LATERAL (
        SELECT branch_id, clock_in, clock_out FROM attendance
        WHERE (business_id, staff_id, business_date) = (staff.business_id, staff.id, day.value)
        ORDER BY clock_in DESC LIMIT 1
    ) AS latest ON true
    WHERE settings.business_id = get_caller_business_id()
        AND settings.is_paid_daily
        AND (staff.active OR settings.employed_to >= day.value)
        AND is_admin_or_cashier()
        AND (is_admin() OR staff.role = 'admin' OR staff.branch_ids && get_caller_branch_ids());
END;

CREATE INDEX ix_reviews_pending_movements ON reviews (business_id)
WHERE status = 'pending' AND entry_type = 'cash_movement';

-- The sums of those people and dates, per branch.
CREATE FUNCTION sum_wage_amounts(first_date date, last_date date)
RETURNS TABLE (
    staff_id uuid, business_date date, branch_id uuid,
    commission bigint, service_count bigint, tips bigint, unpaid_amount bigint, entry_ids uuid[]
)
STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    SELECT
        day.staff_id, day.business_date, part.branch_id,
        sum(part.commission), sum(part.service_count), sum(part.tips), sum(part.unpaid_amount),
        array_remove(array_agg(DISTINCT part.entry_id), NULL)
    FROM list_wage_days(first_date, last_date) AS day,
    LATERAL (
        SELECT
            earning.branch_id,
            CASE WHEN voided THEN 0 ELSE earning.commission END AS commission,
            CASE WHEN voided THEN 0 ELSE earning.service_count END AS service_count,
            CASE WHEN voided THEN 0 ELSE earning.tip END AS tips,
            CASE
                WHEN NOT voided AND payslip_id IS NULL THEN earning.commission + earning.tip
                WHEN voided AND payslip_id IS NOT NULL AND reversal_payslip_id IS NULL
                    THEN -earning.commission - earning.tip
                ELSE 0
            END AS unpaid_amount,
            (
                SELECT client_id FROM transactions
                WHERE (business_id, id) = (earning.business_id, earning.transaction_id)
            ) AS entry_id
        FROM (
            SELECT
                business_id, barber_id, business_date, branch_id, transaction_id,
                voided, payslip_id, reversal_payslip_id, commission_amount AS commission,
                (
                    SELECT count(*) * line.qty FROM services
                    WHERE (business_id, id, type) = (line.business_id, line.service_id, 'service')
                ) AS service_count,
                0::bigint AS tip
            FROM transaction_lines AS line
            UNION ALL
            SELECT
                business_id, barber_id, business_date, branch_id, transaction_id,
                voided, payslip_id, reversal_payslip_id, 0::bigint, 0::bigint, amount
            FROM tips
        ) AS earning
        WHERE (business_id, barber_id, earning.business_date)
            = (get_caller_business_id(), day.staff_id, day.business_date)

        UNION ALL
        SELECT branch_id, -commission_amount, 0, 0, 0, NULL FROM refund_lines
        WHERE (business_id, barber_id, business_date)
            = (get_caller_business_id(), day.staff_id, day.business_date)
            AND NOT voided

        UNION ALL
        SELECT branch_id, 0, 0, 0, amount, NULL FROM pay_corrections
        WHERE (business_id, staff_id, business_date)
            = (get_caller_business_id(), day.staff_id, day.business_date)
            AND payslip_id IS NULL AND balance <> 'advance'

        UNION ALL
        SELECT
            branch_id, 0, 0, 0,
            CASE WHEN payslip_id IS NULL AND voided_at IS NULL THEN -amount ELSE 0 END, id
        FROM cash_movements
        WHERE (business_id, staff_id) = (get_caller_business_id(), day.staff_id)
            AND business_date >= day.business_date
            AND coalesce(wage_date, business_date) = day.business_date
            AND category IN ('wage_payout', 'tip_payout')

        -- The cash of a wage payout that awaits review has been handed over too.
        UNION ALL
        SELECT branch_id, 0, 0, 0, -amount, client_id FROM reviews
        WHERE business_id = get_caller_business_id()
            AND status = 'pending' AND entry_type = 'cash_movement'
            AND payload @> jsonb_build_object(
                'category', 'wage_payout', 'staffId', day.staff_id, 'wageDate', day.business_date
            )
    ) AS part
    GROUP BY day.staff_id, day.business_date, part.branch_id;
END;

REVOKE ALL ON FUNCTION describe_voided_sales, list_wage_days, sum_wage_amounts FROM PUBLIC;
GRANT EXECUTE ON FUNCTION describe_voided_sales, list_wage_days, sum_wage_amounts TO klimis_request;
