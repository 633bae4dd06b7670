import type { Context } from '@tanawub/server/context';
import { importSpellings } from '@tanawub/server/db/schema/imports';
import { createMember } from '@tanawub/server/services/members/edit';
import { nameKey } from '@tanawub/server/services/members/names';
import type { People } from './people';

/** Gives Soukaïna Filali a remembered spelling, and a duplicate record to merge. */
export async function seedRegister(context: Context, { named }: People): Promise<void> {
  const { memberId, groupId } = named('Soukaïna');
  const spelling = 'FILALI S.';
  await context.db.insert(importSpellings).values({
    groupId,
    nameKey: nameKey(spelling),
    spelling,
    memberId,
    memberGroupId: groupId,
    candidateIds: [],
    createdAt: context.clock().toISOString(),
  });
  await createMember(context, {
    fullName: 'Soukeina Filali',
    memberStatus: 'resident',
    groupId,
    memberNumber: null,
  });
}
