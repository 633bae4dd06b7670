import * as z from 'zod';
import { id, instant } from './fields';
import { localized, localizedInput, localizedTitle } from './localized';
import { pageFilter } from './paging';

export const newsKinds = ['announcement', 'event', 'gallery'] as const;
export type NewsKind = (typeof newsKinds)[number];

export const MOST_IMAGES = 30;
export const BODY_MAX = 20_000;

export const newsItem = z.object({
  id,
  kind: z.enum(newsKinds),
  title: localized,
  /** Markdown. */
  body: localized,
  /** The first is the cover. */
  imageKeys: z.array(id),
  publishedAt: instant,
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
  imageKeys: z.array(id).max(MOST_IMAGES).default([]),
});
export type NewsInput = z.infer<typeof newsInput>;
