import * as z from 'zod';
import { text } from './fields';
import { localized, localizedInput, localizedTitle } from './localized';

/** Days of the week are numbered as by `Date.getDay`: 0 is Sunday and 6 is Saturday. */
export const DEFAULT_WEEKEND_DAYS = [6, 0];

const weekendDays = z.array(z.int().min(0).max(6)).max(7);

export const association = z.object({
  name: localized,
  about: localized,
  email: z.string(),
  phone: z.string(),
  address: z.string(),
  weekendDays,
  /** 0 until the first save. */
  version: z.int(),
});
export type Association = z.infer<typeof association>;

export const ABOUT_MAX = 5000;

export const associationInput = z.object({
  name: localizedTitle,
  about: localizedInput(ABOUT_MAX).prefault({}),
  email: text(254)
    .trim()
    .refine((input) => input === '' || z.email().safeParse(input).success)
    .default(''),
  phone: text(40).trim().default(''),
  address: text(300).trim().default(''),
  /** When omitted, the stored value is kept. */
  weekendDays: weekendDays.optional(),
  version: z.int().optional(),
});
export type AssociationInput = z.infer<typeof associationInput>;
