import { isActiveMember } from '@tanawub/shared/accounts';
import { createInboxQuery } from './notifications';
import { createOffersQuery } from './offers';
import type { Ports } from './ports';
import { createRosterQuery } from './roster';
import { runtimeFor } from './runtime';
import { createSwapsQuery } from './swaps';

/** The background task. With the keychain locked it fails, and has changed nothing. */
export async function refreshInBackground(ports: Ports): Promise<void> {
  const runtime = await runtimeFor(ports);
  if (!isActiveMember(runtime.session.getState().user)) return;
  await Promise.all([
    runtime.calendar.sync(),
    runtime.notes.flush(),
    runtime.queries.prefetchQuery(createRosterQuery(runtime)),
    runtime.queries.prefetchQuery(createSwapsQuery(runtime)),
    runtime.queries.prefetchQuery(createOffersQuery(runtime)),
    runtime.queries.prefetchQuery(createInboxQuery(runtime)),
  ]);
}
