CREATE TABLE pay_rate_changes (
    business_id uuid,
    staff_id uuid,
    effective_from date,
    monthly_base_pay bigint,
    daily_allowance bigint,
    daily_minimum bigint,
    CONSTRAINT pk_pay_rate_changes PRIMARY KEY (business_id, staff_id, effective_from)
);
GRANT SELECT, INSERT, UPDATE, DELETE ON pay_rate_changes TO klimis_request;

-- The undated rates of release 1.0 apply to all dates.
INSERT INTO pay_rate_changes
SELECT business_id, staff_id, '1970-01-01', monthly_base_pay, daily_allowance FROM pay_settings;

ALTER TABLE pay_settings
    DROP monthly_base_pay,
    DROP daily_allowance,
    ADD is_paid_daily boolean NOT NULL DEFAULT false,
    ADD employed_from date,
    ADD employed_to date,
    ADD advance_instalment bigint;

ALTER TABLE payslips
    ADD earlier_pay varchar(32),
    ADD deducts_all_advances boolean NOT NULL DEFAULT false;

ALTER TABLE pay_corrections ALTER branch_id DROP NOT NULL;
CREATE INDEX ix_pay_corrections_unsettled ON pay_corrections (business_id, staff_id)
WHERE payslip_id IS NULL;

ALTER TABLE cash_movements
    ADD wage_date date,
    ADD CONSTRAINT ck_cash_movements_wage_has_recipient_and_date
    CHECK (category <> 'wage_payout' OR (staff_id IS NOT NULL AND wage_date IS NOT NULL));

CREATE TABLE paid_top_ups (
    business_id uuid,
    staff_id uuid,
    business_date date,
    daily_minimum bigint NOT NULL,
    amount bigint NOT NULL,
    CONSTRAINT pk_paid_top_ups PRIMARY KEY (business_id, staff_id, business_date)
);
GRANT SELECT, INSERT, DELETE ON paid_top_ups TO klimis_request;

CREATE TABLE advances (
    business_id uuid CONSTRAINT fk_advances_business_id REFERENCES businesses,
    id uuid,
    staff_id uuid NOT NULL,
    amount bigint NOT NULL CONSTRAINT ck_advances_amount_is_positive CHECK (amount > 0),
    instalment bigint,
    note text NOT NULL,
    business_date date NOT NULL,
    created_at timestamptz NOT NULL,
    created_by_name text NOT NULL,
    payslip_id uuid,
    void_reason text,
    voided_at timestamptz,
    voided_by_name text,
    CONSTRAINT pk_advances PRIMARY KEY (business_id, id),
    CONSTRAINT fk_advances_business_id_payslip_id
    FOREIGN KEY (business_id, payslip_id) REFERENCES payslips
);
CREATE INDEX ix_advances_recipient
ON advances (business_id, staff_id, business_date, created_at, id);
CREATE INDEX ix_advances_business_id_payslip_id ON advances (business_id, payslip_id);
GRANT SELECT, INSERT, UPDATE ON advances TO klimis_request;
