import { Router, type Request } from 'express';
import { locale, locales, type Locale } from '@tanawub/shared/fields';
import type { Context } from '../context';
import { parseInput } from '../middleware/input';
import { readAssociation } from '../services/association';
import { renderPrivacyPage } from '../services/privacy/page';

/** Uses the `lang` query parameter, then the Accept-Language header, then French. */
function negotiateLocale(req: Request): Locale {
  return parseInput(locale.catch('fr'), req.query.lang ?? req.acceptsLanguages(...locales));
}

export function createPrivacyRouter(context: Context): Router {
  return Router().get('/privacy', async (req, res) => {
    res.type('html').send(renderPrivacyPage(await readAssociation(context), negotiateLocale(req)));
  });
}
