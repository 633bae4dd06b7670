import { sql } from 'drizzle-orm';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Context } from '../context';
import { sweepMedia } from '../services/media/access';
import { createAccountTasks } from './accounts';
import { cardTasks } from './cards';
import { rosterTasks } from './roster';
import { swapTasks } from './swaps';

// Shifts start on a whole minute, so a request expires as its shift begins.
const crontab = [
  '* * * * * expire_swaps ?max=1',
  '* * * * * free_abandoned_jobs ?max=1',
  '17 * * * * sweep_media ?max=1',
].join('\n');

/** graphile-worker alone would leave the jobs of a killed server locked for four hours. */
export async function freeAbandonedJobs({ db }: Context): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '3 minutes'`);
}

export function startWorker(context: Context): Promise<Runner> {
  return run({
    pgPool: context.db.$client,
    concurrency: 3,
    noHandleSignals: true,
    // Only batched results are retried through a database outage and awaited at shutdown.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      // A failed query's parameters follow on the message's next line.
      if (level === 'error') context.log.warn(message.split('\n')[0]);
    }),
    crontab,
    taskList: {
      ...createAccountTasks(context),
      ...cardTasks(context),
      ...rosterTasks(context),
      ...swapTasks(context),
      sweep_media: () => sweepMedia(context),
      free_abandoned_jobs: () => freeAbandonedJobs(context),
    },
  });
}
