import { Router } from 'express';
import { markReadInput, notificationFilter } from '@tanawub/shared/notifications';
import type { Context } from '../context';
import { requireAccount } from '../middleware/caller';
import { listNotifications, markNotificationsRead } from '../services/notifications/inbox';

export function createNotificationRouter(context: Context): Router {
  const router = Router();

  router.get('/notifications', async (req, res) => {
    const user = requireAccount(req);
    res.json(await listNotifications(context, user, notificationFilter.parse(req.query)));
  });

  router.post('/notifications/read', async (req, res) => {
    await markNotificationsRead(context, requireAccount(req), markReadInput.parse(req.body ?? {}));
    res.status(204).end();
  });

  return router;
}
