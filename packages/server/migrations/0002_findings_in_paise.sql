-- The rows that an import lists held rupees: their figures as numbers, and those in their reasons as text.
UPDATE "price_imports" SET "findings" = jsonb_set("findings", '{listed}', (
	SELECT jsonb_object_agg(outcome, (
		SELECT coalesce(jsonb_agg(finding || jsonb_strip_nulls(jsonb_build_object('reason', reason)) || price ORDER BY place), '[]')
		FROM jsonb_array_elements(list) WITH ORDINALITY AS listed(finding, place),
			LATERAL (
				SELECT CASE WHEN count(*) = 0 THEN '{}' ELSE jsonb_build_object(
					'price', (finding -> 'price') || jsonb_object_agg(key, round(value::numeric * 100))) END AS price
				FROM jsonb_each_text(finding -> 'price') WHERE key IN ('minPrice', 'modalPrice', 'maxPrice')) AS figures,
			LATERAL (
				SELECT CASE WHEN count(*) > 0 THEN (finding -> 'reason') || jsonb_build_object(
					'params', (finding #> '{reason,params}') - array_agg(key),
					'prices', jsonb_object_agg(key, round(translate(value, '₹,', '')::numeric * 100))) END AS reason
				FROM jsonb_each_text(finding #> '{reason,params}') WHERE key IN ('usual', 'min', 'modal', 'max')) AS quoted))
	FROM jsonb_each("findings" -> 'listed') AS lists(outcome, list)))
WHERE "findings" IS NOT NULL;--> statement-breakpoint
-- An outlook's trial held average misses in rupees. It now holds totals, as its record does.
UPDATE "outlooks" SET "trial" = ("trial" - 'averageMiss') || jsonb_build_object(
	'miss', round(("trial" ->> 'averageMiss')::numeric * 100) * ("trial" ->> 'forecasts')::int,
	'lastPriceMiss', round(("trial" ->> 'lastPriceMiss')::numeric * 100) * ("trial" ->> 'forecasts')::int);
