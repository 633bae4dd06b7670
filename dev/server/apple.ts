import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { APPLE_ORIGIN, createAppleClient } from '@tanawub/server/config/apple';

const CLIENT = { clientId: 'org.tanawub.app', teamId: 'LOCALTEAM1', keyId: 'LOCALKEY01' };
const IDENTITY_KEY_ID = 'local-identity-key';
const TOKEN_LIFETIME_SECONDS = 600;

const identityKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Starts a fake of Apple's key, token and revocation endpoints on the loopback address. */
export async function startFakeAppleServer() {
  const unusedCodes = new Set<string>();
  const activeRefreshTokens = new Set<string>();

  const authenticateClient: RequestHandler = async (req, res, next) => {
    try {
      await jwtVerify(req.body.client_secret, clientKeys.publicKey, {
        issuer: CLIENT.teamId,
        subject: req.body.client_id,
        audience: APPLE_ORIGIN,
      });
      next();
    } catch {
      res.status(400).json({ error: 'invalid_client' });
    }
  };

  const app = express().use(express.urlencoded());

  app.get('/auth/keys', (_req, res) => {
    const key = identityKeys.publicKey.export({ format: 'jwk' });
    res.json({ keys: [{ ...key, kid: IDENTITY_KEY_ID, alg: 'RS256', use: 'sig' }] });
  });

  app.post('/auth/token', authenticateClient, (req, res) => {
    if (!unusedCodes.delete(req.body.code)) {
      res.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const refreshToken = randomUUID();
    activeRefreshTokens.add(refreshToken);
    res.json({ token_type: 'Bearer', refresh_token: refreshToken });
  });

  app.post('/auth/revoke', authenticateClient, (req, res) => {
    activeRefreshTokens.delete(req.body.token);
    res.end();
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const privateKey = String(clientKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }));

  return {
    client: createAppleClient({ ...CLIENT, privateKey }, origin),
    activeRefreshTokens,

    /** Returns what iOS gives the app after a sign-in. `claims` override the token's defaults. */
    async issueCredential(claims: JWTPayload) {
      const authorizationCode = randomUUID();
      unusedCodes.add(authorizationCode);
      const identityToken = await new SignJWT({
        iss: APPLE_ORIGIN,
        aud: CLIENT.clientId,
        exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
        sub: '000123.local.0456',
        email: 'nadia.mernissi@tanawub.test',
        email_verified: 'true',
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: IDENTITY_KEY_ID })
        .sign(identityKeys.privateKey);
      return { identityToken, authorizationCode };
    },

    async close(): Promise<void> {
      await once(server.close(), 'close');
    },
  };
}

export type FakeAppleServer = Awaited<ReturnType<typeof startFakeAppleServer>>;
