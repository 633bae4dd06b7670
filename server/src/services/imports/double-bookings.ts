import { and, between, not } from 'drizzle-orm';
import { byId } from '@tanawub/shared/collections';
import type { Period } from '@tanawub/shared/imports';
import { findOverlappingBookings, type Booking } from '@tanawub/shared/shift-rules';
import { plusDays } from '@tanawub/shared/time';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { shifts } from '../../db/schema/roster';

type PlannedBooking = Booking & { id: string; cancelled: boolean };

/** Returns the ids of the shifts that would overlap another one of the same person, in any group. */
export async function findDoubleBookings(
  executor: Executor,
  planned: PlannedBooking[],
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
  return new Set([...findOverlappingBookings(bookings)].map((booking) => booking.id));
}
