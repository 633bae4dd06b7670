import { Router, type RequestHandler } from 'express';
import { isOfficer } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import {
  DOCUMENT_MAX_BYTES,
  IMAGE_MAX_BYTES,
  mediaFilter,
  mediaInput,
} from '@tanawub/shared/media';
import type { Context } from '../context';
import { requireAccount, requireMember } from '../middleware/caller';
import { acceptFile, parseInput, requireFile, requireId } from '../middleware/input';
import { byAccount, throttle } from '../middleware/rate-limits';
import { sendMediaFile } from '../middleware/send-file';
import { findReadableFile } from '../services/media/access';
import { storeMedia } from '../services/media/store';

const anyFile = acceptFile(DOCUMENT_MAX_BYTES, 'document_too_large');
const photo = acceptFile(IMAGE_MAX_BYTES, 'image_too_large');

const upload: RequestHandler = (req, res, next) => {
  if (isOfficer(requireAccount(req))) return anyFile(req, res, next);
  requireMember(req);
  return photo(req, res, next);
};

export function mediaRoutes(context: Context): Router {
  const router = Router();
  const photos = throttle(20, byAccount, { skip: (req) => isOfficer(req.caller?.user) });

  router.post('/media', photos, upload, async (req, res) => {
    const { buffer } = requireFile(req);
    res
      .status(201)
      .json(
        await storeMedia(context, requireAccount(req), parseInput(mediaInput, req.body), buffer),
      );
  });

  router.get('/media/:id', async (req, res) => {
    const { size } = parseInput(mediaFilter, req.query);
    const file = await findReadableFile(context, req.caller?.user, requireId(req), size);
    if (!file) {
      requireAccount(req);
      throw new ApiError('not_found');
    }
    const headers = {
      'Content-Type': file.mime,
      'Cross-Origin-Resource-Policy': 'cross-origin',
      // What a guest could read is public, and a key's content never changes.
      ...(!req.caller && { 'Cache-Control': 'public, max-age=86400' }),
    };
    await sendMediaFile(context, res, file.name, headers);
  });

  return router;
}
