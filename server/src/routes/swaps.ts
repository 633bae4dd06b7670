import { Router } from 'express';
import { swapAnswers, swapInput } from '@tanawub/shared/swaps';
import type { Context } from '../context';
import { requireCaller, requireMember, createGuard } from '../middleware/caller';
import { getClientTag, sendTagged } from '../middleware/etag';
import { parseInput, requireId } from '../middleware/input';
import { answerSwap } from '../services/swaps/answer';
import { createSwapsReader } from '../services/swaps/read';
import { requestSwap } from '../services/swaps/request';

export function createSwapRouter(context: Context): Router {
  const router = Router();
  const readSwaps = createSwapsReader(context);

  router.get('/swaps', createGuard(requireMember), async (req, res) => {
    sendTagged(req, res, await readSwaps(requireCaller(req), getClientTag(req)));
  });

  router.post('/swaps', async (req, res) => {
    res
      .status(201)
      .json(await requestSwap(context, requireMember(req), parseInput(swapInput, req.body)));
  });

  for (const answer of swapAnswers) {
    router.post(`/swaps/:id/${answer}`, async (req, res) => {
      res.json(await answerSwap(context, requireMember(req), requireId(req), answer));
    });
  }

  return router;
}
