import { and, isNotNull } from 'drizzle-orm';
import { groupBy } from '@tanawub/shared/collections';
import type { FileRow } from '@tanawub/shared/imports';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { importSpellings } from '../../db/schema/imports';
import { members } from '../../db/schema/members';
import { getSpellingKey } from './name-text';

/** Finds the group that knows over half of the file's names, and more of them than `groupId` does. */
export async function findBetterGroup(executor: Executor, groupId: string, fileRows: FileRow[]) {
  const names = new Set(fileRows.flatMap((row) => (row.isComment ? [] : row.memberName)));
  const keys = new Set([...names].map(getSpellingKey));
  const matches = await executor
    .select({ groupId: members.groupId, nameKey: members.nameKey })
    .from(members)
    .where(and(matchAny(members.nameKey, keys), isNotNull(members.groupId)))
    .union(
      executor
        .select({ groupId: importSpellings.groupId, nameKey: importSpellings.nameKey })
        .from(importSpellings)
        .where(matchAny(importSpellings.nameKey, keys)),
    );
  const matchesByGroup = groupBy(matches, (match) => match.groupId);
  const minCount = Math.max(keys.size / 2, matchesByGroup.get(groupId)?.length ?? 0);
  const [best] = [...matchesByGroup.values()].sort((a, b) => b.length - a.length);
  return (best && best.length > minCount && best[0].groupId) || undefined;
}
