import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Settings } from './config/settings';
import type { Context } from './context';
import { stampAnswers } from './middleware/answers';
import { requireAppVersion } from './middleware/app-version';
import { identifyCaller, reportDeletedCaller } from './middleware/caller';
import { createErrorHandler } from './middleware/failures';
import { parseJsonBody } from './middleware/input';
import { isLoopbackPeer } from './middleware/proxy';
import { createAccountRouter } from './routes/accounts';
import { activityRoutes } from './routes/activities';
import { createAppLinkRouter } from './routes/app-link';
import { associationRoutes } from './routes/association';
import { createAuthRouter } from './routes/auth';
import { cardRoutes } from './routes/cards';
import { createChangeRouter } from './routes/changes';
import { createDocumentRouter } from './routes/documents';
import { createGroupRouter } from './routes/groups';
import { healthRoutes } from './routes/health';
import { createImportRouter } from './routes/imports';
import { mediaRoutes } from './routes/media';
import { createMemberRouter } from './routes/members';
import { newsRoutes } from './routes/news';
import { createNotificationRouter } from './routes/notifications';
import { createOfferRouter } from './routes/offers';
import { createPrivacyRouter } from './routes/privacy';
import { createRegisterImportRouter } from './routes/register-import';
import { createRosterRouter } from './routes/roster';
import { createSwapRouter } from './routes/swaps';
import { createUserRouter } from './routes/users';

const MAX_JSON_BYTES = 256 * 1024;

export function buildApp(
  context: Context,
  { TRUST_PROXY, MIN_APP_VERSION }: Pick<Settings, 'TRUST_PROXY' | 'MIN_APP_VERSION'> = {},
): Express {
  const app = express();
  app.set('trust proxy', TRUST_PROXY ?? isLoopbackPeer);
  app.set('etag', false);

  app.use(helmet(), compression(), stampAnswers(context));
  if (MIN_APP_VERSION) app.use(requireAppVersion(MIN_APP_VERSION));
  app.use(healthRoutes(context));
  app.use(identifyCaller(context));
  // Imports read their own, larger bodies, once they know that the sender is an officer.
  app.use(createImportRouter(context));
  app.use(createRegisterImportRouter(context));
  app.use(parseJsonBody(MAX_JSON_BYTES));
  app.use(createRosterRouter(context));
  app.use(createSwapRouter(context));
  app.use(createOfferRouter(context));
  app.use(createNotificationRouter(context));
  app.use(createChangeRouter(context));
  app.use(createAuthRouter(context));
  app.use(createAccountRouter(context));
  app.use(createGroupRouter(context));
  app.use(createMemberRouter(context));
  app.use(createUserRouter(context));
  app.use(cardRoutes(context));
  app.use(mediaRoutes(context));
  app.use(newsRoutes(context));
  app.use(createDocumentRouter(context));
  app.use(activityRoutes(context));
  app.use(associationRoutes(context));
  app.use(createPrivacyRouter(context));
  app.use(createAppLinkRouter());
  app.use((_req, _res, next) => next(new ApiError('not_found')));
  app.use(reportDeletedCaller(context), createErrorHandler(context));
  return app;
}
