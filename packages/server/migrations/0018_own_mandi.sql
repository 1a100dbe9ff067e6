ALTER TABLE "price_homes" DROP CONSTRAINT "price_homes_mandi_id_mandis_id_fk";
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mandi_id" uuid;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_mandi" ON "users" USING btree ("mandi_id");--> statement-breakpoint
UPDATE "users" SET "mandi_id" = "price_homes"."mandi_id" FROM "price_homes" WHERE "price_homes"."user_id" = "users"."id";--> statement-breakpoint
ALTER TABLE "price_homes" DROP COLUMN "mandi_id";