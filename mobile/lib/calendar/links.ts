import { inTransaction } from '../offline/migrations';
import type { Database } from '../ports/database';
import type { TitleAndTimes } from './event-fields';
import type { Marker } from './marker';

/** The event of one shift in one calendar, as the app last wrote it. A cache over the markers. */
export interface CalendarLink extends Marker, TitleAndTimes {
  calendarId: string;
  eventId: string;
}

const toRow = (link: CalendarLink) => [
  link.calendarId,
  link.shiftId,
  link.eventId,
  link.copy,
  link.title,
  link.startsAt,
  link.endsAt,
];

function subtractLinks(links: CalendarLink[], excluded: CalendarLink[]): CalendarLink[] {
  const excludedRows = new Set(excluded.map((link) => toRow(link).join()));
  return links.filter((link) => !excludedRows.has(toRow(link).join()));
}

export const readLinks = (db: Database, userId: string) =>
  db.all<CalendarLink>('select * from calendar_links where userId = ?', [userId]);

/** Replaces the `previous` rows with `next`, writing only the difference. */
export function replaceLinks(
  db: Database,
  userId: string,
  previous: CalendarLink[],
  next: CalendarLink[],
): void {
  const removed = subtractLinks(previous, next);
  const added = subtractLinks(next, previous);
  if (removed.length + added.length === 0) return;
  inTransaction(db, () => {
    for (const { calendarId, shiftId } of removed)
      db.run('delete from calendar_links where userId = ? and calendarId = ? and shiftId = ?', [
        userId,
        calendarId,
        shiftId,
      ]);
    for (const link of added)
      db.run('insert or replace into calendar_links values (?, ?, ?, ?, ?, ?, ?, ?)', [
        userId,
        ...toRow(link),
      ]);
  });
}

export const eraseLinks = (db: Database, userId: string) =>
  db.run('delete from calendar_links where userId = ?', [userId]);
