export type SqlValue = string | number | null;

/** SQLite. It is synchronous, so a note is on disk before the next key is pressed. */
export interface Database {
  run(statement: string, values?: SqlValue[]): void;
  all<Row>(statement: string, values?: SqlValue[]): Row[];
}
