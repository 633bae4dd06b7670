import * as z from 'zod';
import { activity } from './activities';
import { day, id, instant } from './fields';
import { localized } from './localized';
import { group } from './members';
import { offerExpiryReasons } from './offers';
import { pageFilter } from './paging';
import { slot } from './roster';
import { expiryReasons, swapStatuses } from './swaps';

/** Followed by a path, this URL opens the app. It matches `scheme` in mobile/app.json. */
export const APP_LINK_PREFIX = 'tanawub://';

const MAX_MARKED_IDS = 500;

/** A shift's date, hours and location when the notification was stored. */
export const shiftSnapshot = slot.pick({ date: true, start: true, end: true, location: true });
export type ShiftSnapshot = z.infer<typeof shiftSnapshot>;

/** `before` is null for a shift that the recipient gained, and `after` for one that they lost. */
const ownShiftChange = z.object({
  shiftId: id,
  before: shiftSnapshot.nullable(),
  after: shiftSnapshot.nullable(),
  /** Absent for a lost shift that was reassigned or moved into the past. */
  isCancelled: z.boolean().optional(),
});
export type OwnShiftChange = z.infer<typeof ownShiftChange>;

/** A step of a swap request, from the recipient's side. */
const swapContent = z.object({
  type: z.literal('swap'),
  step: z.enum([...swapStatuses, 'reminder']),
  swapId: id,
  incoming: z.boolean(),
  otherName: z.string(),
  gives: shiftSnapshot.extend({ id }).nullable(),
  takes: shiftSnapshot.extend({ id }).nullable(),
  message: z.string(),
  expiryReason: z.enum(expiryReasons).nullable(),
});

const offeredShift = shiftSnapshot.extend({ id, version: z.int() });

/** A colleague offers a shift for which the recipient is free. */
const offerContent = z.object({
  type: z.literal('offer'),
  offerId: id,
  fromName: z.string(),
  shift: offeredShift,
  message: z.string(),
});

/** The recipient's offer was taken, has expired, or is still open shortly before its shift. */
const ownOfferContent = z.object({
  type: z.literal('own_offer'),
  event: z.enum(['taken', 'expired', 'reminder']),
  offerId: id,
  shift: offeredShift,
  takerName: z.string().optional(),
  swapId: id.nullable(),
  expiryReason: z.enum(offerExpiryReasons).nullable(),
});

const rosterContent = z.object({
  type: z.literal('roster'),
  groupId: id.optional(),
  changes: z.array(ownShiftChange),
});

/** The recipient's member record was moved to another group. */
const groupContent = z.object({ type: z.literal('group'), before: group, after: group });

const accountContent = z.object({
  type: z.literal('account'),
  event: z.enum(['verified', 'refused', 'suspended', 'restored']),
});

const cardContent = z.object({
  type: z.literal('card'),
  status: z.enum(['active', 'rejected', 'revoked']),
  validUntil: day.optional(),
  rejectReason: z.string().optional(),
});

export const activitySchedule = activity.pick({ date: true, time: true, place: true });
export type ActivitySchedule = z.infer<typeof activitySchedule>;

/** An activity that the recipient registered for was moved, or removed if `after` is null. */
const activityContent = z.object({
  type: z.literal('activity'),
  activityId: id,
  title: localized,
  before: activitySchedule,
  after: activitySchedule.nullable(),
});

export const notificationContent = z.discriminatedUnion('type', [
  swapContent,
  offerContent,
  ownOfferContent,
  rosterContent,
  groupContent,
  accountContent,
  cardContent,
  activityContent,
]);
export type NotificationType = z.infer<typeof notificationContent>['type'];
export type NotificationContent<Type extends NotificationType = NotificationType> = Extract<
  z.infer<typeof notificationContent>,
  { type: Type }
>;
export type SwapStep = NotificationContent<'swap'>['step'];

const notification = notificationContent.and(
  z.object({ id, createdAt: instant, readAt: instant.nullable() }),
);
export type Notification = z.infer<typeof notification>;

export const notificationList = z.object({
  notifications: z.array(notification),
  unreadCount: z.int(),
});
export type NotificationList = z.infer<typeof notificationList>;

export const notificationFilter = pageFilter.extend({
  type: z.enum(notificationContent.options.map((option) => option.shape.type.value)).optional(),
  unread: z.stringbool().optional(),
});
export type NotificationFilter = z.infer<typeof notificationFilter>;

/** Selects `ids`, or `throughId` and everything older, or everything if both are absent. */
export const markReadInput = z.strictObject({
  ids: z.array(id).max(MAX_MARKED_IDS).optional(),
  throughId: id.optional(),
});
export type MarkReadInput = z.infer<typeof markReadInput>;

/** Returns the path of the screen that `content` is about, as the app's linking resolves it. */
export function getNotificationPath(content: NotificationContent): string {
  switch (content.type) {
    case 'swap':
      return `/swaps/${content.swapId}`;
    case 'offer':
      return `/swaps/${content.offerId}`;
    case 'own_offer':
      if (content.expiryReason === 'member_left') return '/roster';
      if (content.event === 'expired') return `/shifts/${content.shift.id}`;
      return `/swaps/${content.swapId ?? content.offerId}`;
    case 'roster':
    case 'group':
    case 'account':
      return '/roster';
    case 'card':
      return '/card';
    case 'activity':
      return content.after ? `/activities/${content.activityId}` : '/community/activities';
  }
}
