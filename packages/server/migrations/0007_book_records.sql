-- The books had a table for each kind of record, keyed by user. Their rows are set aside while the tables are rebuilt.
CREATE TEMPORARY TABLE "first_books" AS SELECT * FROM "books";--> statement-breakpoint
CREATE TEMPORARY TABLE "first_changes" AS SELECT * FROM "book_changes";--> statement-breakpoint
CREATE TEMPORARY TABLE "first_records" AS
WITH held AS (
	SELECT "user_id", "revision", NULL::timestamptz AS "replaced_at", 'party' AS "kind", "name_key", jsonb_build_object(
		'id', "id", 'version', "version", 'name', "name", 'phone', "phone", 'openingBalance', "opening_balance",
		'mergedIntoId', "merged_into_id", 'accountId', "account_id"
	) AS "record" FROM "ledger_parties"
	UNION ALL
	SELECT "user_id", "revision", NULL, 'entry', NULL, jsonb_build_object(
		'id', "id", 'version', "version", 'number', "number", 'voided', "voided", 'partyId', "party_id", 'type', "type",
		'amount', "amount", 'date', "date", 'note', "note", 'tradeId', "trade_id", 'billNumber', "bill_number",
		'paymentMode', "payment_mode", 'dueDate', "due_date", 'lot', "lot", 'receivedOn', "received_on",
		'saudaId', "sauda_id", 'saudaNumber', "sauda_number"
	) FROM "ledger_entries"
	UNION ALL
	SELECT "user_id", "revision", NULL, 'sauda', NULL, jsonb_build_object(
		'id', "id", 'version', "version", 'number', "number", 'voided', "voided", 'date', "date", 'sellerId', "seller_id",
		'buyerId', "buyer_id", 'commodityId', "commodity_id", 'quantity', "quantity", 'unit', "unit", 'bags', "bags",
		'pricePerUnit', "price_per_unit", 'terms', "terms", 'sellerBrokerage', "seller_brokerage",
		'buyerBrokerage', "buyer_brokerage",
		'commodity', (SELECT jsonb_build_object('name', "name", 'nameHi', "name_hi") FROM "commodities" WHERE "id" = "commodity_id")
	) FROM "saudas"
	UNION ALL
	SELECT "user_id", "charges_revision", NULL, 'charges', NULL, "charges" || '{"id": "00000000-0000-0000-0000-000000000000"}'
	FROM "books" WHERE "charges" IS NOT NULL
	UNION ALL
	SELECT "user_id", "revision", "replaced_at", CASE WHEN "record" ->> 'type' IS NULL THEN 'sauda' ELSE 'entry' END, NULL, "record"
	FROM "book_history"
)
SELECT "user_id", "revision", "replaced_at", "kind", "name_key", jsonb_strip_nulls(
	'{"number": 0, "voided": false}' || "record" || jsonb_build_object(
		'kind', "kind", 'authorId', "user_id", 'authorRole', 'owner',
		'paper', CASE WHEN "kind" = 'sauda' THEN "record" ->> 'number' END,
		'revised', nullif("record" -> 'version' <> "record" -> 'id' AND "record" ->> 'saudaId' IS NULL, false)
	)
) AS "record" FROM held;--> statement-breakpoint
DROP TABLE "book_changes", "book_history", "ledger_entries", "ledger_parties", "saudas", "books";--> statement-breakpoint
CREATE TABLE "book_changes" (
	"book_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "book_changes_book_id_id_pk" PRIMARY KEY("book_id","id")
);
--> statement-breakpoint
CREATE TABLE "book_history" (
	"book_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	"record" jsonb NOT NULL,
	CONSTRAINT "book_history_book_id_id_revision_pk" PRIMARY KEY("book_id","id","revision")
);
--> statement-breakpoint
CREATE TABLE "book_postings" (
	"book_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"line" integer NOT NULL,
	"account" text NOT NULL,
	"date" date,
	"amount" bigint NOT NULL,
	CONSTRAINT "book_postings_book_id_id_kind_line_pk" PRIMARY KEY("book_id","id","kind","line")
);
--> statement-breakpoint
CREATE TABLE "book_records" (
	"book_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"revision" bigint NOT NULL,
	"number" integer NOT NULL,
	"date" date,
	"name_key" text,
	"refs" jsonb NOT NULL,
	"record" jsonb NOT NULL,
	CONSTRAINT "book_records_book_id_id_kind_pk" PRIMARY KEY("book_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "books" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"home_of" uuid,
	"name" text,
	"revision" bigint DEFAULT 0 NOT NULL,
	"last_change_id" uuid,
	"last_change_stamp" uuid,
	"last_numbers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"last_series" integer DEFAULT 0 NOT NULL,
	"serials" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"posted_revision" bigint DEFAULT 0 NOT NULL,
	"posted_rulebook" text DEFAULT '' NOT NULL,
	CONSTRAINT "books_homeOf_unique" UNIQUE("home_of")
);
--> statement-breakpoint
ALTER TABLE "book_changes" ADD CONSTRAINT "book_changes_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_history" ADD CONSTRAINT "book_history_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_postings" ADD CONSTRAINT "book_postings_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_records" ADD CONSTRAINT "book_records_book_id_books_id_fk" FOREIGN KEY ("book_id") REFERENCES "public"."books"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "books" ADD CONSTRAINT "books_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "books" ADD CONSTRAINT "books_home_of_users_id_fk" FOREIGN KEY ("home_of") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "book_history_author" ON "book_history" USING btree (("record" ->> 'authorId'));--> statement-breakpoint
CREATE INDEX "book_postings_account" ON "book_postings" USING btree ("book_id","account");--> statement-breakpoint
CREATE INDEX "book_postings_date" ON "book_postings" USING btree ("book_id","date");--> statement-breakpoint
CREATE INDEX "book_records_revision" ON "book_records" USING btree ("book_id","revision");--> statement-breakpoint
CREATE INDEX "book_records_newest" ON "book_records" USING btree ("book_id","kind","date","number");--> statement-breakpoint
CREATE INDEX "book_records_name" ON "book_records" USING btree ("book_id","kind","name_key","id") WHERE "book_records"."name_key" is not null;--> statement-breakpoint
CREATE INDEX "book_records_refs" ON "book_records" USING gin ("refs" jsonb_path_ops);--> statement-breakpoint
CREATE INDEX "book_records_author" ON "book_records" USING btree (("record" ->> 'authorId'));--> statement-breakpoint
CREATE INDEX "books_owner" ON "books" USING btree ("owner_id");--> statement-breakpoint
INSERT INTO "books" ("id", "owner_id", "home_of", "revision", "last_change_id", "last_change_stamp", "last_numbers")
SELECT "user_id", "user_id", "user_id", "revision", "last_change_id", "last_change_stamp",
	jsonb_build_object('entry', "last_entry_number", 'sauda', coalesce("sauda", 0), 'party', coalesce("party", 0))
FROM "first_books" LEFT JOIN (
	SELECT "user_id", max(("record" ->> 'number')::integer) FILTER (WHERE "kind" = 'sauda') AS "sauda", count("name_key") AS "party"
	FROM "first_records" GROUP BY "user_id"
) AS "counted" USING ("user_id");--> statement-breakpoint
INSERT INTO "book_changes" ("book_id", "id", "stamp") SELECT "user_id", "id", "stamp" FROM "first_changes";--> statement-breakpoint
INSERT INTO "book_records" ("book_id", "id", "kind", "revision", "number", "date", "name_key", "refs", "record")
SELECT "user_id", ("record" ->> 'id')::uuid, "kind", "revision", ("record" ->> 'number')::integer, ("record" ->> 'date')::date, "name_key",
	(SELECT coalesce(jsonb_agg("value"), '[]') FROM jsonb_each("record") WHERE "key" LIKE '%Id' AND "key" <> 'authorId'), "record"
FROM "first_records" WHERE "replaced_at" IS NULL;--> statement-breakpoint
INSERT INTO "book_history" ("book_id", "id", "revision", "replaced_at", "record")
SELECT "user_id", ("record" ->> 'id')::uuid, "revision", "replaced_at", "record"
FROM "first_records" WHERE "replaced_at" IS NOT NULL;--> statement-breakpoint
DROP TABLE "first_books", "first_changes", "first_records";
