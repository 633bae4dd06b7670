import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@tanawub/shared/time';
import { runAndStoreChanges } from './changes';
import { createWaitQueue } from './wait-queue';

const casing = 'snake_case';

const DEFAULT_POOL_SIZE = 12;
/** Transactions can wait for locks, so they leave the rest of the pool to reads. */
const MAX_TRANSACTION_COUNT = 8;
/** At the default of 4, which suits rotating disks, a join to one group's rows scans whole tables. */
const RANDOM_PAGE_COST = 1.1;

export interface DatabaseOptions {
  connectionString: string;
  /** A statement fails after it has waited for a lock for this many ms. */
  lockTimeout: number;
  poolSize?: number;
}

export function connectDatabase(
  { connectionString, lockTimeout, poolSize = DEFAULT_POOL_SIZE }: DatabaseOptions,
  log: Logger,
): Database {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // Not startup parameters, which a pooler can refuse.
    onConnect: (client) =>
      client.query(
        "select set_config('lock_timeout', $1, false), set_config('random_page_cost', $2, false)",
        [lockTimeout, RANDOM_PAGE_COST],
      ),
  });
  // Without these listeners, a connection that PostgreSQL drops would end the process.
  const logConnectionError = (error: Error) => log.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const db = drizzle({ client: pool, casing });
  const transactionQueue = createWaitQueue(MAX_TRANSACTION_COUNT, lockTimeout);
  db.transaction = (operation, config) =>
    transactionQueue.run('transaction', async () => {
      // Drizzle 0.45 never releases the client when BEGIN fails, so outages would exhaust the pool.
      const client = await pool.connect();
      try {
        return await drizzle({ client, casing }).transaction(
          (tx) => runAndStoreChanges(tx, operation),
          config,
        );
      } finally {
        client.release();
      }
    });
  return db;
}

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Executor = Database | Transaction;
