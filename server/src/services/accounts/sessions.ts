import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Session, User } from '@tanawub/shared/accounts';
import type { Context } from '../../context';
import { sessions, users } from '../../db/schema/accounts';
import { digest } from '../digest';
import { getUser, selectUsers } from './users';

/** Whoever sent a request, as the database has them at that moment. */
export interface Caller {
  token: string;
  user: User;
  /** Of the user's group; null until something is written there. */
  revision: string | null;
}

export async function openSession({ db, clock }: Context, userId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: digest(token), userId, createdAt: clock().toISOString() });
  return { token, user: await getUser(db, userId) };
}

export async function closeSession({ db }: Context, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

/** Every request runs this look-up, so its statement is prepared once. */
export function createCallerFinder({ db }: Context) {
  const statement = selectUsers(db)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_caller');

  return async (token: string): Promise<Caller | undefined> => {
    const [row] = await statement.execute({ tokenHash: digest(token) });
    return row && { token, ...row };
  };
}
