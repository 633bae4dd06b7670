import type { Database } from '../ports/database';

/** `phone` and `public` belong to nobody. The others end with the id of the user they belong to. */
type ShelfName = 'phone' | 'public' | `${'answers' | 'notes' | 'state'}:${string}`;

/** A named set of JSON values in SQLite. */
export function shelfOf(db: Database, shelf: ShelfName) {
  return {
    read<Value>(key: string): Value | undefined {
      const [row] = db.all<{ value: string }>(
        'select value from shelves where shelf = ? and key = ?',
        [shelf, key],
      );
      return row && (JSON.parse(row.value) as Value);
    },
    readAll<Value>(): Record<string, Value> {
      const rows = db.all<{ key: string; value: string }>(
        'select key, value from shelves where shelf = ?',
        [shelf],
      );
      return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value) as Value]));
    },
    write(key: string, value: unknown): void {
      db.run('insert or replace into shelves values (?, ?, ?)', [
        shelf,
        key,
        JSON.stringify(value),
      ]);
    },
    clear: () => db.run('delete from shelves where shelf = ?', [shelf]),
  };
}

export type Shelf = ReturnType<typeof shelfOf>;

export function eraseShelvesOf(db: Database, userId: string): void {
  db.run('delete from shelves where shelf like ?', [`%:${userId}`]);
}
