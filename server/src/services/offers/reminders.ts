import { and, eq, lte } from 'drizzle-orm';
import { DAY } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { offers } from '../../db/schema/offers';
import { writeRoster } from '../roster/write';
import { notifyOwners } from './notifications';
import { isOpenOffer } from './read';

/** Returns a day before `startsAt` or, for an offer made later than that, half-way to it. */
export function getReminderTime(createdAt: string, startsAt: string): string {
  const noticePeriod = Date.parse(startsAt) - Date.parse(createdAt);
  const leadTime = noticePeriod > DAY ? DAY : noticePeriod / 2;
  return new Date(Date.parse(startsAt) - leadTime).toISOString();
}

/** Warns the owner of each offer that is still open at its `remindAt`, once. */
export async function remindOfferOwners(context: Context): Promise<void> {
  const isDue = and(isOpenOffer, lte(offers.remindAt, context.clock().toISOString()));
  const groups = await context.db.selectDistinct({ id: offers.groupId }).from(offers).where(isDue);
  for (const group of groups) {
    await writeRoster(context, group.id, async (write) => {
      const dueOffers = await write.tx
        .update(offers)
        .set({ remindAt: null })
        .where(and(isDue, eq(offers.groupId, group.id)))
        .returning();
      await notifyOwners(write, dueOffers, { event: 'reminder' });
    });
  }
}
