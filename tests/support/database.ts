import { setTimeout as sleep } from 'node:timers/promises';

/** Returns the rows of every table in `schemas`, keyed by table name. */
export async function dumpTables(world, schemas = ['public']) {
  const tables = await world.sql(
    'select schemaname, tablename from pg_tables where schemaname = any($1)',
    [schemas],
  );
  const rowsByTable = {};
  for (const { schemaname, tablename } of tables) {
    const rows = await world.sql(
      `select t::text as content from ${schemaname}.${tablename} t order by 1`,
    );
    rowsByTable[tablename] = rows.map((row) => row.content);
  }
  return rowsByTable;
}

/** Resolves when the job queue is empty. Jobs that are waiting for a retry are made due at once. */
export async function drainJobQueue(world) {
  while ((await world.sql('select 1 from graphile_worker.jobs')).length > 0) {
    await world.sql(
      'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), now())',
    );
    await sleep(50);
  }
}
