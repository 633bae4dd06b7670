import { Router } from 'express';
import { groupMonth } from '@tanawub/shared/month-totals';
import {
  newShiftInput,
  noteInput,
  rosterFilter,
  shiftCancelInput,
  shiftEditInput,
} from '@tanawub/shared/roster';
import { candidateFilter } from '@tanawub/shared/shift-candidates';
import type { Context } from '../context';
import { requireCaller, requireMember, requireOfficer, createGuard } from '../middleware/caller';
import { getClientTag, sendTagged } from '../middleware/etag';
import { parseInput, requireId } from '../middleware/input';
import { listCandidates } from '../services/roster/candidates';
import { addShift, cancelShift, editShift } from '../services/roster/edit';
import { exportMonth } from '../services/roster/export';
import { listNotes, saveNote } from '../services/roster/notes';
import { readOwnShifts } from '../services/roster/own-shifts';
import { createRosterReader } from '../services/roster/read';

export function createRosterRouter(context: Context): Router {
  const router = Router();
  const readRoster = createRosterReader(context);

  router.get('/shifts', async (req, res) => {
    const roster = await readRoster(
      requireCaller(req),
      parseInput(rosterFilter, req.query),
      getClientTag(req),
    );
    await sendTagged(req, res, roster);
  });

  router.get('/shifts/mine', async (req, res) => {
    res.json(await readOwnShifts(context, requireMember(req)));
  });

  router.get('/shifts/candidates', createGuard(requireOfficer), async (req, res) => {
    res.json({ candidates: await listCandidates(context, parseInput(candidateFilter, req.query)) });
  });

  router.get('/shifts/export', async (req, res) => {
    const { locale } = requireOfficer(req);
    const { fileName, csv } = await exportMonth(context, parseInput(groupMonth, req.query), locale);
    res.attachment(fileName).send(csv);
  });

  router.post('/shifts', createGuard(requireOfficer), async (req, res) => {
    res.status(201).json(await addShift(context, parseInput(newShiftInput, req.body)));
  });

  router.patch('/shifts/:id', createGuard(requireOfficer), async (req, res) => {
    res.json(await editShift(context, requireId(req), parseInput(shiftEditInput, req.body)));
  });

  router.delete('/shifts/:id', createGuard(requireOfficer), async (req, res) => {
    await cancelShift(context, requireId(req), parseInput(shiftCancelInput, req.query).version);
    res.status(204).end();
  });

  router.get('/notes', async (req, res) => {
    res.json({ notes: await listNotes(context, requireMember(req)) });
  });

  router.put('/shifts/:id/note', async (req, res) => {
    res.json(
      await saveNote(context, requireMember(req), requireId(req), parseInput(noteInput, req.body)),
    );
  });

  return router;
}
