-- The functions of this migration keep this search path.
SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

ALTER TABLE activity_events ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON activity_events TO klimis_request;
CREATE POLICY same_business ON activity_events AS RESTRICTIVE
USING (business_id = (SELECT get_caller_business_id()));
CREATE POLICY admin ON activity_events USING ((SELECT is_admin()));

ALTER TABLE activity_flags ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (status, dismissed_by_name) ON activity_flags TO klimis_request;
CREATE POLICY same_business ON activity_flags AS RESTRICTIVE
USING (business_id = (SELECT get_caller_business_id()));
CREATE POLICY admin ON activity_flags USING ((SELECT is_admin()));

-- Grants do not bind the tables' owner. Only the erasure of a deleted business removes events.
CREATE FUNCTION reject_activity_change() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
    IF TG_OP = 'DELETE'
        AND EXISTS (SELECT FROM business_deletions WHERE business_id = OLD.business_id)
    THEN
        RETURN OLD;
    END IF;
    RAISE insufficient_privilege USING MESSAGE = 'activity_events is append-only';
END
$$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON activity_events
FOR EACH ROW EXECUTE FUNCTION reject_activity_change();

-- column_values is keyed by column name. The person and the time default to the request's.
CREATE FUNCTION append_activity(column_values jsonb) RETURNS activity_events
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
    event activity_events := jsonb_populate_record(NULL::activity_events, column_values);
BEGIN
    event.id := gen_random_uuid();
    event.created_at := COALESCE(event.created_at, get_request_time());
    event.staff_id := COALESCE(event.staff_id, get_caller_id());
    event.reason := NULLIF(event.reason, '');
    event.changes := COALESCE(event.changes, '[]');
    SELECT name INTO event.staff_name FROM staff
    WHERE (business_id, id) = (event.business_id, event.staff_id);
    -- An event without a branch is dated in the first branch's time zone.
    SELECT (event.created_at AT TIME ZONE time_zone)::date INTO event.business_date FROM branches
    WHERE business_id = event.business_id AND id = COALESCE(event.branch_id, id)
    ORDER BY created_at LIMIT 1;

    INSERT INTO activity_events SELECT event.*;
    RETURN event;
END
$$;

CREATE FUNCTION build_change(field text, old_value anycompatible, new_value anycompatible)
RETURNS jsonb LANGUAGE sql STABLE
AS $$ SELECT jsonb_build_object('field', field, 'old_value', old_value, 'new_value', new_value) $$;

CREATE FUNCTION log_import(import_type text, changes jsonb) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(jsonb_build_object(
        'business_id', get_caller_business_id(), 'type', 'import',
        'record_type', 'import', 'record_name', import_type, 'changes', changes
    ));
END
$$;

REVOKE ALL ON FUNCTION append_activity, log_import FROM PUBLIC;
GRANT EXECUTE ON FUNCTION log_import TO klimis_request;
