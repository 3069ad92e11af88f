-- Sums of payments used to skip voided sales. Cancel their rows instead, and keep the money of a
-- sale that was voided after its shift had closed in that shift's drawer.
INSERT INTO payments (
    business_id, id, transaction_id, shift_id, method, purpose, amount, is_void_reversal,
    moved_at, receipt_no, branch_id, cashier_id, business_date
)
SELECT
    payment.business_id, gen_random_uuid(), payment.transaction_id, payment.shift_id,
    payment.method, part.purpose, part.amount, part.is_void_reversal,
    payment.moved_at, sale.receipt_no, payment.branch_id, payment.cashier_id, payment.business_date
FROM transactions AS sale
JOIN payments AS payment
    ON payment.business_id = sale.business_id AND payment.transaction_id = sale.id,
LATERAL (
    VALUES (payment.purpose, -payment.amount, true), ('voided_sale', payment.amount, false)
) AS part (purpose, amount, is_void_reversal)
WHERE sale.status = 'void' AND (part.is_void_reversal OR sale.voided_after_close);

UPDATE transactions SET revision = 1 WHERE status = 'void';

UPDATE shifts
SET adjusted_summary = adjusted_summary || jsonb_build_object('voided_sale_cash', kept.amount)
FROM (
    SELECT business_id, shift_id, sum(amount) AS amount
    FROM payments WHERE purpose = 'voided_sale' AND method = 'cash'
    GROUP BY business_id, shift_id
) AS kept
WHERE (kept.business_id, kept.shift_id) = (shifts.business_id, shifts.id);
