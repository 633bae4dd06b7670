import { Router } from 'express';
import { linkInput, memberFilter } from '@tanawub/shared/members';
import type { Context } from '../context';
import { accountOf, officerOf, only } from '../middleware/caller';
import { idOf } from '../middleware/input';
import { listGroups, listMembers } from '../services/members/register';
import { linkAccount, listApplicants } from '../services/members/verification';

export function memberRoutes(context: Context): Router {
  const router = Router();

  router.get('/groups', only(accountOf), async (_req, res) => {
    res.json({ groups: await listGroups(context) });
  });

  router.get('/members', only(officerOf), async (req, res) => {
    res.json({ members: await listMembers(context, memberFilter.parse(req.query).groupId) });
  });

  router.get('/users/pending', only(officerOf), async (_req, res) => {
    res.json({ users: await listApplicants(context) });
  });

  router.post('/users/:id/link', only(officerOf), async (req, res) => {
    res.json(await linkAccount(context, idOf(req), linkInput.parse(req.body)));
  });

  return router;
}
