CREATE TABLE "imported_shifts" (
	"series_id" uuid NOT NULL,
	"shift_id" uuid NOT NULL,
	"values" jsonb NOT NULL,
	"kept" boolean DEFAULT false NOT NULL,
	CONSTRAINT "imported_shifts_series_id_shift_id_pk" PRIMARY KEY("series_id","shift_id")
);
--> statement-breakpoint
CREATE TABLE "import_row_choices" (
	"group_id" uuid NOT NULL,
	"row_key" text NOT NULL,
	"choice" jsonb NOT NULL,
	CONSTRAINT "import_row_choices_group_id_row_key_pk" PRIMARY KEY("group_id","row_key")
);
--> statement-breakpoint
CREATE TABLE "import_spellings" (
	"group_id" uuid NOT NULL,
	"name_key" text NOT NULL,
	"spelling" text NOT NULL,
	"member_id" uuid,
	"member_group_id" uuid,
	"candidate_ids" uuid[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "import_spellings_group_id_name_key_pk" PRIMARY KEY("group_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "import_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"layout" text NOT NULL,
	"label_keys" text[] NOT NULL,
	"choices" jsonb NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "import_batches" ADD COLUMN "request_hash" text;--> statement-breakpoint
ALTER TABLE "imported_shifts" ADD CONSTRAINT "imported_shifts_series_id_import_batches_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."import_batches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_shifts" ADD CONSTRAINT "imported_shifts_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_row_choices" ADD CONSTRAINT "import_row_choices_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_spellings" ADD CONSTRAINT "import_spellings_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_spellings" ADD CONSTRAINT "import_spellings_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_templates" ADD CONSTRAINT "import_templates_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "imported_shifts_shift" ON "imported_shifts" USING btree ("shift_id");--> statement-breakpoint
CREATE INDEX "import_spellings_member" ON "import_spellings" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "import_templates_group" ON "import_templates" USING btree ("group_id");--> statement-breakpoint
-- Release 1.0 stamped a correction's id only on the shifts that it wrote. A batch of which at most
-- half the rows were new joins the earlier series that it most resembles, within its months.
DO $$
DECLARE
	batch record;
	corrected_series uuid;
BEGIN
	FOR batch IN
		SELECT b.id, b.group_id, b.row_count, b.added, array_agg(s.id) AS shift_ids,
			array_agg(DISTINCT left(s.imported ->> 'date', 7)) AS months,
			array_agg(DISTINCT s.imported ->> 'location') AS locations
		FROM import_batches b JOIN shifts s ON s.import_batch_id = b.id AND s.imported IS NOT NULL
		GROUP BY b.id ORDER BY b.created_at
	LOOP
		SELECT i.series_id INTO corrected_series
		FROM imported_shifts i JOIN import_batches b ON b.id = i.series_id
		WHERE batch.added * 2 <= batch.row_count AND b.group_id = batch.group_id
		GROUP BY i.series_id
		HAVING bool_or(left(i."values" ->> 'date', 7) = ANY (batch.months))
		ORDER BY bool_or(i."values" ->> 'location' = ANY (batch.locations)) DESC,
			abs(count(*) - batch.row_count)
		LIMIT 1;

		INSERT INTO imported_shifts (series_id, shift_id, "values")
		SELECT coalesce(corrected_series, batch.id), id, imported
		FROM shifts WHERE id = ANY (batch.shift_ids);
	END LOOP;
END $$;
