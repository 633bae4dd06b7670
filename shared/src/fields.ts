import * as z from 'zod';

export const id = z.uuid().toLowerCase();

/** PostgreSQL stores neither NUL nor a lone surrogate, which a length limit can cut from an emoji. */
const storableString = z
  .string()
  .regex(/^[^\0]*$/)
  .overwrite((value) => value.replace(/[\uD800-\uDFFF]/gu, '\uFFFD'));

/** Text that is not trimmed. */
export const text = (max: number) => storableString.max(max);

/** A required, trimmed, single line of text. */
export const line = (max: number) =>
  storableString
    .trim()
    .min(1)
    .max(max)
    .regex(/^[^\r\n]*$/);

/** A calendar day in the association's time zone: `2027-03-14`. */
export const day = z.iso.date().regex(/^20/);

/** A wall-clock time in the association's time zone: `20:00`. */
export const clockTime = z.iso.time({ precision: -1 });

export const month = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const instant = z.iso.datetime();

export const locales = ['fr', 'ar', 'en'] as const;
export const locale = z.enum(locales);
export type Locale = z.infer<typeof locale>;

/** The name of each language in that language. */
export const languageNames: Record<Locale, string> = {
  fr: 'Français',
  ar: 'العربية',
  en: 'English',
};
