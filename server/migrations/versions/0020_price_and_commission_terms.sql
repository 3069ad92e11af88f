-- Adds cost_total. The function keeps its grants, and this search path.
SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

CREATE OR REPLACE FUNCTION add_to_sales_summaries(rows_by_table jsonb) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    IF EXISTS (
        SELECT FROM
            jsonb_path_query(rows_by_table, '$.*[*]') AS summary_row,
            jsonb_to_record(summary_row) AS row_key (business_id uuid, branch_id uuid)
        WHERE (
            business_id = get_caller_business_id()
            AND is_admin_or_cashier()
            AND (is_admin() OR branch_id = ANY (get_caller_branch_ids()))
        ) IS NOT TRUE
    ) THEN
        RAISE insufficient_privilege USING
            MESSAGE = 'the caller cannot sell in the business_id and branch_id of a row';
    END IF;

    INSERT INTO hourly_sales AS stored
    SELECT * FROM jsonb_populate_recordset(
        NULL::hourly_sales, rows_by_table -> 'hourly_sales'
    )
    ON CONFLICT ON CONSTRAINT pk_hourly_sales DO UPDATE SET
        transaction_count = stored.transaction_count + excluded.transaction_count,
        sales_total = stored.sales_total + excluded.sales_total,
        cash_total = stored.cash_total + excluded.cash_total,
        transfer_total = stored.transfer_total + excluded.transfer_total,
        qris_total = stored.qris_total + excluded.qris_total,
        discount_total = stored.discount_total + excluded.discount_total,
        manual_discount_count =
            stored.manual_discount_count + excluded.manual_discount_count,
        manual_discount_total =
            stored.manual_discount_total + excluded.manual_discount_total,
        tip_total = stored.tip_total + excluded.tip_total,
        void_count = stored.void_count + excluded.void_count,
        void_total = stored.void_total + excluded.void_total,
        refund_count = stored.refund_count + excluded.refund_count,
        refund_total = stored.refund_total + excluded.refund_total;

    INSERT INTO daily_barber_sales AS stored
    SELECT * FROM jsonb_populate_recordset(
        NULL::daily_barber_sales, rows_by_table -> 'daily_barber_sales'
    )
    ON CONFLICT ON CONSTRAINT pk_daily_barber_sales DO UPDATE SET
        qty = stored.qty + excluded.qty,
        sales_total = stored.sales_total + excluded.sales_total,
        commission_total = stored.commission_total + excluded.commission_total,
        tip_total = stored.tip_total + excluded.tip_total;

    INSERT INTO daily_service_sales AS stored
    SELECT * FROM jsonb_populate_recordset(
        NULL::daily_service_sales, rows_by_table -> 'daily_service_sales'
    )
    ON CONFLICT ON CONSTRAINT pk_daily_service_sales DO UPDATE SET
        qty = stored.qty + excluded.qty,
        sales_total = stored.sales_total + excluded.sales_total,
        cost_total = stored.cost_total + excluded.cost_total;
END
$$;
