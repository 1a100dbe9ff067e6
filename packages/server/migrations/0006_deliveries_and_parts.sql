CREATE TABLE "deal_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trade_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"truck" jsonb,
	"settlement" jsonb,
	"note" text,
	"status" text DEFAULT 'waiting' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"by_party" text NOT NULL,
	"author_ids" uuid[] NOT NULL,
	"objection" text,
	"objector_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"stated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deal_records_kind" CHECK ((kind = 'truck') = (truck is not null) and (kind = 'settlement') = (settlement is not null))
);
--> statement-breakpoint
CREATE TABLE "phone_deals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"org_id" uuid,
	"side" text NOT NULL,
	"commodity_id" uuid NOT NULL,
	"party_name" text NOT NULL,
	"date" date NOT NULL,
	"quantity" numeric(15, 3) NOT NULL,
	"unit" text NOT NULL,
	"price_per_unit" bigint NOT NULL,
	"delivered_quantity" numeric(15, 3) NOT NULL,
	"closed" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "track_records" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"deals_fulfilled" integer NOT NULL,
	"deals_failed" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "trade_documents" ADD COLUMN "truck_id" uuid;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "deliver_by" date;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "tolerance_pct" numeric(5, 2);--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "final_weight" text DEFAULT 'received' NOT NULL;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "credit_days" integer;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "cash_discount_pct" numeric(5, 2);--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "in_parts" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "min_quantity" numeric(15, 3);--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "taken_quantity" numeric(15, 3) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "last_part_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "part_of_id" uuid;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "failed_party" text;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "settled_quantity" numeric(15, 3) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "delivered_quantity" numeric(15, 3);--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "pending_quantity" numeric(15, 3);--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "payable" bigint;--> statement-breakpoint
ALTER TABLE "deal_records" ADD CONSTRAINT "deal_records_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_records" ADD CONSTRAINT "deal_records_objector_id_users_id_fk" FOREIGN KEY ("objector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_deals" ADD CONSTRAINT "phone_deals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phone_deals" ADD CONSTRAINT "phone_deals_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_records" ADD CONSTRAINT "track_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deal_records_trade" ON "deal_records" USING btree ("trade_id","status");--> statement-breakpoint
CREATE INDEX "deal_records_authors" ON "deal_records" USING gin ("author_ids");--> statement-breakpoint
CREATE INDEX "deal_records_objector" ON "deal_records" USING btree ("objector_id") WHERE "deal_records"."objector_id" is not null;--> statement-breakpoint
CREATE INDEX "deal_records_unanswered_failures" ON "deal_records" USING btree ("stated_at") WHERE kind = 'failure' and status = 'waiting';--> statement-breakpoint
CREATE INDEX "phone_deals_user" ON "phone_deals" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "phone_deals_org" ON "phone_deals" USING btree ("org_id","date") WHERE "phone_deals"."org_id" is not null;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_part_of_id_trades_id_fk" FOREIGN KEY ("part_of_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "trades_parts" ON "trades" USING btree ("part_of_id") WHERE "trades"."part_of_id" is not null;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_never_overfilled" CHECK (taken_quantity between 0 and quantity);--> statement-breakpoint
ALTER TABLE "trades" drop column "standard_quantity";--> statement-breakpoint
ALTER TABLE "trades" ADD COLUMN "standard_quantity" numeric(18, 5) GENERATED ALWAYS AS ((quantity - taken_quantity) * case unit when 'kg' then 0.01 when 'quintal' then 1 when 'tonne' then 10 else 1 end) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "trades_market_quantity" ON "trades" USING btree ("standard_quantity") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
UPDATE "trades" SET "settled_quantity" = "agreed_quantity", "pending_quantity" = 0 WHERE "cancelled_at" IS NOT NULL;--> statement-breakpoint
INSERT INTO "track_records" ("user_id", "deals_fulfilled", "deals_failed")
SELECT "users"."id", count(*), 0
FROM "trades" CROSS JOIN unnest(ARRAY["owner_id", "counterparty_id"]) "party_id" JOIN "users" ON "users"."id" = "party_id"
WHERE "status" = 'completed' AND "users"."deleted_at" IS NULL
GROUP BY 1;
