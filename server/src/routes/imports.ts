import { Router } from 'express';
import { IMPORT_MAX_BYTES, importDraft, importInput, importUpload } from '@tanawub/shared/imports';
import type { Context } from '../context';
import { requireOfficer, createGuard } from '../middleware/caller';
import { acceptFile, requireFile, parseInput, parseJsonBody } from '../middleware/input';
import { listImports } from '../services/imports/apply';
import { runDraftPreview, runFilePreview, runImport } from '../services/imports/worker-pool';

export function createImportRouter(context: Context): Router {
  const router = Router();
  const file = acceptFile(IMPORT_MAX_BYTES, 'file_too_large');
  const rows = parseJsonBody(IMPORT_MAX_BYTES);

  router.get('/imports', createGuard(requireOfficer), async (_req, res) => {
    res.json({ imports: await listImports(context) });
  });

  // The first preview sends the file. Later ones send its rows back, with the officer's choices.
  router.post('/imports/preview', createGuard(requireOfficer), file, rows, async (req, res) => {
    if (req.is('json')) {
      res.type('json').send(await runDraftPreview(context, parseInput(importDraft, req.body)));
      return;
    }
    const { originalname, buffer } = requireFile(req);
    const upload = parseInput(importUpload, { fileName: originalname, ...req.body });
    res.type('json').send(await runFilePreview(context, upload, buffer));
  });

  router.post('/imports', createGuard(requireOfficer), rows, async (req, res) => {
    res
      .status(201)
      .json(await runImport(context, requireOfficer(req), parseInput(importInput, req.body)));
  });

  return router;
}
