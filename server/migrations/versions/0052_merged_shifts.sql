-- These shifts closed without `later_summaries`, which a separation needs.
UPDATE shifts SET merged_openings = NULL WHERE status = 'closed' AND merged_openings IS NOT NULL;

UPDATE shifts SET closing_opened_at = opened_at, closing_opening_cash = opening_cash
WHERE status = 'closed';

-- A cashier cannot update these rows. This function bypasses the policies, so it checks the
-- business, the caller's right to the drawer, and that neither shift is closed. The target has yet
-- to close, so no moved row stays marked as an adjustment.
CREATE OR REPLACE FUNCTION move_shift_entries(
    source_id uuid, target_id uuid, next_opened_at timestamptz
) RETURNS void SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    WITH source AS (
        SELECT source.business_id, source.id
        FROM shifts AS source JOIN shifts AS target USING (business_id, branch_id)
        WHERE (business_id, source.id, target.id) = (get_caller_business_id(), source_id, target_id)
            AND 'closed' NOT IN (source.status, target.status)
            AND source.merged_openings IS NOT NULL
            AND next_opened_at IN (
                SELECT jsonb_object_keys(source.merged_openings)::timestamptz
                UNION SELECT source.opened_at
            )
            AND (is_admin() OR target.cashier_id = get_caller_id())
            AND (source.is_shared OR source.cashier_id = target.cashier_id)
    ), moved_sales AS (
        UPDATE transactions
        SET shift_id = target_id, is_adjustment = false, voided_after_close = false,
            sync_version = current_setting('klimis.sync_version')::bigint
        WHERE (business_id, shift_id) IN (TABLE source) AND created_at < next_opened_at
        RETURNING business_id, id
    ), moved_corrections AS (
        UPDATE sale_corrections SET is_adjustment = false
        WHERE (business_id, transaction_id) IN (TABLE moved_sales)
    ), moved_refunds AS (
        UPDATE refunds
        SET shift_id = target_id, voided_after_close = false,
            sync_version = current_setting('klimis.sync_version')::bigint
        WHERE (business_id, shift_id) IN (TABLE source) AND created_at < next_opened_at
    ), moved_payments AS (
        UPDATE payments
        SET shift_id = target_id, sync_version = current_setting('klimis.sync_version')::bigint
        WHERE (business_id, shift_id) IN (TABLE source) AND moved_at < next_opened_at
    ), moved_reviews AS (
        UPDATE reviews
        SET shift_id = target_id, sync_version = current_setting('klimis.sync_version')::bigint
        WHERE (business_id, shift_id) IN (TABLE source) AND created_at < next_opened_at
    )
    UPDATE cash_movements
    SET shift_id = target_id, is_adjustment = false, voided_after_close = false,
        sync_version = current_setting('klimis.sync_version')::bigint
    WHERE (business_id, shift_id) IN (TABLE source) AND created_at < next_opened_at;
END;

-- Removes the summaries of a closed shift that has several openings, and keeps its count.
CREATE OR REPLACE FUNCTION reopen_merged_shift(target_id uuid)
RETURNS void SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    UPDATE shifts SET status = 'uncounted', closing_summary = NULL, adjusted_summary = NULL
    WHERE (business_id, id, status) = (get_caller_business_id(), target_id, 'closed')
        AND merged_openings IS NOT NULL
        AND (is_admin() OR get_caller_id() = ANY (member_ids || cashier_id));
END;

CREATE OR REPLACE FUNCTION keep_closing_record() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    mutable_columns text[] :=
        '{adjusted_summary,recounted_cash,counted_at,merged_openings,sync_version}';
BEGIN
    IF NEW.opened_at < OLD.opened_at THEN
        mutable_columns := mutable_columns || '{opened_at,opening_cash}'::text[];
    END IF;
    IF to_jsonb(NEW) - mutable_columns = to_jsonb(OLD) - mutable_columns THEN
        RETURN NEW;
    END IF;
    RETURN NULL;
END
$$;

-- A void's reversal has the time of its hand-back, so that the two net. Once the shift may end
-- before `opened_at`, each earlier row needs a reversal of its own time. The new rows sum to zero.
CREATE FUNCTION split_void_reversals(target_id uuid, opened_at timestamptz)
RETURNS void SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    WITH balances AS (
        SELECT business_id, transaction_id, purpose, method,
            min(moved_at) AS moved_at, sum(amount) AS amount
        FROM payments
        WHERE (business_id, shift_id) = (get_caller_business_id(), target_id)
            AND purpose <> 'voided_sale' AND moved_at < split_void_reversals.opened_at
        GROUP BY business_id, transaction_id, purpose, method
        HAVING sum(amount) <> 0
    )
    INSERT INTO payments (
        business_id, id, transaction_id, shift_id, method, purpose, amount, is_void_reversal,
        moved_at, receipt_no, cashier_id, branch_id, business_date, sync_version
    )
    SELECT sale.business_id, gen_random_uuid(), sale.id, shift.id, balances.method,
        new_rows.purpose, new_rows.amount, new_rows.purpose <> 'voided_sale', new_rows.moved_at,
        sale.receipt_no, CASE WHEN shift.is_shared THEN sale.cashier_id ELSE shift.cashier_id END,
        sale.branch_id, sale.business_date, current_setting('klimis.sync_version')::bigint
    FROM balances
    JOIN transactions AS sale
        ON (sale.business_id, sale.id) = (balances.business_id, balances.transaction_id)
    JOIN shifts AS shift ON (shift.business_id, shift.id) = (balances.business_id, target_id)
    CROSS JOIN LATERAL (VALUES
        (balances.purpose, -balances.amount, balances.moved_at),
        ('voided_sale', balances.amount, balances.moved_at),
        (balances.purpose, balances.amount, sale.voided_at),
        ('voided_sale', -balances.amount, sale.voided_at)
    ) AS new_rows (purpose, amount, moved_at)
    WHERE sale.status = 'void' AND (is_admin() OR shift.is_shared OR shift.cashier_id = get_caller_id());
END;
REVOKE ALL ON FUNCTION split_void_reversals FROM PUBLIC;
GRANT EXECUTE ON FUNCTION split_void_reversals TO klimis_request;
