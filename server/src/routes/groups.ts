import { Router } from 'express';
import { groupInput } from '@tanawub/shared/register';
import type { Context } from '../context';
import { accountOf, officerOf, only } from '../middleware/caller';
import { idOf } from '../middleware/input';
import { createGroup, listGroups, updateGroup } from '../services/members/groups';
import { listGroupMembers } from '../services/members/read';

export function createGroupRouter(context: Context): Router {
  const router = Router();

  router.get('/groups', only(accountOf), async (_req, res) => {
    res.json({ groups: await listGroups(context) });
  });

  router.get('/groups/:id/members', only(officerOf), async (req, res) => {
    res.json({ members: await listGroupMembers(context, idOf(req)) });
  });

  router.post('/groups', only(officerOf), async (req, res) => {
    res.status(201).json(await createGroup(context, groupInput.parse(req.body)));
  });

  router.put('/groups/:id', only(officerOf), async (req, res) => {
    res.json(await updateGroup(context, idOf(req), groupInput.parse(req.body)));
  });

  return router;
}
