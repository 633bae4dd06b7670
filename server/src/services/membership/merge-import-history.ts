import { and, eq, inArray, sql, type Column } from 'drizzle-orm';
import { matchAny } from '../../db/rows';
import { importedShifts } from '../../db/schema/imported-shifts';
import { importBatches, importRowChoices, importSpellings } from '../../db/schema/imports';
import { members, type MemberRow } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import { getSpellingKey } from '../imports/name-text';
import type { RegisterWrite } from '../members/write';

export interface Merge {
  /** The record that is deleted. */
  source: MemberRow;
  target: MemberRow;
}

/** Without this, the next correction of a roster would take each moved shift for a swap. */
async function rewriteImportedValues(
  { tx }: RegisterWrite,
  { source, target }: Merge,
  groupIds: Set<string>,
): Promise<void> {
  const namesSource = (column: Column, key: string) =>
    sql`${column} ->> ${key}::text = ${source.id}`;
  const withTarget = (column: Column, key: string) =>
    sql`${column} || ${JSON.stringify({ [key]: target.id })}::jsonb`;
  const batchIds = tx
    .select({ id: importBatches.id })
    .from(importBatches)
    .where(matchAny(importBatches.groupId, groupIds));

  await tx
    .update(shifts)
    .set({ imported: withTarget(shifts.imported, 'assigneeId') })
    .where(and(matchAny(shifts.groupId, groupIds), namesSource(shifts.imported, 'assigneeId')));
  await tx
    .update(importedShifts)
    .set({ values: withTarget(importedShifts.values, 'assigneeId') })
    .where(
      and(
        inArray(importedShifts.seriesId, batchIds),
        namesSource(importedShifts.values, 'assigneeId'),
      ),
    );
  await tx
    .update(importRowChoices)
    .set({ choice: withTarget(importRowChoices.choice, 'memberId') })
    .where(
      and(
        matchAny(importRowChoices.groupId, groupIds),
        namesSource(importRowChoices.choice, 'memberId'),
      ),
    );
}

async function moveSpellings({ tx }: RegisterWrite, { source, target }: Merge): Promise<void> {
  await tx
    .update(importSpellings)
    .set({ memberId: target.id, memberGroupId: target.groupId })
    .where(eq(importSpellings.memberId, source.id));
}

/** Remembers the source's name as a spelling of the target, so that no import creates it again. */
async function addSourceSpelling(
  { tx, now }: RegisterWrite,
  { source, target }: Merge,
  groupId: string,
): Promise<void> {
  if (source.nameKey === target.nameKey && groupId === target.groupId) return;
  const groupMembers = await tx
    .select({ id: members.id })
    .from(members)
    .where(eq(members.groupId, groupId));
  const values = {
    spelling: source.fullName,
    memberId: target.id,
    memberGroupId: target.groupId,
    // The spelling is asked about again only if it also fits someone who joins later.
    candidateIds: groupMembers.map((member) => member.id),
    createdAt: now,
  };
  await tx
    .insert(importSpellings)
    .values({ ...values, groupId, nameKey: getSpellingKey(source.fullName) })
    .onConflictDoUpdate({
      target: [importSpellings.groupId, importSpellings.nameKey],
      set: values,
    });
}

/** Makes what the roster imports of `groupIds` remember about the source apply to the target. */
export async function mergeImportHistory(
  write: RegisterWrite,
  merge: Merge,
  groupIds: Set<string>,
): Promise<void> {
  await rewriteImportedValues(write, merge, groupIds);
  await moveSpellings(write, merge);
  for (const groupId of groupIds) await addSourceSpelling(write, merge, groupId);
}
