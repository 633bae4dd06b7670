import { randomUUID } from 'node:crypto';
import type { Context } from '@tanawub/server/context';
import { getFirstOrThrow } from '@tanawub/server/db/rows';
import { createOffer } from '@tanawub/server/services/offers/create';
import { readOwnShifts } from '@tanawub/server/services/roster/own-shifts';
import { storeShifts } from '@tanawub/server/services/roster/store';
import { writeRoster } from '@tanawub/server/services/roster/write';
import { plusDays } from '@tanawub/shared/time';
import { earlier } from './earlier';
import type { People } from './people';

/** `shiftIndex` is an index into the owner's unended shifts. */
const OFFERS = [
  {
    owner: 'Asma',
    shiftIndex: 3,
    hoursAgo: 0.15,
    message: 'Je présente mon mémoire ce jour-là. Merci\u00A0!',
  },
  { owner: 'Yasmine', shiftIndex: 1, hoursAgo: 0.1, message: '' },
];

const VISIT_DAY_OFFSETS = [14, 15];

/** Gives the first login shifts in the last group, which puts her on a second roster. */
async function seedRotation(context: Context, { named, teams }: People): Promise<void> {
  const { groupId } = getFirstOrThrow(teams.slice(-1));
  const changes = VISIT_DAY_OFFSETS.map((offset) => ({
    after: {
      id: randomUUID(),
      groupId,
      assigneeId: named('Yasmine').memberId,
      date: plusDays(context.zone.getDay(context.clock()), offset),
      start: '08:00',
      end: '14:00',
      location: 'Néonatologie',
      cancelled: false,
      importBatchId: null,
      imported: null,
    },
  }));
  await writeRoster(context, groupId, (write) => storeShifts(write, changes));
}

export async function seedOffers(context: Context, people: People): Promise<void> {
  for (const { owner, shiftIndex, hoursAgo, message } of OFFERS) {
    const user = people.named(owner);
    const { shifts } = await readOwnShifts(context, user);
    const shiftId = getFirstOrThrow(shifts.slice(shiftIndex)).id;
    await createOffer(earlier(context, hoursAgo), user, { shiftId, message });
  }
  await seedRotation(context, people);
}
