import { randomUUID } from 'node:crypto';
import { and, desc, eq, lt, notInArray } from 'drizzle-orm';
import type { Context } from '@tanawub/server/context';
import { notifications } from '@tanawub/server/db/schema/notifications';
import { shifts } from '@tanawub/server/db/schema/roster';
import { swapHolds } from '@tanawub/server/db/schema/swaps';
import { publishShifts } from '@tanawub/server/services/roster/edit';
import { writeRoster } from '@tanawub/server/services/roster/write';
import { plusDays } from '@tanawub/shared/time';
import { earlier } from './earlier';
import type { People } from './people';

/** Moves, cancels and adds a shift of the first login, and marks older notifications as read. */
export async function seedNotifications(context: Context, { named }: People): Promise<void> {
  const { db, clock, zone } = context;
  const { memberId, groupId } = named('Yasmine');
  const heldIds = db.select({ id: swapHolds.shiftId }).from(swapHolds);
  const [cancelledShift, movedShift] = await db
    .select()
    .from(shifts)
    .where(and(eq(shifts.assigneeId, memberId), notInArray(shifts.id, heldIds)))
    .orderBy(desc(shifts.date));
  if (!cancelledShift || !movedShift) throw new Error(`memberId=${memberId} needs two free shifts`);

  const newDate = plusDays(zone.getDay(clock()), 2);
  await writeRoster(earlier(context, 0.2), groupId, (write) =>
    publishShifts(write, [
      { before: movedShift, after: { ...movedShift, date: plusDays(movedShift.date, 1) } },
      { before: cancelledShift, after: { ...cancelledShift, cancelled: true } },
      { after: { ...cancelledShift, id: randomUUID(), date: newDate, imported: null } },
    ]),
  );

  const readAt = earlier(context, 12).clock().toISOString();
  await db.update(notifications).set({ readAt }).where(lt(notifications.createdAt, readAt));
}
