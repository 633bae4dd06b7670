import { and, eq } from 'drizzle-orm';
import { isActiveMember, type ActiveMember } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Offer, OfferInput } from '@tanawub/shared/offers';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import { getFirstOrThrow } from '../../db/rows';
import { offers } from '../../db/schema/offers';
import { findUser } from '../accounts/users';
import { writeRoster, type RosterWrite } from '../roster/write';
import { getShiftGroupId, recordShift, requireSwappableShift } from '../swaps/shifts';
import { notifyFreeColleagues } from './notifications';
import { getOffer, isOpenOffer } from './read';
import { getReminderTime } from './reminders';

/** Returns the offer that an earlier request with `input.id` created. */
async function findRepeatedOffer({ tx, zone }: RosterWrite, userId: string, input: OfferInput) {
  const [row] = input.id ? await tx.select().from(offers).where(eq(offers.id, input.id)) : [];
  if (!row) return undefined;
  if (row.fromUserId !== userId) throw new ApiError('id_taken');
  if (row.shiftId !== input.shiftId || row.message !== input.message)
    throw new ApiError('already_sent');
  return getOffer(tx, zone, row.id);
}

async function insertOffer(write: RosterWrite, userId: string, input: OfferInput): Promise<Offer> {
  const { tx, zone, now } = write;
  // Read under the lock, so that no suspension commits before the offer does.
  const owner = await findUser(tx, userId);
  if (!isActiveMember(owner)) throw new ApiError('members_only');
  const shift = await requireSwappableShift(
    write,
    { id: input.shiftId, assigneeId: owner.memberId, version: input.shiftVersion },
    'not_your_shift',
  );
  const openCount = await tx.$count(offers, and(isOpenOffer, eq(offers.shiftId, shift.id)));
  if (openCount > 0) throw new ApiError('already_offered');

  const rows = await tx
    .insert(offers)
    .values({
      id: input.id,
      groupId: shift.groupId,
      fromUserId: owner.id,
      fromMemberId: owner.memberId,
      shiftId: shift.id,
      shift: recordShift(shift),
      message: input.message,
      createdAt: now,
      remindAt: getReminderTime(now, shift.startsAt),
    })
    .returning({ id: offers.id });
  publishChanges(tx, ['offers'], { groupIds: [shift.groupId] });
  const offer = await getOffer(tx, zone, getFirstOrThrow(rows).id);
  await notifyFreeColleagues(write, offer);
  return offer;
}

export async function createOffer(context: Context, user: ActiveMember, input: OfferInput) {
  const groupId = await getShiftGroupId(context, input.shiftId);
  return writeRoster(context, groupId, async (write) => {
    return (await findRepeatedOffer(write, user.id, input)) ?? insertOffer(write, user.id, input);
  });
}
