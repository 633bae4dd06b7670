import type { Database } from './connection';

/** Calls `prepare` once per database, for a frequent query that is costly to build and to plan. */
export function cacheStatement<Statement>(prepare: (db: Database) => Statement) {
  const statements = new WeakMap<Database, Statement>();
  return (db: Database): Statement => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
