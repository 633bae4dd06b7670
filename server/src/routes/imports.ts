import { Router, type Request } from 'express';
import {
  IMPORT_MAX_BYTES,
  importDraft,
  importInput,
  type ImportDraft,
} from '@tanawub/shared/imports';
import type { Context } from '../context';
import { requireOfficer, createGuard } from '../middleware/caller';
import { acceptFile, requireFile, parseJsonBody } from '../middleware/input';
import { applyImport, listImports } from '../services/imports/apply';
import { previewImport } from '../services/imports/plan';
import { readRosterFile } from '../services/imports/read-file';

/** The first preview sends the file. Later ones send its rows back, with the officer's choices. */
function parseImportDraft(req: Request): ImportDraft {
  if (req.is('json')) return importDraft.parse(req.body);
  const { originalname, buffer } = requireFile(req);
  return importDraft.parse({
    fileName: originalname,
    ...req.body,
    fileRows: readRosterFile(buffer),
  });
}

export function createImportRouter(context: Context): Router {
  const router = Router();
  const file = acceptFile(IMPORT_MAX_BYTES, 'file_too_large');
  const rows = parseJsonBody(IMPORT_MAX_BYTES);

  router.get('/imports', createGuard(requireOfficer), async (_req, res) => {
    res.json({ imports: await listImports(context) });
  });

  router.post('/imports/preview', createGuard(requireOfficer), file, rows, async (req, res) => {
    res.json(await previewImport(context, parseImportDraft(req)));
  });

  router.post('/imports', createGuard(requireOfficer), rows, async (req, res) => {
    res
      .status(201)
      .json(await applyImport(context, requireOfficer(req), importInput.parse(req.body)));
  });

  return router;
}
