import { createPrivateKey, hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import * as z from 'zod';
import { SECOND } from '@tanawub/shared/time';
import type { Settings } from './settings';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT = 8 * SECOND;
const SETTING_NAMES = [
  'APPLE_CLIENT_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY_FILE',
] as const;

interface AppleCredentials {
  clientId: string;
  teamId: string;
  keyId: string;
  /** The content of the .p8 file, in PEM format. */
  privateKey: string;
}

export interface AppleIdentity {
  subject: string;
  /** Absent unless Apple has verified the address. */
  email?: string;
}

const identityClaims = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

const tokenResponse = z.object({ refresh_token: z.string() });
const errorResponse = z.object({ error: z.string() });

/** Error codes of jose that mean a failure to load Apple's keys, not an invalid token. */
const KEY_SET_ERROR_CODES = [errors.JOSEError, errors.JWKSTimeout, errors.JWKSInvalid].map(
  (errorClass) => errorClass.code,
);

/** Returns undefined if no APPLE_* setting is set, and throws if only some of them are. */
export function readAppleCredentials(settings: Settings): AppleCredentials | undefined {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY_FILE } = settings;
  if (APPLE_CLIENT_ID && APPLE_TEAM_ID && APPLE_KEY_ID && APPLE_PRIVATE_KEY_FILE) {
    return {
      clientId: APPLE_CLIENT_ID,
      teamId: APPLE_TEAM_ID,
      keyId: APPLE_KEY_ID,
      privateKey: readFileSync(APPLE_PRIVATE_KEY_FILE, 'utf8'),
    };
  }
  const missingNames = SETTING_NAMES.filter((name) => !settings[name]);
  if (missingNames.length === SETTING_NAMES.length) return undefined;
  throw new Error(`Apple sign-in settings are incomplete: missing ${missingNames.join(', ')}`);
}

/** A client of the Sign in with Apple REST API at `origin`. */
export function createAppleClient(credentials: AppleCredentials, origin = APPLE_ORIGIN) {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', origin));
  const signingKey = createPrivateKey(credentials.privateKey);

  function createClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId })
      .setIssuer(credentials.teamId)
      .setSubject(credentials.clientId)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(signingKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    return fetch(new URL(path, origin), {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: credentials.clientId,
        client_secret: await createClientSecret(),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT),
    });
  }

  async function readClaims(identityToken: string) {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ORIGIN,
        audience: credentials.clientId,
        requiredClaims: ['exp'],
      });
      return identityClaims.safeParse(payload).data;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) return;
      throw error;
    }
  }

  return {
    /**
     * Returns undefined for an invalid token. The `nonce` claim must be the SHA-256 of `rawNonce`,
     * so that an intercepted token is not sufficient to sign in.
     */
    async verifyIdentityToken(token: string, rawNonce: string): Promise<AppleIdentity | undefined> {
      const claims = await readClaims(token);
      if (claims?.nonce !== hash('sha256', rawNonce)) return undefined;
      return { subject: claims.sub, email: claims.email_verified ? claims.email : undefined };
    },

    /** Returns the refresh token, or undefined if `code` is expired or already used. */
    async exchangeAuthorizationCode(code: string): Promise<string | undefined> {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      const body: unknown = await response.json();
      if (response.ok) return tokenResponse.parse(body).refresh_token;

      const { error } = errorResponse.parse(body);
      if (error === 'invalid_grant') return undefined;
      throw new Error(`Apple POST /auth/token failed: status=${response.status} error=${error}`);
    },

    async revokeRefreshToken(token: string): Promise<void> {
      const response = await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok)
        throw new Error(`Apple POST /auth/revoke failed: status=${response.status}`);
    },
  };
}

export type AppleClient = ReturnType<typeof createAppleClient>;
