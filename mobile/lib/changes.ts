import { ApiError } from '@tanawub/shared/api-errors';
import { changeTopics, type ChangeTopic } from '@tanawub/shared/changes';
import { SECOND } from '@tanawub/shared/time';
import { getChanges } from './api/changes';
import { logError } from './log';
import { createKeyValueStore } from './offline/key-value-store';
import { checkConnection, refreshTopic, retryPendingWork } from './refresh';
import type { Runtime } from './runtime';
import { sleep } from './sleep';

const CURSOR_KEY = 'changes/cursor';
const MIN_RETRY_DELAY = SECOND / 2;
const MAX_RETRY_DELAY = 30 * SECOND;

/** A 4xx is the server's final response, so the topic counts as refreshed. */
function rethrowUnlessApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

/** Long-polls `GET /changes` for `userId` and refreshes each reported topic, until `signal`. */
export async function followChanges(
  runtime: Runtime,
  userId: string,
  signal: AbortSignal,
): Promise<void> {
  const storage = createKeyValueStore(runtime.db, `answers:${userId}`);
  const isRunning = () => !signal.aborted && runtime.session.getState().user?.id === userId;

  async function applyNextChanges(): Promise<void> {
    // A first cursor says nothing of what changed since the app's earlier reads.
    const { cursor, topics = changeTopics } = await getChanges(
      runtime.api,
      storage.read<string>(CURSOR_KEY),
      signal,
    );
    const refresh = (topic: ChangeTopic) =>
      refreshTopic(runtime, topic).catch(rethrowUnlessApiError);
    // The account decides which of the other topics the user may still read.
    if (topics.includes('account')) await refresh('account');
    await Promise.all(topics.filter((topic) => topic !== 'account').map(refresh));
    if (!isRunning()) return;

    // The cursor advances only now, so the server reports a topic again if its refresh failed.
    storage.write(CURSOR_KEY, cursor);
    retryPendingWork(runtime);
    // A server that is shutting down responds at once with no topics.
    if (topics.length === 0) await sleep(MIN_RETRY_DELAY, signal);
  }

  let retryDelay = MIN_RETRY_DELAY;
  while (isRunning()) {
    try {
      await applyNextChanges();
      retryDelay = MIN_RETRY_DELAY;
    } catch (error) {
      if (!isRunning()) return;
      logError('follow changes', error);
      await Promise.all([checkConnection(runtime), sleep(retryDelay, signal)]);
      retryDelay = Math.min(2 * retryDelay, MAX_RETRY_DELAY);
    }
  }
}
