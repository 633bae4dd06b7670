import { sql } from 'drizzle-orm';
import { isActiveMember, isOfficer, type User } from '@tanawub/shared/accounts';
import { changeTopics, type ChangeTopic } from '@tanawub/shared/changes';
import type { Context } from '../../context';
import { EVERYONE, getAudienceKey } from '../../db/changes';
import { topicRevisions } from '../../db/schema/changes';
import { groups } from '../../db/schema/members';
import { digest } from '../digest';
import { listRosterGroupIds } from '../roster/participants';

const SEPARATOR = '.';
const HASH_LENGTH = 10;

/** The topics that a user follows, by audience key. */
export type Subscriptions = Map<string, readonly ChangeTopic[]>;

export async function findSubscriptions(context: Context, user: User): Promise<Subscriptions> {
  const subscriptions: Subscriptions = new Map([[getAudienceKey(user.id), changeTopics]]);
  subscriptions.set(getAudienceKey(EVERYONE), changeTopics);
  if (isOfficer(user)) {
    for (const group of await context.db.select({ id: groups.id }).from(groups))
      subscriptions.set(getAudienceKey(group.id), ['roster']);
  }
  if (user.memberId) subscriptions.set(getAudienceKey(user.memberId), changeTopics);
  if (isActiveMember(user)) {
    for (const groupId of await listRosterGroupIds(context, user))
      subscriptions.set(getAudienceKey(groupId), ['roster', 'offers']);
    subscriptions.set(getAudienceKey(user.groupId), changeTopics);
  }
  return subscriptions;
}

/**
 * A cursor is one hash per topic, over the revisions that the user follows. It describes a state
 * and not a position in a log, so it never expires and is valid on every server.
 */
export function createCursorReader({ db }: Context) {
  const statement = db
    .select()
    .from(topicRevisions)
    .where(sql`${topicRevisions.audienceKey} = any(${sql.placeholder('audienceKeys')})`)
    .orderBy(topicRevisions.audienceKey)
    .prepare('find_topic_revisions');

  return async (user: User, subscriptions: Subscriptions): Promise<string> => {
    const rows = await statement.execute({ audienceKeys: [...subscriptions.keys()] });
    const followed = rows.filter((row) => subscriptions.get(row.audienceKey)?.includes(row.topic));
    // These decide what the user may read, so a change to one of them changes every topic.
    const rights = [user.role, user.status, user.memberId, user.groupId];

    return changeTopics
      .map((topic) => {
        const revisions = followed.filter((row) => row.topic === topic).map((row) => row.revision);
        const state = [topic === 'account' ? user : rights, revisions];
        return digest(JSON.stringify(state)).slice(0, HASH_LENGTH);
      })
      .join(SEPARATOR);
  };
}

/** Returns the topics that differ. Against an unrecognized `previous`, that is all of them. */
export function diffCursors(previous: string, current: string): ChangeTopic[] {
  const previousHashes = previous.split(SEPARATOR);
  const currentHashes = current.split(SEPARATOR);
  return changeTopics.filter((_topic, index) => previousHashes[index] !== currentHashes[index]);
}
