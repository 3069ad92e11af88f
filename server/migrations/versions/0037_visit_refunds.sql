DROP FUNCTION get_visit_history;

-- The function of revision 0002, with refund_total.
CREATE FUNCTION get_visit_history(
    visitor_id uuid, before_created_at timestamptz, before_id uuid, row_limit integer
)
RETURNS TABLE (
    id uuid,
    created_at timestamptz,
    business_date date,
    branch_name text,
    lines jsonb,
    total bigint,
    refund_total bigint,
    points_earned bigint,
    points_redeemed bigint
)
STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp
BEGIN ATOMIC
    SELECT
        sale.id,
        sale.created_at,
        sale.business_date,
        branch.name,
        (
            SELECT jsonb_agg(
                jsonb_build_object(
                    'service_id', line.service_id,
                    'name', line.name,
                    'qty', line.qty,
                    'barber_id', line.barber_id,
                    'barber_name', line.barber_name
                )
                ORDER BY line.line_index
            )
            FROM transaction_lines AS line
            WHERE line.business_id = sale.business_id AND line.transaction_id = sale.id
        ),
        sale.total,
        (
            SELECT COALESCE(sum(refund.amount), 0)::bigint
            FROM refunds AS refund
            WHERE refund.business_id = sale.business_id
                AND refund.transaction_id = sale.id
                AND refund.status = 'paid'
        ),
        sale.points_earned,
        sale.points_redeemed
    FROM transactions AS sale
    JOIN branches AS branch ON branch.business_id = sale.business_id AND branch.id = sale.branch_id
    WHERE (SELECT is_admin_or_cashier())
        AND sale.business_id = (SELECT get_caller_business_id())
        AND sale.customer_id = visitor_id
        AND sale.status = 'paid'
        AND (sale.created_at, sale.id) < (COALESCE(before_created_at, 'infinity'), before_id)
    ORDER BY sale.created_at DESC, sale.id DESC
    LIMIT row_limit;
END;
REVOKE EXECUTE ON FUNCTION get_visit_history FROM PUBLIC;
GRANT EXECUTE ON FUNCTION get_visit_history TO klimis_request;
