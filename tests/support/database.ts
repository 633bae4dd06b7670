import { setTimeout as sleep } from 'node:timers/promises';

/** Returns the rows of every table in `schemas`, keyed by table name. */
export async function dumpTables(testServer, schemas = ['public']) {
  const tables = await testServer.sql(
    'select schemaname, tablename from pg_tables where schemaname = any($1)',
    [schemas],
  );
  const rowsByTable = {};
  for (const { schemaname, tablename } of tables) {
    const rows = await testServer.sql(
      `select t::text as content from ${schemaname}.${tablename} t order by 1`,
    );
    rowsByTable[tablename] = rows.map((row) => row.content);
  }
  return rowsByTable;
}

/** Resolves when the job queue is empty. Jobs that are waiting for a retry are made due at once. */
export async function drainJobQueue(testServer) {
  while ((await testServer.sql('select 1 from graphile_worker.jobs')).length > 0) {
    await testServer.sql(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), now())',
    );
    await sleep(50);
  }
}
