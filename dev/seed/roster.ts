import { randomUUID } from 'node:crypto';
import type { Context } from '@tanawub/server/context';
import { getFirstOrThrow } from '@tanawub/server/db/rows';
import { storeShifts } from '@tanawub/server/services/roster/store';
import { writeRoster } from '@tanawub/server/services/roster/write';
import { plusDays } from '@tanawub/shared/time';
import type { People } from './people';

const DUTIES = [
  { start: '20:00', end: '08:00', location: 'Urgences' },
  { start: '08:00', end: '20:00', location: 'Urgences' },
  { start: '08:00', end: '20:00', location: 'Soins intensifs' },
  { start: '20:00', end: '08:00', location: 'Hospitalisation' },
  { start: '20:00', end: '08:00', location: 'Soins intensifs' },
  { start: '08:00', end: '20:00', location: 'Hospitalisation' },
  { start: '08:00', end: '14:00', location: 'Consultations' },
];
const DAYS_BEFORE = 21;

/** Each group's members take its duties in turn, starting with the first member tonight. */
export async function seedRoster(context: Context, { teams }: People): Promise<void> {
  const today = context.zone.getDay(context.clock());
  for (const { groupId, memberIds } of teams) {
    const duties = DUTIES.slice(0, Math.ceil(memberIds.length / 6));
    // The small groups are due for their next import.
    const daysAhead = memberIds.length > 10 ? 45 : 20;
    const days = Array.from({ length: DAYS_BEFORE + daysAhead }, (_, index) => index - DAYS_BEFORE);
    const changes = days.flatMap((offset) =>
      duties.map((duty, place) => {
        const turn = (offset * duties.length + place) % memberIds.length;
        const values = {
          ...duty,
          date: plusDays(today, offset),
          assigneeId: getFirstOrThrow(memberIds.slice(turn)),
        };
        return {
          after: {
            ...values,
            id: randomUUID(),
            groupId,
            cancelled: false,
            importBatchId: null,
            imported: values,
          },
        };
      }),
    );
    await writeRoster(context, groupId, (write) => storeShifts(write, changes));
  }
}
