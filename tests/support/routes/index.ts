// A valid request for every route of the API. The tests of access rights, malformed input and
// retries, and the benchmark of routes, all iterate over this list.
import { accountRoutes } from './accounts';
import { cardRoutes } from './cards';
import { notificationRoutes } from './notifications';
import { offerRoutes } from './offers';
import { publishingRoutes } from './publishing';
import { registerRoutes } from './register';
import { rosterRoutes } from './roster';

export const routes = [
  accountRoutes,
  registerRoutes,
  rosterRoutes,
  offerRoutes,
  notificationRoutes,
  cardRoutes,
  publishingRoutes,
]
  .flat()
  .map(([name, access, prepare]) => ({ name, access, prepare }));
