CREATE TABLE "price_homes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"mandi_id" uuid,
	"commodity_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "price_alerts" ADD COLUMN "reached_varieties" jsonb;--> statement-breakpoint
ALTER TABLE "price_homes" ADD CONSTRAINT "price_homes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_homes" ADD CONSTRAINT "price_homes_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE set null ON UPDATE no action;