import { sql } from 'drizzle-orm';
import type { Transaction } from './connection';

// One advisory lock, released at the end of the transaction. Roster writes hold it in shared mode
// and register writes in exclusive mode, so no member or account changes during a roster write.
const REGISTER_LOCK_KEY = sql`hashtext('tanawub register')`;

export async function lockRegisterShared(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${REGISTER_LOCK_KEY})`);
}

export async function lockRegisterExclusive(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${REGISTER_LOCK_KEY})`);
}
