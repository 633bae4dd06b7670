ALTER TABLE "activities" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "association" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "news" ADD COLUMN "date" date;--> statement-breakpoint
ALTER TABLE "news" ADD COLUMN "place" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "news" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
-- Release 1.0 left the seats of suspended accounts taken.
DELETE FROM "registrations" USING "users", "activities"
WHERE "users"."id" = "registrations"."user_id" AND "users"."status" = 'suspended'
  AND "activities"."id" = "registrations"."activity_id" AND "activities"."date" > current_date;
