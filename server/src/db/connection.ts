import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@tanawub/shared/time';
import { runAndStoreChanges } from './changes';

const casing = 'snake_case';

export function connectDatabase(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max: 12,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  });
  // Without these listeners, a connection that PostgreSQL drops would end the process.
  const logConnectionError = (error: Error) => log.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const db = drizzle({ client: pool, casing });
  // Drizzle 0.45 never releases the client when BEGIN fails, so outages would exhaust the pool.
  db.transaction = async (operation, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing }).transaction(
        (tx) => runAndStoreChanges(tx, operation),
        config,
      );
    } finally {
      client.release();
    }
  };
  return db;
}

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Executor = Database | Transaction;
