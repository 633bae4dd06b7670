import { Router } from 'express';
import { documentEdit, documentInput } from '@tanawub/shared/documents';
import { pageFilter } from '@tanawub/shared/paging';
import type { Context } from '../context';
import { requireAccount, requireMember, requireOfficer, createGuard } from '../middleware/caller';
import { sendTagged } from '../middleware/etag';
import { parseInput, requireId } from '../middleware/input';
import {
  createDocumentListReader,
  editDocument,
  getDocument,
  listAllDocuments,
  publishDocument,
  removeDocument,
} from '../services/documents';

export function createDocumentRouter(context: Context): Router {
  const router = Router();
  const readDocumentList = createDocumentListReader(context);

  router.get('/documents', async (req, res) => {
    await sendTagged(req, res, await readDocumentList(requireMember(req)));
  });

  router.get('/documents/all', createGuard(requireOfficer), async (req, res) => {
    res.json({
      documents: await listAllDocuments(context, parseInput(pageFilter, req.query).offset),
    });
  });

  router.get('/documents/:id', async (req, res) => {
    res.json(await getDocument(context, requireAccount(req), requireId(req)));
  });

  router.post('/documents', createGuard(requireOfficer), async (req, res) => {
    res.status(201).json(await publishDocument(context, parseInput(documentInput, req.body)));
  });

  router.put('/documents/:id', createGuard(requireOfficer), async (req, res) => {
    res.json(await editDocument(context, requireId(req), parseInput(documentEdit, req.body)));
  });

  router.delete('/documents/:id', createGuard(requireOfficer), async (req, res) => {
    await removeDocument(context, requireId(req));
    res.status(204).end();
  });

  return router;
}
