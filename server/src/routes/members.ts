import { Router } from 'express';
import { memberInput } from '@tanawub/shared/members';
import { memberFilter, moveInput } from '@tanawub/shared/register';
import type { Context } from '../context';
import { officerOf, only } from '../middleware/caller';
import { idOf } from '../middleware/input';
import { createMember, moveMembers, updateMember } from '../services/members/edit';
import { getMember, searchMembers } from '../services/members/read';

export function createMemberRouter(context: Context): Router {
  const router = Router();

  router.get('/members', only(officerOf), async (req, res) => {
    res.json({ members: await searchMembers(context, memberFilter.parse(req.query)) });
  });

  router.get('/members/:id', only(officerOf), async (req, res) => {
    res.json(await getMember(context.db, idOf(req)));
  });

  router.post('/members', only(officerOf), async (req, res) => {
    res.status(201).json(await createMember(context, memberInput.parse(req.body)));
  });

  router.post('/members/move', only(officerOf), async (req, res) => {
    await moveMembers(context, moveInput.parse(req.body));
    res.status(204).end();
  });

  router.put('/members/:id', only(officerOf), async (req, res) => {
    res.json(await updateMember(context, idOf(req), memberInput.parse(req.body)));
  });

  return router;
}
