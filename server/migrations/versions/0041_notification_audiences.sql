-- The functions of this migration keep this search path.
SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

-- Set by lock_business. Any other write has already notified everybody.
CREATE FUNCTION is_notifying_by_row() RETURNS boolean STABLE
RETURN current_setting('klimis.notifies_by_row', true) IS NOT DISTINCT FROM 'true';

-- parse_change reads the payload. PostgreSQL sends a transaction's equal payloads once.
CREATE FUNCTION notify_audience(business_id uuid, kind text, target_id uuid) RETURNS void
RETURN pg_notify('klimis_changes', concat_ws(':', business_id, kind, target_id));

CREATE OR REPLACE FUNCTION notify_token_revocation() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM notify_audience(OLD.business_id, 'staff', OLD.staff_id);
    RETURN NULL;
END
$$;

-- The trigger's argument, if any, is the audience's kind. Without one, everybody is notified.
CREATE FUNCTION notify_business() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
    business_id uuid := COALESCE(to_jsonb(NEW) ->> 'business_id', NEW.id::text);
BEGIN
    PERFORM notify_audience(business_id, TG_ARGV[0], NULL);
    RETURN NULL;
END
$$;

-- The trigger's argument is the audience's kind: 'branch' or 'sellers'.
CREATE FUNCTION notify_branch() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM notify_audience(NEW.business_id, TG_ARGV[0], NEW.branch_id);
    RETURN NULL;
END
$$;

-- Like notify_branch, for a row without a branch. An Admin may be working in any branch.
CREATE FUNCTION notify_caller_branches() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM notify_audience(NEW.business_id, TG_ARGV[0], id) FROM branches
    WHERE business_id = NEW.business_id AND (is_admin() OR id = ANY (get_caller_branch_ids()));
    RETURN NULL;
END
$$;

-- The trigger's argument names the column with a staff id. The wage of a person who is paid daily
-- depends on their work in every branch, so the drawers that can pay it are notified too.
CREATE FUNCTION notify_staff() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    target_id uuid;
BEGIN
    FOREACH target_id IN ARRAY array_remove(
        ARRAY[to_jsonb(NEW) ->> TG_ARGV[0], to_jsonb(OLD) ->> TG_ARGV[0]], NULL
    ) LOOP
        PERFORM notify_audience(NEW.business_id, 'staff', target_id);
        PERFORM notify_audience(NEW.business_id, 'sellers', branches.id)
        FROM pay_settings
        JOIN staff ON (staff.business_id, staff.id) = (NEW.business_id, target_id)
        JOIN branches ON branches.business_id = NEW.business_id
            AND (staff.role = 'admin' OR branches.id = ANY (staff.branch_ids))
        WHERE (pay_settings.business_id, pay_settings.staff_id) = (NEW.business_id, target_id)
            AND pay_settings.is_paid_daily;
    END LOOP;
    RETURN NULL;
END
$$;

CREATE PROCEDURE notify_changes_of(table_names text[], function_name text, argument text = NULL)
LANGUAGE plpgsql AS $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY table_names LOOP
        EXECUTE 'CREATE OR REPLACE TRIGGER ' || quote_ident(function_name)
            || ' AFTER INSERT OR UPDATE ON ' || quote_ident(table_name)
            || ' FOR EACH ROW WHEN (is_notifying_by_row()) EXECUTE FUNCTION '
            || quote_ident(function_name) || '(' || concat(quote_literal(argument)) || ')';
    END LOOP;
END
$$;

CALL notify_changes_of('{businesses, branches, staff, services, time_off}', 'notify_business');
CALL notify_changes_of('{activity_events}', 'notify_business', 'admins');
CALL notify_changes_of('{attendance, bookings, queue_tickets}', 'notify_branch', 'branch');
CALL notify_changes_of(
    '{cash_movements, payments, refunds, reviews, shifts, stock_levels, transactions}',
    'notify_branch',
    'sellers'
);
CALL notify_changes_of('{attendance, cash_movements, reviews}', 'notify_staff', 'staff_id');
CALL notify_changes_of('{refund_lines, tips, transaction_lines}', 'notify_staff', 'barber_id');
CALL notify_changes_of('{shifts}', 'notify_staff', 'cashier_id');

-- Other branches get a customer's points and visits with their next timed pull.
CREATE TRIGGER notify_new_customer AFTER INSERT ON customers FOR EACH ROW
WHEN (is_notifying_by_row()) EXECUTE FUNCTION notify_caller_branches('sellers');
CREATE TRIGGER notify_haircut_note AFTER UPDATE OF notes ON customers FOR EACH ROW
WHEN (is_notifying_by_row()) EXECUTE FUNCTION notify_caller_branches('branch');

-- A use matters to other branches only if it takes the last one, or gives that back.
CREATE TRIGGER notify_availability AFTER UPDATE ON vouchers FOR EACH ROW
WHEN (
    is_notifying_by_row()
    AND (OLD.used_count < OLD.max_uses) IS DISTINCT FROM (NEW.used_count < NEW.max_uses)
)
EXECUTE FUNCTION notify_business();
