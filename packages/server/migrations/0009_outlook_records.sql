ALTER TABLE "outlooks" ALTER COLUMN "trial" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "outlooks" ADD COLUMN "record" jsonb;--> statement-breakpoint
-- The trial was counted on the errors that made its range, and the direction was mostly a quote snapping back.
UPDATE "outlooks" SET "trial" = NULL, "direction" = 'flat', "record" = (
  SELECT jsonb_build_object('forecasts', forecasts, 'inRange', in_range, 'miss', miss, 'lastPriceMiss', last_price_miss)
  FROM "outlook_records" totals
  WHERE (totals.commodity_id, totals.of_level, totals.horizon_days) = (outlooks.commodity_id, outlooks.series_id = 0, outlooks.horizon_days)
);--> statement-breakpoint
DELETE FROM "outlook_refreshes";
