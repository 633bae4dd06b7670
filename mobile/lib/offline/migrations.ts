import type { Database } from '../ports/database';

/** Entry n takes the phone's database from version n to n + 1. Add entries; never edit one. */
const migrations: string[][] = [
  [
    `create table shelves (
      shelf text not null, key text not null, value text not null, primary key (shelf, key))`,
    `create table calendar_links (
      userId text not null, calendarId text not null, shiftId text not null, eventId text not null,
      copy text not null, title text not null, startsAt text not null, endsAt text not null,
      primary key (userId, calendarId, shiftId))`,
  ],
];

export function inTransaction(db: Database, work: () => void): void {
  db.run('begin');
  try {
    work();
    db.run('commit');
  } catch (error) {
    db.run('rollback');
    throw error;
  }
}

export function migrate(db: Database): void {
  const version = db.all<{ user_version: number }>('pragma user_version')[0]?.user_version ?? 0;
  if (version >= migrations.length) return;
  inTransaction(db, () => {
    for (const statement of migrations.slice(version).flat()) db.run(statement);
    db.run(`pragma user_version = ${migrations.length}`);
  });
}
