import type { Context } from '@tanawub/server/context';
import { approveCard } from '@tanawub/server/services/cards/decide';
import { requestCard } from '@tanawub/server/services/cards/request';
import { storeMedia } from '@tanawub/server/services/media/store';
import { portrait } from './drawings';
import { earlier } from './earlier';
import type { People } from './people';

// Mehdi has mistyped his number, and Karim has not asked for a card yet.
const CLAIMS = { Yasmine: '26-04817', Mehdi: '26-04812', Salma: '23-04820', Anis: '23-04824' };

export async function seedCards(context: Context, { named, officer }: People): Promise<void> {
  for (const [index, [name, memberNumber]] of Object.entries(CLAIMS).entries()) {
    const { key: photoKey } = await storeMedia(
      context,
      named(name),
      { purpose: 'card' },
      await portrait(index),
    );
    const { id } = await requestCard(
      earlier(context, index === 0 ? 150 : 80 - index * 20),
      named(name),
      {
        memberNumber,
        photoKey,
      },
    );
    if (index === 0) await approveCard(earlier(context, 140), officer, id);
  }
}
