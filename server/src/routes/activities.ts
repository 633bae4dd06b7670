import { Router } from 'express';
import { activityEdit, activityInput } from '@tanawub/shared/activities';
import { pageFilter } from '@tanawub/shared/paging';
import type { Context } from '../context';
import { requireMember, requireOfficer, createGuard, getViewer } from '../middleware/caller';
import { parseInput, requireId } from '../middleware/input';
import { editActivity, publishActivity, removeActivity } from '../services/activities/publish';
import { getActivity, listActivities, listAllActivities } from '../services/activities/read';
import { exportRegistrations, listRegistrations } from '../services/activities/registrations';
import { setRegistered } from '../services/activities/seats';

export function activityRoutes(context: Context): Router {
  const router = Router();

  router.get('/activities', async (req, res) => {
    res.json({ activities: await listActivities(context, getViewer(req)) });
  });

  router.get('/activities/all', async (req, res) => {
    res.json({
      activities: await listAllActivities(
        context,
        requireOfficer(req),
        parseInput(pageFilter, req.query).offset,
      ),
    });
  });

  router.get('/activities/:id', async (req, res) => {
    res.json(await getActivity(context, getViewer(req), requireId(req)));
  });

  router.post('/activities/:id/register', async (req, res) => {
    res.json(await setRegistered(context, requireMember(req), requireId(req), true));
  });

  router.delete('/activities/:id/register', async (req, res) => {
    res.json(await setRegistered(context, requireMember(req), requireId(req), false));
  });

  router.get('/activities/:id/registrations', createGuard(requireOfficer), async (req, res) => {
    res.json({ registrations: await listRegistrations(context, requireId(req)) });
  });

  router.get('/activities/:id/registrations/export', async (req, res) => {
    const officer = requireOfficer(req);
    const { id, date } = await getActivity(context, officer, requireId(req));
    const csv = await exportRegistrations(context, id, officer.locale);
    res.attachment(`registrations-${date}.csv`).send(csv);
  });

  router.post('/activities', async (req, res) => {
    res
      .status(201)
      .json(
        await publishActivity(context, requireOfficer(req), parseInput(activityInput, req.body)),
      );
  });

  router.put('/activities/:id', async (req, res) => {
    res.json(
      await editActivity(
        context,
        requireOfficer(req),
        requireId(req),
        parseInput(activityEdit, req.body),
      ),
    );
  });

  router.delete('/activities/:id', createGuard(requireOfficer), async (req, res) => {
    await removeActivity(context, requireId(req));
    res.status(204).end();
  });

  return router;
}
