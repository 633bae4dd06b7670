import { Router } from 'express';
import { newsEdit, newsFilter, newsInput } from '@tanawub/shared/news';
import type { Context } from '../context';
import { requireOfficer, createGuard } from '../middleware/caller';
import { parseInput, requireId } from '../middleware/input';
import { editNews, getNews, listNews, publishNews, removeNews } from '../services/news';

export function newsRoutes(context: Context): Router {
  const router = Router();

  router.get('/news', async (req, res) => {
    res.json({ news: await listNews(context, parseInput(newsFilter, req.query)) });
  });

  router.get('/news/:id', async (req, res) => {
    res.json(await getNews(context, requireId(req)));
  });

  router.post('/news', createGuard(requireOfficer), async (req, res) => {
    res.status(201).json(await publishNews(context, parseInput(newsInput, req.body)));
  });

  router.put('/news/:id', createGuard(requireOfficer), async (req, res) => {
    res.json(await editNews(context, requireId(req), parseInput(newsEdit, req.body)));
  });

  router.delete('/news/:id', createGuard(requireOfficer), async (req, res) => {
    await removeNews(context, requireId(req));
    res.status(204).end();
  });

  return router;
}
