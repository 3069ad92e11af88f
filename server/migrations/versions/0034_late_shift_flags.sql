SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

-- Recording any of a shift's reviews creates the shift if it is missing.
CREATE FUNCTION flag_late_opening() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    reviewed_entry_id uuid := (
        SELECT client_id FROM reviews
        WHERE (business_id, shift_id) = (NEW.business_id, NEW.id) LIMIT 1
    );
BEGIN
    PERFORM flag_late_entry(describe_shift(NEW), reviewed_entry_id, NEW.cashier_id, NEW.opened_at);
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_late_opening AFTER INSERT OR UPDATE OF opened_at ON shifts FOR EACH ROW
WHEN (is_late(NEW.opened_at)) EXECUTE FUNCTION flag_late_opening();

CREATE FUNCTION flag_late_closing() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    reviewed_entry_id uuid := (
        SELECT client_id FROM reviews
        WHERE (business_id, shift_id, entry_type) = (NEW.business_id, NEW.id, 'close_shift') LIMIT 1
    );
BEGIN
    PERFORM flag_late_entry(
        describe_shift(NEW), reviewed_entry_id, NEW.closed_by_id, NEW.counted_at
    );
    RETURN NULL;
END
$$;
CREATE TRIGGER flag_late_closing AFTER UPDATE ON shifts FOR EACH ROW
WHEN (OLD.status <> 'closed' AND NEW.status = 'closed' AND is_late(NEW.counted_at))
EXECUTE FUNCTION flag_late_closing();
