import {
  DEFAULT_WEEKEND_DAYS,
  type Association,
  type AssociationInput,
} from '@tanawub/shared/association';
import { unwritten } from '@tanawub/shared/localized';
import type { Context } from '../context';
import { publishChanges } from '../db/changes';
import { getFirstOrThrow } from '../db/rows';
import { association } from '../db/schema/association';
import { assertCurrent, hasChanges } from './versions';

const blank = {
  only: true,
  name: unwritten,
  about: unwritten,
  email: '',
  phone: '',
  address: '',
  weekendDays: DEFAULT_WEEKEND_DAYS,
  version: 0,
};

export async function readAssociation({ db }: Context): Promise<Association> {
  const [{ only, ...information } = blank] = await db.select().from(association);
  return information;
}

export async function saveAssociation(context: Context, { version, ...values }: AssociationInput) {
  await context.db.transaction(async (tx) => {
    // The first save also needs a row to lock.
    await tx.insert(association).values(blank).onConflictDoNothing();
    const row = getFirstOrThrow(await tx.select().from(association).for('update'));
    if (!hasChanges(row, values)) return;
    assertCurrent(row.version, version);
    await tx.update(association).set({ ...values, version: row.version + 1 });
    publishChanges(tx, ['association'], { everyone: true });
  });
  return readAssociation(context);
}
