import { Router } from 'express';
import { cardFilter, cardIdList, cardInput, reasonInput, scanInput } from '@tanawub/shared/cards';
import type { Context } from '../context';
import { requireMember, requireOfficer, createGuard } from '../middleware/caller';
import { parseInput, requireId } from '../middleware/input';
import { approveCard, approveRenewals, rejectCard, revokeCard } from '../services/cards/decide';
import {
  findOwnCard,
  getCardSecret,
  listCards,
  listUnchangedRenewalIds,
} from '../services/cards/read';
import { renewCard, requestCard, withdrawRequest } from '../services/cards/request';
import { verifyCard } from '../services/cards/verify';

export function cardRoutes(context: Context): Router {
  const router = Router();

  router.get('/cards/mine', async (req, res) => {
    res.json({ card: await findOwnCard(context, requireMember(req)) });
  });

  router.get('/cards/:id/secret', async (req, res) => {
    res.json(await getCardSecret(context, requireMember(req), requireId(req)));
  });

  router.post('/cards', async (req, res) => {
    res
      .status(201)
      .json(await requestCard(context, requireMember(req), parseInput(cardInput, req.body)));
  });

  router.post('/cards/:id/renew', async (req, res) => {
    res.status(201).json(await renewCard(context, requireMember(req), requireId(req)));
  });

  router.delete('/cards/:id', async (req, res) => {
    await withdrawRequest(context, requireMember(req), requireId(req));
    res.status(204).end();
  });

  router.get('/cards/renewals', createGuard(requireOfficer), async (_req, res) => {
    res.json({ cardIds: await listUnchangedRenewalIds(context) });
  });

  router.post('/cards/renewals/approve', async (req, res) => {
    const officer = requireOfficer(req);
    const { cardIds } = parseInput(cardIdList, req.body);
    res.json({ cardIds: await approveRenewals(context, officer, cardIds) });
  });

  router.get('/cards', createGuard(requireOfficer), async (req, res) => {
    res.json({ cards: await listCards(context, parseInput(cardFilter, req.query)) });
  });

  router.post('/cards/verify', createGuard(requireOfficer), async (req, res) => {
    res.json(await verifyCard(context, parseInput(scanInput, req.body).payload));
  });

  router.post('/cards/:id/approve', async (req, res) => {
    res.json(await approveCard(context, requireOfficer(req), requireId(req)));
  });

  router.post('/cards/:id/reject', createGuard(requireOfficer), async (req, res) => {
    res.json(await rejectCard(context, requireId(req), parseInput(reasonInput, req.body).reason));
  });

  router.post('/cards/:id/revoke', createGuard(requireOfficer), async (req, res) => {
    res.json(
      await revokeCard(
        context,
        requireId(req),
        parseInput(reasonInput.partial(), req.body ?? {}).reason,
      ),
    );
  });

  return router;
}
