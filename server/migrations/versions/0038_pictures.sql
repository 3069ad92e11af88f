-- JPEG and PNG do not compress further.
ALTER TABLE pictures ALTER COLUMN content SET STORAGE EXTERNAL;

ALTER TABLE pictures ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON pictures TO klimis_request;
CREATE POLICY same_business ON pictures AS RESTRICTIVE
USING (business_id = (SELECT get_caller_business_id()));
CREATE POLICY any_role_reads ON pictures FOR SELECT USING (true);
CREATE POLICY admin ON pictures USING ((SELECT is_admin()));
CREATE POLICY visitor_reads_logo ON pictures AS RESTRICTIVE
USING ((SELECT NOT is_visitor()) OR id = (SELECT logo_id FROM businesses));

-- The look of an item or a person changes no money and no access.
CALL log_changes_of('services', 'service', '{color, glyph, normalized_name, picture_id}');
CALL log_changes_of(
    'staff',
    'staff',
    '{admin_removed_at, color, invitation_expires_at, invitation_status, picture_id, user_id}'
);

-- Active barbers come first, since their columns in the calendar must differ. The new version
-- makes devices pull the colors.
WITH counters AS (
    UPDATE sync_counters SET version = version + 1 RETURNING business_id, version
), positions AS (
    SELECT business_id, id, row_number() OVER (
        PARTITION BY business_id ORDER BY active DESC, performs_services DESC, created_at, id
    ) - 1 AS staff_index
    FROM staff
)
UPDATE staff SET color = mod(staff_index, 12), sync_version = counters.version
FROM positions JOIN counters USING (business_id)
WHERE (staff.business_id, staff.id) = (positions.business_id, positions.id);
