import { Router } from 'express';
import { memberInput } from '@tanawub/shared/members';
import { memberFilter, moveInput } from '@tanawub/shared/register';
import type { Context } from '../context';
import { requireOfficer, createGuard } from '../middleware/caller';
import { parseInput, requireId } from '../middleware/input';
import { createMember, moveMembers, updateMember } from '../services/members/edit';
import { getMember, searchMembers } from '../services/members/read';

export function createMemberRouter(context: Context): Router {
  const router = Router();

  router.get('/members', createGuard(requireOfficer), async (req, res) => {
    res.json({ members: await searchMembers(context, parseInput(memberFilter, req.query)) });
  });

  router.get('/members/:id', createGuard(requireOfficer), async (req, res) => {
    res.json(await getMember(context.db, requireId(req)));
  });

  router.post('/members', createGuard(requireOfficer), async (req, res) => {
    res.status(201).json(await createMember(context, parseInput(memberInput, req.body)));
  });

  router.post('/members/move', createGuard(requireOfficer), async (req, res) => {
    await moveMembers(context, parseInput(moveInput, req.body));
    res.status(204).end();
  });

  router.put('/members/:id', createGuard(requireOfficer), async (req, res) => {
    res.json(await updateMember(context, requireId(req), parseInput(memberInput, req.body)));
  });

  return router;
}
