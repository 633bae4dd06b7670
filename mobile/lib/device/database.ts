import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '../ports/database';

export async function openDatabase(): Promise<Database> {
  const sqlite = await openDatabaseAsync('tanawub.db');
  await sqlite.execAsync(
    'pragma journal_mode = wal; pragma synchronous = normal; pragma secure_delete = on',
  );
  return {
    run: (statement, values = []) => void sqlite.runSync(statement, values),
    all: (statement, values = []) => sqlite.getAllSync(statement, values),
  };
}
