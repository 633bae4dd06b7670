import { Router } from 'express';
import * as z from 'zod';
import { locale } from '@tanawub/shared/fields';
import { getAppUrl, renderAppLinkPage } from '../mail/app-link';
import { parseInput } from '../middleware/input';

/** A link that a mail client has damaged still opens the app. */
const appLinkQuery = z.object({
  lang: locale.catch('fr'),
  path: z
    .string()
    .regex(/^(\/[a-z\d-]+)+$/)
    .catch('/'),
});

export function createAppLinkRouter(): Router {
  return Router().get('/open', (req, res) => {
    const { lang, path } = parseInput(appLinkQuery, req.query);
    res.setHeader('Refresh', `0; url=${getAppUrl(path)}`);
    res.type('html').send(renderAppLinkPage(path, lang));
  });
}
