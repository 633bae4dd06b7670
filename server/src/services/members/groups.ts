import { randomUUID } from 'node:crypto';
import { and, eq, ne } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Group } from '@tanawub/shared/members';
import type { GroupInput } from '@tanawub/shared/register';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { groups } from '../../db/schema/members';

export function listGroups({ db }: Context): Promise<Group[]> {
  return db.select().from(groups).orderBy(groups.hospital, groups.service, groups.name);
}

async function assertDistinctName({ db }: Context, group: Group): Promise<void> {
  const duplicateCount = await db.$count(
    groups,
    and(
      ne(groups.id, group.id),
      eq(groups.hospital, group.hospital),
      eq(groups.service, group.service),
      eq(groups.name, group.name),
    ),
  );
  if (duplicateCount > 0) throw new ApiError('group_exists');
}

export async function createGroup(context: Context, input: GroupInput): Promise<Group> {
  const group = { ...input, id: input.id ?? randomUUID() };
  await assertDistinctName(context, group);
  await context.db
    .insert(groups)
    .values(group)
    .onConflictDoUpdate({ target: groups.id, set: group });
  return group;
}

export async function updateGroup(context: Context, id: string, input: GroupInput): Promise<Group> {
  const group = { ...input, id };
  await assertDistinctName(context, group);
  const rows = await context.db.update(groups).set(group).where(eq(groups.id, id)).returning();
  return getFirstOrThrow(rows, 'unknown_group');
}
