import pLimit, { type Limit } from 'p-limit';

export class QueueTimeoutError extends Error {}

/**
 * Runs at most `concurrency` tasks per key, in order of arrival. A task that waits here holds no
 * database connection, unlike one that waits for a lock in PostgreSQL.
 */
export function createWaitQueue(concurrency: number, defaultTimeout: number) {
  const queuesByKey = new Map<string, { limit: Limit; taskCount: number }>();

  return {
    /** Rejects with `QueueTimeoutError`, and never starts `task`, after waiting for `timeout` ms. */
    run<Result>(key: string, task: () => Promise<Result>, timeout = defaultTimeout) {
      const queue = queuesByKey.get(key) ?? { limit: pLimit(concurrency), taskCount: 0 };
      queuesByKey.set(key, queue);
      queue.taskCount += 1;

      return new Promise<Result>((resolve, reject) => {
        let hasTimedOut = false;
        const timer = setTimeout(() => {
          hasTimedOut = true;
          reject(new QueueTimeoutError(`key=${key} was not free within timeout=${timeout} ms`));
        }, timeout);

        void queue.limit(async () => {
          clearTimeout(timer);
          try {
            if (!hasTimedOut) resolve(await task());
          } catch (error) {
            reject(error);
          }
          queue.taskCount -= 1;
          if (queue.taskCount === 0) queuesByKey.delete(key);
        });
      });
    },
  };
}

export type WaitQueue = ReturnType<typeof createWaitQueue>;
