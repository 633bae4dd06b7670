import type { Context } from '@tanawub/server/context';
import { approveCard } from '@tanawub/server/services/cards/decide';
import { renewCard, requestCard } from '@tanawub/server/services/cards/request';
import { storeMedia } from '@tanawub/server/services/media/store';
import { portrait } from './drawings';
import { earlier } from './earlier';
import type { People } from './people';

const HOURS_PER_YEAR = 366 * 24;

// Mehdi has mistyped his number, and Karim has not asked for a card yet.
const CARDS = [
  { name: 'Yasmine', memberNumber: '26-04817', hoursAgo: 140, isApproved: true },
  { name: 'Mehdi', memberNumber: '26-04812', hoursAgo: 60 },
  { name: 'Salma', memberNumber: '23-04820', hoursAgo: 40 },
  { name: 'Anis', memberNumber: '23-04824', hoursAgo: 20 },
  { name: 'Samira', memberNumber: '24-04819', hoursAgo: HOURS_PER_YEAR, isApproved: true },
  {
    name: 'Walid',
    memberNumber: '25-04826',
    hoursAgo: HOURS_PER_YEAR,
    isApproved: true,
    isRenewed: true,
  },
  {
    name: 'Lina',
    memberNumber: '25-04822',
    hoursAgo: HOURS_PER_YEAR,
    isApproved: true,
    isRenewed: true,
  },
];

export async function seedCards(context: Context, { named, officer }: People): Promise<void> {
  for (const [index, { name, memberNumber, hoursAgo, isApproved, isRenewed }] of CARDS.entries()) {
    const [member, pastContext] = [named(name), earlier(context, hoursAgo)];
    const photo = await storeMedia(context, member, { purpose: 'card' }, await portrait(index));
    const { id } = await requestCard(pastContext, member, { memberNumber, photoKey: photo.key });
    if (isApproved) await approveCard(pastContext, officer, id);
    if (isRenewed) await renewCard(context, member, id);
  }
}
