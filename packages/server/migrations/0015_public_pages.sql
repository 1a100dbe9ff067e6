CREATE TABLE "former_names" (
	"subject_id" uuid NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"district" text NOT NULL,
	CONSTRAINT "former_names_subject_id_name_state_district_pk" PRIMARY KEY("subject_id","name","state","district")
);
--> statement-breakpoint
CREATE TABLE "public_site" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"is_open" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trade_links" (
	"trade_id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"shared_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trade_links_key_unique" UNIQUE("key")
);
--> statement-breakpoint
ALTER TABLE "trade_links" ADD CONSTRAINT "trade_links_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- Only a new install has no commodities yet. One that was private stays so until an admin opens it.
INSERT INTO public_site (is_open) SELECT NOT EXISTS (SELECT FROM commodities) AND NOT EXISTS (SELECT FROM users);
--> statement-breakpoint
CREATE TRIGGER version_on_write AFTER INSERT OR UPDATE OR DELETE ON public_site
EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE OR REPLACE FUNCTION keep_former_name() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
	was jsonb := to_jsonb(OLD);
BEGIN
	INSERT INTO public.former_names VALUES (OLD.id, OLD.name, coalesce(was->>'state', ''), coalesce(was->>'district', ''))
	ON CONFLICT DO NOTHING;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER name_on_update AFTER UPDATE ON commodities FOR EACH ROW
WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION keep_former_name();
--> statement-breakpoint
CREATE TRIGGER name_on_update AFTER UPDATE ON mandis FOR EACH ROW
WHEN ((OLD.name, OLD.state, OLD.district) <> (NEW.name, NEW.state, NEW.district)) EXECUTE FUNCTION keep_former_name();
--> statement-breakpoint
CREATE TRIGGER name_on_delete AFTER DELETE ON commodities FOR EACH ROW EXECUTE FUNCTION keep_former_name();
--> statement-breakpoint
CREATE TRIGGER name_on_delete AFTER DELETE ON mandis FOR EACH ROW EXECUTE FUNCTION keep_former_name();
