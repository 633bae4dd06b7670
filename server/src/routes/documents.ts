import { Router } from 'express';
import { documentInput } from '@tanawub/shared/documents';
import { pageFilter } from '@tanawub/shared/paging';
import type { Context } from '../context';
import { accountOf, memberOf, officerOf, only } from '../middleware/caller';
import { idOf } from '../middleware/input';
import {
  editDocument,
  getDocument,
  listAllDocuments,
  listDocuments,
  publishDocument,
  removeDocument,
} from '../services/documents';

export function documentRoutes(context: Context): Router {
  const router = Router();

  router.get('/documents', async (req, res) => {
    res.json({ documents: await listDocuments(context, memberOf(req)) });
  });

  router.get('/documents/all', only(officerOf), async (req, res) => {
    res.json({ documents: await listAllDocuments(context, pageFilter.parse(req.query).offset) });
  });

  router.get('/documents/:id', async (req, res) => {
    res.json(await getDocument(context, accountOf(req), idOf(req)));
  });

  router.post('/documents', only(officerOf), async (req, res) => {
    res.status(201).json(await publishDocument(context, documentInput.parse(req.body)));
  });

  router.put('/documents/:id', only(officerOf), async (req, res) => {
    res.json(await editDocument(context, idOf(req), documentInput.parse(req.body)));
  });

  router.delete('/documents/:id', only(officerOf), async (req, res) => {
    await removeDocument(context, idOf(req));
    res.status(204).end();
  });

  return router;
}
