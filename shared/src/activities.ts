import * as z from 'zod';
import { clockTime, day, id, instant, line } from './fields';
import { localized, localizedInput, localizedTitle } from './localized';
import { group } from './members';

export const activity = z.object({
  id,
  title: localized,
  /** Markdown. */
  description: localized,
  /** Wall-clock, like a shift's. The server derives `startsAt`. */
  date: day,
  time: clockTime,
  startsAt: instant,
  place: z.string(),
  capacity: z.int(),
  registeredCount: z.int(),
  public: z.boolean(),
  imageKey: id.nullable(),
  /** Whether the reader has a seat. */
  registered: z.boolean(),
  version: z.int(),
});
export type Activity = z.infer<typeof activity>;
export const activityList = z.object({ activities: z.array(activity) });

export const activitySeat = activity.pick({ id: true, title: true, time: true, registered: true });
export type ActivitySeat = z.infer<typeof activitySeat>;

export const DESCRIPTION_MAX = 5000;

export const activityInput = z.object({
  id: id.optional(),
  title: localizedTitle,
  description: localizedInput(DESCRIPTION_MAX).prefault({}),
  date: day,
  time: clockTime,
  place: line(160),
  capacity: z.int().min(1).max(100_000),
  public: z.boolean(),
  imageKey: id.nullable().default(null),
});
export type ActivityInput = z.infer<typeof activityInput>;

export const activityEdit = activityInput
  .omit({ id: true })
  .extend({ version: z.int().optional() });
export type ActivityEdit = z.infer<typeof activityEdit>;

const registration = z.object({
  id,
  activityId: id,
  userId: id,
  createdAt: instant,
  fullName: z.string(),
  memberNumber: z.string().nullable(),
  groupId: id,
  group,
});
export type Registration = z.infer<typeof registration>;
export const registrationList = z.object({ registrations: z.array(registration) });
