import { Router } from 'express';
import {
  accountActions,
  applicantFilter,
  batchLinkInput,
  linkInput,
} from '@tanawub/shared/register';
import type { Context } from '../context';
import { requireOfficer, createGuard } from '../middleware/caller';
import { parseInput, requireId } from '../middleware/input';
import { listApplicants, suggestMembers } from '../services/members/applicants';
import { listOfficers } from '../services/members/officers';
import { linkAccount, linkAccounts } from '../services/members/verification';
import { applyAccountAction } from '../services/membership/account-actions';
import { getReviewCounts } from '../services/membership/review-counts';

/** The routes by which officers administer other people's accounts. */
export function createUserRouter(context: Context): Router {
  const router = Router();

  router.get('/review-counts', createGuard(requireOfficer), async (_req, res) => {
    res.json(await getReviewCounts(context));
  });

  router.get('/users/applicants', createGuard(requireOfficer), async (req, res) => {
    res.json({ users: await listApplicants(context, parseInput(applicantFilter, req.query)) });
  });

  router.get('/users/officers', createGuard(requireOfficer), async (_req, res) => {
    res.json({ users: await listOfficers(context) });
  });

  router.get('/users/:id/suggestions', createGuard(requireOfficer), async (req, res) => {
    res.json({ members: await suggestMembers(context, requireId(req)) });
  });

  router.post('/users/link', createGuard(requireOfficer), async (req, res) => {
    await linkAccounts(context, parseInput(batchLinkInput, req.body).links);
    res.status(204).end();
  });

  router.post('/users/:id/link', createGuard(requireOfficer), async (req, res) => {
    res.json(await linkAccount(context, requireId(req), parseInput(linkInput, req.body)));
  });

  for (const action of accountActions) {
    router.post(`/users/:id/${action}`, createGuard(requireOfficer), async (req, res) => {
      res.json(await applyAccountAction(context, requireId(req), action));
    });
  }

  return router;
}
