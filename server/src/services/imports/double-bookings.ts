import { groupBy } from '@tanawub/shared/collections';
import type { Span } from '@tanawub/shared/shift-rules';

type Booking = Span & { id: string; assigneeId: string };

/** The ids of the shifts that overlap another one of the same person. */
export function findDoubleBookings(bookings: Booking[]): Set<string> {
  const doubled = new Set<string>();
  for (const own of groupBy(bookings, (booking) => booking.assigneeId).values()) {
    let latest: Booking | undefined;
    for (const booking of own.sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt))) {
      if (latest && booking.startsAt < latest.endsAt) doubled.add(booking.id).add(latest.id);
      if (!latest || booking.endsAt > latest.endsAt) latest = booking;
    }
  }
  return doubled;
}
