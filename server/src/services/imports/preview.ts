import { and, desc, eq, not } from 'drizzle-orm';
import { byId, groupBy } from '@tanawub/shared/collections';
import type {
  ImportDraft,
  ImportPreview,
  ImportUpload,
  PreviewMember,
} from '@tanawub/shared/imports';
import type { DatabaseContext } from '../../context';
import type { Executor } from '../../db/connection';
import { matchAny } from '../../db/rows';
import { users } from '../../db/schema/accounts';
import { members } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import { selectMembers } from '../members/read';
import { isVisible } from '../roster/store';
import { decodeSpreadsheet } from './decode';
import { findDoubleBookings } from './double-bookings';
import { extractRoster } from './extract';
import { findBetterGroup } from './group-suggestion';
import { listTemplates } from './memory';
import { planImport, type Plan } from './plan';

async function loadMentionedMembers(
  executor: Executor,
  { people, histories }: Plan,
): Promise<PreviewMember[]> {
  const ids = new Set([...people.known.keys(), ...histories.map(({ shift }) => shift.assigneeId)]);
  const candidateIds = [...people.open.values()].flatMap((name) => name.candidateIds);
  const [records, accounts, lastShifts] = await Promise.all([
    selectMembers(executor).where(matchAny(members.id, ids)),
    executor
      .select({ id: users.id, email: users.email, status: users.status })
      .from(users)
      .where(matchAny(users.memberId, ids))
      .then(byId),
    executor
      .selectDistinctOn([shifts.assigneeId], {
        id: shifts.assigneeId,
        shift: { date: shifts.date, location: shifts.location },
      })
      .from(shifts)
      .where(and(matchAny(shifts.assigneeId, candidateIds), not(shifts.cancelled)))
      .orderBy(shifts.assigneeId, desc(shifts.date))
      .then(byId),
  ]);
  return records.map((record) => {
    const account = accounts.get(record.userId ?? '');
    return {
      ...record,
      isNotified: account?.status === 'active',
      email: account?.email,
      lastShift: lastShifts.get(record.id)?.shift,
    };
  });
}

export async function previewImport(
  { db, zone, clock }: DatabaseContext,
  draft: ImportDraft,
): Promise<ImportPreview> {
  const now = clock().toISOString();
  const plan = await planImport(db, draft, now);
  const { basis, period, labels, missing, people, scope } = plan;
  const changes = [...plan.results].map(([{ row }, { before, after }]) => ({
    row,
    before,
    after: { ...after, ...zone.getSpan(after) },
  }));

  const planned = changes.map(({ after }) => after);
  const doubleBookedIds = period && (await findDoubleBookings(db, planned, period));
  for (const { row, after } of changes) if (doubleBookedIds?.has(after.id)) row.doubleBooked = true;
  const rows = plan.readRows.map(({ row }) => row);
  for (const row of rows)
    if (Object.keys(plan.memory.rowChoices.get(row.key) ?? {}).length > 0) row.remembered = true;

  const mentioned = await loadMentionedMembers(db, plan);
  const recordsById = byId([...mentioned, ...plan.createdMembers]);
  const affectedShifts = changes
    .filter(isVisible)
    .flatMap(({ before, after }) => (before ? [before, after] : after))
    .filter((shift) => !shift.cancelled && shift.endsAt > now);

  return {
    basis,
    fileName: draft.fileName,
    fileRows: draft.fileRows,
    period,
    relation: scope.relation,
    otherShiftCount: scope.others.length,
    rows,
    labels,
    names: [...people.open.values()],
    missing,
    affected: [...groupBy(affectedShifts, (shift) => shift.assigneeId)].map(([id, [{ date }]]) => ({
      id,
      fullName: recordsById.get(id)?.fullName ?? '',
      date,
    })),
    members: mentioned,
  };
}

/** Reads an uploaded file and previews it with the remembered answers alone. */
export async function previewUpload(
  context: DatabaseContext,
  { groupId, fileName, ...options }: ImportUpload,
  bytes: Uint8Array,
): Promise<ImportPreview> {
  const { db, zone, clock } = context;
  const groupMembers = await selectMembers(db).where(eq(members.groupId, groupId));
  const { fileRows, source } = extractRoster(decodeSpreadsheet(bytes), {
    ...options,
    memberNames: groupMembers.map(({ fullName }) => fullName),
    templates: await listTemplates(db, groupId),
    today: zone.getDay(clock()),
  });
  const preview = await previewImport(context, { groupId, fileName, fileRows, choices: {} });
  const suggestedGroupId =
    preview.names.length > 0 ? await findBetterGroup(db, groupId, fileRows) : undefined;
  return { ...preview, source, suggestedGroupId };
}
