import type { Context } from '@tanawub/server/context';
import { getFirstOrThrow } from '@tanawub/server/db/rows';
import { saveNote } from '@tanawub/server/services/roster/notes';
import { readOwnShifts } from '@tanawub/server/services/roster/own-shifts';
import { requestSwap } from '@tanawub/server/services/swaps/request';
import { respondToSwap } from '@tanawub/server/services/swaps/respond';
import { earlier } from './earlier';
import type { People } from './people';

/** `gives` and `takes` count along each person's coming shifts. */
const REQUESTS = [
  {
    from: 'Walid',
    to: 'Yasmine',
    gives: 4,
    takes: 5,
    hoursAgo: 120,
    response: 'accept',
    message: '',
  },
  {
    from: 'Yasmine',
    to: 'Anis',
    gives: 3,
    takes: null,
    hoursAgo: 70,
    response: 'decline',
    message: '',
  },
  {
    from: 'Salma',
    to: 'Yasmine',
    gives: 3,
    takes: null,
    hoursAgo: 20,
    response: null,
    message: '',
  },
  {
    from: 'Yasmine',
    to: 'Hamza',
    gives: 4,
    takes: 3,
    hoursAgo: 3,
    response: null,
    message: 'Je suis en formation ce jour-là. On échange\u00A0?',
  },
  {
    from: 'Sara',
    to: 'Yasmine',
    gives: 1,
    takes: 2,
    hoursAgo: 0.4,
    response: null,
    message: 'Ma sœur se marie ce jour-là. Merci d’avance\u00A0!',
  },
] as const;

export async function seedSwaps(context: Context, { named }: People): Promise<void> {
  const getShiftId = async (name: string, index: number) =>
    getFirstOrThrow((await readOwnShifts(context, named(name))).shifts.slice(index)).id;

  for (const { from, to, gives, takes, hoursAgo, response, message } of REQUESTS) {
    const { id } = await requestSwap(earlier(context, hoursAgo), named(from), {
      toUserId: named(to).id,
      fromShiftId: await getShiftId(from, gives),
      toShiftId: takes === null ? null : await getShiftId(to, takes),
      message,
    });
    if (response) await respondToSwap(earlier(context, hoursAgo - 1), named(to), id, response);
  }

  await saveNote(context, named('Yasmine'), await getShiftId('Yasmine', 0), {
    text: 'Relève avec Karim à 19:45.\nRécupérer le bip au secrétariat.\nPréparer le staff du matin.',
  });
}
