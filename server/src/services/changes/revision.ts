import { and, eq, sql } from 'drizzle-orm';
import type { ChangeTopic } from '@tanawub/shared/changes';
import { getAudienceKey } from '../../db/changes';
import type { Database } from '../../db/connection';
import { topicRevisions } from '../../db/schema/changes';
import { cacheStatement } from '../../db/statements';

const getRevisionStatement = cacheStatement((db) =>
  db
    .select({ revision: topicRevisions.revision })
    .from(topicRevisions)
    .where(
      and(
        eq(topicRevisions.audienceKey, sql.placeholder('audienceKey')),
        eq(topicRevisions.topic, sql.placeholder('topic')),
      ),
    )
    .prepare('find_topic_revision'),
);

/** Returns '' if `topic` has never been published to `audienceId`. */
export async function getTopicRevision(db: Database, audienceId: string, topic: ChangeTopic) {
  const audienceKey = getAudienceKey(audienceId);
  const [row] = await getRevisionStatement(db).execute({ audienceKey, topic });
  return row?.revision ?? '';
}
