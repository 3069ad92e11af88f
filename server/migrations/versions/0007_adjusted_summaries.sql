-- A closing summary includes the sales that were voided after closing. An adjusted one does not.
CREATE FUNCTION summarize_shift(shift shifts, is_closing boolean) RETURNS jsonb
LANGUAGE sql AS $$
    WITH sales AS (
        SELECT id, created_at, status = 'paid' OR is_closing AS is_included
        FROM transactions
        WHERE (business_id, shift_id) = (shift.business_id, shift.id)
            AND (status = 'paid' OR voided_after_close)
    ), amounts AS (
        SELECT purpose AS kind, method, amount, created_at, is_included
        FROM sales JOIN payments ON (business_id, transaction_id) = (shift.business_id, sales.id)
        UNION ALL
        SELECT direction, 'cash', amount, created_at, true
        FROM cash_movements WHERE (business_id, shift_id) = (shift.business_id, shift.id)
    ), totals AS (
        SELECT
            coalesce(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS sales_total,
            coalesce(sum(amount) FILTER (WHERE (kind, method) = ('sale', 'cash')), 0) AS cash_total,
            coalesce(sum(amount) FILTER (WHERE (kind, method) = ('sale', 'qris')), 0) AS qris_total,
            coalesce(sum(amount) FILTER (WHERE (kind, method) = ('sale', 'transfer')), 0)
                AS transfer_total,
            coalesce(sum(amount) FILTER (WHERE kind = 'tip'), 0) AS tip_total,
            coalesce(sum(amount) FILTER (WHERE (kind, method) = ('tip', 'cash')), 0)
                AS cash_tip_total,
            coalesce(sum(amount) FILTER (WHERE kind = 'in'), 0) AS cash_in_total,
            coalesce(sum(amount) FILTER (WHERE kind = 'out'), 0) AS cash_out_total
        FROM amounts WHERE is_included
    ), drawer AS (
        SELECT shift.opening_cash
            + coalesce(sum(CASE kind WHEN 'out' THEN -amount ELSE amount END), 0) AS expected_cash
        FROM amounts WHERE method = 'cash' AND created_at <= shift.counted_at
    ), commissions AS (
        SELECT barber_id, staff.name, sum(line.commission_amount) AS amount
        FROM sales
        JOIN transaction_lines AS line
            ON (line.business_id, transaction_id) = (shift.business_id, sales.id)
        JOIN staff ON (staff.business_id, staff.id) = (shift.business_id, barber_id)
        WHERE is_included
        GROUP BY barber_id, staff.name
    )
    SELECT to_jsonb(totals) || jsonb_build_object(
        'transaction_count', (SELECT count(*) FROM sales WHERE is_included),
        'expected_cash', expected_cash,
        'cash_difference', coalesce(shift.recounted_cash, shift.counted_cash) - expected_cash,
        'commissions', (
            SELECT coalesce(jsonb_agg(commissions ORDER BY amount DESC, name), '[]')
            FROM commissions
        )
    )
    FROM totals, drawer
$$;

-- Recording a review could insert a shift already closed, with its opening cash as the count. Only
-- that closed a shift at its opening time in the same write that resolved a review of that time.
CREATE TEMPORARY TABLE invented_counts AS
SELECT DISTINCT shifts.business_id, shifts.id
FROM shifts JOIN reviews ON (reviews.business_id, shift_id) = (shifts.business_id, shifts.id)
WHERE closed_at = opened_at
    AND counted_cash = opening_cash
    AND reviews.status = 'recorded'
    AND reviews.created_at = opened_at
    AND reviews.sync_version = shifts.sync_version;

CREATE TEMPORARY TABLE last_reviewed_counts AS
SELECT DISTINCT ON (business_id, shift_id) business_id, shift_id, amount, created_at
FROM reviews WHERE entry_type = 'close_shift' AND status = 'recorded'
ORDER BY business_id, shift_id, created_at DESC;

UPDATE transactions SET is_adjustment = false
WHERE (business_id, shift_id) IN (TABLE invented_counts);
UPDATE cash_movements SET is_adjustment = false
WHERE (business_id, shift_id) IN (TABLE invented_counts);

UPDATE shifts
SET status = 'uncounted', counted_cash = NULL, closing_summary = NULL, closed_at = NULL,
    closed_by_id = NULL
WHERE (business_id, id) IN (
    TABLE invented_counts EXCEPT SELECT business_id, shift_id FROM last_reviewed_counts
);

UPDATE shifts SET counted_cash = review.amount, closed_at = greatest(review.created_at, opened_at)
FROM last_reviewed_counts AS review
WHERE (review.business_id, review.shift_id) = (shifts.business_id, shifts.id)
    AND (shifts.business_id, shifts.id) IN (TABLE invented_counts);

-- A closing of release 1.0 counted every entry that was stored, whatever its time.
UPDATE shifts SET counted_at = greatest(
    closed_at,
    (
        SELECT max(created_at) FROM transactions
        WHERE (business_id, shift_id) = (shifts.business_id, shifts.id) AND NOT is_adjustment
    ),
    (
        SELECT max(created_at) FROM cash_movements
        WHERE (business_id, shift_id) = (shifts.business_id, shifts.id) AND NOT is_adjustment
    )
)
WHERE status = 'closed';

UPDATE shifts SET closing_summary = summarize_shift(shifts, is_closing => true)
WHERE status = 'closed' AND (business_id, id) IN (TABLE invented_counts);

UPDATE shifts SET recounted_cash = review.amount, counted_at = review.created_at
FROM last_reviewed_counts AS review
WHERE (review.business_id, review.shift_id) = (shifts.business_id, shifts.id)
    AND review.created_at > counted_at
    AND review.amount <> counted_cash;

UPDATE shifts SET adjusted_summary = summarize_shift(shifts, is_closing => false)
WHERE status = 'closed' AND (business_id, id) IN (
    SELECT business_id, shift_id FROM transactions WHERE is_adjustment OR voided_after_close
    UNION SELECT business_id, shift_id FROM cash_movements WHERE is_adjustment
    UNION SELECT business_id, id FROM shifts WHERE recounted_cash IS NOT NULL
);

DROP TABLE invented_counts, last_reviewed_counts;
DROP FUNCTION summarize_shift;
