SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

CALL log_changes_of('expenses', 'expense', '{day_of_month, series_id}');

CREATE FUNCTION log_fee_rate_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    old_rates jsonb := COALESCE(to_jsonb(OLD), (
        SELECT to_jsonb(earlier) FROM fee_rate_changes AS earlier
        WHERE business_id = NEW.business_id AND effective_from < NEW.effective_from
        ORDER BY effective_from DESC LIMIT 1
    ));
BEGIN
    PERFORM append_activity(jsonb_build_object(
        'business_id', NEW.business_id, 'type', 'rate_change',
        'record_type', 'business', 'record_id', NEW.business_id,
        'changes', jsonb_agg(build_change(rate.key, old_value, rate.value))
            || describe_effective_date(NEW.effective_from)
    ))
    FROM jsonb_each(to_jsonb(NEW) - '{business_id, effective_from}'::text[]) AS rate,
        COALESCE(old_rates -> rate.key, '0') AS old_value
    WHERE old_value <> rate.value
    HAVING count(*) > 0;
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER INSERT OR UPDATE ON fee_rate_changes FOR EACH ROW
EXECUTE FUNCTION log_fee_rate_change();

-- Earlier rates replace a row by deleting it.
CREATE TRIGGER log_removal AFTER DELETE ON fee_rate_changes FOR EACH ROW
EXECUTE FUNCTION log_row_change(business);

CREATE FUNCTION log_recategorization() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    PERFORM append_activity(describe_movement(movement) || jsonb_build_object(
        'type', 'expense_change',
        'changes', jsonb_build_array(
            build_change('category', COALESCE(OLD.category, movement.category), NEW.category)
        )
    ))
    FROM cash_movements AS movement
    WHERE (business_id, id) = (NEW.business_id, NEW.movement_id)
        AND OLD.category IS DISTINCT FROM NEW.category;

    IF NEW.category = 'wages' THEN
        PERFORM set_flag(false, jsonb_build_object(
            'business_id', NEW.business_id, 'record_id', NEW.movement_id, 'type', 'large_cash_out'
        ));
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER log_changes AFTER INSERT OR UPDATE ON drawer_expense_categories FOR EACH ROW
EXECUTE FUNCTION log_recategorization();
