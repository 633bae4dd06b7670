import { hash, randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { ChangeTopic } from '@tanawub/shared/changes';
import type { Transaction } from './connection';
import { topicRevisions } from './schema/changes';

/** The NOTIFY channel. Each payload is one audience key. */
export const CHANGE_CHANNEL = 'tanawub_changes';

const AUDIENCE_KEY_LENGTH = 22;

/** The audience id that every account follows. */
export const EVERYONE = 'everyone';

interface Audience {
  /** Wakes every open app, so it is only for rare changes. */
  everyone?: boolean;
  userIds?: Iterable<string>;
  /** The accounts that are linked to these member records. */
  memberIds?: Iterable<string>;
  /** The active members of these groups. */
  groupIds?: Iterable<string>;
}

const pendingChanges = new WeakMap<Transaction, { audienceKey: string; topic: ChangeTopic }[]>();

export function getAudienceKey(id: string): string {
  return hash('sha256', id.toLowerCase(), 'base64url').slice(0, AUDIENCE_KEY_LENGTH);
}

/** Makes `GET /changes` report `topics` to `audience` if `tx` commits. */
export function publishChanges(tx: Transaction, topics: ChangeTopic[], audience: Audience): void {
  const changes = pendingChanges.get(tx);
  if (!changes) throw new Error('tx must be an open top-level transaction');

  const { everyone, userIds = [], memberIds = [], groupIds = [] } = audience;
  for (const id of [...userIds, ...memberIds, ...groupIds, ...(everyone ? [EVERYONE] : [])]) {
    const audienceKey = getAudienceKey(id);
    for (const topic of topics) changes.push({ audienceKey, topic });
  }
}

/**
 * Runs `operation`, then stores what it passed to `publishChanges`. The rows are written by one
 * statement, in key order and last in the transaction, so that two writes cannot deadlock on them.
 */
export async function runAndStoreChanges<Result>(
  tx: Transaction,
  operation: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  pendingChanges.set(tx, []);
  const result = await operation(tx);
  const changes = pendingChanges.get(tx) ?? [];
  pendingChanges.delete(tx);
  if (changes.length === 0) return result;

  const audienceKeys = sql.param(changes.map((change) => change.audienceKey));
  const topics = sql.param(changes.map((change) => change.topic));
  await tx.execute(sql`
    with renewed as (
      insert into ${topicRevisions} (audience_key, topic, revision)
      select distinct audience_key, topic, ${randomUUID()}::uuid
      from unnest(${audienceKeys}::text[], ${topics}::text[]) as change (audience_key, topic)
      order by audience_key, topic
      on conflict (audience_key, topic) do update set revision = excluded.revision
      returning audience_key)
    select count(pg_notify(${CHANGE_CHANNEL}, audience_key)) from renewed`);
  return result;
}
