CREATE TABLE "mandi_joins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"district" text NOT NULL,
	"mandi_id" uuid NOT NULL,
	"is_confirmed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "variety_names" (
	"variety_key" text PRIMARY KEY NOT NULL,
	"name_hi" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "commodities" ADD COLUMN "needs_hindi_name" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mandis" ADD COLUMN "needs_hindi_name" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mandi_joins" ADD CONSTRAINT "mandi_joins_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
UPDATE "commodities" SET "needs_hindi_name" = "name_hi" = "name";--> statement-breakpoint
UPDATE "mandis" SET "needs_hindi_name" = "name_hi" IS NULL;--> statement-breakpoint
CREATE TRIGGER version_on_write AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON "mandi_joins"
EXECUTE FUNCTION raise_catalogue_version();--> statement-breakpoint
CREATE TRIGGER version_on_write AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON "variety_names"
EXECUTE FUNCTION raise_catalogue_version();
