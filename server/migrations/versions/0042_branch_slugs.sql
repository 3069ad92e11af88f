SELECT set_config('search_path', quote_ident(current_schema()) || ', pg_temp', true);

ALTER TABLE branch_slugs ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON branch_slugs TO klimis_request;
CREATE POLICY same_business ON branch_slugs AS RESTRICTIVE
USING (business_id = (SELECT get_caller_business_id()));
CREATE POLICY admin ON branch_slugs USING ((SELECT is_admin()));

INSERT INTO branch_slugs (slug, business_id, branch_id, claimed_at)
SELECT public_slug, business_id, id, now() FROM branches WHERE public_slug IS NOT NULL;

-- A business can move a former slug to another of its branches. A branch keeps its latest 20.
CREATE FUNCTION claim_slug() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    INSERT INTO branch_slugs (slug, business_id, branch_id, claimed_at)
    VALUES (NEW.public_slug, NEW.business_id, NEW.id, clock_timestamp())
    ON CONFLICT (slug) DO UPDATE SET branch_id = NEW.id, claimed_at = excluded.claimed_at
    WHERE branch_slugs.business_id = NEW.business_id;
    IF NOT FOUND THEN
        RAISE unique_violation USING MESSAGE = 'public_slug belongs to another business';
    END IF;

    DELETE FROM branch_slugs WHERE slug IN (
        SELECT slug FROM branch_slugs WHERE (business_id, branch_id) = (NEW.business_id, NEW.id)
        ORDER BY claimed_at DESC OFFSET 20
    );
    RETURN NULL;
END
$$;
CREATE TRIGGER claim_slug AFTER INSERT OR UPDATE OF public_slug ON branches FOR EACH ROW
WHEN (NEW.public_slug IS NOT NULL) EXECUTE FUNCTION claim_slug();
