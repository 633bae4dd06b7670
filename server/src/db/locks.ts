// Each lock lasts until the end of its transaction. To rule out deadlocks, a transaction takes
// them in this order:
//
//                     group row   bulk lock   register lock
//   roster write      exclusive   -           shared
//   roster import     exclusive   shared      -
//   card renewals     -           shared      -
//   register write    -           exclusive   exclusive
//
// So no member or account changes during any other of these. PostgreSQL queues shared requests
// behind a waiting exclusive one. A register write therefore waits for bulk writes, which take
// seconds, on a lock that roster writes do not request.
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from './connection';
import { groups } from './schema/members';

const BULK_LOCK_KEY = sql`hashtext('tanawub bulk writes')`;
const REGISTER_LOCK_KEY = sql`hashtext('tanawub register')`;

/** Returns false if there is no group `groupId`. */
export async function lockGroup(tx: Transaction, groupId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: groups.id })
    .from(groups)
    .where(eq(groups.id, groupId))
    .for('no key update');
  return rows.length > 0;
}

export async function lockRegisterShared(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${REGISTER_LOCK_KEY})`);
}

export async function lockRegisterForBulkWrite(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${BULK_LOCK_KEY})`);
}

export async function lockRegisterExclusive(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${BULK_LOCK_KEY})`);
  await tx.execute(sql`select pg_advisory_xact_lock(${REGISTER_LOCK_KEY})`);
}
