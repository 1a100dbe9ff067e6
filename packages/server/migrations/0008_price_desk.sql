CREATE TABLE "closures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mandi_id" uuid,
	"state" text,
	"weekdays" text[],
	"name" text,
	"name_hi" text,
	"first_day" date,
	"last_day" date
);
--> statement-breakpoint
CREATE TABLE "merges" (
	"from_id" uuid PRIMARY KEY NOT NULL,
	"into_id" uuid NOT NULL,
	"field" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"is_done" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quoted_units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mandi_id" uuid NOT NULL,
	"commodity_id" uuid NOT NULL,
	"unit" text NOT NULL,
	"quoted_price" bigint NOT NULL,
	"quintal_price" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quoted_units_pair" UNIQUE("mandi_id","commodity_id")
);
--> statement-breakpoint
CREATE TABLE "stale_days" (
	"commodity_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "stale_days_commodity_id_date_pk" PRIMARY KEY("commodity_id","date")
);
--> statement-breakpoint
CREATE TABLE "held_answers" (
	"held_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	CONSTRAINT "held_answers_held_id_import_id_pk" PRIMARY KEY("held_id","import_id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mandi_limit" uuid[];--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "cause" text;--> statement-breakpoint
ALTER TABLE "held_prices" ADD COLUMN "origin" uuid;--> statement-breakpoint
ALTER TABLE "price_points" ADD COLUMN "origin" uuid;--> statement-breakpoint
ALTER TABLE "price_revisions" ADD COLUMN "origin" uuid;--> statement-breakpoint
ALTER TABLE "price_revisions" ADD COLUMN "hides" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "price_revisions" ADD COLUMN "is_typed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "price_revisions" ADD COLUMN "replaces_typed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "price_revisions" ADD COLUMN "adds_grades" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "closures" ADD CONSTRAINT "closures_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merges" ADD CONSTRAINT "merges_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quoted_units" ADD CONSTRAINT "quoted_units_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quoted_units" ADD CONSTRAINT "quoted_units_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_answers" ADD CONSTRAINT "held_answers_held_id_held_prices_id_fk" FOREIGN KEY ("held_id") REFERENCES "public"."held_prices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_answers" ADD CONSTRAINT "held_answers_import_id_price_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."price_imports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "closures_mandi" ON "closures" USING btree ("mandi_id");--> statement-breakpoint
UPDATE "price_revisions" SET "is_typed" = true WHERE "batch_id" IN (SELECT "id" FROM "price_batches" WHERE "source" = 'entry');--> statement-breakpoint
UPDATE "price_imports" SET "report" = "report" || '{"typed": 0, "regraded": 0, "converted": 0}' WHERE "report" IS NOT NULL;
