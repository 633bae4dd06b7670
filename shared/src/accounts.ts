import * as z from 'zod';
import { id, instant, line, locale, text } from './fields';
import { memberStatus } from './members';
import { latinDigits } from './spelling';

export const roles = ['guest', 'member', 'officer'] as const;
export const accountStatuses = ['pending', 'active', 'suspended'] as const;

/** The reminders that a shift's calendar event can have, in minutes before its start. */
export const calendarReminders = [60, 120, 720, 1440] as const;
const calendarReminder = z.literal(calendarReminders).nullable();
export type CalendarReminder = z.infer<typeof calendarReminder>;

export const user = z.object({
  id,
  authId: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  role: z.enum(roles),
  status: z.enum(accountStatuses),
  memberId: id.nullable(),
  fullName: z.string(),
  memberStatus,
  /** Empty until the profile form has been submitted. */
  hospital: z.string(),
  service: z.string(),
  groupId: id.nullable(),
  locale,
  pushEnabled: z.boolean(),
  /** Silences the e-mail about colleagues' offers, and nothing else. */
  offersMuted: z.boolean(),
  calendarSync: z.boolean(),
  calendarId: z.string().nullable(),
  calendarReminder: z.int().nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export type ActiveMember = User & { status: 'active'; memberId: string; groupId: string };
export type Officer = User & { status: 'active'; role: 'officer' };

export const isActiveMember = (someone: User | null | undefined): someone is ActiveMember =>
  someone?.status === 'active' && someone.memberId !== null;

export const isOfficer = (someone: User | null | undefined): someone is Officer =>
  someone?.status === 'active' && someone.role === 'officer';

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const PASSWORD_MIN = 8;
export const CODE_LENGTH = 6;
export const CODE_MINUTES = 15;

const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
const code = z
  .string()
  .overwrite((typed) => latinDigits(typed).replace(/\s/g, ''))
  .length(CODE_LENGTH);

export const signInInput = z.object({ email, password: text(200).min(1) });
export type SignInInput = z.infer<typeof signInInput>;

export const signUpInput = z.object({
  email,
  password: text(200).min(PASSWORD_MIN),
  locale: locale.optional(),
});
export type SignUpInput = z.infer<typeof signUpInput>;

export const emailInput = z.object({ email });

/** `locale` is the language of the e-mail. The default is that of the account. */
export const resetRequestInput = emailInput.extend({ locale: locale.optional() });
export type ResetRequestInput = z.infer<typeof resetRequestInput>;

export const codeInput = z.object({ code });

export const passwordResetInput = signUpInput.omit({ locale: true }).extend({ code });
export type PasswordResetInput = z.infer<typeof passwordResetInput>;

export const appleSignInInput = z.object({
  identityToken: line(8000),
  authorizationCode: line(1000),
  /** The raw value. The token's `nonce` claim is its SHA-256 in hex. */
  nonce: line(200),
  /** Apple provides the name only on the first authorization. */
  fullName: text(120).optional(),
  locale: locale.optional(),
});
export type AppleSignInInput = z.infer<typeof appleSignInInput>;

export const profileInput = z.object({
  fullName: line(120),
  memberStatus,
  hospital: line(120),
  service: line(120),
  groupId: id.nullable(),
});
export type ProfileInput = z.infer<typeof profileInput>;

export const preferencesInput = z
  .object({
    locale,
    pushEnabled: z.boolean(),
    offersMuted: z.boolean(),
    calendarSync: z.boolean(),
    calendarId: text(500).nullable(),
    calendarReminder,
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, 'Name at least one preference');
export type PreferencesInput = z.infer<typeof preferencesInput>;
