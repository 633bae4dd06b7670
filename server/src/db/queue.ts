import { sql } from 'drizzle-orm';
import type { Executor } from './connection';

/**
 * A kind of mail that the worker sends, with the facts that its job carries. Jobs hold ids and
 * no address, so a letter follows its reader's settings and is dropped with their account.
 */
export interface MailKind<Facts> {
  name: string;
  /** Commits and rolls back with the executor's transaction. */
  queue(executor: Executor, mails: (Facts & { userId: string })[]): Promise<void>;
}

/** Adds one job per payload. The jobs commit and roll back with the transaction of `executor`. */
export async function addJobs(
  executor: Executor,
  taskName: string,
  payloads: object[],
): Promise<void> {
  if (payloads.length === 0) return;
  await executor.execute(sql`
    select count(graphile_worker.add_job(${taskName}::text, payload))
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload`);
}

export function defineMailKind<Facts>(name: string): MailKind<Facts> {
  return { name, queue: (executor, mails) => addJobs(executor, name, mails) };
}
