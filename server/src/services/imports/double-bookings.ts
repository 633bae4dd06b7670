import { and, between, not } from 'drizzle-orm';
import { byId, groupBy } from '@tanawub/shared/collections';
import type { Period } from '@tanawub/shared/imports';
import type { Span } from '@tanawub/shared/shift-rules';
import { plusDays } from '@tanawub/shared/time';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { shifts } from '../../db/schema/roster';

type Booking = Span & { id: string; assigneeId: string; cancelled: boolean };

/** Returns the ids of the shifts that would overlap another one of the same person, in any group. */
export async function findDoubleBookings(
  executor: Executor,
  planned: Booking[],
  { first, last }: Period,
): Promise<Set<string>> {
  const existing = await executor
    .select()
    .from(shifts)
    .where(
      and(
        matchAny(shifts.assigneeId, new Set(planned.map((shift) => shift.assigneeId))),
        between(shifts.date, plusDays(first, -1), plusDays(last, 1)),
        not(shifts.cancelled),
        not(matchAny(shifts.id, byId(planned).keys())),
      ),
    );
  const bookings = [...existing, ...planned.filter((shift) => !shift.cancelled)];

  const overlappingIds = new Set<string>();
  for (const own of groupBy<Booking, string>(bookings, (booking) => booking.assigneeId).values()) {
    let latest: Booking | undefined;
    for (const booking of own.sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt))) {
      if (latest && booking.startsAt < latest.endsAt) overlappingIds.add(booking.id).add(latest.id);
      if (!latest || booking.endsAt > latest.endsAt) latest = booking;
    }
  }
  return overlappingIds;
}
