import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { migrationsFolder } from '../paths';
import type { Database } from './connection';

/** Brings the tables and the job queue up to date. Servers that start together take turns. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query('set lock_timeout = 0');
    await client.query("select pg_advisory_lock(hashtext('tanawub migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
    await runMigrations({ pgPool: db.$client });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
