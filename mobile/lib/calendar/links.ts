import { inTransaction } from '../offline/migrations';
import type { Database } from '../ports/database';
import type { Marker } from './marker';

/** Which event stands for a shift, and how it was last written. A cache over the markers. */
export interface CalendarLink extends Marker {
  eventId: string;
  title: string;
  startsAt: string;
  endsAt: string;
}

const rowOf = (link: CalendarLink) => [
  link.shiftId,
  link.eventId,
  link.copy,
  link.title,
  link.startsAt,
  link.endsAt,
];

export function linksOf(db: Database, userId: string, calendarId: string) {
  const scope = [userId, calendarId];
  const inScope = 'userId = ? and calendarId = ?';
  const known = db.all<CalendarLink>(`select * from calendar_links where ${inScope}`, scope);

  return {
    known,
    /** Writes only what differs. */
    replace(links: CalendarLink[]): void {
      const stale = new Map(known.map((link) => [link.shiftId, rowOf(link).join()]));
      const fresh = links.filter((link) => stale.get(link.shiftId) !== rowOf(link).join());
      for (const { shiftId } of links) stale.delete(shiftId);
      if (fresh.length + stale.size === 0) return;
      inTransaction(db, () => {
        for (const shiftId of stale.keys())
          db.run(`delete from calendar_links where ${inScope} and shiftId = ?`, [
            ...scope,
            shiftId,
          ]);
        for (const link of fresh)
          db.run('insert or replace into calendar_links values (?, ?, ?, ?, ?, ?, ?, ?)', [
            ...scope,
            ...rowOf(link),
          ]);
      });
    },
  };
}

export const eraseLinks = (db: Database, userId: string) =>
  db.run('delete from calendar_links where userId = ?', [userId]);
