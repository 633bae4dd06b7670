import {
  DEFAULT_WEEKEND_DAYS,
  type Association,
  type AssociationInput,
} from '@tanawub/shared/association';
import { unwritten } from '@tanawub/shared/localized';
import type { Context } from '../context';
import { association } from '../db/schema/association';

const blank = {
  only: true,
  name: unwritten,
  about: unwritten,
  email: '',
  phone: '',
  address: '',
  weekendDays: DEFAULT_WEEKEND_DAYS,
};

export async function readAssociation({ db }: Context): Promise<Association> {
  const [{ only, ...information } = blank] = await db.select().from(association);
  return information;
}

export async function saveAssociation(context: Context, information: AssociationInput) {
  await context.db
    .insert(association)
    .values(information)
    .onConflictDoUpdate({ target: association.only, set: information });
  return readAssociation(context);
}
