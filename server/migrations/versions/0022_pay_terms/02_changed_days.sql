CREATE TABLE changed_days (
    business_id uuid,
    staff_id uuid,
    business_date date,
    CONSTRAINT pk_changed_days PRIMARY KEY (business_id, staff_id, business_date)
);
GRANT SELECT, INSERT, DELETE ON changed_days TO klimis_request;
-- The trigger runs as whoever writes attendance. A row only causes a recalculation.
CREATE POLICY any_role_inserts ON changed_days FOR INSERT WITH CHECK (true);

CREATE FUNCTION mark_changed_day() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO changed_days (business_id, staff_id, business_date)
    VALUES
        (NEW.business_id, NEW.staff_id, NEW.business_date),
        (NEW.business_id, NEW.staff_id, coalesce(OLD.business_date, NEW.business_date))
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
CREATE TRIGGER mark_changed_day AFTER INSERT OR UPDATE OF business_date ON attendance
FOR EACH ROW EXECUTE FUNCTION mark_changed_day();

-- The dates after a person's last paid period, and those whose allowance a paid period missed.
INSERT INTO changed_days
SELECT DISTINCT business_id, staff_id, business_date FROM attendance
WHERE NOT EXISTS (
    SELECT FROM payslips
    WHERE (business_id, staff_id) = (attendance.business_id, attendance.staff_id)
        AND status = 'paid' AND period_to >= attendance.business_date
)
UNION (
    SELECT business_id, staff_id, business_date
    FROM attendance JOIN payslips USING (business_id, staff_id)
    WHERE business_date BETWEEN period_from AND period_to
        AND (breakdown ->> 'daily_allowance')::bigint > 0
    EXCEPT
    SELECT business_id, staff_id, business_date FROM paid_days WHERE kind = 'allowance'
);
