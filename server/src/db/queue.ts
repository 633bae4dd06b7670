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

export function mailKind<Facts>(name: string): MailKind<Facts> {
  return {
    name,
    async queue(executor, mails) {
      if (mails.length === 0) return;
      await executor.execute(sql`
        select count(graphile_worker.add_job(${name}::text, payload))
        from json_array_elements(${JSON.stringify(mails)}::json) as payload`);
    },
  };
}
