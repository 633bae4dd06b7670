import { isActiveMember } from '@tanawub/shared/accounts';
import type { ChangeTopic } from '@tanawub/shared/changes';
import { nothing } from './api/client';
import { logError } from './log';
import type { Topic } from './offline/persisted-query';
import type { Runtime } from './runtime';

/** Rejects if a query that is in use fails. The others are fetched when they are next used. */
async function refetchQueries({ queries }: Runtime, topic: Topic): Promise<void> {
  const queryKey = [topic];
  // A running request may have been read before the change. Cancelling it would waste a download.
  await queries.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queries.invalidateQueries({ queryKey }, { throwOnError: true });
}

async function pullNotes({ notes, session }: Runtime): Promise<void> {
  if (isActiveMember(session.getState().user)) await notes.pull();
}

/** Resolves when the app holds data on `topic` that was read after this call. */
export async function refreshTopic(runtime: Runtime, topic: ChangeTopic): Promise<void> {
  if (topic === 'account') return runtime.account.reload();
  if (topic === 'notes') return pullNotes(runtime);
  // A decision on a card and a change to a booked activity are reported as notifications.
  const topics: Topic[] = topic === 'notifications' ? [topic, 'cards', 'activities'] : [topic];
  await Promise.all(topics.map((queryTopic) => refetchQueries(runtime, queryTopic)));
}

/** Refreshes what TanStack Query does not hold. */
export function refreshStores(runtime: Runtime): void {
  void runtime.account.refresh();
  if (!isActiveMember(runtime.session.getState().user)) return;
  void runtime.notes.flush();
  runtime.notes.pull().catch((error: unknown) => logError('pull notes', error));
}

/** Repeats what an earlier failure left undone. It makes no request if there is nothing. */
export function retryPendingWork({ account, calendar, notes, session }: Runtime): void {
  const { user, unsentPreferences } = session.getState();
  const { pause } = calendar.store.getState();
  if (unsentPreferences) void account.refresh();
  if (isActiveMember(user)) void notes.flush();
  if (pause === 'offline' || pause === 'failed') void calendar.sync();
}

/** Makes a request whose only purpose is to update the connection store. */
export function checkConnection({ api }: Runtime): Promise<void> {
  return api.get(nothing, '/health').catch((error: unknown) => logError('reach the server', error));
}
