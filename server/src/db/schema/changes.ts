import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ChangeTopic } from '@tanawub/shared/changes';

/** A random revision per audience and topic, replaced by each write that publishes that topic. */
export const topicRevisions = pgTable(
  'topic_revisions',
  {
    /** A hash of a user, member or group id, so that no row retains a deleted account's id. */
    audienceKey: text().notNull(),
    topic: text().$type<ChangeTopic>().notNull(),
    revision: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.audienceKey, table.topic] })],
);
