import { Router } from 'express';
import { swapAnswers, swapInput } from '@tanawub/shared/swaps';
import type { Context } from '../context';
import { sendTagged } from '../middleware/answers';
import { callerOf, memberOf } from '../middleware/caller';
import { idOf } from '../middleware/input';
import { answerSwap } from '../services/swaps/answer';
import { createSwapsReader } from '../services/swaps/read';
import { requestSwap } from '../services/swaps/request';

export function swapRoutes(context: Context): Router {
  const router = Router();
  const readSwaps = createSwapsReader(context);

  router.get('/swaps', async (req, res) => {
    sendTagged(req, res, await readSwaps(memberOf(req).id, callerOf(req).revision));
  });

  router.post('/swaps', async (req, res) => {
    res.status(201).json(await requestSwap(context, memberOf(req), swapInput.parse(req.body)));
  });

  for (const answer of swapAnswers) {
    router.post(`/swaps/:id/${answer}`, async (req, res) => {
      res.json(await answerSwap(context, memberOf(req), idOf(req), answer));
    });
  }

  return router;
}
