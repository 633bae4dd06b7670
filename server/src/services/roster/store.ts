import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { chunks } from '@tanawub/shared/collections';
import { sameValues } from '@tanawub/shared/shift-rules';
import { publishChanges } from '../../db/changes';
import { matchAny, ROWS_PER_STATEMENT, selectRows } from '../../db/rows';
import { notes, releasedShifts, shifts, type ShiftRow } from '../../db/schema/roster';
import { recordTakeovers } from './takeovers';
import type { RosterWrite } from './write';

type Derived = 'startsAt' | 'endsAt' | 'version' | 'updatedAt';

export interface ShiftChange<After = Omit<ShiftRow, Derived>> {
  /** Absent for a new shift. */
  before?: ShiftRow;
  after: After;
  /** Both assignees are records of one person, so the change is not a takeover. */
  isMerge?: boolean;
}

/** False for a change that only records what an import said. */
export const isVisible = ({ before, after }: ShiftChange) =>
  !before || before.cancelled !== after.cancelled || !sameValues(before, after);

const everyColumnReplaced = Object.fromEntries(
  Object.keys(getTableColumns(shifts))
    .filter((name) => name !== 'id')
    .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
);

/** `GET /notes` describes the shift of each note, so its authors must read it again. */
async function publishNoteChanges({ tx }: RosterWrite, changes: ShiftChange[]): Promise<void> {
  const shiftIds = changes.filter(isVisible).flatMap(({ before }) => before?.id ?? []);
  if (shiftIds.length === 0) return;
  const authors = await tx
    .selectDistinct({ id: notes.userId })
    .from(notes)
    .where(matchAny(notes.shiftId, shiftIds));
  publishChanges(tx, ['notes'], { userIds: authors.map((author) => author.id) });
}

/** The only writer of shifts. It derives instants and versions, and records who lost a shift. */
export async function storeShifts(
  write: RosterWrite,
  changes: ShiftChange[],
): Promise<ShiftChange<ShiftRow>[]> {
  const { tx, zone, now, touchedMemberIds } = write;
  const stored = changes.map((change) => {
    const { before, after } = change;
    const stamp =
      before && !isVisible(change)
        ? { version: before.version, updatedAt: before.updatedAt }
        : { version: (before?.version ?? 0) + 1, updatedAt: now };
    touchedMemberIds.add(after.assigneeId).add((before ?? after).assigneeId);
    return { before, after: { ...after, ...zone.getSpan(after), ...stamp } };
  });

  for (const part of chunks(stored, ROWS_PER_STATEMENT)) {
    const rows = part.map(({ after }) => after);
    await tx
      .insert(shifts)
      .select(selectRows(shifts, rows))
      .onConflictDoUpdate({ target: shifts.id, set: everyColumnReplaced });

    const released = part.flatMap(({ before, after }) =>
      before && (after.cancelled || after.assigneeId !== before.assigneeId)
        ? { memberId: before.assigneeId, shiftId: before.id }
        : [],
    );
    if (released.length > 0) await tx.insert(releasedShifts).values(released).onConflictDoNothing();
  }

  const reassigned = changes.flatMap(({ before, after, isMerge }) =>
    before && before.assigneeId !== after.assigneeId && !isMerge ? before : [],
  );
  await recordTakeovers(write, reassigned);
  await publishNoteChanges(write, changes);
  return stored;
}
