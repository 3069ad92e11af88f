GRANT SELECT ON hourly_sales, daily_barber_sales, daily_service_sales TO klimis_request;
CREATE POLICY admin_reads ON hourly_sales FOR SELECT USING ((SELECT is_admin()));
CREATE POLICY admin_reads ON daily_barber_sales FOR SELECT USING ((SELECT is_admin()));
CREATE POLICY admin_reads ON daily_service_sales FOR SELECT USING ((SELECT is_admin()));

-- In both functions, factor is 1 to add the rows to the summaries and -1 to subtract them.

CREATE FUNCTION add_sales_to_summaries(sales transactions[], factor integer)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO hourly_sales AS summary (
        business_id, business_date, branch_id, business_hour, cashier_id,
        transaction_count, sales_total, cash_total, transfer_total, qris_total, discount_total,
        manual_discount_count, manual_discount_total, tip_total, void_count, void_total
    )
    SELECT
        business_id, business_date, branch_id, business_hour, cashier_id,
        sum(paid_factor),
        sum(paid_factor * total),
        sum(paid_factor * CASE method WHEN 'cash' THEN total ELSE split_cash_amount END),
        sum(paid_factor * CASE method WHEN 'transfer' THEN total - split_cash_amount ELSE 0 END),
        sum(paid_factor * CASE method WHEN 'qris' THEN total - split_cash_amount ELSE 0 END),
        sum(paid_factor * (subtotal - total)),
        sum(paid_factor * CASE WHEN manual_discount > 0 THEN 1 ELSE 0 END),
        sum(paid_factor * manual_discount),
        sum(paid_factor * tip_amount),
        sum(void_factor),
        sum(void_factor * total)
    FROM unnest(sales), LATERAL (
        SELECT
            CASE status WHEN 'paid' THEN factor ELSE 0 END AS paid_factor,
            CASE status WHEN 'void' THEN factor ELSE 0 END AS void_factor
    ) AS factors
    GROUP BY business_id, business_date, branch_id, business_hour, cashier_id
    ON CONFLICT ON CONSTRAINT pk_hourly_sales DO UPDATE SET
        transaction_count = summary.transaction_count + excluded.transaction_count,
        sales_total = summary.sales_total + excluded.sales_total,
        cash_total = summary.cash_total + excluded.cash_total,
        transfer_total = summary.transfer_total + excluded.transfer_total,
        qris_total = summary.qris_total + excluded.qris_total,
        discount_total = summary.discount_total + excluded.discount_total,
        manual_discount_count = summary.manual_discount_count + excluded.manual_discount_count,
        manual_discount_total = summary.manual_discount_total + excluded.manual_discount_total,
        tip_total = summary.tip_total + excluded.tip_total,
        void_count = summary.void_count + excluded.void_count,
        void_total = summary.void_total + excluded.void_total;

    INSERT INTO daily_barber_sales AS summary (
        business_id, business_date, branch_id, barber_id,
        qty, sales_total, commission_total, tip_total
    )
    SELECT business_id, business_date, branch_id, tip_barber_id, 0, 0, 0, factor * sum(tip_amount)
    FROM unnest(sales)
    WHERE status = 'paid' AND tip_amount > 0
    GROUP BY business_id, business_date, branch_id, tip_barber_id
    ON CONFLICT ON CONSTRAINT pk_daily_barber_sales DO UPDATE SET
        tip_total = summary.tip_total + excluded.tip_total;
END
$$;

CREATE FUNCTION add_lines_to_summaries(lines transaction_lines[], factor integer)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO daily_service_sales AS summary (
        business_id, business_date, branch_id, service_id, qty, sales_total
    )
    SELECT
        business_id, business_date, branch_id, service_id,
        factor * sum(qty), factor * sum(net_amount)
    FROM unnest(lines)
    WHERE NOT voided
    GROUP BY business_id, business_date, branch_id, service_id
    ON CONFLICT ON CONSTRAINT pk_daily_service_sales DO UPDATE SET
        qty = summary.qty + excluded.qty,
        sales_total = summary.sales_total + excluded.sales_total;

    INSERT INTO daily_barber_sales AS summary (
        business_id, business_date, branch_id, barber_id,
        qty, sales_total, commission_total, tip_total
    )
    SELECT
        business_id, business_date, branch_id, barber_id,
        factor * sum(qty), factor * sum(net_amount), factor * sum(commission_amount), 0
    FROM unnest(lines)
    WHERE NOT voided AND barber_id IS NOT NULL
    GROUP BY business_id, business_date, branch_id, barber_id
    ON CONFLICT ON CONSTRAINT pk_daily_barber_sales DO UPDATE SET
        qty = summary.qty + excluded.qty,
        sales_total = summary.sales_total + excluded.sales_total,
        commission_total = summary.commission_total + excluded.commission_total;
END
$$;

-- The trigger functions run as the tables' owner, so the request role needs no write privilege
-- on the summaries. They keep this search path, in which no temporary table can shadow a name.
SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

CREATE FUNCTION summarize_sales() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        PERFORM add_sales_to_summaries(ARRAY(SELECT inserted::transactions FROM inserted), 1);
    ELSE
        PERFORM add_sales_to_summaries(ARRAY[OLD], -1);
        PERFORM add_sales_to_summaries(ARRAY[NEW], 1);
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER summarize_insert AFTER INSERT ON transactions REFERENCING NEW TABLE AS inserted
FOR EACH STATEMENT EXECUTE FUNCTION summarize_sales();
CREATE TRIGGER summarize_void AFTER UPDATE OF status ON transactions
FOR EACH ROW EXECUTE FUNCTION summarize_sales();

CREATE FUNCTION summarize_lines() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        PERFORM add_lines_to_summaries(ARRAY(SELECT inserted::transaction_lines FROM inserted), 1);
    ELSE
        PERFORM add_lines_to_summaries(ARRAY[OLD], -1);
        PERFORM add_lines_to_summaries(ARRAY[NEW], 1);
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER summarize_insert AFTER INSERT ON transaction_lines REFERENCING NEW TABLE AS inserted
FOR EACH STATEMENT EXECUTE FUNCTION summarize_lines();
CREATE TRIGGER summarize_void AFTER UPDATE OF voided ON transaction_lines
FOR EACH ROW EXECUTE FUNCTION summarize_lines();
