import { eq } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import { byId } from '@tanawub/shared/collections';
import type { MemberWithAccount } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { offers } from '../../db/schema/offers';
import { releasedShifts, shifts, takeovers } from '../../db/schema/roster';
import { swaps } from '../../db/schema/swaps';
import { getMember } from '../members/read';
import { updateRecords } from '../members/store';
import { writeRegister, type RegisterWrite } from '../members/write';
import { publishShifts } from '../roster/edit';
import { mergeImportHistory, type Merge } from './merge-import-history';

const hasAccount = async ({ tx }: RegisterWrite, memberId: string) =>
  (await tx.$count(users, eq(users.memberId, memberId))) > 0;

/** Returns the ids of the groups in which the source has, or had, a shift. */
async function moveShifts(write: RegisterWrite, { source, target }: Merge): Promise<string[]> {
  const { tx } = write;
  const heldShifts = await tx.select().from(shifts).where(eq(shifts.assigneeId, source.id));
  await publishShifts(
    write,
    heldShifts.map((before) => ({
      before,
      after: { ...before, assigneeId: target.id },
      isMerge: true,
    })),
  );

  const isSourceRelease = eq(releasedShifts.memberId, source.id);
  const releases = await tx
    .select({ shiftId: shifts.id, groupId: shifts.groupId })
    .from(releasedShifts)
    .innerJoin(shifts, eq(shifts.id, releasedShifts.shiftId))
    .where(isSourceRelease);
  if (releases.length === 0) return [];
  await tx.delete(releasedShifts).where(isSourceRelease);
  await tx
    .insert(releasedShifts)
    .values(releases.map(({ shiftId }) => ({ shiftId, memberId: target.id })))
    .onConflictDoNothing();
  return releases.map((release) => release.groupId);
}

async function moveTakeovers({ tx }: RegisterWrite, { source, target }: Merge): Promise<void> {
  await tx
    .update(takeovers)
    .set({ firstAssigneeId: target.id })
    .where(eq(takeovers.firstAssigneeId, source.id));
  await tx
    .update(takeovers)
    .set({ previousAssigneeId: target.id })
    .where(eq(takeovers.previousAssigneeId, source.id));
}

/** None of them is pending or open, because the source has no account. */
async function moveSwapsAndOffers({ tx }: RegisterWrite, { source, target }: Merge): Promise<void> {
  await tx.update(swaps).set({ fromMemberId: target.id }).where(eq(swaps.fromMemberId, source.id));
  await tx.update(swaps).set({ toMemberId: target.id }).where(eq(swaps.toMemberId, source.id));
  await tx
    .update(offers)
    .set({ fromMemberId: target.id })
    .where(eq(offers.fromMemberId, source.id));
}

/** Deletes the source. The target keeps its own values, and takes what it lacks. */
async function replaceRecord(write: RegisterWrite, { source, target }: Merge): Promise<void> {
  const { tx } = write;
  const inheritsSuspension = source.suspended && !(await hasAccount(write, target.id));
  await tx.delete(members).where(eq(members.id, source.id));
  await tx
    .update(members)
    .set({
      suspended: target.suspended || inheritsSuspension,
      mergedIds: [...target.mergedIds, ...source.mergedIds, source.id],
    })
    .where(eq(members.id, target.id));
  await updateRecords(write, [
    { id: target.id, memberNumber: target.memberNumber ?? source.memberNumber },
  ]);
  write.touchedMemberIds.add(target.id);
  write.previousGroupIds.add(source.groupId);
}

/** Moves everything that refers to the record `sourceId` to `targetId`, and deletes the former. */
export function mergeMember(
  context: Context,
  sourceId: string,
  targetId: string,
): Promise<MemberWithAccount> {
  return writeRegister(context, async (write) => {
    if (sourceId === targetId) throw new ApiError('merge_into_self');
    const records = byId(
      await write.tx
        .select()
        .from(members)
        .where(matchAny(members.id, [sourceId, targetId])),
    );
    const [source, target] = [records.get(sourceId), records.get(targetId)];
    if (target?.mergedIds.includes(sourceId)) return getMember(write.tx, targetId);
    if (!source || !target) throw new ApiError('unknown_member');
    if (await hasAccount(write, sourceId)) throw new ApiError('merge_has_account');

    const merge = { source, target };
    const shiftGroupIds = await moveShifts(write, merge);
    await mergeImportHistory(write, merge, new Set([source.groupId, ...shiftGroupIds]));
    await moveTakeovers(write, merge);
    await moveSwapsAndOffers(write, merge);
    await replaceRecord(write, merge);
    return getMember(write.tx, targetId);
  });
}
