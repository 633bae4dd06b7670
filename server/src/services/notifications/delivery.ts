import { isDeepStrictEqual } from 'node:util';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import { isActiveMember, type User } from '@tanawub/shared/accounts';
import {
  shiftSnapshot,
  type NotificationContent,
  type NotificationType,
  type OwnShiftChange,
} from '@tanawub/shared/notifications';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { notifications, type NotificationRow } from '../../db/schema/notifications';
import { offers } from '../../db/schema/offers';
import { shifts } from '../../db/schema/roster';
import { swaps } from '../../db/schema/swaps';

/** Whether a recipient gets each type by e-mail. The inbox has every type regardless. */
const emailRules: Record<NotificationType, (recipient: User) => boolean> = {
  swap: (recipient) => recipient.pushEnabled,
  offer: (recipient) =>
    recipient.pushEnabled && !recipient.offersMuted && isActiveMember(recipient),
  own_offer: (recipient) => recipient.pushEnabled,
  roster: (recipient) => recipient.pushEnabled && isActiveMember(recipient),
  group: isActiveMember,
  account: () => true,
  card: () => true,
  activity: () => true,
};

export const acceptsEmail = (recipient: User, type: NotificationType) =>
  emailRules[type](recipient);

/** True if the recipient of `row` has a later notification whose content includes `fields`. */
async function hasLaterMatch(
  executor: Executor,
  row: NotificationRow,
  fields: Partial<NotificationContent>,
): Promise<boolean> {
  const isLaterMatch = and(
    eq(notifications.userId, row.userId),
    gt(notifications.sequence, row.sequence),
    sql`${notifications.content} @> ${JSON.stringify(fields)}::jsonb`,
  );
  return (await executor.$count(notifications, isLaterMatch)) > 0;
}

/** Matches by shift and not by offer, because offering a shift again notifies nobody again. */
async function isOnOffer(executor: Executor, shift: { id: string; version: number }) {
  const rows = await executor
    .select({ shift: offers.shift })
    .from(offers)
    .where(and(eq(offers.shiftId, shift.id), eq(offers.status, 'open')));
  return rows.some((offer) => offer.shift.version === shift.version);
}

async function isSuperseded(executor: Executor, row: NotificationRow): Promise<boolean> {
  const { content } = row;
  switch (content.type) {
    case 'swap': {
      if (content.step !== 'pending' && content.step !== 'reminder') return false;
      const isStillPending = and(eq(swaps.id, content.swapId), eq(swaps.status, 'pending'));
      return (await executor.$count(swaps, isStillPending)) === 0;
    }
    case 'offer':
      return !(await isOnOffer(executor, content.shift));
    case 'own_offer':
      return content.event === 'reminder' && !(await isOnOffer(executor, content.shift));
    case 'activity':
      return hasLaterMatch(executor, row, { activityId: content.activityId });
    default:
      return hasLaterMatch(executor, row, { type: content.type });
  }
}

/** Sets each `after` to what `userId` holds now, and omits the changes that have been undone. */
async function refreshChanges(executor: Executor, userId: string, changes: OwnShiftChange[]) {
  const shiftIds = changes.map((change) => change.shiftId);
  const rows = await executor
    .select({ shift: shifts })
    .from(shifts)
    .innerJoin(users, eq(users.memberId, shifts.assigneeId))
    .where(and(matchAny(shifts.id, shiftIds), eq(users.id, userId), not(shifts.cancelled)));
  const heldShifts = new Map(rows.map(({ shift }) => [shift.id, shiftSnapshot.parse(shift)]));
  return changes
    .map((change) => ({ ...change, after: heldShifts.get(change.shiftId) ?? null }))
    .filter(({ before, after }) => !isDeepStrictEqual(before, after));
}

/**
 * Returns what is still true of `row`, or undefined if nothing is. Retries after an SMTP outage run
 * in any order, so an e-mail must be correct even if it arrives last.
 */
export async function getCurrentContent(
  executor: Executor,
  row: NotificationRow,
): Promise<NotificationContent | undefined> {
  const { content } = row;
  if (content.type !== 'roster') return (await isSuperseded(executor, row)) ? undefined : content;
  const changes = await refreshChanges(executor, row.userId, content.changes);
  return changes.length > 0 ? { ...content, changes } : undefined;
}
