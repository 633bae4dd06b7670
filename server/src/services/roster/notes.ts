import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import type { ActiveMember } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Note, NoteInput } from '@tanawub/shared/roster';
import type { Context } from '../../context';
import { publishChanges } from '../../db/changes';
import { getFirstOrThrow } from '../../db/rows';
import { notes, releasedShifts, shifts } from '../../db/schema/roster';
import { listRosterGroupIds } from './participants';

export function listNotes({ db }: Context, user: ActiveMember) {
  const { id, date, start, end, startsAt, endsAt, location, version, cancelled } = shifts;
  return db
    .select({
      ...getTableColumns(notes),
      shift: { id, date, start, end, startsAt, endsAt, location, version, cancelled },
    })
    .from(notes)
    .innerJoin(shifts, eq(shifts.id, notes.shiftId))
    .where(eq(notes.userId, user.id));
}

/** A member annotates their rosters' shifts, any that is or was theirs, and any they already did. */
async function assertCanAnnotate(context: Context, user: ActiveMember, shiftId: string) {
  const { shift, released, note } = getFirstOrThrow(
    await context.db
      .select({ shift: shifts, released: releasedShifts.shiftId, note: notes.id })
      .from(shifts)
      .leftJoin(
        releasedShifts,
        and(eq(releasedShifts.shiftId, shifts.id), eq(releasedShifts.memberId, user.memberId)),
      )
      .leftJoin(notes, and(eq(notes.shiftId, shifts.id), eq(notes.userId, user.id)))
      .where(eq(shifts.id, shiftId)),
  );
  if (shift.assigneeId === user.memberId || released || note) return;
  const groupIds = await listRosterGroupIds(context, user);
  if (!groupIds.includes(shift.groupId)) throw new ApiError('not_found');
}

export async function saveNote(
  context: Context,
  user: ActiveMember,
  shiftId: string,
  { text, baseVersion }: NoteInput,
): Promise<Note> {
  await assertCanAnnotate(context, user, shiftId);
  const updatedAt = context.clock().toISOString();
  const saved = await context.db.transaction(async (tx) => {
    const [row] = await tx
      .insert(notes)
      .values({ userId: user.id, shiftId, text, version: 1, updatedAt })
      .onConflictDoUpdate({
        target: [notes.userId, notes.shiftId],
        set: { text, version: sql`${notes.version} + 1`, updatedAt },
        setWhere: and(
          ne(notes.text, text),
          baseVersion === undefined ? undefined : eq(notes.version, baseVersion),
        ),
      })
      .returning();
    if (row) publishChanges(tx, ['notes'], { userIds: [user.id] });
    return row;
  });
  if (saved) return saved;

  const { note, repeated } = getFirstOrThrow(
    await context.db
      .select({ note: notes, repeated: eq(notes.text, text).mapWith(Boolean) })
      .from(notes)
      .where(and(eq(notes.userId, user.id), eq(notes.shiftId, shiftId))),
  );
  if (!repeated) throw new ApiError('note_conflict', { note });
  return note;
}
