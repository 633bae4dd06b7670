// Each lock lasts until the end of its transaction. To rule out deadlocks, a transaction takes
// them in this order:
//
//                     group row   import lock   register lock
//   roster write      exclusive   -             shared
//   roster import     exclusive   shared        -
//   register write    -           exclusive     exclusive
//
// So no member or account changes during a roster write or an import. PostgreSQL queues shared
// requests behind a waiting exclusive one. A register write therefore waits for imports, which
// take seconds, on a lock that other roster writes do not request.
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from './connection';
import { groups } from './schema/members';

const IMPORT_LOCK_KEY = sql`hashtext('tanawub imports')`;
const REGISTER_LOCK_KEY = sql`hashtext('tanawub register')`;

/** The key in `Context.writeQueue` of the transactions that take the import lock. */
export const IMPORT_LOCK_QUEUE = 'import lock';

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

export async function lockRegisterForImport(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${IMPORT_LOCK_KEY})`);
}

export async function lockRegisterExclusive(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK_KEY})`);
  await tx.execute(sql`select pg_advisory_xact_lock(${REGISTER_LOCK_KEY})`);
}
