import * as z from 'zod';
import { day, id, instant, text } from './fields';
import { localized, localizedInput, localizedTitle } from './localized';
import { pageFilter } from './paging';

export const newsKinds = ['announcement', 'event', 'gallery'] as const;
export type NewsKind = (typeof newsKinds)[number];

export const MAX_IMAGE_COUNT = 30;
export const BODY_MAX = 20_000;

export const newsItem = z.object({
  id,
  kind: z.enum(newsKinds),
  title: localized,
  /** Markdown. */
  body: localized,
  /** The first is the cover. */
  imageKeys: z.array(id),
  /** When and where an event takes place. Each is empty if the officer gave none. */
  date: day.nullable(),
  place: z.string(),
  publishedAt: instant,
  version: z.int(),
});
export type NewsItem = z.infer<typeof newsItem>;
export const newsList = z.object({ news: z.array(newsItem) });

export const newsFilter = pageFilter.extend({ kind: z.enum(newsKinds).optional() });
export type NewsFilter = z.infer<typeof newsFilter>;

export const newsInput = z.object({
  id: id.optional(),
  kind: z.enum(newsKinds),
  title: localizedTitle,
  body: localizedInput(BODY_MAX).prefault({}),
  imageKeys: z.array(id).max(MAX_IMAGE_COUNT).default([]),
  /** An edit that omits `date` or `place` keeps the stored value. */
  date: day.nullable().optional(),
  place: text(160).trim().optional(),
});
export type NewsInput = z.infer<typeof newsInput>;

export const newsEdit = newsInput.omit({ id: true }).extend({ version: z.int().optional() });
export type NewsEdit = z.infer<typeof newsEdit>;
