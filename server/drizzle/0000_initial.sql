CREATE TYPE "public"."account_status" AS ENUM('pending', 'active', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('confirm', 'reset');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('fr', 'ar', 'en');--> statement-breakpoint
CREATE TYPE "public"."account_role" AS ENUM('guest', 'member', 'officer');--> statement-breakpoint
CREATE TYPE "public"."card_status" AS ENUM('requested', 'active', 'rejected', 'expired', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."media_purpose" AS ENUM('card', 'image', 'document');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('resident', 'assistant');--> statement-breakpoint
CREATE TYPE "public"."news_kind" AS ENUM('announcement', 'event', 'gallery');--> statement-breakpoint
CREATE TYPE "public"."expiry_reason" AS ENUM('shift_changed', 'shift_started', 'member_left');--> statement-breakpoint
CREATE TYPE "public"."swap_status" AS ENUM('pending', 'accepted', 'declined', 'cancelled', 'expired');--> statement-breakpoint
CREATE TABLE "account_deletions" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"user_id" uuid NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL,
	CONSTRAINT "email_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"apple_subject" text,
	"apple_refresh_token" text,
	"role" "account_role" DEFAULT 'guest' NOT NULL,
	"status" "account_status" DEFAULT 'pending' NOT NULL,
	"member_id" uuid,
	"full_name" text DEFAULT '' NOT NULL,
	"member_status" "member_status" DEFAULT 'resident' NOT NULL,
	"hospital" text DEFAULT '' NOT NULL,
	"service" text DEFAULT '' NOT NULL,
	"group_id" uuid,
	"locale" "locale" DEFAULT 'fr' NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"calendar_sync" boolean DEFAULT false NOT NULL,
	"calendar_id" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_apple_subject_unique" UNIQUE("apple_subject"),
	CONSTRAINT "users_member_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"date" date NOT NULL,
	"time" time NOT NULL,
	"place" text NOT NULL,
	"capacity" integer NOT NULL,
	"public" boolean NOT NULL,
	"image_key" uuid
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activity_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "registrations_seat_unique" UNIQUE("activity_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "association" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" jsonb NOT NULL,
	"about" jsonb NOT NULL,
	"email" text NOT NULL,
	"phone" text NOT NULL,
	"address" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"member_number" text NOT NULL,
	"photo_key" uuid,
	"status" "card_status" DEFAULT 'requested' NOT NULL,
	"reject_reason" text,
	"valid_until" date,
	"secret" text,
	"approved_by" uuid,
	"requested_at" timestamp with time zone NOT NULL,
	"approved_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_ids" uuid[] NOT NULL,
	"folder" text NOT NULL,
	"title" text NOT NULL,
	"file_key" uuid NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"row_count" integer NOT NULL,
	"added" integer NOT NULL,
	"changed" integer NOT NULL,
	"cancelled" integer NOT NULL,
	"created_by" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"purpose" "media_purpose" NOT NULL,
	"uploader_id" uuid,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_revisions" (
	"group_id" uuid PRIMARY KEY NOT NULL,
	"revision" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"service" text NOT NULL,
	"hospital" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"member_status" "member_status" NOT NULL,
	"group_id" uuid NOT NULL,
	"member_number" text,
	"search_text" text NOT NULL,
	"name_key" text NOT NULL,
	"name_affixes" text[] NOT NULL,
	CONSTRAINT "members_number_unique" UNIQUE("member_number")
);
--> statement-breakpoint
CREATE TABLE "news" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "news_kind" NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"image_keys" uuid[] NOT NULL,
	"published_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shift_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "notes_user_shift_unique" UNIQUE("user_id","shift_id")
);
--> statement-breakpoint
CREATE TABLE "released_shifts" (
	"member_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	CONSTRAINT "released_shifts_member_id_shift_id_pk" PRIMARY KEY("member_id","shift_id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"assignee_id" uuid NOT NULL,
	"date" date NOT NULL,
	"start" time NOT NULL,
	"end" time NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"location" text NOT NULL,
	"version" integer NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"import_batch_id" uuid,
	"imported" jsonb,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swap_holds" (
	"shift_id" uuid PRIMARY KEY NOT NULL,
	"swap_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swaps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"from_user_id" uuid,
	"to_user_id" uuid,
	"from_member_id" uuid NOT NULL,
	"to_member_id" uuid NOT NULL,
	"from_shift_id" uuid NOT NULL,
	"to_shift_id" uuid,
	"from_shift" jsonb NOT NULL,
	"to_shift" jsonb,
	"message" text NOT NULL,
	"status" "swap_status" DEFAULT 'pending' NOT NULL,
	"expiry_reason" "expiry_reason",
	"created_at" timestamp with time zone NOT NULL,
	"responded_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_image_key_media_key_fk" FOREIGN KEY ("image_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_photo_key_media_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."media"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_approved_by_users_id_fk" FOREIGN KEY ("approved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_key_media_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_revisions" ADD CONSTRAINT "group_revisions_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "released_shifts" ADD CONSTRAINT "released_shifts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "released_shifts" ADD CONSTRAINT "released_shifts_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_assignee_id_members_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_import_batch_id_import_batches_id_fk" FOREIGN KEY ("import_batch_id") REFERENCES "public"."import_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_holds" ADD CONSTRAINT "swap_holds_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swap_holds" ADD CONSTRAINT "swap_holds_swap_id_swaps_id_fk" FOREIGN KEY ("swap_id") REFERENCES "public"."swaps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swaps" ADD CONSTRAINT "swaps_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swaps" ADD CONSTRAINT "swaps_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swaps" ADD CONSTRAINT "swaps_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swaps" ADD CONSTRAINT "swaps_from_member_id_members_id_fk" FOREIGN KEY ("from_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swaps" ADD CONSTRAINT "swaps_to_member_id_members_id_fk" FOREIGN KEY ("to_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swaps" ADD CONSTRAINT "swaps_from_shift_id_shifts_id_fk" FOREIGN KEY ("from_shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swaps" ADD CONSTRAINT "swaps_to_shift_id_shifts_id_fk" FOREIGN KEY ("to_shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_email" ON "users" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_confirmed_email_unique" ON "users" USING btree ("email") WHERE email_confirmed;--> statement-breakpoint
CREATE INDEX "users_status" ON "users" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "users_officers" ON "users" USING btree ("created_at") WHERE role = 'officer';--> statement-breakpoint
CREATE INDEX "activities_date" ON "activities" USING btree ("date");--> statement-breakpoint
CREATE INDEX "activities_image" ON "activities" USING btree ("image_key");--> statement-breakpoint
CREATE INDEX "registrations_user" ON "registrations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cards_user" ON "cards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cards_photo" ON "cards" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "cards_approver" ON "cards" USING btree ("approved_by");--> statement-breakpoint
CREATE INDEX "cards_status" ON "cards" USING btree ("status","requested_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_one_open" ON "cards" USING btree ("user_id") WHERE status in ('requested', 'active');--> statement-breakpoint
CREATE INDEX "documents_groups" ON "documents" USING gin ("group_ids");--> statement-breakpoint
CREATE INDEX "documents_file" ON "documents" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "documents_updated" ON "documents" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "import_batches_created" ON "import_batches" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "media_uploader" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "members_group" ON "members" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "members_name" ON "members" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "members_name_affixes" ON "members" USING gin ("name_affixes");--> statement-breakpoint
CREATE INDEX "members_order" ON "members" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "news_feed" ON "news" USING btree ("kind","published_at","id");--> statement-breakpoint
CREATE INDEX "news_images" ON "news" USING gin ("image_keys");--> statement-breakpoint
CREATE INDEX "shifts_group_date" ON "shifts" USING btree ("group_id","date");--> statement-breakpoint
CREATE INDEX "shifts_assignee_date" ON "shifts" USING btree ("assignee_id","date");--> statement-breakpoint
CREATE INDEX "swap_holds_swap" ON "swap_holds" USING btree ("swap_id");--> statement-breakpoint
CREATE INDEX "swaps_from_user" ON "swaps" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "swaps_to_user" ON "swaps" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "swaps_from_member" ON "swaps" USING btree ("from_member_id");--> statement-breakpoint
CREATE INDEX "swaps_to_member" ON "swaps" USING btree ("to_member_id");--> statement-breakpoint
CREATE INDEX "swaps_pending" ON "swaps" USING btree ("group_id") WHERE status = 'pending';