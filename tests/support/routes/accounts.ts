import { randomUUID } from 'node:crypto';
import { issueCode } from '@tanawub/server/services/accounts/codes';
import { createAppleRequest } from '../apple';
import { PASSWORD } from '../builders';
import { createEmail } from './fixture';

const profile = {
  fullName: 'Nadia Mernissi',
  memberStatus: 'resident',
  hospital: 'CHU',
  service: 'Cardiology',
  groupId: null,
};

export const accountRoutes = [
  ['GET /health', 'public'],
  ['GET /privacy', 'public', () => ({ query: { lang: 'ar' } })],
  ['POST /auth/signup', 'public', () => ({ body: { email: createEmail(), password: PASSWORD } })],
  [
    'POST /auth/signin',
    'public',
    ({ member }) => ({ body: { email: member.email, password: PASSWORD } }),
  ],
  [
    'POST /auth/apple',
    'public',
    async ({ testServer }) => ({
      body: await createAppleRequest(testServer, { sub: randomUUID(), email: createEmail() }),
    }),
  ],
  ['POST /auth/forgot', 'public', ({ pending }) => ({ body: { email: pending.email } })],
  [
    'POST /auth/reset',
    'public',
    async ({ testServer, pending }) => {
      const code = await issueCode(testServer.context, pending, 'reset');
      return { body: { email: pending.email, code, password: 'a new password' } };
    },
  ],
  ['POST /auth/signout', 'public'],
  [
    'POST /auth/confirm',
    'account',
    async ({ testServer, pending }) => ({
      body: { code: await issueCode(testServer.context, pending, 'confirm') },
    }),
  ],
  ['POST /auth/resend', 'account'],
  ['GET /changes', 'account', () => ({ query: { cursor: 'outdated' } })],
  ['GET /account', 'account'],
  ['PATCH /account', 'account', () => ({ body: { locale: 'ar', calendarId: '7' } })],
  ['PUT /account/email', 'account', () => ({ body: { email: createEmail() } })],
  ['PUT /account/profile', 'pending', () => ({ body: profile })],
  ['DELETE /account', 'account'],
];
