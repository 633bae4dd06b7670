import { sql } from 'drizzle-orm';
import type { Executor } from './connection';

interface JobOptions {
  /** A job with a lower value runs first. The default is 0. */
  priority?: number;
  /** The job replaces an earlier job that has this key, and cancels that job's retries. */
  key?: string;
}

/** Adds one job per payload. The jobs commit and roll back with the transaction of `executor`. */
export async function addJobs(
  executor: Executor,
  taskName: string,
  payloads: object[],
  { priority = 0, key }: JobOptions = {},
): Promise<void> {
  if (payloads.length === 0) return;
  await executor.execute(sql`
    select count(graphile_worker.add_job(
      ${taskName}::text, payload, job_key => ${key ?? null}::text, priority => ${priority}::int))
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload`);
}

/** Removes the job that has `key`, or cancels its retries if it is running. */
export async function removeJob(executor: Executor, key: string): Promise<void> {
  await executor.execute(sql`select graphile_worker.remove_job(${key}::text)`);
}
