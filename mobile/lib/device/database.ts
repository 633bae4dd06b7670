import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '../ports/database';

/**
 * The returned function opens the file once, however often the start is retried. On Android all
 * handles share one connection, which closes when any of them is garbage collected.
 */
export function createDatabaseOpener(): () => Promise<Database> {
  let handle: SQLiteDatabase | undefined;

  return async () => {
    handle ??= await openDatabaseAsync('tanawub.db');
    const sqlite = handle;
    await sqlite.execAsync(
      'pragma journal_mode = wal; pragma synchronous = normal; pragma secure_delete = on',
    );
    return {
      run: (statement, values = []) => void sqlite.runSync(statement, values),
      all: (statement, values = []) => sqlite.getAllSync(statement, values),
    };
  };
}
