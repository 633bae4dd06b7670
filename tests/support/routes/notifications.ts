import { randomUUID } from 'node:crypto';

export const notificationRoutes = [
  ['GET /open', 'public', () => ({ query: { lang: 'ar', path: '/roster' } })],
  ['GET /notifications', 'account', () => ({ query: { offset: 0, type: 'roster', unread: true } })],
  [
    'POST /notifications/read',
    'account',
    () => ({ body: { ids: [randomUUID()], throughId: randomUUID() } }),
  ],
];
