import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@tanawub/shared/time';

export function connect(connectionString: string, log: Logger) {
  const pool = new pg.Pool({ connectionString, max: 12, connectionTimeoutMillis: 10 * SECOND });
  // Without these listeners, a connection that PostgreSQL drops would end the process.
  const report = (error: Error) => log.warn({ error }, 'database connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export type Database = ReturnType<typeof connect>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Executor = Database | Transaction;
