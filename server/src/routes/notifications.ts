import { Router } from 'express';
import { markReadInput, notificationFilter } from '@tanawub/shared/notifications';
import type { Context } from '../context';
import { requireAccount } from '../middleware/caller';
import { parseInput } from '../middleware/input';
import { listNotifications, markNotificationsRead } from '../services/notifications/inbox';

export function createNotificationRouter(context: Context): Router {
  const router = Router();

  router.get('/notifications', async (req, res) => {
    const user = requireAccount(req);
    res.json(await listNotifications(context, user, parseInput(notificationFilter, req.query)));
  });

  router.post('/notifications/read', async (req, res) => {
    await markNotificationsRead(
      context,
      requireAccount(req),
      parseInput(markReadInput, req.body ?? {}),
    );
    res.status(204).end();
  });

  return router;
}
