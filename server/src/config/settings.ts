import * as z from 'zod';
import { APP_VERSION_PATTERN } from '@tanawub/shared/app-version';
import { isZoneName } from './zone';

const settings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  TIME_ZONE: z.string().refine(isZoneName, 'must be an IANA zone such as Africa/Casablanca'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  PUBLIC_URL: z
    .string()
    .regex(
      /^https?:\/\/[^\s?#]+$/,
      'must be the address of this server, such as https://tanawub.example.org',
    )
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  MEDIA_DIR: z.string().min(1, 'is missing'),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUST_PROXY: z.coerce.number().int().min(0).optional(),
  LOCK_TIMEOUT_MS: z.coerce.number().int().min(1).max(600_000).default(10_000),
  MIN_APP_VERSION: z
    .string()
    .regex(APP_VERSION_PATTERN, 'must be a version such as 1.1.0')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_FILE: z.string().optional(),
});

export type Settings = z.infer<typeof settings>;

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = settings.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Check the settings (see .env.example): ${faults.join('; ')}`);
}
