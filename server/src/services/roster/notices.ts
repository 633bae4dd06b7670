import { groupBy } from '@tanawub/shared/collections';
import { getShiftValues } from '@tanawub/shared/shift-rules';
import { defineMailKind } from '../../db/queue';
import { matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import type { ShiftRow } from '../../db/schema/roster';
import type { OwnChange } from '../../mail/roster-letter';
import { isVisible, type ShiftChange } from './store';
import type { RosterWrite } from './write';

export const rosterMail = defineMailKind<{ changes: OwnChange[] }>('mail_roster');

/** Queues one notice for each member whose future shifts are among the changes. */
export async function announceShifts({ tx, now }: RosterWrite, changes: ShiftChange<ShiftRow>[]) {
  const ahead = (shift?: ShiftRow) =>
    shift && !shift.cancelled && shift.endsAt > now ? getShiftValues(shift) : undefined;

  const felt = changes
    .filter(isVisible)
    .sort((a, b) => a.after.startsAt.localeCompare(b.after.startsAt))
    .flatMap(({ before, after }) => {
      const sides = [ahead(before), ahead(after)];
      const memberIds = new Set(sides.flatMap((side) => side?.assigneeId ?? []));
      return [...memberIds].map((memberId) => {
        const [was, is] = sides.map((side) => (side?.assigneeId === memberId ? side : undefined));
        return { memberId, change: { was, now: is } };
      });
    });
  const byMember = groupBy(felt, ({ memberId }) => memberId);

  const readers = await tx
    .select({ userId: users.id, memberId: users.memberId })
    .from(users)
    .where(matchAny(users.memberId, byMember.keys()));
  await rosterMail.queue(
    tx,
    readers.map(({ userId, memberId }) => ({
      userId,
      changes: byMember.get(memberId ?? '')?.map(({ change }) => change) ?? [],
    })),
  );
}
