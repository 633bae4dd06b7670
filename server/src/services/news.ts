import { randomUUID } from 'node:crypto';
import { desc, eq } from 'drizzle-orm';
import { ApiError } from '@tanawub/shared/api-errors';
import type { NewsEdit, NewsFilter, NewsInput, NewsItem } from '@tanawub/shared/news';
import { PAGE_SIZE } from '@tanawub/shared/paging';
import type { Context } from '../context';
import { publishChanges } from '../db/changes';
import { getFirstOrThrow } from '../db/rows';
import { news } from '../db/schema/news';
import { requireMedia } from './media/store';
import { assertCurrent, FIRST_VERSION, hasChanges } from './versions';

export function listNews({ db }: Context, { kind, offset }: NewsFilter): Promise<NewsItem[]> {
  return db
    .select()
    .from(news)
    .where(kind && eq(news.kind, kind))
    .orderBy(desc(news.publishedAt), desc(news.id))
    .offset(offset)
    .limit(PAGE_SIZE);
}

export async function getNews({ db }: Context, id: string): Promise<NewsItem> {
  return getFirstOrThrow(await db.select().from(news).where(eq(news.id, id)));
}

async function checkImages({ db }: Context, { kind, imageKeys }: NewsInput) {
  if (kind === 'gallery' && imageKeys.length === 0) throw new ApiError('gallery_empty');
  await requireMedia(db, imageKeys, 'image');
}

export async function publishNews(
  context: Context,
  { id = randomUUID(), ...values }: NewsInput,
): Promise<NewsItem> {
  await checkImages(context, values);
  const [insertedRow] = await context.db
    .insert(news)
    .values({ ...values, id, publishedAt: context.clock().toISOString() })
    .onConflictDoNothing()
    .returning();
  return insertedRow ?? editNews(context, id, { ...values, version: FIRST_VERSION });
}

export async function editNews(
  context: Context,
  id: string,
  { version, ...values }: NewsEdit,
): Promise<NewsItem> {
  await checkImages(context, values);
  await context.db.transaction(async (tx) => {
    const row = getFirstOrThrow(await tx.select().from(news).where(eq(news.id, id)).for('update'));
    if (!hasChanges(row, values)) return;
    assertCurrent(row.version, version);
    await tx
      .update(news)
      .set({ ...values, version: row.version + 1 })
      .where(eq(news.id, id));
    publishChanges(tx, ['news'], { everyone: true });
  });
  return getNews(context, id);
}

export function removeNews({ db }: Context, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(news).where(eq(news.id, id));
    publishChanges(tx, ['news'], { everyone: true });
  });
}
