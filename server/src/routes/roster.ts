import { Router } from 'express';
import { newShiftInput, noteInput, rosterFilter, shiftEditInput } from '@tanawub/shared/roster';
import type { Context } from '../context';
import { callerOf, memberOf, officerOf, only } from '../middleware/caller';
import { getClientTag, sendTagged } from '../middleware/etag';
import { idOf } from '../middleware/input';
import { addShift, cancelShift, editShift } from '../services/roster/edit';
import { listNotes, saveNote } from '../services/roster/notes';
import { readOwnShifts } from '../services/roster/own-shifts';
import { createRosterReader } from '../services/roster/read';

export function createRosterRouter(context: Context): Router {
  const router = Router();
  const readRoster = createRosterReader(context);

  router.get('/shifts', async (req, res) => {
    const roster = await readRoster(
      callerOf(req),
      rosterFilter.parse(req.query),
      getClientTag(req),
    );
    sendTagged(req, res, roster);
  });

  router.get('/shifts/mine', async (req, res) => {
    res.json(await readOwnShifts(context, memberOf(req)));
  });

  router.post('/shifts', only(officerOf), async (req, res) => {
    res.status(201).json(await addShift(context, newShiftInput.parse(req.body)));
  });

  router.patch('/shifts/:id', only(officerOf), async (req, res) => {
    res.json(await editShift(context, idOf(req), shiftEditInput.parse(req.body)));
  });

  router.delete('/shifts/:id', only(officerOf), async (req, res) => {
    await cancelShift(context, idOf(req));
    res.status(204).end();
  });

  router.get('/notes', async (req, res) => {
    res.json({ notes: await listNotes(context, memberOf(req)) });
  });

  router.put('/shifts/:id/note', async (req, res) => {
    res.json(await saveNote(context, memberOf(req), idOf(req), noteInput.parse(req.body)));
  });

  return router;
}
