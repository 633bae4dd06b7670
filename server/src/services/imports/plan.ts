import { and, between, eq, not, sql } from 'drizzle-orm';
import { byId } from '@tanawub/shared/collections';
import type { ImportDraft, ImportPreview } from '@tanawub/shared/imports';
import { plusDays } from '@tanawub/shared/time';
import type { Zone } from '../../config/zone';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { matchAny, getFirstOrThrow } from '../../db/rows';
import { groups, members } from '../../db/schema/members';
import { shifts } from '../../db/schema/roster';
import { digest } from '../digest';
import { selectMembers } from '../members/read';
import type { ShiftChange } from '../roster/store';
import { asExisting, compareRows } from './difference';
import { findDoubleBookings } from './double-bookings';
import { identifyPeople } from './people';
import { readRows } from './read-rows';

interface Days {
  first: string;
  last: string;
}

/** A shift that an officer moved to another day still belongs to the day that its file gave it. */
function shiftsOfDays(executor: Executor, groupId: string, { first, last }: Days) {
  const fileDate = sql`coalesce((${shifts.imported} ->> 'date')::date, ${shifts.date})`;
  return executor
    .select()
    .from(shifts)
    .where(and(eq(shifts.groupId, groupId), between(fileDate, first, last)))
    .orderBy(shifts.cancelled, shifts.startsAt, shifts.id);
}

/** Checks the planned shifts against each other and against their people's shifts in any group. */
async function doubledAmong(
  executor: Executor,
  zone: Zone,
  planned: ShiftChange['after'][],
  days: Days,
) {
  const theirs = await executor
    .select()
    .from(shifts)
    .where(
      and(
        matchAny(shifts.assigneeId, new Set(planned.map((shift) => shift.assigneeId))),
        between(shifts.date, plusDays(days.first, -1), plusDays(days.last, 1)),
        not(shifts.cancelled),
      ),
    );
  const outcome = byId([
    ...theirs,
    ...planned.map((shift) => ({ ...shift, ...zone.spanOf(shift) })),
  ]);
  return findDoubleBookings([...outcome.values()].filter((shift) => !shift.cancelled));
}

/** Works out all that an import would do. The preview shows this plan and the import applies it. */
export async function planImport(executor: Executor, draft: ImportDraft) {
  getFirstOrThrow(
    await executor.select().from(groups).where(eq(groups.id, draft.groupId)),
    'unknown_group',
  );
  const people = await identifyPeople(executor, draft);
  const read = readRows(draft, people);
  const rows = read.map(({ row }) => row);

  const covered = read.flatMap(({ day }) => day ?? []).sort();
  const [first, last] = [covered.at(0), covered.at(-1)];
  const days = first && last ? { first, last } : undefined;
  const existing = days ? await shiftsOfDays(executor, draft.groupId, days) : [];
  const { results, missing } = compareRows(draft, read, existing);

  const basis = digest(
    JSON.stringify([
      existing.map(({ id, version, imported }) => [id, version, imported]),
      rows.map((row) => row.memberId),
    ]),
  );
  return { people, rows, days, results, missing, basis };
}

export async function previewImport(
  { db, zone }: Context,
  draft: ImportDraft,
): Promise<ImportPreview> {
  const { people, rows, days, results, missing, basis } = await planImport(db, draft);
  const planned = [...results.values()].map(({ after }) => after);
  const doubled = days && (await doubledAmong(db, zone, planned, days));
  for (const [row, { after }] of results) if (doubled?.has(after.id)) row.doubleBooked = true;

  const mentioned = [...missing, ...rows.flatMap((row) => row.shifts ?? [])];
  const strangers = mentioned
    .map((shift) => shift.assigneeId)
    .filter((id) => !people.known.has(id));
  return {
    basis,
    fileName: draft.fileName,
    fileRows: draft.fileRows,
    rows,
    names: [...people.open.values()],
    missing: missing.map(asExisting),
    members: [
      ...people.known.values(),
      ...(await selectMembers(db).where(matchAny(members.id, strangers))),
    ],
  };
}
