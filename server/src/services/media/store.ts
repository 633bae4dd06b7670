import { randomUUID } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import { isOfficer, type User } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import {
  imageSizes,
  storedMedia,
  type MediaInput,
  type MediaPurpose,
  type StoredMedia,
} from '@tanawub/shared/media';
import type { Context } from '../../context';
import type { Executor } from '../../db/connection';
import { matchAny, getFirstOrThrow } from '../../db/rows';
import { media, type MediaRow } from '../../db/schema/media';
import { renditionsOf } from './renditions';

export const fileNameOf = (key: string, size: string) => `${key}.${size}`;

export async function storeMedia(
  context: Context,
  uploader: User,
  { id, purpose }: MediaInput,
  bytes: Buffer,
): Promise<StoredMedia> {
  if (purpose !== 'card' && !isOfficer(uploader)) throw new ApiError('officers_only');
  const key = id ?? randomUUID();
  const { mime, files } = await renditionsOf(bytes, purpose);
  const row = {
    key,
    purpose,
    mime,
    uploaderId: uploader.id,
    sizeBytes: files.full.length,
    createdAt: context.clock().toISOString(),
  };

  return context.db.transaction(async (tx) => {
    // The row claims the key, so a repeated or a borrowed id never overwrites a file.
    const [claimed] = await tx.insert(media).values(row).onConflictDoNothing().returning();
    for (const [size, content] of claimed ? Object.entries(files) : []) {
      await context.media.write(fileNameOf(key, size), content);
    }
    const theirs = and(eq(media.key, key), eq(media.uploaderId, uploader.id));
    return storedMedia.parse(
      getFirstOrThrow(await tx.select().from(media).where(theirs), 'id_taken'),
    );
  });
}

/** The uploads that a record is about to name. A card's photo cannot be published, for one. */
export async function requireMedia(
  executor: Executor,
  keys: string[],
  purpose: MediaPurpose,
): Promise<MediaRow[]> {
  const rows = await executor
    .select()
    .from(media)
    .where(and(matchAny(media.key, keys), eq(media.purpose, purpose)));
  if (rows.length < new Set(keys).size) throw new ApiError('unknown_media');
  return rows;
}

/** The rows go only if their files do, so a failure leaves nothing that cannot be found again. */
export function eraseMedia(
  context: Context,
  executor: Executor,
  which: SQL | undefined,
): Promise<void> {
  return executor.transaction(async (tx) => {
    for (const { key } of await tx.delete(media).where(which).returning()) {
      await Promise.all(imageSizes.map((size) => context.media.remove(fileNameOf(key, size))));
    }
  });
}
