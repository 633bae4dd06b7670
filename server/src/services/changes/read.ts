import { addAbortListener } from 'node:events';
import type { User } from '@tanawub/shared/accounts';
import type { Changes } from '@tanawub/shared/changes';
import type { Context } from '../../context';
import { createCursorReader, diffCursors, findSubscriptions, type Subscriptions } from './cursor';

interface WaitOptions {
  cursor: string;
  /** Ends the wait, with no topics. */
  signal: AbortSignal;
  /** Reads the user again. It throws if their session has ended during the wait. */
  reloadUser: () => Promise<User>;
}

export function createChangeReader(context: Context) {
  const readCursor = createCursorReader(context);

  /** Returns the changes since `cursor`. If there are none, waits for a wake-up or for `signal`. */
  async function readOrWait(
    user: User,
    subscriptions: Subscriptions,
    { cursor, signal }: WaitOptions,
  ) {
    let wake = () => {};
    const wakeUp = new Promise<void>((resolve) => (wake = resolve));
    // Subscribing comes before reading, so that a commit between the two is not missed.
    const unsubscribe = context.changeListener.subscribe([...subscriptions.keys()], wake);
    const abortListener = addAbortListener(signal, wake);
    try {
      const currentCursor = await readCursor(user, subscriptions);
      const topics = diffCursors(cursor, currentCursor);
      if (topics.length > 0) return { cursor: currentCursor, topics };
      await wakeUp;
      return undefined;
    } finally {
      unsubscribe();
      abortListener[Symbol.dispose]();
    }
  }

  const getCursor = async (user: User) => readCursor(user, await findSubscriptions(context, user));

  /** Holds no database connection while it waits. */
  async function waitForChanges(user: User, options: WaitOptions): Promise<Changes> {
    const subscriptions = await findSubscriptions(context, user);
    let changes = await readOrWait(user, subscriptions, options);
    while (!changes && !options.signal.aborted)
      changes = await readOrWait(user, subscriptions, options);
    if (!changes) return { cursor: options.cursor, topics: [] };
    if (!changes.topics.includes('account')) return changes;

    // `user` was read before the wait, and their rights or their session may have changed since.
    const cursor = await getCursor(await options.reloadUser());
    return { cursor, topics: diffCursors(options.cursor, cursor) };
  }

  return { getCursor, waitForChanges };
}
