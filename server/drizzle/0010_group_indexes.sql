CREATE INDEX "offers_group" ON "offers" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "swaps_group" ON "swaps" USING btree ("group_id");