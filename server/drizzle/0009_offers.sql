CREATE TYPE "public"."offer_expiry_reason" AS ENUM('shift_started', 'shift_changed', 'shift_cancelled', 'shift_reassigned', 'member_left');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('open', 'taken', 'withdrawn', 'expired');--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"from_user_id" uuid NOT NULL,
	"from_member_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"shift" jsonb NOT NULL,
	"message" text NOT NULL,
	"status" "offer_status" DEFAULT 'open' NOT NULL,
	"expiry_reason" "offer_expiry_reason",
	"swap_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	"remind_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "offers_muted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_from_member_id_members_id_fk" FOREIGN KEY ("from_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_swap_id_swaps_id_fk" FOREIGN KEY ("swap_id") REFERENCES "public"."swaps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "offers_from_user" ON "offers" USING btree ("from_user_id");--> statement-breakpoint
CREATE INDEX "offers_from_member" ON "offers" USING btree ("from_member_id");--> statement-breakpoint
CREATE INDEX "offers_open" ON "offers" USING btree ("group_id") WHERE status = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_open" ON "offers" USING btree ("shift_id") WHERE status = 'open';