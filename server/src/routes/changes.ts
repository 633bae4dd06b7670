import { addAbortListener } from 'node:events';
import { Router, type Response } from 'express';
import { CHANGES_MAX_WAIT, changesQuery } from '@tanawub/shared/changes';
import { SERVER_TIME_HEADER } from '@tanawub/shared/time';
import type { Context } from '../context';
import { identifyCaller, requireAccount } from '../middleware/caller';
import { parseInput } from '../middleware/input';
import { createChangeReader } from '../services/changes/read';

/** Aborts after CHANGES_MAX_WAIT, on `shutdownSignal`, or when the client disconnects. */
function createWaitSignal(res: Response, shutdownSignal: AbortSignal): AbortSignal {
  if (res.closed) return AbortSignal.abort();
  // Not AbortSignal.any, which on Node 20 leaks a reference in `shutdownSignal` per call.
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, CHANGES_MAX_WAIT);
  const shutdownListener = addAbortListener(shutdownSignal, abort);
  res.once('close', () => {
    clearTimeout(timer);
    shutdownListener[Symbol.dispose]();
    abort();
  });
  return controller.signal;
}

export function createChangeRouter(context: Context): Router {
  const { getCursor, waitForChanges } = createChangeReader(context);
  const reloadCaller = identifyCaller(context);

  return Router().get('/changes', async (req, res) => {
    const user = requireAccount(req);
    const { cursor } = parseInput(changesQuery, req.query);
    if (cursor === undefined) {
      res.json({ cursor: await getCursor(user) });
      return;
    }

    const changes = await waitForChanges(user, {
      cursor,
      signal: createWaitSignal(res, context.changeListener.shutdownSignal),
      async reloadUser() {
        await reloadCaller(req, res, () => {});
        return requireAccount(req);
      },
    });
    // The app sets its clock by this header, which was written before the wait.
    res.setHeader(SERVER_TIME_HEADER, context.clock().getTime()).json(changes);
  });
}
