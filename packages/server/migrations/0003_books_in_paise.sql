-- The books held rupees inside their JSON values. A rate is money unless its basis is a percent.
CREATE FUNCTION in_paise(held jsonb) RETURNS jsonb LANGUAGE plpgsql STRICT AS $$
BEGIN
	IF jsonb_typeof(held) = 'array' THEN
		RETURN (
			SELECT coalesce(jsonb_agg(in_paise(item) ORDER BY place), '[]')
			FROM jsonb_array_elements(held) WITH ORDINALITY AS items (item, place)
		);
	END IF;
	RETURN (
		SELECT jsonb_object_agg(key, CASE
			WHEN jsonb_typeof(value) IN ('object', 'array') THEN in_paise(value)
			WHEN key IN ('amount', 'pricePerUnit') OR (key = 'rate' AND held ->> 'basis' <> 'percent')
				THEN to_jsonb(round(value::numeric * 100))
			ELSE value
		END)
		FROM jsonb_each(held)
	);
END $$;--> statement-breakpoint
UPDATE "book_history" SET "record" = in_paise("record");--> statement-breakpoint
UPDATE "books" SET "charges" = in_paise("charges") WHERE "charges" IS NOT NULL;--> statement-breakpoint
UPDATE "ledger_entries" SET "lot" = in_paise("lot") WHERE "lot" IS NOT NULL;--> statement-breakpoint
UPDATE "saudas" SET "seller_brokerage" = in_paise("seller_brokerage"), "buyer_brokerage" = in_paise("buyer_brokerage");--> statement-breakpoint
DROP FUNCTION in_paise;
