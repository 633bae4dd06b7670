import { eq, getTableColumns } from 'drizzle-orm';
import type { Registration } from '@tanawub/shared/activities';
import type { Locale } from '@tanawub/shared/fields';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { registrations } from '../../db/schema/activities';
import { groups, members } from '../../db/schema/members';
import { formatCsv } from '../csv';

const CSV_HEADERS: Record<Locale, string[]> = {
  en: ['Name', 'Member number', 'Hospital', 'Service', 'Group', 'Registered on'],
  fr: ['Nom', 'Numéro de membre', 'Hôpital', 'Service', 'Groupe', 'Date d’inscription'],
  ar: ['الاسم', 'رقم العضوية', 'المستشفى', 'القسم', 'المجموعة', 'تاريخ التسجيل'],
};

/** Returns the registrations in the order of the members' names. */
export function listRegistrations({ db }: Context, activityId: string): Promise<Registration[]> {
  return db
    .select({
      ...getTableColumns(registrations),
      fullName: members.fullName,
      memberNumber: members.memberNumber,
      groupId: members.groupId,
      group: {
        id: groups.id,
        name: groups.name,
        service: groups.service,
        hospital: groups.hospital,
      },
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .innerJoin(members, eq(members.id, users.memberId))
    .innerJoin(groups, eq(groups.id, members.groupId))
    .where(eq(registrations.activityId, activityId))
    .orderBy(members.searchText);
}

export async function exportRegistrations(context: Context, activityId: string, locale: Locale) {
  const rows = (await listRegistrations(context, activityId)).map(
    ({ fullName, memberNumber, group, createdAt }) => [
      fullName,
      memberNumber,
      group.hospital,
      group.service,
      group.name,
      context.zone.getDay(new Date(createdAt)),
    ],
  );
  return formatCsv([CSV_HEADERS[locale], ...rows]);
}
