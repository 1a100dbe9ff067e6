CREATE TABLE "backup_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"outcome" text DEFAULT 'running' NOT NULL,
	"size_bytes" bigint
);
