import { addAbortListener } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { Logger, run, type Runner, type Task, type TaskList } from 'graphile-worker';
import { SECOND } from '@tanawub/shared/time';
import type { Context } from '../context';
import { RecipientRejectedError } from '../mail/mailer';
import { sweepMedia } from '../services/media/access';
import { createAccountTasks } from './accounts';
import { createLegacyMailTasks } from './legacy-mail';
import { createNotificationTasks } from './notifications';
import { createSwapTasks } from './swaps';

const RESTART_DELAY = 2 * SECOND;

// Shifts start on a whole minute, so a request expires as its shift begins.
const crontab = [
  '* * * * * expire_swaps ?max=1',
  '* * * * * free_abandoned_jobs ?max=1',
  '* * * * * remind_swaps ?max=1',
  '* * * * * sweep_offers ?max=1',
  '17 * * * * sweep_media ?max=1',
  '47 * * * * sweep_notifications ?max=1',
].join('\n');

/** Unlocks jobs locked for over `timeoutSeconds`. graphile-worker's own timeout is four hours. */
export async function freeAbandonedJobs({ db }: Context, timeoutSeconds = 180): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - make_interval(secs => ${timeoutSeconds})`);
}

/** Makes each of `tasks` complete, instead of retrying, when its recipient is rejected. */
function skipRejectedRecipients({ log }: Context, tasks: TaskList): TaskList {
  const wrapTask =
    (task?: Task): Task =>
    async (payload, helpers) => {
      try {
        await task?.(payload, helpers);
      } catch (error) {
        if (!(error instanceof RecipientRejectedError)) throw error;
        log.warn({ task: helpers.job.task_identifier, payload }, error.message);
      }
    };
  return Object.fromEntries(Object.entries(tasks).map(([name, task]) => [name, wrapTask(task)]));
}

function startRunner(context: Context): Promise<Runner> {
  return run({
    pgPool: context.db.$client,
    concurrency: 3,
    noHandleSignals: true,
    // Without batching, a failure to store a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      // A failed query's parameters follow on the message's next line.
      if (level === 'error') context.log.warn(message.split('\n')[0]);
    }),
    crontab,
    taskList: skipRejectedRecipients(context, {
      ...createAccountTasks(context),
      ...createLegacyMailTasks(context),
      ...createNotificationTasks(context),
      ...createSwapTasks(context),
      sweep_media: () => sweepMedia(context),
      free_abandoned_jobs: () => freeAbandonedJobs(context),
    }),
  });
}

async function runUntilStopped(context: Context, signal: AbortSignal): Promise<void> {
  const runner = await startRunner(context);
  // stop() rejects if the runner is already stopping by itself.
  const listener = addAbortListener(signal, () => runner.stop().catch(() => undefined));
  await runner.promise;
  listener[Symbol.dispose]();
}

/** A runner stops permanently when it cannot store a job's result, so it is restarted. */
async function superviseRunner(context: Context, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await runUntilStopped(context, signal);
    } catch (error) {
      context.log.warn({ error }, 'job runner failed to start');
    }
    if (!signal.aborted) await sleep(RESTART_DELAY);
  }
}

/** Runs jobs in the background. Returns a function that stops after the running jobs finish. */
export function startWorker(context: Context): () => Promise<void> {
  const controller = new AbortController();
  const supervision = superviseRunner(context, controller.signal);
  return async () => {
    controller.abort();
    await supervision;
  };
}
