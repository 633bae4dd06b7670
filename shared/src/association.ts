import * as z from 'zod';
import { text } from './fields';
import { localized, localizedInput, localizedTitle } from './localized';

export const association = z.object({
  name: localized,
  about: localized,
  email: z.string(),
  phone: z.string(),
  address: z.string(),
});
export type Association = z.infer<typeof association>;

export const ABOUT_MAX = 5000;

export const associationInput = z.object({
  name: localizedTitle,
  about: localizedInput(ABOUT_MAX).prefault({}),
  email: text(254)
    .trim()
    .refine((typed) => typed === '' || z.email().safeParse(typed).success)
    .default(''),
  phone: text(40).trim().default(''),
  address: text(300).trim().default(''),
});
