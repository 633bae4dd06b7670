import { randomUUID } from 'node:crypto';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import { getGroupKey, type Group } from '@tanawub/shared/members';
import type { GroupInput } from '@tanawub/shared/register';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { getFirstOrThrow } from '../../db/rows';
import { groups } from '../../db/schema/members';

const { duplicateIndex, ...groupColumns } = getTableColumns(groups);

type GroupNames = Pick<Group, 'hospital' | 'service' | 'name'>;
type StoredGroup = Required<Group>;

const hasSameNames = (a: GroupNames, b: GroupNames) =>
  a.hospital === b.hospital && a.service === b.service && a.name === b.name;

export function listGroups({ db }: Context): Promise<Group[]> {
  return db.select(groupColumns).from(groups).orderBy(groups.hospital, groups.service, groups.name);
}

/**
 * Returns all groups, and blocks other writes of names until `tx` ends. The unique index ignores
 * only case, and `getGroupKey` also ignores accents and punctuation.
 */
async function lockGroupNames(tx: Transaction): Promise<StoredGroup[]> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('tanawub group names'))`);
  return tx.select(groupColumns).from(groups);
}

function assertUnusedNames(allGroups: Group[], names: GroupNames): void {
  const key = getGroupKey(names);
  if (allGroups.some((group) => getGroupKey(group) === key)) throw new ApiError('group_exists');
}

async function renameGroup(
  tx: Transaction,
  allGroups: Group[],
  current: StoredGroup,
  { hospital, service, name }: GroupNames,
): Promise<Group> {
  const names = { hospital, service, name };
  const hasNewKey = getGroupKey(names) !== getGroupKey(current);
  if (hasNewKey) assertUnusedNames(allGroups, names);
  const rows = await tx
    .update(groups)
    .set({ ...names, version: current.version + 1, duplicateIndex: hasNewKey ? 0 : duplicateIndex })
    .where(eq(groups.id, current.id))
    .returning(groupColumns);
  return getFirstOrThrow(rows, 'unknown_group');
}

/** A repeated `input.id` can carry corrected names, but does not undo a later edit. */
export function createGroup({ db }: Context, input: GroupInput): Promise<Group> {
  const id = input.id ?? randomUUID();
  return db.transaction(async (tx) => {
    const allGroups = await lockGroupNames(tx);
    const current = allGroups.find((group) => group.id === id);
    if (!current) {
      assertUnusedNames(allGroups, input);
      const values = { ...input, id, version: 1 };
      return getFirstOrThrow(await tx.insert(groups).values(values).returning(groupColumns));
    }
    if (hasSameNames(current, input)) return current;
    if (current.version > 1) throw new ApiError('already_sent');
    return renameGroup(tx, allGroups, current, input);
  });
}

export function updateGroup({ db }: Context, id: string, input: GroupInput): Promise<Group> {
  return db.transaction(async (tx) => {
    const allGroups = await lockGroupNames(tx);
    const current = allGroups.find((group) => group.id === id);
    if (!current) throw new ApiError('unknown_group');
    if (hasSameNames(current, input)) return current;
    const isOutdated = input.version !== undefined && input.version !== current.version;
    if (isOutdated) throw new ApiError('edit_outdated', { current });
    return renameGroup(tx, allGroups, current, input);
  });
}
