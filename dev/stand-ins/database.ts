import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database } from '@/lib/ports/database';

/** The app's real SQL on sql.js, in a browser or in Node. */
export function databaseOver(sqlite: SqlJsDatabase, onWrite?: () => void): Database {
  return {
    run(statement, values) {
      sqlite.run(statement, values);
      onWrite?.();
    },
    all<Row>(...[statement, values]: Parameters<Database['all']>) {
      const prepared = sqlite.prepare(statement, values);
      const rows: Row[] = [];
      while (prepared.step()) rows.push(prepared.getAsObject() as Row);
      prepared.free();
      return rows;
    },
  };
}
