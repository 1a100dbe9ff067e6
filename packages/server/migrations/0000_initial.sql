CREATE TABLE "passkey_challenges" (
	"challenge_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"contact" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"tries_lapse_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contact" text,
	"name" text,
	"role_type" text,
	"staff_role" text DEFAULT 'none' NOT NULL,
	"org_id" uuid,
	"org_role" text,
	"state" text,
	"district" text,
	"language" text DEFAULT 'en' NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_contact_unique" UNIQUE("contact")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"topic" text NOT NULL,
	"link" text NOT NULL,
	"wording" jsonb NOT NULL,
	"actor_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "held_pushes" (
	"push_token" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	CONSTRAINT "held_pushes_push_token_alert_id_pk" PRIMARY KEY("push_token","alert_id")
);
--> statement-breakpoint
CREATE TABLE "muted_alert_topics" (
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	CONSTRAINT "muted_alert_topics_user_id_topic_pk" PRIMARY KEY("user_id","topic")
);
--> statement-breakpoint
CREATE TABLE "push_devices" (
	"push_token" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_devices_session_id_unique" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "book_changes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "book_changes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "book_history" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	"record" jsonb NOT NULL,
	CONSTRAINT "book_history_user_id_id_revision_pk" PRIMARY KEY("user_id","id","revision")
);
--> statement-breakpoint
CREATE TABLE "books" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"last_change_id" uuid,
	"last_change_stamp" uuid,
	"last_entry_number" integer DEFAULT 0 NOT NULL,
	"charges" jsonb,
	"charges_revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"number" integer NOT NULL,
	"voided" boolean NOT NULL,
	"party_id" uuid,
	"type" text NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"note" text,
	"trade_id" uuid,
	"bill_number" text,
	"payment_mode" text,
	"due_date" date,
	"lot" jsonb,
	"received_on" date,
	"sauda_id" uuid,
	"sauda_number" integer,
	CONSTRAINT "ledger_entries_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "ledger_entries_amount" CHECK ("ledger_entries"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "ledger_parties" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"phone" text,
	"opening_balance" bigint NOT NULL,
	"merged_into_id" uuid,
	"account_id" uuid,
	CONSTRAINT "ledger_parties_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "saudas" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"number" integer NOT NULL,
	"voided" boolean NOT NULL,
	"date" date NOT NULL,
	"seller_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"commodity_id" uuid NOT NULL,
	"quantity" numeric(15, 3) NOT NULL,
	"unit" text NOT NULL,
	"bags" integer,
	"price_per_unit" bigint NOT NULL,
	"terms" text,
	"seller_brokerage" jsonb,
	"buyer_brokerage" jsonb,
	CONSTRAINT "saudas_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "saudas_number" UNIQUE("user_id","number")
);
--> statement-breakpoint
CREATE TABLE "commodities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"name_hi" text NOT NULL,
	"other_names" text[] DEFAULT '{}' NOT NULL,
	"category" text NOT NULL,
	"unit" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_mandis" (
	"state" text NOT NULL,
	"district" text NOT NULL,
	"name" text NOT NULL,
	"mandi_id" uuid NOT NULL,
	CONSTRAINT "former_mandis_state_district_name_pk" PRIMARY KEY("state","district","name")
);
--> statement-breakpoint
CREATE TABLE "mandis" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"name_hi" text,
	"other_names" text[] DEFAULT '{}' NOT NULL,
	"state" text NOT NULL,
	"district" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "analyses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"language" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"summary" text NOT NULL,
	"published" boolean DEFAULT true NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"author_id" uuid,
	"kind" text NOT NULL,
	"commodity_id" uuid NOT NULL,
	"forecast_direction" text,
	"forecast_low" bigint,
	"forecast_high" bigint,
	"unit" text,
	"horizon_days" integer,
	"due_on" date,
	"start_level" bigint,
	"end_level" bigint,
	"in_range" boolean,
	"actual_direction" text,
	CONSTRAINT "analyses_call" CHECK (num_nonnulls(forecast_direction, forecast_low, forecast_high, unit, horizon_days, due_on) = case kind when 'forecast' then 6 else 0 end),
	CONSTRAINT "analyses_range" CHECK (0 < forecast_low and forecast_low <= forecast_high)
);
--> statement-breakpoint
CREATE TABLE "news_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"language" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"summary" text NOT NULL,
	"published" boolean DEFAULT true NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"author_id" uuid,
	"category" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "held_prices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"import_id" uuid NOT NULL,
	"line" integer NOT NULL,
	"commodity_id" uuid NOT NULL,
	"mandi_id" uuid NOT NULL,
	"variety" text NOT NULL,
	"grade" text NOT NULL,
	"date" date NOT NULL,
	"min_price" bigint NOT NULL,
	"modal_price" bigint NOT NULL,
	"max_price" bigint NOT NULL,
	"arrivals_tonnes" numeric(15, 3),
	"usual_price" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_layouts" (
	"signature" text PRIMARY KEY NOT NULL,
	"answers" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "name_choices" (
	"key" text PRIMARY KEY NOT NULL,
	"target" text,
	"variety" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"file_name" text NOT NULL,
	"has_file" boolean DEFAULT true NOT NULL,
	"author_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"price_batch_id" integer,
	"answers" jsonb NOT NULL,
	"reading" jsonb NOT NULL,
	"doubt" jsonb,
	"report" jsonb,
	"findings" jsonb
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_user" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_user_id" uuid NOT NULL,
	"trade_id" uuid,
	"reason" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"remedies" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "staff_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"actor_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid,
	"commodity_id" uuid,
	"mandi_id" uuid,
	"trade_id" uuid,
	"news_post_id" uuid,
	"count" integer
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"contact" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"declined_at" timestamp (3) with time zone,
	CONSTRAINT "invitations_org_contact" UNIQUE("org_id","contact")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text,
	"gst_number" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"dissolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "outlook_calls" (
	"commodity_id" uuid NOT NULL,
	"series_id" integer NOT NULL,
	"horizon_days" integer NOT NULL,
	"base_date" date NOT NULL,
	"base_price" bigint NOT NULL,
	"low" bigint NOT NULL,
	"middle" bigint NOT NULL,
	"high" bigint NOT NULL,
	CONSTRAINT "outlook_calls_key" PRIMARY KEY("commodity_id","series_id","horizon_days","base_date")
);
--> statement-breakpoint
CREATE TABLE "outlook_records" (
	"commodity_id" uuid NOT NULL,
	"of_level" boolean NOT NULL,
	"horizon_days" integer NOT NULL,
	"forecasts" integer NOT NULL,
	"in_range" integer NOT NULL,
	"miss" bigint NOT NULL,
	"last_price_miss" bigint NOT NULL,
	CONSTRAINT "outlook_records_commodity_id_of_level_horizon_days_pk" PRIMARY KEY("commodity_id","of_level","horizon_days")
);
--> statement-breakpoint
CREATE TABLE "outlook_refreshes" (
	"commodity_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "outlook_refreshes_commodity_id_pk" PRIMARY KEY("commodity_id")
);
--> statement-breakpoint
CREATE TABLE "outlooks" (
	"commodity_id" uuid NOT NULL,
	"series_id" integer NOT NULL,
	"horizon_days" integer NOT NULL,
	"base_date" date NOT NULL,
	"base_price" bigint NOT NULL,
	"low" bigint NOT NULL,
	"middle" bigint NOT NULL,
	"high" bigint NOT NULL,
	"direction" text NOT NULL,
	"modelled" boolean NOT NULL,
	"trial" jsonb NOT NULL,
	CONSTRAINT "outlooks_commodity_id_series_id_horizon_days_pk" PRIMARY KEY("commodity_id","series_id","horizon_days")
);
--> statement-breakpoint
CREATE TABLE "data_versions" (
	"name" text PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "price_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"commodity_id" uuid NOT NULL,
	"mandi_id" uuid,
	"variety" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"direction" text NOT NULL,
	"threshold" bigint NOT NULL,
	"reached" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_batches" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "price_batches_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"entered_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_days" (
	"commodity_id" uuid NOT NULL,
	"date" date NOT NULL,
	"level_mandi_count" integer NOT NULL,
	"level" bigint NOT NULL,
	"min_price" bigint,
	"modal_price" bigint,
	"max_price" bigint,
	"mandi_count" integer NOT NULL,
	"arrivals_tonnes" numeric(15, 3),
	CONSTRAINT "price_days_commodity_id_date_pk" PRIMARY KEY("commodity_id","date")
);
--> statement-breakpoint
CREATE TABLE "price_pins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"commodity_id" uuid NOT NULL,
	"mandi_id" uuid,
	"variety" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_points" (
	"series_id" integer NOT NULL,
	"date" date NOT NULL,
	"min_price" bigint NOT NULL,
	"modal_price" bigint NOT NULL,
	"max_price" bigint NOT NULL,
	"batch_id" integer NOT NULL,
	"arrivals_tonnes" numeric(15, 3),
	"grade" text NOT NULL,
	"quotes" jsonb,
	CONSTRAINT "price_points_series_id_date_pk" PRIMARY KEY("series_id","date"),
	CONSTRAINT "price_points_order" CHECK (0 < min_price and min_price <= modal_price and modal_price <= max_price)
);
--> statement-breakpoint
CREATE TABLE "price_revisions" (
	"series_id" integer NOT NULL,
	"date" date NOT NULL,
	"position" integer NOT NULL,
	"batch_id" integer NOT NULL,
	"quotes" jsonb NOT NULL,
	CONSTRAINT "price_revisions_series_id_date_position_pk" PRIMARY KEY("series_id","date","position")
);
--> statement-breakpoint
CREATE TABLE "price_series" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "price_series_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"latest_date" date NOT NULL,
	"min_price" bigint NOT NULL,
	"modal_price" bigint NOT NULL,
	"max_price" bigint NOT NULL,
	"previous_modal_price" bigint,
	"commodity_id" uuid NOT NULL,
	"mandi_id" uuid NOT NULL,
	"arrivals_tonnes" numeric(15, 3),
	"variety" text NOT NULL,
	"variety_key" text NOT NULL,
	CONSTRAINT "price_series_key" UNIQUE("commodity_id","mandi_id","variety_key")
);
--> statement-breakpoint
CREATE TABLE "price_versions" (
	"commodity_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_prices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"commodity_id" uuid NOT NULL,
	"season" text NOT NULL,
	"effective_from" date NOT NULL,
	"price" bigint NOT NULL,
	CONSTRAINT "support_prices_start" UNIQUE("commodity_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "variety_days" (
	"commodity_id" uuid NOT NULL,
	"date" date NOT NULL,
	"level_mandi_count" integer NOT NULL,
	"level" bigint NOT NULL,
	"min_price" bigint,
	"modal_price" bigint,
	"max_price" bigint,
	"mandi_count" integer NOT NULL,
	"arrivals_tonnes" numeric(15, 3),
	"variety_key" text NOT NULL,
	CONSTRAINT "variety_days_commodity_id_variety_key_date_pk" PRIMARY KEY("commodity_id","variety_key","date")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trade_id" uuid NOT NULL,
	"from_party" text NOT NULL,
	"from_user_id" uuid,
	"to_user_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_stars" CHECK (stars between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "negotiations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trade_id" uuid NOT NULL,
	"counterparty_id" uuid NOT NULL,
	"org_id" uuid,
	"on_behalf_of" text,
	"status" text DEFAULT 'active' NOT NULL,
	"ended_by" text,
	"entry_count" integer DEFAULT 0 NOT NULL,
	"latest_offer_position" integer,
	"owner_unread" integer DEFAULT 0 NOT NULL,
	"counterparty_unread" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"negotiation_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"from_user_id" uuid NOT NULL,
	"from_party" text NOT NULL,
	"price" bigint,
	"quantity" numeric(15, 3),
	"message" text NOT NULL,
	"terms_version" integer NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offers_terms_are_whole" CHECK ((price is null) = (quantity is null))
);
--> statement-breakpoint
CREATE TABLE "trade_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trade_id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"file_key" text NOT NULL,
	"file_name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"idempotency_key" text,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"former_owner_ids" uuid[] DEFAULT '{}' NOT NULL,
	"org_id" uuid,
	"on_behalf_of" text,
	"side" text NOT NULL,
	"commodity_id" uuid NOT NULL,
	"variety" text,
	"moisture_pct" numeric(5, 2),
	"foreign_matter_pct" numeric(5, 2),
	"grade" text,
	"specs_note" text,
	"quantity" numeric(15, 3) NOT NULL,
	"unit" text NOT NULL,
	"price_per_unit" bigint NOT NULL,
	"delivery_terms" text NOT NULL,
	"state" text NOT NULL,
	"district" text NOT NULL,
	"payment_terms" text NOT NULL,
	"valid_until" date NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"terms_version" integer DEFAULT 1 NOT NULL,
	"previous_price" bigint,
	"price_changed_at" timestamp (3) with time zone,
	"status_changed_at" timestamp (3) with time zone,
	"expiry_warned_for" date,
	"agreed_price" bigint,
	"agreed_quantity" numeric(15, 3),
	"agreed_at" timestamp (3) with time zone,
	"counterparty_id" uuid,
	"counterparty_org_id" uuid,
	"owner_delivered_at" timestamp (3) with time zone,
	"counterparty_delivered_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"cancel_requested_by" text,
	"cancelled_at" timestamp (3) with time zone,
	"struck_at" timestamp (3) with time zone,
	"standard_quantity" numeric(18, 5) GENERATED ALWAYS AS (quantity * case unit when 'kg' then 0.01 when 'quintal' then 1 when 'tonne' then 10 else 1 end) STORED NOT NULL,
	"standard_price" bigint GENERATED ALWAYS AS (round(price_per_unit / case unit when 'kg' then 0.01 when 'quintal' then 1 when 'tonne' then 10 else 1 end)) STORED NOT NULL,
	"agreed_standard_quantity" numeric(18, 5) GENERATED ALWAYS AS (agreed_quantity * case unit when 'kg' then 0.01 when 'quintal' then 1 when 'tonne' then 10 else 1 end) STORED,
	"agreed_standard_price" bigint GENERATED ALWAYS AS (round(agreed_price / case unit when 'kg' then 0.01 when 'quintal' then 1 when 'tonne' then 10 else 1 end)) STORED,
	"search_words" text[] DEFAULT '{}' NOT NULL,
	"search_vector" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(search_words || commodity_id::text)) STORED,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trades_positive" CHECK (quantity > 0 and price_per_unit > 0),
	CONSTRAINT "trades_deal_is_whole" CHECK (num_nonnulls(agreed_price, agreed_quantity, agreed_at, counterparty_id)
        = case when status in ('agreed', 'completed') or cancelled_at is not null then 4 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "watch_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"trade_id" uuid NOT NULL,
	"last_seen_price" bigint NOT NULL,
	"expiry_warned_for" date,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_pushes" ADD CONSTRAINT "held_pushes_push_token_push_devices_push_token_fk" FOREIGN KEY ("push_token") REFERENCES "public"."push_devices"("push_token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_pushes" ADD CONSTRAINT "held_pushes_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_alert_topics" ADD CONSTRAINT "muted_alert_topics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_devices" ADD CONSTRAINT "push_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_changes" ADD CONSTRAINT "book_changes_user_id_books_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."books"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_history" ADD CONSTRAINT "book_history_user_id_books_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."books"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "books" ADD CONSTRAINT "books_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_books_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."books"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_party" FOREIGN KEY ("user_id","party_id") REFERENCES "public"."ledger_parties"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_parties" ADD CONSTRAINT "ledger_parties_user_id_books_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."books"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_parties" ADD CONSTRAINT "ledger_parties_account_id_users_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saudas" ADD CONSTRAINT "saudas_user_id_books_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."books"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saudas" ADD CONSTRAINT "saudas_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_mandis" ADD CONSTRAINT "former_mandis_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "analyses" ADD CONSTRAINT "analyses_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "analyses" ADD CONSTRAINT "analyses_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_posts" ADD CONSTRAINT "news_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_prices" ADD CONSTRAINT "held_prices_import_id_price_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."price_imports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_prices" ADD CONSTRAINT "held_prices_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_prices" ADD CONSTRAINT "held_prices_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_imports" ADD CONSTRAINT "price_imports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_imports" ADD CONSTRAINT "price_imports_price_batch_id_price_batches_id_fk" FOREIGN KEY ("price_batch_id") REFERENCES "public"."price_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organisations" ADD CONSTRAINT "organisations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlook_calls" ADD CONSTRAINT "outlook_calls_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlook_records" ADD CONSTRAINT "outlook_records_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlook_refreshes" ADD CONSTRAINT "outlook_refreshes_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outlooks" ADD CONSTRAINT "outlooks_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_alerts" ADD CONSTRAINT "price_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_alerts" ADD CONSTRAINT "price_alerts_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_alerts" ADD CONSTRAINT "price_alerts_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_batches" ADD CONSTRAINT "price_batches_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_pins" ADD CONSTRAINT "price_pins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_pins" ADD CONSTRAINT "price_pins_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_pins" ADD CONSTRAINT "price_pins_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_points" ADD CONSTRAINT "price_points_series_id_price_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."price_series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_series" ADD CONSTRAINT "price_series_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_series" ADD CONSTRAINT "price_series_mandi_id_mandis_id_fk" FOREIGN KEY ("mandi_id") REFERENCES "public"."mandis"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_prices" ADD CONSTRAINT "support_prices_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "negotiations" ADD CONSTRAINT "negotiations_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "negotiations" ADD CONSTRAINT "negotiations_counterparty_id_users_id_fk" FOREIGN KEY ("counterparty_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_negotiation_id_negotiations_id_fk" FOREIGN KEY ("negotiation_id") REFERENCES "public"."negotiations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_documents" ADD CONSTRAINT "trade_documents_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_documents" ADD CONSTRAINT "trade_documents_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_commodity_id_commodities_id_fk" FOREIGN KEY ("commodity_id") REFERENCES "public"."commodities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_counterparty_id_users_id_fk" FOREIGN KEY ("counterparty_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_newest" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_staff" ON "users" USING btree ("staff_role") WHERE "users"."staff_role" <> 'none';--> statement-breakpoint
CREATE INDEX "users_org" ON "users" USING btree ("org_id") WHERE "users"."org_id" is not null;--> statement-breakpoint
CREATE INDEX "alerts_of_user" ON "alerts" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alerts_by_age" ON "alerts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "held_pushes_alert" ON "held_pushes" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_revision" ON "ledger_entries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "ledger_entries_newest" ON "ledger_entries" USING btree ("user_id","date","number");--> statement-breakpoint
CREATE INDEX "ledger_entries_of_party" ON "ledger_entries" USING btree ("user_id","party_id","date","number");--> statement-breakpoint
CREATE INDEX "ledger_entries_trade" ON "ledger_entries" USING btree ("trade_id") WHERE "ledger_entries"."trade_id" is not null;--> statement-breakpoint
CREATE INDEX "ledger_parties_revision" ON "ledger_parties" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "ledger_parties_name" ON "ledger_parties" USING btree ("user_id","name_key","id");--> statement-breakpoint
CREATE INDEX "ledger_parties_account" ON "ledger_parties" USING btree ("account_id") WHERE "ledger_parties"."account_id" is not null;--> statement-breakpoint
CREATE INDEX "saudas_revision" ON "saudas" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "saudas_newest" ON "saudas" USING btree ("user_id","date","number");--> statement-breakpoint
CREATE INDEX "saudas_commodity" ON "saudas" USING btree ("commodity_id");--> statement-breakpoint
CREATE UNIQUE INDEX "commodities_name" ON "commodities" USING btree (lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "mandis_place_name" ON "mandis" USING btree ("state","district",lower("name"));--> statement-breakpoint
CREATE INDEX "analyses_newest" ON "analyses" USING btree ("kind","published_at","id");--> statement-breakpoint
CREATE INDEX "analyses_commodity" ON "analyses" USING btree ("commodity_id","kind","published_at","id");--> statement-breakpoint
CREATE INDEX "news_posts_newest" ON "news_posts" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "news_posts_language" ON "news_posts" USING btree ("language","published_at","id");--> statement-breakpoint
CREATE INDEX "held_prices_import" ON "held_prices" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "held_prices_date" ON "held_prices" USING btree ("date","id");--> statement-breakpoint
CREATE INDEX "price_imports_newest" ON "price_imports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_queue" ON "deletion_requests" USING btree ("status","requested_at","id");--> statement-breakpoint
CREATE INDEX "reports_queue" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_open_by_trade" ON "reports" USING btree ("trade_id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reported_user" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "staff_actions_newest" ON "staff_actions" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "staff_actions_actor" ON "staff_actions" USING btree ("actor_id","at","id");--> statement-breakpoint
CREATE INDEX "staff_actions_action" ON "staff_actions" USING btree ("action","at","id");--> statement-breakpoint
CREATE INDEX "invitations_contact" ON "invitations" USING btree ("contact");--> statement-breakpoint
CREATE INDEX "price_alerts_user" ON "price_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "price_alerts_commodity" ON "price_alerts" USING btree ("commodity_id");--> statement-breakpoint
CREATE INDEX "price_batches_author" ON "price_batches" USING btree ("entered_by","id");--> statement-breakpoint
CREATE INDEX "price_pins_user" ON "price_pins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "price_points_batch" ON "price_points" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "price_revisions_batch" ON "price_revisions" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "price_series_mandi" ON "price_series" USING btree ("mandi_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ratings_once_a_side" ON "ratings" USING btree ("trade_id","from_party");--> statement-breakpoint
CREATE INDEX "ratings_received" ON "ratings" USING btree ("to_user_id","created_at");--> statement-breakpoint
CREATE INDEX "ratings_given" ON "ratings" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "negotiations_trade" ON "negotiations" USING btree ("trade_id");--> statement-breakpoint
CREATE INDEX "negotiations_unread_by_owner" ON "negotiations" USING btree ("trade_id") WHERE owner_unread > 0;--> statement-breakpoint
CREATE INDEX "negotiations_counterparty" ON "negotiations" USING btree ("counterparty_id","status");--> statement-breakpoint
CREATE INDEX "negotiations_org_newest" ON "negotiations" USING btree ("org_id","created_at","id") WHERE "negotiations"."org_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "negotiations_one_active" ON "negotiations" USING btree ("trade_id","counterparty_id") WHERE status = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "negotiations_one_accepted" ON "negotiations" USING btree ("trade_id") WHERE status = 'accepted';--> statement-breakpoint
CREATE UNIQUE INDEX "offers_position" ON "offers" USING btree ("negotiation_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_idempotency" ON "offers" USING btree ("from_user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "trade_documents_trade" ON "trade_documents" USING btree ("trade_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trade_documents_file" ON "trade_documents" USING btree ("file_key");--> statement-breakpoint
CREATE UNIQUE INDEX "trade_documents_idempotency" ON "trade_documents" USING btree ("uploaded_by","idempotency_key");--> statement-breakpoint
CREATE INDEX "trades_market_newest" ON "trades" USING btree ("created_at","id") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_market_price" ON "trades" USING btree ("standard_price","id") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_market_litre_price" ON "trades" USING btree ("standard_price","id") WHERE "trades"."status" in ('open', 'negotiating') and "trades"."unit" = 'litre';--> statement-breakpoint
CREATE INDEX "trades_market_quantity" ON "trades" USING btree ("standard_quantity") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_market_commodity" ON "trades" USING btree ("commodity_id","created_at","id") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_market_commodity_price" ON "trades" USING btree ("commodity_id","standard_price","id") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_market_state" ON "trades" USING btree ("state","created_at","id") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_market_district" ON "trades" USING btree ("state","district","created_at","id") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_market_search" ON "trades" USING gin ("search_vector") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_expiry" ON "trades" USING btree ("valid_until") WHERE "trades"."status" in ('open', 'negotiating');--> statement-breakpoint
CREATE INDEX "trades_deals" ON "trades" USING btree ("commodity_id","agreed_at") WHERE "trades"."status" in ('agreed', 'completed');--> statement-breakpoint
CREATE INDEX "trades_owner" ON "trades" USING btree ("owner_id","status");--> statement-breakpoint
CREATE INDEX "trades_counterparty" ON "trades" USING btree ("counterparty_id","status");--> statement-breakpoint
CREATE INDEX "trades_org_newest" ON "trades" USING btree ("org_id","created_at","id") WHERE "trades"."org_id" is not null;--> statement-breakpoint
CREATE INDEX "trades_org_status" ON "trades" USING btree ("org_id","status") WHERE "trades"."org_id" is not null;--> statement-breakpoint
CREATE INDEX "trades_org_deals" ON "trades" USING btree ("org_id","agreed_at") WHERE "trades"."org_id" is not null;--> statement-breakpoint
CREATE INDEX "trades_counterparty_org_deals" ON "trades" USING btree ("counterparty_org_id","agreed_at") WHERE "trades"."counterparty_org_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "trades_idempotency" ON "trades" USING btree ("owner_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "watch_items_once" ON "watch_items" USING btree ("user_id","trade_id");--> statement-breakpoint
CREATE INDEX "watch_items_trade" ON "watch_items" USING btree ("trade_id");