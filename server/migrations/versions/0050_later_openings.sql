UPDATE shifts SET later_openings = jsonb_build_object(later_opened_at, later_opening_cash)
WHERE later_opened_at IS NOT NULL;

-- A cashier cannot update these rows. This function bypasses the policies, so it checks the
-- business, the caller's right to the drawer, and that neither shift is closed.
DROP FUNCTION move_shift_entries;
CREATE FUNCTION move_shift_entries(source_id uuid, target_id uuid, next_opened_at timestamptz)
RETURNS void SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    WITH source AS (
        SELECT source.business_id, source.id
        FROM shifts AS source JOIN shifts AS target USING (business_id, branch_id)
        WHERE (business_id, source.id, target.id) = (get_caller_business_id(), source_id, target_id)
            AND 'closed' NOT IN (source.status, target.status)
            AND next_opened_at IN (SELECT jsonb_object_keys(source.later_openings)::timestamptz)
            AND (is_admin() OR target.cashier_id = get_caller_id())
            AND (source.is_shared OR source.cashier_id = target.cashier_id)
    ), moved_sales AS (
        UPDATE transactions
        SET shift_id = target_id, sync_version = current_setting('klimis.sync_version')::bigint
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
    SET shift_id = target_id, sync_version = current_setting('klimis.sync_version')::bigint
    WHERE (business_id, shift_id) IN (TABLE source) AND created_at < next_opened_at;
END;

-- Removes the summaries of a closed shift that has later openings, and keeps its count. The summary
-- that replaces them includes every change so far, so no row stays marked as an adjustment.
CREATE FUNCTION reopen_merged_shift(target_id uuid)
RETURNS void SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    WITH target AS (
        UPDATE shifts SET status = 'uncounted', closing_summary = NULL, adjusted_summary = NULL
        WHERE (business_id, id, status) = (get_caller_business_id(), target_id, 'closed')
            AND later_openings IS NOT NULL
            AND (is_admin() OR get_caller_id() = ANY (member_ids || cashier_id))
        RETURNING business_id, id
    ), sales AS (
        UPDATE transactions
        SET is_adjustment = false, voided_after_close = false,
            sync_version = current_setting('klimis.sync_version')::bigint
        WHERE (business_id, shift_id) IN (TABLE target)
        RETURNING business_id, id
    ), corrections AS (
        UPDATE sale_corrections SET is_adjustment = false
        WHERE (business_id, transaction_id) IN (TABLE sales)
    ), paid_refunds AS (
        UPDATE refunds
        SET voided_after_close = false,
            sync_version = current_setting('klimis.sync_version')::bigint
        WHERE (business_id, shift_id) IN (TABLE target)
    )
    UPDATE cash_movements
    SET is_adjustment = false, voided_after_close = false,
        sync_version = current_setting('klimis.sync_version')::bigint
    WHERE (business_id, shift_id) IN (TABLE target);
END;

REVOKE ALL ON FUNCTION move_shift_entries, reopen_merged_shift FROM PUBLIC;
GRANT EXECUTE ON FUNCTION move_shift_entries, reopen_merged_shift TO klimis_request;

-- A reopened shift already has its count, so closing it again is no late arrival.
CREATE OR REPLACE TRIGGER flag_late_closing AFTER UPDATE ON shifts FOR EACH ROW
WHEN (OLD.counted_cash IS NULL AND NEW.status = 'closed' AND is_late(NEW.counted_at))
EXECUTE FUNCTION flag_late_closing();
