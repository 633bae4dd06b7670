import type { Database } from '../ports/database';

/** `phone` and `public` belong to nobody. The others end with the id of the user they belong to. */
type StoreName = 'phone' | 'public' | `${'answers' | 'notes' | 'state'}:${string}`;

/** A named set of JSON values in SQLite. */
export function createKeyValueStore(db: Database, storeName: StoreName) {
  return {
    read<Value>(key: string): Value | undefined {
      const [row] = db.all<{ value: string }>(
        'select value from shelves where shelf = ? and key = ?',
        [storeName, key],
      );
      return row && (JSON.parse(row.value) as Value);
    },
    readAll<Value>(): Record<string, Value> {
      const rows = db.all<{ key: string; value: string }>(
        'select key, value from shelves where shelf = ?',
        [storeName],
      );
      return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value) as Value]));
    },
    write(key: string, value: unknown): void {
      db.run('insert or replace into shelves values (?, ?, ?)', [
        storeName,
        key,
        JSON.stringify(value),
      ]);
    },
    clear: () => db.run('delete from shelves where shelf = ?', [storeName]),
  };
}

export type KeyValueStore = ReturnType<typeof createKeyValueStore>;

export function deleteUserStores(db: Database, userId: string): void {
  db.run('delete from shelves where shelf like ?', [`%:${userId}`]);
}
