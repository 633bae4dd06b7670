import { randomBytes } from 'node:crypto';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Session, User } from '@tanawub/shared/accounts';
import { DAY, HOUR } from '@tanawub/shared/time';
import type { Context } from '../../context';
import type { Executor, Transaction } from '../../db/connection';
import { accountDeletions, sessions, users } from '../../db/schema/accounts';
import { groupRevisions, groups, members } from '../../db/schema/members';
import { digest } from '../digest';
import { getUser, userColumns } from './users';

const IDLE_TIMEOUT = 90 * DAY;
/** A session's `lastUsedAt` is written at most this often. */
const USAGE_RESOLUTION = HOUR;

/** Whoever sent a request, as the database has them at that moment. */
export interface Caller {
  token: string;
  user: User;
  /** Of the user's group; null until something is written there. */
  revision: string | null;
}

/** Returns the token of the new session. */
export async function insertSession(
  executor: Executor,
  now: Date,
  values: { userId: string; resetCodeHash?: string },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const createdAt = now.toISOString();
  await executor
    .insert(sessions)
    .values({ ...values, tokenHash: digest(token), createdAt, lastUsedAt: createdAt });
  return token;
}

export async function openSession({ db, clock }: Context, userId: string): Promise<Session> {
  return { token: await insertSession(db, clock(), { userId }), user: await getUser(db, userId) };
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

/** Must run before the account `userId` is deleted, which deletes its sessions. */
export async function recordAccountDeletion(tx: Transaction, userId: string): Promise<void> {
  await tx
    .insert(accountDeletions)
    .select(
      tx
        .select({ tokenHash: sessions.tokenHash })
        .from(sessions)
        .where(eq(sessions.userId, userId)),
    );
}

export async function isDeletedAccountToken({ db }: Context, token: string): Promise<boolean> {
  return (await db.$count(accountDeletions, eq(accountDeletions.tokenHash, digest(token)))) > 0;
}

/** Every request runs this look-up, so its statement is prepared once. */
export function createCallerFinder({ db, clock }: Context) {
  const statement = db
    .select({
      user: userColumns,
      revision: groupRevisions.revision,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, eq(members.id, users.memberId))
    .leftJoin(groups, eq(groups.id, members.groupId))
    .leftJoin(groupRevisions, eq(groupRevisions.groupId, members.groupId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_caller');

  return async (token: string): Promise<Caller | undefined> => {
    const tokenHash = digest(token);
    const [row] = await statement.execute({ tokenHash });
    if (!row?.lastUsedAt) return undefined;

    const now = clock();
    const idleTime = now.getTime() - Date.parse(row.lastUsedAt);
    if (idleTime >= IDLE_TIMEOUT) return undefined;
    if (idleTime >= USAGE_RESOLUTION) {
      await db
        .update(sessions)
        .set({ lastUsedAt: now.toISOString() })
        .where(and(eq(sessions.tokenHash, tokenHash), isNotNull(sessions.lastUsedAt)));
    }
    return { token, user: row.user, revision: row.revision };
  };
}
