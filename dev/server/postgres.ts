import { userInfo } from 'node:os';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export function withDatabase(address: string, name: string): string {
  return Object.assign(new URL(address), { pathname: name }).href;
}

async function ask(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const probe = (address: string) =>
  ask(address, 'select 1').then(
    () => 'ready',
    (error: pg.DatabaseError) =>
      error.code === NO_SUCH_DATABASE ? 'absent' : error.message || error.code,
  );

const nameIn = (address: string) =>
  pg.escapeIdentifier(decodeURIComponent(new URL(address).pathname.slice(1)));

/** `DATABASE_URL`, or else the first of the usual ways into a local PostgreSQL that works. */
export async function findPostgres(): Promise<string> {
  const user = encodeURIComponent(userInfo().username);
  const addresses = process.env.DATABASE_URL
    ? [process.env.DATABASE_URL]
    : [
        `postgres://${user}@localhost/tanawub_dev`,
        `postgres://${user}@localhost/tanawub_dev?host=/var/run/postgresql`,
        'postgres://postgres@localhost/tanawub_dev',
      ];

  let reason: string | undefined;
  for (const address of addresses) {
    const state = await probe(address);
    if (state === 'ready' || state === 'absent') return address;
    reason ??= state;
  }
  throw new Error(
    `Cannot connect to PostgreSQL (${reason}): start it, or set DATABASE_URL=postgres://user:password@host:5432/tanawub_dev`,
  );
}

export async function createDatabaseIfMissing(address: string): Promise<void> {
  if ((await probe(address)) !== 'absent') return;
  await ask(
    withDatabase(address, 'postgres'),
    `create database ${nameIn(address)} template template0 encoding 'UTF8'`,
  );
}

export const dropDatabase = (address: string) =>
  ask(withDatabase(address, 'postgres'), `drop database ${nameIn(address)} with (force)`);
