import { LRUCache } from 'lru-cache';
import { digest } from './digest';

const MAX_TAG_COUNT = 30_000;

export interface TaggedResponse {
  /** Changes exactly when the content does. */
  tag: string;
  /** The JSON body. It can be absent when `tag` equals the tag that the client sent. */
  body?: Buffer;
}

interface CachedResponse extends TaggedResponse {
  /** Its weight in the cache, in approximate bytes. */
  size: number;
}

export function encodeResponse(value: object): CachedResponse {
  const json = JSON.stringify(value);
  return { tag: digest(json), size: json.length, body: Buffer.from(json) };
}

/**
 * Caches a value per key until its revision changes. Callers read the revision from the database
 * on each request, so the cache is consistent across servers. A tag outlives its evicted value.
 */
export function createRevisionCache<Value extends CachedResponse = CachedResponse>(
  maxMegabytes: number,
) {
  const tags = new LRUCache<string, { revision: string; tag: string }>({ max: MAX_TAG_COUNT });
  const entries = new LRUCache<string, { revision: string; value: Promise<Value> }>({
    maxSize: maxMegabytes * 2 ** 20,
  });

  return {
    findTag(key: string, revision: string): string | undefined {
      const cached = tags.get(key);
      return cached?.revision === revision ? cached.tag : undefined;
    },

    loadValue(key: string, revision: string, buildValue: () => Promise<Value>): Promise<Value> {
      const cached = entries.get(key);
      if (cached?.revision === revision) return cached.value;

      // The promise is stored at once, so that concurrent requests share one build.
      const entry = { revision, value: buildValue() };
      entries.set(key, entry, { size: 1 });
      entry.value.then(
        ({ tag, size }) => {
          tags.set(key, { revision, tag });
          // LRUCache updates an entry's size only when its value is a different object.
          if (entries.peek(key) === entry) entries.set(key, { ...entry }, { size });
        },
        () => entries.delete(key),
      );
      return entry.value;
    },
  };
}
