import { Router } from 'express';
import { offerInput } from '@tanawub/shared/offers';
import type { Context } from '../context';
import { requireMember } from '../middleware/caller';
import { sendTagged } from '../middleware/etag';
import { parseInput, requireId } from '../middleware/input';
import { digest } from '../services/digest';
import { takeOffer, withdrawOffer } from '../services/offers/close';
import { createOffer } from '../services/offers/create';
import { listOffers } from '../services/offers/read';

export function createOfferRouter(context: Context): Router {
  const router = Router();

  router.get('/offers', async (req, res) => {
    const json = JSON.stringify({ offers: await listOffers(context, requireMember(req)) });
    await sendTagged(req, res, { tag: digest(json), body: Buffer.from(json) });
  });

  router.post('/offers', async (req, res) => {
    const offer = await createOffer(context, requireMember(req), parseInput(offerInput, req.body));
    res.status(201).json(offer);
  });

  router.post('/offers/:id/take', async (req, res) => {
    res.json(await takeOffer(context, requireMember(req), requireId(req)));
  });

  router.post('/offers/:id/withdraw', async (req, res) => {
    res.json(await withdrawOffer(context, requireMember(req), requireId(req)));
  });

  return router;
}
