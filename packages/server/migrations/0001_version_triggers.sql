-- Processes keep prices and names in memory, so every write to them, by whatever means, raises a version. A version is
-- a count, raised under its row's lock: it grows in the order of commits, and so does the sum of them all.
-- "OR REPLACE", because a restore drops the tables and runs this again.
CREATE OR REPLACE FUNCTION raise_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO public.data_versions AS stored VALUES ('catalogue', 1)
	ON CONFLICT (name) DO UPDATE SET version = stored.version + 1;
	RETURN NULL;
END $$;
--> statement-breakpoint
-- Planned afresh each time, since a statement may write one row or thousands.
CREATE OR REPLACE FUNCTION raise_price_versions() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	written text := CASE TG_OP
		WHEN 'INSERT' THEN 'new_rows'
		WHEN 'DELETE' THEN 'old_rows'
		WHEN 'UPDATE' THEN '(TABLE old_rows UNION ALL TABLE new_rows) AS both_rows'
		WHEN 'TRUNCATE' THEN 'public.price_versions'
	END;
BEGIN
	IF TG_TABLE_NAME = 'price_points' AND TG_OP <> 'TRUNCATE' THEN
		written := format('public.price_series WHERE id = ANY (ARRAY(SELECT series_id FROM %s))', written);
	END IF;
	EXECUTE format(
		'INSERT INTO public.price_versions AS stored SELECT DISTINCT commodity_id, 1 FROM %s ORDER BY commodity_id
		ON CONFLICT (commodity_id) DO UPDATE SET version = stored.version + 1', written);
	RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
	watched text;
BEGIN
	FOREACH watched IN ARRAY ARRAY['commodities', 'mandis', 'former_mandis'] LOOP
		EXECUTE format(
			'CREATE TRIGGER version_on_write AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON %I
			EXECUTE FUNCTION raise_catalogue_version()', watched);
	END LOOP;
	FOREACH watched IN ARRAY ARRAY['price_series', 'price_points', 'price_days', 'variety_days', 'support_prices'] LOOP
		EXECUTE format(
			'CREATE TRIGGER version_on_insert AFTER INSERT ON %1$I REFERENCING NEW TABLE AS new_rows %2$s;
			CREATE TRIGGER version_on_update AFTER UPDATE ON %1$I REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows %2$s;
			CREATE TRIGGER version_on_delete AFTER DELETE ON %1$I REFERENCING OLD TABLE AS old_rows %2$s;
			CREATE TRIGGER version_on_truncate AFTER TRUNCATE ON %1$I %2$s',
			watched, 'EXECUTE FUNCTION raise_price_versions()');
	END LOOP;
END $$;
--> statement-breakpoint
DELETE FROM data_versions WHERE name IN ('prices', 'catalogue-lists');
