ALTER TABLE "merges" DROP CONSTRAINT "merges_actor_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "merges" DROP COLUMN "actor_id";