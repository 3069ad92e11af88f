DO $$
BEGIN
    IF to_regrole('klimis_visitor') IS NULL THEN
        CREATE ROLE klimis_visitor NOLOGIN NOBYPASSRLS;
    END IF;
    IF NOT pg_has_role('klimis_visitor', 'USAGE') THEN
        GRANT klimis_visitor TO CURRENT_USER;
    END IF;
EXCEPTION
    -- Roles belong to the cluster, so another database's migration may have just created it.
    WHEN duplicate_object OR unique_violation THEN
        NULL;
    WHEN insufficient_privilege THEN
        RAISE insufficient_privilege USING
            MESSAGE = current_user || ' must be a member of the role klimis_visitor',
            HINT = 'As a superuser, run: CREATE ROLE klimis_visitor; GRANT klimis_visitor TO '
                || quote_ident(current_user) || ';';
END
$$;

GRANT SELECT (id, name, logo_id) ON businesses TO klimis_visitor;
GRANT SELECT (business_id, id, name, role, branch_ids, performs_services, days_off, active)
ON staff TO klimis_visitor;
GRANT SELECT (
    business_id, id, name, category, type, price, is_open_price, duration_min, archived, deleted
) ON services TO klimis_visitor;
GRANT SELECT ON branches, pictures, service_prices TO klimis_visitor;
GRANT SELECT, INSERT, UPDATE (status, sync_version) ON bookings TO klimis_visitor;
GRANT SELECT (business_id, version, restore_id), UPDATE (version) ON sync_counters TO klimis_visitor;

GRANT EXECUTE ON FUNCTION
    get_public_sync_time, list_busy_intervals, list_clocked_in_barbers, list_public_bookings,
    list_public_tickets, list_staff_on_time_off
TO klimis_visitor;
REVOKE EXECUTE ON FUNCTION
    get_public_sync_time, list_public_bookings, list_public_tickets, list_staff_on_time_off
FROM klimis_request;
