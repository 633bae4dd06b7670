import { Router } from 'express';
import { swapResponses, swapInput } from '@tanawub/shared/swaps';
import type { Context } from '../context';
import { requireCaller, requireMember, createGuard } from '../middleware/caller';
import { getClientTag, sendTagged } from '../middleware/etag';
import { parseInput, requireId } from '../middleware/input';
import { createSwapsReader } from '../services/swaps/read';
import { requestSwap } from '../services/swaps/request';
import { respondToSwap } from '../services/swaps/respond';

export function createSwapRouter(context: Context): Router {
  const router = Router();
  const readSwaps = createSwapsReader(context);

  router.get('/swaps', createGuard(requireMember), async (req, res) => {
    await sendTagged(req, res, await readSwaps(requireCaller(req), getClientTag(req)));
  });

  router.post('/swaps', async (req, res) => {
    res
      .status(201)
      .json(await requestSwap(context, requireMember(req), parseInput(swapInput, req.body)));
  });

  for (const answer of swapResponses) {
    router.post(`/swaps/:id/${answer}`, async (req, res) => {
      res.json(await respondToSwap(context, requireMember(req), requireId(req), answer));
    });
  }

  return router;
}
