import { Router } from 'express';
import { groupInput } from '@tanawub/shared/register';
import type { Context } from '../context';
import { requireAccount, requireOfficer, createGuard } from '../middleware/caller';
import { parseInput, requireId } from '../middleware/input';
import { createGroup, listGroups, updateGroup } from '../services/members/groups';
import { listGroupMembers } from '../services/members/read';
import { deleteGroup } from '../services/membership/record-deletion';

export function createGroupRouter(context: Context): Router {
  const router = Router();

  router.get('/groups', createGuard(requireAccount), async (_req, res) => {
    res.json({ groups: await listGroups(context) });
  });

  router.get('/groups/:id/members', createGuard(requireOfficer), async (req, res) => {
    res.json({ members: await listGroupMembers(context, requireId(req)) });
  });

  router.post('/groups', createGuard(requireOfficer), async (req, res) => {
    res.status(201).json(await createGroup(context, parseInput(groupInput, req.body)));
  });

  router.put('/groups/:id', createGuard(requireOfficer), async (req, res) => {
    res.json(await updateGroup(context, requireId(req), parseInput(groupInput, req.body)));
  });

  router.delete('/groups/:id', createGuard(requireOfficer), async (req, res) => {
    await deleteGroup(context, requireId(req));
    res.status(204).end();
  });

  return router;
}
