CREATE TABLE "takeovers" (
	"shift_id" uuid PRIMARY KEY NOT NULL,
	"first_assignee_id" uuid NOT NULL,
	"previous_assignee_id" uuid NOT NULL,
	"taken_over_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "takeovers" ADD CONSTRAINT "takeovers_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "takeovers" ADD CONSTRAINT "takeovers_first_assignee_id_members_id_fk" FOREIGN KEY ("first_assignee_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "takeovers" ADD CONSTRAINT "takeovers_previous_assignee_id_members_id_fk" FOREIGN KEY ("previous_assignee_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "takeovers_first_assignee" ON "takeovers" USING btree ("first_assignee_id");--> statement-breakpoint
CREATE INDEX "takeovers_previous_assignee" ON "takeovers" USING btree ("previous_assignee_id");--> statement-breakpoint
CREATE INDEX "notes_shift" ON "notes" USING btree ("shift_id");--> statement-breakpoint
-- Earlier releases kept no list of assignees, so this derives the first and the previous one from
-- accepted swaps and from released_shifts. Rows were only ever appended to that table, so ctid
-- gives the order in which members first lost a shift.
WITH transfers AS (
  SELECT from_shift_id AS shift_id, from_member_id AS giver_id, to_member_id AS taker_id,
    (from_shift ->> 'version')::int AS version, responded_at
  FROM swaps WHERE status = 'accepted'
  UNION ALL
  SELECT to_shift_id, to_member_id, from_member_id, (to_shift ->> 'version')::int, responded_at
  FROM swaps WHERE status = 'accepted' AND to_shift_id IS NOT NULL
), last_transfers AS (
  SELECT DISTINCT ON (shift_id) * FROM transfers ORDER BY shift_id, version DESC
), former_assignees AS (
  SELECT released.shift_id, released.member_id, released.ctid AS release_order,
    min(transfers.version) FILTER (WHERE giver_id = released.member_id) AS first_given_version
  FROM released_shifts AS released
  LEFT JOIN transfers USING (shift_id)
  GROUP BY released.shift_id, released.member_id, released.ctid
), first_assignees AS (
  SELECT DISTINCT ON (shift_id) shift_id, member_id
  FROM former_assignees
  ORDER BY shift_id, (first_given_version = 1) IS TRUE DESC, release_order
), previous_assignees AS (
  SELECT DISTINCT ON (shifts.id) shifts.id AS shift_id, former.member_id,
    CASE
      WHEN last_transfers.taker_id = shifts.assignee_id THEN last_transfers.responded_at
      -- The reassignment is the only change since the last swap, or since the shift was created.
      WHEN shifts.version = coalesce(last_transfers.version, 0) + 2 THEN shifts.updated_at
    END AS taken_over_at
  FROM shifts
  JOIN former_assignees AS former
    ON former.shift_id = shifts.id AND former.member_id <> shifts.assignee_id
  LEFT JOIN last_transfers ON last_transfers.shift_id = shifts.id
  ORDER BY shifts.id,
    (last_transfers.taker_id = shifts.assignee_id AND last_transfers.giver_id = former.member_id) IS TRUE DESC,
    (shifts.version = last_transfers.version + 2 AND last_transfers.taker_id = former.member_id) IS TRUE DESC,
    -- Otherwise an officer reassigned it, from someone who had not swapped it away.
    (former.first_given_version IS NULL OR last_transfers.taker_id = former.member_id) DESC,
    former.release_order DESC
)
INSERT INTO takeovers (shift_id, first_assignee_id, previous_assignee_id, taken_over_at)
SELECT shift_id, first_assignees.member_id, previous_assignees.member_id, taken_over_at
FROM first_assignees JOIN previous_assignees USING (shift_id);
