import { Router } from 'express';
import { IMPORT_MAX_BYTES } from '@tanawub/shared/imports';
import { registerDraft, registerImportInput } from '@tanawub/shared/register-import';
import type { Context } from '../context';
import { createGuard, requireOfficer } from '../middleware/caller';
import { acceptFile, parseInput, parseJsonBody, requireFile } from '../middleware/input';
import { applyRegisterImport, previewRegisterImport } from '../services/register-import/plan';
import { readRegisterFile } from '../services/register-import/read-file';

const MAX_DRAFT_BYTES = 6 * 2 ** 20;

export function createRegisterImportRouter(context: Context): Router {
  const router = Router();
  const officerGuard = createGuard(requireOfficer);
  const fileParser = acceptFile(IMPORT_MAX_BYTES, 'file_too_large');
  const draftParser = parseJsonBody(MAX_DRAFT_BYTES);

  router.post('/members/import/read', officerGuard, fileParser, draftParser, async (req, res) => {
    res.json(await readRegisterFile(requireFile(req).buffer));
  });

  router.post('/members/import/preview', officerGuard, draftParser, async (req, res) => {
    res.json(await previewRegisterImport(context, parseInput(registerDraft, req.body)));
  });

  router.post('/members/import', officerGuard, draftParser, async (req, res) => {
    await applyRegisterImport(context, parseInput(registerImportInput, req.body));
    res.status(204).end();
  });

  return router;
}
