import { signOut } from '../api/accounts';
import type { Core } from '../core';
import { logError } from '../log';
import { oneAtATime } from '../one-at-a-time';
import type { Connection } from '../stores/connection';

const isAvailable = ({ offline, failure }: Connection) => !offline && !failure;

/** Keeps the token of each sign-out in the keychain until the server has ended its session. */
export function createSignOutQueue({ api, connection, ports: { secureStore } }: Core) {
  const readTokens = async () => (await secureStore.read('signed-out-tokens'))?.split(' ') ?? [];

  async function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    const tokens = update(await readTokens());
    if (tokens.length > 0) await secureStore.write('signed-out-tokens', tokens.join(' '));
    else await secureStore.erase('signed-out-tokens');
  }

  const flush = oneAtATime(async () => {
    try {
      for (const token of await readTokens()) {
        await signOut(api, token);
        await updateTokens((tokens) => tokens.filter((other) => other !== token));
      }
    } catch (error) {
      logError('send a sign-out', error);
    }
  });

  connection.subscribe((current, previous) => {
    if (isAvailable(current) && !isAvailable(previous)) void flush();
  });
  void flush();

  return {
    async add(token: string): Promise<void> {
      await updateTokens((tokens) => [...tokens, token]);
      void flush();
    },
  };
}
