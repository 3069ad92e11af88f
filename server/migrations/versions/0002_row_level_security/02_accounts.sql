-- The request role has no privileges on users, password_resets or rate_limit_events.

GRANT SELECT, UPDATE ON sync_counters TO klimis_request;
CREATE POLICY any_role ON sync_counters USING (true);

GRANT SELECT, UPDATE ON businesses TO klimis_request;
CREATE POLICY any_role_reads ON businesses FOR SELECT USING (true);
CREATE POLICY admin ON businesses USING ((SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE ON branches TO klimis_request;
CREATE POLICY any_role_reads ON branches FOR SELECT USING (true);
CREATE POLICY admin ON branches USING ((SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE ON staff TO klimis_request;
CREATE POLICY any_role_reads ON staff FOR SELECT USING (true);
CREATE POLICY admin ON staff USING ((SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE, DELETE ON invitations TO klimis_request;
CREATE POLICY admin ON invitations USING ((SELECT is_admin()));

GRANT SELECT, DELETE ON auth_sessions TO klimis_request;
CREATE POLICY admin_or_own ON auth_sessions
USING ((SELECT is_admin()) OR staff_id = (SELECT get_caller_id()));

GRANT SELECT, INSERT, UPDATE ON services TO klimis_request;
CREATE POLICY any_role_reads ON services FOR SELECT USING (true);
CREATE POLICY admin ON services USING ((SELECT is_admin()));

GRANT SELECT, INSERT, UPDATE ON service_prices TO klimis_request;
CREATE POLICY any_role_reads ON service_prices FOR SELECT USING (true);
CREATE POLICY admin ON service_prices USING ((SELECT is_admin()));
