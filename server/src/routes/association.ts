import { Router } from 'express';
import { associationInput } from '@tanawub/shared/association';
import type { Context } from '../context';
import { requireOfficer, createGuard } from '../middleware/caller';
import { parseInput } from '../middleware/input';
import { readAssociation, saveAssociation } from '../services/association';

export function associationRoutes(context: Context): Router {
  const router = Router();

  router.get('/association', async (_req, res) => {
    res.json(await readAssociation(context));
  });

  router.put('/association', createGuard(requireOfficer), async (req, res) => {
    res.json(await saveAssociation(context, parseInput(associationInput, req.body)));
  });

  return router;
}
