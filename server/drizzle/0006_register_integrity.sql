ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp with time zone DEFAULT now();--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "reset_code_hash" text;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "renewed_card_id" uuid;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "has_duplicate_number" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "duplicate_index" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "merged_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_renewed_card_id_cards_id_fk" FOREIGN KEY ("renewed_card_id") REFERENCES "public"."cards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_group" ON "users" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "cards_duplicate_number" ON "cards" USING btree ("member_number") WHERE has_duplicate_number;--> statement-breakpoint
-- Release 1.0 allowed groups whose names differ only in case. All of them are kept.
UPDATE "groups" SET "duplicate_index" = ranked."duplicate_index"
FROM (
	SELECT "id", row_number() OVER (PARTITION BY lower("hospital"), lower("service"), lower("name") ORDER BY "id") - 1 AS "duplicate_index"
	FROM "groups"
) AS ranked
WHERE ranked."id" = "groups"."id" AND ranked."duplicate_index" > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "groups_name_unique" ON "groups" USING btree (lower(hospital),lower(service),lower(name),"duplicate_index");--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_one_renewal" UNIQUE("renewed_card_id");--> statement-breakpoint
-- An active card shows the register's number.
UPDATE "cards" SET "member_number" = "members"."member_number"
FROM "users" JOIN "members" ON "members"."id" = "users"."member_id"
WHERE "cards"."user_id" = "users"."id" AND "cards"."status" = 'active' AND "members"."member_number" <> "cards"."member_number";--> statement-breakpoint
-- Where the record has no number, a card whose number someone else has is left for officers to resolve.
UPDATE "cards" SET "has_duplicate_number" = true
FROM "users" JOIN "members" ON "members"."id" = "users"."member_id"
WHERE "cards"."user_id" = "users"."id" AND "cards"."status" = 'active' AND "members"."member_number" IS NULL
	AND "cards"."member_number" IN (
		SELECT "member_number" FROM "members"
		UNION
		SELECT "member_number" FROM "cards" WHERE "status" = 'active' GROUP BY "member_number" HAVING count(*) > 1
	);--> statement-breakpoint
-- Every other record without a number takes that of its card.
UPDATE "members" SET
	"member_number" = "cards"."member_number",
	"search_text" = trim("search_text" || regexp_replace(' ' || lower("cards"."member_number"), '[[:punct:][:space:]]+', ' ', 'g'))
FROM "users" JOIN "cards" ON "cards"."user_id" = "users"."id"
WHERE "members"."id" = "users"."member_id" AND "members"."member_number" IS NULL
	AND "cards"."status" = 'active' AND NOT "cards"."has_duplicate_number";
