import { createAccount } from './account';
import { createCalendarSync } from './calendar';
import { eraseLinks } from './calendar/links';
import { openCore } from './core';
import { createDownloads } from './offline/downloads';
import { createNoteQueue } from './offline/note-queue';
import type { Ports } from './ports';
import { secretNames } from './ports/secure-store';
import { startPushRegistration } from './push';

async function start(ports: Ports) {
  const core = await openCore(ports);
  // The keychain outlives a reinstall on iOS; the database does not.
  if (!core.session.getState().user) await Promise.all(secretNames.map(ports.secureStore.erase));
  const downloads = createDownloads(core);
  const push = startPushRegistration(core);
  const account = createAccount(
    core,
    [
      downloads.erase,
      (userId) => eraseLinks(core.db, userId),
      () => ports.secureStore.erase('card-secret'),
    ],
    push.unregister,
  );
  return {
    ...core,
    account,
    downloads,
    notes: createNoteQueue(core),
    calendar: createCalendarSync(core, account.prefer),
  };
}

/** The app without its screens. */
export type Runtime = Awaited<ReturnType<typeof start>>;

const started = new WeakMap<Ports, Promise<Runtime>>();

/** The screens and the background task share one runtime. A start that failed is tried anew. */
export function runtimeFor(ports: Ports): Promise<Runtime> {
  const runtime = started.get(ports) ?? start(ports);
  started.set(ports, runtime);
  runtime.catch(() => started.delete(ports));
  return runtime;
}
