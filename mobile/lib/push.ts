import { isActiveMember } from '@tanawub/shared/accounts';
import { SECOND } from '@tanawub/shared/time';
import type { Core } from './core';
import { logError } from './log';
import { sleep } from './sleep';

/** Sign-out has to work offline, so it waits no longer than this for the channel. */
const UNREGISTER_TIMEOUT = 3 * SECOND;

/**
 * Keeps the push channel, if the build has one, registered while a member has notifications on.
 * It follows the stores and not a screen, so it also runs in the background task.
 */
export function startPushRegistration({ ports: { push }, session, credentials }: Core) {
  let registrationKey: string | undefined;
  let isUnregistered = false;

  async function unregister(): Promise<void> {
    if (!push || isUnregistered) return;
    isUnregistered = true;
    await Promise.race([push.unregister(), sleep(UNREGISTER_TIMEOUT)]).catch((error: unknown) =>
      logError('unregister the push channel', error),
    );
  }

  function updateRegistration(): void {
    const { user } = session.getState();
    const { token } = credentials.getState();
    if (!push || !user || !token) return;

    const previousKey = registrationKey;
    const isEnabled = isActiveMember(user) && user.pushEnabled;
    registrationKey = isEnabled ? `${token} ${user.locale}` : undefined;
    if (!isEnabled) void unregister();
    else if (registrationKey !== previousKey) {
      isUnregistered = false;
      push
        .register({ token, user })
        .catch((error: unknown) => logError('register the push channel', error));
    }
  }

  updateRegistration();
  session.subscribe(updateRegistration);
  return { unregister };
}
