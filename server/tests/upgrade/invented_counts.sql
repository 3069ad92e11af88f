-- Adds to the 1.0 database what recording an opening from review wrote beside an open shift.
UPDATE shifts
SET closed_at = opened_at, counted_cash = opening_cash, close_reason = NULL
WHERE cashier_name = 'Ayu';
UPDATE transactions SET is_adjustment = true WHERE cashier_name = 'Ayu';

INSERT INTO shifts
SELECT copy.*
FROM shifts,
    unnest('{00000000-0000-4000-8000-000000000001,00000000-0000-4000-8000-000000000002}'::uuid[])
        AS copy_id,
    jsonb_populate_record(shifts, jsonb_build_object('id', copy_id)) AS copy
WHERE shifts.cashier_name = 'Ayu';

-- The second copy gets no review, so its count is real. Only the original gets a reviewed close.
INSERT INTO reviews (
    business_id, id, client_id, entry_type, staff_id, staff_name, branch_id, shift_id, payload,
    amount, error_code, error_message, status, created_at, sync_version
)
SELECT
    business_id, gen_random_uuid(), gen_random_uuid(), entry_type, cashier_id, cashier_name,
    branch_id, id, '{}', amount, 'left_on_device', '', 'recorded', opened_at + delay, sync_version
FROM shifts JOIN (
    VALUES
        ('1ec0c338-c471-47bf-8ba2-f81ec92ef75a'::uuid, 'open_shift', 0, interval '0'),
        ('1ec0c338-c471-47bf-8ba2-f81ec92ef75a', 'close_shift', 10000, '13 hours'),
        ('00000000-0000-4000-8000-000000000001', 'open_shift', 0, '0')
) AS entries (id, entry_type, amount, delay) USING (id);
