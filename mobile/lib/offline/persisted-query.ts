import { queryOptions } from '@tanstack/react-query';
import type { Core } from '../core';
import { getCacheScope } from '../stores/session';
import { createKeyValueStore } from './key-value-store';

/** The first word of a query's key. A write names the topics that it invalidates. */
export type Topic =
  | 'roster'
  | 'swaps'
  | 'offers'
  | 'notifications'
  | 'groups'
  | 'members'
  | 'imports'
  | 'cards'
  | 'association'
  | 'news'
  | 'documents'
  | 'activities';

interface Read<Data> {
  key: [Topic, ...(string | undefined)[]];
  /** Returning `previous` itself means that nothing changed. */
  fetch: (previous: Data | undefined) => Promise<Data>;
  /** The same for everyone, so it outlives a sign-out. */
  public?: boolean;
}

/** A server read that starts from its last answer in SQLite, and puts each new answer there. */
export function createPersistedQuery<Data>({ db, session }: Core, read: Read<Data>) {
  const { user } = session.getState();
  const getScope = () => (read.public ? 'anyone' : getCacheScope(session.getState().user));
  const requestScope = getScope();
  const storage = createKeyValueStore(db, user && !read.public ? `answers:${user.id}` : 'public');
  const name = read.key.join('/');

  return queryOptions<Data>({
    queryKey: [...read.key, requestScope],
    initialData: () => storage.read<Data>(name),
    initialDataUpdatedAt: 0,
    async queryFn({ client, queryKey, signal }) {
      const previous = client.getQueryData<Data>(queryKey);
      const data = await read.fetch(previous);
      if (data !== previous && !signal.aborted && getScope() === requestScope)
        storage.write(name, data);
      return data;
    },
  });
}

/** Applies `update` to the user's loaded responses on `topic`, in memory and in SQLite. */
export function updatePersistedQueries<Data>(
  { db, queries, session }: Core,
  topic: Topic,
  update: (data: Data) => Data,
): void {
  const { user } = session.getState();
  const storage = createKeyValueStore(db, `answers:${user?.id}`);
  for (const [queryKey, data] of queries.getQueriesData<Data>({ queryKey: [topic] })) {
    if (data === undefined || queryKey.at(-1) !== getCacheScope(user)) continue;
    const updatedData = update(data);
    queries.setQueryData(queryKey, updatedData);
    storage.write(queryKey.slice(0, -1).join('/'), updatedData);
  }
}
