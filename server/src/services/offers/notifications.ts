import { and, between, not, sql } from 'drizzle-orm';
import { groupBy } from '@tanawub/shared/collections';
import type { NotificationContent } from '@tanawub/shared/notifications';
import type { Offer } from '@tanawub/shared/offers';
import { canTakeShift } from '@tanawub/shared/rotation';
import { CONFLICT_RANGE_DAYS, getScheduleConflict } from '@tanawub/shared/shift-rules';
import { plusDays } from '@tanawub/shared/time';
import { matchAny } from '../../db/rows';
import { notifications } from '../../db/schema/notifications';
import type { OfferRow } from '../../db/schema/offers';
import { shifts } from '../../db/schema/roster';
import { storeNotifications } from '../notifications/store';
import { loadParticipants } from '../roster/participants';
import type { RosterWrite } from '../roster/write';

/** Returns the users who can take the offered shift with no overlap and no short rest. */
async function findFreeUserIds({ tx, now }: RosterWrite, { groupId, fromUserId, shift }: Offer) {
  const colleagues = [...(await loadParticipants(tx, groupId, now)).values()].filter(
    (person) => person.userId !== fromUserId && canTakeShift(person, shift, Date.parse(now)),
  );
  const memberIds = colleagues.map((colleague) => colleague.memberId);
  const isNearby = between(
    shifts.date,
    plusDays(shift.date, -CONFLICT_RANGE_DAYS),
    plusDays(shift.date, CONFLICT_RANGE_DAYS),
  );
  const { assigneeId, startsAt, endsAt } = shifts;
  const nearbyShifts = await tx
    .select({ assigneeId, startsAt, endsAt })
    .from(shifts)
    .where(and(matchAny(assigneeId, memberIds), isNearby, not(shifts.cancelled)));

  const shiftsByMember = groupBy(nearbyShifts, (nearby) => nearby.assigneeId);
  return colleagues
    .filter(({ memberId }) => !getScheduleConflict(shift, shiftsByMember.get(memberId) ?? []))
    .map((colleague) => colleague.userId);
}

/** Notifies each free colleague once per version of the shift, however often it is offered. */
export async function notifyFreeColleagues(write: RosterWrite, offer: Offer): Promise<void> {
  const { id: offerId, fromUserId, fromName, shift, message } = offer;
  const userIds = new Set(await findFreeUserIds(write, offer));
  const sameOffer = { type: 'offer', shift: { id: shift.id, version: shift.version } };
  const earlierNotifications = await write.tx
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(
      and(
        matchAny(notifications.userId, userIds),
        sql`${notifications.content} @> ${JSON.stringify(sameOffer)}::jsonb`,
      ),
    );
  for (const { userId } of earlierNotifications) userIds.delete(userId);

  const content: NotificationContent = { type: 'offer', offerId, fromName, shift, message };
  await storeNotifications(
    write,
    [...userIds].map((userId) => ({ userId, authorId: fromUserId, content })),
  );
}

export function notifyOwners(
  write: RosterWrite,
  rows: OfferRow[],
  step: Pick<NotificationContent<'own_offer'>, 'event' | 'takerName'>,
): Promise<void> {
  return storeNotifications(
    write,
    rows.map(({ id: offerId, fromUserId, shift, swapId, expiryReason }) => ({
      userId: fromUserId,
      content: { type: 'own_offer', offerId, shift, swapId, expiryReason, ...step },
    })),
  );
}
