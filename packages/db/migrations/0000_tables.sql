CREATE TYPE "public"."event_kind" AS ENUM('item_added', 'listing_created');--> statement-breakpoint
CREATE TYPE "public"."plan_event_kind" AS ENUM('month', 'year', 'cancelled', 'granted', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'deal_done');--> statement-breakpoint
CREATE TYPE "public"."condition" AS ENUM('mint', 'near_mint', 'good', 'fair', 'poor');--> statement-breakpoint
CREATE TYPE "public"."format" AS ENUM('DVD', 'BLURAY', 'UHD4K', 'VHS');--> statement-breakpoint
CREATE TYPE "public"."listing_status" AS ENUM('active', 'reserved', 'closed', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."listing_type" AS ENUM('sale', 'trade', 'sale_or_trade');--> statement-breakpoint
CREATE TYPE "public"."report_kind" AS ENUM('user', 'listing', 'message');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'pro');--> statement-breakpoint
CREATE TYPE "public"."release_status" AS ENUM('pending', 'verified', 'rejected');--> statement-breakpoint
CREATE SEQUENCE "public"."row_versions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "activity_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "activity_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid NOT NULL,
	"kind" "event_kind" NOT NULL,
	"item_id" uuid NOT NULL,
	"listing_id" uuid,
	"burst" uuid NOT NULL,
	"folded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"refresh_token" text,
	"id_token" text,
	"access_token_expires_at" timestamp (3) with time zone,
	"refresh_token_expires_at" timestamp (3) with time zone,
	"scope" text
);
--> statement-breakpoint
CREATE TABLE "link_tokens" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "plan_events" (
	"owner_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"kind" "plan_event_kind" NOT NULL,
	"pro_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plan_events_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid,
	"buyer_id" uuid,
	"seller_id" uuid,
	"title" text NOT NULL,
	"year" integer,
	"format" "format" NOT NULL,
	"deal_done" boolean DEFAULT false NOT NULL,
	"last_position" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	CONSTRAINT "one_conversation_a_buyer" UNIQUE("listing_id","buyer_id"),
	CONSTRAINT "not_to_oneself" CHECK ("conversations"."buyer_id" <> "conversations"."seller_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" "message_kind" NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "one_message_a_position" UNIQUE("conversation_id","position"),
	CONSTRAINT "message_length" CHECK (char_length("messages"."body") BETWEEN 1 AND 2000)
);
--> statement-breakpoint
CREATE TABLE "insight_refreshes" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"next_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "insights" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"rank" integer NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"item_ids" uuid[] NOT NULL,
	"item_count" integer NOT NULL,
	"basis" text NOT NULL,
	"generated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret" text NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "one_installation" CHECK ("installation"."id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"title" text NOT NULL,
	"year" integer,
	"poster_path" text,
	"genre_ids" integer[] DEFAULT '{}' NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"edit_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"tmdb_id" integer,
	"format" "format" NOT NULL,
	"edition" text,
	"condition" "condition" DEFAULT 'good' NOT NULL,
	"purchase_price" numeric(10, 2),
	"estimated_value" numeric(10, 2),
	"currency" char(3) DEFAULT 'USD' NOT NULL,
	"purchase_date" date,
	"notes" text DEFAULT '' NOT NULL,
	"barcode" text,
	"release_id" uuid,
	"listing_id" uuid,
	CONSTRAINT "item_title_length" CHECK (char_length("items"."title") BETWEEN 1 AND 300),
	CONSTRAINT "item_edition_length" CHECK (char_length("items"."edition") BETWEEN 1 AND 80),
	CONSTRAINT "item_notes_length" CHECK (char_length("items"."notes") BETWEEN 0 AND 2000),
	CONSTRAINT "item_year" CHECK ("items"."year" BETWEEN 1870 AND 2200),
	CONSTRAINT "item_amounts" CHECK ("items"."purchase_price" >= 0 AND "items"."estimated_value" >= 0),
	CONSTRAINT "item_currency" CHECK ("items"."currency" ~ '^[A-Z]{3}$'),
	CONSTRAINT "item_barcode" CHECK ("items"."barcode" ~ '^[0-9]{13}$')
);
--> statement-breakpoint
CREATE TABLE "skipped_versions" (
	"above" bigint NOT NULL,
	"up_to" bigint PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"owner_id" uuid NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "tombstones_id_owner_id_pk" PRIMARY KEY("id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "wishes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"title" text NOT NULL,
	"year" integer,
	"poster_path" text,
	"genre_ids" integer[] DEFAULT '{}' NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"edit_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"tmdb_id" integer NOT NULL,
	"preferred_format" "format",
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "wish_title_length" CHECK (char_length("wishes"."title") BETWEEN 1 AND 300),
	CONSTRAINT "wish_note_length" CHECK (char_length("wishes"."note") BETWEEN 0 AND 500)
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid,
	"seller_id" uuid NOT NULL,
	"type" "listing_type" NOT NULL,
	"status" "listing_status" DEFAULT 'active' NOT NULL,
	"price" numeric(10, 2),
	"currency" char(3) NOT NULL,
	"trade_wants" text,
	"description" text DEFAULT '' NOT NULL,
	"photo_urls" text[] DEFAULT '{}' NOT NULL,
	"tmdb_id" integer,
	"title" text NOT NULL,
	"year" integer,
	"poster_path" text,
	"format" "format" NOT NULL,
	"edition" text,
	"condition" "condition" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "live_listing_has_item" CHECK ("listings"."item_id" IS NOT NULL OR NOT ("listings"."status" IN ('active', 'reserved'))),
	CONSTRAINT "listing_price" CHECK (CASE WHEN "listings"."type" = 'trade' THEN "listings"."price" IS NULL ELSE coalesce("listings"."price", 0) >= 0.01 END),
	CONSTRAINT "listing_wants_length" CHECK (char_length("listings"."trade_wants") BETWEEN 1 AND 500),
	CONSTRAINT "listing_description_length" CHECK (char_length("listings"."description") BETWEEN 0 AND 1000),
	CONSTRAINT "listing_photo_count" CHECK (cardinality("listings"."photo_urls") <= 6)
);
--> statement-breakpoint
CREATE TABLE "movies" (
	"tmdb_id" integer PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"original_title" text,
	"release_year" integer,
	"poster_path" text,
	"backdrop_path" text,
	"overview" text NOT NULL,
	"genre_ids" integer[] NOT NULL,
	"votes" integer NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"director" text,
	"runtime" integer,
	"detailed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tmdb_pace" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"booked_until" double precision NOT NULL,
	CONSTRAINT "one_tmdb_pace" CHECK ("tmdb_pace"."id")
);
--> statement-breakpoint
CREATE TABLE "warmed_pages" (
	"page" integer PRIMARY KEY NOT NULL,
	"fetched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "block_someone_else" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follow_someone_else" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"author_id" uuid NOT NULL,
	"kind" "report_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"excerpt" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_report_each" UNIQUE("reporter_id","kind","subject_id"),
	CONSTRAINT "report_reason_length" CHECK (char_length("reports"."reason") BETWEEN 0 AND 1000)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text,
	"name_key" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"is_public" boolean DEFAULT false NOT NULL,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"pro_until" timestamp (3) with time zone,
	"item_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "display_name_length" CHECK (char_length("profiles"."display_name") BETWEEN 3 AND 30)
);
--> statement-breakpoint
CREATE TABLE "releases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"barcode" text NOT NULL,
	"format" "format" NOT NULL,
	"tmdb_id" integer NOT NULL,
	"film" jsonb,
	"edition" text,
	"edition_year" integer,
	"submitted_by" uuid,
	"status" "release_status" NOT NULL,
	"trust_score" integer NOT NULL,
	"signals" jsonb NOT NULL,
	"verified_at" timestamp (3) with time zone,
	"reverified_at" timestamp (3) with time zone,
	CONSTRAINT "one_release_a_format" UNIQUE("barcode","format"),
	CONSTRAINT "release_barcode" CHECK ("releases"."barcode" ~ '^[0-9]{13}$'),
	CONSTRAINT "release_score" CHECK ("releases"."trust_score" BETWEEN 0 AND 100)
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"barcode" text NOT NULL,
	"format" "format" NOT NULL,
	"tmdb_id" integer NOT NULL,
	"film" jsonb,
	"edition" text,
	"edition_year" integer,
	"submitted_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_submission_each" UNIQUE("barcode","format","submitted_by"),
	CONSTRAINT "submission_barcode" CHECK ("submissions"."barcode" ~ '^[0-9]{13}$')
);
--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_actor_id_profiles_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_events" ADD CONSTRAINT "plan_events_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_buyer_id_profiles_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_seller_id_profiles_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_profiles_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insight_refreshes" ADD CONSTRAINT "insight_refreshes_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insights" ADD CONSTRAINT "insights_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_release_id_releases_id_fk" FOREIGN KEY ("release_id") REFERENCES "public"."releases"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wishes" ADD CONSTRAINT "wishes_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_seller_id_profiles_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_profiles_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_profiles_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_author_id_profiles_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "releases" ADD CONSTRAINT "releases_submitted_by_profiles_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_submitted_by_profiles_id_fk" FOREIGN KEY ("submitted_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "events_by_actor" ON "activity_events" USING btree ("actor_id","folded","id");--> statement-breakpoint
CREATE INDEX "events_by_burst" ON "activity_events" USING btree ("burst","folded","id");--> statement-breakpoint
CREATE INDEX "events_by_item" ON "activity_events" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "events_by_listing" ON "activity_events" USING btree ("listing_id") WHERE "activity_events"."listing_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "link_tokens_identifier_index" ON "link_tokens" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "conversations_by_buyer" ON "conversations" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "conversations_by_seller" ON "conversations" USING btree ("seller_id");--> statement-breakpoint
CREATE INDEX "messages_by_sender" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("conversation_id","sender_id") WHERE "messages"."read_at" IS NULL;--> statement-breakpoint
CREATE INDEX "insights_by_owner" ON "insights" USING btree ("owner_id","rank");--> statement-breakpoint
CREATE INDEX "items_by_version" ON "items" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "items_by_age" ON "items" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "items_by_film" ON "items" USING btree ("tmdb_id");--> statement-breakpoint
CREATE INDEX "items_by_release" ON "items" USING btree ("release_id") WHERE "items"."release_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "tombstones_by_version" ON "tombstones" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "wishes_by_version" ON "wishes" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "wishes_by_age" ON "wishes" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "wishes_by_film" ON "wishes" USING btree ("tmdb_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_listing" ON "listings" USING btree ("item_id") WHERE "listings"."status" IN ('active', 'reserved');--> statement-breakpoint
CREATE INDEX "listings_by_item" ON "listings" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "listings_by_seller" ON "listings" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_by_age" ON "listings" USING btree ("created_at","id") WHERE "listings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_type" ON "listings" USING btree ("type","created_at","id") WHERE "listings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_format" ON "listings" USING btree ("format","created_at","id") WHERE "listings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "listings_by_price" ON "listings" USING btree ("currency","price") WHERE "listings"."status" = 'active';--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "follows_by_followee" ON "follows" USING btree ("followee_id");--> statement-breakpoint
CREATE INDEX "reports_by_author" ON "reports" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "releases_by_submitter" ON "releases" USING btree ("submitted_by","status");--> statement-breakpoint
CREATE INDEX "submissions_by_submitter" ON "submissions" USING btree ("submitted_by");