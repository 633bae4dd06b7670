import { Router } from 'express';
import { memberInput } from '@tanawub/shared/members';
import {
  memberEditInput,
  memberFilter,
  mergeInput,
  moveInput,
  nameFilter,
  spellingFilter,
} from '@tanawub/shared/register';
import type { Context } from '../context';
import { requireOfficer, createGuard } from '../middleware/caller';
import { parseInput, requireId } from '../middleware/input';
import { createMember, moveMembers, updateMember } from '../services/members/edit';
import { findSimilarMembers, getMember, searchMembers } from '../services/members/read';
import { deleteSpelling } from '../services/members/spellings';
import { mergeMember } from '../services/membership/merge';
import { getMemberOverview } from '../services/membership/overview';
import { deleteMember } from '../services/membership/record-deletion';

export function createMemberRouter(context: Context): Router {
  const router = Router();

  router.get('/members', createGuard(requireOfficer), async (req, res) => {
    res.json({ members: await searchMembers(context, parseInput(memberFilter, req.query)) });
  });

  router.get('/members/similar', createGuard(requireOfficer), async (req, res) => {
    const { fullName } = parseInput(nameFilter, req.query);
    res.json({ members: await findSimilarMembers(context, fullName) });
  });

  router.get('/members/:id/overview', createGuard(requireOfficer), async (req, res) => {
    res.json(await getMemberOverview(context, requireId(req)));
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
    res.json(await updateMember(context, requireId(req), parseInput(memberEditInput, req.body)));
  });

  router.post('/members/:id/merge', createGuard(requireOfficer), async (req, res) => {
    res.json(await mergeMember(context, requireId(req), parseInput(mergeInput, req.body).intoId));
  });

  router.delete('/members/:id', createGuard(requireOfficer), async (req, res) => {
    await deleteMember(context, requireId(req));
    res.status(204).end();
  });

  router.delete('/members/:id/spellings', createGuard(requireOfficer), async (req, res) => {
    await deleteSpelling(context, requireId(req), parseInput(spellingFilter, req.query).spelling);
    res.status(204).end();
  });

  return router;
}
