import { Router } from 'express';
import { activityInput } from '@tanawub/shared/activities';
import { pageFilter } from '@tanawub/shared/paging';
import type { Context } from '../context';
import { memberOf, officerOf, only, readerOf } from '../middleware/caller';
import { idOf } from '../middleware/input';
import { editActivity, publishActivity, removeActivity } from '../services/activities/publish';
import { getActivity, listActivities, listAllActivities } from '../services/activities/read';
import { listRegistrations, setRegistered } from '../services/activities/seats';

export function activityRoutes(context: Context): Router {
  const router = Router();
  const edit = activityInput.omit({ id: true });

  router.get('/activities', async (req, res) => {
    res.json({ activities: await listActivities(context, readerOf(req)) });
  });

  router.get('/activities/all', async (req, res) => {
    res.json({
      activities: await listAllActivities(
        context,
        officerOf(req),
        pageFilter.parse(req.query).offset,
      ),
    });
  });

  router.get('/activities/:id', async (req, res) => {
    res.json(await getActivity(context, readerOf(req), idOf(req)));
  });

  router.post('/activities/:id/register', async (req, res) => {
    res.json(await setRegistered(context, memberOf(req), idOf(req), true));
  });

  router.delete('/activities/:id/register', async (req, res) => {
    res.json(await setRegistered(context, memberOf(req), idOf(req), false));
  });

  router.get('/activities/:id/registrations', only(officerOf), async (req, res) => {
    res.json({ registrations: await listRegistrations(context, idOf(req)) });
  });

  router.post('/activities', async (req, res) => {
    res
      .status(201)
      .json(await publishActivity(context, officerOf(req), activityInput.parse(req.body)));
  });

  router.put('/activities/:id', async (req, res) => {
    res.json(await editActivity(context, officerOf(req), idOf(req), edit.parse(req.body)));
  });

  router.delete('/activities/:id', only(officerOf), async (req, res) => {
    await removeActivity(context, idOf(req));
    res.status(204).end();
  });

  return router;
}
