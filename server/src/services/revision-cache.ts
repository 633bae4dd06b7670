import { LRUCache } from 'lru-cache';

/** An answer that is already JSON, with a tag that changes when its content does. */
export interface TaggedAnswer {
  tag: string;
  body(): Buffer;
}

/**
 * Remembers what was built for a key for as long as its revision holds. Revisions are read from
 * the database with each request, so several servers never serve each other's stale answers.
 */
export function createRevisionCache<Value extends { size: number }>(megabytes: number) {
  const entries = new LRUCache<string, { revision: string; value: Promise<Value> }>({
    maxSize: megabytes * 2 ** 20,
  });

  return (key: string, revision: string, build: () => Promise<Value>): Promise<Value> => {
    const known = entries.get(key);
    if (known?.revision === revision) return known.value;

    // The promise goes in at once, so a whole group asking together causes one build.
    const entry = { revision, value: build() };
    entries.set(key, entry, { size: 1 });
    entry.value.then(
      ({ size }) => entries.peek(key) === entry && entries.set(key, { ...entry }, { size }),
      () => entries.delete(key),
    );
    return entry.value;
  };
}
