import { and, arrayContains, eq, lt, notExists, sql } from 'drizzle-orm';
import { isActiveMember, isOfficer, type User } from '@tanawub/shared/accounts';
import type { ImageSize } from '@tanawub/shared/media';
import { DAY } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { getFirstOrThrow } from '../../db/rows';
import { activities } from '../../db/schema/activities';
import { cards } from '../../db/schema/cards';
import { documents } from '../../db/schema/documents';
import { media, type MediaRow } from '../../db/schema/media';
import { news } from '../../db/schema/news';
import { visibleTo } from '../activities/read';
import { matchSharedDocuments } from '../documents';
import { eraseMedia, getFileName } from './store';

/** A key is no permission: a file is for those who may read a record that names it. */
async function mayRead({ db }: Context, { key, purpose, uploaderId }: MediaRow, viewer?: User) {
  if (isOfficer(viewer)) return true;
  switch (purpose) {
    case 'card':
      return uploaderId === viewer?.id;
    case 'document':
      return (
        isActiveMember(viewer) &&
        (await db.$count(
          documents,
          and(eq(documents.fileKey, key), matchSharedDocuments(viewer)),
        )) > 0
      );
    case 'image':
      return (
        (await db.$count(news, arrayContains(news.imageKeys, [key]))) > 0 ||
        (await db.$count(activities, and(eq(activities.imageKey, key), visibleTo(viewer)))) > 0
      );
  }
}

/** Returns undefined if `viewer` may not read the file `key`. */
export async function findReadableFile(
  context: Context,
  viewer: User | undefined,
  key: string,
  size: ImageSize,
) {
  const row = getFirstOrThrow(await context.db.select().from(media).where(eq(media.key, key)));
  if (!(await mayRead(context, row, viewer))) return undefined;
  return { name: getFileName(key, row.purpose === 'document' ? 'full' : size), mime: row.mime };
}

/** Erases the files that no record names, once a form that might still do so is long closed. */
export function sweepMedia(context: Context): Promise<void> {
  const { db, clock } = context;
  return eraseMedia(
    context,
    db,
    and(
      lt(media.createdAt, new Date(clock().getTime() - DAY).toISOString()),
      notExists(db.select().from(cards).where(eq(cards.photoKey, media.key))),
      notExists(db.select().from(documents).where(eq(documents.fileKey, media.key))),
      notExists(db.select().from(activities).where(eq(activities.imageKey, media.key))),
      notExists(
        db
          .select()
          .from(news)
          .where(arrayContains(news.imageKeys, sql`array[${media.key}]`)),
      ),
    ),
  );
}
