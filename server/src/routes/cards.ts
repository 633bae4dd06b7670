import { Router } from 'express';
import { cardFilter, cardInput, reasonInput, scanInput } from '@tanawub/shared/cards';
import type { Context } from '../context';
import { memberOf, officerOf, only } from '../middleware/caller';
import { idOf } from '../middleware/input';
import { approveCard, rejectCard, revokeCard } from '../services/cards/decide';
import { latestCardOf, listCards, secretOf } from '../services/cards/read';
import { requestCard } from '../services/cards/request';
import { verifyCard } from '../services/cards/verify';

export function cardRoutes(context: Context): Router {
  const router = Router();

  router.get('/cards/mine', async (req, res) => {
    res.json({ card: await latestCardOf(context, memberOf(req)) });
  });

  router.get('/cards/:id/secret', async (req, res) => {
    res.json(await secretOf(context, memberOf(req), idOf(req)));
  });

  router.post('/cards', async (req, res) => {
    res.status(201).json(await requestCard(context, memberOf(req), cardInput.parse(req.body)));
  });

  router.get('/cards', only(officerOf), async (req, res) => {
    res.json({ cards: await listCards(context, cardFilter.parse(req.query)) });
  });

  router.post('/cards/verify', only(officerOf), async (req, res) => {
    res.json(await verifyCard(context, scanInput.parse(req.body).payload));
  });

  router.post('/cards/:id/approve', async (req, res) => {
    res.json(await approveCard(context, officerOf(req), idOf(req)));
  });

  router.post('/cards/:id/reject', only(officerOf), async (req, res) => {
    res.json(await rejectCard(context, idOf(req), reasonInput.parse(req.body).reason));
  });

  router.post('/cards/:id/revoke', only(officerOf), async (req, res) => {
    res.json(
      await revokeCard(context, idOf(req), reasonInput.partial().parse(req.body ?? {}).reason),
    );
  });

  return router;
}
