-- Logs every changed column of a table, including columns that later migrations add.

CREATE FUNCTION classify_change(table_name text, column_name text) RETURNS text IMMUTABLE
RETURN CASE
    WHEN table_name = 'expenses' THEN 'expense_change'
    WHEN table_name ~ '^(fee|pay)_' OR column_name ~ 'commission|override' THEN 'rate_change'
    WHEN column_name ~ 'price|cost' THEN 'price_change'
    WHEN table_name = 'staff' AND column_name IN ('role', 'branch_ids', 'active') THEN 'role_change'
    ELSE 'settings_change'
END;

-- The log shows that such a column changed, but never its values.
CREATE FUNCTION is_secret_column(column_name text) RETURNS boolean IMMUTABLE
RETURN column_name ~ '(^|_)(email|hash|key|password|phone|pin|secret|token)(_|$)';

CREATE FUNCTION is_importing() RETURNS boolean STABLE
RETURN current_setting('klimis.is_importing', true) IS NOT DISTINCT FROM 'on';

CREATE FUNCTION find_record_name(target_business_id uuid, record_id uuid) RETURNS text STABLE
RETURN COALESCE(
    (SELECT name FROM staff WHERE (business_id, id) = (target_business_id, record_id)),
    (SELECT name FROM services WHERE (business_id, id) = (target_business_id, record_id)),
    (SELECT name FROM branches WHERE (business_id, id) = (target_business_id, record_id))
);

-- The trigger's first argument is the record type, and the others name the columns to ignore.
-- The record's id is the row's <record type>_id, or else its id.
CREATE FUNCTION log_row_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    old_row jsonb := jsonb_strip_nulls(to_jsonb(OLD));
    new_row jsonb := jsonb_strip_nulls(to_jsonb(NEW));
    any_row jsonb := COALESCE(to_jsonb(NEW), to_jsonb(OLD));
    row_business_id uuid := COALESCE(any_row ->> 'business_id', any_row ->> 'id');
    row_record_id uuid := COALESCE(any_row ->> (TG_ARGV[0] || '_id'), any_row ->> 'id');
    ignored_columns text[] :=
        TG_ARGV || ARRAY['business_id', 'id', TG_ARGV[0] || '_id', 'created_at', 'sync_version'];
BEGIN
    -- Registration and erasure have no caller.
    IF TG_OP <> 'UPDATE' AND get_caller_id() IS NULL THEN
        RETURN NULL;
    END IF;

    PERFORM append_activity(jsonb_build_object(
        'business_id', row_business_id,
        'type', event_type,
        'branch_id', CASE TG_ARGV[0]
            WHEN 'branch' THEN row_record_id ELSE (any_row ->> 'branch_id')::uuid
        END,
        'record_type', TG_ARGV[0],
        'record_id', row_record_id,
        'record_name', COALESCE(
            any_row ->> 'name', any_row ->> 'code', find_record_name(row_business_id, row_record_id)
        ),
        'changes', jsonb_agg(
            CASE WHEN is_secret_column(column_name)
                THEN jsonb_build_object('field', column_name, 'is_secret', true)
                ELSE build_change(column_name, old_row -> column_name, new_row -> column_name)
            END
            ORDER BY column_name
        )
    ))
    FROM jsonb_object_keys(any_row - ignored_columns) AS column_name,
        LATERAL (
            -- A new service or person is one event, of the type of its main column.
            SELECT classify_change(TG_TABLE_NAME, CASE
                WHEN TG_OP = 'UPDATE' THEN column_name
                WHEN any_row ? 'price' THEN 'price'
                ELSE 'role'
            END) AS event_type
        ) AS classification
    WHERE old_row -> column_name IS DISTINCT FROM new_row -> column_name
    GROUP BY event_type;
    RETURN NULL;
END
$$;

CREATE PROCEDURE log_changes_of(table_name text, record_type text, ignored_columns text[] = '{}')
LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE 'CREATE OR REPLACE TRIGGER log_changes AFTER INSERT OR UPDATE OR DELETE ON '
        || quote_ident(table_name)
        || ' FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION log_row_change('
        || array_to_string(record_type || ignored_columns, ', ') || ')';
END
$$;

CALL log_changes_of('businesses', 'business');
CALL log_changes_of('branches', 'branch', '{was_drawer_shared}');
CALL log_changes_of('devices', 'device', '{created_version, last_synced_at, unsent_count}');
CALL log_changes_of('pay_settings', 'staff');
CALL log_changes_of('services', 'service', '{normalized_name}');
CALL log_changes_of(
    'staff', 'staff', '{admin_removed_at, invitation_expires_at, invitation_status, user_id}'
);
CALL log_changes_of('staff_pins', 'staff');
CALL log_changes_of('time_off', 'staff');
CALL log_changes_of('vouchers', 'voucher', '{used_count}');

-- A branch's or a barber's price changes by replacing one row and adding another, so this runs at
-- commit, when both are written.
CREATE FUNCTION log_price_override() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    old_price bigint;
    new_price bigint;
BEGIN
    SELECT
        max(price) FILTER (WHERE replaced_at = get_request_time()),
        max(price) FILTER (WHERE replaced_at IS NULL)
    INTO old_price, new_price
    FROM service_prices
    WHERE (business_id, service_id) = (NEW.business_id, NEW.service_id)
        AND COALESCE(branch_id, staff_id) = COALESCE(NEW.branch_id, NEW.staff_id);

    IF TG_OP = 'INSERT' OR new_price IS NULL THEN
        PERFORM append_activity(jsonb_build_object(
            'business_id', NEW.business_id, 'type', 'price_change', 'branch_id', NEW.branch_id,
            'record_type', 'service', 'record_id', NEW.service_id,
            'record_name', find_record_name(NEW.business_id, NEW.service_id),
            'changes', jsonb_build_array(
                build_change('price', old_price, new_price) || jsonb_build_object(
                    'item_name',
                    find_record_name(NEW.business_id, COALESCE(NEW.branch_id, NEW.staff_id))
                )
            )
        ));
    END IF;
    RETURN NULL;
END
$$;
CREATE CONSTRAINT TRIGGER log_changes AFTER INSERT OR UPDATE ON service_prices
INITIALLY DEFERRED FOR EACH ROW
WHEN (
    COALESCE(NEW.branch_id, NEW.staff_id) IS NOT NULL
    AND get_caller_id() IS NOT NULL
    AND NOT is_importing()
)
EXECUTE FUNCTION log_price_override();

-- A rate that takes effect on the earliest date applies to all dates.
CREATE FUNCTION describe_effective_date(effective_from date) RETURNS jsonb STABLE
RETURN CASE
    WHEN effective_from <= '1970-01-01' THEN '[]'
    ELSE jsonb_build_array(build_change('effective_from', NULL, effective_from))
END;

-- A new row replaces the rates of the latest earlier row that set them.
CREATE FUNCTION log_pay_rate_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(jsonb_build_object(
        'business_id', NEW.business_id, 'type', 'rate_change',
        'record_type', 'staff', 'record_id', NEW.staff_id,
        'record_name', find_record_name(NEW.business_id, NEW.staff_id),
        'changes', jsonb_agg(build_change(rate.key, old_value, rate.value))
            || describe_effective_date(NEW.effective_from)
    ))
    FROM
        jsonb_each(
            jsonb_strip_nulls(to_jsonb(NEW)) - '{business_id, staff_id, effective_from}'::text[]
        ) AS rate,
        LATERAL (
            SELECT COALESCE(jsonb_strip_nulls(to_jsonb(OLD)) -> rate.key, (
                SELECT to_jsonb(earlier) -> rate.key FROM pay_rate_changes AS earlier
                WHERE (business_id, staff_id) = (NEW.business_id, NEW.staff_id)
                    AND effective_from < NEW.effective_from
                    AND to_jsonb(earlier) ->> rate.key IS NOT NULL
                ORDER BY effective_from DESC LIMIT 1
            ), '0') AS old_value
        ) AS previous_rate
    WHERE old_value <> rate.value
    HAVING count(*) > 0;
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER INSERT OR UPDATE ON pay_rate_changes FOR EACH ROW
EXECUTE FUNCTION log_pay_rate_change();
