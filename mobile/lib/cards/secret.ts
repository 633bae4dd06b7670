import { getCardSecret } from '../api/cards';
import type { Core } from '../core';
import { getCacheScope } from '../stores/session';

/** The card's secret, from the keychain. It is fetched once on each of the owner's phones. */
export async function secretFor({ api, ports, session }: Core, cardId: string): Promise<string> {
  const owner = getCacheScope(session.getState().user);
  const [keptFor, kept] = (await ports.secureStore.read('card-secret'))?.split(' ') ?? [];
  if (keptFor === cardId && kept) return kept;

  const { secret } = await getCardSecret(api, cardId);
  if (getCacheScope(session.getState().user) === owner)
    await ports.secureStore.write('card-secret', `${cardId} ${secret}`);
  return secret;
}
