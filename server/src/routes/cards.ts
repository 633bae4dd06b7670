import { Router } from 'express';
import { cardFilter, cardInput, reasonInput, scanInput } from '@tanawub/shared/cards';
import type { Context } from '../context';
import { requireMember, requireOfficer, createGuard } from '../middleware/caller';
import { parseInput, requireId } from '../middleware/input';
import { approveCard, rejectCard, revokeCard } from '../services/cards/decide';
import { latestCardOf, listCards, secretOf } from '../services/cards/read';
import { requestCard } from '../services/cards/request';
import { verifyCard } from '../services/cards/verify';

export function cardRoutes(context: Context): Router {
  const router = Router();

  router.get('/cards/mine', async (req, res) => {
    res.json({ card: await latestCardOf(context, requireMember(req)) });
  });

  router.get('/cards/:id/secret', async (req, res) => {
    res.json(await secretOf(context, requireMember(req), requireId(req)));
  });

  router.post('/cards', async (req, res) => {
    res
      .status(201)
      .json(await requestCard(context, requireMember(req), parseInput(cardInput, req.body)));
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
