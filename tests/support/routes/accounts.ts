import { randomUUID } from 'node:crypto';
import { emailCodes } from '@tanawub/server/db/schema/accounts';
import { hashCode } from '@tanawub/server/services/accounts/codes';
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

/** Stores a code as the mail job would, and returns it. */
async function issueCode({ db }, user, purpose) {
  const code = '123456';
  const codeHash = hashCode(user, code);
  await db
    .insert(emailCodes)
    .values({ userId: user.id, purpose, codeHash, expiresAt: '2100-01-01T00:00:00Z', tries: 0 });
  return code;
}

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
