import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Locale } from '@tanawub/shared/fields';
import { getExportFileName, getMonthTotals, type GroupMonth } from '@tanawub/shared/month-totals';
import { HOUR } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { groups, members } from '../../db/schema/members';
import { shifts, takeovers } from '../../db/schema/roster';
import { readAssociation } from '../association';
import { formatCsv } from '../csv';
import { matchMonthShifts } from './month';

const HEADERS: Record<Locale, string>[] = [
  { en: 'Date', fr: 'Date', ar: 'التاريخ' },
  { en: 'Start', fr: 'Début', ar: 'البداية' },
  { en: 'End', fr: 'Fin', ar: 'النهاية' },
  { en: 'Location', fr: 'Lieu', ar: 'المكان' },
  { en: 'Hours', fr: 'Heures', ar: 'الساعات' },
  { en: 'Night', fr: 'Nuit', ar: 'ليلية' },
  { en: 'Weekend', fr: 'Week-end', ar: 'نهاية الأسبوع' },
  { en: 'First rostered', fr: 'Prévue pour', ar: 'المكلَّف الأول' },
  { en: 'First rostered (number)', fr: 'Prévue pour (numéro)', ar: 'رقم المكلَّف الأول' },
  { en: 'Held by', fr: 'Assurée par', ar: 'المكلَّف الحالي' },
  { en: 'Held by (number)', fr: 'Assurée par (numéro)', ar: 'رقم المكلَّف الحالي' },
];

/** The decimal comma goes with the semicolon delimiter, whatever the language of the headers. */
const hoursFormat = new Intl.NumberFormat('fr', { maximumFractionDigits: 4 });

function loadRows({ db }: Context, { groupId, month }: GroupMonth) {
  const firstAssignees = alias(members, 'first_assignees');
  const { date, start, end, startsAt, endsAt, location } = shifts;
  return db
    .select({
      shift: { date, start, end, startsAt, endsAt, location },
      assignee: { name: members.fullName, number: members.memberNumber },
      firstAssignee: { name: firstAssignees.fullName, number: firstAssignees.memberNumber },
    })
    .from(shifts)
    .innerJoin(members, eq(members.id, shifts.assigneeId))
    .leftJoin(takeovers, eq(takeovers.shiftId, shifts.id))
    .leftJoin(firstAssignees, eq(firstAssignees.id, takeovers.firstAssigneeId))
    .where(and(eq(shifts.groupId, groupId), matchMonthShifts(month)))
    .orderBy(startsAt, location, shifts.id);
}

/** Returns a CSV file with one row per shift, under headers in `locale`. */
export async function exportMonth(context: Context, filter: GroupMonth, locale: Locale) {
  const [groupRows, { weekendDays }, rows] = await Promise.all([
    context.db.select().from(groups).where(eq(groups.id, filter.groupId)),
    readAssociation(context),
    loadRows(context, filter),
  ]);
  const records = rows.map(({ shift, assignee, firstAssignee }) => {
    const totals = getMonthTotals([shift], filter.month, weekendDays);
    const firstRostered = firstAssignee ?? assignee;
    return [
      shift.date,
      shift.start,
      shift.end,
      shift.location,
      hoursFormat.format(totals.duration / HOUR),
      totals.nightCount,
      totals.weekendCount,
      firstRostered.name,
      firstRostered.number,
      assignee.name,
      assignee.number,
    ];
  });
  return {
    fileName: getExportFileName(getFirstOrThrow(groupRows, 'unknown_group'), filter.month),
    csv: formatCsv([HEADERS.map((header) => header[locale]), ...records]),
  };
}
